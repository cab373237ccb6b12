use crate::support::*;

async fn share_trip(deal: &Deal) -> String {
    let sharing = deal.shipper.post_action(&deal.build_path("/share-link")).await.expect_ok();
    sharing["link"]["url"].as_str().unwrap().replace("https://haulyard.test", "")
}

#[tokio::test]
async fn page_shows_status_eta_and_town_and_no_price_or_number() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    let batch = json!({ "positions": [{ "lat": 20.9, "lng": 74.78, "at": app.state.now() }] });
    deal.truck.driver.post(&deal.build_path("/positions"), batch).await.expect_ok();

    let page = app.guest.get(&share_trip(&deal).await).await.expect_ok().to_string();
    for expected in ["In transit", "Dhule", "15 Jun, 4:36 pm IST"] {
        assert!(page.contains(expected), "{expected}");
    }
    for private in ["40,000", "4000000", &deal.truck.driver.phone[3..], &deal.shipper.phone[3..]] {
        assert!(!page.contains(private), "{private}");
    }
}

#[tokio::test]
async fn revoked_link_stays_dead_when_the_trip_is_shared_again() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    let path = share_trip(&deal).await;
    deal.fleet.delete(&deal.build_path("/share-link")).await.expect_ok();
    share_trip(&deal).await;
    assert_eq!(app.guest.get(&path).await.status, 404);
}

#[tokio::test]
async fn link_expires_after_seven_days() {
    let app = TestApp::start().await;
    let path = share_trip(&app.create_deal().await).await;
    app.fakes.clock.advance(TimeDelta::days(7));
    assert_eq!(app.guest.get(&path).await.status, 404);
}
