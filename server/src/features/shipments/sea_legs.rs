//! A trip's sea leg follows the carrier's feed.

use super::ingestion::StoredShipment;
use crate::domain::carrier::event::VoyageEvent;
use crate::domain::carrier::ports::find_port_city;
use crate::domain::load::{TransportMode, compute_distance_km};
use crate::domain::trip::{TripEventKind, TripStatus, compute_eta};
use crate::features::trips::{
    LegStep, NewEvent, TripLeg, apply_leg_step, list_legs, lock_trip, publish_change, set_status,
};
use crate::http::prelude::*;

pub async fn follow_sea_legs(tx: &mut Tx, shipment: &StoredShipment) -> ApiResult<()> {
    let trips = sqlx::query!(
        "SELECT id, created_at FROM trips JOIN trip_legs leg ON (leg.trip_id, leg.seq) = (id, current_leg_seq)
         WHERE container_no = $1 AND status IN ('loaded', 'in_transit') AND leg.mode = 'sea' ORDER BY id",
        shipment.container_no,
    )
    .fetch_all(&mut **tx)
    .await?;
    for trip in trips {
        let events = shipment.events.iter().map(|event| &event.voyage);
        let events: Vec<_> = events
            .filter(|event| event.is_by_vessel() && event.occurred_at >= Some(trip.created_at))
            .collect();
        follow_sea_leg(tx, trip.id, &events).await?;
    }
    Ok(())
}

async fn follow_sea_leg(tx: &mut Tx, trip_id: Uuid, events: &[&VoyageEvent]) -> ApiResult<()> {
    let mut trip = lock_trip(tx, trip_id).await?;
    let legs = list_legs(tx, trip_id).await?;
    let index = trip.current_leg_seq as usize - 1;
    let leg = &legs[index];
    if leg.mode != TransportMode::Sea || !(TripStatus::Loaded..=TripStatus::InTransit).contains(&trip.status)
    {
        return Ok(());
    }
    let find_time = |code: &str, city_id: i32, is_actual: bool| {
        let is_at_city = |event: &VoyageEvent| {
            event.location_code.as_deref().and_then(find_port_city).is_some_and(|city| city.id == city_id)
        };
        let matching = events
            .iter()
            .filter(|event| event.has_code(code) && is_at_city(event) && (event.is_actual() || !is_actual));
        matching.max_by_key(|event| event.classifier)?.occurred_at
    };
    let discharged_at = find_time("DISC", leg.to.id, true);
    let build_event = |occurred_at| NewEvent {
        kind: TripEventKind::LegStarted,
        status: None,
        note: None,
        actor_user_id: None,
        occurred_at,
    };

    if let Some(departed_at) = find_time("DEPA", leg.from.id, true).or(discharged_at) {
        if trip.status == TripStatus::Loaded {
            set_status(tx, &mut trip, NewEvent::from_status(TripStatus::InTransit, None, departed_at))
                .await?;
        }
        apply_leg_step(tx, &trip, &legs, index, LegStep::Started, build_event(departed_at)).await?;
    }
    let later_legs = &legs[index + 1..];
    if let Some(discharged_at) = discharged_at.filter(|_| !later_legs.is_empty()) {
        let legs = list_legs(tx, trip_id).await?;
        return apply_leg_step(tx, &trip, &legs, index, LegStep::Completed, build_event(discharged_at)).await;
    }
    if let Some(arrives_at) =
        find_time("ARRI", leg.to.id, false).filter(|_| trip.status == TripStatus::InTransit)
    {
        let onward_km = compute_distance_km(&later_legs.iter().map(TripLeg::to_plan).collect::<Vec<_>>());
        sqlx::query!(
            "UPDATE trips SET eta_at = $2 WHERE id = $1",
            trip_id,
            compute_eta(arrives_at, onward_km)
        )
        .execute(&mut **tx)
        .await?;
        publish_change(tx, &trip);
    }
    Ok(())
}
