use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};

use crate::domain::api_scope::ApiScope;
use crate::domain::text::ShortText;
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::principal::{API_KEY_PREFIX, hash_api_key};
use crate::http::roles::OrgOwner;

const MAX_KEY_COUNT: usize = 10;
const MAX_SCOPE_COUNT: usize = 12;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApiKey {
    id: Uuid,
    name: String,
    /// The token's last four characters.
    token_suffix: String,
    scopes: Vec<String>,
    created_at: DateTime<Utc>,
    last_used_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct NewApiKey {
    id: Uuid,
    /// The bearer token. Only its hash is stored, so it cannot be shown again.
    token: String,
}

#[derive(Deserialize, ToSchema)]
pub struct ApiKeyInput {
    name: ShortText,
    scopes: Vec<ApiScope>,
}

async fn fetch_api_keys(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Vec<ApiKey>> {
    sqlx::query_as!(ApiKey, "SELECT id, name, token_suffix, scopes, created_at, last_used_at FROM api_keys WHERE org_id = $1 ORDER BY id DESC", org_id)
        .fetch_all(connection).await
}

#[utoipa::path(get, path = "/api-keys", responses((status = OK, body = Page<ApiKey>)))]
pub async fn list_api_keys(State(state): State<AppState>, owner: OrgOwner) -> ApiResult<Json<Page<ApiKey>>> {
    Ok(Json(Page::from_items(fetch_api_keys(&mut *state.pool.acquire().await?, owner.org_id).await?)))
}

/// Creates a key, up to 10. `Idempotency-Key` is ignored, because a replay would need the token to be stored.
#[utoipa::path(post, path = "/api-keys", request_body = ApiKeyInput, responses((status = CREATED, body = NewApiKey)))]
pub async fn create_api_key(
    State(state): State<AppState>,
    owner: OrgOwner,
    JsonBody(input): JsonBody<ApiKeyInput>,
) -> ApiResult<Created<NewApiKey>> {
    check_list_length("scopes", &input.scopes, MAX_SCOPE_COUNT)?;
    if input.scopes.is_empty() {
        return Err(ApiError::invalid("required", "scopes", "the list is empty"));
    }
    let id = Uuid::now_v7();
    let token = format!("{API_KEY_PREFIX}{}", BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>()));
    let mut tx = state.begin().await?;
    sqlx::query!(
        "WITH author AS (INSERT INTO users (id, phone, name, alert_channel, created_at, last_seen_at) VALUES ($1, 'api:' || $1::uuid, $3, 'none', $7, $7))
         INSERT INTO api_keys (id, org_id, name, token_hash, token_suffix, scopes, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id, owner.org_id, input.name.as_str(), hash_api_key(&token), &token[token.len() - 4..],
        &input.scopes.iter().map(ApiScope::to_string).collect::<Vec<_>>(), tx.now,
    )
    .execute(&mut *tx).await?;
    if fetch_api_keys(&mut tx, owner.org_id).await?.len() > MAX_KEY_COUNT {
        return Err(ApiError::conflict(
            "api_key_limit_reached",
            format!("an org may have {MAX_KEY_COUNT} keys"),
        ));
    }
    tx.respond_created(NewApiKey { id, token }).await
}

#[utoipa::path(delete, path = "/api-keys/{id}", responses((status = OK, body = Empty)))]
pub async fn revoke_api_key(
    owner: OrgOwner,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!("DELETE FROM api_keys WHERE id = $1 AND org_id = $2 RETURNING id", id, owner.org_id)
        .fetch_optional(&mut *tx)
        .await?
        .or_not_found("API key", id)?;
    tx.invalidate_access(id);
    tx.respond(Empty {}).await
}
