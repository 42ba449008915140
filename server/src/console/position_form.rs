//! The role, team and manager fields, which inviting and editing share.

use serde::Deserialize;

use super::labels::{Choice, ROLES, build_choices, describe_person};
use crate::members::{Permission, Role};
use crate::people::{PersonStatus, Position, Roster};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PersonForm {
    #[serde(default)]
    pub name: String,
    #[serde(default)]
    pub email: String,
    role: Role,
    #[serde(default)]
    team: String,
    #[serde(default)]
    manager_email: String,
    #[serde(default)]
    pub permissions: Vec<Permission>,
}

impl PersonForm {
    pub fn to_position(&self) -> Position {
        Position::new(self.role, &self.team, &self.manager_email)
    }
}

pub struct PositionFields {
    pub roles: Vec<Choice>,
    pub team: String,
    pub known_teams: Vec<String>,
    pub managers: Vec<Choice>,
}

impl PositionFields {
    /// `email` is that of the person being edited, who is no candidate for manager.
    pub fn new(roster: &Roster, position: &Position, email: &str) -> Self {
        let candidates = roster.list_people(|person| {
            person.status != PersonStatus::Deactivated && person.email != email
        });
        let managers = candidates.into_iter().map(|person| {
            let is_selected = position.manager_email.as_ref() == Some(&person.email);
            Choice::new(&person.email, describe_person(person), is_selected)
        });
        Self {
            roles: build_choices(&ROLES, |role| *role == position.role),
            team: position.team.clone().unwrap_or_default(),
            known_teams: roster.list_teams().into_iter().map(str::to_owned).collect(),
            managers: std::iter::once(Choice::new("", "No manager", false))
                .chain(managers)
                .collect(),
        }
    }
}
