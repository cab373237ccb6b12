use haulyard_dev::scenario::{build_container_details, build_container_number};

use super::*;

/// Books and admits a pickup.
async fn admit_pickup(scene: &GateScene, container_no: Value) -> Value {
    let appointment = scene.book(json!({ "appointmentType": "pickup", "containerNo": container_no })).await;
    scene.admit(&appointment, json!({ "containerRead": null })).await.expect_ok();
    appointment
}

async fn send_exit(scene: &GateScene, appointment: &Value, overrides: Value) -> ApiResponse {
    scene.yard.operator.decide_gate(appointment, json!({ "direction": "exit" }).merge(overrides)).await
}

#[tokio::test]
async fn gate_in_opens_a_visit_with_the_booked_details() {
    let scene = GateScene::start().await;
    scene.admit(&scene.book(json!({})).await, json!({})).await.expect_ok();
    let container = &scene.yard.list_containers("isPlaced=false").await[0];
    assert_eq!([&container["number"], &container["customer"]], ["ABCU1234560", "Malwa Polymers"]);
}

#[tokio::test]
async fn overridden_drop_records_the_container_that_was_read() {
    let scene = GateScene::start().await;
    let readings = json!({ "containerRead": "CSQU3054383", "overrideReason": "Swapped at the port" });
    scene.admit(&scene.book(json!({})).await, readings).await.expect_ok();
    assert_eq!(pluck_field(&scene.yard.list_containers("").await, "number"), json!(["CSQU3054383"]));
}

#[tokio::test]
async fn one_of_50_simultaneous_admissions_succeeds() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({ "appointmentType": "pickup" })).await;
    let requests = (0..50)
        .map(|_| scene.yard.operator.decide_gate(&appointment, json!({ "overrideReason": "Known driver" })));
    assert_eq!(count_concurrent_successes(requests).await, 1);
}

#[tokio::test]
async fn cancelled_appointment_admits_nobody() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene.fleet.post_action(&build_path(&appointment, "/cancel")).await.expect_ok();
    scene
        .admit(&appointment, json!({ "overrideReason": "Any" }))
        .await
        .expect_error(409, "appointment_status_conflict");
}

#[tokio::test]
async fn denial_tells_the_fleet() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene.admit(&appointment, json!({ "decision": "deny" })).await.expect_ok();
    assert_eq!(scene.fetch_status(&appointment).await, "denied");
    assert_eq!(scene.fleet.list_alert_kinds().await[0], "gate_denied");
}

#[tokio::test]
async fn gate_out_frees_the_slot_and_times_the_turnaround() {
    let scene = GateScene::start().await;
    scene.yard.build_stack(1, 1).await;
    let appointment = admit_pickup(&scene, json!(build_container_number("MSCU", 11))).await;
    scene.app.advance_clock(TimeDelta::minutes(25)).await;
    send_exit(&scene, &appointment, json!({})).await.expect_ok();
    scene.yard.place(&scene.yard.add_container(1, json!({})).await, 1, 1).await.expect_ok();
    let summary = scene.yard.operator.get(&scene.yard.build_path("/gate-summary")).await.expect_ok();
    assert_eq!([&summary["insideCount"], &summary["medianTurnaroundSeconds"]], [&json!(0), &json!(1500.0)]);
}

#[tokio::test]
async fn no_override_releases_a_container_that_awaits_examination() {
    let scene = GateScene::start().await;
    scene.yard.add_container(1, json!({ "examination": "pending" })).await;
    let appointment = admit_pickup(&scene, json!(build_container_number("MSCU", 1))).await;
    send_exit(&scene, &appointment, json!({ "overrideReason": "Urgent" }))
        .await
        .expect_error(409, "examination_pending");
}

#[tokio::test]
async fn pickup_with_no_number_takes_an_empty_but_not_a_laden_container() {
    let scene = GateScene::start().await;
    scene.yard.add_container(1, json!({})).await;
    scene.yard.add_container(2, json!({ "isLaden": false })).await;
    let appointment = admit_pickup(&scene, Value::Null).await;
    let exit_with = |serial| {
        send_exit(&scene, &appointment, json!({ "containerRead": build_container_number("MSCU", serial) }))
    };
    exit_with(1).await.expect_error(422, "override_reason_required");
    assert_eq!(exit_with(2).await.expect_ok()["containerNo"], build_container_number("MSCU", 2));
}

#[tokio::test]
async fn walk_in_is_admitted_only_by_override() {
    let scene = GateScene::start().await;
    let walk_in = json!({ "plate": PLATE, "driverName": "Asha", "appointmentType": "drop", "containerNo": "ABCU1234560", "container": build_container_details() });
    let appointment =
        scene.yard.operator.post(&scene.yard.build_path("/walk-ins"), walk_in).await.expect_ok();
    let event = scene.admit(&appointment, json!({ "overrideReason": "Customer called" })).await.expect_ok();
    assert_eq!(list_failures(&event), json!({ "face": "not_checked", "appointment": "mismatch" }));
}

#[tokio::test]
async fn passage_appears_on_the_trip_and_takes_its_container_details() {
    let app = TestApp::start().await;
    let (yard, shipper, fleet) =
        (app.create_yard().await, app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let load = shipper.post_load(json!({ "shippingLine": "ONE" })).await;
    let deal = Deal::from_bid(&shipper, &fleet, &fleet.add_truck().await, &load, 40_000).await;
    let appointment = fleet
        .book_gate(&yard, &deal.truck, json!({ "tripId": deal.trip_id, "container": null }))
        .await
        .expect_ok();
    yard.operator.decide_gate(&appointment, json!({ "overrideReason": "Licence seen" })).await.expect_ok();
    yard.operator.post_action(&build_path(&appointment, "/departure")).await.expect_ok();

    assert_eq!(yard.list_containers("").await[0]["shippingLine"], "ONE");
    assert_eq!(
        pluck_field(deal.fetch_trip().await["events"].as_array().unwrap(), "kind"),
        json!(["status", "gate_in", "gate_out"])
    );
}

#[tokio::test]
async fn driver_gets_the_receipt_and_its_photos_after_gate_in() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    let (driver, path) = (&scene.truck.driver, build_path(&appointment, "/interchange-receipt"));
    driver.get(&path).await.expect_error(409, "appointment_status_conflict");
    let photo_url = scene.yard.operator.upload_document().await;
    let condition = json!({ "sealNo": "IN448120", "damageNote": "#panic(\"dent\") on the door", "photoUrls": [photo_url] });
    scene.admit(&appointment, condition).await.expect_ok();
    assert!(driver.get(&path).await.bytes.starts_with(b"%PDF-"));
    assert_eq!(driver.get(&photo_url).await.status, 200);
}
