use std::sync::LazyLock;

use regex::Regex;

use super::text::compact_identifier;
use super::value::{InvalidValue, string_value};

static ACCOUNT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[0-9]{9,18}$").expect("pattern is valid"));
static IFSC_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[A-Z]{4}0[A-Z0-9]{6}$").expect("pattern is valid"));
static REFERENCE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[A-Z0-9]{12,22}$").expect("pattern is valid"));
static UPI_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[a-z0-9._-]{2,100}@[a-z0-9]{2,40}$").expect("pattern is valid"));

string_value!(
    /// A bank account number of 9 to 18 digits.
    AccountNumber,
    |input| require_match(compact_identifier(input), &ACCOUNT_PATTERN)
        .map_err(|detail| InvalidValue::new("account_number_invalid", detail))
);

string_value!(
    /// A bank branch code, such as `HDFC0001234`.
    Ifsc,
    |input| require_match(compact_identifier(input), &IFSC_PATTERN)
        .map_err(|detail| InvalidValue::new("ifsc_invalid", detail))
);

string_value!(
    /// A transfer's UTR: 12 to 22 letters and digits.
    BankReference,
    |input| require_match(compact_identifier(input), &REFERENCE_PATTERN)
        .map_err(|detail| InvalidValue::new("bank_reference_invalid", detail))
);

string_value!(
    /// A UPI address, such as `name@bank`.
    UpiId,
    |input| require_match(input.trim().to_lowercase(), &UPI_PATTERN)
        .map_err(|detail| InvalidValue::new("upi_id_invalid", detail))
);

fn require_match(value: String, pattern: &Regex) -> Result<String, String> {
    if pattern.is_match(&value) { Ok(value) } else { Err(format!("{value:?} does not match {pattern}")) }
}
