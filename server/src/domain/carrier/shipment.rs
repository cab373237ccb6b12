//! The rules for the events of one container: merging them, where a shipment ends, and its arrival.

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, Utc};

use super::event::{CarrierEvent, Classifier, Conveyance, VoyageEvent};

#[derive(PartialEq, Eq, Hash)]
struct EventKey {
    code: String,
    classifier: Classifier,
    location: Option<String>,
    mode: Option<Conveyance>,
    /// An estimate has no time here, so that a newer one takes its place.
    actual_time: Option<DateTime<Utc>>,
}

impl From<&VoyageEvent> for EventKey {
    fn from(event: &VoyageEvent) -> Self {
        Self {
            code: event.code.clone().unwrap_or_else(|| event.carrier_code.clone()),
            classifier: event.classifier,
            location: event.location_code.clone().or_else(|| event.location_name.clone()),
            mode: event.mode,
            actual_time: event.get_approximate_time().filter(|_| event.is_actual()),
        }
    }
}

/// Keeps one of each actual event and the newest of each estimate, in order of time.
pub fn merge_events(events: impl IntoIterator<Item = CarrierEvent>) -> Vec<CarrierEvent> {
    let mut events: Vec<_> = events.into_iter().collect();
    events.sort_by_key(CarrierEvent::get_recency);
    let newest: HashMap<EventKey, _> =
        events.into_iter().map(|event| ((&event.voyage).into(), event)).collect();
    let mut merged: Vec<_> = newest.into_values().collect();
    merged.sort_by_cached_key(|event| {
        let voyage = &event.voyage;
        (
            event.get_sort_time(),
            rank_code(voyage),
            voyage.classifier,
            voyage.carrier_code.clone(),
            voyage.location_code.clone(),
        )
    });
    merged
}

/// Orders events that share a time, as those of one day do when a line sends no time of day.
fn rank_code(event: &VoyageEvent) -> Option<usize> {
    ["ARRI", "DISC", "GTOT", "GTIN", "LOAD", "DEPA"].iter().position(|code| event.has_code(code))
}

/// Each container's events. An event that names no container goes to all of them.
pub fn group_by_container(events: Vec<CarrierEvent>) -> BTreeMap<String, Vec<CarrierEvent>> {
    let mut groups: BTreeMap<String, Vec<CarrierEvent>> = BTreeMap::new();
    let mut shared_events = Vec::new();
    for event in events {
        match &event.container_no {
            Some(number) => groups.entry(number.clone()).or_default().push(event),
            None => shared_events.push(event),
        }
    }
    for group in groups.values_mut() {
        group.extend(shared_events.iter().cloned());
    }
    groups
}

/// When the first shipment in the merged `events` ended: at the empty's return, or, where the line did not
/// report that, at the last event before the empty was picked up again.
pub fn find_shipment_end(events: &[CarrierEvent]) -> Option<DateTime<Utc>> {
    let mut last_carried_at = None;
    for event in events.iter().filter(|event| event.voyage.is_actual()) {
        let (voyage, time) = (&event.voyage, event.get_sort_time());
        let is_empty = voyage.is_empty == Some(true);
        match last_carried_at {
            Some(_) if is_empty && voyage.has_code("GTIN") => return Some(time),
            Some(previous) if is_empty && voyage.has_code("GTOT") && previous < time => {
                return Some(previous);
            }
            Some(_) => last_carried_at = Some(time),
            None => last_carried_at = (!is_empty && rank_code(voyage).is_some()).then_some(time),
        }
    }
    None
}

/// The value that the newest message to have one gave.
pub fn find_latest(events: &[CarrierEvent], read: fn(&CarrierEvent) -> &Option<String>) -> Option<&str> {
    let newest = events.iter().filter(|event| read(event).is_some()).max_by_key(|event| event.get_recency());
    read(newest?).as_deref()
}

/// The vessel's arrival at the port of discharge: the stated port, or else the one reached last.
/// At each port an actual arrival outranks an estimate, which outranks a plan, and then the newest wins.
pub fn find_discharge_arrival(events: &[CarrierEvent]) -> Option<&CarrierEvent> {
    let mut arrivals: Vec<_> = events
        .iter()
        .filter(|event| event.voyage.is_vessel_arrival() && event.voyage.local_time.is_some())
        .collect();
    arrivals.sort_by_key(|event| (event.voyage.classifier, event.get_recency()));
    let by_port: BTreeMap<_, _> = arrivals
        .into_iter()
        .filter_map(|event| Some((event.voyage.location_code.as_deref()?, event)))
        .collect();
    match find_latest(events, |event| &event.discharge_port) {
        Some(port) => by_port.get(port).copied(),
        None => by_port.into_values().max_by_key(|event| event.get_sort_time()),
    }
}

/// How far a container has come at its port of discharge.
#[derive(Default)]
pub struct Landing<'a> {
    pub port: Option<&'a str>,
    pub arrival: Option<&'a VoyageEvent>,
    pub discharge: Option<&'a VoyageEvent>,
    pub gate_out: Option<&'a VoyageEvent>,
}

impl<'a> Landing<'a> {
    pub fn from_events(events: &'a [CarrierEvent]) -> Self {
        let arrival = find_discharge_arrival(events).map(|event| &event.voyage);
        let port = find_latest(events, |event| &event.discharge_port)
            .or(arrival.and_then(|event| event.location_code.as_deref()));
        let find_at_port = |code, is_match: fn(&VoyageEvent) -> bool| {
            let mut candidates = events
                .iter()
                .map(|event| &event.voyage)
                .filter(|event| event.is_actual() && event.has_code(code));
            candidates
                .find(|event| port.is_some() && event.location_code.as_deref() == port && is_match(event))
        };
        Self {
            port,
            arrival,
            discharge: find_at_port("DISC", VoyageEvent::is_by_vessel),
            gate_out: find_at_port("GTOT", |event| event.is_empty != Some(true)),
        }
    }
}

/// The merged events worth showing: not the plans that events have overtaken, nor one arrival reported twice.
pub fn list_current_events(events: &[CarrierEvent]) -> Vec<VoyageEvent> {
    let is_move = |event: &&CarrierEvent| event.voyage.is_actual() && rank_code(&event.voyage).is_some();
    let last_move_at = events.iter().filter(is_move).map(CarrierEvent::get_sort_time).max();
    let is_same_step = |first: &VoyageEvent, second: &VoyageEvent| {
        (&first.code, &first.location_code, first.mode) == (&second.code, &second.location_code, second.mode)
    };
    let is_overtaken = |event: &CarrierEvent| {
        let voyage = &event.voyage;
        let is_outranked = events
            .iter()
            .any(|other| other.voyage.classifier > voyage.classifier && is_same_step(&other.voyage, voyage));
        is_outranked || (!voyage.is_actual() && Some(event.get_sort_time()) < last_move_at)
    };
    let mut current: Vec<_> =
        events.iter().filter(|event| !is_overtaken(event)).map(|event| event.voyage.clone()).collect();
    current.dedup_by(|second, first| first.is_vessel_arrival() && is_same_step(first, second));
    current
}
