use chrono::TimeDelta;
use countersign::database::Origin;
use countersign::workspaces::commands::set_mobile_access;
use serde_json::json;

use crate::approvals::create_approval;
use crate::auth::{build_client, log_in_as_member, log_out};
use crate::support::TestApp;

#[tokio::test]
async fn owner_receives_inbox_new() {
    let app = TestApp::start().await;
    let mut socket = app.approver.connect_socket().await.unwrap();
    let approval = create_approval(&app, json!({})).await;
    assert_eq!(socket.receive_event("inbox:new", |_| true).await["targetId"], approval["id"]);
}

#[tokio::test]
async fn record_changed_reaches_only_those_who_may_read_the_record() {
    let app = TestApp::start().await;
    let mut member_socket = app.member.connect_socket().await.unwrap();
    let mut auditor_socket = app.auditor.connect_socket().await.unwrap();
    let approval = create_approval(&app, json!({})).await;
    auditor_socket.receive_event("record:changed", |record| record["id"] == approval["id"]).await;
    app.get_state().realtime.emit_event_to_users(
        app.workspace_id,
        &[app.member.user_id],
        "sentinel",
        &0,
    );
    assert_eq!(member_socket.receive_any_event().await.0, "sentinel");
}

#[tokio::test]
async fn event_without_recipients_reaches_nobody() {
    let app = TestApp::start().await;
    let mut socket = app.member.connect_socket().await.unwrap();
    let realtime = &app.get_state().realtime;
    realtime.emit_event_to_users(app.workspace_id, &[], "private", &0);
    realtime.emit_event_to_users(app.workspace_id, &[app.member.user_id], "sentinel", &0);
    assert_eq!(socket.receive_any_event().await.0, "sentinel");
}

#[tokio::test]
async fn socket_with_an_invalid_token_is_refused() {
    let app = TestApp::start().await;
    assert!(app.anonymous.with_access_token("invalid").connect_socket().await.is_none());
}

#[tokio::test]
async fn logout_closes_the_socket() {
    let app = TestApp::start().await;
    let tokens = log_in_as_member(&app).await;
    let mut socket = build_client(&app, &tokens).connect_socket().await.unwrap();
    log_out(&app, &tokens).await.expect_success();
    socket.assert_disconnected().await;
}

#[tokio::test]
async fn token_expiry_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket =
        build_client(&app, &log_in_as_member(&app).await).connect_socket().await.unwrap();
    app.advance_clock(TimeDelta::minutes(15)).await;
    socket.assert_disconnected().await;
}

#[tokio::test]
async fn disabling_mobile_access_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.member.connect_socket().await.unwrap();
    set_mobile_access(app.get_state(), Origin::system(app.workspace_id), false).await.unwrap();
    socket.assert_disconnected().await;
}

#[tokio::test]
async fn presence_follows_a_members_socket() {
    let app = TestApp::start().await;
    let mut observer_socket = app.admin.connect_socket().await.unwrap();
    let member_socket = app.member.connect_socket().await.unwrap();
    observer_socket.receive_presence(&app.member, true).await;
    drop(member_socket);
    observer_socket.receive_presence(&app.member, false).await;
}

#[tokio::test]
async fn member_stays_online_until_their_last_socket_closes() {
    let app = TestApp::start().await;
    let _first_socket = app.member.connect_socket().await.unwrap();
    let tokens = log_in_as_member(&app).await;
    let mut second_socket = build_client(&app, &tokens).connect_socket().await.unwrap();
    log_out(&app, &tokens).await.expect_success();
    second_socket.assert_disconnected().await;
    assert_eq!(app.admin.get("/presence").await.body["onlineUserIds"], json!([app.member.user_id]));
}

#[tokio::test]
async fn presence_lists_only_the_callers_workspace() {
    let app = TestApp::start().await;
    let _member_socket = app.member.connect_socket().await.unwrap();
    let _outsider_socket = app.outsider.connect_socket().await.unwrap();
    let presence = app.admin.get("/presence").await.expect_success();
    assert_eq!(presence["onlineUserIds"], json!([app.member.user_id]));
}
