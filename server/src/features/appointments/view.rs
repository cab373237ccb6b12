//! Reading an appointment, and who may.

use serde_json::json;
use sqlx::types::Json as SqlJson;

use crate::domain::account::{PROVIDER_ROLES, Role};
use crate::domain::city::City;
use crate::domain::gate::{AppointmentStatus, AppointmentType};
use crate::features::containers::ContainerDetails;
use crate::features::notifications::Alert;
use crate::features::yards::{LockedYard, lock_yard};
use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Appointment {
    pub id: Uuid,
    pub reference: String,
    pub status: AppointmentStatus,
    pub appointment_type: AppointmentType,
    pub slot_start: DateTime<Utc>,
    pub yard_id: Uuid,
    pub yard_name: String,
    pub yard_city: City,
    pub yard_org_id: Uuid,
    /// The fleet. A walk-in has none, and no `vehicleId` or `driverId`.
    pub org_id: Option<Uuid>,
    pub org_name: Option<String>,
    pub trip_id: Option<Uuid>,
    pub vehicle_id: Option<Uuid>,
    pub plate: String,
    pub driver_id: Option<Uuid>,
    pub driver_name: String,
    #[serde(skip)]
    pub driver_user_id: Option<Uuid>,
    pub is_face_enrolled: bool,
    /// Absent for a pickup of any empty container, until its gate-out.
    pub container_no: Option<String>,
    /// What a drop brings.
    #[schema(value_type = Option<ContainerDetails>)]
    pub container: Option<SqlJson<ContainerDetails>>,
    /// The yard visit that its gate-in opened or its gate-out closed. It has an interchange receipt once this is set.
    pub container_id: Option<Uuid>,
    pub admitted_at: Option<DateTime<Utc>>,
    pub departed_at: Option<DateTime<Utc>>,
}

/// In the order of `ids`. The caller has checked access.
pub async fn fetch_appointments(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Appointment>> {
    sqlx::query_as!(
        Appointment,
        r#"SELECT a.id, reference, status, appointment_type, slot_start, yard_id, yards.name AS yard_name, city_id AS yard_city,
                  yards.org_id AS yard_org_id, a.org_id, (SELECT name FROM orgs WHERE id = a.org_id) AS org_name, trip_id,
                  vehicle_id, plate, driver_id, coalesce(drivers.name, walk_in_driver_name, '') AS "driver_name!",
                  CASE WHEN drivers.archived_at IS NULL THEN drivers.user_id END AS driver_user_id,
                  face_photo_url IS NOT NULL AS "is_face_enrolled!", container_no,
                  container_details AS "container: SqlJson<ContainerDetails>", container_id, admitted_at, departed_at
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position) JOIN appointments a USING (id)
           JOIN yards ON yards.id = yard_id LEFT JOIN drivers ON drivers.id = driver_id
           ORDER BY position"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// The caller has checked access.
pub async fn fetch_appointment(connection: &mut PgConnection, id: Uuid) -> ApiResult<Appointment> {
    fetch_appointments(connection, &[id]).await?.pop().or_not_found("appointment", id)
}

/// An appointment of the caller's yard or fleet, or one that the caller drives.
pub async fn fetch_visible_appointment(
    connection: &mut PgConnection,
    principal: &Principal,
    id: Uuid,
) -> ApiResult<Appointment> {
    let appointment = fetch_appointment(connection, id).await?;
    let is_visible = principal.get_org_id_with(&[Role::YardOperator, Role::GateOperator])
        == Some(appointment.yard_org_id)
        || principal.get_org_id_with(PROVIDER_ROLES).is_some_and(|org_id| Some(org_id) == appointment.org_id)
        || appointment.driver_user_id == Some(principal.user_id);
    is_visible.then_some(appointment).or_not_found("appointment", id)
}

/// Locks the appointment and its yard, if `is_own` accepts it.
pub async fn lock_appointment(
    tx: &mut Tx,
    id: Uuid,
    is_own: impl Fn(&Appointment) -> bool,
) -> ApiResult<(LockedYard, Appointment)> {
    let yard_id =
        Some(fetch_appointment(tx, id).await?).filter(is_own).or_not_found("appointment", id)?.yard_id;
    let yard = lock_yard(tx, yard_id).await?;
    sqlx::query!("SELECT id FROM appointments WHERE id = $1 FOR NO KEY UPDATE", id)
        .fetch_one(&mut **tx)
        .await?;
    Ok((yard, fetch_appointment(tx, id).await?))
}

/// Locks an appointment at one of the org's yards.
pub async fn lock_for_gate(tx: &mut Tx, yard_org_id: Uuid, id: Uuid) -> ApiResult<(LockedYard, Appointment)> {
    lock_appointment(tx, id, |appointment| appointment.yard_org_id == yard_org_id).await
}

impl Appointment {
    pub fn is_inside(&self) -> bool {
        self.status == AppointmentStatus::Admitted && self.departed_at.is_none()
    }

    /// The yard's org, the fleet and the driver.
    pub fn list_audience(&self) -> Vec<Uuid> {
        [Some(self.yard_org_id), self.org_id, self.driver_user_id].into_iter().flatten().collect()
    }

    pub fn publish_change(&self, tx: &mut Tx) {
        tx.publish(&self.list_audience(), "appointment.changed", json!({ "appointmentId": self.id }));
    }

    pub async fn alert_fleet(&self, tx: &mut Tx, alert: Alert) -> sqlx::Result<()> {
        match self.org_id {
            Some(org_id) => alert.send_to_org(tx, org_id, PROVIDER_ROLES).await,
            None => Ok(()),
        }
    }

    pub fn build_status_error(&self) -> ApiError {
        ApiError::conflict(
            "appointment_status_conflict",
            format!("appointment {} has status {:?}", self.id, self.status),
        )
    }
}

#[utoipa::path(get, path = "/appointments/{id}", responses((status = OK, body = Appointment)))]
pub async fn get_appointment(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Appointment>> {
    fetch_visible_appointment(&mut *state.pool.acquire().await?, &principal, id).await.map(Json)
}
