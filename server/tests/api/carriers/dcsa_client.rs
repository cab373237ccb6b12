//! The real client against a carrier on a loopback port.

use std::collections::{HashMap, VecDeque};
use std::sync::{Arc, Mutex};
use std::time::Duration;

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa::{KeyPair, KeySize};
use aws_lc_rs::signature::KeyPair as _;
use axum::extract::{Query, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum::routing::{get, post};
use axum::{Form, Json};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};
use haulyard_server::providers::tracking::dcsa::DcsaClient;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};

use super::*;

const CLIENT_TIMEOUT: Duration = Duration::from_secs(2);

type Fields = HashMap<String, String>;
type SharedMock = Arc<Mutex<MockCarrier>>;

enum Reply {
    /// One event with this code, and the `Next-Page` header.
    Page(&'static str, &'static str),
    Status(u16, &'static str),
    Stall,
}

#[derive(Default)]
struct MockCarrier {
    /// Once these are used up, every request gets a 404.
    replies: VecDeque<Reply>,
    requests: Vec<(Fields, HeaderMap)>,
    token_requests: Vec<(Fields, HeaderMap)>,
}

async fn serve_events(
    State(mock): State<SharedMock>,
    Query(query): Query<Fields>,
    headers: HeaderMap,
) -> Response {
    mock.lock().unwrap().requests.push((query, headers));
    let reply = mock.lock().unwrap().replies.pop_front();
    match reply.unwrap_or(Reply::Status(404, "")) {
        Reply::Page(code, next_page) => {
            let event = json!({ "transportEventTypeCode": code, "eventClassifierCode": "ACT", "eventDateTime": "2026-06-01T08:00:00+08:00" });
            ([("next-page", next_page)], Json(json!([event]))).into_response()
        }
        Reply::Status(status, retry_after) => {
            (StatusCode::from_u16(status).unwrap(), [("retry-after", retry_after)]).into_response()
        }
        Reply::Stall => std::future::pending().await,
    }
}

async fn issue_token(
    State(mock): State<SharedMock>,
    headers: HeaderMap,
    Form(form): Form<Fields>,
) -> Json<Value> {
    let requests = &mut mock.lock().unwrap().token_requests;
    requests.push((form, headers));
    Json(json!({ "access_token": format!("token{}", requests.len()), "expires_in": "7200" }))
}

struct Setup {
    app: TestApp,
    admin: Account,
    mock: SharedMock,
    link_id: String,
}

impl Setup {
    async fn start(replies: impl Into<VecDeque<Reply>>) -> Self {
        Self::start_with(replies, "form", "secret").await
    }

    async fn start_with(replies: impl Into<VecDeque<Reply>>, authentication: &str, secret: &str) -> Self {
        let mock = Arc::new(Mutex::new(MockCarrier { replies: replies.into(), ..Default::default() }));
        let origin = serve_mock(
            Router::new()
                .route("/events", get(serve_events))
                .route("/token", post(issue_token))
                .with_state(mock.clone()),
        )
        .await;
        let client =
            DcsaClient::new(OutboundClient::new(AddressPolicy::AllowLoopback).unwrap(), CLIENT_TIMEOUT);
        let app = TestApp::start_with(|_, providers| providers.tracking = Arc::new(client)).await;
        let admin = app.create_admin(&app.generate_phone()).await;
        let oauth = json!({ "tokenUrl": format!("{origin}/token"), "clientId": "client", "authentication": authentication });
        let settings = json!({ "url": format!("{origin}/events"), "queryParameters": { "behalfOf": "7" }, "oauth": oauth, "requestsPerMinute": 4 });
        let link = json!({ "settings": settings, "headers": { "keyId": "key" }, "clientSecret": secret });
        let link_id = admin.create_link("HLCU", "dcsa", link).await.expect_ok().get_id();
        Self { app, admin, mock, link_id }
    }

    async fn track_after(&self, minutes: i64) -> Value {
        self.app.fakes.clock.advance(TimeDelta::minutes(minutes));
        self.admin.track(CONTAINER_NO).await
    }

    fn count_requests(&self) -> usize {
        self.mock.lock().unwrap().requests.len()
    }
}

#[tokio::test]
async fn pages_repeat_the_filters_and_stop_at_a_repeated_cursor() {
    let pages = [
        Reply::Page("DEPA", "a+b="),
        Reply::Page("LOAD", "</events?cursor=2>; rel=\"next\""),
        Reply::Page("DISC", "a+b="),
    ];
    let setup = Setup::start(pages).await;
    assert_eq!(list_codes(&setup.track_after(0).await), json!(["DISC", "LOAD", "DEPA"]));
    let requests = &setup.mock.lock().unwrap().requests;
    let cursors: Vec<_> = requests.iter().map(|(query, _)| query.get("cursor").map(String::as_str)).collect();
    assert_eq!(cursors, [None, Some("a+b="), Some("2")]);
    for (query, headers) in requests {
        assert_eq!(
            [&query["equipmentReference"], &query["behalfOf"], headers["keyid"].to_str().unwrap()],
            [CONTAINER_NO, "7", "key"]
        );
    }
}

#[tokio::test]
async fn next_page_on_another_origin_is_not_followed() {
    let other = Arc::new(Mutex::new(MockCarrier::default()));
    let origin =
        serve_mock(Router::new().route("/events", get(serve_events)).with_state(other.clone())).await;
    let setup = Setup::start([Reply::Page("DEPA", format!("{origin}/events?cursor=2").leak())]).await;
    assert_eq!(list_codes(&setup.track_after(0).await), json!(["DEPA"]));
    assert!(other.lock().unwrap().requests.is_empty());
}

#[tokio::test]
async fn token_is_reused_until_it_is_refused_or_expires() {
    let setup =
        Setup::start([Reply::Page("DEPA", ""), Reply::Status(401, ""), Reply::Page("DEPA", "")]).await;
    for minutes in [0, 15, 180] {
        setup.track_after(minutes).await;
    }
    let requests = &setup.mock.lock().unwrap().requests;
    let tokens: Vec<_> = requests.iter().map(|(_, headers)| &headers["authorization"]).collect();
    assert_eq!(tokens, ["Bearer token1", "Bearer token1", "Bearer token2", "Bearer token3"]);
}

#[tokio::test]
async fn basic_authentication_keeps_the_secret_out_of_the_form() {
    let setup = Setup::start_with([], "basic", "secret").await;
    assert_eq!(setup.track_after(0).await["feedStatus"], "not_found");
    let (form, headers) = &setup.mock.lock().unwrap().token_requests[0];
    assert_eq!((form.len(), headers["authorization"].to_str().unwrap()), (1, "Basic Y2xpZW50OnNlY3JldA=="));
}

#[tokio::test]
async fn assertion_is_signed_with_the_links_key() {
    let key = KeyPair::generate(KeySize::Rsa2048).unwrap();
    let label = "PRIVATE KEY";
    let pem = format!(
        "-----BEGIN {label}-----\n{}\n-----END {label}-----",
        BASE64_STANDARD.encode(key.as_der().unwrap().as_ref())
    );
    let setup = Setup::start_with([], "assertion", &pem).await;
    setup.track_after(0).await;
    let assertion = &setup.mock.lock().unwrap().token_requests[0].0["client_assertion"];
    let mut validation = Validation::new(Algorithm::RS256);
    (validation.validate_exp, validation.validate_aud) = (false, false);
    let token = jsonwebtoken::decode::<Value>(
        assertion,
        &DecodingKey::from_rsa_der(key.public_key().as_ref()),
        &validation,
    );
    assert_eq!(token.unwrap().claims["sub"], "client");
}

#[tokio::test]
async fn retry_after_is_honoured() {
    let setup = Setup::start([Reply::Status(429, "600"), Reply::Page("DEPA", "")]).await;
    for (minutes, status, request_count) in
        [(0, "unavailable", 1), (9, "unavailable", 1), (2, "connected", 2)]
    {
        assert_eq!(setup.track_after(minutes).await["feedStatus"], status);
        assert_eq!(setup.count_requests(), request_count);
    }
}

#[tokio::test]
async fn server_errors_back_off_and_show_in_the_links_health() {
    let setup = Setup::start([500, 502, 503].map(|status| Reply::Status(status, ""))).await;
    for (minutes, request_count) in [(0, 1), (1, 2), (1, 2), (1, 3)] {
        setup.track_after(minutes).await;
        assert_eq!(setup.count_requests(), request_count);
    }
    let link = setup.admin.get(&format!("/admin/carrier-links/{}", setup.link_id)).await.expect_ok();
    assert_eq!(link["lastFailure"], "the carrier answered 503 Service Unavailable");
}

#[tokio::test]
async fn stalled_feed_gives_the_stored_events_with_their_age() {
    let setup = Setup::start([Reply::Page("DEPA", ""), Reply::Stall]).await;
    let (fresh, stale) = (setup.track_after(0).await, setup.track_after(30).await);
    assert_eq!(
        [&stale["feedStatus"], &stale["events"], &stale["updatedAt"]],
        [&json!("unavailable"), &fresh["events"], &fresh["updatedAt"]]
    );
}

#[tokio::test]
async fn polling_stays_within_the_quota_and_reaches_every_container() {
    let setup = Setup::start([]).await;
    for serial in 0..6 {
        setup
            .admin
            .subscribe(&haulyard_dev::scenario::build_container_number("HLXU", serial), json!({}))
            .await;
    }
    assert_eq!(setup.count_requests(), 4);
    setup.app.advance_clock(TimeDelta::minutes(1)).await;
    assert_eq!(setup.count_requests(), 6);
}

#[tokio::test]
async fn admin_tests_a_link() {
    let setup = Setup::start([Reply::Status(403, ""), Reply::Page("DEPA", "")]).await;
    let path = format!("/admin/carrier-links/{}/test", setup.link_id);
    let test_link = async || setup.admin.post(&path, json!({ "reference": "HLCUSHA1" })).await.expect_ok();
    assert_eq!(test_link().await["failure"], "the carrier answered 403 Forbidden");
    assert_eq!(test_link().await["eventCount"], 1);
    assert_eq!(setup.mock.lock().unwrap().requests[0].0["transportDocumentReference"], "HLCUSHA1");
}
