use crate::support::*;

#[tokio::test]
async fn first_user_gets_the_roles_of_the_org_type() {
    let app = TestApp::start().await;
    let owner = app.create_pending_org("transport_company").await;
    assert_eq!(owner.user["roles"], json!(["org_owner", "shipper", "fleet_provider"]));
    assert_eq!(owner.user["org"]["verifyStatus"], "pending");
}

#[tokio::test]
async fn user_belongs_to_one_org() {
    let app = TestApp::start().await;
    let owner = app.create_org("shipper").await;
    owner
        .post("/orgs", json!({ "type": "shipper", "name": "Second", "taxId": "AAPFU0939F" }))
        .await
        .expect_error(409, "already_in_org");
}

#[tokio::test]
async fn unverified_limit_covers_loads_and_bids_together() {
    let app = TestApp::start().await;
    let company = app.create_pending_org("transport_company").await;
    let (truck, shipper) = (company.add_truck().await, app.create_org("shipper").await);
    company.post_load(json!({})).await;
    company.place_bid(&shipper.post_load(json!({})).await, &truck, 39_000).await;
    company.book_now(&shipper.post_load(json!({})).await, &truck).await.expect_ok();

    company.post("/loads", app.build_load(json!({}))).await.expect_error(409, "unverified_limit_reached");
    let fourth = shipper.post_load(json!({})).await;
    company.send_bid(&fourth, &truck, 39_000, json!({})).await.expect_error(409, "unverified_limit_reached");
    company.book_now(&fourth, &truck).await.expect_error(409, "unverified_limit_reached");
}

#[tokio::test]
async fn replacing_a_bid_is_free_at_the_unverified_limit() {
    let app = TestApp::start().await;
    let company = app.create_pending_org("transport_company").await;
    let (truck, load) =
        (company.add_truck().await, app.create_org("shipper").await.post_load(json!({})).await);
    company.post_load(json!({})).await;
    company.post_load(json!({})).await;
    company.place_bid(&load, &truck, 39_000).await;
    assert_eq!(company.place_bid(&load, &truck, 38_000).await["status"], "active");
}

#[tokio::test]
async fn simultaneous_posts_cannot_pass_the_unverified_limit() {
    let app = TestApp::start().await;
    let shipper = app.create_pending_org("shipper").await;
    assert_eq!(
        count_concurrent_successes((0..10).map(|_| shipper.post("/loads", app.build_load(json!({}))))).await,
        3
    );
}

#[tokio::test]
async fn staff_get_only_the_roles_in_their_invitation() {
    let app = TestApp::start().await;
    let member =
        app.create_org("transport_company").await.add_staff(&app.generate_phone(), &["shipper"]).await;
    assert_eq!(member.user["roles"], json!(["shipper"]));
}

#[tokio::test]
async fn invitation_cannot_grant_a_role_outside_the_org_type() {
    let app = TestApp::start().await;
    let invitation = json!({ "phone": app.generate_phone(), "roles": ["admin"] });
    app.create_org("shipper")
        .await
        .post("/invitations", invitation)
        .await
        .expect_invalid("roles", "roles_invalid");
}

#[tokio::test]
async fn invitation_expires_after_fourteen_days() {
    let app = TestApp::start().await;
    let (owner, invitee) = (app.create_org("shipper").await, app.create_user().await);
    owner.post("/invitations", json!({ "phone": invitee.phone, "roles": ["shipper"] })).await.expect_ok();
    let id = invitee.get("/invitations").await.expect_items()[0].get_id();
    app.fakes.clock.advance(TimeDelta::days(14));
    invitee.post_action(&format!("/invitations/{id}/accept")).await.expect_error(404, "not_found");
}
