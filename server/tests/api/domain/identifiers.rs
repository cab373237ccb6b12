use std::fmt::Display;
use std::str::FromStr;

use haulyard_server::domain::container::{ContainerNumber, compute_check_digit};
use haulyard_server::domain::phone::PhoneNumber;
use haulyard_server::domain::tax_id::TaxId;
use haulyard_server::domain::value::InvalidValue;
use haulyard_server::domain::vehicle::Plate;
use proptest::prelude::*;

use crate::support::build_property_config;

/// The stored form, or the error code.
fn normalize<T: FromStr<Err = InvalidValue> + Display>(input: &str) -> String {
    input.parse::<T>().map_or_else(|error| error.code.to_owned(), |value| value.to_string())
}

#[test]
fn phone_number_is_read_in_every_usual_spelling() {
    for input in [
        "9876543210",
        "09876543210",
        "+91 98765 43210",
        "91-98765-43210",
        "\u{202a}+91 98765 43210\u{202c}",
        "९८७६५४३२१०",
    ] {
        assert_eq!(normalize::<PhoneNumber>(input), "+919876543210", "{input}");
    }
}

#[test]
fn ten_digits_starting_with_91_are_a_complete_number() {
    assert_eq!(normalize::<PhoneNumber>("9198765432"), "+919198765432");
}

#[test]
fn other_numbers_are_not_mobile_numbers() {
    for input in ["", "5876543210", "987654321", "+1 9876543210", "+9198765432"] {
        assert_eq!(normalize::<PhoneNumber>(input), "phone_invalid", "{input}");
    }
}

#[test]
fn tax_id_is_a_checked_gstin_or_a_pan() {
    for (input, expected) in [
        ("27aapfu0939f1zv", "27AAPFU0939F1ZV"),
        ("aapfu 0939 f", "AAPFU0939F"),
        ("27AAPFU0939F1ZO", "gstin_check_failed"),
        ("12345", "tax_id_invalid"),
    ] {
        assert_eq!(normalize::<TaxId>(input), expected);
    }
}

#[test]
fn plate_is_zero_padded() {
    for (input, expected) in [
        ("GJ6Y7317", "GJ06Y7317"),
        ("DL1LAB123", "DL01LAB0123"),
        ("mh-46 bf.2210", "MH46BF2210"),
        ("22 BH 1234 AA", "22BH1234AA"),
        ("HR 55 1234", "HR551234"),
        ("ZZ01A1234", "plate_invalid"),
    ] {
        assert_eq!(normalize::<Plate>(input), expected);
    }
}

#[test]
fn container_number_needs_its_check_digit() {
    for (input, expected) in [
        ("csqu 305438-3", "CSQU3054383"),
        ("ABCU1234560", "ABCU1234560"),
        ("ABCU1234540", "ABCU1234540"),
        ("GYOU4047990", "GYOU4047990"),
        ("ABCU1234561", "container_check_digit_wrong"),
        ("ABCU123456", "container_number_invalid"),
    ] {
        assert_eq!(normalize::<ContainerNumber>(input), expected);
    }
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn exactly_one_digit_completes_a_container_number(prefix in "[A-Z]{4}[0-9]{6}") {
        let valid: Vec<char> = ('0'..='9').filter(|digit| format!("{prefix}{digit}").parse::<ContainerNumber>().is_ok()).collect();
        prop_assert_eq!(valid, [compute_check_digit(&prefix)]);
    }

    #[test]
    fn stored_plate_parses_to_itself(input in "(MH|dl|Gj)[ -]?[0-9]{1,2} ?[A-Za-z]{1,3} ?[0-9]{1,4}") {
        let plate: Plate = input.parse().unwrap();
        prop_assert_eq!(plate.parse::<Plate>(), Ok(plate));
    }

    #[test]
    fn any_text_gives_a_value_or_a_code(input in "\\PC{0,20}") {
        let results = [normalize::<PhoneNumber>, normalize::<TaxId>, normalize::<Plate>, normalize::<ContainerNumber>].map(|parse| parse(&input));
        prop_assert!(results.iter().all(|result| result.is_ascii()));
    }
}
