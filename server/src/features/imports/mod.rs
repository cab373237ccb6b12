//! One importer for stock, loads and vehicles. An import is all or nothing, and a preview is an import
//! that is rolled back.

mod loads;
mod stock;
mod vehicles;

use axum::extract::multipart::MultipartRejection;
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use serde::de::DeserializeOwned;
use serde_json::Value;
use utoipa_axum::router::UtoipaMethodRouterExt;
use utoipa_axum::routes;

use crate::domain::spreadsheet::{Column, Problem, Table};
use crate::features::uploads::read_file_field;
use crate::http::extract::parse_json;
use crate::http::prelude::*;
use crate::registry::Registry;

const MAX_FILE_BYTES: usize = 5 * 1024 * 1024;
const MAX_PROBLEM_COUNT: usize = 50;
const SAMPLE_COUNT: usize = 5;

pub fn register(registry: &mut Registry) {
    let routes =
        [routes!(stock::import_stock), routes!(loads::import_loads), routes!(vehicles::import_vehicles)];
    registry
        .add_routes("imports", routes.map(|route| route.layer(DefaultBodyLimit::max(2 * MAX_FILE_BYTES))));
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct ImportQuery {
    /// Reports what the import would do, problems included, and stores nothing.
    #[serde(default)]
    #[param(required = false)]
    is_preview: bool,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportReport {
    added_count: usize,
    /// Rows that are already stored.
    skipped_count: usize,
    problem_count: usize,
    /// The first 50.
    problems: Vec<Problem>,
    ignored_columns: Vec<String>,
    /// The first 5 rows to add, with their values as they were understood.
    samples: Vec<Value>,
}

/// The multipart field `file`.
struct ImportFile(axum::body::Bytes);

impl FromRequest<AppState> for ImportFile {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let headers = request.headers().clone();
        let multipart: Result<Multipart, MultipartRejection> = Multipart::from_request(request, state).await;
        read_file_field(&headers, multipart, MAX_FILE_BYTES).await.map(Self)
    }
}

/// A row that was read, with its index in the table.
struct Record<T> {
    index: usize,
    value: T,
}

struct Import {
    table: Table,
    report: ImportReport,
}

impl Import {
    /// Reads each row into a `T`, starting from the fields of `defaults`.
    async fn read<T: DeserializeOwned + Send + 'static>(
        state: &AppState,
        file: ImportFile,
        columns: &'static [Column],
        defaults: Value,
    ) -> ApiResult<(Self, Vec<Record<T>>)> {
        let read_records = move || {
            let table = Table::read(&file.0, columns).for_field("file")?;
            let mut problems = table.list_header_problems();
            let row_count = if problems.is_empty() { table.rows.len() } else { 0 };
            let mut records = Vec::new();
            for (index, row) in table.rows[..row_count].iter().enumerate() {
                let parsed = table.read_row(row).and_then(|stated| {
                    let mut fields = defaults.as_object().cloned().unwrap_or_default();
                    fields.extend(stated);
                    parse_json(Value::Object(fields).to_string().as_bytes()).map_err(|error| {
                        table.build_problem(row, error.field.as_deref().unwrap_or_default(), &error.code)
                    })
                });
                match parsed {
                    Ok(value) => records.push(Record { index, value }),
                    Err(problem) => problems.push(problem),
                }
            }
            let report = ImportReport {
                problems,
                ignored_columns: table.list_ignored_headings(),
                ..Default::default()
            };
            Ok((Self { table, report }, records))
        };
        state.run_blocking(read_records).await?
    }

    fn add_row(&mut self, build_sample: impl FnOnce() -> Value) {
        self.report.added_count += 1;
        if self.report.samples.len() < SAMPLE_COUNT {
            self.report.samples.push(build_sample());
        }
    }

    fn skip_row(&mut self) {
        self.report.skipped_count += 1;
    }

    /// Records a rule's refusal of a row. A fault of the server ends the import instead.
    fn reject_row(&mut self, index: usize, error: ApiError) -> ApiResult<()> {
        if error.status.is_server_error() {
            return Err(error);
        }
        let field = error.field.as_deref().unwrap_or_default();
        self.report.problems.push(self.table.build_problem(&self.table.rows[index], field, &error.code));
        Ok(())
    }

    /// Commits `tx`, unless this is a preview or a row has a problem.
    async fn finish(self, tx: Tx, query: ImportQuery) -> ApiResult<Json<ImportReport>> {
        let mut report = self.report;
        report.problem_count = report.problems.len();
        report.problems.sort_by_key(|problem| problem.row);
        report.problems.truncate(MAX_PROBLEM_COUNT);
        if query.is_preview {
            return Ok(Json(report));
        }
        if let Some(Problem { row, column, value, code }) = report.problems.first() {
            let (column, value) =
                (column.as_deref().unwrap_or_default(), value.as_deref().unwrap_or_default());
            let detail = format!(
                "row {row}, column {column:?}, value {value:?}: {code} (1 of {} problems)",
                report.problem_count
            );
            return Err(ApiError::invalid("import_has_problems", "file", detail));
        }
        tx.commit().await?;
        Ok(Json(report))
    }
}
