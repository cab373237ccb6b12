use serde_json::json;

use super::access::LockedTrip;
use crate::domain::trip::{TripEventKind, TripStatus, clamp_event_time, compute_eta};
use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripEvent {
    pub id: Uuid,
    pub kind: TripEventKind,
    /// Set when `kind` is `status`.
    pub status: Option<TripStatus>,
    pub note: Option<String>,
    /// The phone's time.
    pub occurred_at: DateTime<Utc>,
    /// The server's time.
    pub recorded_at: DateTime<Utc>,
    /// Whether `occurredAt` was moved, because it was in the future or before the previous step.
    pub is_time_clamped: bool,
}

pub struct NewEvent<'a> {
    pub kind: TripEventKind,
    pub status: Option<TripStatus>,
    pub note: Option<&'a str>,
    pub actor_user_id: Option<Uuid>,
    pub occurred_at: DateTime<Utc>,
}

impl<'a> NewEvent<'a> {
    pub fn new(kind: TripEventKind, actor: &Principal, occurred_at: DateTime<Utc>) -> Self {
        Self { kind, status: None, note: None, actor_user_id: Some(actor.user_id), occurred_at }
    }

    pub fn from_status(status: TripStatus, actor_user_id: Option<Uuid>, occurred_at: DateTime<Utc>) -> Self {
        Self { kind: TripEventKind::Status, status: Some(status), note: None, actor_user_id, occurred_at }
    }

    pub fn with_note(self, note: Option<&'a str>) -> Self {
        Self { note, ..self }
    }
}

pub async fn list_events(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<Vec<TripEvent>> {
    sqlx::query_as!(
        TripEvent,
        "SELECT id, kind, status, note, occurred_at, recorded_at, is_time_clamped
         FROM trip_events WHERE trip_id = $1 ORDER BY occurred_at, id",
        trip_id,
    )
    .fetch_all(connection)
    .await
}

/// Adds an event to the timeline without changing the trip's status. Returns its time as stored.
pub async fn record_event(
    tx: &mut Tx,
    trip: &LockedTrip,
    event: NewEvent<'_>,
) -> sqlx::Result<DateTime<Utc>> {
    // Only steps bound the time: the office's own events must not move work that a driver did offline.
    let previous_at = sqlx::query_scalar!(
        "SELECT max(occurred_at) FROM trip_events WHERE trip_id = $1 AND status < 'closed'",
        trip.id
    )
    .fetch_one(&mut **tx)
    .await?;
    let occurred_at = clamp_event_time(event.occurred_at, previous_at.unwrap_or(tx.now), tx.now);
    sqlx::query!(
        "INSERT INTO trip_events (id, trip_id, kind, status, note, actor_user_id, occurred_at, recorded_at, is_time_clamped)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        Uuid::now_v7(),
        trip.id,
        event.kind as _,
        event.status as _,
        event.note,
        event.actor_user_id,
        occurred_at,
        tx.now,
        occurred_at != event.occurred_at,
    )
    .execute(&mut **tx)
    .await?;
    publish_change(tx, trip);
    Ok(occurred_at)
}

/// Moves the trip to the status of `event`, which the caller has checked, and records the event.
pub async fn set_status(tx: &mut Tx, trip: &mut LockedTrip, event: NewEvent<'_>) -> sqlx::Result<()> {
    trip.status = event.status.unwrap_or(trip.status);
    let occurred_at = record_event(tx, trip, event).await?;
    let remaining_km = (trip.status == TripStatus::InTransit).then_some(trip.distance_km);
    sqlx::query!(
        "UPDATE trips SET status = $2, remaining_km = $4, eta_at = $5,
             started_at = CASE WHEN $2 = 'in_transit'::trip_status THEN $3 ELSE started_at END,
             delivered_at = CASE WHEN $2 = 'delivered' THEN $3 ELSE delivered_at END
         WHERE id = $1",
        trip.id,
        trip.status as _,
        occurred_at,
        remaining_km,
        remaining_km.map(|km| compute_eta(occurred_at, km)),
    )
    .execute(&mut **tx)
    .await?;
    Ok(())
}

/// Tells everyone on the trip to refresh it.
pub fn publish_change(tx: &mut Tx, trip: &LockedTrip) {
    tx.publish(&trip.list_audience(), "trip.status", json!({ "tripId": trip.id, "status": trip.status }));
}
