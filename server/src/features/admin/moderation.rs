use sqlx::types::Json as SqlJson;

use super::{AdminReason, finish_action};
use crate::domain::phone::PhoneNumber;
use crate::domain::text::LongText;
use crate::features::deletion::update_org_visibility;
use crate::features::orgs::OrgSummary;
use crate::http::audit::set_audited_record;
use crate::http::prelude::*;
use crate::http::roles::Admin;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AbuseReport {
    id: Uuid,
    org: OrgSummary,
    load_reference: Option<String>,
    reporter_org_name: Option<String>,
    reason: String,
    created_at: DateTime<Utc>,
}

/// The open reports, oldest first.
#[utoipa::path(get, path = "/admin/abuse-reports", params(PageQuery), responses((status = OK, body = Page<AbuseReport>)))]
pub async fn list_abuse_reports(
    State(state): State<AppState>,
    _: Admin,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AbuseReport>>> {
    let rows = sqlx::query_as!(
        AbuseReport,
        r#"SELECT report.id, summarize_org(orgs) AS "org!: SqlJson<OrgSummary>", reason, report.created_at,
               (SELECT reference FROM loads WHERE id = load_id) AS load_reference,
               (SELECT orgs.name FROM users JOIN orgs ON orgs.id = users.org_id WHERE users.id = reporter_user_id) AS reporter_org_name
           FROM abuse_reports report JOIN orgs ON orgs.id = org_id
           WHERE resolved_at IS NULL AND report.id > $1 ORDER BY report.id LIMIT $2"#,
        page.cursor.unwrap_or_default(), page.get_fetch_count(),
    )
    .fetch_all(&state.pool).await?;
    Ok(Json(page.build_page(rows, |report| report.id)))
}

#[utoipa::path(post, path = "/admin/abuse-reports/{id}/dismiss", responses((status = OK, body = Empty)))]
pub async fn dismiss_abuse_report(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!(
        "UPDATE abuse_reports SET resolved_at = coalesce(resolved_at, $2) WHERE id = $1 RETURNING id",
        id,
        tx.now
    )
    .fetch_optional(&mut *tx)
    .await?
    .or_not_found("report", id)?;
    finish_action(tx).await
}

async fn set_suspension(mut tx: Tx, id: Uuid, reason: Option<&str>) -> ApiResult<Json<Empty>> {
    sqlx::query!("UPDATE orgs SET suspension_reason = $2 WHERE id = $1 RETURNING id", id, reason)
        .fetch_optional(&mut *tx)
        .await?
        .or_not_found("org", id)?;
    update_org_visibility(&mut tx, id).await?;
    finish_action(tx).await
}

/// Takes the org's roles and API keys away, hides it, withdraws its offers and closes the reports about it.
#[utoipa::path(post, path = "/admin/orgs/{id}/suspend", request_body = AdminReason, responses((status = OK, body = Empty)))]
pub(super) async fn suspend_org(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<AdminReason>,
) -> ApiResult<Json<Empty>> {
    sqlx::query!(
        "UPDATE abuse_reports SET resolved_at = $2 WHERE org_id = $1 AND resolved_at IS NULL",
        id,
        tx.now
    )
    .execute(&mut *tx)
    .await?;
    set_suspension(tx, id, Some(&input.reason)).await
}

#[utoipa::path(post, path = "/admin/orgs/{id}/unsuspend", responses((status = OK, body = Empty)))]
pub async fn lift_suspension(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    set_suspension(tx, id, None).await
}

#[derive(Deserialize, ToSchema)]
pub struct AccountUnlock {
    phone: PhoneNumber,
    /// How the admin checked who is asking. It goes to the audit log.
    #[expect(dead_code, reason = "http::audit reads it from the body")]
    reason: LongText,
}

/// Lets an account that has been unused for 90 days sign in with a code alone.
#[utoipa::path(post, path = "/admin/account-unlocks", request_body = AccountUnlock, responses((status = OK, body = Empty)))]
pub async fn unlock_account(
    _: Admin,
    Mutation(mut tx, input): Mutation<AccountUnlock>,
) -> ApiResult<Json<Empty>> {
    let user_id = sqlx::query_scalar!(
        "UPDATE users SET last_seen_at = $2 WHERE phone = $1 AND NOT is_admin RETURNING id",
        input.phone.as_str(),
        tx.now
    )
    .fetch_optional(&mut *tx)
    .await?
    .ok_or_else(|| {
        ApiError::invalid(
            "account_unknown",
            "phone",
            format!("{} has no account that an admin can unlock", input.phone),
        )
    })?;
    set_audited_record(&mut tx, user_id).await?;
    tx.respond(Empty {}).await
}
