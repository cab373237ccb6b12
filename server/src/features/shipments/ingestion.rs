//! Stores carriers' events under the shipments that they belong to.

use sqlx::types::Json as SqlJson;

use super::alerts::announce_changes;
use super::sea_legs::follow_sea_legs;
use crate::domain::calendar::to_india_date;
use crate::domain::carrier::event::CarrierEvent;
use crate::domain::carrier::shipment::{
    Landing, find_latest, find_shipment_end, group_by_container, merge_events,
};
use crate::http::prelude::*;

#[derive(Clone, Copy, PartialEq)]
pub enum EstimatePolicy {
    /// The events are a whole history, so an estimate that they lack is obsolete.
    Replace,
    Merge,
}

pub struct StoredShipment {
    pub id: Uuid,
    pub container_no: String,
    pub events: SqlJson<Vec<CarrierEvent>>,
    pub eta: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
}

impl StoredShipment {
    /// Whether `event` is a late report about this ended shipment, and not about the container's next use.
    fn claims_event(&self, event: &CarrierEvent) -> bool {
        let bill_of_lading = find_latest(&self.events, |event| &event.bill_of_lading);
        match bill_of_lading.zip(event.bill_of_lading.as_deref()) {
            Some((own, stated)) if own == stated => true,
            _ => self.ended_at.is_some_and(|ended_at| event.get_sort_time() <= ended_at),
        }
    }
}

/// Stores each container's events in a transaction of its own. Storing the same events again changes nothing.
pub async fn store_events(
    state: &AppState,
    carrier_id: Option<&str>,
    events: Vec<CarrierEvent>,
    policy: EstimatePolicy,
) -> ApiResult<()> {
    for (container_no, events) in group_by_container(events) {
        let mut tx = state.begin().await?;
        store_container_events(&mut tx, carrier_id, &container_no, events, policy).await?;
        tx.commit().await?;
    }
    Ok(())
}

/// Serializes all changes to one container's shipments. Take it before any row lock.
pub async fn lock_container_number(tx: &mut Tx, container_no: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT 1 AS locked FROM pg_advisory_xact_lock(hashtextextended('shipment:' || $1, 0))",
        container_no
    )
    .fetch_one(&mut **tx)
    .await?;
    Ok(())
}

/// The container's shipment that has not ended, which is created if there is none.
pub async fn open_shipment(tx: &mut Tx, container_no: &str) -> sqlx::Result<StoredShipment> {
    sqlx::query_as!(
        StoredShipment,
        r#"INSERT INTO shipments (id, container_no) VALUES ($1, $2)
           ON CONFLICT (container_no) WHERE ended_at IS NULL DO UPDATE SET container_no = $2
           RETURNING id, container_no, events AS "events: SqlJson<Vec<CarrierEvent>>", eta, ended_at"#,
        Uuid::now_v7(),
        container_no,
    )
    .fetch_one(&mut **tx)
    .await
}

async fn store_container_events(
    tx: &mut Tx,
    carrier_id: Option<&str>,
    container_no: &str,
    mut events: Vec<CarrierEvent>,
    policy: EstimatePolicy,
) -> ApiResult<()> {
    lock_container_number(tx, container_no).await?;
    let ended_shipments = sqlx::query_as!(
        StoredShipment,
        r#"SELECT id, container_no, events AS "events: SqlJson<Vec<CarrierEvent>>", eta, ended_at
           FROM shipments WHERE container_no = $1 AND ended_at IS NOT NULL ORDER BY ended_at"#,
        container_no,
    )
    .fetch_all(&mut **tx)
    .await?;
    for shipment in ended_shipments {
        let late_events: Vec<_> = events.extract_if(.., |event| shipment.claims_event(event)).collect();
        if !late_events.is_empty() {
            let events = SqlJson(merge_events(shipment.events.0.into_iter().chain(late_events)));
            save_shipment(tx, carrier_id, &mut StoredShipment { events, ..shipment }).await?;
        }
    }

    while !events.is_empty() {
        let previous = open_shipment(tx, container_no).await?;
        let kept_events = previous
            .events
            .iter()
            .filter(|event| event.voyage.is_actual() || policy == EstimatePolicy::Merge);
        let merged = merge_events(kept_events.cloned().chain(events));
        let ended_at = find_shipment_end(&merged);
        let (own_events, later_events) = split_at_end(&previous, merged, ended_at);
        let mut shipment = StoredShipment {
            container_no: container_no.to_owned(),
            events: SqlJson(own_events),
            ended_at,
            ..previous
        };
        save_shipment(tx, carrier_id, &mut shipment).await?;
        match ended_at {
            Some(ended_at) => move_later_subscriptions(tx, &shipment, ended_at).await?,
            None => follow_sea_legs(tx, &shipment).await?,
        }
        announce_changes(tx, &previous, &shipment).await?;
        events = later_events;
    }
    Ok(())
}

/// The events of the shipment that ended at `ended_at`, and those of the container's later uses.
fn split_at_end(
    previous: &StoredShipment,
    merged: Vec<CarrierEvent>,
    ended_at: Option<DateTime<Utc>>,
) -> (Vec<CarrierEvent>, Vec<CarrierEvent>) {
    let Some(end) = ended_at else { return (merged, Vec::new()) };
    let (own_events, mut later_events): (Vec<_>, Vec<_>) =
        merged.into_iter().partition(|event| event.get_sort_time() <= end);
    let mut ended =
        StoredShipment { container_no: String::new(), events: SqlJson(own_events), ended_at, ..*previous };
    let stragglers: Vec<_> = later_events.extract_if(.., |event| ended.claims_event(event)).collect();
    ended.events.extend(stragglers);
    (ended.events.0, later_events)
}

/// Writes the events and the columns derived from them, and sets `shipment.eta`.
async fn save_shipment(
    tx: &mut Tx,
    carrier_id: Option<&str>,
    shipment: &mut StoredShipment,
) -> sqlx::Result<()> {
    let landing = Landing::from_events(&shipment.events);
    let eta = landing.arrival.and_then(|event| event.get_approximate_time());
    let landed_at = landing.discharge.or(landing.arrival);
    let landing_date = landed_at
        .and_then(|event| event.occurred_at.map(to_india_date).or(event.local_time.map(|time| time.date())));
    sqlx::query!(
        "WITH history AS (
             INSERT INTO shipment_etas (id, shipment_id, eta, recorded_at)
             SELECT $10, id, $7, $3 FROM shipments WHERE id = $1 AND $7::timestamptz IS NOT NULL AND eta IS DISTINCT FROM $7
         )
         UPDATE shipments SET carrier_id = coalesce($2, carrier_id), updated_at = $3, events = $4, bill_of_lading = $5,
             booking_reference = $6, eta = $7, landing_date = $8, ended_at = $9
         WHERE id = $1",
        shipment.id,
        carrier_id,
        tx.now,
        &shipment.events as _,
        find_latest(&shipment.events, |event| &event.bill_of_lading),
        find_latest(&shipment.events, |event| &event.booking_reference),
        eta,
        landing_date,
        shipment.ended_at,
        Uuid::now_v7(),
    )
    .execute(&mut **tx)
    .await?;
    shipment.eta = eta;
    Ok(())
}

/// Someone who subscribed after the empty was returned is waiting for the container's next use.
async fn move_later_subscriptions(
    tx: &mut Tx,
    shipment: &StoredShipment,
    ended_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM track_subscriptions WHERE shipment_id = $1 AND created_at > $2",
        shipment.id,
        ended_at
    )
    .fetch_all(&mut **tx)
    .await?;
    if !ids.is_empty() {
        let next = open_shipment(tx, &shipment.container_no).await?;
        sqlx::query!("UPDATE track_subscriptions SET shipment_id = $2 WHERE id = ANY($1)", &ids, next.id)
            .execute(&mut **tx)
            .await?;
    }
    Ok(())
}
