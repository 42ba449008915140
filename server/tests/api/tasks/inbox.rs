use serde_json::{Value, json};

use super::{create_delegated_task, create_task, update_task};
use crate::support::{TestApp, TestClient, pluck_field};

async fn list_reasons(client: &TestClient) -> Vec<Value> {
    pluck_field(&client.list("/inbox").await, "reason")
}

async fn block_task(client: &TestClient, task: &Value) -> Value {
    let patch = json!({ "status": "blocked", "blockedReason": "Inspector cancelled" });
    update_task(client, task, patch).await.expect_success()
}

#[tokio::test]
async fn assignment_notifies_the_assignee() {
    let app = TestApp::start().await;
    create_delegated_task(&app).await;
    assert_eq!(list_reasons(&app.approver).await, ["assigned"]);
}

#[tokio::test]
async fn own_assignment_notifies_nobody() {
    let app = TestApp::start().await;
    create_task(&app.member, json!({})).await;
    assert!(list_reasons(&app.member).await.is_empty());
}

#[tokio::test]
async fn reassignment_moves_the_item() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    let patch = json!({ "assigneeId": app.member.user_id });
    update_task(&app.requester, &task, patch).await.expect_success();
    assert!(list_reasons(&app.approver).await.is_empty());
    assert_eq!(list_reasons(&app.member).await, ["assigned"]);
}

#[tokio::test]
async fn blocking_notifies_the_manager_and_the_creator_with_the_reason() {
    let app = TestApp::start().await;
    block_task(&app.approver, &create_delegated_task(&app).await).await;
    for client in [&app.manager, &app.requester] {
        let item = &client.list("/inbox").await[0];
        let values = json!([item["reason"], item["context"]]);
        assert_eq!(values, json!(["blocker", "Inspector cancelled"]));
    }
}

#[tokio::test]
async fn creator_who_blocks_and_has_no_manager_is_notified_with_the_admins() {
    let app = TestApp::start().await;
    block_task(&app.member, &create_task(&app.member, json!({})).await).await;
    assert_eq!(list_reasons(&app.member).await, ["blocker"]);
    assert_eq!(list_reasons(&app.admin).await, ["blocker"]);
}

#[tokio::test]
async fn unblocking_resolves_the_blocker_items_and_clears_the_reason() {
    let app = TestApp::start().await;
    let task = block_task(&app.approver, &create_delegated_task(&app).await).await;
    let task = update_task(&app.approver, &task, json!({ "status": "open" })).await.body;
    assert!(task["blockedReason"].is_null());
    assert!(list_reasons(&app.manager).await.is_empty());
    assert!(list_reasons(&app.requester).await.is_empty());
}

#[tokio::test]
async fn reassigning_a_blocked_task_moves_the_blocker_to_the_new_manager() {
    let app = TestApp::start().await;
    let task = block_task(&app.approver, &create_delegated_task(&app).await).await;
    let patch = json!({ "assigneeId": app.member.user_id });
    update_task(&app.requester, &task, patch).await.expect_success();
    assert!(list_reasons(&app.manager).await.is_empty());
    assert_eq!(list_reasons(&app.admin).await, ["blocker"]);
}

#[tokio::test]
async fn completion_resolves_every_item() {
    let app = TestApp::start().await;
    let task = block_task(&app.approver, &create_delegated_task(&app).await).await;
    update_task(&app.approver, &task, json!({ "status": "done" })).await.expect_success();
    for client in [&app.approver, &app.manager, &app.requester] {
        assert!(list_reasons(client).await.is_empty());
    }
}

#[tokio::test]
async fn new_title_reaches_the_open_items() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    update_task(&app.requester, &task, json!({ "title": "Recount" })).await.expect_success();
    assert_eq!(pluck_field(&app.approver.list("/inbox").await, "title"), ["Recount"]);
}
