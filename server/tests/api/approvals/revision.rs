use serde_json::{Value, json};

use super::{build_approval_input, create_approval, decide_approval, list_events, post_action};
use crate::support::{TestApp, pluck_field};

async fn create_returned_approval(app: &TestApp) -> Value {
    decide_approval(&app.approver, &create_approval(app, json!({})).await, "changes_requested")
        .await
        .expect_success()
}

#[tokio::test]
async fn withdrawal_clears_the_owners_queue_and_inbox() {
    let app = TestApp::start().await;
    post_action(&app.requester, &create_approval(&app, json!({})).await, "/withdrawal", json!({}))
        .await
        .expect_success();
    assert!(app.approver.list("/approvals").await.is_empty());
    assert!(app.approver.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn case_14_resubmission_is_pending_with_a_new_unread_item() {
    let app = TestApp::start().await;
    let returned = create_returned_approval(&app).await;
    let revised = create_approval(&app, json!({ "previousApprovalId": returned["id"] })).await;
    let item = &app.approver.list("/inbox?filter=unread").await[0];
    assert_eq!((&revised["status"], &item["targetId"]), (&json!("pending"), &revised["id"]));
}

#[tokio::test]
async fn case_14_new_approver_reads_the_earlier_trail() {
    let app = TestApp::start().await;
    let returned = create_returned_approval(&app).await;
    create_approval(&app, json!({ "previousApprovalId": returned["id"], "approverIds": [app.second_approver.user_id] })).await;
    assert_eq!(
        pluck_field(&list_events(&app.second_approver, &returned).await, "action"),
        ["created", "changes_requested"]
    );
}

#[tokio::test]
async fn approval_is_resubmitted_only_once() {
    let app = TestApp::start().await;
    let overrides = json!({ "previousApprovalId": create_returned_approval(&app).await["id"] });
    create_approval(&app, overrides.clone()).await;
    app.requester
        .post("/approvals", build_approval_input(&app, overrides))
        .await
        .assert_invalid_field("previousApprovalId");
}
