use std::path::{Path, PathBuf};

use anyhow::Context;
use aws_lc_rs::digest;
use haulyard_recognition::{FaceEmbedding, FaceModels, FaceSearch, TextModels};
use image::RgbImage;

use super::{RecognitionError, Recognizer};
use crate::domain::container::ContainerNumber;
use crate::domain::vehicle::Plate;

const TEXT_FILES: [&str; 3] =
    ["ch_PP-OCRv4_det_infer.onnx", "ch_PP-OCRv4_rec_infer.onnx", "ppocr_keys_v1.txt"];
const FACE_FILES: [&str; 2] =
    ["face_detection_yunet_2023mar_int8bq.onnx", "face_recognition_sface_2021dec_int8bq.onnx"];
/// The calibration holds for exactly these files.
const FACE_FILE_HASHES: [&str; 2] = [
    "49f000ec501fef24739071fc7e68267d32209045b6822c0c72dce1da25726f10",
    "fb143eea07838aa532d1c95df5f69899974ea0140e1fba05e94204be13ed74ee",
];
const THRESHOLD_COSINE: f64 = 0.5;
const THRESHOLD_SCORE: f64 = 0.8;

pub struct ModelRecognizer {
    text: Option<TextModels>,
    faces: Option<FaceModels>,
}

impl ModelRecognizer {
    /// Takes each file from the first of `directories` that has it. A file that does not load is an error.
    pub fn load(directories: &[PathBuf]) -> anyhow::Result<Self> {
        let text = find_files(directories, TEXT_FILES)
            .map(|[detector, recognizer, alphabet]| TextModels::load(&detector, &recognizer, &alphabet));
        let faces = find_files(directories, FACE_FILES).map(|paths| {
            paths.iter().zip(FACE_FILE_HASHES).try_for_each(|(path, hash)| check_hash(path, hash))?;
            FaceModels::load(&paths[0], &paths[1])
        });
        Ok(Self { text: text.transpose()?, faces: faces.transpose()? })
    }

    fn get_text_models(&self) -> Result<&TextModels, RecognitionError> {
        self.text.as_ref().ok_or(RecognitionError::ModelAbsent)
    }

    fn embed_face(&self, photo: &RgbImage) -> Result<FaceEmbedding, RecognitionError> {
        match self.faces.as_ref().ok_or(RecognitionError::ModelAbsent)?.find_face(photo)? {
            FaceSearch::Found(embedding) => Ok(embedding),
            FaceSearch::NoFace => Err(RecognitionError::NoFace),
            FaceSearch::SeveralFaces => Err(RecognitionError::SeveralFaces),
            FaceSearch::Unclear => Err(RecognitionError::FaceUnclear),
        }
    }
}

fn find_files<const COUNT: usize>(directories: &[PathBuf], names: [&str; COUNT]) -> Option<[PathBuf; COUNT]> {
    let paths =
        names.map(|name| directories.iter().map(|directory| directory.join(name)).find(|path| path.exists()));
    let missing: Vec<&str> =
        names.into_iter().zip(&paths).filter_map(|(name, path)| path.is_none().then_some(name)).collect();
    if !missing.is_empty() {
        tracing::info!("MODEL_DIRECTORY lacks {}, so that recognition is off", missing.join(", "));
        return None;
    }
    Some(paths.map(Option::unwrap_or_default))
}

fn check_hash(path: &Path, expected: &str) -> anyhow::Result<()> {
    let content = std::fs::read(path).with_context(|| format!("cannot read the model {}", path.display()))?;
    let actual: String =
        digest::digest(&digest::SHA256, &content).as_ref().iter().map(|byte| format!("{byte:02x}")).collect();
    anyhow::ensure!(
        actual == expected,
        "the model {} has SHA-256 {actual}; expected {expected}",
        path.display()
    );
    Ok(())
}

/// Maps cosines 0, 0.5 and 1 to scores 0, 0.8 and 1, linearly between them.
pub fn calibrate_face_match(cosine: f64) -> f64 {
    let cosine = cosine.clamp(0.0, 1.0);
    if cosine < THRESHOLD_COSINE {
        cosine / THRESHOLD_COSINE * THRESHOLD_SCORE
    } else {
        THRESHOLD_SCORE + (cosine - THRESHOLD_COSINE) / (1.0 - THRESHOLD_COSINE) * (1.0 - THRESHOLD_SCORE)
    }
}

impl Recognizer for ModelRecognizer {
    fn read_plates(&self, photo: &RgbImage) -> Result<Vec<String>, RecognitionError> {
        Ok(self
            .get_text_models()?
            .read_plates(photo, |text| Some(text.parse::<Plate>().ok()?.to_string()))?)
    }

    fn read_container_numbers(&self, photo: &RgbImage) -> Result<Vec<String>, RecognitionError> {
        Ok(self
            .get_text_models()?
            .read_container_numbers(photo, |text| Some(text.parse::<ContainerNumber>().ok()?.to_string()))?)
    }

    fn check_face(&self, photo: &RgbImage) -> Result<(), RecognitionError> {
        self.embed_face(photo).map(drop)
    }

    fn compare_faces(&self, enrolled: &RgbImage, photo: &RgbImage) -> Result<f64, RecognitionError> {
        let cosine = self.embed_face(photo)?.compute_cosine(&self.embed_face(enrolled)?);
        Ok(calibrate_face_match(cosine.into()))
    }
}
