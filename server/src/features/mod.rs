//! One module a feature. A feature calls another only through its public functions, and never in a cycle.

pub mod auth;
pub mod bids;
pub mod bookings;
pub mod cities;
pub mod containers;
pub mod drivers;
pub mod home;
pub mod imports;
pub mod invitations;
pub mod invoices;
pub mod loads;
pub mod notifications;
pub mod one_time_codes;
pub mod orgs;
pub mod payments;
pub mod positions;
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
    bookings::register(&mut registry);
    cities::register(&mut registry);
    containers::register(&mut registry);
    drivers::register(&mut registry);
    home::register(&mut registry);
    imports::register(&mut registry);
    invitations::register(&mut registry);
    invoices::register(&mut registry);
    loads::register(&mut registry);
    notifications::register(&mut registry);
    orgs::register(&mut registry);
    payments::register(&mut registry);
    positions::register(&mut registry);
    share_links::register(&mut registry);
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
