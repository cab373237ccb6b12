use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutAccount {
    pub holder_name: String,
    pub account_number: String,
    pub ifsc: String,
    pub upi_id: Option<String>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferInstructions {
    pub account: PayoutAccount,
    pub upi_link: String,
}

pub struct Charge {
    /// Identifies the charge. Asked again with the same id, a gateway reports the outcome and collects nothing more.
    pub transfer_id: Uuid,
    pub amount: i64,
    pub description: String,
    pub payout_account: Option<PayoutAccount>,
}

pub enum ChargeOutcome {
    Captured { provider_ref: String },
    Failed { failure_code: &'static str },
    Pending { instructions: TransferInstructions },
}

#[async_trait]
pub trait PaymentGateway: Send + Sync {
    /// An error means that the outcome is unknown.
    async fn create_charge(&self, charge: Charge) -> anyhow::Result<ChargeOutcome>;
}

/// The payer transfers the money from their own bank or UPI app, and the payee confirms that it arrived.
pub struct DirectTransferGateway;

#[async_trait]
impl PaymentGateway for DirectTransferGateway {
    async fn create_charge(&self, charge: Charge) -> anyhow::Result<ChargeOutcome> {
        let Some(account) = charge.payout_account else {
            return Ok(ChargeOutcome::Failed { failure_code: "payout_account_missing" });
        };
        let upi_link = build_upi_link(&account, charge.amount, &charge.description)?;
        Ok(ChargeOutcome::Pending { instructions: TransferInstructions { account, upi_link } })
    }
}

fn build_upi_link(account: &PayoutAccount, amount: i64, description: &str) -> anyhow::Result<String> {
    // NPCI's global address reaches an account that has no UPI ID.
    let global_address = format!("{}@{}.ifsc.npci", account.account_number, account.ifsc);
    let address = account.upi_id.as_ref().unwrap_or(&global_address);
    let query = serde_urlencoded::to_string([
        ("pn", account.holder_name.as_str()),
        ("am", &format!("{}.{:02}", amount / 100, amount % 100)),
        ("cu", "INR"),
        ("tn", description),
    ])?;
    // The link is a URI and not a form, so a space is `%20`.
    Ok(format!("upi://pay?pa={address}&{}", query.replace('+', "%20")))
}
