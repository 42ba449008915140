//! The two calls of a client: one before the browser opens, and one after it returns.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::TimeDelta;
use sha2::{Digest, Sha256};

use super::openid::build_authorization_request;
use super::queries::{self, Attempt};
use crate::auth::{self, SignIn, SignInStep};
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::keys::hash_sha256;
use crate::state::AppState;
use crate::text::Title;
use crate::workspaces;

const ATTEMPT_LIFETIME: TimeDelta = TimeDelta::minutes(10);

/// The PKCE S256 challenge of `code_verifier`.
pub fn build_code_challenge(code_verifier: &str) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(code_verifier))
}

/// Returns the provider URL that the browser opens.
pub async fn start_sign_in(
    state: &AppState,
    domain: &str,
    code_challenge: &str,
    device: Device,
) -> ApiResult<String> {
    let digest = BASE64_URL_SAFE_NO_PAD.decode(code_challenge).unwrap_or_default();
    if digest.len() != Sha256::output_size() {
        return Err(ApiError::invalid_field("codeChallenge", "This value isn’t valid.")
            .with_detail("codeChallenge is not an unpadded base64url SHA-256 digest"));
    }
    let mut reader = state.database.acquire_reader().await?;
    let workspace = workspaces::get_workspace_by_domain(&mut reader, domain).await?;
    let provider = queries::find_provider(&mut reader, workspace.id).await?.ok_or_else(|| {
        let message = "This workspace doesn’t use single sign-on. Sign in with your password.";
        ApiError::new(ErrorCode::NotFound, message)
            .with_detail(format!("workspace {} has no SSO provider", workspace.domain))
    })?;
    drop(reader);

    let request = build_authorization_request(state, &provider).await?;
    let attempt = Attempt {
        workspace_id: workspace.id,
        device,
        nonce: request.nonce,
        provider_code_verifier: request.code_verifier,
        client_code_challenge: code_challenge.to_owned(),
    };
    let mut transaction = WriteTransaction::begin(state, Origin::system(workspace.id)).await?;
    let expires_at = transaction.now + ATTEMPT_LIFETIME;
    queries::insert_attempt(&mut transaction, &hash_sha256(request.state), &attempt, expires_at)
        .await?;
    transaction.commit_without_audit_entry().await?;
    Ok(request.url)
}

/// Redeems the code that the callback returned. Any use spends it, also with a wrong verifier.
pub async fn redeem_code(
    state: &AppState,
    code: &str,
    code_verifier: &str,
    device: Device,
    device_name: Option<Title>,
) -> ApiResult<SignInStep> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let grant = queries::take_code(&mut transaction, &hash_sha256(code), now).await?;
    let grant = grant.ok_or_else(|| ApiError::unauthorized("code is unknown, used or expired"))?;
    let account = auth::get_account(&mut transaction, grant.user_id).await?;
    transaction.commit_without_audit_entry().await?;
    if grant.client_code_challenge != build_code_challenge(code_verifier) || grant.device != device
    {
        return Err(ApiError::unauthorized("codeVerifier does not belong to this code"));
    }
    let sign_in = SignIn {
        device,
        device_name,
        sso_configuration: Some(grant.sso_configuration),
        ..SignIn::for_account(grant.workspace_id, account)
    };
    auth::get_next_step(state, sign_in).await
}
