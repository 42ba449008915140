//! The request type form. Without scripts, its buttons add, move and remove fields by posting it.

use std::collections::HashSet;

use heck::ToSnakeCase;
use serde::Deserialize;

use super::labels::{Choice, Description, build_choices};
use crate::requests::{FieldDefinition, FieldType, RequestType, RequestTypeInput};

const MAXIMUM_KEY_STEM_LENGTH: usize = 30;
const FIELD_TYPES: [Description<FieldType>; 6] = [
    (FieldType::Text, "Text", ""),
    (FieldType::LongText, "Long text", ""),
    (FieldType::Number, "Number", ""),
    (FieldType::Date, "Date", ""),
    (FieldType::Choice, "Choice", ""),
    (FieldType::YesNo, "Yes or no", ""),
];

/// Each `field_` list has an item for each field.
#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct RequestTypeForm {
    name: String,
    sla_hours: String,
    assigned_team: String,
    is_archived: bool,
    field_keys: Vec<String>,
    field_labels: Vec<String>,
    field_types: Vec<FieldType>,
    /// One option a line.
    field_options: Vec<String>,
    required_indexes: Vec<usize>,
    add_field: bool,
    remove_index: Option<usize>,
    move_up_index: Option<usize>,
}

/// What the form shows.
#[derive(Default)]
pub struct RequestTypeDraft {
    pub name: String,
    pub sla_hours: String,
    pub assigned_team: String,
    pub is_archived: bool,
    pub fields: Vec<FieldDefinition>,
    /// The field that a button just added or changed the position of.
    pub focused_index: Option<usize>,
}

impl RequestTypeForm {
    pub fn is_save(&self) -> bool {
        !self.add_field && self.remove_index.is_none() && self.move_up_index.is_none()
    }

    /// Applies the button that posted the form.
    pub fn into_draft(self) -> RequestTypeDraft {
        let columns = self.field_keys.into_iter().zip(self.field_labels).zip(self.field_types);
        let mut fields: Vec<FieldDefinition> = columns
            .zip(self.field_options)
            .enumerate()
            .map(|(index, (((key, label), field_type), options))| FieldDefinition {
                key,
                label: label.trim().to_owned(),
                required: self.required_indexes.contains(&index),
                options: match field_type {
                    FieldType::Choice => split_options(&options),
                    _ => Vec::new(),
                },
                field_type,
            })
            .collect();

        let mut focused_index = None;
        if self.add_field {
            focused_index = Some(fields.len());
            fields.push(FieldDefinition {
                key: String::new(),
                label: String::new(),
                field_type: FieldType::Text,
                required: false,
                options: Vec::new(),
            });
        } else if let Some(index) = self.remove_index.filter(|&index| index < fields.len()) {
            fields.remove(index);
            focused_index = Some(index.saturating_sub(1));
        } else if let Some(index) =
            self.move_up_index.filter(|index| (1..fields.len()).contains(index))
        {
            fields.swap(index - 1, index);
            focused_index = Some(index - 1);
        }
        RequestTypeDraft {
            name: self.name,
            sla_hours: self.sla_hours,
            assigned_team: self.assigned_team,
            is_archived: self.is_archived,
            fields,
            focused_index,
        }
    }
}

impl From<RequestType> for RequestTypeDraft {
    fn from(request_type: RequestType) -> Self {
        Self {
            name: request_type.name,
            sla_hours: request_type.sla_hours.to_string(),
            assigned_team: request_type.assigned_team.unwrap_or_default(),
            is_archived: request_type.is_archived,
            fields: request_type.field_schema.0,
            focused_index: None,
        }
    }
}

impl RequestTypeDraft {
    pub fn to_input(&self) -> RequestTypeInput {
        RequestTypeInput {
            name: self.name.clone().into(),
            // Text that is no whole number becomes 0, which the command refuses with the valid range.
            sla_hours: self.sla_hours.trim().parse().unwrap_or(0),
            assigned_team: Some(self.assigned_team.clone()).filter(|team| !team.is_empty()),
            field_schema: assign_keys(self.fields.clone()),
            is_archived: self.is_archived,
        }
    }
}

pub fn list_field_types(field: &FieldDefinition) -> Vec<Choice> {
    build_choices(&FIELD_TYPES, |field_type| *field_type == field.field_type)
}

fn split_options(text: &str) -> Vec<String> {
    text.lines().map(str::trim).filter(|option| !option.is_empty()).map(str::to_owned).collect()
}

/// Derives a key from the label of each new field. Stored keys stay, since integrations use them.
fn assign_keys(mut fields: Vec<FieldDefinition>) -> Vec<FieldDefinition> {
    let mut used_keys: HashSet<String> = fields.iter().map(|field| field.key.clone()).collect();
    for (index, field) in fields.iter_mut().enumerate().filter(|(_, field)| field.key.is_empty()) {
        let mut key = field.label.to_snake_case();
        if !key.is_ascii() || !(1..=MAXIMUM_KEY_STEM_LENGTH).contains(&key.len()) {
            key = "field".to_owned();
        }
        field.key = key.clone();
        for number in index + 1.. {
            if used_keys.insert(field.key.clone()) {
                break;
            }
            field.key = format!("{key}_{number}");
        }
    }
    fields
}
