use countersign::database::Origin;
use countersign::workspaces::commands::set_mobile_access;
use countersign_dev::workspaces::create_workspace;
use serde_json::{Value, from_value, json};

use super::{register_token, set_category_muted};
use crate::approvals::create_approval;
use crate::support::{
    DOMAIN, PASSWORD, TestApp, TestClient, assert_uses_index_without_sort, generate_client_id,
    get_id, pluck_field,
};

/// Runs the deliveries, and returns the token of every push that was sent, sorted.
async fn deliver_pushes(app: &TestApp) -> Vec<String> {
    app.server.run_due_jobs().await;
    let mut tokens: Vec<String> =
        app.server.push_sender.list_pushes().into_iter().map(|push| push.token).collect();
    tokens.sort();
    tokens
}

async fn start_with_approver_token() -> TestApp {
    let app = TestApp::start().await;
    register_token(&app.approver, "phone").await.expect_success();
    app
}

/// `creator` assigns a task to `app.requester`, who blocks it once everyone has a device.
async fn block_task(app: &TestApp, creator: &TestClient) {
    let input = json!({ "clientId": generate_client_id(), "title": "Repair door 7", "assigneeId": app.requester.user_id });
    let task = creator.post("/tasks", input).await.expect_success();
    for (client, token) in
        [(&app.requester, "assignee"), (&app.approver, "approver"), (&app.manager, "manager")]
    {
        register_token(client, token).await.expect_success();
    }
    let patch = json!({ "clientId": generate_client_id(), "version": 1, "status": "blocked", "blockedReason": "No motor" });
    app.requester.patch(&format!("/tasks/{}", get_id(&task)), patch).await.expect_success();
}

#[tokio::test]
async fn payload_names_the_target_and_holds_no_record_text() {
    let app = start_with_approver_token().await;
    let approval = create_approval(&app, json!({})).await;
    deliver_pushes(&app).await;
    let pushes = app.anonymous.get("/dev/pushes").await.expect_success();
    let expected = json!({
        "type": "approval_needed",
        "workspaceId": app.workspace_id,
        "targetType": "approval",
        "targetId": approval["id"],
        "title": "Your approval is needed",
    });
    assert_eq!(pluck_field(pushes.as_array().unwrap(), "payload"), [expected]);
}

#[tokio::test]
async fn concurrent_runs_send_a_push_once() {
    let app = start_with_approver_token().await;
    create_approval(&app, json!({})).await;
    tokio::join!(app.server.run_due_jobs(), app.server.run_due_jobs());
    assert_eq!(deliver_pushes(&app).await, ["phone"]);
}

#[tokio::test]
async fn blocker_pushes_to_the_manager_and_the_creator_once_each() {
    let app = TestApp::start().await;
    block_task(&app, &app.approver).await;
    assert_eq!(deliver_pushes(&app).await, ["approver", "manager"]);
}

#[tokio::test]
async fn manager_who_created_the_blocked_task_gets_one_push() {
    let app = TestApp::start().await;
    block_task(&app, &app.manager).await;
    assert_eq!(deliver_pushes(&app).await, ["manager"]);
}

#[tokio::test]
async fn creator_who_blocks_their_own_task_gets_an_item_and_no_push() {
    let app = TestApp::start().await;
    block_task(&app, &app.requester).await;
    assert_eq!(deliver_pushes(&app).await, ["manager"]);
    assert_eq!(pluck_field(&app.requester.list("/inbox").await, "reason"), ["blocker"]);
}

#[tokio::test]
async fn muted_category_gets_the_inbox_item_and_no_alert() {
    let app = start_with_approver_token().await;
    set_category_muted(&app.approver, "approvals", true).await.expect_success();
    let mut socket = app.approver.connect_socket().await.unwrap();
    create_approval(&app, json!({})).await;
    assert_eq!(socket.receive_event("inbox:new", |_| true).await["alert"], Value::Null);
    assert!(deliver_pushes(&app).await.is_empty());
    assert_eq!(app.approver.list("/inbox").await.len(), 1);
}

#[tokio::test]
async fn only_the_categories_still_muted_are_silent() {
    let app = start_with_approver_token().await;
    for (category, is_muted) in [("approvals", true), ("mentions", true), ("approvals", false)] {
        set_category_muted(&app.approver, category, is_muted).await.expect_success();
    }
    create_approval(&app, json!({})).await;
    assert_eq!(deliver_pushes(&app).await, ["phone"]);
}

#[tokio::test]
async fn case_6_token_moves_to_the_next_user_and_takes_no_queued_push_along() {
    let app = start_with_approver_token().await;
    create_approval(&app, json!({})).await;
    register_token(&app.member, "phone").await.expect_success();
    create_approval(&app, json!({})).await;
    assert!(deliver_pushes(&app).await.is_empty());
}

#[tokio::test]
async fn signing_out_ends_only_that_sessions_pushes() {
    let app = start_with_approver_token().await;
    let credentials =
        json!({ "domain": DOMAIN, "email": format!("approver@{DOMAIN}"), "password": PASSWORD });
    let tokens = app.anonymous.post("/auth/login", credentials).await.expect_success();
    let tablet = app.anonymous.with_access_token(tokens["accessToken"].as_str().unwrap());
    register_token(&tablet, "tablet").await.expect_success();
    app.anonymous
        .post("/auth/logout", json!({ "refreshToken": tokens["refreshToken"] }))
        .await
        .expect_success();
    create_approval(&app, json!({})).await;
    assert_eq!(deliver_pushes(&app).await, ["phone"]);
}

#[tokio::test]
async fn new_token_replaces_the_sessions_earlier_one() {
    let app = start_with_approver_token().await;
    register_token(&app.approver, "rotated").await.expect_success();
    create_approval(&app, json!({})).await;
    assert_eq!(deliver_pushes(&app).await, ["rotated"]);
}

#[tokio::test]
async fn push_reaches_a_device_that_has_another_workspace_open() {
    let app = TestApp::start().await;
    let member = json!({ "email": format!("approver@{DOMAIN}"), "name": "approver", "password": PASSWORD, "role": "member" });
    let fixture = json!({ "domain": "second.example", "name": "Second", "members": [member] });
    let workspace = create_workspace(app.get_state(), from_value(fixture).unwrap()).await.unwrap();
    let client =
        app.anonymous.start_session(app.get_state(), workspace.id, app.approver.user_id).await;
    register_token(&client, "phone").await.expect_success();
    create_approval(&app, json!({})).await;
    assert_eq!(deliver_pushes(&app).await, ["phone"]);
}

#[tokio::test]
async fn queued_push_is_dropped_when_mobile_access_is_off() {
    let app = start_with_approver_token().await;
    create_approval(&app, json!({})).await;
    set_mobile_access(app.get_state(), Origin::system(app.workspace_id), false).await.unwrap();
    assert!(deliver_pushes(&app).await.is_empty());
}

#[tokio::test]
async fn empty_or_oversized_token_is_refused() {
    let app = TestApp::start().await;
    register_token(&app.member, "").await.assert_invalid_field("token");
    register_token(&app.member, &"a".repeat(4097)).await.assert_invalid_field("token");
}

#[tokio::test]
async fn due_deliveries_are_found_by_index() {
    assert_uses_index_without_sort(&TestApp::start().await, "next_attempt_at <= ?").await;
}

#[tokio::test]
async fn devices_are_found_by_index() {
    assert_uses_index_without_sort(&TestApp::start().await, "JOIN device_tokens").await;
}
