//! Either party disputes a submitted invoice. The provider then corrects it, or an admin decides.

use serde_json::json;
use sqlx::types::Json as SqlJson;

use super::editing::{InvoiceInput, store_charges};
use super::history::NewInvoiceEvent;
use super::view::{Invoice, respond_with_invoice};
use super::workflow::{Approval, finalize_invoice, lock_invoiced_trip, share_receipts};
use crate::domain::invoice::{InvoiceEventKind, InvoiceStatus};
use crate::domain::text::LongText;
use crate::features::notifications::Alert;
use crate::features::orgs::OrgSummary;
use crate::features::trips::{TripViewer, publish_change};
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::Admin;
use crate::realtime::hub::ADMIN_AUDIENCE;

const MAX_EVIDENCE_COUNT: usize = 6;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisputeInput {
    reason: LongText,
    /// Up to 6.
    #[serde(default)]
    evidence_urls: Vec<UploadUrl>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisputeDecision {
    /// Shown to both parties.
    note: LongText,
    /// Replaces all the charges. By default they stand.
    charges: Option<InvoiceInput>,
    #[serde(flatten)]
    approval: Approval,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dispute {
    invoice_id: Uuid,
    trip_id: Uuid,
    trip_reference: String,
    shipper: OrgSummary,
    provider: OrgSummary,
    total: i64,
    /// The latest reason given.
    reason: String,
    disputed_at: DateTime<Utc>,
}

/// Disputes a submitted invoice, or adds a reply and evidence to an open dispute.
#[utoipa::path(post, path = "/invoices/{id}/dispute", request_body = DisputeInput, responses((status = OK, body = Invoice)))]
pub async fn dispute_invoice(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<DisputeInput>,
) -> ApiResult<Json<Invoice>> {
    check_list_length("evidenceUrls", &input.evidence_urls, MAX_EVIDENCE_COUNT)?;
    let (trip, invoice) = lock_invoiced_trip(&mut tx, id).await?;
    let trip = trip.require_viewer(&principal, TripViewer::is_party)?;
    invoice.check_status(&[InvoiceStatus::Submitted, InvoiceStatus::Disputed])?;
    let party_ids = [trip.shipper_org_id, trip.provider_org_id];
    attach_uploads(&mut tx, &principal, "evidenceUrls", &input.evidence_urls, &party_ids).await?;
    sqlx::query!("UPDATE invoices SET status = 'disputed' WHERE id = $1", id).execute(&mut *tx).await?;
    let event = NewInvoiceEvent {
        note: Some(&input.reason),
        evidence_urls: input.evidence_urls.iter().map(UploadUrl::to_string).collect(),
        ..NewInvoiceEvent::new(InvoiceEventKind::Disputed, principal.org_id)
    };
    event.record(&mut tx, id).await?;

    let params = json!({ "reference": trip.reference });
    let alert = match invoice.status {
        InvoiceStatus::Submitted => Alert::new("invoice_disputed", "invoice", trip.id, params),
        _ => Alert::new("invoice_dispute_reply", "invoice", trip.id, params),
    };
    if trip.get_viewer(&principal).is_shipper {
        trip.alert_provider(&mut tx, &alert).await?;
    } else {
        trip.alert_shipper(&mut tx, &alert).await?;
    }
    publish_change(&mut tx, &trip);
    tx.publish(&[ADMIN_AUDIENCE], "invoice.disputed", json!({ "tripId": trip.id }));
    respond_with_invoice(tx, trip.id).await
}

/// An admin ends a dispute by approving the invoice, as it stands or with other charges.
#[utoipa::path(post, path = "/invoices/{id}/decision", request_body = DisputeDecision, responses((status = OK, body = Invoice)))]
pub async fn decide_dispute(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<DisputeDecision>,
) -> ApiResult<Json<Invoice>> {
    let (trip, invoice) = lock_invoiced_trip(&mut tx, id).await?;
    let mut trip = trip.require_viewer(&principal, |viewer| viewer.is_admin && !viewer.is_party())?;
    invoice.check_status(&[InvoiceStatus::Disputed])?;
    input.approval.check_total(&invoice)?;
    let rates = &state.settings.tax_rates;
    if let Some(charges) = &input.charges {
        store_charges(&mut tx, rates, &principal, &trip, charges).await?;
    }
    share_receipts(&mut tx, &trip).await?;
    let event =
        NewInvoiceEvent { note: Some(&input.note), ..NewInvoiceEvent::new(InvoiceEventKind::Decided, None) };
    event.record(&mut tx, id).await?;
    let decided = finalize_invoice(&mut tx, rates, &mut trip, &input.approval).await?;

    let params = json!({ "reference": trip.reference, "amount": decided.total });
    let alert = Alert::new("invoice_decided", "invoice", trip.id, params);
    trip.alert_shipper(&mut tx, &alert).await?;
    trip.alert_provider(&mut tx, &alert).await?;
    tx.respond(decided).await
}

/// The invoices in dispute, for an admin.
#[utoipa::path(get, path = "/admin/disputes", params(PageQuery), responses((status = OK, body = Page<Dispute>)))]
pub async fn list_disputes(
    State(state): State<AppState>,
    _: Admin,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Dispute>>> {
    let disputes = sqlx::query_as!(
        Dispute,
        r#"SELECT invoices.id AS invoice_id, trip_id, trips.reference AS trip_reference, invoices.total,
                  summarize_org(shipper) AS "shipper!: SqlJson<OrgSummary>",
                  summarize_org(provider) AS "provider!: SqlJson<OrgSummary>",
                  latest.note AS "reason!", latest.created_at AS disputed_at
           FROM invoices
           JOIN trips ON trips.id = trip_id
           JOIN orgs shipper ON shipper.id = shipper_org_id
           JOIN orgs provider ON provider.id = provider_org_id
           CROSS JOIN LATERAL (
               SELECT note, created_at FROM invoice_events WHERE invoice_id = invoices.id ORDER BY id DESC LIMIT 1
           ) latest
           WHERE invoices.status = 'disputed' AND invoices.id < $1 ORDER BY invoices.id DESC LIMIT $2"#,
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(disputes, |dispute| dispute.invoice_id)))
}
