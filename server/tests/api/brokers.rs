use crate::support::*;

/// A broker posts for a client at 2.5%, and a fleet takes the load at ₹40,001.
async fn create_brokered_deal(app: &TestApp) -> Deal {
    let (broker, fleet) = (app.create_org("agent_broker").await, app.create_org("fleet_owner").await);
    let brokerage = json!({ "clientId": broker.add_client("Kutch Ceramics").await, "percent": 2.5 });
    let load = broker.post_load(json!({ "brokerage": brokerage })).await;
    Deal::from_bid(&broker, &fleet, &fleet.add_truck().await, &load, 40_001).await
}

#[tokio::test]
async fn commission_is_due_from_the_close_until_it_is_received() {
    let app = TestApp::start().await;
    let deal = create_brokered_deal(&app).await;
    let get_due_amount = async || deal.shipper.get("/clients").await.expect_items()[0]["dueAmount"].clone();
    assert_eq!(get_due_amount().await, 0);
    deal.close_trip().await;
    assert_eq!(get_due_amount().await, 100_003);
    deal.shipper.post_action(&deal.build_path("/commission-receipt")).await.expect_ok();
    assert_eq!(get_due_amount().await, 0);
}

#[tokio::test]
async fn commission_cannot_be_received_before_it_is_earned() {
    let app = TestApp::start().await;
    let deal = create_brokered_deal(&app).await;
    deal.shipper
        .post_action(&deal.build_path("/commission-receipt"))
        .await
        .expect_error(409, "commission_not_earned");
    assert_eq!(deal.shipper.get("/commissions").await.expect_items()[0]["status"], "booked");
}

#[tokio::test]
async fn other_party_sees_no_client_or_commission() {
    let app = TestApp::start().await;
    let deal = create_brokered_deal(&app).await;
    assert_eq!(deal.shipper.fetch_load(&deal.load_id).await["brokerage"]["percent"], 2.5);
    assert_eq!(deal.fleet.fetch_load(&deal.load_id).await["brokerage"], Value::Null);
}

#[tokio::test]
async fn flat_commission_on_a_bid_applies_to_each_container() {
    let app = TestApp::start().await;
    let (shipper, broker) = (app.create_org("shipper").await, app.create_org("agent_broker").await);
    let client_id = broker.add_client("Rabari Transport").await;
    let truck = broker.add_truck_with(json!({ "clientId": client_id }), json!({})).await;
    let terms = json!({ "brokerage": { "clientId": client_id, "flatAmount": 80_000 } });
    let bid = broker
        .send_bid(&shipper.post_load(json!({ "count": 2 })).await, &truck, 39_000, terms)
        .await
        .expect_ok();
    shipper.accept_bid(&bid).await.expect_ok();
    assert_eq!(
        pluck_field(&broker.get("/commissions").await.expect_items(), "amount"),
        json!([80_000, 80_000])
    );
}

#[tokio::test]
async fn another_brokers_client_is_refused() {
    let app = TestApp::start().await;
    let client_id = app.create_org("agent_broker").await.add_client("Kutch Ceramics").await;
    let load = app.build_load(json!({ "brokerage": { "clientId": client_id } }));
    app.create_org("agent_broker")
        .await
        .post("/loads", load)
        .await
        .expect_invalid("brokerage.clientId", "client_unknown");
}
