use std::sync::LazyLock;

use regex::Regex;

use super::text::compact_identifier;
use super::value::{InvalidValue, database_enum, number_value, string_value};

/// Registration prefixes in use, including the superseded ones still on the road.
pub const STATE_CODES: [&str; 40] = [
    "AN", "AP", "AR", "AS", "BR", "CG", "CH", "DD", "DL", "DN", "GA", "GJ", "HP", "HR", "JH", "JK", "KA",
    "KL", "LA", "LD", "MH", "ML", "MN", "MP", "MZ", "NL", "OD", "OR", "PB", "PY", "RJ", "SK", "TG", "TN",
    "TR", "TS", "UA", "UK", "UP", "WB",
];

static STATE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("^([A-Z]{2})([0-9]{1,2})(?:([A-Z]{1,3})([0-9]{1,4})|()([0-9]{4}))$").expect("pattern is valid")
});
static BHARAT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^([0-9]{2})BH([0-9]{1,4})([A-Z]{1,2})$").expect("pattern is valid"));

database_enum!(VehicleKind = "vehicle_kind" {
    #[serde(rename = "trailer_20")]
    #[sqlx(rename = "trailer_20")]
    Trailer20,
    #[serde(rename = "trailer_40")]
    #[sqlx(rename = "trailer_40")]
    Trailer40,
    MultiAxle,
});

impl VehicleKind {
    pub fn get_max_container_size(self) -> i16 {
        match self {
            Self::Trailer20 => 20,
            Self::Trailer40 => 40,
            Self::MultiAxle => 45,
        }
    }

    pub fn can_carry(self, container_size: i16) -> bool {
        container_size <= self.get_max_container_size()
    }
}

number_value!(
    /// A weight in tonnes, from 0.1 to 100.
    Tonnes(f64),
    0.1..=100.0,
    code = "weight_out_of_range"
);

string_value!(
    /// A state, Delhi or BH series plate, stored with district and serial zero-padded: `GJ06Y7317`.
    Plate,
    normalize_plate
);

fn normalize_plate(input: &str) -> Result<String, InvalidValue> {
    let plate = compact_identifier(input);
    if let Some(captures) = STATE_PATTERN.captures(&plate) {
        let (_, [state, district, series, serial]) = captures.extract();
        if STATE_CODES.contains(&state) {
            return Ok(format!("{state}{district:0>2}{series}{serial:0>4}"));
        }
    }
    if let Some(captures) = BHARAT_PATTERN.captures(&plate) {
        let (_, [year, serial, series]) = captures.extract();
        return Ok(format!("{year}BH{serial:0>4}{series}"));
    }
    Err(InvalidValue::new("plate_invalid", format!("{input:?} is not a state or BH series plate")))
}

/// Checks that a vehicle can carry one container of the given size and gross weight.
pub fn check_vehicle_fit(
    kind: VehicleKind,
    capacity_t: f64,
    container_size: i16,
    weight_t: f64,
) -> Result<(), InvalidValue> {
    if !kind.can_carry(container_size) {
        let detail = format!("kind {kind:?} cannot carry containerSize {container_size}");
        return Err(InvalidValue::new("vehicle_too_short", detail));
    }
    if weight_t > capacity_t {
        let detail = format!("weightT {weight_t} exceeds capacityT {capacity_t}");
        return Err(InvalidValue::new("vehicle_over_capacity", detail));
    }
    Ok(())
}
