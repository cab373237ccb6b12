//! What EDIFACT and X12 share: segments, and the messages that they are grouped into.

use chrono::{NaiveDate, NaiveDateTime};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::text::compact_identifier;

/// Longer than any element that is read. It bounds what a faulty message can make the server store.
const MAX_VALUE_LENGTH: usize = 120;

#[derive(Debug, PartialEq)]
pub struct Segment {
    /// From 1, in the order of the file.
    pub number: usize,
    /// Each is its components. The first is the tag.
    pub elements: Vec<Vec<String>>,
}

impl Segment {
    /// The trimmed text of a component, which is empty if absent. Element 0 is the tag.
    pub fn get(&self, element: usize, component: usize) -> &str {
        let text = self.elements.get(element).and_then(|components| components.get(component));
        text.map_or("", |text| text[..text.floor_char_boundary(MAX_VALUE_LENGTH)].trim())
    }

    pub fn get_text(&self, element: usize, component: usize) -> Option<String> {
        Some(self.get(element, component)).filter(|text| !text.is_empty()).map(str::to_owned)
    }

    pub fn get_identifier(&self, element: usize, component: usize) -> Option<String> {
        Some(compact_identifier(self.get(element, component))).filter(|text| !text.is_empty())
    }

    pub fn get_tag(&self) -> &str {
        self.get(0, 0)
    }

    pub fn is(&self, tag: &str, qualifier: &str) -> bool {
        self.get_tag() == tag && self.get(1, 0) == qualifier
    }

    pub fn describe_problem(&self, cause: impl Into<String>) -> MessageProblem {
        MessageProblem {
            segment_number: self.number,
            tag: self.get_tag().chars().take(3).collect(),
            cause: cause.into(),
        }
    }
}

/// The first segment with `tag` and the most preferred of `qualifiers` that occurs.
pub fn find_segment<'a>(segments: &'a [Segment], tag: &str, qualifiers: &[&str]) -> Option<&'a Segment> {
    qualifiers.iter().find_map(|qualifier| segments.iter().find(|segment| segment.is(tag, qualifier)))
}

/// The segments before the first `tag`, and then each group that starts with one.
pub fn split_groups<'a>(segments: &'a [Segment], tag: &str) -> (&'a [Segment], Vec<&'a [Segment]>) {
    let start = segments.iter().position(|segment| segment.get_tag() == tag).unwrap_or(segments.len());
    let (head, rest) = segments.split_at(start);
    (head, rest.chunk_by(|_, next| next.get_tag() != tag).collect())
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, thiserror::Error)]
#[error("segment {segment_number} ({tag}): {cause}")]
#[serde(rename_all = "camelCase")]
pub struct MessageProblem {
    pub segment_number: usize,
    pub tag: String,
    pub cause: String,
}

/// The tags that open and close a message and an interchange, and where each holds its control reference.
pub struct Envelope {
    pub message_tags: [&'static str; 2],
    pub interchange_tags: [&'static str; 2],
    pub group_tags: &'static [&'static str],
    pub message_reference_element: usize,
    pub interchange_reference_element: usize,
}

pub struct Message<'a> {
    pub interchange_header: Option<&'a Segment>,
    /// From the message's header to its trailer.
    pub segments: &'a [Segment],
}

/// A warning leaves the message usable. An error means that a message was skipped.
#[derive(Default)]
pub struct Problems {
    pub warnings: Vec<MessageProblem>,
    pub errors: Vec<MessageProblem>,
}

impl Envelope {
    /// Returns the complete messages. One that lacks its trailer is an error and does not affect the others.
    pub fn split_messages<'a>(&self, segments: &'a [Segment], problems: &mut Problems) -> Vec<Message<'a>> {
        let ([header_tag, trailer_tag], [opening_tag, closing_tag]) =
            (self.message_tags, self.interchange_tags);
        let is_boundary = |segment: &Segment| {
            [header_tag, opening_tag, closing_tag].contains(&segment.get_tag())
                || self.group_tags.contains(&segment.get_tag())
        };
        let mut messages = Vec::new();
        let mut interchange_header = None;
        for run in segments.chunk_by(|previous, next| !is_boundary(next) && previous.get_tag() != trailer_tag)
        {
            let (first, last) = (&run[0], &run[run.len() - 1]);
            match first.get_tag() {
                tag if tag == header_tag && last.get_tag() == trailer_tag => {
                    problems.warnings.extend(self.check_trailer(run));
                    messages.push(Message { interchange_header, segments: run });
                }
                tag if tag == header_tag => problems.errors.push(last.describe_problem(format!(
                    "the message that starts at segment {} ends without {trailer_tag}",
                    first.number
                ))),
                _ if run.len() > 1 || !is_boundary(first) => {
                    let stray = &run[usize::from(is_boundary(first))];
                    problems
                        .errors
                        .push(stray.describe_problem(format!("no {header_tag} comes before this segment")));
                }
                _ => {}
            }
            if first.get_tag() == opening_tag {
                interchange_header = Some(first);
            } else if first.get_tag() == closing_tag
                && let Some(header) = interchange_header.take()
            {
                problems.warnings.extend(compare_references(
                    header,
                    self.interchange_reference_element,
                    first,
                ));
            }
        }
        if let Some(last) =
            segments.last().filter(|_| interchange_header.is_some() && problems.errors.is_empty())
        {
            problems
                .errors
                .push(last.describe_problem(format!("the interchange ends without {closing_tag}")));
        }
        messages
    }

    fn check_trailer(&self, message: &[Segment]) -> impl Iterator<Item = MessageProblem> {
        let trailer = &message[message.len() - 1];
        let count_problem = (trailer.get(1, 0).parse() != Ok(message.len())).then(|| {
            trailer.describe_problem(format!(
                "segment count is {}; the message has {}",
                trailer.get(1, 0),
                message.len()
            ))
        });
        count_problem.into_iter().chain(compare_references(
            &message[0],
            self.message_reference_element,
            trailer,
        ))
    }
}

fn compare_references(header: &Segment, element: usize, trailer: &Segment) -> Option<MessageProblem> {
    let (expected, actual) = (header.get(element, 0), trailer.get(2, 0));
    (expected != actual).then(|| {
        trailer
            .describe_problem(format!("reference {actual} differs from {expected} in {}", header.get_tag()))
    })
}

/// Reads `CCYYMMDD` or `YYMMDD`, and a time of 0, 4 or 6 digits. Further digits are fractions of a second.
pub fn parse_date_and_time(date: &str, time: &str) -> Option<NaiveDateTime> {
    let format = match date.len() {
        6 => "%y%m%d",
        8 => "%Y%m%d",
        _ => return None,
    };
    let is_numeric = date.bytes().chain(time.bytes()).all(|byte| byte.is_ascii_digit());
    if !is_numeric || !matches!(time.len(), 0 | 4 | 6..=8) {
        return None;
    }
    let read_pair = |start| time.get(start..start + 2).map_or(Some(0), |digits| digits.parse().ok());
    NaiveDate::parse_from_str(date, format).ok()?.and_hms_opt(read_pair(0)?, read_pair(2)?, read_pair(4)?)
}
