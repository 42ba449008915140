//! The console's words for roles and permissions, and the options of its choice fields.

use crate::members::{Permission, Role};
use crate::people::{Person, PersonStatus, Position, get_variant_name};

/// A value, its label and its hint.
pub type Description<T> = (T, &'static str, &'static str);

pub const ROLES: [Description<Role>; 5] = [
    (Role::Member, "Member", "Tasks, requests and chat. Asks for approvals."),
    (Role::Approver, "Approver", "Also decides approvals."),
    (Role::Manager, "Manager", "Also runs their team’s work, projects, routines and reports."),
    (Role::Auditor, "Auditor", "Reads all work, reports and the audit log. Decides nothing."),
    (Role::Admin, "Admin", "Everything, including this console."),
];

pub const PERMISSIONS: [Description<Permission>; 10] = [
    (Permission::DecideApprovals, "Decide approvals", ""),
    (Permission::ReadTeamRecords, "Read their team’s approvals and requests", ""),
    (Permission::ReadAllRecords, "Read everyone’s work", ""),
    (Permission::ManageTeamRecords, "Edit and reassign their team’s work", ""),
    (Permission::ManageAllRecords, "Edit and reassign everyone’s work", ""),
    (Permission::ReadProjects, "Read projects and routines", ""),
    (Permission::ManageProjects, "Manage projects, routines and documents", ""),
    (Permission::ReadReports, "Read reports", ""),
    (Permission::ReadAuditLog, "Read the audit log", ""),
    (Permission::UseConsole, "Use this console", "They can then change anyone’s role."),
];

pub struct Choice {
    pub value: String,
    pub label: String,
    pub hint: &'static str,
    pub is_selected: bool,
}

impl Choice {
    pub fn new(value: impl Into<String>, label: impl Into<String>, is_selected: bool) -> Self {
        Self { value: value.into(), label: label.into(), hint: "", is_selected }
    }
}

pub fn build_choices<T: serde::Serialize>(
    descriptions: &[Description<T>],
    is_selected: impl Fn(&T) -> bool,
) -> Vec<Choice> {
    descriptions
        .iter()
        .map(|(value, label, hint)| Choice {
            hint,
            ..Choice::new(get_variant_name(value), *label, is_selected(value))
        })
        .collect()
}

pub fn get_role_label(role: &Role) -> &'static str {
    ROLES.iter().find(|(candidate, ..)| candidate == role).map_or("", |(_, label, _)| label)
}

pub fn describe_position(position: &Position) -> String {
    let mut parts = vec![get_role_label(&position.role).to_owned()];
    parts.extend(position.team.clone());
    parts.extend(position.manager_email.as_ref().map(|email| format!("reports to {email}")));
    parts.join(" · ")
}

pub fn describe_person(person: &Person) -> String {
    format!("{} ({})", person.name, person.email)
}

pub fn build_initials(name: &str) -> String {
    let letters = name
        .split_whitespace()
        .filter_map(|word| word.chars().find(|letter| letter.is_alphanumeric()));
    letters.take(2).flat_map(char::to_uppercase).collect()
}

pub fn build_person_path(person: &Person) -> String {
    match person.status {
        PersonStatus::Invited => format!("/console/invitations/{}", person.id),
        _ => format!("/console/people/{}", person.id),
    }
}
