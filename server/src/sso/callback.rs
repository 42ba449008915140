//! Turns the provider's redirect into a single-use code for the client that started the attempt.

use chrono::TimeDelta;
use serde::Deserialize;
use uuid::Uuid;

use super::openid::{ProviderIdentity, fetch_identity};
use super::queries::{self, Attempt, Grant, Provider};
use crate::audit::{self, NewAuditEntry};
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::keys::{generate_secret_token, hash_sha256};
use crate::records::RecordType;
use crate::state::AppState;
use crate::{auth, invitations, members};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(2);
const CONSOLE_RETURN_PATH: &str = "/console/sso/complete";

#[derive(Deserialize)]
pub struct CallbackParameters {
    #[serde(default)]
    state: String,
    code: Option<String>,
    error: Option<String>,
    /// RFC 9207: names the provider that sent the browser back.
    iss: Option<String>,
}

/// Returns the client's URL, with `code` or `error` in its query. Fails for a `state` that is
/// unknown, used or expired, since nothing then says which client to return to.
pub async fn handle_callback(
    state: &AppState,
    parameters: CallbackParameters,
) -> ApiResult<String> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let (state_hash, now) = (hash_sha256(&parameters.state), transaction.now);
    let attempt = queries::take_attempt(&mut transaction, &state_hash, now).await?;
    let attempt = attempt.ok_or_else(|| {
        let message =
            "This sign-in was already used or has expired. Close this page and start again.";
        ApiError::new(ErrorCode::Unauthorized, message)
    })?;
    let provider = queries::find_provider(&mut transaction, attempt.workspace_id).await?;
    let provider = provider.ok_or_else(|| ApiError::internal("SSO attempt has no provider"))?;
    transaction.commit_without_audit_entry().await?;

    let return_url = match attempt.device {
        Device::Web => CONSOLE_RETURN_PATH,
        _ => state.settings.sso_return_url.as_str(),
    };
    if parameters.error.as_deref() == Some("access_denied") {
        return Ok(format!("{return_url}?error=cancelled"));
    }
    Ok(match issue_code(state, &provider, attempt, parameters).await {
        Ok(code) => format!("{return_url}?code={code}"),
        Err(error) => format!("{return_url}?error={}", get_failure_name(&error)),
    })
}

fn get_failure_name(error: &ApiError) -> &'static str {
    match error.0.code {
        ErrorCode::NotPermitted => "not_member",
        ErrorCode::ProviderUnavailable => "provider_unavailable",
        _ => "failed",
    }
}

async fn issue_code(
    state: &AppState,
    provider: &Provider,
    attempt: Attempt,
    parameters: CallbackParameters,
) -> ApiResult<String> {
    if parameters.iss.is_some_and(|issuer| issuer != provider.issuer) {
        return Err(ApiError::unauthorized("iss is not the workspace's provider"));
    }
    let provider_code = parameters.code.ok_or_else(|| ApiError::unauthorized("code is missing"))?;
    let identity = fetch_identity(state, provider, &attempt, provider_code).await?;

    let origin =
        Origin { workspace_id: attempt.workspace_id, user_id: None, device: attempt.device };
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let user_id =
        match queries::find_linked_user_id(&mut transaction, provider, &identity.subject).await? {
            Some(user_id) => user_id,
            None => link_identity(&mut transaction, provider, &identity).await?,
        };
    let member = members::find_member(&mut transaction, attempt.workspace_id, user_id).await?;
    let grant = Grant {
        workspace_id: attempt.workspace_id,
        user_id: member.ok_or_else(build_not_member_error)?.id,
        device: attempt.device,
        sso_configuration: provider.configuration.clone(),
        client_code_challenge: attempt.client_code_challenge,
    };
    let (code, expires_at) = (generate_secret_token(), transaction.now + CODE_LIFETIME);
    queries::insert_code(&mut transaction, &hash_sha256(&code), &grant, expires_at).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(code)
}

/// Links a new subject to the member or invitation with its email. Later sign-ins ignore the email.
async fn link_identity(
    transaction: &mut WriteTransaction,
    provider: &Provider,
    identity: &ProviderIdentity,
) -> ApiResult<Uuid> {
    let email = identity.email.as_deref().ok_or_else(build_not_member_error)?;
    let account = auth::find_member_account(transaction, provider.workspace_id, email).await?;
    let user_id = match account {
        Some(account) => account.id,
        None => invitations::accept_invitation_by_sso(transaction, email)
            .await?
            .ok_or_else(build_not_member_error)?,
    };
    if !queries::insert_identity(transaction, provider, &identity.subject, user_id).await? {
        return Err(build_not_member_error());
    }
    transaction.origin.user_id = Some(user_id);
    let audit_entry = NewAuditEntry::new(RecordType::User.with_id(user_id), "sso_linked")
        .with_label(email)
        .with_value("issuer", &provider.issuer)
        .with_value("subject", &identity.subject);
    audit::append_entry(transaction, audit_entry).await?;
    Ok(user_id)
}

fn build_not_member_error() -> ApiError {
    ApiError::not_permitted("the provider's identity is not an active member of the workspace")
}
