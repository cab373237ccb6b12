use serde_json::{Value, json};

use super::{Account, Deal, to_paise};
use crate::client::{ApiResponse, JsonExt};
use crate::platform::Platform;

impl Platform {
    pub async fn create_delivered_deal(&self) -> Deal {
        let deal = self.create_deal().await;
        deal.drive_to("delivered").await;
        deal
    }
}

impl Account {
    /// Posts `body` to `/invoices/{id}/{action}`.
    pub async fn act_on_invoice(&self, invoice: &Value, action: &str, body: Value) -> ApiResponse {
        self.post(&format!("/invoices/{}/{action}", invoice.get_id()), body).await
    }

    /// Posts `body` to `/payments/{id}/{action}`.
    pub async fn act_on_payment(&self, payment: &Value, action: &str, body: Value) -> ApiResponse {
        self.post(&format!("/payments/{}/{action}", payment.get_id()), body).await
    }

    pub async fn fetch_wallet(&self) -> Value {
        self.get("/wallet").await.expect_ok()
    }
}

impl Deal {
    /// Another trip between the same parties with the same truck.
    pub async fn book_again(&self, rupees: i64, overrides: Value) -> Self {
        let load = self.shipper.post_load(json!({ "targetPrice": to_paise(rupees) }).merge(overrides)).await;
        Self::from_bid(&self.shipper, &self.fleet, &self.truck, &load, rupees).await
    }

    pub async fn approve_with_tds(&self, charges: Value, tds_percent: i32) -> Value {
        let invoice = self.submit_invoice(charges).await;
        self.shipper
            .act_on_invoice(&invoice, "approve", json!({ "tdsPercent": tds_percent }))
            .await
            .expect_ok()
    }

    pub async fn pay_refund(&self) -> ApiResponse {
        self.fleet.post_action(&self.build_path("/refunds")).await
    }
}
