use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{create_request, create_type, list_inbox_reasons, post_action, submit_request};
use crate::attachments::{request_download_link, upload_image, upload_pdf};
use crate::chat::{create_channel, send_message};
use crate::support::{TestApp, generate_client_id, merge_json};

async fn create_type_with_every_field(app: &TestApp) -> Uuid {
    let field_schema = json!([
        { "key": "location", "label": "Location", "type": "text", "required": true },
        { "key": "notes", "label": "Notes", "type": "long_text", "required": false },
        { "key": "weight", "label": "Weight", "type": "number", "required": true },
        { "key": "needed_by", "label": "Needed by", "type": "date", "required": false },
        { "key": "size", "label": "Size", "type": "choice", "required": false, "options": ["S", "L"] },
        { "key": "stopsWork", "label": "Stops work", "type": "yes_no", "required": true },
    ]);
    create_type(app, json!({ "fieldSchema": field_schema })).await
}

fn build_fields(overrides: Value) -> Value {
    merge_json(json!({ "location": "Gate B", "weight": 0, "stopsWork": false }), overrides)
}

#[tokio::test]
async fn new_request_is_submitted_and_due_after_its_sla() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    assert_eq!(request["status"], "submitted");
    assert_eq!(request["slaDueAt"], json!(app.get_time() + TimeDelta::hours(10)));
}

#[tokio::test]
async fn values_of_every_field_type_are_stored() {
    let app = TestApp::start().await;
    let type_id = create_type_with_every_field(&app).await;
    let fields = build_fields(
        json!({ "notes": "One\nTwo", "weight": 1.5, "needed_by": "2028-02-29", "size": "L" }),
    );
    let response = submit_request(&app.requester, type_id, json!({ "fields": fields })).await;
    assert_eq!(response.expect_success()["fields"], fields);
}

#[tokio::test]
async fn empty_optional_values_are_not_stored() {
    let app = TestApp::start().await;
    let type_id = create_type_with_every_field(&app).await;
    let fields = build_fields(json!({ "notes": "  ", "size": null }));
    let response = submit_request(&app.requester, type_id, json!({ "fields": fields })).await;
    assert_eq!(response.expect_success()["fields"], build_fields(json!({})));
}

#[tokio::test]
async fn value_that_breaks_the_schema_is_refused_by_field() {
    let app = TestApp::start().await;
    let type_id = create_type_with_every_field(&app).await;
    for (key, value) in [
        ("location", json!(" ")),
        ("location", json!(7)),
        ("location", json!("é".repeat(201))),
        ("notes", json!("é".repeat(10_001))),
        ("weight", json!("1,5")),
        ("needed_by", json!("2027-02-29")),
        ("needed_by", json!("2027-3-1")),
        ("size", json!("XL")),
        ("stopsWork", json!("yes")),
        ("stopsWork", json!(null)),
        ("undeclared", json!("value")),
    ] {
        let fields = build_fields(json!({ key: value }));
        let response = submit_request(&app.requester, type_id, json!({ "fields": fields })).await;
        response.assert_invalid_field(&format!("fields.{key}"));
        assert_eq!(response.body["fieldErrors"].as_object().unwrap().len(), 1);
    }
    assert!(app.requester.list("/requests").await.is_empty());
}

#[tokio::test]
async fn every_invalid_field_is_reported_at_once() {
    let app = TestApp::start().await;
    let type_id = create_type_with_every_field(&app).await;
    let response = submit_request(&app.requester, type_id, json!({})).await;
    for field in ["fields.location", "fields.weight", "fields.stopsWork"] {
        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn repeated_client_id_creates_one_request() {
    let app = TestApp::start().await;
    let type_id = create_type(&app, json!({})).await;
    let input = json!({ "clientId": generate_client_id() });
    for _ in 0..2 {
        submit_request(&app.requester, type_id, input.clone()).await.expect_success();
    }
    assert_eq!(app.requester.list("/requests").await.len(), 1);
}

#[tokio::test]
async fn new_request_reaches_the_inbox_of_the_assigned_team_only() {
    let app = TestApp::start().await;
    create_request(&app, json!({})).await;
    assert_eq!(list_inbox_reasons(&app.member).await, ["assigned"]);
    assert!(list_inbox_reasons(&app.admin).await.is_empty());
}

#[tokio::test]
async fn request_for_a_team_without_members_reaches_the_admins() {
    let app = TestApp::start().await;
    create_request(&app, json!({ "assignedTeam": "Legal" })).await;
    assert_eq!(list_inbox_reasons(&app.admin).await, ["assigned"]);
}

#[tokio::test]
async fn only_readers_of_the_request_download_its_attachment() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.requester).await;
    let input = json!({ "attachmentIds": [attachment["id"]] });
    submit_request(&app.requester, create_type(&app, json!({})).await, input)
        .await
        .expect_success();
    request_download_link(&app.member, &attachment).await.expect_success();
    request_download_link(&app.approver, &attachment).await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn comment_adds_its_attachments_to_the_request() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    let attachment = upload_image(&app.requester).await;
    let fields = json!({ "comment": "Photo attached.", "attachmentIds": [attachment["id"]] });
    let request = post_action(&app.requester, &request, "/comments", fields).await.expect_success();
    assert_eq!(request["attachments"], json!([attachment]));
}

#[tokio::test]
async fn source_message_must_be_readable_by_the_requester() {
    let app = TestApp::start().await;
    let type_id = create_type(&app, json!({})).await;
    let message = send_message(&app.member, &create_channel(&app).await, "Door 7 is stuck").await;
    let input = json!({ "sourceMessageId": message["id"] });
    let request = submit_request(&app.requester, type_id, input.clone()).await.expect_success();
    assert_eq!(request["sourceMessageId"], message["id"]);
    submit_request(&app.approver, type_id, input).await.assert_invalid_field("sourceMessageId");
}
