use uuid::Uuid;

use super::model::{Person, PersonInput, PersonStatus, Position, get_variant_name};
use super::plan::{Change, Plan, build_single_plan};
use super::queries;
use super::roster::Roster;
use crate::audit::{self, NewAuditEntry};
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::members::Permission;
use crate::realtime::Room;
use crate::records::RecordType;
use crate::state::AppState;
use crate::{approvals, invitations, mfa, workspaces};

/// Returns the id of the invitation.
pub async fn invite_person(
    state: &AppState,
    origin: Origin,
    input: PersonInput,
) -> ApiResult<Uuid> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let roster = Roster::load(&mut transaction, origin.workspace_id).await?;
    if let Some(Person { name, status, .. }) = roster.find_person(&input.email) {
        let message = match status {
            PersonStatus::Active => format!("{name} is already a member."),
            PersonStatus::Invited => format!("{name} is already invited."),
            PersonStatus::Deactivated => format!("{name} is deactivated. Reactivate them instead."),
        };
        return Err(ApiError::invalid_field("email", message));
    }
    let plan = build_single_plan(&roster, input)?;
    apply_plan(state, &mut transaction, &plan).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(plan.changes[0].after.id)
}

pub async fn update_member(
    state: &AppState,
    origin: Origin,
    user_id: Uuid,
    position: Position,
    granted_permissions: &[Permission],
) -> ApiResult<()> {
    let workspace_id = origin.workspace_id;
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let roster = Roster::load(&mut transaction, workspace_id).await?;
    let before = roster.get_person(user_id, PersonStatus::Active)?;
    let input = PersonInput::new(&before.name, &before.email, position.clone());
    let plan = build_single_plan(&roster, input)?;

    let previous_permissions =
        queries::get_permissions(&mut transaction, workspace_id, user_id).await?.granted;
    let names: Vec<String> = granted_permissions.iter().map(get_variant_name).collect();
    queries::update_granted_permissions(&mut transaction, workspace_id, user_id, &names.join(" "))
        .await?;
    let audit_entry = build_audit_entry(before, &position).with_change(
        "grantedPermissions",
        previous_permissions,
        granted_permissions,
    );
    let after = Person { position, ..before.clone() };
    if !write_position(&mut transaction, &after).await? {
        hand_over_approvals(&mut transaction, &plan.roster, &after).await?;
    }
    transaction.commit(audit_entry).await
}

/// An account's MFA guards all its workspaces, so only the operator resets a shared one.
pub async fn reset_member_mfa(state: &AppState, origin: Origin, user_id: Uuid) -> ApiResult<()> {
    let mut reader = state.database.acquire_reader().await?;
    if queries::has_other_workspace(&mut reader, origin.workspace_id, user_id).await? {
        let message = "Their account is in another workspace too, so it can’t be reset here.";
        return Err(ApiError::new(ErrorCode::NotPermitted, message));
    }
    drop(reader);
    mfa::reset_mfa(state, origin, user_id).await
}

/// Writes each change of `plan` with its audit entry.
pub(super) async fn apply_plan(
    state: &AppState,
    transaction: &mut WriteTransaction,
    plan: &Plan,
) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    let workspace = workspaces::get_workspace(transaction, workspace_id).await?;
    let mut members_without_approval_rights = Vec::new();
    for Change { before, after } in &plan.changes {
        let Some(before) = before else {
            invitations::create_invitation(state, transaction, &workspace, after).await?;
            continue;
        };
        if !change_position(transaction, before, after.position.clone()).await? {
            members_without_approval_rights.push(after);
        }
    }
    // After every role is written, so that no approval goes to someone who is losing theirs.
    for member in members_without_approval_rights {
        hand_over_approvals(transaction, &plan.roster, member).await?;
    }
    Ok(())
}

/// Gives each direct report of `manager` the manager `new_manager_email`.
pub async fn move_direct_reports(
    transaction: &mut WriteTransaction,
    roster: &Roster,
    manager: &Person,
    new_manager_email: Option<&String>,
) -> ApiResult<()> {
    for report in roster.list_direct_reports(manager) {
        if Some(&report.email) != new_manager_email {
            change_manager(transaction, report, new_manager_email.cloned()).await?;
        }
    }
    Ok(())
}

pub(super) async fn change_manager(
    transaction: &mut WriteTransaction,
    person: &Person,
    manager_email: Option<String>,
) -> ApiResult<()> {
    let position = Position { manager_email, ..person.position.clone() };
    change_position(transaction, person, position).await.map(drop)
}

/// Returns false for a member who may not decide approvals afterwards.
async fn change_position(
    transaction: &mut WriteTransaction,
    person: &Person,
    position: Position,
) -> ApiResult<bool> {
    audit::append_entry(transaction, build_audit_entry(person, &position)).await?;
    write_position(transaction, &Person { position, ..person.clone() }).await
}

async fn write_position(transaction: &mut WriteTransaction, person: &Person) -> ApiResult<bool> {
    if person.status == PersonStatus::Invited {
        invitations::update_position(transaction, person.id, &person.position).await?;
        return Ok(true);
    }
    let (workspace_id, user_id) = (transaction.origin.workspace_id, person.id);
    transaction.emit_record_changed(RecordType::User.with_id(user_id), vec![user_id]);
    // A socket keeps the permissions that it connected with.
    transaction.disconnect_sockets(Room::Member { workspace_id, user_id });
    Ok(queries::update_position(transaction, workspace_id, user_id, &person.position).await?)
}

/// Offers the open approvals of `member` to their manager, else to the acting admin.
async fn hand_over_approvals(
    transaction: &mut WriteTransaction,
    roster: &Roster,
    member: &Person,
) -> ApiResult<()> {
    let manager =
        roster.find_manager(member).filter(|manager| manager.status == PersonStatus::Active);
    match manager.map(|manager| manager.id).or(transaction.origin.user_id) {
        Some(successor_id) => {
            approvals::hand_over_open_work(transaction, member.id, successor_id).await
        }
        None => Ok(()),
    }
}

fn build_audit_entry(person: &Person, position: &Position) -> NewAuditEntry {
    let record_type = match person.status {
        PersonStatus::Invited => RecordType::Invitation,
        PersonStatus::Active | PersonStatus::Deactivated => RecordType::User,
    };
    NewAuditEntry::new(record_type.with_id(person.id), "updated")
        .with_label(&person.name)
        .with_change("role", person.position.role, position.role)
        .with_change("team", &person.position.team, &position.team)
        .with_change("managerEmail", &person.position.manager_email, &position.manager_email)
}
