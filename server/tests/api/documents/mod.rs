use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::attachments::{request_download_link, upload_image, upload_pdf};
use crate::authorization::Rule;
use crate::projects::create_project;
use crate::support::{
    TestApp, TestClient, TestResponse, assert_uses_index_without_sort, generate_client_id, get_id,
    merge_json, pluck_field,
};

const MANAGERS: [u16; 6] = [403, 403, 200, 403, 200, 404];

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /documents", [200; 6]),
        Rule::new("POST /documents", [403, 403, 201, 403, 201, 201], async |_, caller| {
            post_document(caller, json!({})).await
        }),
        Rule::new("GET /documents/{id}", [403, 403, 200, 200, 200, 404], async |app, caller| {
            caller.get(&build_document_path(&create_project_document(app).await)).await
        }),
        Rule::new("PUT /documents/{id}", MANAGERS, async |app, caller| {
            update_document(caller, &create_document(app, json!({})).await, json!({})).await
        }),
        Rule::new("DELETE /documents/{id}", [403, 403, 204, 403, 204, 404], async |app, caller| {
            delete_document(caller, &create_document(app, json!({})).await).await
        }),
    ]
}

async fn post_document(client: &TestClient, overrides: Value) -> TestResponse {
    let input = json!({
        "clientId": generate_client_id(),
        "title": "Evacuation plan",
        "attachmentId": upload_pdf(client).await["id"],
    });
    client.post("/documents", merge_json(input, overrides)).await
}

/// Creates a document as `app.manager`.
pub async fn create_document(app: &TestApp, overrides: Value) -> Value {
    post_document(&app.manager, overrides).await.expect_success()
}

async fn create_project_document(app: &TestApp) -> Value {
    create_document(app, json!({ "projectId": create_project(app, json!({})).await["id"] })).await
}

fn build_document_path(document: &Value) -> String {
    format!("/documents/{}", get_id(document))
}

async fn update_document(client: &TestClient, document: &Value, overrides: Value) -> TestResponse {
    let input = merge_json(document.clone(), json!({ "clientId": generate_client_id() }));
    client
        .send_json(Method::PUT, &build_document_path(document), merge_json(input, overrides))
        .await
}

async fn delete_document(client: &TestClient, document: &Value) -> TestResponse {
    client.send_json(Method::DELETE, &build_document_path(document), json!({})).await
}

#[tokio::test]
async fn document_without_a_project_is_readable_by_the_whole_workspace_only() {
    let app = TestApp::start().await;
    let document = create_document(&app, json!({})).await;
    assert_eq!(app.member.list("/documents").await.len(), 1);
    request_download_link(&app.member, &document["attachment"]).await.expect_success();
    assert!(app.outsider.list("/documents").await.is_empty());
    request_download_link(&app.outsider, &document["attachment"])
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn project_document_is_hidden_from_a_member_outside_the_project() {
    let app = TestApp::start().await;
    let document = create_project_document(&app).await;
    let filtered_path = format!("/documents?projectId={}", document["projectId"].as_str().unwrap());
    assert!(app.requester.list("/documents").await.is_empty());
    assert!(app.requester.list(&filtered_path).await.is_empty());
    request_download_link(&app.requester, &document["attachment"])
        .await
        .assert_error(403, "not_permitted");
}

#[tokio::test]
async fn task_in_the_project_lets_a_member_read_its_documents() {
    let app = TestApp::start().await;
    let document = create_project_document(&app).await;
    let task = json!({
        "clientId": generate_client_id(), "title": "Walk the route",
        "assigneeId": app.requester.user_id, "projectId": document["projectId"],
    });
    app.manager.post("/tasks", task).await.expect_success();
    let detail = app.requester.get(&build_document_path(&document)).await.expect_success();
    assert_eq!(detail["allowedActions"], json!([]));
    request_download_link(&app.requester, &document["attachment"]).await.expect_success();
}

#[tokio::test]
async fn project_filter_lists_only_that_project() {
    let app = TestApp::start().await;
    create_document(&app, json!({})).await;
    let document = create_project_document(&app).await;
    let path = format!("/documents?projectId={}", document["projectId"].as_str().unwrap());
    assert_eq!(pluck_field(&app.manager.list(&path).await, "id"), [document["id"].clone()]);
}

#[tokio::test]
async fn pages_list_documents_newest_first() {
    let app = TestApp::start().await;
    for title in ["A", "B", "C"] {
        create_document(&app, json!({ "title": title })).await;
    }
    let documents = app.member.list_all_pages("/documents?limit=2").await;
    assert_eq!(pluck_field(&documents, "title"), ["C", "B", "A"]);
}

#[tokio::test]
async fn lists_use_an_index() {
    let app = TestApp::start().await;
    assert_uses_index_without_sort(&app, "documents.workspace_id = ? AND (documents.created_at")
        .await;
    assert_uses_index_without_sort(&app, "project_id = ? AND (documents.created_at").await;
}

#[tokio::test]
async fn project_outside_the_callers_reach_is_refused() {
    let app = TestApp::start().await;
    let project = create_project(&app, json!({})).await;
    post_document(&app.outsider, json!({ "projectId": project["id"] }))
        .await
        .assert_invalid_field("projectId");
}

#[tokio::test]
async fn retried_creation_makes_one_document() {
    let app = TestApp::start().await;
    let first = create_document(&app, json!({ "clientId": "retry" })).await;
    assert_eq!(create_document(&app, json!({ "clientId": "retry" })).await, first);
    assert_eq!(app.manager.list("/documents").await.len(), 1);
}

#[tokio::test]
async fn stale_version_returns_the_current_document() {
    let app = TestApp::start().await;
    let document = create_document(&app, json!({})).await;
    update_document(&app.admin, &document, json!({ "title": "Newer" })).await.expect_success();
    let response = update_document(&app.manager, &document, json!({ "title": "Stale" })).await;
    response.assert_error(409, "version_conflict");
    assert_eq!(response.body["currentRecord"]["title"], "Newer");
}

#[tokio::test]
async fn replaced_file_is_no_longer_readable_and_both_hashes_are_audited() {
    let app = TestApp::start().await;
    let document = create_document(&app, json!({})).await;
    let replacement = upload_image(&app.manager).await;
    update_document(&app.manager, &document, json!({ "attachmentId": replacement["id"] }))
        .await
        .expect_success();
    request_download_link(&app.member, &replacement).await.expect_success();
    request_download_link(&app.member, &document["attachment"])
        .await
        .assert_error(403, "not_permitted");
    let entries = app.auditor.list("/audit?objectType=document").await;
    let expected =
        json!({ "before": document["attachment"]["sha256"], "after": replacement["sha256"] });
    assert_eq!(entries[0]["changes"]["sha256"], expected);
}

#[tokio::test]
async fn deleted_document_is_gone_and_its_file_follows_a_week_later() {
    let app = TestApp::start().await;
    let document = create_document(&app, json!({})).await;
    delete_document(&app.manager, &document).await.expect_success();
    app.manager.get(&build_document_path(&document)).await.assert_error(404, "not_found");
    request_download_link(&app.member, &document["attachment"])
        .await
        .assert_error(403, "not_permitted");
    app.advance_clock(TimeDelta::weeks(1)).await;
    request_download_link(&app.manager, &document["attachment"])
        .await
        .assert_error(404, "not_found");
}
