//! The one event type to which every source maps.

use chrono::{DateTime, NaiveDateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::time_zones::convert_port_time;

/// Declared from the least certain to the most.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "snake_case")]
pub enum Classifier {
    Planned,
    Estimated,
    #[default]
    Actual,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Conveyance {
    Vessel,
    Barge,
    Rail,
    Truck,
}

/// What happened, where and when. Anyone who knows the container's number may see it.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoyageEvent {
    /// DCSA's code, such as `DISC`. Null when the carrier's code has no equivalent.
    pub code: Option<String>,
    /// The code as the carrier sent it.
    pub carrier_code: String,
    pub description: Option<String>,
    pub classifier: Classifier,
    /// A UN/LOCODE.
    pub location_code: Option<String>,
    pub location_name: Option<String>,
    pub mode: Option<Conveyance>,
    pub is_empty: Option<bool>,
    /// The wall-clock time at the location. Null when the message had no valid time.
    #[schema(value_type = Option<String>)]
    pub local_time: Option<NaiveDateTime>,
    /// Null when the location's time zone is unknown.
    pub occurred_at: Option<DateTime<Utc>>,
    pub vessel_name: Option<String>,
    pub voyage: Option<String>,
}

/// An event with what its message said about the shipment.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CarrierEvent {
    #[serde(flatten)]
    pub voyage: VoyageEvent,
    /// Absent on an event of the vessel, which concerns every container of the reply.
    pub container_no: Option<String>,
    pub bill_of_lading: Option<String>,
    pub booking_reference: Option<String>,
    /// ISO 6346, such as `45G1`.
    pub size_type: Option<String>,
    pub discharge_port: Option<String>,
    /// When the carrier wrote the event. An EDI time has no offset and is read as UTC: it only orders messages.
    pub reported_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
}

impl VoyageEvent {
    pub fn has_code(&self, code: &str) -> bool {
        self.code.as_deref() == Some(code)
    }

    pub fn is_actual(&self) -> bool {
        self.classifier == Classifier::Actual
    }

    pub fn is_by_vessel(&self) -> bool {
        matches!(self.mode, None | Some(Conveyance::Vessel))
    }

    pub fn is_vessel_arrival(&self) -> bool {
        self.has_code("ARRI") && self.is_by_vessel()
    }

    /// The instant, or the local time read as UTC where the time zone is unknown.
    pub fn get_approximate_time(&self) -> Option<DateTime<Utc>> {
        self.occurred_at.or(self.local_time.map(|time| time.and_utc()))
    }

    /// Sets a time that is local to `location_code`.
    pub fn with_local_time(self, local_time: Option<NaiveDateTime>) -> Self {
        let occurred_at = self
            .location_code
            .as_deref()
            .zip(local_time)
            .and_then(|(port, time)| convert_port_time(port, time));
        Self { local_time, occurred_at, ..self }
    }
}

impl CarrierEvent {
    pub fn get_sort_time(&self) -> DateTime<Utc> {
        self.voyage.get_approximate_time().unwrap_or(self.reported_at)
    }

    /// Greater for the event of the newer message.
    pub fn get_recency(&self) -> (DateTime<Utc>, DateTime<Utc>) {
        (self.reported_at, self.received_at)
    }

    /// The vessel's arrival at a port, which an EDI status gives beside its own event.
    pub fn build_arrival(&self, call: PortCall) -> Option<Self> {
        let (classifier, local_time) = call.arrival?;
        let voyage = VoyageEvent {
            code: Some("ARRI".to_owned()),
            carrier_code: "ARRI".to_owned(),
            classifier,
            location_code: call.location_code,
            location_name: call.location_name,
            mode: Some(Conveyance::Vessel),
            vessel_name: self.voyage.vessel_name.clone(),
            voyage: self.voyage.voyage.clone(),
            ..VoyageEvent::default()
        };
        let discharge_port = voyage.location_code.clone();
        Some(Self { voyage: voyage.with_local_time(Some(local_time)), discharge_port, ..self.clone() })
    }
}

/// A place on the route, as an EDI message names it.
#[derive(Clone, Default)]
pub struct PortCall {
    pub location_code: Option<String>,
    pub location_name: Option<String>,
    pub arrival: Option<(Classifier, NaiveDateTime)>,
}

pub fn parse_locode(text: &str) -> Option<String> {
    let code = text.replace(' ', "").to_ascii_uppercase();
    let is_locode = code.len() == 5
        && code.bytes().all(|byte| byte.is_ascii_alphanumeric())
        && code.bytes().take(2).all(|byte| byte.is_ascii_alphabetic());
    is_locode.then_some(code)
}
