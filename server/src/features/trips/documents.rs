use super::access::lock_trip;
use super::detail::{Trip, respond_with_trip};
use super::timeline::publish_change;
use crate::domain::container::ContainerNumber;
use crate::domain::text::ShortText;
use crate::domain::trip::{EwayBillNumber, TripStatus};
use crate::http::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripDocuments {
    container_no: Option<ContainerNumber>,
    seal_no: Option<ShortText>,
    lorry_receipt_no: Option<ShortText>,
    eway_bill_no: Option<EwayBillNumber>,
    eway_bill_expires_at: Option<DateTime<Utc>>,
}

/// Replaces the trip's container, seal, lorry receipt and e-way bill numbers. Either party or the driver may.
#[utoipa::path(put, path = "/trips/{id}/documents", request_body = TripDocuments, responses((status = OK, body = Trip)))]
pub async fn update_trip_documents(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<TripDocuments>,
) -> ApiResult<Json<Trip>> {
    let trip = lock_trip(&mut tx, id)
        .await?
        .require_viewer(&principal, |viewer| viewer.is_party() || viewer.is_driver)?;
    if trip.status > TripStatus::Delivered {
        return Err(trip.build_status_error());
    }
    if input.eway_bill_expires_at.is_some() && input.eway_bill_no.is_none() {
        return Err(ApiError::invalid("required", "ewayBillNo", "required with ewayBillExpiresAt"));
    }
    sqlx::query!(
        "UPDATE trips SET container_no = $2, seal_no = $3, lorry_receipt_no = $4, eway_bill_no = $5, eway_bill_expires_at = $6
         WHERE id = $1",
        id,
        input.container_no.as_deref(),
        input.seal_no.as_deref(),
        input.lorry_receipt_no.as_deref(),
        input.eway_bill_no.as_deref(),
        input.eway_bill_expires_at,
    )
    .execute(&mut *tx)
    .await?;
    publish_change(&mut tx, &trip);
    respond_with_trip(tx, &principal, id).await
}
