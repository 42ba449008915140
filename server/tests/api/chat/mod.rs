mod attachments;
mod authorization;
mod conversations;
mod linked_records;
mod messages;
mod paging;
mod privacy;
mod read_state;

pub use authorization::list_authorization_rules;
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestResponse, generate_client_id, get_id, merge_json};

/// Creates "dispatch", whose members are `app.requester` and `app.member`.
pub async fn create_channel(app: &TestApp) -> Value {
    let input = json!({ "kind": "channel", "name": "dispatch", "memberIds": [app.member.user_id] });
    app.requester.post("/conversations", input).await.expect_success()
}

pub fn build_conversation_path(conversation: &Value, suffix: &str) -> String {
    format!("/conversations/{}{suffix}", get_id(conversation))
}

/// Posts `fields` with a new `clientId`, unless they include one.
pub async fn post_message(
    client: &TestClient,
    conversation: &Value,
    fields: Value,
) -> TestResponse {
    let input = merge_json(json!({ "clientId": generate_client_id() }), fields);
    client.post(&build_conversation_path(conversation, "/messages"), input).await
}

pub async fn send_message(client: &TestClient, conversation: &Value, body: &str) -> Value {
    post_message(client, conversation, json!({ "body": body })).await.expect_success()
}

async fn list_messages(client: &TestClient, conversation: &Value) -> Vec<Value> {
    client.list(&build_conversation_path(conversation, "/messages")).await
}

async fn add_member(
    client: &TestClient,
    conversation: &Value,
    member: &TestClient,
) -> TestResponse {
    let path = build_conversation_path(conversation, "/members");
    client.post(&path, json!({ "memberIds": [member.user_id] })).await
}

async fn leave_conversation(client: &TestClient, conversation: &Value) -> TestResponse {
    let path = build_conversation_path(conversation, "/membership");
    client.send_json(reqwest::Method::DELETE, &path, json!({})).await
}

async fn mark_read(client: &TestClient, conversation: &Value, sequence: i64) -> TestResponse {
    let path = build_conversation_path(conversation, "/read-marker");
    client.send_json(reqwest::Method::PUT, &path, json!({ "sequence": sequence })).await
}
