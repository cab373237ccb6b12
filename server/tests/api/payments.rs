use std::sync::Arc;

use haulyard_dev::fakes::payments::FakeOutcome;
use haulyard_server::providers::payments::DirectTransferGateway;

use crate::support::*;

async fn create_approved_invoice(app: &TestApp) -> (Deal, Value) {
    let deal = app.create_deal().await;
    deal.drive_to("delivered").await;
    let invoice = deal.approve_invoice(json!({})).await;
    (deal, invoice)
}

async fn start_with_direct_transfer() -> TestApp {
    TestApp::start_with(|_, providers| providers.payments = Arc::new(DirectTransferGateway)).await
}

/// Starts a direct transfer of the whole invoice and reports its bank reference. Returns the payment's path.
async fn report_transfer(deal: &Deal, invoice: &Value) -> String {
    deal.fleet.set_payout_account("Test Roadlines").await;
    let path = format!("/payments/{}", deal.pay_invoice(invoice).await.expect_ok().get_id());
    deal.shipper
        .post(&format!("{path}/reference"), json!({ "bankReference": "hdfc 1234 5678 90" }))
        .await
        .expect_ok();
    path
}

#[tokio::test]
async fn advance_falls_due_when_the_loading_is_confirmed() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("loaded").await;
    assert_eq!(deal.shipper.get("/wallet").await.expect_ok()["payableAmount"], 0);
    deal.confirm_loading().await;
    assert_eq!(deal.shipper.get("/wallet").await.expect_ok()["payableAmount"], to_paise(28_000));
    assert_eq!(deal.fleet.get("/wallet").await.expect_ok()["receivableAmount"], to_paise(28_000));
}

#[tokio::test]
async fn paying_the_balance_closes_the_trip() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.pay_advance().await.expect_ok();
    deal.drive_to("delivered").await;
    let payment = deal.pay_invoice(&deal.approve_invoice(json!({})).await).await.expect_ok();
    assert_eq!(payment["amount"], to_paise(12_000));
    assert_eq!(deal.fetch_trip().await["status"], "closed");
}

#[tokio::test]
async fn failed_payment_leaves_the_invoice_approved_and_allows_a_retry() {
    let app = TestApp::start().await;
    let (deal, invoice) = create_approved_invoice(&app).await;
    app.fakes.payments.set_outcome(FakeOutcome::Failed);
    assert_eq!(deal.pay_invoice(&invoice).await.expect_ok()["status"], "failed");
    assert_eq!(deal.fetch_invoice().await["status"], "approved");

    app.fakes.payments.set_outcome(FakeOutcome::Captured);
    deal.pay_invoice(&invoice).await.expect_ok();
    assert_eq!(deal.fetch_invoice().await["status"], "paid");
}

#[tokio::test]
async fn payment_with_no_answer_blocks_a_second_one() {
    let app = TestApp::start().await;
    let (deal, invoice) = create_approved_invoice(&app).await;
    app.fakes.payments.set_outcome(FakeOutcome::Timeout);
    assert_eq!(deal.pay_invoice(&invoice).await.expect_ok()["status"], "created");
    deal.pay_invoice(&invoice).await.expect_error(409, "nothing_payable");
}

#[tokio::test]
async fn fifty_simultaneous_payments_make_one() {
    let app = TestApp::start().await;
    let (deal, invoice) = create_approved_invoice(&app).await;
    assert_eq!(count_concurrent_successes((0..50).map(|_| deal.pay_invoice(&invoice))).await, 1);
}

#[tokio::test]
async fn replayed_payment_returns_the_gateways_outcome() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let shipper = deal.shipper.with_header("idempotency-key", "key");
    let first = shipper.post_action(&deal.build_path("/payments")).await.expect_ok();
    assert_eq!(first["status"], "captured");
    assert_eq!(shipper.post_action(&deal.build_path("/payments")).await.expect_ok(), first);
}

#[tokio::test]
async fn cancelling_a_trip_makes_its_advance_a_refund_due() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.pay_advance().await.expect_ok();
    deal.fleet.post(&deal.build_path("/cancel"), json!({ "reason": "Breakdown" })).await.expect_ok();
    assert_eq!(deal.shipper.get("/wallet").await.expect_ok()["receivableAmount"], to_paise(28_000));
}

#[tokio::test]
async fn direct_transfer_gives_bank_details_and_a_upi_link() {
    let app = start_with_direct_transfer().await;
    let deal = app.create_deal().await;
    deal.fleet.set_payout_account("Rao & Sons").await;
    let instructions = &deal.pay_advance().await.expect_ok()["instructions"];
    assert_eq!(instructions["account"]["ifsc"], "TEST0001234");
    let expected = "upi://pay?pa=000012345678@TEST0001234.ifsc.npci&pn=Rao%20%26%20Sons&am=28000.00&cu=INR&tn=Haulyard%20T-20001";
    assert_eq!(instructions["upiLink"], expected);
}

#[tokio::test]
async fn direct_transfer_without_a_payout_account_fails_and_tells_the_payee() {
    let app = start_with_direct_transfer().await;
    let deal = app.create_deal().await;
    assert_eq!(deal.pay_advance().await.expect_ok()["failureCode"], "payout_account_missing");
    assert_eq!(deal.fleet.list_alert_kinds().await[0], "payout_account_missing");
}

#[tokio::test]
async fn only_the_payee_confirms_a_transfer() {
    let app = start_with_direct_transfer().await;
    let (deal, invoice) = create_approved_invoice(&app).await;
    let path = format!("{}/confirm", report_transfer(&deal, &invoice).await);
    deal.shipper.post_action(&path).await.expect_error(403, "role_required");
    deal.fleet.post_action(&path).await.expect_ok();
    assert_eq!(deal.fetch_trip().await["status"], "closed");
}

#[tokio::test]
async fn rejected_transfer_can_be_paid_again() {
    let app = start_with_direct_transfer().await;
    let (deal, invoice) = create_approved_invoice(&app).await;
    deal.fleet.post_action(&format!("{}/reject", report_transfer(&deal, &invoice).await)).await.expect_ok();
    assert_eq!(deal.pay_invoice(&invoice).await.expect_ok()["amount"], invoice["balance"]);
}

#[tokio::test]
async fn payout_account_needs_a_fresh_code() {
    let app = TestApp::start().await;
    let fleet = app.create_org("fleet_owner").await;
    let sign_in_code = app.fakes.sms.get_latest_code(&fleet.phone);
    let account = json!({ "holderName": "A", "accountNumber": "123456789", "ifsc": "TEST0001234", "code": sign_in_code });
    fleet.put("/payout-account", account).await.expect_invalid("code", "code_expired");
}
