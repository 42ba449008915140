use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{
    apply_transition, create_taken_request, list_inbox_reasons, list_sla_push_types, post_comment,
    register_device,
};
use crate::support::{TestApp, pluck_field};

/// Applies `action` after 3 of the request's 10 hours, then lets 20 hours pass.
async fn stop_sla_with(app: &TestApp, action: &str) -> Value {
    let request = create_taken_request(app).await;
    app.advance_clock(TimeDelta::hours(3)).await;
    let request = apply_transition(&app.member, &request, action).await;
    app.advance_clock(TimeDelta::hours(20)).await;
    request
}

#[track_caller]
fn assert_seven_hours_remain(app: &TestApp, request: &Value) {
    assert_eq!(request["slaPausedAt"], Value::Null);
    assert_eq!(request["slaRiskAt"], json!(app.get_time() + TimeDelta::hours(5)));
    assert_eq!(request["slaDueAt"], json!(app.get_time() + TimeDelta::hours(7)));
}

#[tokio::test]
async fn paused_request_raises_no_alert() {
    let app = TestApp::start().await;
    stop_sla_with(&app, "wait_for_requester").await;
    assert!(list_inbox_reasons(&app.manager).await.is_empty());
}

#[tokio::test]
async fn requester_has_the_question_in_their_inbox_until_they_reply() {
    let app = TestApp::start().await;
    let request = stop_sla_with(&app, "wait_for_requester").await;
    assert_eq!(
        pluck_field(&app.requester.list("/inbox").await, "context"),
        ["Waiting for your reply: Which gate?"]
    );
    post_comment(&app.requester, &request).await.expect_success();
    assert!(list_inbox_reasons(&app.requester).await.is_empty());
}

#[tokio::test]
async fn requesters_reply_resumes_the_sla_with_the_time_that_remained() {
    let app = TestApp::start().await;
    let request = stop_sla_with(&app, "wait_for_requester").await;
    assert_seven_hours_remain(&app, &post_comment(&app.requester, &request).await.expect_success());
}

#[tokio::test]
async fn assignees_comment_leaves_the_sla_paused() {
    let app = TestApp::start().await;
    let request = stop_sla_with(&app, "wait_for_requester").await;
    let commented = post_comment(&app.member, &request).await.expect_success();
    assert_eq!(commented["slaPausedAt"], request["slaPausedAt"]);
    assert_eq!(commented["slaRemainingSeconds"], 7 * 3600);
}

#[tokio::test]
async fn resolving_a_paused_request_does_not_count_the_pause() {
    let app = TestApp::start().await;
    let request = stop_sla_with(&app, "wait_for_requester").await;
    assert_seven_hours_remain(&app, &apply_transition(&app.member, &request, "resolve").await);
}

#[tokio::test]
async fn reopening_does_not_count_the_time_spent_resolved() {
    let app = TestApp::start().await;
    let request = stop_sla_with(&app, "resolve").await;
    assert_seven_hours_remain(&app, &apply_transition(&app.requester, &request, "reopen").await);
}

#[tokio::test]
async fn resumed_request_does_not_repeat_an_alerted_stage() {
    let app = TestApp::start().await;
    register_device(&app.manager).await;
    let request = create_taken_request(&app).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    let request = apply_transition(&app.member, &request, "wait_for_requester").await;
    app.advance_clock(TimeDelta::hours(5)).await;
    apply_transition(&app.member, &request, "resume").await;
    app.advance_clock(TimeDelta::hours(1)).await;
    assert_eq!(list_sla_push_types(&app, &app.manager), ["sla_risk"]);
    app.advance_clock(TimeDelta::seconds(1)).await;
    assert_eq!(list_sla_push_types(&app, &app.manager), ["sla_risk", "sla_breached"]);
}

#[tokio::test]
async fn pause_does_not_suppress_a_stage_that_began_before_it() {
    let app = TestApp::start().await;
    let request = create_taken_request(&app).await;
    app.server.clock.advance(TimeDelta::hours(9));
    apply_transition(&app.member, &request, "wait_for_requester").await;
    app.advance_clock(TimeDelta::hours(5)).await;
    assert_eq!(list_inbox_reasons(&app.manager).await, ["sla_risk"]);
}
