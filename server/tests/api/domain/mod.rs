//! Rules and parsers, which need no database.

mod cities;
mod identifiers;
mod money;
mod spreadsheet;
mod track;
mod yard;
