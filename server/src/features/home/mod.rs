//! The figures and the to-do list on a trader's Home.

use utoipa_axum::routes;

use crate::domain::account::{PROVIDER_ROLES, SHIPPER_ROLES};
use crate::domain::calendar::to_start_of_day;
use crate::domain::city::City;
use crate::domain::position::SIGNAL_TIMEOUT;
use crate::features::wallet::{Wallet, fetch_wallet};
use crate::http::prelude::*;
use crate::http::roles::Trader;
use crate::registry::Registry;

const MAX_TASK_COUNT: i64 = 10;

pub fn register(registry: &mut Registry) {
    registry.add_routes("home", [routes!(get_home)]);
}

#[derive(Serialize, ToSchema)]
struct Home {
    counts: HomeCounts,
    wallet: Wallet,
    /// The ten most pressing.
    tasks: Vec<HomeTask>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HomeCounts {
    active_trip_count: i64,
    signal_lost_count: i64,
    listed_load_count: i64,
    received_bid_count: i64,
    placed_bid_count: i64,
    placed_bid_ending_today_count: i64,
    vehicle_count: i64,
    free_vehicle_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HomeTask {
    /// `assign_truck`, `confirm_payment`, `review_bids`, `review_contract`, `confirm_loading`,
    /// `approve_invoice`, `pay_balance`, `correct_invoice`, `pay_advance` or `send_invoice`.
    kind: String,
    /// As in a notification.
    record_type: String,
    record_id: Uuid,
    reference: String,
    origin: City,
    destination: City,
    amount: i64,
}

#[utoipa::path(get, path = "/home", responses((status = OK, body = Home)))]
async fn get_home(State(state): State<AppState>, trader: Trader) -> ApiResult<Json<Home>> {
    let shipper_org_id = trader.principal.get_org_id_with(SHIPPER_ROLES);
    let provider_org_id = trader.principal.get_org_id_with(PROVIDER_ROLES);
    let mut connection = state.pool.acquire().await?;
    let counts = sqlx::query_file_as!(
        HomeCounts,
        "src/features/home/counts.sql",
        shipper_org_id,
        provider_org_id,
        state.now() - SIGNAL_TIMEOUT,
        to_start_of_day(state.today()) + TimeDelta::days(1),
    )
    .fetch_one(&mut *connection)
    .await?;
    let tasks = sqlx::query_file_as!(
        HomeTask,
        "src/features/home/tasks.sql",
        shipper_org_id,
        provider_org_id,
        MAX_TASK_COUNT
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(Home { counts, tasks, wallet: fetch_wallet(&mut connection, trader.org_id).await? }))
}
