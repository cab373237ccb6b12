//! The rules of appointments and gate checks.

use chrono::{DateTime, TimeDelta, Timelike, Utc};
use chrono_tz::Asia::Kolkata;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::calendar::{to_india_date, to_start_of_day};
use super::value::{InvalidValue, database_enum, number_value};

pub const SLOT_LENGTH: TimeDelta = TimeDelta::hours(1);
/// A truck may arrive this long before or after `slotStart`, inclusive.
pub const ARRIVAL_TOLERANCE: TimeDelta = TimeDelta::hours(2);
pub const MIN_FACE_MATCH: f64 = 0.8;
const MAX_BOOKING_NOTICE: TimeDelta = TimeDelta::days(60);

database_enum!(AppointmentType = "appointment_type" { Drop, Pickup });
database_enum!(AppointmentStatus = "appointment_status" { Booked, Arrived, Admitted, Denied, NoShow, Cancelled });
database_enum!(ScanType = "scan_type" { Plate, Container, Face });
database_enum!(GateDecision = "gate_decision" { Allow, Deny });
database_enum!(#[derive(Default)] GateDirection = "gate_direction" { #[default] Entry, Exit });

number_value!(OpeningHour(i16), 0..=23, code = "invalid_value");
number_value!(ClosingHour(i16), 1..=24, code = "invalid_value");
number_value!(SlotCapacity(i32), 1..=500, code = "slot_capacity_out_of_range");

/// The start of the hour in India that holds `instant`. A yard's capacity applies to that hour.
pub fn to_slot_hour(instant: DateTime<Utc>) -> DateTime<Utc> {
    to_start_of_day(to_india_date(instant)) + TimeDelta::hours(instant.with_timezone(&Kolkata).hour().into())
}

/// Checks that a yard with these opening hours can take a booking for `slot_start` at `now`.
pub fn check_slot_time(
    slot_start: DateTime<Utc>,
    (opening_hour, closing_hour): (i16, i16),
    now: DateTime<Utc>,
) -> Result<(), InvalidValue> {
    if slot_start <= now - SLOT_LENGTH {
        return Err(InvalidValue::new("slot_in_past", format!("the slot at {slot_start} has ended")));
    }
    if slot_start > now + MAX_BOOKING_NOTICE {
        let detail = format!("{slot_start} is more than {} days ahead", MAX_BOOKING_NOTICE.num_days());
        return Err(InvalidValue::new("slot_too_far", detail));
    }
    let hour = slot_start.with_timezone(&Kolkata).hour() as i16;
    let is_open = match opening_hour < closing_hour {
        true => (opening_hour..closing_hour).contains(&hour),
        false => hour >= opening_hour || hour < closing_hour,
    };
    if !is_open {
        let detail = format!("hour {hour} is outside the opening hours {opening_hour} to {closing_hour}");
        return Err(InvalidValue::new("yard_closed", detail));
    }
    Ok(())
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = GateCheckKind)]
pub enum CheckKind {
    Appointment,
    Arrival,
    Plate,
    Container,
    Face,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = GateCheckOutcome)]
pub enum CheckOutcome {
    Passed,
    Mismatch,
    /// There was nothing to compare. Like a mismatch, it needs an override.
    NotChecked,
}

impl CheckOutcome {
    pub fn from_comparison(is_match: Option<bool>) -> Self {
        match is_match {
            Some(true) => Self::Passed,
            Some(false) => Self::Mismatch,
            None => Self::NotChecked,
        }
    }
}

pub fn check_arrival(slot_start: DateTime<Utc>, now: DateTime<Utc>) -> CheckOutcome {
    CheckOutcome::from_comparison(Some((now - slot_start).abs() <= ARRIVAL_TOLERANCE))
}

pub fn check_face(face_match: Option<f64>) -> CheckOutcome {
    CheckOutcome::from_comparison(face_match.map(|score| score >= MIN_FACE_MATCH))
}

/// The reading to record: the candidate that equals `expected` if there is one, and else the best.
pub fn select_reading<'a>(candidates: &'a [String], expected: Option<&str>) -> Option<&'a String> {
    candidates.iter().find(|candidate| Some(candidate.as_str()) == expected).or(candidates.first())
}
