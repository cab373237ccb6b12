//! Reads plates and container numbers from photos, and compares faces.

mod models;

use image::RgbImage;

pub use self::models::{ModelRecognizer, calibrate_face_match};

#[derive(Debug, thiserror::Error)]
pub enum RecognitionError {
    /// The gate falls back to typing, or to "face not checked".
    #[error("MODEL_DIRECTORY lacks the model")]
    ModelAbsent,
    #[error("the photo shows no face")]
    NoFace,
    #[error("the photo shows several faces")]
    SeveralFaces,
    /// Answer it with Retake, never with "mismatch".
    #[error("the face is too small or too dark")]
    FaceUnclear,
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

/// Every method takes upright photos and is CPU-bound: call it through `AppState::run_blocking`.
pub trait Recognizer: Send + Sync {
    /// Valid plates in their stored form, best first. Empty when none can be read.
    fn read_plates(&self, photo: &RgbImage) -> Result<Vec<String>, RecognitionError>;

    /// Numbers whose check digit was read and is correct, best first. Empty when none can be read.
    fn read_container_numbers(&self, photo: &RgbImage) -> Result<Vec<String>, RecognitionError>;

    /// Succeeds if the photo shows exactly one clear face.
    fn check_face(&self, photo: &RgbImage) -> Result<(), RecognitionError>;

    /// A calibrated score from 0 to 1, on which 0.8 or more is the same person.
    fn compare_faces(&self, enrolled: &RgbImage, photo: &RgbImage) -> Result<f64, RecognitionError>;
}
