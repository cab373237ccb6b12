//! The lines' release and acceptance orders, as their yards see them.

use std::collections::BTreeMap;

use crate::domain::carrier::catalogue::{Carrier, find_carrier};
use crate::domain::carrier::coparn::{Order, OrderAction, OrderFunction, OrderLine};
use crate::domain::carrier::equipment::Equipment;
use crate::domain::carrier::segment::MessageProblem;
use crate::domain::text::compact_identifier;
use crate::features::carrier_links::Link;
use crate::features::yards::check_own_yard;
use crate::http::prelude::*;
use crate::http::roles::YardStaff;

/// Stores an order for the yard that it names. The newest message about an order wins, in whatever order they arrive.
pub async fn store_order(
    state: &AppState,
    link: &Link,
    message_id: Uuid,
    order: &Order,
) -> ApiResult<Result<(), MessageProblem>> {
    let find_yard =
        |code: &String| link.settings.yards.iter().find(|yard| compact_identifier(&yard.code) == *code);
    let Some(yard_id) = order.yard_codes.iter().find_map(find_yard).map(|yard| yard.yard_id) else {
        let cause = format!("the link has no yard with any of the codes {:?}", order.yard_codes);
        return Ok(Err(MessageProblem {
            segment_number: order.segment_number,
            tag: "BGM".to_owned(),
            cause,
        }));
    };
    let is_cancellation = order.function == OrderFunction::Cancellation;
    let names_containers = order.lines.iter().any(|line| line.container_no.is_some());
    let is_superseding =
        order.function == OrderFunction::Replacement || (is_cancellation && !names_containers);

    let mut tx = state.begin().await?;
    sqlx::query!("SELECT id FROM carrier_links WHERE id = $1 FOR NO KEY UPDATE", link.id)
        .fetch_one(&mut *tx)
        .await?;
    for (line_key, (line, quantity)) in group_lines(order) {
        sqlx::query!(
            "INSERT INTO line_orders AS stored (
                 id, link_id, yard_id, action, reference, line_key, container_no, size_type, quantity, is_full, due_date,
                 is_cancelled, is_superseding, reported_at, message_id, created_at
             ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
             ON CONFLICT (link_id, yard_id, action, reference, line_key) DO UPDATE SET
                 size_type = $8, quantity = $9, is_full = $10, due_date = $11, is_cancelled = $12, is_superseding = $13,
                 reported_at = $14, message_id = $15
             WHERE (stored.reported_at, stored.message_id) <= ($14, $15)",
            Uuid::now_v7(),
            link.id,
            yard_id,
            order.action as _,
            order.reference,
            line_key,
            line.and_then(|line| line.container_no.as_deref()),
            line.and_then(|line| line.size_type.as_deref()),
            quantity,
            line.and_then(|line| line.is_full),
            line.and_then(|line| line.local_time).map(|time| time.date()),
            is_cancellation || line.is_none(),
            is_superseding,
            order.reported_at,
            message_id,
            tx.now,
        )
        .execute(&mut *tx)
        .await?;
    }
    sqlx::query!(
        "UPDATE line_orders old SET is_cancelled = true
         FROM line_orders new
         WHERE (new.link_id, new.yard_id, new.action, new.reference) = ($1, $2, $3, $4) AND new.is_superseding
           AND (old.link_id, old.yard_id, old.action, old.reference) = ($1, $2, $3, $4)
           AND (old.reported_at, old.message_id) < (new.reported_at, new.message_id)",
        link.id,
        yard_id,
        order.action as _,
        order.reference,
    )
    .execute(&mut *tx)
    .await?;
    let org_id =
        sqlx::query_scalar!("SELECT org_id FROM yards WHERE id = $1", yard_id).fetch_one(&mut *tx).await?;
    tx.publish(&[org_id], "yard.orders", serde_json::json!({ "yardId": yard_id }));
    tx.commit().await?;
    Ok(Ok(()))
}

/// One entry for each named container, and one for each size-type of the rest with their quantities added.
fn group_lines(order: &Order) -> BTreeMap<&str, (Option<&OrderLine>, i32)> {
    let mut groups = BTreeMap::new();
    for line in &order.lines {
        let key = line.container_no.as_deref().or(line.size_type.as_deref()).unwrap_or_default();
        let (_, quantity) = groups.entry(key).or_insert((Some(line), 0));
        *quantity = if line.container_no.is_some() { 1 } else { line.quantity.saturating_add(*quantity) };
    }
    if groups.is_empty() {
        groups.insert("", (None, 0));
    }
    groups
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineOrder {
    id: Uuid,
    carrier: Option<Carrier>,
    action: OrderAction,
    /// Usually the booking.
    reference: String,
    container_no: Option<String>,
    size_type: Option<String>,
    equipment: Option<Equipment>,
    quantity: i32,
    /// The gate moves since the order arrived that name its container or its reference.
    done_count: i64,
    is_full: Option<bool>,
    due_date: Option<NaiveDate>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LineOrderFilter {
    /// Only the orders for this container or this booking.
    search: Option<String>,
}

/// The yard's orders that are not cancelled, newest first.
#[utoipa::path(get, path = "/yards/{id}/line-orders", params(LineOrderFilter, PageQuery), responses((status = OK, body = Page<LineOrder>)))]
pub async fn list_line_orders(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
    Query(filter): Query<LineOrderFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<LineOrder>>> {
    let mut connection = state.pool.acquire().await?;
    check_own_yard(&mut connection, staff.org_id, id).await?;
    let rows = sqlx::query!(
        r#"SELECT orders.id, carrier_id, action, reference, container_no, size_type, quantity, is_full, due_date, (
                      SELECT count(*) FROM (
                       SELECT gate_in_at, gate_out_at FROM containers WHERE yard_id = $1 AND number = container_no
                       UNION ALL
                       SELECT gate_in_at, gate_out_at FROM containers
                       WHERE yard_id = $1 AND container_no IS NULL AND compact_reference(bill_of_lading) = reference
                   ) visits
                   WHERE CASE action WHEN 'release' THEN gate_out_at ELSE gate_in_at END >= orders.created_at
               ) AS "done_count!"
           FROM line_orders orders JOIN carrier_links ON carrier_links.id = link_id
           WHERE yard_id = $1 AND NOT is_cancelled AND orders.id < $2 AND ($3::text IS NULL OR $3 IN (container_no, reference))
           ORDER BY orders.id DESC LIMIT $4"#,
        id,
        page.get_upper_bound(),
        filter.search.as_deref().map(compact_identifier),
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let orders = rows.into_iter().map(|row| LineOrder {
        id: row.id,
        carrier: find_carrier(&row.carrier_id).cloned(),
        action: row.action,
        reference: row.reference,
        container_no: row.container_no,
        equipment: row.size_type.as_deref().and_then(Equipment::from_size_type),
        size_type: row.size_type,
        quantity: row.quantity,
        done_count: row.done_count,
        is_full: row.is_full,
        due_date: row.due_date,
    });
    Ok(Json(page.build_page(orders, |order| order.id)))
}
