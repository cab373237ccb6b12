//! Tells a truck's real positions from a GPS's errors.

use std::ops::RangeInclusive;

use chrono::{DateTime, TimeDelta, Utc};

use super::geo::compute_great_circle_km;
use super::position::Position;

const MAX_CLOCK_LEAD: TimeDelta = TimeDelta::minutes(5);
const MAX_SPEED_KMH: f64 = 150.0;
/// Two fixes a moment apart can differ by this much without the truck moving.
const FIX_ERROR_KM: f64 = 0.2;
/// How far from its city's coordinates a pickup may be.
const PICKUP_RADIUS_KM: f64 = 50.0;
/// This many points that agree with each other are believed, whatever came before them.
const CONVINCING_CHAIN_LENGTH: usize = 3;

#[derive(Debug, PartialEq)]
pub enum DiscardReason {
    /// (0, 0), which receivers report when they have no fix, or coordinates off the globe.
    InvalidCoordinates,
    InFuture,
    /// Before the trip's start, after its delivery, or after the driver was replaced.
    OutsideTrip,
}

/// The checks that need no other point.
pub fn find_discard_reason(
    position: Position,
    period: &RangeInclusive<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Option<DiscardReason> {
    if (position.lat, position.lng) == (0.0, 0.0) || position.lat.abs() > 90.0 || position.lng.abs() > 180.0 {
        Some(DiscardReason::InvalidCoordinates)
    } else if position.at > now + MAX_CLOCK_LEAD {
        Some(DiscardReason::InFuture)
    } else if !period.contains(&position.at) {
        Some(DiscardReason::OutsideTrip)
    } else {
        None
    }
}

fn is_reachable(from: Position, to: Position, tolerance_km: f64) -> bool {
    let hours = (to.at - from.at).abs().as_seconds_f64() / 3600.0;
    compute_great_circle_km(from.to_point(), to.to_point()) <= MAX_SPEED_KMH * hours + tolerance_km
}

/// `positions` in time order, without those that imply a jump faster than a truck.
///
/// The points are linked into chains that a truck could have driven, and the longest chain is believed.
/// Comparing each point only with the last accepted one would let one bad point reject all that follow.
/// `departure`, the origin at the trip's start, decides between chains of equal length.
pub fn remove_outliers(mut positions: Vec<Position>, departure: Position) -> Vec<Position> {
    positions.sort_by_key(|position| position.at);
    positions.dedup_by_key(|position| position.at);

    let mut chains: Vec<Vec<Position>> = Vec::new();
    for position in positions {
        let reachable =
            chains.iter_mut().filter(|chain| is_reachable(chain[chain.len() - 1], position, FIX_ERROR_KM));
        match reachable.max_by_key(|chain| chain.len()) {
            Some(chain) => chain.push(position),
            None => chains.push(vec![position]),
        }
    }
    // The sort is stable, so of two equal chains the earlier one wins.
    chains.sort_by_key(|chain| {
        (std::cmp::Reverse(chain.len()), !is_reachable(departure, chain[0], PICKUP_RADIUS_KM))
    });
    let believed = chains
        .into_iter()
        .enumerate()
        .filter(|(rank, chain)| *rank == 0 || chain.len() >= CONVINCING_CHAIN_LENGTH);
    let mut track: Vec<Position> = believed.flat_map(|(_, chain)| chain).collect();
    track.sort_by_key(|position| position.at);
    track
}
