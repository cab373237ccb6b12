use super::value::{database_enum, number_value};

database_enum!(InvoiceStatus = "invoice_status" { Draft, Submitted, Approved, Paid, Disputed });

number_value!(
    /// Days of halting, from 0 to 365.
    #[derive(Default)]
    HaltingDays(i32),
    0..=365,
    code = "halting_days_out_of_range"
);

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
