//! Reviews and recommendations. Both need a delivered trip between the two orgs.

use serde_json::json;
use sqlx::types::Json as SqlJson;

use super::profiles::require_visible_org;
use crate::domain::account::TRADER_ROLES;
use crate::domain::text::LongText;
use crate::domain::trip::TripStatus;
use crate::domain::value::number_value;
use crate::features::notifications::Alert;
use crate::features::orgs::{OrgSummary, fetch_org};
use crate::http::prelude::*;
use crate::http::roles::Trader;

number_value!(
    /// From 1 to 5.
    Stars(i16), 1..=5, code = "stars_out_of_range"
);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    id: Uuid,
    /// Null once the author's profile is hidden.
    #[schema(value_type = Option<OrgSummary>)]
    author: Option<SqlJson<OrgSummary>>,
    to_org_id: Uuid,
    stars: i16,
    text: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewInput {
    trip_id: Uuid,
    stars: Stars,
    text: Option<LongText>,
}

/// The reviews in `ids`, newest first.
async fn fetch_reviews(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Review>> {
    sqlx::query_as!(
        Review,
        r#"SELECT id, to_org_id, stars, text, created_at,
               (SELECT summarize_org(orgs) FROM orgs WHERE id = from_org_id AND NOT is_hidden) AS "author: SqlJson<OrgSummary>"
           FROM reviews WHERE id = ANY($1) ORDER BY id DESC"#,
        ids,
    )
    .fetch_all(connection).await
}

#[utoipa::path(get, path = "/profiles/{id}/reviews", params(PageQuery), responses((status = OK, body = Page<Review>)))]
pub async fn list_profile_reviews(
    State(state): State<AppState>,
    _: Principal,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Review>>> {
    let mut connection = state.pool.acquire().await?;
    require_visible_org(&mut connection, id).await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM reviews WHERE to_org_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
        id,
        page.get_upper_bound(),
        page.get_fetch_count()
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_reviews(&mut connection, &ids).await?, |review| review.id)))
}

/// The reviews that the two parties of a trip have written.
#[utoipa::path(get, path = "/trips/{id}/reviews", responses((status = OK, body = Page<Review>)))]
pub async fn list_trip_reviews(
    State(state): State<AppState>,
    trader: Trader,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<Review>>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        r#"SELECT ARRAY(SELECT id FROM reviews WHERE trip_id = $1) AS "ids!"
           FROM trips WHERE id = $1 AND $2 IN (shipper_org_id, provider_org_id)"#,
        id,
        trader.org_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("trip", id)?;
    Ok(Json(Page::from_items(fetch_reviews(&mut connection, &ids).await?)))
}

/// Reviews the other party of a delivered trip, once.
#[utoipa::path(post, path = "/reviews", request_body = ReviewInput, responses((status = CREATED, body = Review)))]
pub async fn create_review(
    trader: Trader,
    Mutation(mut tx, input): Mutation<ReviewInput>,
) -> ApiResult<Created<Review>> {
    // Locks the reviewed org, so that concurrent reviews each count the others.
    let trip = sqlx::query!(
        "SELECT status, orgs.id AS other_org_id FROM trips JOIN orgs ON orgs.id IN (shipper_org_id, provider_org_id) AND orgs.id <> $2
         WHERE trips.id = $1 AND $2 IN (shipper_org_id, provider_org_id) FOR NO KEY UPDATE OF orgs",
        input.trip_id, trader.org_id,
    )
    .fetch_optional(&mut *tx).await?
    .filter(|trip| trip.status.has_reached(TripStatus::Delivered))
    .ok_or_else(|| ApiError::invalid("delivered_trip_required", "tripId", format!("{} is not a delivered trip of the caller's org", input.trip_id)))?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO reviews (id, trip_id, from_org_id, to_org_id, stars, text, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id, input.trip_id, trader.org_id, trip.other_org_id, input.stars.get(), input.text.as_deref(), tx.now,
    )
    .execute(&mut *tx).await
    .on_constraint("reviews_trip_key", || ApiError::conflict("review_exists", format!("the org has reviewed trip {}", input.trip_id)))?;
    sqlx::query!("UPDATE orgs SET (rating_avg, rating_count) = (SELECT avg(stars), count(*) FROM reviews WHERE to_org_id = $1) WHERE id = $1", trip.other_org_id)
        .execute(&mut *tx).await?;
    let params = json!({ "orgName": fetch_org(&mut tx, trader.org_id).await?.name, "stars": input.stars });
    Alert::new("review_received", "profile", trip.other_org_id, params)
        .send_to_org(&mut tx, trip.other_org_id, TRADER_ROLES)
        .await?;
    let review = fetch_reviews(&mut tx, &[id]).await?.pop().or_not_found("review", id)?;
    tx.respond_created(review).await
}

/// Recommends an org with which the caller's has a delivered trip.
#[utoipa::path(put, path = "/profiles/{id}/recommendation", responses((status = OK, body = Empty)))]
pub async fn recommend_org(
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    require_visible_org(&mut tx, id).await?;
    sqlx::query!(
        "INSERT INTO recommendations (to_org_id, from_org_id, created_at) SELECT $1, $2, $3 WHERE have_worked_together($1, $2)
         ON CONFLICT (to_org_id, from_org_id) DO UPDATE SET to_org_id = $1 RETURNING to_org_id",
        id, trader.org_id, tx.now,
    )
    .fetch_optional(&mut *tx).await?
    .ok_or_else(|| ApiError::conflict("delivered_trip_required", format!("the caller's org has no delivered trip with org {id}")))?;
    tx.respond(Empty {}).await
}

#[utoipa::path(delete, path = "/profiles/{id}/recommendation", responses((status = OK, body = Empty)))]
pub async fn withdraw_recommendation(
    trader: Trader,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    sqlx::query!("DELETE FROM recommendations WHERE to_org_id = $1 AND from_org_id = $2", id, trader.org_id)
        .execute(&mut *tx)
        .await?;
    tx.respond(Empty {}).await
}
