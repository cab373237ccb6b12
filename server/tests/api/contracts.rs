use crate::support::*;

async fn start_with_parties() -> (TestApp, Account, Account) {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    (app, shipper, fleet)
}

#[tokio::test]
async fn load_under_a_contract_is_booked_at_its_rate() {
    let (_app, shipper, fleet) = start_with_parties().await;
    let contract = shipper.agree_contract(&fleet, json!({})).await;
    assert_eq!(
        shipper.post_load(json!({ "contractId": contract["id"], "count": 2 })).await["status"],
        "booked"
    );
    assert_eq!(
        pluck_field(&fleet.get("/trips").await.expect_items(), "agreedPrice"),
        json!([to_paise(38_000), to_paise(38_000)])
    );
    assert_eq!(fleet.get("/contracts").await.expect_items()[0]["tripCount"], 2);
}

#[tokio::test]
async fn load_outside_the_contract_is_refused() {
    let (app, shipper, fleet) = start_with_parties().await;
    let contract = json!({ "contractId": shipper.agree_contract(&fleet, json!({})).await["id"] });
    for change in [
        json!({ "containerSize": 20 }),
        json!({ "destinationCityId": find_city_id("Vapi") }),
        json!({ "pickupDate": "2026-12-01" }),
    ] {
        shipper
            .post("/loads", app.build_load(contract.clone().merge(change)))
            .await
            .expect_invalid("contractId", "contract_does_not_fit");
    }
}

#[tokio::test]
async fn proposer_cannot_accept() {
    let (_app, shipper, fleet) = start_with_parties().await;
    let id = shipper.propose_contract(&fleet, json!({})).await.expect_ok().get_id();
    shipper
        .post_action(&format!("/contracts/{id}/accept"))
        .await
        .expect_error(409, "contract_status_conflict");
}

#[tokio::test]
async fn only_one_of_concurrent_overlapping_proposals_succeeds() {
    let (_app, shipper, fleet) = start_with_parties().await;
    assert_eq!(
        count_concurrent_successes((0..10).map(|_| shipper.propose_contract(&fleet, json!({})))).await,
        1
    );
}

#[tokio::test]
async fn ended_contract_no_longer_overlaps() {
    let (_app, shipper, fleet) = start_with_parties().await;
    let id = shipper.agree_contract(&fleet, json!({})).await.get_id();
    shipper.propose_contract(&fleet, json!({})).await.expect_error(409, "contract_overlaps");
    fleet.post_action(&format!("/contracts/{id}/end")).await.expect_ok();
    shipper.propose_contract(&fleet, json!({})).await.expect_ok();
}

#[tokio::test]
async fn contract_between_two_other_orgs_is_refused() {
    let (app, shipper, fleet) = start_with_parties().await;
    let outsider = app.create_org("fleet_owner").await;
    outsider
        .propose_contract(&fleet, json!({ "shipperOrgId": shipper.get_org_id() }))
        .await
        .expect_error(422, "contract_party_invalid");
}

#[tokio::test]
async fn provider_takes_a_listed_load_at_the_contract_rate_and_cannot_bid() {
    let (_app, shipper, fleet) = start_with_parties().await;
    shipper.agree_contract(&fleet, json!({})).await;
    let (load, truck) = (shipper.post_load(json!({})).await, fleet.add_truck().await);
    fleet.send_bid(&load, &truck, 45_000, json!({})).await.expect_error(409, "contract_applies");
    assert_eq!(fleet.book_now(&load, &truck).await.expect_ok()["trips"][0]["agreedPrice"], to_paise(38_000));
}

#[tokio::test]
async fn cancelled_contract_trip_is_not_offered_to_others() {
    let (_app, shipper, fleet) = start_with_parties().await;
    shipper
        .post_load(json!({ "contractId": shipper.agree_contract(&fleet, json!({})).await["id"], "count": 2 }))
        .await;
    let trip_id = fleet.get("/trips").await.expect_items()[0].get_id();
    fleet.post(&format!("/trips/{trip_id}/cancel"), json!({ "reason": "No truck" })).await.expect_ok();
    assert!(fleet.get("/loads").await.expect_items().is_empty());
}
