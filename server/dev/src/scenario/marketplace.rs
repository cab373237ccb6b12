use chrono::Days;
use serde_json::{Value, json};

use super::{Account, Deal, Truck, find_city_id, to_paise};
use crate::client::{ApiResponse, JsonExt};

/// The `legs` of a load, from each leg's mode and the names of its ends.
pub fn build_legs(legs: &[(&str, &str, &str)]) -> Value {
    legs.iter().map(|(mode, from, to)| json!({ "mode": mode, "fromCityId": find_city_id(from), "toCityId": find_city_id(to) })).collect()
}

impl Account {
    /// Offers the truck in `city` from today, unless `overrides` says otherwise.
    pub async fn post_fleet(&self, truck: &Truck, city: &str, overrides: Value) -> ApiResponse {
        let post = json!({ "vehicleId": truck.vehicle_id, "cityId": find_city_id(city), "availableFrom": self.platform.state.today() });
        self.post("/fleets", post.merge(overrides)).await
    }

    /// Proposes ₹38,000 to `provider` for 40 ft from Nhava Sheva to Pithampur, for 90 days.
    pub async fn propose_contract(&self, provider: &Account, overrides: Value) -> ApiResponse {
        let today = self.platform.state.today();
        let contract = json!({
            "shipperOrgId": self.get_org_id(),
            "providerOrgId": provider.get_org_id(),
            "originCityId": find_city_id("Nhava Sheva"),
            "destinationCityId": find_city_id("Pithampur"),
            "containerSize": 40,
            "ratePerContainer": to_paise(38_000),
            "validFrom": today,
            "validTo": today + Days::new(90),
        });
        self.post("/contracts", contract.merge(overrides)).await
    }

    pub async fn agree_contract(&self, provider: &Account, overrides: Value) -> Value {
        let id = self.propose_contract(provider, overrides).await.expect_ok().get_id();
        provider.post_action(&format!("/contracts/{id}/accept")).await.expect_ok()
    }

    pub async fn add_client(&self, name: &str) -> String {
        self.post("/clients", json!({ "name": name })).await.expect_ok().get_id()
    }

    pub async fn send_review(&self, trip_id: &str, stars: i32, text: &str) -> ApiResponse {
        self.post("/reviews", json!({ "tripId": trip_id, "stars": stars, "text": text })).await
    }
}

impl Deal {
    pub async fn send_leg_step(&self, author: &Account, seq: i32, step: &str) -> ApiResponse {
        let step = json!({ "step": step, "occurredAt": author.platform.state.now() });
        author.post(&self.build_path(&format!("/legs/{seq}/events")), step).await
    }

    /// Delivers the trip and pays its invoice.
    pub async fn close_trip(&self) {
        self.drive_to("delivered").await;
        self.pay_invoice(&self.approve_invoice(json!({})).await).await.expect_ok();
    }
}
