use crate::support::*;

#[tokio::test]
async fn plate_in_another_spelling_is_a_duplicate() {
    let app = TestApp::start().await;
    let fleet = app.create_org("fleet_owner").await;
    let build_vehicle = |plate| json!({ "plate": plate, "kind": "trailer_40", "capacityT": 30 });
    fleet.post("/vehicles", build_vehicle("GJ6Y7317")).await.expect_ok();
    fleet.post("/vehicles", build_vehicle("gj 06-y 7317")).await.expect_error(409, "vehicle_exists");
}

#[tokio::test]
async fn vehicle_cannot_take_another_orgs_driver() {
    let app = TestApp::start().await;
    let foreign_truck = app.create_org("fleet_owner").await.add_truck().await;
    let vehicle = json!({ "plate": "MH01A1", "kind": "trailer_40", "capacityT": 30, "driverId": foreign_truck.driver_id });
    app.create_org("fleet_owner")
        .await
        .post("/vehicles", vehicle)
        .await
        .expect_invalid("driverId", "driver_unknown");
}

#[tokio::test]
async fn driver_gains_the_role_only_by_accepting() {
    let app = TestApp::start().await;
    let (fleet, person) = (app.create_org("fleet_owner").await, app.create_user().await);
    fleet
        .post("/drivers", json!({ "name": "Asha", "phone": person.phone, "licenseNo": "X1" }))
        .await
        .expect_ok();
    assert_eq!(person.get("/me").await.expect_ok()["roles"], json!([]));
    assert_eq!(person.accept_invitation().await.user["roles"], json!(["driver"]));
}

#[tokio::test]
async fn new_driver_is_invited_by_sms() {
    let app = TestApp::start().await;
    let phone = app.generate_phone();
    app.create_org("fleet_owner")
        .await
        .post("/drivers", json!({ "name": "Asha", "phone": phone, "licenseNo": "X1" }))
        .await
        .expect_ok();
    app.run_jobs().await;
    assert!(app.fakes.sms.list_messages(&phone)[0].text.contains("has invited you"));
}

#[tokio::test]
async fn vehicle_and_driver_on_a_trip_cannot_be_removed() {
    let app = TestApp::start().await;
    let Deal { fleet, truck, .. } = app.create_deal().await;
    fleet.delete(&format!("/vehicles/{}", truck.vehicle_id)).await.expect_error(409, "vehicle_in_use");
    fleet.delete(&format!("/drivers/{}", truck.driver_id)).await.expect_error(409, "driver_in_use");
}

#[tokio::test]
async fn removed_driver_loses_the_role_and_past_trips() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("delivered").await;
    deal.fleet.delete(&format!("/drivers/{}", deal.truck.driver_id)).await.expect_ok();
    assert_eq!(deal.truck.driver.get("/me").await.expect_ok()["roles"], json!([]));
    deal.truck.driver.get(&deal.build_path("")).await.expect_error(404, "not_found");
}
