//! The steps that people take, each through the public API. The seed and the tests are made of these.

mod accounts;
mod carriers;
mod freight;
mod gate;
mod marketplace;
mod money;
mod yard;

use haulyard_server::domain::city::search_cities;

pub use self::accounts::{Account, Truck};
pub use self::carriers::{EdiLine, build_interchange};
pub use self::freight::Deal;
pub use self::marketplace::build_legs;
pub use self::yard::{TestYard, build_block, build_container_details, build_container_number};

pub const fn to_paise(rupees: i64) -> i64 {
    rupees * 100
}

pub fn find_city_id(name: &str) -> i32 {
    search_cities(name, 1).first().unwrap_or_else(|| panic!("no city matches {name:?}")).id
}
