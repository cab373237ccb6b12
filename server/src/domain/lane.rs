//! Lanes, and the cities around a city.

use std::sync::{Arc, LazyLock};

use moka::sync::Cache;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::city::{CITIES, City, CityId, search_cities};
use super::geo::compute_road_km;
use super::value::{InvalidValue, database_enum, number_value};

/// About 57 KB each.
const NEIGHBOURHOOD_CACHE_CAPACITY: u64 = 500;

database_enum!(FleetPostStatus = "fleet_post_status" { Available, Booked, Withdrawn });
database_enum!(ContractStatus = "contract_status" { Proposed, Active, Declined, Ended });

number_value!(
    /// A search radius by road, from 0 to 300 km.
    RadiusKm(i32), 0..=300, code = "invalid_value"
);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LaneIds {
    pub origin_city_id: CityId,
    pub destination_city_id: CityId,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct Lane {
    pub origin: City,
    pub destination: City,
}

impl LaneIds {
    pub fn to_lane(self) -> Lane {
        Lane { origin: self.origin_city_id.to_city(), destination: self.destination_city_id.to_city() }
    }

    pub fn check_distinct(self) -> Result<Self, InvalidValue> {
        if self.origin_city_id == self.destination_city_id {
            let detail = format!("the lane starts and ends at city {}", self.origin_city_id.get());
            return Err(InvalidValue::new("same_origin_and_destination", detail));
        }
        Ok(self)
    }
}

/// Reads `Mumbai - Pune`, `Mumbai → Pune` or `Mumbai to Pune`. A name means its most prominent place.
pub fn parse_lane(text: &str) -> Result<LaneIds, InvalidValue> {
    let find_place = |name: &str| search_cities(name, 1).pop().filter(|_| !name.trim().is_empty());
    let lane = ["→", "->", " to ", " - ", "–", "-"].into_iter().find_map(|separator| {
        let (origin, destination) = text.split_once(separator)?;
        Some(LaneIds {
            origin_city_id: find_place(origin)?.into(),
            destination_city_id: find_place(destination)?.into(),
        })
    });
    lane.ok_or_else(|| InvalidValue::new("city_unknown", format!("{text:?} does not name two known places")))
}

pub fn compute_city_km(from: City, to: City) -> i32 {
    compute_road_km(from.to_point(), to.to_point()).round() as i32
}

/// Every city with its road distance from one city, nearest first, as parallel arrays for SQL.
pub struct Neighbourhood {
    city_ids: Vec<i32>,
    distances_km: Vec<i32>,
}

static NEIGHBOURHOODS: LazyLock<Cache<i32, Arc<Neighbourhood>>> =
    LazyLock::new(|| Cache::new(NEIGHBOURHOOD_CACHE_CAPACITY));

impl Neighbourhood {
    pub fn from_city(centre: City) -> Arc<Self> {
        NEIGHBOURHOODS.get_with(centre.id, || {
            let mut pairs: Vec<_> =
                CITIES.iter().map(|entry| (compute_city_km(centre, entry.city), entry.city.id)).collect();
            pairs.sort_unstable();
            let (distances_km, city_ids) = pairs.into_iter().unzip();
            Arc::new(Self { city_ids, distances_km })
        })
    }

    /// The ids and distances of the cities at most `radius_km` away.
    pub fn select_within(&self, radius_km: i32) -> (&[i32], &[i32]) {
        let count = self.distances_km.partition_point(|km| *km <= radius_km);
        (&self.city_ids[..count], &self.distances_km[..count])
    }
}

/// The city itself for a radius of 0, although others may share its coordinates.
pub fn list_city_ids_near(centre: City, radius_km: i32) -> Vec<i32> {
    match radius_km {
        0 => vec![centre.id],
        _ => Neighbourhood::from_city(centre).select_within(radius_km).0.to_vec(),
    }
}

/// The empty kilometres that `return_load` saves a truck that would drive back along `trip` empty.
pub fn compute_return_saving_km(trip: Lane, return_load: Lane) -> i32 {
    compute_city_km(trip.destination, trip.origin)
        - compute_city_km(trip.destination, return_load.origin)
        - compute_city_km(return_load.destination, trip.origin)
}

/// The empty kilometres saved when an import's container goes straight to an exporter, in place of one
/// empty going back to the import's port and another coming from the export's.
pub fn compute_reuse_saving_km(import: Lane, export: Lane) -> i32 {
    compute_city_km(import.destination, import.origin) + compute_city_km(export.destination, export.origin)
        - compute_city_km(import.destination, export.origin)
}
