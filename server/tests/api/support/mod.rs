//! What every test module imports.

mod app;
mod database;
mod socket;

pub use chrono::TimeDelta;
pub use haulyard_dev::client::{ApiResponse, JsonExt};
pub use haulyard_dev::scenario::{Account, Deal, find_city_id, to_paise};
use proptest::test_runner::{Config, RngSeed};
pub use serde_json::{Value, json};

pub use self::app::TestApp;
pub use self::database::TestDatabase;

/// Makes a property test repeatable and quick.
pub fn build_property_config() -> Config {
    Config { rng_seed: RngSeed::Fixed(6346), failure_persistence: None, ..Config::default() }
}

/// Runs the requests at once, and returns how many succeeded. Every other one must be a 409.
pub async fn count_concurrent_successes(
    requests: impl IntoIterator<Item = impl Future<Output = ApiResponse>>,
) -> usize {
    let responses = futures_util::future::join_all(requests).await;
    let (successes, failures): (Vec<_>, Vec<_>) =
        responses.iter().partition(|response| response.status.is_success());
    for failure in failures {
        assert_eq!(failure.status, 409, "{}", failure.to_json());
    }
    successes.len()
}

/// The values of `field` in each of `items`.
pub fn pluck_field(items: &[Value], field: &str) -> Value {
    items.iter().map(|item| item[field].clone()).collect()
}
