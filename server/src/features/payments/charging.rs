//! Starts a payment: its row is committed first, and only then is the gateway asked.

use std::time::Duration;

use sqlx::types::Json as SqlJson;

use super::payout_account::find_payout_account;
use super::settling::{capture_payment, fail_payment};
use super::view::{Payment, fetch_payment};
use crate::domain::invoice::InvoiceStatus;
use crate::domain::money::PositivePaise;
use crate::domain::payment::{PaymentKind, PaymentStatus};
use crate::domain::trip::TripStatus;
use crate::features::invoices::{find_invoice, lock_invoiced_trip};
use crate::features::trips::{LockedTrip, lock_trip, publish_change};
use crate::http::prelude::*;
use crate::http::roles::Shipper;
use crate::providers::payments::{Charge, ChargeOutcome};

/// Below the app's 10 seconds, so that the payer learns that the outcome is unknown.
const GATEWAY_TIMEOUT: Duration = Duration::from_secs(7);

#[derive(Deserialize, ToSchema)]
pub struct PaymentInput {
    /// All that can still be paid, by default.
    amount: Option<PositivePaise>,
}

struct NewPayment {
    kind: PaymentKind,
    invoice_id: Option<Uuid>,
    requested_amount: Option<PositivePaise>,
    /// What is owed, less the payments captured or in progress.
    payable_amount: i64,
}

/// Pays the trip's advance, or part of it.
#[utoipa::path(post, path = "/trips/{id}/payments", request_body = PaymentInput, responses((status = CREATED, body = Payment)))]
pub async fn pay_advance(
    State(state): State<AppState>,
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<PaymentInput>,
) -> ApiResult<Created<Payment>> {
    let trip = lock_trip(&mut tx, id).await?.require_shipper(&shipper.principal)?;
    if trip.status > TripStatus::Delivered {
        return Err(trip.build_status_error());
    }
    if let Some(invoice) = find_invoice(&mut tx, id).await? {
        invoice.check_status(&[InvoiceStatus::Draft, InvoiceStatus::Submitted, InvoiceStatus::Disputed])?;
    }
    let committed_amount = sqlx::query_scalar!(
        r#"SELECT paid_amount + pending_amount AS "sum!" FROM trip_accounts WHERE trip_id = $1"#,
        id
    )
    .fetch_one(&mut *tx)
    .await?;
    let payable_amount = trip.advance_amount - committed_amount;
    let payment = NewPayment {
        kind: PaymentKind::Advance,
        invoice_id: None,
        requested_amount: input.amount,
        payable_amount,
    };
    charge_payment(&state, tx, &trip, payment).await
}

/// Pays an approved invoice's balance, or part of it. A failure leaves the invoice `approved`.
#[utoipa::path(post, path = "/invoices/{id}/payments", request_body = PaymentInput, responses((status = CREATED, body = Payment)))]
pub async fn pay_invoice(
    State(state): State<AppState>,
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<PaymentInput>,
) -> ApiResult<Created<Payment>> {
    let (trip, invoice) = lock_invoiced_trip(&mut tx, id).await?;
    let trip = trip.require_shipper(&shipper.principal)?;
    invoice.check_status(&[InvoiceStatus::Approved])?;
    let payable_amount = invoice.balance - invoice.pending_amount;
    let payment = NewPayment {
        kind: PaymentKind::Balance,
        invoice_id: Some(id),
        requested_amount: input.amount,
        payable_amount,
    };
    charge_payment(&state, tx, &trip, payment).await
}

async fn charge_payment(
    state: &AppState,
    mut tx: Tx,
    trip: &LockedTrip,
    payment: NewPayment,
) -> ApiResult<Created<Payment>> {
    let id = insert_payment(&mut tx, trip, payment).await?;
    let payout_account = find_payout_account(&mut tx, trip.provider_org_id).await?;
    let created = fetch_payment(&mut tx, id, Some(trip.shipper_org_id)).await?;
    let idempotency_claim = tx.idempotency_claim.clone();
    let Created(created) = tx.respond_created(created).await?;

    let charge = Charge {
        payment_id: id,
        amount: created.amount,
        description: format!("Haulyard {}", trip.reference),
        payout_account,
    };
    let Ok(Ok(outcome)) =
        tokio::time::timeout(GATEWAY_TIMEOUT, state.providers.payments.create_charge(charge)).await
    else {
        tracing::warn!(payment_id = %id, "payment gateway gave no outcome");
        return Ok(Created(created));
    };
    let mut tx = state.begin().await?;
    tx.idempotency_claim = idempotency_claim;
    apply_outcome(&mut tx, trip.id, id, outcome).await?;
    let payment = fetch_payment(&mut tx, id, Some(trip.shipper_org_id)).await?;
    tx.respond_created(payment).await
}

async fn insert_payment(tx: &mut Tx, trip: &LockedTrip, payment: NewPayment) -> ApiResult<Uuid> {
    if payment.payable_amount <= 0 {
        return Err(ApiError::conflict(
            "nothing_payable",
            format!("trip {} is paid or has payments in progress", trip.id),
        ));
    }
    let amount = payment.requested_amount.map_or(payment.payable_amount, PositivePaise::get);
    if amount > payment.payable_amount {
        let detail = format!("amount {amount} exceeds the payable {}", payment.payable_amount);
        return Err(ApiError::conflict("amount_exceeds_payable", detail).with_field("amount"));
    }
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO payments (id, trip_id, invoice_id, payer_org_id, payee_org_id, kind, amount, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        id,
        trip.id,
        payment.invoice_id,
        trip.shipper_org_id,
        trip.provider_org_id,
        payment.kind as _,
        amount,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    publish_change(tx, trip);
    Ok(id)
}

async fn apply_outcome(
    tx: &mut Tx,
    trip_id: Uuid,
    payment_id: Uuid,
    outcome: ChargeOutcome,
) -> ApiResult<()> {
    let mut trip = lock_trip(tx, trip_id).await?;
    let payment = fetch_payment(tx, payment_id, None).await?;
    if payment.status != PaymentStatus::Created {
        return Ok(());
    }
    match outcome {
        ChargeOutcome::Captured { provider_ref } => {
            capture_payment(tx, &mut trip, &payment, &provider_ref).await?
        }
        ChargeOutcome::Failed { failure_code } => fail_payment(tx, &trip, &payment, failure_code).await?,
        ChargeOutcome::Pending { instructions } => {
            sqlx::query!(
                "UPDATE payments SET instructions = $2 WHERE id = $1",
                payment_id,
                SqlJson(instructions) as _
            )
            .execute(&mut **tx)
            .await?;
        }
    }
    Ok(())
}
