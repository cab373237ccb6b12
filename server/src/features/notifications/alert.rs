use serde_json::Value;

use super::Notification;
use super::delivery::{SendAlertEmail, SendSms};
use crate::domain::account::{AlertChannel, Language, Role};
use crate::http::prelude::*;
use crate::providers::sms::SmsTemplate;

/// An alert to store for its recipients. `kind` is a string literal: the app's tests find it in
/// `Alert::new` and require a message for it.
pub struct Alert {
    kind: &'static str,
    record_type: &'static str,
    record_id: String,
    params: Value,
    urgent_message: Option<(&'static SmsTemplate, Vec<String>)>,
}

struct Recipient {
    id: Uuid,
    phone: String,
    email: Option<String>,
    language: Language,
    alert_channel: AlertChannel,
}

impl Alert {
    pub fn new(
        kind: &'static str,
        record_type: &'static str,
        record_id: impl ToString,
        params: Value,
    ) -> Self {
        Self { kind, record_type, record_id: record_id.to_string(), params, urgent_message: None }
    }

    /// Also sends the alert by SMS or email, as each recipient has chosen.
    pub fn with_urgent_message(self, template: &'static SmsTemplate, variables: &[&str]) -> Self {
        Self { urgent_message: Some((template, variables.iter().map(ToString::to_string).collect())), ..self }
    }

    /// Sends the alert to the members of the org who have one of `roles`.
    pub async fn send_to_org(&self, tx: &mut Tx, org_id: Uuid, roles: &[Role]) -> sqlx::Result<()> {
        let user_ids = sqlx::query_scalar!(
            "SELECT id FROM users WHERE org_id = $1 AND org_roles && $2",
            org_id,
            roles as _
        )
        .fetch_all(&mut **tx)
        .await?;
        self.send_to_users(tx, &user_ids).await
    }

    pub async fn send_to_users(&self, tx: &mut Tx, user_ids: &[Uuid]) -> sqlx::Result<()> {
        let recipients = sqlx::query_as!(
            Recipient,
            "SELECT id, phone, email, language, alert_channel FROM users WHERE id = ANY($1) AND deletion_requested_at IS NULL",
            user_ids,
        )
        .fetch_all(&mut **tx)
        .await?;
        for recipient in recipients {
            self.store_notification(tx, recipient.id).await?;
            self.enqueue_urgent_message(tx, recipient).await?;
        }
        Ok(())
    }

    async fn store_notification(&self, tx: &mut Tx, user_id: Uuid) -> sqlx::Result<()> {
        let notification = sqlx::query_as!(
            Notification,
            "INSERT INTO notifications (id, user_id, kind, record_type, record_id, params, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             RETURNING id, kind, record_type, record_id, params, created_at, read_at",
            Uuid::now_v7(),
            user_id,
            self.kind,
            self.record_type,
            self.record_id,
            self.params,
            tx.now,
        )
        .fetch_one(&mut **tx)
        .await?;
        tx.publish(&[user_id], "notification.created", notification);
        Ok(())
    }

    async fn enqueue_urgent_message(&self, tx: &mut Tx, recipient: Recipient) -> sqlx::Result<()> {
        let Some((template, variables)) = &self.urgent_message else { return Ok(()) };
        let sms = template.render(&recipient.phone, recipient.language, variables);
        match (recipient.alert_channel, recipient.email) {
            (AlertChannel::None, _) => Ok(()),
            (AlertChannel::Email, Some(address)) => {
                tx.enqueue(SendAlertEmail { address, text: sms.text }).await
            }
            _ => tx.enqueue(SendSms(sms)).await,
        }
    }
}
