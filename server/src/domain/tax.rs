//! GST and TDS on road freight.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::money::apply_percent;
use super::value::{InvalidValue, database_enum};

/// Road transport of goods, containers included.
pub const SERVICE_CODE: &str = "996511";

const REVERSE_CHARGE_PERCENT: i32 = 5;
const FORWARD_CHARGE_PERCENTS: [i32; 2] = [5, 18];
const TDS_PERCENTS: [i32; 4] = [0, 1, 2, 20];

/// The code that starts a GSTIN, and the state's name as in the list of cities.
const STATES: [(&str, &str); 36] = [
    ("01", "Jammu and Kashmir"),
    ("02", "Himachal Pradesh"),
    ("03", "Punjab"),
    ("04", "Chandigarh"),
    ("05", "Uttarakhand"),
    ("06", "Haryana"),
    ("07", "Delhi"),
    ("08", "Rajasthan"),
    ("09", "Uttar Pradesh"),
    ("10", "Bihar"),
    ("11", "Sikkim"),
    ("12", "Arunachal Pradesh"),
    ("13", "Nagaland"),
    ("14", "Manipur"),
    ("15", "Mizoram"),
    ("16", "Tripura"),
    ("17", "Meghalaya"),
    ("18", "Assam"),
    ("19", "West Bengal"),
    ("20", "Jharkhand"),
    ("21", "Odisha"),
    ("22", "Chhattisgarh"),
    ("23", "Madhya Pradesh"),
    ("24", "Gujarat"),
    ("26", "Dadra and Nagar Haveli and Daman and Diu"),
    ("27", "Maharashtra"),
    ("29", "Karnataka"),
    ("30", "Goa"),
    ("31", "Lakshadweep"),
    ("32", "Kerala"),
    ("33", "Tamil Nadu"),
    ("34", "Puducherry"),
    ("35", "Andaman and Nicobar"),
    ("36", "Telangana"),
    ("37", "Andhra Pradesh"),
    ("38", "Ladakh"),
];

database_enum!(
    /// Under reverse charge the GST is printed, and the recipient pays it to the government.
    GstTreatment = "gst_treatment" { ReverseCharge, ForwardCharge, None }
);

#[derive(Clone, Serialize, ToSchema, clap::Args)]
#[serde(rename_all = "camelCase")]
pub struct TaxRates {
    /// The GST rate under reverse charge.
    #[arg(long, env, default_value_t = REVERSE_CHARGE_PERCENT)]
    pub reverse_charge_percent: i32,
    /// The GST rates that an issuer may choose under forward charge.
    #[arg(long, env, value_delimiter = ',', default_values_t = FORWARD_CHARGE_PERCENTS)]
    pub forward_charge_percents: Vec<i32>,
    /// The TDS rates that a payer may choose.
    #[arg(long, env, value_delimiter = ',', default_values_t = TDS_PERCENTS)]
    pub tds_percents: Vec<i32>,
}

impl Default for TaxRates {
    fn default() -> Self {
        Self {
            reverse_charge_percent: REVERSE_CHARGE_PERCENT,
            forward_charge_percents: FORWARD_CHARGE_PERCENTS.into(),
            tds_percents: TDS_PERCENTS.into(),
        }
    }
}

pub fn check_rate(percent: i32, allowed: &[i32]) -> Result<i32, InvalidValue> {
    if allowed.contains(&percent) {
        return Ok(percent);
    }
    Err(InvalidValue::new("tax_rate_invalid", format!("rate {percent} is not one of {allowed:?}")))
}

/// Within a state the tax is CGST and SGST, each at half the rate and each rounded, so the two are equal.
pub fn compute_gst(total: i64, percent: i32, is_inter_state: bool) -> i64 {
    if is_inter_state { apply_percent(total, percent) } else { (total * i64::from(percent) + 100) / 200 * 2 }
}

/// A party as an invoice names it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaxParty {
    pub name: String,
    pub tax_id: String,
    pub address: Option<String>,
    /// The two digits that stand for the state in a GSTIN.
    pub state_code: Option<String>,
    pub state: Option<String>,
}

impl TaxParty {
    /// The state is the GSTIN's, or else that of the billing address.
    pub fn new(name: String, tax_id: String, address: Option<String>, address_state: Option<&str>) -> Self {
        let state_code = if has_gstin_form(&tax_id) {
            Some(&tax_id[..2])
        } else {
            STATES.iter().find(|(_, name)| Some(*name) == address_state).map(|(code, _)| *code)
        };
        let state =
            STATES.iter().find(|(code, _)| Some(*code) == state_code).map(|(_, name)| name.to_string());
        Self { state_code: state_code.map(str::to_owned), state, name, tax_id, address }
    }

    /// A supply counts as inter-state unless both states are known and equal.
    pub fn is_in_other_state(&self, other: &Self) -> bool {
        self.state_code.is_none() || self.state_code != other.state_code
    }
}

/// Tells a stored GSTIN from a PAN.
pub fn has_gstin_form(tax_id: &str) -> bool {
    tax_id.len() == 15
}
