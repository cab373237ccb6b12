use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use chrono::TimeDelta;
use serde_json::Value;

use crate::registry::Registry;
use crate::state::AppState;

const MAX_ATTEMPT_COUNT: i32 = 10;
const POLL_INTERVAL: Duration = Duration::from_secs(2);
const JOB_TIMEOUT: Duration = Duration::from_secs(60);
/// A claimed job becomes due again after this, in case its server died. It exceeds `JOB_TIMEOUT`.
const LEASE: TimeDelta = TimeDelta::minutes(2);

pub async fn run_worker(state: AppState, registry: Arc<Registry>) {
    while !state.shutdown.is_cancelled() {
        match run_next_job(&state, &registry).await {
            Ok(true) => continue,
            Ok(false) => {}
            Err(error) => tracing::warn!(%error, "job queue is unavailable"),
        }
        let wake_up = tokio::time::timeout(POLL_INTERVAL, state.job_signal.notified());
        state.shutdown.run_until_cancelled(wake_up).await;
    }
}

/// Claims and runs one due job. Returns whether there was one.
pub async fn run_next_job(state: &AppState, registry: &Registry) -> sqlx::Result<bool> {
    let now = state.now();
    let claimed = sqlx::query!(
        "UPDATE jobs SET run_at = $2, attempt_count = attempt_count + 1
         WHERE id = (
             SELECT id FROM jobs WHERE failed_at IS NULL AND run_at <= $1
             ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING id, kind, payload, attempt_count",
        now,
        now + LEASE,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(job) = claimed else { return Ok(false) };

    let Err(error) = run_handler(state, registry, &job.kind, job.payload).await else {
        sqlx::query!("DELETE FROM jobs WHERE id = $1", job.id).execute(&state.pool).await?;
        return Ok(true);
    };
    tracing::warn!(kind = job.kind, job.attempt_count, error = format!("{error:#}"), "job failed");
    sqlx::query!(
        "UPDATE jobs SET run_at = $2, last_error = $3, failed_at = $4 WHERE id = $1",
        job.id,
        state.now() + compute_retry_delay(job.attempt_count),
        format!("{error:#}"),
        (job.attempt_count >= MAX_ATTEMPT_COUNT).then_some(now),
    )
    .execute(&state.pool)
    .await?;
    Ok(true)
}

async fn run_handler(
    state: &AppState,
    registry: &Registry,
    kind: &str,
    payload: Value,
) -> anyhow::Result<()> {
    let handler =
        registry.job_handlers.get(kind).with_context(|| format!("job kind {kind} has no handler"))?;
    // A task of its own turns a panic into an error.
    tokio::spawn(tokio::time::timeout(JOB_TIMEOUT, handler(state.clone(), payload))).await??
}

/// 15 seconds after the first failure, tripling each time up to 12 hours.
fn compute_retry_delay(attempt_count: i32) -> TimeDelta {
    let exponent = attempt_count.clamp(1, MAX_ATTEMPT_COUNT) as u32;
    TimeDelta::seconds(5 * 3_i64.pow(exponent)).min(TimeDelta::hours(12))
}
