//! Rules and parsers, which need no database.

mod cities;
mod identifiers;
mod lane_rates;
mod money;
mod spreadsheet;
mod tax;
mod track;
mod yard;
