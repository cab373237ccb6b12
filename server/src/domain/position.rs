//! Rules for the positions that a driver's phone reports.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::geo::Point;

pub const SIGNAL_TIMEOUT: TimeDelta = TimeDelta::minutes(15);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
    pub at: DateTime<Utc>,
}

impl Position {
    pub fn from_columns(lat: Option<f64>, lng: Option<f64>, at: Option<DateTime<Utc>>) -> Option<Self> {
        Some(Self { lat: lat?, lng: lng?, at: at? })
    }

    pub fn to_point(self) -> Point {
        Point::new(self.lat, self.lng)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TrackingStatus {
    Live,
    /// The trip has just started, and no position has arrived.
    Waiting,
    SignalLost,
    /// The driver has refused location permission.
    NotTracking,
}

pub fn derive_tracking_status(
    is_location_refused: bool,
    started_at: DateTime<Utc>,
    last_position_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> TrackingStatus {
    if is_location_refused {
        TrackingStatus::NotTracking
    } else if now - last_position_at.unwrap_or(started_at) >= SIGNAL_TIMEOUT {
        TrackingStatus::SignalLost
    } else if last_position_at.is_none() {
        TrackingStatus::Waiting
    } else {
        TrackingStatus::Live
    }
}
