//! The sign-in settings of a workspace fixture.

use std::collections::BTreeMap;

use countersign::auth::find_member_account;
use countersign::database::Origin;
use countersign::error::{ApiError, ApiResult};
use countersign::mfa::enable_with_secret;
use countersign::sso::{ProviderInput, set_provider};
use countersign::state::AppState;
use serde::Deserialize;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AccountFixture {
    sso: Option<SsoFixture>,
    /// Base32 TOTP secrets by member email.
    #[serde(default)]
    mfa_secrets: BTreeMap<String, String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SsoFixture {
    issuer: String,
    client_id: String,
    client_secret: String,
}

impl AccountFixture {
    pub async fn apply(self, state: &AppState, origin: Origin) -> ApiResult<()> {
        if let Some(SsoFixture { issuer, client_id, client_secret }) = self.sso {
            set_provider(state, origin, ProviderInput { issuer, client_id, client_secret }).await?;
        }
        for (email, secret) in self.mfa_secrets {
            let mut reader = state.database.acquire_reader().await?;
            let account = find_member_account(&mut reader, origin.workspace_id, &email).await?;
            let account = account.ok_or_else(|| {
                ApiError::invalid_field("mfaSecrets", format!("{email} is not in members"))
            })?;
            enable_with_secret(state, origin, account.id, &secret).await?;
        }
        Ok(())
    }
}
