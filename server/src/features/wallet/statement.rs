//! The ledger of a period as a CSV file.

use axum::response::Response;

use crate::domain::tax::GstTreatment;
use crate::http::csv::{Cell, respond_with_csv};
use crate::http::prelude::*;
use crate::http::roles::Trader;

const HEADINGS: [&str; 15] = [
    "Date",
    "Entry",
    "Trip",
    "Invoice number",
    "Party",
    "Party tax ID",
    "Payment reference",
    "Taxable value",
    "GST basis",
    "IGST",
    "CGST",
    "SGST",
    "TDS",
    "Amount",
    "Balance",
];

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StatementPeriod {
    from: NaiveDate,
    /// Inclusive.
    to: NaiveDate,
}

#[derive(Default)]
struct Entry {
    date: NaiveDate,
    kind: String,
    reference: String,
    number: Option<String>,
    name: String,
    tax_id: String,
    bank_reference: Option<String>,
    amount: i64,
    total: Option<i64>,
    gst_treatment: Option<GstTreatment>,
    gst_amount: Option<i64>,
    is_inter_state: Option<bool>,
    tds_amount: Option<i64>,
}

impl Entry {
    fn to_cells(&self, balance: i64) -> [Cell; HEADINGS.len()] {
        let is_invoice = self.kind == "invoice";
        let build_tax_cell =
            |amount: Option<i64>| amount.filter(|_| is_invoice).map_or(Cell::from_text(""), Cell::from_paise);
        let igst = self.gst_amount.filter(|_| self.is_inter_state == Some(true));
        let half_gst = self.gst_amount.filter(|_| igst.is_none()).map(|amount| amount / 2);
        let basis = match self.gst_treatment.filter(|_| is_invoice) {
            Some(GstTreatment::ReverseCharge) => "reverse charge",
            Some(GstTreatment::ForwardCharge) => "forward charge",
            _ => "",
        };
        [
            Cell::from_text(self.date.to_string()),
            Cell::from_text(&self.kind),
            Cell::from_text(&self.reference),
            Cell::from_text(self.number.as_deref().unwrap_or_default()),
            Cell::from_text(&self.name),
            Cell::from_text(&self.tax_id),
            // The prefix keeps a spreadsheet from rounding a reference that is all digits.
            Cell::from_text(
                self.bank_reference.as_ref().map(|text| format!("Ref {text}")).unwrap_or_default(),
            ),
            build_tax_cell(self.total),
            Cell::from_text(basis),
            build_tax_cell(igst),
            build_tax_cell(half_gst),
            build_tax_cell(half_gst),
            build_tax_cell(self.tds_amount),
            Cell::from_paise(self.amount),
            Cell::from_paise(balance),
        ]
    }
}

/// The period's approved invoices and settled payments as CSV, with a running balance that is positive
/// when the caller's org is owed money.
#[utoipa::path(get, path = "/wallet/statement", params(StatementPeriod), responses((status = OK, description = "The CSV file")))]
pub async fn download_statement(
    State(state): State<AppState>,
    trader: Trader,
    Query(StatementPeriod { from, to }): Query<StatementPeriod>,
) -> ApiResult<Response> {
    if to < from {
        return Err(ApiError::invalid("range_reversed", "to", format!("{to} is before {from}")));
    }
    let entries = sqlx::query_file_as!(Entry, "src/features/wallet/statement.sql", trader.org_id, to)
        .fetch_all(&state.pool)
        .await?;
    let (earlier, current) = entries.split_at(entries.partition_point(|entry| entry.date < from));
    let amount = earlier.iter().map(|entry| entry.amount).sum();
    let opening = Entry { date: from, kind: "opening balance".to_owned(), amount, ..Entry::default() };
    let rows = [&opening].into_iter().chain(current).scan(0, |balance, entry| {
        *balance += entry.amount;
        Some(entry.to_cells(*balance))
    });
    Ok(respond_with_csv(&format!("statement-{from}-{to}.csv"), HEADINGS, rows)?)
}
