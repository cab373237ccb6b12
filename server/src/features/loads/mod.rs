//! Loads: posting them, listing them, and counting the containers still on offer.

mod inventory;
mod marketplace;
mod posting;
mod view;

use utoipa_axum::routes;

pub use self::inventory::{LockedLoad, lock_load};
pub use self::posting::{LoadInput, insert_load, save_load};
pub use self::view::{Leg, Load, LoadSummary, fetch_load, fetch_load_summaries, fetch_posted_load};
use crate::jobs::scheduler::EVERY_MINUTE;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "loads",
        [
            routes!(marketplace::list_loads),
            routes!(marketplace::list_posted_loads),
            routes!(view::get_load, posting::update_load),
            routes!(posting::cancel_load),
        ],
    );
    registry.add_sweep("expire_loads", EVERY_MINUTE, inventory::expire_loads);
}
