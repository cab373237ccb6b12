//! A page on which a consignee with no account follows one trip.

mod page;

use axum::http::{HeaderName, StatusCode, header};
use axum::response::Html;
use base64::prelude::*;
use utoipa_axum::routes;

use crate::features::trips::{TripViewer, lock_trip};
use crate::http::prelude::*;
use crate::http::roles::Trader;
use crate::registry::Registry;

const LINK_LIFETIME: TimeDelta = TimeDelta::days(7);

const PAGE_HEADERS: [(HeaderName, &str); 3] = [
    (header::CACHE_CONTROL, "no-store"),
    (header::CONTENT_SECURITY_POLICY, "default-src 'none'; style-src 'unsafe-inline'"),
    (header::REFERRER_POLICY, "no-referrer"),
];

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "shareLinks",
        [routes!(get_share_link, create_share_link, revoke_share_link), routes!(open_shared_trip)],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShareLink {
    url: String,
    expires_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct TripSharing {
    /// Null while the trip is not shared.
    link: Option<ShareLink>,
}

async fn respond_with_sharing(state: &AppState, mut tx: Tx, trip_id: Uuid) -> ApiResult<Json<TripSharing>> {
    let row = sqlx::query!(
        "SELECT token, expires_at FROM trip_share_links WHERE trip_id = $1 AND expires_at > $2",
        trip_id,
        tx.now
    )
    .fetch_optional(&mut *tx)
    .await?;
    let base_url = state.settings.public_url.as_str().trim_end_matches('/');
    let link = row
        .map(|row| ShareLink { url: format!("{base_url}/share/{}", row.token), expires_at: row.expires_at });
    tx.respond(TripSharing { link }).await
}

#[utoipa::path(get, path = "/trips/{id}/share-link", responses((status = OK, body = TripSharing)))]
async fn get_share_link(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<TripSharing>> {
    let mut tx = state.begin().await?;
    lock_trip(&mut tx, id).await?.require_viewer(&trader.principal, TripViewer::is_party)?;
    respond_with_sharing(&state, tx, id).await
}

/// Shares the trip for 7 days from now. A link that is still valid keeps its URL.
#[utoipa::path(post, path = "/trips/{id}/share-link", responses((status = OK, body = TripSharing)))]
async fn create_share_link(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<TripSharing>> {
    lock_trip(&mut tx, id).await?.require_viewer(&trader.principal, TripViewer::is_party)?;
    sqlx::query!(
        "INSERT INTO trip_share_links AS link (trip_id, token, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (trip_id) DO UPDATE SET expires_at = $3, token = CASE WHEN link.expires_at > $4 THEN link.token ELSE $2 END",
        id,
        BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 18]>()),
        tx.now + LINK_LIFETIME,
        tx.now,
    )
    .execute(&mut *tx)
    .await?;
    respond_with_sharing(&state, tx, id).await
}

#[utoipa::path(delete, path = "/trips/{id}/share-link", responses((status = OK, body = TripSharing)))]
async fn revoke_share_link(
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<TripSharing>> {
    lock_trip(&mut tx, id).await?.require_viewer(&trader.principal, TripViewer::is_party)?;
    sqlx::query!("DELETE FROM trip_share_links WHERE trip_id = $1", id).execute(&mut *tx).await?;
    tx.respond(TripSharing { link: None }).await
}

/// The consignee's page: status, ETA and last town, with no prices, names or phone numbers.
#[utoipa::path(get, path = "/share/{token}", security(()), responses((status = OK, description = "An HTML page")))]
async fn open_shared_trip(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> ApiResult<(StatusCode, [(HeaderName, &'static str); 3], Html<String>)> {
    let trip = sqlx::query_as!(
        page::SharedTrip,
        "SELECT reference, status, origin_city_id AS origin, destination_city_id AS destination, distance_km, remaining_km,
                eta_at, delivered_at, last_lat, last_lng, last_position_at
         FROM trip_share_links JOIN trips ON trips.id = trip_id WHERE token = $1 AND expires_at > $2",
        token,
        state.now(),
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(match trip {
        Some(trip) => (StatusCode::OK, PAGE_HEADERS, Html(page::render_trip(&trip))),
        None => (StatusCode::NOT_FOUND, PAGE_HEADERS, Html(page::render_expired())),
    })
}
