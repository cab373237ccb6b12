use crate::support::*;

async fn open_dispute(app: &TestApp) -> (Deal, Value) {
    let deal = app.create_delivered_deal().await;
    let invoice = deal.submit_invoice(json!({ "haltingDays": 2 })).await;
    let dispute = json!({ "reason": "One day only", "evidenceUrls": [deal.shipper.upload_document().await] });
    let disputed = deal.shipper.act_on_invoice(&invoice, "dispute", dispute).await.expect_ok();
    (deal, disputed)
}

#[tokio::test]
async fn provider_is_told_and_can_open_the_evidence() {
    let app = TestApp::start().await;
    let (deal, invoice) = open_dispute(&app).await;
    assert_eq!(deal.fleet.list_alert_kinds().await[0], "invoice_disputed");
    assert_eq!(deal.fleet.get(invoice["history"][1]["evidenceUrls"][0].as_str().unwrap()).await.status, 200);
}

#[tokio::test]
async fn corrected_invoice_keeps_the_history_of_its_totals() {
    let app = TestApp::start().await;
    let (deal, _) = open_dispute(&app).await;
    let invoice = deal.approve_invoice(json!({ "haltingDays": 1 })).await;
    let totals = pluck_field(invoice["history"].as_array().unwrap(), "total");
    assert_eq!(totals, json!([43_000, 43_000, 41_500, 41_500].map(to_paise)));
}

#[tokio::test]
async fn approval_of_a_total_that_has_changed_is_refused() {
    let app = TestApp::start().await;
    let (deal, invoice) = open_dispute(&app).await;
    deal.submit_invoice(json!({ "haltingDays": 9 })).await;
    let approval =
        deal.shipper.act_on_invoice(&invoice, "approve", json!({ "expectedTotal": invoice["total"] })).await;
    approval.expect_error(409, "invoice_status_conflict");
}

#[tokio::test]
async fn approved_invoice_cannot_be_disputed() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    let invoice = deal.approve_invoice(json!({})).await;
    let dispute = deal.shipper.act_on_invoice(&invoice, "dispute", json!({ "reason": "Late" })).await;
    dispute.expect_error(409, "invoice_status_conflict");
}

#[tokio::test]
async fn admin_decides_a_listed_dispute_with_other_charges() {
    let app = TestApp::start().await;
    let (_, invoice) = open_dispute(&app).await;
    let admin = app.create_admin(&app.generate_phone()).await;
    assert_eq!(admin.get("/admin/disputes").await.expect_items()[0]["reason"], "One day only");

    let decision = json!({ "note": "The register stands", "charges": { "haltingDays": 1 }, "tdsPercent": 2 });
    let decided = admin.act_on_invoice(&invoice, "decision", decision).await.expect_ok();
    assert_eq!((&decided["status"], &decided["balance"]), (&json!("approved"), &json!(to_paise(40_670))));
    assert!(admin.get("/admin/disputes").await.expect_items().is_empty());
}
