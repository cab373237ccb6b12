//! The equipment interchange receipt: who handed which container to whom, and in what condition.

use axum::response::Response;
use chrono_tz::Asia::Kolkata;
use serde_json::json;

use super::log::fetch_event;
use crate::domain::container::ContainerType;
use crate::domain::gate::AppointmentType;
use crate::features::appointments::fetch_visible_appointment;
use crate::features::containers::fetch_container;
use crate::features::uploads::{UploadUrl, read_upload};
use crate::http::prelude::*;
use crate::pdf::PdfDocument;

#[utoipa::path(get, path = "/appointments/{id}/interchange-receipt", responses((status = OK, description = "The receipt", content_type = "application/pdf")))]
pub async fn download_interchange_receipt(
    State(state): State<AppState>,
    principal: Principal,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let mut connection = state.pool.acquire().await?;
    let appointment = fetch_visible_appointment(&mut connection, &principal, id).await?;
    let container = fetch_container(
        &mut connection,
        appointment.container_id.ok_or_else(|| appointment.build_status_error())?,
    )
    .await?;
    // A drop's container crosses the gate at its only passage, and a pickup's at its second.
    let event_id = sqlx::query_scalar!(
        "SELECT id FROM gate_events WHERE appointment_id = $1 AND decision = 'allow' ORDER BY direction DESC LIMIT 1",
        id
    )
    .fetch_one(&mut *connection)
    .await?;
    let event = fetch_event(&mut connection, event_id).await?;
    drop(connection);

    let mut photos = Vec::new();
    for url in &event.photo_urls {
        let content = read_upload(&state, url.parse::<UploadUrl>().for_field("photoUrls")?.to_id()).await?;
        if image::guess_format(&content).is_ok() {
            photos.push((format!("photo-{}", photos.len()), content));
        }
    }
    let type_name = match container.container_type {
        ContainerType::Dry => "dry",
        ContainerType::Reefer => "reefer",
        ContainerType::OpenTop => "open top",
        ContainerType::FlatRack => "flat rack",
    };
    let data = json!({
        "reference": appointment.reference,
        "isGateIn": appointment.appointment_type == AppointmentType::Drop,
        "time": event.at.with_timezone(&Kolkata).format("%-d %b %Y, %-I:%M %P IST").to_string(),
        "yard": format!("{}, {}", appointment.yard_name, appointment.yard_city.name),
        "fleet": appointment.org_name,
        "plate": event.plates_read.unwrap_or(appointment.plate),
        "driver": appointment.driver_name,
        "operator": event.operator_name,
        "number": container.number,
        "equipment": format!("{} ft {type_name}, {}", container.size, if container.is_laden { "laden" } else { "empty" }),
        "shippingLine": container.shipping_line,
        "customer": container.customer,
        "cargo": container.cargo_type,
        "billOfLading": container.bill_of_lading,
        "sealNo": event.seal_no,
        "damage": event.damage_note,
        "photos": photos.iter().map(|(name, _)| name).collect::<Vec<_>>(),
    });
    let document = photos
        .into_iter()
        .fold(PdfDocument::new(include_str!("receipt.typ"), data), |document, (name, content)| {
            document.with_file(&name, content)
        });
    Ok(document.respond(&state, &format!("interchange-receipt-{}.pdf", appointment.reference)).await?)
}
