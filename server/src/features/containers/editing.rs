//! Corrections, holds and examinations.

use super::gate_moves::ContainerDetails;
use super::record::{Container, fetch_container, lock_container, record_event};
use crate::domain::text::LongText;
use crate::domain::yard::layout::can_support;
use crate::domain::yard::{ContainerEventKind, Examination};
use crate::http::prelude::*;
use crate::http::roles::YardOperator;

#[derive(Deserialize, ToSchema)]
pub struct HoldInput {
    reason: LongText,
}

#[derive(Deserialize, ToSchema)]
pub struct ExaminationInput {
    examination: Examination,
}

/// Corrects a container's details, provided that it still fits where it stands.
#[utoipa::path(put, path = "/containers/{id}", request_body = ContainerDetails, responses((status = OK, body = Container)))]
pub async fn update_container(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<ContainerDetails>,
) -> ApiResult<Json<Container>> {
    let (yard, container) = lock_container(&mut tx, operator.org_id, id).await?;
    if container.slot.is_some() && input.size.get() != container.size {
        let detail = format!("container {} stands in a block of size {}", container.number, container.size);
        return Err(ApiError::conflict("block_size_mismatch", detail).with_field("size"));
    }
    if container.blocker_count > 0 && !can_support(input.container_type) {
        let detail = format!("containers stand on {}", container.number);
        return Err(ApiError::conflict("slot_over_open_container", detail).with_field("type"));
    }
    sqlx::query!(
        "UPDATE containers SET size = $2, container_type = $3, shipping_line = $4, customer = $5, cargo_type = $6,
             is_laden = $7, bill_of_lading = $8
         WHERE id = $1",
        id,
        input.size.get(),
        input.container_type as _,
        input.shipping_line.as_str(),
        input.customer.as_str(),
        input.cargo_type.as_str(),
        input.is_laden.unwrap_or(true),
        input.bill_of_lading.as_deref(),
    )
    .execute(&mut *tx)
    .await?;
    yard.publish_change(&mut tx);
    let container = fetch_container(&mut tx, id).await?;
    tx.respond(container).await
}

async fn save_hold(
    mut tx: Tx,
    operator: YardOperator,
    id: Uuid,
    reason: Option<&str>,
) -> ApiResult<Json<Container>> {
    let (yard, container) = lock_container(&mut tx, operator.org_id, id).await?;
    if container.hold_reason.as_deref() == reason {
        return tx.respond(container).await;
    }
    sqlx::query!("UPDATE containers SET hold_reason = $2 WHERE id = $1", id, reason)
        .execute(&mut *tx)
        .await?;
    let kind = if reason.is_some() { ContainerEventKind::HoldSet } else { ContainerEventKind::HoldReleased };
    let container = record_event(&mut tx, &yard, id, &operator.principal, kind, reason).await?;
    tx.respond(container).await
}

/// Keeps a container from leaving.
#[utoipa::path(put, path = "/containers/{id}/hold", request_body = HoldInput, responses((status = OK, body = Container)))]
pub async fn set_hold(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(tx, input): Mutation<HoldInput>,
) -> ApiResult<Json<Container>> {
    save_hold(tx, operator, id, Some(&input.reason)).await
}

#[utoipa::path(delete, path = "/containers/{id}/hold", responses((status = OK, body = Container)))]
pub async fn release_hold(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(tx, _): Mutation,
) -> ApiResult<Json<Container>> {
    save_hold(tx, operator, id, None).await
}

#[utoipa::path(put, path = "/containers/{id}/examination", request_body = ExaminationInput, responses((status = OK, body = Container)))]
pub async fn set_examination(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<ExaminationInput>,
) -> ApiResult<Json<Container>> {
    let (yard, container) = lock_container(&mut tx, operator.org_id, id).await?;
    if container.examination == input.examination {
        return tx.respond(container).await;
    }
    let status = sqlx::query_scalar!(
        "UPDATE containers SET examination = $2 WHERE id = $1 RETURNING examination::text",
        id,
        input.examination as _
    )
    .fetch_one(&mut *tx)
    .await?;
    let kind = ContainerEventKind::ExaminationChanged;
    let container = record_event(&mut tx, &yard, id, &operator.principal, kind, status.as_deref()).await?;
    tx.respond(container).await
}
