use chrono::{NaiveDate, Weekday};
use countersign::{approvals, sla};
use serde_json::json;

use super::{Browser, get_latest_audit_entry};
use crate::support::{TestApp, generate_client_id};

const MOBILE_ACCESS_PATH: &str = "/console/workspace/mobile-access";

#[tokio::test]
async fn mobile_access_off_blocks_the_api_and_sockets_but_not_the_console() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let mut socket = app.member.connect_socket().await.unwrap();
    browser.post(MOBILE_ACCESS_PATH, &[("mobileEnabled", "false")]).await.assert_saved();
    socket.assert_disconnected().await;
    app.admin.get("/me").await.assert_error(403, "mobile_access_disabled");
    Browser::sign_in_as_admin(&app)
        .await
        .get("/console")
        .await
        .assert_page(200, "Mobile access is off");
}

#[tokio::test]
async fn details_are_saved_and_audited() {
    let app = TestApp::start().await;
    let fields = [("name", "Acme"), ("timeZone", "Europe/Berlin"), ("currency", "eur")];
    Browser::sign_in_as_admin(&app).await.post("/console/workspace", &fields).await.assert_saved();
    let expected_changes = json!({
        "currency": { "before": "USD", "after": "EUR" },
        "timeZone": { "before": "UTC", "after": "Europe/Berlin" },
    });
    assert_eq!(get_latest_audit_entry(&app).await["changes"], expected_changes);
}

#[tokio::test]
async fn new_time_zone_reschedules_routines() {
    let app = TestApp::start().await;
    let routine = json!({
        "clientId": generate_client_id(),
        "name": "Count cold store stock",
        "ownerId": app.requester.user_id,
        "schedule": { "recurrence": { "frequency": "daily" }, "time": "10:00" },
        "dueAfterHours": 8,
    });
    app.manager.post("/routines", routine).await.expect_success();
    let fields = [("name", "Acme"), ("timeZone", "America/New_York"), ("currency", "USD")];
    Browser::sign_in_as_admin(&app).await.post("/console/workspace", &fields).await.assert_saved();
    assert_eq!(app.manager.list("/routines").await[0]["nextRunAt"], "2027-03-01T15:00:00.000Z");
}

#[tokio::test]
async fn invalid_details_keep_what_was_typed() {
    let app = TestApp::start().await;
    let fields = [("name", "Acme Two"), ("timeZone", "Mars/Base"), ("currency", "euros")];
    let page = Browser::sign_in_as_admin(&app).await.post("/console/workspace", &fields).await;
    for text in ["Acme Two", "Choose a time zone", "three-letter currency code"] {
        page.assert_page(422, text);
    }
}

#[tokio::test]
async fn escalation_delay_takes_only_a_whole_number_of_hours() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let path = "/console/workspace/escalation";
    browser.post(path, &[("escalationDelayHours", "48")]).await.assert_saved();
    assert_eq!(browser.post(path, &[("escalationDelayHours", "soon")]).await.status, 422);
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    assert_eq!(
        approvals::get_escalation_delay_hours(&mut reader, app.workspace_id).await.unwrap(),
        48
    );
}

fn build_working_hours(holidays: &str) -> [(&str, &str); 6] {
    [
        ("isEnabled", "true"),
        ("weekdays", "Mon"),
        ("weekdays", "Sat"),
        ("startTime", "08:30"),
        ("endTime", "16:00"),
        ("holidays", holidays),
    ]
}

#[tokio::test]
async fn working_hours_and_holidays_are_saved() {
    let app = TestApp::start().await;
    let fields = build_working_hours("2027-12-25\r\n\r\n2027-01-01");
    Browser::sign_in_as_admin(&app)
        .await
        .post("/console/working-hours", &fields)
        .await
        .assert_saved();
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let hours = sla::find_working_hours(&mut reader, app.workspace_id).await.unwrap().unwrap();
    assert_eq!(hours.weekdays, [Weekday::Mon, Weekday::Sat]);
    assert_eq!(hours.holidays.last(), NaiveDate::from_ymd_opt(2027, 12, 25).as_ref());
}

#[tokio::test]
async fn ambiguous_holiday_is_named() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let page = browser.post("/console/working-hours", &build_working_hours("01-02-27")).await;
    page.assert_page(422, "“01-02-27” isn’t a date");
}
