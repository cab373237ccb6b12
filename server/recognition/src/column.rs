//! Lays a column of upright characters out as a line, which the recognizer can read.

use std::ops::Range;

use image::{Rgb, RgbImage};

use crate::geometry::{Region, Vector};
use crate::raster::{compute_luminance, crop_parallelogram, crop_region};
use crate::reading::LINE_HEIGHT;

const WIDTH: usize = 48;
/// How many widths to search above and below the detected region, which often holds only part of the number.
const SEARCH_MARGIN: f32 = 12.0;
const GLYPH_COUNT: usize = 11;
const GLYPH_SIZE: (u32, u32) = (26, 38);
const GLYPH_PITCH: u32 = 32;
const INK_THRESHOLDS: [f32; 2] = [0.5, 0.72];
/// The share of a framed check digit to trim on each side.
const FRAME_SHARES: [f32; 2] = [0.17, 0.0];
/// A column whose characters fit one height worse than this is not a number.
const MAX_SEGMENTATION_COST: f32 = 2.6;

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
        // A column leans because the camera was tilted, which turns its characters too, or by perspective, which does not.
        let is_leaning = region.right.y.abs() > 0.03;
        let row_directions =
            [Some(Vector::new(1.0, 0.0)), is_leaning.then_some(region.right)].into_iter().flatten();
        let views = [1.0, -1.0]
            .into_iter()
            .flat_map(move |sign| row_directions.clone().map(move |right| (sign, right)));
        let mut layouts: Vec<_> = views
            .flat_map(|(sign, right)| Self::extract(photo, region, right, sign).lay_out_variants())
            .collect();
        layouts.sort_by(|first, second| first.0.total_cmp(&second.0));
        layouts.into_iter().map(|(_, line)| line)
    }

    /// `sign` is 1 for light characters on a darker wall, and -1 for dark ones.
    fn extract(photo: &RgbImage, region: &Region, right: Vector, sign: f32) -> Self {
        let margin = (SEARCH_MARGIN * WIDTH as f32) as usize;
        let detected_rows = margin..margin + (WIDTH as f32 * region.height / region.width) as usize;
        let band = Region { height: region.height + 2.0 * SEARCH_MARGIN * region.width, right, ..*region };
        let image = crop_parallelogram(
            photo,
            &band,
            region.get_down(),
            WIDTH as u32,
            (detected_rows.end + margin) as u32,
        );
        let mut rows: Vec<[f32; WIDTH]> = (0..image.height())
            .map(|y| std::array::from_fn(|x| compute_luminance(image.get_pixel(x as u32, y))))
            .collect();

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

    /// Cuts each run into characters of about `height` rows, at the faintest row near each even cut.
    fn cut_runs(&self, runs: &[Range<usize>], height: usize) -> Vec<Range<usize>> {
        let mut glyphs = Vec::new();
        for run in runs.iter().filter(|run| run.len() >= height / 2) {
            let count = (run.len() as f32 / height as f32 - 0.1).round().max(1.0) as usize;
            let mut start = run.start;
            for index in 1..count {
                let even_cut = run.start + run.len() * index / count;
                let nearby = even_cut - height / 4..even_cut + height / 4;
                let cut = nearby
                    .min_by(|first, second| self.measure_ink(*first).total_cmp(&self.measure_ink(*second)))
                    .unwrap_or(even_cut);
                glyphs.push(start..cut);
                start = cut;
            }
            glyphs.push(start..run.end);
        }
        glyphs.retain(|glyph| !glyph.is_empty());
        glyphs
    }

    /// About 1 for a row through a character.
    fn measure_ink(&self, y: usize) -> f32 {
        self.ink[y][WIDTH / 6..WIDTH * 5 / 6].iter().sum::<f32>() / (WIDTH as f32 / 4.0)
    }

    /// How unlike a number `glyphs` are: by uneven heights, cuts through ink, wide gaps, and detected rows left out.
    fn compute_cost(&self, glyphs: &[Range<usize>], height: usize) -> f32 {
        let in_heights = |row_count: usize| row_count as f32 / height as f32;
        let unevenness: f32 = glyphs.iter().map(|glyph| (in_heights(glyph.len()) - 1.0).powi(2)).sum();
        let compute_join_cost = |pair: &[Range<usize>]| match pair[1].start.saturating_sub(pair[0].end) {
            0 => 0.35 * self.measure_ink(pair[1].start),
            gap => 0.5 * (in_heights(gap) - 1.2).max(0.0),
        };
        let omitted_row_count = glyphs[0].start.saturating_sub(self.detected_rows.start)
            + self.detected_rows.end.saturating_sub(glyphs[GLYPH_COUNT - 1].end);
        unevenness
            + glyphs.windows(2).map(compute_join_cost).sum::<f32>()
            + 0.15 * in_heights(omitted_row_count)
    }

    /// The likeliest ways to find a number's characters in the column, each as its cost and their rows.
    fn list_segmentations(&self, threshold: f32) -> Vec<(f32, Vec<Range<usize>>)> {
        let runs = self.find_runs(threshold);
        let mut scored = Vec::new();
        for height in WIDTH / 4..2 * WIDTH {
            scored.extend(
                self.cut_runs(&runs, height)
                    .windows(GLYPH_COUNT)
                    .map(|glyphs| (self.compute_cost(glyphs, height), glyphs.to_vec())),
            );
        }
        scored.sort_by(|first, second| first.0.total_cmp(&second.0));
        let max_cost = scored.first().map_or(0.0, |(cost, _)| MAX_SEGMENTATION_COST.min(cost + 0.5));
        let mut segmentations: Vec<(f32, Vec<Range<usize>>)> = Vec::new();
        for (cost, glyphs) in scored.into_iter().take_while(|(cost, _)| *cost <= max_cost) {
            if segmentations.len() < 2
                && segmentations.iter().all(|(_, known)| known[0].start != glyphs[0].start)
            {
                segmentations.push((cost, glyphs));
            }
        }
        segmentations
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

    /// Lines, each with the cost of its segmentation.
    fn lay_out_variants(&self) -> Vec<(f32, RgbImage)> {
        let page = RgbImage::from_fn(WIDTH as u32, self.ink.len() as u32, |x, y| {
            Rgb([255 - (255.0 * self.ink[y as usize][x as usize]) as u8; 3])
        });
        let mut lines = Vec::new();
        for threshold in INK_THRESHOLDS {
            for (cost, glyph_rows) in self.list_segmentations(threshold) {
                let regions: Vec<Region> =
                    glyph_rows.iter().map(|rows| self.find_glyph_region(rows, threshold)).collect();
                lines.extend(
                    FRAME_SHARES.map(|frame_share| (cost, lay_out_glyphs(&page, &regions, frame_share))),
                );
            }
        }
        lines
    }
}

fn lay_out_glyphs(page: &RgbImage, regions: &[Region], frame_share: f32) -> RgbImage {
    let usual_width = find_quantile(regions.iter().map(|region| region.width).collect(), 0.6);
    let mut line = RgbImage::from_pixel(GLYPH_PITCH * (regions.len() as u32 + 1), LINE_HEIGHT, Rgb([255; 3]));
    for (index, region) in regions.iter().enumerate() {
        let (width, height) = if index == GLYPH_COUNT - 1 && frame_share > 0.0 {
            (region.width * (1.0 - 2.0 * frame_share), region.height * (1.0 - 1.6 * frame_share))
        } else {
            (region.width.max(usual_width) + 2.0, region.height + 2.0)
        };
        let glyph = crop_region(page, &Region { width, height, ..*region }, GLYPH_SIZE.0, GLYPH_SIZE.1);
        let (x, y) = (GLYPH_PITCH * index as u32 + GLYPH_PITCH / 2, (LINE_HEIGHT - GLYPH_SIZE.1) / 2);
        image::imageops::replace(&mut line, &glyph, x.into(), y.into());
    }
    line
}

/// Joins the regions that are parts of one column, such as an owner code and the serial number under it.
pub fn merge_columns(regions: Vec<Region>) -> Vec<Region> {
    let mut columns: Vec<Region> = Vec::new();
    for region in regions {
        let is_continued = |column: &&mut Region| {
            let offset = column.to_local_offset(region.center);
            offset.x.abs() < 0.7 * column.width
                && offset.y.abs() - (column.height + region.height) / 2.0 < 1.5 * column.width
        };
        match columns.iter_mut().find(is_continued) {
            Some(column) => {
                *column = Region::enclose_points(&[column.list_corners(), region.list_corners()].concat())
            }
            None => columns.push(region),
        }
    }
    columns
}
