//! Drives the seeded trucks, so that their maps move.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use haulyard_server::domain::geo::{Point, compute_great_circle_km};
use serde_json::{Value, json};

use crate::client::JsonExt;
use crate::platform::Platform;
use crate::scenario::Account;

const SPEED_KMH: f64 = 34.0;
/// A truck waits this far along its route for someone to deliver it.
const MAX_ROUTE_SHARE: f64 = 0.97;
const TICK_INTERVAL: Duration = Duration::from_secs(10);
/// The drivers of the seeded trips in transit, but for one whose signal stays lost.
const DRIVER_PHONES: [&str; 2] = ["+919820000102", "+919820000112"];

/// The point `distance_km` along `route`, swaying a little as a road would.
fn find_route_point(route: &[Point], distance_km: f64) -> Point {
    let lengths: Vec<f64> = route.windows(2).map(|pair| compute_great_circle_km(pair[0], pair[1])).collect();
    let distance_km = distance_km.min(lengths.iter().sum::<f64>() * MAX_ROUTE_SHARE);
    let mut remaining_km = distance_km;
    let mut index = 0;
    while remaining_km > lengths[index] {
        remaining_km -= lengths[index];
        index += 1;
    }
    let (start, end, share) = (route[index], route[index + 1], remaining_km / lengths[index]);
    let sway = 0.12 * (distance_km / 40.0).sin();
    Point::new(start.lat + (end.lat - start.lat) * share, start.lng + (end.lng - start.lng) * share + sway)
}

/// Reports the positions that the driver's trip in transit has passed since its last one, up to now.
pub async fn report_progress(driver: &Account) -> Option<()> {
    let summary = driver.get("/trips?phase=in_transit").await.to_json()["items"].get(0)?.clone();
    let path = format!("/trips/{}", summary.get_id());
    let trip = driver.get(&path).await.to_json();
    let route: Vec<Point> = serde_json::from_value(trip["route"].clone()).ok()?;
    let read_time = |value: &Value| value.as_str()?.parse::<DateTime<Utc>>().ok();
    let started_at = read_time(&trip["startedAt"])?;
    let last_at = read_time(&trip["lastPos"]["at"]).unwrap_or(started_at);

    let times = (0..500)
        .map(|index| driver.platform.state.now() - TimeDelta::minutes(10 * index))
        .take_while(|at| *at > last_at);
    let build_position = |at: DateTime<Utc>| {
        let Point { lat, lng } =
            find_route_point(&route, (at - started_at).as_seconds_f64() / 3600.0 * SPEED_KMH);
        json!({ "lat": lat, "lng": lng, "at": at })
    };
    let batch = json!({ "positions": times.map(build_position).collect::<Vec<_>>() });
    driver.post(&format!("{path}/positions"), batch).await.status.is_success().then_some(())
}

pub async fn drive_seeded_trucks(platform: Platform) {
    let mut drivers = Vec::new();
    for phone in DRIVER_PHONES {
        drivers.push(platform.sign_in(phone).await);
    }
    loop {
        for driver in &drivers {
            report_progress(driver).await;
        }
        tokio::time::sleep(TICK_INTERVAL).await;
    }
}
