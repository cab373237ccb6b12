//! Letting trucks in and out.

use serde_json::json;
use sqlx::types::Json as SqlJson;

use super::checks::{GateChecks, GateReadings, compute_checks};
use super::log::{GateEvent, fetch_event};
use crate::domain::container::ContainerNumber;
use crate::domain::gate::{CheckKind, GateDecision, GateDirection};
use crate::domain::text::{LongText, ShortText};
use crate::domain::trip::TripEventKind;
use crate::domain::vehicle::Plate;
use crate::domain::yard::Examination;
use crate::features::appointments::{Appointment, fetch_appointment, lock_for_gate};
use crate::features::containers::{GateMove, record_gate_in, record_gate_out};
use crate::features::notifications::Alert;
use crate::features::trips::{NewEvent, lock_trip, record_event};
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::features::yards::LockedYard;
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::GateOperator;

const MAX_PHOTO_COUNT: usize = 6;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateEventInput {
    decision: GateDecision,
    /// `exit` is for a pickup that leaves with its container.
    #[serde(default)]
    direction: GateDirection,
    /// As typed. It takes the place of a plate scan.
    plates_read: Option<Plate>,
    /// As typed. It takes the place of a container scan.
    container_read: Option<ContainerNumber>,
    #[serde(default)]
    scan_ids: Vec<Uuid>,
    /// Required to allow a truck when a check has not passed.
    override_reason: Option<LongText>,
    deny_reason: Option<LongText>,
    seal_no: Option<ShortText>,
    damage_note: Option<LongText>,
    /// Up to 6 photos of the seal and any damage.
    #[serde(default)]
    photo_urls: Vec<UploadUrl>,
}

/// A truck that the operator has allowed through.
struct Passage<'a> {
    yard: &'a LockedYard,
    appointment: &'a Appointment,
    checks: &'a GateChecks,
    actor: &'a Principal,
    seal_no: Option<&'a str>,
}

impl Passage<'_> {
    fn build_gate_move(&self) -> GateMove<'_> {
        let plate = self.checks.find_reading(CheckKind::Plate).unwrap_or(&self.appointment.plate);
        GateMove { actor: self.actor, plate: Some(plate), seal_no: self.seal_no }
    }

    /// A drop opens a visit for the container that was read, which an override may have let differ from the booked one.
    async fn record_entry(&self, tx: &mut Tx) -> ApiResult<()> {
        let number =
            self.checks.find_reading(CheckKind::Container).or(self.appointment.container_no.as_deref());
        let mut container_id = None;
        if let (Some(details), Some(number)) = (&self.appointment.container, number) {
            let container =
                record_gate_in(tx, self.yard, number, details, Examination::None, self.build_gate_move())
                    .await?;
            container_id = Some(container.id);
        }
        sqlx::query!(
            "UPDATE appointments SET status = 'admitted', admitted_at = $2, container_id = $3, container_no = $4 WHERE id = $1",
            self.appointment.id,
            tx.now,
            container_id,
            number,
        )
        .execute(&mut **tx)
        .await?;
        add_to_trip(tx, self.appointment, self.actor, TripEventKind::GateIn).await
    }

    async fn record_exit(&self, tx: &mut Tx) -> ApiResult<()> {
        let container = self.checks.pickup_container.as_ref().ok_or_else(|| {
            ApiError::conflict(
                "container_not_in_yard",
                "neither the reading nor the appointment names a container in the yard",
            )
        })?;
        record_gate_out(tx, self.yard, container, self.build_gate_move()).await?;
        sqlx::query!(
            "UPDATE appointments SET container_id = $2, container_no = $3 WHERE id = $1",
            self.appointment.id,
            container.id,
            container.number,
        )
        .execute(&mut **tx)
        .await?;
        mark_departed(tx, self.appointment, self.actor).await
    }
}

async fn add_to_trip(
    tx: &mut Tx,
    appointment: &Appointment,
    actor: &Principal,
    kind: TripEventKind,
) -> ApiResult<()> {
    if let Some(trip_id) = appointment.trip_id {
        let trip = lock_trip(tx, trip_id).await?;
        let event = NewEvent::new(kind, actor, tx.now).with_note(Some(&appointment.yard_name));
        record_event(tx, &trip, event).await?;
    }
    Ok(())
}

async fn mark_departed(tx: &mut Tx, appointment: &Appointment, actor: &Principal) -> ApiResult<()> {
    sqlx::query!("UPDATE appointments SET departed_at = $2 WHERE id = $1", appointment.id, tx.now)
        .execute(&mut **tx)
        .await?;
    add_to_trip(tx, appointment, actor, TripEventKind::GateOut).await
}

/// A denied exit leaves the truck `admitted`, since it is still in the yard.
async fn record_denial(tx: &mut Tx, appointment: &Appointment) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE appointments SET status = 'denied' WHERE id = $1 AND status <> 'admitted'",
        appointment.id
    )
    .execute(&mut **tx)
    .await?;
    let params = json!({ "reference": appointment.reference, "yardName": appointment.yard_name });
    appointment.alert_fleet(tx, Alert::new("gate_denied", "appointment", appointment.id, params)).await
}

/// Allows or denies a truck. Allowing a drop in opens its yard visit, and allowing a pickup out closes one.
#[utoipa::path(post, path = "/appointments/{id}/gate-events", request_body = GateEventInput, responses((status = CREATED, body = GateEvent)))]
pub async fn create_gate_event(
    operator: GateOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<GateEventInput>,
) -> ApiResult<Created<GateEvent>> {
    check_list_length("photoUrls", &input.photo_urls, MAX_PHOTO_COUNT)?;
    let (yard, appointment) = lock_for_gate(&mut tx, operator.org_id, id).await?;
    let GateEventInput { decision, direction, plates_read, container_read, scan_ids, .. } = input;
    let readings = GateReadings { direction, plates_read, container_read, scan_ids };
    let checks = compute_checks(&mut tx, &appointment, &readings).await?;
    let failed_kinds = checks.list_failed_kinds();
    let is_allowed = decision == GateDecision::Allow;
    let is_override = is_allowed && !failed_kinds.is_empty();
    let reason = if is_allowed { input.override_reason.filter(|_| is_override) } else { input.deny_reason };
    if is_override && reason.is_none() {
        let detail = format!("checks {failed_kinds:?} have not passed");
        return Err(ApiError::invalid("override_reason_required", "overrideReason", detail));
    }

    let actor = &operator.principal;
    let passage = Passage {
        yard: &yard,
        appointment: &appointment,
        checks: &checks,
        actor,
        seal_no: input.seal_no.as_deref(),
    };
    match (decision, direction) {
        (GateDecision::Allow, GateDirection::Entry) => passage.record_entry(&mut tx).await?,
        (GateDecision::Allow, GateDirection::Exit) => passage.record_exit(&mut tx).await?,
        (GateDecision::Deny, _) => record_denial(&mut tx, &appointment).await?,
    }
    attach_uploads(&mut tx, actor, "photoUrls", &input.photo_urls, &appointment.list_audience()).await?;
    let event_id = Uuid::now_v7();
    sqlx::query!(
        "WITH claimed AS (UPDATE gate_scans SET appointment_id = $2, is_used = $5 = 'allow'::gate_decision WHERE id = ANY($17))
         INSERT INTO gate_events (
             id, appointment_id, yard_id, direction, decision, checks, is_override, reason, plates_read, container_read,
             face_match, seal_no, damage_note, photo_urls, operator_id, occurred_at
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)",
        event_id,
        id,
        yard.id,
        direction as _,
        decision as _,
        SqlJson(&checks.checks) as _,
        is_override,
        reason.as_deref(),
        checks.find_reading(CheckKind::Plate),
        checks.find_reading(CheckKind::Container),
        checks.face_match,
        input.seal_no.as_deref(),
        input.damage_note.as_deref(),
        &input.photo_urls.iter().map(ToString::to_string).collect::<Vec<_>>(),
        actor.user_id,
        tx.now,
        &readings.scan_ids,
    )
    .execute(&mut *tx)
    .await?;
    appointment.publish_change(&mut tx);
    let event = fetch_event(&mut tx, event_id).await?;
    tx.respond_created(event).await
}

/// Records that an admitted truck has left with no container, which ends its turnaround time.
#[utoipa::path(post, path = "/appointments/{id}/departure", responses((status = OK, body = Appointment)))]
pub async fn record_departure(
    operator: GateOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Appointment>> {
    let (_, appointment) = lock_for_gate(&mut tx, operator.org_id, id).await?;
    if !appointment.is_inside() {
        return Err(appointment.build_status_error());
    }
    mark_departed(&mut tx, &appointment, &operator.principal).await?;
    appointment.publish_change(&mut tx);
    let appointment = fetch_appointment(&mut tx, id).await?;
    tx.respond(appointment).await
}
