//! Business dates are dates in India.

use chrono::{DateTime, NaiveDate, NaiveTime, Utc};
use chrono_tz::Asia::Kolkata;

pub fn to_india_date(instant: DateTime<Utc>) -> NaiveDate {
    instant.with_timezone(&Kolkata).date_naive()
}

/// The instant at which `date` begins in India.
pub fn to_start_of_day(date: NaiveDate) -> DateTime<Utc> {
    let midnight = date.and_time(NaiveTime::MIN);
    midnight.and_local_timezone(Kolkata).earliest().map_or(midnight.and_utc(), |start| start.to_utc())
}
