use sqlx::types::Json as SqlJson;

use super::expenses::{TripExpense, list_expenses};
use super::pod::{Pod, list_pods};
use super::summary::{TripSummary, fetch_trip_summaries};
use super::timeline::{TripEvent, list_events};
use crate::domain::city::City;
use crate::domain::geo::Point;
use crate::domain::load::{LegPlan, Movement, Stop, TransportMode, build_route};
use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trip {
    #[serde(flatten)]
    pub summary: TripSummary,
    pub cargo_type: String,
    pub weight_t: f64,
    pub is_high_cube: bool,
    pub movement: Movement,
    pub shipping_line: Option<String>,
    pub shipment_reference: Option<String>,
    pub empty_return_depot: Option<String>,
    pub empty_return_date: Option<NaiveDate>,
    pub pickup: Stop,
    pub delivery: Stop,
    pub shipper_phone: Option<String>,
    pub provider_phone: Option<String>,
    pub seal_no: Option<String>,
    pub lorry_receipt_no: Option<String>,
    pub eway_bill_no: Option<String>,
    pub eway_bill_expires_at: Option<DateTime<Utc>>,
    pub loading_confirmed_at: Option<DateTime<Utc>>,
    pub current_leg_seq: i32,
    pub legs: Vec<TripLeg>,
    pub route: Vec<Point>,
    pub events: Vec<TripEvent>,
    /// Usually one. The office and a driver who was offline may each have made one.
    pub pods: Vec<Pod>,
    /// All of them for the provider, and their own for a driver.
    pub expenses: Vec<TripExpense>,
    /// Absent for a driver.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub account: Option<TripAccount>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripLeg {
    pub seq: i32,
    pub mode: TransportMode,
    pub from: City,
    pub to: City,
    pub vehicle_id: Option<Uuid>,
    pub vehicle_plate: Option<String>,
    pub driver_id: Option<Uuid>,
    pub driver_name: Option<String>,
    pub driver_phone: Option<String>,
    pub driver_user_id: Option<Uuid>,
    /// The railway receipt, or the vessel and voyage.
    pub reference: Option<String>,
    /// Null on the first leg until its hand-over: that leg starts with `in_transit`.
    pub started_at: Option<DateTime<Utc>>,
    /// Null on the last leg, which ends with `delivered`.
    pub completed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripAccount {
    pub advance_amount: i64,
    pub halting_rate: i64,
    pub paid_amount: i64,
    /// Payments started and not yet captured or failed.
    pub pending_amount: i64,
    pub pending_refund_amount: i64,
    /// What the shipper owes now; negative for a refund due.
    pub due_amount: i64,
}

impl TripLeg {
    pub fn to_plan(&self) -> LegPlan {
        LegPlan { mode: self.mode, from_city_id: self.from.into(), to_city_id: self.to.into() }
    }
}

pub async fn list_legs(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<Vec<TripLeg>> {
    sqlx::query_as!(
        TripLeg,
        r#"SELECT seq, mode, from_city_id AS "from", to_city_id AS "to", vehicle_id, vehicles.plate AS "vehicle_plate?",
                  trip_legs.driver_id, drivers.name AS "driver_name?", drivers.phone AS "driver_phone?",
               drivers.user_id AS "driver_user_id?", carrier_reference AS reference, departed_at AS started_at,
               handed_over_at AS completed_at
           FROM trip_legs
           LEFT JOIN vehicles ON vehicles.id = trip_legs.vehicle_id
           LEFT JOIN drivers ON drivers.id = trip_legs.driver_id
           WHERE trip_id = $1 ORDER BY seq"#,
        trip_id,
    )
    .fetch_all(connection)
    .await
}

/// A trip with the fields that `principal` may see. The caller checks access to the trip itself.
pub async fn fetch_trip(
    connection: &mut PgConnection,
    principal: &Principal,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Trip> {
    let summary =
        fetch_trip_summaries(connection, principal, &[id], now).await?.pop().or_not_found("trip", id)?;
    let viewer = summary.viewer;
    let row = sqlx::query!(
        r#"SELECT cargo_type, weight_t, is_high_cube, movement, shipping_line, shipment_reference, empty_return_depot,
                  empty_return_date, pickup AS "pickup: SqlJson<Stop>", delivery AS "delivery: SqlJson<Stop>", seal_no,
                  lorry_receipt_no, eway_bill_no, eway_bill_expires_at, loading_confirmed_at, current_leg_seq,
                  advance_amount, halting_rate, paid_amount AS "paid_amount!", pending_amount AS "pending_amount!",
                  due_amount AS "due_amount!", pending_refund_amount AS "pending_refund_amount!", get_org_phone(shipper_org_id) AS shipper_phone,
                  get_org_phone(provider_org_id) AS provider_phone
           FROM trips JOIN trip_accounts ON trip_accounts.trip_id = trips.id WHERE id = $1"#,
        id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let mut legs = list_legs(connection, id).await?;
    if !viewer.can_see_trip() {
        legs.iter_mut().for_each(|leg| leg.driver_phone = None);
    }
    let mut expenses = list_expenses(connection, id).await?;
    expenses.retain(|expense| viewer.is_provider || expense.author_user_id == principal.user_id);
    Ok(Trip {
        summary,
        cargo_type: row.cargo_type,
        weight_t: row.weight_t,
        is_high_cube: row.is_high_cube,
        movement: row.movement,
        shipping_line: row.shipping_line,
        shipment_reference: row.shipment_reference,
        empty_return_depot: row.empty_return_depot,
        empty_return_date: row.empty_return_date,
        pickup: row.pickup.0,
        delivery: row.delivery.0,
        shipper_phone: row.shipper_phone,
        provider_phone: row.provider_phone,
        seal_no: row.seal_no,
        lorry_receipt_no: row.lorry_receipt_no,
        eway_bill_no: row.eway_bill_no,
        eway_bill_expires_at: row.eway_bill_expires_at,
        loading_confirmed_at: row.loading_confirmed_at,
        current_leg_seq: row.current_leg_seq,
        route: build_route(&legs.iter().map(TripLeg::to_plan).collect::<Vec<_>>()),
        legs,
        events: list_events(connection, id).await?,
        pods: list_pods(connection, id).await?,
        expenses,
        account: viewer.can_see_prices().then_some(TripAccount {
            advance_amount: row.advance_amount,
            halting_rate: row.halting_rate,
            paid_amount: row.paid_amount,
            pending_amount: row.pending_amount,
            pending_refund_amount: row.pending_refund_amount,
            due_amount: row.due_amount,
        }),
    })
}

/// Ends a write with the trip as it now stands.
pub async fn respond_with_trip(mut tx: Tx, principal: &Principal, id: Uuid) -> ApiResult<Json<Trip>> {
    let now = tx.now;
    let trip = fetch_trip(&mut tx, principal, id, now).await?;
    tx.respond(trip).await
}

#[utoipa::path(get, path = "/trips/{id}", responses((status = OK, body = Trip)))]
pub async fn get_trip(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Trip>> {
    let trip = fetch_trip(&mut *state.pool.acquire().await?, &principal, id, state.now()).await?;
    trip.summary.viewer.can_see_trip().then_some(Json(trip)).or_not_found("trip", id)
}
