use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::sessions::{self, TokenPair};
use super::sign_in::{self, Credentials};
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(log_in))
        .routes(routes!(refresh_tokens))
        .routes(routes!(log_out))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct RefreshTokenInput {
    #[garde(skip)]
    refresh_token: String,
}

/// Signs in with a password.
#[utoipa::path(post, path = "/auth/login", security(()), request_body = Credentials, responses((status = OK, body = TokenPair)))]
async fn log_in(
    State(state): State<AppState>,
    ValidJson(credentials): ValidJson<Credentials>,
) -> ApiResult<Json<TokenPair>> {
    sign_in::sign_in(&state, credentials).await.map(Json)
}

/// Exchanges a refresh token for new tokens.
#[utoipa::path(post, path = "/auth/refresh", security(()), request_body = RefreshTokenInput, responses((status = OK, body = TokenPair)))]
async fn refresh_tokens(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<RefreshTokenInput>,
) -> ApiResult<Json<TokenPair>> {
    sessions::refresh_session(&state, &input.refresh_token).await.map(Json)
}

/// Ends the session of a refresh token.
#[utoipa::path(post, path = "/auth/logout", security(()), request_body = RefreshTokenInput, responses((status = NO_CONTENT)))]
async fn log_out(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<RefreshTokenInput>,
) -> ApiResult<StatusCode> {
    sessions::sign_out(&state, &input.refresh_token).await?;
    Ok(StatusCode::NO_CONTENT)
}
