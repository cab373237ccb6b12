use crate::support::*;

async fn start_with_admin() -> (TestApp, Account) {
    let app = TestApp::start().await;
    let admin = app.create_admin(&app.generate_phone()).await;
    (app, admin)
}

async fn act_on_org(admin: &Account, owner: &Account, action: &str) -> ApiResponse {
    let body =
        json!({ "expectedVersion": owner.user["org"]["profileVersion"], "reason": "Photo is blurred" });
    admin.post(&format!("/admin/orgs/{}/{action}", owner.get_org_id()), body).await
}

async fn rename_org(owner: &Account, name: &str) -> Value {
    owner.put("/me/org", owner.user["org"].clone().merge(json!({ "name": name }))).await.expect_ok()
}

#[tokio::test]
async fn rejected_org_sees_the_reason_and_can_resubmit() {
    let (app, admin) = start_with_admin().await;
    let owner = app.create_pending_org("shipper").await;
    act_on_org(&admin, &owner, "reject").await.expect_ok();
    let owner = owner.reload().await;
    assert_eq!(owner.user["org"]["rejectionReason"], "Photo is blurred");
    rename_org(&owner, "Malwa Polymers").await;
    act_on_org(&admin, &owner.clone().reload().await, "approve").await.expect_ok();
    assert_eq!(owner.reload().await.user["org"]["verifyStatus"], "verified");
}

#[tokio::test]
async fn approval_of_a_profile_that_has_changed_is_refused() {
    let (app, admin) = start_with_admin().await;
    let owner = app.create_pending_org("shipper").await;
    rename_org(&owner, "Another firm").await;
    act_on_org(&admin, &owner, "approve").await.expect_error(409, "verification_changed");
}

#[tokio::test]
async fn renaming_a_verified_org_returns_it_to_pending() {
    let app = TestApp::start().await;
    assert_eq!(rename_org(&app.create_org("shipper").await, "Another firm").await["verifyStatus"], "pending");
}

#[tokio::test]
async fn pan_inside_another_orgs_gstin_is_a_duplicate() {
    let (app, admin) = start_with_admin().await;
    let first =
        app.create_user().await.set_up_org(json!({ "type": "shipper", "taxId": "27AAPFU0939F1ZV" })).await;
    app.create_user().await.set_up_org(json!({ "type": "shipper", "taxId": "AAPFU0939F" })).await;
    assert_eq!(
        admin.get("/admin/orgs").await.expect_items()[1]["duplicates"][0].get_id(),
        first.get_org_id()
    );
}

#[tokio::test]
async fn suspension_takes_roles_and_offers_away_until_it_is_lifted() {
    let (app, admin) = start_with_admin().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    shipper.post_load(json!({})).await;
    act_on_org(&admin, &shipper, "suspend").await.expect_ok();
    shipper.get("/loads").await.expect_error(403, "role_required");
    assert!(fleet.get("/loads").await.expect_items().is_empty());
    act_on_org(&admin, &shipper, "unsuspend").await.expect_ok();
    shipper.get("/loads").await.expect_ok();
}

#[tokio::test]
async fn audit_log_holds_the_admin_writes_that_succeeded() {
    let (app, admin) = start_with_admin().await;
    let deal = app.create_deal().await;
    deal.drive_to("loaded").await;
    let cancel_trip =
        async || admin.post(&deal.build_path("/cancel"), json!({ "reason": "Cargo seized" })).await;
    let reference = cancel_trip().await.expect_ok()["reference"].clone();
    cancel_trip().await.expect_error(409, "trip_status_conflict");
    let entries = admin.get("/admin/audit-log").await.expect_items();
    let summaries: Vec<_> =
        entries.iter().map(|entry| json!([entry["route"], entry["subject"], entry["reason"]])).collect();
    assert_eq!(summaries, [json!(["POST /trips/{id}/cancel", reference, "Cargo seized"])]);
}

#[tokio::test]
async fn audit_log_holds_gate_overrides() {
    let (app, admin) = start_with_admin().await;
    let (yard, fleet) = (app.create_yard().await, app.create_org("fleet_owner").await);
    let appointment = fleet.book_gate(&yard, &fleet.add_truck().await, json!({})).await.expect_ok();
    yard.operator.decide_gate(&appointment, json!({ "overrideReason": "Known driver" })).await.expect_ok();
    let entry = &admin.get("/admin/audit-log").await.expect_items()[0];
    assert_eq!(json!([entry["subject"], entry["reason"]]), json!([appointment["plate"], "Known driver"]));
}

async fn cancel_deal(app: &TestApp) -> Deal {
    let deal = app.create_deal().await;
    deal.drive_to("at_pickup").await;
    deal.shipper.post(&deal.build_path("/cancel"), json!({ "reason": "Not ready" })).await.expect_ok();
    deal
}

#[tokio::test]
async fn reinstated_trip_keeps_the_step_taken_offline() {
    let (app, admin) = start_with_admin().await;
    let deal = cancel_deal(&app).await;
    deal.send_step("loaded").await.expect_ok();
    let trip =
        admin.post(&deal.build_path("/reinstate"), json!({ "reason": "Already loaded" })).await.expect_ok();
    assert_eq!(
        [&trip["status"], &deal.shipper.fetch_load(&deal.load_id).await["status"]],
        ["loaded", "booked"]
    );
}

#[tokio::test]
async fn trip_whose_container_was_booked_again_is_not_reinstated() {
    let (app, admin) = start_with_admin().await;
    let deal = cancel_deal(&app).await;
    deal.fleet.book_now(&deal.shipper.fetch_load(&deal.load_id).await, &deal.truck).await.expect_ok();
    admin
        .post(&deal.build_path("/reinstate"), json!({ "reason": "Mistake" }))
        .await
        .expect_error(409, "container_rebooked");
}

#[tokio::test]
async fn failed_job_runs_again_after_a_retry() {
    let (app, admin) = start_with_admin().await;
    let phone = app.generate_phone();
    app.create_org("shipper")
        .await
        .post("/invitations", json!({ "phone": phone, "roles": ["shipper"] }))
        .await
        .expect_ok();
    app.fakes.sms.set_failing(true);
    for _ in 0..10 {
        app.advance_clock(TimeDelta::hours(12)).await;
    }
    app.fakes.sms.set_failing(false);
    let job_id = admin.get("/admin/failed-jobs").await.expect_items()[0].get_id();
    admin.post_action(&format!("/admin/failed-jobs/{job_id}/retry")).await.expect_ok();
    app.run_jobs().await;
    assert_eq!(app.fakes.sms.list_messages(&phone).len(), 1);
}

#[tokio::test]
async fn unlocked_dormant_account_signs_in_with_a_code_alone() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    app.fakes.clock.advance(TimeDelta::days(91));
    let admin = app.create_admin(&app.generate_phone()).await;
    admin
        .post("/admin/account-unlocks", json!({ "phone": owner.phone, "reason": "Checked by call" }))
        .await
        .expect_ok();
    assert_eq!(app.sign_in(&owner.phone).await.user["id"], owner.user["id"]);
}

#[tokio::test]
async fn audit_log_holds_a_new_inbound_secret() {
    let (_app, admin) = start_with_admin().await;
    admin.connect_edi_line("MSCU", json!({})).await;
    let entry = &admin.get("/admin/audit-log").await.expect_items()[0];
    assert_eq!(entry["route"], "POST /admin/carrier-links/{id}/inbound-secret");
}

#[tokio::test]
async fn audit_entry_of_a_new_link_names_its_carrier() {
    let app = TestApp::start().await;
    let admin = app.create_admin(&app.generate_phone()).await;
    admin.create_link("MSCU", "edi", json!({})).await.expect_ok();
    assert_eq!(admin.get("/admin/audit-log").await.expect_items()[0]["subject"], "MSCU");
}
