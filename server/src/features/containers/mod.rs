//! Containers in yards. A record is one visit to one yard.

mod editing;
mod gate_moves;
mod learning;
mod listing;
mod placement;
mod record;
mod stock;

use utoipa_axum::routes;

pub use self::gate_moves::{ContainerDetails, GateMove, check_release, record_gate_in, record_gate_out};
pub use self::learning::{LearnYard, fetch_learning};
pub use self::record::{Container, fetch_container, find_in_yard};
pub use self::stock::{Stock, load_stock};
use crate::jobs::scheduler::EVERY_HOUR;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "containers",
        [
            routes!(listing::list_containers, gate_moves::create_container),
            routes!(listing::export_containers),
            routes!(record::get_container, editing::update_container),
            routes!(record::list_container_events),
            routes!(editing::set_hold, editing::release_hold),
            routes!(editing::set_examination),
            routes!(placement::suggest_slots),
            routes!(placement::plan_retrieval),
            routes!(placement::place_container),
            routes!(gate_moves::take_out_container),
        ],
    );
    registry.add_job::<LearnYard>();
    registry.add_sweep("learn_yards", EVERY_HOUR, learning::learn_yards);
}
