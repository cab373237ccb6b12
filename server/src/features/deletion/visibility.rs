use serde_json::json;

use crate::features::loads::lock_load;
use crate::http::prelude::*;

/// Hides an org that is suspended or has no member left, and withdraws its offers; or shows it again.
/// Every member and API key then has its access reloaded.
pub async fn update_org_visibility(tx: &mut Tx, org_id: Uuid) -> ApiResult<()> {
    let org = sqlx::query!(
        r#"UPDATE orgs SET is_hidden = suspension_reason IS NOT NULL
               OR NOT EXISTS(SELECT FROM users WHERE org_id = $1 AND deletion_requested_at IS NULL)
           WHERE id = $1
           RETURNING is_hidden, ARRAY(SELECT id FROM users WHERE org_id = $1 UNION SELECT id FROM api_keys WHERE org_id = $1) AS "user_ids!""#,
        org_id,
    )
    .fetch_one(&mut **tx).await?;
    tx.publish(&org.user_ids, "account.changed", Empty {});
    org.user_ids.into_iter().for_each(|user_id| tx.invalidate_access(user_id));
    if org.is_hidden {
        withdraw_offers(tx, org_id).await?;
    }
    Ok(())
}

async fn withdraw_offers(tx: &mut Tx, org_id: Uuid) -> ApiResult<()> {
    let load_ids = sqlx::query_scalar!(
        "SELECT id FROM loads WHERE poster_org_id = $1 AND status IN ('open', 'matched') ORDER BY id FOR NO KEY UPDATE",
        org_id,
    )
    .fetch_all(&mut **tx).await?;
    for load_id in load_ids {
        lock_load(tx, load_id).await?.cancel_remainder(tx).await?;
    }
    let bids = sqlx::query!(
        "WITH posts AS (UPDATE fleet_posts SET status = 'withdrawn' WHERE org_id = $1 AND status = 'available'),
              ended AS (
                  UPDATE contracts SET status = 'ended'
                  WHERE (shipper_org_id = $1 OR provider_org_id = $1) AND status IN ('proposed', 'active')
              ),
              invited AS (DELETE FROM invitations WHERE org_id = $1)
         UPDATE bids SET status = 'withdrawn' FROM loads
         WHERE loads.id = load_id AND bidder_org_id = $1 AND bids.status = 'active' RETURNING load_id, poster_org_id",
        org_id,
    )
    .fetch_all(&mut **tx).await?;
    for bid in bids {
        tx.publish(&[bid.poster_org_id], "bid.status", json!({ "loadId": bid.load_id }));
    }
    Ok(())
}
