mod authorization;
mod creation;
mod lists;
mod pauses;
mod request_types;
mod sla_alerts;
mod sla_arithmetic;
mod transitions;
mod working_hours;

pub use authorization::list_authorization_rules;
use countersign::database::Origin;
use countersign::requests::{RequestTypeInput, create_request_type};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestApp, TestClient, TestResponse, generate_client_id, get_id, merge_json, pluck_field,
};

/// A 10-hour type with no fields, handled by Finance: `app.member` and `app.second_approver`.
fn build_type_input(overrides: Value) -> RequestTypeInput {
    let input = json!({
        "name": format!("Repair {}", Uuid::new_v4()),
        "slaHours": 10,
        "assignedTeam": "Finance",
        "fieldSchema": [],
    });
    serde_json::from_value(merge_json(input, overrides)).unwrap()
}

pub async fn create_type(app: &TestApp, overrides: Value) -> Uuid {
    let origin = Origin::system(app.workspace_id);
    create_request_type(app.get_state(), origin, build_type_input(overrides)).await.unwrap().id
}

pub async fn submit_request(client: &TestClient, type_id: Uuid, overrides: Value) -> TestResponse {
    let input = json!({
        "clientId": generate_client_id(),
        "typeId": type_id,
        "title": "Scanner down at gate B",
        "fields": {},
    });
    client.post("/requests", merge_json(input, overrides)).await
}

/// Creates a type, and a request of it as `app.requester`.
pub async fn create_request(app: &TestApp, type_overrides: Value) -> Value {
    let type_id = create_type(app, type_overrides).await;
    submit_request(&app.requester, type_id, json!({})).await.expect_success()
}

/// Creates a request that `app.member` has taken.
async fn create_taken_request(app: &TestApp) -> Value {
    apply_transition(&app.member, &create_request(app, json!({})).await, "take").await
}

fn build_request_path(request: &Value, suffix: &str) -> String {
    format!("/requests/{}{suffix}", get_id(request))
}

async fn reload_request(client: &TestClient, request: &Value) -> Value {
    client.get(&build_request_path(request, "")).await.expect_success()
}

/// Posts `fields` to an action route, with a new `clientId` and the version of `request`.
async fn post_action(
    client: &TestClient,
    request: &Value,
    suffix: &str,
    fields: Value,
) -> TestResponse {
    let input = json!({ "clientId": generate_client_id(), "version": request["version"] });
    client.post(&build_request_path(request, suffix), merge_json(input, fields)).await
}

async fn post_transition(client: &TestClient, request: &Value, action: &str) -> TestResponse {
    let fields = json!({ "action": action, "comment": "Which gate?" });
    post_action(client, request, "/transitions", fields).await
}

pub async fn apply_transition(client: &TestClient, request: &Value, action: &str) -> Value {
    post_transition(client, request, action).await.expect_success()
}

async fn post_comment(client: &TestClient, request: &Value) -> TestResponse {
    post_action(client, request, "/comments", json!({ "comment": "Gate B." })).await
}

async fn list_inbox_reasons(client: &TestClient) -> Vec<Value> {
    pluck_field(&client.list("/inbox").await, "reason")
}

async fn register_device(client: &TestClient) {
    let input = json!({ "token": client.user_id, "platform": "ios" });
    client.send_json(reqwest::Method::PUT, "/device-token", input).await.expect_success();
}

/// Returns the `type` of each SLA push that `client` received, in order.
fn list_sla_push_types(app: &TestApp, client: &TestClient) -> Vec<Value> {
    let pushes = app.server.push_sender.list_pushes().into_iter();
    pushes
        .filter(|push| push.user_id == client.user_id && push.payload.reason.is_urgent())
        .map(|push| json!(push.payload.reason))
        .collect()
}
