//! Where a trip's truck is, from its driver's phone.

mod ingest;

use utoipa_axum::routes;

use crate::domain::city::City;
use crate::domain::geo::Point;
use crate::domain::position::Position;
use crate::domain::track::remove_outliers;
use crate::features::trips::{fetch_visible_trip_summary, lock_trip, publish_change};
use crate::http::prelude::*;
use crate::jobs::scheduler::EVERY_HOUR;
use crate::registry::Registry;

const MAX_TRAIL_POINT_COUNT: usize = 400;
/// After this, a finished trip keeps its timeline and POD but not its trail.
const POSITION_RETENTION: TimeDelta = TimeDelta::days(180);

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "positions",
        [routes!(ingest::record_positions), routes!(get_trail), routes!(report_location_permission)],
    );
    registry.add_sweep("delete_old_positions", EVERY_HOUR, delete_old_positions);
}

#[derive(Serialize, ToSchema)]
struct Trail {
    /// Oldest first, thinned evenly to at most 400, and always with the latest.
    positions: Vec<Position>,
}

fn build_departure(origin: City, started_at: DateTime<Utc>) -> Position {
    let Point { lat, lng } = origin.to_point();
    Position { lat, lng, at: started_at }
}

/// The way that the truck has come.
#[utoipa::path(get, path = "/trips/{id}/positions", responses((status = OK, body = Trail)))]
async fn get_trail(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Trail>> {
    let mut connection = state.pool.acquire().await?;
    let trip = fetch_visible_trip_summary(&mut connection, &principal, id, state.now()).await?;
    let stored = sqlx::query_as!(
        Position,
        "SELECT lat, lng, recorded_at AS at FROM trip_positions WHERE trip_id = $1",
        id
    )
    .fetch_all(&mut *connection)
    .await?;
    let track = remove_outliers(stored, build_departure(trip.origin, trip.started_at.unwrap_or_default()));
    let step = track.len().div_ceil(MAX_TRAIL_POINT_COUNT).max(1);
    Ok(Json(Trail { positions: track.into_iter().rev().step_by(step).rev().collect() }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LocationPermission {
    is_refused: bool,
}

/// The driver's phone reports whether it may share its location. If not, the trip shows "Not tracking".
#[utoipa::path(put, path = "/trips/{id}/location-permission", request_body = LocationPermission, responses((status = OK, body = Empty)))]
async fn report_location_permission(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<LocationPermission>,
) -> ApiResult<Json<Empty>> {
    let trip = lock_trip(&mut tx, id).await?.require_viewer(&principal, |viewer| viewer.is_driver)?;
    sqlx::query!("UPDATE trips SET is_location_refused = $2 WHERE id = $1", id, input.is_refused)
        .execute(&mut *tx)
        .await?;
    publish_change(&mut tx, &trip);
    tx.respond(Empty {}).await
}

async fn delete_old_positions(state: AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM trip_positions WHERE trip_id IN (SELECT id FROM trips WHERE status >= 'delivered' AND last_position_at < $1)",
        state.now() - POSITION_RETENTION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
