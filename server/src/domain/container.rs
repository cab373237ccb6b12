use super::text::compact_identifier;
use super::value::{InvalidValue, database_enum, number_value, string_value};

database_enum!(ContainerType = "container_type" { Dry, Reefer, OpenTop, FlatRack });

number_value!(
    /// Length in feet: 20, 40 or 45.
    ContainerSize(i16),
    [20, 40, 45],
    code = "container_size_invalid"
);

string_value!(
    /// An ISO 6346 number with a correct check digit, stored as `CSQU3054383`.
    ContainerNumber,
    normalize_container_number
);

fn normalize_container_number(input: &str) -> Result<String, InvalidValue> {
    let number = compact_identifier(input);
    if !has_container_number_format(&number) {
        let detail = format!("{input:?} is not 4 letters and 7 digits");
        return Err(InvalidValue::new("container_number_invalid", detail));
    }
    let expected = compute_check_digit(&number[..10]);
    if !number.ends_with(expected) {
        let detail = format!("{number} must end with check digit {expected}");
        return Err(InvalidValue::new("container_check_digit_wrong", detail));
    }
    Ok(number)
}

pub fn has_container_number_format(number: &str) -> bool {
    let bytes = number.as_bytes();
    bytes.len() == 11
        && bytes[..4].iter().all(u8::is_ascii_uppercase)
        && bytes[4..].iter().all(u8::is_ascii_digit)
}

/// The ISO 6346 check digit for an owner code and serial number. A remainder of 10 gives 0.
pub fn compute_check_digit(prefix: &str) -> char {
    let sum: u32 = prefix
        .chars()
        .filter_map(|character| character.to_digit(36))
        // Letter values start at 10 and skip the multiples of 11.
        .map(|value| if value < 10 { value } else { value + (value - 1) / 10 })
        .enumerate()
        .map(|(index, value)| value << index)
        .sum();
    char::from(b'0' + (sum % 11 % 10) as u8)
}
