use chrono::{DateTime, Utc};

use crate::support::*;

/// A trip that started at 10:00, with the clock moved on by `elapsed_minutes`.
struct Journey {
    app: TestApp,
    deal: Deal,
    started_at: DateTime<Utc>,
}

impl Journey {
    async fn start(elapsed_minutes: i64) -> Self {
        let app = TestApp::start().await;
        let deal = app.create_deal().await;
        deal.drive_to("in_transit").await;
        let started_at = app.state.now();
        app.fakes.clock.advance(TimeDelta::minutes(elapsed_minutes));
        Self { app, deal, started_at }
    }

    /// Where a truck going north at about 40 km/h is after `minute` minutes.
    fn build_fix(&self, minute: i32) -> Value {
        json!({ "lat": f64::from(19_000 + 6 * minute) / 1000.0, "lng": 73.0, "at": self.started_at + TimeDelta::minutes(minute.into()) })
    }

    /// Returns the accepted and rejected counts.
    async fn send_fixes(&self, positions: &[Value]) -> [Value; 2] {
        let receipt = self
            .deal
            .truck
            .driver
            .post(&self.deal.build_path("/positions"), json!({ "positions": positions }))
            .await
            .expect_ok();
        [receipt["acceptedCount"].clone(), receipt["rejectedCount"].clone()]
    }

    async fn fetch_marker(&self) -> Value {
        self.deal.fetch_trip().await["lastPos"].clone()
    }

    async fn fetch_trail(&self) -> Value {
        self.deal.shipper.get(&self.deal.build_path("/positions")).await.expect_ok()["positions"].clone()
    }
}

#[tokio::test]
async fn fix_ten_years_ahead_is_discarded_and_the_marker_keeps_moving() {
    let journey = Journey::start(10).await;
    let future = journey.build_fix(1).merge(json!({ "at": journey.started_at + TimeDelta::days(3650) }));
    assert_eq!(journey.send_fixes(&[future]).await, [0, 1]);
    journey.send_fixes(&[journey.build_fix(2)]).await;
    assert_eq!(journey.fetch_marker().await, journey.build_fix(2));
}

#[tokio::test]
async fn null_fix_is_discarded_and_the_rest_of_its_batch_kept() {
    let journey = Journey::start(10).await;
    let null_fix = json!({ "lat": 0, "lng": 0, "at": "1970-01-01T00:00:00Z" });
    assert_eq!(journey.send_fixes(&[journey.build_fix(1), null_fix, journey.build_fix(2)]).await, [2, 1]);
}

#[tokio::test]
async fn older_fixes_are_stored_and_leave_the_marker() {
    let journey = Journey::start(10).await;
    for minute in [5, 1, 2] {
        journey.send_fixes(&[journey.build_fix(minute)]).await;
    }
    assert_eq!(journey.fetch_marker().await, journey.build_fix(5));
    assert_eq!(journey.fetch_trail().await, json!([1, 2, 5].map(|minute| journey.build_fix(minute))));
}

#[tokio::test]
async fn backlog_of_180_fixes_publishes_only_the_current_position() {
    let journey = Journey::start(180).await;
    let mut socket = journey.app.open_socket(&journey.deal.shipper).await;
    let backlog: Vec<Value> = (1..=180).rev().map(|minute| journey.build_fix(minute)).collect();
    assert_eq!(journey.send_fixes(&backlog).await, [180, 0]);
    assert_eq!(
        pluck_field(&socket.drain_events("trip.position").await, "lastPos"),
        json!([journey.build_fix(180)])
    );
}

#[tokio::test]
async fn position_reaches_no_stranger() {
    let journey = Journey::start(10).await;
    let mut socket = journey.app.open_socket(&journey.app.create_org("shipper").await).await;
    journey.send_fixes(&[journey.build_fix(1)]).await;
    assert!(socket.drain_events("trip.position").await.is_empty());
}

#[tokio::test]
async fn jump_faster_than_a_truck_is_discarded() {
    let journey = Journey::start(10).await;
    journey.send_fixes(&[journey.build_fix(1)]).await;
    assert_eq!(journey.send_fixes(&[journey.build_fix(2).merge(json!({ "lat": 28.6 }))]).await, [0, 1]);
    assert_eq!(journey.fetch_marker().await, journey.build_fix(1));
}

#[tokio::test]
async fn bad_first_fix_does_not_discard_the_next() {
    let journey = Journey::start(10).await;
    journey.send_fixes(&[journey.build_fix(1).merge(json!({ "lat": 28.6 }))]).await;
    assert_eq!(journey.send_fixes(&[journey.build_fix(2)]).await, [1, 0]);
    assert_eq!(journey.fetch_trail().await, json!([journey.build_fix(2)]));
}

#[tokio::test]
async fn fast_phone_clock_is_corrected_for_positions_and_steps() {
    let journey = Journey::start(10).await;
    let now = journey.app.state.now();
    let phone_time = now + TimeDelta::minutes(10);
    let driver = journey.deal.truck.driver.with_header("x-device-time", &phone_time.to_rfc3339());
    let fix = journey.build_fix(10).merge(json!({ "at": phone_time }));
    driver.post(&journey.deal.build_path("/positions"), json!({ "positions": [fix] })).await.expect_ok();
    let report = json!({ "kind": "delay", "occurredAt": phone_time - TimeDelta::minutes(3) });
    let trip = driver.post(&journey.deal.build_path("/reports"), report).await.expect_ok();

    assert_eq!(trip["lastPos"]["at"], json!(now));
    assert_eq!(trip["events"][4]["occurredAt"], json!(now - TimeDelta::minutes(3)));
}

#[tokio::test]
async fn fixes_arriving_after_delivery_are_kept_up_to_the_delivery() {
    let journey = Journey::start(10).await;
    journey.deal.drive_to("delivered").await;
    journey.app.fakes.clock.advance(TimeDelta::minutes(10));
    assert_eq!(journey.send_fixes(&[journey.build_fix(9), journey.build_fix(11)]).await, [1, 1]);
    assert_eq!(journey.deal.fetch_trip().await["etaAt"], Value::Null);
}

#[tokio::test]
async fn position_sets_the_nearest_town_and_the_eta() {
    let journey = Journey::start(300).await;
    journey.send_fixes(&[json!({ "lat": 20.9, "lng": 74.78, "at": journey.app.state.now() })]).await;
    let trip = journey.deal.fetch_trip().await;
    assert_eq!((&trip["nearestTown"]["name"], &trip["remainingKm"]), (&json!("Dhule"), &json!(264)));
    assert_eq!(trip["etaAt"], json!(journey.app.state.now() + TimeDelta::seconds(264 * 90)));
}

#[tokio::test]
async fn signal_is_lost_after_fifteen_minutes() {
    let journey = Journey::start(15).await;
    journey.send_fixes(&[journey.build_fix(1)]).await;
    assert_eq!(journey.deal.fetch_trip().await["trackingStatus"], "live");
    journey.app.fakes.clock.advance(TimeDelta::minutes(1));
    assert_eq!(journey.deal.fetch_trip().await["trackingStatus"], "signal_lost");
}

#[tokio::test]
async fn refused_permission_shows_not_tracking() {
    let Journey { deal, app: _app, .. } = Journey::start(1).await;
    deal.truck
        .driver
        .put(&deal.build_path("/location-permission"), json!({ "isRefused": true }))
        .await
        .expect_ok();
    assert_eq!(deal.fetch_trip().await["trackingStatus"], "not_tracking");
}

#[tokio::test]
async fn batch_past_500_is_refused() {
    let journey = Journey::start(10).await;
    let batch = json!({ "positions": vec![journey.build_fix(1); 501] });
    journey
        .deal
        .truck
        .driver
        .post(&journey.deal.build_path("/positions"), batch)
        .await
        .expect_invalid("positions", "too_many_items");
}
