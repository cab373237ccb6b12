//! EDI times have no offset: they are local to the port.

use std::collections::HashMap;
use std::sync::LazyLock;

use chrono::{DateTime, NaiveDateTime, Utc};
use chrono_tz::Tz;

/// Each line is a zone and its places: a country that has one zone, or a UN/LOCODE in one that has several.
const ZONE_TABLE: &str = include_str!("../../../data/port_time_zones.txt");

static ZONES: LazyLock<HashMap<&str, Tz>> = LazyLock::new(|| {
    let lines = ZONE_TABLE.lines().filter_map(|line| line.split_once(' '));
    lines
        .flat_map(|(name, places)| {
            let zone: Tz = name.parse().expect("data/port_time_zones.txt names IANA zones");
            places.split(' ').map(move |place| (place, zone))
        })
        .collect()
});

/// `None` where the port's zone is unknown, or its clocks skip that time.
pub fn convert_port_time(locode: &str, local_time: NaiveDateTime) -> Option<DateTime<Utc>> {
    let zone = ZONES.get(locode).or_else(|| ZONES.get(locode.get(..2)?))?;
    local_time.and_local_timezone(*zone).earliest().map(|time| time.to_utc())
}
