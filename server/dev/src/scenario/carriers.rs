use axum::http::Method;
use haulyard_server::features::shipments::poll_watched_containers;
use serde_json::{Value, json};

use super::Account;
use crate::client::{ApiClient, ApiResponse, JsonExt};
use crate::platform::Platform;

/// An EDI link, and the line's end of it.
pub struct EdiLine {
    pub admin: Account,
    pub link_id: String,
    pub client: ApiClient,
}

impl Platform {
    /// Polls every watched container now, however recently it was polled.
    pub async fn poll_carriers(&self) {
        sqlx::query("DELETE FROM feed_polls").execute(&self.state.pool).await.expect("database is available");
        poll_watched_containers(self.state.clone()).await.expect("polling succeeds");
    }
}

impl Account {
    pub async fn create_link(&self, carrier_id: &str, kind: &str, overrides: Value) -> ApiResponse {
        self.post("/admin/carrier-links", json!({ "carrierId": carrier_id, "kind": kind }).merge(overrides))
            .await
    }

    pub async fn connect_edi_line(&self, carrier_id: &str, settings: Value) -> EdiLine {
        let link_id =
            self.create_link(carrier_id, "edi", json!({ "settings": settings })).await.expect_ok().get_id();
        let reply =
            self.post_action(&format!("/admin/carrier-links/{link_id}/inbound-secret")).await.expect_ok();
        let client = self.platform.guest.with_token(reply["secret"].as_str().expect("reply has a secret"));
        EdiLine { admin: self.clone(), link_id, client }
    }

    pub async fn track(&self, reference: &str) -> Value {
        self.get(&format!("/track/{reference}")).await.expect_ok()
    }

    pub async fn subscribe(&self, reference: &str, overrides: Value) -> Value {
        self.post("/track/subscriptions", json!({ "containerNo": reference }).merge(overrides))
            .await
            .expect_ok()
    }
}

impl EdiLine {
    pub async fn send(&self, content: impl Into<Vec<u8>>) -> ApiResponse {
        self.client
            .send(Method::POST, &format!("/edi/{}", self.link_id), "application/edifact", content.into())
            .await
    }
}

/// An interchange to `recipient` of messages of one type. Each is its segments between `UNH` and `UNT`.
pub fn build_interchange(message_type: &str, recipient: &str, messages: &[&str]) -> String {
    let bodies = messages.iter().enumerate().map(|(index, body)| {
        format!("UNH+{index}+{message_type}:D:99B:UN'{body}UNT+{}+{index}'", body.matches('\'').count() + 2)
    });
    format!(
        "UNB+UNOA:2+LINE+{recipient}+260615:0900+7'{}UNZ+{}+7'",
        bodies.collect::<String>(),
        messages.len()
    )
}
