//! The steps between a first factor (password or SSO) and a session.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, Account};
use super::sessions::{self, TokenPair};
use super::tokens::MFA_AUDIENCE;
use crate::database::{Device, Origin};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::text::Title;
use crate::{members, mfa, sso, workspaces};

/// Longer than an MFA lock, so that the code screen still works after its countdown.
const MFA_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

/// Who proved their identity, for which workspace, and how.
#[derive(Deserialize, Serialize)]
pub struct SignIn {
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub auth_id: String,
    /// Not part of an MFA token, whose audience names the device.
    #[serde(skip, default = "get_default_device")]
    pub device: Device,
    pub device_name: Option<Title>,
    pub sso_configuration: Option<String>,
}

fn get_default_device() -> Device {
    Device::Mobile
}

impl SignIn {
    /// A mobile password sign-in from an unnamed device.
    pub fn for_account(workspace_id: Uuid, account: Account) -> Self {
        Self {
            workspace_id,
            user_id: account.id,
            auth_id: account.auth_id,
            device: get_default_device(),
            device_name: None,
            sso_configuration: None,
        }
    }

    pub(super) fn to_origin(&self) -> Origin {
        Origin { workspace_id: self.workspace_id, user_id: Some(self.user_id), device: self.device }
    }

    /// Fails if the password, membership or SSO provider changed since the first factor.
    pub(super) async fn require_unchanged(
        &self,
        connection: &mut SqliteConnection,
    ) -> ApiResult<()> {
        let account = queries::get_account(connection, self.user_id).await?;
        let member = members::find_member(connection, self.workspace_id, self.user_id).await?;
        let is_provider_unchanged = match &self.sso_configuration {
            Some(configuration) => sso::find_provider(connection, self.workspace_id)
                .await?
                .is_some_and(|provider| provider.configuration == *configuration),
            None => true,
        };
        if account.auth_id != self.auth_id || member.is_none() || !is_provider_unchanged {
            return Err(ApiError::unauthorized("account or workspace changed during the sign-in"));
        }
        Ok(())
    }
}

pub enum SignInStep {
    MfaRequired { mfa_token: String },
    Verified(SignIn),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MfaChallenge {
    /// Opens no data: `POST /auth/mfa` exchanges it and a code for tokens.
    mfa_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum SignInResult {
    Tokens(TokenPair),
    MfaChallenge(MfaChallenge),
}

/// Decides what follows the first factor.
pub async fn get_next_step(state: &AppState, sign_in: SignIn) -> ApiResult<SignInStep> {
    let mut reader = state.database.acquire_reader().await?;
    require_device_access(&mut reader, &sign_in).await?;
    if !mfa::is_enabled(&mut reader, sign_in.user_id).await? {
        return Ok(SignInStep::Verified(sign_in));
    }
    let (audience, now) = (build_mfa_audience(sign_in.device), state.clock.now());
    let mfa_token = state.token_signer.sign_token(&audience, sign_in, now + MFA_TOKEN_LIFETIME)?;
    Ok(SignInStep::MfaRequired { mfa_token })
}

/// Completes the sign-in of `mfa_token` with an authenticator code or a recovery code.
pub async fn verify_mfa_code(
    state: &AppState,
    mfa_token: &str,
    code: &str,
    device: Device,
) -> ApiResult<SignIn> {
    let token = state
        .token_signer
        .verify_token::<SignIn>(&build_mfa_audience(device), mfa_token, state.clock.now())
        .map_err(|error| {
            ApiError::new(ErrorCode::Unauthorized, "That took too long. Go back and sign in again.")
                .with_detail(error.0.detail.unwrap_or_default())
        })?;
    let sign_in = SignIn { device, ..token.subject };
    let mut reader = state.database.acquire_reader().await?;
    sign_in.require_unchanged(&mut reader).await?;
    require_device_access(&mut reader, &sign_in).await?;
    drop(reader);
    mfa::consume_code(state, sign_in.to_origin(), sign_in.user_id, code).await?;
    Ok(sign_in)
}

pub async fn finish_mobile_sign_in(state: &AppState, step: SignInStep) -> ApiResult<SignInResult> {
    Ok(match step {
        SignInStep::MfaRequired { mfa_token } => {
            SignInResult::MfaChallenge(MfaChallenge { mfa_token })
        }
        SignInStep::Verified(sign_in) => {
            SignInResult::Tokens(sessions::start_mobile_session(state, &sign_in).await?)
        }
    })
}

fn build_mfa_audience(device: Device) -> String {
    format!("{MFA_AUDIENCE}:{device:?}")
}

async fn require_device_access(
    connection: &mut SqliteConnection,
    sign_in: &SignIn,
) -> ApiResult<()> {
    let workspace = workspaces::get_workspace(connection, sign_in.workspace_id).await?;
    if sign_in.device == Device::Mobile && !workspace.mobile_enabled {
        return Err(ApiError::mobile_access_disabled());
    }
    Ok(())
}
