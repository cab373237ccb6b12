//! The invoice as a PDF, to download and to email.

use axum::response::Response;
use serde_json::json;

use super::view::{Invoice, fetch_invoice, fetch_visible_invoice};
use crate::domain::account::TRADER_ROLES;
use crate::domain::amount_words::spell_amount;
use crate::domain::money::format_rupees;
use crate::domain::tax::SERVICE_CODE;
use crate::features::papers::{TripFacts, fetch_trip_facts, format_date};
use crate::features::trips::LockedTrip;
use crate::http::download::sanitize_file_name;
use crate::http::prelude::*;
use crate::jobs::Job;
use crate::pdf::{PDF_CONTENT_TYPE, PdfDocument};
use crate::providers::mail::{Email, EmailAttachment};

fn build_document(invoice: &Invoice, trip: &TripFacts) -> PdfDocument {
    let invoice_value = invoice.net_amount + invoice.tds_amount;
    let data = json!({
        "invoice": invoice,
        "trip": trip,
        "date": invoice.approved_at.map(format_date),
        "serviceCode": SERVICE_CODE,
        "invoiceValue": invoice_value,
        "invoiceValueInWords": spell_amount(invoice_value.unsigned_abs()),
    });
    PdfDocument::new(include_str!("invoice.typ"), data)
}

fn build_file_name(invoice: &Invoice, trip: &TripFacts) -> String {
    sanitize_file_name(&format!("invoice-{}.pdf", invoice.number.as_ref().unwrap_or(&trip.reference)))
}

/// The tax invoice as a PDF. Until approval it is a pro forma invoice with no number.
#[utoipa::path(get, path = "/trips/{id}/invoice/pdf", responses((status = OK, description = "The PDF")))]
pub async fn download_invoice(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let invoice = fetch_visible_invoice(&state, &principal, id).await?;
    let trip = fetch_trip_facts(&mut *state.pool.acquire().await?, id).await?;
    Ok(build_document(&invoice, &trip).respond(&state, &build_file_name(&invoice, &trip)).await?)
}

/// Sends the invoice to each trading member of either org who has confirmed an email address.
pub async fn enqueue_invoice_emails(tx: &mut Tx, trip: &LockedTrip) -> sqlx::Result<()> {
    let addresses = sqlx::query_scalar!(
        r#"SELECT DISTINCT email AS "email!" FROM users
           WHERE org_id IN ($1, $2) AND org_roles && $3 AND email IS NOT NULL AND deletion_requested_at IS NULL"#,
        trip.shipper_org_id,
        trip.provider_org_id,
        TRADER_ROLES as _,
    )
    .fetch_all(&mut **tx)
    .await?;
    for address in addresses {
        tx.enqueue(EmailInvoice { trip_id: trip.id, address }).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct EmailInvoice {
    trip_id: Uuid,
    address: String,
}

impl Job for EmailInvoice {
    const KIND: &'static str = "email_invoice";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let invoice = fetch_invoice(&mut *state.pool.acquire().await?, self.trip_id).await?;
        let trip = fetch_trip_facts(&mut *state.pool.acquire().await?, self.trip_id).await?;
        let subject =
            format!("Invoice {} from {}", invoice.number.as_deref().unwrap_or_default(), invoice.issuer.name);
        let body = format!(
            "{subject} to {} is approved and attached.\n\nTrip: {}, {} to {}\nCharges: ₹{}\nLeft to pay: ₹{}\n",
            invoice.recipient.name,
            trip.reference,
            trip.origin.name,
            trip.destination.name,
            format_rupees(invoice.total),
            format_rupees(invoice.balance.max(0)),
        );
        let attachment = EmailAttachment {
            file_name: build_file_name(&invoice, &trip),
            content_type: PDF_CONTENT_TYPE,
            content: build_document(&invoice, &trip).render(state).await?,
        };
        state
            .providers
            .mail
            .send_email(Email { to: self.address, subject, body, attachments: vec![attachment] })
            .await
    }
}
