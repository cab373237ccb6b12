//! The busiest write. It takes no transaction and no idempotency key: a point is keyed by its time,
//! and the marker only moves forward, so repeated and concurrent batches are harmless.

use chrono::SubsecRound;
use sqlx::types::Json as SqlJson;

use super::build_departure;
use crate::domain::city::{City, find_nearest_town};
use crate::domain::load::LegPlan;
use crate::domain::position::Position;
use crate::domain::track::{find_discard_reason, remove_outliers};
use crate::domain::trip::{TripStatus, compute_eta, compute_remaining_km};
use crate::features::trips::TripViewer;
use crate::http::extract::{DeviceClock, check_list_length};
use crate::http::prelude::*;
use crate::realtime::hub::Broadcast;

const MAX_BATCH_SIZE: usize = 500;
/// A phone's first fix can be a little older than the tap that started the trip.
const START_TOLERANCE: TimeDelta = TimeDelta::minutes(1);

#[derive(Deserialize, ToSchema)]
pub struct PositionBatch {
    /// Up to 500, in any order.
    positions: Vec<Position>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PositionReceipt {
    accepted_count: usize,
    rejected_count: usize,
    /// False once the trip has ended or has another driver; the phone should then stop tracking it.
    is_tracking: bool,
}

/// The data of a `trip.position` event.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct PositionEvent {
    trip_id: Uuid,
    last_pos: Position,
    nearest_town: City,
    remaining_km: i32,
    eta_at: DateTime<Utc>,
}

struct TrackedTrip {
    status: TripStatus,
    shipper_org_id: Uuid,
    provider_org_id: Uuid,
    origin: City,
    started_at: Option<DateTime<Utc>>,
    /// When the trip was delivered or cancelled, or the caller stopped being its driver.
    ended_at: Option<DateTime<Utc>>,
    has_driven: bool,
    driver_user_ids: Vec<Uuid>,
    remaining_legs: SqlJson<Vec<LegPlan>>,
    /// The stored points just before, among and just after the batch's.
    neighbours: SqlJson<Vec<Position>>,
}

/// Stores a driver's positions. A bad point is discarded without failing the batch.
#[utoipa::path(post, path = "/trips/{id}/positions", request_body = PositionBatch, responses((status = OK, body = PositionReceipt)))]
pub async fn record_positions(
    State(state): State<AppState>,
    principal: Principal,
    clock: DeviceClock,
    Path(id): Path<Uuid>,
    JsonBody(batch): JsonBody<PositionBatch>,
) -> ApiResult<Json<PositionReceipt>> {
    check_list_length("positions", &batch.positions, MAX_BATCH_SIZE)?;
    let (now, received_count) = (state.now(), batch.positions.len());
    let correct_time =
        |position: Position| Position { at: clock.correct_time(position.at).trunc_subsecs(3), ..position };
    let mut positions: Vec<Position> = batch.positions.into_iter().map(correct_time).collect();
    positions.retain(|position| {
        find_discard_reason(*position, &(DateTime::UNIX_EPOCH..=DateTime::<Utc>::MAX_UTC), now).is_none()
    });

    let mut connection = state.pool.acquire().await?;
    let trip = fetch_tracked_trip(&mut connection, &principal, id, &positions).await?;
    let Some(started_at) = trip.started_at else {
        return Err(ApiError::conflict("trip_status_conflict", format!("trip {id} has not started")));
    };
    let period = started_at - START_TOLERANCE..=trip.ended_at.unwrap_or(DateTime::<Utc>::MAX_UTC);
    positions.retain(|position| find_discard_reason(*position, &period, now).is_none());

    let track = remove_outliers(
        [trip.neighbours.as_slice(), &positions].concat(),
        build_departure(trip.origin, started_at),
    );
    let is_believed = |position: &Position| {
        track
            .binary_search_by_key(&position.at, |other| other.at)
            .is_ok_and(|index| track[index] == *position)
    };
    if let Some(latest) = track.last().filter(|_| !positions.is_empty()) {
        let outlier_times: Vec<_> = trip
            .neighbours
            .iter()
            .filter(|position| !is_believed(position))
            .map(|position| position.at)
            .collect();
        let event = build_event(id, &trip, *latest);
        if store_positions(&mut connection, &principal, &positions, &event, &outlier_times).await? {
            let audience =
                [&[trip.shipper_org_id, trip.provider_org_id], trip.driver_user_ids.as_slice()].concat();
            state.hub.publish(Broadcast::new_event(&audience, "trip.position", event));
        }
    }
    let accepted_count = positions.iter().filter(|position| is_believed(position)).count();
    let is_tracking = trip.status == TripStatus::InTransit && trip.ended_at.is_none();
    Ok(Json(PositionReceipt { accepted_count, rejected_count: received_count - accepted_count, is_tracking }))
}

async fn fetch_tracked_trip(
    connection: &mut PgConnection,
    principal: &Principal,
    id: Uuid,
    positions: &[Position],
) -> ApiResult<TrackedTrip> {
    let times = positions.iter().map(|position| position.at);
    let trip = sqlx::query_file_as!(
        TrackedTrip,
        "src/features/positions/tracked_trip.sql",
        id,
        principal.user_id,
        times.clone().min(),
        times.max()
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("trip", id)?;
    if !trip.has_driven {
        return Err(TripViewer::new(
            principal,
            trip.shipper_org_id,
            trip.provider_org_id,
            &trip.driver_user_ids,
        )
        .build_access_error(id));
    }
    Ok(trip)
}

fn build_event(trip_id: Uuid, trip: &TrackedTrip, last_pos: Position) -> PositionEvent {
    let remaining_km = compute_remaining_km(last_pos.to_point(), &trip.remaining_legs);
    PositionEvent {
        trip_id,
        last_pos,
        nearest_town: find_nearest_town(last_pos.to_point()),
        remaining_km,
        eta_at: compute_eta(last_pos.at, remaining_km),
    }
}

/// Returns whether the marker of a trip in transit moved. It moves back only off a point in `outlier_times`.
async fn store_positions(
    connection: &mut PgConnection,
    principal: &Principal,
    positions: &[Position],
    event: &PositionEvent,
    outlier_times: &[DateTime<Utc>],
) -> sqlx::Result<bool> {
    let is_in_transit = sqlx::query_file_scalar!(
        "src/features/positions/store_positions.sql",
        event.trip_id,
        principal.user_id,
        &positions.iter().map(|position| position.at).collect::<Vec<_>>(),
        &positions.iter().map(|position| position.lat).collect::<Vec<_>>(),
        &positions.iter().map(|position| position.lng).collect::<Vec<_>>(),
        event.last_pos.at,
        event.last_pos.lat,
        event.last_pos.lng,
        event.remaining_km,
        event.eta_at,
        outlier_times,
    )
    .fetch_optional(connection)
    .await?;
    Ok(is_in_transit == Some(true))
}
