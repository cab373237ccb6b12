//! The driver's steps and reports, and the shipper's confirmation of the loading.

use serde_json::json;

use super::access::{LockedTrip, lock_trip};
use super::detail::{Trip, TripLeg, list_legs, respond_with_trip};
use super::legs::{can_work_leg, check_last_leg_started};
use super::pod::list_pods;
use super::timeline::{NewEvent, list_events, record_event, set_status};
use crate::domain::load::TransportMode;
use crate::domain::text::LongText;
use crate::domain::trip::{TripEventKind, TripStatus};
use crate::features::notifications::Alert;
use crate::http::extract::DeviceClock;
use crate::http::prelude::*;
use crate::http::roles::Shipper;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StepInput {
    /// `at_pickup`, `loaded`, `in_transit` or `delivered`.
    status: TripStatus,
    occurred_at: DateTime<Utc>,
}

/// Moves a trip one step forward. A step that it has already reached succeeds and changes nothing.
#[utoipa::path(post, path = "/trips/{id}/events", request_body = StepInput, responses((status = OK, body = Trip)))]
pub async fn record_step(
    principal: Principal,
    clock: DeviceClock,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<StepInput>,
) -> ApiResult<Json<Trip>> {
    let occurred_at = clock.correct_time(input.occurred_at);
    let mut trip = lock_trip(&mut tx, id).await?;
    let viewer = trip.get_viewer(&principal);
    let legs = list_legs(&mut tx, id).await?;
    // The steps up to the departure belong to the first leg, and the delivery to the current one.
    let leg_index = if input.status == TripStatus::Delivered { trip.current_leg_seq as usize - 1 } else { 0 };
    if !can_work_leg(&mut tx, &trip, &legs[leg_index], &principal, occurred_at).await? {
        return Err(trip.build_access_error(viewer));
    }
    if !input.status.is_driver_step() {
        return Err(ApiError::invalid(
            "invalid_value",
            "status",
            format!("{:?} is not a driver's step", input.status),
        ));
    }

    let event = NewEvent::from_status(input.status, Some(principal.user_id), occurred_at);
    if trip.status == TripStatus::Cancelled {
        store_late_step(&mut tx, &trip, event).await?;
    } else if !trip.status.has_reached(input.status) {
        check_step(&mut tx, &trip, &legs, input.status).await?;
        set_status(&mut tx, &mut trip, event).await?;
        announce_step(&mut tx, &trip).await?;
    }
    respond_with_trip(tx, &principal, id).await
}

async fn check_step(tx: &mut Tx, trip: &LockedTrip, legs: &[TripLeg], step: TripStatus) -> ApiResult<()> {
    if trip.status.get_next_step() != Some(step) {
        return Err(ApiError::conflict(
            "step_out_of_order",
            format!("status {step:?} cannot follow {:?}", trip.status),
        ));
    }
    if trip.current_leg_mode == TransportMode::Road && !trip.is_current_leg_assigned {
        return Err(ApiError::conflict(
            "leg_not_assigned",
            format!("leg {} needs a vehicle and a driver", trip.current_leg_seq),
        ));
    }
    if step != TripStatus::Delivered {
        return Ok(());
    }
    check_last_leg_started(trip, legs)?;
    if list_pods(tx, trip.id).await?.is_empty() {
        return Err(ApiError::conflict("pod_required", format!("trip {} has no POD", trip.id)));
    }
    Ok(())
}

/// Keeps a step that a driver took offline while the trip was being cancelled.
async fn store_late_step(tx: &mut Tx, trip: &LockedTrip, event: NewEvent<'_>) -> sqlx::Result<()> {
    let status = event.status;
    if list_events(tx, trip.id).await?.iter().any(|stored| stored.status == status) {
        return Ok(());
    }
    record_event(tx, trip, event).await?;
    if status == Some(TripStatus::Loaded) {
        let alert = Alert::new(
            "trip_loaded_after_cancellation",
            "trip",
            trip.id,
            json!({ "reference": trip.reference }),
        );
        trip.alert_shipper(tx, &alert).await?;
        trip.alert_provider(tx, &alert).await?;
    }
    Ok(())
}

async fn announce_step(tx: &mut Tx, trip: &LockedTrip) -> sqlx::Result<()> {
    let params = json!({ "reference": trip.reference });
    match trip.status {
        TripStatus::Loaded => {
            trip.alert_shipper(tx, &Alert::new("trip_loaded", "trip", trip.id, params)).await
        }
        TripStatus::Delivered => {
            let alert = Alert::new("trip_delivered", "trip", trip.id, params);
            trip.alert_shipper(tx, &alert).await?;
            trip.alert_provider(tx, &alert).await
        }
        _ => Ok(()),
    }
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReportKind {
    ReachedDestination,
    Delay,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportInput {
    kind: ReportKind,
    note: Option<LongText>,
    occurred_at: DateTime<Utc>,
}

/// Logs an arrival at the destination or a delay. The status does not change.
#[utoipa::path(post, path = "/trips/{id}/reports", request_body = ReportInput, responses((status = OK, body = Trip)))]
pub async fn record_report(
    principal: Principal,
    clock: DeviceClock,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<ReportInput>,
) -> ApiResult<Json<Trip>> {
    let occurred_at = clock.correct_time(input.occurred_at);
    let trip =
        lock_trip(&mut tx, id).await?.require_provider_or_driver(&mut tx, &principal, occurred_at).await?;
    let params = json!({ "reference": trip.reference });
    let (kind, alert) = match input.kind {
        ReportKind::ReachedDestination => {
            (TripEventKind::ReachedDestination, Alert::new("trip_reached_destination", "trip", id, params))
        }
        ReportKind::Delay => (TripEventKind::Delay, Alert::new("trip_delayed", "trip", id, params)),
    };
    record_event(
        &mut tx,
        &trip,
        NewEvent::new(kind, &principal, occurred_at).with_note(input.note.as_deref()),
    )
    .await?;
    trip.alert_shipper(&mut tx, &alert).await?;
    if !trip.get_viewer(&principal).is_provider {
        trip.alert_provider(&mut tx, &alert).await?;
    }
    respond_with_trip(tx, &principal, id).await
}

/// The shipper confirms that the container is loaded, which makes the advance due.
#[utoipa::path(post, path = "/trips/{id}/loading-confirmation", responses((status = OK, body = Trip)))]
pub async fn confirm_loading(
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Trip>> {
    let trip = lock_trip(&mut tx, id).await?.require_shipper(&shipper.principal)?;
    if !trip.status.has_reached(TripStatus::Loaded) {
        return Err(trip.build_status_error());
    }
    let update = sqlx::query!(
        "UPDATE trips SET loading_confirmed_at = $2 WHERE id = $1 AND loading_confirmed_at IS NULL",
        id,
        tx.now
    )
    .execute(&mut *tx)
    .await?;
    if update.rows_affected() == 1 {
        let event = NewEvent::new(TripEventKind::LoadingConfirmed, &shipper.principal, tx.now);
        record_event(&mut tx, &trip, event).await?;
        trip.alert_provider(
            &mut tx,
            &Alert::new("loading_confirmed", "trip", id, json!({ "reference": trip.reference })),
        )
        .await?;
    }
    respond_with_trip(tx, &shipper.principal, id).await
}
