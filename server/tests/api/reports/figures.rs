//! Each expected figure is worked out in the comment of its test.

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::approvals::{create_approval, decide_approval, escalate_approval, post_action};
use crate::requests::{apply_transition, create_type, submit_request};
use crate::support::{TestApp, TestClient, pluck_field};
use crate::tasks::{create_task, delete_task, update_task};

async fn list_report_values(client: &TestClient, report: &str, part: &str, field: &str) -> Value {
    let report = client.get(&format!("/reports/{report}?days=7")).await.expect_success();
    json!(pluck_field(report["dataJson"][part].as_array().unwrap(), field))
}

async fn list_figures(client: &TestClient, report: &str) -> Value {
    list_report_values(client, report, "figures", "value").await
}

/// Decisions take 1, 2, 6 and 12 hours of a 10-hour window: the median is 4, and 3 of 4 are on time.
#[tokio::test]
async fn approval_speed_has_the_median_and_the_share_on_time() {
    let app = TestApp::start().await;
    for hours in [1, 2, 6, 12] {
        let approval = create_approval(&app, json!({})).await;
        app.advance_clock(TimeDelta::hours(hours)).await;
        decide_approval(&app.approver, &approval, "approved").await.expect_success();
    }
    post_action(&app.requester, &create_approval(&app, json!({})).await, "/withdrawal", json!({}))
        .await
        .expect_success();
    assert_eq!(list_figures(&app.auditor, "approval_speed").await, json!([4.0, 75.0, 0.0]));
}

#[tokio::test]
async fn escalated_approval_is_held_by_its_target() {
    let app = TestApp::start().await;
    escalate_approval(&app.approver, &create_approval(&app, json!({})).await, &app.manager)
        .await
        .expect_success();
    assert_eq!(
        list_report_values(&app.auditor, "approval_speed", "breakdown", "name").await,
        json!(["manager"])
    );
    assert_eq!(list_figures(&app.auditor, "approval_speed").await[2], 1.0);
}

/// Of three 10-hour requests, one closes after 6 hours, one after 12, and one is still open then.
#[tokio::test]
async fn sla_attainment_counts_closed_on_time_and_late_now() {
    let app = TestApp::start().await;
    let type_id = create_type(&app, json!({})).await;
    let mut requests = Vec::new();
    for _ in 0..3 {
        let request = submit_request(&app.requester, type_id, json!({})).await.expect_success();
        requests.push(apply_transition(&app.member, &request, "take").await);
    }
    for request in &requests[..2] {
        app.advance_clock(TimeDelta::hours(6)).await;
        apply_transition(&app.member, request, "resolve").await;
    }
    assert_eq!(list_figures(&app.auditor, "sla_attainment").await, json!([2.0, 50.0, 1.0]));
}

/// Five tasks: one open, one open and overdue, one done, one cancelled and one deleted.
#[tokio::test]
async fn task_load_counts_open_overdue_and_completed() {
    let app = TestApp::start().await;
    create_task(&app.member, json!({})).await;
    create_task(&app.member, json!({ "dueAt": app.get_time() - TimeDelta::hours(1) })).await;
    for status in ["done", "cancelled"] {
        update_task(
            &app.member,
            &create_task(&app.member, json!({})).await,
            json!({ "status": status }),
        )
        .await
        .expect_success();
    }
    delete_task(&app.member, &create_task(&app.member, json!({})).await).await.expect_success();
    assert_eq!(list_figures(&app.auditor, "task_load").await, json!([2.0, 1.0, 1.0]));
}

/// One task is completed seven days before the report, outside the period, and one a day later.
#[tokio::test]
async fn series_has_one_point_per_day_of_the_period() {
    let app = TestApp::start().await;
    for days_until_next in [1, 6] {
        update_task(
            &app.member,
            &create_task(&app.member, json!({})).await,
            json!({ "status": "done" }),
        )
        .await
        .expect_success();
        app.advance_clock(TimeDelta::days(days_until_next)).await;
    }
    assert_eq!(
        list_report_values(&app.auditor, "task_load", "series", "value").await,
        json!([1.0, null, null, null, null, null, null])
    );
}

#[tokio::test]
async fn manager_sees_only_their_team() {
    let app = TestApp::start().await;
    create_task(&app.requester, json!({})).await;
    create_task(&app.member, json!({})).await;
    assert_eq!(
        list_report_values(&app.manager, "task_load", "breakdown", "name").await,
        json!(["requester"])
    );
}

#[tokio::test]
async fn empty_workspace_has_no_median_or_percentage() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    assert_eq!(list_figures(&app.outsider, "approval_speed").await, json!([null, null, 0.0]));
}

#[tokio::test]
async fn other_periods_are_refused() {
    TestApp::start()
        .await
        .admin
        .get("/reports/task_load?days=8")
        .await
        .assert_invalid_field("days");
}
