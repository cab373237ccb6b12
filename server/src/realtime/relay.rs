//! Carries broadcasts between servers through PostgreSQL's LISTEN and NOTIFY.
//! NOTIFY runs after the writing transaction and in batches, because it serializes commits.

use std::time::Duration;

use sqlx::postgres::{PgListener, PgPoolOptions};
use tokio_util::task::TaskTracker;

use super::hub::Broadcast;
use crate::state::AppState;

const CHANNEL: &str = "haulyard_broadcasts";
const MAX_BATCH_SIZE: usize = 500;
/// PostgreSQL refuses a payload of this size or more.
const PAYLOAD_LIMIT_BYTES: usize = 8000;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

pub async fn start_relay(state: &AppState, tasks: &TaskTracker) -> sqlx::Result<()> {
    let listener = connect_listener(state).await?;
    tasks
        .spawn(state.shutdown.clone().run_until_cancelled_owned(receive_broadcasts(state.clone(), listener)));
    tasks.spawn(state.shutdown.clone().run_until_cancelled_owned(send_broadcasts(state.clone())));
    Ok(())
}

async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let options = state.pool.connect_options().as_ref().clone();
    let mut listener =
        PgListener::connect_with(&PgPoolOptions::new().max_connections(1).connect_lazy_with(options)).await?;
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn send_broadcasts(state: AppState) {
    let mut receiver = state.hub.outgoing_receiver.lock().await;
    let mut batch = Vec::new();
    while receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await > 0 {
        let payloads: Vec<String> =
            batch.drain(..).filter_map(|broadcast| encode_broadcast(&broadcast)).collect();
        let result = sqlx::query!(
            "SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) payload",
            CHANNEL,
            &payloads
        )
        .fetch_one(&state.pool)
        .await;
        if let Err(error) = result {
            tracing::warn!(%error, count = payloads.len(), "broadcasts dropped");
        }
    }
}

fn encode_broadcast(broadcast: &Broadcast) -> Option<String> {
    let payload = serde_json::to_string(broadcast).ok()?;
    if payload.len() >= PAYLOAD_LIMIT_BYTES {
        tracing::error!(byte_count = payload.len(), "broadcast exceeds the NOTIFY payload limit");
        return None;
    }
    Some(payload)
}

async fn receive_broadcasts(state: AppState, mut listener: PgListener) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            let Ok(broadcast) = serde_json::from_str(notification.payload()) else { continue };
            if let Broadcast::AccessChanged { user_id } = broadcast {
                state.principals.invalidate_user(user_id);
            }
            state.hub.deliver(broadcast);
        }
        tracing::warn!("broadcast listener lost its connection");
        listener = loop {
            match connect_listener(&state).await {
                Ok(listener) => break listener,
                Err(_) => tokio::time::sleep(RECONNECT_DELAY).await,
            }
        };
        state.hub.evict_all();
    }
}
