use chrono::TimeDelta;
use countersign::database::Origin;
use countersign::error::ApiResult;
use countersign::sla::set_working_hours;
use countersign_dev::workspaces::create_workspace;
use serde_json::{Value, json};

use super::{create_request, list_sla_push_types, register_device, reload_request, submit_request};
use crate::support::{PASSWORD, TestApp, merge_json};

fn build_office_hours(overrides: Value) -> Value {
    let weekdays = ["Mon", "Tue", "Wed", "Thu", "Fri"];
    merge_json(json!({ "weekdays": weekdays, "startTime": "09:00", "endTime": "17:00" }), overrides)
}

async fn set_office_hours(app: &TestApp, overrides: Value) -> ApiResult<()> {
    let working_hours = serde_json::from_value(build_office_hours(overrides)).unwrap();
    set_working_hours(app.get_state(), Origin::system(app.workspace_id), working_hours).await
}

/// Submits a request with a 4-hour SLA on Friday 5 March at 16:00.
async fn submit_on_friday_afternoon(app: &TestApp) -> Value {
    app.advance_clock(TimeDelta::days(4) + TimeDelta::hours(7)).await;
    create_request(app, json!({ "slaHours": 4 })).await
}

#[tokio::test]
async fn case_16_sla_skips_the_weekend() {
    let app = TestApp::start().await;
    register_device(&app.manager).await;
    set_office_hours(&app, json!({})).await.unwrap();
    let request = submit_on_friday_afternoon(&app).await;
    assert_eq!(request["slaDueAt"], "2027-03-08T12:00:00.000Z");

    app.advance_clock(TimeDelta::hours(67) + TimeDelta::minutes(12)).await;
    assert_eq!(json!(app.get_time()), "2027-03-08T11:12:00.000Z");
    assert!(list_sla_push_types(&app, &app.manager).is_empty());
    app.advance_clock(TimeDelta::seconds(1)).await;
    assert_eq!(list_sla_push_types(&app, &app.manager), ["sla_risk"]);
}

#[tokio::test]
async fn sla_skips_a_holiday() {
    let app = TestApp::start().await;
    set_office_hours(&app, json!({ "holidays": ["2027-03-08"] })).await.unwrap();
    assert_eq!(submit_on_friday_afternoon(&app).await["slaDueAt"], "2027-03-09T12:00:00.000Z");
}

#[tokio::test]
async fn remaining_time_counts_working_hours_only() {
    let app = TestApp::start().await;
    set_office_hours(&app, json!({})).await.unwrap();
    let request = submit_on_friday_afternoon(&app).await;
    app.advance_clock(TimeDelta::days(1)).await;
    assert_eq!(reload_request(&app.requester, &request).await["slaRemainingSeconds"], 3 * 3600);
}

#[tokio::test]
async fn changing_working_hours_keeps_the_due_time_of_open_requests() {
    let app = TestApp::start().await;
    let request = submit_on_friday_afternoon(&app).await;
    set_office_hours(&app, json!({})).await.unwrap();
    assert_eq!(reload_request(&app.requester, &request).await["slaDueAt"], request["slaDueAt"]);
}

#[tokio::test]
async fn working_hours_without_working_time_are_refused_by_field() {
    let app = TestApp::start().await;
    for (field, value) in [("weekdays", json!([])), ("endTime", json!("08:00"))] {
        let error = set_office_hours(&app, json!({ field: value })).await.unwrap_err();
        assert_eq!(error.0.field_errors.keys().collect::<Vec<_>>(), [field]);
    }
}

#[tokio::test]
async fn working_hours_are_in_the_time_zone_of_the_workspace() {
    let app = TestApp::start().await;
    let fixture = json!({
        "domain": "newyork.example",
        "name": "New York",
        "timeZone": "America/New_York",
        "members": [{ "email": "a@newyork.example", "name": "A", "password": PASSWORD, "role": "admin" }],
        "workingHours": build_office_hours(json!({})),
        "requestTypes": [{ "name": "Repair", "slaHours": 4, "fieldSchema": [] }],
    });
    let state = app.get_state();
    let created = create_workspace(state, serde_json::from_value(fixture).unwrap()).await.unwrap();
    let client = app.anonymous.start_session(state, created.id, created.members[0].id).await;
    let type_id = serde_json::from_value(created.request_types[0]["id"].clone()).unwrap();
    let request = submit_request(&client, type_id, json!({})).await.expect_success();
    assert_eq!(request["slaDueAt"], "2027-03-01T18:00:00.000Z");
}
