//! Data stored by an earlier release opens whole.

use haulyard_server::database::{MIGRATOR, connect_database};
use sqlx::PgPool;

use crate::support::TestDatabase;

/// The last migration of release 1.0.
const FIRST_RELEASE_VERSION: i64 = 80;

#[tokio::test]
async fn blocks_of_the_first_release_gain_their_container_counts() {
    let database = TestDatabase::create_empty().await;
    let pool = PgPool::connect(&database.url).await.unwrap();
    MIGRATOR.run_to(FIRST_RELEASE_VERSION, &pool).await.unwrap();
    sqlx::raw_sql(include_str!("fixtures/first_release_yard.sql")).execute(&pool).await.unwrap();
    pool.close().await;

    let pool = connect_database(&database.url, 1).await.unwrap();
    let query = sqlx::query_scalar::<_, i64>("SELECT container_count FROM block_tiers");
    assert_eq!(query.fetch_all(&pool).await.unwrap(), [2]);
}
