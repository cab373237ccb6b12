//! Collects what each feature contributes: routes, job handlers and sweeps.

use std::collections::HashMap;
use std::future::Future;
use std::pin::Pin;
use std::sync::Arc;

use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouter};

use crate::http::error::ApiResult;
use crate::http::openapi::describe_operations;
use crate::jobs::Job;
use crate::state::AppState;

type TaskFuture = Pin<Box<dyn Future<Output = anyhow::Result<()>> + Send>>;
type JobHandler = fn(AppState, serde_json::Value) -> TaskFuture;

/// A function that runs on a schedule, on one server at a time.
#[derive(Clone)]
pub struct Sweep {
    pub name: &'static str,
    /// A cron expression with seconds, in UTC.
    pub schedule: &'static str,
    pub run: Arc<dyn Fn(AppState) -> TaskFuture + Send + Sync>,
}

#[derive(Default)]
pub struct Registry {
    pub router: OpenApiRouter<AppState>,
    pub job_handlers: HashMap<&'static str, JobHandler>,
    pub sweeps: Vec<Sweep>,
}

impl Registry {
    /// Adds routes under an OpenAPI `tag`, which names their module in the generated client.
    pub fn add_routes(&mut self, tag: &str, routes: impl IntoIterator<Item = UtoipaMethodRouter<AppState>>) {
        for (schemas, mut paths, method_router) in routes {
            describe_operations(&mut paths, tag);
            self.router = std::mem::take(&mut self.router).routes((schemas, paths, method_router));
        }
    }

    pub fn add_job<J: Job>(&mut self) {
        self.job_handlers.insert(J::KIND, |state, payload| {
            Box::pin(async move { serde_json::from_value::<J>(payload)?.run(&state).await })
        });
    }

    pub fn add_sweep<F>(&mut self, name: &'static str, schedule: &'static str, run: fn(AppState) -> F)
    where
        F: Future<Output = ApiResult<()>> + Send + 'static,
    {
        let run = move |state| -> TaskFuture { Box::pin(async move { Ok(run(state).await?) }) };
        self.sweeps.push(Sweep { name, schedule, run: Arc::new(run) });
    }
}
