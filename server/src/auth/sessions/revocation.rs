//! Ends sessions and closes their sockets. Refresh tokens and device tokens cascade.

use uuid::Uuid;

use crate::audit::{self, NewAuditEntry};
use crate::auth::queries::{self, EndedSession};
use crate::auth::tokens::SIGN_OUT_AUDIENCE;
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::keys::hash_sha256;
use crate::realtime::Room;
use crate::records::RecordType;
use crate::state::AppState;

/// Ends the sign-in of a refresh token or a sign-out token, if it has one.
pub async fn sign_out(state: &AppState, token: &str) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let sign_in_key = match state.token_signer.verify_token(SIGN_OUT_AUDIENCE, token, now) {
        Ok(sign_out_token) => Some(sign_out_token.subject),
        Err(_) => queries::find_refresh_token(&mut transaction, &hash_sha256(token), now)
            .await?
            .map(|refresh_token| (refresh_token.user_id, refresh_token.sign_in_id)),
    };
    let Some((user_id, sign_in_id)) = sign_in_key else {
        return Ok(());
    };
    end_mobile_sign_in(transaction, user_id, sign_in_id, "signed_out").await
}

pub(super) async fn end_mobile_sign_in(
    mut transaction: WriteTransaction,
    user_id: Uuid,
    sign_in_id: Uuid,
    action: &'static str,
) -> ApiResult<()> {
    transaction.origin.user_id = Some(user_id);
    transaction.origin.device = Device::Mobile;
    end_sign_in(&mut transaction, user_id, sign_in_id, action).await?;
    transaction.commit_without_audit_entry().await
}

/// Ends each session of a sign-in with the audit entry `action`, and returns whether it had any.
pub async fn end_sign_in(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    sign_in_id: Uuid,
    action: &'static str,
) -> ApiResult<bool> {
    let sessions = queries::delete_sign_in_sessions(transaction, user_id, sign_in_id).await?;
    disconnect_sessions(transaction, &sessions);
    for session in &sessions {
        transaction.origin.workspace_id = session.workspace_id;
        let audit_entry = NewAuditEntry::new(RecordType::Session.with_id(session.id), action);
        audit::append_entry(transaction, audit_entry).await?;
    }
    Ok(!sessions.is_empty())
}

/// Ends the sessions of `user_id` in the transaction's workspace.
pub async fn end_member_sessions(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    let sessions = queries::delete_member_sessions(transaction, workspace_id, user_id).await?;
    disconnect_sessions(transaction, &sessions);
    Ok(())
}

/// Ends the sessions of `user_id` in every workspace, except the sign-in of `kept_session_id`.
pub async fn end_other_sessions(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> ApiResult<()> {
    let sessions =
        queries::delete_other_user_sessions(transaction, user_id, kept_session_id).await?;
    disconnect_sessions(transaction, &sessions);
    Ok(())
}

/// Ends the sessions of the transaction's workspace that came from a provider it no longer uses.
pub async fn end_outdated_sso_sessions(transaction: &mut WriteTransaction) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    let sessions = queries::delete_outdated_sso_sessions(transaction, workspace_id).await?;
    disconnect_sessions(transaction, &sessions);
    Ok(())
}

fn disconnect_sessions(transaction: &mut WriteTransaction, sessions: &[EndedSession]) {
    for session in sessions {
        transaction.disconnect_sockets(Room::Session(session.id));
    }
}

/// Deletes expired sessions, tokens, links and sign-in failures.
pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    queries::delete_expired_rows(&mut transaction, now).await?;
    transaction.commit_without_audit_entry().await
}
