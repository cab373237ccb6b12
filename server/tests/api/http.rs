use axum::http::Method;

use crate::support::*;

#[tokio::test]
async fn protocol_errors_have_the_standard_shape() {
    let app = TestApp::start().await;
    let send_code_request =
        |body: &[u8]| app.guest.send(Method::POST, "/auth/otp/request", "application/json", body.to_vec());
    for (response, status, code) in [
        (app.guest.get("/no-such-route").await, 404, "not_found"),
        (app.guest.delete("/health").await, 405, "method_not_allowed"),
        (send_code_request(b"{\"phone\":").await, 400, "malformed_request"),
        (send_code_request(&[b' '; 256 * 1024 + 1]).await, 413, "too_large"),
    ] {
        response.expect_error(status, code);
        assert_eq!(response.headers["content-type"], "application/problem+json");
    }
}

#[tokio::test]
async fn validation_errors_name_the_field() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    for (overrides, field, code) in [
        (json!({ "count": 101 }), "count", "container_count_out_of_range"),
        (json!({ "containerSize": 30 }), "containerSize", "container_size_invalid"),
        (json!({ "cargoType": "a\u{0}b" }), "cargoType", "invalid_value"),
        (json!({ "targetPrice": "many" }), "targetPrice", "invalid_value"),
        (json!({ "originCityId": 0 }), "originCityId", "city_unknown"),
        (json!({ "pickup": { "contactPhone": "12" } }), "pickup.contactPhone", "phone_invalid"),
        (json!({ "legs": [{ "mode": "road" }] }), "legs[0].fromCityId", "required"),
    ] {
        shipper.post("/loads", app.build_load(overrides)).await.expect_invalid(field, code);
    }
    shipper.get("/loads?limit=101").await.expect_invalid("limit", "invalid_value");
}

#[tokio::test]
async fn simultaneous_requests_with_one_key_write_once_and_get_one_result() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await.with_header("idempotency-key", "key");
    let responses =
        futures_util::future::join_all((0..5).map(|_| shipper.post("/loads", app.build_load(json!({})))))
            .await;
    assert!(
        responses
            .iter()
            .all(|response| (response.status.as_u16(), &response.bytes) == (201, &responses[0].bytes))
    );
    assert_eq!(shipper.get("/me/loads").await.expect_items().len(), 1);
}

#[tokio::test]
async fn idempotency_key_outlives_the_token() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let first = shipper.with_header("idempotency-key", "key").post("/loads", app.build_load(json!({}))).await;
    let new_session = app.sign_in(&shipper.phone).await.with_header("idempotency-key", "key");
    assert_eq!(new_session.post("/loads", app.build_load(json!({}))).await.expect_ok(), first.expect_ok());
}

#[tokio::test]
async fn idempotency_key_with_another_request_is_refused() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await.with_header("idempotency-key", "key");
    shipper.post("/loads", app.build_load(json!({}))).await.expect_ok();
    shipper
        .post("/loads", app.build_load(json!({ "count": 2 })))
        .await
        .expect_error(422, "idempotency_key_reused");
}

#[tokio::test]
async fn refused_request_does_not_use_up_its_key() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await.with_header("idempotency-key", "key");
    shipper
        .post("/loads", app.build_load(json!({ "pickupDate": "2020-01-01" })))
        .await
        .expect_invalid("pickupDate", "date_in_past");
    shipper.post("/loads", app.build_load(json!({}))).await.expect_ok();
}

#[tokio::test]
async fn pages_cover_a_list_once() {
    let app = TestApp::start().await;
    let company = app.create_org("transport_company").await;
    for _ in 0..3 {
        company.post_load(json!({})).await;
        company.add_truck().await;
    }
    for path in ["/loads", "/me/loads", "/vehicles", "/drivers"] {
        let first = company.get(&format!("{path}?limit=2")).await;
        let cursor = first.expect_ok()["nextCursor"].as_str().unwrap().to_owned();
        let second = company.get(&format!("{path}?limit=2&cursor={cursor}")).await;
        assert_eq!(
            [first.expect_items(), second.expect_items()].concat(),
            company.get(path).await.expect_items(),
            "{path}"
        );
        assert_eq!(second.expect_ok()["nextCursor"], Value::Null);
    }
}

#[tokio::test]
async fn unreachable_database_gives_503() {
    let app = TestApp::start().await;
    app.state.pool.close().await;
    app.guest.get("/ready").await.expect_error(503, "unavailable");
    app.guest.get("/health").await.expect_ok();
}
