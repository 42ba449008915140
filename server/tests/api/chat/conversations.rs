use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{add_member, create_channel, leave_conversation, list_messages, send_message};
use crate::support::{
    TestApp, TestClient, TestResponse, assert_uses_index_without_sort, pluck_field,
};

async fn open_direct(client: &TestClient, member_ids: &[Uuid]) -> TestResponse {
    client.post("/conversations", json!({ "kind": "direct", "memberIds": member_ids })).await
}

async fn create_direct(app: &TestApp) -> Value {
    open_direct(&app.requester, &[app.member.user_id]).await.expect_success()
}

#[tokio::test]
async fn pair_has_one_direct_conversation() {
    let app = TestApp::start().await;
    let first = create_direct(&app).await;
    let second = open_direct(&app.member, &[app.requester.user_id]).await.expect_success();
    assert_eq!(first["id"], second["id"]);
}

#[tokio::test]
async fn direct_conversation_is_named_after_the_other_person() {
    let app = TestApp::start().await;
    assert_eq!(create_direct(&app).await["name"], "member");
    assert_eq!(pluck_field(&app.member.list("/conversations").await, "name"), ["requester"]);
}

#[tokio::test]
async fn direct_conversation_takes_exactly_one_other_person() {
    let app = TestApp::start().await;
    for member_ids in [&[app.member.user_id][..], &[app.admin.user_id, app.manager.user_id]] {
        open_direct(&app.member, member_ids).await.assert_invalid_field("memberIds");
    }
}

#[tokio::test]
async fn members_of_a_direct_conversation_cannot_change() {
    let app = TestApp::start().await;
    let direct = create_direct(&app).await;
    add_member(&app.member, &direct, &app.admin).await.assert_error(403, "not_permitted");
    leave_conversation(&app.member, &direct).await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn channel_needs_a_name() {
    let app = TestApp::start().await;
    let input = json!({ "kind": "channel", "memberIds": [] });
    app.member.post("/conversations", input).await.assert_invalid_field("name");
}

#[tokio::test]
async fn repeated_client_id_creates_one_channel() {
    let app = TestApp::start().await;
    let input = json!({ "clientId": "1", "kind": "channel", "name": "yard", "memberIds": [] });
    app.member.post("/conversations", input.clone()).await.expect_success();
    app.member.post("/conversations", input).await.expect_success();
    assert_eq!(app.member.list("/conversations").await.len(), 1);
}

#[tokio::test]
async fn person_from_another_workspace_cannot_be_added() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    add_member(&app.member, &channel, &app.outsider).await.assert_invalid_field("memberIds");
}

#[tokio::test]
async fn added_member_reads_the_history_with_nothing_unread() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    send_message(&app.requester, &channel, "Earlier").await;
    add_member(&app.member, &channel, &app.admin).await.expect_success();
    assert_eq!(pluck_field(&list_messages(&app.admin, &channel).await, "body"), ["Earlier"]);
    assert_eq!(pluck_field(&app.admin.list("/conversations").await, "unreadCount"), [0]);
}

#[tokio::test]
async fn list_puts_the_latest_activity_first() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    create_direct(&app).await;
    app.advance_clock(TimeDelta::minutes(1)).await;
    send_message(&app.requester, &channel, "Gate B is open").await;
    let conversations = app.member.list_all_pages("/conversations?limit=1").await;
    assert_eq!(pluck_field(&conversations, "name"), ["dispatch", "requester"]);
    assert_eq!(conversations[0]["lastMessage"]["body"], "Gate B is open");
}

#[tokio::test]
async fn list_query_uses_an_index_without_a_sort() {
    assert_uses_index_without_sort(&TestApp::start().await, "ORDER BY last_activity_at DESC").await;
}
