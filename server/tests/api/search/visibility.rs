use reqwest::Method;
use serde_json::json;

use super::search_group;
use crate::approvals::create_approval;
use crate::attachments::upload_pdf;
use crate::chat::{build_conversation_path, create_channel, send_message};
use crate::projects::create_project;
use crate::requests::{create_type, submit_request};
use crate::support::{TestApp, generate_client_id, get_id, pluck_field};
use crate::tasks::{create_task, delete_task, update_task};

#[tokio::test]
async fn check_11_search_returns_a_record_exactly_when_its_detail_route_does() {
    let app = TestApp::start().await;
    let title = json!({ "title": "Invoice" });
    let project = create_project(&app, json!({ "name": "Invoice" })).await;
    let attachment = upload_pdf(&app.admin).await;
    let document = json!({ "clientId": generate_client_id(), "title": "Invoice", "attachmentId": attachment["id"], "projectId": project["id"] });
    let records = [
        ("approvals", create_approval(&app, json!({ "subject": "Invoice" })).await),
        ("tasks", create_task(&app.requester, title.clone()).await),
        (
            "requests",
            submit_request(&app.requester, create_type(&app, json!({})).await, title)
                .await
                .expect_success(),
        ),
        ("messages", send_message(&app.requester, &create_channel(&app).await, "Invoice").await),
        ("documents", app.admin.post("/documents", document).await.expect_success()),
        ("projects", project),
    ];
    let callers = [
        &app.requester,
        &app.member,
        &app.approver,
        &app.second_approver,
        &app.manager,
        &app.auditor,
        &app.admin,
        &app.outsider,
    ];
    for (group, record) in records {
        for (index, caller) in callers.into_iter().enumerate() {
            let is_readable =
                caller.get(&format!("/{group}/{}", get_id(&record))).await.status == 200;
            let found_ids = pluck_field(&search_group(caller, "invoice", group).await, "id");
            assert_eq!(found_ids.contains(&record["id"]), is_readable, "{group}, caller {index}");
        }
    }
}

#[tokio::test]
async fn visibility_applies_before_the_limit() {
    let app = TestApp::start().await;
    let own_task = create_task(&app.member, json!({})).await;
    for _ in 0..6 {
        create_task(&app.requester, json!({})).await;
    }
    assert_eq!(
        pluck_field(&search_group(&app.member, "stock", "tasks").await, "id"),
        [get_id(&own_task)]
    );
}

#[tokio::test]
async fn edited_record_is_found_only_by_its_new_text() {
    let app = TestApp::start().await;
    let task = create_task(&app.member, json!({ "title": "Invoice" })).await;
    update_task(&app.member, &task, json!({ "title": "Receipt" })).await.expect_success();
    assert!(search_group(&app.member, "invoice", "tasks").await.is_empty());
    assert_eq!(search_group(&app.member, "receipt", "tasks").await.len(), 1);
}

#[tokio::test]
async fn deleted_record_drops_out() {
    let app = TestApp::start().await;
    delete_task(&app.member, &create_task(&app.member, json!({})).await).await.expect_success();
    assert!(search_group(&app.member, "stock", "tasks").await.is_empty());
}

#[tokio::test]
async fn messages_of_a_left_channel_drop_out() {
    let app = TestApp::start().await;
    let channel = create_channel(&app).await;
    send_message(&app.requester, &channel, "Invoice").await;
    app.member
        .send_json(Method::DELETE, &build_conversation_path(&channel, "/membership"), json!({}))
        .await
        .expect_success();
    assert!(search_group(&app.member, "invoice", "messages").await.is_empty());
}
