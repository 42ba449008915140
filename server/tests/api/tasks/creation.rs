use serde_json::json;
use uuid::Uuid;

use super::{build_task_input, create_task};
use crate::projects::create_project;
use crate::support::{TestApp, TestResponse};

async fn post_task(app: &TestApp, overrides: serde_json::Value) -> TestResponse {
    app.member.post("/tasks", build_task_input(&app.member, overrides)).await
}

#[tokio::test]
async fn new_task_takes_its_client_id_as_its_id() {
    let app = TestApp::start().await;
    let client_id = Uuid::new_v4();
    let task = create_task(&app.member, json!({ "clientId": client_id })).await;
    assert_eq!(task["id"], json!(client_id));
}

#[tokio::test]
async fn new_task_is_open_with_normal_priority_and_the_next_number() {
    let app = TestApp::start().await;
    create_task(&app.requester, json!({})).await;
    let task = create_task(&app.member, json!({})).await;
    let values = json!([task["status"], task["priority"], task["number"], task["version"]]);
    assert_eq!(values, json!(["open", "normal", 2, 1]));
}

#[tokio::test]
async fn replayed_creation_stores_one_task_across_a_restart() {
    let mut app = TestApp::start().await;
    let input = build_task_input(&app.member, json!({}));
    let original = app.member.post("/tasks", input.clone()).await.expect_success();
    app.restart().await;
    assert_eq!(app.member.post("/tasks", input).await.expect_success(), original);
    assert_eq!(app.member.list("/tasks").await.len(), 1);
}

#[tokio::test]
async fn id_of_another_users_task_is_refused() {
    let app = TestApp::start().await;
    let task = create_task(&app.outsider, json!({})).await;
    post_task(&app, json!({ "clientId": task["id"] })).await.assert_invalid_field("clientId");
}

#[tokio::test]
async fn title_must_have_1_to_200_characters() {
    let app = TestApp::start().await;
    for title in [String::new(), "  ".to_owned(), "é".repeat(201)] {
        post_task(&app, json!({ "title": title })).await.assert_invalid_field("title");
    }
    post_task(&app, json!({ "title": "é".repeat(200) })).await.expect_success();
}

#[tokio::test]
async fn assignee_from_another_workspace_is_refused() {
    let app = TestApp::start().await;
    let response = post_task(&app, json!({ "assigneeId": app.outsider.user_id })).await;
    response.assert_invalid_field("assigneeId");
}

#[tokio::test]
async fn member_picks_a_project_only_once_they_have_a_task_in_it() {
    let app = TestApp::start().await;
    let fields = json!({ "projectId": create_project(&app, json!({})).await["id"] });
    post_task(&app, fields.clone()).await.assert_invalid_field("projectId");
    let assignment = json!({ "projectId": fields["projectId"], "assigneeId": app.member.user_id });
    create_task(&app.manager, assignment).await;
    assert_eq!(post_task(&app, fields).await.body["projectName"], "Safety audit");
}

#[tokio::test]
async fn blocked_task_needs_a_reason() {
    let app = TestApp::start().await;
    post_task(&app, json!({ "status": "blocked" })).await.assert_invalid_field("blockedReason");
}

#[tokio::test]
async fn source_message_that_the_caller_cannot_read_is_refused() {
    let app = TestApp::start().await;
    let response = post_task(&app, json!({ "sourceMessageId": Uuid::new_v4() })).await;
    response.assert_invalid_field("sourceMessageId");
}
