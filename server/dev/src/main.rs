use std::net::IpAddr;
use std::path::PathBuf;

use clap::Parser;
use haulyard_dev::database::{DEFAULT_DATABASE_URL, create_database_if_absent, drop_database};
use haulyard_dev::platform::Platform;
use haulyard_dev::{routes, seed, traffic};
use haulyard_server::database::connect_database;
use haulyard_server::providers::files::FileStoreConfig;
use haulyard_server::server::serve;
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// Haulyard's server with fake providers, seed data and the /dev routes.
#[derive(Parser)]
struct Config {
    #[arg(long, env, default_value = DEFAULT_DATABASE_URL)]
    database_url: String,
    #[arg(long, env, default_value_t = 16)]
    database_connection_count: u32,
    #[arg(long, env, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long, env, default_value_t = 8080)]
    port: u16,
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/files"))]
    file_directory: PathBuf,
    /// Holds the face models. Without them, every face matches.
    #[arg(long, env)]
    model_directory: Option<PathBuf>,
    /// Leaves a new database empty.
    #[arg(long)]
    no_seed: bool,
    /// Drops the database first.
    #[arg(long)]
    reset: bool,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| "info,sqlx=warn,tokio_cron_scheduler=warn".into());
    tracing_subscriber::fmt().with_env_filter(filter).with_target(false).init();

    let listener = TcpListener::bind((config.host, config.port)).await?;
    if config.reset {
        drop_database(&config.database_url).await?;
    }
    create_database_if_absent(&config.database_url).await?;
    let pool = connect_database(&config.database_url, config.database_connection_count).await?;
    let files = FileStoreConfig { file_directory: config.file_directory, file_bucket: None }.open_store()?;
    let platform = Platform::new(pool, files, &format!("http://localhost:{}", config.port));
    if !config.no_seed {
        seed::seed_if_empty(&platform).await?;
        tokio::spawn(traffic::drive_seeded_trucks(platform.clone()));
    }
    // After the seed, whose drawn photos have no faces.
    platform.fakes.recognizer.load_models(config.model_directory)?;
    platform.fakes.sms.enable_logging();
    serve(platform.state.clone(), routes::build_dev_router(&platform), listener).await
}
