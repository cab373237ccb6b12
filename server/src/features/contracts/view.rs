use std::ops::RangeInclusive;

use sqlx::types::Json as SqlJson;

use crate::domain::city::City;
use crate::domain::lane::ContractStatus;
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Contract {
    pub id: Uuid,
    /// Such as `C-3001`.
    pub reference: String,
    pub status: ContractStatus,
    pub shipper_org_id: Uuid,
    pub provider_org_id: Uuid,
    pub proposer_org_id: Uuid,
    pub shipper: OrgSummary,
    pub provider: OrgSummary,
    pub origin: City,
    pub destination: City,
    pub container_size: i16,
    pub rate_per_container: i64,
    pub valid_from: NaiveDate,
    pub valid_to: NaiveDate,
    /// The trips booked under it and not cancelled.
    pub trip_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContractRate {
    pub id: Uuid,
    pub rate_per_container: i64,
}

/// The contract in force between a load's poster and `provider_org_id` for its lane, size and pickup date.
pub async fn find_load_contract(
    connection: &mut PgConnection,
    load_id: Uuid,
    provider_org_id: Uuid,
) -> sqlx::Result<Option<ContractRate>> {
    sqlx::query_as!(
        ContractRate,
        r#"SELECT contract_id AS "id!", rate_per_container AS "rate_per_container!"
           FROM load_contracts WHERE load_id = $1 AND provider_org_id = $2"#,
        load_id,
        provider_org_id,
    )
    .fetch_optional(connection)
    .await
}

async fn query_contracts(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: RangeInclusive<Uuid>,
    status: Option<ContractStatus>,
    count: i64,
) -> sqlx::Result<Vec<Contract>> {
    sqlx::query_as!(
        Contract,
        r#"SELECT contracts.id, reference, status, shipper_org_id, provider_org_id, proposer_org_id,
               summarize_org(shipper) AS "shipper!: SqlJson<OrgSummary>",
               summarize_org(provider) AS "provider!: SqlJson<OrgSummary>",
               origin_city_id AS origin, destination_city_id AS destination, container_size, rate_per_container,
               valid_from, valid_to,
               (SELECT count(*) FROM bookings JOIN trips ON trips.booking_id = bookings.id
                WHERE contract_id = contracts.id AND trips.status <> 'cancelled') AS "trip_count!"
           FROM contracts
           JOIN orgs shipper ON shipper.id = shipper_org_id
           JOIN orgs provider ON provider.id = provider_org_id
           WHERE (shipper_org_id = $1 OR provider_org_id = $1) AND contracts.id BETWEEN $2 AND $3 AND coalesce(status = $4, true)
           ORDER BY contracts.id DESC LIMIT $5"#,
        org_id, ids.start(), ids.end(), status as _, count,
    )
    .fetch_all(connection).await
}

/// A contract to which `org_id` is a party.
pub async fn require_contract(connection: &mut PgConnection, id: Uuid, org_id: Uuid) -> ApiResult<Contract> {
    query_contracts(connection, org_id, id..=id, None, 1).await?.pop().or_not_found("contract", id)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ContractFilter {
    status: Option<ContractStatus>,
}

/// The contracts of the caller's org, newest first.
#[utoipa::path(get, path = "/contracts", params(ContractFilter, PageQuery), responses((status = OK, body = Page<Contract>)))]
pub async fn list_contracts(
    State(state): State<AppState>,
    trader: Trader,
    Query(filter): Query<ContractFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Contract>>> {
    let mut connection = state.pool.acquire().await?;
    let contracts = query_contracts(
        &mut connection,
        trader.org_id,
        page.get_id_range(),
        filter.status,
        page.get_fetch_count(),
    )
    .await?;
    Ok(Json(page.build_page(contracts, |contract| contract.id)))
}

#[utoipa::path(get, path = "/contracts/{id}", responses((status = OK, body = Contract)))]
pub async fn get_contract(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Contract>> {
    Ok(Json(require_contract(&mut *state.pool.acquire().await?, id, trader.org_id).await?))
}
