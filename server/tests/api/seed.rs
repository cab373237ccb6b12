use haulyard_dev::seed::seed_if_empty;

use crate::support::*;

#[tokio::test]
async fn seed_gives_the_test_fleet_trips_at_every_stage() {
    let app = TestApp::start().await;
    seed_if_empty(&app).await.unwrap();
    let trips = app.sign_in("9820000001").await.get("/trips?limit=100").await.expect_items();
    for status in ["at_pickup", "in_transit", "delivered", "closed"] {
        assert!(trips.iter().any(|trip| trip["status"] == status), "no trip is {status}");
    }
}
