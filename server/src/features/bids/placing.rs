use serde_json::json;

use super::view::{Bid, fetch_bid};
use crate::domain::account::SHIPPER_ROLES;
use crate::domain::load::{BidStatus, ContainerCount, TransportMode};
use crate::domain::money::{PositivePaise, format_rupees};
use crate::features::brokers::{Brokerage, save_brokerage};
use crate::features::contracts::find_load_contract;
use crate::features::loads::{LockedLoad, lock_load};
use crate::features::notifications::Alert;
use crate::features::orgs::OpenItemQuota;
use crate::features::vehicles::{Vehicle, require_vehicle};
use crate::http::prelude::*;
use crate::http::roles::Provider;
use crate::providers::sms::SmsTemplate;

const FIRST_BID_SMS: SmsTemplate = SmsTemplate {
    name: "first_bid",
    english: "Haulyard: your load {#var#} has its first bid, Rs {#var#} from {#var#}.",
    hindi: "Haulyard: आपके लोड {#var#} पर पहली बोली आई है, रु {#var#}, {#var#} से।",
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BidInput {
    /// Per container.
    amount: PositivePaise,
    /// Required when the load's first leg is by road.
    vehicle_id: Option<Uuid>,
    valid_until: DateTime<Utc>,
    /// All that remain, by default.
    container_count: Option<ContainerCount>,
    /// The `version` of the load that the bidder saw.
    expected_version: Option<i32>,
    /// For a broker.
    brokerage: Option<Brokerage>,
}

/// Checks that an org may offer to carry `load`, and returns the vehicle for its first leg, if that is by road.
pub async fn check_offer(
    tx: &mut Tx,
    load: &LockedLoad,
    org_id: Uuid,
    vehicle_id: Option<Uuid>,
) -> ApiResult<Option<Vehicle>> {
    load.check_other_org(org_id)?;
    load.check_listed(tx.today())?;
    if load.legs[0].mode != TransportMode::Road {
        return Ok(None);
    }
    let vehicle_id =
        vehicle_id.ok_or_else(|| ApiError::invalid("required", "vehicleId", "the first leg is by road"))?;
    let vehicle = require_vehicle(tx, org_id, vehicle_id).await?;
    vehicle.check_fit(load.container_size, load.weight_t)?;
    Ok(Some(vehicle))
}

/// Withdraws the org's active bid on a load, because a new bid or a booking takes its place.
pub async fn withdraw_active_bid(tx: &mut Tx, load_id: Uuid, org_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE bids SET status = 'withdrawn', is_replaced = true WHERE load_id = $1 AND bidder_org_id = $2 AND status = 'active'",
        load_id,
        org_id,
    )
    .execute(&mut **tx)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Places a bid, replacing the org's active one.
#[utoipa::path(post, path = "/loads/{id}/bids", request_body = BidInput, responses((status = CREATED, body = Bid)))]
pub async fn place_bid(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BidInput>,
) -> ApiResult<Created<Bid>> {
    if input.valid_until <= tx.now {
        return Err(ApiError::invalid(
            "date_in_past",
            "validUntil",
            format!("{} has passed", input.valid_until),
        ));
    }
    let quota = OpenItemQuota::lock(&mut tx, provider.org_id).await?;
    let load = lock_load(&mut tx, id).await?;
    let vehicle = check_offer(&mut tx, &load, provider.org_id, input.vehicle_id).await?;
    load.check_version(input.expected_version.unwrap_or(load.version))?;
    if !load.broadcast {
        return Err(ApiError::conflict("bidding_closed", format!("load {id} is not broadcast")));
    }

    if let Some(contract) = find_load_contract(&mut tx, id, provider.org_id).await? {
        return Err(ApiError::conflict(
            "contract_applies",
            format!("contract {} sets the price of load {id}", contract.id),
        ));
    }
    save_brokerage(&mut tx, id, provider.org_id, input.brokerage.as_ref()).await?;
    let is_replacement = withdraw_active_bid(&mut tx, id, provider.org_id).await?;
    let inserted = sqlx::query!(
        r#"INSERT INTO bids (id, load_id, bidder_org_id, vehicle_id, amount, container_count, valid_until, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           RETURNING id, NOT EXISTS(SELECT FROM bids WHERE load_id = $2) AS "is_first!""#,
        Uuid::now_v7(),
        id,
        provider.org_id,
        vehicle.map(|vehicle| vehicle.id),
        input.amount.get(),
        load.resolve_container_count(input.container_count)?,
        input.valid_until,
        tx.now,
    )
    .fetch_one(&mut *tx)
    .await?;
    if !is_replacement {
        quota.check(&mut tx).await?;
    }

    let bid = fetch_bid(&mut tx, inserted.id).await?;
    announce_bid(&mut tx, &load, &bid, inserted.is_first).await?;
    tx.respond_created(bid).await
}

async fn announce_bid(tx: &mut Tx, load: &LockedLoad, bid: &Bid, is_first: bool) -> sqlx::Result<()> {
    tx.publish(&[load.poster_org_id], "bid.created", bid);
    let params = json!({ "reference": load.reference, "bidId": bid.id, "amount": bid.amount, "orgName": bid.bidder.name });
    let mut alert = Alert::new("bid_received", "load", load.id, params);
    if is_first {
        alert = alert.with_urgent_message(
            &FIRST_BID_SMS,
            &[&load.reference, &format_rupees(bid.amount), &bid.bidder.name],
        );
    }
    alert.send_to_org(tx, load.poster_org_id, SHIPPER_ROLES).await
}

#[utoipa::path(post, path = "/bids/{id}/withdraw", responses((status = OK, body = Bid)))]
pub async fn withdraw_bid(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Bid>> {
    let bid = Some(fetch_bid(&mut tx, id).await?)
        .filter(|bid| bid.bidder_org_id == provider.org_id)
        .or_not_found("bid", id)?;
    let load = lock_load(&mut tx, bid.load_id).await?;
    sqlx::query!("UPDATE bids SET status = 'withdrawn' WHERE id = $1 AND status = 'active' RETURNING id", id)
        .fetch_optional(&mut *tx)
        .await?
        .ok_or_else(|| ApiError::conflict("bid_not_active", format!("bid {id} is not active")))?;
    tx.publish(&[load.poster_org_id], "bid.status", json!({ "loadId": load.id }));
    tx.respond(Bid { status: BidStatus::Withdrawn, ..bid }).await
}
