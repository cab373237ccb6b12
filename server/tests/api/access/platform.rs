use super::Access::*;
use super::{Case, OWNERS, Walk};
use crate::support::*;

const ADMINS: &[&str] = &["admin"];

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    add_account_cases(app, walk).await;
    add_admin_cases(app, walk).await;
}

async fn add_account_cases(app: &TestApp, walk: &mut Walk) {
    let owner = app.create_org("shipper").await;
    let member_id = owner.add_staff(&app.generate_phone(), &["shipper"]).await.user.get_id();
    owner
        .post("/invitations", json!({ "phone": app.generate_phone(), "roles": ["shipper"] }))
        .await
        .expect_ok();
    let invitation_id = owner.get("/team").await.expect_ok()["invitations"][0].get_id();
    let session_id = owner.get("/me/sessions").await.expect_items()[0].get_id();
    let key_id = owner
        .post("/api-keys", json!({ "name": "ERP", "scopes": ["loads:read"] }))
        .await
        .expect_ok()
        .get_id();
    let webhook_id = owner
        .post("/webhooks", json!({ "url": "https://erp.haulyard.test/events" }))
        .await
        .expect_ok()
        .get_id();
    owner.post("/support/messages", json!({ "text": "Private question" })).await.expect_ok();
    walk.secrets.extend(
        [&member_id, &invitation_id, &session_id, &key_id, &webhook_id, &owner.phone, "Private question"]
            .map(str::to_owned),
    );
    let in_conversation = |route| Case::new(route, Roles(ADMINS)).with_id(&owner.user.get_id());
    walk.cases.extend([
        Case::new("GET /openapi.json", Public),
        Case::new("GET /docs", Public),
        Case::new("PUT /me/org", Roles(OWNERS)),
        Case::new("POST /me/phone/code", SignedIn),
        Case::new("PUT /me/phone", SignedIn),
        Case::new("GET /me/export", SignedIn),
        Case::new("GET /me/sessions", SignedIn),
        Case::new("DELETE /me/sessions/{id}", Private).with_id(&session_id),
        Case::new("GET /me/deletion", SignedIn),
        // An invalid body, so that the outsider keeps their roles.
        Case::new("POST /me/deletion", SignedIn).with_body(json!({ "successorUserId": 1 })),
        Case::new("DELETE /me/deletion", SignedIn),
        Case::new("GET /team", Roles(OWNERS)),
        Case::new("PUT /team/members/{id}", Private)
            .with_id(&member_id)
            .with_body(json!({ "roles": ["shipper"] })),
        Case::new("DELETE /team/members/{id}", Private).with_id(&member_id),
        Case::new("DELETE /team/invitations/{id}", Private).with_id(&invitation_id),
        Case::new("GET /api-keys", Roles(OWNERS)),
        Case::new("POST /api-keys", Roles(OWNERS)),
        Case::new("DELETE /api-keys/{id}", Private).with_id(&key_id),
        Case::new("GET /webhooks", Roles(OWNERS)),
        Case::new("POST /webhooks", Roles(OWNERS)),
        Case::new("DELETE /webhooks/{id}", Private).with_id(&webhook_id),
        Case::new("POST /webhooks/{id}/test", Private).with_id(&webhook_id),
        Case::new("GET /webhooks/{id}/deliveries", Private).with_id(&webhook_id),
        Case::new("GET /support", SignedIn),
        Case::new("GET /support/messages", SignedIn),
        Case::new("POST /support/messages", SignedIn),
        Case::new("POST /support/read", SignedIn),
        Case::new("GET /admin/conversations", Roles(ADMINS)),
        in_conversation("GET /admin/conversations/{id}"),
        in_conversation("GET /admin/conversations/{id}/messages"),
        in_conversation("POST /admin/conversations/{id}/messages"),
        in_conversation("POST /admin/conversations/{id}/read"),
    ]);
}

async fn add_admin_cases(app: &TestApp, walk: &mut Walk) {
    let (deal, org_id) = (app.create_deal().await, app.create_pending_org("shipper").await.get_org_id());
    deal.shipper.post("/abuse-reports", json!({ "orgId": org_id, "reason": "Test" })).await.expect_ok();
    let fetch_id = async |sql| sqlx::query_scalar::<_, String>(sql).fetch_one(&app.state.pool).await.unwrap();
    let report_id = fetch_id("SELECT id::text FROM abuse_reports").await;
    let job_id = fetch_id(
        "UPDATE jobs SET failed_at = run_at WHERE id = (SELECT id FROM jobs LIMIT 1) RETURNING id::text",
    )
    .await;
    let on_record = |route, id: &str| Case::new(route, Roles(ADMINS)).with_id(id);
    let plain_routes = [
        "GET /admin/queues",
        "GET /admin/reported-payments",
        "GET /admin/trip-search",
        "GET /admin/orgs",
        "GET /admin/abuse-reports",
        "GET /admin/failed-jobs",
        "GET /admin/audit-log",
        "POST /admin/account-unlocks",
    ];
    walk.cases.extend(plain_routes.map(|route| Case::new(route, Roles(ADMINS))));
    walk.cases.extend([
        on_record("GET /admin/orgs/{id}", &org_id),
        on_record("POST /admin/orgs/{id}/approve", &org_id),
        on_record("POST /admin/orgs/{id}/reject", &org_id),
        on_record("POST /admin/orgs/{id}/suspend", &org_id),
        on_record("POST /admin/orgs/{id}/unsuspend", &org_id),
        on_record("POST /admin/abuse-reports/{id}/dismiss", &report_id),
        on_record("POST /admin/failed-jobs/{id}/retry", &job_id),
        on_record("POST /trips/{id}/reinstate", &deal.trip_id),
    ]);
}
