use serde_json::json;

use super::{build_task_path, create_delegated_task, delete_task, update_task};
use crate::support::TestApp;

#[tokio::test]
async fn deleted_task_leaves_the_detail_the_lists_and_the_inbox() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    delete_task(&app.requester, &task).await.expect_success();
    app.requester.get(&build_task_path(&task, "")).await.assert_error(404, "not_found");
    assert!(app.admin.list("/tasks?scope=team&state=all").await.is_empty());
    assert!(app.approver.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn deletion_with_a_stale_version_is_a_conflict() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    update_task(&app.approver, &task, json!({ "status": "in_progress" })).await.expect_success();
    delete_task(&app.requester, &task).await.assert_error(409, "version_conflict");
}

#[tokio::test]
async fn deleted_task_cannot_be_edited() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    delete_task(&app.requester, &task).await.expect_success();
    let response = update_task(&app.approver, &task, json!({ "status": "done" })).await;
    response.assert_error(404, "not_found");
}
