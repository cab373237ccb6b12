use std::sync::LazyLock;

use regex::Regex;

use super::text::compact_identifier;
use super::value::{InvalidValue, string_value};

static PHONE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^(?:\+910?|0091|0?91|0)?([6-9][0-9]{9})$").expect("pattern is valid"));

string_value!(
    /// An Indian mobile number in any usual spelling, stored as `+919876543210`.
    PhoneNumber,
    |input| match PHONE_PATTERN.captures(&compact_identifier(input)) {
        Some(captures) => Ok(format!("+91{}", &captures[1])),
        None => Err(InvalidValue::new("phone_invalid", format!("{input:?} is not ten digits starting 6 to 9"))),
    }
);
