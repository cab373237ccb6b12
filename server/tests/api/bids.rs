use haulyard_dev::scenario::Truck;

use crate::support::*;

struct Market {
    app: TestApp,
    shipper: Account,
    fleet: Account,
    truck: Truck,
    load: Value,
}

async fn start_market(load_overrides: Value) -> Market {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    Market {
        truck: fleet.add_truck().await,
        load: shipper.post_load(load_overrides).await,
        app,
        shipper,
        fleet,
    }
}

impl Market {
    async fn send_bid(&self, rupees: i64) -> ApiResponse {
        self.fleet.send_bid(&self.load, &self.truck, rupees, json!({})).await
    }
}

#[tokio::test]
async fn amount_must_be_positive() {
    start_market(json!({})).await.send_bid(0).await.expect_invalid("amount", "amount_not_positive");
}

#[tokio::test]
async fn load_that_is_not_broadcast_takes_no_bids() {
    start_market(json!({ "broadcast": false }))
        .await
        .send_bid(39_000)
        .await
        .expect_error(409, "bidding_closed");
}

#[tokio::test]
async fn vehicle_must_be_long_enough() {
    start_market(json!({ "containerSize": 45 }))
        .await
        .send_bid(39_000)
        .await
        .expect_invalid("vehicleId", "vehicle_too_short");
}

#[tokio::test]
async fn vehicle_must_bear_the_weight() {
    start_market(json!({ "weightT": 32.5 }))
        .await
        .send_bid(39_000)
        .await
        .expect_invalid("vehicleId", "vehicle_over_capacity");
}

#[tokio::test]
async fn org_cannot_bid_on_its_own_load() {
    let app = TestApp::start().await;
    let company = app.create_org("transport_company").await;
    let load = company.post_load(json!({})).await;
    company
        .send_bid(&load, &company.add_truck().await, 39_000, json!({}))
        .await
        .expect_error(409, "own_load");
}

#[tokio::test]
async fn replaced_bid_cannot_be_accepted() {
    let market = start_market(json!({})).await;
    let first = market.send_bid(39_000).await.expect_ok();
    market.send_bid(45_000).await.expect_ok();
    market.shipper.accept_bid(&first).await.expect_error(409, "bid_not_active");
}

#[tokio::test]
async fn withdrawn_bid_cannot_be_accepted() {
    let market = start_market(json!({})).await;
    let bid = market.send_bid(39_000).await.expect_ok();
    market.fleet.post_action(&format!("/bids/{}/withdraw", bid.get_id())).await.expect_ok();
    market.shipper.accept_bid(&bid).await.expect_error(409, "bid_not_active");
}

#[tokio::test]
async fn bid_past_its_validity_cannot_be_accepted_before_the_sweep() {
    let market = start_market(json!({})).await;
    let bid = market.send_bid(39_000).await.expect_ok();
    market.app.fakes.clock.advance(TimeDelta::days(1));
    market.shipper.accept_bid(&bid).await.expect_error(409, "bid_not_active");
}

#[tokio::test]
async fn sweep_marks_a_bid_expired() {
    let market = start_market(json!({})).await;
    market.send_bid(39_000).await.expect_ok();
    market.app.advance_clock(TimeDelta::days(1)).await;
    assert_eq!(market.fleet.get("/me/bids").await.expect_items()[0]["status"], "expired");
}

#[tokio::test]
async fn only_the_first_bid_goes_by_sms() {
    let market = start_market(json!({})).await;
    market.send_bid(39_000).await.expect_ok();
    market.send_bid(38_000).await.expect_ok();
    market.app.run_jobs().await;
    let messages = market.app.fakes.sms.list_messages(&market.shipper.phone);
    assert_eq!(messages.iter().filter(|sms| sms.text.contains("first bid")).count(), 1);
    assert!(messages[0].text.contains("Rs 39,000"));
}

#[tokio::test]
async fn partial_booking_refreshes_the_winner_and_the_other_bidders() {
    let app = TestApp::start().await;
    let (winner, rival) = (app.create_deal().await, app.create_deal().await);
    let load = winner.shipper.post_load(json!({ "count": 2 })).await;
    let bid =
        winner.fleet.send_bid(&load, &winner.truck, 39_000, json!({ "containerCount": 1 })).await.expect_ok();
    rival.fleet.place_bid(&load, &rival.truck, 41_000).await;
    let sockets = [app.open_socket(&winner.fleet).await, app.open_socket(&rival.fleet).await];
    winner.shipper.accept_bid(&bid).await.expect_ok();
    for mut socket in sockets {
        assert_eq!(socket.drain_events("bid.status").await, [json!({ "loadId": load["id"] })]);
    }
}

#[tokio::test]
async fn bid_alert_names_its_bid() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let bid = deal.fleet.place_bid(&deal.shipper.post_load(json!({})).await, &deal.truck, 39_000).await;
    assert_eq!(deal.shipper.get("/notifications").await.expect_items()[0]["params"]["bidId"], bid["id"]);
}
