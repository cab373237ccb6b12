//! The list of places in `data/cities.csv`. Records store its ids, so an id is never removed or reused.

use std::cmp::Reverse;
use std::collections::HashMap;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::geo::Point;
use super::value::InvalidValue;

const MIN_TOWN_POPULATION: u32 = 20_000;
/// The busiest container gateways, which an empty search lists first.
const MAIN_GATEWAYS: [&str; 10] = [
    "Nhava Sheva",
    "Mundra Port",
    "Chennai Port",
    "Tughlakabad ICD",
    "Hazira",
    "Pipavav",
    "Dadri ICD",
    "Tuticorin Port",
    "Cochin Port",
    "Kolkata Port",
];

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CityKind {
    City,
    Port,
    Depot,
    IndustrialArea,
    ForeignPort,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct City {
    pub id: i32,
    pub name: &'static str,
    /// The same as `name`; a load's `origin` and `destination` are read as `{ lat, lng, city }`.
    pub city: &'static str,
    pub name_hi: Option<&'static str>,
    /// The country, for a foreign port.
    pub state: &'static str,
    pub state_code: &'static str,
    pub lat: f64,
    pub lng: f64,
    pub kind: CityKind,
}

impl City {
    pub fn to_point(&self) -> Point {
        Point::new(self.lat, self.lng)
    }
}

/// Lets `query_as!` read a city id column into a `City` field.
impl From<i32> for City {
    fn from(id: i32) -> Self {
        find_city(id).expect("stored city ids are validated as CityId")
    }
}

/// The id of a place from `GET /cities`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "i32")]
pub struct CityId(i32);

impl CityId {
    pub fn get(self) -> i32 {
        self.0
    }

    pub fn to_city(self) -> City {
        self.0.into()
    }
}

impl From<City> for CityId {
    fn from(city: City) -> Self {
        Self(city.id)
    }
}

impl TryFrom<i32> for CityId {
    type Error = InvalidValue;

    fn try_from(id: i32) -> Result<Self, InvalidValue> {
        match find_city(id) {
            Some(_) => Ok(Self(id)),
            None => Err(InvalidValue::new("city_unknown", format!("city id {id} does not exist"))),
        }
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CsvRow {
    id: i32,
    name: String,
    name_hi: Option<String>,
    state: String,
    state_code: String,
    lat: f64,
    lng: f64,
    kind: CityKind,
    locode: Option<String>,
    population: u32,
    aliases: String,
}

pub struct CityEntry {
    pub city: City,
    /// UN/LOCODE, for ports and some depots.
    pub locode: Option<&'static str>,
    pub population: u32,
    /// The name first, then the Hindi name, the UN/LOCODE and the aliases, all folded for search.
    search_keys: Vec<String>,
}

static ROWS: LazyLock<Vec<CsvRow>> = LazyLock::new(|| {
    let reader = csv::Reader::from_reader(include_str!("../../data/cities.csv").as_bytes());
    reader.into_deserialize().collect::<Result<_, _>>().expect("data/cities.csv is well formed")
});

/// Every place, most prominent first.
pub static CITIES: LazyLock<Vec<CityEntry>> = LazyLock::new(|| {
    let mut entries: Vec<_> = ROWS.iter().map(build_entry).collect();
    entries.sort_by_key(|entry| Reverse(compute_prominence(entry)));
    entries
});

static CITIES_BY_ID: LazyLock<HashMap<i32, City>> =
    LazyLock::new(|| CITIES.iter().map(|entry| (entry.city.id, entry.city)).collect());

fn build_entry(row: &'static CsvRow) -> CityEntry {
    let names = [Some(row.name.as_str()), row.name_hi.as_deref(), row.locode.as_deref()];
    let aliases = row.aliases.split('|').filter(|alias| !alias.is_empty());
    CityEntry {
        city: City {
            id: row.id,
            name: &row.name,
            city: &row.name,
            name_hi: row.name_hi.as_deref(),
            state: &row.state,
            state_code: &row.state_code,
            lat: row.lat,
            lng: row.lng,
            kind: row.kind,
        },
        locode: row.locode.as_deref(),
        population: row.population,
        search_keys: names.into_iter().flatten().chain(aliases).map(fold_name).collect(),
    }
}

/// Ranks ports and depots among cities by giving each kind an equivalent population.
fn compute_prominence(entry: &CityEntry) -> u32 {
    match entry.city.kind {
        CityKind::City => entry.population,
        CityKind::Port => 4_000_000,
        CityKind::Depot => 600_000,
        CityKind::IndustrialArea | CityKind::ForeignPort => 300_000,
    }
}

/// Lower case with single spaces, and without the Devanagari marks that writers use inconsistently.
fn fold_name(name: &str) -> String {
    let folded = name.to_lowercase().replace(['\u{93c}', '.'], "").replace('ँ', "ं").replace('-', " ");
    folded.split_whitespace().collect::<Vec<_>>().join(" ")
}

pub fn find_city(id: i32) -> Option<City> {
    CITIES_BY_ID.get(&id).copied()
}

/// The places that have exactly this name, or else this Hindi name, UN/LOCODE or alias.
pub fn find_cities_named(name: &str) -> Vec<City> {
    static ENTRIES_BY_KEY: LazyLock<HashMap<&str, Vec<&CityEntry>>> = LazyLock::new(|| {
        let mut index: HashMap<&str, Vec<&CityEntry>> = HashMap::new();
        for entry in CITIES.iter() {
            entry.search_keys.iter().for_each(|key| index.entry(key).or_default().push(entry));
        }
        index
    });
    let key = fold_name(name);
    let entries = ENTRIES_BY_KEY.get(key.as_str()).map_or(&[][..], Vec::as_slice);
    let has_own_name = entries.iter().any(|entry| entry.search_keys[0] == key);
    let matches = entries.iter().filter(|entry| !has_own_name || entry.search_keys[0] == key);
    let mut cities: Vec<City> = matches.map(|entry| entry.city).collect();
    cities.dedup();
    cities
}

/// The nearest place that is large enough for people to know it.
pub fn find_nearest_town(point: Point) -> City {
    let lng_scale = point.lat.to_radians().cos();
    let compute_distance =
        |city: &City| (city.lat - point.lat).powi(2) + ((city.lng - point.lng) * lng_scale).powi(2);
    let towns = CITIES.iter().take_while(|entry| compute_prominence(entry) >= MIN_TOWN_POPULATION);
    let distances = towns.map(|entry| (compute_distance(&entry.city), &entry.city));
    *distances.min_by(|first, second| first.0.total_cmp(&second.0)).expect("the list has towns").1
}

/// Whole-name matches first, then name prefixes, then alias and later-word prefixes; each by prominence.
pub fn search_cities(search: &str, limit: usize) -> Vec<City> {
    let search = fold_name(search);
    let later_word = format!(" {search}");
    let rank_entry = |entry: &CityEntry| {
        let keys = &entry.search_keys;
        let is_main_gateway = search.is_empty() && MAIN_GATEWAYS.contains(&entry.city.name);
        if is_main_gateway || (search.chars().count() > 3 && keys.contains(&search)) {
            Some(0)
        } else if keys[0].starts_with(&search) {
            Some(1)
        } else {
            keys.iter().any(|key| key.starts_with(&search) || key.contains(&later_word)).then_some(2)
        }
    };
    let mut matches: Vec<_> =
        CITIES.iter().filter_map(|entry| Some((rank_entry(entry)?, &entry.city))).collect();
    matches.sort_by_key(|(rank, _)| *rank);
    matches.into_iter().take(limit).map(|(_, city)| *city).collect()
}
