use crate::support::*;

#[tokio::test]
async fn today_is_the_date_in_india() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    app.fakes.clock.freeze("2026-06-15T18:30:00Z".parse().unwrap());
    shipper
        .post("/loads", app.build_load(json!({ "pickupDate": "2026-06-15" })))
        .await
        .expect_invalid("pickupDate", "date_in_past");
    shipper.post_load(json!({ "pickupDate": "2026-06-16" })).await;
}

#[tokio::test]
async fn each_marketplace_filter_narrows_the_list() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let (pune, vapi) = (find_city_id("Pune"), find_city_id("Vapi"));
    let usual = shipper.post_load(json!({})).await;
    let other = json!({ "originCityId": pune, "destinationCityId": vapi, "containerSize": 20, "pickupDate": "2026-07-01", "targetPrice": 100 });
    let other = shipper.post_load(other).await;
    for (query, expected) in [
        (format!("originCityId={pune}"), &other),
        (format!("destinationCityId={vapi}"), &other),
        ("containerSize=20".to_owned(), &other),
        ("pickupFrom=2026-07-01".to_owned(), &other),
        ("pickupTo=2026-06-16".to_owned(), &usual),
        ("minPrice=101".to_owned(), &usual),
        ("maxPrice=100".to_owned(), &other),
    ] {
        let items = shipper.get(&format!("/loads?{query}")).await.expect_items();
        assert_eq!(pluck_field(&items, "id"), json!([expected["id"]]), "{query}");
    }
}

#[tokio::test]
async fn open_load_expires_when_its_pickup_date_passes() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let load = shipper.post_load(json!({})).await;
    app.advance_clock(TimeDelta::days(2)).await;
    assert_eq!(shipper.fetch_load(&load.get_id()).await["status"], "expired");
    assert_eq!(shipper.list_alert_kinds().await, ["load_expired"]);
}

async fn edit_load_with_bid(app: &TestApp, changes: Value) -> Value {
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let load = shipper.post_load(json!({})).await;
    fleet.place_bid(&load, &fleet.add_truck().await, 39_000).await;
    shipper.put(&format!("/loads/{}", load.get_id()), app.build_load(changes)).await.expect_ok();
    fleet.get("/me/bids").await.expect_items()[0]["status"].clone()
}

#[tokio::test]
async fn editing_the_price_keeps_bids() {
    assert_eq!(edit_load_with_bid(&TestApp::start().await, json!({ "targetPrice": 1 })).await, "active");
}

#[tokio::test]
async fn editing_another_term_withdraws_bids() {
    assert_eq!(edit_load_with_bid(&TestApp::start().await, json!({ "weightT": 25 })).await, "withdrawn");
}

#[tokio::test]
async fn cancelled_load_leaves_the_marketplace() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let load = shipper.post_load(json!({})).await;
    assert_eq!(
        shipper.post_action(&format!("/loads/{}/cancel", load.get_id())).await.expect_ok()["status"],
        "cancelled"
    );
    assert!(shipper.get("/loads").await.expect_items().is_empty());
}

#[tokio::test]
async fn origin_and_destination_must_differ() {
    let app = TestApp::start().await;
    let load = app.build_load(json!({ "destinationCityId": find_city_id("Nhava Sheva") }));
    app.create_org("shipper")
        .await
        .post("/loads", load)
        .await
        .expect_invalid("destinationCityId", "same_origin_and_destination");
}
