//! Checks a submitted form against its field schema.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use garde::Validate;
use serde_json::Value;

use super::field_schema::{FieldDefinition, FieldType};
use crate::error::{ApiError, ApiResult};
use crate::text::{LongText, Title};

/// Answers by field key: a string, number or boolean. Dates are `YYYY-MM-DD`.
pub type FieldValues = BTreeMap<String, Value>;

const DATE_LENGTH: usize = "YYYY-MM-DD".len();

/// Returns the values without the empty ones, or a 422 with an entry `fields.<key>` per violation.
pub fn parse_field_values(
    schema: &[FieldDefinition],
    mut submitted: FieldValues,
) -> ApiResult<FieldValues> {
    let mut values = FieldValues::new();
    let mut violations = BTreeMap::new();
    for field in schema {
        let value = submitted.remove(&field.key).filter(|value| !is_empty(value));
        match value.map(|value| parse_value(field, value)) {
            Some(Ok(value)) => values.extend([(field.key.clone(), value)]),
            Some(Err(message)) => violations.extend([(&field.key, message)]),
            None if field.required => {
                violations.insert(&field.key, "This is required.".to_owned());
            }
            None => {}
        }
    }
    for key in submitted.keys() {
        violations.insert(key, "This form has changed. Check it and send it again.".to_owned());
    }
    if !violations.is_empty() {
        let field_errors =
            violations.into_iter().map(|(key, message)| (format!("fields.{key}"), message));
        return Err(ApiError::invalid_fields(field_errors.collect()));
    }
    Ok(values)
}

fn is_empty(value: &Value) -> bool {
    value.is_null() || value.as_str().is_some_and(|text| text.trim().is_empty())
}

/// The error is a message for the user.
fn parse_value(field: &FieldDefinition, value: Value) -> Result<Value, String> {
    let text = value.as_str();
    let (is_valid, message) = match field.field_type {
        FieldType::Text => return parse_text::<Title>(text),
        FieldType::LongText => return parse_text::<LongText>(text),
        FieldType::Number => (value.is_number(), "Enter a number."),
        FieldType::Date => (text.is_some_and(is_date), "Choose a date."),
        FieldType::Choice => (
            field.options.iter().any(|option| Some(option.as_str()) == text),
            "Choose one of the options.",
        ),
        FieldType::YesNo => (value.is_boolean(), "Choose yes or no."),
    };
    if is_valid { Ok(value) } else { Err(message.to_owned()) }
}

/// Applies the length limits of the text type `T`.
fn parse_text<T: From<String> + Validate<Context = ()>>(
    text: Option<&str>,
) -> Result<Value, String> {
    let text = text.ok_or("Enter text.")?.trim();
    match T::from(text.to_owned()).validate() {
        Ok(()) => Ok(text.into()),
        Err(report) => Err(report.iter().map(|(_, error)| error.message()).collect()),
    }
}

fn is_date(text: &str) -> bool {
    text.len() == DATE_LENGTH && text.parse().is_ok_and(|date: NaiveDate| date.to_string() == text)
}
