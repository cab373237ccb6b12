//! Carriers' status codes, in DCSA's terms.

use super::event::Conveyance::{self, Barge, Rail, Truck, Vessel};
use super::event::{Classifier, VoyageEvent};

/// The DCSA codes to which a link's override may map.
pub const DCSA_CODES: [&str; 12] =
    ["ARRI", "DEPA", "LOAD", "DISC", "GTIN", "GTOT", "STUF", "STRP", "PICK", "DROP", "CONF", "RELS"];

/// Maps X12 letters (element 157) and UN/ECE Recommendation 24 numbers.
fn find_meaning(carrier_code: &str) -> Option<(&'static str, Option<Conveyance>)> {
    Some(match carrier_code {
        "VA" | "40" => ("ARRI", Some(Vessel)),
        "A" | "AR" => ("ARRI", Some(Rail)),
        "X1" | "X2" | "AG" => ("ARRI", Some(Truck)),
        "1" => ("ARRI", None),
        "VD" => ("DEPA", Some(Vessel)),
        "RL" | "P" => ("DEPA", Some(Rail)),
        "24" => ("DEPA", None),
        "AE" | "AP" => ("LOAD", Some(Vessel)),
        "AO" => ("LOAD", Some(Barge)),
        "AL" => ("LOAD", Some(Rail)),
        "AM" => ("LOAD", Some(Truck)),
        "48" => ("LOAD", None),
        "UV" => ("DISC", Some(Vessel)),
        "UR" => ("DISC", Some(Rail)),
        "29" => ("DISC", None),
        "I" | "CO" | "RD" | "74" | "80" | "82" => ("GTIN", Some(Truck)),
        "OA" | "EE" | "27" => ("GTOT", Some(Truck)),
        "93" => ("STUF", None),
        "D" | "28" => ("STRP", None),
        "13" => ("PICK", None),
        "21" => ("DROP", None),
        "BF" | "6" => ("CONF", None),
        "CR" | "78" => ("RELS", None),
        _ => return None,
    })
}

/// Fills in what `event.carrier_code` means. An unknown code leaves the event as it is.
pub fn apply_status_code(event: VoyageEvent) -> VoyageEvent {
    let carrier_code = event.carrier_code.as_str();
    let Some((code, mode)) = find_meaning(carrier_code) else { return event };
    VoyageEvent {
        code: Some(code.to_owned()),
        mode: mode.or(event.mode),
        is_empty: matches!(carrier_code, "EE" | "RD" | "80" | "82").then_some(true).or(event.is_empty),
        classifier: if matches!(carrier_code, "X2" | "AG") {
            Classifier::Estimated
        } else {
            Classifier::Actual
        },
        ..event
    }
}
