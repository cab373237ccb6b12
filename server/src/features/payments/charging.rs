//! Starts a payment: its row is committed first, and only then is the gateway asked.

use super::gateway::{apply_outcome, request_outcome};
use super::view::{Payment, fetch_payment};
use crate::domain::invoice::InvoiceStatus;
use crate::domain::money::PositivePaise;
use crate::domain::payment::PaymentKind;
use crate::domain::trip::TripStatus;
use crate::features::invoices::{find_invoice, lock_invoiced_trip};
use crate::features::trips::{LockedTrip, lock_trip, publish_change};
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};

const MAX_INVOICES_PER_TRANSFER: usize = 100;

#[derive(Deserialize, ToSchema)]
pub struct PaymentInput {
    /// All that can still be paid, by default.
    amount: Option<PositivePaise>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferInput {
    /// 1 to 100 approved invoices of one issuer.
    invoice_ids: Vec<Uuid>,
    /// The sum that the payer was shown. The request is refused if it has changed.
    expected_amount: Option<i64>,
}

struct NewPayment {
    trip: LockedTrip,
    kind: PaymentKind,
    invoice_id: Option<Uuid>,
    /// What is owed, less the payments captured or in progress.
    amount: i64,
}

impl NewPayment {
    /// Checks that something is payable, and reduces the payment to `requested`.
    fn limit_to(self, requested: Option<PositivePaise>) -> ApiResult<Self> {
        if self.amount <= 0 {
            let detail = format!("trip {} is paid or has payments in progress", self.trip.id);
            return Err(ApiError::conflict("nothing_payable", detail));
        }
        let amount = requested.map_or(self.amount, PositivePaise::get);
        if amount > self.amount {
            let detail = format!("amount {amount} exceeds the payable {}", self.amount);
            return Err(ApiError::conflict("amount_exceeds_payable", detail).with_field("amount"));
        }
        Ok(Self { amount, ..self })
    }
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
    let amount = trip.advance_amount - committed_amount;
    let payment = NewPayment { trip, kind: PaymentKind::Advance, invoice_id: None, amount };
    start_transfer(&state, tx, &[payment.limit_to(input.amount)?]).await
}

async fn prepare_balance(tx: &mut Tx, shipper: &Shipper, invoice_id: Uuid) -> ApiResult<NewPayment> {
    let (trip, invoice) = lock_invoiced_trip(tx, invoice_id).await?;
    let trip = trip.require_shipper(&shipper.principal)?;
    invoice.check_status(&[InvoiceStatus::Approved])?;
    let amount = invoice.balance - invoice.pending_amount;
    Ok(NewPayment { trip, kind: PaymentKind::Balance, invoice_id: Some(invoice_id), amount })
}

/// Pays an approved invoice's balance, or part of it. A failure leaves the invoice `approved`.
#[utoipa::path(post, path = "/invoices/{id}/payments", request_body = PaymentInput, responses((status = CREATED, body = Payment)))]
pub async fn pay_invoice(
    State(state): State<AppState>,
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<PaymentInput>,
) -> ApiResult<Created<Payment>> {
    let payment = prepare_balance(&mut tx, &shipper, id).await?.limit_to(input.amount)?;
    start_transfer(&state, tx, &[payment]).await
}

/// Pays the balances of several invoices with one transfer, and returns the first of its payments.
#[utoipa::path(post, path = "/transfers", request_body = TransferInput, responses((status = CREATED, body = Payment)))]
pub async fn pay_invoices(
    State(state): State<AppState>,
    shipper: Shipper,
    Mutation(mut tx, input): Mutation<TransferInput>,
) -> ApiResult<Created<Payment>> {
    check_list_length("invoiceIds", &input.invoice_ids, MAX_INVOICES_PER_TRANSFER)?;
    // Trips are locked in the order of their ids. An unknown invoice stays in the list, to be refused.
    let invoice_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM unnest($1::uuid[]) AS requested (id) LEFT JOIN invoices USING (id)
           GROUP BY id, trip_id ORDER BY trip_id"#,
        &input.invoice_ids,
    )
    .fetch_all(&mut *tx)
    .await?;
    let mut payments = Vec::new();
    for id in invoice_ids {
        payments.push(prepare_balance(&mut tx, &shipper, id).await?.limit_to(None)?);
    }
    let Some(first) = payments.first() else {
        return Err(ApiError::invalid("required", "invoiceIds", "list is empty"));
    };
    if payments.iter().any(|payment| payment.trip.provider_org_id != first.trip.provider_org_id) {
        return Err(ApiError::invalid(
            "payees_differ",
            "invoiceIds",
            "the invoices have more than one issuer",
        ));
    }
    let amount: i64 = payments.iter().map(|payment| payment.amount).sum();
    if let Some(expected) = input.expected_amount.filter(|expected| *expected != amount) {
        let detail = format!("the balances add up to {amount}; expected {expected}");
        return Err(ApiError::conflict("invoice_status_conflict", detail));
    }
    start_transfer(&state, tx, &payments).await
}

/// Returns to the shipper what it paid on a cancelled trip, or paid beyond the invoice; or part of that.
#[utoipa::path(post, path = "/trips/{id}/refunds", request_body = PaymentInput, responses((status = CREATED, body = Payment)))]
pub async fn pay_refund(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<PaymentInput>,
) -> ApiResult<Created<Payment>> {
    let trip = lock_trip(&mut tx, id).await?.require_provider(&provider.principal)?;
    let account = sqlx::query!(
        r#"SELECT -due_amount - pending_refund_amount AS "amount!", approved_invoice_id FROM trip_accounts WHERE trip_id = $1"#,
        id
    )
    .fetch_one(&mut *tx)
    .await?;
    let payment = NewPayment {
        trip,
        kind: PaymentKind::Refund,
        invoice_id: account.approved_invoice_id,
        amount: account.amount,
    };
    start_transfer(&state, tx, &[payment.limit_to(input.amount)?]).await
}

async fn start_transfer(
    state: &AppState,
    mut tx: Tx,
    payments: &[NewPayment],
) -> ApiResult<Created<Payment>> {
    let transfer_id = Uuid::now_v7();
    for (index, payment) in payments.iter().enumerate() {
        let id = if index == 0 { transfer_id } else { Uuid::now_v7() };
        insert_payment(&mut tx, id, transfer_id, payment).await?;
    }
    let (payer_org_id, _) = get_parties(&payments[0]);
    let created = fetch_payment(&mut tx, transfer_id, Some(payer_org_id)).await?;
    let idempotency_claim = tx.idempotency_claim.clone();
    let Created(created) = tx.respond_created(created).await?;

    let Some(outcome) = request_outcome(state, &created).await? else { return Ok(Created(created)) };
    let mut tx = state.begin().await?;
    tx.idempotency_claim = idempotency_claim;
    apply_outcome(&mut tx, transfer_id, outcome).await?;
    let payment = fetch_payment(&mut tx, transfer_id, Some(payer_org_id)).await?;
    tx.respond_created(payment).await
}

/// The payer's org id and the payee's.
fn get_parties(NewPayment { trip, kind, .. }: &NewPayment) -> (Uuid, Uuid) {
    match kind {
        PaymentKind::Refund => (trip.provider_org_id, trip.shipper_org_id),
        PaymentKind::Advance | PaymentKind::Balance => (trip.shipper_org_id, trip.provider_org_id),
    }
}

async fn insert_payment(tx: &mut Tx, id: Uuid, transfer_id: Uuid, payment: &NewPayment) -> sqlx::Result<()> {
    let (payer_org_id, payee_org_id) = get_parties(payment);
    sqlx::query!(
        "INSERT INTO payments (id, transfer_id, trip_id, invoice_id, payer_org_id, payee_org_id, kind, amount, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        id,
        transfer_id,
        payment.trip.id,
        payment.invoice_id,
        payer_org_id,
        payee_org_id,
        payment.kind as _,
        payment.amount,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    publish_change(tx, &payment.trip);
    Ok(())
}
