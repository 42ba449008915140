//! The calls to a provider: discovery, the authorization URL and the code exchange.

use std::fmt::Debug;

use openidconnect::core::{
    CoreAuthenticationFlow, CoreClient, CoreProviderMetadata, CoreUserInfoClaims,
};
use openidconnect::{
    AuthorizationCode, ClientId, ClientSecret, CsrfToken, EndpointMaybeSet, EndpointNotSet,
    EndpointSet, IssuerUrl, Nonce, OAuth2TokenResponse, PkceCodeChallenge, PkceCodeVerifier,
    RedirectUrl, RequestTokenError, Scope, TokenResponse,
};

use super::queries::{Attempt, Provider};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::text::normalize_email;

pub const CALLBACK_PATH: &str = "/auth/sso/callback";

type ProviderClient = CoreClient<
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointMaybeSet,
    EndpointMaybeSet,
>;

pub struct AuthorizationRequest {
    pub url: String,
    pub state: String,
    pub nonce: String,
    pub code_verifier: String,
}

pub struct ProviderIdentity {
    pub subject: String,
    /// `None` also when the provider marks it as unverified. Entra ID sends no such mark at all.
    pub email: Option<String>,
}

/// The redirect URI that an admin registers with the provider.
pub fn build_callback_url(state: &AppState) -> String {
    state.settings.build_public_url(CALLBACK_PATH)
}

pub async fn discover_provider(state: &AppState, issuer: &str) -> ApiResult<CoreProviderMetadata> {
    let issuer_url = IssuerUrl::new(issuer.to_owned()).map_err(build_unavailable_error)?;
    CoreProviderMetadata::discover_async(issuer_url, &state.auth.provider_client)
        .await
        .map_err(build_unavailable_error)
}

pub async fn build_authorization_request(
    state: &AppState,
    provider: &Provider,
) -> ApiResult<AuthorizationRequest> {
    let (code_challenge, code_verifier) = PkceCodeChallenge::new_random_sha256();
    let (url, csrf_token, nonce) = build_client(state, provider)
        .await?
        .authorize_url(
            CoreAuthenticationFlow::AuthorizationCode,
            CsrfToken::new_random,
            Nonce::new_random,
        )
        .add_scope(Scope::new("email".to_owned()))
        .set_pkce_challenge(code_challenge)
        .url();
    Ok(AuthorizationRequest {
        url: url.into(),
        state: csrf_token.into_secret(),
        nonce: nonce.secret().clone(),
        code_verifier: code_verifier.into_secret(),
    })
}

/// Exchanges the provider's `code`, and verifies the ID token's signature, issuer, audience,
/// expiry and nonce.
pub async fn fetch_identity(
    state: &AppState,
    provider: &Provider,
    attempt: &Attempt,
    code: String,
) -> ApiResult<ProviderIdentity> {
    let client = build_client(state, provider).await?;
    let http_client = &state.auth.provider_client;
    let tokens = client
        .exchange_code(AuthorizationCode::new(code))
        .map_err(build_refusal_error)?
        .set_pkce_verifier(PkceCodeVerifier::new(attempt.provider_code_verifier.clone()))
        .request_async(http_client)
        .await
        .map_err(|error| match error {
            RequestTokenError::ServerResponse(response) => build_refusal_error(response),
            RequestTokenError::Request(cause) => build_unavailable_error(cause),
            // The other variants hold the response body, which may contain tokens.
            error => build_unavailable_error(error.to_string()),
        })?;
    let id_token = tokens.id_token().ok_or_else(|| build_refusal_error("no id_token"))?;
    let now = state.clock.now().to_date_time();
    let verifier = client.id_token_verifier().set_time_fn(move || now);
    let claims = id_token
        .claims(&verifier, &Nonce::new(attempt.nonce.clone()))
        .map_err(build_refusal_error)?;

    // A provider may put the email in the ID token, or return it only from its UserInfo endpoint.
    let user_info: CoreUserInfoClaims;
    let (email, is_email_verified) = if claims.email().is_some() {
        (claims.email(), claims.email_verified())
    } else {
        user_info = client
            .user_info(tokens.access_token().clone(), Some(claims.subject().clone()))
            .map_err(build_refusal_error)?
            .request_async(http_client)
            .await
            .map_err(|error| build_unavailable_error(error.to_string()))?;
        (user_info.email(), user_info.email_verified())
    };
    Ok(ProviderIdentity {
        subject: claims.subject().to_string(),
        email: email
            .filter(|_| is_email_verified != Some(false))
            .map(|email| normalize_email(email)),
    })
}

async fn build_client(state: &AppState, provider: &Provider) -> ApiResult<ProviderClient> {
    let metadata = discover_provider(state, &provider.issuer).await?;
    let client_secret = state
        .auth
        .cipher
        .decrypt_secret(&provider.encrypted_client_secret, provider.workspace_id)?;
    let client_secret = String::from_utf8(client_secret).map_err(ApiError::internal)?;
    let callback_url = RedirectUrl::new(build_callback_url(state)).map_err(ApiError::internal)?;
    let client_id = ClientId::new(provider.client_id.clone());
    Ok(CoreClient::from_provider_metadata(
        metadata,
        client_id,
        Some(ClientSecret::new(client_secret)),
    )
    .set_redirect_uri(callback_url))
}

/// Logs `cause` and leaves it out of the response, since it can quote the provider's answer.
fn build_unavailable_error(cause: impl Debug) -> ApiError {
    tracing::warn!(?cause, "SSO provider is unavailable");
    let message = "Your organization’s sign-in service isn’t answering. Try again in a moment.";
    ApiError::new(ErrorCode::ProviderUnavailable, message)
}

fn build_refusal_error(cause: impl Debug) -> ApiError {
    tracing::warn!(?cause, "SSO response was refused");
    ApiError::unauthorized("the provider's response failed verification")
}
