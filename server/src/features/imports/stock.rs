use std::collections::HashSet;

use serde_json::json;
use sqlx::types::Json as SqlJson;

use super::{Import, ImportFile, ImportQuery, ImportReport, Record};
use crate::domain::container::{ContainerNumber, ContainerSize, ContainerType};
use crate::domain::spreadsheet::Column;
use crate::domain::spreadsheet::cells::{
    read_container_type, read_examination, read_hold, read_instant, read_integer, read_laden, read_size,
    read_text,
};
use crate::domain::text::{LongText, ShortText};
use crate::domain::yard::{Examination, GridIndex, Slot, Tier, Visit};
use crate::features::containers::{LearnYard, load_stock};
use crate::features::uploads::FileForm;
use crate::features::yards::{check_own_yard, list_blocks, lock_yard};
use crate::http::prelude::*;
use crate::http::roles::YardOperator;

const COLUMNS: &[Column] = &[
    Column::require(
        "number",
        &["Container", "Container no", "Container number", "Cntr no", "Cont no", "Number"],
        read_text,
    ),
    Column::require("containerSize", &["Size", "Container size", "Size type", "ISO code", "ISO"], read_size),
    Column::allow("containerType", &["Type", "Container type"], read_container_type),
    Column::require("shippingLine", &["Shipping line", "Line", "Liner", "Carrier"], read_text),
    Column::require(
        "customer",
        &["Customer", "Customer name", "Party", "Party name", "Consignee", "Importer"],
        read_text,
    ),
    Column::allow("cargoType", &["Cargo", "Cargo type", "Commodity"], read_text),
    Column::allow("isLaden", &["Laden", "Laden empty", "Full empty"], read_laden),
    Column::allow("billOfLading", &["Bill of lading", "BL no", "BL number", "BL", "Booking no"], read_text),
    Column::allow("examination", &["Examination", "Examination status", "Exam"], read_examination),
    Column::allow("holdReason", &["Hold", "Hold reason"], read_hold),
    Column::require(
        "gateInAt",
        &["Gate in", "Gate in date", "Gate in at", "In date", "Date in", "Arrival date", "Arrival"],
        read_instant,
    ),
    Column::allow(
        "gateOutAt",
        &["Gate out", "Gate out date", "Gate out at", "Out date", "Date out"],
        read_instant,
    ),
    Column::allow("block", &["Block"], read_text),
    Column::allow("row", &["Row"], read_integer),
    Column::allow("bay", &["Bay"], read_integer),
    Column::allow("tier", &["Tier"], read_integer),
];

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
struct StockRow {
    #[serde(skip_deserializing, default = "Uuid::now_v7")]
    id: Uuid,
    number: ContainerNumber,
    container_size: ContainerSize,
    container_type: ContainerType,
    shipping_line: ShortText,
    customer: ShortText,
    cargo_type: ShortText,
    is_laden: bool,
    bill_of_lading: Option<ShortText>,
    examination: Examination,
    hold_reason: Option<LongText>,
    gate_in_at: DateTime<Utc>,
    gate_out_at: Option<DateTime<Utc>>,
    block: Option<ShortText>,
    row: Option<GridIndex>,
    bay: Option<GridIndex>,
    tier: Option<Tier>,
}

impl StockRow {
    fn check_dates(&self, now: DateTime<Utc>) -> ApiResult<()> {
        for (field, instant) in [("gateInAt", Some(self.gate_in_at)), ("gateOutAt", self.gate_out_at)] {
            if let Some(instant) = instant.filter(|instant| *instant > now) {
                return Err(ApiError::invalid("import_date_in_future", field, instant));
            }
        }
        match self.gate_out_at.filter(|instant| *instant < self.gate_in_at) {
            Some(instant) => Err(ApiError::invalid("import_out_before_in", "gateOutAt", instant)),
            None => Ok(()),
        }
    }

    /// A container that has left keeps no slot, whatever the row says.
    fn find_slot(&self) -> ApiResult<Option<Slot>> {
        match (&self.block, self.row, self.bay, self.tier) {
            _ if self.gate_out_at.is_some() => Ok(None),
            (None, None, None, None) => Ok(None),
            (Some(block), Some(row), Some(bay), Some(tier)) => {
                Ok(Some(Slot { block: block.to_string(), row: row.get(), bay: bay.get(), tier: tier.get() }))
            }
            _ => Err(ApiError::invalid(
                "import_slot_incomplete",
                "block",
                "block, row, bay and tier go together",
            )),
        }
    }

    fn to_visit(&self) -> Visit {
        Visit::new(self.id, self.container_size.get(), self.container_type)
    }
}

/// Drops the rows that the yard already has, and those with a problem of their own.
async fn select_new_rows(
    tx: &mut Tx,
    yard_id: Uuid,
    import: &mut Import,
    records: Vec<Record<StockRow>>,
) -> ApiResult<Vec<Record<StockRow>>> {
    let numbers: Vec<String> = records.iter().map(|record| record.value.number.to_string()).collect();
    let stored = sqlx::query!(
        "SELECT number, gate_in_at, gate_out_at FROM containers WHERE yard_id = $1 AND number = ANY($2)",
        yard_id,
        &numbers
    )
    .fetch_all(&mut **tx)
    .await?;
    let stored_visits: HashSet<_> =
        stored.iter().map(|row| (row.number.as_str(), row.gate_in_at.timestamp())).collect();
    let stored_stock: HashSet<_> =
        stored.iter().filter(|row| row.gate_out_at.is_none()).map(|row| row.number.as_str()).collect();

    let (mut seen_visits, mut seen_stock) = (HashSet::new(), HashSet::new());
    let mut new_records = Vec::new();
    for (record, number) in records.into_iter().zip(&numbers) {
        let visit_key = (number.as_str(), record.value.gate_in_at.timestamp());
        let is_stock = record.value.gate_out_at.is_none();
        if !seen_visits.insert(visit_key) || (is_stock && !seen_stock.insert(number)) {
            import.reject_row(record.index, ApiError::invalid("import_row_repeated", "number", number))?;
        } else if stored_visits.contains(&visit_key) || (is_stock && stored_stock.contains(number.as_str())) {
            import.skip_row();
        } else if let Err(error) = record.value.check_dates(tx.now) {
            import.reject_row(record.index, error)?;
        } else {
            new_records.push(record);
        }
    }
    Ok(new_records)
}

/// Stacks the rows on the yard's containers from the ground up, whatever their order in the file.
async fn check_slots(
    tx: &mut Tx,
    yard_id: Uuid,
    import: &mut Import,
    records: &[Record<StockRow>],
) -> ApiResult<()> {
    let blocks = list_blocks(tx, yard_id).await?;
    let stock = load_stock(tx, yard_id, blocks, &[]).await?;
    let mut arrivals: Vec<_> = records.iter().map(|record| (record, record.value.to_visit())).collect();
    arrivals.sort_by_key(|(record, _)| record.value.tier.map(Tier::get));
    let mut layout = stock.build_layout()?;
    for (record, visit) in &arrivals {
        let place_visit =
            |slot: Option<Slot>| slot.map_or(Ok(()), |slot| layout.place(visit, &slot).for_field("block"));
        if let Err(error) = record.value.find_slot().and_then(place_visit) {
            import.reject_row(record.index, error)?;
        }
    }
    Ok(())
}

/// Adds a yard's opening stock, and any past visits, from a CSV or XLSX file. A container that is in the yard,
/// or a visit with the same gate-in time, is skipped.
#[utoipa::path(post, path = "/yards/{id}/stock-imports", params(ImportQuery), request_body(content = FileForm, content_type = "multipart/form-data"), responses((status = OK, body = ImportReport)))]
pub(super) async fn import_stock(
    State(state): State<AppState>,
    operator: YardOperator,
    Path(yard_id): Path<Uuid>,
    Query(query): Query<ImportQuery>,
    file: Result<ImportFile, ApiError>,
) -> ApiResult<Json<ImportReport>> {
    check_own_yard(&mut *state.pool.acquire().await?, operator.org_id, yard_id).await?;
    let defaults =
        json!({ "containerType": "dry", "cargoType": "General", "isLaden": true, "examination": "none" });
    let (mut import, records) = Import::read::<StockRow>(&state, file?, COLUMNS, defaults).await?;
    let mut tx = state.begin().await?;
    let yard = lock_yard(&mut tx, yard_id).await?;
    let records = select_new_rows(&mut tx, yard_id, &mut import, records).await?;
    // A rejected row would make the containers above it look unsupported.
    if import.report.problems.is_empty() {
        check_slots(&mut tx, yard_id, &mut import, &records).await?;
    }

    let rows: Vec<StockRow> = records.into_iter().map(|record| record.value).collect();
    for row in &rows {
        import.add_row(|| json!(StockRow { id: Uuid::nil(), ..row.clone() }));
    }
    if import.report.problems.is_empty() && !query.is_preview {
        sqlx::query_file!("src/features/imports/insert_stock.sql", yard_id, SqlJson(rows) as _)
            .execute(&mut *tx)
            .await?;
        tx.enqueue(LearnYard { yard_id }).await?;
        yard.publish_change(&mut tx);
    }
    import.finish(tx, query).await
}
