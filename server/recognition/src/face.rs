//! YuNet finds a face and five landmarks; SFace embeds the aligned crop.

use std::path::Path;

use image::RgbImage;

use crate::geometry::{Region, Vector};
use crate::network::{BGR, Network, RGB};
use crate::onnx::dequantize_model;
use crate::raster::{compute_luminance, crop_region, get_full_region};

const DETECTOR_SIZE: u32 = 640;
const DETECTOR_STRIDES: [usize; 3] = [8, 16, 32];
const MIN_SCORE: f32 = 0.6;
const CROP_SIZE: u32 = 112;
/// Where SFace expects the eyes, the nose and the corners of the mouth.
const CROP_LANDMARKS: [Vector; 5] = [
    Vector::new(38.2946, 51.6963),
    Vector::new(73.5318, 51.5014),
    Vector::new(56.0252, 71.7366),
    Vector::new(41.5493, 92.3655),
    Vector::new(70.7299, 92.2041),
];
const MIN_FACE_WIDTH: f32 = 80.0;
/// Of the crop's brighter pixels, so that the test is of the exposure and not of the skin.
const MIN_HIGHLIGHT_LUMINANCE: f32 = 50.0;
/// A face less than this share of the largest one's width is in the background.
const BACKGROUND_WIDTH_SHARE: f32 = 0.6;

pub struct FaceModels {
    detector: Network,
    embedder: Network,
}

/// A unit vector.
pub struct FaceEmbedding(Vec<f32>);

pub enum FaceSearch {
    Found(FaceEmbedding),
    NoFace,
    SeveralFaces,
    /// Too small or too dark to compare.
    Unclear,
}

struct Face {
    score: f32,
    center: Vector,
    width: f32,
    landmarks: [Vector; 5],
}

impl FaceEmbedding {
    pub fn compute_cosine(&self, other: &Self) -> f32 {
        self.0.iter().zip(&other.0).map(|(first, second)| first * second).sum()
    }
}

impl FaceModels {
    pub fn load(detector_path: &Path, embedder_path: &Path) -> anyhow::Result<Self> {
        let load_network = |path, channel_order| {
            Network::load(path, |bytes| dequantize_model(&bytes), channel_order, |value| value)
        };
        Ok(Self { detector: load_network(detector_path, BGR)?, embedder: load_network(embedder_path, RGB)? })
    }

    pub fn find_face(&self, photo: &RgbImage) -> anyhow::Result<FaceSearch> {
        let mut faces = self.detect_faces(photo, 1.0)?;
        if faces.is_empty() {
            // The detector misses a face that fills the frame.
            faces = self.detect_faces(photo, 2.0)?;
        }
        faces.sort_by(|first, second| second.width.total_cmp(&first.width));
        let Some(face) = faces.first() else { return Ok(FaceSearch::NoFace) };
        if faces.get(1).is_some_and(|other| other.width > BACKGROUND_WIDTH_SHARE * face.width) {
            return Ok(FaceSearch::SeveralFaces);
        }

        let crop = crop_region(photo, &align_landmarks(&face.landmarks), CROP_SIZE, CROP_SIZE);
        let mut luminances: Vec<f32> = crop.pixels().map(compute_luminance).collect();
        luminances.sort_by(f32::total_cmp);
        if face.width < MIN_FACE_WIDTH || luminances[luminances.len() * 9 / 10] < MIN_HIGHLIGHT_LUMINANCE {
            return Ok(FaceSearch::Unclear);
        }
        let features = self.embedder.run(&crop)?.swap_remove(0);
        let length = features.iter().map(|value| value * value).sum::<f32>().sqrt();
        Ok(FaceSearch::Found(FaceEmbedding(features.iter().map(|value| value / length).collect())))
    }

    /// Looks at a square around the photo, `zoom_out` times its long side.
    fn detect_faces(&self, photo: &RgbImage, zoom_out: f32) -> anyhow::Result<Vec<Face>> {
        let full = get_full_region(photo);
        let side = full.width.max(full.height) * zoom_out;
        let square = Region::new_upright(full.center, side, side);
        let outputs = self.detector.run(&crop_region(photo, &square, DETECTOR_SIZE, DETECTOR_SIZE))?;

        let mut faces = Vec::new();
        for (level, stride) in DETECTOR_STRIDES.into_iter().enumerate() {
            let [classes, objects, boxes, landmarks] = [0, 3, 6, 9].map(|first| &outputs[first + level]);
            let column_count = DETECTOR_SIZE as usize / stride;
            let cell_size = side / column_count as f32;
            for index in 0..classes.len() {
                let score = (classes[index] * objects[index]).sqrt();
                if score < MIN_SCORE {
                    continue;
                }
                let cell = Vector::new((index % column_count) as f32, (index / column_count) as f32);
                let to_photo = |pair: &[f32]| {
                    square.to_photo_point(
                        (cell + Vector::new(pair[0], pair[1])) * cell_size - Vector::new(side, side) * 0.5,
                    )
                };
                faces.push(Face {
                    score,
                    center: to_photo(&boxes[index * 4..]),
                    width: boxes[index * 4 + 2].exp() * cell_size,
                    landmarks: std::array::from_fn(|point| to_photo(&landmarks[index * 10 + point * 2..])),
                });
            }
        }
        Ok(suppress_duplicates(faces))
    }
}

fn suppress_duplicates(mut faces: Vec<Face>) -> Vec<Face> {
    faces.sort_by(|first, second| second.score.total_cmp(&first.score));
    let mut distinct: Vec<Face> = Vec::new();
    for face in faces {
        if distinct
            .iter()
            .all(|kept| (kept.center - face.center).compute_length() > 0.6 * kept.width.max(face.width))
        {
            distinct.push(face);
        }
    }
    distinct
}

/// The square whose crop puts `landmarks` closest to `CROP_LANDMARKS`: a least-squares similarity transform.
fn align_landmarks(landmarks: &[Vector; 5]) -> Region {
    let compute_mean =
        |points: &[Vector; 5]| points.iter().fold(Vector::default(), |sum, point| sum + *point) * 0.2;
    let (crop_mean, photo_mean) = (compute_mean(&CROP_LANDMARKS), compute_mean(landmarks));
    let (mut x_axis, mut spread) = (Vector::default(), 0.0);
    for (crop_point, photo_point) in CROP_LANDMARKS.iter().zip(landmarks) {
        let (from, to) = (*crop_point - crop_mean, *photo_point - photo_mean);
        x_axis = x_axis + Vector::new(from.dot(to), from.to_perpendicular().dot(to));
        spread += from.dot(from);
    }
    let scale = x_axis.compute_length() / spread;
    let side = CROP_SIZE as f32 * scale;
    let frame = Region {
        center: photo_mean,
        right: x_axis * (1.0 / x_axis.compute_length()),
        width: side,
        height: side,
    };
    let crop_center = Vector::new(CROP_SIZE as f32, CROP_SIZE as f32) * 0.5;
    Region { center: frame.to_photo_point((crop_center - crop_mean) * scale), ..frame }
}
