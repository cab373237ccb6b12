//! The work that waits for the platform's admins. Each of their writes is audited in `http::audit`.

mod moderation;
mod operations;
mod queues;
mod verification;

use utoipa_axum::routes;

use crate::domain::text::LongText;
use crate::http::prelude::*;
use crate::realtime::hub::ADMIN_AUDIENCE;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "admin",
        [
            routes!(queues::get_queue_counts),
            routes!(queues::list_reported_payments),
            routes!(queues::search_trips),
            routes!(verification::list_org_files),
            routes!(verification::get_org_file),
            routes!(verification::approve_org),
            routes!(verification::reject_org),
            routes!(moderation::list_abuse_reports),
            routes!(moderation::dismiss_abuse_report),
            routes!(moderation::suspend_org),
            routes!(moderation::lift_suspension),
            routes!(moderation::unlock_account),
            routes!(operations::list_failed_jobs),
            routes!(operations::retry_job),
            routes!(operations::list_audit_entries),
        ],
    );
}

#[derive(Deserialize, ToSchema)]
struct AdminReason {
    reason: LongText,
}

/// Ends a write that changed a queue.
async fn finish_action(mut tx: Tx) -> ApiResult<Json<Empty>> {
    tx.publish(&[ADMIN_AUDIENCE], "admin.queue", Empty {});
    tx.respond(Empty {}).await
}
