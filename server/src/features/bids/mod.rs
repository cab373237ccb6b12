//! Offers on broadcast loads. Replacing a bid makes a new one, so a bid's terms never rise unseen.

mod placing;
mod view;

use serde_json::json;
use utoipa_axum::routes;

pub use self::placing::{check_offer, withdraw_active_bid};
pub use self::view::{Bid, fetch_bid};
use crate::http::prelude::*;
use crate::jobs::scheduler::EVERY_MINUTE;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "bids",
        [
            routes!(view::list_load_bids, placing::place_bid),
            routes!(view::list_placed_bids),
            routes!(placing::withdraw_bid),
        ],
    );
    registry.add_sweep("expire_bids", EVERY_MINUTE, expire_bids);
}

async fn expire_bids(state: AppState) -> ApiResult<()> {
    let mut tx = state.begin().await?;
    let expired = sqlx::query!(
        "UPDATE bids SET status = 'expired' FROM loads
         WHERE loads.id = bids.load_id
           AND bids.id IN (SELECT id FROM bids WHERE status = 'active' AND valid_until <= $1 FOR NO KEY UPDATE SKIP LOCKED)
         RETURNING load_id, bidder_org_id, poster_org_id",
        tx.now,
    )
    .fetch_all(&mut *tx)
    .await?;
    for bid in expired {
        tx.publish(&[bid.bidder_org_id, bid.poster_org_id], "bid.status", json!({ "loadId": bid.load_id }));
    }
    Ok(tx.commit().await?)
}
