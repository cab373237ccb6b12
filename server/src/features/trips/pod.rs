//! Proof of delivery.

use super::access::lock_trip;
use super::timeline::publish_change;
use crate::domain::geo::{Latitude, Longitude};
use crate::domain::text::{LongText, ShortText};
use crate::domain::trip::TripStatus;
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::extract::{DeviceClock, check_list_length};
use crate::http::prelude::*;

const MAX_EXTRA_PHOTO_COUNT: usize = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pod {
    pub id: Uuid,
    pub trip_id: Uuid,
    pub photo_url: String,
    pub extra_photo_urls: Vec<String>,
    pub receiver_name: String,
    pub signature_url: String,
    pub remarks: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub captured_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PodInput {
    photo_url: UploadUrl,
    /// Up to 5.
    #[serde(default)]
    extra_photo_urls: Vec<UploadUrl>,
    receiver_name: ShortText,
    signature_url: UploadUrl,
    /// Damage or shortage.
    remarks: Option<LongText>,
    lat: Option<Latitude>,
    lng: Option<Longitude>,
    captured_at: DateTime<Utc>,
}

pub async fn list_pods(connection: &mut PgConnection, trip_id: Uuid) -> sqlx::Result<Vec<Pod>> {
    sqlx::query_as!(
        Pod,
        "SELECT id, trip_id, photo_url, extra_photo_urls, receiver_name, signature_url, remarks, lat, lng, captured_at
         FROM pods WHERE trip_id = $1 ORDER BY id",
        trip_id,
    )
    .fetch_all(connection)
    .await
}

/// Stores a POD, from the driver or the provider's office. Sending the same one again returns the first.
#[utoipa::path(post, path = "/trips/{id}/pod", request_body = PodInput, responses((status = CREATED, body = Pod)))]
pub async fn create_pod(
    principal: Principal,
    clock: DeviceClock,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<PodInput>,
) -> ApiResult<Created<Pod>> {
    check_list_length("extraPhotoUrls", &input.extra_photo_urls, MAX_EXTRA_PHOTO_COUNT)?;
    let captured_at = clock.correct_time(input.captured_at).min(tx.now);
    let trip =
        lock_trip(&mut tx, id).await?.require_provider_or_driver(&mut tx, &principal, captured_at).await?;
    if trip.status < TripStatus::InTransit {
        return Err(trip.build_status_error());
    }
    let viewer_ids = trip.list_audience();
    attach_uploads(&mut tx, &principal, "photoUrl", [&input.photo_url], &viewer_ids).await?;
    attach_uploads(&mut tx, &principal, "extraPhotoUrls", &input.extra_photo_urls, &viewer_ids).await?;
    attach_uploads(&mut tx, &principal, "signatureUrl", [&input.signature_url], &viewer_ids).await?;

    let pod = sqlx::query_as!(
        Pod,
        "INSERT INTO pods (id, trip_id, photo_url, extra_photo_urls, receiver_name, signature_url, remarks, lat, lng, captured_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (trip_id, photo_url, signature_url, receiver_name) DO UPDATE SET trip_id = $2
         RETURNING id, trip_id, photo_url, extra_photo_urls, receiver_name, signature_url, remarks, lat, lng, captured_at",
        Uuid::now_v7(),
        id,
        input.photo_url.as_str(),
        &input.extra_photo_urls.iter().map(UploadUrl::to_string).collect::<Vec<_>>(),
        input.receiver_name.as_str(),
        input.signature_url.as_str(),
        input.remarks.as_deref(),
        input.lat.map(Latitude::get),
        input.lng.map(Longitude::get),
        captured_at,
    )
    .fetch_one(&mut *tx)
    .await?;
    publish_change(&mut tx, &trip);
    tx.respond_created(pod).await
}
