use object_store::ObjectStoreExt;

use super::build_object_path;
use crate::http::prelude::*;

/// Longer than a token lasts, since an offline queue may attach a photo long after uploading it.
const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::days(45);

/// Deletes the uploads that no record took up. The file goes first, so that a failure leaves its row to retry.
pub async fn delete_unattached_uploads(state: AppState) -> ApiResult<()> {
    let cutoff = state.now() - UNATTACHED_LIFETIME;
    let ids =
        sqlx::query_scalar!("SELECT id FROM uploads WHERE attached_at IS NULL AND created_at < $1", cutoff)
            .fetch_all(&state.pool)
            .await?;
    for id in ids {
        match state.providers.files.delete(&build_object_path(id)).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(anyhow::Error::from(error).into()),
        }
        sqlx::query!("DELETE FROM uploads WHERE id = $1 AND attached_at IS NULL", id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}
