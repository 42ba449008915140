//! Console sign-in: a password or SSO, then the MFA code where the account has one.

use askama::Template;
use axum::Router;
use axum::extract::{Query, State};
use axum::response::{IntoResponse, Redirect};
use axum::routing::{get, post};
use axum_extra::extract::CookieJar;
use serde::Deserialize;

use super::session::{ConsoleSession, SESSION_COOKIE_NAME, build_cookie};
use crate::auth::{self, Credentials, SignInStep, web_sessions};
use crate::database::Device;
use crate::error::{ApiError, ErrorCode};
use crate::extract::validate_input;
use crate::keys::generate_secret_token;
use crate::members::Permission;
use crate::pages::{FormErrors, PageForm, PageResult, render_page};
use crate::state::AppState;
use crate::{people, sso};

const VERIFIER_COOKIE_NAME: &str = "countersign_sso_verifier";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/console/sign-in", get(show_sign_in).post(submit_password))
        .route("/console/sign-in/code", post(submit_mfa_code))
        .route("/console/sso/start", post(start_sso))
        .route("/console/sso/complete", get(complete_sso))
        .route("/console/sign-out", post(sign_out))
}

#[derive(Template)]
#[template(path = "console/sign_in.html")]
struct SignInPage<'a> {
    domain: &'a str,
    email: &'a str,
    errors: FormErrors,
}

#[derive(Template)]
#[template(path = "console/mfa.html")]
struct MfaPage {
    mfa_token: String,
    errors: FormErrors,
}

/// The content security policy lets no form redirect to another site, so this page does.
#[derive(Template)]
#[template(path = "console/sso_redirect.html")]
struct SsoRedirectPage {
    provider_url: String,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct SignInForm {
    domain: String,
    email: String,
    password: String,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct SignInParameters {
    domain: String,
    code: String,
    error: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MfaForm {
    mfa_token: String,
    code: String,
}

async fn show_sign_in(Query(parameters): Query<SignInParameters>) -> PageResult {
    let form = SignInForm { domain: parameters.domain, ..SignInForm::default() };
    let error = parameters.error.as_deref().map(describe_error);
    render_sign_in(&form, error.map(FormErrors::from).unwrap_or_default())
}

async fn submit_password(
    State(state): State<AppState>,
    cookies: CookieJar,
    PageForm(form): PageForm<SignInForm>,
) -> PageResult {
    let credentials = Credentials {
        domain: form.domain.clone().into(),
        email: form.email.clone().into(),
        password: form.password.clone(),
        device_name: None,
    };
    if let Err(error) = validate_input(&credentials) {
        return render_sign_in(&form, error.into());
    }
    match auth::verify_credentials(&state, credentials, Device::Web).await {
        Ok(step) => continue_sign_in(&state, cookies, step).await,
        Err(error) => render_sign_in(&form, error.into()),
    }
}

async fn submit_mfa_code(
    State(state): State<AppState>,
    cookies: CookieJar,
    PageForm(form): PageForm<MfaForm>,
) -> PageResult {
    match auth::verify_mfa_code(&state, &form.mfa_token, &form.code, Device::Web).await {
        Ok(sign_in) => continue_sign_in(&state, cookies, SignInStep::Verified(sign_in)).await,
        Err(error) => {
            let page = MfaPage { mfa_token: form.mfa_token, errors: error.into() };
            page.errors.render_page(&page)
        }
    }
}

async fn start_sso(
    State(state): State<AppState>,
    cookies: CookieJar,
    PageForm(form): PageForm<SignInForm>,
) -> PageResult {
    let verifier = generate_secret_token();
    let challenge = sso::build_code_challenge(&verifier);
    match sso::start_sign_in(&state, &form.domain, &challenge, Device::Web).await {
        Ok(provider_url) => {
            let cookies = cookies.add(build_cookie(&state, VERIFIER_COOKIE_NAME, verifier));
            Ok((cookies, render_page(&SsoRedirectPage { provider_url })?).into_response())
        }
        Err(error) => render_sign_in(&form, error.into()),
    }
}

async fn complete_sso(
    State(state): State<AppState>,
    cookies: CookieJar,
    Query(parameters): Query<SignInParameters>,
) -> PageResult {
    let verifier = cookies.get(VERIFIER_COOKIE_NAME).map(|cookie| cookie.value().to_owned());
    let result = match (parameters.error, verifier) {
        (None, Some(verifier)) => {
            sso::redeem_code(&state, &parameters.code, &verifier, Device::Web, None).await
        }
        (error, _) => Err(describe_error(&error.unwrap_or_default())),
    };
    let cookies = cookies.remove(build_cookie(&state, VERIFIER_COOKIE_NAME, String::new()));
    match result {
        Ok(step) => continue_sign_in(&state, cookies, step).await,
        Err(error) => render_sign_in(&SignInForm::default(), error.into()),
    }
}

async fn sign_out(
    State(state): State<AppState>,
    session: ConsoleSession,
    cookies: CookieJar,
) -> PageResult {
    web_sessions::end_web_session(&state, &session.actor).await?;
    let cookies = cookies.remove(build_cookie(&state, SESSION_COOKIE_NAME, String::new()));
    Ok((cookies, Redirect::to("/console/sign-in")).into_response())
}

async fn continue_sign_in(state: &AppState, cookies: CookieJar, step: SignInStep) -> PageResult {
    let sign_in = match step {
        SignInStep::MfaRequired { mfa_token } => {
            return render_page(&MfaPage { mfa_token, errors: FormErrors::default() });
        }
        SignInStep::Verified(sign_in) => sign_in,
    };
    let mut reader = state.database.acquire_reader().await?;
    let permissions =
        people::get_permissions(&mut reader, sign_in.workspace_id, sign_in.user_id).await?;
    drop(reader);
    if !permissions.effective.contains(Permission::UseConsole) {
        return render_sign_in(&SignInForm::default(), describe_error("not_admin").into());
    }
    let token = web_sessions::start_web_session(state, &sign_in).await?;
    let cookies = cookies.add(build_cookie(state, SESSION_COOKIE_NAME, token));
    Ok((cookies, Redirect::to("/console")).into_response())
}

fn render_sign_in(form: &SignInForm, errors: FormErrors) -> PageResult {
    let page = SignInPage { domain: &form.domain, email: &form.email, errors };
    page.errors.render_page(&page)
}

fn describe_error(reason: &str) -> ApiError {
    let message = match reason {
        "not_admin" => "The console is for admins. Use the Countersign app on your phone.",
        "cancelled" => "Single sign-on was cancelled.",
        "not_member" => "That account isn’t a member of this workspace.",
        "provider_unavailable" => "We couldn’t reach your sign-in provider. Try again.",
        _ => "Single sign-on didn’t finish. Try again.",
    };
    ApiError::new(ErrorCode::NotPermitted, message)
}
