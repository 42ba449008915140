use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{build_task_path, create_delegated_task, create_task, update_task};
use crate::projects::create_project;
use crate::support::{TestApp, assert_uses_index_without_sort, get_id, pluck_field};

/// Creates a task of `app.member` for each due time, in hours from now.
async fn create_tasks_due_in(app: &TestApp, hour_offsets: &[Option<i64>]) {
    for hours in hour_offsets {
        let due_at = hours.map(|hours| app.get_time() + TimeDelta::hours(hours));
        create_task(&app.member, json!({ "dueAt": due_at })).await;
    }
}

async fn get_counts(app: &TestApp, query: &str) -> Value {
    let (now, end_of_day) = (app.get_time(), app.get_time() + TimeDelta::hours(5));
    let path = format!("/tasks/counts?now={now}&endOfDay={end_of_day}&{query}");
    let counts = app.member.get(&path).await.expect_success();
    json!([counts["overdueCount"], counts["dueTodayCount"], counts["upNextCount"]])
}

#[tokio::test]
async fn open_tasks_page_by_due_time_with_undated_ones_last() {
    let app = TestApp::start().await;
    create_tasks_due_in(&app, &[None, Some(3), Some(-1), Some(3), None]).await;
    for scope in ["mine", "team"] {
        let tasks = app.member.list_all_pages(&format!("/tasks?limit=1&scope={scope}")).await;
        assert_eq!(pluck_field(&tasks, "number"), [3, 2, 4, 1, 5]);
    }
}

#[tokio::test]
async fn completed_tasks_leave_the_open_list_and_list_newest_first() {
    let app = TestApp::start().await;
    for status in ["done", "cancelled", "in_progress"] {
        let task = create_task(&app.member, json!({})).await;
        update_task(&app.member, &task, json!({ "status": status })).await.expect_success();
        app.advance_clock(TimeDelta::minutes(1)).await;
    }
    assert_eq!(pluck_field(&app.member.list("/tasks").await, "number"), [3]);
    assert_eq!(pluck_field(&app.member.list("/tasks?state=completed").await, "number"), [2, 1]);
}

#[tokio::test]
async fn mine_lists_only_tasks_assigned_to_the_caller() {
    let app = TestApp::start().await;
    create_delegated_task(&app).await;
    assert!(app.requester.list("/tasks?scope=mine").await.is_empty());
    assert_eq!(app.approver.list("/tasks?scope=mine").await.len(), 1);
}

#[tokio::test]
async fn team_lists_exactly_the_tasks_that_the_caller_may_open() {
    let app = TestApp::start().await;
    let tasks = [
        create_delegated_task(&app).await,
        create_task(&app.requester, json!({ "assigneeId": app.member.user_id })).await,
        create_task(&app.manager, json!({})).await,
        create_task(&app.admin, json!({})).await,
    ];
    for client in [&app.requester, &app.member, &app.manager, &app.auditor, &app.outsider] {
        let mut expected = Vec::new();
        for task in &tasks {
            let response = client.get(&build_task_path(task, "")).await;
            expected.extend((response.status == 200).then_some(response.body));
        }
        assert_eq!(client.list("/tasks?scope=team").await, expected);
    }
}

#[tokio::test]
async fn project_list_holds_only_the_tasks_that_the_caller_may_read() {
    let app = TestApp::start().await;
    let project = create_project(&app, json!({})).await;
    for assignee in [&app.requester, &app.member] {
        let fields = json!({ "projectId": project["id"], "assigneeId": assignee.user_id });
        create_task(&app.admin, fields).await;
    }
    create_task(&app.manager, json!({})).await;
    let path = format!("/tasks?projectId={}", get_id(&project));
    assert_eq!(pluck_field(&app.manager.list(&path).await, "assigneeName"), ["requester"]);
    assert!(app.outsider.list(&path).await.is_empty());
}

#[tokio::test]
async fn counts_split_at_the_callers_time_and_end_of_day() {
    let app = TestApp::start().await;
    create_tasks_due_in(&app, &[Some(-1), Some(0), Some(5), Some(6), None, None]).await;
    create_task(&app.member, json!({ "status": "done" })).await;
    create_task(&app.second_approver, json!({})).await;
    create_task(&app.requester, json!({})).await;
    assert_eq!(get_counts(&app, "scope=mine").await, json!([1, 2, 3]));
    assert_eq!(get_counts(&app, "scope=team").await, json!([1, 2, 4]));
}

#[tokio::test]
async fn counts_with_a_cursor_leave_out_the_loaded_pages() {
    let app = TestApp::start().await;
    create_tasks_due_in(&app, &[Some(-2), Some(-1), Some(1), None]).await;
    let page = app.member.get("/tasks?limit=1").await.expect_success();
    let query = format!("cursor={}", page["nextCursor"].as_str().unwrap());
    assert_eq!(get_counts(&app, &query).await, json!([1, 1, 1]));
}

#[tokio::test]
async fn list_queries_use_an_index_without_a_sort() {
    let app = TestApp::start().await;
    for column in ["assignee", "workspace", "project", "routine"] {
        assert_uses_index_without_sort(&app, &format!("INDEXED BY tasks_by_{column} WHERE")).await;
    }
}
