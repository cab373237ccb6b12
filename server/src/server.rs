//! Assembles the router and runs it beside the background tasks.

use std::net::SocketAddr;
use std::sync::Arc;

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::{Method, StatusCode, Uri};
use axum::middleware::from_fn_with_state;
use axum::response::IntoResponse;
use axum::routing::get;
use axum::serve::{ListenerExt, TapIo};
use tokio::net::{TcpListener, TcpStream};
use tokio_util::task::TaskTracker;
use tower_http::catch_panic::CatchPanicLayer;

use crate::features::build_registry;
use crate::http::error::ApiError;
use crate::http::extract::MAX_JSON_BYTES;
use crate::http::observe::{observe_request, render_metrics};
use crate::jobs::{scheduler, worker};
use crate::realtime::relay;
use crate::state::AppState;

const JOB_WORKER_COUNT: usize = 4;

pub fn build_router(state: &AppState) -> Router {
    Router::from(build_registry().router)
        .fallback(async |uri: Uri| ApiError::not_found("route", uri.path()))
        .method_not_allowed_fallback(async |method: Method| {
            let detail = format!("method {method} is not allowed on this route");
            ApiError::new("method_not_allowed", StatusCode::METHOD_NOT_ALLOWED, detail)
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BYTES))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("handler panicked")).into_response()
        }))
        .layer(from_fn_with_state(state.clone(), observe_request))
        .with_state(state.clone())
}

/// Without this, a reply's last small packet can wait for the client's delayed acknowledgement.
pub fn disable_nagle(listener: TcpListener) -> TapIo<TcpListener, impl FnMut(&mut TcpStream)> {
    listener.tap_io(|stream: &mut TcpStream| drop(stream.set_nodelay(true)))
}

/// Serves `router` until SIGINT or SIGTERM, then finishes the requests and jobs in progress.
pub async fn serve(state: AppState, router: Router, listener: TcpListener) -> anyhow::Result<()> {
    let registry = Arc::new(build_registry());
    let tasks = TaskTracker::new();
    relay::start_relay(&state, &tasks).await?;
    for _ in 0..JOB_WORKER_COUNT {
        tasks.spawn(worker::run_worker(state.clone(), registry.clone()));
    }
    if let Some(address) = state.settings.metrics_address {
        let metrics_router = Router::new().route("/metrics", get(render_metrics)).with_state(state.clone());
        let metrics_server = axum::serve(TcpListener::bind(address).await?, metrics_router);
        tasks.spawn(
            metrics_server.with_graceful_shutdown(state.shutdown.clone().cancelled_owned()).into_future(),
        );
    }
    let mut scheduler = scheduler::start_scheduler(&state, &registry).await?;

    tracing::info!(address = %listener.local_addr()?, "listening");
    let shutdown = state.shutdown.clone();
    axum::serve(disable_nagle(listener), router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(async move {
            wait_for_signal().await;
            shutdown.cancel();
        })
        .await?;

    scheduler.shutdown().await?;
    tasks.close();
    tasks.wait().await;
    tracing::info!("stopped");
    Ok(())
}

#[cfg(unix)]
async fn wait_for_signal() {
    use tokio::signal::unix::{SignalKind, signal};
    let mut terminate = signal(SignalKind::terminate()).expect("SIGTERM accepts a handler");
    tokio::select! {
        _ = tokio::signal::ctrl_c() => {}
        _ = terminate.recv() => {}
    }
}

#[cfg(not(unix))]
async fn wait_for_signal() {
    tokio::signal::ctrl_c().await.expect("Ctrl-C accepts a handler");
}
