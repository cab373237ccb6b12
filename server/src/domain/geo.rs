//! Distances and route lines, approximated without a road network.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::value::number_value;

const EARTH_RADIUS_KM: f64 = 6371.0;
/// Road distance as a multiple of great-circle distance.
pub const ROAD_FACTOR: f64 = 1.25;

number_value!(Latitude(f64), -90.0..=90.0, code = "invalid_value");
number_value!(Longitude(f64), -180.0..=180.0, code = "invalid_value");

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Point {
    pub lat: f64,
    pub lng: f64,
}

impl Point {
    pub const fn new(lat: f64, lng: f64) -> Self {
        Self { lat, lng }
    }
}

/// A line that no road crosses, and the point through which traffic goes around it.
struct Barrier {
    line: &'static [Point],
    waypoint: Point,
}

const BARRIERS: &[Barrier] = &[
    // Gulf of Khambhat: its mouth by way of Bharuch, and its head by way of Tarapur.
    Barrier { line: &[Point::new(21.68, 72.7), Point::new(18.0, 71.5)], waypoint: Point::new(21.71, 73.0) },
    Barrier {
        line: &[Point::new(22.28, 72.55), Point::new(21.3, 72.4), Point::new(18.0, 71.4)],
        waypoint: Point::new(22.49, 72.66),
    },
    // Gulf of Kutch, by way of Samakhiali.
    Barrier {
        line: &[Point::new(22.6, 68.0), Point::new(22.62, 69.75), Point::new(23.1, 70.55)],
        waypoint: Point::new(23.31, 70.51),
    },
    // Bangladesh: around its north by way of Siliguri, and around its east by way of Jowai.
    Barrier {
        line: &[Point::new(26.3, 88.55), Point::new(25.2, 89.3), Point::new(20.5, 90.5)],
        waypoint: Point::new(26.71, 88.43),
    },
    Barrier { line: &[Point::new(25.1, 89.3), Point::new(25.0, 92.25)], waypoint: Point::new(25.44, 92.2) },
];

pub fn compute_great_circle_km(from: Point, to: Point) -> f64 {
    let lat_term = ((to.lat - from.lat).to_radians() / 2.0).sin().powi(2);
    let lng_term = ((to.lng - from.lng).to_radians() / 2.0).sin().powi(2);
    let haversine = lat_term + from.lat.to_radians().cos() * to.lat.to_radians().cos() * lng_term;
    2.0 * EARTH_RADIUS_KM * haversine.sqrt().min(1.0).asin()
}

/// The points of the road route, both ends included.
pub fn build_road_route(from: Point, to: Point) -> Vec<Point> {
    let mut route = vec![from, to];
    for barrier in BARRIERS {
        let crossing_index = route
            .windows(2)
            .position(|segment| barrier.line.windows(2).any(|edge| do_segments_cross(segment, edge)));
        if let Some(index) = crossing_index {
            route.insert(index + 1, barrier.waypoint);
        }
    }
    route
}

pub fn compute_road_km(from: Point, to: Point) -> f64 {
    let route = build_road_route(from, to);
    route.windows(2).map(|segment| compute_great_circle_km(segment[0], segment[1])).sum::<f64>() * ROAD_FACTOR
}

fn do_segments_cross(first: &[Point], second: &[Point]) -> bool {
    let separates =
        |line: &[Point], other: &[Point]| is_left_of(line, other[0]) != is_left_of(line, other[1]);
    separates(first, second) && separates(second, first)
}

fn is_left_of(line: &[Point], point: Point) -> bool {
    let (start, end) = (line[0], line[1]);
    (end.lng - start.lng) * (point.lat - start.lat) > (end.lat - start.lat) * (point.lng - start.lng)
}
