use crate::support::*;

#[tokio::test]
async fn fifty_simultaneous_attempts_on_one_container_make_one_trip() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let load = shipper.post_load(json!({})).await;
    let mut offers = Vec::new();
    for _ in 0..5 {
        let fleet = app.create_org("fleet_owner").await;
        let truck = fleet.add_truck().await;
        offers.push((fleet.place_bid(&load, &truck, 39_000).await, fleet, truck));
    }
    let attempt = async |index: usize| {
        let (bid, fleet, truck) = &offers[index % offers.len()];
        if index.is_multiple_of(2) {
            shipper.accept_bid(bid).await
        } else {
            fleet.book_now(&load, truck).await
        }
    };

    assert_eq!(count_concurrent_successes((0..50).map(attempt)).await, 1);
    assert_eq!(shipper.get("/trips").await.expect_items().len(), 1);
}

#[tokio::test]
async fn each_container_gets_a_trip_and_the_first_gets_the_truck() {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let (load, truck) = (shipper.post_load(json!({ "count": 2 })).await, fleet.add_truck().await);
    let booking = fleet.book_now(&load, &truck).await.expect_ok();
    assert_eq!(pluck_field(booking["trips"].as_array().unwrap(), "driverId"), json!([truck.driver_id, null]));
}

#[tokio::test]
async fn book_now_on_an_old_version_is_refused() {
    let app = TestApp::start().await;
    let (shipper, fleet) = (app.create_org("shipper").await, app.create_org("fleet_owner").await);
    let load = shipper.post_load(json!({})).await;
    shipper
        .put(&format!("/loads/{}", load.get_id()), app.build_load(json!({ "targetPrice": 100 })))
        .await
        .expect_ok();
    fleet.book_now(&load, &fleet.add_truck().await).await.expect_error(409, "load_changed");
}

/// A load of three containers with two booked, and a rival whose bid was for all three.
async fn book_two_of_three(app: &TestApp) -> (Account, String, Account) {
    let shipper = app.create_org("shipper").await;
    let (winner, rival) = (app.create_org("fleet_owner").await, app.create_org("fleet_owner").await);
    let load = shipper.post_load(json!({ "count": 3 })).await;
    rival.place_bid(&load, &rival.add_truck().await, 41_000).await;
    let bid = winner
        .send_bid(&load, &winner.add_truck().await, 39_000, json!({ "containerCount": 2 }))
        .await
        .expect_ok();
    shipper.accept_bid(&bid).await.expect_ok();
    (shipper, load.get_id(), rival)
}

#[tokio::test]
async fn part_booking_keeps_the_rest_listed_and_cuts_other_bids_down() {
    let app = TestApp::start().await;
    let (_, _, rival) = book_two_of_three(&app).await;
    assert_eq!(pluck_field(&rival.get("/loads").await.expect_items(), "status"), json!(["matched"]));
    assert_eq!(
        pluck_field(&rival.get("/me/bids?isActive=true").await.expect_items(), "containerCount"),
        json!([1])
    );
}

#[tokio::test]
async fn matched_load_becomes_booked_when_its_pickup_date_passes() {
    let app = TestApp::start().await;
    let (shipper, load_id, _) = book_two_of_three(&app).await;
    app.advance_clock(TimeDelta::days(2)).await;
    assert_eq!(shipper.fetch_load(&load_id).await["status"], "booked");
}

#[tokio::test]
async fn editing_a_load_changes_nothing_agreed() {
    let app = TestApp::start().await;
    let (shipper, load_id, _) = book_two_of_three(&app).await;
    let trips = shipper.get("/trips").await.expect_items();
    let changes = json!({ "count": 3, "destinationCityId": find_city_id("Pune"), "containerSize": 20 });
    shipper.put(&format!("/loads/{load_id}"), app.build_load(changes)).await.expect_ok();
    assert_eq!(shipper.get("/trips").await.expect_items(), trips);
}
