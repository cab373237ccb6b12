use anyhow::Context;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

pub const DEFAULT_DATABASE_URL: &str = "postgres://localhost/haulyard_dev";

const CONNECTION_HELP: &str = "cannot use PostgreSQL. Start the server, or set DATABASE_URL to one on which you \
    may create databases, such as postgres://user:password@localhost/haulyard_dev";

pub async fn create_database_if_absent(url: &str) -> anyhow::Result<()> {
    if !Postgres::database_exists(url).await.context(CONNECTION_HELP)? {
        Postgres::create_database(url).await.context(CONNECTION_HELP)?;
    }
    Ok(())
}

pub async fn drop_database(url: &str) -> anyhow::Result<()> {
    Postgres::force_drop_database(url).await.context(CONNECTION_HELP)
}
