use std::sync::Arc;
use std::time::Duration;

use aws_lc_rs::digest;
use axum::extract::{FromRequestParts, MatchedPath};
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use chrono::TimeDelta;
use moka::sync::Cache;
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use super::rate_limit::enforce_rate_limit;
use crate::domain::account::Role;
use crate::domain::api_scope::is_route_in_scope;
use crate::state::AppState;

/// Bounds how long a revoked session works on a server that missed the broadcast.
const CACHE_LIFETIME: Duration = Duration::from_secs(4);
const CACHE_CAPACITY: u64 = 200_000;
pub const API_KEY_PREFIX: &str = "hy_";

/// The authenticated caller: a user's session, or an org's API key, whose id is then the `user_id`.
/// As an extractor it admits anyone who is signed in.
#[derive(Clone)]
pub struct Principal {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub org_id: Option<Uuid>,
    pub roles: Arc<[Role]>,
    token_expiry: i64,
    /// Set for an API key.
    scopes: Option<Arc<[String]>>,
}

impl Principal {
    pub fn has_any_role(&self, roles: &[Role]) -> bool {
        self.roles.iter().any(|role| roles.contains(role))
    }

    /// The caller's org, if the caller has one of `roles` in it.
    pub fn get_org_id_with(&self, roles: &[Role]) -> Option<Uuid> {
        self.org_id.filter(|_| self.has_any_role(roles))
    }
}

/// Principals by bearer token.
pub struct PrincipalCache(Cache<String, Principal>);

impl Default for PrincipalCache {
    fn default() -> Self {
        Self(
            Cache::builder()
                .max_capacity(CACHE_CAPACITY)
                .time_to_live(CACHE_LIFETIME)
                .support_invalidation_closures()
                .build(),
        )
    }
}

impl PrincipalCache {
    pub fn invalidate_user(&self, user_id: Uuid) {
        self.0
            .invalidate_entries_if(move |_, principal| principal.user_id == user_id)
            .expect("the cache supports invalidation closures");
    }
}

impl FromRequestParts<AppState> for Principal {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        if let Some(principal) = parts.extensions.get::<Self>() {
            return Ok(principal.clone());
        }
        let principal = authenticate_token(state, read_bearer_token(&parts.headers)?).await?;
        if let Some(scopes) = &principal.scopes {
            admit_api_key(state, parts, principal.user_id, scopes).await?;
        }
        parts.extensions.insert(principal.clone());
        Ok(principal)
    }
}

async fn admit_api_key(state: &AppState, parts: &Parts, key_id: Uuid, scopes: &[String]) -> ApiResult<()> {
    let route = parts.extensions.get::<MatchedPath>().map_or("", MatchedPath::as_str);
    if !is_route_in_scope(scopes, route, parts.method.is_safe()) {
        return Err(ApiError::forbidden(
            "scope_required",
            format!("scopes {scopes:?} do not cover {} {route}", parts.method),
        ));
    }
    enforce_rate_limit(
        state,
        &format!("api_key:{key_id}"),
        state.settings.api_key_requests_per_minute,
        TimeDelta::minutes(1),
    )
    .await
}

/// A key has 256 random bits, so a plain hash protects it.
pub fn hash_api_key(token: &str) -> Vec<u8> {
    digest::digest(&digest::SHA256, token.as_bytes()).as_ref().to_vec()
}

/// A key has the roles of its org's type, and never `org_owner`.
async fn fetch_key_principal(state: &AppState, token: &str) -> ApiResult<Principal> {
    let key = sqlx::query!(
        "UPDATE api_keys SET last_used_at = $2 FROM orgs WHERE orgs.id = org_id AND token_hash = $1 AND NOT is_hidden
         RETURNING api_keys.id, org_id, org_type, scopes",
        hash_api_key(token), state.now(),
    )
    .fetch_optional(&state.pool).await?
    .ok_or_else(|| ApiError::unauthorized("unauthenticated", "the API key is unknown or revoked"))?;
    Ok(Principal {
        user_id: key.id,
        session_id: Uuid::nil(),
        org_id: Some(key.org_id),
        roles: key.org_type.list_roles().into(),
        token_expiry: i64::MAX,
        scopes: Some(key.scopes.into()),
    })
}

pub fn read_bearer_token(headers: &HeaderMap) -> ApiResult<&str> {
    headers
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .map(|(_, token)| token)
        .ok_or_else(|| {
            ApiError::unauthorized("unauthenticated", "the Authorization header has no bearer token")
        })
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Principal> {
    let principal = match state.principals.0.get(token) {
        Some(principal) => principal,
        None => {
            let principal = fetch_principal(state, token).await?;
            state.principals.0.insert(token.to_owned(), principal.clone());
            principal
        }
    };
    if principal.token_expiry <= state.now().timestamp() {
        return Err(ApiError::unauthorized("unauthenticated", "bearer token has expired"));
    }
    Ok(principal)
}

async fn fetch_principal(state: &AppState, token: &str) -> ApiResult<Principal> {
    if token.starts_with(API_KEY_PREFIX) {
        return fetch_key_principal(state, token).await;
    }
    let claims = state.signing_keys.decode_token(token)?;
    let user = sqlx::query!(
        r#"SELECT users.id, get_acting_org_id(users) AS org_id, list_user_roles(users) AS "roles!"
           FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1"#,
        claims.sid,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::unauthorized("unauthenticated", format!("session {} has ended", claims.sid)))?;
    Ok(Principal {
        user_id: user.id,
        session_id: claims.sid,
        org_id: user.org_id,
        roles: user.roles.into(),
        token_expiry: claims.exp,
        scopes: None,
    })
}
