//! Stored alerts and their inbox.

mod alert;
mod delivery;

use utoipa_axum::routes;

pub use self::alert::Alert;
pub use self::delivery::SendSms;
use crate::http::prelude::*;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "notifications",
        [routes!(list_notifications), routes!(count_unread), routes!(mark_read)],
    );
    registry.add_job::<delivery::SendSms>();
    registry.add_job::<delivery::SendAlertEmail>();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    id: Uuid,
    /// Names the message, such as `bid_received`.
    kind: String,
    /// What the alert opens, such as `load` or `trip`.
    record_type: String,
    record_id: String,
    /// The values that the message shows.
    #[schema(value_type = Object)]
    params: serde_json::Value,
    created_at: DateTime<Utc>,
    read_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnreadCount {
    unread_count: i64,
}

#[derive(Deserialize, ToSchema)]
struct ReadReceipt {
    /// The notification to mark. Without it, all are marked.
    id: Option<Uuid>,
}

/// The caller's alerts, newest first.
#[utoipa::path(get, path = "/notifications", params(PageQuery), responses((status = OK, body = Page<Notification>)))]
async fn list_notifications(
    State(state): State<AppState>,
    principal: Principal,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    let rows = sqlx::query_as!(
        Notification,
        "SELECT id, kind, record_type, record_id, params, created_at, read_at
         FROM notifications WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
        principal.user_id,
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rows, |notification| notification.id)))
}

#[utoipa::path(get, path = "/notifications/unread-count", responses((status = OK, body = UnreadCount)))]
async fn count_unread(State(state): State<AppState>, principal: Principal) -> ApiResult<Json<UnreadCount>> {
    let count = sqlx::query_as!(
        UnreadCount,
        r#"SELECT count(*) AS "unread_count!" FROM notifications WHERE user_id = $1 AND read_at IS NULL"#,
        principal.user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(count))
}

#[utoipa::path(post, path = "/notifications/read", request_body = ReadReceipt, responses((status = OK, body = Empty)))]
async fn mark_read(
    principal: Principal,
    Mutation(mut tx, input): Mutation<ReadReceipt>,
) -> ApiResult<Json<Empty>> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $3 WHERE user_id = $1 AND read_at IS NULL AND id = coalesce($2, id)",
        principal.user_id,
        input.id,
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    tx.respond(Empty {}).await
}
