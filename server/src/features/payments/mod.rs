//! Advances and balances. The platform holds no money: a payment records a transfer between two orgs.

mod charging;
mod payout_account;
mod settling;
mod transfer;
mod view;

use utoipa_axum::routes;

use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "payments",
        [
            routes!(view::list_payments),
            routes!(view::get_payment),
            routes!(charging::pay_advance),
            routes!(charging::pay_invoice),
            routes!(transfer::submit_bank_reference),
            routes!(transfer::cancel_payment),
            routes!(transfer::confirm_payment),
            routes!(transfer::reject_payment),
            routes!(payout_account::get_payout_account, payout_account::set_payout_account),
            routes!(payout_account::request_payout_code),
        ],
    );
}
