use super::Access::*;
use super::{Case, PROVIDERS, Walk};
use crate::support::*;

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let (yard, fleet) = (app.create_yard().await, app.create_org("fleet_owner").await);
    let truck = fleet.add_truck().await;
    let appointment_id = fleet.book_gate(&yard, &truck, json!({})).await.expect_ok().get_id();
    walk.secrets.push(appointment_id.clone());

    let build_yard_case = |route| Case::new(route, Private).with_id(&yard.id);
    let build_appointment_case = |route| Case::new(route, Private).with_id(&appointment_id);
    let face = json!({ "photoUrl": fleet.upload_document().await, "hasConsent": true });
    let walk_in = json!({ "plate": "MH01A1", "driverName": "A", "appointmentType": "pickup" });
    walk.cases.extend([
        Case::new("GET /appointments", SignedIn),
        Case::new("POST /appointments", Roles(PROVIDERS)),
        Case::new("GET /yards/{id}/gate-slots", Roles(PROVIDERS)).with_id(&yard.id),
        Case::new("POST /gate-scans", Roles(&["gate_operator"])),
        Case::new("GET /me/face", SignedIn),
        Case::new("PUT /me/face", Roles(&["driver"])).with_body(face.clone()),
        Case::new("DELETE /me/face", Roles(&["driver"])),
        Case::new("PUT /drivers/{id}/face", Private).with_id(&truck.driver_id).with_body(face),
        Case::new("DELETE /drivers/{id}/face", Private).with_id(&truck.driver_id),
        build_yard_case("GET /yards/{id}/appointments"),
        build_yard_case("GET /yards/{id}/gate-events"),
        build_yard_case("GET /yards/{id}/gate-summary"),
        build_yard_case("POST /yards/{id}/walk-ins").with_body(walk_in),
        build_appointment_case("GET /appointments/{id}"),
        build_appointment_case("PUT /appointments/{id}").with_body(fleet.build_appointment(&yard, &truck)),
        build_appointment_case("POST /appointments/{id}/cancel"),
        build_appointment_case("POST /appointments/{id}/gate-checks"),
        build_appointment_case("GET /appointments/{id}/gate-events"),
        build_appointment_case("POST /appointments/{id}/gate-events")
            .with_body(json!({ "decision": "deny" })),
        build_appointment_case("POST /appointments/{id}/departure"),
        build_appointment_case("GET /appointments/{id}/interchange-receipt"),
    ]);
}
