use crate::support::*;

const PHONE: &str = "+919876543210";

async fn request_code(app: &TestApp) -> String {
    app.guest.post("/auth/otp/request", json!({ "phone": PHONE })).await.expect_ok();
    app.fakes.sms.get_latest_code(PHONE)
}

async fn verify_code(app: &TestApp, code: &str) -> ApiResponse {
    app.guest.post("/auth/otp/verify", json!({ "phone": PHONE, "code": code })).await
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::start().await;
    let code = request_code(&app).await;
    verify_code(&app, &code).await.expect_ok();
    verify_code(&app, &code).await.expect_error(401, "code_expired");
}

#[tokio::test]
async fn code_is_dead_after_three_wrong_attempts() {
    let app = TestApp::start().await;
    let code = request_code(&app).await;
    verify_code(&app, "wrong").await.expect_error(401, "code_wrong");
    verify_code(&app, "wrong").await.expect_error(401, "code_wrong");
    verify_code(&app, "wrong").await.expect_error(401, "code_attempts_exhausted");
    verify_code(&app, &code).await.expect_error(401, "code_expired");
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = request_code(&app).await;
    app.fakes.clock.advance(TimeDelta::minutes(10));
    verify_code(&app, &code).await.expect_error(401, "code_expired");
}

#[tokio::test]
async fn code_requests_are_limited_per_number_across_servers() {
    let app = TestApp::start().await;
    for _ in 0..app.state.settings.codes_per_recipient {
        request_code(&app).await;
    }
    let response = app.start_second_server().guest.post("/auth/otp/request", json!({ "phone": PHONE })).await;
    response.expect_error(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "3600");
}

#[tokio::test]
async fn address_limit_uses_the_entry_that_the_trusted_proxy_appended() {
    let app = TestApp::start_with(|settings, _| {
        (settings.codes_per_address, settings.trusted_proxy_count) = (1, 1)
    })
    .await;
    let request_from = async |forwarded: &str| {
        app.guest
            .with_header("x-forwarded-for", forwarded)
            .post("/auth/otp/request", json!({ "phone": app.generate_phone() }))
            .await
    };
    request_from("192.0.2.1, 198.51.100.1").await.expect_ok();
    request_from("192.0.2.2, 198.51.100.1").await.expect_error(429, "rate_limited");
    request_from("198.51.100.2").await.expect_ok();
}

#[tokio::test]
async fn gateway_failure_is_reported() {
    let app = TestApp::start().await;
    app.fakes.sms.set_failing(true);
    app.guest.post("/auth/otp/request", json!({ "phone": PHONE })).await.expect_error(503, "code_not_sent");
}

#[tokio::test]
async fn token_expires_after_thirty_days_unless_refreshed() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.advance_clock(TimeDelta::days(29)).await;
    let session = user.post_action("/auth/refresh").await.expect_ok();
    app.advance_clock(TimeDelta::days(1)).await;
    user.get("/me").await.expect_error(401, "unauthenticated");
    app.guest.with_token(session["token"].as_str().unwrap()).get("/me").await.expect_ok();
}

#[tokio::test]
async fn sign_out_takes_effect_at_once() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.post_action("/auth/sign-out").await.expect_ok();
    user.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn dormant_account_also_needs_its_tax_id() {
    let app = TestApp::start().await;
    app.sign_in(PHONE).await.set_up_org(json!({ "type": "shipper", "taxId": "AAPFU0939F" })).await;
    app.advance_clock(TimeDelta::days(90)).await;
    let code = request_code(&app).await;
    let verify_with = async |tax_id: &str| {
        app.guest.post("/auth/otp/verify", json!({ "phone": PHONE, "code": code, "taxId": tax_id })).await
    };

    verify_code(&app, &code).await.expect_error(401, "tax_id_required");
    verify_with("AAAAA0000A").await.expect_error(401, "tax_id_mismatch");
    verify_with("aapfu0939f").await.expect_ok();
}
