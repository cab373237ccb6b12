//! Writes that a client can retry safely with `Idempotency-Key`.

use aws_lc_rs::digest;
use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::audit::AdminAction;
use super::error::{ApiError, ApiResult, FieldExt};
use super::extract::{parse_json, read_body};
use super::json::Json;
use super::principal::Principal;
use crate::database::Tx;
use crate::domain::text::normalize_text;
use crate::state::AppState;

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_LENGTH: usize = 255;

/// A write's transaction and its parsed JSON body. The handler ends with `Tx::respond` or
/// `Tx::respond_created`. A replayed request gets the stored response and never reaches the handler.
pub struct Mutation<T = Empty>(pub Tx, pub T);

/// A `Mutation` whose transaction opens at `begin`, for a handler that has slow work to do first.
pub struct DeferredMutation<T> {
    pub input: T,
    claim: Option<IdempotencyClaim>,
    admin_action: Option<AdminAction>,
    request_line: String,
    body: Bytes,
}

/// A request or response with no fields.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct Empty {}

pub struct Created<T>(pub T);

impl<T: Serialize> IntoResponse for Created<T> {
    fn into_response(self) -> Response {
        (StatusCode::CREATED, Json(self.0)).into_response()
    }
}

/// The row of `idempotency_keys` that a request inserted.
#[derive(Clone)]
pub struct IdempotencyClaim {
    actor_id: Uuid,
    key: String,
}

pub enum MutationRejection {
    Error(ApiError),
    Replay { status: StatusCode, body: String },
}

impl<E: Into<ApiError>> From<E> for MutationRejection {
    fn from(error: E) -> Self {
        Self::Error(error.into())
    }
}

impl IntoResponse for MutationRejection {
    fn into_response(self) -> Response {
        match self {
            Self::Error(error) => error.into_response(),
            Self::Replay { status, body } => {
                (status, [(header::CONTENT_TYPE, "application/json")], body).into_response()
            }
        }
    }
}

impl<T: DeserializeOwned + Send> FromRequest<AppState> for Mutation<T> {
    type Rejection = MutationRejection;

    async fn from_request(request: Request, state: &AppState) -> Result<Self, MutationRejection> {
        DeferredMutation::from_request(request, state).await?.begin(state).await
    }
}

impl<T: DeserializeOwned> FromRequest<AppState> for DeferredMutation<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let (mut parts, body) = request.into_parts();
        let principal = Principal::from_request_parts(&mut parts, state).await?;
        let key = parts.headers.get(HEADER_NAME).map(|value| String::from_utf8_lossy(value.as_bytes()));
        let key = key.map(|key| normalize_text(&key, MAX_KEY_LENGTH)).transpose().for_field(HEADER_NAME)?;
        let claim = key.map(|key| IdempotencyClaim { actor_id: principal.user_id, key });
        let request_line = format!("{} {}\n", parts.method, parts.uri);
        let admin_action = AdminAction::from_request(&principal, &parts);
        let body = read_body(Request::from_parts(parts, body)).await?;
        Ok(Self { input: parse_json(&body)?, claim, admin_action, request_line, body })
    }
}

impl<T> DeferredMutation<T> {
    pub async fn begin(self, state: &AppState) -> Result<Mutation<T>, MutationRejection> {
        let mut tx = state.begin().await?;
        if let Some(claim) = self.claim {
            let request_hash =
                digest::digest(&digest::SHA256, &[self.request_line.as_bytes(), &self.body].concat());
            claim_key(&mut tx, claim, request_hash.as_ref()).await?;
        }
        if let Some(action) = self.admin_action {
            action.record(&mut tx, &self.body).await?;
        }
        Ok(Mutation(tx, self.input))
    }
}

/// The insert waits for a concurrent request with the same key to commit or roll back.
async fn claim_key(
    tx: &mut Tx,
    claim: IdempotencyClaim,
    request_hash: &[u8],
) -> Result<(), MutationRejection> {
    let inserted = sqlx::query!(
        "INSERT INTO idempotency_keys (actor_id, key, request_hash, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING",
        claim.actor_id,
        claim.key,
        request_hash,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    if inserted.rows_affected() == 1 {
        tx.idempotency_claim = Some(claim);
        return Ok(());
    }

    let stored = sqlx::query!(
        r#"SELECT request_hash, response_status AS "status!", response_body AS "body!"
           FROM idempotency_keys WHERE actor_id = $1 AND key = $2"#,
        claim.actor_id,
        claim.key,
    )
    .fetch_one(&mut **tx)
    .await?;
    if stored.request_hash != request_hash {
        let detail = format!("key {:?} was used with another request", claim.key);
        return Err(ApiError::invalid("idempotency_key_reused", HEADER_NAME, detail).into());
    }
    let status = StatusCode::from_u16(stored.status as u16).map_err(anyhow::Error::from)?;
    Err(MutationRejection::Replay { status, body: stored.body })
}

impl Tx {
    /// Stores `value` for replays, commits, and returns it with status 200.
    pub async fn respond<T: Serialize>(self, value: T) -> ApiResult<Json<T>> {
        self.commit_response(StatusCode::OK, value).await.map(Json)
    }

    /// Stores `value` for replays, commits, and returns it with status 201.
    pub async fn respond_created<T: Serialize>(self, value: T) -> ApiResult<Created<T>> {
        self.commit_response(StatusCode::CREATED, value).await.map(Created)
    }

    async fn commit_response<T: Serialize>(mut self, status: StatusCode, value: T) -> ApiResult<T> {
        if let Some(claim) = self.idempotency_claim.take() {
            sqlx::query!(
                "UPDATE idempotency_keys SET response_status = $3, response_body = $4 WHERE actor_id = $1 AND key = $2",
                claim.actor_id,
                claim.key,
                status.as_u16() as i16,
                serde_json::to_string(&value).map_err(anyhow::Error::from)?,
            )
            .execute(&mut *self)
            .await?;
        }
        self.commit().await?;
        Ok(value)
    }
}
