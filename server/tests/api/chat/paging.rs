use serde_json::Value;

use super::{build_conversation_path, create_channel, send_message};
use crate::support::{TestApp, assert_uses_index_without_sort, pluck_field};

/// Pages through a channel of five messages, two at a time.
async fn list_sequences(range_parameter: &str) -> Vec<Value> {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    for _ in 0..5 {
        send_message(&app.requester, &channel, "Pallet scanned").await;
    }
    let path = build_conversation_path(&channel, &format!("/messages?limit=2&{range_parameter}"));
    pluck_field(&app.member.list_all_pages(&path).await, "sequence")
}

#[tokio::test]
async fn messages_are_listed_newest_first() {
    assert_eq!(list_sequences("").await, [5, 4, 3, 2, 1]);
}

#[tokio::test]
async fn before_sequence_pages_back_from_a_message() {
    assert_eq!(list_sequences("beforeSequence=4").await, [3, 2, 1]);
}

#[tokio::test]
async fn after_sequence_pages_forward_from_a_message() {
    assert_eq!(list_sequences("afterSequence=2").await, [3, 4, 5]);
}

#[tokio::test]
async fn both_directions_at_once_are_refused() {
    let app = TestApp::start().await;
    let suffix = "/messages?afterSequence=1&beforeSequence=9";
    let path = build_conversation_path(&create_channel(&app).await, suffix);
    app.member.get(&path).await.assert_invalid_field("afterSequence");
}

#[tokio::test]
async fn page_queries_use_an_index_without_a_sort() {
    let app = TestApp::start().await;
    assert_uses_index_without_sort(&app, "conversation_id = ? AND sequence < ?").await;
    assert_uses_index_without_sort(&app, "conversation_id = ? AND sequence > ?").await;
}
