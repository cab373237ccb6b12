use std::sync::LazyLock;

use regex::Regex;

use super::text::compact_identifier;
use super::value::{InvalidValue, string_value};

const GSTIN_LENGTH: usize = 15;

static PAN_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[A-Z]{5}[0-9]{4}[A-Z]$").expect("pattern is valid"));
static GSTIN_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][0-9A-Z]{3}$").expect("pattern is valid"));

string_value!(
    /// A GSTIN with a correct check character, or a PAN. Stored in upper case.
    TaxId,
    normalize_tax_id
);

fn normalize_tax_id(input: &str) -> Result<String, InvalidValue> {
    let tax_id = compact_identifier(input);
    if PAN_PATTERN.is_match(&tax_id) || is_gstin(&tax_id) {
        return Ok(tax_id);
    }
    if tax_id.len() == GSTIN_LENGTH {
        return Err(InvalidValue::new("gstin_check_failed", format!("{tax_id:?} fails the GSTIN check")));
    }
    Err(InvalidValue::new("tax_id_invalid", format!("{input:?} is neither a GSTIN nor a PAN")))
}

fn is_gstin(tax_id: &str) -> bool {
    GSTIN_PATTERN.is_match(tax_id) && tax_id.ends_with(compute_gstin_check(&tax_id[..GSTIN_LENGTH - 1]))
}

/// The Luhn mod-36 check character for the first 14 characters of a GSTIN.
pub fn compute_gstin_check(prefix: &str) -> char {
    let sum: u32 = prefix
        .chars()
        .filter_map(|character| character.to_digit(36))
        .zip([1, 2].into_iter().cycle())
        .map(|(value, weight)| value * weight / 36 + value * weight % 36)
        .sum();
    char::from_digit((36 - sum % 36) % 36, 36).expect("remainder is below 36").to_ascii_uppercase()
}
