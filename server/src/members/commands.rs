use uuid::Uuid;

use super::permissions::Role;
use super::queries;
use crate::audit::{self, NewAuditEntry};
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::records::{RecordReference, RecordType};
use crate::text::normalize_email;

pub struct NewUser {
    pub email: String,
    pub name: String,
    pub title: Option<String>,
    pub password_hash: Option<String>,
    pub is_email_verified: bool,
}

pub struct NewMembership {
    pub user_id: Uuid,
    pub role: Role,
    pub team: Option<String>,
    pub manager_id: Option<Uuid>,
}

/// Returns the id of the account with `user.email`. An existing account is left unchanged.
pub async fn find_or_create_user(
    transaction: &mut WriteTransaction,
    mut user: NewUser,
) -> ApiResult<Uuid> {
    user.email = normalize_email(&user.email);
    if let Some(user_id) = queries::find_user_id_by_email(transaction, &user.email).await? {
        return Ok(user_id);
    }
    let (user_id, now) = (Uuid::now_v7(), transaction.now);
    queries::insert_user(transaction, user_id, &user, now).await?;
    Ok(user_id)
}

/// Adds a member to the transaction's workspace, with an audit entry.
pub async fn add_member(
    transaction: &mut WriteTransaction,
    membership: NewMembership,
) -> ApiResult<()> {
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    queries::insert_membership(transaction, workspace_id, &membership, now).await?;
    let member = queries::find_member(transaction, workspace_id, membership.user_id).await?;
    let member = member.ok_or_else(|| ApiError::internal("inserted membership was not found"))?;
    let audit_entry = NewAuditEntry::new(RecordType::User.with_id(member.id), "joined")
        .with_label(member.name)
        .with_value("role", member.role)
        .with_value("team", member.team)
        .with_value("managerId", member.manager_id);
    Ok(audit::append_entry(transaction, audit_entry).await?)
}

/// Records that the user opened a link that was mailed to their address.
pub async fn mark_email_verified(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
) -> ApiResult<()> {
    let now = transaction.now;
    Ok(queries::update_email_verified_at(transaction, user_id, now).await?)
}

/// Commits a change to an account, with `build_entry` in the log of each of its workspaces.
pub async fn commit_account_change(
    mut transaction: WriteTransaction,
    user_id: Uuid,
    build_entry: impl Fn(RecordReference) -> NewAuditEntry,
) -> ApiResult<()> {
    let record = RecordType::User.with_id(user_id);
    for workspace_id in queries::list_workspace_ids(&mut transaction, user_id).await? {
        transaction.origin.workspace_id = workspace_id;
        let member = queries::find_member(&mut transaction, workspace_id, user_id).await?;
        let name = member.map(|member| member.name).unwrap_or_default();
        audit::append_entry(&mut transaction, build_entry(record).with_label(name)).await?;
    }
    transaction.commit_without_audit_entry().await
}
