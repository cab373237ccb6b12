//! Computes the gate's checks from stored scans and typed readings. No score comes from the client.

use crate::domain::container::ContainerNumber;
use crate::domain::gate::{
    AppointmentStatus, AppointmentType, CheckKind, CheckOutcome, GateDirection, ScanType, check_arrival,
    check_face, select_reading,
};
use crate::domain::vehicle::Plate;
use crate::features::appointments::{Appointment, lock_for_gate, mark_arrived};
use crate::features::containers::{Container, find_in_yard};
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::GateOperator;

const SCAN_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const MAX_SCAN_COUNT: usize = 20;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateReadings {
    /// `exit` is for a pickup that leaves with its container.
    #[serde(default)]
    pub direction: GateDirection,
    /// As typed. It takes the place of a plate scan.
    pub plates_read: Option<Plate>,
    /// As typed. It takes the place of a container scan.
    pub container_read: Option<ContainerNumber>,
    /// From `POST /gate-scans`. Of each type, the latest counts.
    #[serde(default)]
    pub scan_ids: Vec<Uuid>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateCheck {
    pub kind: CheckKind,
    pub outcome: CheckOutcome,
    /// The plate or container number that was read.
    pub reading: Option<String>,
    pub is_typed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateChecks {
    pub checks: Vec<GateCheck>,
    pub face_match: Option<f64>,
    /// For a pickup: the container that would leave, if it is in the yard.
    pub pickup_container: Option<Container>,
}

struct Scan {
    id: Uuid,
    appointment_id: Option<Uuid>,
    scan_type: ScanType,
    candidates: Vec<String>,
    face_match: Option<f64>,
    is_used: bool,
    created_at: DateTime<Utc>,
}

impl GateCheck {
    fn new(kind: CheckKind, outcome: CheckOutcome) -> Self {
        Self { kind, outcome, reading: None, is_typed: false }
    }

    fn compare(kind: CheckKind, typed: Option<&str>, scan: Option<&Scan>, expected: Option<&str>) -> Self {
        let scanned = scan.and_then(|scan| select_reading(&scan.candidates, expected));
        let reading = typed.or(scanned.map(String::as_str));
        let outcome = CheckOutcome::from_comparison(reading.map(|reading| Some(reading) == expected));
        Self { kind, outcome, reading: reading.map(str::to_owned), is_typed: typed.is_some() }
    }
}

impl GateChecks {
    pub fn list_failed_kinds(&self) -> Vec<CheckKind> {
        self.checks
            .iter()
            .filter(|check| check.outcome != CheckOutcome::Passed)
            .map(|check| check.kind)
            .collect()
    }

    pub fn find_reading(&self, kind: CheckKind) -> Option<&str> {
        self.checks.iter().find(|check| check.kind == kind)?.reading.as_deref()
    }
}

/// The scans, latest first, once each is known to be usable for the appointment.
async fn lock_scans(tx: &mut Tx, appointment: &Appointment, ids: &[Uuid]) -> ApiResult<Vec<Scan>> {
    check_list_length("scanIds", ids, MAX_SCAN_COUNT)?;
    let scans = sqlx::query_as!(
        Scan,
        "SELECT id, appointment_id, scan_type, candidates, face_match, is_used, created_at
         FROM gate_scans WHERE id = ANY($1) AND org_id = $2 ORDER BY id DESC FOR NO KEY UPDATE",
        ids,
        appointment.yard_org_id,
    )
    .fetch_all(&mut **tx)
    .await?;
    for id in ids {
        let scan = scans.iter().find(|scan| scan.id == *id);
        let scan = scan.ok_or_else(|| {
            ApiError::invalid("scan_unknown", "scanIds", format!("scan {id} is not the org's"))
        })?;
        if scan.is_used || scan.appointment_id.is_some_and(|owner_id| owner_id != appointment.id) {
            return Err(ApiError::invalid(
                "scan_used",
                "scanIds",
                format!("scan {id} belongs to another appointment or passage"),
            ));
        }
        if tx.now - scan.created_at > SCAN_LIFETIME {
            let detail = format!("scan {id} is older than {} minutes", SCAN_LIFETIME.num_minutes());
            return Err(ApiError::invalid("scan_expired", "scanIds", detail));
        }
    }
    Ok(scans)
}

fn check_direction(appointment: &Appointment, direction: GateDirection) -> ApiResult<()> {
    let is_possible = match direction {
        GateDirection::Entry => {
            !matches!(appointment.status, AppointmentStatus::Admitted | AppointmentStatus::Cancelled)
        }
        GateDirection::Exit => {
            appointment.is_inside() && appointment.appointment_type == AppointmentType::Pickup
        }
    };
    if is_possible { Ok(()) } else { Err(appointment.build_status_error()) }
}

pub async fn compute_checks(
    tx: &mut Tx,
    appointment: &Appointment,
    readings: &GateReadings,
) -> ApiResult<GateChecks> {
    check_direction(appointment, readings.direction)?;
    let scans = lock_scans(tx, appointment, &readings.scan_ids).await?;
    let find_scan = |scan_type| scans.iter().find(|scan| scan.scan_type == scan_type);
    let is_entry = readings.direction == GateDirection::Entry;
    let is_pickup = appointment.appointment_type == AppointmentType::Pickup;
    let expected_number = appointment.container_no.as_deref();

    let plate_check = GateCheck::compare(
        CheckKind::Plate,
        readings.plates_read.as_deref(),
        find_scan(ScanType::Plate),
        Some(&appointment.plate),
    );
    let is_carrying = is_entry != is_pickup;
    let mut container_check = is_carrying.then(|| {
        GateCheck::compare(
            CheckKind::Container,
            readings.container_read.as_deref(),
            find_scan(ScanType::Container),
            expected_number,
        )
    });
    let number = container_check.as_ref().and_then(|check| check.reading.as_deref()).or(expected_number);
    let pickup_container = match number.filter(|_| is_pickup) {
        Some(number) => find_in_yard(tx, appointment.yard_id, number).await?,
        None => None,
    };
    // An appointment that names no container is for any empty one.
    if let (None, Some(check), Some(container)) = (expected_number, &mut container_check, &pickup_container) {
        check.outcome = CheckOutcome::from_comparison(Some(!container.is_laden));
    }

    let mut checks: Vec<GateCheck> = [Some(plate_check), container_check].into_iter().flatten().collect();
    let face_match = find_scan(ScanType::Face).and_then(|scan| scan.face_match).filter(|_| is_entry);
    if is_entry {
        let is_standing = appointment.org_id.is_some()
            && matches!(appointment.status, AppointmentStatus::Booked | AppointmentStatus::Arrived);
        checks.extend([
            GateCheck::new(CheckKind::Face, check_face(face_match)),
            GateCheck::new(CheckKind::Arrival, check_arrival(appointment.slot_start, tx.now)),
            GateCheck::new(CheckKind::Appointment, CheckOutcome::from_comparison(Some(is_standing))),
        ]);
    }
    Ok(GateChecks { checks, face_match, pickup_container })
}

/// What a decision with these readings would find. A reading of the right plate marks the truck `arrived`.
#[utoipa::path(post, path = "/appointments/{id}/gate-checks", request_body = GateReadings, responses((status = OK, body = GateChecks)))]
pub async fn run_gate_checks(
    operator: GateOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, readings): Mutation<GateReadings>,
) -> ApiResult<Json<GateChecks>> {
    let (_, appointment) = lock_for_gate(&mut tx, operator.org_id, id).await?;
    let checks = compute_checks(&mut tx, &appointment, &readings).await?;
    let failed_kinds = checks.list_failed_kinds();
    if !failed_kinds.contains(&CheckKind::Plate) && !failed_kinds.contains(&CheckKind::Arrival) {
        mark_arrived(&mut tx, &appointment).await?;
    }
    tx.respond(checks).await
}
