//! Amounts in words, in the Indian system, as a tax invoice prints them.

const UNITS: [&str; 20] = [
    "Zero",
    "One",
    "Two",
    "Three",
    "Four",
    "Five",
    "Six",
    "Seven",
    "Eight",
    "Nine",
    "Ten",
    "Eleven",
    "Twelve",
    "Thirteen",
    "Fourteen",
    "Fifteen",
    "Sixteen",
    "Seventeen",
    "Eighteen",
    "Nineteen",
];
const TENS: [&str; 8] = ["Twenty", "Thirty", "Forty", "Fifty", "Sixty", "Seventy", "Eighty", "Ninety"];
const SCALES: [(u64, &str); 4] =
    [(10_000_000, "Crore"), (100_000, "Lakh"), (1000, "Thousand"), (100, "Hundred")];

/// `Rupees Forty Four Thousand Five Hundred Only` for 4,450,000 paise.
pub fn spell_amount(amount: u64) -> String {
    match (spell_number(amount / 100), amount % 100) {
        (rupees, 0) => format!("Rupees {rupees} Only"),
        (rupees, paise) => format!("Rupees {rupees} and {} Paise Only", spell_number(paise)),
    }
}

fn spell_number(number: u64) -> String {
    let (head, remainder) = match SCALES.iter().find(|(scale, _)| number >= *scale) {
        Some((scale, name)) => (format!("{} {name}", spell_number(number / scale)), number % scale),
        None if number >= 20 => (TENS[number as usize / 10 - 2].to_owned(), number % 10),
        None => (UNITS[number as usize].to_owned(), 0),
    };
    if remainder == 0 { head } else { format!("{head} {}", spell_number(remainder)) }
}
