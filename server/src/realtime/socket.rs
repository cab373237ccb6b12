use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, Utf8Bytes, WebSocket, WebSocketUpgrade};
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use tokio::sync::mpsc;
use tokio::time::{Instant, timeout};
use uuid::Uuid;

use super::hub::{ADMIN_AUDIENCE, Subscriber};
use crate::domain::account::Role;
use crate::http::error::{ApiError, ApiResult};
use crate::http::principal::{Principal, authenticate_token, read_bearer_token};
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const IDLE_TIMEOUT: Duration = Duration::from_secs(70);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_FRAME: &str = r#"{"type":"socket.heartbeat","data":{}}"#;
/// Clients send only control frames.
const BUFFER_BYTES: usize = 1024;

/// Opens a WebSocket that receives `{ type, data }` events for the caller and the caller's org.
#[utoipa::path(get, path = "/ws", responses((status = 101, description = "Switching protocols")))]
pub async fn open_socket(
    State(state): State<AppState>,
    principal: Principal,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|error| ApiError::new("malformed_request", StatusCode::BAD_REQUEST, error.body_text()))?;
    let token = read_bearer_token(&headers)?.to_owned();
    let upgrade = upgrade.read_buffer_size(BUFFER_BYTES).write_buffer_size(0).max_message_size(BUFFER_BYTES);
    // Subscribing before the handshake's reply leaves no gap between the client's refetch and its first event.
    let subscription = Subscription::new(state, principal, token);
    Ok(upgrade.on_upgrade(|socket| subscription.forward_events(socket)))
}

struct Subscription {
    state: AppState,
    token: String,
    audience_ids: Vec<Uuid>,
    subscriber: std::sync::Arc<Subscriber>,
    frames: mpsc::Receiver<Utf8Bytes>,
}

impl Subscription {
    fn new(state: AppState, principal: Principal, token: String) -> Self {
        let audience_ids = list_audience_ids(&principal);
        let (subscriber, frames) = state.hub.subscribe(&audience_ids);
        Self { state, token, audience_ids, subscriber, frames }
    }

    async fn forward_events(mut self, mut socket: WebSocket) {
        let mut heartbeat = tokio::time::interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        let mut last_heard_at = Instant::now();
        loop {
            let can_continue = tokio::select! {
                biased;
                () = self.state.shutdown.cancelled() => false,
                () = self.subscriber.evicted.cancelled() => false,
                () = self.subscriber.access_changed.notified() => self.is_still_authorized().await,
                message = socket.recv() => {
                    last_heard_at = Instant::now();
                    matches!(message, Some(Ok(_)))
                }
                _ = heartbeat.tick() => {
                    last_heard_at.elapsed() < IDLE_TIMEOUT
                        && self.is_still_authorized().await
                        && send_message(&mut socket, Message::Ping(Default::default())).await
                        && send_message(&mut socket, Message::text(HEARTBEAT_FRAME)).await
                }
                Some(frame) = self.frames.recv() => send_message(&mut socket, Message::Text(frame)).await,
            };
            if !can_continue {
                send_message(&mut socket, Message::Close(None)).await;
                return;
            }
        }
    }

    async fn is_still_authorized(&self) -> bool {
        let principal = authenticate_token(&self.state, &self.token).await;
        principal.is_ok_and(|principal| list_audience_ids(&principal) == self.audience_ids)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.state.hub.unsubscribe(&self.audience_ids, &self.subscriber);
    }
}

fn list_audience_ids(principal: &Principal) -> Vec<Uuid> {
    let admin_id = principal.has_any_role(&[Role::Admin]).then_some(ADMIN_AUDIENCE);
    [Some(principal.user_id), principal.org_id, admin_id].into_iter().flatten().collect()
}

/// Returns whether the socket took the message in time.
async fn send_message(socket: &mut WebSocket, message: Message) -> bool {
    matches!(timeout(SEND_TIMEOUT, socket.send(message)).await, Ok(Ok(())))
}
