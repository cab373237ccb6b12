//! EDI with the lines: statuses and orders in, gate reports out.

mod gate_reports;
mod inbound;
mod messages;
mod orders;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::UtoipaMethodRouterExt;
use utoipa_axum::routes;

pub use self::gate_reports::report_gate_move;
pub use self::messages::MessageStatus;
use crate::domain::carrier::interchange::MAX_MESSAGE_BYTES;
use crate::features::uploads::MULTIPART_OVERHEAD_BYTES;
use crate::jobs::scheduler::EVERY_MINUTE;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "edi",
        [
            routes!(inbound::receive_edi).layer(DefaultBodyLimit::max(MAX_MESSAGE_BYTES)),
            routes!(messages::list_link_messages, inbound::upload_edi)
                .layer(DefaultBodyLimit::max(MAX_MESSAGE_BYTES + MULTIPART_OVERHEAD_BYTES)),
            routes!(messages::replay_carrier_message),
            routes!(messages::download_carrier_message),
            routes!(gate_reports::list_gate_reports),
            routes!(orders::list_line_orders),
        ],
    );
    registry.add_job::<gate_reports::DeliverGateReport>();
    registry.add_sweep("resume_edi_messages", EVERY_MINUTE, inbound::resume_interrupted_messages);
}
