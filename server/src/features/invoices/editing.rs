use std::collections::HashSet;

use sqlx::types::Json as SqlJson;

use super::taxes::apply_gst;
use super::view::{Expense, Invoice, find_invoice, respond_with_invoice};
use super::workflow::share_receipts;
use crate::domain::invoice::{Charges, HaltingDays, InvoiceStatus};
use crate::domain::money::Paise;
use crate::domain::tax::TaxRates;
use crate::domain::trip::TripStatus;
use crate::features::trips::{LockedTrip, list_expenses, lock_trip, publish_change};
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

/// Creates or replaces the trip's draft invoice, or corrects a disputed one.
#[utoipa::path(put, path = "/trips/{id}/invoice", request_body = InvoiceInput, responses((status = OK, body = Invoice)))]
pub async fn save_invoice(
    State(state): State<AppState>,
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<InvoiceInput>,
) -> ApiResult<Json<Invoice>> {
    let trip = lock_trip(&mut tx, id).await?.require_provider(&provider.principal)?;
    let invoice = find_invoice(&mut tx, id).await?;
    if let Some(invoice) = &invoice {
        invoice.check_status(&[InvoiceStatus::Draft, InvoiceStatus::Disputed])?;
    }
    if trip.status == TripStatus::Cancelled {
        return Err(trip.build_status_error());
    }
    store_charges(&mut tx, &state.settings.tax_rates, &provider.principal, &trip, &input).await?;
    if invoice.is_some_and(|invoice| invoice.status == InvoiceStatus::Disputed) {
        share_receipts(&mut tx, &trip).await?;
        publish_change(&mut tx, &trip);
    }
    respond_with_invoice(tx, id).await
}

pub async fn store_charges(
    tx: &mut Tx,
    rates: &TaxRates,
    principal: &Principal,
    trip: &LockedTrip,
    input: &InvoiceInput,
) -> ApiResult<()> {
    check_list_length("expenses", &input.expenses, MAX_EXPENSE_COUNT)?;
    check_expenses(tx, principal, trip, &input.expenses).await?;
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
        trip.id,
        charges.freight,
        charges.halting_days,
        charges.halting_rate,
        charges.loading_fee,
        charges.unloading_fee,
        SqlJson(&input.expenses) as _,
        total.get(),
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    Ok(apply_gst(tx, rates, trip).await?)
}

/// A trip's expense is billed at most once. A receipt is the caller's own upload, or is already on the trip
/// or its invoice.
async fn check_expenses(
    tx: &mut Tx,
    principal: &Principal,
    trip: &LockedTrip,
    expenses: &[Expense],
) -> ApiResult<()> {
    let recorded = list_expenses(tx, trip.id).await?;
    let mut unbilled_ids: HashSet<Uuid> = recorded.iter().map(|expense| expense.id).collect();
    let mut billed_ids = expenses.iter().filter_map(|expense| expense.trip_expense_id);
    if let Some(id) = billed_ids.find(|id| !unbilled_ids.remove(id)) {
        return Err(ApiError::invalid(
            "invalid_value",
            "expenses",
            format!("tripExpenseId {id} is unknown or repeated"),
        ));
    }
    let invoiced = find_invoice(tx, trip.id).await?.map(|invoice| invoice.expenses).unwrap_or_default();
    let known_urls: HashSet<&str> = (recorded.iter().filter_map(|expense| expense.receipt_url.as_deref()))
        .chain(invoiced.iter().filter_map(|expense| expense.receipt_url.as_deref()))
        .collect();
    let receipt_urls = expenses.iter().filter_map(|expense| expense.receipt_url.as_ref());
    let new_urls: Vec<_> = receipt_urls.filter(|url| !known_urls.contains(url.as_str())).collect();
    attach_uploads(tx, principal, "expenses", new_urls, &[trip.provider_org_id]).await
}
