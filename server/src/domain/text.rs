use super::value::{InvalidValue, string_value};

string_value!(
    /// One line of 1 to 120 characters, trimmed.
    ShortText,
    |input| normalize_text(&input.split_whitespace().collect::<Vec<_>>().join(" "), 120)
);

string_value!(
    /// 1 to 1,000 characters, trimmed. It may have line breaks.
    LongText,
    |input| normalize_text(input, 1000)
);

string_value!(
    /// An email address of at most 254 characters, in lower case.
    EmailAddress,
    |input| {
        let address = normalize_text(input, 254)?.to_lowercase();
        match address.parse::<lettre::Address>() {
            Ok(parsed) if parsed.domain().contains('.') => Ok(address),
            _ => Err(InvalidValue::new("email_invalid", format!("{address:?} is not an email address"))),
        }
    }
);

pub fn normalize_text(input: &str, max_length: usize) -> Result<String, InvalidValue> {
    let text = input.trim();
    let length = text.chars().count();
    if length == 0 {
        return Err(InvalidValue::new("required", "text is empty"));
    }
    if length > max_length {
        return Err(InvalidValue::new("too_long", format!("length {length} exceeds {max_length}")));
    }
    if text.chars().any(|character| character.is_control() && !character.is_whitespace()) {
        return Err(InvalidValue::new("invalid_value", "text contains a control character"));
    }
    Ok(text.to_owned())
}

/// Prepares a typed identifier for parsing: converts it to upper case and ASCII digits, and removes
/// separators and the invisible marks that pasting adds.
pub fn compact_identifier(input: &str) -> String {
    input
        .chars()
        .filter(|&character| !is_separator(character))
        .map(|character| to_ascii_digit(character).to_ascii_uppercase())
        .collect()
}

/// Converts a Devanagari digit, and returns any other character as it is.
pub fn to_ascii_digit(character: char) -> char {
    match character {
        '०'..='९' => char::from(b'0' + (character as u32 - '०' as u32) as u8),
        _ => character,
    }
}

fn is_separator(character: char) -> bool {
    character.is_whitespace()
        || matches!(character, '-' | '.' | '/' | '(' | ')' | '_' | '\u{feff}')
        || matches!(character, '\u{200b}'..='\u{2015}' | '\u{202a}'..='\u{202e}' | '\u{2066}'..='\u{2069}')
}
