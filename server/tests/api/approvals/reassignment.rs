use serde_json::json;

use super::{
    build_approval_input, create_approval, decide_approval, escalate_approval, list_events,
    reassign_approval,
};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn approval_moves_to_the_queue_and_inbox_of_its_new_owner() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    reassign_approval(&app.manager, &approval, &app.second_approver).await.expect_success();
    for path in ["/approvals", "/inbox"] {
        assert_eq!(app.approver.list(path).await.len(), 0, "{path}");
        assert_eq!(app.second_approver.list(path).await.len(), 1, "{path}");
    }
}

#[tokio::test]
async fn former_owner_may_not_decide() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let reassigned = reassign_approval(&app.manager, &approval, &app.second_approver).await.body;
    decide_approval(&app.approver, &reassigned, "approved")
        .await
        .assert_error(403, "not_permitted");
}

#[tokio::test]
async fn trail_names_the_manager_and_both_owners() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    reassign_approval(&app.manager, &approval, &app.second_approver).await.expect_success();
    let event = &list_events(&app.requester, &approval).await[1];
    assert_eq!(
        json!([
            event["action"],
            event["actorName"],
            event["sourceUserName"],
            event["targetUserName"]
        ]),
        json!(["reassigned", "manager", "approver", "second_approver"])
    );
}

#[tokio::test]
async fn reassignment_to_the_escalation_target_ends_the_escalation() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let escalated = escalate_approval(&app.approver, &approval, &app.second_approver).await.body;
    let reassigned = reassign_approval(&app.manager, &escalated, &app.second_approver).await.body;
    assert_eq!(
        json!([reassigned["status"], reassigned["escalatedToId"]]),
        json!(["pending", null])
    );
    assert_eq!(
        pluck_field(&app.second_approver.list("/inbox").await, "reason"),
        ["approval_needed"]
    );
}

#[tokio::test]
async fn approver_of_an_earlier_step_cannot_receive_a_later_one() {
    let app = TestApp::start().await;
    let approver_ids = [app.approver.user_id, app.second_approver.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    let escalated = escalate_approval(&app.approver, &approval, &app.manager).await.body;
    let second_step = decide_approval(&app.manager, &escalated, "approved").await.body;
    reassign_approval(&app.admin, &second_step, &app.manager)
        .await
        .assert_invalid_field("targetUserId");
}

#[tokio::test]
async fn manager_cannot_take_their_own_request() {
    let app = TestApp::start().await;
    let approval = app.manager.post("/approvals", build_approval_input(&app, json!({}))).await.body;
    reassign_approval(&app.manager, &approval, &app.manager)
        .await
        .assert_invalid_field("targetUserId");
}

#[tokio::test]
async fn manager_may_not_reassign_outside_the_team() {
    let app = TestApp::start().await;
    let fields = json!({ "approverIds": [app.second_approver.user_id, app.manager.user_id] });
    let approval = app.member.post("/approvals", build_approval_input(&app, fields)).await.body;
    reassign_approval(&app.manager, &approval, &app.admin).await.assert_error(403, "not_permitted");
}
