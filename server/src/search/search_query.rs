//! What a person typed, as phrases that must all match. No character has a special meaning.

use std::ops::Range;

use super::normalization::{Token, split_tokens};
use crate::error::{ApiError, ApiResult};
use crate::text::describe_length_violation;

const MAXIMUM_QUERY_LENGTH: usize = 200;
const RECORD_NUMBER_PREFIXES: [&str; 3] = ["apr", "tsk", "req"];

/// The tokens of one whitespace-separated term, such as "po", "1042".
struct Phrase {
    tokens: Vec<String>,
    /// False for a record number, so that APR-21 is not buried under APR-210 to APR-219.
    ends_with_prefix: bool,
}

pub struct SearchQuery {
    phrases: Vec<Phrase>,
}

impl SearchQuery {
    pub fn parse(text: &str) -> ApiResult<Self> {
        if let Some(message) = describe_length_violation(text, 0..=MAXIMUM_QUERY_LENGTH) {
            return Err(ApiError::invalid_field("query", message));
        }
        Ok(Self { phrases: text.split_whitespace().filter_map(Phrase::parse).collect() })
    }

    pub fn is_empty(&self) -> bool {
        self.phrases.is_empty()
    }

    /// Returns the FTS5 expression for entries in any of `scope_tokens`. Tokens are alphanumeric,
    /// so quoting them is enough.
    pub fn build_match_expression(&self, scope_tokens: &[String]) -> String {
        let format_phrase = |phrase: &Phrase| {
            format!(
                "\"{}\"{}",
                phrase.tokens.join(" "),
                if phrase.ends_with_prefix { "*" } else { "" }
            )
        };
        let phrases: Vec<String> = self.phrases.iter().map(format_phrase).collect();
        format!("scope: ({}) AND terms: ({})", scope_tokens.join(" OR "), phrases.join(" AND "))
    }

    pub fn is_match(&self, text: &str) -> bool {
        let tokens = split_tokens(text);
        self.phrases.iter().all(|phrase| phrase.find_ranges(&tokens).next().is_some())
    }

    /// Returns the byte ranges of `text` that match a phrase, ordered by their start.
    pub fn find_ranges(&self, text: &str) -> Vec<Range<usize>> {
        let tokens = split_tokens(text);
        let mut ranges: Vec<_> =
            self.phrases.iter().flat_map(|phrase| phrase.find_ranges(&tokens)).collect();
        ranges.sort_by_key(|range| range.start);
        ranges
    }
}

impl Phrase {
    fn parse(term: &str) -> Option<Self> {
        let tokens: Vec<String> = split_tokens(term).into_iter().map(|token| token.text).collect();
        let is_record_number = matches!(&tokens[..], [prefix, number]
            if RECORD_NUMBER_PREFIXES.contains(&prefix.as_str()) && number.parse::<u64>().is_ok());
        (!tokens.is_empty()).then_some(Self { tokens, ends_with_prefix: !is_record_number })
    }

    fn find_ranges(&self, tokens: &[Token]) -> impl Iterator<Item = Range<usize>> {
        let last_index = self.tokens.len() - 1;
        let is_match = move |window: &&[Token]| {
            window.iter().zip(&self.tokens).enumerate().all(|(index, (token, expected))| {
                let is_prefix = self.ends_with_prefix && index == last_index;
                if is_prefix { token.text.starts_with(expected) } else { token.text == *expected }
            })
        };
        let windows = tokens.windows(self.tokens.len()).filter(is_match);
        windows.map(move |window| window[0].source_range.start..window[last_index].source_range.end)
    }
}
