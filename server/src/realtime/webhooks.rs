//! Stores the events that an org's webhooks receive, in the transaction that caused them.

use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::database::Tx;

pub const WEBHOOK_EVENT_TYPES: [&str; 6] =
    ["bid.created", "bid.status", "contract.status", "load.status", "trip.status", "yard.changed"];

#[derive(PartialEq)]
pub struct WebhookEvent {
    pub audience: Vec<Uuid>,
    pub event_type: String,
    pub data: Value,
}

/// The job that sends one delivery. The partner feature runs it.
#[derive(Serialize, Deserialize)]
pub struct DeliverWebhook {
    pub delivery_id: Uuid,
}

pub async fn enqueue_webhook_events(tx: &mut Tx, events: Vec<WebhookEvent>) -> sqlx::Result<()> {
    if events.is_empty() {
        return Ok(());
    }
    let audience: Vec<Uuid> = events.iter().flat_map(|event| event.audience.clone()).collect();
    let webhooks = sqlx::query!(
        "SELECT webhooks.id, org_id FROM webhooks JOIN orgs ON orgs.id = org_id WHERE org_id = ANY($1) AND NOT is_hidden FOR KEY SHARE OF webhooks",
        &audience,
    )
    .fetch_all(&mut **tx).await?;
    for webhook in webhooks {
        for event in events.iter().filter(|event| event.audience.contains(&webhook.org_id)) {
            enqueue_delivery(tx, webhook.id, &event.event_type, &event.data).await?;
        }
    }
    Ok(())
}

pub async fn enqueue_delivery(
    tx: &mut Tx,
    webhook_id: Uuid,
    event_type: &str,
    data: &Value,
) -> sqlx::Result<()> {
    let delivery_id = Uuid::now_v7();
    let payload = json!({ "type": event_type, "timestamp": tx.now, "data": data }).to_string();
    sqlx::query!(
        "INSERT INTO webhook_deliveries (id, webhook_id, event_type, payload, created_at) VALUES ($1, $2, $3, $4, $5)",
        delivery_id, webhook_id, event_type, payload, tx.now,
    )
    .execute(&mut **tx).await?;
    tx.enqueue(DeliverWebhook { delivery_id }).await
}
