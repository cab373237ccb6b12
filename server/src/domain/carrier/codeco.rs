//! CODECO: a yard's report of one gate move.

use chrono::{DateTime, Utc};
use chrono_tz::Asia::Kolkata;

use super::edifact::{read_event, read_is_empty, read_reference, write_segment};
use super::event::{CarrierEvent, Conveyance, PortCall, VoyageEvent};
use super::interchange::Interchange;
use super::segment::{Segment, find_segment, split_groups};

const GATE_IN_CODE: &str = "34";
const GATE_OUT_CODE: &str = "36";

pub struct GateReport<'a> {
    pub control_number: i64,
    pub yard_code: &'a str,
    pub yard_name: &'a str,
    pub yard_locode: Option<&'a str>,
    pub carrier_code: &'a str,
    pub is_gate_in: bool,
    pub container_no: &'a str,
    pub size_type: &'a str,
    pub is_laden: bool,
    pub reference: Option<&'a str>,
    pub gross_weight_kg: Option<i64>,
    pub seal_no: Option<&'a str>,
    pub plate: Option<&'a str>,
    pub occurred_at: DateTime<Utc>,
}

/// Cuts text to an element's length. The interchange declares an ASCII character set, so the rest becomes a space.
fn fit_text(text: &str, max_length: usize) -> String {
    let characters = text.chars().map(|character| if character.is_ascii_graphic() { character } else { ' ' });
    characters.collect::<String>().trim().chars().take(max_length).collect()
}

impl GateReport<'_> {
    pub fn write_interchange(&self) -> String {
        let control = self.control_number.to_string();
        let format_time = |format| self.occurred_at.with_timezone(&Kolkata).format(format).to_string();
        let (yard_code, carrier_code) = (fit_text(self.yard_code, 25), fit_text(self.carrier_code, 35));
        let fit_optional = |text: Option<&str>, length| {
            text.map(|text| fit_text(text, length)).filter(|text| !text.is_empty())
        };
        let write_optional = |text: Option<String>, write: fn(&str) -> String| text.map(|text| write(&text));
        let message: Vec<String> = [
            Some(write_segment(&[&["UNH"], &[&control], &["CODECO", "D", "95B", "UN", "ITG14"]])),
            Some(write_segment(&[
                &["BGM"],
                &[if self.is_gate_in { GATE_IN_CODE } else { GATE_OUT_CODE }],
                &[&control],
                &["9"],
            ])),
            Some(write_segment(&[&["NAD"], &["CF"], &[&carrier_code, "172", "20"]])),
            Some(write_segment(&[
                &["EQD"],
                &["CN"],
                &[self.container_no],
                &[self.size_type, "102", "5"],
                &[],
                &[],
                &[if self.is_laden { "5" } else { "4" }],
            ])),
            write_optional(fit_optional(self.reference, 35), |reference| {
                write_segment(&[&["RFF"], &["BN", reference]])
            }),
            Some(write_segment(&[&["DTM"], &["7", &format_time("%Y%m%d%H%M"), "203"]])),
            Some(write_segment(&[
                &["LOC"],
                &["165"],
                self.yard_locode
                    .map(|locode| [locode, "139", "6"])
                    .as_ref()
                    .map_or(&[], |place| place.as_slice()),
                &[&yard_code, "TER", "ZZZ", &fit_text(self.yard_name, 70)],
            ])),
            write_optional(self.gross_weight_kg.map(|weight| weight.to_string()), |weight| {
                write_segment(&[&["MEA"], &["AAE"], &["G"], &["KGM", weight]])
            }),
            write_optional(fit_optional(self.seal_no, 10), |seal| {
                write_segment(&[&["SEL"], &[seal], &["CA"]])
            }),
            Some(match fit_optional(self.plate, 17) {
                Some(plate) => {
                    write_segment(&[&["TDT"], &["1"], &[], &["3"], &[], &[], &[], &[], &["", "", "", &plate]])
                }
                None => write_segment(&[&["TDT"], &["1"], &[], &["3"]]),
            }),
            Some(write_segment(&[&["CNT"], &["16", "1"]])),
        ]
        .into_iter()
        .flatten()
        .collect();
        [
            write_segment(&[
                &["UNB"],
                &["UNOC", "3"],
                &[&yard_code],
                &[&carrier_code],
                &[&format_time("%y%m%d"), &format_time("%H%M")],
                &[&control],
            ]),
            message.concat(),
            write_segment(&[&["UNT"], &[&(message.len() + 1).to_string()], &[&control]]),
            write_segment(&[&["UNZ"], &["1"], &[&control]]),
        ]
        .concat()
    }
}

/// Reads a CODECO as gate events, for a line that forwards its terminals' reports.
pub fn read_codeco(segments: &[Segment], reported_at: DateTime<Utc>, output: &mut Interchange) {
    let (header, equipment) = split_groups(segments, "EQD");
    let Some(bgm) = find_segment(header, "BGM", &[GATE_IN_CODE, GATE_OUT_CODE]) else {
        return output
            .problems
            .errors
            .push(header[0].describe_problem("the message has no BGM+34 or BGM+36"));
    };
    for group in equipment {
        let eqd = &group[0];
        let voyage = VoyageEvent {
            code: Some(if bgm.get(1, 0) == GATE_IN_CODE { "GTIN" } else { "GTOT" }.to_owned()),
            carrier_code: bgm.get(1, 0).to_owned(),
            mode: Some(Conveyance::Truck),
            is_empty: read_is_empty(eqd),
            ..read_event(
                find_segment(group, "LOC", &["165"]),
                find_segment(group, "DTM", &["7"]),
                &mut output.problems,
            )
        };
        let event = CarrierEvent {
            voyage,
            container_no: eqd.get_identifier(2, 0),
            booking_reference: read_reference(&[group], "BN"),
            size_type: eqd.get_text(3, 0),
            reported_at,
            ..CarrierEvent::default()
        };
        output.add_status(eqd, event, &PortCall::default(), &PortCall::default());
    }
}
