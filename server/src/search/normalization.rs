//! Turns text into tokens, the same way for the index and for a query.

use std::ops::Range;

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

pub struct Token {
    /// Lowercase, without accents.
    pub text: String,
    /// The bytes of the original text that it came from.
    pub source_range: Range<usize>,
}

/// Splits `text` into words. In a script written without spaces each character is a token, so
/// that a phrase query finds any word of it.
pub fn split_tokens(text: &str) -> Vec<Token> {
    let mut tokens: Vec<Token> = Vec::new();
    let mut is_inside_word = false;
    for (start, original) in text.char_indices() {
        let end = start + original.len_utf8();
        for character in
            original.nfkd().filter(|&part| !is_combining_mark(part)).flat_map(char::to_lowercase)
        {
            if !character.is_alphanumeric() {
                is_inside_word = false;
                continue;
            }
            let stands_alone = is_written_without_spaces(character);
            if stands_alone || !is_inside_word {
                tokens.push(Token { text: String::new(), source_range: start..end });
            }
            let token = tokens.last_mut().expect("a word has started");
            append_base_letters(&mut token.text, character);
            token.source_range.end = end;
            is_inside_word = !stands_alone;
        }
    }
    tokens
}

/// Covers the letters that Unicode does not decompose, and that people type without their mark.
fn append_base_letters(text: &mut String, character: char) {
    match character {
        'ß' => text.push_str("ss"),
        'æ' => text.push_str("ae"),
        'œ' => text.push_str("oe"),
        'ø' => text.push('o'),
        'ł' => text.push('l'),
        'đ' | 'ð' => text.push('d'),
        'ı' => text.push('i'),
        'ς' => text.push('σ'),
        _ => text.push(character),
    }
}

fn is_written_without_spaces(character: char) -> bool {
    matches!(character,
        '\u{0E00}'..='\u{109F}' // Thai, Lao, Tibetan, Myanmar
        | '\u{1780}'..='\u{17FF}' // Khmer
        | '\u{3005}'..='\u{30FF}' // Hiragana, Katakana
        | '\u{3400}'..='\u{9FFF}' | '\u{20000}'..='\u{3FFFF}' // Han
    )
}
