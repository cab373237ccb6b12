use std::ops::RangeInclusive;

use serde_json::json;

use crate::domain::text::LongText;
use crate::features::trips::fetch_trip_summaries;
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::prelude::*;
use crate::realtime::hub::ADMIN_AUDIENCE;

/// Who wrote a message.
#[derive(Clone, Copy, PartialEq)]
pub enum Side {
    User,
    Support,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupportMessage {
    id: Uuid,
    is_from_support: bool,
    text: Option<String>,
    photo_url: Option<String>,
    trip_id: Option<Uuid>,
    trip_reference: Option<String>,
    created_at: DateTime<Utc>,
    read_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupportMessageInput {
    /// Required without `photoUrl`.
    text: Option<LongText>,
    photo_url: Option<UploadUrl>,
    trip_id: Option<Uuid>,
}

async fn query_messages(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: RangeInclusive<Uuid>,
    count: i64,
) -> sqlx::Result<Vec<SupportMessage>> {
    sqlx::query_as!(
        SupportMessage,
        "SELECT id, is_from_support, text, photo_url, trip_id, (SELECT reference FROM trips WHERE id = trip_id) AS trip_reference, created_at, read_at
         FROM support_messages WHERE user_id = $1 AND id BETWEEN $2 AND $3 ORDER BY id DESC LIMIT $4",
        user_id, ids.start(), ids.end(), count,
    )
    .fetch_all(connection).await
}

pub async fn fetch_messages(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: &PageQuery,
) -> sqlx::Result<Page<SupportMessage>> {
    Ok(page.build_page(
        query_messages(connection, user_id, page.get_id_range(), page.get_fetch_count()).await?,
        |message| message.id,
    ))
}

/// Adds a message by `author` to the conversation of `user_id`.
pub async fn store_message(
    tx: &mut Tx,
    author: &Principal,
    user_id: Uuid,
    side: Side,
    input: SupportMessageInput,
) -> ApiResult<SupportMessage> {
    if input.text.is_none() && input.photo_url.is_none() {
        return Err(ApiError::invalid("required", "text", "required without photoUrl"));
    }
    if let Some(trip_id) = input.trip_id {
        let now = tx.now;
        let trip = fetch_trip_summaries(tx, author, &[trip_id], now).await?.pop();
        trip.filter(|trip| trip.viewer.can_see_trip()).or_not_found("trip", trip_id)?;
    }
    attach_uploads(tx, author, "photoUrl", &input.photo_url, &[user_id]).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "WITH message AS (
             INSERT INTO support_messages (id, user_id, is_from_support, text, photo_url, trip_id, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)
         )
         INSERT INTO support_conversations (user_id, last_message_id) VALUES ($2, $1)
         ON CONFLICT (user_id) DO UPDATE SET last_message_id = greatest(support_conversations.last_message_id, $1)",
        id, user_id, side == Side::Support, input.text.as_deref(), input.photo_url.as_deref(), input.trip_id, tx.now,
    )
    .execute(&mut **tx).await?;
    tx.publish(&[user_id, ADMIN_AUDIENCE], "chat.message", json!({ "id": id, "userId": user_id }));
    query_messages(tx, user_id, id..=id, 1).await?.pop().or_not_found("message", id)
}

/// Marks what `author_side` has written in a conversation as read.
pub async fn mark_read(mut tx: Tx, user_id: Uuid, author_side: Side) -> ApiResult<Json<Empty>> {
    let update = sqlx::query!(
        "UPDATE support_messages SET read_at = $3 WHERE user_id = $1 AND is_from_support = $2 AND read_at IS NULL",
        user_id, author_side == Side::Support, tx.now,
    )
    .execute(&mut *tx).await?;
    if update.rows_affected() > 0 {
        tx.publish(&[user_id, ADMIN_AUDIENCE], "chat.read", json!({ "userId": user_id }));
    }
    tx.respond(Empty {}).await
}
