use haulyard_server::domain::container::compute_check_digit;
use serde_json::{Value, json};

use super::{Account, find_city_id};
use crate::client::{ApiResponse, JsonExt};
use crate::platform::Platform;

/// A yard with its operator.
pub struct TestYard {
    pub operator: Account,
    pub id: String,
    pub record: Value,
}

/// A valid number with the given owner code and serial.
pub fn build_container_number(owner_code: &str, serial: usize) -> String {
    let prefix = format!("{owner_code}{serial:06}");
    format!("{prefix}{}", compute_check_digit(&prefix))
}

/// A block for 40 ft containers of any line: 1 row, 2 bays, 5 tiers.
pub fn build_block(name: &str, overrides: Value) -> Value {
    json!({ "name": name, "rowCount": 1, "bayCount": 2, "maxTier": 5, "containerSize": 40 }).merge(overrides)
}

pub fn build_container_details() -> Value {
    json!({ "size": 40, "type": "dry", "shippingLine": "MSC", "customer": "Malwa Polymers", "cargoType": "Resin" })
}

impl Platform {
    /// A new org's yard with one block, A.
    pub async fn create_yard(&self) -> TestYard {
        self.create_yard_with(json!({})).await
    }

    pub async fn create_yard_with(&self, overrides: Value) -> TestYard {
        self.create_org("yard_operator").await.add_yard(overrides).await
    }
}

impl Account {
    pub async fn add_yard(self, overrides: Value) -> TestYard {
        let yard = json!({ "name": "Dronagiri CFS", "cityId": find_city_id("Nhava Sheva"), "blocks": [build_block("A", json!({}))] });
        let record = self.post("/yards", yard.merge(overrides)).await.expect_ok();
        TestYard { operator: self, id: record.get_id(), record }
    }
}

impl TestYard {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/yards/{}{suffix}", self.id)
    }

    /// Adds a container whose number has this `serial`, and returns its path.
    pub async fn add_container(&self, serial: usize, overrides: Value) -> String {
        let container =
            build_container_details().merge(json!({ "number": build_container_number("MSCU", serial) }));
        let container =
            self.operator.post(&self.build_path("/containers"), container.merge(overrides)).await.expect_ok();
        format!("/containers/{}", container.get_id())
    }

    /// Puts the container at `path` in row 1 of block A.
    pub async fn place(&self, path: &str, bay: i16, tier: i16) -> ApiResponse {
        self.operator
            .put(&format!("{path}/slot"), json!({ "block": "A", "row": 1, "bay": bay, "tier": tier }))
            .await
    }

    /// Builds a stack in row 1 of block A, and returns its containers' paths from the ground up.
    pub async fn build_stack(&self, bay: i16, height: i16) -> Vec<String> {
        let mut paths = Vec::new();
        for tier in 1..=height {
            let path = self.add_container((bay * 10 + tier) as usize, json!({})).await;
            self.place(&path, bay, tier).await.expect_ok();
            paths.push(path);
        }
        paths
    }

    pub async fn list_containers(&self, query: &str) -> Vec<Value> {
        self.operator.get(&self.build_path(&format!("/containers?{query}"))).await.expect_items()
    }

    pub async fn import_stock(&self, file: impl AsRef<[u8]>) -> ApiResponse {
        self.operator.post_file(&self.build_path("/stock-imports"), file.as_ref()).await
    }
}
