use serde_json::json;
use sqlx::QueryBuilder;
use sqlx::types::Json as SqlJson;

use crate::domain::city::{City, CityId};
use crate::domain::container::ContainerSize;
use crate::domain::lane::{FleetPostStatus, Lane, LaneIds, RadiusKm, list_city_ids_near};
use crate::domain::money::Paise;
use crate::domain::vehicle::VehicleKind;
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Trader};

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FleetPost {
    pub id: Uuid,
    pub org_id: Uuid,
    pub org: OrgSummary,
    pub status: FleetPostStatus,
    pub vehicle_id: Uuid,
    pub vehicle_plate: String,
    pub vehicle_kind: VehicleKind,
    pub capacity_t: f64,
    pub city: City,
    pub available_from: NaiveDate,
    pub lanes: Vec<Lane>,
    pub asking_rate_per_km: Option<i64>,
}

/// The posts in `ids`, in that order.
pub async fn fetch_fleet_posts(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<FleetPost>> {
    let rows = sqlx::query!(
        r#"SELECT post.id, summarize_org(orgs) AS "org!: SqlJson<OrgSummary>", status, vehicle_id, plate, kind,
               post.capacity_t, city_id, available_from, lanes AS "lanes: SqlJson<Vec<LaneIds>>", asking_rate_per_km
           FROM fleet_posts post JOIN orgs ON orgs.id = post.org_id JOIN vehicles ON vehicles.id = post.vehicle_id
           WHERE post.id = ANY($1) ORDER BY array_position($1, post.id)"#,
        ids,
    )
    .fetch_all(connection).await?;
    let posts = rows.into_iter().map(|row| FleetPost {
        id: row.id,
        org_id: row.org.id,
        org: row.org.0,
        status: row.status,
        vehicle_id: row.vehicle_id,
        vehicle_plate: row.plate,
        vehicle_kind: row.kind,
        capacity_t: row.capacity_t,
        city: row.city_id.into(),
        available_from: row.available_from,
        lanes: row.lanes.iter().map(|lane| lane.to_lane()).collect(),
        asking_rate_per_km: row.asking_rate_per_km,
    });
    Ok(posts.collect())
}

/// A post that is available, or that is the viewer's own.
pub async fn fetch_fleet_post(
    connection: &mut PgConnection,
    id: Uuid,
    viewer_org_id: Uuid,
) -> ApiResult<FleetPost> {
    let post = fetch_fleet_posts(connection, &[id]).await?.pop();
    post.filter(|post| post.status == FleetPostStatus::Available || post.org_id == viewer_org_id)
        .or_not_found("fleet post", id)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FleetPostFilter {
    /// Where the trailer is.
    city_id: Option<CityId>,
    /// Widens `cityId` to the places within this distance.
    #[param(value_type = Option<i32>)]
    radius_km: Option<RadiusKm>,
    /// Keeps the posts with a preferred lane that ends here, and those with no preference.
    destination_city_id: Option<CityId>,
    container_size: Option<ContainerSize>,
    available_by: Option<NaiveDate>,
    /// Keeps the posts that ask at most this, and those that name no rate.
    max_rate_per_km: Option<Paise>,
}

/// The trailers on offer, newest first.
#[utoipa::path(get, path = "/fleets", params(FleetPostFilter, PageQuery), responses((status = OK, body = Page<FleetPost>)))]
pub async fn list_fleet_posts(
    State(state): State<AppState>,
    _: Trader,
    Query(filter): Query<FleetPostFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FleetPost>>> {
    let mut query = QueryBuilder::new("SELECT id FROM fleet_posts WHERE status = 'available' AND id < ");
    query.push_bind(page.get_upper_bound());
    if let Some(city_id) = filter.city_id {
        let city_ids = list_city_ids_near(city_id.to_city(), filter.radius_km.map_or(0, RadiusKm::get));
        query.push(" AND city_id = ANY(").push_bind(city_ids).push(")");
    }
    if let Some(city_id) = filter.destination_city_id {
        query
            .push(" AND (lanes = '[]' OR lanes @> ")
            .push_bind(json!([{ "destinationCityId": city_id }]))
            .push(")");
    }
    if let Some(size) = filter.container_size {
        query.push(" AND max_container_size >= ").push_bind(size.get());
    }
    if let Some(date) = filter.available_by {
        query.push(" AND available_from <= ").push_bind(date);
    }
    if let Some(rate) = filter.max_rate_per_km {
        query.push(" AND coalesce(asking_rate_per_km, 0) <= ").push_bind(rate.get());
    }
    query.push(" ORDER BY id DESC LIMIT ").push(page.get_fetch_count());
    let mut connection = state.pool.acquire().await?;
    let ids: Vec<Uuid> = query.build_query_scalar().fetch_all(&mut *connection).await?;
    Ok(Json(page.build_page(fetch_fleet_posts(&mut connection, &ids).await?, |post| post.id)))
}

/// The posts of the caller's org that are not withdrawn, newest first.
#[utoipa::path(get, path = "/me/fleets", params(PageQuery), responses((status = OK, body = Page<FleetPost>)))]
pub async fn list_own_fleet_posts(
    State(state): State<AppState>,
    provider: Provider,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FleetPost>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM fleet_posts WHERE org_id = $1 AND status <> 'withdrawn' AND id < $2 ORDER BY id DESC LIMIT $3",
        provider.org_id, page.get_upper_bound(), page.get_fetch_count(),
    )
    .fetch_all(&mut *connection).await?;
    Ok(Json(page.build_page(fetch_fleet_posts(&mut connection, &ids).await?, |post| post.id)))
}

#[utoipa::path(get, path = "/fleets/{id}", responses((status = OK, body = FleetPost)))]
pub async fn get_fleet_post(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<FleetPost>> {
    Ok(Json(fetch_fleet_post(&mut *state.pool.acquire().await?, id, trader.org_id).await?))
}
