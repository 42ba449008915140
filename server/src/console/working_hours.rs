use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::get;
use chrono::{Datelike, NaiveDate, NaiveTime, Weekday};
use serde::Deserialize;

use super::labels::{Choice, Description, build_choices};
use super::session::{ConsoleSession, Notice};
use crate::error::{ApiError, ApiResult};
use crate::pages::{FormErrors, PageForm, PageResult, render_page};
use crate::sla::{self, WorkingHours};
use crate::state::AppState;

const PAGE_PATH: &str = "/console/working-hours";
const TIME_FORMAT: &str = "%H:%M";
const WEEKDAYS: [Description<Weekday>; 7] = [
    (Weekday::Mon, "Monday", ""),
    (Weekday::Tue, "Tuesday", ""),
    (Weekday::Wed, "Wednesday", ""),
    (Weekday::Thu, "Thursday", ""),
    (Weekday::Fri, "Friday", ""),
    (Weekday::Sat, "Saturday", ""),
    (Weekday::Sun, "Sunday", ""),
];

pub fn build_router() -> Router<AppState> {
    Router::new().route(PAGE_PATH, get(show_working_hours).post(submit_working_hours))
}

#[derive(Template)]
#[template(path = "console/working_hours.html")]
struct WorkingHoursPage {
    session: ConsoleSession,
    form: WorkingHoursForm,
    errors: FormErrors,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct WorkingHoursForm {
    is_enabled: bool,
    weekdays: Vec<Weekday>,
    start_time: String,
    end_time: String,
    /// One date a line.
    holidays: String,
}

impl WorkingHoursForm {
    fn new(working_hours: Option<WorkingHours>) -> Self {
        let Some(WorkingHours { weekdays, start_time, end_time, holidays }) = working_hours else {
            return Self {
                weekdays: WEEKDAYS[..5].iter().map(|(weekday, ..)| *weekday).collect(),
                start_time: "09:00".to_owned(),
                end_time: "17:00".to_owned(),
                ..Self::default()
            };
        };
        Self {
            is_enabled: true,
            weekdays,
            start_time: start_time.format(TIME_FORMAT).to_string(),
            end_time: end_time.format(TIME_FORMAT).to_string(),
            holidays: holidays.iter().map(|date| format!("{date}\n")).collect(),
        }
    }

    fn list_weekdays(&self) -> Vec<Choice> {
        build_choices(&WEEKDAYS, |weekday| self.weekdays.contains(weekday))
    }

    fn parse_working_hours(&self) -> ApiResult<WorkingHours> {
        Ok(WorkingHours {
            weekdays: self.weekdays.clone(),
            start_time: parse_time(&self.start_time, "startTime")?,
            end_time: parse_time(&self.end_time, "endTime")?,
            holidays: self
                .holidays
                .split_whitespace()
                .map(parse_holiday)
                .collect::<ApiResult<_>>()?,
        })
    }
}

fn parse_time(text: &str, field: &str) -> ApiResult<NaiveTime> {
    NaiveTime::parse_from_str(text.trim(), TIME_FORMAT)
        .map_err(|_| ApiError::invalid_field(field, "Use a time like 09:00."))
}

/// A year of fewer than four digits would be valid, and is a day typed first.
fn parse_holiday(text: &str) -> ApiResult<NaiveDate> {
    text.parse().ok().filter(|date: &NaiveDate| date.year() >= 1000).ok_or_else(|| {
        ApiError::invalid_field("holidays", format!("“{text}” isn’t a date like 2027-12-25."))
    })
}

async fn show_working_hours(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    let mut reader = state.database.acquire_reader().await?;
    let form =
        WorkingHoursForm::new(sla::find_working_hours(&mut reader, session.workspace.id).await?);
    render_page(&WorkingHoursPage { session, form, errors: FormErrors::default() })
}

async fn submit_working_hours(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(form): PageForm<WorkingHoursForm>,
) -> PageResult {
    let result = match form.is_enabled.then(|| form.parse_working_hours()).transpose() {
        Ok(working_hours) => {
            sla::set_working_hours(&state, session.to_origin(), working_hours).await
        }
        Err(error) => Err(error),
    };
    let Err(error) = result else {
        return Notice::Saved.redirect_to(PAGE_PATH);
    };
    let page = WorkingHoursPage { session, form, errors: error.into() };
    page.errors.render_page(&page)
}
