use chrono::{Days, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::city::{CityId, CityKind};
use super::geo::{Point, build_road_route, compute_great_circle_km, compute_road_km};
use super::phone::PhoneNumber;
use super::text::{LongText, ShortText};
use super::value::{InvalidValue, database_enum, number_value};

pub const DEFAULT_ADVANCE_PERCENT: i32 = 70;
const MAX_LEG_COUNT: usize = 6;
const MAX_ADVANCE_POSTING: Days = Days::new(366);

database_enum!(LoadStatus = "load_status" { Open, Matched, Booked, Cancelled, Expired });
database_enum!(BidStatus = "bid_status" { Active, Withdrawn, Accepted, Rejected, Expired });
database_enum!(TransportMode = "transport_mode" { Road, Rail, Sea, Multimodal });
database_enum!(Movement = "movement" { Import, Export, Domestic });

number_value!(
    /// A number of containers, from 1 to 100.
    ContainerCount(i32),
    1..=100,
    code = "container_count_out_of_range"
);

/// The street address and contact at one end of a load. Only the parties of a booking see it.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Stop {
    pub address: Option<LongText>,
    pub contact_name: Option<ShortText>,
    pub contact_phone: Option<PhoneNumber>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LegPlan {
    pub mode: TransportMode,
    pub from_city_id: CityId,
    pub to_city_id: CityId,
}

impl LoadStatus {
    /// Whether a load is on offer. The date counts too, because the expiry sweep runs up to a minute late.
    pub fn is_listed(self, pickup_date: NaiveDate, today: NaiveDate) -> bool {
        matches!(self, Self::Open | Self::Matched) && pickup_date >= today
    }
}

/// The status of a load that was not cancelled.
pub fn derive_load_status(container_count: i32, booked_count: i32, has_pickup_passed: bool) -> LoadStatus {
    match (booked_count, has_pickup_passed) {
        (0, false) => LoadStatus::Open,
        (0, true) => LoadStatus::Expired,
        (_, false) if booked_count < container_count => LoadStatus::Matched,
        _ => LoadStatus::Booked,
    }
}

pub fn check_pickup_date(pickup_date: NaiveDate, today: NaiveDate) -> Result<(), InvalidValue> {
    if pickup_date < today {
        return Err(InvalidValue::new("date_in_past", format!("{pickup_date} is before today, {today}")));
    }
    if pickup_date > today + MAX_ADVANCE_POSTING {
        return Err(InvalidValue::new("date_too_far", format!("{pickup_date} is over a year after {today}")));
    }
    Ok(())
}

/// Checks that `legs` lead from the start of `lane` to its end without a gap, in the lane's mode.
pub fn check_legs(lane: LegPlan, legs: &[LegPlan]) -> Result<(), InvalidValue> {
    let expected_count =
        if lane.mode == TransportMode::Multimodal { 2..=MAX_LEG_COUNT } else { 1..=MAX_LEG_COUNT };
    if !expected_count.contains(&legs.len()) {
        let detail = format!("leg count {} is not in {expected_count:?}", legs.len());
        return Err(InvalidValue::new("leg_count_invalid", detail));
    }
    let mut previous_end = lane.from_city_id;
    for (index, leg) in legs.iter().enumerate() {
        if leg.from_city_id != previous_end {
            let detail = format!("legs[{index}].fromCityId must be {}", previous_end.get());
            return Err(InvalidValue::new("legs_disconnected", detail));
        }
        check_leg(lane.mode, leg)?;
        previous_end = leg.to_city_id;
    }
    if previous_end != lane.to_city_id {
        let detail = format!("the last leg's toCityId must be {}", lane.to_city_id.get());
        return Err(InvalidValue::new("legs_disconnected", detail));
    }
    Ok(())
}

fn check_leg(load_mode: TransportMode, leg: &LegPlan) -> Result<(), InvalidValue> {
    if leg.from_city_id == leg.to_city_id {
        let detail = format!("a leg starts and ends at city {}", leg.to_city_id.get());
        return Err(InvalidValue::new("same_origin_and_destination", detail));
    }
    if leg.mode == TransportMode::Multimodal || ![leg.mode, TransportMode::Multimodal].contains(&load_mode) {
        let detail = format!("leg mode {:?} does not fit load mode {load_mode:?}", leg.mode);
        return Err(InvalidValue::new("leg_mode_invalid", detail));
    }
    let is_foreign =
        [leg.from_city_id, leg.to_city_id].iter().any(|id| id.to_city().kind == CityKind::ForeignPort);
    if is_foreign && leg.mode != TransportMode::Sea {
        let detail = format!("leg mode {:?} cannot reach a foreign port", leg.mode);
        return Err(InvalidValue::new("foreign_port_needs_sea", detail));
    }
    Ok(())
}

impl LegPlan {
    /// The distance from `start` to the end of the leg.
    pub fn compute_km_from(&self, start: Point) -> f64 {
        let end = self.to_city_id.to_city().to_point();
        match self.mode {
            TransportMode::Sea => compute_great_circle_km(start, end),
            _ => compute_road_km(start, end),
        }
    }

    /// The route from `start` to the end of the leg.
    pub fn build_route_from(&self, start: Point) -> Vec<Point> {
        let end = self.to_city_id.to_city().to_point();
        match self.mode {
            TransportMode::Sea => vec![start, end],
            _ => build_road_route(start, end),
        }
    }

    pub fn get_start(&self) -> Point {
        self.from_city_id.to_city().to_point()
    }
}

pub fn compute_distance_km(legs: &[LegPlan]) -> i32 {
    legs.iter().map(|leg| leg.compute_km_from(leg.get_start())).sum::<f64>().round() as i32
}

pub fn build_route(legs: &[LegPlan]) -> Vec<Point> {
    let mut route: Vec<_> = legs.iter().flat_map(|leg| leg.build_route_from(leg.get_start())).collect();
    route.dedup();
    route
}
