use std::net::IpAddr;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::{Args, Parser};
use haulyard_server::database::connect_database;
use haulyard_server::domain::carrier::inspection::inspect_message;
use haulyard_server::domain::phone::PhoneNumber;
use haulyard_server::features::{self, users};
use haulyard_server::http::openapi::build_document;
use haulyard_server::providers::Providers;
use haulyard_server::providers::clock::{Clock, SystemClock};
use haulyard_server::providers::files::FileStoreConfig;
use haulyard_server::providers::mail::{SmtpConfig, SmtpMailer};
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};
use haulyard_server::providers::payments::DirectTransferGateway;
use haulyard_server::providers::recognition::ModelRecognizer;
use haulyard_server::providers::sms::{HttpSmsConfig, HttpSmsGateway};
use haulyard_server::providers::tracking::dcsa::{self, DcsaClient};
use haulyard_server::server::{build_router, serve};
use haulyard_server::state::{AppState, Settings};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Applies the migrations, then serves the API.
    Serve(Box<ServeConfig>),
    /// Makes the holder of a mobile number a platform admin.
    GrantAdmin {
        phone: PhoneNumber,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Prints, as JSON, what a DCSA reply or an EDI file holds.
    InspectMessage { file: PathBuf },
    /// Prints the OpenAPI document.
    PrintOpenapi,
}

#[derive(Args)]
struct DatabaseConfig {
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
    #[arg(long, env, default_value_t = 16)]
    database_connection_count: u32,
}

#[derive(Args)]
struct ServeConfig {
    #[arg(long, env, default_value = "0.0.0.0")]
    host: IpAddr,
    #[arg(long, env, default_value_t = 8080)]
    port: u16,
    /// Holds the recognition models. Without them, the gate falls back to typing.
    #[arg(long, env)]
    model_directory: Option<PathBuf>,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    settings: Settings,
    #[command(flatten)]
    files: FileStoreConfig,
    #[command(flatten)]
    sms: HttpSmsConfig,
    #[command(flatten)]
    smtp: SmtpConfig,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => run_server(*config).await?,
        Command::GrantAdmin { phone, database } => {
            let pool = connect_database(&database.database_url, 1).await?;
            users::grant_admin(&pool, &phone, SystemClock.now()).await?;
            println!("{phone} is an admin");
        }
        Command::InspectMessage { file } => {
            let content = std::fs::read(&file).with_context(|| format!("cannot read {}", file.display()))?;
            println!("{:#}", inspect_message(&content, SystemClock.now())?);
        }
        Command::PrintOpenapi => {
            println!("{}", build_document(features::build_registry().router).to_pretty_json()?)
        }
    }
    Ok(())
}

async fn run_server(config: ServeConfig) -> anyhow::Result<()> {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    tracing_subscriber::fmt().json().with_env_filter(filter).init();

    let outbound = OutboundClient::new(AddressPolicy::PublicOnly)?;
    let providers = Providers {
        clock: Arc::new(SystemClock),
        files: config.files.open_store()?,
        mail: Arc::new(SmtpMailer::new(config.smtp)?),
        outbound: outbound.clone(),
        payments: Arc::new(DirectTransferGateway),
        recognizer: Arc::new(ModelRecognizer::load(config.model_directory.as_slice())?),
        sms: Arc::new(HttpSmsGateway::new(config.sms)?),
        tracking: Arc::new(DcsaClient::new(outbound, dcsa::REQUEST_TIMEOUT)),
    };
    let pool =
        connect_database(&config.database.database_url, config.database.database_connection_count).await?;
    let state = AppState::new(pool, config.settings, providers);
    let listener = TcpListener::bind((config.host, config.port)).await?;
    serve(state.clone(), build_router(&state), listener).await
}
