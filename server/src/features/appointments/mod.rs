//! Gate appointments: a fleet's booking of an hour at a yard, or a walk-in that the gate records.

mod booking;
mod listing;
mod view;

use serde_json::json;
use utoipa_axum::routes;

pub use self::listing::find_by_plates;
pub use self::view::{
    Appointment, fetch_appointment, fetch_appointments, fetch_visible_appointment, lock_for_gate,
};
use crate::domain::gate::ARRIVAL_TOLERANCE;
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::jobs::scheduler::EVERY_MINUTE;
use crate::registry::Registry;

/// A truck that reached the gate and got no decision counts as a no-show after this long.
const UNDECIDED_LIFETIME: TimeDelta = TimeDelta::days(1);

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "appointments",
        [
            routes!(listing::list_appointments, booking::create_appointment),
            routes!(view::get_appointment, booking::update_appointment),
            routes!(booking::cancel_appointment),
            routes!(booking::list_gate_slots),
            routes!(booking::create_walk_in),
            routes!(listing::list_yard_appointments),
        ],
    );
    registry.add_sweep("mark_no_shows", EVERY_MINUTE, mark_no_shows);
}

/// Notes that the truck of a `booked` appointment is at the gate, after which its fleet cannot change it.
pub async fn mark_arrived(tx: &mut Tx, appointment: &Appointment) -> sqlx::Result<()> {
    let update = sqlx::query!(
        "UPDATE appointments SET status = 'arrived' WHERE id = $1 AND status = 'booked'",
        appointment.id
    )
    .execute(&mut **tx)
    .await?;
    if update.rows_affected() > 0 {
        appointment.publish_change(tx);
    }
    Ok(())
}

async fn mark_no_shows(state: AppState) -> ApiResult<()> {
    let mut tx = state.begin().await?;
    let ids = sqlx::query_scalar!(
        "UPDATE appointments SET status = 'no_show' WHERE id IN (
             SELECT id FROM appointments WHERE (status = 'booked' AND slot_start < $1) OR (status = 'arrived' AND slot_start < $2)
             FOR NO KEY UPDATE SKIP LOCKED
         ) RETURNING id",
        tx.now - ARRIVAL_TOLERANCE,
        tx.now - UNDECIDED_LIFETIME,
    )
    .fetch_all(&mut *tx)
    .await?;
    for appointment in fetch_appointments(&mut tx, &ids).await? {
        let params = json!({ "reference": appointment.reference, "yardName": appointment.yard_name });
        appointment
            .alert_fleet(&mut tx, Alert::new("appointment_missed", "appointment", appointment.id, params))
            .await?;
        appointment.publish_change(&mut tx);
    }
    Ok(tx.commit().await?)
}
