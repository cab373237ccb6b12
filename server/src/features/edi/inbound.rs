//! A file is stored as it arrived, and only then read.

use aws_lc_rs::{constant_time, digest};
use axum::extract::multipart::MultipartRejection;
use axum::extract::{Multipart, Request};
use axum::http::{HeaderMap, StatusCode};

use super::messages::{CarrierMessage, MessageStatus, fetch_message};
use super::orders::store_order;
use crate::domain::carrier::interchange::{MAX_MESSAGE_BYTES, parse_interchange};
use crate::domain::carrier::segment::MessageProblem;
use crate::features::carrier_links::{
    Link, LinkKind, fetch_link, hash_inbound_secret, record_link_failure, record_link_success,
};
use crate::features::shipments::{EstimatePolicy, store_events};
use crate::features::uploads::{FileForm, read_file_field};
use crate::http::audit::AdminAction;
use crate::http::extract::read_body;
use crate::http::prelude::*;
use crate::http::principal::read_bearer_token;
use crate::http::roles::Admin;

const MAX_LISTED_PROBLEM_COUNT: usize = 50;
/// A message still pending after this was interrupted by a restart or a database failure.
const RESUME_DELAY: TimeDelta = TimeDelta::minutes(5);

async fn authenticate_link(state: &AppState, id: Uuid, headers: &HeaderMap) -> ApiResult<Link> {
    let hash = hash_inbound_secret(state, read_bearer_token(headers)?);
    let is_match = |link: &Link| {
        link.is_enabled
            && link
                .inbound_secret_hash
                .as_ref()
                .is_some_and(|stored| constant_time::verify_slices_are_equal(stored, &hash).is_ok())
    };
    match fetch_link(&mut *state.pool.acquire().await?, id).await {
        Ok(link) if is_match(&link) => Ok(link),
        Err(error) if error.status != StatusCode::NOT_FOUND => Err(error),
        _ => Err(ApiError::unauthorized(
            "link_secret_wrong",
            format!("the bearer token is not the secret of an enabled link {id}"),
        )),
    }
}

/// Where a line posts an EDIFACT or X12 file of at most 10 MiB, with the link's secret as its bearer token.
/// The file is kept even if it has errors, which the reply lists. Posting it again changes nothing.
#[utoipa::path(
    post, path = "/edi/{id}", request_body(content = String, content_type = "text/plain"),
    responses((status = OK, body = CarrierMessage))
)]
pub async fn receive_edi(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    request: Request,
) -> ApiResult<Json<CarrierMessage>> {
    let link = authenticate_link(&state, id, request.headers()).await?;
    Ok(Json(accept_message(&state, &link, &read_body(request).await?).await?))
}

/// Takes a file from an admin as if the line had posted it.
#[utoipa::path(
    post, path = "/admin/carrier-links/{id}/messages", request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = OK, body = CarrierMessage))
)]
pub async fn upload_edi(
    State(state): State<AppState>,
    _: Admin,
    action: AdminAction,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<CarrierMessage>> {
    let link = fetch_link(&mut *state.pool.acquire().await?, id).await?;
    let link = Some(link).filter(|link| link.kind == LinkKind::Edi).or_not_found("EDI link", id)?;
    action.record_separately(&state).await?;
    Ok(Json(
        accept_message(&state, &link, &read_file_field(&headers, multipart, MAX_MESSAGE_BYTES).await?)
            .await?,
    ))
}

async fn accept_message(state: &AppState, link: &Link, content: &[u8]) -> ApiResult<CarrierMessage> {
    let content_hash = digest::digest(&digest::SHA256, content);
    let stored = sqlx::query!(
        "INSERT INTO carrier_messages (id, link_id, content, content_hash, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (link_id, content_hash) DO UPDATE SET link_id = $2 RETURNING id, status",
        Uuid::now_v7(),
        link.id,
        content,
        content_hash.as_ref(),
        state.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    if stored.status == MessageStatus::Pending {
        process_message(state, stored.id).await?;
    }
    fetch_message(&mut *state.pool.acquire().await?, stored.id).await
}

/// Applies a stored file with the link's present settings. Doing so again doubles nothing.
pub async fn process_message(state: &AppState, id: Uuid) -> ApiResult<()> {
    let message = sqlx::query!(
        r#"SELECT link_id AS "link_id!", content, created_at FROM carrier_messages WHERE id = $1"#,
        id
    )
    .fetch_one(&state.pool)
    .await?;
    let link = fetch_link(&mut *state.pool.acquire().await?, message.link_id).await?;
    let mut interchange =
        state.run_blocking(move || parse_interchange(&message.content, message.created_at)).await?;
    let (event_count, mut order_count) = (interchange.events.len() as i32, 0);

    for event in &mut interchange.events {
        if let Some(code) = link.settings.status_codes.get(&event.voyage.carrier_code) {
            event.voyage.code = Some(code.clone());
        }
    }
    interchange.arrivals.append(&mut interchange.events);
    store_events(state, Some(&link.carrier_id), interchange.arrivals, EstimatePolicy::Merge).await?;
    let mut errors = interchange.problems.errors;
    for order in &interchange.orders {
        match store_order(state, &link, id, order).await? {
            Ok(()) => order_count += 1,
            Err(problem) => errors.push(problem),
        }
    }

    let status = if errors.is_empty() { MessageStatus::Done } else { MessageStatus::Failed };
    sqlx::query!(
        "UPDATE carrier_messages SET status = $2, event_count = $3, order_count = $4, errors = $5, warnings = $6 WHERE id = $1",
        id,
        status as _,
        event_count,
        order_count,
        &describe_problems(&errors),
        &describe_problems(&interchange.problems.warnings),
    )
    .execute(&state.pool)
    .await?;
    match errors.first() {
        Some(error) => record_link_failure(state, link.id, &error.to_string(), TimeDelta::zero()).await?,
        None => record_link_success(state, link.id).await?,
    }
    Ok(())
}

fn describe_problems(problems: &[MessageProblem]) -> Vec<String> {
    problems.iter().take(MAX_LISTED_PROBLEM_COUNT).map(ToString::to_string).collect()
}

pub async fn resume_interrupted_messages(state: AppState) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM carrier_messages WHERE status = 'pending' AND container_id IS NULL AND created_at <= $1 ORDER BY id",
        state.now() - RESUME_DELAY,
    )
    .fetch_all(&state.pool)
    .await?;
    for id in ids {
        if let Err(error) = process_message(&state, id).await {
            tracing::warn!(message_id = %id, %error, "EDI message cannot be processed");
        }
    }
    Ok(())
}
