use crate::support::*;

#[tokio::test]
async fn each_party_reviews_a_delivered_trip_once() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("delivered").await;
    deal.shipper.send_review(&deal.trip_id, 4, "On time").await.expect_ok();
    deal.fleet.send_review(&deal.trip_id, 5, "Paid at once").await.expect_ok();
    deal.shipper.send_review(&deal.trip_id, 1, "Again").await.expect_error(409, "review_exists");
    let profile = deal.shipper.get(&format!("/profiles/{}", deal.fleet.get_org_id())).await.expect_ok();
    assert_eq!(
        json!([profile["ratingAvg"], profile["ratingCount"], profile["tripCount"]]),
        json!([4.0, 1, 1])
    );
}

#[tokio::test]
async fn review_needs_a_delivered_trip_of_the_author() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.shipper
        .send_review(&deal.trip_id, 4, "Early")
        .await
        .expect_invalid("tripId", "delivered_trip_required");
    deal.drive_to("delivered").await;
    let outsider = app.create_org("shipper").await;
    outsider
        .send_review(&deal.trip_id, 1, "Outsider")
        .await
        .expect_invalid("tripId", "delivered_trip_required");
}

#[tokio::test]
async fn recommendation_needs_a_delivered_trip() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let path = format!("/profiles/{}", deal.fleet.get_org_id());
    deal.shipper
        .put(&format!("{path}/recommendation"), json!({}))
        .await
        .expect_error(409, "delivered_trip_required");
    deal.drive_to("delivered").await;
    deal.shipper.put(&format!("{path}/recommendation"), json!({})).await.expect_ok();
    assert_eq!(
        deal.fleet.get(&path).await.expect_ok()["recommendedBy"][0].get_id(),
        deal.shipper.get_org_id()
    );
}

#[tokio::test]
async fn usual_days_to_pay_is_the_median_of_three_or_more_invoices() {
    let app = TestApp::start().await;
    let first = app.create_deal().await;
    let get_days = async || {
        first.fleet.get(&format!("/profiles/{}", first.shipper.get_org_id())).await.expect_ok()["usualDaysToPay"].clone()
    };
    for day_count in [1, 9, 4] {
        assert_eq!(get_days().await, Value::Null);
        let load = first.shipper.post_load(json!({})).await;
        let deal = Deal::from_bid(&first.shipper, &first.fleet, &first.truck, &load, 40_000).await;
        deal.drive_to("delivered").await;
        let invoice = deal.approve_invoice(json!({})).await;
        app.fakes.clock.advance(TimeDelta::days(day_count));
        deal.pay_invoice(&invoice).await.expect_ok();
    }
    assert_eq!(get_days().await, 4);
}

#[tokio::test]
async fn directory_search_treats_wildcards_as_text() {
    let app = TestApp::start().await;
    let owner =
        app.create_user().await.set_up_org(json!({ "type": "shipper", "name": "Malwa Polymers" })).await;
    assert_eq!(owner.get("/profiles?search=POLY").await.expect_items().len(), 1);
    assert_eq!(owner.get("/profiles?search=%25").await.expect_items().len(), 0);
}
