use crate::domain::invoice::compute_halting_days;
use crate::features::trips::fetch_trip_summaries;
use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HaltingSuggestion {
    /// From arrival at the pickup until loading.
    pickup_wait_minutes: i64,
    /// From reaching the destination until delivery.
    delivery_wait_minutes: i64,
    /// Each day, or part of one, beyond 24 hours at either stop.
    halting_days: i32,
}

/// The halting that the trip's recorded times support.
#[utoipa::path(get, path = "/trips/{id}/halting-suggestion", responses((status = OK, body = HaltingSuggestion)))]
pub async fn get_halting_suggestion(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<HaltingSuggestion>> {
    let mut connection = state.pool.acquire().await?;
    let trip = fetch_trip_summaries(&mut connection, &principal, &[id], state.now()).await?.pop();
    trip.filter(|trip| trip.viewer.can_see_prices()).or_not_found("trip", id)?;
    let times = sqlx::query!(
        "SELECT min(occurred_at) FILTER (WHERE status = 'at_pickup') AS arrived_at,
                min(occurred_at) FILTER (WHERE status = 'loaded') AS loaded_at,
                max(occurred_at) FILTER (WHERE kind = 'reached_destination') AS reached_at,
                max(occurred_at) FILTER (WHERE status = 'delivered') AS delivered_at
         FROM trip_events WHERE trip_id = $1",
        id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let [pickup_wait, delivery_wait] =
        [(times.arrived_at, times.loaded_at), (times.reached_at, times.delivered_at)].map(|(start, end)| {
            start.zip(end).map(|(start, end)| end - start).unwrap_or_default().max(TimeDelta::zero())
        });
    Ok(Json(HaltingSuggestion {
        pickup_wait_minutes: pickup_wait.num_minutes(),
        delivery_wait_minutes: delivery_wait.num_minutes(),
        halting_days: compute_halting_days(pickup_wait) + compute_halting_days(delivery_wait),
    }))
}
