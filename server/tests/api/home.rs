use crate::support::*;

async fn list_task_kinds(account: &Account) -> Value {
    pluck_field(account.get("/home").await.expect_ok()["tasks"].as_array().unwrap(), "kind")
}

#[tokio::test]
async fn tasks_follow_the_trip() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("loaded").await;
    assert_eq!(list_task_kinds(&deal.shipper).await, json!(["confirm_loading"]));
    deal.confirm_loading().await;
    assert_eq!(list_task_kinds(&deal.shipper).await, json!(["pay_advance"]));
    deal.pay_advance().await.expect_ok();
    deal.drive_to("delivered").await;
    assert_eq!(list_task_kinds(&deal.fleet).await, json!(["send_invoice"]));
    deal.approve_invoice(json!({})).await;
    assert_eq!(list_task_kinds(&deal.shipper).await, json!(["pay_balance"]));
}

#[tokio::test]
async fn vehicle_on_a_trip_is_not_counted_as_free() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.fleet.add_truck().await;
    let counts = &deal.fleet.get("/home").await.expect_ok()["counts"];
    assert_eq!([&counts["activeTripCount"], &counts["vehicleCount"], &counts["freeVehicleCount"]], [1, 2, 1]);
}
