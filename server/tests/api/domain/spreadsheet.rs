use chrono::{Days, NaiveDate};
use haulyard_server::domain::spreadsheet::cells::{
    read_amount, read_city, read_date, read_instant, read_size, read_text, read_tonnes,
};
use haulyard_server::domain::spreadsheet::{Column, Table};
use proptest::prelude::*;

use crate::support::{build_property_config, json};

const COLUMNS: &[Column] = &[Column::require("name", &["Name"], read_text)];

#[test]
fn sizes_read_as_the_trade_writes_them() {
    for (text, expected) in [
        ("40'", json!({ "containerSize": 40 })),
        ("20.0", json!({ "containerSize": 20 })),
        ("45 ft", json!({ "containerSize": 45 })),
        ("40 HC", json!({ "containerSize": 40, "isHighCube": true })),
        ("20' OT", json!({ "containerSize": 20, "containerType": "open_top" })),
        ("45G1", json!({ "containerSize": 40, "containerType": "dry", "isHighCube": true })),
        ("L2R1", json!({ "containerSize": 45, "containerType": "reefer" })),
    ] {
        assert_eq!(read_size(text), Ok(expected), "{text}");
    }
}

#[test]
fn times_are_in_india_unless_they_state_an_offset() {
    for text in ["2/6/26 2:30 pm", "02.06.2026 14:30:00", "2026-06-02T14:30", "2026-06-02T09:00:00Z"] {
        assert_eq!(read_instant(text), Ok(json!("2026-06-02T09:00:00Z")), "{text}");
    }
}

#[test]
fn ambiguous_numbers_are_refused() {
    assert!(read_tonnes("24,5").is_err());
    assert!(read_amount("40,50").is_err());
    assert!(read_amount("40.000").is_err());
}

#[test]
fn repeated_place_name_needs_its_state() {
    assert_eq!(read_city("Aurangabad").unwrap_err().code, "import_city_ambiguous");
    assert_ne!(read_city("aurangabad, Bihar").unwrap(), read_city("Aurangabad, MH").unwrap());
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn indian_date_spellings_agree(
        day_count in 0..20_000_u64,
        format in prop::sample::select(&["%d/%m/%Y", "%-d-%-m-%y", "%d.%m.%Y", "%d-%b-%y", "%-dth %B %Y", "%b %-d, %Y", "%a, %d %b %Y", "%Y/%m/%d"]),
    ) {
        let date = NaiveDate::from_ymd_opt(2000, 1, 1).unwrap() + Days::new(day_count);
        prop_assert_eq!(read_date(&date.format(format).to_string()), Ok(json!(date)));
    }

    #[test]
    fn row_numbers_count_blank_lines(blank_count in 0..5_usize, line_end in prop::sample::select(&["\n", "\r\n", "\r"])) {
        let file = format!("Name{}Asha", line_end.repeat(blank_count + 1));
        prop_assert_eq!(Table::read(file.as_bytes(), COLUMNS).unwrap().rows[0].number, blank_count + 2);
    }
}
