use super::clients::check_client;
use crate::domain::city::City;
use crate::domain::money::Paise;
use crate::domain::value::number_value;
use crate::http::prelude::*;
use crate::http::roles::Broker;

number_value!(
    /// A percentage of the agreed price, from 0 to 100, kept to two decimals.
    CommissionPercent(f64), 0.0..=100.0, code = "percent_out_of_range"
);

/// The client for whom a broker acts, and the commission per container: flat or a percentage, not both.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Brokerage {
    client_id: Uuid,
    flat_amount: Option<Paise>,
    percent: Option<CommissionPercent>,
}

/// Replaces or clears the org's terms for a load. Bookings already made keep theirs.
pub async fn save_brokerage(
    tx: &mut Tx,
    load_id: Uuid,
    org_id: Uuid,
    brokerage: Option<&Brokerage>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM brokerages WHERE load_id = $1 AND org_id = $2", load_id, org_id)
        .execute(&mut **tx)
        .await?;
    let Some(brokerage) = brokerage else { return Ok(()) };
    if brokerage.flat_amount.is_some() && brokerage.percent.is_some() {
        return Err(ApiError::invalid(
            "invalid_value",
            "brokerage.percent",
            "cannot be given with flatAmount",
        ));
    }
    check_client(tx, org_id, brokerage.client_id, "brokerage.clientId").await?;
    sqlx::query!(
        "INSERT INTO brokerages (load_id, org_id, client_id, flat_amount, basis_points) VALUES ($1, $2, $3, $4, $5)",
        load_id, org_id, brokerage.client_id, brokerage.flat_amount.map(Paise::get),
        brokerage.percent.map(|percent| (percent.get() * 100.0).round() as i32),
    )
    .execute(&mut **tx).await?;
    Ok(())
}

pub async fn fetch_brokerage(
    connection: &mut PgConnection,
    load_id: Uuid,
    org_id: Uuid,
) -> sqlx::Result<Option<Brokerage>> {
    let row = sqlx::query!(
        "SELECT client_id, flat_amount, basis_points FROM brokerages WHERE load_id = $1 AND org_id = $2",
        load_id,
        org_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.map(|row| Brokerage {
        client_id: row.client_id,
        flat_amount: row.flat_amount.and_then(|amount| amount.try_into().ok()),
        percent: row.basis_points.map(|points| CommissionPercent(f64::from(points) / 100.0)),
    }))
}

/// Fixes the commission on each trip of a booking, for each party that is a broker with a client. Rounds half up.
pub async fn fix_commissions(tx: &mut Tx, booking_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO trip_commissions (trip_id, org_id, client_id, amount)
         SELECT trips.id, org_id, client_id, coalesce(flat_amount, (agreed_price * basis_points + 5000) / 10000, 0)
         FROM trips JOIN brokerages USING (load_id)
         WHERE booking_id = $1 AND org_id IN (shipper_org_id, provider_org_id)",
        booking_id,
    )
    .execute(&mut **tx).await?;
    Ok(())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Commission {
    trip_id: Uuid,
    trip_reference: String,
    origin: City,
    destination: City,
    client_id: Uuid,
    client_name: String,
    amount: i64,
    /// `booked` until the trip closes, then `due`, then `received`.
    status: String,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CommissionFilter {
    client_id: Option<Uuid>,
    trip_id: Option<Uuid>,
}

/// The broker's commissions on trips that are not cancelled, newest first.
#[utoipa::path(get, path = "/commissions", params(CommissionFilter, PageQuery), responses((status = OK, body = Page<Commission>)))]
pub async fn list_commissions(
    State(state): State<AppState>,
    broker: Broker,
    Query(filter): Query<CommissionFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Commission>>> {
    let rows = sqlx::query_as!(
        Commission,
        r#"SELECT trip_id, reference AS trip_reference, origin_city_id AS origin, destination_city_id AS destination,
               client_id, name AS client_name, amount,
               CASE WHEN received_at IS NOT NULL THEN 'received' WHEN status = 'closed' THEN 'due' ELSE 'booked' END AS "status!"
           FROM trip_commissions JOIN trips ON trips.id = trip_id JOIN broker_clients ON broker_clients.id = client_id
           WHERE trip_commissions.org_id = $1 AND status <> 'cancelled' AND amount > 0 AND trip_id < $2
               AND coalesce(client_id = $3, true) AND coalesce(trip_id = $4, true)
           ORDER BY trip_id DESC LIMIT $5"#,
        broker.org_id, page.get_upper_bound(), filter.client_id, filter.trip_id, page.get_fetch_count(),
    )
    .fetch_all(&state.pool).await?;
    Ok(Json(page.build_page(rows, |commission| commission.trip_id)))
}

/// Records that the client has paid the commission on a closed trip.
#[utoipa::path(post, path = "/trips/{id}/commission-receipt", responses((status = OK, body = Empty)))]
pub async fn mark_commission_received(
    broker: Broker,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    let is_earned = sqlx::query_scalar!(
        r#"UPDATE trip_commissions SET received_at = coalesce(received_at, $3) FROM trips
           WHERE trips.id = trip_id AND trip_id = $1 AND org_id = $2 RETURNING status = 'closed' AS "is_earned!""#,
        id, broker.org_id, tx.now,
    )
    .fetch_optional(&mut *tx).await?.or_not_found("commission of trip", id)?;
    if !is_earned {
        return Err(ApiError::conflict("commission_not_earned", format!("trip {id} is not closed")));
    }
    tx.respond(Empty {}).await
}
