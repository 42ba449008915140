use sqlx::SqliteConnection;
use uuid::Uuid;

use super::commands::{change_manager, move_direct_reports};
use super::model::{Person, PersonStatus, Position};
use super::plan::describe_last_admin;
use super::queries;
use super::roster::Roster;
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;
use crate::{approvals, auth, requests, routines, tasks};

/// The titles and names of what a successor takes over.
pub struct OpenWork {
    pub approvals: Vec<String>,
    pub tasks: Vec<String>,
    pub requests: Vec<String>,
    pub routines: Vec<String>,
    pub direct_reports: Vec<String>,
}

pub async fn list_open_work(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    roster: &Roster,
    member: &Person,
) -> sqlx::Result<OpenWork> {
    let direct_reports = roster.list_direct_reports(member);
    Ok(OpenWork {
        approvals: approvals::list_open_work_titles(connection, workspace_id, member.id).await?,
        tasks: tasks::list_open_work_titles(connection, workspace_id, member.id).await?,
        requests: requests::list_open_work_titles(connection, workspace_id, member.id).await?,
        routines: routines::list_open_work_titles(connection, workspace_id, member.id).await?,
        direct_reports: direct_reports.iter().map(|report| report.name.clone()).collect(),
    })
}

/// Ends the member's access, and gives their open work and direct reports to `successor_id`.
pub async fn deactivate_member(
    state: &AppState,
    origin: Origin,
    user_id: Uuid,
    successor_id: Option<Uuid>,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let roster = Roster::load(&mut transaction, origin.workspace_id).await?;
    let member = roster.get_person(user_id, PersonStatus::Active)?;
    if roster.is_last_admin(member) {
        return Err(ApiError::invalid_field("userId", describe_last_admin(member)));
    }
    let successor = successor_id
        .filter(|&id| id != user_id)
        .and_then(|id| roster.get_person(id, PersonStatus::Active).ok())
        .ok_or_else(|| ApiError::invalid_field("successorId", "Choose who takes over."))?;

    queries::update_is_active(&mut transaction, origin.workspace_id, user_id, false).await?;
    auth::sessions::end_member_sessions(&mut transaction, user_id).await?;
    approvals::hand_over_open_work(&mut transaction, user_id, successor.id).await?;
    tasks::hand_over_open_work(&mut transaction, user_id, successor.id).await?;
    requests::hand_over_open_work(&mut transaction, user_id, successor.id).await?;
    routines::hand_over_open_work(&mut transaction, user_id, successor.id).await?;
    // A successor from below takes the member's own manager, or the move would form a cycle.
    if roster.reports_to(successor, member) {
        change_manager(&mut transaction, successor, member.position.manager_email.clone()).await?;
    }
    move_direct_reports(&mut transaction, &roster, member, Some(&successor.email)).await?;
    // Last, because the hand-over of approvals looks for the member's superiors.
    let position = Position { manager_email: None, ..member.position.clone() };
    queries::update_position(&mut transaction, origin.workspace_id, user_id, &position).await?;

    let audit_entry = NewAuditEntry::new(RecordType::User.with_id(user_id), "deactivated")
        .with_label(&member.name)
        .with_change("isActive", true, false)
        .with_change("managerEmail", &member.position.manager_email, None::<String>)
        .with_value("successorId", successor.id);
    transaction.commit(audit_entry).await
}

pub async fn reactivate_member(state: &AppState, origin: Origin, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let roster = Roster::load(&mut transaction, origin.workspace_id).await?;
    let member = roster.get_person(user_id, PersonStatus::Deactivated)?;
    queries::update_is_active(&mut transaction, origin.workspace_id, user_id, true).await?;
    let audit_entry = NewAuditEntry::new(RecordType::User.with_id(user_id), "reactivated")
        .with_label(&member.name)
        .with_change("isActive", false, true);
    transaction.commit(audit_entry).await
}
