//! A broker's clients and commissions. The other party of a booking sees neither.

mod clients;
mod commissions;

use utoipa_axum::routes;

pub use self::clients::check_client;
pub use self::commissions::{Brokerage, fetch_brokerage, fix_commissions, save_brokerage};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "brokers",
        [
            routes!(clients::list_clients, clients::create_client),
            routes!(clients::update_client, clients::remove_client),
            routes!(commissions::list_commissions),
            routes!(commissions::mark_commission_received),
        ],
    );
}
