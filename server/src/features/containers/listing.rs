//! Finding containers, and exporting them.

use axum::response::Response;
use chrono_tz::Asia::Kolkata;
use sqlx::{Postgres, QueryBuilder};

use super::record::{Container, fetch_containers};
use crate::domain::text::compact_identifier;
use crate::domain::value::number_value;
use crate::domain::yard::Examination;
use crate::features::yards::check_own_yard;
use crate::http::csv::{Cell, respond_with_csv};
use crate::http::prelude::*;
use crate::http::roles::{YardOperator, YardStaff};

const MAX_EXPORT_COUNT: i64 = 100_000;
const EXPORT_HEADER: [&str; 17] = [
    "Container",
    "Size",
    "Type",
    "Shipping line",
    "Customer",
    "Cargo",
    "Laden",
    "Bill of lading",
    "Examination",
    "Hold",
    "Gate in",
    "Gate out",
    "Dwell days",
    "Block",
    "Row",
    "Bay",
    "Tier",
];

number_value!(DwellDays(i64), 0..=3650, code = "invalid_value");

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ContainerFilter {
    /// Any part of the number, such as its last digits.
    search: Option<String>,
    /// Also lists the containers that left within this many days.
    #[param(value_type = Option<i64>)]
    left_within_days: Option<DwellDays>,
    block_id: Option<Uuid>,
    is_placed: Option<bool>,
    is_held: Option<bool>,
    customer: Option<String>,
    shipping_line: Option<String>,
    cargo_type: Option<String>,
    #[param(inline)]
    examination: Option<Examination>,
    /// In the yard for at least this many days.
    #[param(value_type = Option<i64>)]
    min_days: Option<DwellDays>,
    /// In the yard for less than this many days.
    #[param(value_type = Option<i64>)]
    max_days: Option<DwellDays>,
}

impl ContainerFilter {
    /// The matching containers of one of the org's yards, newest first.
    async fn fetch_matches(
        self,
        state: &AppState,
        org_id: Uuid,
        yard_id: Uuid,
        upper_bound: Uuid,
        count: i64,
    ) -> ApiResult<Vec<Container>> {
        let mut connection = state.pool.acquire().await?;
        check_own_yard(&mut connection, org_id, yard_id).await?;
        let subtract_days = |days: DwellDays| state.now() - TimeDelta::days(days.get());
        let mut query = QueryBuilder::<Postgres>::new("SELECT id FROM containers WHERE yard_id = ");
        query.push_bind(yard_id).push(" AND id < ").push_bind(upper_bound).push(" AND (gate_out_at IS NULL");
        if let Some(days) = self.left_within_days {
            query.push(" OR gate_out_at > ").push_bind(subtract_days(days));
        }
        query.push(")");
        if let Some(search) = self.search {
            query
                .push(" AND number LIKE build_contains_pattern(")
                .push_bind(compact_identifier(&search))
                .push(")");
        }
        if let Some(block_id) = self.block_id {
            query.push(" AND block_id = ").push_bind(block_id);
        }
        for (column, is_set) in [("block_id", self.is_placed), ("hold_reason", self.is_held)] {
            if let Some(is_set) = is_set {
                query.push(format_args!(" AND {column} IS {}", if is_set { "NOT NULL" } else { "NULL" }));
            }
        }
        for (column, text) in [
            ("customer", self.customer),
            ("shipping_line", self.shipping_line),
            ("cargo_type", self.cargo_type),
        ] {
            if let Some(text) = text {
                query.push(format_args!(" AND lower({column}) = lower(")).push_bind(text).push(")");
            }
        }
        if let Some(examination) = self.examination {
            query.push(" AND examination = ").push_bind(examination);
        }
        for (operator, days) in [("<=", self.min_days), (">", self.max_days)] {
            if let Some(days) = days {
                query.push(format_args!(" AND gate_in_at {operator} ")).push_bind(subtract_days(days));
            }
        }
        query.push(" ORDER BY id DESC LIMIT ").push_bind(count);
        // The best index depends on the filter's values, so each request is planned.
        let ids: Vec<Uuid> = query.build_query_scalar().persistent(false).fetch_all(&mut *connection).await?;
        Ok(fetch_containers(&mut connection, &ids).await?)
    }
}

/// The containers in a yard, newest first.
#[utoipa::path(get, path = "/yards/{id}/containers", params(ContainerFilter, PageQuery), responses((status = OK, body = Page<Container>)))]
pub async fn list_containers(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(yard_id): Path<Uuid>,
    Query(filter): Query<ContainerFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Container>>> {
    let containers = filter
        .fetch_matches(&state, staff.org_id, yard_id, page.get_upper_bound(), page.get_fetch_count())
        .await?;
    Ok(Json(page.build_page(containers, |container| container.id)))
}

fn build_export_row(container: Container, now: DateTime<Utc>) -> [String; EXPORT_HEADER.len()] {
    let format_time =
        |instant: DateTime<Utc>| instant.with_timezone(&Kolkata).format("%Y-%m-%d %H:%M:%S").to_string();
    let dwell = container.gate_out_at.unwrap_or(now) - container.gate_in_at;
    let [block, row, bay, tier] = container.slot.map_or_else(Default::default, |slot| {
        [slot.block.clone(), slot.row.to_string(), slot.bay.to_string(), slot.tier.to_string()]
    });
    [
        container.number,
        container.size.to_string(),
        format!("{:?}", container.container_type),
        container.shipping_line,
        container.customer,
        container.cargo_type,
        (if container.is_laden { "Laden" } else { "Empty" }).to_owned(),
        container.bill_of_lading.unwrap_or_default(),
        format!("{:?}", container.examination),
        container.hold_reason.unwrap_or_default(),
        format_time(container.gate_in_at),
        container.gate_out_at.map(format_time).unwrap_or_default(),
        format!("{:.1}", dwell.num_minutes() as f64 / (24.0 * 60.0)),
        block,
        row,
        bay,
        tier,
    ]
}

/// The same list as CSV, in the columns that the stock import reads. Times are India's.
#[utoipa::path(get, path = "/yards/{id}/container-export", params(ContainerFilter), responses((status = OK, content_type = "text/csv", body = String)))]
pub async fn export_containers(
    State(state): State<AppState>,
    operator: YardOperator,
    Path(yard_id): Path<Uuid>,
    Query(filter): Query<ContainerFilter>,
) -> ApiResult<Response> {
    let containers =
        filter.fetch_matches(&state, operator.org_id, yard_id, Uuid::max(), MAX_EXPORT_COUNT + 1).await?;
    if containers.len() as i64 > MAX_EXPORT_COUNT {
        return Err(ApiError::conflict(
            "export_too_large",
            format!("more than {MAX_EXPORT_COUNT} containers match"),
        ));
    }
    let rows =
        containers.into_iter().map(|container| build_export_row(container, state.now()).map(Cell::from_text));
    Ok(respond_with_csv("containers.csv", EXPORT_HEADER, rows)?)
}
