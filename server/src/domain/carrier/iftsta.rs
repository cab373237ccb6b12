//! IFTSTA: a status report, with one event for each `STS` and container.

use chrono::{DateTime, Utc};

use super::edifact::{read_event, read_is_empty, read_mode, read_reference, read_time};
use super::event::{CarrierEvent, Classifier, PortCall, VoyageEvent, parse_locode};
use super::interchange::Interchange;
use super::segment::{Problems, Segment, find_segment, split_groups};
use super::status_codes::apply_status_code;

/// Lines use this for any passing of a rail terminal, so it is kept with its text and not mapped.
const RAIL_PASSING_CODE: &str = "P";

pub fn read_iftsta(segments: &[Segment], reported_at: DateTime<Utc>, output: &mut Interchange) {
    // Directory 96A lists every date of a transport after all of its places.
    let has_trailing_dates = segments[0].get(2, 2).starts_with("96");
    let (header, mut consignments) = split_groups(segments, "CNI");
    if consignments.is_empty() {
        consignments.push(header);
    }
    let (header, _) = split_groups(header, "STS");
    if !segments.iter().any(|segment| segment.get_tag() == "STS") {
        output.problems.warnings.push(segments[0].describe_problem("the message has no STS"));
    }
    let header_references = ["EQ", "BM", "BN"].map(|qualifier| read_reference(&[header], qualifier));
    for consignment in consignments {
        let (head, statuses) = split_groups(consignment, "STS");
        let [container_no, bill_of_lading, booking_reference] =
            [(0, "EQ"), (1, "BM"), (2, "BN")].map(|(index, qualifier)| {
                read_reference(&[head], qualifier).or(header_references[index].clone())
            });
        let defaults = CarrierEvent {
            container_no,
            bill_of_lading,
            booking_reference,
            reported_at,
            ..Default::default()
        };
        let shared_equipment = list_equipment(consignment);
        for status in statuses {
            read_status(status, &shared_equipment, &defaults, has_trailing_dates, output);
        }
    }
}

fn list_equipment(segments: &[Segment]) -> Vec<&Segment> {
    segments.iter().filter(|segment| segment.is("EQD", "CN") && !segment.get(2, 0).is_empty()).collect()
}

fn read_status(
    status: &[Segment],
    shared_equipment: &[&Segment],
    defaults: &CarrierEvent,
    has_trailing_dates: bool,
    output: &mut Interchange,
) {
    let discharge = read_call(status, "11", has_trailing_dates, &mut output.problems);
    let delivery = read_call(status, "7", has_trailing_dates, &mut output.problems);
    let reference = read_reference(&[status], "EQ");
    let mut equipment = list_equipment(status);
    if equipment.is_empty() && reference.is_none() {
        equipment = shared_equipment.to_vec();
    }
    let event = CarrierEvent {
        voyage: read_voyage_event(status, &mut output.problems),
        container_no: reference.or(defaults.container_no.clone()),
        bill_of_lading: read_reference(&[status], "BM").or(defaults.bill_of_lading.clone()),
        booking_reference: read_reference(&[status], "BN").or(defaults.booking_reference.clone()),
        ..defaults.clone()
    };
    if equipment.is_empty() {
        output.add_status(&status[0], event.clone(), &discharge, &delivery);
    }
    for eqd in equipment {
        let mut event = CarrierEvent {
            container_no: eqd.get_identifier(2, 0),
            size_type: eqd.get_text(3, 0),
            ..event.clone()
        };
        event.voyage.is_empty = event.voyage.is_empty.or(read_is_empty(eqd));
        if !output.add_status(eqd, event, &discharge, &delivery) {
            break;
        }
    }
}

fn read_voyage_event(status: &[Segment], problems: &mut Problems) -> VoyageEvent {
    let sts = &status[0];
    let dtm = find_segment(status, "DTM", &["334", "7"]);
    if dtm.is_none() {
        problems.warnings.push(sts.describe_problem("the status has no DTM+334"));
    }
    let tdt = status.iter().find(|segment| segment.get_tag() == "TDT");
    let event = VoyageEvent {
        carrier_code: sts.get(2, 0).to_ascii_uppercase(),
        description: sts.get_text(2, 3),
        mode: tdt.and_then(read_mode),
        vessel_name: tdt.and_then(|tdt| tdt.get_text(8, 3)),
        voyage: tdt.and_then(|tdt| tdt.get_text(2, 0)),
        ..read_event(find_segment(status, "LOC", &["175", "92"]), dtm, problems)
    };
    if event.carrier_code == RAIL_PASSING_CODE { event } else { apply_status_code(event) }
}

/// The last place with `qualifier`, since each transport of a transshipment names its own.
fn read_call(
    status: &[Segment],
    qualifier: &str,
    has_trailing_dates: bool,
    problems: &mut Problems,
) -> PortCall {
    let Some(index) = status.iter().rposition(|segment| segment.is("LOC", qualifier)) else {
        return PortCall::default();
    };
    let (loc, following) = (&status[index], &status[index + 1..]);
    let is_in_group =
        |segment: &&Segment| segment.get_tag() == "DTM" || (has_trailing_dates && segment.get_tag() == "LOC");
    let dates = &following[..following.iter().take_while(is_in_group).count()];
    let arrival = [("178", Classifier::Actual), ("132", Classifier::Estimated)].into_iter().find_map(
        |(qualifier, classifier)| {
            Some((classifier, read_time(find_segment(dates, "DTM", &[qualifier])?, problems)?.0))
        },
    );
    PortCall { location_code: parse_locode(loc.get(2, 0)), location_name: loc.get_text(2, 3), arrival }
}
