//! EDIFACT syntax, and the segments that its messages share.

use std::mem::take;

use chrono::{DateTime, FixedOffset, NaiveDateTime, Utc};

use super::event::{Conveyance, VoyageEvent, parse_locode};
use super::segment::{Envelope, Message, Problems, Segment, find_segment, parse_date_and_time};

/// As `UNA` lists them: component, element, decimal mark, release, repetition, terminator.
const DEFAULT_DELIMITERS: [char; 6] = [':', '+', '.', '?', ' ', '\''];

pub const ENVELOPE: Envelope = Envelope {
    message_tags: ["UNH", "UNT"],
    interchange_tags: ["UNB", "UNZ"],
    group_tags: &["UNG", "UNE"],
    message_reference_element: 1,
    interchange_reference_element: 5,
};

/// Splits text into segments. Line breaks mean nothing, unless `UNA` makes one the terminator.
pub fn tokenize(text: &str) -> Vec<Segment> {
    let mut delimiters = DEFAULT_DELIMITERS;
    let mut characters = text.chars();
    let mut segments = Vec::new();
    let (mut elements, mut components, mut value) = (Vec::new(), Vec::new(), String::new());
    let mut is_released = false;
    loop {
        let [component_separator, element_separator, _, release, _, terminator] = delimiters;
        let next = characters.next();
        match next {
            Some(character @ ('\r' | '\n')) if character != terminator => {}
            Some(character) if take(&mut is_released) => value.push(character),
            Some(character) if character == release && release != ' ' => is_released = true,
            Some(character) if character == component_separator => components.push(take(&mut value)),
            Some(character) if character == element_separator => {
                components.push(take(&mut value));
                elements.push(take(&mut components));
            }
            Some(character) if character != terminator => {
                let is_in_tag = elements.is_empty() && components.is_empty();
                if !(is_in_tag && value.is_empty() && character.is_whitespace()) {
                    value.push(character);
                }
                if is_in_tag && value == "UNA" {
                    value.clear();
                    delimiters = DEFAULT_DELIMITERS.map(|default| characters.next().unwrap_or(default));
                }
            }
            _ => {
                components.push(take(&mut value));
                elements.push(take(&mut components));
                let segment = Segment { number: segments.len() + 1, elements: take(&mut elements) };
                if segment.elements != [[""]] {
                    segments.push(segment);
                }
                if next.is_none() {
                    return segments;
                }
            }
        }
    }
}

/// Writes a segment with the default delimiters, releasing any that the values hold.
pub fn write_segment(elements: &[&[&str]]) -> String {
    let escape = |value: &&str| {
        let characters = value.chars().map(|character| if character.is_control() { ' ' } else { character });
        characters
            .flat_map(|character| ":+?'".contains(character).then_some('?').into_iter().chain([character]))
            .collect()
    };
    let write_element =
        |components: &&[&str]| components.iter().map(escape).collect::<Vec<String>>().join(":");
    elements.iter().map(write_element).collect::<Vec<_>>().join("+") + "'"
}

/// Reads a `DTM` in format 101, 102, 201, 203, 204, 205 or 303. An invalid date is a warning.
pub fn read_time(dtm: &Segment, problems: &mut Problems) -> Option<(NaiveDateTime, Option<FixedOffset>)> {
    let (value, format) = (dtm.get(1, 1), dtm.get(1, 2));
    let (digits, zone) =
        value.split_at(value.find(|character: char| !character.is_ascii_digit()).unwrap_or(value.len()));
    let date_length = if matches!(format, "101" | "201") { 6 } else { 8 };
    let time = digits.split_at_checked(date_length).and_then(|(date, time)| parse_date_and_time(date, time));
    if time.is_none() {
        problems.warnings.push(dtm.describe_problem(format!("{value:?} is not a date in format {format}")));
    }
    let offset = match zone {
        "UTC" | "GMT" | "Z" => FixedOffset::east_opt(0),
        _ => format!("{zone:0<5}").parse().ok(),
    };
    Some((time?, offset))
}

/// When the message was written: `DTM+137`, or else the interchange's time.
pub fn read_report_time(message: &Message, problems: &mut Problems) -> Option<DateTime<Utc>> {
    let document_time =
        find_segment(message.segments, "DTM", &["137"]).and_then(|dtm| read_time(dtm, problems));
    let interchange_time =
        || message.interchange_header.and_then(|unb| parse_date_and_time(unb.get(4, 0), unb.get(4, 1)));
    document_time.map(|(time, _)| time).or_else(interchange_time).map(|time| time.and_utc())
}

/// The first `RFF` with `qualifier`, from the first of `scopes` that has one.
pub fn read_reference(scopes: &[&[Segment]], qualifier: &str) -> Option<String> {
    scopes.iter().find_map(|segments| find_segment(segments, "RFF", &[qualifier])?.get_identifier(1, 1))
}

pub fn read_is_empty(eqd: &Segment) -> Option<bool> {
    match eqd.get(6, 0) {
        "4" => Some(true),
        "5" | "7" | "8" => Some(false),
        _ => None,
    }
}

pub fn read_mode(tdt: &Segment) -> Option<Conveyance> {
    match tdt.get(3, 0).chars().next()? {
        '1' => Some(Conveyance::Vessel),
        '2' => Some(Conveyance::Rail),
        '3' => Some(Conveyance::Truck),
        '8' => Some(Conveyance::Barge),
        _ => None,
    }
}

/// An event at the place of `loc` and the time of `dtm`.
pub fn read_event(loc: Option<&Segment>, dtm: Option<&Segment>, problems: &mut Problems) -> VoyageEvent {
    let time = dtm.and_then(|dtm| read_time(dtm, problems));
    let event = VoyageEvent {
        location_code: loc.and_then(|loc| parse_locode(loc.get(2, 0))),
        location_name: loc.and_then(|loc| loc.get_text(2, 3)),
        ..VoyageEvent::default()
    };
    let event = event.with_local_time(time.map(|(local_time, _)| local_time));
    let stated_instant =
        time.and_then(|(local_time, offset)| local_time.and_local_timezone(offset?).single());
    VoyageEvent { occurred_at: stated_instant.map(|instant| instant.to_utc()).or(event.occurred_at), ..event }
}
