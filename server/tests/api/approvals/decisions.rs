use serde_json::json;

use super::{create_approval, decide_approval, escalate_approval, list_events, post_action};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn decision_is_in_the_trail_with_actor_time_and_comment() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    decide_approval(&app.approver, &approval, "rejected").await.expect_success();
    let event = &list_events(&app.requester, &approval).await[1];
    assert_eq!(
        json!([event["action"], event["actorId"], event["at"], event["comment"]]),
        json!(["rejected", app.approver.user_id, app.get_time(), "Checked the quotes."])
    );
}

#[tokio::test]
async fn rejecting_and_requesting_changes_need_three_characters() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    for input in [
        json!({ "action": "rejected" }),
        json!({ "action": "changes_requested", "comment": " no " }),
    ] {
        post_action(&app.approver, &approval, "/decision", input)
            .await
            .assert_invalid_field("comment");
    }
}

#[tokio::test]
async fn decided_approval_cannot_change() {
    let app = TestApp::start().await;
    let approved =
        decide_approval(&app.approver, &create_approval(&app, json!({})).await, "approved")
            .await
            .expect_success();
    let response = decide_approval(&app.approver, &approved, "rejected").await;
    response.assert_error(409, "version_conflict");
    assert_eq!(response.body["message"], "approver already approved this.");
}

#[tokio::test]
async fn requester_cannot_decide() {
    let app = TestApp::start().await;
    decide_approval(&app.requester, &create_approval(&app, json!({})).await, "approved")
        .await
        .assert_error(403, "not_permitted");
}

#[tokio::test]
async fn case_12_simultaneous_decisions_have_one_winner() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let escalated =
        escalate_approval(&app.approver, &approval, &app.manager).await.expect_success();
    let (approval_response, rejection_response) = tokio::join!(
        decide_approval(&app.approver, &escalated, "approved"),
        decide_approval(&app.manager, &escalated, "rejected")
    );
    let mut statuses = [approval_response.status, rejection_response.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
    assert_eq!(list_events(&app.requester, &approval).await.len(), 3);
}

#[tokio::test]
async fn case_13_repeated_decision_makes_one_event_and_one_notification() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let approve = || {
        post_action(
            &app.approver,
            &approval,
            "/decision",
            json!({ "clientId": "tap", "action": "approved" }),
        )
    };
    let (first, second) = tokio::join!(approve(), approve());
    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(
        pluck_field(&list_events(&app.requester, &approval).await, "action"),
        ["created", "approved"]
    );
    assert_eq!(app.requester.list("/inbox").await.len(), 1);
}

#[tokio::test]
async fn client_id_of_another_operation_is_refused() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({ "clientId": "used" })).await;
    post_action(&app.requester, &approval, "/withdrawal", json!({ "clientId": "used" }))
        .await
        .assert_invalid_field("clientId");
}

#[tokio::test]
async fn comment_does_not_conflict_with_a_decision() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    post_action(&app.requester, &approval, "/comments", json!({ "comment": "Any news?" }))
        .await
        .expect_success();
    assert_eq!(decide_approval(&app.approver, &approval, "approved").await.status, 200);
}

#[tokio::test]
async fn approving_an_earlier_step_passes_the_approval_on() {
    let app = TestApp::start().await;
    let approval = create_approval(
        &app,
        json!({ "approverIds": [app.approver.user_id, app.manager.user_id] }),
    )
    .await;
    let passed = decide_approval(&app.approver, &approval, "approved").await.expect_success();
    assert_eq!(
        json!([passed["status"], passed["ownerId"], passed["stepNumber"]]),
        json!(["pending", app.manager.user_id, 2])
    );
}

#[tokio::test]
async fn rejecting_an_earlier_step_closes_the_approval() {
    let app = TestApp::start().await;
    let approval = create_approval(
        &app,
        json!({ "approverIds": [app.approver.user_id, app.manager.user_id] }),
    )
    .await;
    assert_eq!(
        decide_approval(&app.approver, &approval, "rejected").await.body["status"],
        "rejected"
    );
}
