use sqlx::types::Json as SqlJson;

use crate::domain::invoice::InvoiceStatus;
use crate::domain::money::PositivePaise;
use crate::domain::text::ShortText;
use crate::features::trips::fetch_trip_summaries;
use crate::features::uploads::UploadUrl;
use crate::http::prelude::*;

#[derive(Serialize, Deserialize, ToSchema)]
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
    pub freight: i64,
    pub halting_days: i32,
    pub halting_rate: i64,
    pub loading_fee: i64,
    pub unloading_fee: i64,
    #[schema(value_type = Vec<Expense>)]
    pub expenses: SqlJson<Vec<Expense>>,
    pub total: i64,
    /// Captured payments on the trip, the advance included.
    pub paid_amount: i64,
    /// Payments started and not yet captured or failed.
    pub pending_amount: i64,
    /// What remains to be paid; negative for a refund due.
    pub balance: i64,
    pub submitted_at: Option<DateTime<Utc>>,
    pub approved_at: Option<DateTime<Utc>>,
    pub paid_at: Option<DateTime<Utc>>,
}

/// The caller checks access.
pub async fn find_invoice(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<Option<Invoice>> {
    sqlx::query_as!(
        Invoice,
        r#"SELECT id, trip_id, status, freight, halting_days, halting_rate, loading_fee, unloading_fee,
                  expenses AS "expenses: SqlJson<Vec<Expense>>", total, paid_amount AS "paid_amount!",
                  pending_amount AS "pending_amount!", total - paid_amount AS "balance!", submitted_at, approved_at, paid_at
           FROM invoices JOIN trip_accounts USING (trip_id) WHERE trip_id = $1"#,
        trip_id,
    )
    .fetch_optional(connection)
    .await
}

/// Ends a write with the trip's invoice as it now stands.
pub async fn respond_with_invoice(mut tx: Tx, trip_id: Uuid) -> ApiResult<Json<Invoice>> {
    let invoice = find_invoice(&mut tx, trip_id).await?.or_not_found("invoice of trip", trip_id)?;
    tx.respond(invoice).await
}

/// A trip's invoice. The shipper sees it once it is submitted.
#[utoipa::path(get, path = "/trips/{id}/invoice", responses((status = OK, body = Invoice)))]
pub async fn get_invoice(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    let mut connection = state.pool.acquire().await?;
    let trip = fetch_trip_summaries(&mut connection, &principal, &[id], state.now()).await?.pop();
    trip.and_then(|trip| trip.invoice_status).or_not_found("invoice of trip", id)?;
    find_invoice(&mut connection, id).await?.map(Json).or_not_found("invoice of trip", id)
}
