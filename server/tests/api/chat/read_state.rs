use serde_json::{Value, json};

use super::{create_channel, mark_read, send_message};
use crate::support::{TestApp, TestClient, assert_uses_index_without_sort};

/// Starts with three messages from `app.requester` that `app.member` has not read.
async fn start_with_unread_messages() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    for _ in 0..3 {
        send_message(&app.requester, &channel, "Pallet scanned").await;
    }
    (app, channel)
}

async fn count_unread_messages(client: &TestClient) -> Value {
    client.get("/conversations/counts").await.expect_success()["unreadMessageCount"].clone()
}

#[tokio::test]
async fn message_is_unread_for_everyone_but_its_author() {
    let (app, _) = start_with_unread_messages().await;
    assert_eq!(count_unread_messages(&app.member).await, 3);
    assert_eq!(count_unread_messages(&app.requester).await, 0);
}

#[tokio::test]
async fn messages_after_the_marker_stay_unread() {
    let (app, channel) = start_with_unread_messages().await;
    mark_read(&app.member, &channel, 2).await.expect_success();
    assert_eq!(count_unread_messages(&app.member).await, 1);
}

#[tokio::test]
async fn sending_does_not_mark_unseen_messages_read() {
    let (app, channel) = start_with_unread_messages().await;
    send_message(&app.member, &channel, "Queued while offline").await;
    assert_eq!(count_unread_messages(&app.member).await, 3);
}

#[tokio::test]
async fn marker_never_moves_back() {
    let (app, channel) = start_with_unread_messages().await;
    mark_read(&app.member, &channel, 2).await.expect_success();
    assert_eq!(mark_read(&app.member, &channel, 1).await.body["lastReadSequence"], 2);
}

#[tokio::test]
async fn marker_stops_at_the_newest_message() {
    let (app, channel) = start_with_unread_messages().await;
    assert_eq!(mark_read(&app.member, &channel, 99).await.body["lastReadSequence"], 3);
}

#[tokio::test]
async fn author_receives_message_read() {
    let (app, channel) = start_with_unread_messages().await;
    let mut socket = app.requester.connect_socket().await.unwrap();
    mark_read(&app.member, &channel, 3).await.expect_success();
    assert_eq!(
        socket.receive_event("message:read", |_| true).await,
        json!({ "conversationId": channel["id"], "userId": app.member.user_id, "lastReadSequence": 3 })
    );
}

#[tokio::test]
async fn unread_count_query_uses_an_index_without_a_sort() {
    assert_uses_index_without_sort(&TestApp::start().await, "sum(unread_count)").await;
}

#[tokio::test]
async fn reading_a_mention_marks_its_inbox_item_read() {
    let (app, channel) = start_with_unread_messages().await;
    send_message(&app.requester, &channel, "@member, look").await;
    mark_read(&app.member, &channel, 4).await.expect_success();
    assert_eq!(app.member.list("/inbox").await[0]["read"], true);
}
