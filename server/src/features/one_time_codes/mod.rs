//! Six-digit codes that prove control of a mobile number or an email address.

use axum::http::StatusCode;

use crate::domain::account::Language;
use crate::domain::text::compact_identifier;
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;
use crate::providers::sms::SmsTemplate;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_FAILURE_COUNT: i32 = 3;

const CODE_SMS: SmsTemplate = SmsTemplate {
    name: "one_time_code",
    english: "{#var#} is your Haulyard code. It is valid for 10 minutes. Do not share it with anyone.",
    hindi: "{#var#} आपका Haulyard कोड है। यह 10 मिनट तक मान्य है। इसे किसी को न बताएं।",
};

/// Replaces the code for `subject`, which names a purpose and its holder, and returns it for sending.
pub async fn issue_code(state: &AppState, subject: &str, recipient: &str) -> ApiResult<String> {
    let limit = state.settings.codes_per_recipient;
    enforce_rate_limit(state, &format!("code_recipient:{recipient}"), limit, TimeDelta::hours(1)).await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO one_time_codes (subject, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (subject) DO UPDATE SET code_hash = $2, expires_at = $3, failure_count = 0",
        subject,
        state.signing_keys.compute_hash(subject, &code),
        state.now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(code)
}

/// Issues a code and sends it at once. A job would have to store the code in clear text.
pub async fn send_code_by_sms(
    state: &AppState,
    subject: &str,
    phone: &str,
    language: Language,
) -> ApiResult<()> {
    let code = issue_code(state, subject, phone).await?;
    state
        .providers
        .sms
        .send_sms(CODE_SMS.render(phone, language, &[code]))
        .await
        .map_err(build_delivery_error)
}

pub fn build_delivery_error(error: anyhow::Error) -> ApiError {
    tracing::warn!(error = format!("{error:#}"), "one-time code was not delivered");
    ApiError::new("code_not_sent", StatusCode::SERVICE_UNAVAILABLE, "the gateway did not accept the message")
}

/// Uses up the code for `subject`, and returns a transaction for the change that the code authorizes.
/// Rolling that back leaves the code valid. A wrong code is counted, and answered with `failure_status`.
pub async fn redeem_code(
    state: &AppState,
    subject: &str,
    code: &str,
    failure_status: StatusCode,
) -> ApiResult<Tx> {
    let mut tx = state.begin().await?;
    let stored_hash = sqlx::query_scalar!(
        "SELECT code_hash FROM one_time_codes WHERE subject = $1 AND expires_at > $2 AND failure_count < $3 FOR UPDATE",
        subject,
        tx.now,
        MAX_FAILURE_COUNT,
    )
    .fetch_optional(&mut *tx)
    .await?
    .ok_or_else(|| ApiError::new("code_expired", failure_status, "no code is valid; request another").with_field("code"))?;

    if stored_hash == state.signing_keys.compute_hash(subject, &compact_identifier(code)) {
        sqlx::query!("DELETE FROM one_time_codes WHERE subject = $1", subject).execute(&mut *tx).await?;
        return Ok(tx);
    }
    let failure_count = sqlx::query_scalar!(
        "UPDATE one_time_codes SET failure_count = failure_count + 1 WHERE subject = $1 RETURNING failure_count",
        subject,
    )
    .fetch_one(&mut *tx)
    .await?;
    tx.commit().await?;
    let error = match MAX_FAILURE_COUNT - failure_count {
        0 => {
            ApiError::new("code_attempts_exhausted", failure_status, "code is wrong, and no attempts remain")
        }
        remaining => {
            ApiError::new("code_wrong", failure_status, format!("code is wrong; {remaining} attempts remain"))
        }
    };
    Err(error.with_field("code"))
}
