use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{self, WorkspaceMembership};
use super::sessions::{self, TokenPair};
use super::{
    Actor, Credentials, SignInResult, finish_mobile_sign_in, verify_credentials, verify_mfa_code,
};
use crate::database::Device;
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::json::Json;
use crate::pagination::Page;
use crate::state::AppState;
use crate::text::Title;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(log_in))
        .routes(routes!(submit_mfa_code))
        .routes(routes!(refresh_tokens))
        .routes(routes!(log_out))
        .routes(routes!(switch_workspace))
        .routes(routes!(list_workspaces))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct RefreshTokenInput {
    #[garde(skip)]
    refresh_token: String,
}

/// Either token names the sign-in.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SignOutInput {
    refresh_token: Option<String>,
    sign_out_token: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct MfaInput {
    #[garde(skip)]
    mfa_token: String,
    /// Six digits from the authenticator, or a recovery code.
    #[garde(dive)]
    code: Title,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct WorkspaceSwitchInput {
    #[garde(skip)]
    workspace_id: Uuid,
}

/// Signs in with a password.
#[utoipa::path(post, path = "/auth/login", security(()), request_body = Credentials, responses((status = OK, body = SignInResult)))]
async fn log_in(
    State(state): State<AppState>,
    ValidJson(credentials): ValidJson<Credentials>,
) -> ApiResult<Json<SignInResult>> {
    let step = verify_credentials(&state, credentials, Device::Mobile).await?;
    finish_mobile_sign_in(&state, step).await.map(Json)
}

/// Completes a sign-in with a code. The fifth wrong code in a row locks it for five minutes.
#[utoipa::path(post, path = "/auth/mfa", security(()), request_body = MfaInput, responses((status = OK, body = TokenPair)))]
async fn submit_mfa_code(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<MfaInput>,
) -> ApiResult<Json<TokenPair>> {
    let sign_in = verify_mfa_code(&state, &input.mfa_token, &input.code, Device::Mobile).await?;
    sessions::start_mobile_session(&state, &sign_in).await.map(Json)
}

/// Exchanges a refresh token for new tokens.
#[utoipa::path(post, path = "/auth/refresh", security(()), request_body = RefreshTokenInput, responses((status = OK, body = TokenPair)))]
async fn refresh_tokens(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<RefreshTokenInput>,
) -> ApiResult<Json<TokenPair>> {
    sessions::refresh_session(&state, &input.refresh_token).await.map(Json)
}

/// Ends a sign-in, in every workspace that it opened.
#[utoipa::path(post, path = "/auth/logout", security(()), request_body = SignOutInput, responses((status = NO_CONTENT)))]
async fn log_out(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<SignOutInput>,
) -> ApiResult<StatusCode> {
    let token = input.refresh_token.or(input.sign_out_token);
    let token =
        token.ok_or_else(|| ApiError::invalid_field("refreshToken", "This is required."))?;
    sessions::sign_out(&state, &token).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns tokens for another of the caller's workspaces.
#[utoipa::path(post, path = "/auth/workspace", request_body = WorkspaceSwitchInput, responses((status = OK, body = TokenPair)))]
async fn switch_workspace(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<WorkspaceSwitchInput>,
) -> ApiResult<Json<TokenPair>> {
    sessions::switch_workspace(&state, &actor, input.workspace_id).await.map(Json)
}

/// Lists the caller's workspaces by name, all on one page.
#[utoipa::path(get, path = "/workspaces", responses((status = OK, body = Page<WorkspaceMembership>)))]
async fn list_workspaces(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<Page<WorkspaceMembership>>> {
    let mut reader = state.database.acquire_reader().await?;
    let items = queries::list_memberships(&mut reader, &actor).await?;
    Ok(Json(Page { items, next_cursor: None }))
}
