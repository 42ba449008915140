use serde_json::{Value, json};

use super::{create_channel, list_messages, post_message};
use crate::attachments::{request_download_link, upload_pdf};
use crate::support::TestApp;

/// Sends a PDF as `app.requester`, and returns the channel and the attachment.
async fn send_pdf(app: &TestApp) -> (Value, Value) {
    let (channel, attachment) = (create_channel(app).await, upload_pdf(&app.requester).await);
    let input = json!({ "attachmentId": attachment["id"] });
    post_message(&app.requester, &channel, input).await.expect_success();
    (channel, attachment)
}

#[tokio::test]
async fn member_sees_and_downloads_the_attachment() {
    let app = TestApp::start().await;
    let (channel, attachment) = send_pdf(&app).await;
    assert_eq!(list_messages(&app.member, &channel).await[0]["attachment"], attachment);
    request_download_link(&app.member, &attachment).await.expect_success();
}

#[tokio::test]
async fn conversation_list_names_the_kind_of_the_last_attachment() {
    let app = TestApp::start().await;
    send_pdf(&app).await;
    assert_eq!(app.member.list("/conversations").await[0]["lastMessage"]["attachmentKind"], "file");
}

#[tokio::test]
async fn admin_outside_the_conversation_cannot_download_the_attachment() {
    let app = TestApp::start().await;
    let (_, attachment) = send_pdf(&app).await;
    request_download_link(&app.admin, &attachment).await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn upload_of_another_person_cannot_be_attached() {
    let app = TestApp::start().await;
    let input = json!({ "attachmentId": upload_pdf(&app.requester).await["id"] });
    let response = post_message(&app.member, &create_channel(&app).await, input).await;
    response.assert_invalid_field("attachmentId");
}
