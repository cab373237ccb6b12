//! Stacking rules, departure forecasts and slot planning.

pub mod dwell;
pub mod layout;
pub mod planner;
pub mod replay;
pub mod shortlist;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::container::ContainerType;
use super::value::{database_enum, number_value};

const SECONDS_PER_DAY: f64 = 86_400.0;

database_enum!(#[derive(Default)] Examination = "examination" { #[default] None, Pending, Done });
database_enum!(ContainerEventKind = "container_event_kind" {
    GateIn, Placed, Moved, HoldSet, HoldReleased, ExaminationChanged, GateOut
});

number_value!(
    /// A row or a bay, or a count of them: 1 to 100.
    GridIndex(i16),
    1..=100,
    code = "grid_index_out_of_range"
);
number_value!(
    /// 1 is the ground and 5 the highest.
    Tier(i16),
    1..=5,
    code = "tier_out_of_range"
);

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    pub id: Uuid,
    pub name: String,
    pub row_count: i16,
    pub bay_count: i16,
    pub max_tier: i16,
    pub container_size: i16,
    pub shipping_line: Option<String>,
    pub has_reefer_plugs: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[schema(as = YardSlot)]
pub struct Slot {
    /// The block's name.
    pub block: String,
    pub row: i16,
    pub bay: i16,
    pub tier: i16,
}

/// A container's visit, as the planner sees it. Times are days since the Unix epoch.
#[derive(Clone, Debug)]
pub struct Visit {
    pub id: Uuid,
    pub size: i16,
    pub container_type: ContainerType,
    pub is_laden: bool,
    pub shipping_line: String,
    /// In lower case.
    pub customer: String,
    pub is_examined: bool,
    /// Containers on one bill of lading leave together.
    pub bill_of_lading: Option<String>,
    pub arrived_at: f64,
    pub departed_at: Option<f64>,
    pub pickup: Option<Pickup>,
}

#[derive(Clone, Copy, Debug)]
pub struct Pickup {
    pub booked_at: f64,
    pub due_at: f64,
}

impl Visit {
    /// A laden container about which only what the stacking rules read is known.
    pub fn new(id: Uuid, size: i16, container_type: ContainerType) -> Self {
        Self {
            id,
            size,
            container_type,
            is_laden: true,
            shipping_line: String::new(),
            customer: String::new(),
            is_examined: false,
            bill_of_lading: None,
            arrived_at: 0.0,
            departed_at: None,
            pickup: None,
        }
    }

    pub fn shares_bill_with(&self, other: &Visit) -> bool {
        self.bill_of_lading.is_some() && self.bill_of_lading == other.bill_of_lading
    }
}

pub fn to_epoch_days(instant: DateTime<Utc>) -> f64 {
    instant.timestamp() as f64 / SECONDS_PER_DAY
}
