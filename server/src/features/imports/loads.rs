use std::collections::HashMap;

use aws_lc_rs::digest;
use serde_json::{Value, json};

use super::{Import, ImportFile, ImportQuery, ImportReport, Record};
use crate::domain::spreadsheet::Column;
use crate::domain::spreadsheet::cells::{
    read_amount, read_boolean, read_city, read_container_type, read_date, read_integer, read_mode,
    read_movement, read_percent, read_size, read_text, read_tonnes,
};
use crate::features::loads::LoadInput;
use crate::features::posting::publish_load;
use crate::features::uploads::FileForm;
use crate::http::prelude::*;
use crate::http::roles::Shipper;

const COLUMNS: &[Column] = &[
    Column::require("originCityId", &["From", "Origin", "Pickup city", "Source"], read_city),
    Column::require("destinationCityId", &["To", "Destination", "Delivery city"], read_city),
    Column::require(
        "containerSize",
        &["Size", "Container size", "Size type", "ISO code", "Equipment"],
        read_size,
    ),
    Column::allow("containerType", &["Type", "Container type"], read_container_type),
    Column::allow("count", &["Count", "Containers", "Quantity", "Qty", "No of containers"], read_integer),
    Column::require("cargoType", &["Cargo", "Cargo type", "Commodity", "Material"], read_text),
    Column::require("weightT", &["Weight", "Weight t", "Weight MT", "Gross weight", "Tonnes"], read_tonnes),
    Column::require("pickupDate", &["Pickup date", "Loading date", "Date"], read_date),
    Column::require("targetPrice", &["Price", "Target price", "Rate", "Freight"], read_amount),
    Column::allow("mode", &["Mode"], read_mode),
    Column::allow("broadcast", &["Open to bids", "Broadcast", "Bids"], read_boolean),
    Column::allow("advancePercent", &["Advance", "Advance percent"], read_percent),
    Column::allow("haltingRate", &["Halting rate", "Halting"], read_amount),
    Column::allow("movement", &["Movement"], read_movement),
    Column::allow("shippingLine", &["Shipping line", "Line"], read_text),
    Column::allow(
        "shipmentReference",
        &["Bill of lading", "BL no", "BL", "Booking no", "Reference"],
        read_text,
    ),
];

/// The terms that tell one row from another. Their hash is stored, so the fields must stay as they are.
fn describe_load(load: &LoadInput) -> Value {
    json!([
        load.origin_city_id,
        load.destination_city_id,
        load.container_size,
        load.container_type,
        load.count,
        load.cargo_type.to_lowercase(),
        load.weight_t,
        load.pickup_date,
        load.target_price,
        load.shipment_reference,
    ])
}

fn build_sample(load: &LoadInput) -> Value {
    json!({
        "origin": load.origin_city_id.to_city(), "destination": load.destination_city_id.to_city(),
        "containerSize": load.container_size, "containerType": load.container_type, "isHighCube": load.is_high_cube,
        "count": load.count, "weightT": load.weight_t, "pickupDate": load.pickup_date, "targetPrice": load.target_price,
    })
}

/// Posts loads from a CSV or XLSX file. A row that an earlier import posted is skipped.
#[utoipa::path(post, path = "/load-imports", params(ImportQuery), request_body(content = FileForm, content_type = "multipart/form-data"), responses((status = OK, body = ImportReport)))]
pub(super) async fn import_loads(
    State(state): State<AppState>,
    shipper: Shipper,
    Query(query): Query<ImportQuery>,
    file: ImportFile,
) -> ApiResult<Json<ImportReport>> {
    let defaults = json!({ "containerType": "dry", "count": 1, "mode": "road", "broadcast": true });
    let (mut import, records) = Import::read::<LoadInput>(&state, file, COLUMNS, defaults).await?;
    let mut tx = state.begin().await?;
    let mut occurrence_counts: HashMap<String, usize> = HashMap::new();
    for Record { index, value: load } in records {
        // Two equal rows in one file are two loads.
        let terms = describe_load(&load).to_string();
        let occurrence = occurrence_counts.entry(terms.clone()).and_modify(|count| *count += 1).or_default();
        let row_hash = digest::digest(&digest::SHA256, format!("{occurrence} {terms}").as_bytes());
        let claim = sqlx::query!(
            "INSERT INTO imported_load_rows (org_id, row_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            shipper.org_id,
            row_hash.as_ref(),
        )
        .execute(&mut *tx)
        .await?;
        if claim.rows_affected() == 0 {
            import.skip_row();
            continue;
        }
        match publish_load(&mut tx, shipper.org_id, &load).await {
            Ok(_) => import.add_row(|| build_sample(&load)),
            Err(error) => import.reject_row(index, error)?,
        }
    }
    import.finish(tx, query).await
}
