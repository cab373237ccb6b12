//! Asks the carriers about the containers that someone is watching or looking at.

use std::collections::HashMap;
use std::time::{Duration, Instant};

use tokio::task::JoinSet;

use super::ingestion::{EstimatePolicy, store_events};
use crate::domain::carrier::catalogue::{find_carrier, suggest_carrier};
use crate::domain::container::has_container_number_format;
use crate::features::carrier_links::{FeedStatus, fetch_feed};
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::providers::tracking::{Feed, FeedError};

const WATCH_INTERVAL: TimeDelta = TimeDelta::hours(1);
const LOOKUP_INTERVAL: TimeDelta = TimeDelta::minutes(10);
const RETRY_INTERVAL: TimeDelta = TimeDelta::seconds(50);
/// A container that has shown no sign of life for this long is no longer polled.
const MAX_IDLE_TIME: TimeDelta = TimeDelta::days(120);
const LOOKUP_TIMEOUT: Duration = Duration::from_secs(4);
/// Keeps one user from spending a link's quota.
const LOOKUPS_PER_HOUR: i32 = 60;
/// A slow carrier's turn ends in time for the next sweep to start on schedule.
const CARRIER_TIME_LIMIT: Duration = Duration::from_secs(40);

#[derive(Clone)]
pub struct PollTarget {
    pub reference: String,
    pub carrier_id: Option<String>,
}

impl PollTarget {
    /// The carrier is the named one, or else the one that the reference suggests.
    pub fn new(reference: &str, carrier_name: Option<&str>) -> Self {
        let carrier = carrier_name.and_then(find_carrier).or_else(|| suggest_carrier(reference));
        Self { reference: reference.to_owned(), carrier_id: carrier.map(|carrier| carrier.id.clone()) }
    }

    fn get_carrier_key(&self) -> &str {
        self.carrier_id.as_deref().unwrap_or_default()
    }

    /// Returns whether this caller is the one to poll. Until it has an answer, the feed reads as unavailable.
    async fn claim(&self, state: &AppState, interval: TimeDelta) -> sqlx::Result<bool> {
        let claim = sqlx::query!(
            "INSERT INTO feed_polls AS poll (reference, carrier_id, status, attempted_at) VALUES ($1, $2, 'unavailable', $3)
             ON CONFLICT (reference, carrier_id) DO UPDATE SET status = 'unavailable', attempted_at = $3
             WHERE poll.attempted_at <= CASE WHEN poll.status = 'unavailable' THEN $5::timestamptz ELSE $4::timestamptz END",
            self.reference,
            self.get_carrier_key(),
            state.now(),
            state.now() - interval,
            state.now() - RETRY_INTERVAL,
        )
        .execute(&state.pool)
        .await?;
        Ok(claim.rows_affected() == 1)
    }

    /// Returns whether the carrier can be asked about another reference now.
    async fn poll(&self, state: &AppState) -> ApiResult<bool> {
        let status = match fetch_feed(state, self.carrier_id.as_deref(), &self.reference).await? {
            Ok(feed) if feed.events.is_empty() => FeedStatus::NotFound,
            Ok(feed) => {
                self.store_feed(state, feed).await?;
                FeedStatus::Connected
            }
            Err(FeedError::NotFound) => FeedStatus::NotFound,
            Err(FeedError::NotConnected) if self.carrier_id.is_none() => FeedStatus::CarrierUnknown,
            Err(FeedError::NotConnected) => FeedStatus::NotConnected,
            Err(FeedError::Refused(_)) => return Ok(true),
            Err(FeedError::QuotaExhausted | FeedError::Throttled(_) | FeedError::Failed(_)) => {
                return Ok(false);
            }
        };
        sqlx::query!(
            "UPDATE feed_polls SET status = $3 WHERE reference = $1 AND carrier_id = $2",
            self.reference,
            self.get_carrier_key(),
            status as _,
        )
        .execute(&state.pool)
        .await?;
        Ok(true)
    }

    async fn store_feed(&self, state: &AppState, Feed { mut events, is_complete }: Feed) -> ApiResult<()> {
        if has_container_number_format(&self.reference) {
            events.retain_mut(|event| {
                *event.container_no.get_or_insert_with(|| self.reference.clone()) == self.reference
            });
        } else {
            events.iter_mut().for_each(|event| event.bill_of_lading = Some(self.reference.clone()));
        }
        let policy = if is_complete { EstimatePolicy::Replace } else { EstimatePolicy::Merge };
        store_events(state, self.carrier_id.as_deref(), events, policy).await
    }

    /// Polls for a user who is waiting, unless the last answer is recent. A slow poll carries on in the background.
    pub async fn refresh(&self, state: &AppState, user_id: Uuid) -> ApiResult<FeedStatus> {
        if self.claim(state, LOOKUP_INTERVAL).await?
            && enforce_rate_limit(
                state,
                &format!("track_lookup:{user_id}"),
                LOOKUPS_PER_HOUR,
                TimeDelta::hours(1),
            )
            .await
            .is_ok()
        {
            let (target, state) = (self.clone(), state.clone());
            let poll = tokio::spawn(async move { target.poll(&state).await });
            if let Ok(result) = tokio::time::timeout(LOOKUP_TIMEOUT, poll).await {
                result.map_err(anyhow::Error::from)??;
            }
        }
        // A line that only pushes EDI is connected, though it cannot be asked.
        let status = sqlx::query_scalar!(
            r#"SELECT CASE WHEN status = 'not_connected' AND EXISTS(SELECT FROM carrier_links WHERE carrier_id = $2 AND is_enabled)
                      THEN 'connected' ELSE status END AS "status!"
               FROM feed_polls WHERE reference = $1 AND carrier_id = $2"#,
            self.reference,
            self.get_carrier_key(),
        )
        .fetch_optional(&state.pool)
        .await?;
        Ok(status.unwrap_or(FeedStatus::Unavailable))
    }
}

/// Polls the carriers side by side, and each one's containers in turn, longest unpolled first.
pub async fn poll_watched_containers(state: AppState) -> ApiResult<()> {
    sqlx::query!("DELETE FROM feed_polls WHERE attempted_at < $1", state.now() - TimeDelta::days(7))
        .execute(&state.pool)
        .await?;
    let watched = sqlx::query_file!(
        "src/features/shipments/watched.sql",
        state.now() - MAX_IDLE_TIME,
        state.now() - WATCH_INTERVAL,
        state.today()
    )
    .fetch_all(&state.pool)
    .await?;
    let mut targets_by_carrier: HashMap<Option<String>, Vec<PollTarget>> = HashMap::new();
    for row in watched {
        let target = PollTarget::new(&row.container_no, row.carrier.as_deref());
        targets_by_carrier.entry(target.carrier_id.clone()).or_default().push(target);
    }
    let polls: JoinSet<_> =
        targets_by_carrier.into_values().map(|targets| poll_carrier(state.clone(), targets)).collect();
    polls.join_all().await.into_iter().collect()
}

async fn poll_carrier(state: AppState, targets: Vec<PollTarget>) -> ApiResult<()> {
    let started_at = Instant::now();
    for target in targets {
        let is_stopped = target.claim(&state, WATCH_INTERVAL).await? && !target.poll(&state).await?;
        if is_stopped || started_at.elapsed() > CARRIER_TIME_LIMIT {
            break;
        }
    }
    Ok(())
}
