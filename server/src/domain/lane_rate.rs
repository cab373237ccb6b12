//! The usual price of a lane, estimated from past bookings.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::city::City;
use super::lane::{Lane, compute_city_km};

pub const HISTORY_PERIOD: TimeDelta = TimeDelta::days(180);
/// How far a booking's ends may be from the lane's for `RateBasis::NearbyLanes`.
pub const NEARBY_KM: i32 = 75;
/// How far a booking's origin may be from the lane's for `RateBasis::Region`.
pub const REGION_KM: i32 = 300;
const DISTANCE_TOLERANCE: f64 = 0.3;
const HALF_LIFE_DAYS: f64 = 30.0;
const MIN_SAMPLE_COUNT: usize = 5;
const MIN_ORG_COUNT: usize = 3;
/// Price grows more slowly than distance, because part of a trip's cost is fixed.
const DISTANCE_EXPONENT: f64 = 0.8;
/// ₹500.
const ROUNDING_PAISE: f64 = 50_000.0;

#[derive(Clone)]
pub struct RateSample {
    pub origin: City,
    pub destination: City,
    pub distance_km: i32,
    pub price: i64,
    pub shipper_org_id: Uuid,
    pub provider_org_id: Uuid,
    pub booked_at: DateTime<Utc>,
}

/// Which bookings a range comes from, closest first.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RateBasis {
    Lane,
    NearbyLanes,
    Region,
    Distance,
}

pub const RATE_BASES: [RateBasis; 4] =
    [RateBasis::Lane, RateBasis::NearbyLanes, RateBasis::Region, RateBasis::Distance];

/// Per container. `low` and `high` are the weighted 20th and 80th percentiles.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RateRange {
    pub low: i64,
    pub median: i64,
    pub high: i64,
    pub trip_count: usize,
    pub basis: RateBasis,
}

/// The least and greatest distance of a booking that is comparable with a lane of `distance_km`.
pub fn compute_distance_bounds(distance_km: i32) -> (i32, i32) {
    let tolerance = (f64::from(distance_km) * DISTANCE_TOLERANCE).round() as i32;
    (distance_km - tolerance, distance_km + tolerance)
}

impl RateBasis {
    fn admits_sample(self, lane: Lane, sample: &RateSample) -> bool {
        match self {
            Self::Lane => (sample.origin.id, sample.destination.id) == (lane.origin.id, lane.destination.id),
            Self::NearbyLanes => {
                compute_city_km(lane.origin, sample.origin) <= NEARBY_KM
                    && compute_city_km(lane.destination, sample.destination) <= NEARBY_KM
            }
            Self::Region => compute_city_km(lane.origin, sample.origin) <= REGION_KM,
            Self::Distance => true,
        }
    }
}

/// The range from the closest basis with enough bookings and enough orgs on each side, if there is one.
/// `samples` are of one container size and type.
pub fn estimate_rate(lane: Lane, samples: &[RateSample], now: DateTime<Utc>) -> Option<RateRange> {
    let distance_km = compute_city_km(lane.origin, lane.destination);
    let (min_km, max_km) = compute_distance_bounds(distance_km);
    let is_comparable = |sample: &&RateSample| {
        (min_km..=max_km).contains(&sample.distance_km) && now - sample.booked_at <= HISTORY_PERIOD
    };
    RATE_BASES.into_iter().find_map(|basis| {
        let selected: Vec<_> =
            samples.iter().filter(is_comparable).filter(|sample| basis.admits_sample(lane, sample)).collect();
        if !is_anonymous(&selected) {
            return None;
        }
        let prices = weigh_prices(&selected, distance_km, now);
        let [low, median, high] = [0.2, 0.5, 0.8].map(|share| compute_percentile(&prices, share));
        Some(RateRange { low, median, high, trip_count: selected.len(), basis })
    })
}

fn is_anonymous(samples: &[&RateSample]) -> bool {
    let count_orgs =
        |get_id: fn(&&RateSample) -> Uuid| samples.iter().map(get_id).collect::<HashSet<_>>().len();
    samples.len() >= MIN_SAMPLE_COUNT
        && count_orgs(|sample| sample.shipper_org_id) >= MIN_ORG_COUNT
        && count_orgs(|sample| sample.provider_org_id) >= MIN_ORG_COUNT
}

/// Each price scaled to `distance_km` with its weight, lowest first. The bookings of one pair of orgs share
/// one vote, so that repeated bookings between them cannot set the range.
fn weigh_prices(samples: &[&RateSample], distance_km: i32, now: DateTime<Utc>) -> Vec<(f64, f64)> {
    let mut pair_counts = HashMap::new();
    for sample in samples {
        *pair_counts.entry((sample.shipper_org_id, sample.provider_org_id)).or_insert(0.0) += 1.0;
    }
    let weigh_price = |sample: &&RateSample| {
        let scale =
            (f64::from(distance_km.max(1)) / f64::from(sample.distance_km.max(1))).powf(DISTANCE_EXPONENT);
        let recency = 0.5_f64.powf((now - sample.booked_at).num_days() as f64 / HALF_LIFE_DAYS);
        (sample.price as f64 * scale, recency / pair_counts[&(sample.shipper_org_id, sample.provider_org_id)])
    };
    let mut prices: Vec<_> = samples.iter().map(weigh_price).collect();
    prices.sort_by(|first, second| first.0.total_cmp(&second.0));
    prices
}

fn compute_percentile(prices: &[(f64, f64)], share: f64) -> i64 {
    let mut remaining_weight = share * prices.iter().map(|(_, weight)| weight).sum::<f64>();
    let reached = prices.iter().find(|(_, weight)| {
        remaining_weight -= weight;
        remaining_weight <= 0.0
    });
    let (price, _) = reached.expect("share is below 1");
    ((price / ROUNDING_PAISE).round().max(1.0) * ROUNDING_PAISE) as i64
}
