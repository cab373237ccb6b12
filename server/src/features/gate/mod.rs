//! The gate: photos, checks, decisions, the log and interchange receipts.

mod checks;
mod decisions;
mod log;
mod receipt;
mod scans;

use utoipa_axum::routes;

use crate::jobs::scheduler::EVERY_HOUR;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "gate",
        [
            routes!(scans::create_gate_scan),
            routes!(checks::run_gate_checks),
            routes!(log::list_appointment_events, decisions::create_gate_event),
            routes!(decisions::record_departure),
            routes!(log::list_gate_log),
            routes!(log::get_gate_summary),
            routes!(receipt::download_interchange_receipt),
        ],
    );
    registry.add_sweep("purge_face_photos", EVERY_HOUR, scans::purge_face_photos);
}
