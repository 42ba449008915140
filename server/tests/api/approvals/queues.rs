use chrono::TimeDelta;
use serde_json::json;

use super::{create_approval, decide_approval};
use crate::support::{TestApp, assert_uses_index_without_sort, pluck_field};

#[tokio::test]
async fn pending_queue_pages_by_deadline() {
    let app = TestApp::start().await;
    for hours in [3, 1, 2, 1] {
        create_approval(&app, json!({ "deadline": app.get_time() + TimeDelta::hours(hours) }))
            .await;
    }
    assert_eq!(
        pluck_field(&app.approver.list_all_pages("/approvals?limit=1").await, "number"),
        [2, 4, 3, 1]
    );
}

#[tokio::test]
async fn decided_queue_lists_the_latest_decision_first() {
    let app = TestApp::start().await;
    for _ in 0..2 {
        decide_approval(&app.approver, &create_approval(&app, json!({})).await, "approved")
            .await
            .expect_success();
        app.advance_clock(TimeDelta::minutes(1)).await;
    }
    assert_eq!(pluck_field(&app.approver.list("/approvals?state=decided").await, "number"), [2, 1]);
}

#[tokio::test]
async fn later_step_is_not_yet_in_its_approvers_queue() {
    let app = TestApp::start().await;
    create_approval(&app, json!({ "approverIds": [app.approver.user_id, app.manager.user_id] }))
        .await;
    assert!(app.manager.list("/approvals").await.is_empty());
}

#[tokio::test]
async fn counts_include_overdue_approvals() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(11)).await;
    create_approval(&app, json!({})).await;
    let counts = app.approver.get("/approvals/counts").await.body;
    assert_eq!(counts, json!({ "pendingCount": 2, "escalatedCount": 0, "overdueCount": 1 }));
}

#[tokio::test]
async fn queue_query_uses_an_index_without_a_sort() {
    assert_uses_index_without_sort(&TestApp::start().await, "ORDER BY sort_key, approval_id").await;
}
