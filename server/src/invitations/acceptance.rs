//! Turns an invitation into a membership.
//!
//! An admin can make an account for any email from a copied link, or through their own SSO
//! provider. Such an account therefore joins no second workspace until a mailed password reset
//! has proved the email and replaced the account's credentials.

use serde::Deserialize;
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::links::{LinkChannel, get_invitation_by_token};
use super::model::Invitation;
use super::queries;
use crate::audit;
use crate::auth::{self, passwords};
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::members::commands::{NewMembership, NewUser, add_member, find_or_create_user};
use crate::people::{self, Position};
use crate::state::AppState;
use crate::text::{describe_length_violation, normalize_email};

/// What the invited email already has.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum AccountStatus {
    Missing,
    Unverified,
    Verified,
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct AcceptanceInput {
    /// Only for a new account.
    pub name: String,
    /// The password of a new account, or the current one of an existing account.
    pub password: String,
}

pub async fn get_account_status(
    connection: &mut SqliteConnection,
    email: &str,
) -> sqlx::Result<AccountStatus> {
    Ok(match queries::find_is_email_verified(connection, email).await? {
        None => AccountStatus::Missing,
        Some(true) => AccountStatus::Verified,
        Some(false) => AccountStatus::Unverified,
    })
}

pub async fn accept_invitation(
    state: &AppState,
    token: &str,
    input: AcceptanceInput,
) -> ApiResult<()> {
    let mut reader = state.database.acquire_reader().await?;
    let (invitation, channel) = get_invitation_by_token(state, &mut reader, token).await?;
    let account_status = get_account_status(&mut reader, &invitation.email).await?;
    drop(reader);

    let password_hash = match account_status {
        AccountStatus::Missing => Some(hash_new_password(&input).await?),
        AccountStatus::Verified => {
            if !auth::verify_account_password(state, &invitation.email, input.password).await? {
                return Err(ApiError::invalid_field(
                    "password",
                    "That isn’t your current password.",
                ));
            }
            None
        }
        AccountStatus::Unverified => {
            let message = "Confirm your email before you join a second workspace.";
            return Err(ApiError::new(ErrorCode::NotPermitted, message));
        }
    };

    // Read again under the write lock: the link or the account may have changed during hashing.
    let mut transaction =
        WriteTransaction::begin(state, Origin::system(invitation.workspace_id)).await?;
    let (invitation, _) = get_invitation_by_token(state, &mut transaction, token).await?;
    if get_account_status(&mut transaction, &invitation.email).await? != account_status {
        return Err(ApiError::invalid_field("password", "Your account just changed. Try again."));
    }
    let user = NewUser {
        email: invitation.email.clone(),
        name: input.name.trim().to_owned(),
        title: None,
        password_hash,
        is_email_verified: channel == LinkChannel::Mailed,
    };
    transaction.origin.device = Device::Web;
    join_workspace(&mut transaction, invitation, user).await?;
    transaction.commit_without_audit_entry().await
}

/// Accepts the transaction's workspace's invitation for `email`, which its SSO provider vouches
/// for. Returns the new user's id, or `None` without an invitation or when `email` has an account.
pub async fn accept_invitation_by_sso(
    transaction: &mut WriteTransaction,
    email: &str,
) -> ApiResult<Option<Uuid>> {
    let (workspace_id, email) = (transaction.origin.workspace_id, normalize_email(email));
    let invitation = queries::find_invitation_by_email(transaction, workspace_id, &email).await?;
    let Some(invitation) = invitation.filter(|invitation| !invitation.is_expired(transaction.now))
    else {
        return Ok(None);
    };
    if get_account_status(transaction, &email).await? != AccountStatus::Missing {
        return Ok(None);
    }
    let name = invitation.name.clone();
    let user = NewUser { email, name, title: None, password_hash: None, is_email_verified: false };
    join_workspace(transaction, invitation, user).await.map(Some)
}

async fn hash_new_password(input: &AcceptanceInput) -> ApiResult<String> {
    if let Some(message) = describe_length_violation(input.name.trim(), 1..=200) {
        return Err(ApiError::invalid_field("name", message));
    }
    passwords::validate_new_password(&input.password, "password")?;
    passwords::hash_password(input.password.clone()).await
}

/// An existing account with `user.email` is left unchanged.
async fn join_workspace(
    transaction: &mut WriteTransaction,
    invitation: Invitation,
    user: NewUser,
) -> ApiResult<Uuid> {
    let user_id = find_or_create_user(transaction, user).await?;
    transaction.origin.user_id = Some(user_id);
    queries::delete_invitation(transaction, invitation.id).await?;
    let audit_entry = invitation
        .build_audit_entry("accepted")
        .with_value("managerEmail", &invitation.manager_email);
    audit::append_entry(transaction, audit_entry).await?;

    let Invitation { workspace_id, email, role, team, manager_email, .. } = invitation;
    add_member(transaction, NewMembership { user_id, role, team: team.clone(), manager_id: None })
        .await?;
    let position = Position { role, team, manager_email };
    people::update_position(transaction, workspace_id, user_id, &position).await?;
    people::link_reports_to_manager(transaction, workspace_id, &email, user_id).await?;
    Ok(user_id)
}
