//! ISO 6346 numbers: on doors in one or two lines, and on side walls in a column.

use image::RgbImage;

use crate::Validator;
use crate::column::{Column, merge_columns};
use crate::detection::detect_regions;
use crate::geometry::{Region, Vector};
use crate::raster::{crop_parallelogram, get_full_region};
use crate::reading::{Candidates, Glyph, Line, TextModels, fit_pattern, join_lines, list_line_sequences};

const PATTERN: &str = "LLLLDDDDDDD";
/// Each pass is the long side at which to detect, and the slope to take out of a door seen from below.
const PASSES: [(u32, f32); 6] = [(640, 0.0), (320, 0.0), (960, 0.0), (640, 0.6), (640, -0.6), (1280, 0.0)];
const STRETCHES: [f32; 2] = [1.5, 1.0];
/// How many character widths to add on the right of a serial number, to take in its framed check digit.
const CHECK_DIGIT_REACHES: [f32; 3] = [1.3, 2.2, 3.2];
const MAX_COLUMN_COUNT: usize = 3;
const MAX_LAYOUT_COUNT: usize = 8;
const MAX_MISS_COUNT: usize = 3;
const MAX_ROW_COUNT: usize = 12;
/// One misreading in ten has a valid check digit, so a doubtful reading needs support from another pass.
const CONVINCING_SCORE: f32 = 0.3;
const MIN_SCORE: f32 = 0.05;

impl TextModels {
    /// The numbers in `photo` whose check digit was read and is correct, best first.
    pub fn read_container_numbers(
        &self,
        photo: &RgbImage,
        validate: Validator,
    ) -> anyhow::Result<Vec<String>> {
        let mut candidates = Candidates::default();
        for (long_side, slope) in PASSES {
            let levelled = (slope != 0.0).then(|| level_photo(photo, slope));
            let photo = levelled.as_ref().unwrap_or(photo);
            let regions = detect_regions(&self.detector, photo, &get_full_region(photo), long_side)?;
            let (columns, rows): (Vec<Region>, Vec<Region>) =
                regions.into_iter().partition(Region::is_column);
            for region in merge_columns(columns).iter().take(MAX_COLUMN_COUNT).filter(|_| slope == 0.0) {
                candidates.add_pass(self.read_column(photo, region, validate)?);
            }
            for stretch in STRETCHES {
                if candidates.get_best_score() < CONVINCING_SCORE {
                    candidates.add_pass(self.read_rows(photo, &rows, stretch, validate)?);
                }
            }
            if candidates.get_best_score() >= CONVINCING_SCORE {
                break;
            }
        }
        Ok(candidates.into_texts(MIN_SCORE))
    }

    fn read_column(
        &self,
        photo: &RgbImage,
        region: &Region,
        validate: Validator,
    ) -> anyhow::Result<Vec<(String, f32)>> {
        let mut miss_count = 0;
        for line in Column::list_layouts(photo, region).take(MAX_LAYOUT_COUNT) {
            let glyphs = self.read_image(&line)?;
            let numbers = find_numbers(&glyphs, validate);
            if !numbers.is_empty() {
                return Ok(numbers);
            }
            // Another layout helps a near miss, but not a column that is something else, such as the size code.
            miss_count += usize::from(!glyphs.iter().take(5).any(|glyph| glyph.symbol == 'U'));
            if miss_count == MAX_MISS_COUNT {
                break;
            }
        }
        Ok(Vec::new())
    }

    fn read_rows(
        &self,
        photo: &RgbImage,
        regions: &[Region],
        stretch: f32,
        validate: Validator,
    ) -> anyhow::Result<Vec<(String, f32)>> {
        let lines = regions
            .iter()
            .take(MAX_ROW_COUNT)
            .map(|region| self.read_region(photo, *region, stretch))
            .collect::<anyhow::Result<Vec<Line>>>()?;
        let sequences = list_line_sequences(&lines);
        let numbers: Vec<_> = sequences
            .iter()
            .flat_map(|sequence| find_numbers(&join_lines_of_number(&lines, sequence), validate))
            .collect();
        if !numbers.is_empty() {
            return Ok(numbers);
        }
        for sequence in sequences {
            let (last_index, leading) = sequence.split_last().expect("a sequence has a line");
            let last = &lines[*last_index];
            if fit_pattern(&join_lines(&lines, &sequence), &PATTERN[..10]).is_none() || last.glyphs.is_empty()
            {
                continue;
            }
            for reach in CHECK_DIGIT_REACHES {
                let widened = last.region.extend_right(reach * last.region.width / last.glyphs.len() as f32);
                let glyphs =
                    [join_lines(&lines, leading), self.read_region(photo, widened, stretch)?.glyphs].concat();
                let numbers = find_numbers(&glyphs, validate);
                if !numbers.is_empty() {
                    return Ok(numbers);
                }
            }
        }
        Ok(Vec::new())
    }
}

/// The joined lines, unless the last is a size and type code such as 45G1, whose 4 could pass for a check digit.
fn join_lines_of_number(lines: &[Line], sequence: &[usize]) -> Vec<Glyph> {
    let glyphs = join_lines(lines, sequence);
    if sequence.len() > 1 && glyphs.len() > PATTERN.len() + 1 { Vec::new() } else { glyphs }
}

/// Shears `photo` so that text that falls by `slope` runs level, with its upright strokes still upright.
fn level_photo(photo: &RgbImage, slope: f32) -> RgbImage {
    let sloped = Region { right: Vector::new(1.0, slope), ..get_full_region(photo) };
    crop_parallelogram(photo, &sloped, Vector::new(0.0, 1.0), photo.width(), photo.height())
}

fn find_numbers(glyphs: &[Glyph], validate: Validator) -> Vec<(String, f32)> {
    let fit_number = |window: &[Glyph]| {
        let mut number = window.to_vec();
        // The fourth letter is the equipment category, which is U for every freight container.
        number[3].symbol = if "U0ODV".contains(number[3].symbol) { 'U' } else { return None };
        let fit = fit_pattern(&number, PATTERN)?;
        Some((validate(&fit.text)?, fit.confidence))
    };
    glyphs.windows(PATTERN.len()).filter_map(fit_number).collect()
}
