//! Mobile sessions and their rotating refresh tokens.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, RefreshToken};
use super::tokens::ACCESS_AUDIENCE;
use crate::audit::NewAuditEntry;
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::keys::{generate_secret_token, hash_sha256};
use crate::realtime::Room;
use crate::records::RecordType;
use crate::state::AppState;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
}

pub async fn start_session(
    state: &AppState,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<TokenPair> {
    let origin = Origin { workspace_id, user_id: Some(user_id), device: Device::Mobile };
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let (session_id, now) = (Uuid::now_v7(), transaction.now);
    queries::insert_session(
        &mut transaction,
        session_id,
        origin,
        now,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .await?;
    let tokens = issue_tokens(state, &mut transaction, session_id, None).await?;
    transaction
        .commit(NewAuditEntry::new(RecordType::Session.with_id(session_id), "signed_in"))
        .await?;
    Ok(tokens)
}

/// Exchanges `refresh_token` for new tokens.
///
/// A token stays valid until one of its children is used, because the response that carried the
/// child may have been lost. An older token can only be a stolen copy, and ends the session.
pub async fn refresh_session(state: &AppState, refresh_token: &str) -> ApiResult<TokenPair> {
    let token_hash = hash_sha256(refresh_token);
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let token = queries::find_refresh_token(&mut transaction, &token_hash, now).await?;
    let token =
        token.ok_or_else(|| ApiError::unauthorized("refreshToken is unknown or expired"))?;
    let session = queries::find_session(&mut transaction, token.session_id).await?;
    if !session.ok_or_else(|| ApiError::unauthorized("session has ended"))?.mobile_enabled {
        return Err(ApiError::mobile_access_disabled());
    }

    let is_retry = token.last_used_token_hash.as_ref() == Some(&token_hash);
    if !is_retry && token.parent_token_hash != token.last_used_token_hash {
        end_session(transaction, &token, "revoked").await?;
        return Err(ApiError::unauthorized(
            "refreshToken was already replaced; the session has ended",
        ));
    }
    queries::extend_session(
        &mut transaction,
        token.session_id,
        &token_hash,
        now,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .await?;
    let tokens = issue_tokens(state, &mut transaction, token.session_id, Some(&token_hash)).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(tokens)
}

/// Ends the session of `refresh_token`, if it has one.
pub async fn sign_out(state: &AppState, refresh_token: &str) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    match queries::find_refresh_token(&mut transaction, &hash_sha256(refresh_token), now).await? {
        Some(token) => end_session(transaction, &token, "signed_out").await,
        None => Ok(()),
    }
}

async fn end_session(
    mut transaction: WriteTransaction,
    token: &RefreshToken,
    action: &'static str,
) -> ApiResult<()> {
    transaction.origin = Origin {
        workspace_id: token.workspace_id,
        user_id: Some(token.user_id),
        device: Device::Mobile,
    };
    queries::delete_session(&mut transaction, token.session_id).await?;
    transaction.disconnect_sockets(Room::Session(token.session_id));
    transaction
        .commit(NewAuditEntry::new(RecordType::Session.with_id(token.session_id), action))
        .await
}

async fn issue_tokens(
    state: &AppState,
    transaction: &mut WriteTransaction,
    session_id: Uuid,
    parent_token_hash: Option<&str>,
) -> ApiResult<TokenPair> {
    let now = transaction.now;
    let refresh_token = generate_secret_token();
    let token_hash = hash_sha256(&refresh_token);
    queries::insert_refresh_token(
        transaction,
        &token_hash,
        session_id,
        parent_token_hash,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .await?;
    let access_token =
        state.token_signer.sign_token(ACCESS_AUDIENCE, session_id, now + ACCESS_TOKEN_LIFETIME)?;
    Ok(TokenPair { access_token, refresh_token })
}

/// Deletes expired sessions, refresh tokens and sign-in failures.
pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    queries::delete_expired_rows(&mut transaction, now).await?;
    transaction.commit_without_audit_entry().await
}
