use std::collections::BTreeSet;
use std::sync::Arc;

use chrono::TimeDelta;
use haulyard_server::features::build_registry;
use haulyard_server::http::openapi::build_document;
use haulyard_server::jobs::scheduler::run_sweep;
use haulyard_server::jobs::worker::run_next_job;
use haulyard_server::registry::Registry;
use haulyard_server::server::build_router;
use haulyard_server::state::{AppState, Settings};
use object_store::ObjectStore;
use sqlx::PgPool;
use uuid::Uuid;

use crate::client::ApiClient;
use crate::fakes::Fakes;

/// High enough for tests and benchmarks, which all come from one address.
const CODES_PER_ADDRESS: i32 = 1_000_000;

/// The server with fake providers, and the controls that production lacks.
#[derive(Clone)]
pub struct Platform {
    pub state: AppState,
    pub fakes: Fakes,
    /// A client that is not signed in.
    pub guest: ApiClient,
    registry: Arc<Registry>,
}

pub fn build_dev_settings(public_url: &str) -> Settings {
    Settings {
        secret_key: "development-only-secret-key-0123456789".to_owned(),
        public_url: public_url.parse().expect("public_url is a URL"),
        trusted_proxy_count: 0,
        max_concurrent_requests: 2000,
        metrics_address: None,
        codes_per_recipient: 10,
        codes_per_address: CODES_PER_ADDRESS,
        tax_rates: Default::default(),
        api_key_requests_per_minute: 600,
        support_phone: Some("+919820000900".to_owned()),
        support_messaging_url: "sms:+919820000900".parse().ok(),
    }
}

/// Every method and path of the OpenAPI document, such as `GET /loads/{id}`.
pub fn list_routes() -> BTreeSet<String> {
    let document = serde_json::json!(build_document(build_registry().router));
    let mut routes = BTreeSet::new();
    for (path, item) in document["paths"].as_object().into_iter().flatten() {
        let methods = item.as_object().into_iter().flat_map(|item| item.keys());
        routes.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
    }
    routes
}

impl Platform {
    pub fn new(pool: PgPool, files: Arc<dyn ObjectStore>, public_url: &str) -> Self {
        let fakes = Fakes::default();
        let state = AppState::new(pool, build_dev_settings(public_url), fakes.build_providers(files));
        Self::from_state(state, fakes)
    }

    pub fn from_state(state: AppState, fakes: Fakes) -> Self {
        Self {
            guest: ApiClient::new(build_router(&state)),
            registry: Arc::new(build_registry()),
            state,
            fakes,
        }
    }

    /// Moves the clock, then runs every sweep and every job that is due.
    pub async fn advance_clock(&self, duration: TimeDelta) {
        self.fakes.clock.advance(duration);
        for sweep in &self.registry.sweeps {
            run_sweep(&self.state, sweep)
                .await
                .unwrap_or_else(|error| panic!("sweep {} failed: {error:#}", sweep.name));
        }
        self.run_jobs().await;
    }

    pub async fn run_jobs(&self) {
        while run_next_job(&self.state, &self.registry).await.expect("job queue is available") {}
    }

    /// Returns whether the org exists.
    pub async fn verify_org(&self, org_id: Uuid) -> bool {
        let update = sqlx::query("UPDATE orgs SET verify_status = 'verified' WHERE id = $1").bind(org_id);
        update.execute(&self.state.pool).await.expect("database is available").rows_affected() == 1
    }
}
