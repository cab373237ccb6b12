//! Carrier feeds that the server polls.

pub mod dcsa;
mod oauth;

use std::collections::BTreeMap;
use std::time::Duration;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;

use crate::domain::carrier::event::CarrierEvent;
use crate::domain::container::has_container_number_format;
use crate::domain::text::ShortText;

#[derive(Clone, Copy, Debug, PartialEq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ClientAuthentication {
    /// The client id and secret go in the form body.
    Form,
    Basic,
    /// A JWT signed with RS256.
    Assertion,
}

/// OAuth 2 client credentials.
#[derive(Clone, Debug, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OAuthSettings {
    #[schema(value_type = String)]
    pub token_url: Url,
    pub client_id: ShortText,
    pub authentication: ClientAuthentication,
    pub scope: Option<ShortText>,
    /// The `x5t` of an assertion: the certificate's SHA-1 thumbprint in base64url.
    pub certificate_thumbprint: Option<ShortText>,
}

pub struct DcsaConnection {
    pub events_url: Url,
    pub headers: BTreeMap<String, String>,
    pub query_parameters: BTreeMap<String, String>,
    pub oauth: Option<OAuthSettings>,
    /// The client secret, or for an assertion the PEM private key.
    pub client_secret: String,
}

/// A link's quota, which every server shares.
#[async_trait]
pub trait RequestQuota: Send + Sync {
    async fn take_request(&self) -> Result<(), FeedError>;
}

pub struct FeedRequest<'a> {
    /// A container or bill of lading number.
    pub reference: &'a str,
    /// `None` when the carrier has no DCSA link.
    pub connection: Option<&'a DcsaConnection>,
    pub quota: &'a dyn RequestQuota,
    pub now: DateTime<Utc>,
}

impl FeedRequest<'_> {
    pub fn is_for_container(&self) -> bool {
        has_container_number_format(self.reference)
    }
}

#[derive(Debug)]
pub struct Feed {
    pub events: Vec<CarrierEvent>,
    /// False when paging stopped early, so that an estimate's absence means nothing.
    pub is_complete: bool,
}

#[derive(Debug, thiserror::Error)]
pub enum FeedError {
    #[error("the carrier has no DCSA link")]
    NotConnected,
    #[error("the carrier does not know the reference")]
    NotFound,
    #[error("the link's quota is used up")]
    QuotaExhausted,
    #[error("the carrier asked to wait {} seconds", .0.as_secs())]
    Throttled(Duration),
    /// The carrier refused this one request, so the link itself may be sound.
    #[error("the carrier answered {0}")]
    Refused(reqwest::StatusCode),
    #[error("{0:#}")]
    Failed(#[from] anyhow::Error),
}

#[async_trait]
pub trait TrackingSource: Send + Sync {
    /// The reference's whole history.
    async fn fetch_events(&self, request: FeedRequest<'_>) -> Result<Feed, FeedError>;
}
