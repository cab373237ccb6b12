use serde_json::json;
use sqlx::types::Json as SqlJson;

use super::finish_action;
use crate::domain::account::{Role, VerifyStatus};
use crate::domain::text::{LongText, ShortText};
use crate::features::notifications::Alert;
use crate::features::orgs::{Org, OrgSummary, fetch_org};
use crate::http::prelude::*;
use crate::http::roles::Admin;

/// An org as an admin sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrgFile {
    #[serde(flatten)]
    org: Org,
    owner_phone: Option<String>,
    created_at: DateTime<Utc>,
    /// Up to ten other orgs with the same PAN, alone or inside a GSTIN.
    duplicates: Vec<OrgSummary>,
}

async fn fetch_org_file(connection: &mut PgConnection, id: Uuid) -> ApiResult<OrgFile> {
    let row = sqlx::query!(
        r#"SELECT get_org_phone(id) AS owner_phone, created_at,
               to_json(ARRAY(
                   SELECT summarize_org(other) FROM orgs other
                   WHERE extract_pan(other.tax_id) = extract_pan(orgs.tax_id) AND other.id <> $1 AND other.tax_id <> '' ORDER BY other.id LIMIT 10
               )) AS "duplicates!: SqlJson<Vec<OrgSummary>>"
           FROM orgs WHERE id = $1"#,
        id,
    )
    .fetch_optional(&mut *connection).await?.or_not_found("org", id)?;
    Ok(OrgFile {
        org: fetch_org(connection, id).await?,
        owner_phone: row.owner_phone,
        created_at: row.created_at,
        duplicates: row.duplicates.0,
    })
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OrgFileFilter {
    /// Part of a name, or a whole tax ID. Without it, the list is the verification queue.
    search: Option<ShortText>,
}

/// The orgs that await verification, or those that match `search`; oldest first.
#[utoipa::path(get, path = "/admin/orgs", params(OrgFileFilter, PageQuery), responses((status = OK, body = Page<OrgFile>)))]
pub async fn list_org_files(
    State(state): State<AppState>,
    _: Admin,
    Query(filter): Query<OrgFileFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<OrgFile>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM orgs
         WHERE id > $1 AND CASE WHEN $2::text IS NULL THEN verify_status = 'pending' AND NOT is_hidden
             ELSE name ILIKE build_contains_pattern($2) OR tax_id = upper($2) END
         ORDER BY id LIMIT $3",
        page.cursor.unwrap_or_default(),
        filter.search.as_deref(),
        page.get_fetch_count(),
    )
    // The best index depends on the filter, so each request is planned.
    .persistent(false)
    .fetch_all(&mut *connection)
    .await?;
    let mut files = Vec::new();
    for id in ids {
        files.push(fetch_org_file(&mut connection, id).await?);
    }
    Ok(Json(page.build_page(files, |file| file.org.id)))
}

#[utoipa::path(get, path = "/admin/orgs/{id}", responses((status = OK, body = OrgFile)))]
pub async fn get_org_file(
    State(state): State<AppState>,
    _: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<OrgFile>> {
    Ok(Json(fetch_org_file(&mut *state.pool.acquire().await?, id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrgApproval {
    /// The `profileVersion` that the admin saw.
    expected_version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrgRejection {
    /// The `profileVersion` that the admin saw.
    expected_version: i32,
    reason: LongText,
}

async fn decide_verification(
    mut tx: Tx,
    id: Uuid,
    expected_version: i32,
    rejection_reason: Option<&str>,
) -> ApiResult<Json<Empty>> {
    let (status, alert) = match rejection_reason {
        None => (VerifyStatus::Verified, Alert::new("org_verified", "company", id, json!({}))),
        Some(reason) => {
            (VerifyStatus::Rejected, Alert::new("org_rejected", "company", id, json!({ "reason": reason })))
        }
    };
    sqlx::query!(
        "UPDATE orgs SET verify_status = $3, rejection_reason = $4 WHERE id = $1 AND profile_version = $2 AND verify_status = 'pending' RETURNING id",
        id, expected_version, status as _, rejection_reason,
    )
    .fetch_optional(&mut *tx).await?
    .ok_or_else(|| ApiError::conflict("verification_changed", format!("org {id} is not pending at version {expected_version}")))?;
    alert.send_to_org(&mut tx, id, &[Role::OrgOwner]).await?;
    tx.publish(&[id], "account.changed", Empty {});
    finish_action(tx).await
}

#[utoipa::path(post, path = "/admin/orgs/{id}/approve", request_body = OrgApproval, responses((status = OK, body = Empty)))]
pub async fn approve_org(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(tx, input): Mutation<OrgApproval>,
) -> ApiResult<Json<Empty>> {
    decide_verification(tx, id, input.expected_version, None).await
}

#[utoipa::path(post, path = "/admin/orgs/{id}/reject", request_body = OrgRejection, responses((status = OK, body = Empty)))]
pub async fn reject_org(
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(tx, input): Mutation<OrgRejection>,
) -> ApiResult<Json<Empty>> {
    decide_verification(tx, id, input.expected_version, Some(&input.reason)).await
}
