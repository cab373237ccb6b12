use std::collections::BTreeMap;

use sqlx::types::Json as SqlJson;

use super::land_events::{LandEvent, list_land_events};
use super::polling::PollTarget;
use crate::domain::carrier::catalogue::{Carrier, CarrierId, find_carrier};
use crate::domain::carrier::equipment::Equipment;
use crate::domain::carrier::event::{CarrierEvent, VoyageEvent};
use crate::domain::carrier::ports::find_port_city;
use crate::domain::carrier::reference::TrackingReference;
use crate::domain::carrier::shipment::{Landing, find_latest, list_current_events};
use crate::domain::city::City;
use crate::features::carrier_links::FeedStatus;
use crate::http::prelude::*;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ShipmentStage {
    /// The line has reported nothing.
    Unknown,
    Booked,
    AtSea,
    Arrived,
    Discharged,
    GatedOut,
    Returned,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShipmentSummary {
    /// The caller's subscription, if any.
    pub id: Option<Uuid>,
    pub container_no: String,
    carrier: Option<Carrier>,
    stage: ShipmentStage,
    equipment: Option<Equipment>,
    /// The vessel's arrival at the port of discharge. Where the port's time zone is unknown, its local time as UTC.
    eta: Option<DateTime<Utc>>,
    /// The first ETA that the line gave.
    first_eta: Option<DateTime<Utc>>,
    discharge_port: Option<String>,
    discharge_city: Option<City>,
    /// The code of the latest actual event.
    last_event: Option<String>,
    free_days: Option<i32>,
    last_free_day: Option<NaiveDate>,
    /// When the line last answered or sent a message about it.
    updated_at: Option<DateTime<Utc>>,
}

pub struct ShipmentRow {
    pub id: Uuid,
    pub container_no: String,
    pub carrier_id: Option<String>,
    pub subscription_id: Option<Uuid>,
    pub ended_at: Option<DateTime<Utc>>,
    events: SqlJson<Vec<CarrierEvent>>,
    eta: Option<DateTime<Utc>>,
    first_eta: Option<DateTime<Utc>>,
    free_days: Option<i32>,
    last_free_day: Option<NaiveDate>,
    updated_at: Option<DateTime<Utc>>,
}

impl ShipmentRow {
    fn derive_stage(&self, landing: &Landing) -> ShipmentStage {
        let has_sailed = || {
            self.events.iter().map(|event| &event.voyage).any(|event| {
                event.is_actual()
                    && event.is_by_vessel()
                    && ["LOAD", "DEPA", "ARRI", "DISC"].iter().any(|code| event.has_code(code))
            })
        };
        match landing {
            _ if self.ended_at.is_some() => ShipmentStage::Returned,
            Landing { gate_out: Some(_), .. } => ShipmentStage::GatedOut,
            Landing { discharge: Some(_), .. } => ShipmentStage::Discharged,
            Landing { arrival: Some(arrival), .. } if arrival.is_actual() => ShipmentStage::Arrived,
            _ if has_sailed() => ShipmentStage::AtSea,
            _ if self.events.is_empty() => ShipmentStage::Unknown,
            _ => ShipmentStage::Booked,
        }
    }

    pub fn summarize(&self) -> ShipmentSummary {
        let landing = Landing::from_events(&self.events);
        let last_event = self.events.iter().map(|event| &event.voyage).rfind(|event| event.is_actual());
        ShipmentSummary {
            id: self.subscription_id,
            container_no: self.container_no.clone(),
            carrier: self.carrier_id.as_deref().and_then(find_carrier).cloned(),
            stage: self.derive_stage(&landing),
            equipment: find_latest(&self.events, |event| &event.size_type)
                .and_then(Equipment::from_size_type),
            eta: self.eta,
            first_eta: self.first_eta,
            discharge_port: landing.port.map(str::to_owned),
            discharge_city: landing.port.and_then(find_port_city),
            last_event: last_event
                .map(|event| event.code.clone().unwrap_or_else(|| event.carrier_code.clone())),
            free_days: self.free_days,
            last_free_day: self.last_free_day,
            updated_at: self.updated_at,
        }
    }
}

/// The shipments in `ids`, in that order, with the subscriptions of `user_id`.
pub async fn fetch_shipments(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ShipmentRow>> {
    sqlx::query_as!(
        ShipmentRow,
        r#"SELECT shipments.id, container_no, coalesce(shipments.carrier_id, watch.carrier_id) AS carrier_id,
                  watch.id AS "subscription_id?", ended_at, events AS "events: SqlJson<Vec<CarrierEvent>>", eta, free_days,
                  (SELECT eta FROM shipment_etas WHERE shipment_id = shipments.id ORDER BY id LIMIT 1) AS first_eta,
                  landing_date + free_days - 1 AS last_free_day, updated_at
           FROM shipments LEFT JOIN track_subscriptions watch ON shipment_id = shipments.id AND user_id = $1
           WHERE shipments.id = ANY($2) ORDER BY array_position($2, shipments.id)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// The latest shipment of each container that the reference names. One without events counts only for its subscriber.
async fn find_shipments(state: &AppState, user_id: Uuid, reference: &str) -> sqlx::Result<Vec<ShipmentRow>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT DISTINCT ON (container_no) id FROM shipments
         WHERE $2 IN (container_no, bill_of_lading, booking_reference)
           AND (updated_at IS NOT NULL OR EXISTS(SELECT FROM track_subscriptions WHERE shipment_id = shipments.id AND user_id = $1))
         ORDER BY container_no, id DESC",
        user_id,
        reference,
    )
    .fetch_all(&mut *connection)
    .await?;
    fetch_shipments(&mut connection, user_id, &ids).await
}

pub struct Lookup {
    pub carrier_id: Option<String>,
    pub feed_status: FeedStatus,
    pub shipments: Vec<ShipmentRow>,
}

/// Refreshes the reference from its carrier, if it can, and returns what is then stored.
pub async fn look_up(
    state: &AppState,
    user_id: Uuid,
    reference: &TrackingReference,
    carrier_id: Option<&str>,
) -> ApiResult<Lookup> {
    let stored = find_shipments(state, user_id, reference).await?;
    if stored.is_empty() {
        // A line's own number is accepted even with a wrong check digit.
        reference.check_digit().for_field("containerNo")?;
    }
    let known_carrier_id = stored.first().and_then(|shipment| shipment.carrier_id.as_deref());
    let target = PollTarget::new(reference, carrier_id.or(known_carrier_id));
    let feed_status = target.refresh(state, user_id).await?;
    Ok(Lookup {
        carrier_id: target.carrier_id,
        feed_status,
        shipments: find_shipments(state, user_id, reference).await?,
    })
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EtaChange {
    eta: DateTime<Utc>,
    recorded_at: DateTime<Utc>,
}

/// `events`, `eta`, `updatedAt`, `etaHistory` and `landEvents` are those of the first of `containers`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tracking {
    reference: TrackingReference,
    is_container: bool,
    /// The carrier that was asked.
    carrier: Option<Carrier>,
    feed_status: FeedStatus,
    containers: Vec<ShipmentSummary>,
    eta: Option<DateTime<Utc>>,
    updated_at: Option<DateTime<Utc>>,
    /// Oldest first.
    events: Vec<VoyageEvent>,
    /// The places that Haulyard lists among the events' locations, by UN/LOCODE.
    ports: BTreeMap<String, City>,
    eta_history: Vec<EtaChange>,
    /// Only those that the caller's org took part in.
    land_events: Vec<LandEvent>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CarrierChoice {
    /// The carrier to ask. By default the one that last reported on it, or that its prefix suggests.
    #[param(value_type = Option<String>)]
    carrier_id: Option<CarrierId>,
}

/// Tracks a container, or all the containers of a bill of lading. A slow feed is given 4 seconds; after that,
/// and when it refuses, the stored events are returned with `feedStatus` `unavailable`.
#[utoipa::path(
    get, path = "/track/{containerNo}", params(("containerNo" = String, Path), CarrierChoice),
    responses((status = OK, body = Tracking))
)]
pub async fn get_tracking(
    State(state): State<AppState>,
    principal: Principal,
    Path(reference): Path<String>,
    Query(choice): Query<CarrierChoice>,
) -> ApiResult<Json<Tracking>> {
    let reference: TrackingReference = reference.parse().for_field("containerNo")?;
    let lookup = look_up(&state, principal.user_id, &reference, choice.carrier_id.as_deref()).await?;
    let first = lookup.shipments.first();
    let events = first.map(|shipment| list_current_events(&shipment.events)).unwrap_or_default();
    let locodes = events.iter().filter_map(|event| event.location_code.clone());
    let shipment_id = first.map(|shipment| shipment.id);
    let container_no = first.map_or(reference.as_str(), |shipment| &shipment.container_no);
    let mut connection = state.pool.acquire().await?;
    let eta_history = sqlx::query_as!(
        EtaChange,
        "SELECT eta, recorded_at FROM shipment_etas WHERE shipment_id = $1 ORDER BY id",
        shipment_id
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(Tracking {
        land_events: list_land_events(&mut connection, &principal, container_no, shipment_id).await?,
        is_container: reference.is_container(),
        carrier: lookup.carrier_id.as_deref().and_then(find_carrier).cloned(),
        feed_status: lookup.feed_status,
        containers: lookup.shipments.iter().map(ShipmentRow::summarize).collect(),
        eta: first.and_then(|shipment| shipment.eta),
        updated_at: first.and_then(|shipment| shipment.updated_at),
        ports: locodes
            .filter_map(|locode| Some((find_port_city(&locode)?, locode)))
            .map(|(city, locode)| (locode, city))
            .collect(),
        reference,
        events,
        eta_history,
    }))
}
