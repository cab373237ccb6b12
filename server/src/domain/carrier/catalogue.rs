//! The lines and NVOCCs in `data/carriers.csv`. Records store its ids, so an id is never removed.

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::text::compact_identifier;
use crate::domain::value::{InvalidValue, string_value};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CarrierKind {
    Line,
    Nvocc,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Carrier {
    /// The carrier's SCAC, such as `MAEU`.
    pub id: String,
    pub name: String,
    pub kind: CarrierKind,
    pub serves_india: bool,
    #[serde(skip_serializing)]
    aliases: String,
    #[serde(skip_serializing)]
    owner_codes: String,
}

/// Those that serve India come first.
pub static CARRIERS: LazyLock<Vec<Carrier>> = LazyLock::new(|| {
    let reader = csv::Reader::from_reader(include_str!("../../../data/carriers.csv").as_bytes());
    reader.into_deserialize().collect::<Result<_, _>>().expect("data/carriers.csv is well formed")
});

string_value!(
    /// The id of a carrier from `GET /carriers`.
    CarrierId,
    |input| match find_carrier(input) {
        Some(carrier) => Ok(carrier.id.clone()),
        None => Err(InvalidValue::new("carrier_unknown", format!("{input:?} is not in the catalogue"))),
    }
);

/// Finds a carrier by its id, its name or an alias, however that is spaced or capitalized.
pub fn find_carrier(name: &str) -> Option<&'static Carrier> {
    let key = compact_identifier(name);
    CARRIERS.iter().find(|carrier| {
        let mut names =
            [carrier.id.as_str(), &carrier.name].into_iter().chain(carrier.aliases.split_terminator('|'));
        names.any(|name| compact_identifier(name) == key)
    })
}

/// The carrier that a container or bill of lading number starts with. Most containers are leased, so it is a guess.
pub fn suggest_carrier(reference: &str) -> Option<&'static Carrier> {
    let prefix = reference.get(..4)?;
    let owner = CARRIERS.iter().find(|carrier| carrier.owner_codes.split('|').any(|code| code == prefix));
    owner.or_else(|| CARRIERS.iter().find(|carrier| carrier.id == prefix))
}
