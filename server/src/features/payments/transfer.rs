//! One movement of money, and the payments on one or more trips that it covers.

use serde_json::json;

use super::view::{Payment, fetch_payment};
use crate::domain::account::TRADER_ROLES;
use crate::domain::money::format_rupees;
use crate::domain::payment::PaymentKind;
use crate::features::invoices::settle_if_paid;
use crate::features::notifications::Alert;
use crate::features::trips::{LockedTrip, lock_trip, publish_change};
use crate::http::prelude::*;
use crate::providers::sms::SmsTemplate;

const PAYMENT_SMS: SmsTemplate = SmsTemplate {
    name: "payment_received",
    english: "Haulyard: Rs {#var#} received from {#var#} for trip {#var#}.",
    hindi: "Haulyard: रु {#var#} मिले, {#var#} से, ट्रिप {#var#} के लिए।",
};

pub struct LockedTransfer {
    /// The payments of a transfer share their parties, status, instructions and bank reference.
    pub payment: Payment,
    pub trips: Vec<LockedTrip>,
}

/// Locks the trips of the transfer that a payment belongs to, in the order of their ids.
pub async fn lock_transfer(tx: &mut Tx, payment_id: Uuid) -> ApiResult<LockedTransfer> {
    let trip_ids = sqlx::query_scalar!(
        "SELECT trip_id FROM payments WHERE transfer_id = (SELECT transfer_id FROM payments WHERE id = $1) ORDER BY trip_id",
        payment_id,
    )
    .fetch_all(&mut **tx)
    .await?;
    let mut trips = Vec::new();
    for trip_id in trip_ids {
        trips.push(lock_trip(tx, trip_id).await?);
    }
    Ok(LockedTransfer { payment: fetch_payment(tx, payment_id, None).await?, trips })
}

impl Payment {
    /// `T-20001`, or `T-20001 +2` for a transfer that covers three trips.
    pub fn describe_trips(&self) -> String {
        match self.transfer_trip_references.len() {
            1 => self.trip_reference.clone(),
            count => format!("{} +{}", self.trip_reference, count - 1),
        }
    }

    pub fn build_alert_params(&self) -> serde_json::Value {
        json!({
            "reference": self.describe_trips(),
            "amount": self.transfer_amount,
            "payerName": self.payer.name,
            "payeeName": self.payee.name,
        })
    }
}

impl LockedTransfer {
    pub async fn capture(&mut self, tx: &mut Tx, provider_ref: &str) -> sqlx::Result<()> {
        let payment = &self.payment;
        sqlx::query!(
            "UPDATE payments SET status = 'captured', provider_ref = $2, settled_at = $3 WHERE transfer_id = $1",
            payment.transfer_id,
            provider_ref,
            tx.now
        )
        .execute(&mut **tx)
        .await?;
        if payment.kind == PaymentKind::Refund {
            mark_fully_refunded(tx, payment.trip_id).await?;
        }
        let variables =
            [&format_rupees(payment.transfer_amount), &payment.payer.name, &payment.describe_trips()];
        Alert::new("payment_received", "payment", payment.id, payment.build_alert_params())
            .with_urgent_message(&PAYMENT_SMS, &variables.map(String::as_str))
            .send_to_org(tx, payment.payee.id, TRADER_ROLES)
            .await?;
        self.update_trips(tx).await
    }

    pub async fn fail(&mut self, tx: &mut Tx, failure_code: &str) -> sqlx::Result<()> {
        let payment = &self.payment;
        sqlx::query!(
            "UPDATE payments SET status = 'failed', failure_code = $2, settled_at = $3 WHERE transfer_id = $1",
            payment.transfer_id,
            failure_code,
            tx.now
        )
        .execute(&mut **tx)
        .await?;
        if failure_code == "payout_account_missing" {
            Alert::new(
                "payout_account_missing",
                "payout_account",
                payment.payee.id,
                payment.build_alert_params(),
            )
            .send_to_org(tx, payment.payee.id, TRADER_ROLES)
            .await?;
        }
        self.update_trips(tx).await
    }

    /// Closes the trips that are now paid, and tells both parties to refresh.
    pub async fn update_trips(&mut self, tx: &mut Tx) -> sqlx::Result<()> {
        for trip in &mut self.trips {
            publish_change(tx, trip);
            settle_if_paid(tx, trip).await?;
        }
        Ok(())
    }
}

/// Once all that the shipper paid on a trip has come back, those payments read as `refunded`.
async fn mark_fully_refunded(tx: &mut Tx, trip_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET status = 'refunded'
         WHERE trip_id = $1 AND status = 'captured' AND kind <> 'refund'
           AND (SELECT paid_amount FROM trip_accounts WHERE trip_id = $1) = 0",
        trip_id,
    )
    .execute(&mut **tx)
    .await?;
    Ok(())
}
