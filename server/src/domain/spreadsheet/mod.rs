//! Reads a CSV or XLSX file, as people save it, into rows of named values.

pub mod cells;
pub mod dates;
mod sheets;

use serde::Serialize;
use serde_json::{Map, Value};
use utoipa::ToSchema;

use self::sheets::{Sheet, read_sheets};
use super::value::InvalidValue;

pub const MAX_ROW_COUNT: usize = 20_000;
/// The header must be among this many rows that are not empty.
const MAX_HEADER_INDEX: usize = 30;
const MAX_QUOTED_LENGTH: usize = 60;
/// What people type in a cell that has no value.
const PLACEHOLDERS: [&str; 7] = ["", "-", "--", "—", "na", "n/a", "null"];

/// A cell that states several fields, as `40 RF` does, returns them as an object.
pub type CellReader = fn(&str) -> Result<Value, InvalidValue>;

pub struct Column {
    /// The JSON field that the cell fills.
    pub field: &'static str,
    /// The headings that name it. Only their letters and digits are compared, in any case.
    pub headings: &'static [&'static str],
    pub is_required: bool,
    pub read_cell: CellReader,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[schema(as = ImportProblem)]
pub struct Problem {
    /// As a spreadsheet program numbers it.
    pub row: usize,
    /// The heading, as the file has it.
    pub column: Option<String>,
    pub value: Option<String>,
    /// An error code, as in problem details.
    pub code: String,
}

pub struct Row {
    pub number: usize,
    cells: Vec<String>,
}

/// The rows under a header.
pub struct Table {
    columns: &'static [Column],
    header: Row,
    /// The position in the file of each of `columns`.
    positions: Vec<Option<usize>>,
    pub rows: Vec<Row>,
}

/// The letters and digits of `text`, in lower case.
pub fn fold_word(text: &str) -> String {
    text.chars().filter(|character| character.is_alphanumeric()).flat_map(char::to_lowercase).collect()
}

impl Column {
    pub const fn require(
        field: &'static str,
        headings: &'static [&'static str],
        read_cell: CellReader,
    ) -> Self {
        Self { field, headings, is_required: true, read_cell }
    }

    pub const fn allow(
        field: &'static str,
        headings: &'static [&'static str],
        read_cell: CellReader,
    ) -> Self {
        Self { field, headings, is_required: false, read_cell }
    }

    /// The positions of the cells that have this column's most preferred heading, apart from a note in brackets.
    fn list_positions(&self, header: &Row) -> Vec<usize> {
        let headings: Vec<String> =
            header.cells.iter().map(|cell| fold_word(cell.split('(').next().unwrap_or(cell))).collect();
        let find_heading = |name: &&str| {
            let name = fold_word(name);
            (0..headings.len()).filter(|index| headings[*index] == name).collect::<Vec<_>>()
        };
        self.headings.iter().map(find_heading).find(|positions| !positions.is_empty()).unwrap_or_default()
    }
}

impl Table {
    /// Takes as the header the row, of any sheet, that names the most of `columns`.
    pub fn read(bytes: &[u8], columns: &'static [Column]) -> Result<Self, InvalidValue> {
        let count_headings =
            |row: &Row| columns.iter().filter(|column| !column.list_positions(row).is_empty()).count();
        let mut best: Option<(usize, usize, Sheet)> = None;
        for sheet in read_sheets(bytes)? {
            let counts = sheet.iter().take(MAX_HEADER_INDEX).map(count_headings).enumerate();
            let Some((index, count)) = counts.rev().max_by_key(|(_, count)| *count) else { continue };
            if count > best.as_ref().map_or(0, |(best_count, ..)| *best_count) {
                best = Some((count, index, sheet));
            }
        }
        let (_, header_index, mut sheet) = best.ok_or_else(|| {
            InvalidValue::new(
                "import_header_missing",
                format!("no row has a heading such as {:?}", columns[0].headings[0]),
            )
        })?;
        let mut rows = sheet.split_off(header_index);
        let header = rows.remove(0);
        rows.retain(|row| row.cells != header.cells);
        if rows.len() > MAX_ROW_COUNT {
            return Err(sheets::build_row_count_error());
        }
        let positions =
            columns.iter().map(|column| column.list_positions(&header).first().copied()).collect();
        Ok(Self { columns, header, positions, rows })
    }

    pub fn list_header_problems(&self) -> Vec<Problem> {
        let find_problem = |column: &Column| {
            let error = match column.list_positions(&self.header).len() {
                0 if column.is_required => InvalidValue::new("import_column_missing", ""),
                2.. => InvalidValue::new("import_column_repeated", ""),
                _ => return None,
            };
            let column = Some(column.headings[0].to_owned());
            Some(Problem { row: self.header.number, column, value: None, code: error.code.to_owned() })
        };
        self.columns.iter().filter_map(find_problem).collect()
    }

    /// The headings of the columns that are not read.
    pub fn list_ignored_headings(&self) -> Vec<String> {
        let is_ignored = |(index, heading): &(usize, &String)| {
            !heading.is_empty() && !self.positions.contains(&Some(*index))
        };
        self.header.cells.iter().enumerate().filter(is_ignored).map(|(_, heading)| heading.clone()).collect()
    }

    /// The row's values, by field.
    pub fn read_row(&self, row: &Row) -> Result<Map<String, Value>, Problem> {
        if row.cells.len() > self.header.cells.len() {
            // An unquoted comma, as in 40,000, moves every later cell under the wrong heading.
            return Err(self.build_problem(row, "", InvalidValue::new("import_extra_cells", "").code));
        }
        let mut fields = Map::new();
        for (column, position) in self.columns.iter().zip(&self.positions) {
            let build_problem = |error: InvalidValue| self.build_problem(row, column.field, error.code);
            let cell = position.and_then(|position| row.cells.get(position)).map_or("", String::as_str);
            if PLACEHOLDERS.contains(&cell.to_lowercase().as_str()) {
                if column.is_required {
                    return Err(build_problem(InvalidValue::new("required", "")));
                }
                continue;
            }
            let stated = match (column.read_cell)(cell).map_err(build_problem)? {
                Value::Object(stated) => stated,
                value => Map::from_iter([(column.field.to_owned(), value)]),
            };
            for (field, value) in stated {
                if fields.insert(field, value.clone()).is_some_and(|earlier| earlier != value) {
                    return Err(build_problem(InvalidValue::new("import_cells_disagree", "")));
                }
            }
        }
        Ok(fields)
    }

    /// Names the column and quotes the cell behind `field`, where there is one.
    pub fn build_problem(&self, row: &Row, field: &str, code: &str) -> Problem {
        let index = self.columns.iter().position(|column| column.field == field);
        let position = index.and_then(|index| self.positions[index]);
        let heading = position.map(|position| self.header.cells[position].clone());
        let cell = position.and_then(|position| row.cells.get(position)).filter(|cell| !cell.is_empty());
        Problem {
            row: row.number,
            column: heading.or(index.map(|index| self.columns[index].headings[0].to_owned())),
            value: cell.map(|cell| cell.chars().take(MAX_QUOTED_LENGTH).collect()),
            code: code.to_owned(),
        }
    }
}
