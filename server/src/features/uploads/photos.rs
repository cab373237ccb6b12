//! Uploads that the server looks at, or must forget.

use axum::body::Bytes;
use image::RgbImage;

use super::retention::delete_file;
use super::{UploadUrl, read_upload};
use crate::http::prelude::*;

/// The content of an upload that belongs to the caller or the caller's org.
pub async fn read_own_upload(
    state: &AppState,
    principal: &Principal,
    field: &str,
    url: &UploadUrl,
) -> ApiResult<Bytes> {
    let id = sqlx::query_scalar!(
        "SELECT id FROM uploads WHERE id = $1 AND (user_id = $2 OR org_id = $3)",
        url.to_id(),
        principal.user_id,
        principal.org_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::invalid("upload_unknown", field, format!("{url} is not the caller's")))?;
    Ok(read_upload(state, id).await?)
}

/// Stored images are already upright and within the size limit. It is CPU-bound.
pub fn decode_photo(content: &[u8], field: &str) -> ApiResult<RgbImage> {
    let image = image::load_from_memory(content)
        .map_err(|error| ApiError::invalid("photo_required", field, error))?;
    Ok(image.into_rgb8())
}

/// Deletes an upload, unless a record has opened it to anyone beyond `owner_ids`: the same photo may be on
/// a proof of delivery. The file goes first, so that a failure leaves the row for another attempt.
pub async fn delete_unshared_upload(state: &AppState, id: Uuid, owner_ids: &[Uuid]) -> anyhow::Result<()> {
    let unshared = sqlx::query!("SELECT id FROM uploads WHERE id = $1 AND viewer_ids <@ $2", id, owner_ids);
    if unshared.fetch_optional(&state.pool).await?.is_none() {
        return Ok(());
    }
    delete_file(state, id).await?;
    sqlx::query!("DELETE FROM uploads WHERE id = $1", id).execute(&state.pool).await?;
    Ok(())
}
