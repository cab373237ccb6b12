use super::access::lock_trip;
use super::assignment::{Assignment, apply_assignment};
use super::timeline::{NewEvent, record_event};
use crate::domain::money::apply_percent;
use crate::domain::trip::TripStatus;
use crate::features::loads::LockedLoad;
use crate::features::vehicles::Vehicle;
use crate::http::prelude::*;

pub struct NewTrips<'a> {
    pub booking_id: Uuid,
    pub provider_org_id: Uuid,
    pub price: i64,
    pub count: i32,
    /// Goes, with its driver, on the first leg of the first trip.
    pub first_vehicle: Option<&'a Vehicle>,
}

/// Creates one trip per container, each with its own copy of the load's terms. Returns their ids.
pub async fn create_trips(
    tx: &mut Tx,
    actor: &Principal,
    load: &LockedLoad,
    trips: NewTrips<'_>,
) -> ApiResult<Vec<Uuid>> {
    let ids: Vec<Uuid> = (0..trips.count).map(|_| Uuid::now_v7()).collect();
    sqlx::query!(
        "WITH created AS (
             INSERT INTO trips (
                 id, booking_id, provider_org_id, agreed_price, advance_amount, created_at, load_id, shipper_org_id,
                 halting_rate, origin_city_id, destination_city_id, distance_km, mode, container_size, container_type,
                 is_high_cube, cargo_type, weight_t, pickup_date, movement, shipping_line, shipment_reference,
                 empty_return_depot, empty_return_date, pickup, delivery
             )
             SELECT trip_id, $2, $3, $4, $5, $6, id, poster_org_id,
                 halting_rate, origin_city_id, destination_city_id, distance_km, mode, container_size, container_type,
                 is_high_cube, cargo_type, weight_t, pickup_date, movement, shipping_line, shipment_reference,
                 empty_return_depot, empty_return_date, pickup, delivery
             FROM loads, unnest($1::uuid[]) trip_id WHERE id = $7
             RETURNING id
         )
         INSERT INTO trip_legs (trip_id, seq, mode, from_city_id, to_city_id)
         SELECT created.id, seq, (leg->>'mode')::transport_mode, (leg->'fromCityId')::integer, (leg->'toCityId')::integer
         FROM created, loads, jsonb_array_elements(loads.legs) WITH ORDINALITY AS plan(leg, seq) WHERE loads.id = $7",
        &ids,
        trips.booking_id,
        trips.provider_org_id,
        trips.price,
        apply_percent(trips.price, load.advance_percent),
        tx.now,
        load.id,
    )
    .execute(&mut **tx)
    .await?;

    for (index, id) in ids.iter().enumerate() {
        let mut trip = lock_trip(tx, *id).await?;
        if let Some(vehicle) = trips.first_vehicle.filter(|_| index == 0) {
            let assignment = Assignment { vehicle_id: vehicle.id, driver_id: vehicle.driver_id };
            trip = apply_assignment(tx, trip, 1, assignment).await?;
        }
        record_event(tx, &trip, NewEvent::from_status(TripStatus::Assigned, Some(actor.user_id), tx.now))
            .await?;
    }
    Ok(ids)
}
