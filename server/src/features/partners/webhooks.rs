use serde_json::json;

use super::delivery::{MAX_ATTEMPT_COUNT, format_secret};
use crate::domain::text::LongText;
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::http::roles::OrgOwner;
use crate::realtime::webhooks::enqueue_delivery;

const MAX_WEBHOOK_COUNT: usize = 5;
const TEST_EVENTS_PER_HOUR: i32 = 30;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Webhook {
    id: Uuid,
    url: String,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct NewWebhook {
    id: Uuid,
    /// The Standard Webhooks signing secret, shown only here.
    secret: String,
}

#[derive(Deserialize, ToSchema)]
pub struct WebhookInput {
    /// A public HTTPS address.
    url: LongText,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WebhookDelivery {
    /// Sent as `webhook-id`.
    id: Uuid,
    event_type: String,
    /// `pending`, `delivered` or `failed`.
    status: String,
    attempt_count: i32,
    /// Of the last attempt; null if it got no reply.
    response_status: Option<i32>,
    created_at: DateTime<Utc>,
}

async fn fetch_webhooks(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Vec<Webhook>> {
    sqlx::query_as!(
        Webhook,
        "SELECT id, url, created_at FROM webhooks WHERE org_id = $1 ORDER BY id DESC",
        org_id
    )
    .fetch_all(connection)
    .await
}

async fn check_webhook(connection: &mut PgConnection, org_id: Uuid, id: Uuid) -> ApiResult<()> {
    fetch_webhooks(connection, org_id)
        .await?
        .iter()
        .find(|webhook| webhook.id == id)
        .map(drop)
        .or_not_found("webhook", id)
}

#[utoipa::path(get, path = "/webhooks", responses((status = OK, body = Page<Webhook>)))]
pub async fn list_webhooks(State(state): State<AppState>, owner: OrgOwner) -> ApiResult<Json<Page<Webhook>>> {
    Ok(Json(Page::from_items(fetch_webhooks(&mut *state.pool.acquire().await?, owner.org_id).await?)))
}

/// Adds an address that receives the org's events, up to 5. `Idempotency-Key` is ignored, as the reply holds a secret.
#[utoipa::path(post, path = "/webhooks", request_body = WebhookInput, responses((status = CREATED, body = NewWebhook)))]
pub async fn create_webhook(
    State(state): State<AppState>,
    owner: OrgOwner,
    JsonBody(input): JsonBody<WebhookInput>,
) -> ApiResult<Created<NewWebhook>> {
    let url: url::Url =
        input.url.parse().map_err(|error| ApiError::invalid("url_not_allowed", "url", error))?;
    state.providers.outbound.policy.check_url(&url).for_field("url")?;
    let id = Uuid::now_v7();
    let mut tx = state.begin().await?;
    sqlx::query!(
        "INSERT INTO webhooks (id, org_id, url, created_at) VALUES ($1, $2, $3, $4)",
        id,
        owner.org_id,
        url.as_str(),
        tx.now
    )
    .execute(&mut *tx)
    .await?;
    if fetch_webhooks(&mut tx, owner.org_id).await?.len() > MAX_WEBHOOK_COUNT {
        return Err(ApiError::conflict(
            "webhook_limit_reached",
            format!("an org may have {MAX_WEBHOOK_COUNT} webhooks"),
        ));
    }
    tx.respond_created(NewWebhook { id, secret: format_secret(&state, id) }).await
}

#[utoipa::path(delete, path = "/webhooks/{id}", responses((status = OK, body = Empty)))]
pub async fn remove_webhook(
    owner: OrgOwner,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    check_webhook(&mut tx, owner.org_id, id).await?;
    sqlx::query!("DELETE FROM webhooks WHERE id = $1", id).execute(&mut *tx).await?;
    tx.respond(Empty {}).await
}

/// Queues a `webhook.test` event.
#[utoipa::path(post, path = "/webhooks/{id}/test", responses((status = OK, body = Empty)))]
pub async fn send_test_event(
    State(state): State<AppState>,
    owner: OrgOwner,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Empty>> {
    enforce_rate_limit(
        &state,
        &format!("webhook_test:{}", owner.org_id),
        TEST_EVENTS_PER_HOUR,
        TimeDelta::hours(1),
    )
    .await?;
    let mut tx = state.begin().await?;
    check_webhook(&mut tx, owner.org_id, id).await?;
    enqueue_delivery(&mut tx, id, "webhook.test", &json!({ "webhookId": id })).await?;
    tx.respond(Empty {}).await
}

/// The last 30 days' deliveries, newest first.
#[utoipa::path(get, path = "/webhooks/{id}/deliveries", params(PageQuery), responses((status = OK, body = Page<WebhookDelivery>)))]
pub async fn list_webhook_deliveries(
    State(state): State<AppState>,
    owner: OrgOwner,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<WebhookDelivery>>> {
    let mut connection = state.pool.acquire().await?;
    check_webhook(&mut connection, owner.org_id, id).await?;
    let rows = sqlx::query_as!(
        WebhookDelivery,
        r#"SELECT id, event_type, attempt_count, response_status, created_at,
               CASE WHEN delivered_at IS NOT NULL THEN 'delivered' WHEN attempt_count >= $4 THEN 'failed' ELSE 'pending' END AS "status!"
           FROM webhook_deliveries WHERE webhook_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3"#,
        id, page.get_upper_bound(), page.get_fetch_count(), MAX_ATTEMPT_COUNT,
    )
    .fetch_all(&mut *connection).await?;
    Ok(Json(page.build_page(rows, |delivery| delivery.id)))
}
