//! Sends webhooks, signed as the Standard Webhooks specification describes.

use std::time::Duration;

use aws_lc_rs::hmac;
use base64::prelude::{BASE64_STANDARD, Engine};
use reqwest::{Method, StatusCode, header};
use serde_json::json;

use crate::http::prelude::*;
use crate::jobs::Job;
use crate::realtime::webhooks::DeliverWebhook;

/// The job queue's own limit. A partner's outage ends here, and does not become a failed job for the admins.
pub const MAX_ATTEMPT_COUNT: i32 = 10;
/// Short, because a request holds one of the job workers.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const DELIVERY_LIFETIME: TimeDelta = TimeDelta::days(30);

/// Derived from `SECRET_KEY`, so the database holds no secret.
fn derive_key(state: &AppState, webhook_id: Uuid) -> Vec<u8> {
    state.signing_keys.compute_hash("webhook", &webhook_id.to_string())
}

pub fn format_secret(state: &AppState, webhook_id: Uuid) -> String {
    format!("whsec_{}", BASE64_STANDARD.encode(derive_key(state, webhook_id)))
}

async fn send_payload(
    state: &AppState,
    webhook_id: Uuid,
    url: &str,
    delivery_id: Uuid,
    payload: String,
) -> anyhow::Result<StatusCode> {
    let timestamp = state.now().timestamp();
    let key = hmac::Key::new(hmac::HMAC_SHA256, &derive_key(state, webhook_id));
    let signature = hmac::sign(&key, format!("{delivery_id}.{timestamp}.{payload}").as_bytes());
    let request = state
        .providers
        .outbound
        .build_request(Method::POST, &url.parse()?)?
        .timeout(REQUEST_TIMEOUT)
        .header(header::CONTENT_TYPE, "application/json")
        .header("webhook-id", delivery_id.to_string())
        .header("webhook-timestamp", timestamp)
        .header("webhook-signature", format!("v1,{}", BASE64_STANDARD.encode(signature)))
        .body(payload);
    Ok(request.send().await.map_err(reqwest::Error::without_url)?.status())
}

impl Job for DeliverWebhook {
    const KIND: &'static str = "deliver_webhook";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let delivery = sqlx::query!(
            "SELECT webhook_id, org_id, url, payload, attempt_count FROM webhook_deliveries JOIN webhooks ON webhooks.id = webhook_id
             WHERE webhook_deliveries.id = $1 AND delivered_at IS NULL",
            self.delivery_id,
        )
        .fetch_optional(&state.pool).await?;
        let Some(delivery) = delivery else { return Ok(()) };
        let outcome =
            send_payload(state, delivery.webhook_id, &delivery.url, self.delivery_id, delivery.payload).await;
        let is_delivered = outcome.as_ref().is_ok_and(StatusCode::is_success);
        let mut tx = state.begin().await?;
        sqlx::query!(
            "UPDATE webhook_deliveries SET attempt_count = attempt_count + 1, response_status = $2, delivered_at = $3 WHERE id = $1",
            self.delivery_id, outcome.as_ref().ok().map(|status| i32::from(status.as_u16())), is_delivered.then_some(tx.now),
        )
        .execute(&mut *tx).await?;
        tx.publish(&[delivery.org_id], "webhook.attempted", json!({ "webhookId": delivery.webhook_id }));
        tx.commit().await?;
        if is_delivered || delivery.attempt_count + 1 >= MAX_ATTEMPT_COUNT {
            return Ok(());
        }
        anyhow::bail!("webhook {} answered with status {}", delivery.webhook_id, outcome?)
    }
}

pub async fn delete_old_deliveries(state: AppState) -> ApiResult<()> {
    sqlx::query!("DELETE FROM webhook_deliveries WHERE created_at < $1", state.now() - DELIVERY_LIFETIME)
        .execute(&state.pool)
        .await?;
    Ok(())
}
