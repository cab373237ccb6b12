use serde_json::{Value, json};

use super::view::{Contract, require_contract};
use crate::domain::account::{PROVIDER_ROLES, Role, SHIPPER_ROLES};
use crate::domain::city::CityId;
use crate::domain::container::ContainerSize;
use crate::domain::lane::{ContractStatus, LaneIds};
use crate::domain::money::PositivePaise;
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::http::roles::{Trader, build_role_error};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContractInput {
    /// The caller's org is one of the two.
    shipper_org_id: Uuid,
    provider_org_id: Uuid,
    origin_city_id: CityId,
    destination_city_id: CityId,
    container_size: ContainerSize,
    rate_per_container: PositivePaise,
    valid_from: NaiveDate,
    valid_to: NaiveDate,
}

/// The roles that act for the caller's side and for the other side.
fn list_side_roles(trader: &Trader, shipper_org_id: Uuid) -> ApiResult<(&'static [Role], &'static [Role])> {
    let (own_roles, other_roles) = if trader.org_id == shipper_org_id {
        (SHIPPER_ROLES, PROVIDER_ROLES)
    } else {
        (PROVIDER_ROLES, SHIPPER_ROLES)
    };
    trader
        .principal
        .has_any_role(own_roles)
        .then_some((own_roles, other_roles))
        .ok_or_else(|| build_role_error(own_roles))
}

async fn check_parties(tx: &mut Tx, trader: &Trader, input: &ContractInput) -> ApiResult<()> {
    let (_, other_roles) = list_side_roles(trader, input.shipper_org_id)?;
    let (field, own_id, other_id) = match trader.org_id == input.shipper_org_id {
        true => ("providerOrgId", input.shipper_org_id, input.provider_org_id),
        false => ("shipperOrgId", input.provider_org_id, input.shipper_org_id),
    };
    let org_type = sqlx::query_scalar!("SELECT org_type FROM orgs WHERE id = $1 AND NOT is_hidden", other_id)
        .fetch_optional(&mut **tx)
        .await?;
    let can_take_side =
        org_type.is_some_and(|org_type| org_type.list_roles().iter().any(|role| other_roles.contains(role)));
    if own_id != trader.org_id || own_id == other_id || !can_take_side {
        let detail = format!(
            "one party must be the caller's org, and org {other_id} must have one of {other_roles:?}"
        );
        return Err(ApiError::invalid("contract_party_invalid", field, detail));
    }
    Ok(())
}

/// Proposals count too, so accepting one never makes an overlap.
async fn check_no_overlap(tx: &mut Tx, input: &ContractInput) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM orgs WHERE id = $1 FOR NO KEY UPDATE", input.shipper_org_id)
        .fetch_one(&mut **tx)
        .await?;
    let overlapping = sqlx::query_scalar!(
        "SELECT reference FROM contracts
         WHERE (shipper_org_id, provider_org_id, origin_city_id, destination_city_id, container_size) = ($1, $2, $3, $4, $5)
             AND status IN ('proposed', 'active') AND valid_to >= $6 AND valid_from <= $7",
        input.shipper_org_id, input.provider_org_id, input.origin_city_id.get(), input.destination_city_id.get(),
        input.container_size.get(), input.valid_from, input.valid_to,
    )
    .fetch_optional(&mut **tx).await?;
    match overlapping {
        Some(reference) => Err(ApiError::conflict(
            "contract_overlaps",
            format!("contract {reference} covers the same parties, lane, size and dates"),
        )),
        None => Ok(()),
    }
}

/// Proposes a contract, which the other org accepts or declines.
#[utoipa::path(post, path = "/contracts", request_body = ContractInput, responses((status = CREATED, body = Contract)))]
pub async fn propose_contract(
    trader: Trader,
    Mutation(mut tx, input): Mutation<ContractInput>,
) -> ApiResult<Created<Contract>> {
    LaneIds { origin_city_id: input.origin_city_id, destination_city_id: input.destination_city_id }
        .check_distinct()
        .for_field("destinationCityId")?;
    if input.valid_to < input.valid_from {
        return Err(ApiError::invalid(
            "range_reversed",
            "validTo",
            format!("{} is before validFrom", input.valid_to),
        ));
    }
    if input.valid_to < tx.today() {
        return Err(ApiError::invalid("date_in_past", "validTo", format!("{} has passed", input.valid_to)));
    }
    check_parties(&mut tx, &trader, &input).await?;
    check_no_overlap(&mut tx, &input).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO contracts (
             id, shipper_org_id, provider_org_id, proposer_org_id, origin_city_id, destination_city_id, container_size,
             rate_per_container, valid_from, valid_to, created_at
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        id, input.shipper_org_id, input.provider_org_id, trader.org_id, input.origin_city_id.get(), input.destination_city_id.get(),
        input.container_size.get(), input.rate_per_container.get(), input.valid_from, input.valid_to, tx.now,
    )
    .execute(&mut *tx).await?;
    let contract = announce_change(&mut tx, &trader, id).await?;
    tx.respond_created(contract).await
}

fn build_alert(contract: &Contract, params: Value) -> Alert {
    match contract.status {
        ContractStatus::Proposed => Alert::new("contract_proposed", "contract", contract.id, params),
        ContractStatus::Active => Alert::new("contract_accepted", "contract", contract.id, params),
        ContractStatus::Declined => Alert::new("contract_declined", "contract", contract.id, params),
        ContractStatus::Ended => Alert::new("contract_ended", "contract", contract.id, params),
    }
}

/// Tells the other party of the contract's status, and returns the contract.
async fn announce_change(tx: &mut Tx, trader: &Trader, id: Uuid) -> ApiResult<Contract> {
    let contract = require_contract(tx, id, trader.org_id).await?;
    let (_, other_roles) = list_side_roles(trader, contract.shipper_org_id)?;
    let (own, other) = if trader.org_id == contract.shipper_org_id {
        (&contract.shipper, &contract.provider)
    } else {
        (&contract.provider, &contract.shipper)
    };
    let params = json!({ "reference": contract.reference, "orgName": own.name, "amount": contract.rate_per_container });
    build_alert(&contract, params).send_to_org(tx, other.id, other_roles).await?;
    tx.publish(
        &[own.id, other.id],
        "contract.status",
        json!({ "contractId": id, "status": contract.status }),
    );
    Ok(contract)
}

async fn change_status(
    mut tx: Tx,
    trader: &Trader,
    id: Uuid,
    status: ContractStatus,
) -> ApiResult<Json<Contract>> {
    sqlx::query!("SELECT id FROM contracts WHERE id = $1 FOR NO KEY UPDATE", id)
        .fetch_optional(&mut *tx)
        .await?;
    let current = require_contract(&mut tx, id, trader.org_id).await?;
    let is_allowed = match (current.status, status) {
        (ContractStatus::Proposed, ContractStatus::Ended) => current.proposer_org_id == trader.org_id,
        (ContractStatus::Proposed, _) => current.proposer_org_id != trader.org_id,
        (ContractStatus::Active, ContractStatus::Ended) => true,
        _ => false,
    };
    if !is_allowed {
        let detail = format!("the caller cannot move contract {id} from {:?} to {status:?}", current.status);
        return Err(ApiError::conflict("contract_status_conflict", detail));
    }
    sqlx::query!("UPDATE contracts SET status = $2 WHERE id = $1", id, status as _).execute(&mut *tx).await?;
    let contract = announce_change(&mut tx, trader, id).await?;
    tx.respond(contract).await
}

#[utoipa::path(post, path = "/contracts/{id}/accept", responses((status = OK, body = Contract)))]
pub async fn accept_contract(
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Contract>> {
    change_status(tx, &trader, id, ContractStatus::Active).await
}

#[utoipa::path(post, path = "/contracts/{id}/decline", responses((status = OK, body = Contract)))]
pub async fn decline_contract(
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Contract>> {
    change_status(tx, &trader, id, ContractStatus::Declined).await
}

/// Ends an active contract, or withdraws the caller's proposal. Trips already booked keep their rate.
#[utoipa::path(post, path = "/contracts/{id}/end", responses((status = OK, body = Contract)))]
pub async fn end_contract(
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Contract>> {
    change_status(tx, &trader, id, ContractStatus::Ended).await
}
