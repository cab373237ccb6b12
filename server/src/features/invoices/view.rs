use sqlx::types::Json as SqlJson;

use super::history::{InvoiceEvent, list_invoice_events};
use crate::domain::invoice::InvoiceStatus;
use crate::domain::money::PositivePaise;
use crate::domain::tax::{GstTreatment, TaxParty};
use crate::domain::text::ShortText;
use crate::features::trips::fetch_trip_summaries;
use crate::features::uploads::UploadUrl;
use crate::http::prelude::*;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Expense {
    pub kind: ShortText,
    pub amount: PositivePaise,
    pub receipt_url: Option<UploadUrl>,
    /// The trip's expense record that this line bills, if any.
    pub trip_expense_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invoice {
    pub id: Uuid,
    pub trip_id: Uuid,
    pub status: InvoiceStatus,
    /// Such as `2627/000001`. Set at approval.
    pub number: Option<String>,
    pub issuer: TaxParty,
    pub recipient: TaxParty,
    pub freight: i64,
    pub halting_days: i32,
    pub halting_rate: i64,
    pub loading_fee: i64,
    pub unloading_fee: i64,
    pub expenses: Vec<Expense>,
    /// The sum of the charges, before any tax.
    pub total: i64,
    pub gst_treatment: GstTreatment,
    pub gst_percent: i32,
    /// IGST if `isInterState`, and otherwise CGST and SGST in equal halves.
    pub gst_amount: i64,
    pub is_inter_state: bool,
    pub tds_percent: i32,
    pub tds_amount: i64,
    /// `total`, plus forward-charge GST, less TDS.
    pub net_amount: i64,
    /// Captured payments on the trip, the advance included, less refunds.
    pub paid_amount: i64,
    /// Payments started and not yet captured or failed.
    pub pending_amount: i64,
    pub pending_refund_amount: i64,
    /// What remains to be paid; negative for a refund due.
    pub balance: i64,
    pub submitted_at: Option<DateTime<Utc>>,
    pub approved_at: Option<DateTime<Utc>>,
    pub paid_at: Option<DateTime<Utc>>,
    /// Oldest first.
    pub history: Vec<InvoiceEvent>,
}

/// The caller checks access.
pub async fn find_invoice(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<Option<Invoice>> {
    let row = sqlx::query!(
        r#"SELECT id, status, number, issuer AS "issuer!: SqlJson<TaxParty>", recipient AS "recipient!: SqlJson<TaxParty>",
                  freight, halting_days, halting_rate, loading_fee, unloading_fee, expenses AS "expenses: SqlJson<Vec<Expense>>",
                  total, gst_treatment, gst_percent, gst_amount, is_inter_state, tds_percent, tds_amount, net_amount,
                  paid_amount AS "paid_amount!", pending_amount AS "pending_amount!",
                  pending_refund_amount AS "pending_refund_amount!", submitted_at, approved_at, paid_at
           FROM invoices JOIN trip_accounts USING (trip_id) WHERE trip_id = $1"#,
        trip_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else { return Ok(None) };
    Ok(Some(Invoice {
        id: row.id,
        trip_id,
        status: row.status,
        number: row.number,
        issuer: row.issuer.0,
        recipient: row.recipient.0,
        freight: row.freight,
        halting_days: row.halting_days,
        halting_rate: row.halting_rate,
        loading_fee: row.loading_fee,
        unloading_fee: row.unloading_fee,
        expenses: row.expenses.0,
        total: row.total,
        gst_treatment: row.gst_treatment,
        gst_percent: row.gst_percent,
        gst_amount: row.gst_amount,
        is_inter_state: row.is_inter_state,
        tds_percent: row.tds_percent,
        tds_amount: row.tds_amount,
        net_amount: row.net_amount,
        paid_amount: row.paid_amount,
        pending_amount: row.pending_amount,
        pending_refund_amount: row.pending_refund_amount,
        balance: row.net_amount - row.paid_amount,
        submitted_at: row.submitted_at,
        approved_at: row.approved_at,
        paid_at: row.paid_at,
        history: list_invoice_events(connection, row.id).await?,
    }))
}

pub async fn fetch_invoice(connection: &mut PgConnection, trip_id: Uuid) -> ApiResult<Invoice> {
    find_invoice(connection, trip_id).await?.or_not_found("invoice of trip", trip_id)
}

/// Ends a write with the trip's invoice as it now stands.
pub async fn respond_with_invoice(mut tx: Tx, trip_id: Uuid) -> ApiResult<Json<Invoice>> {
    let invoice = fetch_invoice(&mut tx, trip_id).await?;
    tx.respond(invoice).await
}

/// A trip's invoice. The shipper sees it once it is submitted.
#[utoipa::path(get, path = "/trips/{id}/invoice", responses((status = OK, body = Invoice)))]
pub async fn get_invoice(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    Ok(Json(fetch_visible_invoice(&state, &principal, id).await?))
}

pub async fn fetch_visible_invoice(
    state: &AppState,
    principal: &Principal,
    trip_id: Uuid,
) -> ApiResult<Invoice> {
    let mut connection = state.pool.acquire().await?;
    let trip = fetch_trip_summaries(&mut connection, principal, &[trip_id], state.now()).await?.pop();
    trip.and_then(|trip| trip.invoice_status).or_not_found("invoice of trip", trip_id)?;
    fetch_invoice(&mut connection, trip_id).await
}
