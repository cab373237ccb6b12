//! Reminds whoever owes money: each week once it is overdue, and when the other party asks.

use serde_json::json;

use super::dues::PAYMENT_TERM;
use crate::domain::account::TRADER_ROLES;
use crate::domain::money::format_rupees;
use crate::features::notifications::Alert;
use crate::features::trips::{TripViewer, lock_trip};
use crate::http::prelude::*;
use crate::providers::sms::SmsTemplate;

/// Just under a week, so that the daily sweep repeats on the same weekday.
const AUTOMATIC_INTERVAL: TimeDelta = TimeDelta::hours(7 * 24 - 1);
const MANUAL_INTERVAL: TimeDelta = TimeDelta::days(1);

const REMINDER_SMS: SmsTemplate = SmsTemplate {
    name: "payment_reminder",
    english: "Haulyard: Rs {#var#} is due to {#var#} for trip {#var#}.",
    hindi: "Haulyard: रु {#var#} देने बाकी हैं, {#var#} को, ट्रिप {#var#} के लिए।",
};

struct UnpaidDue {
    trip_id: Uuid,
    reference: String,
    payer_org_id: Uuid,
    payee_org_id: Uuid,
    payee_name: String,
    amount: i64,
}

async fn find_unpaid_due(tx: &mut Tx, trip_id: Uuid) -> sqlx::Result<Option<UnpaidDue>> {
    sqlx::query_as!(
        UnpaidDue,
        r#"SELECT trips.id AS trip_id, trips.reference, counterparty_org_id AS "payer_org_id!", orgs.id AS payee_org_id,
                  orgs.name AS payee_name, amount - pending_amount AS "amount!"
           FROM org_dues JOIN trips ON trips.id = trip_id JOIN orgs ON orgs.id = org_id
           WHERE trip_id = $1 AND amount > pending_amount"#,
        trip_id,
    )
    .fetch_optional(&mut **tx)
    .await
}

/// Sends a reminder unless one went out within `interval`. Returns whether it did.
async fn remind_payer(tx: &mut Tx, due: &UnpaidDue, interval: TimeDelta) -> sqlx::Result<bool> {
    let claim = sqlx::query!(
        "INSERT INTO due_reminders (trip_id, sent_at) VALUES ($1, $2)
         ON CONFLICT (trip_id) DO UPDATE SET sent_at = $2 WHERE due_reminders.sent_at <= $3",
        due.trip_id,
        tx.now,
        tx.now - interval,
    )
    .execute(&mut **tx)
    .await?;
    if claim.rows_affected() == 0 {
        return Ok(false);
    }
    let params = json!({ "reference": due.reference, "amount": due.amount, "payeeName": due.payee_name });
    Alert::new("payment_reminder", "due", due.trip_id, params)
        .with_urgent_message(&REMINDER_SMS, &[&format_rupees(due.amount), &due.payee_name, &due.reference])
        .send_to_org(tx, due.payer_org_id, TRADER_ROLES)
        .await?;
    Ok(true)
}

/// Reminds the other party of what it owes on the trip, at most once a day.
#[utoipa::path(post, path = "/trips/{id}/payment-reminders", responses((status = OK, body = Empty)))]
pub async fn send_due_reminder(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    lock_trip(&mut tx, id).await?.require_viewer(&principal, TripViewer::is_party)?;
    let due = find_unpaid_due(&mut tx, id).await?.filter(|due| Some(due.payee_org_id) == principal.org_id);
    let due = due.ok_or_else(|| {
        ApiError::conflict("nothing_payable", format!("the caller is owed nothing on trip {id}"))
    })?;
    if !remind_payer(&mut tx, &due, MANUAL_INTERVAL).await? {
        return Err(ApiError::conflict(
            "reminder_already_sent",
            format!("trip {id} had a reminder within 24 hours"),
        ));
    }
    tx.respond(Empty {}).await
}

pub async fn remind_overdue_payers(state: AppState) -> ApiResult<()> {
    let trip_ids = sqlx::query_scalar!(
        r#"SELECT trip_id AS "trip_id!" FROM trip_dues LEFT JOIN due_reminders USING (trip_id)
           WHERE due_since <= $1 AND coalesce(sent_at <= $2, true)"#,
        state.now() - PAYMENT_TERM,
        state.now() - AUTOMATIC_INTERVAL,
    )
    .fetch_all(&state.pool)
    .await?;
    for trip_id in trip_ids {
        let mut tx = state.begin().await?;
        if let Some(due) = find_unpaid_due(&mut tx, trip_id).await? {
            remind_payer(&mut tx, &due, AUTOMATIC_INTERVAL).await?;
        }
        tx.commit().await?;
    }
    Ok(())
}
