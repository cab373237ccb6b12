//! What wraps every request: an id, a timeout, load shedding, metrics and a log line.

use std::time::{Duration, Instant};

use axum::extract::{MatchedPath, Request, State};
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::Gauge;
use prometheus_client::metrics::histogram::{Histogram, exponential_buckets};
use prometheus_client::registry::Registry;
use tracing::Instrument;

use super::error::{ApiError, ApiResult};
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// A photo on a weak mobile connection.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(120);

type DurationFamily = Family<[(&'static str, String); 3], Histogram, fn() -> Histogram>;

pub struct Metrics {
    durations: DurationFamily,
    in_flight: Gauge,
}

impl Default for Metrics {
    fn default() -> Self {
        Self {
            durations: Family::new_with_constructor(|| Histogram::new(exponential_buckets(0.001, 2.5, 11))),
            in_flight: Gauge::default(),
        }
    }
}

/// Counts a request as in flight until it is dropped, which also happens when its client disconnects.
struct InFlight<'a>(&'a Gauge);

impl Drop for InFlight<'_> {
    fn drop(&mut self) {
        self.0.dec();
    }
}

/// Logs and metrics name the route's template and never the URL, which can hold a token or a phone number.
pub async fn observe_request(State(state): State<AppState>, request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let request_id = format!("{:016x}", rand::random::<u64>());
    let (route, method) = match request.extensions().get::<MatchedPath>() {
        Some(path) => (path.as_str().to_owned(), request.method().to_string()),
        None => ("unmatched".to_owned(), String::new()),
    };
    let span = tracing::info_span!("request", id = request_id, method, route);
    let mut response =
        run_within_limits(&state, request, next).instrument(span.clone()).await.into_response();

    let (status, seconds) = (response.status(), started_at.elapsed().as_secs_f64());
    if status.is_server_error() {
        tracing::warn!(parent: &span, status = status.as_u16(), seconds, "failed");
    } else {
        tracing::debug!(parent: &span, status = status.as_u16(), seconds, "answered");
    }
    // A client can invent methods, and each would add a series.
    let method = if status == StatusCode::METHOD_NOT_ALLOWED { String::new() } else { method };
    state
        .metrics
        .durations
        .get_or_create(&[("method", method), ("route", route), ("status", status.as_str().to_owned())])
        .observe(seconds);
    response
        .headers_mut()
        .insert("x-request-id", HeaderValue::try_from(request_id).expect("hexadecimal is a valid header"));
    response
}

async fn run_within_limits(state: &AppState, request: Request, next: Next) -> ApiResult<Response> {
    let build_error = |detail: &str| ApiError {
        retry_after_seconds: Some(1),
        ..ApiError::new("unavailable", StatusCode::SERVICE_UNAVAILABLE, detail)
    };
    let earlier_count = state.metrics.in_flight.inc();
    let _in_flight = InFlight(&state.metrics.in_flight);
    if earlier_count >= state.settings.max_concurrent_requests {
        return Err(build_error("the server has MAX_CONCURRENT_REQUESTS requests in progress"));
    }
    let is_upload = request
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value.as_bytes().starts_with(b"multipart/"));
    let timeout = if is_upload { UPLOAD_TIMEOUT } else { REQUEST_TIMEOUT };
    tokio::time::timeout(timeout, next.run(request)).await.map_err(|_| build_error("the request timed out"))
}

/// The metrics in Prometheus's text format.
pub async fn render_metrics(State(state): State<AppState>) -> ApiResult<String> {
    let mut registry = Registry::with_prefix("haulyard");
    registry.register(
        "request_duration_seconds",
        "Time to answer a request",
        state.metrics.durations.clone(),
    );
    registry.register("requests_in_flight", "Requests in progress", state.metrics.in_flight.clone());
    let mut add_gauge = |name: &str, help: &str, value: i64| {
        let gauge: Gauge = Gauge::default();
        gauge.set(value);
        registry.register(name, help, gauge);
    };
    add_gauge(
        "database_connections_busy",
        "Pool connections in use",
        i64::from(state.pool.size()) - state.pool.num_idle() as i64,
    );
    let jobs = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE failed_at IS NULL AND run_at <= $1) AS "due!", count(failed_at) AS "failed!" FROM jobs"#,
        state.now(),
    );
    // The request metrics matter most while the database is down.
    if let Ok(jobs) = jobs.fetch_one(&state.pool).await {
        add_gauge("jobs_due", "Jobs waiting for a worker", jobs.due);
        add_gauge("jobs_failed", "Jobs that have used all their attempts", jobs.failed);
    }
    let mut text = String::new();
    prometheus_client::encoding::text::encode(&mut text, &registry).map_err(anyhow::Error::from)?;
    Ok(text)
}
