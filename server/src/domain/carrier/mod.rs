//! What shipping lines send and receive, and the rules that turn their events into shipments.

pub mod catalogue;
pub mod codeco;
pub mod coparn;
pub mod dcsa;
pub mod edifact;
pub mod equipment;
pub mod event;
pub mod iftsta;
pub mod inspection;
pub mod interchange;
pub mod ports;
pub mod reference;
pub mod segment;
pub mod shipment;
pub mod status_codes;
pub mod time_zones;
pub mod x12;
