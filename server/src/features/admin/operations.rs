use super::finish_action;
use crate::http::prelude::*;
use crate::http::roles::Admin;

/// A job that has used all its attempts. Its payload is left out, since it may hold a user's message.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FailedJob {
    id: Uuid,
    kind: String,
    last_error: Option<String>,
    failed_at: DateTime<Utc>,
}

#[utoipa::path(get, path = "/admin/failed-jobs", params(PageQuery), responses((status = OK, body = Page<FailedJob>)))]
pub async fn list_failed_jobs(
    State(state): State<AppState>,
    _: Admin,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FailedJob>>> {
    let rows = sqlx::query_as!(
        FailedJob,
        r#"SELECT id, kind, last_error, failed_at AS "failed_at!" FROM jobs WHERE failed_at IS NOT NULL AND id < $1 ORDER BY id DESC LIMIT $2"#,
        page.get_upper_bound(), page.get_fetch_count(),
    )
    .fetch_all(&state.pool).await?;
    Ok(Json(page.build_page(rows, |job| job.id)))
}

/// Queues a failed job again, with a full set of attempts.
#[utoipa::path(post, path = "/admin/failed-jobs/{id}/retry", responses((status = OK, body = Empty)))]
pub async fn retry_job(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!("UPDATE jobs SET failed_at = NULL, attempt_count = 0, run_at = $2 WHERE id = $1 AND failed_at IS NOT NULL RETURNING id", id, tx.now)
        .fetch_optional(&mut *tx).await?.or_not_found("failed job", id)?;
    finish_action(tx).await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    id: Uuid,
    /// The method and route, such as `POST /trips/{id}/cancel`.
    route: String,
    /// Empty if the user has given none.
    actor_name: String,
    actor_phone: Option<String>,
    record_id: Option<Uuid>,
    /// The record's name or reference.
    subject: Option<String>,
    reason: Option<String>,
    created_at: DateTime<Utc>,
}

/// Every admin action and gate override, newest first.
#[utoipa::path(get, path = "/admin/audit-log", params(PageQuery), responses((status = OK, body = Page<AuditEntry>)))]
pub async fn list_audit_entries(
    State(state): State<AppState>,
    _: Admin,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let rows = sqlx::query_file_as!(
        AuditEntry,
        "src/features/admin/audit_log.sql",
        page.get_upper_bound(),
        page.get_fetch_count()
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rows, |entry| entry.id)))
}
