//! People import from CSV. It applies every row or none.

mod columns;
mod parser;

use serde::Deserialize;
use serde::de::value::{Error, StrDeserializer};

pub use columns::Column;
pub use parser::{MAXIMUM_FILE_BYTES, MAXIMUM_ROW_COUNT, Sheet, build_size_error, parse_sheet};

use self::parser::Row;
use super::commands::apply_plan;
use super::model::{PersonInput, Position};
use super::plan::{Plan, build_plan};
use super::roster::Roster;
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::members::Role;
use crate::state::AppState;
use crate::text::normalize_email;

pub struct RowError {
    /// As a spreadsheet numbers its rows.
    pub row_number: usize,
    pub column: Option<Column>,
    pub value: String,
    pub message: String,
}

pub type ImportOutcome = Result<Plan, Vec<RowError>>;

/// Returns what `import_people` would do, and changes nothing.
pub fn preview_import(roster: &Roster, sheet: &Sheet) -> ImportOutcome {
    let mut errors = Vec::new();
    let inputs: Vec<PersonInput> =
        sheet.rows.iter().map(|row| build_input(roster, row, &mut errors)).collect();
    match build_plan(roster, &inputs) {
        Ok(plan) if errors.is_empty() => return Ok(plan),
        Ok(_) => {}
        Err(input_errors) => {
            for (index, field_errors) in input_errors {
                errors.extend(field_errors.into_iter().map(|(field, message)| {
                    build_row_error(&sheet.rows[index], Column::from_name(&field), message)
                }));
            }
        }
    }
    errors.sort_by_key(|error| error.row_number);
    Err(errors)
}

pub async fn import_people(
    state: &AppState,
    origin: Origin,
    sheet: &Sheet,
) -> ApiResult<ImportOutcome> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let roster = Roster::load(&mut transaction, origin.workspace_id).await?;
    let outcome = preview_import(&roster, sheet);
    if let Ok(plan) = &outcome {
        apply_plan(state, &mut transaction, plan).await?;
        transaction.commit_without_audit_entry().await?;
    }
    Ok(outcome)
}

/// A column that the file lacks, and an empty role, keep the person's current value.
fn build_input(roster: &Roster, row: &Row, errors: &mut Vec<RowError>) -> PersonInput {
    let mut add_error = |column, message: &str| {
        errors.push(build_row_error(row, column, message.to_owned()));
    };
    if row.has_extra_cells {
        add_error(
            None,
            "This row has more cells than the header. Put quotes around a cell that has a comma.",
        );
    }
    if row.get_cell(Column::Team).is_some_and(|team| team.contains('\n')) {
        add_error(Some(Column::Team), "This cell has a line break. Check for a missing quote.");
    }

    let email = normalize_email(row.get_cell(Column::Email).unwrap_or_default());
    let current = roster.find_person(&email).map(|person| person.position.clone());
    let current = current.unwrap_or_else(|| Position::new(Role::Member, "", ""));
    let role_name = row.get_cell(Column::Role).filter(|name| !name.is_empty());
    let role = role_name.map_or(Some(current.role), parse_role).unwrap_or_else(|| {
        add_error(Some(Column::Role), "Use member, approver, manager, auditor or admin.");
        current.role
    });
    let team = row.get_cell(Column::Team).or(current.team.as_deref());
    let manager_email = row.get_cell(Column::ManagerEmail).or(current.manager_email.as_deref());
    let position = Position::new(role, team.unwrap_or_default(), manager_email.unwrap_or_default());
    PersonInput::new(row.get_cell(Column::Name).unwrap_or_default(), &email, position)
}

fn parse_role(name: &str) -> Option<Role> {
    Role::deserialize(StrDeserializer::<Error>::new(&name.to_lowercase())).ok()
}

fn build_row_error(row: &Row, column: Option<Column>, message: String) -> RowError {
    let value = column.and_then(|column| row.get_cell(column)).unwrap_or_default().to_owned();
    RowError { row_number: row.number, column, value, message }
}
