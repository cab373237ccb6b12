//! ISO 6346 numbers: on doors in one or two lines, and on side walls in a column.

use image::RgbImage;

use crate::Validator;
use crate::column::Column;
use crate::detection::detect_regions;
use crate::geometry::Region;
use crate::raster::get_full_region;
use crate::reading::{Candidates, Glyph, Line, TextModels, fit_pattern, join_lines, list_line_sequences};

const PATTERN: &str = "LLLLDDDDDDD";
const PHOTO_SIDES: [u32; 4] = [640, 320, 960, 1280];
const STRETCHES: [f32; 2] = [1.5, 1.0];
/// How many character widths to add on the right of a serial number, to take in its framed check digit.
const CHECK_DIGIT_REACHES: [f32; 3] = [1.3, 2.2, 3.2];
const MAX_COLUMN_COUNT: usize = 4;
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
        for long_side in PHOTO_SIDES {
            let regions = detect_regions(&self.detector, photo, &get_full_region(photo), long_side)?;
            let (columns, rows): (Vec<Region>, Vec<Region>) =
                regions.into_iter().partition(Region::is_column);
            for region in columns.iter().take(MAX_COLUMN_COUNT) {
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
        for line in Column::list_layouts(photo, region) {
            let glyphs = self.read_image(&line)?;
            let numbers = find_numbers(&glyphs, validate);
            if !numbers.is_empty() {
                return Ok(numbers);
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

fn find_numbers(glyphs: &[Glyph], validate: Validator) -> Vec<(String, f32)> {
    let fits = glyphs.windows(PATTERN.len()).filter_map(|window| fit_pattern(window, PATTERN));
    // The fourth letter is the equipment category.
    let numbers = fits.filter(|fit| matches!(&fit.text[3..4], "U" | "J" | "Z"));
    numbers.filter_map(|fit| Some((validate(&fit.text)?, fit.confidence))).collect()
}
