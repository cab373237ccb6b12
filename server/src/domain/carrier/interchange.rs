//! Reads an EDI file of either syntax into events and orders.

use chrono::{DateTime, TimeDelta, Utc};

use super::codeco::read_codeco;
use super::coparn::{Order, read_coparn};
use super::event::{CarrierEvent, PortCall};
use super::iftsta::read_iftsta;
use super::segment::{MessageProblem, Problems, Segment, parse_date_and_time};
use super::{edifact, x12};
use crate::domain::container::ContainerNumber;

pub const MAX_MESSAGE_BYTES: usize = 10 * 1024 * 1024;
const MAX_EVENT_COUNT: usize = 100_000;
/// No time zone is further ahead of UTC, so a message dated later than this has a wrong date.
const MAX_ZONE_OFFSET: TimeDelta = TimeDelta::hours(14);

#[derive(Default)]
pub struct Interchange {
    pub message_count: usize,
    pub events: Vec<CarrierEvent>,
    /// The vessel arrivals that the statuses give beside their own events.
    pub arrivals: Vec<CarrierEvent>,
    pub orders: Vec<Order>,
    pub problems: Problems,
}

impl Interchange {
    /// Adds a status and its arrival: at the port of discharge, or failing that at the place of delivery.
    /// Returns false once the file has too many events.
    pub fn add_status(
        &mut self,
        source: &Segment,
        event: CarrierEvent,
        discharge: &PortCall,
        delivery: &PortCall,
    ) -> bool {
        if self.events.len() == MAX_EVENT_COUNT {
            self.problems
                .errors
                .push(source.describe_problem(format!("the file has more than {MAX_EVENT_COUNT} events")));
            return false;
        }
        let Some(container_no) = &event.container_no else {
            self.problems.errors.push(source.describe_problem("the status names no container"));
            return true;
        };
        if let Err(error) = container_no.parse::<ContainerNumber>() {
            self.problems.warnings.push(source.describe_problem(error.detail));
        }
        let call =
            if discharge.arrival.is_none() && delivery.arrival.is_some() { delivery } else { discharge };
        self.arrivals.extend(event.build_arrival(call.clone()));
        self.events.push(CarrierEvent { discharge_port: call.location_code.clone(), ..event });
        true
    }
}

/// The text of a carrier's file, without a byte order mark, padding, or the NUL that PostgreSQL cannot store.
pub fn decode_text(content: &[u8]) -> String {
    let text = String::from_utf8_lossy(content).replace('\0', "");
    text.trim_matches(|character: char| {
        character.is_whitespace() || matches!(character, '\u{feff}' | '\u{1a}')
    })
    .to_owned()
}

pub fn parse_interchange(content: &[u8], received_at: DateTime<Utc>) -> Interchange {
    let text = decode_text(content);
    let mut output = Interchange::default();
    let choose_report_time =
        |time: Option<DateTime<Utc>>| time.unwrap_or(received_at).min(received_at + MAX_ZONE_OFFSET);
    if text.starts_with("UN") {
        let segments = edifact::tokenize(&text);
        for message in edifact::ENVELOPE.split_messages(&segments, &mut output.problems) {
            output.message_count += 1;
            let reported_at = choose_report_time(edifact::read_report_time(&message, &mut output.problems));
            match message.segments[0].get(2, 0) {
                "IFTSTA" => read_iftsta(message.segments, reported_at, &mut output),
                "CODECO" => read_codeco(message.segments, reported_at, &mut output),
                "COPARN" => match read_coparn(&message, reported_at, &mut output.problems) {
                    Ok(order) => output.orders.push(order),
                    Err(error) => output.problems.errors.push(error),
                },
                name => output.problems.errors.push(build_type_error(&message.segments[0], name)),
            }
        }
    } else if ["ISA", "GS*", "ST*"].iter().any(|start| text.starts_with(start)) {
        let segments = x12::tokenize(&text);
        for message in x12::ENVELOPE.split_messages(&segments, &mut output.problems) {
            output.message_count += 1;
            let sent_at =
                message.interchange_header.and_then(|isa| parse_date_and_time(isa.get(9, 0), isa.get(10, 0)));
            match message.segments[0].get(1, 0) {
                "315" => x12::read_315(
                    message.segments,
                    choose_report_time(sent_at.map(|time| time.and_utc())),
                    &mut output,
                ),
                name => output.problems.errors.push(build_type_error(&message.segments[0], name)),
            }
        }
    }
    if output.message_count == 0 && output.problems.errors.is_empty() {
        let cause = "the file holds no EDIFACT or X12 message".to_owned();
        output.problems.errors.push(MessageProblem {
            segment_number: 1,
            tag: text.chars().take(3).collect(),
            cause,
        });
    }
    for event in output.events.iter_mut().chain(&mut output.arrivals) {
        event.received_at = received_at;
    }
    output
}

fn build_type_error(header: &Segment, name: &str) -> MessageProblem {
    header.describe_problem(format!("message type {name:?} is not IFTSTA, COPARN, CODECO or 315"))
}
