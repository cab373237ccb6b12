//! Errors as RFC 9457 problem details. Each `code` is a string literal and a constructor's first
//! argument: the app's tests find it there and require a message for it.

use std::borrow::Cow;
use std::fmt::Display;

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::value::InvalidValue;

const MAX_DETAIL_LENGTH: usize = 500;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Debug, thiserror::Error)]
#[error("{code}: {detail}")]
pub struct ApiError {
    pub status: StatusCode,
    pub code: Cow<'static, str>,
    pub detail: String,
    pub field: Option<String>,
    pub retry_after_seconds: Option<i64>,
}

#[derive(Serialize, ToSchema)]
pub struct Problem {
    title: &'static str,
    status: u16,
    /// Stable and snake_case.
    code: String,
    /// For developers; its wording may change.
    detail: String,
    errors: Vec<FieldError>,
}

#[derive(Serialize, ToSchema)]
pub struct FieldError {
    field: String,
    code: String,
}

impl ApiError {
    pub fn new(code: impl Into<Cow<'static, str>>, status: StatusCode, detail: impl Into<String>) -> Self {
        Self { status, code: code.into(), detail: detail.into(), field: None, retry_after_seconds: None }
    }

    pub fn unauthorized(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(code, StatusCode::UNAUTHORIZED, detail)
    }

    pub fn forbidden(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(code, StatusCode::FORBIDDEN, detail)
    }

    /// The record is absent, or private to another org.
    pub fn not_found(record_type: &str, id: impl Display) -> Self {
        ApiError::new("not_found", StatusCode::NOT_FOUND, format!("{record_type} {id} was not found"))
    }

    /// The record's state does not allow the request.
    pub fn conflict(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(code, StatusCode::CONFLICT, detail)
    }

    /// The value of `field`, named as in the request, is invalid.
    pub fn invalid(code: impl Into<Cow<'static, str>>, field: &str, detail: impl Display) -> Self {
        Self::new(code, StatusCode::UNPROCESSABLE_ENTITY, format!("{field}: {detail}")).with_field(field)
    }

    /// An extractor's rejection: the body is too large or unreadable.
    pub fn from_rejection(status: StatusCode, detail: String) -> Self {
        match status {
            StatusCode::PAYLOAD_TOO_LARGE => ApiError::new("too_large", status, detail),
            _ => ApiError::new("malformed_request", StatusCode::BAD_REQUEST, detail),
        }
    }

    pub fn with_field(self, field: &str) -> Self {
        Self { field: Some(field.to_owned()), ..self }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let problem = Problem {
            title: self.status.canonical_reason().unwrap_or_default(),
            status: self.status.as_u16(),
            code: self.code.to_string(),
            detail: self.detail.chars().take(MAX_DETAIL_LENGTH).collect(),
            errors: self
                .field
                .into_iter()
                .map(|field| FieldError { field, code: self.code.to_string() })
                .collect(),
        };
        let mut response = (self.status, [(header::CONTENT_TYPE, "application/problem+json")], Json(problem))
            .into_response();
        if let Some(seconds) = self.retry_after_seconds {
            response.headers_mut().insert(header::RETRY_AFTER, HeaderValue::from(seconds));
        }
        response
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        tracing::error!(error = format!("{error:#}"), "internal error");
        ApiError::new(
            "internal_error",
            StatusCode::INTERNAL_SERVER_ERROR,
            "internal error; see the server's log",
        )
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code()).unwrap_or_default();
        let is_disconnected =
            matches!(error, sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed);
        // SQLSTATE classes: 08 connection, 40 deadlock, 53 resources, 57 shutdown; 22 data exception.
        if is_disconnected || matches!(sql_state.get(..2), Some("08" | "40" | "53" | "57")) {
            tracing::warn!(%error, "database is unavailable");
            return ApiError::new(
                "unavailable",
                StatusCode::SERVICE_UNAVAILABLE,
                "the database is unavailable",
            );
        }
        if sql_state.starts_with("22") {
            let detail = format!("a value cannot be stored (SQLSTATE {sql_state})");
            return ApiError::new("invalid_value", StatusCode::UNPROCESSABLE_ENTITY, detail);
        }
        anyhow::Error::from(error).into()
    }
}

pub trait FoundExt<T> {
    fn or_not_found(self, record_type: &str, id: impl Display) -> ApiResult<T>;
}

impl<T> FoundExt<T> for Option<T> {
    fn or_not_found(self, record_type: &str, id: impl Display) -> ApiResult<T> {
        self.ok_or_else(|| ApiError::not_found(record_type, id))
    }
}

pub trait FieldExt<T> {
    /// Reports a domain rule's refusal against a request field.
    fn for_field(self, field: &str) -> ApiResult<T>;
}

impl<T> FieldExt<T> for Result<T, InvalidValue> {
    fn for_field(self, field: &str) -> ApiResult<T> {
        self.map_err(|error| ApiError::invalid(error.code, field, error.detail))
    }
}

pub trait ConstraintExt<T> {
    /// Maps a violation of the named constraint or unique index to an API error.
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T> ConstraintExt<T> for sqlx::Result<T> {
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| match error.as_database_error() {
            Some(violation) if violation.constraint() == Some(name) => build_error(),
            _ => error.into(),
        })
    }
}
