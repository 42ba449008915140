//! The workspace's OpenID Connect provider. Its client secret is never shown again.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::{get, post};
use serde::Deserialize;

use super::session::{ConsoleSession, Notice};
use crate::error::ApiResult;
use crate::pages::{FormErrors, PageForm, PageResult, render_page};
use crate::sso::{self, ProviderInput};
use crate::state::AppState;

const PAGE_PATH: &str = "/console/single-sign-on";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(PAGE_PATH, get(show_provider).post(submit_provider))
        .route("/console/single-sign-on/removal", post(remove_provider))
}

#[derive(Template)]
#[template(path = "console/single_sign_on.html")]
struct ProviderPage {
    session: ConsoleSession,
    has_provider: bool,
    issuer: String,
    client_id: String,
    callback_url: String,
    errors: FormErrors,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ProviderForm {
    issuer: String,
    client_id: String,
    client_secret: String,
}

async fn load_page(state: &AppState, session: ConsoleSession) -> ApiResult<ProviderPage> {
    let mut reader = state.database.acquire_reader().await?;
    let provider = sso::find_provider(&mut reader, session.workspace.id).await?;
    let has_provider = provider.is_some();
    let (issuer, client_id) =
        provider.map(|provider| (provider.issuer, provider.client_id)).unwrap_or_default();
    let callback_url = sso::build_callback_url(state);
    Ok(ProviderPage {
        session,
        has_provider,
        issuer,
        client_id,
        callback_url,
        errors: FormErrors::default(),
    })
}

async fn show_provider(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    render_page(&load_page(&state, session).await?)
}

async fn submit_provider(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(ProviderForm { issuer, client_id, client_secret }): PageForm<ProviderForm>,
) -> PageResult {
    let input =
        ProviderInput { issuer: issuer.clone(), client_id: client_id.clone(), client_secret };
    let Err(error) = sso::set_provider(&state, session.to_origin(), input).await else {
        return Notice::Saved.redirect_to(PAGE_PATH);
    };
    let page = load_page(&state, session).await?;
    let page = ProviderPage { issuer, client_id, errors: error.into(), ..page };
    page.errors.render_page(&page)
}

async fn remove_provider(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    sso::remove_provider(&state, session.to_origin()).await?;
    Notice::Saved.redirect_to(PAGE_PATH)
}
