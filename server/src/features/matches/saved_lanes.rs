//! Lanes on which a user wants to hear of every new load.

use crate::domain::account::PROVIDER_ROLES;
use crate::domain::city::{City, CityId};
use crate::domain::lane::list_city_ids_near;
use crate::features::loads::LoadSummary;
use crate::http::prelude::*;
use crate::http::roles::Provider;

const MAX_SAVED_LANE_COUNT: usize = 20;
/// A load counts when each of its ends is this near to the saved one.
const WATCH_RADIUS_KM: i32 = 50;

#[derive(Serialize, ToSchema)]
pub struct SavedLane {
    id: Uuid,
    origin: City,
    /// Null for anywhere.
    destination: Option<City>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedLaneInput {
    origin_city_id: CityId,
    destination_city_id: Option<CityId>,
}

async fn fetch_saved_lanes(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Page<SavedLane>> {
    let rows = sqlx::query!(
        "SELECT id, origin_city_id, destination_city_id FROM saved_lanes WHERE user_id = $1 ORDER BY id DESC",
        user_id
    )
    .fetch_all(connection)
    .await?;
    let lanes = rows.into_iter().map(|row| SavedLane {
        id: row.id,
        origin: row.origin_city_id.into(),
        destination: row.destination_city_id.map(City::from),
    });
    Ok(Page::from_items(lanes.collect()))
}

/// The users who have saved the lane of `load`, outside `skipped_org_ids`.
pub async fn list_lane_watchers(
    connection: &mut PgConnection,
    load: &LoadSummary,
    skipped_org_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM saved_lanes JOIN users ON users.id = user_id
         WHERE origin_city_id = ANY($1) AND coalesce(destination_city_id = ANY($2), true)
             AND org_id <> ALL($3) AND org_roles && $4",
        &list_city_ids_near(load.origin, WATCH_RADIUS_KM),
        &list_city_ids_near(load.destination, WATCH_RADIUS_KM),
        skipped_org_ids,
        PROVIDER_ROLES as _,
    )
    .fetch_all(connection)
    .await
}

#[utoipa::path(get, path = "/saved-lanes", responses((status = OK, body = Page<SavedLane>)))]
pub async fn list_saved_lanes(
    State(state): State<AppState>,
    provider: Provider,
) -> ApiResult<Json<Page<SavedLane>>> {
    Ok(Json(fetch_saved_lanes(&mut *state.pool.acquire().await?, provider.principal.user_id).await?))
}

/// Saves a lane, up to 20, and returns all of the caller's.
#[utoipa::path(post, path = "/saved-lanes", request_body = SavedLaneInput, responses((status = OK, body = Page<SavedLane>)))]
pub async fn save_lane(
    provider: Provider,
    Mutation(mut tx, input): Mutation<SavedLaneInput>,
) -> ApiResult<Json<Page<SavedLane>>> {
    let user_id = provider.principal.user_id;
    sqlx::query!(
        "INSERT INTO saved_lanes (id, user_id, origin_city_id, destination_city_id) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
        Uuid::now_v7(), user_id, input.origin_city_id.get(), input.destination_city_id.map(CityId::get),
    )
    .execute(&mut *tx).await?;
    let lanes = fetch_saved_lanes(&mut tx, user_id).await?;
    if lanes.items.len() > MAX_SAVED_LANE_COUNT {
        return Err(ApiError::conflict(
            "saved_lane_limit_reached",
            format!("a user may save {MAX_SAVED_LANE_COUNT} lanes"),
        ));
    }
    tx.respond(lanes).await
}

#[utoipa::path(delete, path = "/saved-lanes/{id}", responses((status = OK, body = Empty)))]
pub async fn remove_saved_lane(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!(
        "DELETE FROM saved_lanes WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        provider.principal.user_id
    )
    .fetch_optional(&mut *tx)
    .await?
    .or_not_found("saved lane", id)?;
    tx.respond(Empty {}).await
}
