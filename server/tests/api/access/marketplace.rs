use super::Access::*;
use super::{Case, PROVIDERS, TRADERS, Walk};
use crate::support::*;

const BROKERS: &[&str] = &["broker"];

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let deal = app.create_deal().await;
    let load_id = deal.shipper.post_load(json!({})).await.get_id();
    let post_id = deal.fleet.post_fleet(&deal.truck, "Panvel", json!({})).await.expect_ok().get_id();
    let contract_id = deal.shipper.propose_contract(&deal.fleet, json!({})).await.expect_ok().get_id();
    let client_id = app.create_org("agent_broker").await.add_client("Private client").await;
    let lane = json!({ "originCityId": find_city_id("Panvel") });
    let lane_id = deal.fleet.post("/saved-lanes", lane).await.expect_items()[0].get_id();
    let org_id = deal.fleet.get_org_id();
    walk.secrets.extend([contract_id.clone(), client_id.clone(), lane_id.clone(), deal.trip_id.clone()]);
    walk.cases.extend([
        Case::new("GET /fleets", Roles(TRADERS)),
        Case::new("POST /fleets", Roles(PROVIDERS)),
        Case::new("GET /me/fleets", Roles(PROVIDERS)),
        Case::new("GET /me/matches", Roles(PROVIDERS)),
        Case::new("GET /fleets/{id}", Roles(TRADERS)).with_id(&post_id),
        Case::new("GET /fleets/{id}/matches", Private).with_id(&post_id),
        Case::new("POST /fleets/{id}/withdraw", Private).with_id(&post_id),
        Case::new("GET /loads/{id}/matches", Private).with_id(&load_id),
        Case::new("GET /loads/{id}/reuse-options", Private).with_id(&load_id),
        Case::new("POST /loads/{id}/invitations", Private)
            .with_id(&load_id)
            .with_body(json!({ "fleetId": post_id })),
        Case::new("GET /trips/{id}/return-loads", Private).with_id(&deal.trip_id),
        Case::new("GET /lane-rate", Roles(TRADERS)),
        Case::new("GET /saved-lanes", Roles(PROVIDERS)),
        Case::new("POST /saved-lanes", Roles(PROVIDERS)),
        Case::new("DELETE /saved-lanes/{id}", Private).with_id(&lane_id),
        Case::new("GET /contracts", Roles(TRADERS)),
        Case::new("POST /contracts", Roles(TRADERS)),
        Case::new("GET /contracts/{id}", Private).with_id(&contract_id),
        Case::new("POST /contracts/{id}/accept", Private).with_id(&contract_id),
        Case::new("POST /contracts/{id}/decline", Private).with_id(&contract_id),
        Case::new("POST /contracts/{id}/end", Private).with_id(&contract_id),
        Case::new("GET /clients", Roles(BROKERS)),
        Case::new("POST /clients", Roles(BROKERS)),
        Case::new("PUT /clients/{id}", Private).with_id(&client_id).with_body(json!({ "name": "A" })),
        Case::new("DELETE /clients/{id}", Private).with_id(&client_id),
        Case::new("GET /commissions", Roles(BROKERS)),
        Case::new("POST /trips/{id}/commission-receipt", Private).with_id(&deal.trip_id),
        Case::new("GET /profiles", Roles(TRADERS)),
        Case::new("GET /profiles/{id}", SignedIn).with_id(&org_id),
        Case::new("GET /profiles/{id}/reviews", SignedIn).with_id(&org_id),
        Case::new("PUT /profiles/{id}/recommendation", Roles(TRADERS)).with_id(&org_id),
        Case::new("DELETE /profiles/{id}/recommendation", Roles(TRADERS)).with_id(&org_id),
        Case::new("POST /reviews", Roles(TRADERS)),
        Case::new("GET /trips/{id}/reviews", Private).with_id(&deal.trip_id),
        Case::new("POST /abuse-reports", Roles(TRADERS)),
        Case::new("PUT /trips/{id}/legs/{seq}/reference", Private).with_id(&deal.trip_id).with_id("1"),
        Case::new("POST /trips/{id}/legs/{seq}/events", Private)
            .with_id(&deal.trip_id)
            .with_id("1")
            .with_body(json!({ "step": "started", "occurredAt": app.state.now() })),
    ]);
}
