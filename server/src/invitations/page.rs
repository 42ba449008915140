//! The page that an invitation link opens.

use askama::Template;
use axum::Router;
use axum::extract::{Path, State};
use axum::routing::get;

use super::acceptance::{AcceptanceInput, AccountStatus, accept_invitation, get_account_status};
use super::links::get_invitation_by_token;
use super::model::Invitation;
use crate::auth::passwords::MINIMUM_PASSWORD_LENGTH;
use crate::error::ApiResult;
use crate::members::Role;
use crate::pages::{FormErrors, PageForm, PageResult, protect_pages, render_page};
use crate::state::AppState;
use crate::workspaces::Workspace;
use crate::{sso, workspaces};

pub fn build_page_router() -> Router<AppState> {
    protect_pages(Router::new().route("/invitations/{token}", get(show_page).post(submit_page)))
}

#[derive(Template)]
#[template(path = "invitations/accept.html")]
struct AcceptancePage {
    invitation: Invitation,
    workspace: Workspace,
    account_status: AccountStatus,
    has_sso_provider: bool,
    can_send_mail: bool,
    person_name: String,
    password_hint: String,
    errors: FormErrors,
}

#[derive(Template)]
#[template(path = "invitations/accepted.html")]
struct AcceptedPage {
    workspace: Workspace,
    email: String,
    is_admin: bool,
}

async fn load_page(state: &AppState, token: &str) -> ApiResult<AcceptancePage> {
    let mut reader = state.database.acquire_reader().await?;
    let (invitation, _) = get_invitation_by_token(state, &mut reader, token).await?;
    let has_name = invitation.name.to_lowercase() != invitation.email;
    Ok(AcceptancePage {
        workspace: workspaces::get_workspace(&mut reader, invitation.workspace_id).await?,
        account_status: get_account_status(&mut reader, &invitation.email).await?,
        has_sso_provider: sso::find_provider(&mut reader, invitation.workspace_id).await?.is_some(),
        can_send_mail: state.senders.can_send_mail(),
        person_name: if has_name { invitation.name.clone() } else { String::new() },
        password_hint: format!("At least {MINIMUM_PASSWORD_LENGTH} characters."),
        errors: FormErrors::default(),
        invitation,
    })
}

async fn show_page(State(state): State<AppState>, Path(token): Path<String>) -> PageResult {
    render_page(&load_page(&state, &token).await?)
}

async fn submit_page(
    State(state): State<AppState>,
    Path(token): Path<String>,
    PageForm(input): PageForm<AcceptanceInput>,
) -> PageResult {
    let page =
        AcceptancePage { person_name: input.name.clone(), ..load_page(&state, &token).await? };
    if let Err(error) = accept_invitation(&state, &token, input).await {
        let page = AcceptancePage { errors: error.into(), ..page };
        return page.errors.render_page(&page);
    }
    let AcceptancePage { workspace, invitation: Invitation { email, role, .. }, .. } = page;
    render_page(&AcceptedPage { workspace, email, is_admin: role == Role::Admin })
}
