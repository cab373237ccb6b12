use axum::http::StatusCode;
use chrono::TimeDelta;

use super::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Counts a request against `key` in a fixed window that all servers share, and refuses it past `limit`.
/// It takes a pool connection, so call it before opening a transaction.
pub async fn enforce_rate_limit(state: &AppState, key: &str, limit: i32, window: TimeDelta) -> ApiResult<()> {
    let now = state.now();
    let counter = sqlx::query!(
        "INSERT INTO rate_limits AS counter (key, request_count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE SET
             request_count = CASE WHEN counter.expires_at <= $2 THEN 1 ELSE counter.request_count + 1 END,
             expires_at = CASE WHEN counter.expires_at <= $2 THEN $3 ELSE counter.expires_at END
         RETURNING request_count, expires_at",
        key,
        now,
        now + window,
    )
    .fetch_one(&state.pool)
    .await?;
    if counter.request_count <= limit {
        return Ok(());
    }
    let detail = format!("more than {limit} requests in {} seconds", window.num_seconds());
    Err(ApiError {
        retry_after_seconds: Some((counter.expires_at - now).num_seconds().max(1)),
        ..ApiError::new("rate_limited", StatusCode::TOO_MANY_REQUESTS, detail)
    })
}
