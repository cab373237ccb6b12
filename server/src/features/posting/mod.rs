//! Puts a load or a trailer on the market, with what follows: a contract's booking, or alerts to the other side.

use serde_json::json;
use utoipa_axum::routes;

use crate::domain::load::LoadStatus;
use crate::features::bookings::{Agreement, create_booking};
use crate::features::contracts::{find_load_contract, require_contract};
use crate::features::fleet_posts::{FleetPost, FleetPostInput, insert_fleet_post};
use crate::features::loads::{Load, LoadInput, fetch_load, insert_load, lock_load, save_load};
use crate::features::matches::{AnnounceFleetPost, AnnounceLoad};
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes("loads", [routes!(create_load)]);
    registry.add_routes("fleets", [routes!(create_fleet_post)]);
}

/// Lists a new load and alerts the fleets that match it. Returns its id.
pub async fn publish_load(tx: &mut Tx, org_id: Uuid, input: &LoadInput) -> ApiResult<Uuid> {
    let load_id = insert_load(tx, org_id, input).await?;
    tx.publish(&[org_id], "load.status", json!({ "loadId": load_id, "status": LoadStatus::Open }));
    tx.enqueue(AnnounceLoad { load_id, org_id }).await?;
    Ok(load_id)
}

async fn book_under_contract(
    tx: &mut Tx,
    shipper: &Shipper,
    contract_id: Uuid,
    input: &LoadInput,
) -> ApiResult<Uuid> {
    let provider_org_id = require_contract(tx, contract_id, shipper.org_id).await?.provider_org_id;
    let id = Uuid::now_v7();
    save_load(tx, id, shipper.org_id, input).await?;
    let contract = find_load_contract(tx, id, provider_org_id)
        .await?
        .filter(|contract| contract.id == contract_id)
        .ok_or_else(|| {
            let detail =
                format!("contract {contract_id} is not active for this lane, containerSize and pickupDate");
            ApiError::invalid("contract_does_not_fit", "contractId", detail)
        })?;
    sqlx::query!(
        "UPDATE loads SET contract_id = $2, target_price = $3, broadcast = false WHERE id = $1",
        id,
        contract_id,
        contract.rate_per_container
    )
    .execute(&mut **tx)
    .await?;
    let load = lock_load(tx, id).await?;
    let agreement = Agreement {
        provider_org_id,
        bid_id: None,
        contract_id: Some(contract_id),
        is_book_now: false,
        price: contract.rate_per_container,
        container_count: load.container_count,
        vehicle: None,
    };
    create_booking(tx, &shipper.principal, &load, agreement).await?;
    Ok(id)
}

/// Posts a load. With `contractId` it is booked at once at the contract's rate, and is never listed.
#[utoipa::path(post, path = "/loads", request_body = LoadInput, responses((status = CREATED, body = Load)))]
async fn create_load(
    shipper: Shipper,
    Mutation(mut tx, input): Mutation<LoadInput>,
) -> ApiResult<Created<Load>> {
    let id = match input.contract_id {
        Some(contract_id) => book_under_contract(&mut tx, &shipper, contract_id, &input).await?,
        None => publish_load(&mut tx, shipper.org_id, &input).await?,
    };
    let load = fetch_load(&mut tx, id, shipper.org_id).await?;
    tx.respond_created(load).await
}

/// Offers a trailer, and alerts the shippers whose loads match it. A vehicle has one available post at a time.
#[utoipa::path(post, path = "/fleets", request_body = FleetPostInput, responses((status = CREATED, body = FleetPost)))]
async fn create_fleet_post(
    provider: Provider,
    Mutation(mut tx, input): Mutation<FleetPostInput>,
) -> ApiResult<Created<FleetPost>> {
    let post = insert_fleet_post(&mut tx, provider.org_id, &input).await?;
    tx.enqueue(AnnounceFleetPost { post_id: post.id, org_id: provider.org_id }).await?;
    tx.respond_created(post).await
}
