//! Turns an accepted bid or a Book now into one trip per container.

use serde_json::json;
use utoipa_axum::routes;

use crate::domain::account::{PROVIDER_ROLES, SHIPPER_ROLES};
use crate::domain::load::ContainerCount;
use crate::domain::money::format_rupees;
use crate::features::bids::{check_offer, fetch_bid, withdraw_active_bid};
use crate::features::brokers::{Brokerage, fix_commissions, save_brokerage};
use crate::features::contracts::find_load_contract;
use crate::features::fleet_posts::mark_vehicle_booked;
use crate::features::loads::{LockedLoad, lock_load};
use crate::features::notifications::Alert;
use crate::features::orgs::{OpenItemQuota, fetch_org};
use crate::features::trips::{NewTrips, TripSummary, create_trips, fetch_trip_summaries};
use crate::features::vehicles::Vehicle;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};
use crate::providers::sms::SmsTemplate;
use crate::registry::Registry;

const BOOKED_SMS: SmsTemplate = SmsTemplate {
    name: "load_booked",
    english: "Haulyard: load {#var#} is booked with {#var#} at Rs {#var#} per container.",
    hindi: "Haulyard: लोड {#var#} {#var#} के साथ रु {#var#} प्रति कंटेनर पर बुक हो गया है।",
};

pub fn register(registry: &mut Registry) {
    registry.add_routes("bookings", [routes!(accept_bid), routes!(book_load)]);
}

#[derive(Serialize, ToSchema)]
pub struct Booking {
    pub id: Uuid,
    pub trips: Vec<TripSummary>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BookNowInput {
    /// The `version` of the load that the caller saw.
    expected_version: i32,
    /// Required when the load's first leg is by road.
    vehicle_id: Option<Uuid>,
    /// All that remain, by default.
    container_count: Option<ContainerCount>,
    /// The price that the caller saw, which a contract may have changed since.
    expected_price: Option<i64>,
    /// For a broker.
    brokerage: Option<Brokerage>,
}

pub struct Agreement {
    pub provider_org_id: Uuid,
    pub bid_id: Option<Uuid>,
    pub contract_id: Option<Uuid>,
    pub is_book_now: bool,
    pub price: i64,
    pub container_count: i32,
    pub vehicle: Option<Vehicle>,
}

/// Books the containers, creates their trips and tells the party that is not `principal`.
pub async fn create_booking(
    tx: &mut Tx,
    principal: &Principal,
    load: &LockedLoad,
    agreement: Agreement,
) -> ApiResult<Booking> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO bookings (id, load_id, bid_id, is_book_now, created_at, contract_id) VALUES ($1, $2, $3, $4, $5, $6)",
        id,
        load.id,
        agreement.bid_id,
        agreement.is_book_now, tx.now, agreement.contract_id,
    )
    .execute(&mut **tx)
    .await?;
    load.reserve_containers(tx, agreement.container_count).await?;
    let new_trips = NewTrips {
        booking_id: id,
        provider_org_id: agreement.provider_org_id,
        price: agreement.price,
        count: agreement.container_count,
        first_vehicle: agreement.vehicle.as_ref(),
    };
    let trip_ids = create_trips(tx, principal, load, new_trips).await?;
    fix_commissions(tx, id).await?;
    if let Some(vehicle) = &agreement.vehicle {
        mark_vehicle_booked(tx, vehicle.id).await?;
    }
    announce_booking(tx, principal, load, &agreement, trip_ids[0]).await?;
    let now = tx.now;
    Ok(Booking { id, trips: fetch_trip_summaries(tx, principal, &trip_ids, now).await? })
}

async fn announce_booking(
    tx: &mut Tx,
    principal: &Principal,
    load: &LockedLoad,
    agreement: &Agreement,
    trip_id: Uuid,
) -> ApiResult<()> {
    let (actor_org_id, recipient_org_id, roles) = if principal.org_id == Some(load.poster_org_id) {
        (load.poster_org_id, agreement.provider_org_id, PROVIDER_ROLES)
    } else {
        (agreement.provider_org_id, load.poster_org_id, SHIPPER_ROLES)
    };
    let org_name = fetch_org(tx, actor_org_id).await?.name;
    let params = json!({ "reference": load.reference, "orgName": org_name, "amount": agreement.price });
    let alert = match agreement.bid_id {
        Some(_) => Alert::new("bid_accepted", "trip", trip_id, params),
        None => Alert::new("load_booked", "trip", trip_id, params),
    };
    let variables = [load.reference.as_str(), &org_name, &format_rupees(agreement.price)];
    Ok(alert.with_urgent_message(&BOOKED_SMS, &variables).send_to_org(tx, recipient_org_id, roles).await?)
}

/// Accepts a bid on the caller's load.
#[utoipa::path(post, path = "/bids/{id}/accept", responses((status = CREATED, body = Booking)))]
async fn accept_bid(
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Created<Booking>> {
    let bid = fetch_bid(&mut tx, id).await?;
    let load = lock_load(&mut tx, bid.load_id).await?.require_poster(shipper.org_id)?;
    // Read under the lock: a booking since `fetch_bid` may have cut the count down.
    let container_count = sqlx::query_scalar!(
        "UPDATE bids SET status = 'accepted' WHERE id = $1 AND status = 'active' AND valid_until > $2 RETURNING container_count",
        id,
        tx.now,
    )
    .fetch_optional(&mut *tx)
    .await?
    .ok_or_else(|| ApiError::conflict("bid_not_active", format!("bid {id} is not active")))?;
    let vehicle = check_offer(&mut tx, &load, bid.bidder_org_id, bid.vehicle_id).await?;

    tx.publish(&[bid.bidder_org_id], "bid.status", json!({ "loadId": load.id }));
    let agreement = Agreement {
        provider_org_id: bid.bidder_org_id,
        bid_id: Some(id),
        contract_id: None,
        is_book_now: false,
        price: bid.amount,
        container_count,
        vehicle,
    };
    let booking = create_booking(&mut tx, &shipper.principal, &load, agreement).await?;
    tx.respond_created(booking).await
}

/// Book now: takes containers at the posted price, or at the rate of the caller's contract that fits the load.
#[utoipa::path(post, path = "/loads/{id}/bookings", request_body = BookNowInput, responses((status = CREATED, body = Booking)))]
async fn book_load(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BookNowInput>,
) -> ApiResult<Created<Booking>> {
    let quota = OpenItemQuota::lock(&mut tx, provider.org_id).await?;
    let load = lock_load(&mut tx, id).await?;
    let vehicle = check_offer(&mut tx, &load, provider.org_id, input.vehicle_id).await?;
    load.check_version(input.expected_version)?;
    let contract = find_load_contract(&mut tx, id, provider.org_id).await?;
    let price = contract.as_ref().map_or(load.target_price, |contract| contract.rate_per_container);
    if let Some(expected_price) = input.expected_price.filter(|expected| *expected != price) {
        return Err(ApiError::conflict(
            "load_changed",
            format!("expectedPrice is {expected_price}, the price is {price}"),
        ));
    }
    save_brokerage(&mut tx, id, provider.org_id, input.brokerage.as_ref()).await?;
    withdraw_active_bid(&mut tx, id, provider.org_id).await?;

    let agreement = Agreement {
        provider_org_id: provider.org_id,
        bid_id: None,
        contract_id: contract.map(|contract| contract.id),
        is_book_now: true,
        price,
        container_count: load.resolve_container_count(input.container_count)?,
        vehicle,
    };
    let booking = create_booking(&mut tx, &provider.principal, &load, agreement).await?;
    quota.check(&mut tx).await?;
    tx.respond_created(booking).await
}
