//! The real text models, on drawn photos. The face models are tested in `tests/face_models.rs`.

use std::sync::LazyLock;

use ab_glyph::{Font, FontVec, point};
use haulyard_dev::fakes::recognition::TEXT_MODEL_DIRECTORY;
use haulyard_server::providers::recognition::{
    ModelRecognizer, RecognitionError, Recognizer, calibrate_face_match,
};
use image::{Rgb, RgbImage, imageops};

const FONT_PATH: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../node_modules/@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf"
);
const WHITE: Rgb<u8> = Rgb([245, 245, 240]);

static RECOGNIZER: LazyLock<ModelRecognizer> =
    LazyLock::new(|| ModelRecognizer::load(&[TEXT_MODEL_DIRECTORY.into()]).unwrap());

/// Draws `lines` one under another, each centred on `center_x`.
fn draw_text(image: &mut RgbImage, lines: &[&str], (center_x, top): (f32, f32), size: f32, color: Rgb<u8>) {
    let font = FontVec::try_from_vec(std::fs::read(FONT_PATH).unwrap()).unwrap();
    let pitch = size * 0.55;
    for (row, line) in lines.iter().enumerate() {
        for (column, character) in line.chars().enumerate() {
            let glyph = font
                .glyph_id(character)
                .with_scale_and_position(size, point(0.0, top + (row + 1) as f32 * size * 0.78));
            let Some(outline) = font.outline_glyph(glyph) else { continue };
            let bounds = outline.px_bounds();
            let left =
                center_x + (column as f32 - (line.len() - 1) as f32 / 2.0) * pitch - bounds.width() / 2.0;
            outline.draw(|x, y, coverage| {
                if coverage > 0.5 {
                    image.put_pixel(left as u32 + x, bounds.min.y as u32 + y, color);
                }
            });
        }
    }
}

fn draw_truck(plate_lines: &[&str]) -> RgbImage {
    let is_plate = |x, y| (210..430).contains(&x) && (100..210).contains(&y);
    let mut image =
        RgbImage::from_fn(
            640,
            280,
            |x, y| if is_plate(x, y) { Rgb([240, 200, 40]) } else { Rgb([70, 80, 95]) },
        );
    draw_text(&mut image, plate_lines, (320.0, 106.0), 56.0, Rgb([15, 15, 15]));
    image
}

fn draw_container(width: u32, height: u32, lines: &[&str]) -> RgbImage {
    let mut image = RgbImage::from_fn(width, height, |x, _| {
        if x / 90 % 2 == 0 { Rgb([130, 50, 40]) } else { Rgb([115, 42, 35]) }
    });
    draw_text(&mut image, lines, (width as f32 / 2.0, 40.0), 60.0, WHITE);
    image
}

#[test]
fn plate_on_two_lines_is_read() {
    assert_eq!(RECOGNIZER.read_plates(&draw_truck(&["MH46", "BF2210"])).unwrap()[0], "MH46BF2210");
}

#[test]
fn blurred_plate_gives_no_guess() {
    let blurred = imageops::fast_blur(&draw_truck(&["MH46", "BF2210"]), 14.0);
    assert_eq!(RECOGNIZER.read_plates(&blurred).unwrap(), [] as [String; 0]);
}

#[test]
fn container_number_on_a_door_is_read() {
    assert_eq!(
        RECOGNIZER.read_container_numbers(&draw_container(640, 220, &["CSQU 305438 3", "45G1"])).unwrap(),
        ["CSQU3054383"]
    );
}

#[test]
fn vertical_container_number_is_read() {
    let lines = ["C", "S", "Q", "U", "3", "0", "5", "4", "3", "8", "3"];
    assert_eq!(
        RECOGNIZER.read_container_numbers(&draw_container(260, 640, &lines)).unwrap(),
        ["CSQU3054383"]
    );
}

#[test]
fn missing_check_digit_is_not_computed() {
    assert_eq!(
        RECOGNIZER.read_container_numbers(&draw_container(640, 130, &["CSQU 305438"])).unwrap(),
        [] as [String; 0]
    );
}

#[test]
fn absent_models_let_the_server_start() {
    let result = ModelRecognizer::load(&[]).unwrap().read_plates(&RgbImage::new(8, 8));
    assert!(matches!(result, Err(RecognitionError::ModelAbsent)));
}

#[test]
fn model_that_does_not_load_is_named() {
    let directory = std::env::temp_dir().join(uuid::Uuid::new_v4().to_string());
    std::fs::create_dir(&directory).unwrap();
    std::fs::write(directory.join("ch_PP-OCRv4_det_infer.onnx"), "not a model").unwrap();
    let error = ModelRecognizer::load(&[directory.clone(), TEXT_MODEL_DIRECTORY.into()]).err().unwrap();
    std::fs::remove_dir_all(directory).unwrap();
    assert!(error.to_string().contains("ch_PP-OCRv4_det_infer.onnx"), "{error}");
}

#[test]
fn cosine_of_one_half_is_the_gates_threshold() {
    assert_eq!([-0.2, 0.25, 0.5, 1.0].map(calibrate_face_match), [0.0, 0.4, 0.8, 1.0]);
}
