use axum::http::header;
use axum::response::{IntoResponse, Response};

/// A private file to save as `file_name`. Any character of the name that is unsafe in a header becomes `-`.
pub fn respond_with_file(content_type: &str, file_name: &str, content: Vec<u8>) -> Response {
    let disposition = format!("attachment; filename=\"{}\"", sanitize_file_name(file_name));
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_DISPOSITION, &disposition),
        (header::CACHE_CONTROL, "private, no-store"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    (headers, content).into_response()
}

pub fn sanitize_file_name(file_name: &str) -> String {
    file_name.replace(|character: char| !character.is_ascii_alphanumeric() && character != '.', "-")
}
