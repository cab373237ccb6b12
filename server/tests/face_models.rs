//! The real face models, on drawn faces: `MODEL_DIRECTORY=… cargo test --test face_models`.

use std::sync::LazyLock;

use haulyard_server::providers::recognition::{ModelRecognizer, RecognitionError, Recognizer};
use image::{Rgb, RgbImage, imageops};

static RECOGNIZER: LazyLock<ModelRecognizer> = LazyLock::new(|| {
    let directory =
        std::env::var("MODEL_DIRECTORY").expect("MODEL_DIRECTORY names the directory of the face models");
    ModelRecognizer::load(&[directory.into()]).unwrap()
});

/// Ellipses as centre, radii and colour, from back to front, on a page of 320 by 400.
const FEATURES: [([f32; 4], [u8; 3]); 14] = [
    ([160.0, 400.0, 150.0, 80.0], [50, 70, 120]),
    ([160.0, 300.0, 42.0, 50.0], [170, 120, 92]),
    ([160.0, 160.0, 92.0, 100.0], [35, 28, 25]),
    ([160.0, 200.0, 80.0, 104.0], [198, 146, 114]),
    ([126.0, 160.0, 22.0, 4.0], [50, 36, 30]),
    ([194.0, 160.0, 22.0, 4.0], [50, 36, 30]),
    ([126.0, 180.0, 17.0, 8.0], [225, 220, 215]),
    ([194.0, 180.0, 17.0, 8.0], [225, 220, 215]),
    ([126.0, 180.0, 8.0, 8.0], [40, 28, 22]),
    ([194.0, 180.0, 8.0, 8.0], [40, 28, 22]),
    ([160.0, 226.0, 17.0, 7.0], [140, 92, 70]),
    ([160.0, 212.0, 9.0, 16.0], [212, 162, 128]),
    ([160.0, 258.0, 28.0, 9.0], [160, 84, 78]),
    ([160.0, 258.0, 27.0, 1.5], [90, 44, 40]),
];

fn draw_face() -> RgbImage {
    let sharp = RgbImage::from_fn(320, 400, |x, y| {
        let covers = |[center_x, center_y, width, height]: [f32; 4]| {
            ((x as f32 - center_x) / width).hypot((y as f32 - center_y) / height) <= 1.0
        };
        Rgb(FEATURES
            .iter()
            .rev()
            .find(|(ellipse, _)| covers(*ellipse))
            .map_or([205, 210, 215], |(_, color)| *color))
    });
    imageops::fast_blur(&sharp, 1.5)
}

#[test]
fn face_matches_itself_at_another_size() {
    let larger = imageops::resize(&draw_face(), 480, 600, imageops::Triangle);
    assert!(RECOGNIZER.compare_faces(&draw_face(), &larger).unwrap() >= 0.8);
}

#[test]
fn empty_photo_has_no_face() {
    assert!(matches!(
        RECOGNIZER.check_face(&RgbImage::from_pixel(320, 400, Rgb([200; 3]))),
        Err(RecognitionError::NoFace)
    ));
}

#[test]
fn small_face_is_unclear_and_not_a_mismatch() {
    let small = imageops::resize(&draw_face(), 96, 120, imageops::Triangle);
    assert!(matches!(RECOGNIZER.compare_faces(&draw_face(), &small), Err(RecognitionError::FaceUnclear)));
}

#[test]
fn two_faces_are_refused() {
    let mut pair = RgbImage::new(640, 400);
    imageops::tile(&mut pair, &draw_face());
    assert!(matches!(RECOGNIZER.check_face(&pair), Err(RecognitionError::SeveralFaces)));
}
