use sqlx::{Connection, PgConnection};
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::registry::{Registry, Sweep};
use crate::state::AppState;

pub const EVERY_MINUTE: &str = "0 * * * * *";
pub const EVERY_HOUR: &str = "30 0 * * * *";

pub async fn start_scheduler(state: &AppState, registry: &Registry) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for sweep in registry.sweeps.clone() {
        let state = state.clone();
        let job = Job::new_async(sweep.schedule, move |_, _| {
            let (state, sweep) = (state.clone(), sweep.clone());
            Box::pin(async move {
                if let Err(error) = run_sweep(&state, &sweep).await {
                    tracing::warn!(sweep = sweep.name, error = format!("{error:#}"), "sweep failed");
                }
            })
        })?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// Runs `sweep` once no other server is running it. Sweeps are idempotent, so a second run finds no work.
pub async fn run_sweep(state: &AppState, sweep: &Sweep) -> anyhow::Result<()> {
    // The lock has its own connection: sweeps that start together would otherwise hold the whole pool.
    let mut connection = PgConnection::connect_with(&state.pool.connect_options()).await?;
    sqlx::query!("SELECT 1 AS locked FROM pg_advisory_lock(hashtextextended($1, 0))", sweep.name)
        .fetch_one(&mut connection)
        .await?;
    let result = (sweep.run)(state.clone()).await;
    connection.close().await?;
    result
}
