use utoipa_axum::routes;

use crate::domain::city::{self, City};
use crate::domain::text::normalize_text;
use crate::http::prelude::*;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes("cities", [routes!(search_cities)]);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CitySearch {
    /// A name, an old name or a UN/LOCODE, in Latin or Devanagari script. At most 120 characters.
    search: Option<String>,
}

/// Finds places by name, ports and large cities first.
#[utoipa::path(get, path = "/cities", params(CitySearch, PageQuery), responses((status = OK, body = Page<City>)))]
async fn search_cities(
    _: Principal,
    Query(query): Query<CitySearch>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<City>>> {
    let search = query.search.filter(|search| !search.trim().is_empty());
    let search = search.map(|search| normalize_text(&search, 120)).transpose().for_field("search")?;
    Ok(Json(Page::from_items(city::search_cities(&search.unwrap_or_default(), page.get_limit()))))
}
