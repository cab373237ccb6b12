//! Dates as they are written in India: the day comes before the month.

use std::sync::LazyLock;

use chrono::{DateTime, Month, NaiveDate, NaiveTime, Utc};
use regex::Regex;

use super::cells::to_ascii_digits;
use crate::domain::calendar::to_start_of_day;
use crate::domain::value::InvalidValue;

static DATE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)^
        (?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+)?
        ([0-9]{1,4}|[a-z]+)(?:st|nd|rd|th)? [-/.,\s]+
        ([0-9]{1,2}|[a-z]+)(?:st|nd|rd|th)? [-/.,'\s]+
        ([0-9]{1,4})
        (?:[t,\s]+([0-9]{1,2})[:.]([0-9]{2})(?::([0-9]{2})(?:\.[0-9]+)?)?\s*(am|pm)?\s*(?:hrs|ist)?)?$",
    )
    .expect("pattern is valid")
});

/// A date with an optional time, in India unless it states an offset. With no time it is midnight.
pub fn parse_instant(input: &str) -> Result<DateTime<Utc>, InvalidValue> {
    let stated = DateTime::parse_from_rfc3339(input).ok().map(|instant| instant.to_utc());
    stated.or_else(|| parse_local(&to_ascii_digits(input).to_lowercase())).ok_or_else(|| {
        InvalidValue::new(
            "import_date_invalid",
            format!("{input:?} is not a date with the day before the month"),
        )
    })
}

fn parse_month(text: &str) -> Option<u32> {
    let name = if text == "sept" { "sep" } else { text };
    name.parse().ok().or_else(|| name.parse::<Month>().ok().map(|month| month.number_from_month()))
}

fn parse_local(text: &str) -> Option<DateTime<Utc>> {
    let captures = DATE_PATTERN.captures(text)?;
    let (first, second, third) = (&captures[1], &captures[2], &captures[3]);
    let (year, month, day) = match first.parse::<u32>() {
        Ok(_) if first.len() == 4 => (first, second, third),
        Ok(_) => (third, second, first),
        Err(_) => (third, first, second),
    };
    let year: i32 = match year.len() {
        2 => 2000 + year.parse::<i32>().ok()?,
        _ => year.parse().ok().filter(|year| *year >= 2000)?,
    };
    let date = NaiveDate::from_ymd_opt(year, parse_month(month)?, day.parse().ok()?)?;

    let [hour, minute, second] = [4, 5, 6]
        .map(|group| captures.get(group).and_then(|digits| digits.as_str().parse().ok()).unwrap_or(0));
    let hour = match captures.get(7).map(|half| half.as_str()) {
        Some(half) if hour <= 12 => hour % 12 + if half == "pm" { 12 } else { 0 },
        _ => hour,
    };
    Some(to_start_of_day(date) + (NaiveTime::from_hms_opt(hour, minute, second)? - NaiveTime::MIN))
}
