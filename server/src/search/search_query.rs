//! What a person typed, as phrases that must all match. No character has a special meaning.

use std::ops::Range;

use sqlx::SqliteConnection;

use super::normalization::{Token, split_tokens};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::text::describe_length_violation;

const MAXIMUM_QUERY_LENGTH: usize = 200;
/// See the `prefix` option of `search_index`.
const LONGEST_INDEXED_PREFIX: usize = 3;
const MAXIMUM_COMPLETION_COUNT: usize = 16;
const RECORD_NUMBER_PREFIXES: [&str; 3] = ["apr", "tsk", "req"];

/// The tokens of one whitespace-separated term, such as "po", "1042".
struct Phrase {
    tokens: Vec<String>,
    /// False for a record number, so that APR-21 is not buried under APR-210 to APR-219.
    ends_with_prefix: bool,
    /// Every indexed term that the last token is a prefix of, if there are few.
    completions: Vec<String>,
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

    /// FTS5 reads every match of a prefix that it has no index for, but reads whole terms lazily.
    /// Naming the terms lets a query for a common word stop after its first page.
    pub async fn load_completions(
        &mut self,
        connection: &mut SqliteConnection,
    ) -> sqlx::Result<()> {
        for phrase in self.phrases.iter_mut().filter(|phrase| phrase.ends_with_prefix) {
            let prefix = phrase.tokens.last().expect("a phrase has a token");
            if prefix.chars().count() > LONGEST_INDEXED_PREFIX {
                let terms =
                    queries::list_terms(connection, prefix, MAXIMUM_COMPLETION_COUNT as i64 + 1)
                        .await?;
                if terms.len() <= MAXIMUM_COMPLETION_COUNT {
                    phrase.completions = terms;
                }
            }
        }
        Ok(())
    }

    pub fn is_empty(&self) -> bool {
        self.phrases.is_empty()
    }

    /// Returns the FTS5 expression for entries in any of `scope_tokens`. Tokens are alphanumeric,
    /// so quoting them is enough.
    pub fn build_match_expression(&self, scope_tokens: &[String]) -> String {
        let phrases: Vec<String> = self.phrases.iter().map(Phrase::build_expression).collect();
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
        (!tokens.is_empty()).then_some(Self {
            tokens,
            ends_with_prefix: !is_record_number,
            completions: Vec::new(),
        })
    }

    fn build_expression(&self) -> String {
        if self.completions.is_empty() {
            let wildcard = if self.ends_with_prefix { "*" } else { "" };
            return format!("\"{}\"{wildcard}", self.tokens.join(" "));
        }
        let leading_tokens = self.tokens[..self.tokens.len() - 1].join(" ");
        let alternatives: Vec<String> =
            self.completions.iter().map(|term| format!("\"{leading_tokens} {term}\"")).collect();
        format!("({})", alternatives.join(" OR "))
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
