//! Part payments, transfers for several invoices, refunds and unknown outcomes.

use haulyard_dev::fakes::payments::FakeOutcome;

use crate::support::*;

async fn approve_another(deal: &Deal, rupees: i64) -> Value {
    let other = deal.book_again(rupees, json!({})).await;
    other.drive_to("delivered").await;
    other.approve_invoice(json!({})).await
}

fn build_reference() -> Value {
    json!({ "bankReference": "123456789012" })
}

#[tokio::test]
async fn part_payments_of_three_crore_add_up() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let invoice = approve_another(&deal, 50_000_000).await;
    deal.shipper
        .act_on_invoice(&invoice, "payments", json!({ "amount": to_paise(30_000_000) }))
        .await
        .expect_ok();
    assert_eq!(deal.pay_invoice(&invoice).await.expect_ok()["amount"], to_paise(20_000_000));
}

#[tokio::test]
async fn one_confirmation_settles_every_invoice_of_a_transfer() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let ids = [approve_another(&deal, 10_000).await.get_id(), approve_another(&deal, 20_000).await.get_id()];
    app.fakes.payments.set_outcome(FakeOutcome::Pending);
    let payment =
        deal.shipper.post("/transfers", json!({ "invoiceIds": [ids[0], ids[1], ids[0]] })).await.expect_ok();
    assert!(payment["instructions"]["upiLink"].as_str().unwrap().contains("am=30000.00"));
    deal.shipper.act_on_payment(&payment, "reference", build_reference()).await.expect_ok();

    let admin = app.create_admin(&app.generate_phone()).await;
    assert_eq!(
        pluck_field(&admin.get("/admin/reported-payments").await.expect_items(), "transferAmount"),
        json!([3_000_000])
    );
    deal.fleet.act_on_payment(&payment, "confirm", json!({})).await.expect_ok();
    assert_eq!(deal.shipper.get("/trips?phase=finished").await.expect_items().len(), 2);
}

#[tokio::test]
async fn transfer_to_two_payees_is_refused() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let other = Deal { shipper: deal.shipper.clone(), ..app.create_deal().await };
    let ids = [approve_another(&deal, 10_000).await.get_id(), approve_another(&other, 10_000).await.get_id()];
    deal.shipper
        .post("/transfers", json!({ "invoiceIds": ids }))
        .await
        .expect_invalid("invoiceIds", "payees_differ");
}

#[tokio::test]
async fn bank_reference_counts_once_on_a_trip() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    app.fakes.payments.set_outcome(FakeOutcome::Pending);
    let pay_part =
        async || deal.shipper.post(&deal.build_path("/payments"), json!({ "amount": 100 })).await.expect_ok();
    deal.shipper.act_on_payment(&pay_part().await, "reference", build_reference()).await.expect_ok();
    let repeat = deal.shipper.act_on_payment(&pay_part().await, "reference", build_reference()).await;
    repeat.expect_error(409, "bank_reference_used");
}

#[tokio::test]
async fn tds_on_a_prepaid_trip_closes_it_with_a_refund_due() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await.book_again(40_000, json!({ "advancePercent": 100 })).await;
    deal.pay_advance().await.expect_ok();
    deal.drive_to("delivered").await;
    assert_eq!(deal.approve_with_tds(json!({}), 2).await["status"], "paid");
    assert_eq!(deal.fetch_trip().await["status"], "closed");
    assert_eq!(deal.shipper.fetch_wallet().await["receivableAmount"], to_paise(800));
    assert_eq!(deal.pay_refund().await.expect_ok()["amount"], to_paise(800));
    assert_eq!(deal.fetch_invoice().await["balance"], 0);
}

#[tokio::test]
async fn cancelled_trip_is_refunded_once() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let advance = deal.pay_advance().await.expect_ok();
    deal.fleet.post(&deal.build_path("/cancel"), json!({ "reason": "Breakdown" })).await.expect_ok();
    assert_eq!(count_concurrent_successes((0..20).map(|_| deal.pay_refund())).await, 1);
    assert_eq!(
        deal.shipper.get(&format!("/payments/{}", advance.get_id())).await.expect_ok()["status"],
        "refunded"
    );
}

#[tokio::test]
async fn unknown_outcome_is_resolved_without_a_second_charge() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    let invoice = deal.approve_invoice(json!({})).await;
    app.fakes.payments.set_outcome(FakeOutcome::Timeout);
    deal.pay_invoice(&invoice).await.expect_ok();
    app.advance_clock(TimeDelta::minutes(1)).await;
    assert_eq!(deal.fetch_invoice().await["pendingAmount"], invoice["total"]);

    app.fakes.payments.set_outcome(FakeOutcome::Captured);
    for _ in 0..2 {
        app.advance_clock(TimeDelta::minutes(1)).await;
    }
    assert_eq!(deal.fetch_invoice().await["status"], "paid");
    assert_eq!(app.fakes.payments.sum_collected_amounts(), to_paise(40_000));
}
