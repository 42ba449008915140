use serde_json::json;

use super::{build_approval_input, create_approval, decide_approval};
use crate::attachments::{request_download_link, upload_pdf};
use crate::support::TestApp;

#[tokio::test]
async fn only_readers_of_the_approval_may_download_its_attachment() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.requester).await;
    create_approval(&app, json!({ "attachmentIds": [attachment["id"]] })).await;
    request_download_link(&app.approver, &attachment).await.expect_success();
    request_download_link(&app.member, &attachment).await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn upload_of_another_user_is_refused() {
    let app = TestApp::start().await;
    let fields = json!({ "attachmentIds": [upload_pdf(&app.member).await["id"]] });
    let response = app.requester.post("/approvals", build_approval_input(&app, fields)).await;
    response.assert_invalid_field("attachmentIds");
}

#[tokio::test]
async fn decision_entry_holds_the_attachment_hashes() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.requester).await;
    let approval = create_approval(&app, json!({ "attachmentIds": [attachment["id"]] })).await;
    decide_approval(&app.approver, &approval, "approved").await.expect_success();
    let entry = &app.auditor.list("/audit").await[0];
    assert_eq!(entry["changes"]["attachmentHashes"]["after"], json!([attachment["sha256"]]));
}

#[tokio::test]
async fn resubmission_keeps_the_attachments() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.requester).await;
    let approval = create_approval(&app, json!({ "attachmentIds": [attachment["id"]] })).await;
    decide_approval(&app.approver, &approval, "changes_requested").await.expect_success();
    let revision = create_approval(&app, json!({ "previousApprovalId": approval["id"] })).await;
    assert_eq!(revision["attachments"], json!([attachment]));
}
