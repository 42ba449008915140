use countersign::database::{Origin, WriteTransaction};
use countersign::requests::{hand_over_open_work, list_open_work_titles};
use serde_json::json;

use super::{
    apply_transition, build_request_path, create_request, create_taken_request, list_inbox_reasons,
    post_action, post_comment, post_transition, reload_request,
};
use crate::support::{TestApp, generate_client_id, pluck_field};

#[tokio::test]
async fn timeline_records_each_status_in_order() {
    let app = TestApp::start().await;
    let mut request = create_request(&app, json!({})).await;
    for action in ["take", "start_work", "start_review", "resolve"] {
        request = apply_transition(&app.member, &request, action).await;
    }
    let events = app.requester.list(&build_request_path(&request, "/events")).await;
    assert_eq!(
        pluck_field(&events, "status"),
        ["submitted", "in_review", "in_progress", "in_review", "resolved"]
    );
}

#[tokio::test]
async fn moving_an_unassigned_request_takes_it() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    let request = apply_transition(&app.member, &request, "start_work").await;
    assert_eq!(request["assigneeId"], json!(app.member.user_id));
}

#[tokio::test]
async fn taking_a_request_removes_it_from_the_inboxes_of_colleagues() {
    let app = TestApp::start().await;
    create_taken_request(&app).await;
    assert!(list_inbox_reasons(&app.second_approver).await.is_empty());
}

#[tokio::test]
async fn colleague_must_take_a_request_before_moving_it() {
    let app = TestApp::start().await;
    let (request, colleague) = (create_taken_request(&app).await, &app.second_approver);
    post_transition(colleague, &request, "resolve").await.assert_error(403, "not_permitted");
    let request = apply_transition(colleague, &request, "take").await;
    post_transition(colleague, &request, "resolve").await.expect_success();
}

#[tokio::test]
async fn of_two_concurrent_takes_one_conflicts() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    let (first, second) = tokio::join!(
        post_transition(&app.member, &request, "take"),
        post_transition(&app.second_approver, &request, "take")
    );
    assert_eq!((first.status.min(second.status), first.status.max(second.status)), (200, 409));
}

#[tokio::test]
async fn retried_transition_adds_one_event() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    let fields = json!({ "clientId": generate_client_id(), "action": "resolve" });
    for _ in 0..2 {
        post_action(&app.member, &request, "/transitions", fields.clone()).await.expect_success();
    }
    assert_eq!(app.member.list(&build_request_path(&request, "/events")).await.len(), 2);
}

#[tokio::test]
async fn rejecting_needs_a_comment() {
    let app = TestApp::start().await;
    let request = create_taken_request(&app).await;
    let response =
        post_action(&app.member, &request, "/transitions", json!({ "action": "reject" })).await;
    response.assert_invalid_field("comment");
}

#[tokio::test]
async fn closing_resolves_the_handlers_item_and_tells_the_requester() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    apply_transition(&app.member, &request, "resolve").await;
    assert!(list_inbox_reasons(&app.second_approver).await.is_empty());
    assert_eq!(pluck_field(&app.requester.list("/inbox").await, "context"), ["Resolved"]);
}

#[tokio::test]
async fn only_the_requester_cancels() {
    let app = TestApp::start().await;
    let request = create_taken_request(&app).await;
    post_transition(&app.member, &request, "cancel").await.assert_error(403, "not_permitted");
    assert_eq!(apply_transition(&app.requester, &request, "cancel").await["status"], "cancelled");
}

#[tokio::test]
async fn closed_request_takes_no_transition_or_comment() {
    let app = TestApp::start().await;
    let request = apply_transition(&app.member, &create_taken_request(&app).await, "reject").await;
    post_transition(&app.member, &request, "resolve").await.assert_error(409, "version_conflict");
    post_comment(&app.requester, &request).await.assert_error(409, "version_conflict");
    post_transition(&app.requester, &request, "reopen").await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn reopened_request_returns_to_its_assignee() {
    let app = TestApp::start().await;
    let request = apply_transition(&app.member, &create_taken_request(&app).await, "resolve").await;
    assert_eq!(apply_transition(&app.requester, &request, "reopen").await["status"], "in_progress");
    assert_eq!(list_inbox_reasons(&app.member).await, ["assigned"]);
    assert!(list_inbox_reasons(&app.requester).await.is_empty());
}

#[tokio::test]
async fn assignee_outside_the_team_is_told_and_may_resolve() {
    let app = TestApp::start().await;
    let fields = json!({ "assigneeId": app.approver.user_id });
    let request = create_request(&app, json!({})).await;
    let request = post_action(&app.member, &request, "/assignment", fields).await.expect_success();
    assert_eq!(list_inbox_reasons(&app.approver).await, ["assigned"]);
    post_transition(&app.approver, &request, "resolve").await.expect_success();
}

#[tokio::test]
async fn assignee_must_be_a_member_of_the_workspace() {
    let app = TestApp::start().await;
    let fields = json!({ "assigneeId": app.outsider.user_id });
    let request = create_request(&app, json!({})).await;
    let response = post_action(&app.member, &request, "/assignment", fields).await;
    response.assert_invalid_field("assigneeId");
}

#[tokio::test]
async fn comment_reaches_the_assignee_without_changing_the_version() {
    let app = TestApp::start().await;
    let request = create_taken_request(&app).await;
    let commented = post_comment(&app.requester, &request).await.expect_success();
    assert_eq!(commented["version"], request["version"]);
    assert_eq!(pluck_field(&app.member.list("/inbox").await, "context"), ["Gate B."]);
}

#[tokio::test]
async fn hand_over_assigns_open_requests_to_the_successor() {
    let app = TestApp::start().await;
    apply_transition(&app.member, &create_taken_request(&app).await, "resolve").await;
    let request = create_taken_request(&app).await;
    let (workspace_id, successor_id) = (app.workspace_id, app.approver.user_id);
    let mut transaction =
        WriteTransaction::begin(app.get_state(), Origin::system(workspace_id)).await.unwrap();
    hand_over_open_work(&mut transaction, app.member.user_id, successor_id).await.unwrap();
    let titles = list_open_work_titles(&mut transaction, workspace_id, successor_id).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();

    assert_eq!(titles, ["REQ-2 Scanner down at gate B"]);
    assert_eq!(reload_request(&app.approver, &request).await["assigneeId"], json!(successor_id));
}
