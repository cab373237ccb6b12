use crate::domain::text::{ShortText, compact_identifier};
use crate::features::payments::{Payment, fetch_payments};
use crate::features::trips::{TripSummary, fetch_trip_summaries};
use crate::http::prelude::*;
use crate::http::roles::Admin;

const SEARCH_RESULT_COUNT: i64 = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueCounts {
    verification_count: i64,
    abuse_report_count: i64,
    dispute_count: i64,
    payment_count: i64,
    unread_conversation_count: i64,
    failed_job_count: i64,
}

#[utoipa::path(get, path = "/admin/queues", responses((status = OK, body = QueueCounts)))]
pub async fn get_queue_counts(State(state): State<AppState>, _: Admin) -> ApiResult<Json<QueueCounts>> {
    let counts = sqlx::query_as!(
        QueueCounts,
        r#"SELECT
               (SELECT count(*) FROM orgs WHERE verify_status = 'pending' AND NOT is_hidden) AS "verification_count!",
               (SELECT count(*) FROM abuse_reports WHERE resolved_at IS NULL) AS "abuse_report_count!",
               (SELECT count(*) FROM invoices WHERE status = 'disputed') AS "dispute_count!",
               (SELECT count(*) FROM payments WHERE status = 'created' AND bank_reference IS NOT NULL AND id = transfer_id) AS "payment_count!",
               (SELECT count(DISTINCT user_id) FROM support_messages WHERE NOT is_from_support AND read_at IS NULL) AS "unread_conversation_count!",
               (SELECT count(*) FROM jobs WHERE failed_at IS NOT NULL) AS "failed_job_count!""#,
    )
    .fetch_one(&state.pool).await?;
    Ok(Json(counts))
}

/// The transfers that a payer has reported and the payee has not confirmed, each by its first payment; oldest first.
#[utoipa::path(get, path = "/admin/reported-payments", params(PageQuery), responses((status = OK, body = Page<Payment>)))]
pub async fn list_reported_payments(
    State(state): State<AppState>,
    _: Admin,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Payment>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE status = 'created' AND bank_reference IS NOT NULL AND id = transfer_id AND id > $1 ORDER BY id LIMIT $2",
        page.cursor.unwrap_or_default(), page.get_fetch_count(),
    )
    .fetch_all(&mut *connection).await?;
    let payments = fetch_payments(&mut connection, &ids, None).await?.into_iter().rev();
    Ok(Json(page.build_page(payments, |payment| payment.id)))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TripSearch {
    /// A trip's reference, with or without `T-`, or a container number.
    search: ShortText,
}

#[utoipa::path(get, path = "/admin/trip-search", params(TripSearch), responses((status = OK, body = Page<TripSummary>)))]
pub async fn search_trips(
    State(state): State<AppState>,
    admin: Admin,
    Query(query): Query<TripSearch>,
) -> ApiResult<Json<Page<TripSummary>>> {
    let search = compact_identifier(&query.search);
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM trips WHERE reference = $1 OR container_no = $2 ORDER BY id DESC LIMIT $3",
        format!("T-{}", search.trim_start_matches('T')),
        search,
        SEARCH_RESULT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(Page::from_items(
        fetch_trip_summaries(&mut connection, &admin.principal, &ids, state.now()).await?,
    )))
}
