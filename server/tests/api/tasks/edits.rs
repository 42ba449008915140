use countersign::database::{Origin, WriteTransaction};
use countersign::tasks::{hand_over_open_work, list_open_work_titles};
use serde_json::json;

use super::{build_task_path, build_write_input, create_delegated_task, create_task, update_task};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn edit_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let task = create_task(&app.member, json!({ "dueAt": app.get_time() })).await;
    let edited = update_task(&app.member, &task, json!({ "priority": "high" })).await.body;
    let values = json!([edited["priority"], edited["title"], edited["dueAt"], edited["version"]]);
    assert_eq!(values, json!(["high", task["title"], task["dueAt"], 2]));
}

#[tokio::test]
async fn null_clears_the_due_time() {
    let app = TestApp::start().await;
    let task = create_task(&app.member, json!({ "dueAt": app.get_time() })).await;
    let edited = update_task(&app.member, &task, json!({ "dueAt": null })).await.expect_success();
    assert!(edited["dueAt"].is_null());
}

#[tokio::test]
async fn edit_that_changes_nothing_keeps_the_version() {
    let app = TestApp::start().await;
    let task = create_task(&app.member, json!({})).await;
    assert_eq!(update_task(&app.member, &task, json!({ "status": "open" })).await.body, task);
}

#[tokio::test]
async fn check_5_stale_version_returns_the_newer_copy() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    update_task(&app.approver, &task, json!({ "title": "Recount" })).await.expect_success();
    let response = update_task(&app.requester, &task, json!({ "priority": "low" })).await;
    response.assert_error(409, "version_conflict");
    let current = app.requester.get(&build_task_path(&task, "")).await.body;
    assert_eq!(response.body["currentRecord"], current);
    assert_eq!(json!([current["title"], current["priority"]]), json!(["Recount", "normal"]));
}

#[tokio::test]
async fn replayed_edit_returns_its_original_response_after_a_colleagues_edit() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    let path = build_task_path(&task, "");
    let input = build_write_input(&task, json!({ "priority": "high" }));
    let original = app.approver.patch(&path, input.clone()).await.expect_success();
    update_task(&app.requester, &original, json!({ "priority": "low" })).await.expect_success();
    assert_eq!(app.approver.patch(&path, input).await.expect_success(), original);
    assert_eq!(app.approver.get(&path).await.body["priority"], "low");
}

#[tokio::test]
async fn edit_is_validated_by_field() {
    let app = TestApp::start().await;
    let task = create_task(&app.member, json!({})).await;
    for (field, patch) in [
        ("title", json!({ "title": "" })),
        ("title", json!({ "title": "x".repeat(201) })),
        ("assigneeId", json!({ "assigneeId": app.outsider.user_id })),
        ("blockedReason", json!({ "status": "blocked" })),
    ] {
        update_task(&app.member, &task, patch).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn manager_reassigns_and_the_assignee_does_not() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    let patch = json!({ "assigneeId": app.member.user_id });
    update_task(&app.approver, &task, patch.clone()).await.assert_error(403, "not_permitted");
    assert_eq!(update_task(&app.manager, &task, patch).await.body["assigneeName"], "member");
}

#[tokio::test]
async fn teammate_may_only_comment() {
    let app = TestApp::start().await;
    create_task(&app.requester, json!({})).await;
    let tasks = app.approver.list("/tasks?scope=team").await;
    assert_eq!(tasks[0]["allowedActions"], json!(["comment"]));
}

#[tokio::test]
async fn history_lists_changed_fields_newest_first() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    let patch = json!({ "assigneeId": app.requester.user_id, "priority": "urgent" });
    update_task(&app.manager, &task, patch).await.expect_success();
    let events = app.requester.list_all_pages(&build_task_path(&task, "/events?limit=1")).await;
    assert_eq!(pluck_field(&events, "actorName"), ["manager", "requester"]);
    let expected = json!([
        { "field": "assigneeId", "before": "approver", "after": "requester" },
        { "field": "priority", "before": "normal", "after": "urgent" },
    ]);
    assert_eq!(events[0]["changes"], expected);
}

#[tokio::test]
async fn edit_is_audited_with_before_and_after() {
    let app = TestApp::start().await;
    let task = create_task(&app.member, json!({})).await;
    update_task(&app.member, &task, json!({ "status": "done" })).await.expect_success();
    let entries = app.auditor.list("/audit?objectType=task").await;
    assert_eq!(pluck_field(&entries, "action"), ["updated", "created"]);
    assert_eq!(entries[0]["changes"], json!({ "status": { "before": "open", "after": "done" } }));
}

#[tokio::test]
async fn handover_reassigns_only_open_tasks() {
    let app = TestApp::start().await;
    create_task(&app.member, json!({ "title": "Open" })).await;
    create_task(&app.member, json!({ "status": "done" })).await;
    let (user_id, origin) = (app.member.user_id, Origin::system(app.workspace_id));
    let mut transaction = WriteTransaction::begin(app.get_state(), origin).await.unwrap();
    let titles = list_open_work_titles(&mut transaction, app.workspace_id, user_id).await.unwrap();
    hand_over_open_work(&mut transaction, user_id, app.requester.user_id).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
    assert_eq!(titles, ["TSK-1 Open"]);
    assert_eq!(pluck_field(&app.requester.list("/tasks?state=all").await, "title"), ["Open"]);
}
