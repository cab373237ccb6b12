//! The usual price of a road lane, from the platform's own bookings.

use utoipa_axum::routes;

use crate::domain::city::CityId;
use crate::domain::container::{ContainerSize, ContainerType};
use crate::domain::lane::{Lane, compute_city_km, list_city_ids_near};
use crate::domain::lane_rate::{
    HISTORY_PERIOD, NEARBY_KM, RATE_BASES, REGION_KM, RateRange, RateSample, compute_distance_bounds,
    estimate_rate,
};
use crate::http::prelude::*;
use crate::http::roles::Trader;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes("matches", [routes!(get_lane_rate)]);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct LaneRateQuery {
    origin_city_id: CityId,
    destination_city_id: CityId,
    container_size: ContainerSize,
    container_type: ContainerType,
}

#[derive(Serialize, ToSchema)]
struct LaneRate {
    /// Null with fewer than five comparable bookings, or fewer than three orgs on either side.
    range: Option<RateRange>,
}

#[utoipa::path(get, path = "/lane-rate", params(LaneRateQuery), responses((status = OK, body = LaneRate)))]
async fn get_lane_rate(
    State(state): State<AppState>,
    _: Trader,
    Query(query): Query<LaneRateQuery>,
) -> ApiResult<Json<LaneRate>> {
    let lane =
        Lane { origin: query.origin_city_id.to_city(), destination: query.destination_city_id.to_city() };
    let (min_km, max_km) = compute_distance_bounds(compute_city_km(lane.origin, lane.destination));
    // A wider basis costs more to read, so it is read only when the closer ones give no range.
    for basis in RATE_BASES {
        let samples = sqlx::query_file_as!(
            RateSample,
            "src/features/lane_rates/samples.sql",
            query.container_size.get(),
            query.container_type as _,
            state.now() - HISTORY_PERIOD,
            min_km,
            max_km,
            lane.origin.id,
            lane.destination.id,
            &list_city_ids_near(lane.origin, NEARBY_KM),
            &list_city_ids_near(lane.destination, NEARBY_KM),
            &list_city_ids_near(lane.origin, REGION_KM),
            basis as i32,
        )
        .fetch_all(&state.pool)
        .await?;
        if let Some(range) = estimate_rate(lane, &samples, state.now()) {
            return Ok(Json(LaneRate { range: Some(range) }));
        }
    }
    Ok(Json(LaneRate { range: None }))
}
