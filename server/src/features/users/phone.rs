use axum::http::StatusCode;

use super::{User, fetch_user};
use crate::domain::phone::PhoneNumber;
use crate::domain::text::ShortText;
use crate::features::notifications::SendSms;
use crate::features::one_time_codes::{redeem_code, send_code_by_sms};
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::providers::sms::SmsTemplate;

const PHONE_CHANGED_SMS: SmsTemplate = SmsTemplate {
    name: "phone_changed",
    english: "Haulyard: your account now uses the number ending {#var#}. If this was not you, contact support.",
    hindi: "Haulyard: आपका खाता अब {#var#} पर खत्म होने वाले नंबर से चलेगा। यह आपने नहीं किया तो सपोर्ट से संपर्क करें।",
};

#[derive(Deserialize, ToSchema)]
pub struct PhoneCodeRequest {
    phone: PhoneNumber,
}

#[derive(Deserialize, ToSchema)]
pub struct PhoneChange {
    phone: PhoneNumber,
    code: ShortText,
}

fn format_subject(principal: &Principal, phone: &PhoneNumber) -> String {
    format!("phone:{}:{phone}", principal.user_id)
}

/// Sends a code to the number that the caller wants to move to.
#[utoipa::path(post, path = "/me/phone/code", request_body = PhoneCodeRequest, responses((status = OK, body = Empty)))]
pub async fn request_phone_code(
    State(state): State<AppState>,
    principal: Principal,
    JsonBody(input): JsonBody<PhoneCodeRequest>,
) -> ApiResult<Json<Empty>> {
    enforce_rate_limit(
        &state,
        &format!("phone_change:{}", principal.user_id),
        state.settings.codes_per_recipient,
        TimeDelta::hours(1),
    )
    .await?;
    let language = fetch_user(&mut *state.pool.acquire().await?, principal.user_id).await?.language;
    send_code_by_sms(&state, &format_subject(&principal, &input.phone), &input.phone, language).await?;
    Ok(Json(Empty {}))
}

/// Moves the account and its driver records to a new number, signs out the other devices, and tells the old number.
#[utoipa::path(put, path = "/me/phone", request_body = PhoneChange, responses((status = OK, body = User)))]
pub async fn change_phone(
    State(state): State<AppState>,
    principal: Principal,
    JsonBody(input): JsonBody<PhoneChange>,
) -> ApiResult<Json<User>> {
    let mut tx = redeem_code(
        &state,
        &format_subject(&principal, &input.phone),
        &input.code,
        StatusCode::UNPROCESSABLE_ENTITY,
    )
    .await?;
    let previous = fetch_user(&mut tx, principal.user_id).await?;
    let build_conflict = || {
        ApiError::conflict("phone_in_use", format!("{} has another account or driver record", input.phone))
            .with_field("phone")
    };
    sqlx::query!("UPDATE users SET phone = $2 WHERE id = $1", principal.user_id, input.phone.as_str())
        .execute(&mut *tx)
        .await
        .on_constraint("users_phone_key", build_conflict)?;
    sqlx::query!(
        "WITH other_sessions AS (DELETE FROM sessions WHERE user_id = $1 AND id <> $3) UPDATE drivers SET phone = $2 WHERE user_id = $1",
        principal.user_id, input.phone.as_str(), principal.session_id,
    )
    .execute(&mut *tx).await.on_constraint("drivers_phone_key", build_conflict)?;
    tx.invalidate_access(principal.user_id);
    tx.enqueue(SendSms(PHONE_CHANGED_SMS.render(
        &previous.phone,
        previous.language,
        &[input.phone[input.phone.len() - 4..].to_owned()],
    )))
    .await?;
    tx.respond(User { phone: input.phone.to_string(), ..previous }).await
}
