use axum::http::header;
use axum::response::IntoResponse;

use crate::domain::account::Role;
use crate::http::prelude::*;
use crate::http::rate_limit::enforce_rate_limit;

const EXPORTS_PER_HOUR: i32 = 10;

/// The caller's own records as one JSON file, with the org's if the caller is its owner.
#[utoipa::path(get, path = "/me/export", responses((status = OK, description = "A JSON file")))]
pub async fn export_data(
    State(state): State<AppState>,
    principal: Principal,
) -> ApiResult<impl IntoResponse> {
    enforce_rate_limit(
        &state,
        &format!("export:{}", principal.user_id),
        EXPORTS_PER_HOUR,
        TimeDelta::hours(1),
    )
    .await?;
    let content = sqlx::query_file_scalar!(
        "src/features/users/export.sql",
        principal.user_id,
        principal.get_org_id_with(&[Role::OrgOwner])
    )
    .fetch_one(&state.pool)
    .await?;
    let headers = [
        (header::CONTENT_TYPE, "application/json"),
        (header::CONTENT_DISPOSITION, "attachment; filename=\"haulyard-data.json\""),
    ];
    Ok((headers, content))
}
