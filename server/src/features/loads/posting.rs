use sqlx::types::Json as SqlJson;

use super::inventory::{BidClosure, lock_load};
use super::view::{Load, fetch_load};
use crate::domain::city::CityId;
use crate::domain::container::{ContainerSize, ContainerType};
use crate::domain::load::{
    ContainerCount, DEFAULT_ADVANCE_PERCENT, LegPlan, Movement, Stop, TransportMode, check_legs,
    check_pickup_date, compute_distance_km,
};
use crate::domain::money::{Paise, Percent, PositivePaise};
use crate::domain::text::ShortText;
use crate::domain::vehicle::Tonnes;
use crate::features::brokers::{Brokerage, save_brokerage};
use crate::features::orgs::OpenItemQuota;
use crate::http::prelude::*;
use crate::http::roles::Shipper;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoadInput {
    pub origin_city_id: CityId,
    pub destination_city_id: CityId,
    pub mode: TransportMode,
    /// 2 to 6 connected legs for `multimodal`. Other modes default to one leg.
    #[serde(default)]
    pub legs: Vec<LegPlan>,
    pub container_size: ContainerSize,
    pub container_type: ContainerType,
    #[serde(default)]
    pub is_high_cube: bool,
    pub count: ContainerCount,
    pub cargo_type: ShortText,
    /// Per container, the container included.
    pub weight_t: Tonnes,
    pub pickup_date: NaiveDate,
    /// Per container.
    pub target_price: PositivePaise,
    /// Opens the load to bids.
    pub broadcast: bool,
    /// 70 by default.
    pub advance_percent: Option<Percent>,
    /// Per day; 0 by default.
    pub halting_rate: Option<Paise>,
    /// `domestic` by default.
    pub movement: Option<Movement>,
    pub shipping_line: Option<ShortText>,
    /// The bill of lading or booking number.
    pub shipment_reference: Option<ShortText>,
    pub empty_return_depot: Option<ShortText>,
    pub empty_return_date: Option<NaiveDate>,
    pub pickup: Option<Stop>,
    pub delivery: Option<Stop>,
    /// Books the load under this contract, whose rate replaces `targetPrice`. Only when posting.
    pub contract_id: Option<Uuid>,
    /// For a broker.
    pub brokerage: Option<Brokerage>,
}

impl LoadInput {
    /// Checks the rules that span fields, and returns the load's legs.
    fn validate(&self, today: NaiveDate) -> ApiResult<Vec<LegPlan>> {
        check_pickup_date(self.pickup_date, today).for_field("pickupDate")?;
        if let Some(date) = self.empty_return_date.filter(|date| *date < self.pickup_date) {
            return Err(ApiError::invalid(
                "date_before_pickup",
                "emptyReturnDate",
                format!("{date} is before pickupDate"),
            ));
        }
        let lane = LegPlan {
            mode: self.mode,
            from_city_id: self.origin_city_id,
            to_city_id: self.destination_city_id,
        };
        if self.legs.is_empty() && self.mode != TransportMode::Multimodal {
            check_legs(lane, &[lane]).for_field("destinationCityId")?;
            return Ok(vec![lane]);
        }
        check_legs(lane, &self.legs).for_field("legs")?;
        Ok(self.legs.clone())
    }
}

/// Inserts the load, or overwrites the terms of the one with `id`.
pub async fn save_load(tx: &mut Tx, id: Uuid, poster_org_id: Uuid, input: &LoadInput) -> ApiResult<()> {
    let legs = input.validate(tx.today())?;
    sqlx::query!(
        "INSERT INTO loads (
             id, poster_org_id, created_at, origin_city_id, destination_city_id, distance_km, mode, legs,
             container_size, container_type, is_high_cube, container_count, cargo_type, weight_t, pickup_date,
             target_price, advance_percent, halting_rate, broadcast, movement, shipping_line, shipment_reference,
             empty_return_depot, empty_return_date, pickup, delivery
         ) VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22,
             $23, $24, $25, $26
         ) ON CONFLICT (id) DO UPDATE SET
             version = loads.version + 1, origin_city_id = $4, destination_city_id = $5, distance_km = $6, mode = $7,
             legs = $8, container_size = $9, container_type = $10, is_high_cube = $11, container_count = $12,
             cargo_type = $13, weight_t = $14, pickup_date = $15, target_price = $16, advance_percent = $17,
             halting_rate = $18, broadcast = $19, movement = $20, shipping_line = $21, shipment_reference = $22,
             empty_return_depot = $23, empty_return_date = $24, pickup = $25, delivery = $26",
        id,
        poster_org_id,
        tx.now,
        input.origin_city_id.get(),
        input.destination_city_id.get(),
        compute_distance_km(&legs),
        input.mode as _,
        SqlJson(&legs) as _,
        input.container_size.get(),
        input.container_type as _,
        input.is_high_cube,
        input.count.get(),
        input.cargo_type.as_str(),
        input.weight_t.get(),
        input.pickup_date,
        input.target_price.get(),
        input.advance_percent.map_or(DEFAULT_ADVANCE_PERCENT, Percent::get),
        input.halting_rate.unwrap_or_default().get(),
        input.broadcast,
        input.movement.unwrap_or(Movement::Domestic) as _,
        input.shipping_line.as_deref(),
        input.shipment_reference.as_deref(),
        input.empty_return_depot.as_deref(),
        input.empty_return_date,
        SqlJson(input.pickup.clone().unwrap_or_default()) as _,
        SqlJson(input.delivery.clone().unwrap_or_default()) as _,
    )
    .execute(&mut **tx).await?;
    save_brokerage(tx, id, poster_org_id, input.brokerage.as_ref()).await
}

/// Validates and stores a new load, within the org's limit. Returns its id.
pub async fn insert_load(tx: &mut Tx, poster_org_id: Uuid, input: &LoadInput) -> ApiResult<Uuid> {
    let quota = OpenItemQuota::lock(tx, poster_org_id).await?;
    let id = Uuid::now_v7();
    save_load(tx, id, poster_org_id, input).await?;
    quota.check(tx).await?;
    Ok(id)
}

/// Replaces a listed load's terms. A change to anything but the price withdraws its bids.
#[utoipa::path(put, path = "/loads/{id}", request_body = LoadInput, responses((status = OK, body = Load)))]
pub async fn update_load(
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<LoadInput>,
) -> ApiResult<Json<Load>> {
    let current = lock_load(&mut tx, id).await?.require_poster(shipper.org_id)?;
    current.check_listed(tx.today())?;
    if input.contract_id.is_some() {
        return Err(ApiError::invalid("invalid_value", "contractId", "cannot be set on a listed load"));
    }
    if input.count.get() <= current.booked_count {
        let detail = format!("must exceed the {} containers already booked", current.booked_count);
        return Err(ApiError::invalid("count_below_booked", "count", detail));
    }
    let previous_terms = fetch_terms_without_price(&mut tx, id).await?;
    save_load(&mut tx, id, shipper.org_id, &input).await?;
    if fetch_terms_without_price(&mut tx, id).await? != previous_terms {
        current.close_bids(&mut tx, BidClosure::Edited).await?;
    } else {
        current.publish_to_bidders(&mut tx).await?;
    }
    let load = fetch_load(&mut tx, id, shipper.org_id).await?;
    tx.respond(load).await
}

async fn fetch_terms_without_price(tx: &mut Tx, id: Uuid) -> sqlx::Result<Option<serde_json::Value>> {
    sqlx::query_scalar!(
        "SELECT to_jsonb(loads) - 'target_price' - 'version' - 'match_rating' FROM loads WHERE id = $1",
        id
    )
    .fetch_one(&mut **tx)
    .await
}

/// Takes the unbooked containers off the market. Trips already booked continue.
#[utoipa::path(post, path = "/loads/{id}/cancel", responses((status = OK, body = Load)))]
pub async fn cancel_load(
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Load>> {
    let current = lock_load(&mut tx, id).await?.require_poster(shipper.org_id)?;
    current.check_listed(tx.today())?;
    current.cancel_remainder(&mut tx).await?;
    let load = fetch_load(&mut tx, id, shipper.org_id).await?;
    tx.respond(load).await
}
