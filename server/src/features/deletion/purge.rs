//! Removes a person's data 30 days after their request. Invoices stay, with the trips, PODs and payments behind them.

use crate::features::uploads::delete_file;
use crate::http::prelude::*;
use crate::jobs::Job;

const RESTORE_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, Deserialize)]
pub struct DeleteFile {
    upload_id: Uuid,
}

impl Job for DeleteFile {
    const KIND: &'static str = "delete_file";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        delete_file(state, self.upload_id).await
    }
}

/// One account that fails does not hold up the others; the next sweep tries it again.
pub async fn purge_accounts(state: AppState) -> ApiResult<()> {
    let deadline = state.now() - RESTORE_PERIOD;
    let user_ids = sqlx::query_scalar!(
        "SELECT id FROM users WHERE deletion_requested_at <= $1 AND purged_at IS NULL",
        deadline
    )
    .fetch_all(&state.pool)
    .await?;
    let mut result = Ok(());
    for user_id in user_ids {
        result = result.and(purge_account(&state, user_id, deadline).await);
    }
    result
}

async fn purge_account(state: &AppState, user_id: Uuid, deadline: DateTime<Utc>) -> ApiResult<()> {
    let mut tx = state.begin().await?;
    let user = sqlx::query!(
        r#"SELECT phone, name, email, org_id,
               NOT EXISTS(SELECT FROM users other WHERE other.org_id = users.org_id AND other.id <> $1) AS "is_last_member!"
           FROM users WHERE id = $1 AND deletion_requested_at <= $2 FOR UPDATE"#,
        user_id, deadline,
    )
    .fetch_optional(&mut *tx).await?;
    let Some(user) = user else { return Ok(()) };
    let org_id = user.org_id.filter(|_| user.is_last_member);

    let upload_ids =
        sqlx::query_file_scalar!("src/features/deletion/purge_uploads.sql", user_id, &user.phone, org_id)
            .fetch_all(&mut *tx)
            .await?;
    if let Some(org_id) = org_id {
        sqlx::query_file!("src/features/deletion/purge_org.sql", org_id, tx.now).execute(&mut *tx).await?;
    }
    sqlx::query_file!(
        "src/features/deletion/purge_user.sql",
        user_id,
        &user.phone,
        user.name,
        user.email,
        tx.now
    )
    .execute(&mut *tx)
    .await?;
    sqlx::query!("SELECT 1 AS done FROM delete_user_dependents($1)", user_id).fetch_one(&mut *tx).await?;
    for upload_id in upload_ids {
        tx.enqueue(DeleteFile { upload_id }).await?;
    }
    tx.invalidate_access(user_id);
    Ok(tx.commit().await?)
}
