//! Every value on the page is the server's own. Text from a user would need escaping first.

use chrono::{DateTime, Utc};
use chrono_tz::Asia::Kolkata;

use crate::domain::city::{City, find_nearest_town};
use crate::domain::position::Position;
use crate::domain::trip::TripStatus;

const LAYOUT: &str = include_str!("layout.html");

pub struct SharedTrip {
    pub reference: String,
    pub status: TripStatus,
    pub origin: City,
    pub destination: City,
    pub distance_km: i32,
    pub remaining_km: Option<i32>,
    pub eta_at: Option<DateTime<Utc>>,
    pub delivered_at: Option<DateTime<Utc>>,
    pub last_lat: Option<f64>,
    pub last_lng: Option<f64>,
    pub last_position_at: Option<DateTime<Utc>>,
}

/// In English and Hindi.
fn describe_status(status: TripStatus) -> (&'static str, &'static str) {
    match status {
        TripStatus::Assigned => ("Booked", "बुकिंग हुई"),
        TripStatus::AtPickup => ("At pickup", "पिकअप पर"),
        TripStatus::Loaded => ("Loaded", "माल लोड हुआ"),
        TripStatus::InTransit => ("In transit", "रास्ते में"),
        TripStatus::Delivered | TripStatus::Closed => ("Delivered", "डिलीवरी हुई"),
        TripStatus::Cancelled => ("Cancelled", "रद्द हुई"),
    }
}

fn format_time(instant: DateTime<Utc>) -> String {
    instant.with_timezone(&Kolkata).format("%-d %b, %-I:%M %P IST").to_string()
}

pub fn render_trip(trip: &SharedTrip) -> String {
    let position = Position::from_columns(trip.last_lat, trip.last_lng, trip.last_position_at)
        .filter(|_| trip.status == TripStatus::InTransit);
    let facts = [
        ("Expected", "अनुमानित पहुँच", trip.eta_at.map(format_time)),
        ("Delivered", "डिलीवरी", trip.delivered_at.map(format_time)),
        (
            "Last seen near",
            "आखिरी जगह",
            position.map(|position| find_nearest_town(position.to_point()).name.to_owned()),
        ),
        ("Last seen at", "आखिरी अपडेट", position.map(|position| format_time(position.at))),
        ("Distance left", "बाकी दूरी", trip.remaining_km.map(|km| format!("About {km} km"))),
    ];
    let rows: String = facts
        .into_iter()
        .filter_map(|(english, hindi, value)| {
            Some(format!("<div><dt>{english}<span lang=hi>{hindi}</span></dt><dd>{}</dd></div>", value?))
        })
        .collect();
    let remaining_km =
        if trip.delivered_at.is_some() { 0 } else { trip.remaining_km.unwrap_or(trip.distance_km) };
    let percent = (100 - remaining_km * 100 / trip.distance_km.max(1)).clamp(2, 100);
    let (english, hindi) = describe_status(trip.status);
    let content = format!(
        "<section><p class=label>Trip {}</p><h1>{english}<span lang=hi>{hindi}</span></h1>\
         <div class=track><div style='width:{percent}%'></div></div><p class=lane><b>{}</b><b>{}</b></p></section><dl>{rows}</dl>",
        trip.reference, trip.origin.name, trip.destination.name,
    );
    LAYOUT.replace("<!-- content -->", &content)
}

pub fn render_expired() -> String {
    let content = "<section><h1>This link has ended<span lang=hi>यह लिंक बंद हो चुका है</span></h1>\
                   <p>Ask the sender for a new one.</p></section>";
    LAYOUT.replace("<!-- content -->", content)
}
