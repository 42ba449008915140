mod attachments;
pub mod authorization;
mod automatic_escalation;
mod bulk_approval;
mod creation;
mod decisions;
mod escalation;
mod hand_over;
mod queues;
mod reassignment;
mod revision;
mod sla_alerts;
mod team_queues;

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestResponse, generate_client_id, get_id, merge_json};

/// An approval for `app.approver`, due in ten hours.
pub fn build_approval_input(app: &TestApp, overrides: Value) -> Value {
    let input = json!({
        "clientId": generate_client_id(),
        "subject": "Replace dock leveller",
        "summary": "The hydraulic ram failed twice.",
        "approverIds": [app.approver.user_id],
        "deadline": app.get_time() + TimeDelta::hours(10),
    });
    merge_json(input, overrides)
}

/// Creates an approval as `app.requester`.
pub async fn create_approval(app: &TestApp, overrides: Value) -> Value {
    app.requester.post("/approvals", build_approval_input(app, overrides)).await.expect_success()
}

pub fn build_approval_path(approval: &Value, suffix: &str) -> String {
    format!("/approvals/{}{suffix}", get_id(approval))
}

/// Posts `fields` to an action route, with a new `clientId` and the version of `approval`.
pub async fn post_action(
    client: &TestClient,
    approval: &Value,
    suffix: &str,
    fields: Value,
) -> TestResponse {
    let input = json!({ "clientId": generate_client_id(), "version": approval["version"] });
    client.post(&build_approval_path(approval, suffix), merge_json(input, fields)).await
}

pub async fn decide_approval(client: &TestClient, approval: &Value, action: &str) -> TestResponse {
    post_action(
        client,
        approval,
        "/decision",
        json!({ "action": action, "comment": "Checked the quotes." }),
    )
    .await
}

pub async fn escalate_approval(
    client: &TestClient,
    approval: &Value,
    target: &TestClient,
) -> TestResponse {
    post_action(
        client,
        approval,
        "/escalation",
        json!({ "targetUserId": target.user_id, "reason": "Above my limit." }),
    )
    .await
}

pub async fn reassign_approval(
    client: &TestClient,
    approval: &Value,
    target: &TestClient,
) -> TestResponse {
    let fields = json!({ "targetUserId": target.user_id, "reason": "Balancing the load." });
    post_action(client, approval, "/reassignment", fields).await
}

/// Returns the current state of `approval`, as the admin reads it.
pub async fn reload_approval(app: &TestApp, approval: &Value) -> Value {
    app.admin.get(&build_approval_path(approval, "")).await.expect_success()
}

pub async fn list_events(client: &TestClient, approval: &Value) -> Vec<Value> {
    client.list(&build_approval_path(approval, "/events")).await
}
