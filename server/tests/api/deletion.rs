use futures_util::StreamExt;
use sqlx::AssertSqlSafe;

use crate::support::*;

/// Acceptance check 12.
#[tokio::test]
async fn profile_is_hidden_on_deletion_and_can_be_restored_within_thirty_days() {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let path = format!("/profiles/{}", shipper.get_org_id());
    shipper.post_action("/me/deletion").await.expect_ok();
    app.advance_clock(TimeDelta::days(29)).await;
    let returned = app.sign_in(&shipper.phone).await;
    assert!(returned.user["deletionRequestedAt"].is_string());
    fleet.get(&path).await.expect_error(404, "not_found");
    returned.delete("/me/deletion").await.expect_ok();
    fleet.get(&path).await.expect_ok();
    returned.post_load(json!({})).await;
}

#[tokio::test]
async fn sole_members_offers_are_withdrawn() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let load = deal.shipper.post_load(json!({})).await;
    let bid = deal.fleet.place_bid(&load, &deal.truck, 39_000).await;
    deal.fleet.post_fleet(&deal.truck, "Panvel", json!({})).await.expect_ok();
    deal.fleet.post_action("/me/deletion").await.expect_ok();
    deal.shipper.accept_bid(&bid).await.expect_error(409, "bid_not_active");
    assert!(deal.shipper.get("/fleets").await.expect_items().is_empty());
}

#[tokio::test]
async fn cancelled_trip_of_a_deleted_shipper_is_not_offered_again() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.shipper.post_action("/me/deletion").await.expect_ok();
    deal.fleet.post(&deal.build_path("/cancel"), json!({ "reason": "No cargo" })).await.expect_ok();
    assert!(deal.fleet.get("/loads").await.expect_items().is_empty());
}

#[tokio::test]
async fn last_owner_with_staff_names_a_successor() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    let member = owner.add_staff(&app.generate_phone(), &["shipper"]).await;
    owner.post_action("/me/deletion").await.expect_invalid("successorUserId", "successor_required");
    owner.post("/me/deletion", json!({ "successorUserId": member.user["id"] })).await.expect_ok();
    assert_eq!(member.get("/team").await.expect_ok()["members"].as_array().unwrap().len(), 1);
}

/// The tables with a row that contains `text`.
async fn search_tables(app: &TestApp, text: &str) -> Vec<String> {
    let list_tables = sqlx::query_scalar::<_, String>(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
    );
    let mut found = Vec::new();
    for table in list_tables.fetch_all(&app.state.pool).await.unwrap() {
        let search = sqlx::query(AssertSqlSafe(format!(
            "SELECT FROM {table} record WHERE strpos(record::text, $1) > 0 LIMIT 1"
        )));
        found.extend(search.bind(text).fetch_optional(&app.state.pool).await.unwrap().map(|_| table));
    }
    found
}

async fn list_file_urls(app: &TestApp) -> Vec<String> {
    app.state.providers.files.list(None).map(|file| format!("/{}", file.unwrap().location)).collect().await
}

/// An owner-driver whose firm bears their name, with a paid trip, a trip under way, and a trace in each feature.
async fn create_owner_driver(app: &TestApp) -> (Deal, Deal) {
    let profile = json!({ "type": "fleet_owner", "name": "Zorawar Gill", "userName": "Zorawar Gill" });
    let owner = app.create_user().await.set_up_org(profile).await.mark_verified().await;
    let record = json!({ "name": "Zorawar Gill", "phone": owner.phone, "facePhotoUrl": owner.upload_document().await, "hasFaceConsent": true });
    let truck = owner.add_truck_with(json!({}), record).await;
    owner.confirm_email("zorawar@haulyard.test").await;
    owner.set_payout_account("Zorawar Gill").await;
    let message = json!({ "text": "This is Zorawar Gill", "photoUrl": owner.upload_document().await });
    owner.post("/support/messages", message).await.expect_ok();
    let shipper = app.create_org("shipper").await;
    let contact = json!({ "pickup": { "contactName": "Zorawar Gill", "contactPhone": owner.phone } });
    let paid = Deal::from_bid(&shipper, &owner, &truck, &shipper.post_load(contact).await, 40_000).await;
    paid.drive_to("in_transit").await;
    let positions = json!({ "positions": [{ "lat": 19.0, "lng": 73.1, "at": app.state.now() }] });
    truck.driver.post(&paid.build_path("/positions"), positions).await.expect_ok();
    paid.close_trip().await;
    shipper.send_review(&paid.trip_id, 5, "Zorawar Gill drove well").await.expect_ok();
    let open = Deal::from_bid(&shipper, &owner, &truck, &shipper.post_load(json!({})).await, 40_000).await;
    (paid, open)
}

#[tokio::test]
async fn purge_removes_a_drivers_face_photo_that_the_fleet_uploaded() {
    let app = TestApp::start().await;
    let fleet = app.create_org("fleet_owner").await;
    let face_url = fleet.upload_document().await;
    let truck =
        fleet.add_truck_with(json!({}), json!({ "facePhotoUrl": face_url, "hasFaceConsent": true })).await;
    truck.driver.post_action("/me/deletion").await.expect_ok();
    app.advance_clock(TimeDelta::days(30)).await;
    assert!(!list_file_urls(&app).await.contains(&face_url));
    assert_eq!(search_tables(&app, &truck.driver.phone[3..]).await, [] as [String; 0]);
}

#[tokio::test]
async fn purge_leaves_the_person_only_on_invoices_and_pods() {
    let app = TestApp::start().await;
    let (paid, open) = create_owner_driver(&app).await;
    paid.fleet.post_action("/me/deletion").await.expect_ok();
    app.advance_clock(TimeDelta::days(20)).await;
    let shipper = app.sign_in(&paid.shipper.phone).await;
    shipper
        .with_header("idempotency-key", "late")
        .put(&open.build_path("/documents"), json!({}))
        .await
        .expect_ok();
    app.advance_clock(TimeDelta::days(10)).await;

    for text in [&paid.fleet.phone[3..], "Zorawar", "zorawar@"] {
        let tables = search_tables(&app, text).await;
        assert!(tables.iter().all(|table| table == "invoices"), "{text} is in {tables:?}");
    }
    let pod = &shipper.get(&paid.build_path("")).await.expect_ok()["pods"][0];
    let mut expected_urls = [&pod["photoUrl"], &pod["signatureUrl"], &shipper.user["org"]["docUrls"][0]]
        .map(|url| url.as_str().unwrap());
    expected_urls.sort();
    assert_eq!(list_file_urls(&app).await, expected_urls);
    assert!(sqlx::query("SELECT FROM trip_positions").fetch_all(&app.state.pool).await.unwrap().is_empty());
    shipper.get(&open.build_path("")).await.expect_ok();
    shipper.get(&paid.build_path("/invoice")).await.expect_ok();
    assert_eq!(app.sign_in(&paid.fleet.phone).await.user["org"], Value::Null);
}

#[tokio::test]
async fn purge_removes_the_watch_list() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    shipper.subscribe("ABCU1234560", json!({})).await;
    shipper.post_action("/me/deletion").await.expect_ok();
    app.advance_clock(TimeDelta::days(30)).await;
    let subscription = sqlx::query("SELECT FROM track_subscriptions").fetch_optional(&app.state.pool).await;
    assert!(subscription.unwrap().is_none());
}
