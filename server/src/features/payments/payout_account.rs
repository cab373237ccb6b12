//! The bank account into which an org is paid. Changing it needs a fresh code.

use axum::http::StatusCode;
use serde_json::json;

use crate::domain::account::{Role, TRADER_ROLES};
use crate::domain::bank::{AccountNumber, Ifsc, UpiId};
use crate::domain::text::ShortText;
use crate::features::notifications::Alert;
use crate::features::one_time_codes::{redeem_code, send_code_by_sms};
use crate::features::users::fetch_user;
use crate::http::prelude::*;
use crate::http::roles::{OrgOwner, Trader};
use crate::providers::payments::PayoutAccount;
use crate::providers::sms::SmsTemplate;

const ACCOUNT_CHANGED_SMS: SmsTemplate = SmsTemplate {
    name: "payout_account_changed",
    english: "Haulyard: your payout account is now the one ending {#var#}. If you did not expect this, contact support.",
    hindi: "Haulyard: आपका भुगतान खाता अब {#var#} पर खत्म होने वाला खाता है। अगर यह आपने नहीं किया, तो सहायता से संपर्क करें।",
};

#[derive(Serialize, ToSchema)]
pub struct PayoutSettings {
    account: Option<PayoutAccount>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutAccountInput {
    holder_name: ShortText,
    account_number: AccountNumber,
    ifsc: Ifsc,
    upi_id: Option<UpiId>,
    /// From `POST /payout-account/code`.
    code: ShortText,
}

fn format_subject(owner: &OrgOwner) -> String {
    format!("payout_account:{}", owner.principal.user_id)
}

pub async fn find_payout_account(
    connection: &mut PgConnection,
    org_id: Uuid,
) -> sqlx::Result<Option<PayoutAccount>> {
    sqlx::query_as!(
        PayoutAccount,
        "SELECT holder_name, account_number, ifsc, upi_id FROM payout_accounts WHERE org_id = $1",
        org_id
    )
    .fetch_optional(connection)
    .await
}

#[utoipa::path(get, path = "/payout-account", responses((status = OK, body = PayoutSettings)))]
pub async fn get_payout_account(
    State(state): State<AppState>,
    trader: Trader,
) -> ApiResult<Json<PayoutSettings>> {
    Ok(Json(PayoutSettings {
        account: find_payout_account(&mut *state.pool.acquire().await?, trader.org_id).await?,
    }))
}

/// Sends the owner the code that a change of payout account needs.
#[utoipa::path(post, path = "/payout-account/code", responses((status = OK, body = Empty)))]
pub async fn request_payout_code(State(state): State<AppState>, owner: OrgOwner) -> ApiResult<Json<Empty>> {
    let user = fetch_user(&mut *state.pool.acquire().await?, owner.principal.user_id).await?;
    send_code_by_sms(&state, &format_subject(&owner), &user.phone, user.language).await?;
    Ok(Json(Empty {}))
}

#[utoipa::path(put, path = "/payout-account", request_body = PayoutAccountInput, responses((status = OK, body = PayoutSettings)))]
pub async fn set_payout_account(
    State(state): State<AppState>,
    owner: OrgOwner,
    JsonBody(input): JsonBody<PayoutAccountInput>,
) -> ApiResult<Json<PayoutSettings>> {
    let mut tx =
        redeem_code(&state, &format_subject(&owner), &input.code, StatusCode::UNPROCESSABLE_ENTITY).await?;
    let account = sqlx::query_as!(
        PayoutAccount,
        "INSERT INTO payout_accounts (org_id, holder_name, account_number, ifsc, upi_id) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (org_id) DO UPDATE SET holder_name = $2, account_number = $3, ifsc = $4, upi_id = $5
         RETURNING holder_name, account_number, ifsc, upi_id",
        owner.org_id,
        input.holder_name.as_str(),
        input.account_number.as_str(),
        input.ifsc.as_str(),
        input.upi_id.as_deref(),
    )
    .fetch_one(&mut *tx)
    .await?;
    let last_digits = &input.account_number[input.account_number.len() - 4..];
    Alert::new(
        "payout_account_changed",
        "payout_account",
        owner.org_id,
        json!({ "lastDigits": last_digits }),
    )
    .with_urgent_message(&ACCOUNT_CHANGED_SMS, &[last_digits])
    .send_to_org(&mut tx, owner.org_id, &[&[Role::OrgOwner], TRADER_ROLES].concat())
    .await?;
    tx.respond(PayoutSettings { account: Some(account) }).await
}
