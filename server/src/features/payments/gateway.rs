//! Asks the gateway for a transfer's outcome, and asks again for as long as there is none.

use std::time::Duration;

use sqlx::types::Json as SqlJson;
use tokio::task::JoinSet;

use super::payout_account::find_payout_account;
use super::transfer::lock_transfer;
use super::view::{Payment, fetch_payments};
use crate::domain::account::TRADER_ROLES;
use crate::domain::payment::PaymentStatus;
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::providers::payments::{Charge, ChargeOutcome};

/// Below the app's 10 seconds, so that the payer learns that the outcome is unknown.
const GATEWAY_TIMEOUT: Duration = Duration::from_secs(7);
/// Longer than the first request can take.
const RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);
const RETRY_BATCH_SIZE: i64 = 50;

/// Returns `None` when the outcome is unknown. Call it outside any transaction.
pub async fn request_outcome(state: &AppState, payment: &Payment) -> ApiResult<Option<ChargeOutcome>> {
    let charge = Charge {
        transfer_id: payment.transfer_id,
        amount: payment.transfer_amount,
        description: format!("Haulyard {}", payment.describe_trips()),
        payout_account: find_payout_account(&mut *state.pool.acquire().await?, payment.payee.id).await?,
    };
    let reply = tokio::time::timeout(GATEWAY_TIMEOUT, state.providers.payments.create_charge(charge)).await;
    let outcome = reply.ok().and_then(Result::ok);
    if outcome.is_none() {
        tracing::warn!(transfer_id = %payment.transfer_id, "payment gateway gave no outcome");
    }
    Ok(outcome)
}

/// Returns whether the transfer was still waiting for an outcome.
pub async fn apply_outcome(tx: &mut Tx, payment_id: Uuid, outcome: ChargeOutcome) -> ApiResult<bool> {
    let mut transfer = lock_transfer(tx, payment_id).await?;
    if transfer.payment.status != PaymentStatus::Created || transfer.payment.instructions.is_some() {
        return Ok(false);
    }
    match outcome {
        ChargeOutcome::Captured { provider_ref } => transfer.capture(tx, &provider_ref).await?,
        ChargeOutcome::Failed { failure_code } => transfer.fail(tx, failure_code).await?,
        ChargeOutcome::Pending { instructions } => {
            sqlx::query!(
                "UPDATE payments SET instructions = $2 WHERE transfer_id = $1",
                transfer.payment.transfer_id,
                SqlJson(instructions) as _
            )
            .execute(&mut **tx)
            .await?;
            transfer.update_trips(tx).await?;
        }
    }
    Ok(true)
}

/// Repeats each unanswered request under its first id, so that the gateway collects at most once.
pub async fn resolve_unknown_outcomes(state: AppState) -> ApiResult<()> {
    // A random batch keeps transfers that never resolve from starving the rest.
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE status = 'created' AND instructions IS NULL AND id = transfer_id AND created_at <= $1
         ORDER BY random() LIMIT $2",
        state.now() - RETRY_DELAY,
        RETRY_BATCH_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;
    let payments = fetch_payments(&mut *state.pool.acquire().await?, &ids, None).await?;
    let retries: JoinSet<_> =
        payments.into_iter().map(|payment| retry_charge(state.clone(), payment)).collect();
    retries.join_all().await.into_iter().collect()
}

async fn retry_charge(state: AppState, payment: Payment) -> ApiResult<()> {
    let Some(outcome) = request_outcome(&state, &payment).await? else { return Ok(()) };
    let mut tx = state.begin().await?;
    if apply_outcome(&mut tx, payment.id, outcome).await? {
        let alert = Alert::new("payment_resolved", "payment", payment.id, payment.build_alert_params());
        alert.send_to_org(&mut tx, payment.payer.id, TRADER_ROLES).await?;
    }
    Ok(tx.commit().await?)
}
