//! Records each write by an admin in the write's own transaction, so that no admin route can omit it.

use axum::extract::{FromRequestParts, MatchedPath};
use axum::http::request::Parts;
use serde_json::Value;
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use super::principal::Principal;
use crate::database::Tx;
use crate::domain::account::Role;
use crate::state::AppState;

/// An admin's own account and the support chat.
const UNAUDITED_PREFIXES: [&str; 6] =
    ["/auth", "/me", "/notifications", "/invitations", "/support", "/admin/conversations"];

pub struct AdminAction {
    actor_user_id: Uuid,
    route: String,
    record_id: Option<Uuid>,
}

/// For an admin route that cannot take a `Mutation`, and so calls `record` itself.
impl FromRequestParts<AppState> for AdminAction {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let principal = Principal::from_request_parts(parts, state).await?;
        Self::from_request(&principal, parts)
            .ok_or_else(|| ApiError::forbidden("role_required", "the route requires the admin role"))
    }
}

impl AdminAction {
    pub fn from_request(principal: &Principal, parts: &Parts) -> Option<Self> {
        let path = parts.extensions.get::<MatchedPath>()?.as_str();
        let is_audited = principal.has_any_role(&[Role::Admin])
            && !UNAUDITED_PREFIXES.iter().any(|prefix| path.starts_with(prefix));
        is_audited.then(|| Self {
            actor_user_id: principal.user_id,
            route: format!("{} {path}", parts.method),
            record_id: parts.uri.path().split('/').find_map(|segment| segment.parse().ok()),
        })
    }

    /// For work that spans several transactions, or none.
    pub async fn record_separately(self, state: &AppState) -> sqlx::Result<()> {
        let mut tx = state.begin().await?;
        self.record(&mut tx, b"").await?;
        tx.commit().await
    }

    /// Keeps only the `reason` or `note` of `body`, since the rest may hold secrets.
    pub async fn record(self, tx: &mut Tx, body: &[u8]) -> sqlx::Result<()> {
        let id = *tx.admin_action_id.insert(Uuid::now_v7());
        let body: Value = serde_json::from_slice(body).unwrap_or_default();
        sqlx::query!(
            "INSERT INTO admin_actions (id, actor_user_id, route, record_id, reason, created_at) VALUES ($1, $2, $3, $4, left($5, 1000), $6)",
            id, self.actor_user_id, self.route, self.record_id, body["reason"].as_str().or(body["note"].as_str()), tx.now,
        )
        .execute(&mut **tx).await?;
        Ok(())
    }
}

/// Names the record of an admin's write whose path does not.
pub async fn set_audited_record(tx: &mut Tx, record_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE admin_actions SET record_id = $2 WHERE id = $1", tx.admin_action_id, record_id)
        .execute(&mut **tx)
        .await?;
    Ok(())
}
