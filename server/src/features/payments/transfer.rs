//! The steps of a direct transfer: the payer reports it, and the payee or an admin confirms it.

use super::settling::{capture_payment, fail_payment};
use super::view::{Payment, fetch_payment};
use crate::domain::account::{Role, TRADER_ROLES};
use crate::domain::bank::BankReference;
use crate::domain::payment::PaymentStatus;
use crate::features::notifications::Alert;
use crate::features::trips::{LockedTrip, lock_trip, publish_change};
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

/// Locks the trip of a payment that is still `created`, and checks that the caller is `actor`.
async fn lock_open_payment(
    tx: &mut Tx,
    principal: &Principal,
    id: Uuid,
    actor: Actor,
) -> ApiResult<(LockedTrip, Payment)> {
    let trip_id = fetch_payment(tx, id, None).await?.trip_id;
    let trip = lock_trip(tx, trip_id).await?;
    let payment = fetch_payment(tx, id, principal.org_id).await?;
    let org_id = principal.get_org_id_with(TRADER_ROLES);
    let is_allowed = match actor {
        Actor::Payer => org_id == Some(payment.payer.id),
        Actor::PayeeOrAdmin => org_id == Some(payment.payee.id) || principal.has_any_role(&[Role::Admin]),
    };
    if !is_allowed {
        return Err(trip.build_access_error(trip.get_viewer(principal)));
    }
    if payment.status != PaymentStatus::Created {
        return Err(ApiError::conflict(
            "payment_already_settled",
            format!("payment {id} has status {:?}", payment.status),
        ));
    }
    Ok((trip, payment))
}

async fn respond_with_payment(mut tx: Tx, principal: &Principal, id: Uuid) -> ApiResult<Json<Payment>> {
    let payment = fetch_payment(&mut tx, id, principal.org_id).await?;
    tx.respond(payment).await
}

fn require_bank_reference(payment: &Payment) -> ApiResult<&str> {
    let detail = format!("payment {} has no bankReference yet", payment.id);
    payment.bank_reference.as_deref().ok_or_else(|| ApiError::conflict("bank_reference_missing", detail))
}

/// The payer reports the transfer with its bank reference, which must be unique on the trip.
#[utoipa::path(post, path = "/payments/{id}/reference", request_body = BankReferenceInput, responses((status = OK, body = Payment)))]
pub async fn submit_bank_reference(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<BankReferenceInput>,
) -> ApiResult<Json<Payment>> {
    let (trip, payment) = lock_open_payment(&mut tx, &principal, id, Actor::Payer).await?;
    sqlx::query!("UPDATE payments SET bank_reference = $2 WHERE id = $1", id, input.bank_reference.as_str())
        .execute(&mut *tx)
        .await
        .on_constraint("payments_bank_reference_key", || {
            let detail = format!("bankReference {} is already on trip {}", input.bank_reference, trip.id);
            ApiError::conflict("bank_reference_used", detail).with_field("bankReference")
        })?;
    let alert = Alert::new("payment_awaiting_confirmation", "payment", id, payment.build_alert_params());
    alert.send_to_org(&mut tx, payment.payee.id, TRADER_ROLES).await?;
    publish_change(&mut tx, &trip);
    respond_with_payment(tx, &principal, id).await
}

/// The payer abandons a transfer that they have not made.
#[utoipa::path(post, path = "/payments/{id}/cancel", responses((status = OK, body = Payment)))]
pub async fn cancel_payment(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Payment>> {
    let (trip, payment) = lock_open_payment(&mut tx, &principal, id, Actor::Payer).await?;
    if payment.instructions.is_none() || payment.bank_reference.is_some() {
        return Err(ApiError::conflict(
            "payment_in_progress",
            format!("the money of payment {id} may have moved"),
        ));
    }
    fail_payment(&mut tx, &trip, &payment, "cancelled").await?;
    respond_with_payment(tx, &principal, id).await
}

/// The payee or an admin confirms that a reported transfer arrived.
#[utoipa::path(post, path = "/payments/{id}/confirm", responses((status = OK, body = Payment)))]
pub async fn confirm_payment(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Payment>> {
    let (mut trip, payment) = lock_open_payment(&mut tx, &principal, id, Actor::PayeeOrAdmin).await?;
    capture_payment(&mut tx, &mut trip, &payment, require_bank_reference(&payment)?).await?;
    let alert = Alert::new("payment_confirmed", "payment", id, payment.build_alert_params());
    alert.send_to_org(&mut tx, payment.payer.id, TRADER_ROLES).await?;
    respond_with_payment(tx, &principal, id).await
}

/// The payee or an admin reports that the transfer did not arrive.
#[utoipa::path(post, path = "/payments/{id}/reject", responses((status = OK, body = Payment)))]
pub async fn reject_payment(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Payment>> {
    let (trip, payment) = lock_open_payment(&mut tx, &principal, id, Actor::PayeeOrAdmin).await?;
    require_bank_reference(&payment)?;
    fail_payment(&mut tx, &trip, &payment, "not_received").await?;
    let alert = Alert::new("payment_rejected", "payment", id, payment.build_alert_params());
    alert.send_to_org(&mut tx, payment.payer.id, TRADER_ROLES).await?;
    respond_with_payment(tx, &principal, id).await
}
