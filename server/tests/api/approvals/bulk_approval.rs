use serde_json::{Value, json};

use super::{create_approval, decide_approval, list_events};
use crate::support::{TestApp, TestClient, TestResponse, generate_client_id, pluck_field};

const PATH: &str = "/approvals/bulk-approval";

fn build_input(approvals: &[Value]) -> Value {
    let versions: Vec<Value> = approvals
        .iter()
        .map(|approval| json!({ "id": approval["id"], "version": approval["version"] }))
        .collect();
    json!({ "clientId": generate_client_id(), "approvals": versions })
}

pub async fn approve_in_bulk(client: &TestClient, approvals: &[Value]) -> TestResponse {
    client.post(PATH, build_input(approvals)).await
}

/// Returns the new status or the error code of each result.
fn list_outcomes(response: TestResponse) -> Vec<Value> {
    let get_outcome = |result: &Value| match &result["error"] {
        Value::Null => result["approval"]["status"].clone(),
        error => error["code"].clone(),
    };
    response.expect_success()["results"].as_array().unwrap().iter().map(get_outcome).collect()
}

#[tokio::test]
async fn refused_approval_does_not_stop_the_others() {
    let app = TestApp::start().await;
    let approvals = [
        create_approval(&app, json!({})).await,
        create_approval(&app, json!({ "approverIds": [app.second_approver.user_id] })).await,
        create_approval(&app, json!({})).await,
    ];
    decide_approval(&app.approver, &approvals[0], "rejected").await.expect_success();
    assert_eq!(
        list_outcomes(approve_in_bulk(&app.approver, &approvals).await),
        ["version_conflict", "not_permitted", "approved"]
    );
}

#[tokio::test]
async fn approval_listed_twice_decides_one_step() {
    let app = TestApp::start().await;
    let approver_ids = [app.approver.user_id, app.manager.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    let response = approve_in_bulk(&app.approver, &[approval.clone(), approval]).await;
    assert_eq!(list_outcomes(response), ["pending", "version_conflict"]);
}

#[tokio::test]
async fn each_approval_gets_its_own_audit_entry() {
    let app = TestApp::start().await;
    let approvals =
        [create_approval(&app, json!({})).await, create_approval(&app, json!({})).await];
    approve_in_bulk(&app.approver, &approvals).await.expect_success();
    let entries = app
        .auditor
        .list(&format!("/audit?actorId={}&objectType=approval", app.approver.user_id))
        .await;
    assert_eq!(pluck_field(&entries, "action"), ["approved", "approved"]);
}

#[tokio::test]
async fn retry_returns_the_original_results() {
    let app = TestApp::start().await;
    let approvals = [create_approval(&app, json!({})).await];
    let input = build_input(&approvals);
    app.approver.post(PATH, input.clone()).await.expect_success();
    assert_eq!(list_outcomes(app.approver.post(PATH, input).await), ["approved"]);
    assert_eq!(list_events(&app.approver, &approvals[0]).await.len(), 2);
}

#[tokio::test]
async fn more_than_fifty_approvals_are_refused() {
    let app = TestApp::start().await;
    let approvals = vec![create_approval(&app, json!({})).await; 51];
    approve_in_bulk(&app.approver, &approvals).await.assert_invalid_field("approvals");
}
