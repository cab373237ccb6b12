//! Private files. One opens for its uploader, and for the viewers that a record adds by attaching it.

mod content;
mod photos;
mod retention;

use aws_lc_rs::digest;
use axum::body::Bytes;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use object_store::ObjectStoreExt;
use utoipa_axum::router::UtoipaMethodRouterExt;
use utoipa_axum::routes;

pub use self::photos::{decode_photo, delete_unshared_upload, read_own_upload};
pub use self::retention::delete_file;
use crate::domain::account::Role;
use crate::domain::value::{InvalidValue, string_value};
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::jobs::scheduler::EVERY_HOUR;
use crate::registry::Registry;

const MAX_UPLOAD_BYTES: usize = 10 * 1024 * 1024;
pub const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;
const UPLOADS_PER_HOUR: i32 = 2000;
const URL_PREFIX: &str = "/uploads/";

pub fn register(registry: &mut Registry) {
    let body_limit = DefaultBodyLimit::max(MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES);
    registry.add_routes("uploads", [routes!(create_upload).layer(body_limit), routes!(download_upload)]);
    registry.add_sweep("delete_unattached_uploads", EVERY_HOUR, retention::delete_unattached_uploads);
}

string_value!(
    /// A URL from `POST /uploads`, relative to the server.
    UploadUrl,
    |input| match input.strip_prefix(URL_PREFIX).and_then(|id| id.parse::<Uuid>().ok()) {
        Some(id) => Ok(format!("{URL_PREFIX}{id}")),
        None => Err(InvalidValue::new("upload_unknown", format!("{input:?} is not a URL from POST /uploads"))),
    }
);

impl UploadUrl {
    pub fn to_id(&self) -> Uuid {
        self[URL_PREFIX.len()..].parse().expect("the id was parsed with the URL")
    }
}

#[derive(ToSchema)]
pub struct FileForm {
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
struct Upload {
    url: String,
}

/// Stores a JPEG, PNG, WebP or PDF of at most 10 MiB and 40 megapixels. Images lose their metadata.
/// Sending the same content again returns the same URL.
#[utoipa::path(post, path = "/uploads", request_body(content = FileForm, content_type = "multipart/form-data"), responses((status = CREATED, body = Upload)))]
async fn create_upload(
    State(state): State<AppState>,
    principal: Principal,
    headers: HeaderMap,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Created<Upload>> {
    let bytes = read_file_field(&headers, multipart, MAX_UPLOAD_BYTES).await?;
    enforce_rate_limit(
        &state,
        &format!("upload:{}", principal.user_id),
        UPLOADS_PER_HOUR,
        TimeDelta::hours(1),
    )
    .await?;
    let content_hash = digest::digest(&digest::SHA256, &bytes);
    let content = state.run_blocking(move || content::sanitize_content(&bytes)).await??;

    let id = sqlx::query_scalar!(
        "INSERT INTO uploads (id, user_id, org_id, content_type, content_hash, created_at) VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (user_id, content_hash) DO UPDATE SET created_at = $6 RETURNING id",
        Uuid::now_v7(),
        principal.user_id,
        principal.org_id,
        content.content_type,
        content_hash.as_ref(),
        state.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    state
        .providers
        .files
        .put(&build_object_path(id), content.bytes.into())
        .await
        .map_err(anyhow::Error::from)?;
    Ok(Created(Upload { url: format!("{URL_PREFIX}{id}") }))
}

/// Reads the multipart field `file`. A declared length past `max_bytes` is refused before any is read.
pub async fn read_file_field(
    headers: &HeaderMap,
    multipart: Result<Multipart, MultipartRejection>,
    max_bytes: usize,
) -> ApiResult<Bytes> {
    let size_error = || {
        ApiError::new("too_large", StatusCode::PAYLOAD_TOO_LARGE, format!("file exceeds {max_bytes} bytes"))
    };
    let declared_length =
        headers.get(header::CONTENT_LENGTH).and_then(|value| value.to_str().ok()?.parse::<usize>().ok());
    if declared_length.is_some_and(|length| length > max_bytes + MULTIPART_OVERHEAD_BYTES) {
        return Err(size_error());
    }
    let convert_error = |error: MultipartError| ApiError::from_rejection(error.status(), error.body_text());
    let mut multipart =
        multipart.map_err(|error| ApiError::from_rejection(error.status(), error.body_text()))?;
    while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
        if field.name() == Some("file") {
            let bytes = field.bytes().await.map_err(convert_error)?;
            return if bytes.len() > max_bytes { Err(size_error()) } else { Ok(bytes) };
        }
    }
    Err(ApiError::invalid("required", "file", "multipart field is missing"))
}

#[utoipa::path(get, path = "/uploads/{id}", responses((status = OK, description = "The file")))]
async fn download_upload(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let content_type = sqlx::query_scalar!(
        "SELECT content_type FROM uploads
         WHERE id = $1 AND (user_id = $2 OR viewer_ids && ARRAY[$2, $3::uuid] OR ($4 AND attached_at IS NOT NULL))",
        id,
        principal.user_id,
        principal.org_id,
        principal.has_any_role(&[Role::Admin]),
    )
    .fetch_optional(&state.pool)
    .await?
    .or_not_found("upload", id)?;
    let headers = [
        (header::CONTENT_TYPE, content_type.as_str()),
        (header::CACHE_CONTROL, "private, max-age=86400"),
        (header::VARY, "authorization"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, read_upload(&state, id).await?).into_response())
}

/// The content of an upload. The caller has checked access.
pub async fn read_upload(state: &AppState, id: Uuid) -> anyhow::Result<Bytes> {
    Ok(state.providers.files.get(&build_object_path(id)).await?.bytes().await?)
}

fn build_object_path(id: Uuid) -> object_store::path::Path {
    format!("uploads/{id}").into()
}

/// Checks that `urls` belong to the caller or the caller's org, and opens them to `viewer_ids` (users or orgs).
pub async fn attach_uploads(
    tx: &mut Tx,
    principal: &Principal,
    field: &str,
    urls: impl IntoIterator<Item = &UploadUrl>,
    viewer_ids: &[Uuid],
) -> ApiResult<()> {
    let ids: Vec<Uuid> = urls.into_iter().map(UploadUrl::to_id).collect();
    let owned_ids = sqlx::query_scalar!(
        "SELECT id FROM uploads WHERE id = ANY($1) AND (user_id = $2 OR org_id = $3)",
        &ids,
        principal.user_id,
        principal.org_id,
    )
    .fetch_all(&mut **tx)
    .await?;
    if let Some(id) = ids.iter().find(|id| !owned_ids.contains(id)) {
        return Err(ApiError::invalid("upload_unknown", field, format!("upload {id} is not the caller's")));
    }
    Ok(share_uploads(tx, &ids, viewer_ids).await?)
}

/// Opens uploads that a record already holds to more viewers.
pub async fn share_uploads(tx: &mut Tx, ids: &[Uuid], viewer_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE uploads SET attached_at = coalesce(attached_at, $3), viewer_ids = ARRAY(SELECT DISTINCT unnest(viewer_ids || $2))
         WHERE id = ANY($1)",
        ids,
        viewer_ids,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    Ok(())
}
