//! Public profiles, and what orgs say about each other.

mod abuse_reports;
mod profiles;
mod reviews;

use utoipa_axum::routes;

use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "community",
        [
            routes!(profiles::list_profiles),
            routes!(profiles::get_profile),
            routes!(reviews::list_profile_reviews),
            routes!(reviews::list_trip_reviews),
            routes!(reviews::create_review),
            routes!(reviews::recommend_org, reviews::withdraw_recommendation),
            routes!(abuse_reports::report_abuse),
        ],
    );
}
