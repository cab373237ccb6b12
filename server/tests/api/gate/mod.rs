//! Appointments, checks and passages. The recognizer is the fake, which answers as each test scripts it.

mod appointments;
mod checks;
mod faces;
mod passages;

use haulyard_dev::fakes::recognition::ScriptedReadings;
use haulyard_dev::images::draw_document;
use haulyard_dev::scenario::{TestYard, Truck};

use crate::support::*;

const PLATE: &str = "MH46BF2210";

/// A yard, and a fleet with one truck whose driver's face is enrolled.
struct GateScene {
    app: TestApp,
    yard: TestYard,
    fleet: Account,
    truck: Truck,
}

impl GateScene {
    async fn start() -> Self {
        Self::start_with_yard(json!({})).await
    }

    async fn start_with_yard(overrides: Value) -> Self {
        let app = TestApp::start().await;
        let (yard, fleet) = (app.create_yard_with(overrides).await, app.create_org("fleet_owner").await);
        let truck = fleet.add_truck_with(json!({ "plate": PLATE }), json!({})).await;
        fleet.enrol_face(&truck, &draw_document(1)).await.expect_ok();
        Self { app, yard, fleet, truck }
    }

    async fn send_booking(&self, overrides: Value) -> ApiResponse {
        self.fleet.book_gate(&self.yard, &self.truck, overrides).await
    }

    async fn book(&self, overrides: Value) -> Value {
        self.send_booking(overrides).await.expect_ok()
    }

    fn script_readings(&self, readings: Value) {
        self.app.fakes.recognizer.set_readings(serde_json::from_value::<ScriptedReadings>(readings).unwrap());
    }

    async fn scan(&self, scan_type: &str, appointment: &Value) -> Value {
        self.yard.operator.scan_photo(scan_type, &draw_document(2), appointment).await.expect_ok()
    }

    /// Allows the truck with a new face scan and the right plate and container number, apart from `overrides`.
    async fn admit(&self, appointment: &Value, overrides: Value) -> ApiResponse {
        let event = json!({ "scanIds": [self.scan("face", appointment).await["id"]] });
        self.yard.operator.decide_gate(appointment, event.merge(overrides)).await
    }

    async fn fetch_status(&self, appointment: &Value) -> Value {
        self.fleet.get(&build_path(appointment, "")).await.expect_ok()["status"].clone()
    }
}

fn build_path(appointment: &Value, suffix: &str) -> String {
    format!("/appointments/{}{suffix}", appointment.get_id())
}

/// The checks that did not pass, as `{ kind: outcome }`.
fn list_failures(event: &Value) -> Value {
    let failures = event["checks"].as_array().unwrap().iter().filter(|check| check["outcome"] != "passed");
    failures.map(|check| (check["kind"].as_str().unwrap().to_owned(), check["outcome"].clone())).collect()
}
