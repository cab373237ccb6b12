//! A carrier feed with scripted voyages, and with records that a developer posts.

use std::sync::Mutex;

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use haulyard_server::domain::carrier::event::{CarrierEvent, Classifier, Conveyance, VoyageEvent};
use haulyard_server::domain::text::compact_identifier;
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};
use haulyard_server::providers::tracking::dcsa::{DcsaClient, REQUEST_TIMEOUT};
use haulyard_server::providers::tracking::{Feed, FeedError, FeedRequest, TrackingSource};
use serde::Deserialize;

/// Hours from the start, the code, the index of the port, and whether the container is empty.
const VOYAGE_STEPS: [(i64, &str, usize, bool); 12] = [
    (0, "GTOT", 0, true),
    (48, "GTIN", 0, false),
    (96, "LOAD", 0, false),
    (104, "DEPA", 0, false),
    (264, "ARRI", 1, false),
    (274, "DISC", 1, false),
    (360, "LOAD", 1, false),
    (368, "DEPA", 1, false),
    (528, "ARRI", 2, false),
    (540, "DISC", 2, false),
    (700, "GTOT", 2, false),
    (790, "GTIN", 2, true),
];
/// A voyage's delay becomes known when the vessel leaves the second port.
const DELAY_NOTICE_HOURS: i64 = 368;

pub struct Voyage {
    pub bill_of_lading: &'static str,
    pub container_numbers: Vec<String>,
    /// Loading, transshipment and discharge.
    pub ports: [&'static str; 3],
    pub vessel_name: &'static str,
    pub started_at: DateTime<Utc>,
    pub delay: TimeDelta,
}

impl Voyage {
    fn list_events(&self, container_no: &str, now: DateTime<Utc>) -> Vec<CarrierEvent> {
        let is_delay_known = now >= self.started_at + TimeDelta::hours(DELAY_NOTICE_HOURS);
        let events = VOYAGE_STEPS.iter().map(|&(hours, code, port_index, is_empty)| {
            let delay =
                if is_delay_known && hours > DELAY_NOTICE_HOURS { self.delay } else { TimeDelta::zero() };
            let time = self.started_at + TimeDelta::hours(hours) + delay;
            let classifier = if time <= now { Classifier::Actual } else { Classifier::Estimated };
            let mut event = build_event(container_no, code, self.ports[port_index], classifier, time);
            event.voyage.is_empty = Some(is_empty);
            if event.voyage.is_by_vessel() {
                event.voyage.vessel_name = Some(self.vessel_name.to_owned());
                event.voyage.voyage = Some("118W".to_owned());
            }
            CarrierEvent {
                bill_of_lading: Some(self.bill_of_lading.to_owned()),
                size_type: Some("45G1".to_owned()),
                ..event
            }
        });
        events.filter(|event| event.voyage.is_actual() || event.voyage.has_code("ARRI")).collect()
    }
}

fn build_event(
    container_no: &str,
    code: &str,
    port: &str,
    classifier: Classifier,
    time: DateTime<Utc>,
) -> CarrierEvent {
    let voyage = VoyageEvent {
        code: Some(code.to_owned()),
        carrier_code: code.to_owned(),
        classifier,
        location_code: Some(port.to_owned()),
        mode: Some(if code.starts_with("GT") { Conveyance::Truck } else { Conveyance::Vessel }),
        local_time: Some(time.naive_utc()),
        occurred_at: Some(time),
        ..VoyageEvent::default()
    };
    CarrierEvent { voyage, container_no: Some(container_no.to_owned()), ..CarrierEvent::default() }
}

/// Such as `{"containerNo":"ABCU1234560","event":"DISCHARGED","port":"INNSA","eta":"2025-07-02T08:00:00Z"}`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TrackingRecord {
    container_no: String,
    event: String,
    port: String,
    eta: Option<DateTime<Utc>>,
}

pub struct FakeTrackingSource {
    voyages: Mutex<Vec<Voyage>>,
    posted_events: Mutex<Vec<CarrierEvent>>,
    client: DcsaClient,
}

impl Default for FakeTrackingSource {
    fn default() -> Self {
        let outbound = OutboundClient::new(AddressPolicy::AllowLoopback).expect("TLS is available");
        Self {
            voyages: Mutex::default(),
            posted_events: Mutex::default(),
            client: DcsaClient::new(outbound, REQUEST_TIMEOUT),
        }
    }
}

impl FakeTrackingSource {
    pub fn set_voyages(&self, voyages: Vec<Voyage>) {
        *self.voyages.lock().unwrap() = voyages;
    }

    /// Adds the record's event, unless its port already has that one, and replaces the container's ETA.
    pub fn add_record(&self, record: &TrackingRecord, now: DateTime<Utc>) {
        let number = compact_identifier(&record.container_no);
        let code = match record.event.as_str() {
            "GATE_IN" => "GTIN",
            "LOADED" => "LOAD",
            "DEPARTED" => "DEPA",
            "ARRIVED" => "ARRI",
            "DISCHARGED" => "DISC",
            "GATE_OUT" => "GTOT",
            other => other,
        };
        let mut events = self.posted_events.lock().unwrap();
        let is_own = |event: &CarrierEvent| event.container_no.as_ref() == Some(&number);
        let is_repeat = |event: &CarrierEvent| {
            is_own(event)
                && event.voyage.is_actual()
                && event.voyage.has_code(code)
                && event.voyage.location_code.as_ref() == Some(&record.port)
        };
        if !events.iter().any(is_repeat) {
            events.push(build_event(&number, code, &record.port, Classifier::Actual, now));
        }
        if let Some(eta) = record.eta {
            // The record does not name the port of discharge, which is not the port of a loading or a departure.
            let port = if record.port.starts_with("IN") { &record.port } else { "INNSA" };
            events.retain(|event| !is_own(event) || event.voyage.is_actual());
            let arrival = build_event(&number, "ARRI", port, Classifier::Estimated, eta);
            events.push(CarrierEvent { discharge_port: Some(port.to_owned()), reported_at: now, ..arrival });
        }
    }

    fn list_events(&self, reference: &str, now: DateTime<Utc>) -> Vec<CarrierEvent> {
        let mut events = self.posted_events.lock().unwrap().clone();
        for voyage in self.voyages.lock().unwrap().iter() {
            events.extend(voyage.container_numbers.iter().flat_map(|number| voyage.list_events(number, now)));
        }
        events.retain(|event| {
            [&event.container_no, &event.bill_of_lading]
                .iter()
                .any(|value| value.as_deref() == Some(reference))
        });
        events
    }
}

#[async_trait]
impl TrackingSource for FakeTrackingSource {
    /// A link to a server on this machine uses the real client. No other address is ever contacted.
    async fn fetch_events(&self, request: FeedRequest<'_>) -> Result<Feed, FeedError> {
        let events = self.list_events(request.reference, request.now);
        let is_local =
            |url: &reqwest::Url| matches!(url.host_str(), Some("127.0.0.1" | "localhost" | "[::1]"));
        match request.connection {
            Some(link)
                if is_local(&link.events_url)
                    && link.oauth.iter().all(|oauth| is_local(&oauth.token_url)) =>
            {
                self.client.fetch_events(request).await
            }
            _ if !events.is_empty() => Ok(Feed { events, is_complete: true }),
            Some(_) => Err(FeedError::NotFound),
            None => Err(FeedError::NotConnected),
        }
    }
}
