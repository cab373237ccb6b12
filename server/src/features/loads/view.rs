use sqlx::postgres::PgRow;
use sqlx::types::Json as SqlJson;
use sqlx::{Postgres, QueryBuilder, Row};

use crate::domain::city::City;
use crate::domain::container::ContainerType;
use crate::domain::geo::Point;
use crate::domain::load::{LegPlan, LoadStatus, Movement, Stop, TransportMode, build_route};
use crate::features::brokers::{Brokerage, fetch_brokerage};
use crate::features::contracts::{ContractRate, find_load_contract};
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;

/// A load as lists show it.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadSummary {
    pub id: Uuid,
    /// Such as `L-10482`.
    pub reference: String,
    pub poster_org_id: Uuid,
    pub poster: OrgSummary,
    pub status: LoadStatus,
    /// Rises with each edit.
    pub version: i32,
    pub origin: City,
    pub destination: City,
    /// Approximate.
    pub distance_km: i32,
    pub mode: TransportMode,
    pub container_size: i16,
    pub container_type: ContainerType,
    pub is_high_cube: bool,
    pub count: i32,
    pub booked_count: i32,
    pub cargo_type: String,
    /// Per container, the container included.
    pub weight_t: f64,
    pub pickup_date: NaiveDate,
    /// Per container.
    pub target_price: i64,
    pub broadcast: bool,
}

/// Starts a query for `read_load_summary`, up to and including `WHERE`.
pub fn select_load_summaries() -> QueryBuilder<Postgres> {
    QueryBuilder::new(
        "SELECT loads.id, reference, poster_org_id, org_type, name, verify_status, rating_avg, rating_count, status,
                version, origin_city_id, destination_city_id, distance_km, mode, container_size, container_type,
                is_high_cube, container_count, booked_count, cargo_type, weight_t, pickup_date, target_price, broadcast
         FROM loads JOIN orgs ON orgs.id = loads.poster_org_id WHERE ",
    )
}

/// The marketplace is the busiest read, so its columns are read by index and its poster is not built as JSON.
pub fn read_load_summary(row: PgRow) -> sqlx::Result<LoadSummary> {
    Ok(LoadSummary {
        id: row.try_get(0)?,
        reference: row.try_get(1)?,
        poster_org_id: row.try_get(2)?,
        poster: OrgSummary {
            id: row.try_get(2)?,
            org_type: row.try_get(3)?,
            name: row.try_get(4)?,
            verify_status: row.try_get(5)?,
            rating_avg: row.try_get(6)?,
            rating_count: row.try_get(7)?,
        },
        status: row.try_get(8)?,
        version: row.try_get(9)?,
        origin: row.try_get::<i32, _>(10)?.into(),
        destination: row.try_get::<i32, _>(11)?.into(),
        distance_km: row.try_get(12)?,
        mode: row.try_get(13)?,
        container_size: row.try_get(14)?,
        container_type: row.try_get(15)?,
        is_high_cube: row.try_get(16)?,
        count: row.try_get(17)?,
        booked_count: row.try_get(18)?,
        cargo_type: row.try_get(19)?,
        weight_t: row.try_get(20)?,
        pickup_date: row.try_get(21)?,
        target_price: row.try_get(22)?,
        broadcast: row.try_get(23)?,
    })
}

/// The loads in `ids`, in that order.
pub async fn fetch_load_summaries(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LoadSummary>> {
    let mut query = select_load_summaries();
    query.push("loads.id = ANY(").push_bind(ids).push(") ORDER BY array_position($1, loads.id)");
    query.build().try_map(read_load_summary).fetch_all(connection).await
}

#[derive(Serialize, ToSchema)]
pub struct Leg {
    pub seq: i32,
    pub mode: TransportMode,
    pub from: City,
    pub to: City,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Load {
    #[serde(flatten)]
    pub summary: LoadSummary,
    pub legs: Vec<Leg>,
    pub route: Vec<Point>,
    pub advance_percent: i32,
    /// Per day.
    pub halting_rate: i64,
    pub movement: Movement,
    pub shipping_line: Option<String>,
    pub empty_return_depot: Option<String>,
    pub empty_return_date: Option<NaiveDate>,
    /// The bill of lading or booking number. For the poster only.
    pub shipment_reference: Option<String>,
    /// For the poster only.
    pub pickup: Option<Stop>,
    /// For the poster only.
    pub delivery: Option<Stop>,
    /// The contract under which the load was posted.
    pub contract_id: Option<Uuid>,
    /// The viewer's contract that fits the load. It rules out a bid, and sets the price of a Book now.
    pub viewer_contract: Option<ContractRate>,
    /// The viewer's own client and commission, for a broker.
    pub brokerage: Option<Brokerage>,
}

/// A load as `viewer_org_id` may see it. Once delisted, only its poster, bidders and providers may.
pub async fn fetch_load(connection: &mut PgConnection, id: Uuid, viewer_org_id: Uuid) -> ApiResult<Load> {
    let details = sqlx::query!(
        r#"SELECT legs AS "legs: SqlJson<Vec<LegPlan>>", contract_id, advance_percent, halting_rate, movement, shipping_line,
                  empty_return_depot, empty_return_date, shipment_reference,
                  pickup AS "pickup: SqlJson<Stop>", delivery AS "delivery: SqlJson<Stop>"
           FROM loads
           WHERE id = $1 AND (
               status IN ('open', 'matched') OR poster_org_id = $2
               OR EXISTS(SELECT FROM bids WHERE load_id = $1 AND bidder_org_id = $2)
               OR EXISTS(SELECT FROM trips WHERE load_id = $1 AND provider_org_id = $2)
           )"#,
        id,
        viewer_org_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("load", id)?;
    let summary = fetch_load_summaries(connection, &[id]).await?.pop().or_not_found("load", id)?;
    let is_poster = summary.poster_org_id == viewer_org_id;
    let build_leg = |(seq, leg): (i32, &LegPlan)| Leg {
        seq,
        mode: leg.mode,
        from: leg.from_city_id.to_city(),
        to: leg.to_city_id.to_city(),
    };
    Ok(Load {
        summary,
        legs: (1..).zip(details.legs.iter()).map(build_leg).collect(),
        route: build_route(&details.legs),
        advance_percent: details.advance_percent,
        halting_rate: details.halting_rate,
        movement: details.movement,
        shipping_line: details.shipping_line,
        empty_return_depot: details.empty_return_depot,
        empty_return_date: details.empty_return_date,
        shipment_reference: details.shipment_reference.filter(|_| is_poster),
        pickup: is_poster.then_some(details.pickup.0),
        delivery: is_poster.then_some(details.delivery.0),
        contract_id: details.contract_id,
        viewer_contract: find_load_contract(connection, id, viewer_org_id).await?,
        brokerage: fetch_brokerage(connection, id, viewer_org_id).await?,
    })
}

/// A load that `org_id` posted.
pub async fn fetch_posted_load(connection: &mut PgConnection, id: Uuid, org_id: Uuid) -> ApiResult<Load> {
    Some(fetch_load(connection, id, org_id).await?)
        .filter(|load| load.summary.poster_org_id == org_id)
        .or_not_found("load", id)
}

#[utoipa::path(get, path = "/loads/{id}", responses((status = OK, body = Load)))]
pub async fn get_load(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Load>> {
    Ok(Json(fetch_load(&mut *state.pool.acquire().await?, id, trader.org_id).await?))
}
