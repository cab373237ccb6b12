use sqlx::types::Json as SqlJson;

use super::access::TripViewer;
use crate::domain::account::{PROVIDER_ROLES, SHIPPER_ROLES};
use crate::domain::city::{City, find_nearest_town};
use crate::domain::container::ContainerType;
use crate::domain::invoice::InvoiceStatus;
use crate::domain::load::TransportMode;
use crate::domain::position::{Position, TrackingStatus, derive_tracking_status};
use crate::domain::trip::TripStatus;
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;

/// A trip as lists show it. The vehicle and driver are those of the current leg.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripSummary {
    pub id: Uuid,
    /// Such as `T-20417`.
    pub reference: String,
    pub load_id: Uuid,
    pub bid_id: Option<Uuid>,
    pub status: TripStatus,
    pub viewer: TripViewer,
    pub shipper: OrgSummary,
    pub provider: OrgSummary,
    pub origin: City,
    pub destination: City,
    pub distance_km: i32,
    pub mode: TransportMode,
    pub container_size: i16,
    pub container_type: ContainerType,
    pub container_no: Option<String>,
    pub pickup_date: NaiveDate,
    pub vehicle_id: Option<Uuid>,
    pub vehicle_plate: Option<String>,
    pub driver_id: Option<Uuid>,
    pub driver_name: Option<String>,
    /// Absent for a driver.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub agreed_price: Option<i64>,
    /// Null for a driver, and for the shipper until the invoice is submitted.
    pub invoice_status: Option<InvoiceStatus>,
    pub started_at: Option<DateTime<Utc>>,
    pub last_pos: Option<Position>,
    pub nearest_town: Option<City>,
    /// Null unless the trip is in transit by road.
    pub tracking_status: Option<TrackingStatus>,
    pub remaining_km: Option<i32>,
    pub eta_at: Option<DateTime<Utc>>,
    pub delivered_at: Option<DateTime<Utc>>,
}

/// The trips in `ids`, in that order, with `viewer` set for `principal`. The caller checks access.
pub async fn fetch_trip_summaries(
    connection: &mut PgConnection,
    principal: &Principal,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<TripSummary>> {
    // The subquery hides the length of `ids`, so PostgreSQL keeps one plan. Planning costs more than the read.
    let rows = sqlx::query!(
        r#"SELECT trips.id, reference, trips.load_id, bid_id, trips.status, origin_city_id, destination_city_id, distance_km,
                  trips.mode, container_size, container_type, container_no, pickup_date, agreed_price, last_lat, last_lng,
                  last_position_at, is_location_refused, remaining_km, eta_at, started_at, delivered_at,
                  summarize_org(shipper) AS "shipper!: SqlJson<OrgSummary>",
                  summarize_org(provider) AS "provider!: SqlJson<OrgSummary>",
                  leg.mode AS leg_mode, leg.vehicle_id, leg.driver_id, vehicles.plate AS "vehicle_plate?",
                  drivers.name AS "driver_name?", invoices.status AS "invoice_status?",
                  list_trip_driver_user_ids(trips.id) AS "driver_user_ids!"
           FROM trips
           JOIN bookings ON bookings.id = trips.booking_id
           JOIN orgs shipper ON shipper.id = trips.shipper_org_id
           JOIN orgs provider ON provider.id = trips.provider_org_id
           JOIN trip_legs leg ON (leg.trip_id, leg.seq) = (trips.id, trips.current_leg_seq)
           LEFT JOIN vehicles ON vehicles.id = leg.vehicle_id
           LEFT JOIN drivers ON drivers.id = leg.driver_id
           LEFT JOIN invoices ON invoices.trip_id = trips.id
           WHERE trips.id = ANY((SELECT $1::uuid[])::uuid[]) ORDER BY array_position($1, trips.id)"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let summaries = rows.into_iter().map(|row| {
        let viewer = TripViewer::new(principal, row.shipper.id, row.provider.id, &row.driver_user_ids);
        let is_on_road = row.status == TripStatus::InTransit && row.leg_mode == TransportMode::Road;
        // A replaced driver gets the trip in reply to a late step, and must not follow the truck by it.
        let last_pos = Position::from_columns(row.last_lat, row.last_lng, row.last_position_at)
            .filter(|_| viewer.can_see_trip());
        let tracking_start = row.started_at.filter(|_| is_on_road);
        TripSummary {
            id: row.id,
            reference: row.reference,
            load_id: row.load_id,
            bid_id: row.bid_id,
            status: row.status,
            viewer,
            shipper: row.shipper.0,
            provider: row.provider.0,
            origin: row.origin_city_id.into(),
            destination: row.destination_city_id.into(),
            distance_km: row.distance_km,
            mode: row.mode,
            container_size: row.container_size,
            container_type: row.container_type,
            container_no: row.container_no,
            pickup_date: row.pickup_date,
            vehicle_id: row.vehicle_id,
            vehicle_plate: row.vehicle_plate,
            driver_id: row.driver_id,
            driver_name: row.driver_name,
            agreed_price: viewer.can_see_prices().then_some(row.agreed_price),
            invoice_status: row.invoice_status.filter(|status| {
                viewer.is_provider || (viewer.can_see_prices() && *status != InvoiceStatus::Draft)
            }),
            started_at: row.started_at,
            last_pos,
            nearest_town: last_pos
                .filter(|_| is_on_road)
                .map(|position| find_nearest_town(position.to_point())),
            tracking_status: tracking_start.map(|start| {
                derive_tracking_status(row.is_location_refused, start, row.last_position_at, now)
            }),
            remaining_km: row.remaining_km,
            eta_at: row.eta_at,
            delivered_at: row.delivered_at,
        }
    });
    Ok(summaries.collect())
}

/// The trip, or 404 if `principal` may not see it.
pub async fn fetch_visible_trip_summary(
    connection: &mut PgConnection,
    principal: &Principal,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<TripSummary> {
    let trip = fetch_trip_summaries(connection, principal, &[id], now).await?.pop();
    trip.filter(|trip| trip.viewer.can_see_trip()).or_not_found("trip", id)
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TripSide {
    Shipper,
    Provider,
    Driver,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TripPhase {
    /// From `assigned` to `in_transit`.
    Active,
    InTransit,
    /// Delivered and not yet paid.
    Delivered,
    /// Closed or cancelled.
    Finished,
}

impl TripPhase {
    fn get_status_range(self) -> (TripStatus, TripStatus) {
        match self {
            Self::Active => (TripStatus::Assigned, TripStatus::InTransit),
            Self::InTransit => (TripStatus::InTransit, TripStatus::InTransit),
            Self::Delivered => (TripStatus::Delivered, TripStatus::Delivered),
            Self::Finished => (TripStatus::Closed, TripStatus::Cancelled),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TripFilter {
    /// The caller's part in the trips; any, by default.
    #[param(inline)]
    side: Option<TripSide>,
    #[param(inline)]
    phase: Option<TripPhase>,
    load_id: Option<Uuid>,
}

/// The caller's trips, newest first.
#[utoipa::path(get, path = "/trips", params(TripFilter, PageQuery), responses((status = OK, body = Page<TripSummary>)))]
pub async fn list_trips(
    State(state): State<AppState>,
    principal: Principal,
    Query(filter): Query<TripFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<TripSummary>>> {
    let includes = |side| filter.side.is_none_or(|requested| requested == side);
    let (first_status, last_status) =
        filter.phase.map_or((TripStatus::Assigned, TripStatus::Cancelled), TripPhase::get_status_range);
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        r#"WITH matching AS NOT MATERIALIZED (
               SELECT id, shipper_org_id, provider_org_id FROM trips
               WHERE id < $4 AND status BETWEEN $5 AND $6 AND coalesce(load_id = $7, true)
           )
           (SELECT id AS "id!" FROM matching WHERE shipper_org_id = $1 ORDER BY id DESC LIMIT $8)
           UNION (SELECT id FROM matching WHERE provider_org_id = $2 ORDER BY id DESC LIMIT $8)
           UNION (SELECT matching.id FROM drivers JOIN trip_legs ON driver_id = drivers.id JOIN matching ON matching.id = trip_id
                  WHERE user_id = $3 AND archived_at IS NULL)
           ORDER BY 1 DESC LIMIT $8"#,
        principal.get_org_id_with(SHIPPER_ROLES).filter(|_| includes(TripSide::Shipper)),
        principal.get_org_id_with(PROVIDER_ROLES).filter(|_| includes(TripSide::Provider)),
        includes(TripSide::Driver).then_some(principal.user_id),
        page.get_upper_bound(),
        first_status as _,
        last_status as _,
        filter.load_id,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let trips = fetch_trip_summaries(&mut connection, &principal, &ids, state.now()).await?;
    Ok(Json(page.build_page(trips, |trip| trip.id)))
}
