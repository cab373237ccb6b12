//! Indian number plates, which on trucks are mostly painted on two lines.

use image::RgbImage;

use crate::Validator;
use crate::detection::detect_regions;
use crate::geometry::Region;
use crate::raster::get_full_region;
use crate::reading::{Candidates, Glyph, Line, TextModels, fit_pattern, join_lines, list_line_sequences};

const PHOTO_SIDES: [u32; 3] = [960, 480, 1440];
/// A closer look at a likely plate: the size of the view in line heights, and the stretch of its crops.
const CLOSE_VIEWS: [(f32, f32); 3] = [(7.0, 1.5), (10.0, 1.0), (5.5, 2.0)];
const CLOSE_VIEW_SIDE: u32 = 320;
const MAX_CLOSE_LOOK_COUNT: usize = 2;
/// A reading with this score ends the search.
const CONVINCING_SCORE: f32 = 0.75;
const MIN_SCORE: f32 = 0.03;
const REPAIR_PENALTY: f32 = 0.5;
const STRAY_GLYPH_PENALTY: f32 = 0.3;

/// The layouts of a plate, each with how usual it is.
const PATTERNS: [(&str, f32); 12] = [
    ("LLDDLLDDDD", 1.0),
    ("LLDDLDDDD", 1.0),
    ("LLDLLDDDD", 0.9),
    ("LLDLDDDD", 0.8),
    ("LLDLLLDDDD", 0.3),
    ("DDLLDDDDLL", 0.8),
    ("DDLLDDDDL", 0.5),
    ("LLDDLLDDD", 0.25),
    ("LLDDLDDD", 0.25),
    ("LLDLLDDD", 0.15),
    ("LLDLDDD", 0.15),
    ("LLDDDDDD", 0.1),
];

/// What a painted letter of a state code is misread as, and the letter.
const STATE_LETTER_REPAIRS: [(&str, char); 6] =
    [("UDIOL", 'J'), ("CBOQS", 'G'), ("NHW", 'M'), ("NM", 'H'), ("BP", 'R'), ("V", 'U')];

impl TextModels {
    /// The valid plates in `photo`, best first.
    pub fn read_plates(&self, photo: &RgbImage, validate: Validator) -> anyhow::Result<Vec<String>> {
        let mut candidates = Candidates::default();
        for long_side in PHOTO_SIDES {
            let lines = self.read_area(photo, &get_full_region(photo), long_side, 1.3)?;
            candidates.add_pass(find_plates(&lines, validate));
            for (line_count, stretch) in CLOSE_VIEWS {
                for region in select_likely_regions(&lines) {
                    if candidates.get_best_score() >= CONVINCING_SCORE {
                        return Ok(candidates.into_texts(MIN_SCORE));
                    }
                    let width = (line_count * region.height).max(1.5 * region.width);
                    let view = Region::new_upright(region.center, width, 0.7 * width);
                    candidates.add_pass(find_plates(
                        &self.read_area(photo, &view, CLOSE_VIEW_SIDE, stretch)?,
                        validate,
                    ));
                }
            }
            if candidates.get_best_score() >= CONVINCING_SCORE / 2.0 {
                break;
            }
        }
        Ok(candidates.into_texts(MIN_SCORE))
    }

    fn read_area(
        &self,
        photo: &RgbImage,
        area: &Region,
        long_side: u32,
        stretch: f32,
    ) -> anyhow::Result<Vec<Line>> {
        let regions = detect_regions(&self.detector, photo, area, long_side)?;
        let fits_plate = |region: &Region| !region.is_column() && region.width < 9.0 * region.height;
        let lines =
            regions.into_iter().filter(fits_plate).map(|region| self.read_region(photo, region, stretch));
        lines.filter(|line| !line.as_ref().is_ok_and(|line| line.glyphs.is_empty())).collect()
    }
}

/// The short lines with the most digits, which are probably parts of a plate.
fn select_likely_regions(lines: &[Line]) -> Vec<Region> {
    let count_digits = |line: &Line| line.glyphs.iter().filter(|glyph| glyph.symbol.is_ascii_digit()).count();
    let mut likely: Vec<&Line> = lines
        .iter()
        .filter(|line| line.glyphs.len() <= 11 && (1..=6).contains(&count_digits(line)))
        .collect();
    likely.sort_by_key(|line| std::cmp::Reverse(count_digits(line).min(4)));
    likely.iter().take(MAX_CLOSE_LOOK_COUNT).map(|line| line.region).collect()
}

fn find_plates(lines: &[Line], validate: Validator) -> Vec<(String, f32)> {
    let mut plates = Vec::new();
    for sequence in list_line_sequences(lines) {
        let glyphs = join_lines(lines, &sequence);
        // Bolts, borders and the IND mark read as stray glyphs at either end.
        for (leading_count, trailing_count) in [(0, 0), (1, 0), (0, 1), (1, 1), (2, 0), (3, 0)] {
            let Some(core) = glyphs.get(leading_count..glyphs.len().saturating_sub(trailing_count)) else {
                continue;
            };
            let penalty = STRAY_GLYPH_PENALTY.powi((leading_count.min(1) + trailing_count) as i32);
            plates.extend(score_patterns(core, validate).map(|(text, score)| (text, score * penalty)));
        }
    }
    plates
}

fn score_patterns(glyphs: &[Glyph], validate: Validator) -> impl Iterator<Item = (String, f32)> {
    PATTERNS.into_iter().filter_map(move |(pattern, prior)| {
        let fit = fit_pattern(glyphs, pattern)?;
        // I and O are not issued as series letters.
        let series_penalty = if fit.text[2..].contains(['I', 'O']) { 0.1 } else { 1.0 };
        let score = prior * series_penalty * fit.confidence * REPAIR_PENALTY.powi(fit.repair_count as i32);
        match validate(&fit.text) {
            Some(plate) => Some((plate, score)),
            None => Some((repair_state_code(&fit.text, validate)?, score * REPAIR_PENALTY)),
        }
    })
}

/// The plate that one changed letter of the state code makes valid.
fn repair_state_code(text: &str, validate: Validator) -> Option<String> {
    [1, 0].into_iter().find_map(|index| {
        let repairs =
            STATE_LETTER_REPAIRS.iter().filter(|(misreadings, _)| misreadings.contains(&text[index..=index]));
        repairs
            .filter_map(|(_, letter)| validate(&format!("{}{letter}{}", &text[..index], &text[index + 1..])))
            .next()
    })
}
