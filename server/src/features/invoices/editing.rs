use sqlx::types::Json as SqlJson;

use super::view::{Expense, Invoice, find_invoice, respond_with_invoice};
use crate::domain::invoice::{Charges, HaltingDays, InvoiceStatus};
use crate::domain::money::Paise;
use crate::domain::trip::TripStatus;
use crate::features::trips::{LockedTrip, list_expenses, lock_trip};
use crate::features::uploads::attach_uploads;
use crate::http::extract::check_list_length;
use crate::http::prelude::*;
use crate::http::roles::Provider;

const MAX_EXPENSE_COUNT: usize = 50;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceInput {
    /// The agreed price, by default.
    freight: Option<Paise>,
    #[serde(default)]
    halting_days: HaltingDays,
    /// The booked rate, by default.
    halting_rate: Option<Paise>,
    #[serde(default)]
    loading_fee: Paise,
    #[serde(default)]
    unloading_fee: Paise,
    /// Up to 50.
    #[serde(default)]
    expenses: Vec<Expense>,
}

/// Creates or replaces the trip's draft invoice.
#[utoipa::path(put, path = "/trips/{id}/invoice", request_body = InvoiceInput, responses((status = OK, body = Invoice)))]
pub async fn save_invoice(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<InvoiceInput>,
) -> ApiResult<Json<Invoice>> {
    check_list_length("expenses", &input.expenses, MAX_EXPENSE_COUNT)?;
    let trip = lock_trip(&mut tx, id).await?.require_provider(&provider.principal)?;
    if let Some(invoice) = find_invoice(&mut tx, id).await? {
        invoice.check_status(&[InvoiceStatus::Draft, InvoiceStatus::Disputed])?;
    }
    if trip.status == TripStatus::Cancelled {
        return Err(trip.build_status_error());
    }
    attach_receipts(&mut tx, &provider.principal, &trip, &input.expenses).await?;

    let charges = Charges {
        freight: input.freight.map_or(trip.agreed_price, Paise::get),
        halting_days: input.halting_days.get(),
        halting_rate: input.halting_rate.map_or(trip.halting_rate, Paise::get),
        loading_fee: input.loading_fee.get(),
        unloading_fee: input.unloading_fee.get(),
        expense_total: input.expenses.iter().map(|expense| expense.amount.get()).sum(),
    };
    let total = Paise::try_from(charges.compute_total()).for_field("total")?;
    sqlx::query!(
        "INSERT INTO invoices (id, trip_id, freight, halting_days, halting_rate, loading_fee, unloading_fee, expenses, total, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (trip_id) DO UPDATE SET
             freight = $3, halting_days = $4, halting_rate = $5, loading_fee = $6, unloading_fee = $7, expenses = $8, total = $9",
        Uuid::now_v7(),
        id,
        charges.freight,
        charges.halting_days,
        charges.halting_rate,
        charges.loading_fee,
        charges.unloading_fee,
        SqlJson(&input.expenses) as _,
        total.get(),
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    respond_with_invoice(tx, id).await
}

/// A receipt is the provider's own upload, or one that a driver attached to an expense of this trip.
async fn attach_receipts(
    tx: &mut Tx,
    principal: &Principal,
    trip: &LockedTrip,
    expenses: &[Expense],
) -> ApiResult<()> {
    let recorded_urls: Vec<String> =
        list_expenses(tx, trip.id).await?.into_iter().filter_map(|expense| expense.receipt_url).collect();
    let receipt_urls = expenses.iter().filter_map(|expense| expense.receipt_url.as_ref());
    let new_urls: Vec<_> = receipt_urls.filter(|url| !recorded_urls.contains(&url.to_string())).collect();
    attach_uploads(tx, principal, "expenses", new_urls, &[trip.provider_org_id]).await
}
