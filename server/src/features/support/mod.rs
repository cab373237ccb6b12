//! One conversation between each user and the admins.

mod inbox;
mod messages;

use utoipa_axum::routes;

use self::messages::{Side, SupportMessage, SupportMessageInput, fetch_messages, mark_read, store_message};
use crate::http::prelude::*;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "support",
        [
            routes!(get_support),
            routes!(list_support_messages, send_support_message),
            routes!(mark_support_read),
            routes!(inbox::list_conversations),
            routes!(inbox::get_conversation),
            routes!(inbox::list_conversation_messages, inbox::send_reply),
            routes!(inbox::mark_conversation_read),
        ],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Support {
    /// Null if the platform has no support line.
    phone: Option<String>,
    /// Opens the platform's chat in a messaging app. Null if it has none.
    messaging_url: Option<String>,
    unread_count: i64,
}

#[utoipa::path(get, path = "/support", responses((status = OK, body = Support)))]
async fn get_support(State(state): State<AppState>, principal: Principal) -> ApiResult<Json<Support>> {
    let unread_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM support_messages WHERE user_id = $1 AND is_from_support AND read_at IS NULL"#,
        principal.user_id,
    )
    .fetch_one(&state.pool).await?;
    Ok(Json(Support {
        phone: state.settings.support_phone.clone(),
        messaging_url: state.settings.support_messaging_url.as_ref().map(ToString::to_string),
        unread_count,
    }))
}

/// The caller's conversation, newest first.
#[utoipa::path(get, path = "/support/messages", params(PageQuery), responses((status = OK, body = Page<SupportMessage>)))]
async fn list_support_messages(
    State(state): State<AppState>,
    principal: Principal,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<SupportMessage>>> {
    Ok(Json(fetch_messages(&mut *state.pool.acquire().await?, principal.user_id, &page).await?))
}

#[utoipa::path(post, path = "/support/messages", request_body = SupportMessageInput, responses((status = CREATED, body = SupportMessage)))]
async fn send_support_message(
    principal: Principal,
    Mutation(mut tx, input): Mutation<SupportMessageInput>,
) -> ApiResult<Created<SupportMessage>> {
    let message = store_message(&mut tx, &principal, principal.user_id, Side::User, input).await?;
    tx.respond_created(message).await
}

#[utoipa::path(post, path = "/support/read", responses((status = OK, body = Empty)))]
async fn mark_support_read(principal: Principal, Mutation(tx, _): Mutation) -> ApiResult<Json<Empty>> {
    mark_read(tx, principal.user_id, Side::Support).await
}
