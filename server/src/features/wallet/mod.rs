//! A statement of dues, derived from trips, invoices and payments.

use sqlx::types::Json as SqlJson;
use utoipa_axum::routes;

use crate::domain::city::City;
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes("wallet", [routes!(get_wallet), routes!(list_dues)]);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Wallet {
    pub receivable_amount: i64,
    pub receivable_count: i64,
    pub payable_amount: i64,
    pub payable_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Due {
    trip_id: Uuid,
    trip_reference: String,
    origin: City,
    destination: City,
    counterparty: OrgSummary,
    /// Positive to receive, negative to pay.
    amount: i64,
    has_approved_invoice: bool,
    is_refund: bool,
}

pub async fn fetch_wallet(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Wallet> {
    sqlx::query_as!(
        Wallet,
        r#"SELECT coalesce(sum(amount) FILTER (WHERE amount > 0), 0)::bigint AS "receivable_amount!",
                  count(*) FILTER (WHERE amount > 0) AS "receivable_count!",
                  coalesce(-sum(amount) FILTER (WHERE amount < 0), 0)::bigint AS "payable_amount!",
                  count(*) FILTER (WHERE amount < 0) AS "payable_count!"
           FROM org_dues WHERE org_id = $1"#,
        org_id,
    )
    .fetch_one(connection)
    .await
}

/// What the caller's org has to receive and to pay.
#[utoipa::path(get, path = "/wallet", responses((status = OK, body = Wallet)))]
async fn get_wallet(State(state): State<AppState>, trader: Trader) -> ApiResult<Json<Wallet>> {
    Ok(Json(fetch_wallet(&mut *state.pool.acquire().await?, trader.org_id).await?))
}

/// The trips on which money is due, newest first.
#[utoipa::path(get, path = "/wallet/dues", params(PageQuery), responses((status = OK, body = Page<Due>)))]
async fn list_dues(
    State(state): State<AppState>,
    trader: Trader,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Due>>> {
    let dues = sqlx::query_as!(
        Due,
        r#"SELECT trips.id AS trip_id, reference AS trip_reference, origin_city_id AS origin, destination_city_id AS destination,
                  summarize_org(orgs) AS "counterparty!: SqlJson<OrgSummary>", amount AS "amount!",
                  EXISTS(SELECT FROM invoices WHERE trip_id = trips.id AND approved_at IS NOT NULL) AS "has_approved_invoice!",
                  (amount > 0) = (shipper_org_id = $1) AS "is_refund!"
           FROM org_dues JOIN trips ON trips.id = org_dues.trip_id JOIN orgs ON orgs.id = org_dues.counterparty_org_id
           WHERE org_id = $1 AND trips.id < $2 ORDER BY trips.id DESC LIMIT $3"#,
        trader.org_id,
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(dues, |due| due.trip_id)))
}
