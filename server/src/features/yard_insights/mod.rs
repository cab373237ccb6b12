//! A yard's occupancy, dwell and rehandles over the last 30 days, and its next 7.

use chrono::Days;
use utoipa_axum::routes;

use crate::domain::container::ContainerType;
use crate::domain::yard::replay::Replay;
use crate::domain::yard::{Pickup, Visit, to_epoch_days};
use crate::features::containers::fetch_learning;
use crate::features::yards::fetch_yard;
use crate::http::prelude::*;
use crate::http::roles::YardOperator;
use crate::registry::Registry;

const PERIOD_DAYS: i32 = 30;
const FORECAST_DAYS: u32 = 7;
const MAX_GROUP_COUNT: i64 = 20;
/// The days at which each ageing band starts.
const AGEING_BOUNDS: [i32; 5] = [0, 3, 7, 15, 30];

pub fn register(registry: &mut Registry) {
    registry.add_routes("yards", [routes!(get_yard_insights)]);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct YardInsights {
    teu: i64,
    capacity_teu: i64,
    /// The mean over the visits that overlap the period. One that has not ended counts up to now.
    dwell_days: Option<f64>,
    /// The same figure as it stood 30 days ago.
    previous_dwell_days: Option<f64>,
    /// The TEU at this time of day, ending with today.
    occupancy: Vec<DailyTeu>,
    forecast: Vec<DailyTeu>,
    /// The 20 largest groups of each dimension.
    groups: Vec<InsightGroup>,
    ageing: Vec<AgeingBand>,
    /// Recorded gate-outs.
    retrieval_count: i64,
    /// Recorded moves from one slot to another.
    rehandle_count: i64,
    /// Absent until enough containers have left.
    replay: Option<Replay>,
    is_min_rehandles_offered: bool,
}

#[derive(Serialize, ToSchema)]
struct DailyTeu {
    date: NaiveDate,
    teu: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InsightGroup {
    /// `customer`, `shippingLine`, `cargoType` or `examination`: the container list's filter for `name`.
    dimension: String,
    name: String,
    /// In the yard now.
    teu: i64,
    dwell_days: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AgeingBand {
    min_days: i32,
    max_days: Option<i32>,
    container_count: i64,
}

/// Containers in the yard that share everything that predicts a departure.
struct Cohort {
    customer: String,
    is_examined: bool,
    /// Whole days.
    age_days: f64,
    pickup_at: Option<DateTime<Utc>>,
    teu: i64,
    container_count: i64,
}

impl Cohort {
    /// A typical member. Its size and type do not affect its departure.
    fn to_visit(&self, now: f64) -> Visit {
        Visit {
            customer: self.customer.to_lowercase(),
            is_examined: self.is_examined,
            arrived_at: now - self.age_days - 0.5,
            pickup: self.pickup_at.map(|due_at| Pickup { booked_at: now, due_at: to_epoch_days(due_at) }),
            ..Visit::new(Uuid::nil(), 20, ContainerType::Dry)
        }
    }
}

#[utoipa::path(get, path = "/yards/{id}/insights", responses((status = OK, body = YardInsights)))]
async fn get_yard_insights(
    State(state): State<AppState>,
    operator: YardOperator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<YardInsights>> {
    let (now, today, pool) = (state.now(), state.today(), &state.pool);
    let counts = fetch_yard(&mut *pool.acquire().await?, operator.org_id, id, today).await?.counts;
    let learning = fetch_learning(&mut *pool.acquire().await?, id).await?;
    let period = TimeDelta::days(PERIOD_DAYS.into());
    // Each statement reads the period's visits, so they run side by side.
    let (totals, groups, occupancy, cohorts) = tokio::try_join!(
        sqlx::query_file!("src/features/yard_insights/totals.sql", id, now, now - period, now - period * 2)
            .fetch_one(pool),
        sqlx::query_file_as!(
            InsightGroup,
            "src/features/yard_insights/groups.sql",
            id,
            now,
            now - period,
            MAX_GROUP_COUNT
        )
        .fetch_all(pool),
        sqlx::query_file_as!(
            DailyTeu,
            "src/features/yard_insights/occupancy.sql",
            id,
            now,
            PERIOD_DAYS,
            today
        )
        .fetch_all(pool),
        sqlx::query_file_as!(Cohort, "src/features/yard_insights/cohorts.sql", id, now).fetch_all(pool),
    )?;

    // A yard younger than the period has had fewer days for its arrivals.
    let arrival_day_count =
        totals.first_arrival_at.map_or(1, |first| (now - first).num_days() + 1).clamp(1, PERIOD_DAYS.into());
    let now = to_epoch_days(now);
    let stock: Vec<(f64, Visit)> =
        cohorts.iter().map(|cohort| (cohort.teu as f64, cohort.to_visit(now))).collect();
    let forecast = learning.model.forecast_teu(
        &stock,
        totals.arrived_teu as f64 / arrival_day_count as f64,
        now,
        FORECAST_DAYS,
    );
    let ageing = AGEING_BOUNDS.iter().enumerate().map(|(index, &min_days)| {
        let max_days = AGEING_BOUNDS.get(index + 1).copied();
        let band = f64::from(min_days)..max_days.map_or(f64::INFINITY, f64::from);
        let container_count = cohorts
            .iter()
            .filter(|cohort| band.contains(&cohort.age_days))
            .map(|cohort| cohort.container_count)
            .sum();
        AgeingBand { min_days, max_days, container_count }
    });
    Ok(Json(YardInsights {
        teu: counts.teu,
        capacity_teu: counts.capacity_teu,
        dwell_days: totals.dwell_days,
        previous_dwell_days: totals.previous_dwell_days,
        occupancy,
        forecast: (1..)
            .zip(forecast)
            .map(|(days, teu)| DailyTeu { date: today + Days::new(days), teu: teu.round() as i64 })
            .collect(),
        groups,
        ageing: ageing.collect(),
        retrieval_count: totals.retrieval_count,
        rehandle_count: totals.rehandle_count,
        replay: Some(learning.replay).filter(Replay::has_enough_retrievals),
        is_min_rehandles_offered: learning.replay.shows_gain(),
    }))
}
