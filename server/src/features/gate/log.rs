//! The record of the gate's decisions.

use sqlx::types::Json as SqlJson;

use super::checks::GateCheck;
use crate::domain::calendar::to_start_of_day;
use crate::domain::gate::{AppointmentType, GateDecision, GateDirection};
use crate::features::appointments::fetch_visible_appointment;
use crate::features::yards::check_own_yard;
use crate::http::prelude::*;
use crate::http::roles::YardStaff;

const SUMMARY_PERIOD: TimeDelta = TimeDelta::days(7);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateEvent {
    id: Uuid,
    appointment_id: Uuid,
    appointment_type: AppointmentType,
    /// The appointment's.
    plate: String,
    /// The appointment's.
    container_no: Option<String>,
    /// The yard visit that the appointment opened or closed.
    container_id: Option<Uuid>,
    direction: GateDirection,
    decision: GateDecision,
    #[schema(value_type = Vec<GateCheck>)]
    checks: SqlJson<Vec<GateCheck>>,
    is_override: bool,
    override_reason: Option<String>,
    deny_reason: Option<String>,
    pub plates_read: Option<String>,
    pub container_read: Option<String>,
    face_match: Option<f64>,
    pub seal_no: Option<String>,
    pub damage_note: Option<String>,
    pub photo_urls: Vec<String>,
    operator_id: Option<Uuid>,
    pub operator_name: Option<String>,
    pub at: DateTime<Utc>,
    /// From the truck's admission to its departure.
    turnaround_seconds: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GateSummary {
    /// Appointments still to arrive today.
    expected_count: i64,
    inside_count: i64,
    /// This and the figures below cover the last 7 days.
    admitted_count: i64,
    override_count: i64,
    denied_count: i64,
    median_turnaround_seconds: Option<f64>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct GateLogFilter {
    is_override: Option<bool>,
}

/// Newest first. The caller has checked access.
async fn fetch_events(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<GateEvent>> {
    sqlx::query_as!(
        GateEvent,
        r#"SELECT e.id, appointment_id, appointment_type, plate, container_no, container_id, direction, decision,
                  checks AS "checks: SqlJson<Vec<GateCheck>>", is_override, CASE WHEN is_override THEN reason END AS override_reason,
                  CASE WHEN NOT is_override THEN reason END AS deny_reason, plates_read, container_read, face_match, seal_no,
                  damage_note, photo_urls, operator_id, (SELECT nullif(name, '') FROM users WHERE id = operator_id) AS operator_name,
                  occurred_at AS at,
                  CASE WHEN decision = 'allow' THEN date_part('epoch', departed_at - admitted_at)::integer END AS turnaround_seconds
           FROM gate_events e JOIN appointments ON appointments.id = appointment_id WHERE e.id = ANY($1) ORDER BY e.id DESC"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn fetch_event(connection: &mut PgConnection, id: Uuid) -> ApiResult<GateEvent> {
    fetch_events(connection, &[id]).await?.pop().or_not_found("gate event", id)
}

/// An appointment's decisions, newest first.
#[utoipa::path(get, path = "/appointments/{id}/gate-events", responses((status = OK, body = Page<GateEvent>)))]
pub async fn list_appointment_events(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<GateEvent>>> {
    let mut connection = state.pool.acquire().await?;
    fetch_visible_appointment(&mut connection, &principal, id).await?;
    let ids = sqlx::query_scalar!("SELECT id FROM gate_events WHERE appointment_id = $1", id)
        .fetch_all(&mut *connection)
        .await?;
    Ok(Json(Page::from_items(fetch_events(&mut connection, &ids).await?)))
}

/// A yard's decisions, newest first.
#[utoipa::path(get, path = "/yards/{id}/gate-events", params(GateLogFilter, PageQuery), responses((status = OK, body = Page<GateEvent>)))]
pub async fn list_gate_log(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(yard_id): Path<Uuid>,
    Query(filter): Query<GateLogFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<GateEvent>>> {
    let mut connection = state.pool.acquire().await?;
    check_own_yard(&mut connection, staff.org_id, yard_id).await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM gate_events WHERE yard_id = $1 AND id < $2 AND is_override = coalesce($3, is_override) ORDER BY id DESC LIMIT $4",
        yard_id,
        page.get_upper_bound(),
        filter.is_override,
        page.get_fetch_count(),
    )
    // Overrides have an index of their own, so each request is planned.
    .persistent(false)
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_events(&mut connection, &ids).await?, |event| event.id)))
}

#[utoipa::path(get, path = "/yards/{id}/gate-summary", responses((status = OK, body = GateSummary)))]
pub async fn get_gate_summary(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(yard_id): Path<Uuid>,
) -> ApiResult<Json<GateSummary>> {
    let mut connection = state.pool.acquire().await?;
    check_own_yard(&mut connection, staff.org_id, yard_id).await?;
    let summary = sqlx::query_as!(
        GateSummary,
        r#"SELECT (SELECT count(*) FROM appointments
                   WHERE yard_id = $1 AND status IN ('booked', 'arrived') AND departed_at IS NULL AND slot_start < $3) AS "expected_count!",
                  (SELECT count(*) FROM appointments WHERE yard_id = $1 AND status = 'admitted' AND departed_at IS NULL) AS "inside_count!",
                  admitted_count AS "admitted_count!", override_count AS "override_count!", denied_count AS "denied_count!", median_turnaround_seconds
           FROM (
               SELECT count(*) AS admitted_count,
                   percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', departed_at - admitted_at)) AS median_turnaround_seconds
               FROM appointments WHERE yard_id = $1 AND admitted_at > $2
           ) admissions, (
               SELECT count(*) FILTER (WHERE is_override) AS override_count, count(*) FILTER (WHERE decision = 'deny') AS denied_count
               FROM gate_events WHERE yard_id = $1 AND occurred_at > $2 AND (is_override OR decision = 'deny')
           ) exceptions"#,
        yard_id,
        state.now() - SUMMARY_PERIOD,
        to_start_of_day(state.today()) + TimeDelta::days(1),
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(Json(summary))
}
