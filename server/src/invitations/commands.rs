use chrono::TimeDelta;
use uuid::Uuid;

use super::links::{LinkChannel, build_link};
use super::model::Invitation;
use super::queries;
use crate::audit::{self, NewAuditEntry};
use crate::database::{Origin, WriteTransaction};
use crate::delivery::{self, Mail};
use crate::error::ApiResult;
use crate::people::{self, Person, PersonStatus, Roster};
use crate::records::RecordType;
use crate::state::AppState;
use crate::workspaces::{self, Workspace};

const INVITATION_LIFETIME: TimeDelta = TimeDelta::days(7);

/// Stores and audits an invitation that `people` has checked, and mails it where SMTP is set.
pub async fn create_invitation(
    state: &AppState,
    transaction: &mut WriteTransaction,
    workspace: &Workspace,
    person: &Person,
) -> ApiResult<()> {
    let Person { id, email, name, position, .. } = person.clone();
    let now = transaction.now;
    let invitation = Invitation {
        id,
        workspace_id: workspace.id,
        email,
        name,
        role: position.role,
        team: position.team,
        manager_email: position.manager_email,
        link_version: 1,
        expires_at: now + INVITATION_LIFETIME,
    };
    queries::insert_invitation(transaction, &invitation, now).await?;
    mail_invitation(state, transaction, workspace, &invitation).await?;
    let audit_entry = invitation
        .build_audit_entry("created")
        .with_value("role", invitation.role)
        .with_value("team", &invitation.team)
        .with_value("managerEmail", &invitation.manager_email);
    Ok(audit::append_entry(transaction, audit_entry).await?)
}

pub async fn renew_invitation(state: &AppState, origin: Origin, id: Uuid) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let workspace = workspaces::get_workspace(&mut transaction, origin.workspace_id).await?;
    let invitation = queries::get_invitation(&mut transaction, workspace.id, id).await?;
    replace_link(state, &mut transaction, &workspace, invitation).await?;
    transaction.commit_without_audit_entry().await
}

pub async fn renew_expired_invitations(state: &AppState, origin: Origin) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let workspace = workspaces::get_workspace(&mut transaction, origin.workspace_id).await?;
    for invitation in queries::list_invitations(&mut transaction, workspace.id).await? {
        if invitation.is_expired(transaction.now) {
            replace_link(state, &mut transaction, &workspace, invitation).await?;
        }
    }
    transaction.commit_without_audit_entry().await
}

/// Those who were to report to the invitee are left without a manager.
pub async fn revoke_invitation(state: &AppState, origin: Origin, id: Uuid) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let invitation = queries::get_invitation(&mut transaction, origin.workspace_id, id).await?;
    let roster = Roster::load(&mut transaction, origin.workspace_id).await?;
    let invitee = roster.get_person(id, PersonStatus::Invited)?;
    people::move_direct_reports(&mut transaction, &roster, invitee, None).await?;
    queries::delete_invitation(&mut transaction, id).await?;
    transaction.commit(invitation.build_audit_entry("revoked")).await
}

/// Returns each invitation that has not expired with its copied link, and audits the export.
pub async fn export_links(
    state: &AppState,
    origin: Origin,
) -> ApiResult<Vec<(Invitation, String)>> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let mut invitations = queries::list_invitations(&mut transaction, origin.workspace_id).await?;
    invitations.retain(|invitation| !invitation.is_expired(transaction.now));
    let audit_entry =
        NewAuditEntry::new(RecordType::Workspace.with_id(origin.workspace_id), "exported")
            .with_label("Invitation links")
            .with_value("rowCount", invitations.len());
    transaction.commit(audit_entry).await?;
    invitations
        .into_iter()
        .map(|invitation| {
            build_link(state, &invitation, LinkChannel::Copied).map(|link| (invitation, link))
        })
        .collect()
}

/// Ends the invitation's link, and mails the new one where SMTP is set.
async fn replace_link(
    state: &AppState,
    transaction: &mut WriteTransaction,
    workspace: &Workspace,
    mut invitation: Invitation,
) -> ApiResult<()> {
    invitation.link_version += 1;
    invitation.expires_at = transaction.now + INVITATION_LIFETIME;
    queries::update_link(transaction, &invitation).await?;
    mail_invitation(state, transaction, workspace, &invitation).await?;
    Ok(audit::append_entry(transaction, invitation.build_audit_entry("renewed")).await?)
}

async fn mail_invitation(
    state: &AppState,
    transaction: &mut WriteTransaction,
    workspace: &Workspace,
    invitation: &Invitation,
) -> ApiResult<()> {
    if !state.senders.can_send_mail() {
        return Ok(());
    }
    let (name, workspace_name) = (join_lines(&invitation.name), join_lines(&workspace.name));
    let link = build_link(state, invitation, LinkChannel::Mailed)?;
    let day_count = INVITATION_LIFETIME.num_days();
    let mail = Mail {
        to: invitation.email.clone(),
        subject: format!("Join {workspace_name} on Countersign"),
        body: format!(
            "Hello {name},\n\nYou’re invited to join {workspace_name} on Countersign. Accept here:\n\n{link}\n\n\
             The link works once, for {day_count} days. If you weren’t expecting it, ignore this message.\n"
        ),
    };
    Ok(delivery::enqueue_mail(transaction, mail).await?)
}

/// Keeps a name from adding lines of its own to a mail.
fn join_lines(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}
