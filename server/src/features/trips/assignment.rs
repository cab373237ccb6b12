use serde_json::json;

use super::access::{LockedTrip, lock_trip};
use super::detail::{Trip, list_legs, respond_with_trip};
use super::timeline::{NewEvent, publish_change, record_event};
use crate::domain::load::TransportMode;
use crate::domain::trip::TripEventKind;
use crate::features::drivers::require_driver;
use crate::features::notifications::Alert;
use crate::features::vehicles::require_vehicle;
use crate::http::prelude::*;
use crate::http::roles::Provider;
use crate::providers::sms::SmsTemplate;

const TRIP_ASSIGNED_SMS: SmsTemplate = SmsTemplate {
    name: "trip_assigned",
    english: "Haulyard: you have a new trip, {#var#}. Open the app to see it.",
    hindi: "Haulyard: आपको नई ट्रिप {#var#} मिली है। देखने के लिए ऐप खोलें।",
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Assignment {
    pub vehicle_id: Uuid,
    /// The vehicle's own driver, by default.
    pub driver_id: Option<Uuid>,
}

/// Puts a vehicle and driver on a leg, keeps the history, and tells the drivers who gain or lose the trip.
pub async fn apply_assignment(
    tx: &mut Tx,
    trip: LockedTrip,
    leg_seq: i32,
    assignment: Assignment,
) -> ApiResult<LockedTrip> {
    sqlx::query!(
        "WITH released AS (UPDATE trip_assignments SET released_at = $6 WHERE trip_id = $2 AND leg_seq = $3 AND released_at IS NULL),
              leg AS (UPDATE trip_legs SET vehicle_id = $4, driver_id = $5 WHERE trip_id = $2 AND seq = $3)
         INSERT INTO trip_assignments (id, trip_id, leg_seq, vehicle_id, driver_id, assigned_at) VALUES ($1, $2, $3, $4, $5, $6)",
        Uuid::now_v7(),
        trip.id,
        leg_seq,
        assignment.vehicle_id,
        assignment.driver_id,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;

    let updated = lock_trip(tx, trip.id).await?;
    let subtract = |left: &[Uuid], right: &[Uuid]| -> Vec<Uuid> {
        left.iter().filter(|id| !right.contains(id)).copied().collect()
    };
    let params = json!({ "reference": trip.reference });
    Alert::new("trip_assigned", "trip", trip.id, params.clone())
        .with_urgent_message(&TRIP_ASSIGNED_SMS, &[&trip.reference])
        .send_to_users(tx, &subtract(&updated.driver_user_ids, &trip.driver_user_ids))
        .await?;
    Alert::new("trip_unassigned", "none", trip.id, params)
        .send_to_users(tx, &subtract(&trip.driver_user_ids, &updated.driver_user_ids))
        .await?;
    Ok(updated)
}

/// Assigns or replaces the vehicle and driver of a road leg. One that is on another trip is allowed.
#[utoipa::path(put, path = "/trips/{id}/legs/{seq}/assignment", request_body = Assignment, responses((status = OK, body = Trip)))]
pub async fn assign_leg(
    provider: Provider,
    Path((id, seq)): Path<(Uuid, i32)>,
    Mutation(mut tx, input): Mutation<Assignment>,
) -> ApiResult<Json<Trip>> {
    let trip = lock_trip(&mut tx, id).await?.require_provider(&provider.principal)?;
    let legs = list_legs(&mut tx, id).await?;
    let leg = legs
        .iter()
        .find(|leg| leg.seq == seq && leg.mode == TransportMode::Road)
        .or_not_found("road leg", seq)?;
    if !trip.status.is_active() || seq < trip.current_leg_seq {
        return Err(trip.build_status_error());
    }
    let vehicle = require_vehicle(&mut tx, provider.org_id, input.vehicle_id).await?;
    vehicle.check_fit(trip.container_size, trip.weight_t)?;
    let driver_id = input.driver_id.or(vehicle.driver_id);
    let driver_id = driver_id
        .ok_or_else(|| ApiError::invalid("required", "driverId", "the vehicle has no driver of its own"))?;
    let driver = require_driver(&mut tx, provider.org_id, driver_id).await?;

    if (leg.vehicle_id, leg.driver_id) != (Some(vehicle.id), Some(driver.id)) {
        // Sent before the change, so that a replaced driver hears of it too.
        publish_change(&mut tx, &trip);
        let trip = apply_assignment(
            &mut tx,
            trip,
            seq,
            Assignment { vehicle_id: vehicle.id, driver_id: Some(driver.id) },
        )
        .await?;
        let event = NewEvent::new(TripEventKind::Reassigned, &provider.principal, tx.now);
        record_event(&mut tx, &trip, event.with_note(Some(&vehicle.plate))).await?;
    }
    respond_with_trip(tx, &provider.principal, id).await
}
