//! Business rules and value types. Nothing here performs I/O.

pub mod account;
pub mod amount_words;
pub mod bank;
pub mod calendar;
pub mod carrier;
pub mod city;
pub mod container;
pub mod gate;
pub mod geo;
pub mod invoice;
pub mod lane;
pub mod lane_rate;
pub mod load;
pub mod money;
pub mod payment;
pub mod phone;
pub mod position;
pub mod spreadsheet;
pub mod tax;
pub mod tax_id;
pub mod text;
pub mod track;
pub mod trip;
pub mod value;
pub mod vehicle;
pub mod yard;
