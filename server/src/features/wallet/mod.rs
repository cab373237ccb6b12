//! A statement of dues, derived from trips, invoices and payments.

mod dues;
mod insights;
mod reminders;
mod statement;

use utoipa_axum::routes;

pub use self::dues::{Wallet, fetch_wallet};
use crate::registry::Registry;

/// 10:00 in India.
const EVERY_MORNING: &str = "0 30 4 * * *";

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "wallet",
        [
            routes!(dues::get_wallet),
            routes!(dues::list_dues),
            routes!(insights::get_wallet_insights),
            routes!(reminders::send_due_reminder),
            routes!(statement::download_statement),
        ],
    );
    registry.add_sweep("remind_overdue_payers", EVERY_MORNING, reminders::remind_overdue_payers);
}
