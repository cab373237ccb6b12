//! Keyset pagination. Ids are UUIDv7, so ordering by id is ordering by creation, and a cursor is an id.

use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::value::number_value;

const DEFAULT_LIMIT: i64 = 20;

number_value!(PageLimit(i64), 1..=100, code = "invalid_value");

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// Items per page: 1 to 100, 20 by default.
    #[param(value_type = Option<i64>)]
    pub limit: Option<PageLimit>,
    /// The previous page's `nextCursor`.
    pub cursor: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<Uuid>,
}

impl PageQuery {
    pub fn get_limit(&self) -> usize {
        self.limit.map_or(DEFAULT_LIMIT, PageLimit::get) as usize
    }

    /// The SQL `LIMIT`: one extra row shows whether another page follows.
    pub fn get_fetch_count(&self) -> i64 {
        self.get_limit() as i64 + 1
    }

    /// The value for `WHERE id < $1 ORDER BY id DESC`.
    pub fn get_upper_bound(&self) -> Uuid {
        self.cursor.unwrap_or(Uuid::max())
    }

    /// The ids that the page may hold, for a query that also fetches one record as `id..=id`.
    pub fn get_id_range(&self) -> RangeInclusive<Uuid> {
        Uuid::nil()..=Uuid::from_u128(self.get_upper_bound().as_u128().saturating_sub(1))
    }

    pub fn build_page<T>(&self, rows: impl IntoIterator<Item = T>, get_id: impl Fn(&T) -> Uuid) -> Page<T> {
        let mut items: Vec<T> = rows.into_iter().collect();
        let has_more = items.len() > self.get_limit();
        items.truncate(self.get_limit());
        Page { next_cursor: items.last().filter(|_| has_more).map(get_id), items }
    }
}

impl<T> Page<T> {
    /// A list that is complete in one page.
    pub fn from_items(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }
}
