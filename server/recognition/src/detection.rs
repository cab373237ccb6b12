//! Finds the regions of a photo that hold text.

use image::RgbImage;

use crate::geometry::{Region, Vector};
use crate::network::Network;
use crate::raster::crop_region;

const PIXEL_THRESHOLD: f32 = 0.3;
const MIN_REGION_SCORE: f32 = 0.5;
const MIN_SIDE: f32 = 3.0;
/// The model marks a shrunken core of each line; this grows it back by area × ratio ÷ perimeter.
const EXPANSION_RATIO: f32 = 1.6;
/// Bounds the work on a photo full of text.
const MAX_REGION_COUNT: usize = 40;

/// The text regions in the upright `area` of `photo`, seen at `long_side` pixels.
pub fn detect_regions(
    detector: &Network,
    photo: &RgbImage,
    area: &Region,
    long_side: u32,
) -> anyhow::Result<Vec<Region>> {
    let scale = long_side as f32 / area.width.max(area.height);
    let [width, height] =
        [area.width, area.height].map(|side| (side * scale / 32.0).round().max(1.0) as usize * 32);
    // The area takes the rounded shape, so that both axes keep one scale.
    let area = Region::new_upright(area.center, width as f32 / scale, height as f32 / scale);
    let mut scores = detector.run(&crop_region(photo, &area, width as u32, height as u32))?.swap_remove(0);

    let mut regions = Vec::new();
    for index in 0..scores.len() {
        if scores[index] <= PIXEL_THRESHOLD {
            continue;
        }
        let (points, mean_score) = take_component(&mut scores, width, index);
        let core = Region::enclose_points(&points);
        if mean_score < MIN_REGION_SCORE || core.width.min(core.height) < MIN_SIDE {
            continue;
        }
        let growth = core.width * core.height * EXPANSION_RATIO / (core.width + core.height);
        regions.push(Region {
            center: area.to_photo_point(
                (core.center - Vector::new(width as f32, height as f32) * 0.5) * (1.0 / scale),
            ),
            right: core.right,
            width: (core.width + growth) / scale,
            height: (core.height + growth) / scale,
        });
    }
    regions.sort_by(|first, second| (second.width * second.height).total_cmp(&(first.width * first.height)));
    regions.truncate(MAX_REGION_COUNT);
    Ok(regions)
}

/// Clears the connected pixels above the threshold around `start`, and returns their centres and mean score.
fn take_component(scores: &mut [f32], width: usize, start: usize) -> (Vec<Vector>, f32) {
    let (mut points, mut score_sum, mut pending) = (Vec::new(), 0.0, vec![start]);
    while let Some(index) = pending.pop() {
        let Some(score) = scores.get_mut(index).filter(|score| **score > PIXEL_THRESHOLD) else { continue };
        score_sum += std::mem::take(score);
        let x = index % width;
        points.push(Vector::new(x as f32 + 0.5, (index / width) as f32 + 0.5));
        let neighbours = [
            (x > 0).then(|| index - 1),
            (x + 1 < width).then_some(index + 1),
            index.checked_sub(width),
            Some(index + width),
        ];
        pending.extend(neighbours.into_iter().flatten());
    }
    let mean_score = score_sum / points.len() as f32;
    (points, mean_score)
}
