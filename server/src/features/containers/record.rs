//! Reading one container, and writing its history.

use sqlx::types::Json as SqlJson;

use crate::domain::container::ContainerType;
use crate::domain::yard::{ContainerEventKind, Examination, Slot};
use crate::features::yards::{LockedYard, lock_yard};
use crate::http::prelude::*;
use crate::http::roles::YardStaff;

const MAX_EVENT_COUNT: i64 = 500;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Container {
    pub id: Uuid,
    pub yard_id: Uuid,
    pub number: String,
    pub size: i16,
    #[serde(rename = "type")]
    pub container_type: ContainerType,
    pub shipping_line: String,
    pub customer: String,
    pub cargo_type: String,
    pub is_laden: bool,
    pub bill_of_lading: Option<String>,
    pub examination: Examination,
    pub hold_reason: Option<String>,
    pub gate_in_at: DateTime<Utc>,
    pub gate_out_at: Option<DateTime<Utc>>,
    pub block_id: Option<Uuid>,
    #[schema(value_type = Option<Slot>)]
    pub slot: Option<SqlJson<Slot>>,
    /// The number of containers that stand on it.
    pub blocker_count: i64,
    /// The start of the next pickup appointment for it.
    pub pickup_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContainerEvent {
    id: Uuid,
    kind: ContainerEventKind,
    /// Where the container was put.
    #[schema(value_type = Option<Slot>)]
    slot: Option<SqlJson<Slot>>,
    /// A hold's reason, the new examination status, or the plate of the truck at the gate.
    note: Option<String>,
    actor_name: Option<String>,
    occurred_at: DateTime<Utc>,
}

/// In the order of `ids`. The caller has checked access.
pub async fn fetch_containers(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Container>> {
    sqlx::query_as!(
        Container,
        r#"SELECT c.id, c.yard_id, number, size, container_type, c.shipping_line, customer, cargo_type, is_laden, bill_of_lading,
                  examination, hold_reason, gate_in_at, gate_out_at, block_id,
                  (SELECT json_build_object('block', name, 'row', slot_row, 'bay', slot_bay, 'tier', slot_tier)
                   FROM yard_blocks WHERE id = block_id) AS "slot: SqlJson<Slot>",
                  (SELECT count(*) FROM containers above
                   WHERE (above.block_id, above.slot_row, above.slot_bay) = (c.block_id, c.slot_row, c.slot_bay)
                     AND above.slot_tier > c.slot_tier) AS "blocker_count!",
                  (SELECT slot_start FROM booked_pickups pickup
                   WHERE pickup.yard_id = c.yard_id AND container_no = number AND gate_out_at IS NULL) AS pickup_at
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position) JOIN containers c USING (id)
           ORDER BY position"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// The caller has checked access.
pub async fn fetch_container(connection: &mut PgConnection, id: Uuid) -> ApiResult<Container> {
    fetch_containers(connection, &[id]).await?.pop().or_not_found("container", id)
}

/// The open visit of the container with this number.
pub async fn find_in_yard(
    connection: &mut PgConnection,
    yard_id: Uuid,
    number: &str,
) -> sqlx::Result<Option<Container>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM containers WHERE yard_id = $1 AND number = $2 AND gate_out_at IS NULL",
        yard_id,
        number
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(fetch_containers(connection, &ids).await?.pop())
}

/// The yard of a container that is the org's.
async fn find_yard_id(connection: &mut PgConnection, org_id: Uuid, id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT yard_id FROM containers JOIN yards ON yards.id = yard_id WHERE containers.id = $1 AND org_id = $2",
        id,
        org_id
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("container", id)
}

pub async fn fetch_own_container(
    connection: &mut PgConnection,
    org_id: Uuid,
    id: Uuid,
) -> ApiResult<Container> {
    find_yard_id(connection, org_id, id).await?;
    fetch_container(connection, id).await
}

/// Locks the yard of one of the org's containers that has not left.
pub async fn lock_container(tx: &mut Tx, org_id: Uuid, id: Uuid) -> ApiResult<(LockedYard, Container)> {
    let yard_id = find_yard_id(tx, org_id, id).await?;
    let yard = lock_yard(tx, yard_id).await?;
    Ok((yard, fetch_container(tx, id).await?.require_in_yard()?))
}

impl Container {
    pub fn require_in_yard(self) -> ApiResult<Self> {
        match self.gate_out_at {
            Some(instant) => Err(ApiError::conflict(
                "container_left",
                format!("container {} left at {instant}", self.number),
            )),
            None => Ok(self),
        }
    }
}

/// Adds to a container's history, with the slot that it is in now, and returns the container.
pub async fn record_event(
    tx: &mut Tx,
    yard: &LockedYard,
    container_id: Uuid,
    actor: &Principal,
    kind: ContainerEventKind,
    note: Option<&str>,
) -> ApiResult<Container> {
    let container = fetch_container(tx, container_id).await?;
    let is_move = matches!(kind, ContainerEventKind::Placed | ContainerEventKind::Moved);
    sqlx::query!(
        "INSERT INTO container_events (id, container_id, yard_id, kind, slot, note, actor_user_id, occurred_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        Uuid::now_v7(),
        container_id,
        yard.id,
        kind as _,
        container.slot.as_ref().filter(|_| is_move) as _,
        note,
        actor.user_id,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    yard.publish_change(tx);
    Ok(container)
}

#[utoipa::path(get, path = "/containers/{id}", responses((status = OK, body = Container)))]
pub async fn get_container(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Container>> {
    fetch_own_container(&mut *state.pool.acquire().await?, staff.org_id, id).await.map(Json)
}

/// The visit's history, newest first.
#[utoipa::path(get, path = "/containers/{id}/events", responses((status = OK, body = Page<ContainerEvent>)))]
pub async fn list_container_events(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<ContainerEvent>>> {
    let mut connection = state.pool.acquire().await?;
    find_yard_id(&mut connection, staff.org_id, id).await?;
    let events = sqlx::query_as!(
        ContainerEvent,
        r#"SELECT id, kind, slot AS "slot: SqlJson<Slot>", note, occurred_at,
                  (SELECT nullif(name, '') FROM users WHERE id = actor_user_id) AS actor_name
           FROM container_events WHERE container_id = $1 ORDER BY id DESC LIMIT $2"#,
        id,
        MAX_EVENT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(Page::from_items(events)))
}
