use axum::http::StatusCode;

use super::{User, fetch_user};
use crate::domain::text::{EmailAddress, ShortText};
use crate::features::one_time_codes::{build_delivery_error, issue_code, redeem_code};
use crate::http::prelude::*;
use crate::providers::mail::Email;

#[derive(Deserialize, ToSchema)]
pub struct EmailCodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
pub struct EmailConfirmation {
    email: EmailAddress,
    code: ShortText,
}

fn format_subject(principal: &Principal, email: &EmailAddress) -> String {
    format!("email:{}:{email}", principal.user_id)
}

/// Sends a confirmation code to an email address.
#[utoipa::path(post, path = "/me/email/code", request_body = EmailCodeRequest, responses((status = OK, body = Empty)))]
pub async fn request_email_code(
    State(state): State<AppState>,
    principal: Principal,
    JsonBody(input): JsonBody<EmailCodeRequest>,
) -> ApiResult<Json<Empty>> {
    // The limit counts against the user, so that varying the address does not lift it.
    let code =
        issue_code(&state, &format_subject(&principal, &input.email), &principal.user_id.to_string()).await?;
    let email = Email {
        to: input.email.to_string(),
        subject: "Confirm your email address for Haulyard".to_owned(),
        body: format!(
            "{code} is your Haulyard code. It is valid for 10 minutes.\n\nIf you did not ask for it, ignore this message."
        ),
        attachments: Vec::new(),
    };
    state.providers.mail.send_email(email).await.map_err(build_delivery_error)?;
    Ok(Json(Empty {}))
}

/// Sets the caller's email address, given the code sent to it.
#[utoipa::path(put, path = "/me/email", request_body = EmailConfirmation, responses((status = OK, body = User)))]
pub async fn confirm_email(
    State(state): State<AppState>,
    principal: Principal,
    JsonBody(input): JsonBody<EmailConfirmation>,
) -> ApiResult<Json<User>> {
    let subject = format_subject(&principal, &input.email);
    let mut tx = redeem_code(&state, &subject, &input.code, StatusCode::UNPROCESSABLE_ENTITY).await?;
    sqlx::query!("UPDATE users SET email = $2 WHERE id = $1", principal.user_id, input.email.as_str())
        .execute(&mut *tx)
        .await?;
    let user = fetch_user(&mut tx, principal.user_id).await?;
    tx.respond(user).await
}
