//! A working week, played through the API with the clock set back.

mod admin;
mod carriers;
mod cast;
mod freight;
mod gate;
mod marketplace;
mod money;
mod yard;

use chrono::TimeDelta;
use haulyard_server::providers::clock::{Clock, SystemClock};

pub use self::cast::{Cast, TEST_LOGINS};
pub use self::yard::seed_yard;
use crate::platform::Platform;

pub async fn seed_if_empty(platform: &Platform) -> anyhow::Result<()> {
    let has_users: bool =
        sqlx::query_scalar("SELECT EXISTS(SELECT FROM users)").fetch_one(&platform.state.pool).await?;
    if has_users {
        return carriers::start_voyages(platform).await;
    }
    tracing::info!("seeding the database");
    set_hours_ago(platform, 7 * 24);
    let cast = cast::create_cast(platform).await;
    marketplace::seed_history(platform, &cast).await;
    money::seed_money(platform, &cast).await;
    set_hours_ago(platform, 7 * 24);
    freight::seed_freight(platform, &cast).await;
    marketplace::seed_offers(platform, &cast).await;
    gate::seed_gate(platform, &cast, &seed_yard(platform).await).await;
    carriers::seed_carriers(platform, &cast).await?;
    admin::seed_admin(platform, &cast).await;
    platform.fakes.clock.reset();
    platform.run_jobs().await;
    Ok(())
}

/// Stops the clock that many hours before the present.
fn set_hours_ago(platform: &Platform, hours: i64) {
    platform.fakes.clock.freeze(SystemClock.now() - TimeDelta::hours(hours));
}
