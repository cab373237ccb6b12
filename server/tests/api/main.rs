//! The server's tests: one binary, a module a feature, each test with its own PostgreSQL database.

mod acceptance;
mod access;
mod auth;
mod bids;
mod bookings;
mod domain;
mod fleet;
mod home;
mod http;
mod imports;
mod invoices;
mod jobs;
mod loads;
mod orgs;
mod outbound;
mod payments;
mod providers;
mod realtime;
mod seed;
mod support;
mod trips;
mod uploads;
mod yards;
