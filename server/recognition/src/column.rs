//! Lays a column of upright characters out as a line, which the recognizer can read.

use std::ops::Range;

use image::{Rgb, RgbImage};

use crate::geometry::{Region, Vector};
use crate::raster::{compute_luminance, crop_region};
use crate::reading::LINE_HEIGHT;

const WIDTH: usize = 48;
/// How many widths to search above and below the detected region, which often holds only part of the number.
const SEARCH_MARGIN: f32 = 7.0;
const GLYPH_COUNT: usize = 11;
const GLYPH_SIZE: (u32, u32) = (26, 38);
const GLYPH_PITCH: u32 = 32;
/// Ink thresholds, each with the share of a framed check digit to trim on each side.
const ATTEMPTS: [(f32, f32); 4] = [(0.5, 0.17), (0.5, 0.0), (0.7, 0.12), (0.35, 0.22)];

/// A straightened column, with the paint subtracted.
pub struct Column {
    /// Row by row: 0 for the wall, and about 1 for a character.
    ink: Vec<[f32; WIDTH]>,
    /// The rows that the detector found.
    detected_rows: Range<usize>,
}

fn find_quantile(mut values: Vec<f32>, share: f32) -> f32 {
    let index = ((values.len() - 1) as f32 * share) as usize;
    *values.select_nth_unstable_by(index, f32::total_cmp).1
}

impl Column {
    /// Images of the column as a line, most promising first.
    pub fn list_layouts(photo: &RgbImage, region: &Region) -> impl Iterator<Item = RgbImage> {
        let column = Self::extract(photo, region);
        ATTEMPTS
            .into_iter()
            .filter_map(move |(threshold, frame_share)| column.lay_out(threshold, frame_share))
    }

    fn extract(photo: &RgbImage, region: &Region) -> Self {
        let margin = (SEARCH_MARGIN * WIDTH as f32) as usize;
        let detected_rows = margin..margin + (WIDTH as f32 * region.height / region.width) as usize;
        let band = Region { height: region.height + 2.0 * SEARCH_MARGIN * region.width, ..*region };
        let image = crop_region(photo, &band, WIDTH as u32, (detected_rows.end + margin) as u32);
        let mut rows: Vec<[f32; WIDTH]> = (0..image.height())
            .map(|y| std::array::from_fn(|x| compute_luminance(image.get_pixel(x as u32, y))))
            .collect();

        // Characters are the pixels that differ most from their surroundings, whether lighter or darker.
        let middle: Vec<f32> = rows[detected_rows.clone()]
            .iter()
            .flat_map(|row| row[WIDTH / 5..WIDTH * 4 / 5].to_vec())
            .collect();
        let [dark, median, light] = [0.03, 0.5, 0.97].map(|share| find_quantile(middle.clone(), share));
        let sign = if light - median >= median - dark { 1.0 } else { -1.0 };
        // Corrugations run down the wall, so each pixel column has a paint level of its own.
        let paint: [f32; WIDTH] = std::array::from_fn(|x| {
            find_quantile(rows[detected_rows.clone()].iter().map(|row| sign * row[x]).collect(), 0.25)
        });
        for row in &mut rows {
            *row = std::array::from_fn(|x| sign * row[x] - paint[x]);
            let lighting = find_quantile(row.to_vec(), 0.15);
            *row = row.map(|value| value - lighting);
        }
        let contrast = find_quantile(rows[detected_rows.clone()].concat(), 0.95).max(1.0);
        Self {
            ink: rows.into_iter().map(|row| row.map(|value| (value / contrast).clamp(0.0, 1.0))).collect(),
            detected_rows,
        }
    }

    /// The runs of rows that hold ink.
    fn find_runs(&self, threshold: f32) -> Vec<Range<usize>> {
        let mut runs: Vec<Range<usize>> = Vec::new();
        for (y, row) in self.ink.iter().enumerate() {
            if row[WIDTH / 6..WIDTH * 5 / 6].iter().filter(|value| **value > threshold).count() < 2 {
                continue;
            }
            match runs.last_mut() {
                Some(run) if run.end == y => run.end += 1,
                _ => runs.push(y..y + 1),
            }
        }
        runs
    }

    /// The rows of each character, from the top.
    fn find_glyph_rows(&self, threshold: f32) -> Option<Vec<Range<usize>>> {
        let runs = self.find_runs(threshold);
        let is_detected = |run: &Range<usize>| self.detected_rows.contains(&run.start.midpoint(run.end));
        let heights: Vec<f32> =
            runs.iter().filter(|run| is_detected(run) && run.len() > 5).map(|run| run.len() as f32).collect();
        let height = (heights.len() >= 3).then(|| find_quantile(heights, 0.5))?;

        // Touching characters form one run, which is cut evenly.
        let split_run = |run: Range<usize>| {
            let count = (run.len() as f32 / height + 0.15).floor().max(1.0) as usize;
            (0..count).map(move |index| {
                run.start + run.len() * index / count..run.start + run.len() * (index + 1) / count
            })
        };
        let sized =
            runs.into_iter().filter(|run| (0.55 * height..5.0 * height).contains(&(run.len() as f32)));
        let glyphs: Vec<Range<usize>> = sized.flat_map(split_run).collect();
        let groups = glyphs.chunk_by(|upper, lower| ((lower.start - upper.end) as f32) < 2.5 * height);
        let group = groups.max_by_key(|group| group.iter().filter(|glyph| is_detected(glyph)).count())?;
        (GLYPH_COUNT..2 * GLYPH_COUNT).contains(&group.len()).then(|| group.to_vec())
    }

    /// The box around the ink in `rows`.
    fn find_glyph_region(&self, rows: &Range<usize>, threshold: f32) -> Region {
        let has_ink =
            |x: &usize| self.ink[rows.clone()].iter().filter(|row| row[*x] > threshold).count() >= 2;
        let (left, right) =
            ((0..WIDTH).find(has_ink).unwrap_or(0), (0..WIDTH).rfind(has_ink).unwrap_or(WIDTH - 1) + 1);
        let center = Vector::new((left + right) as f32, (rows.start + rows.end) as f32) * 0.5;
        Region::new_upright(center, (right - left) as f32, rows.len() as f32)
    }

    fn lay_out(&self, threshold: f32, frame_share: f32) -> Option<RgbImage> {
        let regions: Vec<Region> = self
            .find_glyph_rows(threshold)?
            .iter()
            .map(|rows| self.find_glyph_region(rows, threshold))
            .collect();
        let usual_width = find_quantile(regions.iter().map(|region| region.width).collect(), 0.6);
        let usual_height = find_quantile(regions.iter().map(|region| region.height).collect(), 0.5);
        let page = RgbImage::from_fn(WIDTH as u32, self.ink.len() as u32, |x, y| {
            Rgb([255 - (255.0 * self.ink[y as usize][x as usize]) as u8; 3])
        });

        let mut line =
            RgbImage::from_pixel(GLYPH_PITCH * (regions.len() as u32 + 1), LINE_HEIGHT, Rgb([255; 3]));
        for (index, region) in regions.into_iter().enumerate() {
            let is_framed =
                index >= GLYPH_COUNT - 1 && (index == GLYPH_COUNT - 1 || region.height > 1.1 * usual_height);
            let (width, height) = match is_framed && frame_share > 0.0 {
                true => (region.width * (1.0 - 2.0 * frame_share), region.height * (1.0 - 1.6 * frame_share)),
                false => (region.width.max(usual_width) + 2.0, region.height + 2.0),
            };
            let glyph = crop_region(&page, &Region { width, height, ..region }, GLYPH_SIZE.0, GLYPH_SIZE.1);
            let (x, y) = (GLYPH_PITCH * index as u32 + GLYPH_PITCH / 2, (LINE_HEIGHT - GLYPH_SIZE.1) / 2);
            image::imageops::replace(&mut line, &glyph, x.into(), y.into());
        }
        Some(line)
    }
}
