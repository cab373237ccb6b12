//! Health checks, the WebSocket route, and the removal of expired bookkeeping rows.

use utoipa_axum::routes;

use crate::http::prelude::*;
use crate::http::token::TOKEN_LIFETIME;
use crate::jobs::scheduler::EVERY_HOUR;
use crate::realtime::socket;
use crate::registry::Registry;

const IDEMPOTENCY_KEY_LIFETIME: TimeDelta = TimeDelta::days(30);

const FAILED_JOB_LIFETIME: TimeDelta = TimeDelta::days(30);

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "system",
        [routes!(check_health), routes!(check_readiness), routes!(socket::open_socket)],
    );
    registry.add_sweep("delete_expired_rows", EVERY_HOUR, delete_expired_rows);
}

/// Answers while the process is up.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Empty)))]
async fn check_health() -> Json<Empty> {
    Json(Empty {})
}

/// Answers while the database does.
#[utoipa::path(get, path = "/ready", security(()), responses((status = OK, body = Empty)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<Json<Empty>> {
    sqlx::query!("SELECT 1 AS ready").fetch_one(&state.pool).await?;
    Ok(Json(Empty {}))
}

async fn delete_expired_rows(state: AppState) -> ApiResult<()> {
    let now = state.now();
    sqlx::query!(
        "WITH expired_keys AS (DELETE FROM idempotency_keys WHERE created_at < $2),
              expired_sessions AS (DELETE FROM sessions WHERE refreshed_at < $3),
              failed_jobs AS (DELETE FROM jobs WHERE failed_at < $4),
              expired_codes AS (DELETE FROM one_time_codes WHERE expires_at < $1)
         DELETE FROM rate_limits WHERE expires_at < $1",
        now,
        now - IDEMPOTENCY_KEY_LIFETIME,
        now - TOKEN_LIFETIME,
        now - FAILED_JOB_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
