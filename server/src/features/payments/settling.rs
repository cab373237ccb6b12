//! The two ends of a `created` payment. The caller holds the trip's lock.

use serde_json::json;

use super::view::Payment;
use crate::domain::account::TRADER_ROLES;
use crate::domain::money::format_rupees;
use crate::features::invoices::settle_if_paid;
use crate::features::notifications::Alert;
use crate::features::trips::{LockedTrip, publish_change};
use crate::http::prelude::*;
use crate::providers::sms::SmsTemplate;

const PAYMENT_SMS: SmsTemplate = SmsTemplate {
    name: "payment_received",
    english: "Haulyard: Rs {#var#} received from {#var#} for trip {#var#}.",
    hindi: "Haulyard: रु {#var#} मिले, {#var#} से, ट्रिप {#var#} के लिए।",
};

impl Payment {
    pub fn build_alert_params(&self) -> serde_json::Value {
        json!({ "reference": self.trip_reference, "amount": self.amount, "payerName": self.payer.name, "payeeName": self.payee.name })
    }
}

pub async fn capture_payment(
    tx: &mut Tx,
    trip: &mut LockedTrip,
    payment: &Payment,
    provider_ref: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET status = 'captured', provider_ref = $2, settled_at = $3 WHERE id = $1",
        payment.id,
        provider_ref,
        tx.now
    )
    .execute(&mut **tx)
    .await?;
    Alert::new("payment_received", "payment", payment.id, payment.build_alert_params())
        .with_urgent_message(
            &PAYMENT_SMS,
            &[&format_rupees(payment.amount), &payment.payer.name, &trip.reference],
        )
        .send_to_org(tx, payment.payee.id, TRADER_ROLES)
        .await?;
    publish_change(tx, trip);
    settle_if_paid(tx, trip).await
}

pub async fn fail_payment(
    tx: &mut Tx,
    trip: &LockedTrip,
    payment: &Payment,
    failure_code: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET status = 'failed', failure_code = $2, settled_at = $3 WHERE id = $1",
        payment.id,
        failure_code,
        tx.now
    )
    .execute(&mut **tx)
    .await?;
    if failure_code == "payout_account_missing" {
        let alert = Alert::new(
            "payout_account_missing",
            "payout_account",
            payment.payee.id,
            payment.build_alert_params(),
        );
        alert.send_to_org(tx, payment.payee.id, TRADER_ROLES).await?;
    }
    publish_change(tx, trip);
    Ok(())
}
