//! Turns text into tokens, the same way for the index and for a query.

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Splits `text` into lowercase words without accents. In a script written without spaces each
/// character is a token, so that a phrase query finds any word of it.
pub fn split_tokens(text: &str) -> Vec<String> {
    let mut folded = String::with_capacity(text.len());
    for character in
        text.nfkd().filter(|&character| !is_combining_mark(character)).flat_map(char::to_lowercase)
    {
        match character {
            'ß' => folded.push_str("ss"),
            'æ' => folded.push_str("ae"),
            'œ' => folded.push_str("oe"),
            'ø' => folded.push('o'),
            'ł' => folded.push('l'),
            'đ' | 'ð' => folded.push('d'),
            'ı' => folded.push('i'),
            'ς' => folded.push('σ'),
            _ if !character.is_alphanumeric() => folded.push(' '),
            _ if is_written_without_spaces(character) => folded.extend([' ', character, ' ']),
            _ => folded.push(character),
        }
    }
    folded.split_whitespace().map(str::to_owned).collect()
}

fn is_written_without_spaces(character: char) -> bool {
    matches!(character,
        '\u{0E00}'..='\u{109F}' // Thai, Lao, Tibetan, Myanmar
        | '\u{1780}'..='\u{17FF}' // Khmer
        | '\u{3005}'..='\u{30FF}' // Hiragana, Katakana
        | '\u{3400}'..='\u{9FFF}' | '\u{20000}'..='\u{3FFFF}' // Han
    )
}
