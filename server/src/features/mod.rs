//! One module a feature. A feature calls another only through its public functions, and never in a cycle.

pub mod auth;
pub mod bids;
pub mod billing;
pub mod bookings;
pub mod brokers;
pub mod cities;
pub mod community;
pub mod containers;
pub mod contracts;
pub mod drivers;
pub mod fleet_posts;
pub mod home;
pub mod imports;
pub mod invitations;
pub mod invoices;
pub mod lane_rates;
pub mod loads;
pub mod matches;
pub mod notifications;
pub mod one_time_codes;
pub mod orgs;
pub mod papers;
pub mod payments;
pub mod positions;
pub mod posting;
pub mod share_links;
pub mod system;
pub mod trips;
pub mod uploads;
pub mod users;
pub mod vehicles;
pub mod wallet;
pub mod yard_insights;
pub mod yards;

use crate::registry::Registry;

pub fn build_registry() -> Registry {
    let mut registry = Registry::default();
    auth::register(&mut registry);
    bids::register(&mut registry);
    billing::register(&mut registry);
    bookings::register(&mut registry);
    brokers::register(&mut registry);
    cities::register(&mut registry);
    containers::register(&mut registry);
    community::register(&mut registry);
    contracts::register(&mut registry);
    drivers::register(&mut registry);
    fleet_posts::register(&mut registry);
    home::register(&mut registry);
    imports::register(&mut registry);
    invitations::register(&mut registry);
    invoices::register(&mut registry);
    lane_rates::register(&mut registry);
    loads::register(&mut registry);
    matches::register(&mut registry);
    notifications::register(&mut registry);
    orgs::register(&mut registry);
    papers::register(&mut registry);
    payments::register(&mut registry);
    positions::register(&mut registry);
    share_links::register(&mut registry);
    posting::register(&mut registry);
    system::register(&mut registry);
    trips::register(&mut registry);
    uploads::register(&mut registry);
    users::register(&mut registry);
    vehicles::register(&mut registry);
    wallet::register(&mut registry);
    yard_insights::register(&mut registry);
    yards::register(&mut registry);
    registry
}
