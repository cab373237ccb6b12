use std::io::Cursor;

use axum::http::StatusCode;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader};

use crate::http::error::{ApiError, ApiResult};

const MAX_PIXEL_COUNT: u64 = 40_000_000;
const JPEG_QUALITY: u8 = 88;

pub struct Content {
    pub content_type: &'static str,
    pub bytes: Vec<u8>,
}

/// Identifies a file by its content. An image is turned upright and re-encoded, which drops its metadata.
pub fn sanitize_content(bytes: &[u8]) -> ApiResult<Content> {
    if bytes.starts_with(b"%PDF-") {
        return Ok(Content { content_type: "application/pdf", bytes: bytes.to_vec() });
    }
    let format = image::guess_format(bytes).map_err(build_format_error)?;
    let mut decoder =
        ImageReader::with_format(Cursor::new(bytes), format).into_decoder().map_err(build_format_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        let detail = format!("image of {width}x{height} exceeds {MAX_PIXEL_COUNT} pixels");
        return Err(ApiError::new("too_large", StatusCode::PAYLOAD_TOO_LARGE, detail));
    }
    let orientation = decoder.orientation().map_err(build_format_error)?;
    let mut image = DynamicImage::from_decoder(decoder).map_err(build_format_error)?;
    image.apply_orientation(orientation);

    let mut output = Cursor::new(Vec::new());
    let content_type = if format == ImageFormat::Png || image.has_alpha() {
        image.write_to(&mut output, ImageFormat::Png).map_err(build_format_error)?;
        "image/png"
    } else {
        image
            .write_with_encoder(JpegEncoder::new_with_quality(&mut output, JPEG_QUALITY))
            .map_err(build_format_error)?;
        "image/jpeg"
    };
    Ok(Content { content_type, bytes: output.into_inner() })
}

fn build_format_error(error: image::ImageError) -> ApiError {
    ApiError::invalid(
        "file_type_unsupported",
        "file",
        format!("not a readable JPEG, PNG, WebP or PDF: {error}"),
    )
}
