use chrono::{Datelike, NaiveDate, TimeDelta};

use super::value::{database_enum, number_value};

/// Waiting up to this long at a stop is not charged.
const FREE_WAIT: TimeDelta = TimeDelta::hours(24);

database_enum!(InvoiceEventKind = "invoice_event_kind" { Submitted, Disputed, Decided, Approved });

database_enum!(InvoiceStatus = "invoice_status" { Draft, Submitted, Approved, Paid, Disputed });

number_value!(
    /// Days of halting, from 0 to 365.
    #[derive(Default)]
    HaltingDays(i32),
    0..=365,
    code = "halting_days_out_of_range"
);

/// Each day, or part of one, beyond the free wait.
pub fn compute_halting_days(wait: TimeDelta) -> i32 {
    let charged_minutes = (wait - FREE_WAIT).num_minutes().max(0).unsigned_abs();
    charged_minutes.div_ceil(24 * 60).min(365) as i32
}

/// The calendar year in which the financial year (April to March) of `date` begins.
pub fn compute_financial_year(date: NaiveDate) -> i32 {
    date.year() - i32::from(date.month() < 4)
}

/// `2627/000001` for the first invoice of the year that begins in April 2026.
pub fn format_invoice_number(financial_year: i32, serial: i32) -> String {
    format!("{:02}{:02}/{serial:06}", financial_year % 100, (financial_year + 1) % 100)
}

/// The lines of an invoice, in paise.
pub struct Charges {
    pub freight: i64,
    pub halting_days: i32,
    pub halting_rate: i64,
    pub loading_fee: i64,
    pub unloading_fee: i64,
    pub expense_total: i64,
}

impl Charges {
    pub fn compute_total(&self) -> i64 {
        let halting = i64::from(self.halting_days) * self.halting_rate;
        self.freight + halting + self.loading_fee + self.unloading_fee + self.expense_total
    }
}
