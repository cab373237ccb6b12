use serde_json::json;

use super::document::enqueue_invoice_emails;
use super::history::NewInvoiceEvent;
use super::taxes::apply_gst;
use super::view::{Invoice, fetch_invoice, find_invoice, respond_with_invoice};
use crate::domain::invoice::{
    InvoiceEventKind, InvoiceStatus, compute_financial_year, format_invoice_number,
};
use crate::domain::money::apply_percent;
use crate::domain::tax::{TaxRates, check_rate};
use crate::domain::trip::TripStatus;
use crate::features::notifications::Alert;
use crate::features::trips::{LockedTrip, NewEvent, lock_trip, publish_change, set_status};
use crate::features::uploads::share_uploads;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Approval {
    /// The TDS to withhold on `total`; none by default.
    tds_percent: Option<i32>,
    /// The total that the caller was shown. The request is refused if it has changed.
    expected_total: Option<i64>,
}

impl Approval {
    pub fn check_total(&self, invoice: &Invoice) -> ApiResult<()> {
        match self.expected_total {
            Some(expected) if expected != invoice.total => {
                let detail =
                    format!("invoice {} has total {}; expected {expected}", invoice.id, invoice.total);
                Err(ApiError::conflict("invoice_status_conflict", detail))
            }
            _ => Ok(()),
        }
    }
}

impl Invoice {
    pub fn check_status(&self, allowed: &[InvoiceStatus]) -> ApiResult<()> {
        if allowed.contains(&self.status) {
            return Ok(());
        }
        let detail = format!("invoice {} has status {:?}; expected one of {allowed:?}", self.id, self.status);
        Err(ApiError::conflict("invoice_status_conflict", detail))
    }
}

/// Locks the trip of an invoice. That lock also guards the invoice and the trip's payments.
pub async fn lock_invoiced_trip(tx: &mut Tx, invoice_id: Uuid) -> ApiResult<(LockedTrip, Invoice)> {
    let trip_id = sqlx::query_scalar!("SELECT trip_id FROM invoices WHERE id = $1", invoice_id)
        .fetch_optional(&mut **tx)
        .await?;
    let trip = lock_trip(tx, trip_id.or_not_found("invoice", invoice_id)?).await?;
    let invoice = fetch_invoice(tx, trip.id).await?;
    Ok((trip, invoice))
}

/// Opens the invoice's receipts to the shipper.
pub async fn share_receipts(tx: &mut Tx, trip: &LockedTrip) -> ApiResult<()> {
    let invoice = fetch_invoice(tx, trip.id).await?;
    let receipt_ids: Vec<Uuid> =
        invoice.expenses.iter().filter_map(|expense| Some(expense.receipt_url.as_ref()?.to_id())).collect();
    Ok(share_uploads(tx, &receipt_ids, &[trip.shipper_org_id]).await?)
}

/// Freezes the draft or disputed invoice of a delivered trip and sends it to the shipper.
#[utoipa::path(post, path = "/invoices/{id}/submit", responses((status = OK, body = Invoice)))]
pub async fn submit_invoice(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Invoice>> {
    let (trip, invoice) = lock_invoiced_trip(&mut tx, id).await?;
    let trip = trip.require_provider(&provider.principal)?;
    invoice.check_status(&[InvoiceStatus::Draft, InvoiceStatus::Disputed])?;
    if trip.status != TripStatus::Delivered {
        return Err(ApiError::conflict(
            "trip_not_delivered",
            format!("trip {} has status {:?}", trip.id, trip.status),
        ));
    }
    apply_gst(&mut tx, &state.settings.tax_rates, &trip).await?;
    sqlx::query!("UPDATE invoices SET status = 'submitted', submitted_at = $2 WHERE id = $1", id, tx.now)
        .execute(&mut *tx)
        .await?;
    share_receipts(&mut tx, &trip).await?;
    NewInvoiceEvent::new(InvoiceEventKind::Submitted, Some(provider.org_id)).record(&mut tx, id).await?;

    let params = json!({ "reference": trip.reference, "amount": invoice.total });
    trip.alert_shipper(&mut tx, &Alert::new("invoice_submitted", "invoice", trip.id, params)).await?;
    publish_change(&mut tx, &trip);
    respond_with_invoice(tx, trip.id).await
}

/// Approves a submitted invoice and gives it its number. Approval is final.
#[utoipa::path(post, path = "/invoices/{id}/approve", request_body = Approval, responses((status = OK, body = Invoice)))]
pub async fn approve_invoice(
    State(state): State<AppState>,
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<Approval>,
) -> ApiResult<Json<Invoice>> {
    let (trip, invoice) = lock_invoiced_trip(&mut tx, id).await?;
    let mut trip = trip.require_shipper(&shipper.principal)?;
    invoice.check_status(&[InvoiceStatus::Submitted])?;
    input.check_total(&invoice)?;
    NewInvoiceEvent::new(InvoiceEventKind::Approved, Some(shipper.org_id)).record(&mut tx, id).await?;
    let approved = finalize_invoice(&mut tx, &state.settings.tax_rates, &mut trip, &input).await?;

    let params = json!({ "reference": trip.reference, "amount": invoice.total });
    trip.alert_provider(&mut tx, &Alert::new("invoice_approved", "invoice", trip.id, params)).await?;
    tx.respond(approved).await
}

/// Fixes the invoice's taxes, numbers it, emails it, and settles it if nothing is left to pay.
pub async fn finalize_invoice(
    tx: &mut Tx,
    rates: &TaxRates,
    trip: &mut LockedTrip,
    approval: &Approval,
) -> ApiResult<Invoice> {
    let tds_percent = approval.tds_percent.map(|percent| check_rate(percent, &rates.tds_percents));
    let tds_percent = tds_percent.transpose().for_field("tdsPercent")?.unwrap_or_default();
    apply_gst(tx, rates, trip).await?;
    let invoice = fetch_invoice(tx, trip.id).await?;
    let number = take_invoice_number(tx, trip.provider_org_id).await?;
    sqlx::query!(
        "UPDATE invoices SET status = 'approved', approved_at = $2, number = $3, tds_percent = $4, tds_amount = $5 WHERE id = $1",
        invoice.id,
        tx.now,
        number,
        tds_percent,
        apply_percent(invoice.total, tds_percent),
    )
    .execute(&mut **tx)
    .await?;
    enqueue_invoice_emails(tx, trip).await?;
    publish_change(tx, trip);
    settle_if_paid(tx, trip).await?;
    fetch_invoice(tx, trip.id).await
}

async fn take_invoice_number(tx: &mut Tx, issuer_org_id: Uuid) -> sqlx::Result<String> {
    let financial_year = compute_financial_year(tx.today());
    let serial = sqlx::query_scalar!(
        "INSERT INTO invoice_counters (org_id, financial_year, last_serial) VALUES ($1, $2, 1)
         ON CONFLICT (org_id, financial_year) DO UPDATE SET last_serial = invoice_counters.last_serial + 1
         RETURNING last_serial",
        issuer_org_id,
        financial_year,
    )
    .fetch_one(&mut **tx)
    .await?;
    Ok(format_invoice_number(financial_year, serial))
}

/// Marks an approved invoice paid, and closes its trip, once no balance is left or can return through a refund.
pub async fn settle_if_paid(tx: &mut Tx, trip: &mut LockedTrip) -> sqlx::Result<()> {
    let is_paid = |invoice: &Invoice| {
        invoice.status == InvoiceStatus::Approved && invoice.balance + invoice.pending_refund_amount <= 0
    };
    let Some(invoice) = find_invoice(tx, trip.id).await?.filter(is_paid) else { return Ok(()) };
    sqlx::query!("UPDATE invoices SET status = 'paid', paid_at = $2 WHERE id = $1", invoice.id, tx.now)
        .execute(&mut **tx)
        .await?;
    set_status(tx, trip, NewEvent::from_status(TripStatus::Closed, None, tx.now)).await
}
