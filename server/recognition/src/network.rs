use std::path::Path;
use std::sync::{Arc, LazyLock};

use anyhow::Context;
use image::RgbImage;
use rten::{Model, RunOptions, ThreadPool, Value};

pub const RGB: [usize; 3] = [0, 1, 2];
pub const BGR: [usize; 3] = [2, 1, 0];

/// Half of the cores, which leaves the rest to serve other requests during a burst of scans.
static THREAD_POOL: LazyLock<Arc<ThreadPool>> = LazyLock::new(|| {
    let core_count = std::thread::available_parallelism().map_or(2, usize::from);
    Arc::new(ThreadPool::with_num_threads(core_count.div_ceil(2)))
});

/// An ONNX model that takes one image.
pub struct Network {
    model: Model,
    channel_order: [usize; 3],
    normalize: fn(f32) -> f32,
}

impl Network {
    /// `convert` turns the file's bytes into a model that the runtime can load.
    pub fn load(
        path: &Path,
        convert: impl FnOnce(Vec<u8>) -> anyhow::Result<Vec<u8>>,
        channel_order: [usize; 3],
        normalize: fn(f32) -> f32,
    ) -> anyhow::Result<Self> {
        let load_model = || anyhow::Ok(Model::load(convert(std::fs::read(path)?)?)?);
        let model = load_model().with_context(|| format!("cannot load the model {}", path.display()))?;
        Ok(Self { model, channel_order, normalize })
    }

    /// The model's outputs in their declared order, each flattened.
    pub fn run(&self, image: &RgbImage) -> anyhow::Result<Vec<Vec<f32>>> {
        let planes = self
            .channel_order
            .iter()
            .flat_map(|&channel| image.pixels().map(move |pixel| f32::from(pixel[channel])));
        let input = Value::from_shape(
            [1, 3, image.height() as usize, image.width() as usize],
            planes.map(self.normalize).collect::<Vec<_>>(),
        )?;
        let options = RunOptions::default().with_thread_pool(Some(THREAD_POOL.clone()));
        let outputs = self.model.run(
            vec![(self.model.input_ids()[0], input.into())],
            self.model.output_ids(),
            Some(options),
        )?;
        outputs
            .into_iter()
            .map(|output| Ok(output.into_tensor::<f32>().context("model output is not f32")?.into_data()))
            .collect()
    }
}
