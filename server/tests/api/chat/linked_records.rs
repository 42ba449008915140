use serde_json::{Value, json};

use super::{create_channel, send_message};
use crate::approvals::{create_approval, decide_approval};
use crate::support::{TestApp, TestClient, TestResponse, generate_client_id, get_id};

async fn send_source_message(app: &TestApp) -> Value {
    send_message(&app.requester, &create_channel(app).await, "Door 7 won’t close").await
}

async fn create_task_from(client: &TestClient, message: &Value) -> TestResponse {
    let input = json!({
        "clientId": generate_client_id(),
        "title": "Repair door 7",
        "assigneeId": client.user_id,
        "sourceMessageId": message["id"],
    });
    client.post("/tasks", input).await
}

async fn list_linked_records(client: &TestClient, message: &Value) -> Value {
    let path = format!("/messages/{}", get_id(message));
    client.get(&path).await.expect_success()["linkedRecords"].clone()
}

#[tokio::test]
async fn message_shows_the_task_created_from_it() {
    let app = TestApp::start().await;
    let message = send_source_message(&app).await;
    let task = create_task_from(&app.requester, &message).await.expect_success();
    let expected = json!([{
        "type": "task", "id": task["id"], "number": 1, "title": "Repair door 7", "status": "open",
        "holderName": "requester", "dueAt": null,
    }]);
    assert_eq!(list_linked_records(&app.requester, &message).await, expected);
}

#[tokio::test]
async fn member_who_may_not_read_the_record_does_not_see_it() {
    let app = TestApp::start().await;
    let message = send_source_message(&app).await;
    create_task_from(&app.requester, &message).await.expect_success();
    assert_eq!(list_linked_records(&app.member, &message).await, json!([]));
}

#[tokio::test]
async fn message_shows_the_current_status_of_its_approval() {
    let app = TestApp::start().await;
    let message = send_source_message(&app).await;
    let approval = create_approval(&app, json!({ "sourceMessageId": message["id"] })).await;
    decide_approval(&app.approver, &approval, "approved").await.expect_success();
    assert_eq!(list_linked_records(&app.requester, &message).await[0]["status"], "approved");
}

#[tokio::test]
async fn change_of_a_linked_record_is_a_change_of_its_message() {
    let app = TestApp::start().await;
    let message = send_source_message(&app).await;
    let mut socket = app.requester.connect_socket().await.unwrap();
    create_task_from(&app.requester, &message).await.expect_success();
    socket.receive_event("record:changed", |record| record["id"] == message["id"]).await;
}

#[tokio::test]
async fn record_cannot_link_to_a_message_that_its_creator_may_not_read() {
    let app = TestApp::start().await;
    let message = send_source_message(&app).await;
    create_task_from(&app.admin, &message).await.assert_invalid_field("sourceMessageId");
}
