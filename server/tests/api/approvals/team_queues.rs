use chrono::TimeDelta;
use serde_json::json;

use super::{build_approval_input, create_approval, decide_approval};
use crate::support::{TestApp, assert_uses_index_without_sort, pluck_field};

/// Creates APR-1 in the manager's team, and APR-2 outside it with an earlier deadline.
async fn create_approvals_in_two_teams(app: &TestApp) {
    create_approval(app, json!({})).await;
    let deadline = app.get_time() + TimeDelta::hours(1);
    let fields = json!({ "approverIds": [app.second_approver.user_id], "deadline": deadline });
    app.member.post("/approvals", build_approval_input(app, fields)).await.expect_success();
}

#[tokio::test]
async fn manager_lists_and_counts_only_the_team() {
    let app = TestApp::start().await;
    create_approvals_in_two_teams(&app).await;
    assert_eq!(pluck_field(&app.manager.list("/approvals?scope=team").await, "number"), [1]);
    assert_eq!(app.manager.get("/approvals/counts?scope=team").await.body["pendingCount"], 1);
}

#[tokio::test]
async fn admin_pages_through_every_team_by_deadline() {
    let app = TestApp::start().await;
    create_approvals_in_two_teams(&app).await;
    let approvals = app.admin.list_all_pages("/approvals?scope=team&limit=1").await;
    assert_eq!(pluck_field(&approvals, "number"), [2, 1]);
}

#[tokio::test]
async fn decided_queue_pages_from_the_latest_decision() {
    let app = TestApp::start().await;
    for _ in 0..2 {
        let approval = create_approval(&app, json!({})).await;
        decide_approval(&app.approver, &approval, "approved").await.expect_success();
        app.advance_clock(TimeDelta::minutes(1)).await;
    }
    let approvals = app.manager.list_all_pages("/approvals?scope=team&state=decided&limit=1").await;
    assert_eq!(pluck_field(&approvals, "number"), [2, 1]);
}

#[tokio::test]
async fn approver_may_not_list_the_team() {
    let app = TestApp::start().await;
    app.approver.get("/approvals?scope=team").await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn queries_use_an_index_without_a_sort() {
    let app = TestApp::start().await;
    assert_uses_index_without_sort(&app, "ORDER BY deadline, id").await;
    assert_uses_index_without_sort(&app, "ORDER BY decided_at DESC, id DESC").await;
}
