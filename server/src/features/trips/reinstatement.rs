use serde_json::json;

use super::access::lock_trip;
use super::detail::{Trip, respond_with_trip};
use super::timeline::{NewEvent, record_event};
use crate::domain::text::LongText;
use crate::domain::trip::TripEventKind;
use crate::features::loads::lock_load;
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::http::roles::Admin;

#[derive(Deserialize, ToSchema)]
pub struct Reinstatement {
    reason: LongText,
}

/// Returns a cancelled trip to the furthest step recorded on it, short of delivery. Its container must not have
/// been booked again.
#[utoipa::path(post, path = "/trips/{id}/reinstate", request_body = Reinstatement, responses((status = OK, body = Trip)))]
pub async fn reinstate_trip(
    admin: Admin,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<Reinstatement>,
) -> ApiResult<Json<Trip>> {
    let load_id =
        sqlx::query_scalar!("SELECT load_id FROM trips WHERE id = $1", id).fetch_optional(&mut *tx).await?;
    let load = lock_load(&mut tx, load_id.or_not_found("trip", id)?).await?;
    let restored = sqlx::query!(
        "UPDATE trips SET
             status = (SELECT max(status) FROM trip_events WHERE trip_id = $1 AND status < 'delivered'),
             started_at = (SELECT min(occurred_at) FROM trip_events WHERE trip_id = $1 AND status = 'in_transit')
         WHERE id = $1 AND status = 'cancelled' RETURNING id",
        id,
    )
    .fetch_optional(&mut *tx).await?;
    let trip = lock_trip(&mut tx, id).await?;
    restored.ok_or_else(|| trip.build_status_error())?;
    load.retake_container(&mut tx).await?;
    let event = NewEvent::new(TripEventKind::Reinstated, &admin.principal, tx.now);
    record_event(&mut tx, &trip, event.with_note(Some(&input.reason))).await?;
    let alert = Alert::new("trip_reinstated", "trip", id, json!({ "reference": trip.reference }));
    trip.alert_shipper(&mut tx, &alert).await?;
    trip.alert_provider(&mut tx, &alert).await?;
    alert.send_to_users(&mut tx, &trip.driver_user_ids).await?;
    respond_with_trip(tx, &admin.principal, id).await
}
