//! Lets simultaneous requests for the same response share one read, with no risk of a stale answer.

use std::sync::Arc;
use std::time::Instant;

use moka::sync::Cache;
use serde::Serialize;
use tokio::sync::Mutex;

use super::error::ApiResult;
use super::json::EncodedJson;

const KEY_CAPACITY: u64 = 256;

struct FinishedRead {
    started_at: Instant,
    result: ApiResult<EncodedJson>,
}

/// The latest read for each key. Its lock is held while the next one runs.
pub struct SharedReads(Cache<String, Arc<Mutex<Option<FinishedRead>>>>);

impl Default for SharedReads {
    fn default() -> Self {
        Self(Cache::new(KEY_CAPACITY))
    }
}

impl SharedReads {
    /// Returns the result of a read for `key` that started after this call did, so it reflects every earlier commit.
    /// `key` must name everything on which the result depends.
    pub async fn run_read<T: Serialize>(
        &self,
        key: &str,
        read: impl Future<Output = ApiResult<T>>,
    ) -> ApiResult<EncodedJson> {
        let called_at = Instant::now();
        let entry = self.0.get_with_by_ref(key, Arc::default);
        let mut latest = entry.lock().await;
        if let Some(finished) = latest.as_ref().filter(|finished| finished.started_at > called_at) {
            return finished.result.clone();
        }
        let started_at = Instant::now();
        let result = read.await.and_then(|value| EncodedJson::from_value(&value));
        *latest = Some(FinishedRead { started_at, result: result.clone() });
        result
    }
}
