//! Cuts a result's text into matching and other segments.

use super::model::TextSegment;
use super::search_query::SearchQuery;

const CHARACTERS_BEFORE_MATCH: usize = 30;
const EXCERPT_LENGTH: usize = 160;

pub fn split_segments(query: &SearchQuery, text: &str) -> Vec<TextSegment> {
    let mut segments = Vec::new();
    let mut append_segment = |part: &str, is_match| {
        if !part.is_empty() {
            segments.push(TextSegment { text: part.to_owned(), is_match });
        }
    };
    let mut offset = 0;
    for range in query.find_ranges(text) {
        // Two phrases can match the same words.
        let (start, end) = (range.start.max(offset), range.end.max(offset));
        append_segment(&text[offset..start], false);
        append_segment(&text[start..end], true);
        offset = end;
    }
    append_segment(&text[offset..], false);
    segments
}

/// Returns one line of `text` that includes its first match.
pub fn cut_excerpt(query: &SearchQuery, text: &str) -> String {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    let match_start = query.find_ranges(&line).first().map_or(0, |range| range.start);
    let skipped_count = line[..match_start].chars().count().saturating_sub(CHARACTERS_BEFORE_MATCH);
    let excerpt: String = line.chars().skip(skipped_count).take(EXCERPT_LENGTH).collect();
    if skipped_count > 0 { format!("…{excerpt}") } else { excerpt }
}
