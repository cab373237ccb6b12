use std::collections::HashMap;
use std::sync::LazyLock;

use crate::domain::city::{CITIES, City};

static CITIES_BY_LOCODE: LazyLock<HashMap<&str, City>> =
    LazyLock::new(|| CITIES.iter().filter_map(|entry| Some((entry.locode?, entry.city))).collect());

pub fn find_port_city(locode: &str) -> Option<City> {
    CITIES_BY_LOCODE.get(locode).copied()
}

pub fn find_city_locode(city_id: i32) -> Option<&'static str> {
    CITIES_BY_LOCODE.iter().find(|(_, city)| city.id == city_id).map(|(locode, _)| *locode)
}
