use axum::response::Response;

use super::gate_reports::DeliverGateReport;
use super::inbound::process_message;
use crate::domain::account::Role;
use crate::domain::value::database_enum;
use crate::http::audit::AdminAction;
use crate::http::download::respond_with_file;
use crate::http::prelude::*;
use crate::http::roles::Admin;

database_enum!(
    /// A failed inbound file may still have had messages that were applied.
    MessageStatus = "carrier_message_status" { Pending, Done, Failed }
);

/// An inbound EDI file, or an outbound CODECO.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CarrierMessage {
    pub id: Uuid,
    /// Null for a CODECO that has no link to go by.
    link_id: Option<Uuid>,
    /// Set for a CODECO, as is `isGateIn`.
    container_no: Option<String>,
    is_gate_in: Option<bool>,
    status: MessageStatus,
    event_count: i32,
    order_count: i32,
    /// In technical English, each with its segment's number. At most 50.
    errors: Vec<String>,
    warnings: Vec<String>,
    created_at: DateTime<Utc>,
}

pub async fn fetch_messages(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<CarrierMessage>> {
    sqlx::query_as!(
        CarrierMessage,
        r#"SELECT carrier_messages.id, link_id, containers.number AS "container_no?", is_gate_in, status, event_count, order_count,
                  errors, warnings, created_at
           FROM carrier_messages LEFT JOIN containers ON containers.id = container_id
           WHERE carrier_messages.id = ANY($1) ORDER BY carrier_messages.id DESC"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn fetch_message(connection: &mut PgConnection, id: Uuid) -> ApiResult<CarrierMessage> {
    fetch_messages(connection, &[id]).await?.pop().or_not_found("carrier message", id)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LinkMessageFilter {
    /// Lists only the failures.
    #[serde(default)]
    is_failed: bool,
}

/// A link's messages in both directions, newest first.
#[utoipa::path(
    get, path = "/admin/carrier-links/{id}/messages", params(LinkMessageFilter, PageQuery),
    responses((status = OK, body = Page<CarrierMessage>))
)]
pub async fn list_link_messages(
    State(state): State<AppState>,
    _: Admin,
    Path(id): Path<Uuid>,
    Query(filter): Query<LinkMessageFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<CarrierMessage>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM carrier_messages WHERE link_id = $1 AND id < $2 AND (NOT $3 OR status = 'failed') ORDER BY id DESC LIMIT $4",
        id,
        page.get_upper_bound(),
        filter.is_failed,
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_messages(&mut connection, &ids).await?, |message| message.id)))
}

/// Reads an inbound file again, or sends an undelivered CODECO again.
#[utoipa::path(post, path = "/admin/carrier-messages/{id}/replay", responses((status = OK, body = CarrierMessage)))]
pub async fn replay_carrier_message(
    State(state): State<AppState>,
    _: Admin,
    action: AdminAction,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CarrierMessage>> {
    let message = fetch_message(&mut *state.pool.acquire().await?, id).await?;
    action.record_separately(&state).await?;
    if message.container_no.is_none() {
        process_message(&state, id).await?;
    } else {
        let mut tx = state.begin().await?;
        sqlx::query!(
            "UPDATE carrier_messages SET status = 'pending' WHERE id = $1 AND status = 'failed'",
            id
        )
        .execute(&mut *tx)
        .await?;
        tx.enqueue(DeliverGateReport { message_id: id }).await?;
        tx.commit().await?;
    }
    Ok(Json(fetch_message(&mut *state.pool.acquire().await?, id).await?))
}

/// The message as a file: any for an admin, and its own CODECOs for a yard.
#[utoipa::path(get, path = "/carrier-messages/{id}/file", responses((status = OK, description = "The EDI file")))]
pub async fn download_carrier_message(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let content = sqlx::query_scalar!(
        "SELECT content FROM carrier_messages LEFT JOIN yards ON yards.id = yard_id WHERE carrier_messages.id = $1 AND ($2 OR org_id = $3)",
        id,
        principal.has_any_role(&[Role::Admin]),
        principal.get_org_id_with(&[Role::YardOperator, Role::GateOperator]),
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(respond_with_file(
        "application/edifact",
        &format!("{id}.edi"),
        content.or_not_found("carrier message", id)?,
    ))
}
