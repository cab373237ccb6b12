use super::{LockedYard, lock_own_yard, lock_yard};
use crate::domain::container::{ContainerSize, ContainerType};
use crate::domain::text::{ShortText, normalize_text};
use crate::domain::value::string_value;
use crate::domain::yard::{Block, Examination, GridIndex, Tier};
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::{YardOperator, YardStaff};

pub const MAX_BLOCK_COUNT: usize = 100;

string_value!(
    /// 1 to 20 characters, unique in the yard in any letter case.
    BlockName,
    |input| normalize_text(input, 20)
);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockInput {
    name: BlockName,
    row_count: GridIndex,
    bay_count: GridIndex,
    max_tier: Tier,
    container_size: ContainerSize,
    shipping_line: Option<ShortText>,
    #[serde(default)]
    has_reefer_plugs: bool,
}

#[derive(Serialize, ToSchema)]
pub struct BlockMap {
    block: Block,
    containers: Vec<MapContainer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MapContainer {
    id: Uuid,
    number: String,
    #[serde(rename = "type")]
    container_type: ContainerType,
    shipping_line: String,
    examination: Examination,
    is_held: bool,
    gate_in_at: DateTime<Utc>,
    row: i16,
    bay: i16,
    tier: i16,
}

pub async fn list_blocks(connection: &mut PgConnection, yard_id: Uuid) -> sqlx::Result<Vec<Block>> {
    sqlx::query_as!(
        Block,
        "SELECT id, name, row_count, bay_count, max_tier, container_size, shipping_line, has_reefer_plugs
         FROM yard_blocks WHERE yard_id = $1 ORDER BY name",
        yard_id
    )
    .fetch_all(connection)
    .await
}

/// The block that a request's `block` names.
pub fn require_block<'a>(blocks: &'a [Block], name: &str) -> ApiResult<&'a Block> {
    let block = blocks.iter().find(|block| block.name.eq_ignore_ascii_case(name));
    block
        .ok_or_else(|| ApiError::invalid("block_unknown", "block", format!("the yard has no block {name:?}")))
}

async fn find_yard_id(connection: &mut PgConnection, org_id: Uuid, block_id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT yard_id FROM yard_blocks JOIN yards ON yards.id = yard_id WHERE yard_blocks.id = $1 AND org_id = $2",
        block_id,
        org_id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("block", block_id)
}

/// Inserts the block, or updates it if `id` exists.
pub async fn save_block(tx: &mut Tx, yard: &LockedYard, id: Uuid, input: &BlockInput) -> ApiResult<Block> {
    sqlx::query!(
        "INSERT INTO yard_blocks (id, yard_id, name, row_count, bay_count, max_tier, container_size, shipping_line, has_reefer_plugs)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO UPDATE SET
             name = $3, row_count = $4, bay_count = $5, max_tier = $6, container_size = $7, shipping_line = $8, has_reefer_plugs = $9",
        id,
        yard.id,
        input.name.as_str(),
        input.row_count.get(),
        input.bay_count.get(),
        input.max_tier.get(),
        input.container_size.get(),
        input.shipping_line.as_deref(),
        input.has_reefer_plugs,
    )
    .execute(&mut **tx)
    .await
    .on_constraint("yard_blocks_name_key", || {
        ApiError::conflict("block_exists", format!("the yard has a block {:?}", input.name.as_str())).with_field("name")
    })?;
    let blocks = list_blocks(tx, yard.id).await?;
    check_list_length("blocks", &blocks, MAX_BLOCK_COUNT)?;
    yard.publish_change(tx);
    require_block(&blocks, &input.name).cloned()
}

#[utoipa::path(post, path = "/yards/{id}/blocks", request_body = BlockInput, responses((status = CREATED, body = Block)))]
pub async fn create_block(
    operator: YardOperator,
    Path(yard_id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BlockInput>,
) -> ApiResult<Created<Block>> {
    let yard = lock_own_yard(&mut tx, operator.org_id, yard_id).await?;
    let block = save_block(&mut tx, &yard, Uuid::now_v7(), &input).await?;
    tx.respond_created(block).await
}

/// Replaces a block's settings, provided that every container in it still fits.
#[utoipa::path(put, path = "/blocks/{id}", request_body = BlockInput, responses((status = OK, body = Block)))]
pub async fn update_block(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BlockInput>,
) -> ApiResult<Json<Block>> {
    let yard_id = find_yard_id(&mut tx, operator.org_id, id).await?;
    let yard = lock_yard(&mut tx, yard_id).await?;
    let block = save_block(&mut tx, &yard, id, &input).await?;
    let misfit = sqlx::query_scalar!(
        "SELECT number FROM containers WHERE block_id = $1 AND (slot_row > $2 OR slot_bay > $3 OR slot_tier > $4 OR size <> $5) LIMIT 1",
        id,
        block.row_count,
        block.bay_count,
        block.max_tier,
        block.container_size,
    )
    .fetch_optional(&mut *tx)
    .await?;
    if let Some(number) = misfit {
        return Err(ApiError::conflict(
            "block_in_use",
            format!("container {number} would not fit block {id}"),
        ));
    }
    tx.respond(block).await
}

/// Removes an empty block.
#[utoipa::path(delete, path = "/blocks/{id}", responses((status = OK, body = Empty)))]
pub async fn remove_block(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    let yard_id = find_yard_id(&mut tx, operator.org_id, id).await?;
    lock_yard(&mut tx, yard_id).await?.publish_change(&mut tx);
    sqlx::query!("DELETE FROM yard_blocks WHERE id = $1", id)
        .execute(&mut *tx)
        .await
        .on_constraint("containers_block_id_fkey", || {
            ApiError::conflict("block_in_use", format!("block {id} holds containers"))
        })?;
    tx.respond(Empty {}).await
}

/// A block with every container in it.
#[utoipa::path(get, path = "/blocks/{id}", responses((status = OK, body = BlockMap)))]
pub async fn get_block_map(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BlockMap>> {
    let mut connection = state.pool.acquire().await?;
    let yard_id = find_yard_id(&mut connection, staff.org_id, id).await?;
    let block = list_blocks(&mut connection, yard_id).await?.into_iter().find(|block| block.id == id);
    let containers = sqlx::query_as!(
        MapContainer,
        r#"SELECT id, number, container_type, shipping_line, examination, hold_reason IS NOT NULL AS "is_held!", gate_in_at,
                  slot_row AS "row!", slot_bay AS "bay!", slot_tier AS "tier!"
           FROM containers WHERE block_id = $1 ORDER BY slot_row, slot_bay, slot_tier"#,
        id
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(BlockMap { block: block.or_not_found("block", id)?, containers }))
}
