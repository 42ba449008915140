use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::get;
use uuid::Uuid;

use super::labels::Choice;
use super::request_type_form::{self, RequestTypeDraft, RequestTypeForm};
use super::session::{ConsoleSession, Notice};
use crate::pages::{FormErrors, PageForm, PageId, PageResult, render_page};
use crate::people::Roster;
use crate::requests::{self, RequestType};
use crate::state::AppState;

const LIST_PATH: &str = "/console/request-types";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(LIST_PATH, get(show_list))
        .route("/console/request-types/new", get(show_new_type).post(submit_new_type))
        .route("/console/request-types/{id}", get(show_type).post(submit_type))
}

#[derive(Template)]
#[template(path = "console/request_types.html")]
struct ListPage {
    session: ConsoleSession,
    request_types: Vec<RequestType>,
}

#[derive(Template)]
#[template(path = "console/request_type.html")]
struct FormPage {
    session: ConsoleSession,
    is_new: bool,
    draft: RequestTypeDraft,
    teams: Vec<Choice>,
    errors: FormErrors,
}

async fn show_list(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    let mut reader = state.database.acquire_reader().await?;
    let request_types = requests::list_request_types(&mut reader, session.workspace.id).await?;
    render_page(&ListPage { session, request_types })
}

async fn show_new_type(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    render_form(&state, session, None, RequestTypeDraft::default(), FormErrors::default()).await
}

async fn show_type(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    let mut reader = state.database.acquire_reader().await?;
    let request_type = requests::get_request_type(&mut reader, session.workspace.id, id).await?;
    drop(reader);
    render_form(&state, session, Some(id), request_type.into(), FormErrors::default()).await
}

async fn submit_new_type(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(form): PageForm<RequestTypeForm>,
) -> PageResult {
    submit_form(&state, session, None, form).await
}

async fn submit_type(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
    PageForm(form): PageForm<RequestTypeForm>,
) -> PageResult {
    submit_form(&state, session, Some(id), form).await
}

async fn submit_form(
    state: &AppState,
    session: ConsoleSession,
    id: Option<Uuid>,
    form: RequestTypeForm,
) -> PageResult {
    if !form.is_save() {
        return render_form(state, session, id, form.into_draft(), FormErrors::default()).await;
    }
    let (origin, draft) = (session.to_origin(), form.into_draft());
    let result = match id {
        Some(id) => requests::update_request_type(state, origin, id, draft.to_input()).await,
        None => requests::create_request_type(state, origin, draft.to_input()).await,
    };
    match result {
        Ok(_) => Notice::Saved.redirect_to(LIST_PATH),
        Err(error) => render_form(state, session, id, draft, error.into()).await,
    }
}

async fn render_form(
    state: &AppState,
    session: ConsoleSession,
    id: Option<Uuid>,
    draft: RequestTypeDraft,
    errors: FormErrors,
) -> PageResult {
    let roster =
        Roster::load(&mut *state.database.acquire_reader().await?, session.workspace.id).await?;
    let mut team_names = roster.list_teams();
    // The empty name sorts first and means the admins. The assigned team may have no members left.
    team_names.extend(["", draft.assigned_team.as_str()]);
    let teams = team_names
        .into_iter()
        .map(|name| {
            let label = if name.is_empty() { "The admins" } else { name };
            Choice::new(name, label, name == draft.assigned_team)
        })
        .collect();
    let page = FormPage { session, is_new: id.is_none(), draft, teams, errors };
    page.errors.render_page(&page)
}
