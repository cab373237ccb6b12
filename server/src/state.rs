use std::ops::Deref;
use std::sync::Arc;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgPool;
use tokio::sync::{Notify, Semaphore};
use tokio_util::sync::CancellationToken;

use crate::database::Tx;
use crate::domain::calendar::to_india_date;
use crate::domain::tax::TaxRates;
use crate::http::observe::Metrics;
use crate::http::principal::PrincipalCache;
use crate::http::shared_reads::SharedReads;
use crate::http::token::SigningKeys;
use crate::providers::Providers;
use crate::realtime::hub::Hub;

#[derive(Clone, clap::Args)]
pub struct Settings {
    /// Signs tokens and keys the hashes of one-time codes. At least 32 characters.
    #[arg(long, env, value_name = "SECRET_KEY", hide_env_values = true, value_parser = parse_secret_key)]
    pub secret_key: String,
    /// The address at which users reach this server, for links in messages.
    #[arg(long, env, value_name = "PUBLIC_URL")]
    pub public_url: url::Url,
    /// The number of reverse proxies that append to `X-Forwarded-For` in front of this server.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,
    /// Requests past this many in progress get 503 at once.
    #[arg(long, env, default_value_t = 2000)]
    pub max_concurrent_requests: i64,
    /// Where to serve Prometheus metrics, such as `127.0.0.1:9090`. Keep it off the public network.
    #[arg(long, env)]
    pub metrics_address: Option<std::net::SocketAddr>,
    /// One-time codes an hour for one recipient.
    #[arg(long, env, default_value_t = 6)]
    pub codes_per_recipient: i32,
    /// Sign-in codes an hour for one client address.
    #[arg(long, env, default_value_t = 60)]
    pub codes_per_address: i32,
    #[command(flatten)]
    pub tax_rates: TaxRates,
    /// Requests a minute for one API key.
    #[arg(long, env, default_value_t = 600)]
    pub api_key_requests_per_minute: i32,
    /// The number that Support's call button dials. Without it the button is hidden.
    #[arg(long, env)]
    pub support_phone: Option<String>,
    /// The link that opens Support's chat in a messaging app. Without it the button is hidden.
    #[arg(long, env)]
    pub support_messaging_url: Option<url::Url>,
}

fn parse_secret_key(input: &str) -> Result<String, String> {
    match input.len() {
        32.. => Ok(input.to_owned()),
        length => Err(format!("SECRET_KEY has {length} characters; at least 32 are required")),
    }
}

pub struct SharedState {
    pub pool: PgPool,
    pub settings: Settings,
    pub providers: Providers,
    pub signing_keys: SigningKeys,
    pub principals: PrincipalCache,
    pub marketplace_reads: SharedReads,
    pub hub: Hub,
    pub metrics: Metrics,
    /// Wakes a job worker after a commit that enqueued a job.
    pub job_signal: Notify,
    pub shutdown: CancellationToken,
    cpu_permits: Arc<Semaphore>,
}

#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}

impl AppState {
    pub fn new(pool: PgPool, settings: Settings, providers: Providers) -> Self {
        let core_count = std::thread::available_parallelism().map_or(2, usize::from);
        Self(Arc::new(SharedState {
            signing_keys: SigningKeys::new(&settings.secret_key),
            principals: PrincipalCache::default(),
            marketplace_reads: SharedReads::default(),
            hub: Hub::default(),
            metrics: Metrics::default(),
            job_signal: Notify::new(),
            shutdown: CancellationToken::new(),
            cpu_permits: Arc::new(Semaphore::new(core_count.div_ceil(2))),
            pool,
            settings,
            providers,
        }))
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.providers.clock.now()
    }

    /// Today's date in India.
    pub fn today(&self) -> NaiveDate {
        to_india_date(self.now())
    }

    pub async fn begin(&self) -> sqlx::Result<Tx> {
        Tx::begin(self).await
    }

    /// Runs CPU-bound work off the async threads, on at most half of the cores.
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.cpu_permits.clone().acquire_owned().await?;
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        });
        Ok(task.await?)
    }
}
