use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignedInDevice {
    /// The session's id.
    id: Uuid,
    device_name: Option<String>,
    last_used_at: DateTime<Utc>,
    is_current: bool,
}

/// The caller's sessions, newest first.
#[utoipa::path(get, path = "/me/sessions", params(PageQuery), responses((status = OK, body = Page<SignedInDevice>)))]
pub async fn list_sessions(
    State(state): State<AppState>,
    principal: Principal,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<SignedInDevice>>> {
    let rows = sqlx::query_as!(
        SignedInDevice,
        r#"SELECT id, device_name, refreshed_at AS last_used_at, id = $2 AS "is_current!"
           FROM sessions WHERE user_id = $1 AND id < $3 ORDER BY id DESC LIMIT $4"#,
        principal.user_id,
        principal.session_id,
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rows, |device| device.id)))
}

#[utoipa::path(delete, path = "/me/sessions/{id}", responses((status = OK, body = Empty)))]
pub async fn end_session(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1 AND user_id = $2 RETURNING id", id, principal.user_id)
        .fetch_optional(&mut *tx)
        .await?
        .or_not_found("session", id)?;
    tx.invalidate_access(principal.user_id);
    tx.respond(Empty {}).await
}
