//! An org's members. An owner manages everyone but themself, so an org always keeps an owner.

use super::fetch_org;
use crate::domain::account::Role;
use crate::http::prelude::*;
use crate::http::roles::OrgOwner;

#[derive(Serialize, ToSchema)]
pub struct Member {
    pub id: Uuid,
    name: String,
    phone: String,
    pub roles: Vec<Role>,
}

#[derive(Serialize, ToSchema)]
pub struct Team {
    members: Vec<Member>,
    /// The open staff invitations. `id` is the invitation's, and `name` is empty.
    invitations: Vec<Member>,
}

#[derive(Deserialize, ToSchema)]
pub struct MemberRoles {
    /// One or more of the org type's roles, and optionally `org_owner`.
    roles: Vec<Role>,
}

/// Those who have not asked for deletion.
pub async fn fetch_members(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(Member, "SELECT id, name, phone, org_roles AS roles FROM users WHERE org_id = $1 AND deletion_requested_at IS NULL ORDER BY id", org_id)
        .fetch_all(connection).await
}

/// Locks the org for a change to its members, and returns them.
pub async fn lock_members(tx: &mut Tx, org_id: Uuid) -> sqlx::Result<Vec<Member>> {
    sqlx::query!("SELECT id FROM orgs WHERE id = $1 FOR NO KEY UPDATE", org_id).fetch_one(&mut **tx).await?;
    fetch_members(tx, org_id).await
}

#[utoipa::path(get, path = "/team", responses((status = OK, body = Team)))]
pub async fn get_team(State(state): State<AppState>, owner: OrgOwner) -> ApiResult<Json<Team>> {
    let invitations = sqlx::query_as!(
        Member,
        r#"SELECT id, '' AS "name!", phone, roles FROM invitations WHERE org_id = $1 AND kind = 'staff' AND expires_at > $2 ORDER BY id"#,
        owner.org_id, state.now(),
    )
    .fetch_all(&state.pool).await?;
    Ok(Json(Team {
        members: fetch_members(&mut *state.pool.acquire().await?, owner.org_id).await?,
        invitations,
    }))
}

/// With no `roles`, the member leaves the org.
async fn apply_roles(mut tx: Tx, owner: &OrgOwner, id: Uuid, roles: &[Role]) -> ApiResult<Json<Empty>> {
    let members = lock_members(&mut tx, owner.org_id).await?;
    members.iter().find(|member| member.id == id).or_not_found("member", id)?;
    // Read under the lock: two owners could otherwise remove each other at once.
    let is_still_owner = members
        .iter()
        .any(|member| member.id == owner.principal.user_id && member.roles.contains(&Role::OrgOwner));
    if id == owner.principal.user_id || !is_still_owner {
        return Err(ApiError::conflict("own_membership", "only another owner can change this membership"));
    }
    sqlx::query!(
        "UPDATE users SET org_id = $2, org_roles = $3 WHERE id = $1",
        id,
        (!roles.is_empty()).then_some(owner.org_id),
        roles as _
    )
    .execute(&mut *tx)
    .await?;
    tx.publish(&[id], "account.changed", Empty {});
    tx.invalidate_access(id);
    tx.respond(Empty {}).await
}

#[utoipa::path(put, path = "/team/members/{id}", request_body = MemberRoles, responses((status = OK, body = Empty)))]
pub async fn set_member_roles(
    owner: OrgOwner,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<MemberRoles>,
) -> ApiResult<Json<Empty>> {
    fetch_members(&mut tx, owner.org_id)
        .await?
        .iter()
        .find(|member| member.id == id)
        .or_not_found("member", id)?;
    let allowed_roles =
        [&[Role::OrgOwner], fetch_org(&mut tx, owner.org_id).await?.org_type.list_roles()].concat();
    if input.roles.iter().all(|role| *role == Role::OrgOwner)
        || !input.roles.iter().all(|role| allowed_roles.contains(role))
    {
        return Err(ApiError::invalid(
            "roles_invalid",
            "roles",
            format!("expected some of {allowed_roles:?}, and not OrgOwner alone"),
        ));
    }
    let roles: Vec<Role> = allowed_roles.into_iter().filter(|role| input.roles.contains(role)).collect();
    apply_roles(tx, &owner, id, &roles).await
}

#[utoipa::path(delete, path = "/team/members/{id}", responses((status = OK, body = Empty)))]
pub async fn remove_member(
    owner: OrgOwner,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    apply_roles(tx, &owner, id, &[]).await
}

#[utoipa::path(delete, path = "/team/invitations/{id}", responses((status = OK, body = Empty)))]
pub async fn cancel_invitation(
    owner: OrgOwner,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!(
        "DELETE FROM invitations WHERE id = $1 AND org_id = $2 AND kind = 'staff' RETURNING id",
        id,
        owner.org_id
    )
    .fetch_optional(&mut *tx)
    .await?
    .or_not_found("invitation", id)?;
    tx.respond(Empty {}).await
}
