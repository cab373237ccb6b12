use super::*;

#[tokio::test]
async fn enrolment_needs_consent() {
    let scene = GateScene::start().await;
    let face = json!({ "photoUrl": scene.truck.driver.upload_document().await, "hasConsent": false });
    scene.truck.driver.put("/me/face", face).await.expect_invalid("hasConsent", "face_consent_required");
}

#[tokio::test]
async fn enrolment_needs_exactly_one_clear_face() {
    let scene = GateScene::start().await;
    for failure in ["no_face", "several_faces", "face_unclear"] {
        scene.script_readings(json!({ "faceFailure": failure }));
        scene.fleet.enrol_face(&scene.truck, &draw_document(3)).await.expect_invalid("photoUrl", failure);
        let driver = json!({
            "name": "Asha", "phone": scene.app.generate_phone(), "licenseNo": "X1",
            "facePhotoUrl": scene.fleet.upload_document().await, "hasFaceConsent": true,
        });
        scene.fleet.post("/drivers", driver).await.expect_invalid("facePhotoUrl", failure);
    }
}

#[tokio::test]
async fn driver_can_see_and_delete_the_photo_that_the_fleet_enrolled() {
    let scene = GateScene::start().await;
    let driver = &scene.truck.driver;
    let url = driver.get("/me/face").await.expect_ok()["photoUrl"].as_str().unwrap().to_owned();
    assert_eq!(driver.get(&url).await.status, 200);
    driver.delete("/me/face").await.expect_ok();
    scene.app.run_jobs().await;
    scene.fleet.get(&url).await.expect_error(404, "not_found");
    assert_eq!(scene.scan("face", &scene.book(json!({})).await).await["issue"], "not_enrolled");
}

#[tokio::test]
async fn removed_drivers_photo_is_deleted() {
    let scene = GateScene::start().await;
    let url = scene.fleet.upload(&draw_document(1)).await;
    scene.fleet.delete(&format!("/drivers/{}", scene.truck.driver_id)).await.expect_ok();
    scene.app.run_jobs().await;
    scene.fleet.get(&url).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn gate_face_photo_is_deleted_after_90_days() {
    let scene = GateScene::start().await;
    scene.scan("face", &scene.book(json!({})).await).await;
    let url = scene.yard.operator.upload(&draw_document(2)).await;
    for (days, status) in [(89, 200), (2, 404)] {
        scene.app.advance_clock(TimeDelta::days(days)).await;
        let owner = scene.yard.operator.phone.as_str();
        assert_eq!(scene.app.sign_in(owner).await.get(&url).await.status, status);
    }
}

#[tokio::test]
async fn withdrawing_a_face_photo_keeps_a_proof_of_delivery_that_uses_it() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("delivered").await;
    let url = deal.fetch_trip().await["pods"][0]["photoUrl"].clone();
    deal.truck.driver.put("/me/face", json!({ "photoUrl": url, "hasConsent": true })).await.expect_ok();
    deal.truck.driver.delete("/me/face").await.expect_ok();
    app.run_jobs().await;
    assert_eq!(deal.shipper.get(url.as_str().unwrap()).await.status, 200);
}
