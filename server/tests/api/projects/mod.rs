use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::authorization::Rule;
use crate::support::{
    TestApp, TestClient, TestResponse, assert_uses_index_without_sort, generate_client_id, get_id,
    merge_json, pluck_field,
};

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /projects", [403, 403, 200, 200, 200, 200]),
        Rule::for_list("GET /projects/selectable", [200; 6]),
        Rule::new("POST /projects", [403, 403, 201, 403, 201, 422], async |app, caller| {
            caller.post("/projects", build_project_input(app, json!({}))).await
        }),
        Rule::new("GET /projects/{id}", [403, 403, 200, 200, 200, 404], async |app, caller| {
            caller.get(&build_project_path(&create_project(app, json!({})).await)).await
        }),
        Rule::new("PUT /projects/{id}", [403, 403, 200, 403, 200, 404], async |app, caller| {
            update_project(caller, &create_project(app, json!({})).await, json!({})).await
        }),
    ]
}

fn build_project_input(app: &TestApp, overrides: Value) -> Value {
    let input = json!({ "clientId": generate_client_id(), "name": "Safety audit", "ownerId": app.manager.user_id });
    merge_json(input, overrides)
}

/// Creates a project as `app.admin`, owned by `app.manager`.
pub async fn create_project(app: &TestApp, overrides: Value) -> Value {
    app.admin.post("/projects", build_project_input(app, overrides)).await.expect_success()
}

fn build_project_path(project: &Value) -> String {
    format!("/projects/{}", get_id(project))
}

async fn update_project(client: &TestClient, project: &Value, overrides: Value) -> TestResponse {
    let input = merge_json(project.clone(), json!({ "clientId": generate_client_id() }));
    client.send_json(Method::PUT, &build_project_path(project), merge_json(input, overrides)).await
}

async fn create_project_task(app: &TestApp, project: &Value, overrides: Value) -> Value {
    let input = json!({
        "clientId": generate_client_id(),
        "title": "Check the extinguishers",
        "assigneeId": app.requester.user_id,
        "projectId": project["id"],
    });
    app.manager.post("/tasks", merge_json(input, overrides)).await.expect_success()
}

#[tokio::test]
async fn manager_reads_only_the_projects_of_their_team() {
    let app = TestApp::start().await;
    create_project(&app, json!({ "name": "Own" })).await;
    let other =
        create_project(&app, json!({ "name": "Other", "ownerId": app.admin.user_id })).await;
    assert_eq!(pluck_field(&app.manager.list("/projects").await, "name"), ["Own"]);
    app.manager.get(&build_project_path(&other)).await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn pages_list_projects_by_status_then_name() {
    let app = TestApp::start().await;
    for (name, status) in
        [("A", "completed"), ("D", "active"), ("B", "on_hold"), ("c", "active"), ("e", "active")]
    {
        create_project(&app, json!({ "name": name, "status": status })).await;
    }
    let projects = app.manager.list_all_pages("/projects?limit=1").await;
    assert_eq!(pluck_field(&projects, "name"), ["c", "D", "e", "B", "A"]);
}

#[tokio::test]
async fn list_uses_an_index() {
    let app = TestApp::start().await;
    assert_uses_index_without_sort(&app, "(status_rank, name, id) > (?4").await;
}

#[tokio::test]
async fn progress_counts_every_task_but_cancelled_ones() {
    let app = TestApp::start().await;
    let project = create_project(&app, json!({})).await;
    let yesterday = app.get_time() - TimeDelta::days(1);
    for fields in [
        json!({ "dueAt": yesterday }),
        json!({ "status": "done", "dueAt": yesterday }),
        json!({ "status": "blocked", "blockedReason": "No parts" }),
        json!({ "status": "cancelled" }),
    ] {
        create_project_task(&app, &project, fields).await;
    }
    let project = app.manager.get(&build_project_path(&project)).await.expect_success();
    let counts = ["taskCount", "doneCount", "blockedCount", "overdueCount"]
        .map(|name| project[name].clone());
    assert_eq!(counts, [3, 1, 1, 1]);
}

#[tokio::test]
async fn member_may_select_only_a_project_they_have_a_task_in() {
    let app = TestApp::start().await;
    create_project(&app, json!({ "name": "Other" })).await;
    create_project_task(&app, &create_project(&app, json!({})).await, json!({})).await;
    assert_eq!(
        pluck_field(&app.requester.list("/projects/selectable").await, "name"),
        ["Safety audit"]
    );
}

#[tokio::test]
async fn owner_must_be_able_to_read_projects() {
    let app = TestApp::start().await;
    let input = build_project_input(&app, json!({ "ownerId": app.requester.user_id }));
    app.manager.post("/projects", input).await.assert_invalid_field("ownerId");
    assert!(app.admin.list("/projects").await.is_empty());
}

#[tokio::test]
async fn stale_version_returns_the_current_project() {
    let app = TestApp::start().await;
    let project = create_project(&app, json!({})).await;
    update_project(&app.admin, &project, json!({ "name": "Fire audit" })).await.expect_success();
    let response = update_project(&app.manager, &project, json!({ "status": "on_hold" })).await;
    response.assert_error(409, "version_conflict");
    assert_eq!(response.body["currentRecord"]["name"], "Fire audit");
}

#[tokio::test]
async fn retried_creation_makes_one_project() {
    let app = TestApp::start().await;
    create_project(&app, json!({ "clientId": "retry" })).await;
    create_project(&app, json!({ "clientId": "retry" })).await;
    assert_eq!(app.admin.list("/projects").await.len(), 1);
}

#[tokio::test]
async fn edit_is_audited_with_only_the_changed_fields() {
    let app = TestApp::start().await;
    let project = create_project(&app, json!({})).await;
    update_project(&app.manager, &project, json!({ "status": "on_hold" })).await.expect_success();
    let entries = app.auditor.list("/audit?objectType=project").await;
    assert_eq!(
        entries[0]["changes"],
        json!({ "status": { "before": "active", "after": "on_hold" } })
    );
}
