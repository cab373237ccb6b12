use crate::support::*;

async fn change_phone(account: &Account, phone: &str) -> ApiResponse {
    account.post("/me/phone/code", json!({ "phone": phone })).await.expect_ok();
    let code = account.platform.fakes.sms.get_latest_code(phone);
    account.put("/me/phone", json!({ "phone": phone, "code": code })).await
}

#[tokio::test]
async fn new_number_opens_the_account_and_reaches_the_driver_record() {
    let app = TestApp::start().await;
    let fleet = app.create_org("fleet_owner").await;
    let (driver, phone) = (fleet.add_truck().await.driver, app.generate_phone());
    change_phone(&driver, &phone).await.expect_ok();
    assert_eq!(app.sign_in(&phone).await.user["id"], driver.user["id"]);
    assert_eq!(fleet.get("/drivers").await.expect_items()[0]["phone"], phone);
}

#[tokio::test]
async fn number_of_another_account_is_refused() {
    let app = TestApp::start().await;
    change_phone(&app.create_user().await, &app.create_user().await.phone)
        .await
        .expect_error(409, "phone_in_use");
}

#[tokio::test]
async fn ended_session_stops_working_at_once() {
    let app = TestApp::start().await;
    let old = app.create_user().await;
    let session_id = old.get("/me/sessions").await.expect_items()[0].get_id();
    app.sign_in(&old.phone).await.delete(&format!("/me/sessions/{session_id}")).await.expect_ok();
    old.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn role_change_and_removal_take_effect_at_once() {
    let app = TestApp::start().await;
    let owner = app.create_org("transport_company").await;
    let member = owner.add_staff(&app.generate_phone(), &["shipper"]).await;
    let path = format!("/team/members/{}", member.user.get_id());
    owner.put(&path, json!({ "roles": ["fleet_provider"] })).await.expect_ok();
    member.get("/vehicles").await.expect_ok();
    owner.delete(&path).await.expect_ok();
    member.get("/vehicles").await.expect_error(403, "role_required");
}

#[tokio::test]
async fn owner_cannot_remove_themself() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    owner.delete(&format!("/team/members/{}", owner.user.get_id())).await.expect_error(409, "own_membership");
}

#[tokio::test]
async fn export_holds_the_orgs_records_for_its_owner_only() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    assert_eq!(deal.fleet.get("/me/export").await.expect_ok()["trips"][0].get_id(), deal.trip_id);
    assert_eq!(deal.truck.driver.get("/me/export").await.expect_ok()["trips"], json!([]));
}
