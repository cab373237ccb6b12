use chrono::TimeDelta;
use haulyard_server::domain::amount_words::spell_amount;
use haulyard_server::domain::city::{CITIES, CityKind};
use haulyard_server::domain::invoice::compute_halting_days;
use haulyard_server::domain::money::{MAX_PAISE, apply_percent};
use haulyard_server::domain::tax::{TaxParty, compute_gst};
use proptest::prelude::*;

use crate::support::build_property_config;

#[test]
fn amounts_are_spelled_in_lakhs_and_crores() {
    for (amount, expected) in [
        (0, "Rupees Zero Only"),
        (4_450_000, "Rupees Forty Four Thousand Five Hundred Only"),
        (18_601_950, "Rupees One Lakh Eighty Six Thousand Nineteen and Fifty Paise Only"),
        (11_800_000_000, "Rupees Eleven Crore Eighty Lakh Only"),
    ] {
        assert_eq!(spell_amount(amount), expected);
    }
}

#[test]
fn halting_counts_each_started_day_beyond_the_first() {
    let days = [0, 24, 25, 48, 49].map(|hours| compute_halting_days(TimeDelta::hours(hours)));
    assert_eq!(days, [0, 0, 1, 1, 2]);
}

#[test]
fn every_indian_city_has_a_gst_state_code() {
    for entry in CITIES.iter().filter(|entry| entry.city.kind != CityKind::ForeignPort) {
        let party = TaxParty::new(String::new(), "AAPFU0939F".to_owned(), None, Some(entry.city.state));
        assert!(party.state_code.is_some(), "{}", entry.city.state);
    }
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn cgst_and_sgst_are_equal_and_within_a_paisa_of_igst(total in 0..=MAX_PAISE, percent in 0..=28) {
        let gst = compute_gst(total, percent, false);
        prop_assert!(gst % 2 == 0 && (gst - apply_percent(total, percent)).abs() <= 1);
    }
}
