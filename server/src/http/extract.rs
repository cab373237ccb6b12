//! Extractors that reject in the standard error shape.

use std::convert::Infallible;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use axum::body::Bytes;
use axum::extract::{ConnectInfo, FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use chrono::{DateTime, TimeDelta, Utc};
use serde::de::DeserializeOwned;

use super::error::{ApiError, ApiResult};
use crate::domain::trip::compute_clock_correction;
use crate::state::AppState;

pub const MAX_JSON_BYTES: usize = 256 * 1024;

/// A JSON body, for a route that needs no transaction of its own. Writes take `Mutation`.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest<AppState> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &AppState) -> ApiResult<Self> {
        parse_json(&read_body(request).await?).map(Self)
    }
}

pub async fn read_body(request: Request) -> ApiResult<Bytes> {
    Bytes::from_request(request, &())
        .await
        .map_err(|error| ApiError::from_rejection(error.status(), error.body_text()))
}

/// An empty body reads as `{}`.
pub fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(if body.is_empty() { b"{}" } else { body });
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        if error.inner().is_data() {
            build_field_error(error.path(), error.inner())
        } else {
            build_syntax_error(error.inner())
        }
    })?;
    deserializer.end().map_err(|error| build_syntax_error(&error))?;
    Ok(value)
}

fn build_syntax_error(error: &serde_json::Error) -> ApiError {
    ApiError::new("malformed_request", StatusCode::BAD_REQUEST, format!("body is not JSON: {error}"))
}

/// Serde passes errors on only as text: its own `missing field`, or an `InvalidValue`'s `code: detail`.
fn build_field_error(path: &serde_path_to_error::Path, error: &dyn Display) -> ApiError {
    let (path, message) = (path.to_string(), error.to_string());
    if let Some((name, _)) = message.strip_prefix("missing field `").and_then(|rest| rest.split_once('`')) {
        let field = format!("{path}.{name}");
        return ApiError::invalid("required", field.trim_start_matches('.'), "field is missing");
    }
    match message.split_once(": ") {
        Some((code, detail)) if !code.contains(' ') => ApiError::invalid(code.to_owned(), &path, detail),
        _ => ApiError::invalid("invalid_value", &path, message),
    }
}

pub fn check_list_length<T>(field: &str, items: &[T], max_length: usize) -> ApiResult<()> {
    if items.len() > max_length {
        return Err(ApiError::invalid(
            "too_many_items",
            field,
            format!("length {} exceeds {max_length}", items.len()),
        ));
    }
    Ok(())
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned> FromRequestParts<AppState> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &AppState) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(|error| build_field_error(error.path(), error.inner()))
    }
}

/// Path parameters. One that does not parse names no record, so it is a 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send> FromRequestParts<AppState> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(_) => Err(ApiError::not_found("path", parts.uri.path())),
        }
    }
}

/// The peer's address, or the one that the outermost trusted proxy recorded.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        let forwarded = state.settings.trusted_proxy_count.checked_sub(1).and_then(|index| {
            let values =
                parts.headers.get_all("x-forwarded-for").iter().filter_map(|value| value.to_str().ok());
            values.flat_map(|value| value.split(',')).nth_back(index)?.trim().parse().ok()
        });
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>().map(|info| info.ip());
        Ok(Self(forwarded.or(peer).unwrap_or(Ipv4Addr::LOCALHOST.into())))
    }
}

/// The error of the sender's clock, from its `X-Device-Time` header.
#[derive(Clone, Copy)]
pub struct DeviceClock(TimeDelta);

impl DeviceClock {
    pub fn correct_time(self, device_time: DateTime<Utc>) -> DateTime<Utc> {
        device_time.checked_add_signed(self.0).unwrap_or(device_time)
    }
}

impl FromRequestParts<AppState> for DeviceClock {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Some(header) = parts.headers.get("x-device-time") else { return Ok(Self(TimeDelta::zero())) };
        let device_time = header.to_str().ok().and_then(|text| text.parse().ok()).ok_or_else(|| {
            ApiError::invalid(
                "invalid_value",
                "X-Device-Time",
                format!("{header:?} is not an RFC 3339 instant"),
            )
        })?;
        Ok(Self(compute_clock_correction(device_time, state.now())))
    }
}
