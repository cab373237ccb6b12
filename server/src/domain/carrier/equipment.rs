//! ISO 6346 size-type codes. `45G1` is a 40 ft high cube; the 45 ft is `L5G1`.

use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::container::ContainerType;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Equipment {
    pub container_size: i16,
    pub container_type: ContainerType,
    pub is_high_cube: bool,
}

impl Equipment {
    /// Also reads the all-digit codes of 1984, which some lines still send. `None` for a kind that is not carried.
    pub fn from_size_type(code: &str) -> Option<Self> {
        let [length, height, kind, ..] = *code.as_bytes() else { return None };
        let container_size = match length {
            b'2' => 20,
            b'4' => 40,
            b'L' | b'9' => 45,
            _ => return None,
        };
        let container_type = match kind {
            b'G' | b'V' | b'0' | b'1' => ContainerType::Dry,
            b'R' | b'H' | b'3' | b'4' => ContainerType::Reefer,
            b'U' | b'5' => ContainerType::OpenTop,
            b'P' | b'6' => ContainerType::FlatRack,
            _ => return None,
        };
        Some(Self { container_size, container_type, is_high_cube: matches!(height, b'5' | b'E') })
    }

    pub fn to_size_type(self) -> String {
        let size = match (self.container_size, self.is_high_cube) {
            (20, false) => "22",
            (20, true) => "25",
            (40, false) => "42",
            (40, true) => "45",
            _ => "L5",
        };
        let kind = match self.container_type {
            ContainerType::Dry => "G1",
            ContainerType::Reefer => "R1",
            ContainerType::OpenTop => "U1",
            ContainerType::FlatRack => "P1",
        };
        format!("{size}{kind}")
    }
}
