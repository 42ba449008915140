//! One member's page: position, permissions and two-step verification.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::{get, post};
use uuid::Uuid;

use super::labels::{self, Choice, PERMISSIONS, build_choices};
use super::position_form::{PersonForm, PositionFields};
use super::session::{ConsoleSession, Notice};
use crate::error::ApiResult;
use crate::pages::{FormErrors, PageForm, PageId, PageResult, render_page};
use crate::people::{self, Person, PersonStatus, Roster};
use crate::state::AppState;
use crate::{approvals, mfa};

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/console/people/{id}", get(show_member).post(submit_member))
        .route("/console/people/{id}/mfa-reset", post(reset_mfa))
}

#[derive(Template)]
#[template(path = "console/member.html")]
struct MemberPage {
    session: ConsoleSession,
    person: Person,
    fields: PositionFields,
    permissions: Vec<Choice>,
    open_approval_count: usize,
    has_mfa: bool,
    has_other_workspace: bool,
    errors: FormErrors,
}

/// Shows the values of `form` where there is one, else the stored ones.
async fn load_page(
    state: &AppState,
    session: ConsoleSession,
    id: Uuid,
    form: Option<&PersonForm>,
) -> ApiResult<MemberPage> {
    let workspace_id = session.workspace.id;
    let mut reader = state.database.acquire_reader().await?;
    let roster = Roster::load(&mut reader, workspace_id).await?;
    let person = roster
        .get_person(id, PersonStatus::Active)
        .or_else(|_| roster.get_person(id, PersonStatus::Deactivated))?;
    let position = form.map_or_else(|| person.position.clone(), PersonForm::to_position);
    let granted = people::get_permissions(&mut reader, workspace_id, id).await?.granted;
    let open_approvals = approvals::list_open_work_titles(&mut reader, workspace_id, id).await?;
    Ok(MemberPage {
        session,
        person: person.clone(),
        fields: PositionFields::new(&roster, &position, &person.email),
        permissions: build_choices(&PERMISSIONS, |permission| match form {
            Some(form) => form.permissions.contains(permission),
            None => granted.contains(*permission),
        }),
        open_approval_count: open_approvals.len(),
        has_mfa: mfa::is_enabled(&mut reader, id).await?,
        has_other_workspace: people::has_other_workspace(&mut reader, workspace_id, id).await?,
        errors: FormErrors::default(),
    })
}

async fn show_member(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    render_page(&load_page(&state, session, id, None).await?)
}

async fn submit_member(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
    PageForm(form): PageForm<PersonForm>,
) -> PageResult {
    let (origin, position) = (session.to_origin(), form.to_position());
    let Err(error) = people::update_member(&state, origin, id, position, &form.permissions).await
    else {
        return Notice::Saved.redirect_to(&format!("/console/people/{id}"));
    };
    let page =
        MemberPage { errors: error.into(), ..load_page(&state, session, id, Some(&form)).await? };
    page.errors.render_page(&page)
}

async fn reset_mfa(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    let Err(error) = people::reset_member_mfa(&state, session.to_origin(), id).await else {
        return Notice::MfaReset.redirect_to(&format!("/console/people/{id}"));
    };
    let page = MemberPage { errors: error.into(), ..load_page(&state, session, id, None).await? };
    page.errors.render_page(&page)
}
