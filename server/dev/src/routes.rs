//! What the dev server adds to the API: the /dev routes, CORS, and WebSocket sign-in for browsers.

use axum::extract::{Path, Query, Request, State};
use axum::http::{HeaderValue, header};
use axum::middleware::{Next, from_fn};
use axum::response::Response;
use axum::routing::{get, post, put};
use axum::{Json, Router};
use chrono::TimeDelta;
use haulyard_server::domain::phone::PhoneNumber;
use haulyard_server::http::error::{ApiResult, FoundExt};
use haulyard_server::server::build_router;
use serde::Deserialize;
use serde_json::{Value, json};
use tower_http::cors::CorsLayer;
use uuid::Uuid;

use crate::fakes::payments::FakeOutcome;
use crate::fakes::recognition::ScriptedReadings;
use crate::fakes::tracking::TrackingRecord;
use crate::platform::Platform;
use crate::seed::TEST_LOGINS;

pub fn build_dev_router(platform: &Platform) -> Router {
    Router::new()
        .route("/dev/sms", get(list_sms))
        .route("/dev/emails", get(list_emails))
        .route("/dev/clock", post(advance_clock))
        .route("/dev/orgs/{id}/verify", post(verify_org))
        .route("/dev/payment-outcome", put(set_payment_outcome))
        .route("/dev/recognition", put(set_readings))
        .route("/dev/tracking-events", post(add_tracking_record))
        .route("/dev/logins", get(list_logins).post(sign_in))
        .with_state(platform.clone())
        .merge(build_router(&platform.state))
        .layer(from_fn(accept_subprotocol_token))
        .layer(
            CorsLayer::very_permissive().expose_headers([header::CONTENT_DISPOSITION, header::RETRY_AFTER]),
        )
}

/// A browser cannot set a WebSocket's headers, so it offers the subprotocols `bearer, <token>`.
async fn accept_subprotocol_token(mut request: Request, next: Next) -> Response {
    let protocols =
        request.headers().get(header::SEC_WEBSOCKET_PROTOCOL).and_then(|value| value.to_str().ok());
    let token = protocols.and_then(|protocols| protocols.strip_prefix("bearer,"));
    let Some(authorization) = token.and_then(|token| format!("Bearer {}", token.trim()).parse().ok()) else {
        return next.run(request).await;
    };
    request.headers_mut().insert(header::AUTHORIZATION, authorization);
    let mut response = next.run(request).await;
    response.headers_mut().insert(header::SEC_WEBSOCKET_PROTOCOL, HeaderValue::from_static("bearer"));
    response
}

#[derive(Deserialize)]
struct PhoneInput {
    phone: PhoneNumber,
}

async fn list_sms(State(platform): State<Platform>, Query(query): Query<PhoneInput>) -> Json<Value> {
    Json(json!({ "items": platform.fakes.sms.list_messages(&query.phone) }))
}

#[derive(Deserialize)]
struct AddressInput {
    address: String,
}

async fn list_emails(State(platform): State<Platform>, Query(query): Query<AddressInput>) -> Json<Value> {
    let emails = platform.fakes.mail.list_emails(&query.address.to_lowercase());
    let items: Vec<Value> =
        emails.iter().map(|email| json!({ "subject": email.subject, "text": email.body })).collect();
    Json(json!({ "items": items }))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockInput {
    advance_seconds: i32,
}

async fn advance_clock(State(platform): State<Platform>, Json(input): Json<ClockInput>) -> Json<Value> {
    platform.advance_clock(TimeDelta::seconds(input.advance_seconds.into())).await;
    Json(json!({ "now": platform.state.now() }))
}

async fn verify_org(State(platform): State<Platform>, Path(id): Path<Uuid>) -> ApiResult<Json<Value>> {
    platform.verify_org(id).await.then_some(Json(json!({}))).or_not_found("org", id)
}

#[derive(Deserialize)]
struct OutcomeInput {
    outcome: FakeOutcome,
}

async fn set_payment_outcome(
    State(platform): State<Platform>,
    Json(input): Json<OutcomeInput>,
) -> Json<Value> {
    platform.fakes.payments.set_outcome(input.outcome);
    Json(json!({}))
}

async fn set_readings(
    State(platform): State<Platform>,
    Json(readings): Json<ScriptedReadings>,
) -> Json<Value> {
    platform.fakes.recognizer.set_readings(readings);
    Json(json!({}))
}

async fn add_tracking_record(
    State(platform): State<Platform>,
    Json(record): Json<TrackingRecord>,
) -> Json<Value> {
    platform.fakes.tracking.add_record(&record, platform.state.now());
    platform.poll_carriers().await;
    Json(json!({}))
}

async fn list_logins() -> Json<Value> {
    Json(json!({ "items": TEST_LOGINS }))
}

/// Signs in without the limit on codes, and returns `{ token, user }`.
async fn sign_in(State(platform): State<Platform>, Json(input): Json<PhoneInput>) -> Json<Value> {
    let account = platform.sign_in(&input.phone).await;
    Json(json!({ "token": account.token, "user": account.user }))
}
