//! Asks a carrier about a reference, within its link's quota, and keeps the link's health.

use async_trait::async_trait;
use axum::http::StatusCode;

use super::link::{Link, LinkKind, fetch_link, find_enabled_link, record_link_failure, record_link_success};
use crate::domain::carrier::reference::TrackingReference;
use crate::domain::value::database_enum;
use crate::http::audit::AdminAction;
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::http::roles::Admin;
use crate::providers::tracking::{DcsaConnection, Feed, FeedError, FeedRequest, RequestQuota};

const DEFAULT_REQUESTS_PER_MINUTE: i32 = 10;
const DEFAULT_REQUESTS_PER_DAY: i32 = 6000;
const MAX_BACKOFF_MINUTES: i64 = 60;

database_enum!(
    /// `unavailable` means that the feed is slow, refusing or over its quota.
    FeedStatus = "feed_status" { Connected, NotFound, Unavailable, NotConnected, CarrierUnknown }
);

struct LinkQuota<'a> {
    state: &'a AppState,
    link: Option<&'a Link>,
}

#[async_trait]
impl RequestQuota for LinkQuota<'_> {
    async fn take_request(&self) -> Result<(), FeedError> {
        let Some(Link { id, settings, .. }) = self.link else { return Ok(()) };
        for (limit, default_limit, window) in [
            (settings.requests_per_minute, DEFAULT_REQUESTS_PER_MINUTE, TimeDelta::minutes(1)),
            (settings.requests_per_day, DEFAULT_REQUESTS_PER_DAY, TimeDelta::days(1)),
        ] {
            let key = format!("carrier_link:{id}:{}", window.num_seconds());
            enforce_rate_limit(self.state, &key, limit.map_or(default_limit, |limit| limit.get()), window)
                .await
                .map_err(|error| {
                    if error.status == StatusCode::TOO_MANY_REQUESTS {
                        FeedError::QuotaExhausted
                    } else {
                        FeedError::Failed(error.into())
                    }
                })?;
        }
        Ok(())
    }
}

fn build_connection(state: &AppState, link: &Link) -> Result<DcsaConnection, FeedError> {
    let secrets = link.open_secrets(state)?;
    Ok(DcsaConnection {
        events_url: link
            .settings
            .url
            .clone()
            .filter(|_| link.kind == LinkKind::Dcsa)
            .ok_or(FeedError::NotConnected)?,
        query_parameters: link.settings.query_parameters.clone(),
        oauth: link.settings.oauth.clone(),
        headers: secrets.headers,
        client_secret: secrets.client_secret,
    })
}

async fn request_feed(
    state: &AppState,
    link: Option<&Link>,
    reference: &str,
) -> ApiResult<Result<Feed, FeedError>> {
    let request = async {
        let connection = link.map(|link| build_connection(state, link)).transpose()?;
        let quota = LinkQuota { state, link };
        let request =
            FeedRequest { reference, connection: connection.as_ref(), quota: &quota, now: state.now() };
        state.providers.tracking.fetch_events(request).await
    };
    let result = request.await;
    let Some(link) = link else { return Ok(result) };
    let pause = match &result {
        Ok(_) | Err(FeedError::NotFound) => {
            record_link_success(state, link.id).await?;
            return Ok(result);
        }
        Err(FeedError::NotConnected | FeedError::QuotaExhausted) => return Ok(result),
        Err(FeedError::Refused(_)) => TimeDelta::zero(),
        Err(FeedError::Throttled(delay)) => TimeDelta::from_std(*delay).unwrap_or_default(),
        Err(FeedError::Failed(_)) => {
            TimeDelta::minutes((1 << link.failure_count.min(6)).min(MAX_BACKOFF_MINUTES))
        }
    };
    let cause = result.as_ref().err().map(ToString::to_string).unwrap_or_default();
    record_link_failure(state, link.id, &cause, pause).await?;
    Ok(result)
}

/// The reference's events, or why there are none. Call it outside any transaction.
pub async fn fetch_feed(
    state: &AppState,
    carrier_id: Option<&str>,
    reference: &str,
) -> ApiResult<Result<Feed, FeedError>> {
    let link =
        find_enabled_link(&mut *state.pool.acquire().await?, carrier_id.unwrap_or_default(), LinkKind::Dcsa)
            .await?;
    if let Some(pause) = link
        .as_ref()
        .and_then(|link| (link.paused_until? - state.now()).to_std().ok())
        .filter(|pause| !pause.is_zero())
    {
        return Ok(Err(FeedError::Throttled(pause)));
    }
    request_feed(state, link.as_ref(), reference).await
}

#[derive(Deserialize, ToSchema)]
pub struct LinkTestInput {
    reference: TrackingReference,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkTest {
    /// Whether the carrier accepted the credentials, even if it does not know the reference.
    is_working: bool,
    event_count: usize,
    /// The cause of a failure, in technical English.
    failure: Option<String>,
}

/// Asks a DCSA link about a reference now, even while the link is paused or off. No event is stored.
#[utoipa::path(post, path = "/admin/carrier-links/{id}/test", request_body = LinkTestInput, responses((status = OK, body = LinkTest)))]
pub async fn test_carrier_link(
    State(state): State<AppState>,
    _: Admin,
    action: AdminAction,
    Path(id): Path<Uuid>,
    JsonBody(input): JsonBody<LinkTestInput>,
) -> ApiResult<Json<LinkTest>> {
    let link = fetch_link(&mut *state.pool.acquire().await?, id).await?;
    action.record_separately(&state).await?;
    Ok(Json(match request_feed(&state, Some(&link), &input.reference).await? {
        Ok(feed) => LinkTest { is_working: true, event_count: feed.events.len(), failure: None },
        Err(FeedError::NotFound) => LinkTest { is_working: true, event_count: 0, failure: None },
        Err(error) => LinkTest { is_working: false, event_count: 0, failure: Some(error.to_string()) },
    }))
}
