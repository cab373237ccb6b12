//! Amounts are integer paise.

use super::value::number_value;

/// ₹10 crore.
pub const MAX_PAISE: i64 = 10_000_000_000;

number_value!(
    /// An amount in paise, from 0 to ₹10 crore.
    #[derive(Default)]
    Paise(i64),
    0..=MAX_PAISE,
    code = "amount_out_of_range"
);

number_value!(
    /// An amount in paise, from 1 paisa to ₹10 crore.
    PositivePaise(i64),
    1..=MAX_PAISE,
    code = "amount_not_positive"
);

number_value!(
    /// A whole percentage from 0 to 100.
    Percent(i32),
    0..=100,
    code = "percent_out_of_range"
);

/// `percent` of a non-negative `amount`, rounded half up.
pub fn apply_percent(amount: i64, percent: i32) -> i64 {
    (amount * i64::from(percent) + 50) / 100
}

/// Formats paise as rupees with Indian grouping and no symbol: `1,86,400` or `1,86,400.50`.
pub fn format_rupees(amount: i64) -> String {
    let digits = (amount.unsigned_abs() / 100).to_string();
    let mut text = String::from(if amount < 0 { "-" } else { "" });
    for (index, digit) in digits.chars().enumerate() {
        let remaining_count = digits.len() - index;
        if index > 0 && remaining_count >= 3 && remaining_count % 2 == 1 {
            text.push(',');
        }
        text.push(digit);
    }
    match amount.unsigned_abs() % 100 {
        0 => text,
        paise => format!("{text}.{paise:02}"),
    }
}
