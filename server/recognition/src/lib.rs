//! Computer vision for the gate. It is a crate of its own so that development builds can optimize it.

mod column;
mod container;
mod detection;
mod face;
mod geometry;
mod network;
mod onnx;
mod plate;
mod raster;
mod reading;

pub use self::face::{FaceEmbedding, FaceModels, FaceSearch};
pub use self::reading::TextModels;

/// Says whether a reading is well formed, and gives its stored form.
pub type Validator = fn(&str) -> Option<String>;
