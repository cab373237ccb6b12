//! The specification's acceptance checks, as the API shows them.

use crate::support::*;

#[tokio::test]
async fn check_01_new_number_needs_profile_setup_and_has_empty_lists() {
    let app = TestApp::start().await;
    let user = app.sign_in("98765 43210").await;
    assert_eq!(user.user["orgId"], Value::Null);

    let owner = user.set_up_org(json!({ "type": "transport_company" })).await;
    for path in ["/trips", "/me/loads", "/me/bids", "/wallet/dues", "/notifications"] {
        assert_eq!(owner.get(path).await.expect_items(), [] as [Value; 0], "{path}");
    }
    assert_eq!(owner.get("/home").await.expect_ok()["tasks"], json!([]));
}

#[tokio::test]
async fn check_02_past_pickup_date_is_refused() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    shipper
        .post("/loads", app.build_load(json!({ "pickupDate": "2026-06-14" })))
        .await
        .expect_invalid("pickupDate", "date_in_past");
    assert!(shipper.get("/me/loads").await.expect_items().is_empty());
}

#[tokio::test]
async fn check_03_poster_sees_a_bid_and_a_second_bid_replaces_it() {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let (load, truck) = (shipper.post_load(json!({})).await, fleet.add_truck().await);
    let bids_path = format!("/loads/{}/bids", load.get_id());

    fleet.place_bid(&load, &truck, 40_000).await;
    assert_eq!(
        pluck_field(&shipper.get(&bids_path).await.expect_items(), "amount"),
        json!([to_paise(40_000)])
    );
    fleet.place_bid(&load, &truck, 39_000).await;
    assert_eq!(
        pluck_field(&shipper.get(&bids_path).await.expect_items(), "amount"),
        json!([to_paise(39_000)])
    );
}

#[tokio::test]
async fn check_04_accepting_a_bid_rejects_the_other_and_assigns_a_trip() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let (winner, loser) = (app.create_org("fleet_owner").await, app.create_org("fleet_owner").await);
    let load = shipper.post_load(json!({})).await;
    let winning_bid = winner.place_bid(&load, &winner.add_truck().await, 39_000).await;
    loser.place_bid(&load, &loser.add_truck().await, 41_000).await;

    let booking = shipper.accept_bid(&winning_bid).await.expect_ok();

    let bids = shipper.get(&format!("/loads/{}/bids", load.get_id())).await.expect_items();
    assert_eq!(pluck_field(&bids, "status"), json!(["accepted", "rejected"]));
    assert_eq!(shipper.fetch_load(&load.get_id()).await["status"], "booked");
    assert_eq!(pluck_field(booking["trips"].as_array().unwrap(), "status"), json!(["assigned"]));
}

#[tokio::test]
async fn check_05_delivered_without_a_pod_leaves_the_status() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    deal.send_step("delivered").await.expect_error(409, "pod_required");
    assert_eq!(deal.fetch_trip().await["status"], "in_transit");
}

#[tokio::test]
async fn check_06_invoice_totals_44500_and_45000_with_an_unloading_fee() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let charges = json!({ "haltingDays": 2, "loadingFee": to_paise(1_000), "expenses": [{ "kind": "Toll", "amount": to_paise(500) }] });
    let path = deal.build_path("/invoice");
    assert_eq!(deal.fleet.put(&path, charges.clone()).await.expect_ok()["total"], to_paise(44_500));
    let with_unloading = charges.merge(json!({ "unloadingFee": to_paise(500) }));
    assert_eq!(deal.fleet.put(&path, with_unloading).await.expect_ok()["total"], to_paise(45_000));
}
