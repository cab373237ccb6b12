//! The progress of a trip in transit from one leg to the next. The first leg starts with `in_transit`, and the
//! last ends with `delivered`.

use serde_json::json;

use super::access::{LockedTrip, lock_trip};
use super::detail::{Trip, TripLeg, list_legs, respond_with_trip};
use super::timeline::{NewEvent, publish_change, record_event};
use crate::domain::load::{TransportMode, compute_distance_km};
use crate::domain::text::ShortText;
use crate::domain::trip::{TripEventKind, TripStatus, compute_eta};
use crate::features::notifications::Alert;
use crate::http::extract::DeviceClock;
use crate::http::prelude::*;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LegStep {
    Started,
    /// The container is handed over to the next leg.
    Completed,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LegStepInput {
    step: LegStep,
    occurred_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct LegReferenceInput {
    /// The railway receipt, or the vessel and voyage.
    reference: Option<ShortText>,
}

/// Whether the caller may record a leg's steps: its driver at `instant`, or the office for rail and sea.
pub async fn can_work_leg(
    tx: &mut Tx,
    trip: &LockedTrip,
    leg: &TripLeg,
    principal: &Principal,
    instant: DateTime<Utc>,
) -> sqlx::Result<bool> {
    if leg.mode != TransportMode::Road {
        return Ok(trip.get_viewer(principal).is_provider);
    }
    sqlx::query_scalar!(
        r#"SELECT EXISTS(
               SELECT FROM trip_assignments JOIN drivers ON drivers.id = driver_id
               WHERE trip_id = $1 AND leg_seq = $2 AND user_id = $3 AND coalesce(released_at, archived_at, 'infinity') >= $4
           ) AS "exists!""#,
        trip.id, leg.seq, principal.user_id, instant,
    )
    .fetch_one(&mut **tx).await
}

fn has_started(trip: &LockedTrip, leg: &TripLeg) -> bool {
    leg.started_at.is_some() || (leg.seq == 1 && trip.status.has_reached(TripStatus::InTransit))
}

/// Refuses a delivery until the last leg has started.
pub fn check_last_leg_started(trip: &LockedTrip, legs: &[TripLeg]) -> ApiResult<()> {
    if legs.last().is_some_and(|leg| has_started(trip, leg)) {
        return Ok(());
    }
    Err(ApiError::conflict(
        "legs_remaining",
        format!("trip {} has not started leg {}, its last", trip.id, legs.len()),
    ))
}

/// Takes a step on `legs[index]`. One that the leg has already taken changes nothing.
pub async fn apply_leg_step(
    tx: &mut Tx,
    trip: &LockedTrip,
    legs: &[TripLeg],
    index: usize,
    step: LegStep,
    event: NewEvent<'_>,
) -> ApiResult<()> {
    let leg = &legs[index];
    let is_started = has_started(trip, leg);
    if leg.completed_at.is_some() || (step == LegStep::Started && is_started) {
        return Ok(());
    }
    if trip.status != TripStatus::InTransit {
        return Err(trip.build_status_error());
    }
    let can_complete = is_started && index + 1 < legs.len();
    if leg.seq != trip.current_leg_seq || (step == LegStep::Completed && !can_complete) {
        let detail =
            format!("leg {} cannot be {step:?}; the current leg is {}", leg.seq, trip.current_leg_seq);
        return Err(ApiError::conflict("step_out_of_order", detail));
    }
    let (kind, city, remaining_legs) = match step {
        LegStep::Started => (TripEventKind::LegStarted, leg.from, &legs[index..]),
        LegStep::Completed => (TripEventKind::LegCompleted, leg.to, &legs[index + 1..]),
    };
    let previous_at = legs.iter().flat_map(|leg| leg.completed_at.or(leg.started_at)).max();
    let occurred_at = previous_at.map_or(event.occurred_at, |previous_at| previous_at.max(event.occurred_at));
    let occurred_at =
        record_event(tx, trip, NewEvent { kind, occurred_at, ..event }.with_note(Some(city.name))).await?;
    let remaining_km = compute_distance_km(&remaining_legs.iter().map(TripLeg::to_plan).collect::<Vec<_>>());
    sqlx::query!(
        "WITH leg AS (
             UPDATE trip_legs SET departed_at = coalesce(departed_at, (SELECT started_at FROM trips WHERE id = $1 AND $2 = 1), $3),
                 handed_over_at = $4
             WHERE trip_id = $1 AND seq = $2
         ), assignment AS (
             UPDATE trip_assignments SET released_at = $4 WHERE trip_id = $1 AND leg_seq = $2 AND released_at IS NULL
         )
         UPDATE trips SET current_leg_seq = $5, remaining_km = $6, eta_at = $7, last_lat = $8, last_lng = $9,
             last_position_at = $3, is_location_refused = false
         WHERE id = $1",
        trip.id, leg.seq, occurred_at, (step == LegStep::Completed).then_some(occurred_at), remaining_legs[0].seq,
        remaining_km, compute_eta(occurred_at, remaining_km), city.lat, city.lng,
    )
    .execute(&mut **tx).await?;
    if step == LegStep::Completed {
        let alert = Alert::new(
            "leg_completed",
            "trip",
            trip.id,
            json!({ "reference": trip.reference, "city": city.name, "cityHi": city.name_hi }),
        );
        trip.alert_shipper(tx, &alert).await?;
        trip.alert_provider(tx, &alert).await?;
        alert.send_to_users(tx, remaining_legs[0].driver_user_id.as_slice()).await?;
    }
    Ok(())
}

/// Starts the current leg, or completes it with a hand-over to the next.
#[utoipa::path(post, path = "/trips/{id}/legs/{seq}/events", request_body = LegStepInput, responses((status = OK, body = Trip)))]
pub async fn record_leg_step(
    principal: Principal,
    clock: DeviceClock,
    Path((id, seq)): Path<(Uuid, i32)>,
    Mutation(mut tx, input): Mutation<LegStepInput>,
) -> ApiResult<Json<Trip>> {
    let occurred_at = clock.correct_time(input.occurred_at);
    let trip = lock_trip(&mut tx, id).await?;
    let legs = list_legs(&mut tx, id).await?;
    let index = legs.iter().position(|leg| leg.seq == seq).or_not_found("trip", id)?;
    let viewer = trip.get_viewer(&principal);
    let is_replay = legs[index].completed_at.is_some() && (viewer.is_driver || viewer.is_provider);
    if !is_replay && !can_work_leg(&mut tx, &trip, &legs[index], &principal, occurred_at).await? {
        return Err(trip.build_access_error(viewer));
    }
    let event = NewEvent::new(TripEventKind::LegStarted, &principal, occurred_at);
    apply_leg_step(&mut tx, &trip, &legs, index, input.step, event).await?;
    respond_with_trip(tx, &principal, id).await
}

/// Sets or clears the reference of a rail or sea leg.
#[utoipa::path(put, path = "/trips/{id}/legs/{seq}/reference", request_body = LegReferenceInput, responses((status = OK, body = Trip)))]
pub async fn set_leg_reference(
    principal: Principal,
    Path((id, seq)): Path<(Uuid, i32)>,
    Mutation(mut tx, input): Mutation<LegReferenceInput>,
) -> ApiResult<Json<Trip>> {
    let trip = lock_trip(&mut tx, id).await?.require_provider(&principal)?;
    if trip.status > TripStatus::Delivered {
        return Err(trip.build_status_error());
    }
    sqlx::query!("UPDATE trip_legs SET carrier_reference = $3 WHERE trip_id = $1 AND seq = $2 AND mode <> 'road' RETURNING seq", id, seq, input.reference.as_deref())
        .fetch_optional(&mut *tx).await?.or_not_found("rail or sea leg", seq)?;
    publish_change(&mut tx, &trip);
    respond_with_trip(tx, &principal, id).await
}
