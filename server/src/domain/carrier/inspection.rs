//! What `haulyard-server inspect-message` prints.

use anyhow::ensure;
use chrono::{DateTime, NaiveDateTime, Utc};
use serde_json::{Value, json};

use super::coparn::Order;
use super::dcsa::parse_dcsa_reply;
use super::event::CarrierEvent;
use super::interchange::{Interchange, MAX_MESSAGE_BYTES, decode_text, parse_interchange};
use super::shipment::{find_discharge_arrival, group_by_container};
use crate::domain::container::ContainerNumber;

fn format_local_time(time: Option<NaiveDateTime>) -> Option<String> {
    time.map(|time| time.format("%Y-%m-%dT%H:%M").to_string())
}

/// Describes a DCSA reply or an EDI file.
pub fn inspect_message(content: &[u8], now: DateTime<Utc>) -> anyhow::Result<Value> {
    ensure!(content.len() <= MAX_MESSAGE_BYTES, "the file exceeds {MAX_MESSAGE_BYTES} bytes");
    let is_dcsa = decode_text(content).starts_with(['[', '{']);
    let Interchange { events, arrivals, orders, problems, .. } = if is_dcsa {
        Interchange { events: parse_dcsa_reply(content, now)?, ..Interchange::default() }
    } else {
        parse_interchange(content, now)
    };
    let containers = group_by_container([events.as_slice(), &arrivals].concat());
    let first_container = events.iter().find_map(|event| containers.get(event.container_no.as_ref()?));
    let arrival = find_discharge_arrival(first_container.unwrap_or(&events)).map(|event| &event.voyage);
    let only_container = containers.keys().next().filter(|_| containers.len() == 1);

    let mut warnings: Vec<String> = problems.warnings.iter().map(ToString::to_string).collect();
    if is_dcsa {
        warnings.extend(
            containers.keys().filter_map(|number| Some(number.parse::<ContainerNumber>().err()?.detail)),
        );
    }
    Ok(json!({
        "events": events.iter().map(|event| describe_event(event, only_container)).collect::<Value>(),
        "orders": orders.iter().flat_map(describe_order).collect::<Value>(),
        "dischargeArrival": arrival.map(|event| json!({
            "locationCode": event.location_code,
            "localTime": format_local_time(event.local_time),
            "classifier": event.classifier,
        })),
        "warnings": warnings,
        "errors": problems.errors.iter().map(ToString::to_string).collect::<Value>(),
    }))
}

fn describe_event(event: &CarrierEvent, only_container: Option<&String>) -> Value {
    json!({
        "containerNo": event.container_no.as_ref().or(only_container),
        "carrierStatusCode": event.voyage.carrier_code,
        "dcsaEventCode": event.voyage.code,
        "classifier": event.voyage.classifier,
        "locationCode": event.voyage.location_code,
        "localTime": format_local_time(event.voyage.local_time),
    })
}

fn describe_order(order: &Order) -> impl Iterator<Item = Value> {
    order.lines.iter().map(|line| {
        json!({
            "documentCode": order.document_code,
            "action": order.action,
            "functionCode": order.function_code,
            "bookingReference": order.reference,
            "containerNo": line.container_no,
            "isoSizeType": line.size_type,
            "quantity": line.quantity,
            "isFull": line.is_full,
            "locationCode": line.location_code,
            "localTime": format_local_time(line.local_time),
            "yardCodes": order.yard_codes,
        })
    })
}
