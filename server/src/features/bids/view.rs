use sqlx::types::Json as SqlJson;

use crate::domain::account::SHIPPER_ROLES;
use crate::domain::load::BidStatus;
use crate::domain::vehicle::VehicleKind;
use crate::features::loads::{LoadSummary, fetch_load, fetch_load_summaries};
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Trader};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Bid {
    pub id: Uuid,
    pub load_id: Uuid,
    pub bidder_org_id: Uuid,
    pub bidder: OrgSummary,
    pub vehicle_id: Option<Uuid>,
    pub vehicle_plate: Option<String>,
    pub vehicle_kind: Option<VehicleKind>,
    pub driver_name: Option<String>,
    /// Per container.
    pub amount: i64,
    pub container_count: i32,
    pub valid_until: DateTime<Utc>,
    pub status: BidStatus,
    pub created_at: DateTime<Utc>,
}

/// The bids in `ids`, in that order.
async fn fetch_bids(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Bid>> {
    sqlx::query_as!(
        Bid,
        r#"SELECT bids.id, load_id, bidder_org_id, summarize_org(orgs) AS "bidder!: SqlJson<OrgSummary>", vehicle_id,
                  vehicles.plate AS "vehicle_plate?", vehicles.kind AS "vehicle_kind?", drivers.name AS "driver_name?",
                  amount, container_count, valid_until, status, bids.created_at
           FROM bids
           JOIN orgs ON orgs.id = bids.bidder_org_id
           LEFT JOIN vehicles ON vehicles.id = bids.vehicle_id
           LEFT JOIN drivers ON drivers.id = vehicles.driver_id
           WHERE bids.id = ANY($1) ORDER BY array_position($1, bids.id)"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// The caller checks access.
pub async fn fetch_bid(connection: &mut PgConnection, id: Uuid) -> ApiResult<Bid> {
    fetch_bids(connection, &[id]).await?.pop().or_not_found("bid", id)
}

/// A load's bids, active and lowest first: all of them for its poster, and its own for a bidder.
/// A replaced bid is left out.
#[utoipa::path(get, path = "/loads/{id}/bids", params(PageQuery), responses((status = OK, body = Page<Bid>)))]
pub async fn list_load_bids(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Bid>>> {
    let mut connection = state.pool.acquire().await?;
    let load = fetch_load(&mut connection, id, trader.org_id).await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM bids
         WHERE load_id = $1 AND NOT is_replaced AND ($2 OR bidder_org_id = $3)
           AND ($4::uuid IS NULL OR (status, amount, id) > (SELECT status, amount, id FROM bids WHERE id = $4))
         ORDER BY status, amount, id LIMIT $5",
        id,
        trader.principal.get_org_id_with(SHIPPER_ROLES) == Some(load.summary.poster_org_id),
        trader.org_id,
        page.cursor,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_bids(&mut connection, &ids).await?, |bid| bid.id)))
}

#[derive(Serialize, ToSchema)]
pub struct PlacedBid {
    #[serde(flatten)]
    bid: Bid,
    load: LoadSummary,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PlacedBidFilter {
    /// True for the active bids, false for the others.
    is_active: Option<bool>,
}

/// The bids that the caller's org has placed, newest first.
#[utoipa::path(get, path = "/me/bids", params(PlacedBidFilter, PageQuery), responses((status = OK, body = Page<PlacedBid>)))]
pub async fn list_placed_bids(
    State(state): State<AppState>,
    provider: Provider,
    Query(filter): Query<PlacedBidFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PlacedBid>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM bids
         WHERE bidder_org_id = $1 AND id < $2 AND NOT is_replaced AND coalesce((status = 'active') = $3, true)
         ORDER BY id DESC LIMIT $4",
        provider.org_id,
        page.get_upper_bound(),
        filter.is_active,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let bids = fetch_bids(&mut connection, &ids).await?;
    let load_ids: Vec<Uuid> = bids.iter().map(|bid| bid.load_id).collect();
    let loads = fetch_load_summaries(&mut connection, &load_ids).await?;
    let items = bids.into_iter().filter_map(|bid| {
        let load = loads.iter().find(|load| load.id == bid.load_id)?.clone();
        Some(PlacedBid { bid, load })
    });
    Ok(Json(page.build_page(items, |item| item.bid.id)))
}
