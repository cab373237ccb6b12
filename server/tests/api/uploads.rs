use haulyard_dev::images::{draw_document, encode_image};
use image::{ImageFormat, RgbImage};

use crate::support::*;

/// Inserts an EXIF segment with orientation 6, a quarter turn, after the JPEG's start marker.
fn add_exif_rotation(jpeg: &[u8]) -> Vec<u8> {
    let segment =
        b"\xff\xe1\x00\x22Exif\0\0MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    [&jpeg[..2], segment, &jpeg[2..]].concat()
}

#[tokio::test]
async fn image_is_stored_upright_and_without_metadata() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let url = user.upload(&add_exif_rotation(&encode_image(&RgbImage::new(40, 20), ImageFormat::Jpeg))).await;
    let stored = user.get(&url).await.bytes;
    assert_eq!(image::load_from_memory(&stored).unwrap().to_rgb8().dimensions(), (20, 40));
    assert!(!stored.windows(4).any(|window| window == b"Exif"));
}

#[tokio::test]
async fn type_is_checked_from_the_content() {
    let app = TestApp::start().await;
    app.create_user()
        .await
        .post_file("/uploads", b"<svg onload='x'/>")
        .await
        .expect_invalid("file", "file_type_unsupported");
}

#[tokio::test]
async fn file_past_ten_mebibytes_is_refused() {
    let app = TestApp::start().await;
    app.create_user()
        .await
        .post_file("/uploads", &vec![0; 10 * 1024 * 1024 + 1])
        .await
        .expect_error(413, "too_large");
}

#[tokio::test]
async fn image_past_forty_megapixels_is_refused_from_its_header() {
    let app = TestApp::start().await;
    let mut jpeg = encode_image(&RgbImage::new(8, 8), ImageFormat::Jpeg);
    let frame_index = jpeg.windows(2).position(|marker| marker == b"\xff\xc0").unwrap();
    jpeg[frame_index + 5..frame_index + 9]
        .copy_from_slice(&[8000_u16.to_be_bytes(), 8000_u16.to_be_bytes()].concat());
    app.create_user().await.post_file("/uploads", &jpeg).await.expect_error(413, "too_large");
}

#[tokio::test]
async fn repeated_upload_returns_the_same_url() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    assert_eq!(user.upload(&draw_document(1)).await, user.upload(&draw_document(1)).await);
}

#[tokio::test]
async fn record_cannot_attach_a_strangers_upload() {
    let app = TestApp::start().await;
    let url = app.create_user().await.upload_document().await;
    let org = json!({ "type": "shipper", "name": "A", "taxId": "AAPFU0939F", "docUrls": [url] });
    let user = app.create_user().await;
    user.post("/orgs", org).await.expect_invalid("docUrls", "upload_unknown");
    assert_eq!(user.get("/me").await.expect_ok()["orgId"], Value::Null);
}
