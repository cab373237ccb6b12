//! X12 syntax, and the 315 transaction set: one status for one container.

use chrono::{DateTime, NaiveDateTime, Utc};

use super::event::{CarrierEvent, Classifier, PortCall, VoyageEvent, parse_locode};
use super::interchange::Interchange;
use super::segment::{Envelope, Problems, Segment, find_segment, parse_date_and_time, split_groups};
use super::status_codes::apply_status_code;

const ISA_ELEMENT_COUNT: usize = 16;

pub const ENVELOPE: Envelope = Envelope {
    message_tags: ["ST", "SE"],
    interchange_tags: ["ISA", "IEA"],
    group_tags: &["GS", "GE"],
    message_reference_element: 2,
    interchange_reference_element: 13,
};

fn is_line_break(character: char) -> bool {
    matches!(character, '\r' | '\n')
}

/// The element separator and the terminator. An ISA may be short, so its elements are counted, not its bytes.
fn find_delimiters(text: &str) -> Option<(char, char)> {
    let header = text.strip_prefix("ISA")?;
    let separator = header.chars().next()?;
    let last_element = header.splitn(ISA_ELEMENT_COUNT + 1, separator).nth(ISA_ELEMENT_COUNT)?;
    let mut following = last_element.trim_start_matches(is_line_break).chars().skip(1);
    let next = following.find(|character| !is_line_break(*character))?;
    Some((separator, if next.is_alphanumeric() { '\n' } else { next }))
}

pub fn tokenize(text: &str) -> Vec<Segment> {
    let (separator, terminator) = find_delimiters(text).unwrap_or(('*', '~'));
    let is_terminator = |character| character == terminator || (terminator == '\n' && character == '\r');
    let lines = text.split(is_terminator).filter(|line| !line.trim().is_empty());
    let split_elements =
        |line: &str| line.split(separator).map(|element| vec![element.replace(is_line_break, "")]).collect();
    lines
        .enumerate()
        .map(|(index, line)| Segment { number: index + 1, elements: split_elements(line) })
        .collect()
}

/// Reads the date in `element` and the time in the next. An invalid date is a warning.
fn read_time(segment: &Segment, element: usize, problems: &mut Problems) -> Option<NaiveDateTime> {
    let (date, time) = (segment.get(element, 0), segment.get(element + 1, 0));
    let parsed = parse_date_and_time(date, time);
    if parsed.is_none() {
        problems.warnings.push(segment.describe_problem(format!("{date:?} {time:?} is not a date and time")));
    }
    parsed
}

fn read_call(ports: &[&[Segment]], function: &str, problems: &mut Problems) -> PortCall {
    let Some(port) = ports.iter().rfind(|port| port[0].is("R4", function)) else {
        return PortCall::default();
    };
    let arrival = [("140", Classifier::Actual), ("139", Classifier::Estimated)].into_iter().find_map(
        |(qualifier, classifier)| {
            Some((classifier, read_time(find_segment(port, "DTM", &[qualifier])?, 2, problems)?))
        },
    );
    let location_code =
        matches!(port[0].get(2, 0), "UN" | "").then(|| parse_locode(port[0].get(3, 0))).flatten();
    PortCall { location_code, location_name: port[0].get_text(4, 0), arrival }
}

pub fn read_315(segments: &[Segment], reported_at: DateTime<Utc>, output: &mut Interchange) {
    let problems = &mut output.problems;
    let find_tag = |tag: &str| segments.iter().find(|segment| segment.get_tag() == tag);
    let Some(b4) = find_tag("B4").filter(|b4| !b4.get(3, 0).is_empty()) else {
        return problems
            .warnings
            .push(find_tag("B4").unwrap_or(&segments[0]).describe_problem("B4-03 has no status"));
    };
    let (_, ports) = split_groups(segments, "R4");
    let [discharge, delivery, activity] =
        ["D", "E", "5"].map(|function| read_call(&ports, function, problems));
    // B4-11 is a city's name or a number unless B4-12 says otherwise, and a name can have five letters too.
    let stated_code = matches!(b4.get(12, 0), "UN" | "").then(|| parse_locode(b4.get(11, 0))).flatten();
    let stated_name = b4.get_text(11, 0).filter(|_| b4.get(12, 0) == "CI");
    let voyage = VoyageEvent {
        carrier_code: b4.get(3, 0).to_ascii_uppercase(),
        location_code: stated_code.or(activity.location_code).or_else(|| parse_locode(b4.get(6, 0))),
        location_name: activity.location_name.or(stated_name),
        is_empty: b4.get_text(9, 0).map(|status| status == "E"),
        vessel_name: find_tag("Q2").and_then(|q2| q2.get_text(13, 0)),
        voyage: find_tag("Q2").and_then(|q2| q2.get_text(9, 0)),
        ..VoyageEvent::default()
    };
    let read_reference = |qualifier| find_segment(segments, "N9", &[qualifier])?.get_identifier(2, 0);
    let event = CarrierEvent {
        voyage: apply_status_code(voyage.with_local_time(read_time(b4, 4, problems))),
        container_no: read_reference("EQ").or_else(|| read_container_number(b4)),
        bill_of_lading: read_reference("BM"),
        booking_reference: read_reference("BN"),
        size_type: b4.get_text(10, 0),
        reported_at,
        ..CarrierEvent::default()
    };
    output.add_status(b4, event, &discharge, &delivery);
}

/// Some lines put the check digit in B4-08, and the rest in B4-13.
fn read_container_number(b4: &Segment) -> Option<String> {
    let serial = b4.get_identifier(8, 0)?;
    let check_digit = if serial.len() < 7 { b4.get(13, 0) } else { "" };
    Some(format!("{}{serial:0>6}{check_digit}", b4.get_identifier(7, 0).unwrap_or_default()))
}
