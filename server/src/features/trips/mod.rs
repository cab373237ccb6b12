//! One container's journey, from booking to closing.

mod access;
mod assignment;
mod cancellation;
mod creation;
mod detail;
mod documents;
mod expenses;
mod legs;
mod pod;
mod reinstatement;
mod steps;
mod summary;
mod timeline;

use utoipa_axum::routes;

pub use self::access::{LockedTrip, TripViewer, lock_trip};
pub use self::creation::{NewTrips, create_trips};
pub use self::detail::{Trip, TripLeg, fetch_trip, list_legs};
pub use self::expenses::list_expenses;
pub use self::legs::{LegStep, apply_leg_step};
pub use self::summary::{TripSummary, fetch_trip_summaries, fetch_visible_trip_summary};
pub use self::timeline::{NewEvent, publish_change, record_event, set_status};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "trips",
        [
            routes!(summary::list_trips),
            routes!(detail::get_trip),
            routes!(assignment::assign_leg),
            routes!(cancellation::cancel_trip),
            routes!(documents::update_trip_documents),
            routes!(expenses::record_expense),
            routes!(legs::record_leg_step),
            routes!(legs::set_leg_reference),
            routes!(pod::create_pod),
            routes!(reinstatement::reinstate_trip),
            routes!(steps::record_step),
            routes!(steps::record_report),
            routes!(steps::confirm_loading),
        ],
    );
}
