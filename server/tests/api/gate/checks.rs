use super::*;

fn expect_override_required(response: ApiResponse) {
    response.expect_invalid("overrideReason", "override_reason_required");
}

#[tokio::test]
async fn check_8_a_wrong_check_digit_is_flagged_at_the_gate() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene
        .admit(&appointment, json!({ "containerRead": "ABCU1234561" }))
        .await
        .expect_invalid("containerRead", "container_check_digit_wrong");
    let event = scene.admit(&appointment, json!({ "containerRead": "abcu 123456 0" })).await.expect_ok();
    assert_eq!(
        event["checks"][1],
        json!({ "kind": "container", "outcome": "passed", "reading": "ABCU1234560", "isTyped": true })
    );
}

#[tokio::test]
async fn check_9_a_truck_3_hours_late_needs_an_override_reason() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({ "slotStart": "2026-06-15T10:00:00+05:30" })).await;
    scene.app.advance_clock(TimeDelta::hours(3)).await;
    expect_override_required(scene.admit(&appointment, json!({})).await);
    scene.admit(&appointment, json!({ "overrideReason": "Port road jam" })).await.expect_ok();

    let event =
        &scene.yard.operator.get(&scene.yard.build_path("/gate-events?isOverride=true")).await.expect_items()
            [0];
    assert_eq!(list_failures(event), json!({ "arrival": "mismatch", "appointment": "mismatch" }));
    assert_eq!(
        [&event["overrideReason"], &event["operatorId"]],
        [&json!("Port road jam"), &scene.yard.operator.user["id"]]
    );
}

#[tokio::test]
async fn exactly_2_hours_either_side_passes_and_a_second_more_fails() {
    let scene = GateScene::start().await;
    let slot_start = scene.app.state.now() + TimeDelta::hours(3);
    let appointment = scene.book(json!({ "slotStart": slot_start })).await;
    for (seconds, outcome) in [(-7201, "mismatch"), (-7200, "passed"), (7200, "passed"), (7201, "mismatch")] {
        scene.app.fakes.clock.freeze(slot_start + TimeDelta::seconds(seconds));
        let checks =
            scene.yard.operator.post_action(&build_path(&appointment, "/gate-checks")).await.expect_ok();
        assert_eq!(
            [&checks["checks"][3]["kind"], &checks["checks"][3]["outcome"]],
            ["arrival", outcome],
            "{seconds}"
        );
    }
}

#[tokio::test]
async fn face_match_of_0_80_passes_and_0_79_fails() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene.script_readings(json!({ "faceMatch": 0.79 }));
    expect_override_required(scene.admit(&appointment, json!({})).await);
    scene.script_readings(json!({ "faceMatch": 0.80 }));
    assert_eq!(scene.admit(&appointment, json!({})).await.expect_ok()["isOverride"], false);
}

#[tokio::test]
async fn face_score_from_the_client_is_not_taken() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    expect_override_required(
        scene.yard.operator.decide_gate(&appointment, json!({ "faceMatch": 1.0 })).await,
    );
}

#[tokio::test]
async fn face_that_cannot_be_compared_is_not_checked_rather_than_a_mismatch() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    for (failure, issue) in [("model_absent", "unavailable"), ("face_unclear", "face_unclear")] {
        scene.script_readings(json!({ "faceFailure": failure }));
        assert_eq!(scene.scan("face", &appointment).await["issue"], issue);
    }
    let event = scene.admit(&appointment, json!({ "overrideReason": "Licence seen" })).await.expect_ok();
    assert_eq!(list_failures(&event), json!({ "face": "not_checked" }));
}

#[tokio::test]
async fn three_matching_photos_admit_a_truck() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    scene.script_readings(json!({ "plates": [PLATE], "containerNumbers": ["CSQU3054383", "ABCU1234560"] }));
    let mut scan_ids = Vec::new();
    for scan_type in ["plate", "container", "face"] {
        scan_ids.push(scene.scan(scan_type, &appointment).await.get_id());
    }
    let decision = json!({ "decision": "allow", "scanIds": scan_ids });
    let event =
        scene.yard.operator.post(&build_path(&appointment, "/gate-events"), decision).await.expect_ok();
    assert_eq!([&event["platesRead"], &event["containerRead"]], [PLATE, "ABCU1234560"]);
}

#[tokio::test]
async fn another_plate_or_container_needs_an_override() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    for readings in [json!({ "platesRead": "MH46BF2211" }), json!({ "containerRead": "CSQU3054383" })] {
        expect_override_required(scene.admit(&appointment, readings).await);
    }
}

#[tokio::test]
async fn unreadable_photo_gives_no_guess() {
    let scene = GateScene::start().await;
    let scan = scene.scan("plate", &scene.book(json!({})).await).await;
    assert_eq!([&scan["candidates"], &scan["issue"]], [&json!([]), &json!("unreadable")]);
}

#[tokio::test]
async fn pdf_cannot_be_scanned() {
    let scene = GateScene::start().await;
    scene
        .yard
        .operator
        .scan_photo("plate", b"%PDF-1.7", &Value::Null)
        .await
        .expect_invalid("photoUrl", "photo_required");
}

#[tokio::test]
async fn scan_cannot_be_reused_for_another_appointment() {
    let scene = GateScene::start().await;
    let (first, second) =
        (scene.book(json!({})).await, scene.book(json!({ "containerNo": "CSQU3054383" })).await);
    let (face, plate) = (scene.scan("face", &first).await, scene.scan("plate", &Value::Null).await);
    scene.admit(&first, json!({ "decision": "deny", "scanIds": [plate["id"]] })).await.expect_ok();
    for scan in [face, plate] {
        scene.admit(&second, json!({ "scanIds": [scan["id"]] })).await.expect_invalid("scanIds", "scan_used");
    }
}

#[tokio::test]
async fn scan_expires_after_30_minutes() {
    let scene = GateScene::start().await;
    let appointment = scene.book(json!({})).await;
    let scan = scene.scan("face", &appointment).await;
    scene.app.advance_clock(TimeDelta::minutes(31)).await;
    scene
        .admit(&appointment, json!({ "scanIds": [scan["id"]] }))
        .await
        .expect_invalid("scanIds", "scan_expired");
}

#[tokio::test]
async fn retried_scan_returns_the_first_one() {
    let scene = GateScene::start().await;
    let operator = &scene.yard.operator;
    let scan = json!({ "scanType": "plate", "photoUrl": operator.upload_document().await });
    let client = operator.with_header("idempotency-key", "scan-1");
    let first = client.post("/gate-scans", scan.clone()).await.expect_ok();
    assert_eq!(client.post("/gate-scans", scan).await.expect_ok(), first);
}
