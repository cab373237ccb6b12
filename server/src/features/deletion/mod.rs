//! Deleting an account: hidden at once, restorable for 30 days, then purged.

mod purge;
mod visibility;

use utoipa_axum::routes;

pub use self::visibility::update_org_visibility;
use crate::domain::account::Role;
use crate::features::orgs::{Member, fetch_members, fetch_org, lock_members};
use crate::features::trips::{TripSummary, fetch_trip_summaries};
use crate::features::users::{User, fetch_user};
use crate::http::prelude::*;
use crate::jobs::scheduler::EVERY_HOUR;
use crate::registry::Registry;

const MAX_LISTED_TRIP_COUNT: i64 = 100;

pub fn register(registry: &mut Registry) {
    registry.add_routes("users", [routes!(preview_deletion, request_deletion, restore_account)]);
    registry.add_job::<purge::DeleteFile>();
    registry.add_sweep("purge_accounts", EVERY_HOUR, purge::purge_accounts);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletionPreview {
    /// Up to 100 trips that are under way or unpaid. They continue for the other party.
    open_trips: Vec<TripSummary>,
    /// Whether the org's profile and offers go with the account.
    is_sole_member: bool,
    /// The members among whom a last owner must name a successor; empty if none is needed.
    successors: Vec<Member>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletionRequest {
    /// Required of a last owner who has staff.
    successor_user_id: Option<Uuid>,
}

/// The other members, if `user_id` is the only owner.
fn list_successors(mut members: Vec<Member>, user_id: Uuid) -> Vec<Member> {
    members.retain(|member| member.id != user_id);
    if members.iter().any(|member| member.roles.contains(&Role::OrgOwner)) { Vec::new() } else { members }
}

/// What deleting the caller's account would leave behind.
#[utoipa::path(get, path = "/me/deletion", responses((status = OK, body = DeletionPreview)))]
async fn preview_deletion(
    State(state): State<AppState>,
    principal: Principal,
) -> ApiResult<Json<DeletionPreview>> {
    let mut connection = state.pool.acquire().await?;
    let members = match fetch_user(&mut connection, principal.user_id).await?.org_id {
        Some(org_id) => fetch_members(&mut connection, org_id).await?,
        None => Vec::new(),
    };
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM trips WHERE (shipper_org_id = $1 OR provider_org_id = $1) AND status < 'closed'
           UNION SELECT trip_id FROM active_trip_legs JOIN drivers ON drivers.id = driver_id WHERE user_id = $2
           ORDER BY 1 DESC LIMIT $3"#,
        principal.org_id, principal.user_id, MAX_LISTED_TRIP_COUNT,
    )
    .fetch_all(&mut *connection).await?;
    let mut open_trips = fetch_trip_summaries(&mut connection, &principal, &ids, state.now()).await?;
    open_trips.retain(|trip| trip.viewer.can_see_trip());
    Ok(Json(DeletionPreview {
        open_trips,
        is_sole_member: members.len() == 1,
        successors: list_successors(members, principal.user_id),
    }))
}

async fn pass_on_ownership(
    tx: &mut Tx,
    org_id: Uuid,
    user_id: Uuid,
    successor_id: Option<Uuid>,
) -> ApiResult<()> {
    let successors = list_successors(lock_members(tx, org_id).await?, user_id);
    if successors.is_empty() {
        return Ok(());
    }
    let successor = successors.iter().find(|member| Some(member.id) == successor_id).ok_or_else(|| {
        ApiError::invalid("successor_required", "successorUserId", "the last owner must name another member")
    })?;
    let roles = [&[Role::OrgOwner], fetch_org(tx, org_id).await?.org_type.list_roles()].concat();
    sqlx::query!("UPDATE users SET org_roles = $2 WHERE id = $1", successor.id, roles as _)
        .execute(&mut **tx)
        .await?;
    Ok(())
}

async fn respond_with_change(mut tx: Tx, user_id: Uuid) -> ApiResult<Json<User>> {
    let user = fetch_user(&mut tx, user_id).await?;
    if let Some(org_id) = user.org_id {
        update_org_visibility(&mut tx, org_id).await?;
    }
    tx.invalidate_access(user_id);
    tx.respond(user).await
}

/// Hides the account, takes its roles away, stops its messages and signs out its other devices.
#[utoipa::path(post, path = "/me/deletion", request_body = DeletionRequest, responses((status = OK, body = User)))]
async fn request_deletion(
    principal: Principal,
    Mutation(mut tx, input): Mutation<DeletionRequest>,
) -> ApiResult<Json<User>> {
    if let Some(org_id) = fetch_user(&mut tx, principal.user_id).await?.org_id {
        pass_on_ownership(&mut tx, org_id, principal.user_id, input.successor_user_id).await?;
    }
    sqlx::query!(
        "WITH other_sessions AS (DELETE FROM sessions WHERE user_id = $1 AND id <> $2)
         UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, $3) WHERE id = $1",
        principal.user_id,
        principal.session_id,
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    respond_with_change(tx, principal.user_id).await
}

/// Restores the account. Offers that were withdrawn stay so.
#[utoipa::path(delete, path = "/me/deletion", responses((status = OK, body = User)))]
async fn restore_account(principal: Principal, Mutation(mut tx, _): Mutation) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET deletion_requested_at = NULL WHERE id = $1 AND purged_at IS NULL",
        principal.user_id
    )
    .execute(&mut *tx)
    .await?;
    respond_with_change(tx, principal.user_id).await
}
