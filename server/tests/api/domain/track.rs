use chrono::{DateTime, TimeDelta};
use haulyard_server::domain::position::Position;
use haulyard_server::domain::track::remove_outliers;
use proptest::prelude::*;

use crate::support::build_property_config;

fn build_position(minute: usize, lat: f64) -> Position {
    Position { lat, lng: 73.0, at: DateTime::UNIX_EPOCH + TimeDelta::minutes(minute as i64) }
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn one_bad_point_anywhere_is_the_only_one_removed(
        steps in prop::collection::vec(0.0..0.02_f64, 2..40),
        bad_index in any::<prop::sample::Index>(),
        bad_lat in 25.0..35.0_f64,
    ) {
        let latitudes = steps.iter().scan(19.0, |lat, step| { *lat += step; Some(*lat) });
        let mut expected: Vec<Position> = latitudes.enumerate().map(|(minute, lat)| build_position(minute, lat)).collect();
        let replaced = expected.remove(bad_index.index(steps.len()));
        let received = [&[Position { lat: bad_lat, ..replaced }], expected.as_slice()].concat();
        prop_assert_eq!(remove_outliers(received, build_position(0, 19.0)), expected);
    }
}
