use reqwest::Method;
use serde_json::{Value, json};

use crate::attachments::{request_download_link, upload_image, upload_pdf};
use crate::auth::build_client;
use crate::auth::workspaces::{create_second_workspace, switch_workspace};
use crate::support::{TestApp, TestClient, TestResponse, merge_json};

pub async fn update_profile(client: &TestClient, overrides: Value) -> TestResponse {
    let body = merge_json(json!({ "name": "Priya Nair" }), overrides);
    client.send_json(Method::PUT, "/account/profile", body).await
}

#[tokio::test]
async fn change_is_audited_in_each_workspace_of_the_account() {
    let app = TestApp::start().await;
    let second_id = create_second_workspace(&app, json!({})).await;
    let tokens = switch_workspace(&app.approver, second_id).await.expect_success();
    update_profile(&app.member, json!({})).await.expect_success();
    for auditor in [&app.auditor, &build_client(&app, &tokens)] {
        let expected = json!({ "name": { "before": "member", "after": "Priya Nair" } });
        assert_eq!(auditor.list("/audit").await[0]["changes"], expected);
    }
}

#[tokio::test]
async fn colleagues_are_told_of_a_change() {
    let app = TestApp::start().await;
    let mut socket = app.approver.connect_socket().await.unwrap();
    update_profile(&app.member, json!({})).await.expect_success();
    let record = socket.receive_event("record:changed", |record| record["type"] == "user").await;
    assert_eq!(record["id"], json!(app.member.user_id));
}

#[tokio::test]
async fn empty_name_is_refused() {
    let app = TestApp::start().await;
    update_profile(&app.member, json!({ "name": " " })).await.assert_invalid_field("name");
}

#[tokio::test]
async fn photo_is_readable_by_colleagues_until_it_is_removed() {
    let app = TestApp::start().await;
    let photo = upload_image(&app.member).await;
    update_profile(&app.member, json!({ "photoId": photo["id"] })).await.expect_success();
    assert_eq!(request_download_link(&app.approver, &photo).await.status, 200);
    assert_eq!(request_download_link(&app.outsider, &photo).await.status, 404);
    update_profile(&app.member, json!({ "photoId": null })).await.expect_success();
    assert_eq!(request_download_link(&app.approver, &photo).await.status, 403);
}

#[tokio::test]
async fn photo_must_be_an_image_of_the_caller() {
    let app = TestApp::start().await;
    for upload in [upload_pdf(&app.member).await, upload_image(&app.approver).await] {
        let response = update_profile(&app.member, json!({ "photoId": upload["id"] })).await;
        response.assert_invalid_field("photoId");
    }
}
