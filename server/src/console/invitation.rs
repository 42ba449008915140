//! Inviting a person, and managing the invitation until it is accepted.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::{get, post};

use super::labels;
use super::people_list::INVITED_LIST_PATH;
use super::position_form::{PersonForm, PositionFields};
use super::session::{ConsoleSession, Notice};
use crate::csv_export::{BATCH_SIZE, Cell, CsvRow, stream_csv};
use crate::error::ApiError;
use crate::invitations::{self, Invitation, LinkChannel};
use crate::members::Role;
use crate::pages::{FormErrors, PageForm, PageId, PageResult, render_page};
use crate::people::{self, PersonInput, Position, Roster};
use crate::state::AppState;

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/console/invitations/new", get(show_form).post(submit_form))
        .route("/console/invitations/links", post(export_links))
        .route("/console/invitations/renewal", post(renew_expired_invitations))
        .route("/console/invitations/{id}", get(show_invitation))
        .route("/console/invitations/{id}/renewal", post(renew_invitation))
        .route("/console/invitations/{id}/revocation", post(revoke_invitation))
}

#[derive(Template)]
#[template(path = "console/invite.html")]
struct InvitePage {
    session: ConsoleSession,
    input: PersonInput,
    fields: PositionFields,
    can_send_mail: bool,
    errors: FormErrors,
}

#[derive(Template)]
#[template(path = "console/invitation.html")]
struct InvitationPage {
    session: ConsoleSession,
    invitation: Invitation,
    is_expired: bool,
    /// `None` where the link is mailed: then only the owner of the address ever has it.
    link: Option<String>,
}

#[derive(Clone)]
struct LinkRow {
    number: i64,
    name: String,
    email: String,
    link: String,
}

impl CsvRow for LinkRow {
    const HEADER: &[&str] = &["Name", "Email", "Link"];

    fn get_sort_key(&self) -> i64 {
        self.number
    }

    fn into_cells(self) -> Vec<Cell> {
        vec![Cell::from_text(self.name), Cell::from_text(self.email), Cell::from_value(self.link)]
    }
}

async fn show_form(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    let input = PersonInput::new("", "", Position::new(Role::Member, "", ""));
    render_form(&state, session, input, FormErrors::default()).await
}

async fn submit_form(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(form): PageForm<PersonForm>,
) -> PageResult {
    let input = PersonInput::new(&form.name, &form.email, form.to_position());
    match people::invite_person(&state, session.to_origin(), input.clone()).await {
        Ok(id) => Notice::Invited.redirect_to(&format!("/console/invitations/{id}")),
        Err(error) => render_form(&state, session, input, error.into()).await,
    }
}

async fn render_form(
    state: &AppState,
    session: ConsoleSession,
    input: PersonInput,
    errors: FormErrors,
) -> PageResult {
    let roster =
        Roster::load(&mut *state.database.acquire_reader().await?, session.workspace.id).await?;
    let fields = PositionFields::new(&roster, &input.position, "");
    let can_send_mail = state.senders.can_send_mail();
    let page = InvitePage { session, input, fields, can_send_mail, errors };
    page.errors.render_page(&page)
}

async fn show_invitation(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    let mut reader = state.database.acquire_reader().await?;
    let invitation = invitations::get_invitation(&mut reader, session.workspace.id, id).await?;
    let link = (!state.senders.can_send_mail())
        .then(|| invitations::build_link(&state, &invitation, LinkChannel::Copied))
        .transpose()?;
    let is_expired = invitation.is_expired(state.clock.now());
    render_page(&InvitationPage { session, invitation, is_expired, link })
}

async fn renew_invitation(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    invitations::renew_invitation(&state, session.to_origin(), id).await?;
    Notice::Renewed.redirect_to(&format!("/console/invitations/{id}"))
}

async fn renew_expired_invitations(
    State(state): State<AppState>,
    session: ConsoleSession,
) -> PageResult {
    invitations::renew_expired_invitations(&state, session.to_origin()).await?;
    Notice::Renewed.redirect_to(INVITED_LIST_PATH)
}

async fn revoke_invitation(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageId(id): PageId,
) -> PageResult {
    invitations::revoke_invitation(&state, session.to_origin(), id).await?;
    Notice::Revoked.redirect_to(INVITED_LIST_PATH)
}

async fn export_links(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    if state.senders.can_send_mail() {
        return Err(ApiError::not_permitted("links are only mailed while SMTP is set").into());
    }
    let links = invitations::export_links(&state, session.to_origin()).await?;
    let rows: Vec<LinkRow> = (1..)
        .zip(links)
        .map(|(number, (invitation, link))| LinkRow {
            number,
            name: invitation.name,
            email: invitation.email,
            link,
        })
        .collect();
    Ok(stream_csv("invitation-links.csv", move |after_number| {
        let batch = rows.iter().skip(after_number as usize).take(BATCH_SIZE as usize);
        std::future::ready(Ok(batch.cloned().collect()))
    }))
}
