use haulyard_dev::scenario::build_legs;

use crate::support::*;

async fn book_shipment(app: &TestApp, mode: &str, legs: &[(&str, &str, &str)]) -> Deal {
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let load = shipper.post_load(json!({ "mode": mode, "legs": build_legs(legs) })).await;
    Deal::from_bid(&shipper, &fleet, &fleet.add_truck().await, &load, 40_000).await
}

/// A road, rail and road trip, in transit on its first leg.
async fn start_multimodal_trip(app: &TestApp) -> Deal {
    let legs =
        [("road", "Nhava Sheva", "Panvel"), ("rail", "Panvel", "Indore"), ("road", "Indore", "Pithampur")];
    let deal = book_shipment(app, "multimodal", &legs).await;
    deal.drive_to("in_transit").await;
    deal
}

async fn reach_last_leg(deal: &Deal) {
    deal.send_leg_step(&deal.truck.driver, 1, "completed").await.expect_ok();
    deal.send_leg_step(&deal.fleet, 2, "started").await.expect_ok();
    deal.send_leg_step(&deal.fleet, 2, "completed").await.expect_ok();
}

#[tokio::test]
async fn delivery_is_refused_before_the_last_leg() {
    let app = TestApp::start().await;
    start_multimodal_trip(&app).await.send_step("delivered").await.expect_error(409, "legs_remaining");
}

#[tokio::test]
async fn only_the_last_mile_driver_delivers() {
    let app = TestApp::start().await;
    let deal = start_multimodal_trip(&app).await;
    reach_last_leg(&deal).await;
    let last_mile = Deal { truck: deal.fleet.add_truck().await, ..deal.clone() };
    deal.fleet
        .put(&deal.build_path("/legs/3/assignment"), json!({ "vehicleId": last_mile.truck.vehicle_id }))
        .await
        .expect_ok();
    deal.send_leg_step(&last_mile.truck.driver, 3, "started").await.expect_ok();
    deal.fleet.post(&deal.build_path("/pod"), deal.build_pod(&deal.fleet).await).await.expect_ok();
    deal.send_step("delivered").await.expect_error(403, "role_required");
    assert_eq!(last_mile.send_step("delivered").await.expect_ok()["status"], "delivered");
}

#[tokio::test]
async fn leg_cannot_start_before_the_previous_hand_over() {
    let app = TestApp::start().await;
    let deal = start_multimodal_trip(&app).await;
    deal.send_leg_step(&deal.fleet, 2, "started").await.expect_error(409, "step_out_of_order");
}

#[tokio::test]
async fn office_cannot_start_a_road_leg() {
    let app = TestApp::start().await;
    let deal = start_multimodal_trip(&app).await;
    reach_last_leg(&deal).await;
    deal.send_leg_step(&deal.fleet, 3, "started").await.expect_error(403, "role_required");
}

#[tokio::test]
async fn repeated_hand_over_changes_nothing() {
    let app = TestApp::start().await;
    let deal = start_multimodal_trip(&app).await;
    let first = deal.send_leg_step(&deal.truck.driver, 1, "completed").await.expect_ok();
    app.fakes.clock.advance(TimeDelta::hours(1));
    assert_eq!(
        deal.send_leg_step(&deal.truck.driver, 1, "completed").await.expect_ok()["events"],
        first["events"]
    );
}

#[tokio::test]
async fn office_takes_a_rail_trip_to_delivery() {
    let app = TestApp::start().await;
    let mut deal = book_shipment(&app, "rail", &[]).await;
    deal.truck.driver = deal.fleet.clone();
    deal.fleet
        .put(&deal.build_path("/legs/1/reference"), json!({ "reference": "RR 2620" }))
        .await
        .expect_ok();
    deal.drive_to("delivered").await;
    let trip = deal.fetch_trip().await;
    assert_eq!([&trip["status"], &trip["legs"][0]["reference"]], ["delivered", "RR 2620"]);
}
