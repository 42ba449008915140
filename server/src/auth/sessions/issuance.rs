//! Starts sessions, and issues their access tokens and rotating refresh tokens.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::revocation::end_mobile_sign_in;
use crate::audit::{self, NewAuditEntry};
use crate::auth::tokens::{ACCESS_AUDIENCE, SIGN_OUT_AUDIENCE};
use crate::auth::{Actor, SignIn, queries};
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::keys::{generate_secret_token, hash_sha256};
use crate::records::RecordType;
use crate::state::AppState;
use crate::timestamp::Timestamp;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
    /// Can only end this sign-in, so a device may keep it while locked, or to sign out later.
    pub sign_out_token: String,
}

/// Starts a mobile session for a member whose identity the caller has established.
pub async fn start_session(
    state: &AppState,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<TokenPair> {
    let account =
        queries::get_account(&mut *state.database.acquire_reader().await?, user_id).await?;
    start_mobile_session(state, &SignIn::for_account(workspace_id, account)).await
}

pub async fn start_mobile_session(state: &AppState, sign_in: &SignIn) -> ApiResult<TokenPair> {
    let mut transaction = WriteTransaction::begin(state, sign_in.to_origin()).await?;
    let expires_at = transaction.now + REFRESH_TOKEN_LIFETIME;
    let session_id = record_sign_in(&mut transaction, sign_in, expires_at).await?;
    let tokens = issue_tokens(state, &mut transaction, session_id, None).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(tokens)
}

/// Inserts the first session of `sign_in` with its audit entry, and returns the session id.
pub async fn record_sign_in(
    transaction: &mut WriteTransaction,
    sign_in: &SignIn,
    expires_at: Timestamp,
) -> ApiResult<Uuid> {
    sign_in.require_unchanged(transaction).await?;
    let (session_id, now) = (Uuid::now_v7(), transaction.now);
    queries::insert_session(transaction, session_id, sign_in, now, expires_at).await?;
    let method = if sign_in.sso_configuration.is_some() { "sso" } else { "password" };
    let audit_entry = NewAuditEntry::new(RecordType::Session.with_id(session_id), "signed_in")
        .with_value("method", method)
        .with_value("deviceName", &sign_in.device_name);
    audit::append_entry(transaction, audit_entry).await?;
    Ok(session_id)
}

/// Returns tokens for another of the actor's workspaces. The actor's own tokens stay valid for
/// their workspace, so a lost response signs nobody out.
pub async fn switch_workspace(
    state: &AppState,
    actor: &Actor,
    workspace_id: Uuid,
) -> ApiResult<TokenPair> {
    let origin = Origin { workspace_id, ..actor.to_origin() };
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let memberships = queries::list_memberships(&mut transaction, actor).await?;
    let membership = memberships.iter().find(|membership| membership.id == workspace_id);
    let membership = membership.ok_or_else(|| {
        ApiError::not_found(format!("the caller is not a member of workspaceId {workspace_id}"))
    })?;
    if membership.requires_sign_in {
        return Err(ApiError::not_permitted(format!(
            "workspaceId {workspace_id} does not use this session's SSO provider; sign in to it"
        )));
    }
    if !membership.mobile_enabled {
        return Err(ApiError::mobile_access_disabled());
    }

    let now = transaction.now;
    let session = queries::upsert_workspace_session(
        &mut transaction,
        actor.session_id,
        workspace_id,
        now,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .await?;
    let session = session.ok_or_else(|| ApiError::unauthorized("session has ended"))?;
    let parent_token_hash = session.last_used_token_hash.as_deref();
    let tokens = issue_tokens(state, &mut transaction, session.id, parent_token_hash).await?;
    let audit_entry = NewAuditEntry::new(RecordType::Session.with_id(session.id), "signed_in")
        .with_value("method", "workspace_switch");
    transaction.commit(audit_entry).await?;
    Ok(tokens)
}

/// Exchanges `refresh_token` for new tokens.
///
/// A token stays valid until one of its children is used, because the response that carried the
/// child may have been lost. An older token can only be a stolen copy, and ends the sign-in.
pub async fn refresh_session(state: &AppState, refresh_token: &str) -> ApiResult<TokenPair> {
    let token_hash = hash_sha256(refresh_token);
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let token = queries::find_refresh_token(&mut transaction, &token_hash, now).await?;
    let token =
        token.ok_or_else(|| ApiError::unauthorized("refreshToken is unknown or expired"))?;
    let session = queries::find_session(&mut transaction, token.session_id, Device::Mobile).await?;
    if !session.ok_or_else(|| ApiError::unauthorized("session has ended"))?.mobile_enabled {
        return Err(ApiError::mobile_access_disabled());
    }

    let is_retry = token.last_used_token_hash.as_ref() == Some(&token_hash);
    if !is_retry && token.parent_token_hash != token.last_used_token_hash {
        end_mobile_sign_in(transaction, token.user_id, token.sign_in_id, "revoked").await?;
        return Err(ApiError::unauthorized(
            "refreshToken was already replaced; the session has ended",
        ));
    }
    let expires_at = now + REFRESH_TOKEN_LIFETIME;
    queries::extend_session(&mut transaction, token.session_id, &token_hash, now, expires_at)
        .await?;
    let tokens = issue_tokens(state, &mut transaction, token.session_id, Some(&token_hash)).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(tokens)
}

async fn issue_tokens(
    state: &AppState,
    transaction: &mut WriteTransaction,
    session_id: Uuid,
    parent_token_hash: Option<&str>,
) -> ApiResult<TokenPair> {
    let now = transaction.now;
    let refresh_token = generate_secret_token();
    queries::insert_refresh_token(
        transaction,
        &hash_sha256(&refresh_token),
        session_id,
        parent_token_hash,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .await?;
    let access_token =
        state.token_signer.sign_token(ACCESS_AUDIENCE, session_id, now + ACCESS_TOKEN_LIFETIME)?;
    let sign_in_key = queries::get_sign_in_key(transaction, session_id).await?;
    let sign_out_token = state.token_signer.sign_token(
        SIGN_OUT_AUDIENCE,
        sign_in_key,
        now + REFRESH_TOKEN_LIFETIME,
    )?;
    Ok(TokenPair { access_token, refresh_token, sign_out_token })
}
