use haulyard_dev::fakes::payments::FakeOutcome;

use super::Access::*;
use super::{Case, PROVIDERS, SHIPPERS, TRADERS, Walk};
use crate::support::*;

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let deal = app.create_deal().await;
    add_marketplace_cases(app, &deal, walk).await;
    add_trip_cases(app, &deal, walk).await;
    add_money_cases(app, &deal, walk).await;
}

async fn add_marketplace_cases(app: &TestApp, deal: &Deal, walk: &mut Walk) {
    let load = deal.shipper.post_load(json!({ "pickup": { "address": "Private street" } })).await;
    let (load_id, bid_id) = (load.get_id(), deal.fleet.place_bid(&load, &deal.truck, 39_000).await.get_id());
    walk.secrets.extend([bid_id.clone(), "Private street".to_owned(), deal.shipper.phone.clone()]);
    walk.cases.extend([
        Case::new("GET /home", Roles(TRADERS)),
        Case::new("GET /loads", Roles(TRADERS)),
        Case::new("POST /loads", Roles(SHIPPERS)),
        Case::new("GET /me/loads", Roles(SHIPPERS)),
        Case::new("GET /me/bids", Roles(PROVIDERS)),
        Case::new("GET /loads/{id}", Roles(TRADERS)).with_id(&load_id),
        Case::new("GET /loads/{id}", Private).with_id(&deal.load_id),
        Case::new("PUT /loads/{id}", Private).with_id(&load_id).with_body(app.build_load(json!({}))),
        Case::new("POST /loads/{id}/cancel", Private).with_id(&load_id),
        Case::new("GET /loads/{id}/bids", Roles(TRADERS)).with_id(&load_id),
        Case::new("POST /loads/{id}/bids", Roles(PROVIDERS)).with_id(&load_id),
        Case::new("POST /loads/{id}/bookings", Roles(PROVIDERS)).with_id(&load_id),
        Case::new("POST /bids/{id}/accept", Private).with_id(&bid_id),
        Case::new("POST /bids/{id}/withdraw", Private).with_id(&bid_id),
    ]);
}

async fn add_trip_cases(app: &TestApp, deal: &Deal, walk: &mut Walk) {
    let now = app.state.now();
    let on_trip = |route, access| Case::new(route, access).with_id(&deal.trip_id);
    walk.secrets.push(deal.trip_id.clone());
    walk.cases.extend([
        Case::new("GET /trips", SignedIn),
        on_trip("GET /trips/{id}", PrivateOrAdmin),
        on_trip("POST /trips/{id}/cancel", PrivateOrAdmin).with_body(json!({ "reason": "Test" })),
        on_trip("POST /trips/{id}/events", Private)
            .with_body(json!({ "status": "at_pickup", "occurredAt": now })),
        on_trip("POST /trips/{id}/reports", Private).with_body(json!({ "kind": "delay", "occurredAt": now })),
        on_trip("POST /trips/{id}/expenses", Private)
            .with_body(json!({ "kind": "Toll", "amount": 1, "occurredAt": now })),
        on_trip("POST /trips/{id}/pod", Private).with_body(deal.build_pod(&deal.fleet).await),
        on_trip("POST /trips/{id}/loading-confirmation", Private),
        on_trip("PUT /trips/{id}/documents", Private),
        on_trip("PUT /trips/{id}/legs/{seq}/assignment", Private)
            .with_id("1")
            .with_body(json!({ "vehicleId": deal.truck.vehicle_id })),
    ]);
}

async fn add_money_cases(app: &TestApp, deal: &Deal, walk: &mut Walk) {
    deal.drive_to("delivered").await;
    let invoice = deal.approve_invoice(json!({})).await;
    app.fakes.payments.set_outcome(FakeOutcome::Pending);
    let (invoice_id, payment_id) = (invoice.get_id(), deal.pay_invoice(&invoice).await.expect_ok().get_id());
    app.fakes.payments.set_outcome(FakeOutcome::Captured);
    walk.secrets.extend([invoice_id.clone(), payment_id.clone()]);
    walk.cases.extend([
        Case::new("GET /trips/{id}/invoice", PrivateOrAdmin).with_id(&deal.trip_id),
        Case::new("PUT /trips/{id}/invoice", Private).with_id(&deal.trip_id),
        Case::new("POST /trips/{id}/payments", Private).with_id(&deal.trip_id),
        Case::new("POST /invoices/{id}/submit", Private).with_id(&invoice_id),
        Case::new("POST /invoices/{id}/approve", Private).with_id(&invoice_id),
        Case::new("POST /invoices/{id}/payments", Private).with_id(&invoice_id),
        Case::new("GET /payments", Roles(TRADERS)),
        Case::new("GET /payments/{id}", PrivateOrAdmin).with_id(&payment_id),
        Case::new("POST /payments/{id}/reference", Private)
            .with_id(&payment_id)
            .with_body(json!({ "bankReference": "123456789012" })),
        Case::new("POST /payments/{id}/cancel", Private).with_id(&payment_id),
        Case::new("POST /payments/{id}/confirm", PrivateOrAdmin).with_id(&payment_id),
        Case::new("POST /payments/{id}/reject", PrivateOrAdmin).with_id(&payment_id),
        Case::new("GET /wallet", Roles(TRADERS)),
        Case::new("GET /wallet/dues", Roles(TRADERS)),
    ]);
}
