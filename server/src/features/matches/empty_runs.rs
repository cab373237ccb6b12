//! Ways to avoid an empty run: a load for the way back, and an import's container reused for an export.

use std::cmp::Reverse;

use sqlx::types::Json as SqlJson;

use crate::domain::calendar::{to_india_date, to_start_of_day};
use crate::domain::city::City;
use crate::domain::lane::{
    Lane, Neighbourhood, compute_city_km, compute_return_saving_km, compute_reuse_saving_km,
    list_city_ids_near,
};
use crate::domain::load::{Movement, TransportMode};
use crate::domain::trip::compute_eta;
use crate::features::loads::{Load, LoadSummary, fetch_load_summaries, fetch_posted_load};
use crate::features::orgs::OrgSummary;
use crate::features::trips::fetch_trip;
use crate::http::prelude::*;
use crate::http::roles::{Provider, Shipper};

const RESULT_COUNT: i64 = 10;
const RETURN_RADIUS_KM: i32 = 150;
const RETURN_WINDOW: TimeDelta = TimeDelta::days(3);
const REUSE_RADIUS_KM: i32 = 100;
/// With rest stops.
const KM_PER_DAY: i32 = 400;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReturnLoad {
    load: LoadSummary,
    /// Against driving back empty.
    saved_km: i32,
    /// From the trip's destination to the load's pickup.
    approach_km: i32,
}

/// For a trip under way, up to ten loads that start within 150 km of its destination in the three days from its
/// arrival and fit its truck, by empty kilometres saved.
#[utoipa::path(get, path = "/trips/{id}/return-loads", responses((status = OK, body = Page<ReturnLoad>)))]
pub async fn list_return_loads(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<ReturnLoad>>> {
    let mut connection = state.pool.acquire().await?;
    let trip = fetch_trip(&mut connection, &provider.principal, id, state.now()).await?;
    let trip = Some(trip).filter(|trip| trip.summary.viewer.is_provider).or_not_found("trip", id)?;
    let Some(leg) =
        trip.legs.last().filter(|leg| leg.mode == TransportMode::Road && trip.summary.status.is_active())
    else {
        return Ok(Json(Page::from_items(Vec::new())));
    };
    let departure = to_start_of_day(trip.summary.pickup_date).max(state.now());
    let arrival = trip.summary.eta_at.unwrap_or(compute_eta(departure, trip.summary.distance_km));
    let arrival_date = to_india_date(arrival.max(state.now()));
    let vehicle = sqlx::query!("SELECT kind, capacity_t FROM vehicles WHERE id = $1", leg.vehicle_id)
        .fetch_optional(&mut *connection)
        .await?;
    let (max_size, capacity_t) = vehicle.map_or((trip.summary.container_size, trip.weight_t), |vehicle| {
        (vehicle.kind.get_max_container_size(), vehicle.capacity_t)
    });
    let (pickup_area, home_area) = (Neighbourhood::from_city(leg.to), Neighbourhood::from_city(leg.from));
    let (origin_ids, approach_kms) = pickup_area.select_within(RETURN_RADIUS_KM);
    let (destination_ids, homeward_kms) = home_area.select_within(compute_city_km(leg.to, leg.from));
    let ids = sqlx::query_file_scalar!(
        "src/features/matches/return_loads.sql",
        origin_ids,
        approach_kms,
        destination_ids,
        homeward_kms,
        arrival_date,
        arrival_date + RETURN_WINDOW,
        max_size,
        capacity_t,
        provider.org_id,
        RESULT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    let items = fetch_load_summaries(&mut connection, &ids).await?.into_iter().map(|load| ReturnLoad {
        saved_km: compute_return_saving_km(
            Lane { origin: leg.from, destination: leg.to },
            Lane { origin: load.origin, destination: load.destination },
        ),
        approach_km: compute_city_km(leg.to, load.origin),
        load,
    });
    Ok(Json(Page::from_items(items.filter(|item| item.saved_km > 0).collect())))
}

/// The other load of an import and export that could share a container, if the shipping line approves.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReuseOption {
    pub load_id: Uuid,
    pub reference: String,
    pub org: OrgSummary,
    /// Where the import is emptied, or the export is stuffed.
    city: City,
    /// The export's pickup date.
    handover_date: NaiveDate,
    pub saved_km: i32,
}

pub async fn find_reuse_options(
    connection: &mut PgConnection,
    load: &Load,
) -> sqlx::Result<Vec<ReuseOption>> {
    let summary = &load.summary;
    let is_import = load.movement == Movement::Import;
    let inland_city = if is_import { summary.destination } else { summary.origin };
    let mut candidates = sqlx::query_file!(
        "src/features/matches/reuse_candidates.sql",
        summary.id,
        &list_city_ids_near(inland_city, REUSE_RADIUS_KM),
        KM_PER_DAY
    )
    .fetch_all(&mut *connection)
    .await?;
    let own_lane = Lane { origin: summary.origin, destination: summary.destination };
    let compute_saving = |origin_city_id: i32, destination_city_id: i32| {
        let lane = Lane { origin: origin_city_id.into(), destination: destination_city_id.into() };
        if is_import {
            compute_reuse_saving_km(own_lane, lane)
        } else {
            compute_reuse_saving_km(lane, own_lane)
        }
    };
    candidates.sort_by_cached_key(|row| {
        (Reverse(compute_saving(row.origin_city_id, row.destination_city_id)), row.id)
    });

    // A contract load was never public, so it is not offered to others.
    let rows = sqlx::query!(
        r#"SELECT loads.id, reference, origin_city_id, destination_city_id, pickup_date, summarize_org(orgs) AS "org!: SqlJson<OrgSummary>"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS ranked (id, position) JOIN loads USING (id) JOIN orgs ON orgs.id = poster_org_id
           WHERE contract_id IS NULL AND NOT is_hidden ORDER BY position LIMIT $2"#,
        &candidates.iter().map(|row| row.id).collect::<Vec<_>>(),
        RESULT_COUNT,
    )
    .fetch_all(connection)
    .await?;
    let options = rows.into_iter().map(|row| ReuseOption {
        load_id: row.id,
        reference: row.reference,
        org: row.org.0,
        city: (if is_import { row.origin_city_id } else { row.destination_city_id }).into(),
        handover_date: if is_import { row.pickup_date } else { summary.pickup_date },
        saved_km: compute_saving(row.origin_city_id, row.destination_city_id),
    });
    Ok(options.filter(|option| option.saved_km > 0).collect())
}

/// For the caller's import, the exports that could take its empty container; for an export, the imports that
/// could supply one. They have the same line, size and type, within 100 km and before the empty is due back.
#[utoipa::path(get, path = "/loads/{id}/reuse-options", responses((status = OK, body = Page<ReuseOption>)))]
pub async fn list_reuse_options(
    State(state): State<AppState>,
    shipper: Shipper,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<ReuseOption>>> {
    let mut connection = state.pool.acquire().await?;
    let load = fetch_posted_load(&mut connection, id, shipper.org_id).await?;
    Ok(Json(Page::from_items(find_reuse_options(&mut connection, &load).await?)))
}
