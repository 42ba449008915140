//! A workspace's provider configuration.

use std::net::IpAddr;

use reqwest::Url;

use super::openid::discover_provider;
use super::queries::{self, Provider};
use crate::audit::NewAuditEntry;
use crate::auth::sessions::end_outdated_sso_sessions;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;
use crate::text::describe_length_violation;
use crate::workspaces;

const MAXIMUM_FIELD_LENGTH: usize = 1000;

pub struct ProviderInput {
    pub issuer: String,
    pub client_id: String,
    /// Empty keeps the stored secret, if the issuer is unchanged.
    pub client_secret: String,
}

/// Saves the provider after its discovery document has answered.
pub async fn set_provider(state: &AppState, origin: Origin, input: ProviderInput) -> ApiResult<()> {
    let issuer = validate_field("issuer", &input.issuer)?;
    let client_id = validate_field("clientId", &input.client_id)?;
    validate_issuer(state, issuer)?;
    discover_provider(state, issuer).await.map_err(|_| {
        let message = "No OpenID Connect provider answered with exactly this issuer.";
        ApiError::invalid_field("issuer", message)
    })?;

    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let previous = queries::find_provider(&mut transaction, origin.workspace_id).await?;
    let encrypted_client_secret = match &previous {
        Some(previous) if input.client_secret.is_empty() && previous.issuer == issuer => {
            previous.encrypted_client_secret.clone()
        }
        _ => {
            let client_secret = validate_field("clientSecret", &input.client_secret)?;
            state.auth.cipher.encrypt_secret(client_secret.as_bytes(), origin.workspace_id)?
        }
    };
    queries::delete_provider(&mut transaction, origin.workspace_id).await?;
    queries::insert_provider(
        &mut transaction,
        origin.workspace_id,
        issuer,
        client_id,
        &encrypted_client_secret,
    )
    .await?;
    commit_provider_change(transaction, previous).await
}

pub async fn remove_provider(state: &AppState, origin: Origin) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let previous = queries::find_provider(&mut transaction, origin.workspace_id).await?;
    queries::delete_provider(&mut transaction, origin.workspace_id).await?;
    commit_provider_change(transaction, previous).await
}

async fn commit_provider_change(
    mut transaction: WriteTransaction,
    previous: Option<Provider>,
) -> ApiResult<()> {
    end_outdated_sso_sessions(&mut transaction).await?;
    let workspace_id = transaction.origin.workspace_id;
    let workspace = workspaces::get_workspace(&mut transaction, workspace_id).await?;
    let current = queries::find_provider(&mut transaction, workspace_id).await?;
    let split_fields = |provider: Option<Provider>| {
        provider.map(|provider| (provider.issuer, provider.client_id)).unzip()
    };
    let (previous_issuer, previous_client_id) = split_fields(previous);
    let (issuer, client_id) = split_fields(current);
    let audit_entry = NewAuditEntry::new(RecordType::Workspace.with_id(workspace_id), "updated")
        .with_label(workspace.name)
        .with_change("ssoIssuer", previous_issuer, issuer)
        .with_change("ssoClientId", previous_client_id, client_id);
    transaction.commit(audit_entry).await
}

fn validate_field<'a>(field_name: &str, value: &'a str) -> ApiResult<&'a str> {
    let value = value.trim();
    describe_length_violation(value, 1..=MAXIMUM_FIELD_LENGTH)
        .map_or(Ok(value), |message| Err(ApiError::invalid_field(field_name, message)))
}

/// Requires HTTPS. A server that is itself reached over HTTP may also use a loopback provider.
fn validate_issuer(state: &AppState, issuer: &str) -> ApiResult<()> {
    let is_server_on_http = state.settings.build_public_url("/").starts_with("http:");
    let is_allowed = Url::parse(issuer).is_ok_and(|url| match url.scheme() {
        "https" => true,
        "http" => is_server_on_http && url.host_str().is_some_and(is_loopback_host),
        _ => false,
    });
    if !is_allowed {
        return Err(ApiError::invalid_field(
            "issuer",
            "Enter an address that starts with https://.",
        ));
    }
    Ok(())
}

fn is_loopback_host(host: &str) -> bool {
    host == "localhost" || host.parse::<IpAddr>().is_ok_and(|address| address.is_loopback())
}
