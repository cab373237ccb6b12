//! The public face of yards, for fleets that book gate appointments.

use sqlx::types::Json as SqlJson;

use crate::domain::account::{PROVIDER_ROLES, Role};
use crate::domain::city::{City, search_cities};
use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::build_role_error;

const MAX_CITY_COUNT: usize = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YardListing {
    id: Uuid,
    name: String,
    city: City,
    org: OrgSummary,
    opening_hour: i16,
    closing_hour: i16,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DirectoryQuery {
    /// Part of a yard's name, or the start of its city's.
    search: Option<String>,
}

#[utoipa::path(get, path = "/yard-directory", params(DirectoryQuery, PageQuery), responses((status = OK, body = Page<YardListing>)))]
pub async fn search_yards(
    State(state): State<AppState>,
    principal: Principal,
    Query(query): Query<DirectoryQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<YardListing>>> {
    // An admin picks from it the yards of a carrier link.
    if !principal.has_any_role(PROVIDER_ROLES) && !principal.has_any_role(&[Role::Admin]) {
        return Err(build_role_error(PROVIDER_ROLES));
    }
    let search = query.search.unwrap_or_default();
    let city_ids: Vec<i32> = search_cities(&search, MAX_CITY_COUNT).iter().map(|city| city.id).collect();
    let yards = sqlx::query_as!(
        YardListing,
        r#"SELECT yards.id, yards.name, city_id AS city, summarize_org(orgs) AS "org!: SqlJson<OrgSummary>", opening_hour, closing_hour
           FROM yards JOIN orgs ON orgs.id = org_id
           WHERE yards.id < $3 AND (strpos(lower(yards.name), lower($1)) > 0 OR city_id = ANY($2))
             AND EXISTS(SELECT FROM users WHERE users.org_id = orgs.id AND deletion_requested_at IS NULL)
           ORDER BY yards.id DESC LIMIT $4"#,
        search.trim(),
        &city_ids,
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(yards, |yard| yard.id)))
}
