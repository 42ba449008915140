use countersign_dev::workspaces::create_workspace;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{build_client, log_in_as_member, log_out, refresh_tokens};
use crate::approvals::create_approval;
use crate::support::{PASSWORD, TestApp, TestClient, TestResponse, merge_json, pluck_field};

pub const SECOND_DOMAIN: &str = "beta.example";

/// Creates "Beta", in which the member and the approver are admins.
pub async fn create_second_workspace(app: &TestApp, overrides: Value) -> Uuid {
    let members = ["member", "approver"].map(|name| {
        json!({ "email": format!("{name}@acme.example"), "name": name, "password": PASSWORD, "role": "admin" })
    });
    let fixture = json!({ "domain": SECOND_DOMAIN, "name": "Beta", "members": members });
    let fixture = serde_json::from_value(merge_json(fixture, overrides)).unwrap();
    create_workspace(app.get_state(), fixture).await.unwrap().id
}

pub async fn switch_workspace(client: &TestClient, workspace_id: Uuid) -> TestResponse {
    client.post("/auth/workspace", json!({ "workspaceId": workspace_id })).await
}

#[tokio::test]
async fn list_has_the_role_and_unread_count_of_each_workspace() {
    let app = TestApp::start().await;
    create_second_workspace(&app, json!({})).await;
    create_approval(&app, json!({})).await;
    let workspaces = app.approver.list("/workspaces").await;
    assert_eq!(pluck_field(&workspaces, "role"), ["approver", "admin"]);
    assert_eq!(pluck_field(&workspaces, "unreadCount"), [1, 0]);
}

#[tokio::test]
async fn each_token_stays_in_its_own_workspace() {
    let app = TestApp::start().await;
    let second_id = create_second_workspace(&app, json!({})).await;
    create_approval(&app, json!({})).await;
    let tokens = switch_workspace(&app.approver, second_id).await.expect_success();
    assert_eq!(build_client(&app, &tokens).list("/inbox").await.len(), 0);
    assert_eq!(app.approver.list("/inbox").await.len(), 1);
}

#[tokio::test]
async fn workspace_of_others_is_not_found() {
    let app = TestApp::start().await;
    switch_workspace(&app.outsider, app.workspace_id).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn workspace_with_mobile_access_off_cannot_be_opened() {
    let app = TestApp::start().await;
    let second_id = create_second_workspace(&app, json!({ "mobileEnabled": false })).await;
    switch_workspace(&app.member, second_id).await.assert_error(403, "mobile_access_disabled");
}

#[tokio::test]
async fn tokens_from_switching_back_can_be_refreshed() {
    let app = TestApp::start().await;
    let second_id = create_second_workspace(&app, json!({})).await;
    let first = refresh_tokens(&app, &log_in_as_member(&app).await).await.expect_success();
    let second = switch_workspace(&build_client(&app, &first), second_id).await.expect_success();
    let third = switch_workspace(&build_client(&app, &second), app.workspace_id).await;
    assert_eq!(refresh_tokens(&app, &third.expect_success()).await.status, 200);
}

#[tokio::test]
async fn logout_ends_the_sign_in_in_every_workspace() {
    let app = TestApp::start().await;
    let second_id = create_second_workspace(&app, json!({})).await;
    let client = build_client(&app, &log_in_as_member(&app).await);
    let mut socket = client.connect_socket().await.unwrap();
    log_out(&app, &switch_workspace(&client, second_id).await.expect_success()).await;
    client.get("/me").await.assert_error(401, "unauthorized");
    socket.assert_disconnected().await;
}
