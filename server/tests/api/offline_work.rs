//! Work that a driver did with no network and that arrives late.

use crate::support::*;

async fn replace_driver(deal: &Deal) {
    let replacement = deal.fleet.add_truck().await;
    deal.fleet
        .put(&deal.build_path("/legs/1/assignment"), json!({ "vehicleId": replacement.vehicle_id }))
        .await
        .expect_ok();
}

#[tokio::test]
async fn check_07_late_step_keeps_its_original_time() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("at_pickup").await;
    let loaded_at = app.state.now() + TimeDelta::hours(1);
    app.fakes.clock.advance(TimeDelta::hours(5));
    let trip = deal
        .truck
        .driver
        .post(&deal.build_path("/events"), json!({ "status": "loaded", "occurredAt": loaded_at }))
        .await
        .expect_ok();
    assert_eq!(
        [&trip["events"][2]["occurredAt"], &trip["events"][2]["recordedAt"]],
        [&json!(loaded_at), &json!(app.state.now())]
    );
}

#[tokio::test]
async fn step_in_the_future_is_clamped_and_flagged() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let step = json!({ "status": "at_pickup", "occurredAt": app.state.now() + TimeDelta::days(1) });
    let event = &deal.truck.driver.post(&deal.build_path("/events"), step).await.expect_ok()["events"][1];
    assert_eq!([&event["occurredAt"], &event["isTimeClamped"]], [&json!(app.state.now()), &json!(true)]);
}

#[tokio::test]
async fn replaced_drivers_unsent_steps_positions_and_pod_are_kept() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let (driver, worked_at) = (&deal.truck.driver, app.state.now());
    let pod = deal.build_pod(driver).await;
    app.fakes.clock.advance(TimeDelta::hours(1));
    replace_driver(&deal).await;
    app.fakes.clock.advance(TimeDelta::hours(1));

    let send_step = async |status| {
        driver
            .post(&deal.build_path("/events"), json!({ "status": status, "occurredAt": worked_at }))
            .await
            .expect_ok()
    };
    for status in ["at_pickup", "loaded", "in_transit"] {
        send_step(status).await;
    }
    let batch = json!({ "positions": [{ "lat": 19.0, "lng": 73.0, "at": worked_at }] });
    let receipt = driver.post(&deal.build_path("/positions"), batch).await.expect_ok();
    driver.post(&deal.build_path("/pod"), pod).await.expect_ok();
    send_step("delivered").await;

    assert_eq!(receipt, json!({ "acceptedCount": 1, "rejectedCount": 0, "isTracking": false }));
    let trip = deal.fetch_trip().await;
    assert_eq!((&trip["status"], trip["pods"].as_array().unwrap().len()), (&json!("delivered"), 1));
}

#[tokio::test]
async fn replaced_driver_cannot_act_after_the_replacement() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    replace_driver(&deal).await;
    app.fakes.clock.advance(TimeDelta::minutes(1));
    deal.send_step("at_pickup").await.expect_error(404, "not_found");
}

#[tokio::test]
async fn replaced_drivers_late_step_does_not_reveal_the_new_driver() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    replace_driver(&deal).await;
    let trip = deal.send_step("at_pickup").await.expect_ok();
    assert_eq!([&trip["legs"][0]["driverPhone"], &trip["lastPos"]], [&Value::Null; 2]);
}

#[tokio::test]
async fn pod_sent_again_after_a_lost_reply_makes_one_pod_and_one_delivery() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    let pod = deal.build_pod(&deal.truck.driver).await;
    for _ in 0..2 {
        deal.truck.driver.post(&deal.build_path("/pod"), pod.clone()).await.expect_ok();
        deal.send_step("delivered").await.expect_ok();
    }
    let trip = deal.fetch_trip().await;
    let delivery_count =
        trip["events"].as_array().unwrap().iter().filter(|event| event["status"] == "delivered").count();
    assert_eq!((trip["pods"].as_array().unwrap().len(), delivery_count), (1, 1));
}
