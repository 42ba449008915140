//! The pages that request and redeem a password reset link.

use askama::Template;
use axum::Router;
use axum::extract::{Path, State};
use axum::routing::get;
use serde::Deserialize;

use super::model::PasswordResetInput;
use super::password::{self, RESET_PATH};
use crate::auth::passwords::MINIMUM_PASSWORD_LENGTH;
use crate::extract::validate_input;
use crate::pages::{FormErrors, PageForm, PageResult, protect_pages, render_page};
use crate::state::AppState;

pub fn build_page_router() -> Router<AppState> {
    protect_pages(
        Router::new()
            .route("/forgot-password", get(show_request_form).post(submit_request_form))
            .route(
                &format!("{RESET_PATH}/{{token}}"),
                get(show_reset_form).post(submit_reset_form),
            ),
    )
}

#[derive(Default, Template)]
#[template(path = "account/forgot_password.html")]
struct RequestPage<'a> {
    email: &'a str,
    errors: FormErrors,
}

#[derive(Template)]
#[template(path = "account/reset_password.html")]
struct ResetPage<'a> {
    email: &'a str,
    hint: &'a str,
    errors: &'a FormErrors,
}

#[derive(Template)]
#[template(path = "account/outcome.html")]
struct OutcomePage {
    heading: &'static str,
    message: &'static str,
}

#[derive(Deserialize)]
struct ResetForm {
    #[serde(default)]
    password: String,
}

async fn show_request_form() -> PageResult {
    render_page(&RequestPage::default())
}

async fn submit_request_form(
    State(state): State<AppState>,
    PageForm(input): PageForm<PasswordResetInput>,
) -> PageResult {
    validate_input(&input)?;
    if let Err(error) = password::request_password_reset(&state, &input.email).await {
        let page = RequestPage { email: &input.email, errors: error.into() };
        return page.errors.render_page(&page);
    }
    render_page(&OutcomePage {
        heading: "Check your email",
        message: "If that address has an account, a link is on its way. It works for one hour.",
    })
}

/// Does not spend the link, which mail scanners open before its reader does.
async fn show_reset_form(State(state): State<AppState>, Path(token): Path<String>) -> PageResult {
    let link = password::get_reset_link(&state, &token).await?;
    render_reset_form(&link.account.email, &FormErrors::default())
}

async fn submit_reset_form(
    State(state): State<AppState>,
    Path(token): Path<String>,
    PageForm(form): PageForm<ResetForm>,
) -> PageResult {
    let link = password::get_reset_link(&state, &token).await?;
    if let Err(error) = password::reset_password(&state, &link, form.password).await {
        return render_reset_form(&link.account.email, &error.into());
    }
    render_page(&OutcomePage {
        heading: "Password saved",
        message: "You can close this page and sign in with your new password.",
    })
}

fn render_reset_form(email: &str, errors: &FormErrors) -> PageResult {
    let hint = format!("At least {MINIMUM_PASSWORD_LENGTH} characters.");
    errors.render_page(&ResetPage { email, hint: &hint, errors })
}
