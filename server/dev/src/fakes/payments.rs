use std::collections::HashMap;
use std::sync::Mutex;

use async_trait::async_trait;
use haulyard_server::providers::payments::{
    Charge, ChargeOutcome, DirectTransferGateway, PaymentGateway, PayoutAccount,
};
use serde::Deserialize;
use uuid::Uuid;

#[derive(Clone, Copy, Default, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum FakeOutcome {
    #[default]
    Captured,
    Failed,
    /// The real direct transfer's answer, with a sample account for a payee that has none.
    Pending,
    Timeout,
}

#[derive(Default)]
pub struct FakePaymentGateway {
    outcome: Mutex<FakeOutcome>,
    collected_amounts: Mutex<HashMap<Uuid, i64>>,
}

impl FakePaymentGateway {
    pub fn set_outcome(&self, outcome: FakeOutcome) {
        *self.outcome.lock().unwrap() = outcome;
    }

    pub fn sum_collected_amounts(&self) -> i64 {
        self.collected_amounts.lock().unwrap().values().sum()
    }
}

#[async_trait]
impl PaymentGateway for FakePaymentGateway {
    async fn create_charge(&self, mut charge: Charge) -> anyhow::Result<ChargeOutcome> {
        let outcome = *self.outcome.lock().unwrap();
        match outcome {
            FakeOutcome::Captured => {
                self.collected_amounts.lock().unwrap().insert(charge.transfer_id, charge.amount);
                Ok(ChargeOutcome::Captured { provider_ref: format!("fake_{}", charge.transfer_id.simple()) })
            }
            FakeOutcome::Failed => Ok(ChargeOutcome::Failed { failure_code: "declined" }),
            FakeOutcome::Pending => {
                charge.payout_account.get_or_insert_with(build_sample_account);
                DirectTransferGateway.create_charge(charge).await
            }
            FakeOutcome::Timeout => anyhow::bail!("the fake payment gateway is set to time out"),
        }
    }
}

fn build_sample_account() -> PayoutAccount {
    PayoutAccount {
        holder_name: "Sample account".to_owned(),
        account_number: "000000000000".to_owned(),
        ifsc: "TEST0000000".to_owned(),
        upi_id: None,
    }
}
