use sqlx::types::Json as SqlJson;

use crate::domain::invoice::InvoiceStatus;
use crate::domain::tax::{TaxRates, compute_gst};
use crate::features::billing::fetch_billing_profile;
use crate::features::trips::LockedTrip;
use crate::http::prelude::*;

/// Copies both parties' current details onto the trip's invoice and computes its GST.
/// A submitted invoice keeps the treatment and rate with which it was sent.
pub async fn apply_gst(tx: &mut Tx, rates: &TaxRates, trip: &LockedTrip) -> sqlx::Result<()> {
    let issuer = fetch_billing_profile(tx, rates, trip.provider_org_id).await?;
    let recipient = fetch_billing_profile(tx, rates, trip.shipper_org_id).await?;
    let invoice = sqlx::query!(
        "SELECT status, total, gst_treatment, gst_percent FROM invoices WHERE trip_id = $1",
        trip.id
    )
    .fetch_one(&mut **tx)
    .await?;
    let (treatment, percent) = match invoice.status {
        InvoiceStatus::Submitted => (invoice.gst_treatment, invoice.gst_percent),
        _ => (issuer.gst_treatment, issuer.gst_percent),
    };
    let is_inter_state = issuer.party.is_in_other_state(&recipient.party);
    sqlx::query!(
        "UPDATE invoices SET gst_treatment = $2, gst_percent = $3, gst_amount = $4, is_inter_state = $5, issuer = $6, recipient = $7
         WHERE trip_id = $1",
        trip.id,
        treatment as _,
        percent,
        compute_gst(invoice.total, percent, is_inter_state),
        is_inter_state,
        SqlJson(issuer.party) as _,
        SqlJson(recipient.party) as _,
    )
    .execute(&mut **tx)
    .await?;
    Ok(())
}
