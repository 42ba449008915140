use serde_json::json;

use super::{apply_transition, create_request, create_taken_request, post_action};
use crate::support::{TestApp, assert_uses_index_without_sort, pluck_field};

#[tokio::test]
async fn own_requests_page_open_first_then_newest_first() {
    let app = TestApp::start().await;
    for is_cancelled in [false, true, false, true] {
        let request = create_request(&app, json!({})).await;
        if is_cancelled {
            apply_transition(&app.requester, &request, "cancel").await;
        }
    }
    let requests = app.requester.list_all_pages("/requests?limit=1").await;
    assert_eq!(pluck_field(&requests, "number"), [3, 1, 4, 2]);
}

#[tokio::test]
async fn to_handle_pages_team_and_assigned_requests_by_due_time() {
    let app = TestApp::start().await;
    create_taken_request(&app).await;
    create_request(&app, json!({ "slaHours": 2 })).await;
    let admin_request = create_request(&app, json!({ "slaHours": 5, "assignedTeam": null })).await;
    let fields = json!({ "assigneeId": app.member.user_id });
    post_action(&app.admin, &admin_request, "/assignment", fields).await.expect_success();
    create_request(&app, json!({ "assignedTeam": "Operations" })).await;

    let requests = app.member.list_all_pages("/requests?scope=to_handle&limit=1").await;
    assert_eq!(pluck_field(&requests, "number"), [2, 3, 1]);
    assert_eq!(app.member.get("/requests/counts").await.body["toHandleCount"], 3);
}

#[tokio::test]
async fn request_without_a_team_is_listed_for_admins_only() {
    let app = TestApp::start().await;
    create_request(&app, json!({ "assignedTeam": null })).await;
    assert_eq!(app.admin.list("/requests?scope=to_handle").await.len(), 1);
    assert!(app.auditor.list("/requests?scope=to_handle").await.is_empty());
}

#[tokio::test]
async fn counts_leave_out_closed_requests() {
    let app = TestApp::start().await;
    create_request(&app, json!({})).await;
    apply_transition(&app.member, &create_taken_request(&app).await, "resolve").await;
    assert_eq!(
        app.requester.get("/requests/counts").await.body,
        json!({ "openCount": 1, "toHandleCount": 0, "isHandler": false })
    );
    assert_eq!(
        app.member.get("/requests/counts").await.body,
        json!({ "openCount": 0, "toHandleCount": 1, "isHandler": true })
    );
}

#[tokio::test]
async fn list_queries_use_an_index_without_a_sort() {
    let app = TestApp::start().await;
    for sql_fragment in [
        "ORDER BY is_open DESC, number DESC",
        "assignee_id = ? AND (sla_due_at, number)",
        "assigned_team IS ? AND (sla_due_at, number)",
        "AND NOT is_archived ORDER BY name",
    ] {
        assert_uses_index_without_sort(&app, sql_fragment).await;
    }
}
