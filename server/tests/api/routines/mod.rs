use chrono::TimeDelta;
use countersign::database::{Origin, WriteTransaction};
use countersign::routines;
use countersign::timestamp::Timestamp;
use countersign_dev::workspaces::create_workspace;
use reqwest::Method;
use serde_json::{Value, from_value, json};

use crate::authorization::Rule;
use crate::projects::create_project;
use crate::support::{
    PASSWORD, TestApp, TestClient, TestResponse, assert_uses_index_without_sort,
    generate_client_id, get_id, merge_json, pluck_field,
};

const EDITORS: [u16; 6] = [403, 403, 200, 403, 200, 404];

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /routines", [403, 403, 200, 200, 200, 200]),
        Rule::new("POST /routines", [403, 403, 201, 403, 201, 422], async |app, caller| {
            caller.post("/routines", build_routine_input(app, json!({}))).await
        }),
        Rule::new("GET /routines/{id}", [403, 403, 200, 200, 200, 404], async |app, caller| {
            caller.get(&build_routine_path(&create_routine(app, json!({})).await)).await
        }),
        Rule::new("PUT /routines/{id}", EDITORS, async |app, caller| {
            update_routine(caller, &create_routine(app, json!({})).await, json!({})).await
        }),
        Rule::new("PATCH /routines/{id}", EDITORS, async |app, caller| {
            set_paused(caller, &create_routine(app, json!({})).await, true).await
        }),
    ]
}

/// Daily at 10:00 for `app.requester`: the first run is an hour after the test starts.
fn build_routine_input(app: &TestApp, overrides: Value) -> Value {
    let input = json!({
        "clientId": generate_client_id(),
        "name": "Count cold store stock",
        "ownerId": app.requester.user_id,
        "schedule": { "recurrence": { "frequency": "daily" }, "time": "10:00" },
        "dueAfterHours": 8,
    });
    merge_json(input, overrides)
}

async fn create_routine(app: &TestApp, overrides: Value) -> Value {
    app.manager.post("/routines", build_routine_input(app, overrides)).await.expect_success()
}

fn build_routine_path(routine: &Value) -> String {
    format!("/routines/{}", get_id(routine))
}

async fn update_routine(client: &TestClient, routine: &Value, overrides: Value) -> TestResponse {
    let input = merge_json(routine.clone(), json!({ "clientId": generate_client_id() }));
    client.send_json(Method::PUT, &build_routine_path(routine), merge_json(input, overrides)).await
}

async fn set_paused(client: &TestClient, routine: &Value, is_paused: bool) -> TestResponse {
    client.patch(&build_routine_path(routine), json!({ "isPaused": is_paused })).await
}

async fn list_runs(client: &TestClient, routine: &Value) -> Vec<Value> {
    client.list(&format!("/tasks?routineId={}", get_id(routine))).await
}

async fn move_clock_to(app: &TestApp, instant: &str) {
    app.advance_clock(from_value::<Timestamp>(json!(instant)).unwrap() - app.get_time()).await;
}

#[tokio::test]
async fn case_9_weekly_routine_keeps_its_local_time_across_daylight_saving() {
    let app = TestApp::start().await;
    move_clock_to(&app, "2027-03-21T12:00:00Z").await;
    let member = json!({ "email": "jo@berlin.example", "name": "Jo", "password": PASSWORD, "role": "manager" });
    let fixture = json!({ "domain": "berlin.example", "name": "Berlin", "timeZone": "Europe/Berlin", "members": [member] });
    let workspace = create_workspace(app.get_state(), from_value(fixture).unwrap()).await.unwrap();
    let manager =
        app.anonymous.start_session(app.get_state(), workspace.id, workspace.members[0].id).await;
    let schedule =
        json!({ "recurrence": { "frequency": "weekly", "weekdays": [1] }, "time": "09:00" });
    let input =
        build_routine_input(&app, json!({ "ownerId": manager.user_id, "schedule": schedule }));
    let routine = manager.post("/routines", input).await.expect_success();

    move_clock_to(&app, "2027-03-22T08:00:00Z").await;
    let routine = manager.get(&build_routine_path(&routine)).await.expect_success();
    assert_eq!(routine["lastRunAt"], "2027-03-22T08:00:00.000Z");
    assert_eq!(routine["nextRunAt"], "2027-03-29T07:00:00.000Z");
    for (instant, expected_count) in
        [("2027-03-29T06:59:59Z", 1), ("2027-03-29T07:00:00Z", 2), ("2027-03-29T08:00:00Z", 2)]
    {
        move_clock_to(&app, instant).await;
        assert_eq!(list_runs(&manager, &routine).await.len(), expected_count, "at {instant}");
    }
}

#[tokio::test]
async fn run_assigns_a_task_with_the_routines_fields() {
    let app = TestApp::start().await;
    let project = create_project(&app, json!({})).await;
    create_routine(&app, json!({ "projectId": project["id"], "priority": "high" })).await;
    app.advance_clock(TimeDelta::hours(1)).await;
    let task = &app.requester.list("/tasks").await[0];
    assert_eq!(
        ["title", "projectName", "priority", "dueAt"].map(|field| task[field].clone()),
        ["Count cold store stock", "Safety audit", "high", "2027-03-01T18:00:00.000Z"]
    );
    assert_eq!(pluck_field(&app.requester.list("/inbox").await, "reason"), ["assigned"]);
}

#[tokio::test]
async fn downtime_creates_one_task_for_the_latest_run() {
    let mut app = TestApp::start().await;
    let routine = create_routine(&app, json!({})).await;
    app.restart().await;
    move_clock_to(&app, "2027-03-07T09:00:00Z").await;
    assert_eq!(
        pluck_field(&list_runs(&app.manager, &routine).await, "dueAt"),
        ["2027-03-06T18:00:00.000Z"]
    );
}

#[tokio::test]
async fn runs_during_a_pause_create_no_task() {
    let app = TestApp::start().await;
    let routine = create_routine(&app, json!({})).await;
    set_paused(&app.manager, &routine, true).await.expect_success();
    app.advance_clock(TimeDelta::days(2)).await;
    let routine = set_paused(&app.manager, &routine, false).await.expect_success();
    app.server.run_due_jobs().await;
    assert!(list_runs(&app.manager, &routine).await.is_empty());
    assert_eq!(routine["nextRunAt"], "2027-03-03T10:00:00.000Z");
}

#[tokio::test]
async fn new_schedule_moves_the_next_run() {
    let app = TestApp::start().await;
    let routine = create_routine(&app, json!({})).await;
    let schedule =
        json!({ "recurrence": { "frequency": "monthly", "dayOfMonth": 15 }, "time": "07:30" });
    let routine = update_routine(&app.manager, &routine, json!({ "schedule": schedule }))
        .await
        .expect_success();
    assert_eq!(routine["nextRunAt"], "2027-03-15T07:30:00.000Z");
}

#[tokio::test]
async fn edited_routine_stays_paused() {
    let app = TestApp::start().await;
    let routine = create_routine(&app, json!({})).await;
    set_paused(&app.manager, &routine, true).await.expect_success();
    let schedule = json!({ "recurrence": { "frequency": "daily" }, "time": "07:30" });
    let routine = update_routine(&app.manager, &routine, json!({ "schedule": schedule }))
        .await
        .expect_success();
    assert_eq!(routine["nextRunAt"], Value::Null);
}

#[tokio::test]
async fn stale_version_is_refused() {
    let app = TestApp::start().await;
    let routine = create_routine(&app, json!({})).await;
    update_routine(&app.admin, &routine, json!({})).await.expect_success();
    update_routine(&app.manager, &routine, json!({})).await.assert_error(409, "version_conflict");
}

#[tokio::test]
async fn invalid_input_is_refused_by_field() {
    let app = TestApp::start().await;
    let other_project = create_project(&app, json!({ "ownerId": app.admin.user_id })).await;
    let build_schedule = |recurrence: Value, time: &str| json!({ "schedule": { "recurrence": recurrence, "time": time } });
    for (overrides, field) in [
        (
            build_schedule(json!({ "frequency": "weekly", "weekdays": [] }), "09:00"),
            "schedule.recurrence",
        ),
        (
            build_schedule(json!({ "frequency": "weekly", "weekdays": [0] }), "09:00"),
            "schedule.recurrence",
        ),
        (
            build_schedule(json!({ "frequency": "monthly", "dayOfMonth": 32 }), "09:00"),
            "schedule.recurrence",
        ),
        (build_schedule(json!({ "frequency": "daily" }), "25:00"), "schedule.time"),
        (json!({ "dueAfterHours": 0 }), "dueAfterHours"),
        (json!({ "ownerId": app.member.user_id }), "ownerId"),
        (json!({ "projectId": other_project["id"] }), "projectId"),
    ] {
        app.manager
            .post("/routines", build_routine_input(&app, overrides))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn successor_gets_the_runs_of_a_routine_that_was_handed_over() {
    let app = TestApp::start().await;
    create_routine(&app, json!({})).await;
    let origin = Origin::system(app.workspace_id);
    let mut transaction = WriteTransaction::begin(app.get_state(), origin).await.unwrap();
    routines::hand_over_open_work(&mut transaction, app.requester.user_id, app.approver.user_id)
        .await
        .unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
    app.advance_clock(TimeDelta::hours(1)).await;
    assert_eq!(app.approver.list("/tasks").await.len(), 1);
}

#[tokio::test]
async fn new_time_zone_moves_the_next_run() {
    let app = TestApp::start().await;
    create_routine(&app, json!({})).await;
    let origin = Origin::system(app.workspace_id);
    let mut transaction = WriteTransaction::begin(app.get_state(), origin).await.unwrap();
    let statement = sqlx::query("UPDATE workspaces SET time_zone = 'America/New_York'");
    statement.execute(&mut *transaction).await.unwrap();
    routines::reschedule_routines(&mut transaction).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
    assert_eq!(app.manager.list("/routines").await[0]["nextRunAt"], "2027-03-01T15:00:00.000Z");
}

#[tokio::test]
async fn list_and_job_use_an_index() {
    let app = TestApp::start().await;
    assert_uses_index_without_sort(&app, "WHERE routine_id = routines.id").await;
    assert_uses_index_without_sort(&app, "FROM routines WHERE next_run_at <=").await;
}
