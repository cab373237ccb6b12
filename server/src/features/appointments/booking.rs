//! Booking, changing and cancelling appointments.

use serde_json::json;
use sqlx::types::Json as SqlJson;

use super::view::{Appointment, fetch_appointment, lock_appointment};
use crate::domain::calendar::to_start_of_day;
use crate::domain::container::ContainerNumber;
use crate::domain::gate::{AppointmentStatus, AppointmentType, SLOT_LENGTH, check_slot_time, to_slot_hour};
use crate::domain::text::ShortText;
use crate::domain::vehicle::Plate;
use crate::features::containers::ContainerDetails;
use crate::features::drivers::require_driver;
use crate::features::notifications::Alert;
use crate::features::vehicles::require_vehicle;
use crate::features::yards::{LockedYard, lock_own_yard, lock_yard};
use crate::http::prelude::*;
use crate::http::roles::{GateOperator, Provider};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentInput {
    yard_id: Uuid,
    trip_id: Option<Uuid>,
    vehicle_id: Uuid,
    driver_id: Uuid,
    slot_start: DateTime<Utc>,
    appointment_type: AppointmentType,
    /// Only a pickup of an empty container may leave it out.
    container_no: Option<ContainerNumber>,
    /// For a drop. With `tripId` it defaults to the trip's, if the trip names its shipping line.
    container: Option<ContainerDetails>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkInInput {
    plate: Plate,
    driver_name: ShortText,
    appointment_type: AppointmentType,
    container_no: Option<ContainerNumber>,
    /// For a drop.
    container: Option<ContainerDetails>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct GateSlotQuery {
    date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateSlot {
    slot_start: DateTime<Utc>,
    free_count: i64,
}

/// The details to store: a drop must name and describe its container, and a pickup stores none.
fn select_details(
    appointment_type: AppointmentType,
    container_no: Option<&ContainerNumber>,
    details: Option<ContainerDetails>,
) -> ApiResult<Option<SqlJson<ContainerDetails>>> {
    let build_error = |field| ApiError::invalid("required", field, "a drop needs this field");
    match (appointment_type, container_no) {
        (AppointmentType::Pickup, _) => Ok(None),
        (AppointmentType::Drop, None) => Err(build_error("containerNo")),
        (AppointmentType::Drop, Some(_)) => {
            Ok(Some(SqlJson(details.ok_or_else(|| build_error("container"))?)))
        }
    }
}

/// Checks that the trip is the org's and still running, and describes its container if it can.
async fn fetch_trip_details(tx: &mut Tx, org_id: Uuid, trip_id: Uuid) -> ApiResult<Option<ContainerDetails>> {
    let details = sqlx::query_scalar!(
        r#"SELECT json_build_object(
                      'size', container_size, 'type', container_type, 'shippingLine', shipping_line, 'cargoType', cargo_type,
                      'customer', (SELECT name FROM orgs WHERE id = shipper_org_id), 'billOfLading', shipment_reference
                  ) AS "details!"
           FROM trips WHERE id = $1 AND provider_org_id = $2 AND status <> 'cancelled'"#,
        trip_id,
        org_id,
    )
    .fetch_optional(&mut **tx)
    .await?
    .ok_or_else(|| ApiError::invalid("trip_unknown", "tripId", format!("trip {trip_id} is cancelled or not the org's")))?;
    Ok(serde_json::from_value(details).ok())
}

/// The appointments that use up each of `hours`, apart from the one with `excluded_id`.
async fn count_bookings(
    connection: &mut PgConnection,
    yard_id: Uuid,
    hours: &[DateTime<Utc>],
    excluded_id: Uuid,
) -> sqlx::Result<Vec<i64>> {
    sqlx::query_scalar!(
        r#"SELECT (SELECT count(*) FROM appointments
                   WHERE yard_id = $1 AND slot_start >= hour AND slot_start < hour + interval '1 hour'
                     AND status <> 'cancelled' AND org_id IS NOT NULL AND id <> $3) AS "count!"
           FROM unnest($2::timestamptz[]) AS hour ORDER BY hour"#,
        yard_id,
        hours,
        excluded_id,
    )
    .fetch_all(connection)
    .await
}

async fn check_slot(tx: &mut Tx, yard: &LockedYard, id: Uuid, slot_start: DateTime<Utc>) -> ApiResult<()> {
    check_slot_time(slot_start, (yard.opening_hour, yard.closing_hour), tx.now).for_field("slotStart")?;
    let hour = to_slot_hour(slot_start);
    if count_bookings(tx, yard.id, &[hour], id).await?[0] >= i64::from(yard.slot_capacity) {
        let detail = format!("the hour from {hour} has its {} appointments", yard.slot_capacity);
        return Err(ApiError::conflict("slot_full", detail).with_field("slotStart"));
    }
    Ok(())
}

/// Inserts the appointment, or replaces the one with `id`, and tells its driver.
async fn save_appointment(
    tx: &mut Tx,
    org_id: Uuid,
    id: Uuid,
    input: AppointmentInput,
) -> ApiResult<Appointment> {
    let vehicle = require_vehicle(tx, org_id, input.vehicle_id).await?;
    require_driver(tx, org_id, input.driver_id).await?;
    let trip_details = match input.trip_id {
        Some(trip_id) => fetch_trip_details(tx, org_id, trip_id).await?,
        None => None,
    };
    let details = select_details(
        input.appointment_type,
        input.container_no.as_ref(),
        input.container.or(trip_details),
    )?;
    if let Some(details) = &details {
        vehicle.check_fit(details.size.get(), 0.0)?;
    }
    sqlx::query!(
        "INSERT INTO appointments (
             id, yard_id, org_id, status, created_at, vehicle_id, driver_id, trip_id, plate, appointment_type, container_no,
             container_details, slot_start
         ) VALUES ($1, $2, $3, 'booked', $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (id) DO UPDATE SET
             status = 'booked', vehicle_id = $5, driver_id = $6, trip_id = $7, plate = $8, appointment_type = $9,
             container_no = $10, container_details = $11, slot_start = $12",
        id,
        input.yard_id,
        org_id,
        tx.now,
        input.vehicle_id,
        input.driver_id,
        input.trip_id,
        vehicle.plate,
        input.appointment_type as _,
        input.container_no.as_deref(),
        details as _,
        input.slot_start,
    )
    .execute(&mut **tx)
    .await?;
    // A face score belongs to the driver that it was computed for.
    sqlx::query!("UPDATE gate_scans SET is_used = true WHERE appointment_id = $1", id)
        .execute(&mut **tx)
        .await?;

    let appointment = fetch_appointment(tx, id).await?;
    let params = json!({ "yardName": appointment.yard_name, "slotStart": appointment.slot_start });
    Alert::new("gate_pass_issued", "appointment", id, params)
        .send_to_users(tx, appointment.driver_user_id.as_slice())
        .await?;
    appointment.publish_change(tx);
    Ok(appointment)
}

/// Locks one of the fleet's appointments, unless its truck is at or past the gate.
async fn lock_changeable(tx: &mut Tx, org_id: Uuid, id: Uuid) -> ApiResult<(LockedYard, Appointment)> {
    let (yard, appointment) =
        lock_appointment(tx, id, |appointment| appointment.org_id == Some(org_id)).await?;
    match appointment.status {
        AppointmentStatus::Booked | AppointmentStatus::NoShow | AppointmentStatus::Denied => {
            Ok((yard, appointment))
        }
        _ => Err(appointment.build_status_error()),
    }
}

/// The hours of one day that a yard can still be booked for.
#[utoipa::path(get, path = "/yards/{id}/gate-slots", params(GateSlotQuery), responses((status = OK, body = Page<GateSlot>)))]
pub async fn list_gate_slots(
    State(state): State<AppState>,
    _: Provider,
    Path(yard_id): Path<Uuid>,
    Query(query): Query<GateSlotQuery>,
) -> ApiResult<Json<Page<GateSlot>>> {
    let mut connection = state.pool.acquire().await?;
    let yard =
        sqlx::query!("SELECT opening_hour, closing_hour, slot_capacity FROM yards WHERE id = $1", yard_id)
            .fetch_optional(&mut *connection)
            .await?
            .or_not_found("yard", yard_id)?;
    let hours: Vec<DateTime<Utc>> = (0..24)
        .filter_map(|hour| to_start_of_day(query.date).checked_add_signed(SLOT_LENGTH * hour))
        .filter(|hour| check_slot_time(*hour, (yard.opening_hour, yard.closing_hour), state.now()).is_ok())
        .collect();
    let counts = count_bookings(&mut connection, yard_id, &hours, Uuid::nil()).await?;
    let build_slot = |(slot_start, count): (_, i64)| GateSlot {
        slot_start,
        free_count: (i64::from(yard.slot_capacity) - count).max(0),
    };
    Ok(Json(Page::from_items(hours.into_iter().zip(counts).map(build_slot).collect())))
}

#[utoipa::path(post, path = "/appointments", request_body = AppointmentInput, responses((status = CREATED, body = Appointment)))]
pub async fn create_appointment(
    provider: Provider,
    Mutation(mut tx, input): Mutation<AppointmentInput>,
) -> ApiResult<Created<Appointment>> {
    let (yard, id) = (lock_yard(&mut tx, input.yard_id).await?, Uuid::now_v7());
    check_slot(&mut tx, &yard, id, input.slot_start).await?;
    let appointment = save_appointment(&mut tx, provider.org_id, id, input).await?;
    tx.respond_created(appointment).await
}

/// Reschedules an appointment, or changes its truck or container. Its yard cannot change.
#[utoipa::path(put, path = "/appointments/{id}", request_body = AppointmentInput, responses((status = OK, body = Appointment)))]
pub async fn update_appointment(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<AppointmentInput>,
) -> ApiResult<Json<Appointment>> {
    let (yard, current) = lock_changeable(&mut tx, provider.org_id, id).await?;
    if input.yard_id != yard.id {
        return Err(ApiError::invalid("invalid_value", "yardId", format!("must stay {}", yard.id)));
    }
    if input.slot_start != current.slot_start || current.status != AppointmentStatus::Booked {
        check_slot(&mut tx, &yard, id, input.slot_start).await?;
    }
    // A replaced driver loses the pass.
    current.publish_change(&mut tx);
    let appointment = save_appointment(&mut tx, provider.org_id, id, input).await?;
    tx.respond(appointment).await
}

#[utoipa::path(post, path = "/appointments/{id}/cancel", responses((status = OK, body = Appointment)))]
pub async fn cancel_appointment(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Appointment>> {
    let (yard, appointment) = lock_changeable(&mut tx, provider.org_id, id).await?;
    sqlx::query!("UPDATE appointments SET status = 'cancelled' WHERE id = $1", id).execute(&mut *tx).await?;
    let alert = Alert::new("gate_pass_cancelled", "appointment", id, json!({ "yardName": yard.name }));
    alert.send_to_users(&mut tx, appointment.driver_user_id.as_slice()).await?;
    appointment.publish_change(&mut tx);
    tx.respond(Appointment { status: AppointmentStatus::Cancelled, ..appointment }).await
}

/// Records a truck that came with no appointment. Admitting it needs an override.
#[utoipa::path(post, path = "/yards/{id}/walk-ins", request_body = WalkInInput, responses((status = CREATED, body = Appointment)))]
pub async fn create_walk_in(
    operator: GateOperator,
    Path(yard_id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<WalkInInput>,
) -> ApiResult<Created<Appointment>> {
    lock_own_yard(&mut tx, operator.org_id, yard_id).await?;
    let details = select_details(input.appointment_type, input.container_no.as_ref(), input.container)?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO appointments (
             id, yard_id, status, plate, walk_in_driver_name, appointment_type, container_no, container_details, slot_start, created_at
         ) VALUES ($1, $2, 'arrived', $3, $4, $5, $6, $7, $8, $8)",
        id,
        yard_id,
        input.plate.as_str(),
        input.driver_name.as_str(),
        input.appointment_type as _,
        input.container_no.as_deref(),
        details as _,
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    let appointment = fetch_appointment(&mut tx, id).await?;
    appointment.publish_change(&mut tx);
    tx.respond_created(appointment).await
}
