use super::*;

#[tokio::test]
async fn of_50_simultaneous_bookings_only_the_capacity_succeeds() {
    let scene = GateScene::start_with_yard(json!({ "slotCapacity": 3 })).await;
    let now = scene.app.state.now();
    let requests =
        (0..50).map(|minutes| scene.send_booking(json!({ "slotStart": now + TimeDelta::minutes(minutes) })));
    assert_eq!(count_concurrent_successes(requests).await, 3);
}

#[tokio::test]
async fn rescheduling_and_cancelling_free_the_slot() {
    let scene =
        GateScene::start_with_yard(json!({ "slotCapacity": 1, "openingHour": 9, "closingHour": 12 })).await;
    let list_free_counts = async || {
        let slots =
            scene.fleet.get(&scene.yard.build_path("/gate-slots?date=2026-06-15")).await.expect_items();
        pluck_field(&slots, "freeCount")
    };
    let appointment = scene.book(json!({})).await;
    assert_eq!(list_free_counts().await, json!([0, 1]));
    let later = scene
        .fleet
        .build_appointment(&scene.yard, &scene.truck)
        .merge(json!({ "slotStart": "2026-06-15T11:00:00+05:30" }));
    scene.fleet.put(&build_path(&appointment, ""), later).await.expect_ok();
    assert_eq!(list_free_counts().await, json!([1, 0]));
    scene.fleet.post_action(&build_path(&appointment, "/cancel")).await.expect_ok();
    assert_eq!(list_free_counts().await, json!([1, 1]));
}

#[tokio::test]
async fn slot_must_be_ahead_and_within_hours_that_may_pass_midnight() {
    let scene = GateScene::start_with_yard(json!({ "openingHour": 20, "closingHour": 6 })).await;
    scene.book(json!({ "slotStart": "2026-06-16T05:00:00+05:30" })).await;
    for (slot_start, code) in [
        ("2026-06-16T06:00:00+05:30", "yard_closed"),
        ("2026-06-15T05:00:00+05:30", "slot_in_past"),
        ("2027-06-15T05:00:00+05:30", "slot_too_far"),
    ] {
        scene.send_booking(json!({ "slotStart": slot_start })).await.expect_invalid("slotStart", code);
    }
}

#[tokio::test]
async fn drop_must_name_and_describe_its_container() {
    let scene = GateScene::start().await;
    for field in ["containerNo", "container"] {
        scene.send_booking(json!({ field: null })).await.expect_invalid(field, "required");
    }
}

#[tokio::test]
async fn another_fleets_trip_cannot_be_linked() {
    let scene = GateScene::start().await;
    let trip_id = scene.app.create_deal().await.trip_id;
    scene.send_booking(json!({ "tripId": trip_id })).await.expect_invalid("tripId", "trip_unknown");
}

#[tokio::test]
async fn driver_gets_the_pass() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    assert_eq!(scene.truck.driver.get("/appointments?isDriving=true").await.expect_items(), [appointment]);
    assert_eq!(scene.truck.driver.list_alert_kinds().await[0], "gate_pass_issued");
}

#[tokio::test]
async fn lists_page_by_slot_time() {
    let scene = GateScene::start().await;
    let mut ids = Vec::new();
    for hours in [3, 1, 2] {
        ids.push(
            scene
                .book(json!({ "slotStart": scene.app.state.now() + TimeDelta::hours(hours) }))
                .await
                .get_id(),
        );
    }
    for (account, path) in [
        (&scene.fleet, "/appointments".to_owned()),
        (&scene.yard.operator, scene.yard.build_path("/appointments")),
    ] {
        let page = account.get(&format!("{path}?cursor={}", ids[1])).await.expect_items();
        assert_eq!(pluck_field(&page, "id"), json!([ids[2], ids[0]]));
    }
}

#[tokio::test]
async fn gate_finds_an_appointment_by_a_scanned_or_typed_plate() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene.script_readings(json!({ "plates": ["MH46BF2218", PLATE] }));
    assert_eq!(scene.scan("plate", &Value::Null).await["appointments"], json!([appointment]));
    for (search, count) in [("bf%202210", 1), ("9999X", 0)] {
        let path = scene.yard.build_path(&format!("/appointments?search={search}"));
        assert_eq!(scene.yard.operator.get(&path).await.expect_items().len(), count);
    }
}

#[tokio::test]
async fn appointment_becomes_a_no_show_after_its_window() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene.app.advance_clock(TimeDelta::hours(2)).await;
    assert_eq!(scene.fetch_status(&appointment).await, "booked");
    scene.app.advance_clock(TimeDelta::seconds(1)).await;
    assert_eq!(scene.fetch_status(&appointment).await, "no_show");
}
