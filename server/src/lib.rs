//! Haulyard's API: the router, the background tasks and their shared state, given the providers.

pub mod database;
pub mod domain;
pub mod features;
pub mod http;
pub mod jobs;
pub mod pdf;
pub mod providers;
pub mod realtime;
pub mod registry;
pub mod server;
pub mod state;
