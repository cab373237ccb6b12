use image::{Rgb, RgbImage};

use crate::geometry::{Region, Vector};

const MAX_SAMPLES_PER_AXIS: f32 = 4.0;

pub fn get_full_region(image: &RgbImage) -> Region {
    let (width, height) = (image.width() as f32, image.height() as f32);
    Region::new_upright(Vector::new(width / 2.0, height / 2.0), width, height)
}

/// Resamples `region` to `width` by `height` pixels. Outside the image, its edge repeats.
pub fn crop_region(image: &RgbImage, region: &Region, width: u32, height: u32) -> RgbImage {
    crop_parallelogram(image, region, region.get_down(), width, height)
}

/// Like `crop_region`, with the region's height running along `down`, which need not be square to its width.
pub fn crop_parallelogram(
    image: &RgbImage,
    region: &Region,
    down: Vector,
    width: u32,
    height: u32,
) -> RgbImage {
    let step = Vector::new(region.width / width as f32, region.height / height as f32);
    // Averaging several samples a pixel avoids aliasing when shrinking.
    let sample_count = step.x.max(step.y).round().clamp(1.0, MAX_SAMPLES_PER_AXIS) as u32;
    RgbImage::from_fn(width, height, |x, y| {
        let mut sum = [0.0; 3];
        for index in 0..sample_count * sample_count {
            let [x_fraction, y_fraction] = [index % sample_count, index / sample_count]
                .map(|part| (part as f32 + 0.5) / sample_count as f32);
            let offset = Vector::new(
                (x as f32 + x_fraction) * step.x - region.width / 2.0,
                (y as f32 + y_fraction) * step.y - region.height / 2.0,
            );
            let sample = interpolate_pixel(image, region.center + region.right * offset.x + down * offset.y);
            sum = [0, 1, 2].map(|channel| sum[channel] + sample[channel]);
        }
        Rgb(sum.map(|total| (total / (sample_count * sample_count) as f32 + 0.5) as u8))
    })
}

fn interpolate_pixel(image: &RgbImage, point: Vector) -> [f32; 3] {
    let (last_x, last_y) = (image.width() - 1, image.height() - 1);
    let (x, y) = ((point.x - 0.5).clamp(0.0, last_x as f32), (point.y - 0.5).clamp(0.0, last_y as f32));
    let (left, top) = (x as u32, y as u32);
    let (right, bottom) = ((left + 1).min(last_x), (top + 1).min(last_y));
    let corners = [(left, top), (right, top), (left, bottom), (right, bottom)]
        .map(|(x, y)| image.get_pixel(x, y).0.map(f32::from));
    let blend = |first: f32, second: f32, share: f32| first + (second - first) * share;
    [0, 1, 2].map(|channel| {
        let upper = blend(corners[0][channel], corners[1][channel], x - left as f32);
        let lower = blend(corners[2][channel], corners[3][channel], x - left as f32);
        blend(upper, lower, y - top as f32)
    })
}

pub fn compute_luminance(Rgb([red, green, blue]): &Rgb<u8>) -> f32 {
    0.299 * f32::from(*red) + 0.587 * f32::from(*green) + 0.114 * f32::from(*blue)
}
