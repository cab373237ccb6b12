//! A rate that two orgs agree for a lane, a container size and a period.

mod view;
mod workflow;

use utoipa_axum::routes;

pub use self::view::{ContractRate, find_load_contract, require_contract};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "contracts",
        [
            routes!(view::list_contracts, workflow::propose_contract),
            routes!(view::get_contract),
            routes!(workflow::accept_contract),
            routes!(workflow::decline_contract),
            routes!(workflow::end_contract),
        ],
    );
}
