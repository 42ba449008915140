use serde_json::{Value, json};

use super::{build_approval_input, create_approval};
use crate::chat::{create_channel, send_message};
use crate::support::TestApp;

async fn assert_refused(app: &TestApp, overrides: Value, field: &str) {
    app.requester
        .post("/approvals", build_approval_input(app, overrides))
        .await
        .assert_invalid_field(field);
    assert!(app.requester.list("/approvals/requested").await.is_empty());
}

#[tokio::test]
async fn new_approval_is_pending_with_its_first_approver() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    assert_eq!(
        (&approval["status"], &approval["ownerId"]),
        (&json!("pending"), &json!(app.approver.user_id))
    );
}

#[tokio::test]
async fn numbers_count_up_from_one() {
    let app = TestApp::start().await;
    assert_eq!(create_approval(&app, json!({})).await["number"], 1);
    assert_eq!(create_approval(&app, json!({})).await["number"], 2);
}

#[tokio::test]
async fn repeated_client_id_returns_the_original_approval() {
    let app = TestApp::start().await;
    let first = create_approval(&app, json!({ "clientId": "retried" })).await;
    assert_eq!(create_approval(&app, json!({ "clientId": "retried" })).await, first);
}

#[tokio::test]
async fn subject_length_counts_characters() {
    let app = TestApp::start().await;
    let subject = "倉".repeat(200);
    assert_eq!(create_approval(&app, json!({ "subject": subject })).await["subject"], subject);
}

#[tokio::test]
async fn invalid_values_are_refused_by_field() {
    let app = TestApp::start().await;
    assert_refused(&app, json!({ "subject": "   " }), "subject").await;
    assert_refused(&app, json!({ "subject": "x".repeat(201) }), "subject").await;
    assert_refused(&app, json!({ "summary": "x".repeat(10_001) }), "summary").await;
    assert_refused(&app, json!({ "deadline": "tomorrow" }), "deadline").await;
    assert_refused(&app, json!({ "deadline": app.get_time() }), "deadline").await;
    assert_refused(
        &app,
        json!({ "amount": { "minorUnits": 1.5, "currency": "USD" } }),
        "amount.minorUnits",
    )
    .await;
    assert_refused(
        &app,
        json!({ "amount": { "minorUnits": 1, "currency": "$" } }),
        "amount.currency",
    )
    .await;
}

#[tokio::test]
async fn approvers_must_be_distinct_approvers_of_the_workspace() {
    let app = TestApp::start().await;
    let approver_id = app.approver.user_id;
    for approver_ids in [
        vec![],
        vec![approver_id, approver_id],
        vec![app.member.user_id],
        vec![app.outsider.user_id],
    ] {
        assert_refused(&app, json!({ "approverIds": approver_ids }), "approverIds").await;
    }
}

#[tokio::test]
async fn requester_cannot_be_an_approver() {
    let app = TestApp::start().await;
    app.approver
        .post("/approvals", build_approval_input(&app, json!({})))
        .await
        .assert_invalid_field("approverIds");
}

#[tokio::test]
async fn source_message_must_be_readable_by_the_requester() {
    let app = TestApp::start().await;
    let conversation = create_channel(&app).await;
    let message = send_message(&app.requester, &conversation, "Can we buy a leveller?").await;
    let fields = json!({ "sourceMessageId": message["id"] });
    assert_eq!(create_approval(&app, fields.clone()).await["sourceMessageId"], message["id"]);
    let response = app.auditor.post("/approvals", build_approval_input(&app, fields)).await;
    response.assert_invalid_field("sourceMessageId");
}
