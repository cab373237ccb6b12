//! The caller's own account.

mod devices;
mod email;
mod export;
mod phone;

use sqlx::PgPool;
use utoipa_axum::routes;

use crate::domain::account::{AlertChannel, Language, Role};
use crate::domain::phone::PhoneNumber;
use crate::domain::text::ShortText;
use crate::features::orgs::{Org, fetch_org};
use crate::http::prelude::*;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "users",
        [
            routes!(get_current_user, update_current_user),
            routes!(email::request_email_code),
            routes!(email::confirm_email),
            routes!(phone::request_phone_code),
            routes!(phone::change_phone),
            routes!(devices::list_sessions),
            routes!(devices::end_session),
            routes!(export::export_data),
        ],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub phone: String,
    /// Empty until the user gives one.
    pub name: String,
    pub email: Option<String>,
    pub language: Language,
    pub alert_channel: AlertChannel,
    pub roles: Vec<Role>,
    pub org_id: Option<Uuid>,
    pub org: Option<Org>,
    pub created_at: DateTime<Utc>,
    pub deletion_requested_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UserUpdate {
    name: Option<ShortText>,
    language: Option<Language>,
    alert_channel: Option<AlertChannel>,
}

pub async fn fetch_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    let row = sqlx::query!(
        r#"SELECT id, phone, name, email, language, alert_channel, list_user_roles(users) AS "roles!", org_id,
                  created_at, deletion_requested_at
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let org = match row.org_id {
        Some(org_id) => Some(fetch_org(connection, org_id).await?),
        None => None,
    };
    Ok(User {
        id: row.id,
        phone: row.phone,
        name: row.name,
        email: row.email,
        language: row.language,
        alert_channel: row.alert_channel,
        roles: row.roles,
        org_id: row.org_id,
        org,
        created_at: row.created_at,
        deletion_requested_at: row.deletion_requested_at,
    })
}

/// Creates the account if needed. It also lets a dormant admin sign in again.
pub async fn grant_admin(pool: &PgPool, phone: &PhoneNumber, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO users (id, phone, is_admin, created_at, last_seen_at) VALUES ($1, $2, true, $3, $3)
         ON CONFLICT (phone) DO UPDATE SET is_admin = true, last_seen_at = $3",
        Uuid::now_v7(),
        phone.as_str(),
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_current_user(State(state): State<AppState>, principal: Principal) -> ApiResult<Json<User>> {
    Ok(Json(fetch_user(&mut *state.pool.acquire().await?, principal.user_id).await?))
}

/// Changes the fields that are given.
#[utoipa::path(patch, path = "/me", request_body = UserUpdate, responses((status = OK, body = User)))]
async fn update_current_user(
    principal: Principal,
    Mutation(mut tx, input): Mutation<UserUpdate>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET name = coalesce($2, name), language = coalesce($3, language),
                          alert_channel = coalesce($4, alert_channel)
         WHERE id = $1",
        principal.user_id,
        input.name.as_deref(),
        input.language as _,
        input.alert_channel as _,
    )
    .execute(&mut *tx)
    .await?;
    let user = fetch_user(&mut tx, principal.user_id).await?;
    if user.alert_channel == AlertChannel::Email && user.email.is_none() {
        return Err(ApiError::invalid(
            "email_not_confirmed",
            "alertChannel",
            "the user has no confirmed email address",
        ));
    }
    tx.respond(user).await
}
