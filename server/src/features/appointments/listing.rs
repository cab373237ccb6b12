use super::view::{Appointment, fetch_appointments};
use crate::domain::account::PROVIDER_ROLES;
use crate::domain::calendar::to_start_of_day;
use crate::domain::gate::ARRIVAL_TOLERANCE;
use crate::domain::text::compact_identifier;
use crate::domain::vehicle::Plate;
use crate::features::yards::check_own_yard;
use crate::http::prelude::*;
use crate::http::roles::YardStaff;

/// A search looks this much further either side of today, for a truck that is very early or late.
const SEARCH_MARGIN: TimeDelta = TimeDelta::days(2);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentFilter {
    /// True lists the finished ones, latest first. Otherwise the soonest of those to come is first.
    is_past: Option<bool>,
    /// True lists those that the caller drives, and otherwise those of the caller's fleet.
    is_driving: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct GateListFilter {
    /// True lists the trucks that are in the yard, and false those not yet admitted.
    is_inside: Option<bool>,
    /// Part of a plate, container number, reference or fleet name.
    search: Option<String>,
}

/// A no-show or a denied truck can still be admitted, so it counts as still to come for 12 hours.
#[utoipa::path(get, path = "/appointments", params(AppointmentFilter, PageQuery), responses((status = OK, body = Page<Appointment>)))]
pub async fn list_appointments(
    State(state): State<AppState>,
    principal: Principal,
    Query(filter): Query<AppointmentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Appointment>>> {
    let org_id = principal.get_org_id_with(PROVIDER_ROLES).filter(|_| filter.is_driving != Some(true));
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_file_scalar!(
        "src/features/appointments/own_list.sql",
        org_id,
        org_id.is_none().then_some(principal.user_id),
        filter.is_past.unwrap_or_default(),
        state.now(),
        page.cursor,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_appointments(&mut connection, &ids).await?, |appointment| appointment.id)))
}

/// Today's appointments that are still to be admitted, and the trucks in the yard, by slot time.
#[utoipa::path(get, path = "/yards/{id}/appointments", params(GateListFilter, PageQuery), responses((status = OK, body = Page<Appointment>)))]
pub async fn list_yard_appointments(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(yard_id): Path<Uuid>,
    Query(filter): Query<GateListFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Appointment>>> {
    let mut connection = state.pool.acquire().await?;
    check_own_yard(&mut connection, staff.org_id, yard_id).await?;
    let margin = if filter.search.is_some() { SEARCH_MARGIN } else { ARRIVAL_TOLERANCE };
    let today_start = to_start_of_day(state.today());
    let search = filter.search.unwrap_or_default();
    let identifier =
        search.parse::<Plate>().map_or_else(|_| compact_identifier(&search), |plate| plate.to_string());
    let ids = sqlx::query_file_scalar!(
        "src/features/appointments/gate_list.sql",
        yard_id,
        today_start.min(state.now() - margin),
        (today_start + TimeDelta::days(1)).max(state.now() + margin),
        filter.is_inside,
        identifier,
        search.trim(),
        page.cursor,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_appointments(&mut connection, &ids).await?, |appointment| appointment.id)))
}

/// The appointments at the org's yards that a truck with one of `plates` may have come for, likeliest first.
pub async fn find_by_plates(
    connection: &mut PgConnection,
    org_id: Uuid,
    plates: &[String],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Appointment>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM appointments
         WHERE yard_id IN (SELECT id FROM yards WHERE org_id = $1) AND plate = ANY($2) AND status <> 'cancelled'
           AND departed_at IS NULL AND slot_start BETWEEN $3 AND $4
         ORDER BY status <> 'admitted', abs(date_part('epoch', slot_start - $5)) LIMIT 10",
        org_id,
        plates,
        now - SEARCH_MARGIN,
        now + SEARCH_MARGIN,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    fetch_appointments(connection, &ids).await
}
