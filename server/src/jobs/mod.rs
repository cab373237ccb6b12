//! Background work: queued jobs, and sweeps on a schedule.

pub mod scheduler;
pub mod worker;

use std::future::Future;

use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::state::AppState;

/// Work that follows a write. `Tx::enqueue` stores it with the write, and a failure is retried with backoff.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// Stored with each job, so it never changes.
    const KIND: &'static str;

    fn run(self, state: &AppState) -> impl Future<Output = anyhow::Result<()>> + Send;
}
