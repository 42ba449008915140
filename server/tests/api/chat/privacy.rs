//! A conversation is closed to everyone outside it, whatever their role.

use serde_json::json;

use super::{build_conversation_path, create_channel, leave_conversation, mark_read, send_message};
use crate::support::TestApp;

#[tokio::test]
async fn admin_outside_a_conversation_receives_no_event_from_it() {
    let app = TestApp::start().await;
    let mut admin_socket = app.admin.connect_socket().await.unwrap();
    let mut member_socket = app.member.connect_socket().await.unwrap();
    let channel = create_channel(&app).await;
    member_socket.receive_event("record:changed", |record| record["id"] == channel["id"]).await;
    send_message(&app.requester, &channel, "@admin should not see this").await;
    mark_read(&app.member, &channel, 1).await.expect_success();
    member_socket.receive_event("message:read", |_| true).await;

    let realtime = &app.get_state().realtime;
    realtime.emit_event_to_users(app.workspace_id, &[app.admin.user_id], "sentinel", &0);
    assert_eq!(admin_socket.receive_any_event().await.0, "sentinel");
}

#[tokio::test]
async fn admin_does_not_list_other_peoples_conversations() {
    let app = TestApp::start().await;
    create_channel(&app).await;
    assert!(app.admin.list("/conversations").await.is_empty());
}

#[tokio::test]
async fn person_outside_the_conversation_cannot_be_mentioned() {
    let app = TestApp::start().await;
    let message = send_message(&app.requester, &create_channel(&app).await, "@admin, look").await;
    assert_eq!(message["mentions"], json!([]));
    assert!(app.admin.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn member_who_left_cannot_read_the_channel() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    leave_conversation(&app.member, &channel).await.expect_success();
    let response = app.member.get(&build_conversation_path(&channel, "/messages")).await;
    response.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn audit_entries_hold_neither_the_channel_name_nor_the_message() {
    let app = TestApp::start().await;
    let message = send_message(&app.requester, &create_channel(&app).await, "Confidential").await;
    let entries = app.auditor.list("/audit").await;
    assert_eq!(entries[0]["objectId"], message["id"]);
    let text = json!(entries).to_string();
    assert!(!text.contains("Confidential") && !text.contains("dispatch"), "{text}");
}
