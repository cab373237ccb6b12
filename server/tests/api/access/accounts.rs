use super::Access::*;
use super::{Case, OWNERS, PROVIDERS, TRADERS, Walk};
use crate::support::*;

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let fleet = app.create_org("fleet_owner").await;
    let truck = fleet.add_truck().await;
    let invitee = app.create_user().await;
    fleet
        .post("/invitations", json!({ "phone": invitee.phone, "roles": ["fleet_provider"] }))
        .await
        .expect_ok();
    let invitation_id = invitee.get("/invitations").await.expect_items()[0].get_id();
    let upload_id = fleet.user["org"]["docUrls"][0].as_str().unwrap().replace("/uploads/", "");
    walk.secrets.extend([
        fleet.phone.clone(),
        truck.driver.phone.clone(),
        invitation_id.clone(),
        upload_id.clone(),
    ]);

    walk.cases.extend([
        Case::new("GET /health", Public),
        Case::new("GET /ready", Public),
        Case::new("GET /ws", SignedIn),
        Case::new("POST /auth/otp/request", Public),
        Case::new("POST /auth/otp/verify", Public),
        Case::new("POST /auth/refresh", SignedIn),
        Case::new("GET /me", SignedIn),
        Case::new("PATCH /me", SignedIn),
        Case::new("POST /me/email/code", SignedIn),
        Case::new("PUT /me/email", SignedIn),
        Case::new("POST /orgs", SignedIn),
        Case::new("GET /cities", SignedIn),
        Case::new("POST /uploads", SignedIn),
        Case::new("GET /uploads/{id}", PrivateOrAdmin).with_id(&upload_id),
        Case::new("GET /notifications", SignedIn),
        Case::new("GET /notifications/unread-count", SignedIn),
        Case::new("POST /notifications/read", SignedIn),
        Case::new("GET /invitations", SignedIn),
        Case::new("POST /invitations", Roles(OWNERS)),
        Case::new("POST /invitations/{id}/accept", Private).with_id(&invitation_id),
        Case::new("POST /invitations/{id}/decline", Private).with_id(&invitation_id),
        Case::new("GET /drivers", Roles(PROVIDERS)),
        Case::new("POST /drivers", Roles(PROVIDERS)),
        Case::new("PUT /drivers/{id}", Private)
            .with_id(&truck.driver_id)
            .with_body(json!({ "name": "A", "licenseNo": "B" })),
        Case::new("DELETE /drivers/{id}", Private).with_id(&truck.driver_id),
        Case::new("GET /vehicles", Roles(PROVIDERS)),
        Case::new("POST /vehicles", Roles(PROVIDERS)),
        Case::new("PUT /vehicles/{id}", Private)
            .with_id(&truck.vehicle_id)
            .with_body(json!({ "plate": "MH01A1", "kind": "trailer_20", "capacityT": 20 })),
        Case::new("DELETE /vehicles/{id}", Private).with_id(&truck.vehicle_id),
        Case::new("GET /payout-account", Roles(TRADERS)),
        Case::new("PUT /payout-account", Roles(OWNERS)),
        Case::new("POST /payout-account/code", Roles(OWNERS)),
    ]);
}
