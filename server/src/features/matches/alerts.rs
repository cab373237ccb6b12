//! Tells the other side about a new load or fleet post.

use std::collections::HashSet;

use serde_json::json;

use super::empty_runs::find_reuse_options;
use super::ranking::{rank_fleet_posts, rank_loads};
use super::saved_lanes::list_lane_watchers;
use crate::domain::account::{PROVIDER_ROLES, SHIPPER_ROLES};
use crate::features::fleet_posts::fetch_fleet_post;
use crate::features::loads::{Load, fetch_load};
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::jobs::Job;

#[derive(Serialize, Deserialize)]
pub struct AnnounceLoad {
    pub load_id: Uuid,
    pub org_id: Uuid,
}

impl Job for AnnounceLoad {
    const KIND: &'static str = "announce_load";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut tx = state.begin().await?;
        let load = fetch_load(&mut tx, self.load_id, self.org_id).await?;
        if load.summary.status.is_listed(load.summary.pickup_date, tx.today()) {
            alert_carriers(&mut tx, &load).await?;
            alert_reuse_partners(&mut tx, &load).await?;
        }
        Ok(tx.commit().await?)
    }
}

/// An org that is told of a match is not told again for a saved lane.
async fn alert_carriers(tx: &mut Tx, load: &Load) -> sqlx::Result<()> {
    let summary = &load.summary;
    let params = json!({
        "origin": summary.origin.name,
        "originHi": summary.origin.name_hi,
        "destination": summary.destination.name,
        "destinationHi": summary.destination.name_hi,
        "amount": summary.target_price,
    });
    let mut skipped_org_ids = HashSet::from([summary.poster_org_id]);
    if summary.broadcast {
        let (alert, now) = (Alert::new("load_matched", "load", summary.id, params.clone()), tx.now);
        for item in rank_fleet_posts(tx, load, now).await? {
            if item.rank.is_nearby() && skipped_org_ids.insert(item.fleet.org_id) {
                alert.send_to_org(tx, item.fleet.org_id, PROVIDER_ROLES).await?;
            }
        }
    }
    let user_ids = list_lane_watchers(tx, summary, &Vec::from_iter(skipped_org_ids)).await?;
    Alert::new("saved_lane_load", "load", summary.id, params).send_to_users(tx, &user_ids).await
}

async fn alert_reuse_partners(tx: &mut Tx, load: &Load) -> sqlx::Result<()> {
    for option in find_reuse_options(tx, load).await? {
        let params = json!({ "reference": option.reference, "distance": option.saved_km });
        Alert::new("container_reuse", "load", option.load_id, params)
            .send_to_org(tx, option.org.id, SHIPPER_ROLES)
            .await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct AnnounceFleetPost {
    pub post_id: Uuid,
    pub org_id: Uuid,
}

impl Job for AnnounceFleetPost {
    const KIND: &'static str = "announce_fleet_post";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut tx = state.begin().await?;
        let post = fetch_fleet_post(&mut tx, self.post_id, self.org_id).await?;
        let mut alerted_org_ids = HashSet::new();
        for item in rank_loads(&mut tx, &post, state.now()).await? {
            if item.rank.is_nearby() && alerted_org_ids.insert(item.load.poster_org_id) {
                let params = json!({ "reference": item.load.reference, "orgName": post.org.name, "distance": item.rank.distance_km });
                let alert = Alert::new("fleet_matched", "load_matches", item.load.id, params);
                alert.send_to_org(&mut tx, item.load.poster_org_id, SHIPPER_ROLES).await?;
            }
        }
        Ok(tx.commit().await?)
    }
}
