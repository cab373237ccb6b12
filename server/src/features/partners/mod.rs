//! What other systems use: API keys, webhooks and the API reference.

mod api_keys;
mod delivery;
mod reference;
mod webhooks;

use utoipa_axum::routes;

use crate::jobs::scheduler::EVERY_HOUR;
use crate::realtime::webhooks::DeliverWebhook;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "partners",
        [
            routes!(api_keys::list_api_keys, api_keys::create_api_key),
            routes!(api_keys::revoke_api_key),
            routes!(webhooks::list_webhooks, webhooks::create_webhook),
            routes!(webhooks::remove_webhook),
            routes!(webhooks::send_test_event),
            routes!(webhooks::list_webhook_deliveries),
            routes!(reference::get_openapi_document),
            routes!(reference::get_api_reference),
        ],
    );
    registry.add_job::<DeliverWebhook>();
    registry.add_sweep("delete_old_webhook_deliveries", EVERY_HOUR, delivery::delete_old_deliveries);
}
