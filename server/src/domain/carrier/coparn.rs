//! COPARN: a line's order that a yard release or accept containers.

use chrono::{DateTime, NaiveDateTime, Utc};

use super::edifact::{read_is_empty, read_reference, read_time};
use super::event::parse_locode;
use super::segment::{Message, MessageProblem, Problems, Segment, find_segment, split_groups};
use crate::domain::value::database_enum;

database_enum!(OrderAction = "order_action" { Release, Acceptance });

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum OrderFunction {
    Original,
    Replacement,
    Cancellation,
}

pub struct Order {
    /// The `BGM`'s, for errors.
    pub segment_number: usize,
    pub document_code: String,
    pub function_code: String,
    pub action: OrderAction,
    pub function: OrderFunction,
    /// The booking, or else the bill of lading or the document's number.
    pub reference: String,
    /// The codes that may name the yard, most specific first.
    pub yard_codes: Vec<String>,
    pub reported_at: DateTime<Utc>,
    pub lines: Vec<OrderLine>,
}

pub struct OrderLine {
    pub container_no: Option<String>,
    pub size_type: Option<String>,
    pub quantity: i32,
    pub is_full: Option<bool>,
    pub location_code: Option<String>,
    pub local_time: Option<NaiveDateTime>,
}

/// Where the equipment is picked up, dropped or handled, and last the port of loading.
const LOCATION_QUALIFIERS: [&str; 5] = ["98", "99", "165", "88", "9"];

pub fn read_coparn(
    message: &Message,
    reported_at: DateTime<Utc>,
    problems: &mut Problems,
) -> Result<Order, MessageProblem> {
    let (header, equipment) = split_groups(message.segments, "EQD");
    let bgm = header.iter().find(|segment| segment.get_tag() == "BGM");
    let bgm = bgm.ok_or_else(|| header[0].describe_problem("the message has no BGM"))?;
    let action = match bgm.get(1, 0) {
        "12" | "108" | "129" => OrderAction::Release,
        "11" | "126" => OrderAction::Acceptance,
        code => {
            return Err(bgm
                .describe_problem(format!("document code {code:?} is neither a release nor an acceptance")));
        }
    };
    let function = match bgm.get(3, 0) {
        "9" | "2" | "" => OrderFunction::Original,
        "5" | "4" => OrderFunction::Replacement,
        "1" | "3" => OrderFunction::Cancellation,
        code => return Err(bgm.describe_problem(format!("message function {code:?} is not supported"))),
    };
    let reference =
        ["BN", "BM"].into_iter().find_map(|qualifier| read_reference(&[message.segments], qualifier));
    let loc = find_segment(message.segments, "LOC", &LOCATION_QUALIFIERS);
    let yard_codes = [(loc, 3), (message.interchange_header, 3), (loc, 2)];
    let header_loc = find_segment(header, "LOC", &LOCATION_QUALIFIERS);
    Ok(Order {
        segment_number: bgm.number,
        document_code: bgm.get(1, 0).to_owned(),
        function_code: bgm.get(3, 0).to_owned(),
        action,
        function,
        reference: reference
            .or(bgm.get_identifier(2, 0))
            .ok_or_else(|| bgm.describe_problem("the order has no reference"))?,
        yard_codes: yard_codes
            .into_iter()
            .filter_map(|(segment, element)| segment?.get_identifier(element, 0))
            .collect(),
        reported_at,
        lines: equipment
            .into_iter()
            .map(|group| read_line(group, header_loc, problems))
            .collect::<Result<_, _>>()?,
    })
}

fn read_line(
    group: &[Segment],
    header_loc: Option<&Segment>,
    problems: &mut Problems,
) -> Result<OrderLine, MessageProblem> {
    let eqd = &group[0];
    let quantity = match group.iter().find(|segment| segment.get_tag() == "EQN") {
        Some(eqn) => eqn
            .get(1, 0)
            .parse::<u16>()
            .map_err(|_| eqn.describe_problem(format!("{:?} is not a quantity", eqn.get(1, 0))))?,
        None => 1,
    };
    let loc = find_segment(group, "LOC", &LOCATION_QUALIFIERS).or(header_loc);
    let time = find_segment(group, "DTM", &["201", "200", "7", "2"]).and_then(|dtm| read_time(dtm, problems));
    Ok(OrderLine {
        container_no: eqd.get_identifier(2, 0),
        size_type: eqd.get_text(3, 0),
        quantity: quantity.into(),
        is_full: read_is_empty(eqd).map(|is_empty| !is_empty),
        location_code: loc.and_then(|loc| parse_locode(loc.get(2, 0))),
        local_time: time.map(|(local_time, _)| local_time),
    })
}
