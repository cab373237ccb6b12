use std::sync::Arc;
use std::time::Duration;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use moka::sync::Cache;
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use crate::domain::account::Role;
use crate::state::AppState;

/// Bounds how long a revoked session works on a server that missed the broadcast.
const CACHE_LIFETIME: Duration = Duration::from_secs(4);
const CACHE_CAPACITY: u64 = 200_000;

/// The authenticated caller. As an extractor it admits anyone who is signed in.
#[derive(Clone)]
pub struct Principal {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub org_id: Option<Uuid>,
    pub roles: Arc<[Role]>,
    token_expiry: i64,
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
        parts.extensions.insert(principal.clone());
        Ok(principal)
    }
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
    let claims = state.signing_keys.decode_token(token)?;
    let user = sqlx::query!(
        r#"SELECT users.id, users.org_id, list_user_roles(users) AS "roles!"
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
    })
}
