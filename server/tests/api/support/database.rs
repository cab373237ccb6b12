use std::hash::{DefaultHasher, Hash, Hasher};

use haulyard_dev::database::{DEFAULT_DATABASE_URL, drop_database};
use haulyard_server::database::{MIGRATOR, connect_database};
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::OnceCell;
use uuid::Uuid;

static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// A database on the server that `DATABASE_URL` names. It is dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        Self::copy_template(TEMPLATE_NAME.get_or_init(prepare_template).await).await
    }

    /// A database with no migration applied.
    pub async fn create_empty() -> Self {
        Self::copy_template("template0").await
    }

    async fn copy_template(template_name: &str) -> Self {
        let name = format!("haulyard_test_{}", Uuid::new_v4().simple());
        execute_statement(
            &mut connect_maintenance().await,
            format!("CREATE DATABASE {name} TEMPLATE {template_name}"),
        )
        .await;
        Self { url: build_url(&name) }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let url = self.url.clone();
        let cleanup = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(drop_database(&url)).unwrap();
        });
        cleanup.join().unwrap();
    }
}

fn build_url(database_name: &str) -> String {
    let mut url: url::Url =
        std::env::var("DATABASE_URL").as_deref().unwrap_or(DEFAULT_DATABASE_URL).parse().unwrap();
    url.set_path(database_name);
    url.into()
}

async fn connect_maintenance() -> PgConnection {
    PgConnection::connect(&build_url("postgres")).await.expect("PostgreSQL is running at DATABASE_URL")
}

async fn execute_statement(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(connection).await.unwrap();
}

/// Migrates one template for each set of migrations, since copying it is faster than migrating.
async fn prepare_template() -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR.iter().for_each(|migration| migration.checksum.hash(&mut hasher));
    let name = format!("haulyard_template_{:x}", hasher.finish());

    let mut connection = connect_maintenance().await;
    execute_statement(&mut connection, format!("SELECT pg_advisory_lock(hashtext('{name}'))")).await;
    let exists = sqlx::query("SELECT FROM pg_database WHERE datname = $1")
        .bind(&name)
        .fetch_optional(&mut connection)
        .await;
    if exists.unwrap().is_none() {
        let draft_name = format!("{name}_draft");
        execute_statement(&mut connection, format!("DROP DATABASE IF EXISTS {draft_name}")).await;
        execute_statement(&mut connection, format!("CREATE DATABASE {draft_name}")).await;
        connect_database(&build_url(&draft_name), 1).await.unwrap().close().await;
        execute_statement(&mut connection, format!("ALTER DATABASE {draft_name} RENAME TO {name}")).await;
    }
    name
}
