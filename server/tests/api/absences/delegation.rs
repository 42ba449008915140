use chrono::TimeDelta;
use serde_json::json;

use super::{end_absence, set_absence};
use crate::approvals::{
    build_approval_input, create_approval, decide_approval, escalate_approval, list_events,
    reload_approval,
};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn case_11_delegate_rejects_an_earlier_approval_and_a_later_one_stays_with_its_owner() {
    let app = TestApp::start().await;
    let earlier = create_approval(&app, json!({})).await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    let delegated = &app.second_approver.list("/approvals").await[0];
    let rejected = decide_approval(&app.second_approver, delegated, "rejected").await.body;
    assert_eq!(rejected["status"], "rejected");
    let events = list_events(&app.requester, &earlier).await;
    assert_eq!(pluck_field(&events, "action"), ["created", "reassigned", "rejected"]);
    assert_eq!(
        json!([
            events[1]["sourceUserName"],
            events[1]["targetUserName"],
            events[1]["transferCause"]
        ]),
        json!(["approver", "second_approver", "absence"])
    );

    app.advance_clock(TimeDelta::hours(2)).await;
    assert_eq!(create_approval(&app, json!({})).await["ownerName"], "approver");
}

#[tokio::test]
async fn pending_approval_moves_when_the_absence_starts() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (1, 5)).await.expect_success();
    let approval = create_approval(&app, json!({})).await;
    assert_eq!(approval["ownerName"], "approver");
    app.advance_clock(TimeDelta::hours(1)).await;
    assert_eq!(reload_approval(&app, &approval).await["ownerName"], "second_approver");
}

#[tokio::test]
async fn new_approval_reaches_only_the_delegates_inbox() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    create_approval(&app, json!({})).await;
    assert_eq!(app.second_approver.list("/inbox").await.len(), 1);
    assert!(app.approver.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn request_of_the_delegate_stays_with_its_owner() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    let input = build_approval_input(&app, json!({}));
    assert_eq!(app.second_approver.post("/approvals", input).await.body["ownerName"], "approver");
}

#[tokio::test]
async fn delegate_who_decided_an_earlier_step_does_not_get_a_second() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.manager, (0, 2)).await.expect_success();
    let approver_ids = [app.manager.user_id, app.approver.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    let second_step = decide_approval(&app.manager, &approval, "approved").await.body;
    assert_eq!(second_step["ownerName"], "approver");
}

#[tokio::test]
async fn later_step_is_delegated_when_it_starts() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    let approver_ids = [app.manager.user_id, app.approver.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    let second_step = decide_approval(&app.manager, &approval, "approved").await.body;
    assert_eq!(second_step["steps"][1]["approverName"], "second_approver");
}

#[tokio::test]
async fn escalation_to_an_absent_approver_reaches_the_delegate() {
    let app = TestApp::start().await;
    set_absence(&app, &app.manager, &app.second_approver, (0, 2)).await.expect_success();
    let approval = create_approval(&app, json!({})).await;
    escalate_approval(&app.approver, &approval, &app.manager).await.expect_success();
    assert_eq!(pluck_field(&app.second_approver.list("/inbox").await, "reason"), ["escalated"]);
}

#[tokio::test]
async fn absent_delegate_passes_the_approval_on() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    set_absence(&app, &app.second_approver, &app.manager, (0, 2)).await.expect_success();
    assert_eq!(create_approval(&app, json!({})).await["ownerName"], "manager");
}

#[tokio::test]
async fn approval_stays_when_two_absent_approvers_name_each_other() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    set_absence(&app, &app.second_approver, &app.approver, (0, 2)).await.expect_success();
    assert_eq!(create_approval(&app, json!({})).await["ownerName"], "approver");
}

#[tokio::test]
async fn ended_absence_delegates_nothing() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.second_approver, (0, 2)).await.expect_success();
    end_absence(&app.approver).await.expect_success();
    assert_eq!(create_approval(&app, json!({})).await["ownerName"], "approver");
}
