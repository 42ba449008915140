use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::members::Role;
use crate::text::{describe_length_violation, normalize_email};

const MAXIMUM_TEXT_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PersonStatus {
    #[default]
    Active,
    Invited,
    Deactivated,
}

/// A member, a former member or an invitee.
#[derive(Clone, Debug)]
pub struct Person {
    /// That of the user, or of the invitation when `status` is `Invited`.
    pub id: Uuid,
    pub status: PersonStatus,
    pub email: String,
    pub name: String,
    pub position: Position,
}

/// What an admin decides about a person in one workspace.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Position {
    pub role: Role,
    pub team: Option<String>,
    pub manager_email: Option<String>,
}

impl Position {
    /// Takes text as a person typed it. An empty `team` or `manager_email` means none.
    pub fn new(role: Role, team: &str, manager_email: &str) -> Self {
        Self {
            role,
            team: Some(team.trim().to_owned()).filter(|team| !team.is_empty()),
            manager_email: Some(normalize_email(manager_email)).filter(|email| !email.is_empty()),
        }
    }
}

#[derive(Clone, Debug)]
pub struct PersonInput {
    pub name: String,
    pub email: String,
    pub position: Position,
}

impl PersonInput {
    pub fn new(name: &str, email: &str, position: Position) -> Self {
        Self { name: name.trim().to_owned(), email: normalize_email(email), position }
    }

    /// Returns a message for the user by field, for the rules that need no other person.
    pub fn list_field_errors(&self) -> BTreeMap<String, String> {
        let is_email_valid = self.email.parse::<lettre::Address>().is_ok()
            && self.email.chars().count() <= MAXIMUM_TEXT_LENGTH;
        let team = self.position.team.as_deref().unwrap_or_default();
        [
            ("name", describe_length_violation(&self.name, 1..=MAXIMUM_TEXT_LENGTH)),
            ("email", (!is_email_valid).then(|| "Use an address like ana@example.com.".into())),
            ("team", describe_length_violation(team, 0..=MAXIMUM_TEXT_LENGTH)),
        ]
        .into_iter()
        .filter_map(|(field, message)| Some((field.to_owned(), message?)))
        .collect()
    }
}

/// Returns the serialized name of a unit variant, as forms and the database hold it.
pub fn get_variant_name(variant: &impl Serialize) -> String {
    serde_json::json!(variant).as_str().unwrap_or_default().to_owned()
}
