use crate::support::*;

/// Enqueues one SMS to a new number, which it returns.
async fn enqueue_invitation_sms(app: &TestApp) -> String {
    let phone = app.generate_phone();
    app.create_org("shipper")
        .await
        .post("/invitations", json!({ "phone": phone, "roles": ["shipper"] }))
        .await
        .expect_ok();
    phone
}

#[tokio::test]
async fn failed_job_is_retried_after_a_delay() {
    let app = TestApp::start().await;
    let phone = enqueue_invitation_sms(&app).await;
    app.fakes.sms.set_failing(true);
    app.run_jobs().await;
    app.fakes.sms.set_failing(false);

    app.run_jobs().await;
    assert_eq!(app.fakes.sms.list_messages(&phone).len(), 0);
    app.advance_clock(TimeDelta::seconds(15)).await;
    assert_eq!(app.fakes.sms.list_messages(&phone).len(), 1);
}

#[tokio::test]
async fn job_runs_once_with_two_servers() {
    let app = TestApp::start().await;
    let phone = enqueue_invitation_sms(&app).await;
    let second = app.start_second_server();
    tokio::join!(app.run_jobs(), second.run_jobs());
    assert_eq!(app.fakes.sms.list_messages(&phone).len(), 1);
}
