//! Events for WebSockets. An event is a hint to refresh: whatever must arrive is a stored row.

pub mod hub;
pub mod relay;
pub mod socket;
pub mod webhooks;
