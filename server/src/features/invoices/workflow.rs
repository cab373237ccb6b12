use serde_json::json;

use super::view::{Invoice, find_invoice, respond_with_invoice};
use crate::domain::invoice::InvoiceStatus;
use crate::domain::trip::TripStatus;
use crate::features::notifications::Alert;
use crate::features::trips::{LockedTrip, NewEvent, lock_trip, publish_change, set_status};
use crate::features::uploads::share_uploads;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};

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
    let invoice = find_invoice(tx, trip.id).await?.or_not_found("invoice", invoice_id)?;
    Ok((trip, invoice))
}

/// Freezes the invoice of a delivered trip and sends it to the shipper.
#[utoipa::path(post, path = "/invoices/{id}/submit", responses((status = OK, body = Invoice)))]
pub async fn submit_invoice(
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
    sqlx::query!("UPDATE invoices SET status = 'submitted', submitted_at = $2 WHERE id = $1", id, tx.now)
        .execute(&mut *tx)
        .await?;
    let receipt_ids: Vec<Uuid> =
        invoice.expenses.iter().filter_map(|expense| Some(expense.receipt_url.as_ref()?.to_id())).collect();
    share_uploads(&mut tx, &receipt_ids, &[trip.shipper_org_id]).await?;

    let params = json!({ "reference": trip.reference, "amount": invoice.total });
    trip.alert_shipper(&mut tx, &Alert::new("invoice_submitted", "invoice", trip.id, params)).await?;
    publish_change(&mut tx, &trip);
    respond_with_invoice(tx, trip.id).await
}

/// Approves a submitted invoice. Approval is final.
#[utoipa::path(post, path = "/invoices/{id}/approve", responses((status = OK, body = Invoice)))]
pub async fn approve_invoice(
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Invoice>> {
    let (trip, invoice) = lock_invoiced_trip(&mut tx, id).await?;
    let mut trip = trip.require_shipper(&shipper.principal)?;
    invoice.check_status(&[InvoiceStatus::Submitted])?;
    sqlx::query!("UPDATE invoices SET status = 'approved', approved_at = $2 WHERE id = $1", id, tx.now)
        .execute(&mut *tx)
        .await?;

    let params = json!({ "reference": trip.reference, "amount": invoice.total });
    trip.alert_provider(&mut tx, &Alert::new("invoice_approved", "invoice", trip.id, params)).await?;
    publish_change(&mut tx, &trip);
    settle_if_paid(&mut tx, &mut trip).await?;
    respond_with_invoice(tx, trip.id).await
}

/// Marks an approved invoice paid, and closes its trip, once its balance is zero or less.
pub async fn settle_if_paid(tx: &mut Tx, trip: &mut LockedTrip) -> sqlx::Result<()> {
    let invoice = find_invoice(tx, trip.id).await?;
    let Some(invoice) =
        invoice.filter(|invoice| invoice.status == InvoiceStatus::Approved && invoice.balance <= 0)
    else {
        return Ok(());
    };
    sqlx::query!("UPDATE invoices SET status = 'paid', paid_at = $2 WHERE id = $1", invoice.id, tx.now)
        .execute(&mut **tx)
        .await?;
    set_status(tx, trip, NewEvent::from_status(TripStatus::Closed, None, tx.now)).await
}
