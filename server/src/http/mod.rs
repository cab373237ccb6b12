//! What all routes share: errors, extractors, authentication, pagination, idempotency and limits.

pub mod audit;
pub mod csv;
pub mod download;
pub mod error;
pub mod extract;
pub mod idempotency;
pub mod json;
pub mod observe;
pub mod openapi;
pub mod page;
pub mod principal;
pub mod rate_limit;
pub mod roles;
pub mod shared_reads;
pub mod token;

/// The names that nearly every handler uses.
pub mod prelude {
    pub use axum::extract::State;
    pub use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
    pub use serde::{Deserialize, Serialize};
    pub use sqlx::PgConnection;
    pub use utoipa::{IntoParams, ToSchema};
    pub use uuid::Uuid;

    pub use super::error::{ApiError, ApiResult, ConstraintExt, FieldExt, FoundExt};
    pub use super::extract::{JsonBody, Path, Query};
    pub use super::idempotency::{Created, Empty, Mutation};
    pub use super::json::Json;
    pub use super::page::{Page, PageQuery};
    pub use super::principal::Principal;
    pub use crate::database::Tx;
    pub use crate::state::AppState;
}
