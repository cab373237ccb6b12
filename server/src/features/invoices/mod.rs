//! One invoice per trip: the provider drafts and submits it, and the shipper approves it.

mod editing;
mod view;
mod workflow;

use utoipa_axum::routes;

pub use self::view::{Invoice, find_invoice};
pub use self::workflow::{lock_invoiced_trip, settle_if_paid};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "invoices",
        [
            routes!(view::get_invoice, editing::save_invoice),
            routes!(workflow::submit_invoice),
            routes!(workflow::approve_invoice),
        ],
    );
}
