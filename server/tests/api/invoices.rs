use crate::support::*;

#[tokio::test]
async fn draft_is_hidden_from_the_shipper() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    deal.fleet.put(&deal.build_path("/invoice"), json!({})).await.expect_ok();
    deal.shipper.get(&deal.build_path("/invoice")).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn invoice_cannot_be_submitted_before_delivery() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let draft = deal.fleet.put(&deal.build_path("/invoice"), json!({})).await.expect_ok();
    deal.fleet
        .post_action(&format!("/invoices/{}/submit", draft.get_id()))
        .await
        .expect_error(409, "trip_not_delivered");
}

#[tokio::test]
async fn submitting_freezes_the_invoice() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    deal.submit_invoice(json!({})).await;
    deal.fleet
        .put(&deal.build_path("/invoice"), json!({ "loadingFee": 1 }))
        .await
        .expect_error(409, "invoice_status_conflict");
}

#[tokio::test]
async fn drivers_receipt_opens_for_the_shipper_once_billed() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    let url = deal.truck.driver.upload_document().await;
    let expense = json!({ "kind": "Toll", "amount": 100, "receiptUrl": url, "occurredAt": app.state.now() });
    deal.truck.driver.post(&deal.build_path("/expenses"), expense.clone()).await.expect_ok();

    assert_eq!(deal.shipper.get(&url).await.status, 404);
    deal.submit_invoice(json!({ "expenses": [expense] })).await;
    assert_eq!(deal.shipper.get(&url).await.status, 200);
}

#[tokio::test]
async fn invoice_covered_by_the_advance_is_paid_at_approval() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    deal.pay_advance().await.expect_ok();
    assert_eq!(deal.approve_invoice(json!({ "freight": to_paise(28_000) })).await["status"], "paid");
    assert_eq!(deal.fetch_trip().await["status"], "closed");
}
