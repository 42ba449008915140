//! Checks changes to any number of people as a whole. The forms and the import share these rules.

use std::collections::{BTreeMap, HashSet};

use uuid::Uuid;

use super::model::{Person, PersonInput, PersonStatus};
use super::roster::{Roster, is_active_admin};
use crate::error::{ApiError, ApiResult};

pub struct Change {
    /// `None` for a person to invite.
    pub before: Option<Person>,
    pub after: Person,
}

/// Changes that break no rule when they are all applied.
pub struct Plan {
    pub changes: Vec<Change>,
    /// The roster after the changes.
    pub(super) roster: Roster,
}

/// Messages for the user by field, by index of the refused input.
pub type InputErrors = BTreeMap<usize, BTreeMap<String, String>>;

/// Plans to invite each unknown email, and to give each known one its position.
/// A member keeps their name, which belongs to their account. A deactivated member is skipped.
pub fn build_plan(current: &Roster, inputs: &[PersonInput]) -> Result<Plan, InputErrors> {
    let mut roster = current.clone();
    let mut indexed_changes = Vec::new();
    let mut errors = InputErrors::new();
    let mut seen_emails = HashSet::new();
    for (index, input) in inputs.iter().enumerate() {
        let mut field_errors = input.list_field_errors();
        if !seen_emails.insert(&input.email) {
            let message = "This address is also in an earlier row.".to_owned();
            field_errors.entry("email".to_owned()).or_insert(message);
        } else if let Some(change) = find_change(current, input) {
            roster.insert_person(change.after.clone());
            indexed_changes.push((index, change));
        }
        errors.insert(index, field_errors);
    }

    let cyclic_emails = roster.list_emails_in_cycles();
    let has_admin = roster.count_active_admins() > 0;
    for (index, Change { before, after }) in &indexed_changes {
        let field_errors = errors.entry(*index).or_default();
        if let Some(message) = describe_manager_error(&roster, &cyclic_emails, after) {
            field_errors.insert("managerEmail".to_owned(), message);
        }
        if !has_admin && before.as_ref().is_some_and(is_active_admin) {
            field_errors.insert("role".to_owned(), describe_last_admin(after));
        }
    }

    errors.retain(|_, field_errors| !field_errors.is_empty());
    if !errors.is_empty() {
        return Err(errors);
    }
    Ok(Plan { changes: indexed_changes.into_iter().map(|(_, change)| change).collect(), roster })
}

/// `build_plan` for a form, whose errors are those of its fields.
pub fn build_single_plan(current: &Roster, input: PersonInput) -> ApiResult<Plan> {
    build_plan(current, &[input])
        .map_err(|errors| ApiError::invalid_fields(errors.into_values().flatten().collect()))
}

pub fn describe_last_admin(person: &Person) -> String {
    format!("{} is the last admin. Make someone else an admin first.", person.name)
}

fn find_change(current: &Roster, input: &PersonInput) -> Option<Change> {
    let before = current.find_person(&input.email);
    let position = input.position.clone();
    let after = match before {
        Some(person) if person.status == PersonStatus::Deactivated => return None,
        Some(person) if person.position == position => return None,
        Some(person) => Person { position, ..person.clone() },
        None => Person {
            id: Uuid::now_v7(),
            status: PersonStatus::Invited,
            email: input.email.clone(),
            name: input.name.clone(),
            position,
        },
    };
    Some(Change { before: before.cloned(), after })
}

fn describe_manager_error(
    roster: &Roster,
    cyclic_emails: &HashSet<&str>,
    person: &Person,
) -> Option<String> {
    let manager_email = person.position.manager_email.as_ref()?;
    let Some(manager) = roster.find_person(manager_email) else {
        return Some("Nobody in this workspace has this address. Invite them too.".to_owned());
    };
    if manager.status == PersonStatus::Deactivated {
        Some(format!("{} is deactivated. Choose another manager.", manager.name))
    } else if manager.email == person.email {
        Some("Nobody can be their own manager.".to_owned())
    } else if cyclic_emails.contains(person.email.as_str()) {
        Some(format!(
            "{} reports to {}, directly or through others, so can’t be their manager.",
            manager.name, person.name
        ))
    } else {
        None
    }
}
