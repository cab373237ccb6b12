use futures_util::future::join_all;

use crate::support::*;

async fn set_forward_charge(fleet: &Account, percent: i32) -> ApiResponse {
    fleet.put("/billing-profile", json!({ "gstTreatment": "forward_charge", "gstPercent": percent })).await
}

async fn create_deal_with_tax_ids(app: &TestApp, shipper_tax_id: &str, fleet_tax_id: &str) -> Deal {
    let create = async |org| app.create_user().await.set_up_org(org).await;
    let shipper = create(json!({ "type": "shipper", "taxId": shipper_tax_id })).await;
    let fleet = create(json!({ "type": "fleet_owner", "taxId": fleet_tax_id })).await;
    let load = shipper.post_load(json!({})).await;
    let deal = Deal::from_bid(&shipper, &fleet, &fleet.add_truck().await, &load, 40_000).await;
    deal.drive_to("delivered").await;
    deal
}

#[tokio::test]
async fn reverse_charge_gst_is_printed_and_not_payable() {
    let app = TestApp::start().await;
    let invoice =
        app.create_delivered_deal().await.approve_invoice(json!({ "freight": to_paise(44_500) })).await;
    assert_eq!([&invoice["gstAmount"], &invoice["balance"]], [to_paise(2_225), to_paise(44_500)]);
}

#[tokio::test]
async fn tds_is_withheld_on_the_total_without_gst() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    set_forward_charge(&deal.fleet, 18).await.expect_ok();
    let invoice = deal.approve_with_tds(json!({ "freight": to_paise(75_000) }), 2).await;
    assert_eq!([&invoice["tdsAmount"], &invoice["balance"]], [to_paise(1_500), to_paise(87_000)]);
}

#[tokio::test]
async fn submitted_invoice_keeps_its_gst_when_the_setting_changes() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    let invoice = deal.submit_invoice(json!({})).await;
    set_forward_charge(&deal.fleet, 18).await.expect_ok();
    let approved = deal.shipper.act_on_invoice(&invoice, "approve", json!({})).await.expect_ok();
    assert_eq!(approved["balance"], to_paise(40_000));
}

#[tokio::test]
async fn rates_outside_the_configuration_are_refused() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    set_forward_charge(&deal.fleet, 12).await.expect_invalid("gstPercent", "tax_rate_invalid");
    let invoice = deal.submit_invoice(json!({})).await;
    let approval = deal.shipper.act_on_invoice(&invoice, "approve", json!({ "tdsPercent": 3 })).await;
    approval.expect_invalid("tdsPercent", "tax_rate_invalid");
}

#[tokio::test]
async fn forward_charge_needs_a_gstin() {
    let app = TestApp::start().await;
    let deal = create_deal_with_tax_ids(&app, "27AAPFU0939F1ZV", "AAACH1234K").await;
    set_forward_charge(&deal.fleet, 5).await.expect_invalid("gstTreatment", "gstin_required");
}

#[tokio::test]
async fn gst_split_follows_the_parties_states_and_not_the_route() {
    let app = TestApp::start().await;
    let deal = create_deal_with_tax_ids(&app, "27AAPFU0939F1ZV", "AAACH1234K").await;
    for (city, is_inter_state) in [("Pune", false), ("Indore", true)] {
        let profile = json!({ "gstTreatment": "reverse_charge", "cityId": find_city_id(city) });
        deal.fleet.put("/billing-profile", profile).await.expect_ok();
        let draft = deal.fleet.put(&deal.build_path("/invoice"), json!({})).await.expect_ok();
        assert_eq!(draft["isInterState"], is_inter_state);
    }
}

#[tokio::test]
async fn numbering_restarts_at_midnight_on_1_april_in_india() {
    let app = TestApp::start().await;
    app.fakes.clock.freeze("2027-03-31T18:29:00Z".parse().unwrap());
    let first = app.create_delivered_deal().await;
    let second = first.book_again(40_000, json!({})).await;
    second.drive_to("delivered").await;
    assert_eq!(first.approve_invoice(json!({})).await["number"], "2627/000001");
    app.fakes.clock.advance(TimeDelta::minutes(2));
    assert_eq!(second.approve_invoice(json!({})).await["number"], "2728/000001");
}

#[tokio::test]
async fn twenty_simultaneous_approvals_get_consecutive_numbers() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let mut invoices = Vec::new();
    for _ in 0..20 {
        let other = deal.book_again(40_000, json!({})).await;
        other.drive_to("delivered").await;
        invoices.push(other.submit_invoice(json!({})).await);
    }
    let approvals =
        join_all(invoices.iter().map(|invoice| deal.shipper.act_on_invoice(invoice, "approve", json!({}))));
    let mut numbers: Vec<String> = approvals
        .await
        .iter()
        .map(|approval| approval.expect_ok()["number"].as_str().unwrap().to_owned())
        .collect();
    numbers.sort();
    assert_eq!(numbers, (1..=20).map(|serial| format!("2627/{serial:06}")).collect::<Vec<_>>());
}

#[tokio::test]
async fn halting_is_suggested_from_the_recorded_waits() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("at_pickup").await;
    app.fakes.clock.advance(TimeDelta::hours(50));
    deal.drive_to("delivered").await;
    let suggestion = deal.fleet.get(&deal.build_path("/halting-suggestion")).await.expect_ok();
    assert_eq!(suggestion, json!({ "pickupWaitMinutes": 3000, "deliveryWaitMinutes": 0, "haltingDays": 2 }));
}

#[tokio::test]
async fn trip_expense_cannot_be_billed_twice() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    let expense = json!({ "kind": "Toll", "amount": 100, "occurredAt": app.state.now() });
    let id =
        deal.truck.driver.post(&deal.build_path("/expenses"), expense.clone()).await.expect_ok().get_id();
    let line = expense.merge(json!({ "tripExpenseId": id }));
    let response = deal.fleet.put(&deal.build_path("/invoice"), json!({ "expenses": [line, line] })).await;
    response.expect_invalid("expenses", "invalid_value");
}
