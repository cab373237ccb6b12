use std::collections::HashSet;

use serde_json::json;

use super::{Import, ImportFile, ImportQuery, ImportReport, Record};
use crate::domain::spreadsheet::Column;
use crate::domain::spreadsheet::cells::{read_text, read_tonnes, read_vehicle_kind};
use crate::features::uploads::FileForm;
use crate::features::vehicles::{VehicleInput, save_vehicle};
use crate::http::prelude::*;
use crate::http::roles::Provider;

const COLUMNS: &[Column] = &[
    Column::require(
        "plate",
        &[
            "Plate",
            "Number plate",
            "Vehicle no",
            "Vehicle number",
            "Truck no",
            "Registration",
            "Reg no",
            "Vehicle",
        ],
        read_text,
    ),
    Column::require("kind", &["Type", "Kind", "Vehicle type", "Trailer type"], read_vehicle_kind),
    Column::require(
        "capacityT",
        &["Capacity", "Capacity t", "Capacity MT", "Tonnes", "Payload"],
        read_tonnes,
    ),
];

/// Adds vehicles from a CSV or XLSX file. A plate that the fleet already has is skipped.
#[utoipa::path(post, path = "/vehicle-imports", params(ImportQuery), request_body(content = FileForm, content_type = "multipart/form-data"), responses((status = OK, body = ImportReport)))]
pub(super) async fn import_vehicles(
    State(state): State<AppState>,
    provider: Provider,
    Query(query): Query<ImportQuery>,
    file: ImportFile,
) -> ApiResult<Json<ImportReport>> {
    let (mut import, records) = Import::read::<VehicleInput>(&state, file, COLUMNS, json!({})).await?;
    let mut tx = state.begin().await?;
    let stored_plates: HashSet<String> = sqlx::query_scalar!(
        "SELECT plate FROM vehicles WHERE org_id = $1 AND archived_at IS NULL",
        provider.org_id
    )
    .fetch_all(&mut *tx)
    .await?
    .into_iter()
    .collect();
    let mut seen_plates = HashSet::new();
    for Record { index, value: vehicle } in records {
        if !seen_plates.insert(vehicle.plate.clone()) {
            import.reject_row(index, ApiError::invalid("import_row_repeated", "plate", &vehicle.plate))?;
        } else if stored_plates.contains(vehicle.plate.as_str()) {
            import.skip_row();
        } else {
            let vehicle = save_vehicle(&mut tx, provider.org_id, Uuid::now_v7(), &vehicle).await?;
            import.add_row(
                || json!({ "plate": vehicle.plate, "kind": vehicle.kind, "capacityT": vehicle.capacity_t }),
            );
        }
    }
    import.finish(tx, query).await
}
