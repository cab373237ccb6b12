//! The one photo of a driver with which gates compare the driver's face.

use super::find_driver;
use crate::domain::account::Role;
use crate::features::uploads::{
    UploadUrl, attach_uploads, decode_photo, delete_unshared_upload, read_own_upload, share_uploads,
};
use crate::http::prelude::*;
use crate::http::roles::{Provider, build_role_error};
use crate::jobs::Job;
use crate::providers::recognition::RecognitionError;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FaceInput {
    photo_url: UploadUrl,
    /// The driver's consent. It must be true.
    has_consent: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EnrolledFace {
    photo_url: Option<String>,
}

/// Deletes a photo that was replaced or withdrawn, unless another driver record still has it.
#[derive(Serialize, Deserialize)]
pub struct DeleteFacePhoto {
    url: UploadUrl,
    /// The driver and the driver's fleets.
    owner_ids: Vec<Uuid>,
}

impl Job for DeleteFacePhoto {
    const KIND: &'static str = "delete_face_photo";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let holder =
            sqlx::query!("SELECT id FROM drivers WHERE face_photo_url = $1 LIMIT 1", self.url.as_str());
        match holder.fetch_optional(&state.pool).await? {
            Some(_) => Ok(()),
            None => delete_unshared_upload(state, self.url.to_id(), &self.owner_ids).await,
        }
    }
}

pub async fn find_enrolled_face(
    connection: &mut PgConnection,
    driver_id: Uuid,
) -> ApiResult<Option<UploadUrl>> {
    let url = sqlx::query_scalar!("SELECT face_photo_url FROM drivers WHERE id = $1", driver_id)
        .fetch_one(connection)
        .await?;
    url.map(|url| url.parse()).transpose().for_field("facePhotoUrl")
}

/// Refuses a photo without exactly one clear face. A server with no face models takes any image.
pub async fn check_face_photo(
    state: &AppState,
    principal: &Principal,
    field: &'static str,
    url: &UploadUrl,
) -> ApiResult<()> {
    let content = read_own_upload(state, principal, field, url).await?;
    let recognizer = state.providers.recognizer.clone();
    let check_content = move || match recognizer.check_face(&decode_photo(&content, field)?) {
        Ok(()) | Err(RecognitionError::ModelAbsent) => Ok(()),
        Err(error @ RecognitionError::NoFace) => Err(ApiError::invalid("no_face", field, error)),
        Err(error @ RecognitionError::SeveralFaces) => Err(ApiError::invalid("several_faces", field, error)),
        Err(error @ RecognitionError::FaceUnclear) => Err(ApiError::invalid("face_unclear", field, error)),
        Err(RecognitionError::Internal(error)) => Err(error.into()),
    };
    state.run_blocking(check_content).await?
}

/// Sets or clears the photo of these driver records, and returns their orgs and users.
pub async fn replace_face(tx: &mut Tx, driver_ids: &[Uuid], url: Option<&UploadUrl>) -> ApiResult<Vec<Uuid>> {
    let rows = sqlx::query!(
        "UPDATE drivers SET face_photo_url = $2, face_consent_at = $3 FROM drivers previous
         WHERE drivers.id = ANY($1) AND previous.id = drivers.id
         RETURNING drivers.org_id, drivers.user_id, previous.face_photo_url AS previous_url,
             ARRAY(SELECT org_id FROM drivers other WHERE other.user_id = drivers.user_id) AS fleet_ids",
        driver_ids,
        url.map(UploadUrl::as_str),
        url.map(|_| tx.now),
    )
    .fetch_all(&mut **tx)
    .await?;
    for row in &rows {
        if let Some(url) = row.previous_url.as_ref().and_then(|url| url.parse().ok()) {
            let owner_ids =
                row.fleet_ids.iter().flatten().copied().chain([row.org_id]).chain(row.user_id).collect();
            tx.enqueue(DeleteFacePhoto { url, owner_ids }).await?;
        }
    }
    let audience: Vec<Uuid> = rows.iter().flat_map(|row| [Some(row.org_id), row.user_id]).flatten().collect();
    tx.publish(&audience, "driver.face_changed", Empty {});
    Ok(audience)
}

/// Enrols `input`, or with `None` withdraws the consent and the photo.
async fn save_face(
    state: &AppState,
    principal: &Principal,
    driver_ids: &[Uuid],
    input: Option<FaceInput>,
) -> ApiResult<Json<EnrolledFace>> {
    if let Some(input) = &input {
        if !input.has_consent {
            return Err(ApiError::invalid("face_consent_required", "hasConsent", "must be true"));
        }
        check_face_photo(state, principal, "photoUrl", &input.photo_url).await?;
    }
    let url = input.map(|input| input.photo_url);
    let mut tx = state.begin().await?;
    let viewer_ids = replace_face(&mut tx, driver_ids, url.as_ref()).await?;
    attach_uploads(&mut tx, principal, "photoUrl", &url, &viewer_ids).await?;
    tx.respond(EnrolledFace { photo_url: url.map(|url| url.to_string()) }).await
}

async fn save_fleet_face(
    state: &AppState,
    provider: &Provider,
    id: Uuid,
    input: Option<FaceInput>,
) -> ApiResult<Json<EnrolledFace>> {
    find_driver(&mut *state.pool.acquire().await?, provider.org_id, id).await?.or_not_found("driver", id)?;
    save_face(state, &provider.principal, &[id], input).await
}

async fn save_own_face(
    state: &AppState,
    principal: &Principal,
    input: Option<FaceInput>,
) -> ApiResult<Json<EnrolledFace>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM drivers WHERE user_id = $1 AND archived_at IS NULL",
        principal.user_id
    )
    .fetch_all(&state.pool)
    .await?;
    if ids.is_empty() {
        return Err(build_role_error(&[Role::Driver]));
    }
    save_face(state, principal, &ids, input).await
}

#[utoipa::path(put, path = "/drivers/{id}/face", request_body = FaceInput, responses((status = OK, body = EnrolledFace)))]
pub async fn enrol_driver_face(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
    JsonBody(input): JsonBody<FaceInput>,
) -> ApiResult<Json<EnrolledFace>> {
    save_fleet_face(&state, &provider, id, Some(input)).await
}

#[utoipa::path(delete, path = "/drivers/{id}/face", responses((status = OK, body = EnrolledFace)))]
pub async fn remove_driver_face(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<EnrolledFace>> {
    save_fleet_face(&state, &provider, id, None).await
}

/// The photo that the caller or one of the caller's fleets enrolled last.
#[utoipa::path(get, path = "/me/face", responses((status = OK, body = EnrolledFace)))]
pub async fn get_own_face(
    State(state): State<AppState>,
    principal: Principal,
) -> ApiResult<Json<EnrolledFace>> {
    let mut tx = state.begin().await?;
    let photo_url = sqlx::query_scalar!(
        "SELECT face_photo_url FROM drivers WHERE user_id = $1 AND archived_at IS NULL ORDER BY face_consent_at DESC NULLS LAST LIMIT 1",
        principal.user_id
    )
    .fetch_optional(&mut *tx)
    .await?
    .flatten();
    // A fleet may have enrolled it before the driver accepted the invitation.
    if let Some(url) = photo_url.as_ref().and_then(|url| url.parse::<UploadUrl>().ok()) {
        share_uploads(&mut tx, &[url.to_id()], &[principal.user_id]).await?;
    }
    tx.respond(EnrolledFace { photo_url }).await
}

/// Enrols the caller's face with every fleet that the caller drives for.
#[utoipa::path(put, path = "/me/face", request_body = FaceInput, responses((status = OK, body = EnrolledFace)))]
pub async fn enrol_own_face(
    State(state): State<AppState>,
    principal: Principal,
    JsonBody(input): JsonBody<FaceInput>,
) -> ApiResult<Json<EnrolledFace>> {
    save_own_face(&state, &principal, Some(input)).await
}

#[utoipa::path(delete, path = "/me/face", responses((status = OK, body = EnrolledFace)))]
pub async fn remove_own_face(
    State(state): State<AppState>,
    principal: Principal,
) -> ApiResult<Json<EnrolledFace>> {
    save_own_face(&state, &principal, None).await
}
