use super::profiles::require_visible_org;
use crate::domain::text::LongText;
use crate::features::loads::fetch_load;
use crate::http::prelude::*;
use crate::http::roles::Trader;
use crate::realtime::hub::ADMIN_AUDIENCE;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AbuseReportInput {
    /// Required without `loadId`.
    org_id: Option<Uuid>,
    load_id: Option<Uuid>,
    reason: LongText,
}

/// Reports a profile or a load to the admins. Reporting it again replaces the reason.
#[utoipa::path(post, path = "/abuse-reports", request_body = AbuseReportInput, responses((status = CREATED, body = Empty)))]
pub async fn report_abuse(
    trader: Trader,
    Mutation(mut tx, input): Mutation<AbuseReportInput>,
) -> ApiResult<Created<Empty>> {
    let org_id = match (input.load_id, input.org_id) {
        (Some(load_id), _) => fetch_load(&mut tx, load_id, trader.org_id).await?.summary.poster_org_id,
        (None, Some(org_id)) => require_visible_org(&mut tx, org_id).await?.id,
        (None, None) => return Err(ApiError::invalid("required", "orgId", "required without loadId")),
    };
    sqlx::query!(
        "INSERT INTO abuse_reports (id, reporter_user_id, org_id, load_id, reason, created_at) VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (reporter_user_id, org_id, coalesce(load_id, org_id)) WHERE resolved_at IS NULL DO UPDATE SET reason = $5",
        Uuid::now_v7(), trader.principal.user_id, org_id, input.load_id, input.reason.as_str(), tx.now,
    )
    .execute(&mut *tx).await?;
    tx.publish(&[ADMIN_AUDIENCE], "admin.queue", Empty {});
    tx.respond_created(Empty {}).await
}
