//! Reads the gate's photos. A decision names its scans, so every reading and score is the server's own.

use crate::domain::gate::ScanType;
use crate::features::appointments::{Appointment, fetch_appointment, find_by_plates};
use crate::features::drivers::find_enrolled_face;
use crate::features::uploads::{
    UploadUrl, attach_uploads, decode_photo, delete_unshared_upload, read_own_upload, read_upload,
};
use crate::http::idempotency::{DeferredMutation, MutationRejection};
use crate::http::prelude::*;
use crate::http::roles::GateOperator;
use crate::providers::recognition::{RecognitionError, Recognizer};

const FACE_PHOTO_LIFETIME: TimeDelta = TimeDelta::days(90);
const PURGE_BATCH_SIZE: i64 = 5_000;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateScanInput {
    scan_type: ScanType,
    photo_url: UploadUrl,
    /// Required for a face, which is compared with the enrolled photo of the appointment's driver.
    appointment_id: Option<Uuid>,
}

/// Why a scan has no result.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ScanIssue {
    Unreadable,
    NoFace,
    SeveralFaces,
    FaceUnclear,
    NotEnrolled,
    /// The server lacks the model, so another photo cannot help.
    Unavailable,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateScan {
    id: Uuid,
    /// Valid plates or container numbers, best first.
    candidates: Vec<String>,
    face_match: Option<f64>,
    issue: Option<ScanIssue>,
    /// For a plate scanned with no `appointmentId`: the appointments that it matches, likeliest first.
    appointments: Vec<Appointment>,
}

impl GateScan {
    fn from_issue(issue: ScanIssue) -> Self {
        Self { issue: Some(issue), ..Self::default() }
    }

    fn from_candidates(candidates: Vec<String>) -> Self {
        Self { issue: candidates.is_empty().then_some(ScanIssue::Unreadable), candidates, ..Self::default() }
    }
}

fn recognize_photo(
    recognizer: &dyn Recognizer,
    scan_type: ScanType,
    content: &[u8],
    enrolled: Option<&[u8]>,
) -> ApiResult<GateScan> {
    let photo = decode_photo(content, "photoUrl")?;
    let result = match (scan_type, enrolled) {
        (ScanType::Plate, _) => recognizer.read_plates(&photo).map(GateScan::from_candidates),
        (ScanType::Container, _) => recognizer.read_container_numbers(&photo).map(GateScan::from_candidates),
        (ScanType::Face, None) => Ok(GateScan::from_issue(ScanIssue::NotEnrolled)),
        (ScanType::Face, Some(enrolled)) => recognizer
            .compare_faces(&decode_photo(enrolled, "facePhotoUrl")?, &photo)
            .map(|score| GateScan { face_match: Some(score), ..GateScan::default() }),
    };
    result.or_else(|error| {
        Ok(GateScan::from_issue(match error {
            RecognitionError::ModelAbsent => ScanIssue::Unavailable,
            RecognitionError::NoFace => ScanIssue::NoFace,
            RecognitionError::SeveralFaces => ScanIssue::SeveralFaces,
            RecognitionError::FaceUnclear => ScanIssue::FaceUnclear,
            RecognitionError::Internal(error) => return Err(error.into()),
        }))
    })
}

/// Checks that the appointment is at one of the org's yards, and finds its driver's photo for a face scan.
async fn find_reference_photo(
    state: &AppState,
    org_id: Uuid,
    input: &GateScanInput,
) -> ApiResult<Option<UploadUrl>> {
    let is_face = input.scan_type == ScanType::Face;
    let Some(id) = input.appointment_id else {
        return if is_face {
            Err(ApiError::invalid("required", "appointmentId", "a face scan needs it"))
        } else {
            Ok(None)
        };
    };
    let mut connection = state.pool.acquire().await?;
    let appointment = Some(fetch_appointment(&mut connection, id).await?)
        .filter(|appointment| appointment.yard_org_id == org_id);
    match appointment.or_not_found("appointment", id)?.driver_id {
        Some(driver_id) if is_face => find_enrolled_face(&mut connection, driver_id).await,
        _ => Ok(None),
    }
}

#[utoipa::path(post, path = "/gate-scans", request_body = GateScanInput, responses((status = CREATED, body = GateScan)))]
pub async fn create_gate_scan(
    State(state): State<AppState>,
    operator: GateOperator,
    mutation: DeferredMutation<GateScanInput>,
) -> Result<Created<GateScan>, MutationRejection> {
    let input = &mutation.input;
    let enrolled = match find_reference_photo(&state, operator.org_id, input).await? {
        Some(url) => Some(read_upload(&state, url.to_id()).await?),
        None => None,
    };
    let content = read_own_upload(&state, &operator.principal, "photoUrl", &input.photo_url).await?;
    let (recognizer, scan_type) = (state.providers.recognizer.clone(), input.scan_type);
    let result = state
        .run_blocking(move || recognize_photo(&*recognizer, scan_type, &content, enrolled.as_deref()))
        .await??;
    let mut scan = GateScan { id: Uuid::now_v7(), ..result };

    let Mutation(mut tx, input) = mutation.begin(&state).await?;
    attach_uploads(&mut tx, &operator.principal, "photoUrl", [&input.photo_url], &[operator.org_id]).await?;
    sqlx::query!(
        "INSERT INTO gate_scans (id, org_id, appointment_id, scan_type, upload_id, candidates, face_match, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        scan.id,
        operator.org_id,
        input.appointment_id,
        scan_type as _,
        input.photo_url.to_id(),
        &scan.candidates,
        scan.face_match,
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    if scan_type == ScanType::Plate && input.appointment_id.is_none() {
        scan.appointments = find_by_plates(&mut tx, operator.org_id, &scan.candidates, state.now()).await?;
    }
    Ok(tx.respond_created(scan).await?)
}

/// Deletes the face photos of old scans. Their scores stay in the gate log.
pub async fn purge_face_photos(state: AppState) -> ApiResult<()> {
    let scans = sqlx::query!(
        r#"SELECT id, org_id, upload_id AS "upload_id!" FROM gate_scans old
           WHERE scan_type = 'face' AND upload_id IS NOT NULL AND created_at < $1
             AND NOT EXISTS(SELECT FROM gate_scans WHERE upload_id = old.upload_id AND created_at >= $1)
           LIMIT $2"#,
        state.now() - FACE_PHOTO_LIFETIME,
        PURGE_BATCH_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;
    for scan in scans {
        delete_unshared_upload(&state, scan.upload_id, &[scan.org_id]).await?;
        sqlx::query!("UPDATE gate_scans SET upload_id = NULL WHERE id = $1", scan.id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}
