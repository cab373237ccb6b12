use haulyard_server::domain::money::{MAX_PAISE, apply_percent, format_rupees};
use proptest::prelude::*;

use crate::support::build_property_config;

#[test]
fn rupees_are_grouped_the_indian_way() {
    for (amount, expected) in [
        (0, "0"),
        (99_900, "999"),
        (18_640_000, "1,86,400"),
        (3_000_000_050, "3,00,00,000.50"),
        (-100_005, "-1,000.05"),
    ] {
        assert_eq!(format_rupees(amount), expected);
    }
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn percentage_is_rounded_half_up(amount in 0..=MAX_PAISE, percent in 0..=100) {
        let error = apply_percent(amount, percent) * 100 - amount * i64::from(percent);
        prop_assert!((-49..=50).contains(&error));
    }
}
