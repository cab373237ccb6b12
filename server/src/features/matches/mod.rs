//! Finds the other side of a deal: trailers for a load, loads for a trailer, return loads and containers to reuse.

mod alerts;
mod empty_runs;
mod ranking;
mod saved_lanes;

use std::collections::HashSet;

use serde_json::json;
use utoipa_axum::routes;

pub use self::alerts::{AnnounceFleetPost, AnnounceLoad};
use self::ranking::{FleetMatch, LoadMatch, rank_fleet_posts, rank_loads};
use crate::domain::account::PROVIDER_ROLES;
use crate::domain::vehicle::check_vehicle_fit;
use crate::features::fleet_posts::{fetch_fleet_post, fetch_fleet_posts};
use crate::features::loads::{fetch_posted_load, lock_load};
use crate::features::notifications::Alert;
use crate::features::orgs::fetch_org;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};
use crate::registry::Registry;

const SUMMARIZED_POST_COUNT: i64 = 5;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "matches",
        [
            routes!(list_matching_fleets),
            routes!(list_matching_loads),
            routes!(list_own_matches),
            routes!(invite_fleet),
            routes!(empty_runs::list_return_loads),
            routes!(empty_runs::list_reuse_options),
            routes!(saved_lanes::list_saved_lanes, saved_lanes::save_lane),
            routes!(saved_lanes::remove_saved_lane),
        ],
    );
    registry.add_job::<AnnounceLoad>();
    registry.add_job::<AnnounceFleetPost>();
}

/// The ten best trailers for a load. For its poster only, since the scores reveal bids.
#[utoipa::path(get, path = "/loads/{id}/matches", responses((status = OK, body = Page<FleetMatch>)))]
async fn list_matching_fleets(
    State(state): State<AppState>,
    shipper: Shipper,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<FleetMatch>>> {
    let mut connection = state.pool.acquire().await?;
    let load = fetch_posted_load(&mut connection, id, shipper.org_id).await?;
    Ok(Json(Page::from_items(rank_fleet_posts(&mut connection, &load, state.now()).await?)))
}

/// The ten best loads for one of the caller's fleet posts.
#[utoipa::path(get, path = "/fleets/{id}/matches", responses((status = OK, body = Page<LoadMatch>)))]
async fn list_matching_loads(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<LoadMatch>>> {
    let mut connection = state.pool.acquire().await?;
    let post = Some(fetch_fleet_post(&mut connection, id, provider.org_id).await?)
        .filter(|post| post.org_id == provider.org_id)
        .or_not_found("fleet post", id)?;
    Ok(Json(Page::from_items(rank_loads(&mut connection, &post, state.now()).await?)))
}

/// The loads near the caller's five newest fleet posts, each once with its best score.
#[utoipa::path(get, path = "/me/matches", responses((status = OK, body = Page<LoadMatch>)))]
async fn list_own_matches(
    State(state): State<AppState>,
    provider: Provider,
) -> ApiResult<Json<Page<LoadMatch>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM fleet_posts WHERE org_id = $1 AND status = 'available' ORDER BY id DESC LIMIT $2",
        provider.org_id,
        SUMMARIZED_POST_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut matches = Vec::new();
    for post in fetch_fleet_posts(&mut connection, &ids).await? {
        matches.extend(rank_loads(&mut connection, &post, state.now()).await?);
    }
    matches.sort_by(|first, second| second.rank.score.total_cmp(&first.rank.score));
    let mut seen_ids = HashSet::new();
    matches.retain(|item| item.rank.is_nearby() && seen_ids.insert(item.load.id));
    Ok(Json(Page::from_items(matches)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BidInvitationInput {
    fleet_id: Uuid,
}

/// Invites the org of a fleet post to bid on or book the caller's load. An org is told once for each load.
#[utoipa::path(post, path = "/loads/{id}/invitations", request_body = BidInvitationInput, responses((status = OK, body = Empty)))]
async fn invite_fleet(
    shipper: Shipper,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BidInvitationInput>,
) -> ApiResult<Json<Empty>> {
    let load = lock_load(&mut tx, id).await?.require_poster(shipper.org_id)?;
    load.check_listed(tx.today())?;
    let post = fetch_fleet_post(&mut tx, input.fleet_id, shipper.org_id).await?;
    load.check_other_org(post.org_id)?;
    check_vehicle_fit(post.vehicle_kind, post.capacity_t, load.container_size, load.weight_t)
        .for_field("fleetId")?;
    let insert = sqlx::query!(
        "INSERT INTO bid_invitations (load_id, org_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        id,
        post.org_id
    )
    .execute(&mut *tx)
    .await?;
    if insert.rows_affected() == 1 {
        let params =
            json!({ "reference": load.reference, "orgName": fetch_org(&mut tx, shipper.org_id).await?.name });
        Alert::new("bid_invited", "load", id, params)
            .send_to_org(&mut tx, post.org_id, PROVIDER_ROLES)
            .await?;
    }
    tx.respond(Empty {}).await
}
