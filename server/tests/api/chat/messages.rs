use serde_json::json;

use super::{create_channel, leave_conversation, list_messages, post_message, send_message};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn members_receive_message_new() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    let mut socket = app.member.connect_socket().await.unwrap();
    let message = send_message(&app.requester, &channel, "Door 7 won’t close").await;
    assert_eq!(socket.receive_event("message:new", |_| true).await, message);
}

#[tokio::test]
async fn case_1_retry_after_a_restart_stores_and_emits_nothing() {
    let mut app = TestApp::start().await;
    let channel = create_channel(&app).await;
    let input = json!({ "clientId": "queued-1", "body": "First" });
    let original = post_message(&app.requester, &channel, input.clone()).await.expect_success();
    app.restart().await;
    let mut socket = app.member.connect_socket().await.unwrap();

    assert_eq!(post_message(&app.requester, &channel, input).await.expect_success(), original);
    send_message(&app.requester, &channel, "Second").await;
    assert_eq!(socket.receive_event("message:new", |_| true).await["body"], "Second");
    assert_eq!(pluck_field(&list_messages(&app.member, &channel).await, "sequence"), [2, 1]);
}

#[tokio::test]
async fn message_needs_a_body_or_an_attachment() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    post_message(&app.member, &channel, json!({ "body": " " })).await.assert_invalid_field("body");
}

#[tokio::test]
async fn body_is_limited_to_10_000_characters() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    send_message(&app.member, &channel, &"é".repeat(10_000)).await;
    let input = json!({ "body": "é".repeat(10_001) });
    post_message(&app.member, &channel, input).await.assert_invalid_field("body");
}

#[tokio::test]
async fn mention_creates_an_inbox_item_for_its_message() {
    let app = TestApp::start().await;
    let message = send_message(&app.requester, &create_channel(&app).await, "@member, look").await;
    let item = &app.member.list("/inbox").await[0];
    assert_eq!((&item["reason"], &item["targetId"]), (&json!("mention"), &message["id"]));
}

#[tokio::test]
async fn leaving_a_channel_resolves_its_mentions() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    send_message(&app.requester, &channel, "@member, look").await;
    leave_conversation(&app.member, &channel).await.expect_success();
    assert!(app.member.list("/inbox").await.is_empty());
}
