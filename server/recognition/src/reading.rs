//! Reads the letters and digits in a region, and fits them to a pattern.

use std::path::Path;

use anyhow::Context;
use image::RgbImage;

use crate::geometry::Region;
use crate::network::{BGR, Network};
use crate::raster::crop_region;

pub const LINE_HEIGHT: u32 = 48;
const MAX_LINE_WIDTH: f32 = 800.0;
/// The model's classes are the CTC blank, the alphabet, and a space.
const EXTRA_CLASS_COUNT: usize = 2;
/// Letters that are read as digits, and the reverse. The first pair with a digit gives its letter.
const LOOKALIKES: [(char, char); 10] = [
    ('O', '0'),
    ('I', '1'),
    ('S', '5'),
    ('B', '8'),
    ('Z', '2'),
    ('G', '6'),
    ('A', '4'),
    ('T', '7'),
    ('D', '0'),
    ('Q', '0'),
];
const MAX_REPAIR_COUNT: usize = 2;

/// PP-OCRv4's detector and recognizer.
pub struct TextModels {
    pub(crate) detector: Network,
    recognizer: Network,
    class_count: usize,
    /// The classes that are letters or digits, with lower case folded in.
    symbol_classes: Vec<(usize, char)>,
}

#[derive(Clone, Copy, Debug)]
pub struct Glyph {
    pub symbol: char,
    pub probability: f32,
}

#[derive(Clone, Debug)]
pub struct Line {
    pub region: Region,
    pub glyphs: Vec<Glyph>,
}

impl TextModels {
    pub fn load(detector_path: &Path, recognizer_path: &Path, alphabet_path: &Path) -> anyhow::Result<Self> {
        let alphabet = std::fs::read_to_string(alphabet_path)
            .with_context(|| format!("cannot read the alphabet {}", alphabet_path.display()))?;
        let symbols = alphabet
            .lines()
            .zip(1..)
            .filter_map(|(line, class)| Some((class, line.parse::<char>().ok()?.to_ascii_uppercase())));
        let symbol_classes: Vec<_> = symbols.filter(|(_, symbol)| symbol.is_ascii_alphanumeric()).collect();
        anyhow::ensure!(
            !symbol_classes.is_empty(),
            "the alphabet {} has no letters or digits",
            alphabet_path.display()
        );
        let load_network = |path| Network::load(path, Ok, BGR, |value| value / 127.5 - 1.0);
        Ok(Self {
            detector: load_network(detector_path)?,
            recognizer: load_network(recognizer_path)?,
            class_count: alphabet.lines().count() + EXTRA_CLASS_COUNT,
            symbol_classes,
        })
    }

    /// `stretch` widens the crop, which separates narrow characters.
    pub(crate) fn read_region(&self, photo: &RgbImage, region: Region, stretch: f32) -> anyhow::Result<Line> {
        let width = (LINE_HEIGHT as f32 * stretch * region.width / region.height).clamp(32.0, MAX_LINE_WIDTH);
        let glyphs =
            self.read_image(&crop_region(photo, &region, (width as u32).next_multiple_of(8), LINE_HEIGHT))?;
        Ok(Line { region, glyphs })
    }

    /// Greedy CTC decoding, in which every class but a letter or digit counts as the blank.
    pub(crate) fn read_image(&self, line: &RgbImage) -> anyhow::Result<Vec<Glyph>> {
        let probabilities = self.recognizer.run(line)?.swap_remove(0);
        let mut glyphs: Vec<Glyph> = Vec::new();
        let mut previous_symbol = None;
        for step in probabilities.chunks_exact(self.class_count) {
            let mut totals = [0.0_f32; 128];
            self.symbol_classes.iter().for_each(|(class, symbol)| totals[*symbol as usize] += step[*class]);
            let (code, probability) = totals
                .into_iter()
                .enumerate()
                .max_by(|first, second| first.1.total_cmp(&second.1))
                .expect("array is not empty");
            let symbol = (totals.iter().sum::<f32>() > 0.4).then_some(char::from(code as u8));
            match (symbol, glyphs.last_mut()) {
                (Some(_), Some(last)) if symbol == previous_symbol => {
                    last.probability = last.probability.max(probability)
                }
                (Some(symbol), _) => glyphs.push(Glyph { symbol, probability }),
                (None, _) => {}
            }
            previous_symbol = symbol;
        }
        Ok(glyphs)
    }
}

/// Every run of up to three lines in which each follows the one before, as its lines' indexes.
pub fn list_line_sequences(lines: &[Line]) -> Vec<Vec<usize>> {
    let mut sequences: Vec<Vec<usize>> = (0..lines.len()).map(|index| vec![index]).collect();
    let mut cursor = 0;
    while let Some(sequence) = sequences.get(cursor).filter(|sequence| sequence.len() < 3).cloned() {
        let last = &lines[sequence[sequence.len() - 1]];
        let followers = (0..lines.len())
            .filter(|index| !sequence.contains(index) && last.region.is_followed_by(&lines[*index].region));
        sequences.extend(followers.map(|index| [sequence.as_slice(), &[index]].concat()));
        cursor += 1;
    }
    sequences
}

pub fn join_lines(lines: &[Line], sequence: &[usize]) -> Vec<Glyph> {
    sequence.iter().flat_map(|index| lines[*index].glyphs.iter().copied()).collect()
}

pub struct Fit {
    pub text: String,
    pub repair_count: usize,
    /// The product of the glyphs' probabilities.
    pub confidence: f32,
}

/// Fits `glyphs` to a pattern of `L` for a letter and `D` for a digit, swapping at most two lookalikes.
pub fn fit_pattern(glyphs: &[Glyph], pattern: &str) -> Option<Fit> {
    let fit_symbol = |(glyph, kind): (&Glyph, char)| match (kind, glyph.symbol.is_ascii_digit()) {
        ('L', true) => LOOKALIKES.iter().find(|(_, digit)| *digit == glyph.symbol).map(|(letter, _)| *letter),
        ('D', false) => {
            LOOKALIKES.iter().find(|(letter, _)| *letter == glyph.symbol).map(|(_, digit)| *digit)
        }
        _ => Some(glyph.symbol),
    };
    let text: String = glyphs.iter().zip(pattern.chars()).map(fit_symbol).collect::<Option<_>>()?;
    let repair_count = text.chars().zip(glyphs).filter(|(symbol, glyph)| *symbol != glyph.symbol).count();
    let confidence = glyphs.iter().map(|glyph| glyph.probability).product();
    (glyphs.len() == pattern.len() && repair_count <= MAX_REPAIR_COUNT).then_some(Fit {
        text,
        repair_count,
        confidence,
    })
}

/// Valid readings with the evidence for each, summed over passes.
#[derive(Default)]
pub struct Candidates(Vec<(String, f32)>);

impl Candidates {
    /// Adds one pass. A reading that it found several ways counts once, at its best score.
    pub fn add_pass(&mut self, mut readings: Vec<(String, f32)>) {
        readings.sort_by(|first, second| first.0.cmp(&second.0).then(second.1.total_cmp(&first.1)));
        readings.dedup_by(|later, earlier| later.0 == earlier.0);
        for (text, score) in readings {
            match self.0.iter_mut().find(|(known, _)| *known == text) {
                Some((_, total)) => *total += score,
                None => self.0.push((text, score)),
            }
        }
        self.0.sort_by(|first, second| second.1.total_cmp(&first.1));
    }

    pub fn get_best_score(&self) -> f32 {
        self.0.first().map_or(0.0, |(_, score)| *score)
    }

    /// Best first, without those below `min_score` or far below the best.
    pub fn into_texts(self, min_score: f32) -> Vec<String> {
        let threshold = min_score.max(self.get_best_score() / 3.0);
        self.0.into_iter().filter(|(_, score)| *score >= threshold).map(|(text, _)| text).collect()
    }
}
