use chrono::DateTime;
use haulyard_server::domain::city::City;
use haulyard_server::domain::lane::{Lane, compute_city_km, parse_lane};
use haulyard_server::domain::lane_rate::{RateBasis, RateRange, RateSample, estimate_rate};
use proptest::prelude::*;
use uuid::Uuid;

use crate::support::{TimeDelta, build_property_config, find_city_id, to_paise};

fn build_lane(origin: &str, destination: &str) -> Lane {
    Lane { origin: City::from(find_city_id(origin)), destination: City::from(find_city_id(destination)) }
}

/// Each booking from Nhava Sheva to Pithampur is its shipper, provider, rupees and age in days.
fn estimate_from(
    lane: Lane,
    bookings: impl IntoIterator<Item = (u128, u128, i64, i64)>,
) -> Option<RateRange> {
    let Lane { origin, destination } = build_lane("Nhava Sheva", "Pithampur");
    let samples = bookings.into_iter().map(|(shipper, provider, rupees, age)| RateSample {
        origin,
        destination,
        distance_km: compute_city_km(origin, destination),
        price: to_paise(rupees),
        shipper_org_id: Uuid::from_u128(shipper),
        provider_org_id: Uuid::from_u128(provider),
        booked_at: DateTime::UNIX_EPOCH - TimeDelta::days(age),
    });
    estimate_rate(lane, &samples.collect::<Vec<_>>(), DateTime::UNIX_EPOCH)
}

#[test]
fn recent_bookings_outweigh_more_old_ones() {
    let bookings = (0..9).map(|org| if org < 3 { (org, org, 60_000, 1) } else { (org, org, 40_000, 120) });
    assert_eq!(
        estimate_from(build_lane("Nhava Sheva", "Pithampur"), bookings).unwrap().median,
        to_paise(60_000)
    );
}

#[test]
fn one_pair_of_orgs_cannot_set_the_rate() {
    let bookings = (0..4).map(|org| (org, org, 50_000, 1)).chain([(9, 9, 90_000, 1); 50]);
    assert_eq!(
        estimate_from(build_lane("Nhava Sheva", "Pithampur"), bookings).unwrap().median,
        to_paise(50_000)
    );
}

#[test]
fn basis_widens_with_the_lane() {
    for (origin, destination, expected) in [
        ("Panvel", "Indore", Some(RateBasis::NearbyLanes)),
        ("Nhava Sheva", "Hyderabad", Some(RateBasis::Region)),
        ("Chennai Port", "Hyderabad", Some(RateBasis::Distance)),
        ("Nhava Sheva", "Chakan", None),
    ] {
        let range = estimate_from(build_lane(origin, destination), (0..5).map(|org| (org, org, 50_000, 1)));
        assert_eq!(range.map(|range| range.basis), expected, "{origin} to {destination}");
    }
}

#[test]
fn lane_names_are_read_with_any_usual_separator() {
    for text in ["Mumbai-Pune", "mumbai → pune", "Bombay to Pune", "Mumbai -> Pune"] {
        assert_eq!(parse_lane(text).unwrap().destination_city_id.get(), find_city_id("Pune"), "{text}");
    }
    assert!(parse_lane("Mumbai-").is_err());
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn range_is_ordered_and_needs_three_orgs_a_side(bookings in prop::collection::vec((0..4_u128, 0..4_u128, 1..99_000_i64, 0..180_i64), 0..12)) {
        let count_distinct = |ids: Vec<u128>| std::collections::HashSet::<u128>::from_iter(ids).len();
        let org_count = count_distinct(bookings.iter().map(|booking| booking.0).collect()).min(count_distinct(bookings.iter().map(|booking| booking.1).collect()));
        let range = estimate_from(build_lane("Nhava Sheva", "Pithampur"), bookings.clone());
        prop_assert_eq!(range.is_some(), org_count >= 3 && bookings.len() >= 5);
        prop_assert!(range.is_none_or(|range| range.low <= range.median && range.median <= range.high));
    }
}
