//! Development tooling for Haulyard's server. The production binary links none of it.

pub mod client;
pub mod database;
pub mod fakes;
pub mod images;
pub mod platform;
pub mod routes;
pub mod scenario;
pub mod seed;
pub mod traffic;
pub mod yard_simulation;
