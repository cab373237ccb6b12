//! The catalogue of carriers, and the links through which an admin connects one.

mod editing;
mod feed;
mod link;
mod secrets;

use utoipa_axum::routes;

pub use self::feed::{FeedStatus, fetch_feed};
pub use self::link::{
    Link, LinkKind, fetch_link, find_enabled_link, record_link_failure, record_link_success,
};
pub use self::secrets::hash_inbound_secret;
use crate::domain::carrier::catalogue::{CARRIERS, Carrier};
use crate::http::prelude::*;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "carriers",
        [
            routes!(list_carriers),
            routes!(link::list_carrier_links, editing::create_carrier_link),
            routes!(link::get_carrier_link, editing::update_carrier_link),
            routes!(editing::renew_inbound_secret),
            routes!(feed::test_carrier_link),
        ],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CatalogueEntry {
    #[serde(flatten)]
    carrier: Carrier,
    is_connected: bool,
}

/// Every catalogued line and NVOCC, those that serve India first.
#[utoipa::path(get, path = "/carriers", responses((status = OK, body = Page<CatalogueEntry>)))]
async fn list_carriers(State(state): State<AppState>, _: Principal) -> ApiResult<Json<Page<CatalogueEntry>>> {
    let connected_ids = sqlx::query_scalar!("SELECT carrier_id FROM carrier_links WHERE is_enabled")
        .fetch_all(&state.pool)
        .await?;
    let entries = CARRIERS
        .iter()
        .cloned()
        .map(|carrier| CatalogueEntry { is_connected: connected_ids.contains(&carrier.id), carrier });
    Ok(Json(Page::from_items(entries.collect())))
}
