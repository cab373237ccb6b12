use object_store::ObjectStoreExt;

use super::build_object_path;
use crate::http::prelude::*;

/// Longer than a token lasts, since an offline queue may attach a photo long after uploading it.
const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::days(45);

pub async fn delete_file(state: &AppState, upload_id: Uuid) -> anyhow::Result<()> {
    match state.providers.files.delete(&build_object_path(upload_id)).await {
        Ok(()) | Err(object_store::Error::NotFound { .. }) => Ok(()),
        Err(error) => Err(error.into()),
    }
}

/// Deletes the uploads that no record took up. The file goes first, so that a failure leaves its row to retry.
pub async fn delete_unattached_uploads(state: AppState) -> ApiResult<()> {
    let cutoff = state.now() - UNATTACHED_LIFETIME;
    let ids =
        sqlx::query_scalar!("SELECT id FROM uploads WHERE attached_at IS NULL AND created_at < $1", cutoff)
            .fetch_all(&state.pool)
            .await?;
    for id in ids {
        delete_file(&state, id).await?;
        sqlx::query!("DELETE FROM uploads WHERE id = $1 AND attached_at IS NULL", id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}
