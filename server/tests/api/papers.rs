use crate::support::*;

/// One word in each script that a paper must print.
const SCRIPTS: &str = "श्री क्षितिज পরিবহন પરિવહન ਟ੍ਰਾਂਸਪੋਰਟ ಸಾರಿಗೆ ഗതാഗതം ପରିବହନ போக்குவரத்து రవాణా";
const FONTS: [&str; 8] =
    ["Bengali", "Gujarati", "Gurmukhi", "Kannada", "Malayalam", "Oriya", "Tamil", "Telugu"];
const PAPER_PATHS: [&str; 4] =
    ["/invoice/pdf", "/papers/booking-confirmation", "/papers/lorry-receipt", "/papers/pod"];

#[tokio::test]
async fn every_paper_embeds_the_font_of_each_script_and_keeps_markup_as_text() {
    let app = TestApp::start().await;
    let shipper = app.create_user().await.set_up_org(json!({ "type": "shipper", "name": SCRIPTS })).await;
    let cargo = json!({ "cargoType": format!("#panic() $ ] *a* {}", "W".repeat(70)) });
    let deal = Deal { shipper, ..app.create_deal().await }.book_again(186_400, cargo).await;
    deal.pay_advance().await.expect_ok();
    deal.drive_to("delivered").await;
    let expenses = json!([{ "kind": "#read(\"x\")", "amount": 50_050 }]);
    deal.approve_with_tds(json!({ "haltingDays": 2, "haltingRate": 150_000, "expenses": expenses }), 2).await;
    for path in PAPER_PATHS {
        let response = deal.shipper.get(&deal.build_path(path)).await;
        assert_eq!(response.headers["content-type"], "application/pdf", "{path}");
        let content = String::from_utf8_lossy(&response.bytes);
        for font in FONTS {
            assert!(content.contains(&format!("NotoSans{font}")), "{path} lacks {font}");
        }
    }
}

#[tokio::test]
async fn driver_gets_only_the_papers_without_prices() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    deal.submit_invoice(json!({})).await;
    for (path, expected) in PAPER_PATHS.into_iter().zip([404, 404, 200, 200]) {
        assert_eq!(deal.truck.driver.get(&deal.build_path(path)).await.status, expected, "{path}");
    }
}

#[tokio::test]
async fn invoice_prints_under_each_gst_treatment() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    for treatment in ["reverse_charge", "forward_charge", "none"] {
        deal.fleet
            .put("/billing-profile", json!({ "gstTreatment": treatment, "gstPercent": 18 }))
            .await
            .expect_ok();
        deal.fleet.put(&deal.build_path("/invoice"), json!({})).await.expect_ok();
        assert!(
            deal.fleet.get(&deal.build_path("/invoice/pdf")).await.bytes.starts_with(b"%PDF"),
            "{treatment}"
        );
    }
}

#[tokio::test]
async fn pod_whose_photo_is_a_pdf_still_prints() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    let pod =
        deal.build_pod(&deal.fleet).await.merge(json!({ "photoUrl": deal.fleet.upload(b"%PDF-1.7").await }));
    deal.fleet.post(&deal.build_path("/pod"), pod).await.expect_ok();
    assert_eq!(deal.shipper.get(&deal.build_path("/papers/pod")).await.status, 200);
}

#[tokio::test]
async fn approved_invoice_is_emailed_as_a_pdf() {
    let app = TestApp::start().await;
    let deal = app.create_delivered_deal().await;
    deal.shipper.confirm_email("accounts@example.com").await;
    deal.approve_invoice(json!({})).await;
    app.run_jobs().await;
    let attachment = &app.fakes.mail.list_emails("accounts@example.com")[0].attachments[0];
    assert_eq!(attachment.file_name, "invoice-2627-000001.pdf");
    assert!(attachment.content.starts_with(b"%PDF"));
}
