//! Each approval here is due in 10 hours, so it is at risk after hour 8.

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use super::{create_approval, decide_approval, escalate_approval, post_action, reassign_approval};
use crate::support::{TestApp, TestClient, assert_uses_index_without_sort, pluck_field};

async fn register_device(client: &TestClient) {
    let input = json!({ "token": client.user_id, "platform": "ios" });
    client.send_json(Method::PUT, "/device-token", input).await.expect_success();
}

/// Returns the types of the SLA pushes that `client` received since the server started.
fn list_sla_pushes(app: &TestApp, client: &TestClient) -> Vec<Value> {
    let pushes = app.server.push_sender.list_pushes().into_iter().map(|push| json!(push));
    pushes
        .filter(|push| push["userId"] == json!(client.user_id))
        .map(|push| push["payload"]["type"].clone())
        .filter(|push_type| push_type == "sla_risk" || push_type == "sla_breached")
        .collect()
}

async fn run_jobs_every_minute(app: &TestApp, hour_count: i64) {
    for _ in 0..hour_count * 60 {
        app.advance_clock(TimeDelta::minutes(1)).await;
    }
}

#[tokio::test]
async fn case_15_each_stage_alerts_each_recipient_once_across_a_restart() {
    let mut app = TestApp::start().await;
    let recipients = [app.approver.clone(), app.manager.clone()];
    for recipient in &recipients {
        register_device(recipient).await;
    }
    let approval = create_approval(&app, json!({})).await;
    escalate_approval(&app.approver, &approval, &app.manager).await.expect_success();
    let assert_pushes = |app: &TestApp, expected: &[&str]| {
        for recipient in &recipients {
            assert_eq!(list_sla_pushes(app, recipient), expected);
        }
    };

    app.advance_clock(TimeDelta::hours(7)).await;
    run_jobs_every_minute(&app, 1).await;
    assert_pushes(&app, &[]);
    run_jobs_every_minute(&app, 1).await;
    assert_pushes(&app, &["sla_risk"]);
    app.restart().await;
    run_jobs_every_minute(&app, 3).await;
    assert_pushes(&app, &["sla_breached"]);
}

#[tokio::test]
async fn stages_missed_during_downtime_alert_afterwards() {
    let mut app = TestApp::start().await;
    register_device(&app.approver).await;
    create_approval(&app, json!({})).await;
    app.restart().await;
    app.advance_clock(TimeDelta::hours(11)).await;
    assert_eq!(list_sla_pushes(&app, &app.approver).len(), 2);
    assert_eq!(pluck_field(&app.approver.list("/inbox").await, "reason"), ["sla_breached"]);
}

#[tokio::test]
async fn decision_resolves_the_alert_and_cancels_the_next_stage() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    decide_approval(&app.approver, &approval, "approved").await.expect_success();
    app.advance_clock(TimeDelta::hours(40)).await;
    assert!(app.approver.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn withdrawal_resolves_the_alert() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(11)).await;
    post_action(&app.requester, &approval, "/withdrawal", json!({})).await.expect_success();
    assert!(app.approver.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn owner_of_a_later_step_learns_the_current_stage() {
    let app = TestApp::start().await;
    let approver_ids = [app.approver.user_id, app.manager.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    assert!(app.manager.list("/inbox").await.is_empty());
    decide_approval(&app.approver, &approval, "approved").await.expect_success();
    assert_eq!(pluck_field(&app.manager.list("/inbox").await, "reason"), ["sla_risk"]);
}

#[tokio::test]
async fn owner_who_gets_an_approval_back_is_not_alerted_again() {
    let app = TestApp::start().await;
    register_device(&app.approver).await;
    let approval = create_approval(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    let reassigned = reassign_approval(&app.admin, &approval, &app.second_approver).await.body;
    reassign_approval(&app.admin, &reassigned, &app.approver).await.expect_success();
    app.advance_clock(TimeDelta::minutes(1)).await;
    assert_eq!(list_sla_pushes(&app, &app.approver), ["sla_risk"]);
}

#[tokio::test]
async fn one_run_alerts_more_approvals_than_one_batch_holds() {
    let app = TestApp::start().await;
    for _ in 0..120 {
        create_approval(&app, json!({})).await;
    }
    app.advance_clock(TimeDelta::hours(9)).await;
    assert_eq!(app.approver.get("/inbox/counts").await.body["slaCount"], 120);
}

#[tokio::test]
async fn due_query_uses_an_index_without_a_sort() {
    let sql_fragment = "FROM approvals WHERE sla_alert_at <";
    assert_uses_index_without_sort(&TestApp::start().await, sql_fragment).await;
}
