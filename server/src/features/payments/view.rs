use sqlx::types::Json as SqlJson;

use crate::domain::account::{Role, TRADER_ROLES};
use crate::domain::payment::{PaymentKind, PaymentStatus};
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;
use crate::providers::payments::TransferInstructions;

/// `out` for the payer and `in` for the payee.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentDirection {
    In,
    Out,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    pub trip_id: Uuid,
    pub trip_reference: String,
    pub invoice_id: Option<Uuid>,
    pub kind: PaymentKind,
    pub direction: PaymentDirection,
    pub payer: OrgSummary,
    pub payee: OrgSummary,
    pub amount: i64,
    pub status: PaymentStatus,
    pub provider_ref: Option<String>,
    /// Set when the payer must make the transfer.
    pub instructions: Option<TransferInstructions>,
    pub bank_reference: Option<String>,
    pub failure_code: Option<String>,
    pub created_at: DateTime<Utc>,
    pub settled_at: Option<DateTime<Utc>>,
    /// The same on all the payments that one transfer of money covers.
    pub transfer_id: Uuid,
    pub transfer_amount: i64,
    /// The trips that the transfer pays for, this one included.
    pub transfer_trip_references: Vec<String>,
}

/// The payments in `ids`, newest first, as `viewer_org_id` sees them. The caller checks access.
pub async fn fetch_payments(
    connection: &mut PgConnection,
    ids: &[Uuid],
    viewer_org_id: Option<Uuid>,
) -> sqlx::Result<Vec<Payment>> {
    let rows = sqlx::query!(
        r#"SELECT payments.id, trip_id, trips.reference, invoice_id, kind, amount, payments.status, provider_ref,
                  instructions AS "instructions: SqlJson<TransferInstructions>", bank_reference, failure_code,
                  payments.created_at, settled_at, summarize_org(payer) AS "payer!: SqlJson<OrgSummary>",
                  summarize_org(payee) AS "payee!: SqlJson<OrgSummary>", transfer_id,
                  transfer_amount AS "transfer_amount!", transfer_trip_references AS "transfer_trip_references!"
           FROM payments
           CROSS JOIN LATERAL (
               SELECT sum(amount)::bigint AS transfer_amount, array_agg(reference ORDER BY reference) AS transfer_trip_references
               FROM payments parts JOIN trips ON trips.id = parts.trip_id WHERE parts.transfer_id = payments.transfer_id
           ) transfer
           JOIN trips ON trips.id = payments.trip_id
           JOIN orgs payer ON payer.id = payments.payer_org_id
           JOIN orgs payee ON payee.id = payments.payee_org_id
           WHERE payments.id = ANY($1) ORDER BY payments.id DESC"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let payments = rows.into_iter().map(|row| Payment {
        id: row.id,
        trip_id: row.trip_id,
        trip_reference: row.reference,
        invoice_id: row.invoice_id,
        kind: row.kind,
        direction: if viewer_org_id == Some(row.payer.id) {
            PaymentDirection::Out
        } else {
            PaymentDirection::In
        },
        payer: row.payer.0,
        payee: row.payee.0,
        amount: row.amount,
        status: row.status,
        provider_ref: row.provider_ref,
        instructions: row.instructions.map(|instructions| instructions.0),
        bank_reference: row.bank_reference,
        failure_code: row.failure_code,
        created_at: row.created_at,
        settled_at: row.settled_at,
        transfer_id: row.transfer_id,
        transfer_amount: row.transfer_amount,
        transfer_trip_references: row.transfer_trip_references,
    });
    Ok(payments.collect())
}

pub async fn fetch_payment(
    connection: &mut PgConnection,
    id: Uuid,
    viewer_org_id: Option<Uuid>,
) -> ApiResult<Payment> {
    fetch_payments(connection, &[id], viewer_org_id).await?.pop().or_not_found("payment", id)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PaymentFilter {
    trip_id: Option<Uuid>,
    /// Lists only the transfers that are not yet settled, each by its first payment.
    #[serde(default)]
    is_open: bool,
}

/// The payments that the caller's org has made or received, newest first.
#[utoipa::path(get, path = "/payments", params(PaymentFilter, PageQuery), responses((status = OK, body = Page<Payment>)))]
pub async fn list_payments(
    State(state): State<AppState>,
    trader: Trader,
    Query(filter): Query<PaymentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Payment>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE $1 IN (payer_org_id, payee_org_id) AND id < $2 AND coalesce(trip_id = $3, true)
         AND (NOT $5 OR (status = 'created' AND id = transfer_id))
         ORDER BY id DESC LIMIT $4",
        trader.org_id,
        page.get_upper_bound(),
        filter.trip_id,
        page.get_fetch_count(),
        filter.is_open,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(
        page.build_page(fetch_payments(&mut connection, &ids, Some(trader.org_id)).await?, |payment| {
            payment.id
        }),
    ))
}

#[utoipa::path(get, path = "/payments/{id}", responses((status = OK, body = Payment)))]
pub async fn get_payment(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    let org_id = principal.get_org_id_with(TRADER_ROLES);
    let payment = fetch_payment(&mut *state.pool.acquire().await?, id, org_id).await?;
    let is_party = org_id.is_some_and(|org_id| [payment.payer.id, payment.payee.id].contains(&org_id));
    (is_party || principal.has_any_role(&[Role::Admin])).then_some(Json(payment)).or_not_found("payment", id)
}
