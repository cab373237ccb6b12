use super::ingestion::{lock_container_number, open_shipment};
use super::view::{ShipmentRow, ShipmentSummary, fetch_shipments, look_up};
use crate::domain::carrier::catalogue::CarrierId;
use crate::domain::carrier::reference::TrackingReference;
use crate::domain::value::number_value;
use crate::http::prelude::*;

const MAX_SUBSCRIPTION_COUNT: i64 = 300;

number_value!(
    /// The days, from discharge, for which the line charges nothing: 1 to 90.
    FreeDays(i32),
    1..=90,
    code = "free_days_out_of_range"
);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrackSubscriptionInput {
    /// A container, or a bill of lading for all of its containers.
    container_no: TrackingReference,
    carrier_id: Option<CarrierId>,
    free_days: Option<FreeDays>,
}

/// Subscribes to the container's present shipment, or changes the free days of that subscription.
/// Repeating it changes nothing. For a bill of lading it returns the first container's subscription.
#[utoipa::path(post, path = "/track/subscriptions", request_body = TrackSubscriptionInput, responses((status = CREATED, body = ShipmentSummary)))]
pub async fn create_track_subscription(
    State(state): State<AppState>,
    principal: Principal,
    JsonBody(input): JsonBody<TrackSubscriptionInput>,
) -> ApiResult<Created<ShipmentSummary>> {
    // The carrier is asked first, so that what it already knows is not announced as news.
    let (user_id, reference) = (principal.user_id, &input.container_no);
    let lookup = look_up(&state, user_id, reference, input.carrier_id.as_deref()).await?;
    let container_numbers: Vec<&str> = if reference.is_container() {
        vec![reference]
    } else {
        let open_shipments = lookup.shipments.iter().filter(|shipment| shipment.ended_at.is_none());
        open_shipments.map(|shipment| shipment.container_no.as_str()).collect()
    };

    let mut tx = state.begin().await?;
    let mut shipment_ids = Vec::new();
    for container_no in container_numbers {
        lock_container_number(&mut tx, container_no).await?;
        let shipment_id = open_shipment(&mut tx, container_no).await?.id;
        sqlx::query!(
            "INSERT INTO track_subscriptions (id, user_id, shipment_id, carrier_id, free_days, created_at) VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (user_id, shipment_id) DO UPDATE SET carrier_id = $4, free_days = $5",
            Uuid::now_v7(),
            user_id,
            shipment_id,
            lookup.carrier_id,
            input.free_days.map(FreeDays::get),
            tx.now,
        )
        .execute(&mut *tx)
        .await?;
        shipment_ids.push(shipment_id);
    }
    check_subscription_count(&mut tx, user_id).await?;
    let shipments = fetch_shipments(&mut tx, user_id, &shipment_ids).await?;
    let first = shipments.first().ok_or_else(|| {
        ApiError::conflict(
            "no_containers_known",
            format!("no container is known to be under way on bill of lading {reference}"),
        )
    })?;
    tx.respond_created(first.summarize()).await
}

async fn check_subscription_count(tx: &mut Tx, user_id: Uuid) -> ApiResult<()> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM track_subscriptions JOIN shipments ON shipments.id = shipment_id
           WHERE user_id = $1 AND ended_at IS NULL"#,
        user_id
    )
    .fetch_one(&mut **tx)
    .await?;
    if count > MAX_SUBSCRIPTION_COUNT {
        return Err(ApiError::conflict(
            "watch_list_full",
            format!("a user can watch at most {MAX_SUBSCRIPTION_COUNT} containers"),
        ));
    }
    Ok(())
}

/// The caller's watch list in one page, most urgent first: by the last free day once a container has landed,
/// and by the ETA until then. A returned container stays at the end for a week.
#[utoipa::path(get, path = "/track/subscriptions", responses((status = OK, body = Page<ShipmentSummary>)))]
pub async fn list_track_subscriptions(
    State(state): State<AppState>,
    principal: Principal,
) -> ApiResult<Json<Page<ShipmentSummary>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT shipments.id FROM track_subscriptions JOIN shipments ON shipments.id = shipment_id
         WHERE user_id = $1 AND coalesce(ended_at > $2, true)
         ORDER BY ended_at NULLS FIRST, CASE WHEN landing_date <= $3 THEN landing_date + free_days END, eta, container_no",
        principal.user_id,
        state.now() - TimeDelta::days(7),
        state.today(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let shipments = fetch_shipments(&mut connection, principal.user_id, &ids).await?;
    Ok(Json(Page::from_items(shipments.iter().map(ShipmentRow::summarize).collect())))
}

#[utoipa::path(delete, path = "/track/subscriptions/{id}", responses((status = OK, body = Empty)))]
pub async fn delete_track_subscription(
    principal: Principal,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!(
        "DELETE FROM track_subscriptions WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        principal.user_id
    )
    .fetch_optional(&mut *tx)
    .await?
    .or_not_found("subscription", id)?;
    tx.respond(Empty {}).await
}
