//! The steps of a direct transfer: the payer reports it, and the payee or an admin confirms it.
//! A step taken on one payment applies to all that its transfer covers.

use super::transfer::{LockedTransfer, lock_transfer};
use super::view::{Payment, fetch_payment};
use crate::domain::account::{Role, TRADER_ROLES};
use crate::domain::bank::BankReference;
use crate::domain::payment::PaymentStatus;
use crate::features::notifications::Alert;
use crate::http::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankReferenceInput {
    bank_reference: BankReference,
}

enum Actor {
    Payer,
    PayeeOrAdmin,
}

/// Locks the transfer of a payment that is still `created`, and checks that the caller is `actor`.
async fn lock_open_transfer(
    tx: &mut Tx,
    principal: &Principal,
    id: Uuid,
    actor: Actor,
) -> ApiResult<LockedTransfer> {
    let transfer = lock_transfer(tx, id).await?;
    let (payment, trip) = (&transfer.payment, &transfer.trips[0]);
    let org_id = principal.get_org_id_with(TRADER_ROLES);
    let is_payer = org_id == Some(payment.payer.id);
    let is_allowed = match actor {
        Actor::Payer => is_payer,
        Actor::PayeeOrAdmin => {
            org_id == Some(payment.payee.id) || (principal.has_any_role(&[Role::Admin]) && !is_payer)
        }
    };
    if !is_allowed {
        return Err(trip.build_access_error(trip.get_viewer(principal)));
    }
    if payment.status != PaymentStatus::Created {
        let detail = format!("payment {id} has status {:?}", payment.status);
        return Err(ApiError::conflict("payment_already_settled", detail));
    }
    Ok(transfer)
}

async fn respond_with_payment(mut tx: Tx, principal: &Principal, id: Uuid) -> ApiResult<Json<Payment>> {
    let payment = fetch_payment(&mut tx, id, principal.org_id).await?;
    tx.respond(payment).await
}

fn require_bank_reference(payment: &Payment) -> ApiResult<String> {
    let detail = format!("payment {} has no bankReference yet", payment.id);
    payment.bank_reference.clone().ok_or_else(|| ApiError::conflict("bank_reference_missing", detail))
}

fn build_progress_error(id: Uuid) -> ApiError {
    ApiError::conflict("payment_in_progress", format!("the money of payment {id} may have moved"))
}

/// The payer reports the transfer with its bank reference, which must be unique on each trip.
#[utoipa::path(post, path = "/payments/{id}/reference", request_body = BankReferenceInput, responses((status = OK, body = Payment)))]
pub async fn submit_bank_reference(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BankReferenceInput>,
) -> ApiResult<Json<Payment>> {
    let mut transfer = lock_open_transfer(&mut tx, &principal, id, Actor::Payer).await?;
    let payment = &transfer.payment;
    if payment.instructions.is_none() {
        return Err(build_progress_error(id));
    }
    if payment.bank_reference.as_deref() == Some(&input.bank_reference) {
        return respond_with_payment(tx, &principal, id).await;
    }
    sqlx::query!(
        "UPDATE payments SET bank_reference = $2 WHERE transfer_id = $1",
        payment.transfer_id,
        input.bank_reference.as_str()
    )
    .execute(&mut *tx)
    .await
    .on_constraint("payments_bank_reference_key", || {
        let detail =
            format!("bankReference {} is already on another payment of the trip", input.bank_reference);
        ApiError::conflict("bank_reference_used", detail).with_field("bankReference")
    })?;
    let alert = Alert::new("payment_awaiting_confirmation", "payment", id, payment.build_alert_params());
    alert.send_to_org(&mut tx, payment.payee.id, TRADER_ROLES).await?;
    transfer.update_trips(&mut tx).await?;
    respond_with_payment(tx, &principal, id).await
}

/// The payer abandons a transfer that they have not made.
#[utoipa::path(post, path = "/payments/{id}/cancel", responses((status = OK, body = Payment)))]
pub async fn cancel_payment(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Payment>> {
    let mut transfer = lock_open_transfer(&mut tx, &principal, id, Actor::Payer).await?;
    if transfer.payment.instructions.is_none() || transfer.payment.bank_reference.is_some() {
        return Err(build_progress_error(id));
    }
    transfer.fail(&mut tx, "cancelled").await?;
    respond_with_payment(tx, &principal, id).await
}

/// The payee or an admin confirms that a reported transfer arrived.
#[utoipa::path(post, path = "/payments/{id}/confirm", responses((status = OK, body = Payment)))]
pub async fn confirm_payment(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Payment>> {
    let mut transfer = lock_open_transfer(&mut tx, &principal, id, Actor::PayeeOrAdmin).await?;
    let bank_reference = require_bank_reference(&transfer.payment)?;
    transfer.capture(&mut tx, &bank_reference).await?;
    let alert = Alert::new("payment_confirmed", "payment", id, transfer.payment.build_alert_params());
    alert.send_to_org(&mut tx, transfer.payment.payer.id, TRADER_ROLES).await?;
    respond_with_payment(tx, &principal, id).await
}

/// The payee or an admin reports that the transfer did not arrive.
#[utoipa::path(post, path = "/payments/{id}/reject", responses((status = OK, body = Payment)))]
pub async fn reject_payment(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Payment>> {
    let mut transfer = lock_open_transfer(&mut tx, &principal, id, Actor::PayeeOrAdmin).await?;
    require_bank_reference(&transfer.payment)?;
    transfer.fail(&mut tx, "not_received").await?;
    let alert = Alert::new("payment_rejected", "payment", id, transfer.payment.build_alert_params());
    alert.send_to_org(&mut tx, transfer.payment.payer.id, TRADER_ROLES).await?;
    respond_with_payment(tx, &principal, id).await
}
