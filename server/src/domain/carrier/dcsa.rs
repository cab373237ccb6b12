//! Reads a DCSA Track & Trace 2.2 reply. Real replies stray from the schema, so fields are read one by one.

use chrono::{DateTime, NaiveDateTime, Utc};
use serde_json::Value;

use super::event::{CarrierEvent, Classifier, Conveyance, VoyageEvent, parse_locode};
use super::interchange::decode_text;
use crate::domain::text::compact_identifier;

const MAX_TEXT_LENGTH: usize = 120;

/// The body is an array of events, or an object with one in `events`.
pub fn parse_dcsa_reply(content: &[u8], received_at: DateTime<Utc>) -> anyhow::Result<Vec<CarrierEvent>> {
    let body: Value = serde_json::from_str(&decode_text(content))?;
    let items = body.as_array().or(body["events"].as_array());
    let items =
        items.ok_or_else(|| anyhow::anyhow!("the reply is neither an array nor an object with events"))?;
    Ok(items.iter().filter_map(|item| read_event(item, received_at)).collect())
}

/// The text at the first of `pointers` that has some.
fn read_text(item: &Value, pointers: &[&str]) -> Option<String> {
    let mut values = pointers.iter().filter_map(|pointer| item.pointer(pointer)?.as_str());
    let text = values.find(|text| !text.trim().is_empty())?.trim();
    Some(text.chars().filter(|character| !character.is_control()).take(MAX_TEXT_LENGTH).collect())
}

/// The value in the list `{name}s` whose type is `reference_type`, if there is exactly one.
fn read_reference(item: &Value, name: &str, reference_type: &str) -> Option<String> {
    let entries = item[format!("{name}s")].as_array()?.iter();
    let mut matching = entries.filter(|entry| {
        entry[format!("{name}Type")].as_str().is_some_and(|text| text.starts_with(reference_type))
    });
    let value = read_text(matching.next()?, &[&format!("/{name}Value")])?;
    matching.next().is_none().then(|| compact_identifier(&value))
}

fn read_location_code(item: &Value) -> Option<String> {
    let places = ["/eventLocation", "/transportCall", "/transportCall/location"].into_iter();
    let mut fields = places.filter_map(|pointer| item.pointer(pointer)?.as_object()).flatten();
    fields.find_map(|(name, value)| {
        name.eq_ignore_ascii_case("UNLocationCode").then(|| parse_locode(value.as_str()?))?
    })
}

fn read_event(item: &Value, received_at: DateTime<Utc>) -> Option<CarrierEvent> {
    let code = read_text(
        item,
        &["/equipmentEventTypeCode", "/transportEventTypeCode", "/shipmentEventTypeCode", "/eventTypeCode"],
    )?;
    let voyage_pointers = [
        "/transportCall/importVoyageNumber",
        "/transportCall/exportVoyageNumber",
        "/transportCall/carrierVoyageNumber",
    ];
    let outbound_voyage = read_text(item, &voyage_pointers[1..]).filter(|_| code == "LOAD" || code == "DEPA");
    let voyage = VoyageEvent {
        code: Some(code.clone()),
        carrier_code: code,
        description: read_text(item, &["/description"]),
        classifier: match item["eventClassifierCode"].as_str() {
            Some("EST") => Classifier::Estimated,
            Some("PLN" | "REQ") => Classifier::Planned,
            _ => Classifier::Actual,
        },
        location_code: read_location_code(item),
        location_name: read_text(
            item,
            &["/eventLocation/locationName", "/transportCall/location/locationName"],
        ),
        mode: match item["transportCall"]["modeOfTransport"].as_str() {
            Some("VESSEL") => Some(Conveyance::Vessel),
            Some("BARGE") => Some(Conveyance::Barge),
            Some("RAIL") => Some(Conveyance::Rail),
            Some("TRUCK") => Some(Conveyance::Truck),
            _ => None,
        },
        is_empty: item["emptyIndicatorCode"].as_str().map(|indicator| indicator == "EMPTY"),
        vessel_name: read_text(item, &["/transportCall/vessel/vesselName"]),
        voyage: outbound_voyage.or_else(|| read_text(item, &voyage_pointers)),
        ..VoyageEvent::default()
    };
    let time = item["eventDateTime"].as_str().unwrap_or_default();
    let equipment_reference =
        read_text(item, &["/equipmentReference"]).map(|number| compact_identifier(&number));
    Some(CarrierEvent {
        voyage: match DateTime::parse_from_rfc3339(time) {
            Ok(time) => VoyageEvent {
                local_time: Some(time.naive_local()),
                occurred_at: Some(time.to_utc()),
                ..voyage
            },
            Err(_) => {
                voyage.with_local_time(NaiveDateTime::parse_from_str(time, "%Y-%m-%dT%H:%M:%S%.f").ok())
            }
        },
        container_no: equipment_reference.or_else(|| read_reference(item, "reference", "EQ")),
        bill_of_lading: read_reference(item, "documentReference", "TRD"),
        booking_reference: read_reference(item, "documentReference", "BKG"),
        size_type: read_text(item, &["/ISOEquipmentCode", "/isoEquipmentCode"]),
        discharge_port: None,
        reported_at: item["eventCreatedDateTime"]
            .as_str()
            .and_then(|text| text.parse().ok())
            .unwrap_or(received_at),
        received_at,
    })
}
