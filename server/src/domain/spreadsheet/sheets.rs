//! Turns a file's bytes into rows of trimmed text.

use std::io::{self, Cursor, Read};

use calamine::{Data, Reader, Xlsx, XlsxError};

use super::{MAX_HEADER_INDEX, MAX_ROW_COUNT, Row};
use crate::domain::value::InvalidValue;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
const MAX_COLUMN_COUNT: usize = 200;
const MAX_SHEET_COUNT: usize = 10;
/// Longer than any field allows, so a cut cell is still refused.
const MAX_CELL_LENGTH: usize = 1_024;
/// Bounds the text that a small compressed workbook can expand to.
const MAX_TEXT_BYTES: usize = 64 * 1024 * 1024;

const MAX_UNPACKED_BYTES: u64 = 128 * 1024 * 1024;

/// The rows that are not empty, without their trailing empty cells.
pub type Sheet = Vec<Row>;

/// A workbook's sheets, or a text file read once with each delimiter.
pub fn read_sheets(bytes: &[u8]) -> Result<Vec<Sheet>, InvalidValue> {
    if bytes.starts_with(ZIP_SIGNATURE) {
        return read_workbook(bytes);
    }
    let text = str::from_utf8(bytes).map_err(build_format_error)?;
    DELIMITERS.iter().map(|delimiter| read_delimited(text, *delimiter)).collect()
}

fn build_format_error(error: impl std::fmt::Display) -> InvalidValue {
    InvalidValue::new("import_file_unreadable", format!("not an XLSX file or a CSV file in UTF-8: {error}"))
}

pub fn build_row_count_error() -> InvalidValue {
    InvalidValue::new("import_too_many_rows", format!("the file has more than {MAX_ROW_COUNT} rows"))
}

/// Cells must come in reading order.
fn add_cell(sheet: &mut Sheet, row_number: usize, position: usize, text: &str) -> Result<(), InvalidValue> {
    let text = text.trim_matches(|character: char| {
        character.is_whitespace() || matches!(character, '\u{feff}' | '\u{200b}')
    });
    if text.is_empty() || position >= MAX_COLUMN_COUNT {
        return Ok(());
    }
    if sheet.last().is_none_or(|row| row.number != row_number) {
        if sheet.len() >= MAX_ROW_COUNT + MAX_HEADER_INDEX {
            return Err(build_row_count_error());
        }
        sheet.push(Row { number: row_number, cells: Vec::new() });
    }
    let cells = &mut sheet.last_mut().expect("the row was added above").cells;
    cells.resize(position, String::new());
    cells.push(text.chars().take(MAX_CELL_LENGTH).collect());
    Ok(())
}

fn read_delimited(text: &str, delimiter: u8) -> Result<Sheet, InvalidValue> {
    // The reader skips blank lines, which a spreadsheet program numbers, so each becomes a delimiter alone.
    let line_end = format!("{}\n", char::from(delimiter));
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    let text: String =
        text.lines().flat_map(|line| [line, if line.is_empty() { &line_end } else { "\n" }]).collect();
    let reader = csv::ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(delimiter)
        .from_reader(text.as_bytes());
    let mut sheet = Sheet::new();
    for (index, record) in reader.into_records().enumerate() {
        for (position, cell) in record.map_err(build_format_error)?.iter().enumerate() {
            add_cell(&mut sheet, index + 1, position, cell)?;
        }
    }
    Ok(sheet)
}

/// The workbook reader holds the shared strings in memory. Bytes are counted, since a declared size can be false.
fn check_unpacked_size(bytes: &[u8]) -> Result<(), InvalidValue> {
    let mut archive = zip::ZipArchive::new(Cursor::new(bytes)).map_err(build_format_error)?;
    let mut remaining_bytes = MAX_UNPACKED_BYTES;
    for index in 0..archive.len() {
        let mut entry = archive.by_index(index).map_err(build_format_error)?.take(remaining_bytes);
        remaining_bytes -= io::copy(&mut entry, &mut io::sink()).map_err(build_format_error)?;
        if remaining_bytes == 0 {
            return Err(build_format_error(format!("it unpacks to {MAX_UNPACKED_BYTES} bytes or more")));
        }
    }
    Ok(())
}

fn read_workbook(bytes: &[u8]) -> Result<Vec<Sheet>, InvalidValue> {
    check_unpacked_size(bytes)?;
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(build_format_error)?;
    let mut sheets = Vec::new();
    let mut byte_count = 0;
    for name in workbook.sheet_names().iter().take(MAX_SHEET_COUNT) {
        // Cell by cell, because a range would allocate the whole rectangle up to a stray far cell.
        let mut reader = match workbook.worksheet_cells_reader(name) {
            Err(XlsxError::NotAWorksheet(_)) => continue,
            reader => reader.map_err(build_format_error)?,
        };
        let mut sheet = Sheet::new();
        while let Some(cell) = reader.next_cell().map_err(build_format_error)? {
            let (row_index, position) = cell.get_position();
            let text = format_cell(cell.get_value().clone().into());
            byte_count += text.len();
            if byte_count > MAX_TEXT_BYTES {
                return Err(build_format_error(format!("its text exceeds {MAX_TEXT_BYTES} bytes")));
            }
            add_cell(&mut sheet, row_index as usize + 1, position as usize, &text)?;
        }
        sheets.push(sheet);
    }
    Ok(sheets)
}

fn format_cell(value: Data) -> String {
    match value {
        Data::DateTime(instant) => {
            let (year, month, day, hour, minute, second, _) = instant.to_ymd_hms_milli();
            format!("{year}-{month:02}-{day:02} {hour:02}:{minute:02}:{second:02}")
        }
        // A formula's result can carry binary noise that the cell does not show.
        Data::Float(number) => ((number * 1e6).round() / 1e6).to_string(),
        value => value.to_string(),
    }
}
