use std::hash::{BuildHasher, RandomState};
use std::time::Duration;

use anyhow::{Context, ensure};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use moka::sync::Cache;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ClientAuthentication, OAuthSettings};
use crate::providers::outbound::{OutboundClient, read_limited_body};

const MAX_REPLY_BYTES: usize = 64 * 1024;
const DEFAULT_LIFETIME_SECONDS: u32 = 300;
const EXPIRY_MARGIN: TimeDelta = TimeDelta::seconds(30);

/// Access tokens and their expiry, by a hash of the credentials that earned them.
pub struct TokenCache {
    tokens: Cache<u64, (String, DateTime<Utc>)>,
    hasher: RandomState,
    outbound: OutboundClient,
    timeout: Duration,
}

impl TokenCache {
    pub fn new(outbound: OutboundClient, timeout: Duration) -> Self {
        Self { tokens: Cache::new(1000), hasher: RandomState::new(), outbound, timeout }
    }

    pub async fn get_token(
        &self,
        settings: &OAuthSettings,
        secret: &str,
        now: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let key = self.hasher.hash_one((settings, secret));
        if let Some((token, _)) =
            self.tokens.get(&key).filter(|(_, expires_at)| now + EXPIRY_MARGIN < *expires_at)
        {
            return Ok(token);
        }
        let reply = self.request_token(settings, secret, now).await.context("token request failed")?;
        let token = reply["access_token"].as_str().context("the token reply has no access_token")?;
        // Some servers send the lifetime as a string.
        let lifetime =
            reply["expires_in"].to_string().trim_matches('"').parse().unwrap_or(DEFAULT_LIFETIME_SECONDS);
        self.tokens.insert(key, (token.to_owned(), now + TimeDelta::seconds(lifetime.into())));
        Ok(token.to_owned())
    }

    pub fn discard_token(&self, settings: &OAuthSettings, secret: &str) {
        self.tokens.invalidate(&self.hasher.hash_one((settings, secret)));
    }

    async fn request_token(
        &self,
        settings: &OAuthSettings,
        secret: &str,
        now: DateTime<Utc>,
    ) -> anyhow::Result<Value> {
        let mut request =
            self.outbound.build_request(Method::POST, &settings.token_url)?.timeout(self.timeout);
        let mut form = vec![("grant_type", "client_credentials".to_owned())];
        form.extend(settings.scope.as_ref().map(|scope| ("scope", scope.to_string())));
        let client_id = ("client_id", settings.client_id.to_string());
        match settings.authentication {
            ClientAuthentication::Form => form.extend([client_id, ("client_secret", secret.to_owned())]),
            ClientAuthentication::Basic => request = request.basic_auth(&settings.client_id, Some(secret)),
            ClientAuthentication::Assertion => form.extend([
                client_id,
                (
                    "client_assertion_type",
                    "urn:ietf:params:oauth:client-assertion-type:jwt-bearer".to_owned(),
                ),
                ("client_assertion", sign_assertion(settings, secret, now)?),
            ]),
        }
        let response = request.form(&form).send().await.map_err(reqwest::Error::without_url)?;
        ensure!(response.status().is_success(), "status {}", response.status());
        Ok(serde_json::from_slice(&read_limited_body(response, MAX_REPLY_BYTES).await?)?)
    }
}

/// The client assertion of RFC 7523.
fn sign_assertion(settings: &OAuthSettings, private_key: &str, now: DateTime<Utc>) -> anyhow::Result<String> {
    let mut header = Header::new(Algorithm::RS256);
    header.x5t = settings.certificate_thumbprint.as_ref().map(ToString::to_string);
    let claims = json!({
        "aud": settings.token_url,
        "iss": settings.client_id,
        "sub": settings.client_id,
        "jti": Uuid::new_v4(),
        "nbf": now.timestamp(),
        "exp": (now + TimeDelta::minutes(5)).timestamp(),
    });
    let key =
        EncodingKey::from_rsa_pem(private_key.as_bytes()).context("clientSecret is not a PEM RSA key")?;
    Ok(jsonwebtoken::encode(&header, &claims, &key)?)
}
