use serde_json::json;

use super::{
    build_approval_path, create_approval, decide_approval, escalate_approval, post_action,
};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn escalation_target_may_decide() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let escalated =
        escalate_approval(&app.approver, &approval, &app.second_approver).await.expect_success();
    assert_eq!(
        decide_approval(&app.second_approver, &escalated, "approved").await.body["status"],
        "approved"
    );
}

#[tokio::test]
async fn escalated_approval_is_in_the_escalated_queue_of_owner_and_target() {
    let app = TestApp::start().await;
    escalate_approval(&app.approver, &create_approval(&app, json!({})).await, &app.manager)
        .await
        .expect_success();
    for client in [&app.approver, &app.manager] {
        assert_eq!(
            pluck_field(&client.list("/approvals?state=escalated").await, "status"),
            ["escalated"]
        );
    }
}

#[tokio::test]
async fn escalation_needs_a_reason() {
    let app = TestApp::start().await;
    let input = json!({ "targetUserId": app.manager.user_id, "reason": "" });
    post_action(&app.approver, &create_approval(&app, json!({})).await, "/escalation", input)
        .await
        .assert_invalid_field("reason");
}

#[tokio::test]
async fn target_must_be_an_approver_outside_the_approval() {
    let app = TestApp::start().await;
    let approval = create_approval(
        &app,
        json!({ "approverIds": [app.approver.user_id, app.manager.user_id] }),
    )
    .await;
    for target in [&app.approver, &app.manager, &app.requester, &app.member, &app.outsider] {
        escalate_approval(&app.approver, &approval, target)
            .await
            .assert_invalid_field("targetUserId");
    }
}

#[tokio::test]
async fn escalating_again_leaves_the_first_target_only_reading() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let escalated =
        escalate_approval(&app.approver, &approval, &app.second_approver).await.expect_success();
    escalate_approval(&app.second_approver, &escalated, &app.admin).await.expect_success();
    let detail =
        app.second_approver.get(&build_approval_path(&approval, "")).await.expect_success();
    assert_eq!(detail["allowedActions"], json!([]));
}

#[tokio::test]
async fn owner_is_told_what_the_escalation_target_decided() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let escalated = escalate_approval(&app.approver, &approval, &app.manager).await.body;
    decide_approval(&app.manager, &escalated, "rejected").await.expect_success();
    let item = &app.approver.list("/inbox").await[0];
    assert_eq!(json!([item["reason"], item["context"]]), json!(["updated", "Rejected"]));
}
