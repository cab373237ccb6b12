use sqlx::types::Json as SqlJson;

use crate::domain::account::OrgType;
use crate::domain::lane::{Lane, LaneIds};
use crate::domain::text::ShortText;
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    #[serde(flatten)]
    org: OrgSummary,
    joined_at: DateTime<Utc>,
    /// Delivered, on either side.
    trip_count: i64,
    vehicle_count: i64,
    /// The median time from an invoice's submission to its payment. Null with fewer than three invoices.
    usual_days_to_pay: Option<i32>,
    /// The five with the most delivered trips.
    lanes: Vec<Lane>,
    /// The ten most recent.
    recommended_by: Vec<OrgSummary>,
    /// Whether the caller's org has a delivered trip with this one.
    can_recommend: bool,
    has_recommended: bool,
}

/// An org that has a public profile.
pub async fn require_visible_org(connection: &mut PgConnection, id: Uuid) -> ApiResult<OrgSummary> {
    let org = sqlx::query_scalar!(r#"SELECT summarize_org(orgs) AS "org!: SqlJson<OrgSummary>" FROM orgs WHERE id = $1 AND NOT is_hidden"#, id)
        .fetch_optional(connection).await?;
    Ok(org.or_not_found("profile", id)?.0)
}

#[utoipa::path(get, path = "/profiles/{id}", responses((status = OK, body = Profile)))]
pub async fn get_profile(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Profile>> {
    let mut connection = state.pool.acquire().await?;
    let org = require_visible_org(&mut connection, id).await?;
    let row = sqlx::query_file!("src/features/community/profile.sql", id, principal.org_id, state.now())
        .fetch_one(&mut *connection)
        .await?;
    Ok(Json(Profile {
        org,
        joined_at: row.created_at,
        trip_count: row.trip_count,
        vehicle_count: row.vehicle_count,
        usual_days_to_pay: row.usual_days_to_pay,
        lanes: row.lanes.iter().map(|lane| lane.to_lane()).collect(),
        recommended_by: row.recommended_by.0,
        can_recommend: row.can_recommend,
        has_recommended: row.has_recommended,
    }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ProfileFilter {
    /// Part of the name, in any case.
    search: Option<ShortText>,
    #[serde(rename = "type")]
    org_type: Option<OrgType>,
}

/// The directory of orgs, longest-standing first.
#[utoipa::path(get, path = "/profiles", params(ProfileFilter, PageQuery), responses((status = OK, body = Page<OrgSummary>)))]
pub async fn list_profiles(
    State(state): State<AppState>,
    _: Trader,
    Query(filter): Query<ProfileFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<OrgSummary>>> {
    let orgs = sqlx::query_scalar!(
        r#"SELECT summarize_org(orgs) AS "org!: SqlJson<OrgSummary>" FROM orgs
           WHERE NOT is_hidden AND id > $1 AND ($2::org_type IS NULL OR org_type = $2) AND ($3::text IS NULL OR name ILIKE build_contains_pattern($3))
           ORDER BY id LIMIT $4"#,
        page.cursor.unwrap_or_default(), filter.org_type as _, filter.search.as_deref(), page.get_fetch_count(),
    )
    // The best index depends on the filter, so each request is planned.
    .persistent(false)
    .fetch_all(&state.pool).await?;
    Ok(Json(page.build_page(orgs.into_iter().map(OrgSummary::from), |org| org.id)))
}
