use serde_json::json;

use super::access::{TripViewer, lock_trip};
use super::detail::{Trip, respond_with_trip};
use super::timeline::{NewEvent, set_status};
use crate::domain::text::LongText;
use crate::domain::trip::TripStatus;
use crate::features::loads::lock_load;
use crate::features::notifications::Alert;
use crate::http::prelude::*;

#[derive(Deserialize, ToSchema)]
pub struct Cancellation {
    reason: LongText,
}

/// Cancels a trip: either party before `loaded`, and only an admin from then until delivery.
#[utoipa::path(post, path = "/trips/{id}/cancel", request_body = Cancellation, responses((status = OK, body = Trip)))]
pub async fn cancel_trip(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<Cancellation>,
) -> ApiResult<Json<Trip>> {
    let load_id =
        sqlx::query_scalar!("SELECT load_id FROM trips WHERE id = $1", id).fetch_optional(&mut *tx).await?;
    let load = lock_load(&mut tx, load_id.or_not_found("trip", id)?).await?;
    let mut trip = lock_trip(&mut tx, id).await?.require_viewer(&principal, TripViewer::can_see_prices)?;
    let viewer = trip.get_viewer(&principal);
    if !trip.status.is_active() {
        return Err(trip.build_status_error());
    }
    if trip.status >= TripStatus::Loaded && !viewer.is_admin {
        return Err(ApiError::conflict(
            "trip_already_loaded",
            format!("trip {id} is loaded; only an admin can cancel it"),
        ));
    }

    let event = NewEvent::from_status(TripStatus::Cancelled, Some(principal.user_id), tx.now);
    set_status(&mut tx, &mut trip, event.with_note(Some(&input.reason))).await?;
    let is_relisted = load.release_container(&mut tx).await?;

    let params = json!({ "reference": trip.reference });
    let alert = Alert::new("trip_cancelled", "trip", id, params.clone());
    alert.send_to_users(&mut tx, &trip.driver_user_ids).await?;
    if !viewer.is_provider {
        trip.alert_provider(&mut tx, &alert).await?;
    }
    if !viewer.is_shipper {
        let alert =
            if is_relisted { Alert::new("trip_cancelled_relisted", "load", load.id, params) } else { alert };
        trip.alert_shipper(&mut tx, &alert).await?;
    }
    respond_with_trip(tx, &principal, id).await
}
