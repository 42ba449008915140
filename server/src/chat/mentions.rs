//! Finds the members that a message mentions.

use std::collections::BTreeMap;

use super::model::{ConversationMember, Mention};

/// Returns the members whose whole name follows an `@` at the start of a word. Where several
/// names fit, such as "Ann" and "Ann Lee", the longest counts.
pub fn find_mentions(body: &str, members: &[ConversationMember]) -> Vec<Mention> {
    let mut mentioned_names = BTreeMap::new();
    for (index, _) in body.match_indices('@') {
        // An `@` inside a word belongs to an email address.
        if body[..index].ends_with(|character: char| character.is_ascii_alphanumeric()) {
            continue;
        }
        let text = &body[index + 1..];
        let candidates: Vec<_> =
            members.iter().filter(|member| starts_with_name(text, &member.name)).collect();
        let longest_length = candidates.iter().map(|member| member.name.len()).max();
        for member in candidates {
            if Some(member.name.len()) == longest_length {
                mentioned_names.insert(member.id, &member.name);
            }
        }
    }
    mentioned_names
        .into_iter()
        .map(|(user_id, name)| Mention { user_id, name: name.clone() })
        .collect()
}

fn starts_with_name(text: &str, name: &str) -> bool {
    text.strip_prefix(name).is_some_and(|rest| !rest.starts_with(char::is_alphanumeric))
}

#[cfg(test)]
mod tests {
    use uuid::Uuid;

    use super::*;

    fn list_mentioned_names(body: &str) -> Vec<String> {
        let members: Vec<_> = (1..)
            .zip(["Ann", "Ann Lee", "Zoë"])
            .map(|(id, name)| ConversationMember {
                id: Uuid::from_u128(id),
                name: name.to_owned(),
                title: None,
                last_read_sequence: 0,
            })
            .collect();
        find_mentions(body, &members).into_iter().map(|mention| mention.name).collect()
    }

    #[test]
    fn longest_name_wins() {
        assert_eq!(list_mentioned_names("@Ann Lee, can you?"), ["Ann Lee"]);
    }

    #[test]
    fn repeated_name_is_one_mention() {
        assert_eq!(list_mentioned_names("@Zoë (@Ann) @Zoë"), ["Ann", "Zoë"]);
    }

    #[test]
    fn prefix_of_a_longer_word_is_no_mention() {
        assert!(list_mentioned_names("@Annabel").is_empty());
    }

    #[test]
    fn email_address_is_no_mention() {
        assert!(list_mentioned_names("sales@Ann.example").is_empty());
    }
}
