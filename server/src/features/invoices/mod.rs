//! One invoice per trip: the provider drafts and submits it, and the shipper approves or disputes it.

mod disputes;
mod document;
mod editing;
mod halting;
mod history;
mod taxes;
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
            routes!(document::download_invoice),
            routes!(halting::get_halting_suggestion),
            routes!(workflow::submit_invoice),
            routes!(workflow::approve_invoice),
            routes!(disputes::dispute_invoice),
            routes!(disputes::decide_dispute),
            routes!(disputes::list_disputes),
        ],
    );
    registry.add_job::<document::EmailInvoice>();
}
