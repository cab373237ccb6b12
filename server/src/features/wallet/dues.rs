use sqlx::types::Json as SqlJson;

use crate::domain::city::City;
use crate::domain::payment::PaymentKind;
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;

/// A due is overdue once it has stood this long.
pub const PAYMENT_TERM: TimeDelta = TimeDelta::days(7);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Wallet {
    pub receivable_amount: i64,
    pub receivable_count: i64,
    pub payable_amount: i64,
    pub payable_count: i64,
    /// What a broker's clients owe it on closed trips. It is not part of `receivableAmount`.
    pub commission_amount: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Due {
    trip_id: Uuid,
    trip_reference: String,
    origin: City,
    destination: City,
    counterparty: OrgSummary,
    kind: PaymentKind,
    /// Positive to receive, negative to pay.
    amount: i64,
    /// The part that is being paid and is not yet confirmed.
    pending_amount: i64,
    /// Set once the invoice is approved.
    invoice_id: Option<Uuid>,
    due_since: DateTime<Utc>,
    is_overdue: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DueFilter {
    counterparty_id: Option<Uuid>,
    /// True for the dues to receive, false for those to pay; both by default.
    is_receivable: Option<bool>,
}

pub async fn fetch_wallet(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Wallet> {
    sqlx::query_as!(
        Wallet,
        r#"SELECT coalesce(sum(amount) FILTER (WHERE amount > 0), 0)::bigint AS "receivable_amount!",
                  count(*) FILTER (WHERE amount > 0) AS "receivable_count!",
                  coalesce(-sum(amount) FILTER (WHERE amount < 0), 0)::bigint AS "payable_amount!",
                  count(*) FILTER (WHERE amount < 0) AS "payable_count!",
                  (SELECT coalesce(sum(amount), 0)::bigint FROM commission_dues WHERE org_id = $1 AND received_at IS NULL) AS "commission_amount!"
           FROM org_dues WHERE org_id = $1"#,
        org_id,
    )
    .fetch_one(connection)
    .await
}

/// What the caller's org has to receive and to pay.
#[utoipa::path(get, path = "/wallet", responses((status = OK, body = Wallet)))]
pub async fn get_wallet(State(state): State<AppState>, trader: Trader) -> ApiResult<Json<Wallet>> {
    Ok(Json(fetch_wallet(&mut *state.pool.acquire().await?, trader.org_id).await?))
}

/// The trips on which money is due, earliest booked first.
#[utoipa::path(get, path = "/wallet/dues", params(DueFilter, PageQuery), responses((status = OK, body = Page<Due>)))]
pub async fn list_dues(
    State(state): State<AppState>,
    trader: Trader,
    Query(filter): Query<DueFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Due>>> {
    let dues = sqlx::query_as!(
        Due,
        r#"SELECT trips.id AS trip_id, trips.reference AS trip_reference, origin_city_id AS origin,
                  destination_city_id AS destination, summarize_org(orgs) AS "counterparty!: SqlJson<OrgSummary>",
                  org_dues.kind AS "kind!", amount AS "amount!", pending_amount AS "pending_amount!",
                  approved_invoice_id AS invoice_id, due_since AS "due_since!", due_since <= $6 AS "is_overdue!"
           FROM org_dues JOIN trips ON trips.id = org_dues.trip_id JOIN orgs ON orgs.id = org_dues.counterparty_org_id
           WHERE org_id = $1 AND trip_id > $2 AND coalesce(counterparty_org_id = $4, true) AND coalesce((amount > 0) = $5, true)
           ORDER BY org_dues.trip_id LIMIT $3"#,
        trader.org_id,
        page.cursor.unwrap_or_default(),
        page.get_fetch_count(),
        filter.counterparty_id,
        filter.is_receivable,
        state.now() - PAYMENT_TERM,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(dues, |due| due.trip_id)))
}
