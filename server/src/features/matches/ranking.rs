//! The exact top ten without scoring every candidate. A high score needs a near city and a high rating, and both
//! are in an index. So each pass asks for all candidates above a score, and the first pass that finds ten has the
//! answer. The score itself is the SQL function `compute_match_score`.

use crate::domain::calendar::to_india_date;
use crate::domain::lane::{FleetPostStatus, Neighbourhood};
use crate::domain::load::TransportMode;
use crate::features::fleet_posts::{FleetPost, fetch_fleet_posts};
use crate::features::loads::{Load, LoadSummary, fetch_load_summaries};
use crate::http::prelude::*;

const MATCH_COUNT: usize = 10;
/// Each pass's least score, and the distance beyond which a perfect price and rating fall short of it.
const PASSES: [(f64, i32); 9] = [
    (0.9995, 1),
    (0.9985, 3),
    (0.995, 9),
    (0.985, 26),
    (0.955, 76),
    (0.91, 151),
    (0.82, 301),
    (0.71, 484),
    (0.0, i32::MAX),
];
/// A match further away is listed, but is not worth an alert.
const NEARBY_KM: i32 = 250;

/// A score from 0 to 1, and its reasons.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchRank {
    /// The matched fleet post or load.
    pub id: Uuid,
    pub score: f64,
    /// The target price over `amount`, at most 1.
    price_fit: f64,
    proximity: f64,
    /// The matched org's stars; 3 if it has no reviews.
    rating: f64,
    /// From the trailer to the pickup.
    pub distance_km: i32,
    /// The fleet's active bid, else its asking rate for the distance, else the target price.
    amount: i64,
    has_bid: bool,
    is_preferred_lane: bool,
}

impl MatchRank {
    pub fn is_nearby(&self) -> bool {
        self.distance_km <= NEARBY_KM
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FleetMatch {
    #[serde(flatten)]
    pub rank: MatchRank,
    pub fleet: FleetPost,
    is_invited: bool,
}

#[derive(Serialize, ToSchema)]
pub struct LoadMatch {
    #[serde(flatten)]
    pub rank: MatchRank,
    pub load: LoadSummary,
}

fn list_ids(ranks: &[MatchRank]) -> Vec<Uuid> {
    ranks.iter().map(|rank| rank.id).collect()
}

/// Empty for a load that is not listed, or that does not start by road.
pub async fn rank_fleet_posts(
    connection: &mut PgConnection,
    load: &Load,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<FleetMatch>> {
    let summary = &load.summary;
    if !summary.status.is_listed(summary.pickup_date, to_india_date(now))
        || load.legs[0].mode != TransportMode::Road
    {
        return Ok(Vec::new());
    }
    let neighbourhood = Neighbourhood::from_city(summary.origin);
    let mut ranks = Vec::new();
    for (min_score, radius_km) in PASSES {
        let (city_ids, distances_km) = neighbourhood.select_within(radius_km);
        ranks = sqlx::query_file_as!(
            MatchRank,
            "src/features/matches/rank_fleet_posts.sql",
            summary.id,
            city_ids,
            distances_km,
            min_score,
            now
        )
        .fetch_all(&mut *connection)
        .await?;
        if ranks.len() == MATCH_COUNT {
            break;
        }
    }
    let invited_org_ids =
        sqlx::query_scalar!("SELECT org_id FROM bid_invitations WHERE load_id = $1", summary.id)
            .fetch_all(&mut *connection)
            .await?;
    let posts = fetch_fleet_posts(connection, &list_ids(&ranks)).await?;
    let matches = ranks.into_iter().zip(posts).map(|(rank, fleet)| FleetMatch {
        is_invited: invited_org_ids.contains(&fleet.org_id),
        rank,
        fleet,
    });
    Ok(matches.collect())
}

/// Empty for a post that is not available.
pub async fn rank_loads(
    connection: &mut PgConnection,
    post: &FleetPost,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<LoadMatch>> {
    if post.status != FleetPostStatus::Available {
        return Ok(Vec::new());
    }
    let neighbourhood = Neighbourhood::from_city(post.city);
    let mut ranks = Vec::new();
    for (min_score, radius_km) in PASSES {
        let (city_ids, distances_km) = neighbourhood.select_within(radius_km);
        ranks = sqlx::query_file_as!(
            MatchRank,
            "src/features/matches/rank_loads.sql",
            post.id,
            city_ids,
            distances_km,
            min_score,
            now,
            to_india_date(now)
        )
        .fetch_all(&mut *connection)
        .await?;
        if ranks.len() == MATCH_COUNT {
            break;
        }
    }
    let loads = fetch_load_summaries(connection, &list_ids(&ranks)).await?;
    Ok(ranks.into_iter().zip(loads).map(|(rank, load)| LoadMatch { rank, load }).collect())
}
