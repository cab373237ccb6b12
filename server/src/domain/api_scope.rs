//! What an API key may call. A route that no scope names is closed to keys.

use super::value::{InvalidValue, string_value};

/// Each resource with the path segments that belong to it. The first row that a route has a segment of wins.
const RESOURCES: [(&str, &[&str]); 6] = [
    (
        "money",
        &[
            "invoice",
            "invoices",
            "payments",
            "payment-reminders",
            "refunds",
            "transfers",
            "wallet",
            "commissions",
            "commission-receipt",
        ],
    ),
    ("trips", &["trips"]),
    ("loads", &["loads", "bids", "fleets", "contracts", "lane-rate", "profiles", "clients", "load-imports"]),
    ("fleet", &["vehicles", "drivers", "vehicle-imports"]),
    ("yard", &["yards", "yard-directory", "blocks", "containers", "appointments", "gate-scans"]),
    ("tracking", &["track"]),
];
const SHARED_SEGMENTS: [&str; 2] = ["cities", "uploads"];

string_value!(
    /// `loads`, `trips`, `money`, `fleet`, `yard` or `tracking`, then `:read` or `:write`. Writing includes reading.
    ApiScope,
    |input| match input.split_once(':') {
        Some((resource, "read" | "write")) if RESOURCES.iter().any(|(name, _)| *name == resource) => Ok(input.to_owned()),
        _ => Err(InvalidValue::new("invalid_value", format!("{input:?} is not a scope"))),
    }
);

/// `route` is a path as in the OpenAPI document.
pub fn is_route_in_scope(scopes: &[String], route: &str, is_read: bool) -> bool {
    let has_segment = |segments: &[&str]| route.split('/').any(|segment| segments.contains(&segment));
    match RESOURCES.iter().find(|(_, segments)| has_segment(segments)) {
        Some((resource, _)) => {
            scopes.contains(&format!("{resource}:write"))
                || (is_read && scopes.contains(&format!("{resource}:read")))
        }
        None => {
            has_segment(&SHARED_SEGMENTS) && (is_read || scopes.iter().any(|scope| scope.ends_with(":write")))
        }
    }
}
