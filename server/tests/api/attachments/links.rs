use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{get_content_path, request_download_link, upload_pdf};
use crate::approvals::{build_approval_input, create_approval};
use crate::support::{TestApp, TestResponse};

async fn post_approval(app: &TestApp, attachment_ids: &[Value]) -> TestResponse {
    let input = build_approval_input(app, json!({ "attachmentIds": attachment_ids }));
    app.requester.post("/approvals", input).await
}

#[tokio::test]
async fn nobody_attaches_the_upload_of_another() {
    let app = TestApp::start().await;
    for uploader in [&app.member, &app.outsider] {
        let attachment = upload_pdf(uploader).await;
        post_approval(&app, &[attachment["id"].clone()])
            .await
            .assert_invalid_field("attachmentIds");
    }
}

#[tokio::test]
async fn link_is_issued_only_to_readers_of_the_record() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.requester).await;
    request_download_link(&app.approver, &attachment).await.assert_error(403, "not_permitted");
    create_approval(&app, json!({ "attachmentIds": [attachment["id"]] })).await;
    request_download_link(&app.approver, &attachment).await.expect_success();
    request_download_link(&app.member, &attachment).await.assert_error(403, "not_permitted");
    request_download_link(&app.outsider, &attachment).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn record_holds_at_most_ten_attachments() {
    let app = TestApp::start().await;
    let mut ids = Vec::new();
    for _ in 0..11 {
        ids.push(upload_pdf(&app.requester).await["id"].clone());
    }
    post_approval(&app, &ids).await.assert_invalid_field("attachmentIds");
    post_approval(&app, &ids[..10]).await.expect_success();
}

#[tokio::test]
async fn repeated_id_is_attached_once() {
    let app = TestApp::start().await;
    let id = upload_pdf(&app.requester).await["id"].clone();
    let approval = post_approval(&app, &[id.clone(), id]).await.expect_success();
    assert_eq!(approval["attachments"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn attached_upload_outlasts_the_week() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.requester).await;
    create_approval(&app, json!({ "attachmentIds": [attachment["id"]] })).await;
    app.advance_clock(TimeDelta::weeks(2)).await;
    app.anonymous.get(&get_content_path(&app.requester, &attachment).await).await.expect_success();
}
