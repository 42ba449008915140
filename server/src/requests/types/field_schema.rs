//! The definition of a request type's form.

use std::collections::HashSet;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::Title;

const MAXIMUM_FIELD_COUNT: usize = 30;
const MAXIMUM_OPTION_COUNT: usize = 100;
const MAXIMUM_KEY_LENGTH: usize = 64;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldType {
    Text,
    LongText,
    Number,
    Date,
    Choice,
    YesNo,
}

#[derive(Clone, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
pub struct FieldDefinition {
    /// Names the value in a request's `fields`.
    pub key: String,
    pub label: String,
    #[serde(rename = "type")]
    pub field_type: FieldType,
    pub required: bool,
    /// The values of a `choice` field.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub options: Vec<String>,
}

pub fn validate_field_schema(fields: &[FieldDefinition], _: &()) -> garde::Result {
    if fields.len() > MAXIMUM_FIELD_COUNT {
        return Err(garde::Error::new(format!("Use at most {MAXIMUM_FIELD_COUNT} fields.")));
    }
    let mut keys = HashSet::new();
    for (field_number, field) in (1..).zip(fields) {
        let violation = if keys.insert(&field.key) {
            describe_violation(field)
        } else {
            Some("has the same key as an earlier field".to_owned())
        };
        if let Some(violation) = violation {
            return Err(garde::Error::new(format!("Field {field_number} {violation}.")));
        }
    }
    Ok(())
}

fn describe_violation(field: &FieldDefinition) -> Option<String> {
    let FieldDefinition { key, label, options, .. } = field;
    if !(1..=MAXIMUM_KEY_LENGTH).contains(&key.len())
        || !key.bytes().all(|byte| byte.is_ascii_alphanumeric() || b"_-".contains(&byte))
    {
        return Some(format!("needs a key of 1 to {MAXIMUM_KEY_LENGTH} letters, digits, _ or -"));
    }
    if !is_valid_title(label) {
        return Some("needs a label of 1 to 200 characters".to_owned());
    }
    let has_valid_options = (1..=MAXIMUM_OPTION_COUNT).contains(&options.len())
        && options.iter().all(|option| is_valid_title(option))
        && options.iter().collect::<HashSet<_>>().len() == options.len();
    (field.field_type == FieldType::Choice && !has_valid_options).then(|| {
        format!("needs 1 to {MAXIMUM_OPTION_COUNT} different options of up to 200 characters")
    })
}

fn is_valid_title(text: &str) -> bool {
    Title::from(text.to_owned()).validate().is_ok()
}
