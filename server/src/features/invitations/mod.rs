//! Invitations to join an org's staff or to drive for it. One takes effect only when accepted.

use serde_json::json;
use sqlx::types::Json as SqlJson;
use utoipa_axum::routes;

use crate::domain::account::{InvitationKind, Language, Role};
use crate::domain::phone::PhoneNumber;
use crate::features::notifications::{Alert, SendSms};
use crate::features::orgs::{OrgSummary, fetch_org, join_org};
use crate::features::users::{User, fetch_user};
use crate::http::prelude::*;
use crate::http::roles::OrgOwner;
use crate::providers::sms::SmsTemplate;
use crate::registry::Registry;

const INVITATION_LIFETIME: TimeDelta = TimeDelta::days(14);

const INVITATION_SMS: SmsTemplate = SmsTemplate {
    name: "invitation",
    english: "{#var#} has invited you on Haulyard. Sign in to the app with this number to accept.",
    hindi: "{#var#} ने आपको Haulyard पर बुलाया है। स्वीकार करने के लिए इसी नंबर से ऐप में साइन इन करें।",
};

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "invitations",
        [routes!(list_invitations, invite_staff), routes!(accept_invitation), routes!(decline_invitation)],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Invitation {
    id: Uuid,
    kind: InvitationKind,
    roles: Vec<Role>,
    org: OrgSummary,
    expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
struct StaffInvitationInput {
    phone: PhoneNumber,
    /// One or more of the roles that the org's type has.
    roles: Vec<Role>,
}

pub enum Offer<'a> {
    Staff { roles: &'a [Role] },
    Driver { driver_id: Uuid },
}

/// Creates or renews an invitation. Only one that is new or had expired is announced, which bounds the SMS sent.
pub async fn send_invitation(tx: &mut Tx, org_id: Uuid, phone: &str, offer: Offer<'_>) -> ApiResult<()> {
    let (kind, roles, driver_id) = match offer {
        Offer::Staff { roles } => (InvitationKind::Staff, roles, None),
        Offer::Driver { driver_id } => (InvitationKind::Driver, &[Role::Driver][..], Some(driver_id)),
    };
    let invitation = sqlx::query!(
        r#"INSERT INTO invitations (id, org_id, phone, kind, roles, driver_id, expires_at) VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (phone, org_id, kind) DO UPDATE SET roles = $5, driver_id = $6, expires_at = $7
           RETURNING id, (SELECT id FROM users WHERE phone = $3) AS user_id,
               EXISTS(SELECT FROM invitations WHERE (phone, org_id, kind) = ($3, $2, $4) AND expires_at > $8) AS "was_pending!""#,
        Uuid::now_v7(),
        org_id,
        phone,
        kind as _,
        roles as _,
        driver_id,
        tx.now + INVITATION_LIFETIME,
        tx.now,
    )
    .fetch_one(&mut **tx)
    .await?;
    if invitation.was_pending {
        return Ok(());
    }
    let org_name = fetch_org(tx, org_id).await?.name;
    let Some(user_id) = invitation.user_id else {
        return Ok(tx.enqueue(SendSms(INVITATION_SMS.render(phone, Language::En, &[org_name]))).await?);
    };
    let alert =
        Alert::new("invitation_received", "invitation", invitation.id, json!({ "orgName": org_name }));
    Ok(alert.with_urgent_message(&INVITATION_SMS, &[&org_name]).send_to_users(tx, &[user_id]).await?)
}

/// The open invitations to the caller's number.
#[utoipa::path(get, path = "/invitations", params(PageQuery), responses((status = OK, body = Page<Invitation>)))]
async fn list_invitations(
    State(state): State<AppState>,
    principal: Principal,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Invitation>>> {
    let rows = sqlx::query_as!(
        Invitation,
        r#"SELECT invitations.id, kind, roles, summarize_org(orgs) AS "org!: SqlJson<OrgSummary>", expires_at
           FROM invitations JOIN orgs ON orgs.id = invitations.org_id
           WHERE phone = (SELECT phone FROM users WHERE id = $1) AND expires_at > $2 AND invitations.id < $3
           ORDER BY invitations.id DESC LIMIT $4"#,
        principal.user_id,
        state.now(),
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rows, |invitation| invitation.id)))
}

/// Invites a mobile number to join the caller's org.
#[utoipa::path(post, path = "/invitations", request_body = StaffInvitationInput, responses((status = CREATED, body = Empty)))]
async fn invite_staff(
    owner: OrgOwner,
    Mutation(mut tx, mut input): Mutation<StaffInvitationInput>,
) -> ApiResult<Created<Empty>> {
    let allowed_roles = fetch_org(&mut tx, owner.org_id).await?.org_type.list_roles();
    input.roles.sort();
    input.roles.dedup();
    if input.roles.is_empty() || !input.roles.iter().all(|role| allowed_roles.contains(role)) {
        return Err(ApiError::invalid(
            "roles_invalid",
            "roles",
            format!("expected one or more of {allowed_roles:?}"),
        ));
    }
    send_invitation(&mut tx, owner.org_id, &input.phone, Offer::Staff { roles: &input.roles }).await?;
    tx.respond_created(Empty {}).await
}

struct TakenInvitation {
    org_id: Uuid,
    roles: Vec<Role>,
    driver_id: Option<Uuid>,
}

async fn take_invitation(tx: &mut Tx, user_id: Uuid, id: Uuid) -> ApiResult<TakenInvitation> {
    sqlx::query_as!(
        TakenInvitation,
        "DELETE FROM invitations WHERE id = $1 AND phone = (SELECT phone FROM users WHERE id = $2) AND expires_at > $3
         RETURNING org_id, roles, driver_id",
        id,
        user_id,
        tx.now,
    )
    .fetch_optional(&mut **tx)
    .await?
    .or_not_found("invitation", id)
}

/// Joins the org or starts driving for it, and returns the caller with the new roles.
#[utoipa::path(post, path = "/invitations/{id}/accept", responses((status = OK, body = User)))]
async fn accept_invitation(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<User>> {
    let invitation = take_invitation(&mut tx, principal.user_id, id).await?;
    match invitation.driver_id {
        Some(driver_id) => link_driver(&mut tx, principal.user_id, driver_id).await?,
        None => join_org(&mut tx, principal.user_id, invitation.org_id, &invitation.roles).await?,
    }
    tx.publish(&[invitation.org_id], "invitation.answered", json!({ "id": id }));
    let user = fetch_user(&mut tx, principal.user_id).await?;
    tx.respond(user).await
}

async fn link_driver(tx: &mut Tx, user_id: Uuid, driver_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH driver AS (UPDATE drivers SET user_id = $1 WHERE id = $2 RETURNING name)
         UPDATE users SET name = driver.name FROM driver WHERE id = $1 AND users.name = ''",
        user_id,
        driver_id,
    )
    .execute(&mut **tx)
    .await?;
    tx.invalidate_access(user_id);
    Ok(())
}

#[utoipa::path(post, path = "/invitations/{id}/decline", responses((status = OK, body = Empty)))]
async fn decline_invitation(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    let invitation = take_invitation(&mut tx, principal.user_id, id).await?;
    tx.publish(&[invitation.org_id], "invitation.answered", json!({ "id": id }));
    tx.respond(Empty {}).await
}
