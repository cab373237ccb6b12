use crate::support::*;

async fn cancel_trip(deal: &Deal, actor: &Account) -> ApiResponse {
    actor.post(&deal.build_path("/cancel"), json!({ "reason": "Vessel delayed" })).await
}

#[tokio::test]
async fn status_moves_one_step_at_a_time() {
    let app = TestApp::start().await;
    app.create_deal().await.send_step("loaded").await.expect_error(409, "step_out_of_order");
}

#[tokio::test]
async fn step_already_reached_changes_nothing() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("loaded").await;
    let before = deal.fetch_trip().await;
    deal.send_step("at_pickup").await.expect_ok();
    assert_eq!(deal.fetch_trip().await, before);
}

#[tokio::test]
async fn neither_party_can_take_the_drivers_step() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    for party in [&deal.shipper, &deal.fleet] {
        let step = json!({ "status": "at_pickup", "occurredAt": app.state.now() });
        party.post(&deal.build_path("/events"), step).await.expect_error(403, "role_required");
    }
}

#[tokio::test]
async fn driver_sees_no_prices() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("delivered").await;
    deal.submit_invoice(json!({})).await;
    let trip = deal.truck.driver.get(&deal.build_path("")).await.expect_ok();
    assert_eq!((trip.get("agreedPrice"), trip.get("account")), (None, None));
    deal.truck.driver.get(&deal.build_path("/invoice")).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn eta_is_the_distance_at_forty_kilometres_an_hour() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    let trip = deal.fetch_trip().await;
    assert_eq!(
        trip["etaAt"],
        json!(app.state.now() + TimeDelta::seconds(trip["distanceKm"].as_i64().unwrap() * 90))
    );
}

#[tokio::test]
async fn shipper_can_open_the_pod_files() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("delivered").await;
    let pod = &deal.fetch_trip().await["pods"][0];
    for field in ["photoUrl", "signatureUrl"] {
        assert_eq!(deal.shipper.get(pod[field].as_str().unwrap()).await.status, 200);
    }
}

#[tokio::test]
async fn pod_from_the_office_lets_the_driver_deliver() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    deal.fleet.post(&deal.build_path("/pod"), deal.build_pod(&deal.fleet).await).await.expect_ok();
    assert_eq!(deal.send_step("delivered").await.expect_ok()["status"], "delivered");
}

#[tokio::test]
async fn loading_cannot_be_confirmed_before_it_happens() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.shipper
        .post_action(&deal.build_path("/loading-confirmation"))
        .await
        .expect_error(409, "trip_status_conflict");
}

#[tokio::test]
async fn replacing_the_truck_moves_the_trip_to_its_driver() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let replacement = deal.fleet.add_truck().await;
    deal.fleet
        .put(&deal.build_path("/legs/1/assignment"), json!({ "vehicleId": replacement.vehicle_id }))
        .await
        .expect_ok();
    assert_eq!(
        pluck_field(&replacement.driver.get("/trips").await.expect_items(), "id"),
        json!([deal.trip_id])
    );
    deal.truck.driver.get(&deal.build_path("")).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn cancelling_offers_the_container_again() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    cancel_trip(&deal, &deal.fleet).await.expect_ok();
    assert_eq!(deal.shipper.fetch_load(&deal.load_id).await["status"], "open");
}

#[tokio::test]
async fn cancelling_after_the_pickup_date_expires_the_load() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    app.advance_clock(TimeDelta::days(2)).await;
    cancel_trip(&deal, &deal.shipper).await.expect_ok();
    assert_eq!(deal.shipper.fetch_load(&deal.load_id).await["status"], "expired");
}

#[tokio::test]
async fn only_an_admin_cancels_after_loading() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("loaded").await;
    cancel_trip(&deal, &deal.shipper).await.expect_error(409, "trip_already_loaded");
    assert_eq!(
        cancel_trip(&deal, &app.create_admin(&app.generate_phone()).await).await.expect_ok()["status"],
        "cancelled"
    );
}

#[tokio::test]
async fn late_loaded_on_a_cancelled_trip_is_stored_and_alerts_both_parties() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    cancel_trip(&deal, &deal.shipper).await.expect_ok();
    deal.drive_to("loaded").await;
    let trip = deal.fetch_trip().await;
    assert_eq!(trip["status"], "cancelled");
    assert_eq!(
        pluck_field(trip["events"].as_array().unwrap(), "status"),
        json!(["assigned", "cancelled", "at_pickup", "loaded"])
    );
    for party in [&deal.shipper, &deal.fleet] {
        assert_eq!(party.list_alert_kinds().await[0], "trip_loaded_after_cancellation");
    }
}

#[tokio::test]
async fn container_number_with_a_wrong_check_digit_is_flagged() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let response =
        deal.fleet.put(&deal.build_path("/documents"), json!({ "containerNo": "ABCU1234561" })).await;
    response.expect_invalid("containerNo", "container_check_digit_wrong");
}
