//! Money spent on the road. These are records of the trip; the invoice bills those that the provider chooses.

use super::access::lock_trip;
use super::timeline::publish_change;
use crate::domain::money::PositivePaise;
use crate::domain::text::ShortText;
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::extract::DeviceClock;
use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripExpense {
    pub id: Uuid,
    pub kind: String,
    pub amount: i64,
    pub receipt_url: Option<String>,
    pub author_user_id: Uuid,
    pub occurred_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripExpenseInput {
    kind: ShortText,
    amount: PositivePaise,
    receipt_url: Option<UploadUrl>,
    occurred_at: DateTime<Utc>,
}

pub async fn list_expenses(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<Vec<TripExpense>> {
    sqlx::query_as!(
        TripExpense,
        "SELECT id, kind, amount, receipt_url, author_user_id, occurred_at FROM trip_expenses WHERE trip_id = $1 ORDER BY id",
        trip_id,
    )
    .fetch_all(connection)
    .await
}

#[utoipa::path(post, path = "/trips/{id}/expenses", request_body = TripExpenseInput, responses((status = CREATED, body = TripExpense)))]
pub async fn record_expense(
    principal: Principal,
    clock: DeviceClock,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<TripExpenseInput>,
) -> ApiResult<Created<TripExpense>> {
    let occurred_at = clock.correct_time(input.occurred_at).min(tx.now);
    let trip =
        lock_trip(&mut tx, id).await?.require_provider_or_driver(&mut tx, &principal, occurred_at).await?;
    attach_uploads(&mut tx, &principal, "receiptUrl", &input.receipt_url, &[trip.provider_org_id]).await?;
    let expense = sqlx::query_as!(
        TripExpense,
        "INSERT INTO trip_expenses (id, trip_id, kind, amount, receipt_url, author_user_id, occurred_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id, kind, amount, receipt_url, author_user_id, occurred_at",
        Uuid::now_v7(),
        id,
        input.kind.as_str(),
        input.amount.get(),
        input.receipt_url.as_deref(),
        principal.user_id,
        occurred_at,
    )
    .fetch_one(&mut *tx)
    .await?;
    publish_change(&mut tx, &trip);
    tx.respond_created(expense).await
}
