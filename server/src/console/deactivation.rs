use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::{get, post};
use serde::Deserialize;
use uuid::Uuid;

use super::labels::{Choice, describe_person};
use super::session::{ConsoleSession, Notice};
use crate::pages::{FormErrors, PageForm, PageId, PageResult};
use crate::people::{self, OpenWork, Person, PersonStatus, Roster};
use crate::state::AppState;

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/console/people/{id}/deactivation", get(show_preview).post(deactivate_member))
        .route("/console/people/{id}/reactivation", post(reactivate_member))
}

#[derive(Template)]
#[template(path = "console/deactivation.html")]
struct DeactivationPage<'a> {
    session: ConsoleSession,
    person: &'a Person,
    is_last_admin: bool,
    open_work: OpenWork,
    successors: Vec<Choice>,
    errors: FormErrors,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DeactivationForm {
    successor_id: Option<Uuid>,
}

async fn show_preview(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    render_preview(&state, session, id, FormErrors::default()).await
}

async fn deactivate_member(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
    PageForm(form): PageForm<DeactivationForm>,
) -> PageResult {
    match people::deactivate_member(&state, session.to_origin(), id, form.successor_id).await {
        Ok(()) => Notice::Deactivated.redirect_to(&format!("/console/people/{id}")),
        Err(error) => render_preview(&state, session, id, error.into()).await,
    }
}

async fn reactivate_member(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    people::reactivate_member(&state, session.to_origin(), id).await?;
    Notice::Reactivated.redirect_to(&format!("/console/people/{id}"))
}

async fn render_preview(
    state: &AppState,
    session: ConsoleSession,
    id: Uuid,
    errors: FormErrors,
) -> PageResult {
    let workspace_id = session.workspace.id;
    let mut reader = state.database.acquire_reader().await?;
    let roster = Roster::load(&mut reader, workspace_id).await?;
    let person = roster.get_person(id, PersonStatus::Active)?;
    let candidates = roster
        .list_people(|candidate| candidate.status == PersonStatus::Active && candidate.id != id);
    let successors = candidates.into_iter().map(|candidate| {
        let is_manager = person.position.manager_email.as_ref() == Some(&candidate.email);
        Choice::new(candidate.id, describe_person(candidate), is_manager)
    });
    let page = DeactivationPage {
        session,
        person,
        is_last_admin: roster.is_last_admin(person),
        open_work: people::list_open_work(&mut reader, workspace_id, &roster, person).await?,
        successors: std::iter::once(Choice::new("", "Choose a person", false))
            .chain(successors)
            .collect(),
        errors,
    };
    page.errors.render_page(&page)
}
