use axum::body::Bytes;
use axum::http::{HeaderValue, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use super::error::ApiResult;

/// A JSON response. `axum::Json` writes through `BytesMut`, whose many small writes are slower than a `Vec`'s.
pub struct Json<T>(pub T);

/// A JSON response that is already serialized.
#[derive(Clone)]
pub struct EncodedJson(pub Bytes);

impl EncodedJson {
    pub fn from_value(value: &impl Serialize) -> ApiResult<Self> {
        Ok(Self(serde_json::to_vec(value).map_err(anyhow::Error::from)?.into()))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        EncodedJson::from_value(&self.0).into_response()
    }
}

impl IntoResponse for EncodedJson {
    fn into_response(self) -> Response {
        ([(header::CONTENT_TYPE, HeaderValue::from_static("application/json"))], self.0).into_response()
    }
}
