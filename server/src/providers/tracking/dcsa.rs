//! A DCSA Track & Trace 2.2 client.

use std::collections::HashSet;
use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use chrono::{DateTime, Utc};
use reqwest::header::{ACCEPT, HeaderMap, RETRY_AFTER};
use reqwest::{Method, Response, StatusCode};
use url::Url;

use super::oauth::TokenCache;
use super::{DcsaConnection, Feed, FeedError, FeedRequest, TrackingSource};
use crate::domain::carrier::dcsa::parse_dcsa_reply;
use crate::domain::carrier::interchange::MAX_MESSAGE_BYTES;
use crate::providers::outbound::{OutboundClient, read_limited_body};

pub const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_PAGE_COUNT: usize = 20;
const DEFAULT_RETRY_DELAY: Duration = Duration::from_secs(60);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(24 * 60 * 60);

pub struct DcsaClient {
    outbound: OutboundClient,
    tokens: TokenCache,
    timeout: Duration,
}

impl DcsaClient {
    pub fn new(outbound: OutboundClient, timeout: Duration) -> Self {
        Self { tokens: TokenCache::new(outbound.clone(), timeout), outbound, timeout }
    }

    async fn send_request(
        &self,
        request: &FeedRequest<'_>,
        connection: &DcsaConnection,
        url: &Url,
    ) -> Result<Response, FeedError> {
        request.quota.take_request().await?;
        let mut builder = self.outbound.build_request(Method::GET, url).context("eventsUrl is refused")?;
        builder = builder.timeout(self.timeout).header(ACCEPT, "application/json");
        for (name, value) in &connection.headers {
            builder = builder.header(name, value);
        }
        if let Some(oauth) = &connection.oauth {
            builder = builder
                .bearer_auth(self.tokens.get_token(oauth, &connection.client_secret, request.now).await?);
        }
        // The error is shown to admins and logged, and the URL may hold a key.
        Ok(builder.send().await.map_err(reqwest::Error::without_url).context("events request failed")?)
    }

    async fn fetch_page(
        &self,
        request: &FeedRequest<'_>,
        connection: &DcsaConnection,
        url: &Url,
    ) -> Result<Response, FeedError> {
        let mut response = self.send_request(request, connection, url).await?;
        if let (StatusCode::UNAUTHORIZED, Some(oauth)) = (response.status(), &connection.oauth) {
            self.tokens.discard_token(oauth, &connection.client_secret);
            response = self.send_request(request, connection, url).await?;
        }
        match (response.status(), read_retry_delay(response.headers(), request.now)) {
            (status, _) if status.is_success() => Ok(response),
            (StatusCode::NOT_FOUND, _) => Err(FeedError::NotFound),
            (_, Some(delay)) => Err(FeedError::Throttled(delay)),
            (StatusCode::TOO_MANY_REQUESTS, None) => Err(FeedError::Throttled(DEFAULT_RETRY_DELAY)),
            (status, _) if status.is_client_error() && status != StatusCode::UNAUTHORIZED => {
                Err(FeedError::Refused(status))
            }
            (status, _) => Err(anyhow!("the carrier answered {status}").into()),
        }
    }
}

#[async_trait]
impl TrackingSource for DcsaClient {
    async fn fetch_events(&self, request: FeedRequest<'_>) -> Result<Feed, FeedError> {
        let connection = request.connection.ok_or(FeedError::NotConnected)?;
        let filter =
            if request.is_for_container() { "equipmentReference" } else { "transportDocumentReference" };
        let mut first_url = connection.events_url.clone();
        first_url
            .query_pairs_mut()
            .extend_pairs(&connection.query_parameters)
            .append_pair(filter, request.reference);

        let (mut events, mut visited_urls, mut url) = (Vec::new(), HashSet::new(), first_url.clone());
        while visited_urls.len() < MAX_PAGE_COUNT && url.origin() == first_url.origin() {
            if !visited_urls.insert(url.clone()) {
                return Ok(Feed { events, is_complete: true });
            }
            let response = match self.fetch_page(&request, connection, &url).await {
                // Some carriers name a next page even on the last one.
                Err(FeedError::NotFound) if url != first_url => {
                    return Ok(Feed { events, is_complete: true });
                }
                result => result?,
            };
            let next_url = build_next_url(response.headers(), &first_url);
            let body = read_limited_body(response, MAX_MESSAGE_BYTES).await?;
            let page = if body.is_empty() { Vec::new() } else { parse_dcsa_reply(&body, request.now)? };
            let next_url = next_url.filter(|_| !page.is_empty());
            events.extend(page);
            let Some(next_url) = next_url else { return Ok(Feed { events, is_complete: true }) };
            url = next_url;
        }
        Ok(Feed { events, is_complete: false })
    }
}

/// The header holds a cursor, a page number, or a URL that may be in angle brackets. The filters are repeated.
fn build_next_url(headers: &HeaderMap, first_url: &Url) -> Option<Url> {
    let value =
        ["next-page", "next-page-cursor"].iter().find_map(|name| headers.get(*name)?.to_str().ok())?.trim();
    let value = value.strip_prefix('<').and_then(|link| link.split('>').next()).unwrap_or(value);
    if value.is_empty() || value == "null" {
        return None;
    }
    if !value.contains('?') && !value.contains("://") {
        let mut url = first_url.clone();
        url.query_pairs_mut().append_pair("cursor", value);
        return Some(url);
    }
    let mut url = first_url.join(value).ok()?;
    let present_names: HashSet<String> = url.query_pairs().map(|(name, _)| name.into_owned()).collect();
    url.query_pairs_mut()
        .extend_pairs(first_url.query_pairs().filter(|(name, _)| !present_names.contains(name.as_ref())));
    Some(url)
}

/// `Retry-After` is a number of seconds or an HTTP date.
fn read_retry_delay(headers: &HeaderMap, now: DateTime<Utc>) -> Option<Duration> {
    let value = headers.get(RETRY_AFTER)?.to_str().ok()?;
    let until_date = || (DateTime::parse_from_rfc2822(value).ok()?.to_utc() - now).to_std().ok();
    value.parse().ok().map(Duration::from_secs).or_else(until_date).map(|delay| delay.min(MAX_RETRY_DELAY))
}
