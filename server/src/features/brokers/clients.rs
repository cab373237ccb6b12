use std::ops::RangeInclusive;

use crate::domain::phone::PhoneNumber;
use crate::domain::text::ShortText;
use crate::http::prelude::*;
use crate::http::roles::Broker;

/// Someone for whom a broker books. A client needs no account.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrokerClient {
    id: Uuid,
    name: String,
    phone: Option<String>,
    /// The client's trucks that are attached to the broker's fleet.
    vehicle_count: i64,
    /// Commission earned and not yet received.
    due_amount: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct BrokerClientInput {
    name: ShortText,
    phone: Option<PhoneNumber>,
}

async fn query_clients(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: RangeInclusive<Uuid>,
    count: i64,
) -> sqlx::Result<Vec<BrokerClient>> {
    sqlx::query_as!(
        BrokerClient,
        r#"SELECT id, name, phone,
               (SELECT count(*) FROM vehicles WHERE client_id = client.id AND archived_at IS NULL) AS "vehicle_count!",
               (SELECT coalesce(sum(amount), 0)::bigint FROM commission_dues
                WHERE client_id = client.id AND received_at IS NULL) AS "due_amount!"
           FROM broker_clients client
           WHERE org_id = $1 AND archived_at IS NULL AND id BETWEEN $2 AND $3 ORDER BY id DESC LIMIT $4"#,
        org_id, ids.start(), ids.end(), count,
    )
    .fetch_all(connection).await
}

async fn require_client(connection: &mut PgConnection, org_id: Uuid, id: Uuid) -> ApiResult<BrokerClient> {
    query_clients(connection, org_id, id..=id, 1).await?.pop().or_not_found("client", id)
}

/// Checks that the request's `field` names one of the org's clients.
pub async fn check_client(
    connection: &mut PgConnection,
    org_id: Uuid,
    id: Uuid,
    field: &str,
) -> ApiResult<()> {
    if query_clients(connection, org_id, id..=id, 1).await?.is_empty() {
        return Err(ApiError::invalid("client_unknown", field, format!("client {id} is not the org's")));
    }
    Ok(())
}

async fn save_client(
    tx: &mut Tx,
    org_id: Uuid,
    id: Uuid,
    input: &BrokerClientInput,
) -> ApiResult<BrokerClient> {
    sqlx::query!(
        "INSERT INTO broker_clients (id, org_id, name, phone) VALUES ($1, $2, $3, $4) ON CONFLICT (id) DO UPDATE SET name = $3, phone = $4",
        id, org_id, input.name.as_str(), input.phone.as_deref(),
    )
    .execute(&mut **tx).await
    .on_constraint("broker_clients_name_key", || ApiError::conflict("client_exists", format!("the org has a client named {}", input.name)).with_field("name"))?;
    require_client(tx, org_id, id).await
}

#[utoipa::path(get, path = "/clients", params(PageQuery), responses((status = OK, body = Page<BrokerClient>)))]
pub async fn list_clients(
    State(state): State<AppState>,
    broker: Broker,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<BrokerClient>>> {
    let mut connection = state.pool.acquire().await?;
    let clients =
        query_clients(&mut connection, broker.org_id, page.get_id_range(), page.get_fetch_count()).await?;
    Ok(Json(page.build_page(clients, |client| client.id)))
}

#[utoipa::path(post, path = "/clients", request_body = BrokerClientInput, responses((status = CREATED, body = BrokerClient)))]
pub async fn create_client(
    broker: Broker,
    Mutation(mut tx, input): Mutation<BrokerClientInput>,
) -> ApiResult<Created<BrokerClient>> {
    let client = save_client(&mut tx, broker.org_id, Uuid::now_v7(), &input).await?;
    tx.respond_created(client).await
}

#[utoipa::path(put, path = "/clients/{id}", request_body = BrokerClientInput, responses((status = OK, body = BrokerClient)))]
pub async fn update_client(
    broker: Broker,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BrokerClientInput>,
) -> ApiResult<Json<BrokerClient>> {
    require_client(&mut tx, broker.org_id, id).await?;
    let client = save_client(&mut tx, broker.org_id, id, &input).await?;
    tx.respond(client).await
}

/// Removes a client who has no trucks attached. Past commissions keep the record.
#[utoipa::path(delete, path = "/clients/{id}", responses((status = OK, body = Empty)))]
pub async fn remove_client(
    broker: Broker,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    if require_client(&mut tx, broker.org_id, id).await?.vehicle_count > 0 {
        return Err(ApiError::conflict("client_in_use", format!("client {id} has vehicles attached")));
    }
    sqlx::query!("UPDATE broker_clients SET archived_at = $2 WHERE id = $1", id, tx.now)
        .execute(&mut *tx)
        .await?;
    tx.respond(Empty {}).await
}
