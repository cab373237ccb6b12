use std::net::SocketAddr;
use std::ops::Deref;
use std::sync::Arc;

use haulyard_dev::fakes::Fakes;
use haulyard_dev::platform::{Platform, build_dev_settings};
use haulyard_server::providers::Providers;
use haulyard_server::realtime::relay::start_relay;
use haulyard_server::server::build_router;
use haulyard_server::state::{AppState, Settings};
use object_store::memory::InMemory;
use sqlx::postgres::PgPoolOptions;
use tokio::net::TcpListener;
use tokio::sync::OnceCell;
use tokio_util::task::TaskTracker;

use super::database::TestDatabase;

/// 10:00 on Monday 15 June 2026 in India. The clock stays there until a test moves it.
const START_TIME: &str = "2026-06-15T04:30:00Z";
const CONNECTION_COUNT: u32 = 5;

/// A server with fake providers on a database of its own. Jobs and sweeps run only when a test says so.
pub struct TestApp {
    platform: Platform,
    address: OnceCell<SocketAddr>,
    database: Arc<TestDatabase>,
}

impl Deref for TestApp {
    type Target = Platform;

    fn deref(&self) -> &Platform {
        &self.platform
    }
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// Starts with changed settings, or with a real provider in place of a fake.
    pub async fn start_with(customize: impl FnOnce(&mut Settings, &mut Providers)) -> Self {
        let fakes = Fakes::default();
        fakes.clock.freeze(START_TIME.parse().unwrap());
        let providers = fakes.build_providers(Arc::new(InMemory::new()));
        Self::assemble(Arc::new(TestDatabase::create().await), fakes, providers, customize)
    }

    /// Another server on the same database, files and fakes.
    pub fn start_second_server(&self) -> Self {
        let providers = self.fakes.build_providers(self.state.providers.files.clone());
        Self::assemble(self.database.clone(), self.fakes.clone(), providers, |_, _| {})
    }

    fn assemble(
        database: Arc<TestDatabase>,
        fakes: Fakes,
        mut providers: Providers,
        customize: impl FnOnce(&mut Settings, &mut Providers),
    ) -> Self {
        let mut settings = build_dev_settings("https://haulyard.test");
        customize(&mut settings, &mut providers);
        let pool =
            PgPoolOptions::new().max_connections(CONNECTION_COUNT).connect_lazy(&database.url).unwrap();
        Self {
            platform: Platform::from_state(AppState::new(pool, settings, providers), fakes),
            address: OnceCell::new(),
            database,
        }
    }

    /// Serves on a loopback port with the event relay running, from the first call on.
    pub async fn listen(&self) -> SocketAddr {
        let start = async || {
            let mut pending = self.state.hub.outgoing_receiver.lock().await;
            while pending.try_recv().is_ok() {}
            start_relay(&self.state, &TaskTracker::new()).await.unwrap();
            let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
            let address = listener.local_addr().unwrap();
            tokio::spawn(axum::serve(listener, build_router(&self.state)).into_future());
            address
        };
        *self.address.get_or_init(start).await
    }
}
