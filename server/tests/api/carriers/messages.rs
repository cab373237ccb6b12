//! The parsers and the writer, which need no database.

use chrono::{DateTime, Utc};
use haulyard_server::domain::carrier::catalogue::{CARRIERS, find_carrier, suggest_carrier};
use haulyard_server::domain::carrier::edifact::{tokenize, write_segment};
use haulyard_server::domain::carrier::equipment::Equipment;
use haulyard_server::domain::carrier::inspection::inspect_message;
use haulyard_server::domain::carrier::interchange::parse_interchange;
use haulyard_server::domain::carrier::shipment::merge_events;
use proptest::prelude::*;

use super::*;

const X12_315: &str = "ISA*00* *00* *ZZ*LINE*ZZ*HAULYARD*260615*0900*U*00401*7*0*P*>~GS*QO*LINE*H*20260615*0900*7*X*004010~\
    ST*315*1~B4***VA*20260610*083015**CSQU*305438*L*45G1*PASIR*CI*3~R4*5*UN*SGSIN~R4*D*UN*INNSA~DTM*139*20260620~SE*6*1~GE*1*7~IEA*1*7~";

fn get_now() -> DateTime<Utc> {
    "2026-06-15T04:30:00Z".parse().unwrap()
}

fn inspect(text: &str) -> Value {
    inspect_message(text.as_bytes(), get_now()).unwrap()
}

fn build_voyage() -> Vec<String> {
    vec![
        build_status("VD", "CNSHA", "010800", "180600", "011000"),
        build_status("29", "SGSIN", "080800", "200600", "081000"),
        build_status("48", "SGSIN", "100800", "180600", "101000"),
    ]
}

#[test]
fn catalogue_has_sixty_carriers_with_those_that_serve_india_first() {
    assert!(CARRIERS.len() >= 60 && CARRIERS.is_sorted_by_key(|carrier| !carrier.serves_india));
}

#[test]
fn carrier_is_found_by_name_or_owner_code() {
    assert_eq!(
        [find_carrier("hapag lloyd"), suggest_carrier(CONTAINER_NO)].map(|carrier| &carrier.unwrap().id),
        ["HLCU"; 2]
    );
}

#[test]
fn size_type_45g1_is_a_forty_foot_high_cube() {
    let sizes = ["45G1", "L5G1", "2210"]
        .map(|code| Equipment::from_size_type(code).map(|kind| (kind.container_size, kind.is_high_cube)));
    assert_eq!(sizes, [Some((40, true)), Some((45, true)), Some((20, false))]);
}

#[test]
fn edi_time_is_local_to_its_port_unless_it_has_an_offset() {
    for (port, time, expected) in [
        ("CNSHA", "202606010800:203", Some("2026-06-01T00:00:00Z")),
        ("USLAX", "20260601080030:204", Some("2026-06-01T15:00:30Z")),
        ("USXXX", "202606010800?+0530:205", Some("2026-06-01T02:30:00Z")),
        ("USXXX", "202606010800-05:303", Some("2026-06-01T13:00:00Z")),
        ("USXXX", "20260601:102", None),
    ] {
        let status = build_status("VD", port, "010800", "180600", "011000").replace("202606010800:203", time);
        let event = parse_interchange(build_iftsta(&[status]).as_bytes(), get_now()).events.remove(0).voyage;
        assert_eq!(
            (event.occurred_at, event.local_time.is_some()),
            (expected.map(|text| text.parse().unwrap()), true),
            "{time}"
        );
    }
}

#[test]
fn invalid_date_and_unknown_code_keep_the_event() {
    let report = inspect(&build_iftsta(&[build_status("ZZ9", "CNSHA", "320800", "180600", "011000")]));
    assert_eq!(report["events"][0]["carrierStatusCode"], "ZZ9");
    assert_eq!(report["warnings"], json!([r#"segment 8 (DTM): "202606320800" is not a date in format 203"#]));
}

#[test]
fn una_and_line_breaks_change_nothing() {
    let plain = build_iftsta(&build_voyage());
    let other = plain.replace('+', "*").replace(':', ">").replace('\'', "~");
    let wrapped: Vec<_> = other.as_bytes().chunks(17).map(|line| str::from_utf8(line).unwrap()).collect();
    assert_eq!(inspect(&format!("\u{feff}UNA>*.? ~{}", wrapped.join("\r\n"))), inspect(&plain));
}

#[test]
fn x12_with_a_short_header_gives_the_container_place_and_eta() {
    for text in [
        X12_315.to_owned(),
        X12_315.replace('~', "\r\n"),
        format!("\u{feff}{}", X12_315.replace('~', "~\n").replace('*', "|")),
    ] {
        let report = inspect(&text);
        let event = &report["events"][0];
        assert_eq!(
            [&event["containerNo"], &event["locationCode"], &event["localTime"]],
            [CONTAINER_NO, "SGSIN", "2026-06-10T08:30"]
        );
        assert_eq!(
            report["dischargeArrival"],
            json!({ "locationCode": "INNSA", "localTime": "2026-06-20T00:00", "classifier": "estimated" })
        );
    }
}

#[test]
fn message_without_a_trailer_loses_no_other_and_names_its_segment() {
    let report = inspect(&build_iftsta(&build_voyage()).replace("UNT+13+1'", ""));
    assert_eq!(pluck_field(report["events"].as_array().unwrap(), "dcsaEventCode"), json!(["DEPA", "LOAD"]));
    assert_eq!(
        report["errors"],
        json!(["segment 26 (EQD): the message that starts at segment 15 ends without UNT"])
    );
}

#[test]
fn dcsa_eta_is_the_last_ports_best_arrival() {
    let build_arrival = |port, classifier, day| {
        let call = json!({ "unLocationCode": port, "modeOfTransport": "VESSEL", "vessel": null });
        let time = format!("2026-06-{day}T06:00:00+05:30");
        json!({ "transportEventTypeCode": "ARRI", "eventClassifierCode": classifier, "eventDateTime": time, "transportCall": call })
    };
    let events = [
        build_arrival("SGSIN", "EST", 16),
        build_arrival("INNSA", "EST", 22),
        build_arrival("INNSA", "PLN", 25),
    ];
    assert_eq!(
        inspect(&json!({ "events": events }).to_string())["dischargeArrival"]["localTime"],
        "2026-06-22T06:00"
    );
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn written_text_is_read_back_as_text(values in prop::collection::vec("[a-zA-Z0-9:+?' é]{0,12}", 1..5)) {
        let components: Vec<&str> = values.iter().map(String::as_str).collect();
        let segments = tokenize(&write_segment(&[&["FTX"], &components]));
        prop_assert_eq!(segments.iter().map(|segment| &segment.elements[1]).collect::<Vec<_>>(), [&values]);
    }

    #[test]
    fn truncated_file_gives_an_error_and_only_whole_events(is_x12: bool, cut: prop::sample::Index) {
        let text = if is_x12 { X12_315.to_owned() } else { build_iftsta(&build_voyage()) };
        let length = cut.index(text.len() - 8);
        let (whole, part) = (parse_interchange(text.as_bytes(), get_now()), parse_interchange(&text.as_bytes()[..length], get_now()));
        prop_assert!(whole.events.starts_with(&part.events) && !part.problems.errors.is_empty());
    }

    #[test]
    fn damaged_file_is_read_without_a_panic(is_x12: bool, edits in prop::collection::vec(any::<(prop::sample::Index, u8)>(), 1..12)) {
        let mut bytes = if is_x12 { X12_315.to_owned() } else { build_iftsta(&build_voyage()) }.into_bytes();
        for (index, byte) in edits {
            *index.get_mut(&mut bytes) = byte;
        }
        let interchange = parse_interchange(&bytes, get_now());
        prop_assert!(interchange.message_count > 0 || !interchange.problems.errors.is_empty());
    }

    #[test]
    fn order_and_repetition_of_messages_change_nothing(order in Just(vec![0, 1, 2, 0, 1, 2]).prop_shuffle()) {
        let merge_in_order = |order: &[usize]| order.iter().fold(Vec::new(), |stored, index| {
            let interchange = parse_interchange(build_iftsta(&build_voyage()[*index..=*index]).as_bytes(), get_now());
            merge_events([stored, interchange.events, interchange.arrivals].concat())
        });
        prop_assert_eq!(merge_in_order(&order), merge_in_order(&[0, 1, 2]));
    }
}
