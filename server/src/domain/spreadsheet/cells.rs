//! Reads one cell as the JSON value that the API takes. Ranges and lengths are checked by the API's own types.

use std::sync::LazyLock;

use regex::Regex;
use serde_json::{Value, json};

use super::dates::parse_instant;
use super::fold_word;
use crate::domain::calendar::to_india_date;
use crate::domain::city::find_cities_named;
use crate::domain::text::to_ascii_digit;
use crate::domain::value::InvalidValue;

type CellResult = Result<Value, InvalidValue>;

/// A number, with optional Indian or Western grouping.
const NUMBER: &str = r"([0-9]{1,12}|[1-9][0-9]{0,2}(?:,[0-9]{2,3}){0,3},[0-9]{3})";

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("pattern is valid")
}

static ISO_CODE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^([24l])([0245])([gvbsrhup])[0-9]$"));
static SIZE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^(20|40|45)(?:feet|foot|ft)?([a-z]*)$"));
static INTEGER_PATTERN: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^([0-9]{1,9})(?:\.0{1,2})?$"));
static WEIGHT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(&format!(r"^{NUMBER}(\.[0-9]+)?(t|mt|tons?|tonnes?|kgs?)?$")));
static AMOUNT_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(r"^(?:₹|rs\.?|inr)?{NUMBER}(?:\.([0-9]{{1,2}}))?(?:/-|inr)?$"))
});

pub fn to_ascii_digits(text: &str) -> String {
    text.chars().map(to_ascii_digit).collect()
}

/// In lower case, with ASCII digits and no spaces.
fn compact_number(text: &str) -> String {
    to_ascii_digits(text).to_lowercase().split_whitespace().collect()
}

fn build_number_error(text: &str) -> InvalidValue {
    InvalidValue::new("number_invalid", format!("{text:?} is not a number"))
}

/// The value whose spellings, each already folded, include `text`.
fn read_choice<T: Copy + Into<Value>>(text: &str, choices: &[(T, &[&str])]) -> CellResult {
    let word = fold_word(text);
    let choice = choices.iter().find(|(_, spellings)| spellings.contains(&word.as_str()));
    choice
        .map(|(value, _)| (*value).into())
        .ok_or_else(|| InvalidValue::new("import_word_unknown", format!("{text:?} is not a known value")))
}

pub fn read_text(text: &str) -> CellResult {
    Ok(text.into())
}

pub fn read_integer(text: &str) -> CellResult {
    let digits = compact_number(text);
    let captures = INTEGER_PATTERN.captures(&digits).ok_or_else(|| build_number_error(text))?;
    captures[1].parse::<i64>().map(Value::from).map_err(|_| build_number_error(text))
}

pub fn read_percent(text: &str) -> CellResult {
    read_integer(text.trim_end_matches('%'))
}

pub fn read_tonnes(text: &str) -> CellResult {
    let compact = compact_number(text);
    let captures = WEIGHT_PATTERN.captures(&compact).ok_or_else(|| build_number_error(text))?;
    let digits = captures[1].replace(',', "") + captures.get(2).map_or("", |fraction| fraction.as_str());
    let weight: f64 = digits.parse().map_err(|_| build_number_error(text))?;
    let is_kilograms = captures.get(3).is_some_and(|unit| unit.as_str().starts_with("kg"));
    Ok(if is_kilograms { weight / 1000.0 } else { weight }.into())
}

/// Rupees, as paise.
pub fn read_amount(text: &str) -> CellResult {
    let compact = compact_number(text);
    let paise = AMOUNT_PATTERN.captures(&compact).and_then(|captures| {
        let fraction = captures.get(2).map_or("", |fraction| fraction.as_str());
        format!("{}{fraction:0<2}", captures[1].replace(',', "")).parse::<i64>().ok()
    });
    paise
        .map(Value::from)
        .ok_or_else(|| InvalidValue::new("amount_invalid", format!("{text:?} is not an amount in rupees")))
}

pub fn read_instant(text: &str) -> CellResult {
    parse_instant(text).map(|instant| json!(instant))
}

pub fn read_date(text: &str) -> CellResult {
    parse_instant(text).map(|instant| json!(to_india_date(instant)))
}

/// A place's name or UN/LOCODE, with its state after a comma where the name is not unique.
pub fn read_city(text: &str) -> CellResult {
    let (name, state) =
        text.rsplit_once(',').map_or((text, None), |(name, state)| (name, Some(fold_word(state))));
    let mut cities = find_cities_named(name);
    if let Some(state) = state {
        cities.retain(|city| fold_word(city.state) == state || fold_word(city.state_code) == state);
    }
    match cities.as_slice() {
        [city] => Ok(city.id.into()),
        [] => Err(InvalidValue::new("import_city_unknown", format!("no place is named {text:?}"))),
        _ => Err(InvalidValue::new(
            "import_city_ambiguous",
            format!("{} places are named {text:?}", cities.len()),
        )),
    }
}

/// Reads a type word such as `RF` or `high cube` into `fields`.
fn add_type_word(mut fields: Value, word: &str) -> CellResult {
    const HIGH_CUBE_WORDS: [&str; 3] = ["highcube", "hc", "hq"];
    let rest =
        HIGH_CUBE_WORDS.iter().find_map(|marker| word.strip_prefix(marker).or(word.strip_suffix(marker)));
    if rest.is_some() || matches!(word, "rh" | "hr") {
        fields["isHighCube"] = true.into();
    }
    let word = rest.unwrap_or(word);
    if !word.is_empty() {
        fields["containerType"] = read_choice(
            word,
            &[
                ("dry", &["dry", "gp", "dv", "dc", "sd", "std", "standard", "general", "dryvan"]),
                ("reefer", &["reefer", "rf", "re", "rh", "hr", "ref", "refrigerated"]),
                ("open_top", &["opentop", "ot"]),
                ("flat_rack", &["flatrack", "fr", "flat"]),
            ],
        )?;
    }
    Ok(fields)
}

/// `40'`, `40 HC` or an ISO 6346 code such as `45G1`, whose first character is the length and second the height.
pub fn read_size(text: &str) -> CellResult {
    let word = fold_word(&to_ascii_digits(
        &read_integer(text).map_or_else(|_| text.to_owned(), |size| size.to_string()),
    ));
    if let Some(captures) = ISO_CODE_PATTERN.captures(&word) {
        let (_, [length, height, group]) = captures.extract();
        let size = read_choice(length, &[(20, &["2"]), (40, &["4"]), (45, &["l"])])?;
        let container_type = read_choice(
            group,
            &[
                ("dry", &["g", "v", "b", "s"]),
                ("reefer", &["r", "h"]),
                ("open_top", &["u"]),
                ("flat_rack", &["p"]),
            ],
        )?;
        let fields = json!({ "containerSize": size, "containerType": container_type });
        return add_type_word(fields, if height == "5" { "hc" } else { "" });
    }
    let captures = SIZE_PATTERN.captures(&word).ok_or_else(|| {
        InvalidValue::new("import_size_invalid", format!("{text:?} is not a container size"))
    })?;
    add_type_word(json!({ "containerSize": read_integer(&captures[1])? }), &captures[2])
}

/// A type word, or anything that `read_size` takes.
pub fn read_container_type(text: &str) -> CellResult {
    read_size(text).or_else(|_| add_type_word(json!({}), &fold_word(text)))
}

pub fn read_boolean(text: &str) -> CellResult {
    read_choice(text, &[(true, &["yes", "y", "true", "1"]), (false, &["no", "n", "false", "0"])])
}

pub fn read_laden(text: &str) -> CellResult {
    read_boolean(text).or_else(|_| {
        read_choice(
            text,
            &[
                (true, &["laden", "loaded", "full", "fcl", "lcl", "l", "f"]),
                (false, &["empty", "mty", "mt", "e"]),
            ],
        )
    })
}

pub fn read_examination(text: &str) -> CellResult {
    read_choice(
        text,
        &[
            ("none", &["none", "no", "n", "nil", "notrequired", "false"]),
            ("pending", &["pending", "due", "required"]),
            ("done", &["done", "completed", "complete", "cleared", "examined"]),
        ],
    )
}

/// A hold's reason. A word for "no" is no hold.
pub fn read_hold(text: &str) -> CellResult {
    let is_absent =
        read_boolean(text) == Ok(false.into()) || matches!(fold_word(text).as_str(), "none" | "nil");
    Ok(if is_absent { Value::Null } else { text.into() })
}

pub fn read_mode(text: &str) -> CellResult {
    read_choice(
        text,
        &[("road", &["road", "truck"]), ("rail", &["rail", "train"]), ("sea", &["sea", "ship"])],
    )
}

pub fn read_movement(text: &str) -> CellResult {
    read_choice(
        text,
        &[("import", &["import", "imp"]), ("export", &["export", "exp"]), ("domestic", &["domestic", "dom"])],
    )
}

pub fn read_vehicle_kind(text: &str) -> CellResult {
    let word = ["trailer", "feet", "foot", "ft"]
        .iter()
        .fold(fold_word(&to_ascii_digits(text)), |word, noise| word.replace(noise, ""));
    read_choice(
        &word,
        &[("trailer_20", &["20"]), ("trailer_40", &["40"]), ("multi_axle", &["multiaxle", "mxl", "mav"])],
    )
}
