use axum::extract::State;
use axum::response::Redirect;
use axum::routing::get;
use axum::{Json, Router};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::callback::{CallbackParameters, handle_callback};
use super::openid::CALLBACK_PATH;
use super::sign_in::{redeem_code, start_sign_in};
use crate::auth::{SignInResult, finish_mobile_sign_in};
use crate::database::Device;
use crate::error::{ApiError, ApiResult};
use crate::extract::{QueryParameters, ValidJson};
use crate::pages::{PageError, protect_pages};
use crate::state::AppState;
use crate::text::Title;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(sign_in_with_sso))
}

pub fn build_page_router() -> Router<AppState> {
    protect_pages(Router::new().route(CALLBACK_PATH, get(receive_callback)))
}

/// `domain` and `codeChallenge` start a sign-in; `code` and `codeVerifier` finish it.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SsoInput {
    #[garde(dive)]
    domain: Option<Title>,
    /// The PKCE S256 challenge.
    code_challenge: Option<String>,
    code: Option<String>,
    code_verifier: Option<String>,
    #[garde(dive)]
    device_name: Option<Title>,
}

#[derive(Serialize, ToSchema)]
struct SsoRedirect {
    /// Open this in a browser, which returns to `countersign://sso` with `code`, or with `error`:
    /// `cancelled`, `not_member`, `provider_unavailable` or `failed`.
    url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum SsoResult {
    Redirect(SsoRedirect),
    SignIn(SignInResult),
}

/// Starts or finishes a sign-in through the workspace's identity provider.
#[utoipa::path(post, path = "/auth/sso", security(()), request_body = SsoInput, responses((status = OK, body = SsoResult)))]
async fn sign_in_with_sso(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<SsoInput>,
) -> ApiResult<Json<SsoResult>> {
    if let Some(code) = input.code {
        let verifier = require_field("codeVerifier", input.code_verifier)?;
        let step = redeem_code(&state, &code, &verifier, Device::Mobile, input.device_name).await?;
        return Ok(Json(SsoResult::SignIn(finish_mobile_sign_in(&state, step).await?)));
    }
    let domain = require_field("domain", input.domain)?;
    let code_challenge = require_field("codeChallenge", input.code_challenge)?;
    let url = start_sign_in(&state, &domain, &code_challenge, Device::Mobile).await?;
    Ok(Json(SsoResult::Redirect(SsoRedirect { url })))
}

fn require_field<T>(field_name: &str, value: Option<T>) -> ApiResult<T> {
    value.ok_or_else(|| ApiError::invalid_field(field_name, "This is required."))
}

async fn receive_callback(
    State(state): State<AppState>,
    QueryParameters(parameters): QueryParameters<CallbackParameters>,
) -> Result<Redirect, PageError> {
    Ok(Redirect::to(&handle_callback(&state, parameters).await?))
}
