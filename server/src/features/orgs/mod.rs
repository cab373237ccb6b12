//! Company profiles, and the limit on those not yet verified.

mod profile;
mod team;

use sqlx::types::Json as SqlJson;
use utoipa_axum::routes;

pub use self::team::{Member, fetch_members, lock_members};
use crate::domain::account::{OrgType, Role, UNVERIFIED_OPEN_LIMIT, VerifyStatus};
use crate::domain::tax_id::TaxId;
use crate::domain::text::ShortText;
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::realtime::hub::ADMIN_AUDIENCE;
use crate::registry::Registry;

const MAX_DOCUMENT_COUNT: usize = 5;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "orgs",
        [
            routes!(create_org),
            routes!(profile::update_org),
            routes!(team::get_team),
            routes!(team::set_member_roles, team::remove_member),
            routes!(team::cancel_invitation),
        ],
    );
}

/// An org as its own members see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Org {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub org_type: OrgType,
    pub name: String,
    pub tax_id: String,
    pub verify_status: VerifyStatus,
    pub doc_urls: Vec<String>,
    /// Rises with each change to the name, tax ID or documents.
    pub profile_version: i32,
    pub rejection_reason: Option<String>,
    /// Set while the org is suspended.
    pub suspension_reason: Option<String>,
    pub rating_avg: f64,
    pub rating_count: i32,
}

/// An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrgSummary {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub org_type: OrgType,
    pub name: String,
    pub verify_status: VerifyStatus,
    pub rating_avg: f64,
    pub rating_count: i32,
}

impl From<SqlJson<OrgSummary>> for OrgSummary {
    fn from(json: SqlJson<OrgSummary>) -> Self {
        json.0
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrgInput {
    #[serde(rename = "type")]
    org_type: OrgType,
    name: ShortText,
    tax_id: TaxId,
    /// Up to 5 uploads. With none, the org is `unverified` instead of `pending`.
    #[serde(default)]
    doc_urls: Vec<UploadUrl>,
    /// The caller's own name.
    user_name: Option<ShortText>,
}

pub async fn fetch_org(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Org> {
    sqlx::query_as!(
        Org,
        "SELECT id, org_type, name, tax_id, verify_status, doc_urls, profile_version, rejection_reason, suspension_reason,
             rating_avg, rating_count
         FROM orgs WHERE id = $1",
        org_id,
    )
    .fetch_one(connection)
    .await
}

/// Creates an org with the caller as its owner.
#[utoipa::path(post, path = "/orgs", request_body = OrgInput, responses((status = CREATED, body = Org)))]
async fn create_org(
    principal: Principal,
    Mutation(mut tx, input): Mutation<OrgInput>,
) -> ApiResult<Created<Org>> {
    check_list_length("docUrls", &input.doc_urls, MAX_DOCUMENT_COUNT)?;
    let org_id = Uuid::now_v7();
    let status = if input.doc_urls.is_empty() { VerifyStatus::Unverified } else { VerifyStatus::Pending };
    sqlx::query!(
        "INSERT INTO orgs (id, org_type, name, tax_id, verify_status, doc_urls, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        org_id,
        input.org_type as _,
        input.name.as_str(),
        input.tax_id.as_str(),
        status as _,
        &input.doc_urls.iter().map(UploadUrl::to_string).collect::<Vec<_>>(),
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    join_org(&mut tx, principal.user_id, org_id, &[&[Role::OrgOwner], input.org_type.list_roles()].concat())
        .await?;
    sqlx::query!(
        "UPDATE users SET name = coalesce($2, name) WHERE id = $1",
        principal.user_id,
        input.user_name.as_deref()
    )
    .execute(&mut *tx)
    .await?;
    attach_uploads(&mut tx, &principal, "docUrls", &input.doc_urls, &[org_id]).await?;

    tx.publish(&[ADMIN_AUDIENCE], "admin.queue", Empty {});
    let org = fetch_org(&mut tx, org_id).await?;
    tx.respond_created(org).await
}

pub async fn join_org(tx: &mut Tx, user_id: Uuid, org_id: Uuid, roles: &[Role]) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET org_id = $2, org_roles = $3 WHERE id = $1 AND org_id IS NULL AND deletion_requested_at IS NULL RETURNING id",
        user_id,
        org_id,
        roles as _,
    )
    .fetch_optional(&mut **tx)
    .await?
    .ok_or_else(|| {
        ApiError::conflict("already_in_org", format!("user {user_id} already belongs to an org"))
    })?;
    tx.invalidate_access(user_id);
    Ok(())
}

/// The right to add an open load or bid. Take it before any other row lock, and check it after the write.
#[must_use]
pub struct OpenItemQuota {
    /// `None` for a verified org, which has no limit.
    unverified_org_id: Option<Uuid>,
}

impl OpenItemQuota {
    pub async fn lock(tx: &mut Tx, org_id: Uuid) -> sqlx::Result<Self> {
        let unverified_org_id = sqlx::query_scalar!(
            "SELECT id FROM orgs WHERE id = $1 AND verify_status <> 'verified' FOR NO KEY UPDATE",
            org_id
        )
        .fetch_optional(&mut **tx)
        .await?;
        Ok(Self { unverified_org_id })
    }

    /// A Book now is a bid at the posted price, so it counts until its containers are loaded.
    pub async fn check(self, tx: &mut Tx) -> ApiResult<()> {
        let Some(org_id) = self.unverified_org_id else { return Ok(()) };
        let open_count = sqlx::query_scalar!(
            r#"SELECT
                (SELECT count(*) FROM loads WHERE poster_org_id = $1 AND status IN ('open', 'matched') AND pickup_date >= $2)
                + (SELECT count(*) FROM bids WHERE bidder_org_id = $1 AND status = 'active' AND valid_until > $3)
                + (SELECT count(DISTINCT bookings.id) FROM trips JOIN bookings ON bookings.id = trips.booking_id
                   WHERE provider_org_id = $1 AND is_book_now AND status IN ('assigned', 'at_pickup')) AS "count!""#,
            org_id,
            tx.today(),
            tx.now,
        )
        .fetch_one(&mut **tx)
        .await?;
        if open_count > UNVERIFIED_OPEN_LIMIT {
            let detail = format!("an unverified org may have {UNVERIFIED_OPEN_LIMIT} open loads and bids");
            return Err(ApiError::conflict("unverified_limit_reached", detail));
        }
        Ok(())
    }
}
