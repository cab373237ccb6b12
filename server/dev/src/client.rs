//! Calls the API in process, through the real router. The seed and the tests both use it.

use axum::Router;
use axum::body::{Body, Bytes, to_bytes};
use axum::http::{HeaderMap, Method, Request, StatusCode, header};
use serde_json::Value;
use tower::ServiceExt;

#[derive(Clone)]
pub struct ApiClient {
    router: Router,
    headers: HeaderMap,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub request_line: String,
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub bytes: Bytes,
}

impl ApiClient {
    pub fn new(router: Router) -> Self {
        Self { router, headers: HeaderMap::new() }
    }

    /// A client that adds this header to every request.
    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().expect("header value is valid"));
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        self.send_json(Method::GET, path, Value::Null).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::POST, path, body).await
    }

    /// A POST with no body.
    pub async fn post_action(&self, path: &str) -> ApiResponse {
        self.post(path, Value::Null).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        self.send_json(Method::DELETE, path, Value::Null).await
    }

    /// Posts `content` as the multipart field `file`.
    pub async fn post_file(&self, path: &str, content: &[u8]) -> ApiResponse {
        let head =
            "--haulyard-boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"file\"\r\n\r\n";
        let body = [head.as_bytes(), content, b"\r\n--haulyard-boundary--\r\n"].concat();
        self.send(Method::POST, path, "multipart/form-data; boundary=haulyard-boundary", body).await
    }

    /// Sends no body for `Value::Null`.
    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> ApiResponse {
        let body = if body.is_null() { Vec::new() } else { body.to_string().into_bytes() };
        self.send(method, path, "application/json", body).await
    }

    pub async fn send(&self, method: Method, path: &str, content_type: &str, body: Vec<u8>) -> ApiResponse {
        let request_line = format!("{method} {path}");
        let builder = Request::builder().method(method).uri(path).header(header::CONTENT_TYPE, content_type);
        let mut request = builder.body(Body::from(body)).expect("request is valid");
        request.headers_mut().extend(self.headers.clone());
        let Ok(response) = self.router.clone().oneshot(request).await;
        let (parts, body) = response.into_parts();
        let bytes = to_bytes(body, usize::MAX).await.expect("response body is readable");
        ApiResponse { request_line, status: parts.status, headers: parts.headers, bytes }
    }
}

impl ApiResponse {
    pub fn to_json(&self) -> Value {
        serde_json::from_slice(&self.bytes).unwrap_or_else(|_| String::from_utf8_lossy(&self.bytes).into())
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_ok(&self) -> Value {
        assert!(
            self.status.is_success(),
            "{} returned {}: {}",
            self.request_line,
            self.status,
            self.to_json()
        );
        self.to_json()
    }

    /// Asserts a 2xx status and returns the page's items.
    #[track_caller]
    pub fn expect_items(&self) -> Vec<Value> {
        self.expect_ok()["items"].as_array().expect("body has items").clone()
    }

    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) {
        let body = self.to_json();
        assert_eq!(
            (self.status.as_u16(), body["code"].as_str()),
            (status, Some(code)),
            "{}: {body}",
            self.request_line
        );
    }

    /// Asserts a 422 that names `field` with `code`.
    #[track_caller]
    pub fn expect_invalid(&self, field: &str, code: &str) {
        self.expect_error(422, code);
        assert_eq!(self.to_json()["errors"], serde_json::json!([{ "field": field, "code": code }]));
    }
}

pub trait JsonExt {
    /// The `id` field.
    fn get_id(&self) -> String;
    /// This object with the fields of `overrides` in place of its own.
    fn merge(self, overrides: Value) -> Value;
}

impl JsonExt for Value {
    #[track_caller]
    fn get_id(&self) -> String {
        self["id"].as_str().unwrap_or_else(|| panic!("no id in {self}")).to_owned()
    }

    fn merge(mut self, overrides: Value) -> Value {
        if let (Some(fields), Value::Object(overrides)) = (self.as_object_mut(), overrides) {
            fields.extend(overrides);
        }
        self
    }
}
