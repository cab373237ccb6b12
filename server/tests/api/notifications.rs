use crate::support::*;

/// Books a load of `shipper`, which raises one urgent alert, and runs the jobs. Returns the SMS that it caused.
async fn raise_urgent_alert(app: &TestApp, shipper: &Account) -> usize {
    let fleet = app.create_org("fleet_owner").await;
    fleet.book_now(&shipper.post_load(json!({})).await, &fleet.add_truck().await).await.expect_ok();
    app.run_jobs().await;
    app.fakes.sms.list_messages(&shipper.phone).iter().filter(|sms| sms.code.is_none()).count()
}

#[tokio::test]
async fn urgent_alert_goes_by_sms_in_the_users_language() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    shipper.patch("/me", json!({ "language": "hi" })).await.expect_ok();
    assert_eq!(raise_urgent_alert(&app, &shipper).await, 1);
    assert!(app.fakes.sms.list_messages(&shipper.phone)[0].text.contains("बुक हो गया"));
}

#[tokio::test]
async fn urgent_alert_goes_by_email_when_chosen() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    shipper.confirm_email("desk@example.com").await;
    shipper.patch("/me", json!({ "alertChannel": "email" })).await.expect_ok();
    assert_eq!(raise_urgent_alert(&app, &shipper).await, 0);
    assert!(app.fakes.mail.list_emails("desk@example.com")[0].body.contains("is booked with"));
}

#[tokio::test]
async fn email_channel_needs_a_confirmed_address() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.post("/me/email/code", json!({ "email": "desk@example.com" })).await.expect_ok();
    user.patch("/me", json!({ "alertChannel": "email" }))
        .await
        .expect_invalid("alertChannel", "email_not_confirmed");
}

#[tokio::test]
async fn code_confirms_only_the_address_that_it_went_to() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.post("/me/email/code", json!({ "email": "desk@example.com" })).await.expect_ok();
    let code = app.fakes.mail.find_latest_code("desk@example.com");
    user.put("/me/email", json!({ "email": "other@example.com", "code": code }))
        .await
        .expect_invalid("code", "code_expired");
}

#[tokio::test]
async fn marking_read_lowers_the_unread_count() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    raise_urgent_alert(&app, &shipper).await;
    assert_eq!(shipper.get("/notifications/unread-count").await.expect_ok()["unreadCount"], 1);
    shipper.post_action("/notifications/read").await.expect_ok();
    assert_eq!(shipper.get("/notifications/unread-count").await.expect_ok()["unreadCount"], 0);
}
