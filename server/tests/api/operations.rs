use axum::extract::State;
use haulyard_server::http::observe::render_metrics;

use crate::support::*;

#[tokio::test]
async fn every_response_has_its_own_request_id() {
    let app = TestApp::start().await;
    let (first, second) = (app.guest.get("/health").await, app.guest.get("/no-such-route").await);
    assert_ne!(first.headers["x-request-id"], second.headers["x-request-id"]);
}

#[tokio::test]
async fn metrics_name_the_route_and_not_the_url() {
    let app = TestApp::start().await;
    app.guest.get("/share/secret-token").await;
    let metrics = render_metrics(State(app.state.clone())).await.unwrap();
    assert!(
        metrics.contains(
            r#"haulyard_request_duration_seconds_count{method="GET",route="/share/{token}",status="404"} 1"#
        ),
        "{metrics}"
    );
    assert!(!metrics.contains("secret-token"));
}

#[tokio::test]
async fn request_past_the_concurrency_limit_is_shed_and_the_server_recovers() {
    let app = TestApp::start_with(|settings, _| settings.max_concurrent_requests = 1).await;
    let (admitted, shed) = tokio::join!(app.guest.get("/ready"), app.guest.get("/ready"));
    admitted.expect_ok();
    shed.expect_error(503, "unavailable");
    app.guest.get("/ready").await.expect_ok();
}

#[tokio::test]
async fn only_unattached_uploads_are_deleted() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    let unattached_url = owner.upload_document().await;
    app.advance_clock(TimeDelta::days(46)).await;
    let owner = app.sign_in(&owner.phone).await;
    assert_eq!(owner.get(&unattached_url).await.status, 404);
    assert_eq!(owner.get(owner.user["org"]["docUrls"][0].as_str().unwrap()).await.status, 200);
}
