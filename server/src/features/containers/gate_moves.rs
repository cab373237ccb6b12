//! Every container that enters or leaves a yard, at the gate or by an operator's entry, passes through
//! `record_gate_in` or `record_gate_out`. Imported stock does not: it was already there.

use super::placement::build_rule_conflict;
use super::record::{Container, lock_container, record_event};
use crate::domain::container::{ContainerNumber, ContainerSize, ContainerType};
use crate::domain::text::ShortText;
use crate::domain::yard::layout::build_blocked_error;
use crate::domain::yard::{ContainerEventKind, Examination};
use crate::features::edi::report_gate_move;
use crate::features::yards::{LockedYard, lock_own_yard};
use crate::http::prelude::*;
use crate::http::roles::YardOperator;

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContainerDetails {
    pub size: ContainerSize,
    #[serde(rename = "type")]
    pub container_type: ContainerType,
    pub shipping_line: ShortText,
    pub customer: ShortText,
    pub cargo_type: ShortText,
    /// True by default.
    pub is_laden: Option<bool>,
    /// The bill of lading or booking number. Containers that share one are expected to leave together.
    pub bill_of_lading: Option<ShortText>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContainerInput {
    number: ContainerNumber,
    size: ContainerSize,
    #[serde(rename = "type")]
    container_type: ContainerType,
    shipping_line: ShortText,
    customer: ShortText,
    cargo_type: ShortText,
    /// True by default.
    is_laden: Option<bool>,
    bill_of_lading: Option<ShortText>,
    #[serde(default)]
    examination: Examination,
}

/// Who recorded a passage through the gate, and the truck and seal where they are known.
pub struct GateMove<'a> {
    pub actor: &'a Principal,
    pub plate: Option<&'a str>,
    pub seal_no: Option<&'a str>,
}

/// Opens a visit, not yet in a slot.
pub async fn record_gate_in(
    tx: &mut Tx,
    yard: &LockedYard,
    number: &str,
    details: &ContainerDetails,
    examination: Examination,
    gate_move: GateMove<'_>,
) -> ApiResult<Container> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO containers (
             id, yard_id, number, size, container_type, shipping_line, customer, cargo_type, is_laden, bill_of_lading,
             examination, gate_in_at
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)",
        id,
        yard.id,
        number,
        details.size.get(),
        details.container_type as _,
        details.shipping_line.as_str(),
        details.customer.as_str(),
        details.cargo_type.as_str(),
        details.is_laden.unwrap_or(true),
        details.bill_of_lading.as_deref(),
        examination as _,
        tx.now,
    )
    .execute(&mut **tx)
    .await
    .on_constraint("containers_in_yard_key", || {
        ApiError::conflict("container_in_yard", format!("container {number} is in the yard")).with_field("number")
    })?;
    record_gate_move(tx, yard, id, ContainerEventKind::GateIn, gate_move).await
}

/// Checks that nothing keeps the container in the yard.
pub fn check_release(container: &Container) -> ApiResult<()> {
    let number = &container.number;
    if container.hold_reason.is_some() {
        return Err(ApiError::conflict("container_on_hold", format!("container {number} has a hold")));
    }
    if container.examination == Examination::Pending {
        return Err(ApiError::conflict(
            "examination_pending",
            format!("container {number} awaits examination"),
        ));
    }
    match container.blocker_count {
        0 => Ok(()),
        count => Err(build_rule_conflict(build_blocked_error(count as usize))),
    }
}

/// Closes a visit and frees its slot.
pub async fn record_gate_out(
    tx: &mut Tx,
    yard: &LockedYard,
    container: &Container,
    gate_move: GateMove<'_>,
) -> ApiResult<Container> {
    check_release(container)?;
    sqlx::query!(
        "UPDATE containers SET gate_out_at = greatest($2, gate_in_at), block_id = NULL, slot_row = NULL, slot_bay = NULL, slot_tier = NULL
         WHERE id = $1",
        container.id,
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    record_gate_move(tx, yard, container.id, ContainerEventKind::GateOut, gate_move).await
}

/// What follows every gate-in and gate-out, in the same transaction.
async fn record_gate_move(
    tx: &mut Tx,
    yard: &LockedYard,
    container_id: Uuid,
    kind: ContainerEventKind,
    gate_move: GateMove<'_>,
) -> ApiResult<Container> {
    report_gate_move(tx, container_id, gate_move.plate, gate_move.seal_no).await?;
    record_event(tx, yard, container_id, gate_move.actor, kind, gate_move.plate).await
}

/// Records a container's arrival without a gate appointment.
#[utoipa::path(post, path = "/yards/{id}/containers", request_body = ContainerInput, responses((status = CREATED, body = Container)))]
pub async fn create_container(
    operator: YardOperator,
    Path(yard_id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<ContainerInput>,
) -> ApiResult<Created<Container>> {
    let yard = lock_own_yard(&mut tx, operator.org_id, yard_id).await?;
    let ContainerInput {
        number,
        size,
        container_type,
        shipping_line,
        customer,
        cargo_type,
        is_laden,
        bill_of_lading,
        examination,
    } = input;
    let details = ContainerDetails {
        size,
        container_type,
        shipping_line,
        customer,
        cargo_type,
        is_laden,
        bill_of_lading,
    };
    let gate_move = GateMove { actor: &operator.principal, plate: None, seal_no: None };
    let container = record_gate_in(&mut tx, &yard, &number, &details, examination, gate_move).await?;
    tx.respond_created(container).await
}

/// Records a container's departure without a gate appointment.
#[utoipa::path(post, path = "/containers/{id}/gate-out", responses((status = OK, body = Container)))]
pub async fn take_out_container(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Container>> {
    let (yard, container) = lock_container(&mut tx, operator.org_id, id).await?;
    let gate_move = GateMove { actor: &operator.principal, plate: None, seal_no: None };
    let container = record_gate_out(&mut tx, &yard, &container, gate_move).await?;
    tx.respond(container).await
}
