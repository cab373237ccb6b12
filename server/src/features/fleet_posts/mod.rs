//! Trailers that a fleet offers, now or from a later date.

mod listing;
mod posting;

use utoipa_axum::routes;

pub use self::listing::{FleetPost, fetch_fleet_post, fetch_fleet_posts};
pub use self::posting::{FleetPostInput, insert_fleet_post};
use crate::http::prelude::*;
use crate::jobs::scheduler::EVERY_HOUR;
use crate::registry::Registry;

/// A post is withdrawn this long after its `availableFrom`, since the truck has probably moved.
const POST_LIFETIME: TimeDelta = TimeDelta::days(14);

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "fleets",
        [
            routes!(listing::list_fleet_posts),
            routes!(listing::list_own_fleet_posts),
            routes!(listing::get_fleet_post),
            routes!(posting::withdraw_fleet_post),
        ],
    );
    registry.add_sweep("expire_fleet_posts", EVERY_HOUR, expire_fleet_posts);
}

/// Takes the post of a vehicle that has won a load off the market.
pub async fn mark_vehicle_booked(tx: &mut Tx, vehicle_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fleet_posts SET status = 'booked' WHERE vehicle_id = $1 AND status = 'available'",
        vehicle_id
    )
    .execute(&mut **tx)
    .await?;
    Ok(())
}

async fn expire_fleet_posts(state: AppState) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE fleet_posts SET status = 'withdrawn' WHERE status = 'available' AND available_from < $1",
        state.today() - POST_LIFETIME
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
