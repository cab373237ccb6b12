//! Containers at sea: what the carriers report, who watches it, and what follows from a change.

mod alerts;
mod ingestion;
mod land_events;
mod polling;
mod sea_legs;
mod subscriptions;
mod view;

use utoipa_axum::routes;

pub use self::ingestion::{EstimatePolicy, store_events};
pub use self::polling::poll_watched_containers;
use crate::jobs::scheduler::{EVERY_HOUR, EVERY_MINUTE};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "shipments",
        [
            routes!(view::get_tracking),
            routes!(subscriptions::list_track_subscriptions, subscriptions::create_track_subscription),
            routes!(subscriptions::delete_track_subscription),
        ],
    );
    registry.add_sweep("poll_carriers", EVERY_MINUTE, poll_watched_containers);
    registry.add_sweep("warn_of_last_free_days", EVERY_HOUR, alerts::warn_of_last_free_days);
}
