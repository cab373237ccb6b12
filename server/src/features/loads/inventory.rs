//! A load's stock of containers. Every change to it, or to the load's bids, holds the load's row lock.

use serde_json::json;
use sqlx::types::Json as SqlJson;

use crate::domain::account::{PROVIDER_ROLES, SHIPPER_ROLES};
use crate::domain::load::{BidStatus, ContainerCount, LegPlan, LoadStatus, derive_load_status};
use crate::features::notifications::Alert;
use crate::http::prelude::*;

pub struct LockedLoad {
    pub id: Uuid,
    pub reference: String,
    pub poster_org_id: Uuid,
    pub status: LoadStatus,
    pub version: i32,
    pub legs: SqlJson<Vec<LegPlan>>,
    pub container_size: i16,
    pub container_count: i32,
    pub booked_count: i32,
    pub weight_t: f64,
    pub pickup_date: NaiveDate,
    pub target_price: i64,
    pub advance_percent: i32,
    pub broadcast: bool,
    pub contract_id: Option<Uuid>,
}

/// What happened to the load.
pub enum BidClosure {
    Booked,
    Cancelled,
    Edited,
    Expired,
}

pub async fn lock_load(tx: &mut Tx, id: Uuid) -> ApiResult<LockedLoad> {
    sqlx::query_as!(
        LockedLoad,
        r#"SELECT id, reference, poster_org_id, status, version, legs AS "legs: SqlJson<Vec<LegPlan>>", container_size,
                  container_count, booked_count, weight_t, pickup_date, target_price, advance_percent, broadcast, contract_id
           FROM loads WHERE id = $1 FOR NO KEY UPDATE"#,
        id,
    )
    .fetch_optional(&mut **tx)
    .await?
    .or_not_found("load", id)
}

impl LockedLoad {
    pub fn require_poster(self, org_id: Uuid) -> ApiResult<Self> {
        if self.poster_org_id == org_id { Ok(self) } else { Err(ApiError::not_found("load", self.id)) }
    }

    pub fn check_other_org(&self, org_id: Uuid) -> ApiResult<()> {
        if self.poster_org_id == org_id {
            return Err(ApiError::conflict(
                "own_load",
                format!("load {} was posted by org {org_id}", self.id),
            ));
        }
        Ok(())
    }

    pub fn check_listed(&self, today: NaiveDate) -> ApiResult<()> {
        if self.status.is_listed(self.pickup_date, today) {
            return Ok(());
        }
        let detail =
            format!("load {} has status {:?} and pickupDate {}", self.id, self.status, self.pickup_date);
        Err(ApiError::conflict("load_not_listed", detail))
    }

    pub fn check_version(&self, expected_version: i32) -> ApiResult<()> {
        if self.version == expected_version {
            return Ok(());
        }
        Err(ApiError::conflict(
            "load_changed",
            format!("expectedVersion is {expected_version}, version is {}", self.version),
        ))
    }

    /// The number of containers that a bid or booking covers: by default, all that remain.
    pub fn resolve_container_count(&self, requested: Option<ContainerCount>) -> ApiResult<i32> {
        let remaining_count = self.container_count - self.booked_count;
        let count = requested.map_or(remaining_count, ContainerCount::get);
        if count > remaining_count {
            let detail = format!("containerCount {count} exceeds the {remaining_count} that remain");
            return Err(ApiError::conflict("not_enough_containers", detail).with_field("containerCount"));
        }
        Ok(count)
    }

    /// Takes `count` containers off the market, and cuts down or rejects the other bids.
    pub async fn reserve_containers(&self, tx: &mut Tx, count: i32) -> ApiResult<()> {
        self.set_booked_count(tx, self.booked_count + count).await?;
        let remaining_count = self.container_count - self.booked_count - count;
        if remaining_count == 0 {
            return self.close_bids(tx, BidClosure::Booked).await;
        }
        sqlx::query!(
            "UPDATE bids SET container_count = $2 WHERE load_id = $1 AND status = 'active' AND container_count > $2",
            self.id,
            remaining_count,
        )
        .execute(&mut **tx)
        .await?;
        self.publish_to_bidders(tx).await
    }

    /// Tells the orgs with an active bid to refresh the load.
    pub async fn publish_to_bidders(&self, tx: &mut Tx) -> ApiResult<()> {
        let org_ids = sqlx::query_scalar!(
            "SELECT bidder_org_id FROM bids WHERE load_id = $1 AND status = 'active'",
            self.id
        )
        .fetch_all(&mut **tx)
        .await?;
        for org_id in org_ids {
            tx.publish(&[org_id], "bid.status", json!({ "loadId": self.id }));
        }
        Ok(())
    }

    /// Takes back the container of a cancelled trip. Returns whether it is on offer again.
    pub async fn release_container(&self, tx: &mut Tx) -> ApiResult<bool> {
        let status = self.set_booked_count(tx, self.booked_count - 1).await?;
        let is_listed = status.is_listed(self.pickup_date, tx.today());
        if is_listed
            && sqlx::query_scalar!("SELECT is_hidden FROM orgs WHERE id = $1", self.poster_org_id)
                .fetch_one(&mut **tx)
                .await?
        {
            lock_load(tx, self.id).await?.cancel_remainder(tx).await?;
            return Ok(false);
        }
        Ok(is_listed)
    }

    /// Books the container of a reinstated trip again.
    pub async fn retake_container(&self, tx: &mut Tx) -> ApiResult<()> {
        if self.booked_count == self.container_count {
            return Err(ApiError::conflict(
                "container_rebooked",
                format!("every container of load {} is booked", self.id),
            ));
        }
        self.reserve_containers(tx, 1).await?;
        if self.status == LoadStatus::Cancelled && self.contract_id.is_none() {
            lock_load(tx, self.id).await?.cancel_remainder(tx).await?;
        }
        Ok(())
    }

    /// Takes the unbooked containers off the market.
    pub async fn cancel_remainder(&self, tx: &mut Tx) -> ApiResult<()> {
        let (status, container_count) = match self.booked_count {
            0 => (LoadStatus::Cancelled, self.container_count),
            booked_count => (LoadStatus::Booked, booked_count),
        };
        sqlx::query!(
            "UPDATE loads SET status = $2, container_count = $3 WHERE id = $1",
            self.id,
            status as _,
            container_count
        )
        .execute(&mut **tx)
        .await?;
        tx.publish(&[self.poster_org_id], "load.status", json!({ "loadId": self.id, "status": status }));
        self.close_bids(tx, BidClosure::Cancelled).await
    }

    async fn set_booked_count(&self, tx: &mut Tx, booked_count: i32) -> ApiResult<LoadStatus> {
        let status = match (self.contract_id, booked_count) {
            (None, _) => {
                derive_load_status(self.container_count, booked_count, self.pickup_date < tx.today())
            }
            (Some(_), 0) => LoadStatus::Cancelled,
            (Some(_), _) => LoadStatus::Booked,
        };
        sqlx::query!(
            "UPDATE loads SET booked_count = $2, status = $3 WHERE id = $1",
            self.id,
            booked_count,
            status as _
        )
        .execute(&mut **tx)
        .await?;
        tx.publish(&[self.poster_org_id], "load.status", json!({ "loadId": self.id, "status": status }));
        Ok(status)
    }

    /// Ends the active bids and tells the bidders why.
    pub async fn close_bids(&self, tx: &mut Tx, closure: BidClosure) -> ApiResult<()> {
        let params = json!({ "reference": self.reference });
        let (status, alert) = match closure {
            BidClosure::Booked => (BidStatus::Rejected, Alert::new("bid_rejected", "load", self.id, params)),
            BidClosure::Cancelled => {
                (BidStatus::Rejected, Alert::new("load_cancelled", "load", self.id, params))
            }
            BidClosure::Edited => (BidStatus::Withdrawn, Alert::new("load_edited", "load", self.id, params)),
            BidClosure::Expired => (BidStatus::Expired, Alert::new("bid_expired", "load", self.id, params)),
        };
        let bidder_org_ids = sqlx::query_scalar!(
            "UPDATE bids SET status = $2 WHERE load_id = $1 AND status = 'active' RETURNING bidder_org_id",
            self.id,
            status as _,
        )
        .fetch_all(&mut **tx)
        .await?;
        for org_id in bidder_org_ids {
            alert.send_to_org(tx, org_id, PROVIDER_ROLES).await?;
            tx.publish(&[org_id], "bid.status", json!({ "loadId": self.id }));
        }
        Ok(())
    }
}

/// Delists the loads whose pickup date has passed.
pub async fn expire_loads(state: AppState) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM loads WHERE status IN ('open', 'matched') AND pickup_date < $1",
        state.today()
    )
    .fetch_all(&state.pool)
    .await?;
    for id in ids {
        let mut tx = state.begin().await?;
        let load = lock_load(&mut tx, id).await?;
        if !matches!(load.status, LoadStatus::Open | LoadStatus::Matched) || load.pickup_date >= tx.today() {
            continue;
        }
        load.set_booked_count(&mut tx, load.booked_count).await?;
        load.close_bids(&mut tx, BidClosure::Expired).await?;
        let alert = Alert::new("load_expired", "load", id, json!({ "reference": load.reference }));
        alert.send_to_org(&mut tx, load.poster_org_id, SHIPPER_ROLES).await?;
        tx.commit().await?;
    }
    Ok(())
}
