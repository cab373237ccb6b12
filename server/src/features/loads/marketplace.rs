use axum::extract::RawQuery;
use sqlx::QueryBuilder;

use super::view::{LoadSummary, fetch_load_summaries, read_load_summary, select_load_summaries};
use crate::domain::city::CityId;
use crate::domain::container::ContainerSize;
use crate::domain::lane::{RadiusKm, list_city_ids_near};
use crate::domain::money::Paise;
use crate::http::json::EncodedJson;
use crate::http::prelude::*;
use crate::http::roles::{Shipper, Trader};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LoadFilter {
    origin_city_id: Option<CityId>,
    destination_city_id: Option<CityId>,
    /// Widens both cities to the places within this distance.
    #[param(value_type = Option<i32>)]
    radius_km: Option<RadiusKm>,
    container_size: Option<ContainerSize>,
    pickup_from: Option<NaiveDate>,
    pickup_to: Option<NaiveDate>,
    min_price: Option<Paise>,
    max_price: Option<Paise>,
}

/// The marketplace: loads with containers on offer, newest first.
#[utoipa::path(get, path = "/loads", params(LoadFilter, PageQuery), responses((status = OK, body = Page<LoadSummary>)))]
pub async fn list_loads(
    State(state): State<AppState>,
    _: Trader,
    Query(filter): Query<LoadFilter>,
    Query(page): Query<PageQuery>,
    RawQuery(query_string): RawQuery,
) -> ApiResult<EncodedJson> {
    let key = query_string.unwrap_or_default();
    state.marketplace_reads.run_read(&key, fetch_listed_loads(&state, filter, page)).await
}

/// Most places have no loads, and PostgreSQL would count each as an average one when it chooses an index.
async fn filter_cities_with_loads(
    state: &AppState,
    column: &str,
    city_ids: Vec<i32>,
) -> sqlx::Result<Vec<i32>> {
    let mut query = QueryBuilder::new("SELECT city_id FROM unnest(");
    query.push_bind(city_ids).push(format_args!(
        ") city_id WHERE (SELECT true FROM loads WHERE status IN ('open', 'matched') AND {column} = city_id LIMIT 1)"
    ));
    query.build_query_scalar().fetch_all(&state.pool).await
}

/// Users share a page, so it must not depend on who asks.
async fn fetch_listed_loads(
    state: &AppState,
    filter: LoadFilter,
    page: PageQuery,
) -> ApiResult<Page<LoadSummary>> {
    let mut query = select_load_summaries();
    let earliest_date = filter.pickup_from.unwrap_or_default().max(state.today());
    query.push("status IN ('open', 'matched') AND pickup_date >= ").push_bind(earliest_date);
    if let Some(date) = filter.pickup_to {
        query.push(" AND pickup_date <= ").push_bind(date);
    }
    for (column, city_id) in
        [("origin_city_id", filter.origin_city_id), ("destination_city_id", filter.destination_city_id)]
    {
        let Some(city_id) = city_id else { continue };
        query.push(" AND ").push(column);
        match filter.radius_km {
            Some(radius) => {
                let city_ids = list_city_ids_near(city_id.to_city(), radius.get());
                query
                    .push(" = ANY(")
                    .push_bind(filter_cities_with_loads(state, column, city_ids).await?)
                    .push(")")
            }
            None => query.push(" = ").push_bind(city_id.get()),
        };
    }
    if let Some(size) = filter.container_size {
        // A literal gives each size its own plan.
        query.push(" AND container_size = ").push(size.get());
    }
    if let Some(price) = filter.min_price {
        query.push(" AND target_price >= ").push_bind(price.get());
    }
    if let Some(price) = filter.max_price {
        query.push(" AND target_price <= ").push_bind(price.get());
    }
    if let Some(cursor) = page.cursor {
        query.push(" AND loads.id < ").push_bind(cursor);
    }
    // A literal limit lets PostgreSQL keep one plan; with a parameter it plans every execution.
    query.push(" ORDER BY loads.id DESC LIMIT ").push(page.get_fetch_count());

    // The best index for a radius depends on its cities, so such a request is planned each time.
    let statement = query.build().persistent(filter.radius_km.is_none());
    let loads = statement.try_map(read_load_summary).fetch_all(&state.pool).await?;
    Ok(page.build_page(loads, |load| load.id))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostedLoad {
    #[serde(flatten)]
    load: LoadSummary,
    active_bid_count: i64,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PostedLoadFilter {
    /// True for the loads on offer, false for the others.
    is_listed: Option<bool>,
}

/// The loads that the caller's org has posted, newest first.
#[utoipa::path(get, path = "/me/loads", params(PostedLoadFilter, PageQuery), responses((status = OK, body = Page<PostedLoad>)))]
pub async fn list_posted_loads(
    State(state): State<AppState>,
    shipper: Shipper,
    Query(filter): Query<PostedLoadFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PostedLoad>>> {
    let mut connection = state.pool.acquire().await?;
    let rows = sqlx::query!(
        r#"SELECT id, (SELECT count(*) FROM bids WHERE load_id = loads.id AND status = 'active') AS "active_bid_count!"
           FROM loads
           WHERE poster_org_id = $1 AND id < $2 AND coalesce((status IN ('open', 'matched')) = $3, true)
           ORDER BY id DESC LIMIT $4"#,
        shipper.org_id,
        page.get_upper_bound(),
        filter.is_listed,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let loads = fetch_load_summaries(&mut connection, &ids).await?;
    let items = loads
        .into_iter()
        .zip(rows)
        .map(|(load, row)| PostedLoad { load, active_bid_count: row.active_bid_count });
    Ok(Json(page.build_page(items, |item| item.load.id)))
}
