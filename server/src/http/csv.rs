//! CSV downloads that a spreadsheet opens as they were written.

use axum::response::Response;

use super::download::respond_with_file;

/// Without it, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

pub struct Cell(String);

impl Cell {
    /// Text that could be read as a formula gets a leading apostrophe.
    pub fn from_text(text: impl AsRef<str>) -> Self {
        let text = text.as_ref();
        let is_formula = text.trim_start().starts_with(FORMULA_PREFIXES);
        Self(if is_formula { format!("'{text}") } else { text.to_owned() })
    }

    /// Rupees with two decimals and no grouping.
    pub fn from_paise(amount: i64) -> Self {
        let sign = if amount < 0 { "-" } else { "" };
        Self(format!("{sign}{}.{:02}", amount.unsigned_abs() / 100, amount.unsigned_abs() % 100))
    }
}

pub fn respond_with_csv<const COLUMN_COUNT: usize>(
    file_name: &str,
    headings: [&str; COLUMN_COUNT],
    rows: impl IntoIterator<Item = [Cell; COLUMN_COUNT]>,
) -> anyhow::Result<Response> {
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(BYTE_ORDER_MARK.as_bytes().to_vec());
    writer.write_record(headings)?;
    for row in rows {
        writer.write_record(row.map(|cell| cell.0))?;
    }
    Ok(respond_with_file("text/csv; charset=utf-8", file_name, writer.into_inner()?))
}
