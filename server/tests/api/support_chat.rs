use crate::support::*;

#[tokio::test]
async fn message_reaches_the_admins_and_no_other_user() {
    let app = TestApp::start().await;
    let (user, other, admin) =
        (app.create_user().await, app.create_user().await, app.create_admin(&app.generate_phone()).await);
    let (mut admin_socket, mut other_socket) = (app.open_socket(&admin).await, app.open_socket(&other).await);
    user.post("/support/messages", json!({ "text": "Hello" })).await.expect_ok();
    assert_eq!(admin_socket.drain_events("chat.message").await.len(), 1);
    assert_eq!(other_socket.drain_events("chat.message").await.len(), 0);
}

#[tokio::test]
async fn replies_are_unread_until_marked_and_alert_once() {
    let app = TestApp::start().await;
    let (user, admin) = (app.create_user().await, app.create_admin(&app.generate_phone()).await);
    user.post("/support/messages", json!({ "photoUrl": user.upload_document().await })).await.expect_ok();
    for text in ["One", "Two"] {
        admin
            .post(&format!("/admin/conversations/{}/messages", user.user.get_id()), json!({ "text": text }))
            .await
            .expect_ok();
    }
    assert_eq!(user.list_alert_kinds().await, ["support_replied"]);
    assert_eq!(user.get("/support").await.expect_ok()["unreadCount"], 2);
    user.post_action("/support/read").await.expect_ok();
    assert_eq!(user.get("/support").await.expect_ok()["unreadCount"], 0);
}

#[tokio::test]
async fn message_cannot_name_another_orgs_trip() {
    let app = TestApp::start().await;
    let message = json!({ "text": "Hello", "tripId": app.create_deal().await.trip_id });
    app.create_user().await.post("/support/messages", message).await.expect_error(404, "not_found");
}
