use chrono::{DateTime, TimeDelta, Utc};

use super::geo::Point;
use super::load::{LegPlan, compute_distance_km};
use super::text::compact_identifier;
use super::value::{InvalidValue, database_enum, string_value};

const AVERAGE_SPEED_KMH: i64 = 40;
/// A phone's clock is corrected only when it differs from the server's by more than this.
const CLOCK_TOLERANCE: TimeDelta = TimeDelta::minutes(2);

database_enum!(
    /// Declared in the order in which a trip passes through them.
    TripStatus = "trip_status" { Assigned, AtPickup, Loaded, InTransit, Delivered, Closed, Cancelled }
);
database_enum!(TripEventKind = "trip_event_kind" {
    Status, LoadingConfirmed, ReachedDestination, Delay, Reassigned, LegStarted, LegCompleted, GateIn, GateOut,
    Reinstated
});

string_value!(
    /// An e-way bill number: 12 digits.
    EwayBillNumber,
    |input| match compact_identifier(input) {
        number if number.len() == 12 && number.bytes().all(|byte| byte.is_ascii_digit()) => Ok(number),
        _ => Err(InvalidValue::new("eway_bill_invalid", format!("{input:?} is not 12 digits"))),
    }
);

impl TripStatus {
    /// The status that the driver's next step leads to.
    pub fn get_next_step(self) -> Option<Self> {
        match self {
            Self::Assigned => Some(Self::AtPickup),
            Self::AtPickup => Some(Self::Loaded),
            Self::Loaded => Some(Self::InTransit),
            Self::InTransit => Some(Self::Delivered),
            Self::Delivered | Self::Closed | Self::Cancelled => None,
        }
    }

    pub fn is_driver_step(self) -> bool {
        (Self::AtPickup..=Self::Delivered).contains(&self)
    }

    pub fn is_active(self) -> bool {
        self < Self::Delivered
    }

    pub fn has_reached(self, step: Self) -> bool {
        self != Self::Cancelled && self >= step
    }
}

/// What to add to the times in a request whose sender's clock read `device_time` at `now`.
pub fn compute_clock_correction(device_time: DateTime<Utc>, now: DateTime<Utc>) -> TimeDelta {
    let difference = now - device_time;
    if difference.abs() > CLOCK_TOLERANCE { difference } else { TimeDelta::zero() }
}

/// Moves an event's time into the span from the previous event to `now`.
pub fn clamp_event_time(
    occurred_at: DateTime<Utc>,
    previous_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> DateTime<Utc> {
    occurred_at.min(now).max(previous_at)
}

/// From `position`, on the first of `legs`, to the end of the last.
pub fn compute_remaining_km(position: Point, legs: &[LegPlan]) -> i32 {
    legs[0].compute_km_from(position).round() as i32 + compute_distance_km(&legs[1..])
}

pub fn compute_eta(from: DateTime<Utc>, remaining_km: i32) -> DateTime<Utc> {
    from + TimeDelta::seconds(i64::from(remaining_km) * 3600 / AVERAGE_SPEED_KMH)
}
