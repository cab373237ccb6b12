use haulyard_dev::scenario::Truck;

use crate::support::*;

async fn start_with_post(city: &str) -> (TestApp, Account, Account, Truck, String) {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let truck = fleet.add_truck().await;
    let post_id = fleet.post_fleet(&truck, city, json!({})).await.expect_ok().get_id();
    app.run_jobs().await;
    (app, shipper, fleet, truck, post_id)
}

fn build_lane(origin: &str, destination: &str) -> Value {
    json!({ "originCityId": find_city_id(origin), "destinationCityId": find_city_id(destination) })
}

#[tokio::test]
async fn active_bid_sets_the_price_fit() {
    let (_app, shipper, fleet, truck, _) = start_with_post("Nhava Sheva").await;
    let load = shipper.post_load(json!({})).await;
    fleet.place_bid(&load, &truck, 50_000).await;
    let matches = shipper.get(&format!("/loads/{}/matches", load.get_id())).await.expect_items();
    assert!((matches[0]["score"].as_f64().unwrap() - (0.5 * 0.8 + 0.3 + 0.2 * 0.6)).abs() < 1e-9);
}

#[tokio::test]
async fn post_is_booked_when_its_vehicle_wins_a_load() {
    let (_app, shipper, fleet, truck, _) = start_with_post("Panvel").await;
    fleet.book_now(&shipper.post_load(json!({})).await, &truck).await.expect_ok();
    assert_eq!(fleet.get("/me/fleets").await.expect_items()[0]["status"], "booked");
    assert!(shipper.get("/fleets").await.expect_items().is_empty());
}

#[tokio::test]
async fn vehicle_has_one_available_post() {
    let (_app, _, fleet, truck, post_id) = start_with_post("Panvel").await;
    fleet.post_fleet(&truck, "Vapi", json!({})).await.expect_error(409, "vehicle_already_posted");
    fleet.post_action(&format!("/fleets/{post_id}/withdraw")).await.expect_ok();
    fleet.post_fleet(&truck, "Vapi", json!({})).await.expect_ok();
}

#[tokio::test]
async fn stale_post_is_withdrawn() {
    let (app, shipper, ..) = start_with_post("Panvel").await;
    app.advance_clock(TimeDelta::days(15)).await;
    assert!(shipper.get("/fleets").await.expect_items().is_empty());
}

#[tokio::test]
async fn radius_widens_a_search_to_nearby_places() {
    let (_app, shipper, fleet, ..) = start_with_post("Panvel").await;
    shipper.post_load(json!({})).await;
    for path in [
        format!("/fleets?cityId={}", find_city_id("Taloja")),
        format!("/loads?originCityId={}", find_city_id("Taloja")),
    ] {
        assert_eq!(fleet.get(&path).await.expect_items().len(), 0);
        assert_eq!(fleet.get(&format!("{path}&radiusKm=100")).await.expect_items().len(), 1);
    }
}

#[tokio::test]
async fn only_a_broadcast_load_alerts_a_nearby_fleet() {
    let (app, shipper, fleet, ..) = start_with_post("Panvel").await;
    shipper.post_load(json!({})).await;
    shipper.post_load(json!({ "broadcast": false })).await;
    shipper.post_load(build_lane("Chennai Port", "Hosur")).await;
    app.run_jobs().await;
    assert_eq!(fleet.list_alert_kinds().await, ["load_matched"]);
}

#[tokio::test]
async fn new_post_alerts_a_matching_shipper() {
    let (app, shipper, fleet, ..) = start_with_post("Chennai Port").await;
    shipper.post_load(json!({})).await;
    fleet.post_fleet(&fleet.add_truck().await, "Panvel", json!({})).await.expect_ok();
    app.run_jobs().await;
    assert_eq!(shipper.list_alert_kinds().await, ["fleet_matched"]);
}

#[tokio::test]
async fn saved_lane_alerts_for_loads_near_both_ends() {
    let (app, shipper, fleet, ..) = start_with_post("Chennai Port").await;
    fleet.post("/saved-lanes", build_lane("Panvel", "Indore")).await.expect_ok();
    shipper.post_load(json!({})).await;
    shipper.post_load(build_lane("Nhava Sheva", "Nagpur")).await;
    app.run_jobs().await;
    assert_eq!(fleet.list_alert_kinds().await, ["saved_lane_load"]);
}

#[tokio::test]
async fn fleet_is_invited_once() {
    let (_app, shipper, fleet, _, post_id) = start_with_post("Panvel").await;
    let path = format!("/loads/{}/invitations", shipper.post_load(json!({})).await.get_id());
    for _ in 0..2 {
        shipper.post(&path, json!({ "fleetId": post_id })).await.expect_ok();
    }
    assert_eq!(fleet.list_alert_kinds().await, ["bid_invited"]);
}

#[tokio::test]
async fn trailer_that_cannot_carry_the_container_is_not_invited() {
    let (_app, shipper, _, _, post_id) = start_with_post("Panvel").await;
    let path =
        format!("/loads/{}/invitations", shipper.post_load(json!({ "containerSize": 45 })).await.get_id());
    shipper.post(&path, json!({ "fleetId": post_id })).await.expect_invalid("fleetId", "vehicle_too_short");
}

#[tokio::test]
async fn return_loads_are_ranked_by_kilometres_saved() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    let post_lane = async |origin, destination, days| {
        let date = json!({ "pickupDate": app.state.today() + TimeDelta::days(days) });
        deal.shipper.post_load(build_lane(origin, destination).merge(date)).await.get_id()
    };
    let (halfway, full) =
        (post_lane("Indore", "Nashik", 2).await, post_lane("Indore", "Nhava Sheva", 2).await);
    post_lane("Indore", "Kanpur", 2).await;
    post_lane("Indore", "Nhava Sheva", 9).await;
    let items = deal.fleet.get(&deal.build_path("/return-loads")).await.expect_items();
    assert_eq!(items.iter().map(|item| item["load"].get_id()).collect::<Vec<_>>(), [full, halfway]);
}

#[tokio::test]
async fn import_pairs_with_an_export_of_the_same_line_before_the_empty_is_due() {
    let app = TestApp::start().await;
    let (importer, exporter) = (app.create_org("shipper").await, app.create_org("shipper").await);
    let in_days = |days| app.state.today() + TimeDelta::days(days);
    let import = importer
        .post_load(json!({ "movement": "import", "shippingLine": "Maersk", "emptyReturnDate": in_days(7) }))
        .await;
    let post_export = async |line: &str, days| {
        let terms = json!({ "movement": "export", "shippingLine": line, "pickupDate": in_days(days) });
        exporter.post_load(build_lane("Indore", "Nhava Sheva").merge(terms)).await
    };
    let export = post_export("MAERSK", 4).await;
    for (line, days) in [("MSC", 4), ("Maersk", 1), ("Maersk", 8)] {
        post_export(line, days).await;
    }
    let list_options = async |owner: &Account, load: &Value| {
        owner.get(&format!("/loads/{}/reuse-options", load.get_id())).await.expect_items()
    };
    let (for_importer, for_exporter) =
        (list_options(&importer, &import).await, list_options(&exporter, &export).await);
    assert_eq!(pluck_field(&for_importer, "loadId"), json!([export["id"]]));
    assert_eq!(pluck_field(&for_importer, "savedKm"), pluck_field(&for_exporter, "savedKm"));
}

#[tokio::test]
async fn lane_rate_appears_with_the_third_org_on_each_side() {
    let app = TestApp::start().await;
    let path = format!(
        "/lane-rate?originCityId={}&destinationCityId={}&containerSize=40&containerType=dry",
        find_city_id("Nhava Sheva"),
        find_city_id("Pithampur")
    );
    let deal = app.create_deal().await;
    for _ in 0..3 {
        deal.fleet
            .book_now(&deal.shipper.post_load(json!({ "count": 2 })).await, &deal.truck)
            .await
            .expect_ok();
    }
    app.create_deal().await;
    assert_eq!(deal.shipper.get(&path).await.expect_ok()["range"], Value::Null);
    app.create_deal().await;
    let range = &deal.shipper.get(&path).await.expect_ok()["range"];
    assert_eq!([&range["median"], &range["tripCount"]], [to_paise(40_000), 6]);
}
