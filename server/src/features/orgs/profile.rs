use super::{MAX_DOCUMENT_COUNT, Org, fetch_org};
use crate::domain::account::VerifyStatus;
use crate::domain::tax_id::TaxId;
use crate::domain::text::ShortText;
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::OrgOwner;
use crate::realtime::hub::ADMIN_AUDIENCE;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrgUpdate {
    name: ShortText,
    tax_id: TaxId,
    doc_urls: Vec<UploadUrl>,
}

/// Replaces the org's name, tax ID and documents, and sends it for verification. A verified org stays so unless
/// its name or tax ID changes.
#[utoipa::path(put, path = "/me/org", request_body = OrgUpdate, responses((status = OK, body = Org)))]
pub async fn update_org(
    owner: OrgOwner,
    Mutation(mut tx, input): Mutation<OrgUpdate>,
) -> ApiResult<Json<Org>> {
    check_list_length("docUrls", &input.doc_urls, MAX_DOCUMENT_COUNT)?;
    let doc_urls: Vec<String> = input.doc_urls.iter().map(UploadUrl::to_string).collect();
    let current_urls = fetch_org(&mut tx, owner.org_id).await?.doc_urls;
    let added_urls = input.doc_urls.iter().filter(|url| !current_urls.contains(&url.to_string()));
    attach_uploads(&mut tx, &owner.principal, "docUrls", added_urls.collect::<Vec<_>>(), &[owner.org_id])
        .await?;
    let review_status = if doc_urls.is_empty() { VerifyStatus::Unverified } else { VerifyStatus::Pending };
    sqlx::query!(
        "UPDATE orgs SET name = $2, tax_id = $3, doc_urls = $4, profile_version = profile_version + 1, rejection_reason = NULL,
             verify_status = CASE WHEN (verify_status, name, tax_id) = ('verified', $2, $3) THEN verify_status ELSE $5 END
         WHERE id = $1",
        owner.org_id, input.name.as_str(), input.tax_id.as_str(), &doc_urls, review_status as _,
    )
    .execute(&mut *tx).await?;
    tx.publish(&[ADMIN_AUDIENCE], "admin.queue", Empty {});
    tx.publish(&[owner.org_id], "account.changed", Empty {});
    let org = fetch_org(&mut tx, owner.org_id).await?;
    tx.respond(org).await
}
