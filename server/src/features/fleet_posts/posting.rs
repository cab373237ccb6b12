use sqlx::types::Json as SqlJson;

use super::listing::{FleetPost, fetch_fleet_post};
use crate::domain::city::CityId;
use crate::domain::lane::{LaneIds, parse_lane};
use crate::domain::load::check_pickup_date;
use crate::domain::money::PositivePaise;
use crate::domain::text::ShortText;
use crate::features::vehicles::require_vehicle;
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::Provider;

const MAX_LANE_COUNT: usize = 10;

/// City ids, or two names such as `Nhava Sheva - Pithampur`.
#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
enum LaneInput {
    Ids(LaneIds),
    Names(ShortText),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FleetPostInput {
    vehicle_id: Uuid,
    city_id: CityId,
    available_from: NaiveDate,
    /// Up to 10 preferred lanes.
    #[serde(default)]
    lanes: Vec<LaneInput>,
    asking_rate_per_km: Option<PositivePaise>,
}

impl LaneInput {
    fn resolve_ids(&self) -> ApiResult<LaneIds> {
        let lane = match self {
            Self::Ids(lane) => Ok(*lane),
            Self::Names(text) => parse_lane(text),
        };
        lane.and_then(LaneIds::check_distinct).for_field("lanes")
    }
}

pub async fn insert_fleet_post(tx: &mut Tx, org_id: Uuid, input: &FleetPostInput) -> ApiResult<FleetPost> {
    check_pickup_date(input.available_from, tx.today()).for_field("availableFrom")?;
    check_list_length("lanes", &input.lanes, MAX_LANE_COUNT)?;
    let lanes = input.lanes.iter().map(LaneInput::resolve_ids).collect::<ApiResult<Vec<_>>>()?;
    let vehicle = require_vehicle(tx, org_id, input.vehicle_id).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO fleet_posts (
             id, org_id, vehicle_id, city_id, available_from, lanes, asking_rate_per_km, max_container_size, capacity_t,
             created_at, match_rating
         )
         SELECT $1, id, $3, $4, $5, $6, $7, $8, $9, $10, get_match_rating(orgs) FROM orgs WHERE id = $2",
        id, org_id, vehicle.id, input.city_id.get(), input.available_from, SqlJson(lanes) as _,
        input.asking_rate_per_km.map(PositivePaise::get), vehicle.kind.get_max_container_size(), vehicle.capacity_t, tx.now,
    )
    .execute(&mut **tx).await
    .on_constraint("fleet_posts_vehicle_key", || {
        ApiError::conflict("vehicle_already_posted", format!("vehicle {} has an available post", vehicle.id)).with_field("vehicleId")
    })?;
    fetch_fleet_post(tx, id, org_id).await
}

#[utoipa::path(post, path = "/fleets/{id}/withdraw", responses((status = OK, body = FleetPost)))]
pub async fn withdraw_fleet_post(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<FleetPost>> {
    sqlx::query!(
        "UPDATE fleet_posts SET status = CASE status WHEN 'available' THEN 'withdrawn' ELSE status END
         WHERE id = $1 AND org_id = $2 RETURNING id",
        id,
        provider.org_id,
    )
    .fetch_optional(&mut *tx)
    .await?
    .or_not_found("fleet post", id)?;
    let post = fetch_fleet_post(&mut tx, id, provider.org_id).await?;
    tx.respond(post).await
}
