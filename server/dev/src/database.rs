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

/// Replaces the database `name`, on the server at `DATABASE_URL`, with an empty one, and returns its URL.
pub async fn recreate_sibling_database(name: &str) -> anyhow::Result<reqwest::Url> {
    let mut url: reqwest::Url =
        std::env::var("DATABASE_URL").as_deref().unwrap_or(DEFAULT_DATABASE_URL).parse()?;
    url.set_path(name);
    drop_database(url.as_str()).await?;
    create_database_if_absent(url.as_str()).await?;
    Ok(url)
}

pub async fn drop_database(url: &str) -> anyhow::Result<()> {
    Postgres::force_drop_database(url).await.context(CONNECTION_HELP)
}
