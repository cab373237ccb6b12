use std::sync::{Arc, Mutex};

use axum::http::{HeaderMap, StatusCode};
use haulyard_dev::client::ApiClient;
use haulyard_server::domain::api_scope::is_route_in_scope;
use haulyard_server::features::build_registry;
use haulyard_server::http::openapi::build_document;
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};

use crate::support::*;

async fn create_key(owner: &Account, scopes: &[&str]) -> (ApiClient, Value) {
    let key = owner.post("/api-keys", json!({ "name": "ERP", "scopes": scopes })).await.expect_ok();
    (owner.with_token(key["token"].as_str().unwrap()), key)
}

#[tokio::test]
async fn key_posts_a_load_for_its_org_until_it_is_revoked() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    let (partner, key) = create_key(&owner, &["loads:write"]).await;
    assert_eq!(
        partner.post("/loads", app.build_load(json!({}))).await.expect_ok()["posterOrgId"],
        owner.get_org_id()
    );
    owner.delete(&format!("/api-keys/{}", key.get_id())).await.expect_ok();
    partner.get("/loads").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn key_reaches_only_its_scopes() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let (partner, _) = create_key(&deal.shipper, &["trips:read"]).await;
    partner.get(&deal.build_path("")).await.expect_ok();
    partner.post_action(&deal.build_path("/loading-confirmation")).await.expect_error(403, "scope_required");
    for path in
        [&deal.build_path("/invoice"), "/loads", "/me", "/me/export", "/api-keys", "/payout-account", "/ws"]
    {
        partner.get(path).await.expect_error(403, "scope_required");
    }
}

#[test]
fn only_the_money_scope_writes_to_a_payment_or_invoice_route() {
    let scopes = ["loads", "trips", "fleet", "yard", "tracking"].map(|resource| format!("{resource}:write"));
    let document = json!(build_document(build_registry().router));
    for (path, item) in document["paths"].as_object().unwrap() {
        let tags = ["post", "put", "delete"].map(|method| item[method]["tags"][0].as_str());
        let moves_money = tags.iter().any(|tag| matches!(tag, Some("payments" | "invoices" | "wallet")));
        assert!(!moves_money || !is_route_in_scope(&scopes, path, false), "{path}");
    }
}

#[tokio::test]
async fn key_is_rate_limited() {
    let app = TestApp::start_with(|settings, _| settings.api_key_requests_per_minute = 2).await;
    let (partner, _) = create_key(&app.create_org("shipper").await, &["loads:write"]).await;
    partner.post("/loads", app.build_load(json!({}))).await.expect_ok();
    partner.get("/loads").await.expect_ok();
    partner.get("/loads").await.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn key_stops_when_its_org_is_deleted() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    let (partner, _) = create_key(&owner, &["loads:read"]).await;
    partner.get("/loads").await.expect_ok();
    owner.post_action("/me/deletion").await.expect_ok();
    partner.get("/loads").await.expect_error(401, "unauthenticated");
}

type Requests = Arc<Mutex<Vec<(HeaderMap, Value)>>>;

/// Registers a loopback receiver that refuses its first `failure_count` requests. Returns the webhook's path.
async fn register_receiver(owner: &Account, failure_count: usize) -> (String, Requests) {
    let requests = Requests::default();
    let recorded = requests.clone();
    let handle_request = async move |headers: HeaderMap, axum::Json(body): axum::Json<Value>| {
        let mut recorded = recorded.lock().unwrap();
        recorded.push((headers, body));
        if recorded.len() > failure_count { StatusCode::NO_CONTENT } else { StatusCode::BAD_GATEWAY }
    };
    let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}/", listener.local_addr().unwrap());
    tokio::spawn(axum::serve(listener, axum::Router::new().fallback(handle_request)).into_future());
    (
        format!("/webhooks/{}", owner.post("/webhooks", json!({ "url": url })).await.expect_ok().get_id()),
        requests,
    )
}

#[tokio::test]
async fn webhook_receives_only_its_own_orgs_events() {
    let app = TestApp::start().await;
    let (owner, other) = (app.create_org("shipper").await, app.create_org("shipper").await);
    let (_, requests) = register_receiver(&owner, 0).await;
    other.post_load(json!({})).await;
    let load = owner.post_load(json!({})).await;
    app.run_jobs().await;
    let events: Vec<_> = requests
        .lock()
        .unwrap()
        .iter()
        .map(|(_, body)| json!([body["type"], body["data"]["loadId"]]))
        .collect();
    assert_eq!(events, [json!(["load.status", load["id"]])]);
}

#[tokio::test]
async fn refused_delivery_is_retried_with_the_same_id() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    let (path, requests) = register_receiver(&owner, 1).await;
    owner.post_action(&format!("{path}/test")).await.expect_ok();
    app.run_jobs().await;
    app.advance_clock(TimeDelta::minutes(1)).await;
    let delivery = &owner.get(&format!("{path}/deliveries")).await.expect_items()[0];
    assert_eq!(
        json!([delivery["status"], delivery["attemptCount"], delivery["responseStatus"]]),
        json!(["delivered", 2, 204])
    );
    assert!(requests.lock().unwrap().iter().all(|(headers, _)| headers["webhook-id"] == delivery.get_id()));
}

#[tokio::test]
async fn production_policy_refuses_a_loopback_webhook() {
    let app = TestApp::start_with(|_, providers| {
        providers.outbound = OutboundClient::new(AddressPolicy::PublicOnly).unwrap()
    })
    .await;
    let owner = app.create_org("shipper").await;
    for url in ["https://127.0.0.1/", "https://localhost/", "https://[::1]/", "not a URL"] {
        owner.post("/webhooks", json!({ "url": url })).await.expect_invalid("url", "url_not_allowed");
    }
}

#[tokio::test]
async fn reference_page_describes_the_routes_and_loads_no_other_file() {
    let page = TestApp::start().await.guest.get("/docs").await.expect_ok().to_string();
    assert!(page.contains("<b>POST</b> /loads<") && page.contains("<td>targetPrice*"));
    assert!(!page.contains("<script") && !page.contains("<link"));
}
