//! The people import. The preview carries the file back in its form, so nothing is kept between.

use askama::Template;
use axum::Router;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::StatusCode;
use axum::response::IntoResponse;
use axum::routing::{get, post};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;

use super::labels;
use super::people_list::INVITED_LIST_PATH;
use super::session::{ConsoleSession, Notice};
use crate::error::{ApiError, ApiResult};
use crate::pages::{FormErrors, PageResult, render_page};
use crate::people::import::{self, MAXIMUM_FILE_BYTES, RowError, Sheet};
use crate::people::{Change, Roster};
use crate::state::AppState;

const VISIBLE_ROW_COUNT: usize = 200;
/// Leaves room for Base64 and the multipart framing.
const MAXIMUM_BODY_BYTES: usize = MAXIMUM_FILE_BYTES * 3 / 2;

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/console/people/import", get(show_form).post(preview_import))
        .route("/console/people/import/confirmation", post(confirm_import))
        .layer(DefaultBodyLimit::max(MAXIMUM_BODY_BYTES))
}

#[derive(Template)]
#[template(path = "console/import.html")]
struct ImportPage {
    session: ConsoleSession,
    errors: FormErrors,
    row_errors: Vec<RowError>,
}

#[derive(Template)]
#[template(path = "console/import_preview.html")]
struct PreviewPage {
    session: ConsoleSession,
    sheet: Sheet,
    changes: Vec<Change>,
    invitation_count: usize,
    can_send_mail: bool,
    encoded_file: String,
}

async fn show_form(session: ConsoleSession) -> PageResult {
    render_page(&ImportPage { session, errors: FormErrors::default(), row_errors: Vec::new() })
}

async fn preview_import(
    State(state): State<AppState>,
    session: ConsoleSession,
    multipart: Result<Multipart, MultipartRejection>,
) -> PageResult {
    let (bytes, sheet) = match read_sheet(multipart).await {
        Ok(upload) => upload,
        Err(error) => return render_refusal(session, error.into(), Vec::new()),
    };
    let roster =
        Roster::load(&mut *state.database.acquire_reader().await?, session.workspace.id).await?;
    match import::preview_import(&roster, &sheet) {
        Ok(plan) => render_page(&PreviewPage {
            session,
            sheet,
            invitation_count: plan.changes.iter().filter(|change| change.before.is_none()).count(),
            changes: plan.changes,
            can_send_mail: state.senders.can_send_mail(),
            encoded_file: BASE64_STANDARD.encode(bytes),
        }),
        Err(row_errors) => render_refusal(session, FormErrors::default(), row_errors),
    }
}

async fn confirm_import(
    State(state): State<AppState>,
    session: ConsoleSession,
    multipart: Result<Multipart, MultipartRejection>,
) -> PageResult {
    let (_, sheet) = read_sheet(multipart).await?;
    match import::import_people(&state, session.to_origin(), &sheet).await? {
        Ok(plan) if plan.changes.iter().any(|change| change.before.is_none()) => {
            Notice::Imported.redirect_to(INVITED_LIST_PATH)
        }
        Ok(_) => Notice::Imported.redirect_to("/console/people"),
        Err(row_errors) => render_refusal(session, FormErrors::default(), row_errors),
    }
}

fn render_refusal(
    session: ConsoleSession,
    errors: FormErrors,
    row_errors: Vec<RowError>,
) -> PageResult {
    let page = render_page(&ImportPage { session, errors, row_errors })?;
    Ok((StatusCode::UNPROCESSABLE_ENTITY, page).into_response())
}

/// Reads the form's only field: the upload `file`, or the preview's `encodedFile`.
async fn read_sheet(
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(Vec<u8>, Sheet)> {
    let build_missing_error = || ApiError::invalid_field("file", "Choose a CSV file.");
    let describe_error = |error: MultipartError| match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => import::build_size_error(),
        _ => build_missing_error(),
    };
    let mut multipart = multipart.map_err(|_| build_missing_error())?;
    let field = multipart.next_field().await.map_err(describe_error)?;
    let field = field.ok_or_else(build_missing_error)?;
    let is_encoded = field.name() == Some("encodedFile");
    let content = field.bytes().await.map_err(describe_error)?;
    let bytes = match is_encoded {
        true => BASE64_STANDARD.decode(content).map_err(|_| build_missing_error())?,
        false => content.into(),
    };
    let sheet = import::parse_sheet(&bytes)?;
    Ok((bytes, sheet))
}
