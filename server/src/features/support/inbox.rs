//! The admins' side of the chat.

use serde_json::json;

use super::messages::{Side, SupportMessage, SupportMessageInput, fetch_messages, mark_read, store_message};
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::http::roles::Admin;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    user_id: Uuid,
    name: String,
    phone: String,
    org_name: Option<String>,
    last_message_id: Uuid,
    /// Null for a photo alone.
    last_text: Option<String>,
    last_message_at: DateTime<Utc>,
    /// The user's messages that no admin has read.
    unread_count: i64,
}

async fn query_conversations(
    connection: &mut PgConnection,
    user_id: Option<Uuid>,
    page: &PageQuery,
) -> sqlx::Result<Vec<Conversation>> {
    sqlx::query_as!(
        Conversation,
        r#"SELECT conversation.user_id, name, phone, (SELECT name FROM orgs WHERE id = org_id) AS org_name, last_message_id,
               text AS last_text, message.created_at AS last_message_at,
               (SELECT count(*) FROM support_messages WHERE user_id = users.id AND NOT is_from_support AND read_at IS NULL) AS "unread_count!"
           FROM support_conversations conversation
           JOIN users ON users.id = conversation.user_id
           JOIN support_messages message ON message.id = last_message_id
           WHERE conversation.user_id BETWEEN $1 AND $2 AND last_message_id < $3 ORDER BY last_message_id DESC LIMIT $4"#,
        user_id.unwrap_or(Uuid::nil()), user_id.unwrap_or(Uuid::max()), page.get_upper_bound(), page.get_fetch_count(),
    )
    .fetch_all(connection).await
}

async fn require_conversation(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Conversation> {
    query_conversations(connection, Some(user_id), &PageQuery::default())
        .await?
        .pop()
        .or_not_found("conversation", user_id)
}

/// The conversations, by their latest message.
#[utoipa::path(get, path = "/admin/conversations", params(PageQuery), responses((status = OK, body = Page<Conversation>)))]
pub async fn list_conversations(
    State(state): State<AppState>,
    _: Admin,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Conversation>>> {
    let conversations = query_conversations(&mut *state.pool.acquire().await?, None, &page).await?;
    Ok(Json(page.build_page(conversations, |conversation| conversation.last_message_id)))
}

/// `id` is the user's.
#[utoipa::path(get, path = "/admin/conversations/{id}", responses((status = OK, body = Conversation)))]
pub async fn get_conversation(
    State(state): State<AppState>,
    _: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Conversation>> {
    Ok(Json(require_conversation(&mut *state.pool.acquire().await?, id).await?))
}

#[utoipa::path(get, path = "/admin/conversations/{id}/messages", params(PageQuery), responses((status = OK, body = Page<SupportMessage>)))]
pub async fn list_conversation_messages(
    State(state): State<AppState>,
    _: Admin,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<SupportMessage>>> {
    Ok(Json(fetch_messages(&mut *state.pool.acquire().await?, id, &page).await?))
}

/// Replies, and alerts the user unless an earlier reply is still unread.
#[utoipa::path(post, path = "/admin/conversations/{id}/messages", request_body = SupportMessageInput, responses((status = CREATED, body = SupportMessage)))]
pub async fn send_reply(
    admin: Admin,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<SupportMessageInput>,
) -> ApiResult<Created<SupportMessage>> {
    require_conversation(&mut tx, id).await?;
    let unread = sqlx::query!(
        "SELECT id FROM support_messages WHERE user_id = $1 AND is_from_support AND read_at IS NULL LIMIT 1",
        id
    )
    .fetch_optional(&mut *tx)
    .await?;
    let message = store_message(&mut tx, &admin.principal, id, Side::Support, input).await?;
    if unread.is_none() {
        Alert::new("support_replied", "support", id, json!({})).send_to_users(&mut tx, &[id]).await?;
    }
    tx.respond_created(message).await
}

#[utoipa::path(post, path = "/admin/conversations/{id}/read", responses((status = OK, body = Empty)))]
pub async fn mark_conversation_read(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    mark_read(tx, id, Side::User).await
}
