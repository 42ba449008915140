mod authorization;
mod comments;
mod creation;
mod deletion;
mod edits;
mod inbox;
mod lists;

pub use authorization::list_authorization_rules;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestResponse, generate_client_id, get_id, merge_json};

/// A task that `client` assigns to themselves.
pub fn build_task_input(client: &TestClient, overrides: Value) -> Value {
    let input = json!({
        "clientId": generate_client_id(),
        "title": "Count cold store stock",
        "assigneeId": client.user_id,
    });
    merge_json(input, overrides)
}

pub async fn create_task(client: &TestClient, overrides: Value) -> Value {
    client.post("/tasks", build_task_input(client, overrides)).await.expect_success()
}

/// A task that `app.requester` assigns to `app.approver`; both report to `app.manager`.
pub async fn create_delegated_task(app: &TestApp) -> Value {
    create_task(&app.requester, json!({ "assigneeId": app.approver.user_id })).await
}

pub fn build_task_path(task: &Value, suffix: &str) -> String {
    format!("/tasks/{}{suffix}", get_id(task))
}

/// Returns `fields` with a new `clientId` and the version of `task`.
fn build_write_input(task: &Value, fields: Value) -> Value {
    merge_json(json!({ "clientId": generate_client_id(), "version": task["version"] }), fields)
}

pub async fn update_task(client: &TestClient, task: &Value, fields: Value) -> TestResponse {
    client.patch(&build_task_path(task, ""), build_write_input(task, fields)).await
}

pub async fn delete_task(client: &TestClient, task: &Value) -> TestResponse {
    let input = build_write_input(task, json!({}));
    client.send_json(Method::DELETE, &build_task_path(task, ""), input).await
}

async fn add_comment(client: &TestClient, task: &Value, comment: &str) -> TestResponse {
    let input = json!({ "clientId": generate_client_id(), "comment": comment });
    client.post(&build_task_path(task, "/comments"), input).await
}
