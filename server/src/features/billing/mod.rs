//! How an org charges GST, and the address that its papers print.

use utoipa_axum::routes;

use crate::domain::city::{City, CityId};
use crate::domain::tax::{GstTreatment, TaxParty, TaxRates, check_rate, has_gstin_form};
use crate::domain::text::LongText;
use crate::http::prelude::*;
use crate::http::roles::{OrgOwner, Trader};
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes("billing", [routes!(get_billing_profile, set_billing_profile)]);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillingProfile {
    pub gst_treatment: GstTreatment,
    pub gst_percent: i32,
    pub party: TaxParty,
    has_gstin: bool,
    address: Option<String>,
    city: Option<City>,
    rates: TaxRates,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BillingProfileInput {
    gst_treatment: GstTreatment,
    /// Required for forward charge, and ignored otherwise.
    gst_percent: Option<i32>,
    address: Option<LongText>,
    city_id: Option<CityId>,
}

pub async fn fetch_billing_profile(
    connection: &mut PgConnection,
    rates: &TaxRates,
    org_id: Uuid,
) -> sqlx::Result<BillingProfile> {
    let row = sqlx::query!(
        r#"SELECT name, tax_id, gst_treatment AS "gst_treatment?", gst_percent, billing_profiles.address, billing_profiles.city_id
           FROM orgs LEFT JOIN billing_profiles ON org_id = orgs.id WHERE orgs.id = $1"#,
        org_id,
    )
    .fetch_one(connection)
    .await?;
    let has_gstin = has_gstin_form(&row.tax_id);
    let (gst_treatment, gst_percent) = match (row.gst_treatment, row.gst_percent) {
        (Some(GstTreatment::None), _) => (GstTreatment::None, 0),
        // An org that has since replaced its GSTIN with a PAN may no longer collect GST.
        (Some(GstTreatment::ForwardCharge), Some(percent)) if has_gstin => {
            (GstTreatment::ForwardCharge, percent)
        }
        _ => (GstTreatment::ReverseCharge, rates.reverse_charge_percent),
    };
    let city = row.city_id.map(City::from);
    let lines: Vec<&str> = row.address.as_deref().into_iter().chain(city.map(|city| city.name)).collect();
    let full_address = (!lines.is_empty()).then(|| lines.join(", "));
    Ok(BillingProfile {
        party: TaxParty::new(row.name, row.tax_id, full_address, city.map(|city| city.state)),
        address: row.address,
        rates: rates.clone(),
        gst_treatment,
        gst_percent,
        has_gstin,
        city,
    })
}

#[utoipa::path(get, path = "/billing-profile", responses((status = OK, body = BillingProfile)))]
async fn get_billing_profile(
    State(state): State<AppState>,
    trader: Trader,
) -> ApiResult<Json<BillingProfile>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(fetch_billing_profile(&mut connection, &state.settings.tax_rates, trader.org_id).await?))
}

/// Replaces the org's GST setting and billing address. Invoices already submitted keep their GST.
#[utoipa::path(put, path = "/billing-profile", request_body = BillingProfileInput, responses((status = OK, body = BillingProfile)))]
async fn set_billing_profile(
    State(state): State<AppState>,
    owner: OrgOwner,
    Mutation(mut tx, input): Mutation<BillingProfileInput>,
) -> ApiResult<Json<BillingProfile>> {
    let rates = &state.settings.tax_rates;
    let is_forward_charge = input.gst_treatment == GstTreatment::ForwardCharge;
    if is_forward_charge {
        check_rate(input.gst_percent.unwrap_or_default(), &rates.forward_charge_percents)
            .for_field("gstPercent")?;
        if !fetch_billing_profile(&mut tx, rates, owner.org_id).await?.has_gstin {
            return Err(ApiError::invalid(
                "gstin_required",
                "gstTreatment",
                "forward_charge requires a GSTIN",
            ));
        }
    }
    sqlx::query!(
        "INSERT INTO billing_profiles (org_id, gst_treatment, gst_percent, address, city_id) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (org_id) DO UPDATE SET gst_treatment = $2, gst_percent = $3, address = $4, city_id = $5",
        owner.org_id,
        input.gst_treatment as _,
        input.gst_percent.filter(|_| is_forward_charge),
        input.address.as_deref(),
        input.city_id.map(CityId::get),
    )
    .execute(&mut *tx)
    .await?;
    let profile = fetch_billing_profile(&mut tx, rates, owner.org_id).await?;
    tx.respond(profile).await
}
