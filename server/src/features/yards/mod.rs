//! Yards and their blocks.

mod blocks;
mod directory;

use std::ops::RangeInclusive;

use serde_json::json;
use sqlx::types::Json as SqlJson;
use utoipa_axum::routes;

use self::blocks::{BlockInput, MAX_BLOCK_COUNT, save_block};
pub use self::blocks::{list_blocks, require_block};
use crate::domain::calendar::to_start_of_day;
use crate::domain::city::{City, CityId};
use crate::domain::gate::{ClosingHour, OpeningHour, SlotCapacity};
use crate::domain::text::ShortText;
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::{YardOperator, YardStaff};
use crate::registry::Registry;

const DEFAULT_SLOT_CAPACITY: i32 = 20;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "yards",
        [
            routes!(list_yards, create_yard),
            routes!(get_yard, update_yard),
            routes!(blocks::create_block),
            routes!(blocks::get_block_map, blocks::update_block, blocks::remove_block),
            routes!(directory::search_yards),
        ],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Yard {
    pub id: Uuid,
    name: String,
    city: City,
    opening_hour: i16,
    closing_hour: i16,
    slot_capacity: i32,
    blocks: Vec<BlockUsage>,
    pub counts: YardCounts,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BlockUsage {
    id: Uuid,
    name: String,
    container_size: i16,
    shipping_line: Option<String>,
    has_reefer_plugs: bool,
    slot_count: i64,
    container_count: i64,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YardCounts {
    /// Includes the containers that await a slot.
    pub teu: i64,
    pub capacity_teu: i64,
    unplaced_count: i64,
    held_count: i64,
    pending_examination_count: i64,
    gate_in_today_count: i64,
    gate_out_today_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct YardInput {
    name: ShortText,
    city_id: CityId,
    /// 0 by default.
    opening_hour: Option<OpeningHour>,
    /// 24 by default. A yard that closes at or before its opening hour is open past midnight.
    closing_hour: Option<ClosingHour>,
    /// Appointments an hour; 20 by default.
    slot_capacity: Option<SlotCapacity>,
    /// Blocks to add.
    #[serde(default)]
    blocks: Vec<BlockInput>,
}

/// The row lock that every change to a yard's slots and appointments takes.
pub struct LockedYard {
    pub id: Uuid,
    pub org_id: Uuid,
    pub name: String,
    pub opening_hour: i16,
    pub closing_hour: i16,
    pub slot_capacity: i32,
}

/// Locks any org's yard. Take it before a trip's lock.
pub async fn lock_yard(tx: &mut Tx, id: Uuid) -> ApiResult<LockedYard> {
    sqlx::query_as!(
        LockedYard,
        "SELECT id, org_id, name, opening_hour, closing_hour, slot_capacity FROM yards WHERE id = $1 FOR NO KEY UPDATE",
        id
    )
    .fetch_optional(&mut **tx)
    .await?
    .or_not_found("yard", id)
}

pub async fn lock_own_yard(tx: &mut Tx, org_id: Uuid, id: Uuid) -> ApiResult<LockedYard> {
    check_own_yard(tx, org_id, id).await?;
    lock_yard(tx, id).await
}

pub async fn check_own_yard(connection: &mut PgConnection, org_id: Uuid, id: Uuid) -> ApiResult<()> {
    let query = sqlx::query!("SELECT id FROM yards WHERE id = $1 AND org_id = $2", id, org_id);
    query.fetch_optional(connection).await?.map(drop).or_not_found("yard", id)
}

impl LockedYard {
    /// Tells the phones of the yard's staff to refresh it.
    pub fn publish_change(&self, tx: &mut Tx) {
        tx.publish(&[self.org_id], "yard.changed", json!({ "yardId": self.id }));
    }
}

async fn query_yards(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: RangeInclusive<Uuid>,
    count: i64,
    today: NaiveDate,
) -> sqlx::Result<Vec<Yard>> {
    let rows = sqlx::query_file!(
        "src/features/yards/yards.sql",
        org_id,
        ids.start(),
        ids.end(),
        count,
        to_start_of_day(today)
    )
    .fetch_all(connection)
    .await?;
    let yards = rows.into_iter().map(|row| Yard {
        id: row.id,
        name: row.name,
        city: row.city_id.into(),
        opening_hour: row.opening_hour,
        closing_hour: row.closing_hour,
        slot_capacity: row.slot_capacity,
        blocks: row.blocks.0,
        counts: row.counts.0,
    });
    Ok(yards.collect())
}

pub async fn fetch_yard(
    connection: &mut PgConnection,
    org_id: Uuid,
    id: Uuid,
    today: NaiveDate,
) -> ApiResult<Yard> {
    query_yards(connection, org_id, id..=id, 1, today).await?.pop().or_not_found("yard", id)
}

/// Inserts the yard, or updates it if `id` exists.
async fn save_yard(tx: &mut Tx, org_id: Uuid, id: Uuid, input: &YardInput) -> ApiResult<Yard> {
    check_list_length("blocks", &input.blocks, MAX_BLOCK_COUNT)?;
    sqlx::query!(
        "INSERT INTO yards (id, org_id, name, city_id, opening_hour, closing_hour, slot_capacity, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO UPDATE SET name = $3, city_id = $4, opening_hour = $5, closing_hour = $6, slot_capacity = $7",
        id,
        org_id,
        input.name.as_str(),
        input.city_id.get(),
        input.opening_hour.map_or(0, OpeningHour::get),
        input.closing_hour.map_or(24, ClosingHour::get),
        input.slot_capacity.map_or(DEFAULT_SLOT_CAPACITY, SlotCapacity::get),
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    let yard = lock_yard(tx, id).await?;
    for block in &input.blocks {
        save_block(tx, &yard, Uuid::now_v7(), block).await?;
    }
    yard.publish_change(tx);
    let today = tx.today();
    fetch_yard(tx, org_id, id, today).await
}

/// The caller's org's yards.
#[utoipa::path(get, path = "/yards", params(PageQuery), responses((status = OK, body = Page<Yard>)))]
async fn list_yards(
    State(state): State<AppState>,
    staff: YardStaff,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Yard>>> {
    let mut connection = state.pool.acquire().await?;
    let yards = query_yards(
        &mut connection,
        staff.org_id,
        page.get_id_range(),
        page.get_fetch_count(),
        state.today(),
    )
    .await?;
    Ok(Json(page.build_page(yards, |yard| yard.id)))
}

#[utoipa::path(get, path = "/yards/{id}", responses((status = OK, body = Yard)))]
async fn get_yard(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Yard>> {
    fetch_yard(&mut *state.pool.acquire().await?, staff.org_id, id, state.today()).await.map(Json)
}

#[utoipa::path(post, path = "/yards", request_body = YardInput, responses((status = CREATED, body = Yard)))]
async fn create_yard(
    operator: YardOperator,
    Mutation(mut tx, input): Mutation<YardInput>,
) -> ApiResult<Created<Yard>> {
    let yard = save_yard(&mut tx, operator.org_id, Uuid::now_v7(), &input).await?;
    tx.respond_created(yard).await
}

/// Replaces a yard's settings. Appointments already booked stand.
#[utoipa::path(put, path = "/yards/{id}", request_body = YardInput, responses((status = OK, body = Yard)))]
async fn update_yard(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<YardInput>,
) -> ApiResult<Json<Yard>> {
    check_own_yard(&mut tx, operator.org_id, id).await?;
    let yard = save_yard(&mut tx, operator.org_id, id, &input).await?;
    tx.respond(yard).await
}
