//! Advances, balances and refunds. The platform holds no money: a payment records a transfer between two orgs.

mod charging;
mod confirmation;
mod gateway;
mod payout_account;
mod transfer;
mod view;

use utoipa_axum::routes;

pub use self::view::{Payment, fetch_payments};
use crate::jobs::scheduler::EVERY_MINUTE;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "payments",
        [
            routes!(view::list_payments),
            routes!(view::get_payment),
            routes!(charging::pay_advance),
            routes!(charging::pay_invoice),
            routes!(charging::pay_invoices),
            routes!(charging::pay_refund),
            routes!(confirmation::submit_bank_reference),
            routes!(confirmation::cancel_payment),
            routes!(confirmation::confirm_payment),
            routes!(confirmation::reject_payment),
            routes!(payout_account::get_payout_account, payout_account::set_payout_account),
            routes!(payout_account::request_payout_code),
        ],
    );
    registry.add_sweep("resolve_unknown_payments", EVERY_MINUTE, gateway::resolve_unknown_outcomes);
}
