use serde_json::{Value, json};

use super::{Account, TestYard, Truck, build_container_details};
use crate::client::{ApiResponse, JsonExt};

impl Account {
    /// Books a drop of `ABCU1234560` for now.
    pub async fn book_gate(&self, yard: &TestYard, truck: &Truck, overrides: Value) -> ApiResponse {
        self.post("/appointments", self.build_appointment(yard, truck).merge(overrides)).await
    }

    pub fn build_appointment(&self, yard: &TestYard, truck: &Truck) -> Value {
        json!({
            "yardId": yard.id,
            "vehicleId": truck.vehicle_id,
            "driverId": truck.driver_id,
            "slotStart": self.platform.state.now(),
            "appointmentType": "drop",
            "containerNo": "ABCU1234560",
            "container": build_container_details(),
        })
    }

    /// Allows the truck with its plate and container number typed in correctly.
    pub async fn decide_gate(&self, appointment: &Value, overrides: Value) -> ApiResponse {
        let event = json!({ "decision": "allow", "platesRead": appointment["plate"], "containerRead": appointment["containerNo"] });
        self.post(&format!("/appointments/{}/gate-events", appointment.get_id()), event.merge(overrides))
            .await
    }

    pub async fn scan_photo(&self, scan_type: &str, photo: &[u8], appointment: &Value) -> ApiResponse {
        let scan = json!({ "scanType": scan_type, "photoUrl": self.upload(photo).await, "appointmentId": appointment["id"] });
        self.post("/gate-scans", scan).await
    }

    pub async fn enrol_face(&self, truck: &Truck, photo: &[u8]) -> ApiResponse {
        let face = json!({ "photoUrl": self.upload(photo).await, "hasConsent": true });
        self.put(&format!("/drivers/{}/face", truck.driver_id), face).await
    }
}
