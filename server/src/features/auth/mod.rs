//! Sign-in by mobile number and one-time code, and the sessions that it opens.

use axum::http::StatusCode;
use utoipa_axum::routes;

use crate::domain::account::Language;
use crate::domain::phone::PhoneNumber;
use crate::domain::tax_id::TaxId;
use crate::domain::text::ShortText;
use crate::features::one_time_codes::{redeem_code, send_code_by_sms};
use crate::features::users::{User, fetch_user};
use crate::http::extract::ClientAddress;
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::registry::Registry;

/// Operators reassign a mobile number that has been unused for this long.
const DORMANCY_PERIOD: TimeDelta = TimeDelta::days(90);
const TAX_ID_ATTEMPTS_PER_DAY: i32 = 5;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "auth",
        [routes!(request_code), routes!(verify_code), routes!(refresh_session), routes!(sign_out)],
    );
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    phone: PhoneNumber,
    language: Option<Language>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CodeVerification {
    phone: PhoneNumber,
    code: ShortText,
    /// Needed after a `tax_id_required` error: the tax ID of an org that the account works for.
    tax_id: Option<TaxId>,
    device_name: Option<ShortText>,
}

#[derive(Serialize, ToSchema)]
struct Session {
    token: String,
    user: User,
}

fn format_subject(phone: &PhoneNumber) -> String {
    format!("sign_in:{phone}")
}

/// Sends a sign-in code. The reply is the same whether or not the number is registered.
#[utoipa::path(post, path = "/auth/otp/request", security(()), request_body = CodeRequest, responses((status = ACCEPTED, body = Empty)))]
async fn request_code(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    JsonBody(input): JsonBody<CodeRequest>,
) -> ApiResult<(StatusCode, Json<Empty>)> {
    let limit = state.settings.codes_per_address;
    enforce_rate_limit(&state, &format!("code_address:{address}"), limit, TimeDelta::hours(1)).await?;
    send_code_by_sms(
        &state,
        &format_subject(&input.phone),
        &input.phone,
        input.language.unwrap_or(Language::En),
    )
    .await?;
    Ok((StatusCode::ACCEPTED, Json(Empty {})))
}

/// Exchanges a code for a token, and creates the account if the number is new.
#[utoipa::path(post, path = "/auth/otp/verify", security(()), request_body = CodeVerification, responses((status = OK, body = Session)))]
async fn verify_code(
    State(state): State<AppState>,
    JsonBody(input): JsonBody<CodeVerification>,
) -> ApiResult<Json<Session>> {
    if input.tax_id.is_some() {
        let key = format!("tax_id_attempt:{}", input.phone);
        enforce_rate_limit(&state, &key, TAX_ID_ATTEMPTS_PER_DAY, TimeDelta::days(1)).await?;
    }
    let mut tx =
        redeem_code(&state, &format_subject(&input.phone), &input.code, StatusCode::UNAUTHORIZED).await?;
    check_dormant_account(&mut tx, &input).await?;

    let session_id = Uuid::now_v7();
    let user_id = sqlx::query_scalar!(
        "WITH account AS (
             INSERT INTO users (id, phone, created_at, last_seen_at) VALUES ($1, $2, $3, $3)
             ON CONFLICT (phone) DO UPDATE SET last_seen_at = $3 RETURNING id
         )
         INSERT INTO sessions (id, user_id, device_name, created_at, refreshed_at)
         SELECT $4, id, $5, $3, $3 FROM account RETURNING user_id",
        Uuid::now_v7(),
        input.phone.as_str(),
        tx.now,
        session_id,
        input.device_name.as_deref(),
    )
    .fetch_one(&mut *tx)
    .await?;
    respond_with_session(&state, tx, user_id, session_id).await
}

/// A dormant account's number may have a new holder, so the code alone does not open it.
async fn check_dormant_account(tx: &mut Tx, input: &CodeVerification) -> ApiResult<()> {
    let account = sqlx::query!(
        r#"SELECT is_admin, ARRAY(
               SELECT tax_id FROM orgs WHERE id = ANY(users.org_id || ARRAY(SELECT org_id FROM drivers WHERE user_id = users.id))
           ) AS "tax_ids!"
           FROM users WHERE phone = $1 AND last_seen_at <= $2"#,
        input.phone.as_str(),
        tx.now - DORMANCY_PERIOD,
    )
    .fetch_optional(&mut **tx)
    .await?;
    let Some(account) = account.filter(|account| account.is_admin || !account.tax_ids.is_empty()) else {
        return Ok(());
    };
    match &input.tax_id {
        Some(tax_id) if account.tax_ids.contains(&tax_id.to_string()) => Ok(()),
        Some(_) => Err(ApiError::unauthorized("tax_id_mismatch", "taxId is not that of the account's org")
            .with_field("taxId")),
        None => Err(ApiError::unauthorized("tax_id_required", "the account is dormant; taxId is required")),
    }
}

/// Issues a new token for the session, with the user's current roles.
#[utoipa::path(post, path = "/auth/refresh", responses((status = OK, body = Session)))]
async fn refresh_session(State(state): State<AppState>, principal: Principal) -> ApiResult<Json<Session>> {
    let mut tx = state.begin().await?;
    sqlx::query!(
        "WITH session AS (UPDATE sessions SET refreshed_at = $2 WHERE id = $1 RETURNING user_id)
         UPDATE users SET last_seen_at = $2 WHERE id = (SELECT user_id FROM session) RETURNING id",
        principal.session_id,
        tx.now,
    )
    .fetch_optional(&mut *tx)
    .await?
    .ok_or_else(|| {
        ApiError::unauthorized("unauthenticated", format!("session {} has ended", principal.session_id))
    })?;
    respond_with_session(&state, tx, principal.user_id, principal.session_id).await
}

async fn respond_with_session(
    state: &AppState,
    mut tx: Tx,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<Json<Session>> {
    let user = fetch_user(&mut tx, user_id).await?;
    let token = state.signing_keys.issue_token(user_id, session_id, &user.roles, tx.now)?;
    tx.respond(Session { token, user }).await
}

/// Ends the caller's session.
#[utoipa::path(post, path = "/auth/sign-out", responses((status = OK, body = Empty)))]
async fn sign_out(principal: Principal, Mutation(mut tx, _): Mutation) -> ApiResult<Json<Empty>> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", principal.session_id).execute(&mut *tx).await?;
    tx.invalidate_access(principal.user_id);
    tx.respond(Empty {}).await
}
