//! A trip's papers as PDFs: the booking confirmation, the lorry receipt and the proof of delivery.

use axum::response::Response;
use chrono_tz::Asia::Kolkata;
use serde_json::json;
use utoipa_axum::routes;

use crate::domain::city::City;
use crate::domain::container::ContainerType;
use crate::domain::trip::TripStatus;
use crate::features::billing::fetch_billing_profile;
use crate::features::trips::{Trip, fetch_trip};
use crate::features::uploads::{UploadUrl, read_upload};
use crate::http::prelude::*;
use crate::pdf::PdfDocument;
use crate::registry::Registry;

const DATE_FORMAT: &str = "%-d %b %Y";

pub fn register(registry: &mut Registry) {
    registry.add_routes("papers", [routes!(download_paper)]);
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
enum Paper {
    BookingConfirmation,
    LorryReceipt,
    Pod,
}

/// What every paper prints about its trip.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TripFacts {
    pub reference: String,
    pub origin: City,
    pub destination: City,
    cargo_type: String,
    weight_t: f64,
    container_size: i16,
    container_type: ContainerType,
    container_no: Option<String>,
    lorry_receipt_no: Option<String>,
    eway_bill_no: Option<String>,
    plates: Option<String>,
    booked_on: String,
    pickup_on: String,
    delivered_on: Option<String>,
}

pub fn format_date(instant: DateTime<Utc>) -> String {
    instant.with_timezone(&Kolkata).format(DATE_FORMAT).to_string()
}

pub async fn fetch_trip_facts(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<TripFacts> {
    let row = sqlx::query!(
        "SELECT reference, origin_city_id, destination_city_id, cargo_type, weight_t, container_size, container_type,
                container_no, lorry_receipt_no, eway_bill_no, created_at, pickup_date, delivered_at,
                (SELECT string_agg(plate, ', ' ORDER BY seq) FROM trip_legs JOIN vehicles ON vehicles.id = vehicle_id
                 WHERE trip_id = trips.id) AS plates
         FROM trips WHERE id = $1",
        trip_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(TripFacts {
        reference: row.reference,
        origin: row.origin_city_id.into(),
        destination: row.destination_city_id.into(),
        cargo_type: row.cargo_type,
        weight_t: row.weight_t,
        container_size: row.container_size,
        container_type: row.container_type,
        container_no: row.container_no,
        lorry_receipt_no: row.lorry_receipt_no,
        eway_bill_no: row.eway_bill_no,
        plates: row.plates,
        booked_on: format_date(row.created_at),
        pickup_on: row.pickup_date.format(DATE_FORMAT).to_string(),
        delivered_on: row.delivered_at.map(format_date),
    })
}

/// One of the trip's papers as a PDF. A driver gets the two that show no prices.
#[utoipa::path(
    get, path = "/trips/{id}/papers/{paper}",
    params(("id" = Uuid, Path), ("paper" = inline(Paper), Path)),
    responses((status = OK, description = "The PDF"))
)]
async fn download_paper(
    State(state): State<AppState>,
    principal: Principal,
    Path((id, paper)): Path<(Uuid, Paper)>,
) -> ApiResult<Response> {
    let mut connection = state.pool.acquire().await?;
    let trip = fetch_trip(&mut connection, &principal, id, state.now()).await?;
    let viewer = trip.summary.viewer;
    let is_allowed = match paper {
        Paper::BookingConfirmation => viewer.can_see_prices(),
        Paper::LorryReceipt | Paper::Pod => viewer.can_see_trip(),
    };
    is_allowed.then_some(()).or_not_found("trip", id)?;
    let rates = &state.settings.tax_rates;
    let provider = fetch_billing_profile(&mut connection, rates, trip.summary.provider.id).await?;
    let data = json!({
        "trip": fetch_trip_facts(&mut connection, id).await?,
        "details": trip,
        "shipper": fetch_billing_profile(&mut connection, rates, trip.summary.shipper.id).await?.party,
        "provider": provider.party,
        "gstTreatment": provider.gst_treatment,
    });
    drop(connection);

    let (name, document) = match paper {
        Paper::BookingConfirmation => ("booking", PdfDocument::new(include_str!("booking.typ"), data)),
        Paper::LorryReceipt if trip.summary.status.has_reached(TripStatus::Loaded) => {
            ("lorry-receipt", PdfDocument::new(include_str!("lorry_receipt.typ"), data))
        }
        Paper::LorryReceipt => {
            let detail =
                format!("trip {id} has status {:?}; a lorry receipt requires loaded", trip.summary.status);
            return Err(ApiError::conflict("trip_status_conflict", detail));
        }
        Paper::Pod => ("pod", build_pod_document(&state, &trip, data).await?),
    };
    Ok(document.respond(&state, &format!("{name}-{}.pdf", trip.summary.reference)).await?)
}

async fn build_pod_document(
    state: &AppState,
    trip: &Trip,
    mut data: serde_json::Value,
) -> ApiResult<PdfDocument> {
    let pod = trip.pods.first().or_not_found("POD of trip", trip.summary.id)?;
    let mut images = Vec::new();
    for url in [&pod.signature_url, &pod.photo_url].into_iter().chain(&pod.extra_photo_urls) {
        let upload_url: UploadUrl = url.parse().map_err(anyhow::Error::from)?;
        let content = read_upload(state, upload_url.to_id()).await?;
        // An upload may also be a PDF, which the template names and does not embed.
        if image::guess_format(&content).is_ok() {
            images.push((url.trim_start_matches('/'), content));
        }
    }
    data["imagePaths"] = images.iter().map(|(path, _)| format!("/{path}")).collect();
    data["capturedAt"] =
        pod.captured_at.with_timezone(&Kolkata).format("%-d %b %Y, %-I:%M %P").to_string().into();
    let document = PdfDocument::new(include_str!("pod.typ"), data);
    Ok(images.into_iter().fold(document, |document, (path, content)| document.with_file(path, content)))
}
