use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestResponse};

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;
    app.anonymous
        .post("/auth/login", json!({ "domain": "a", "password": "b" }))
        .await
        .assert_invalid_field("email");
}

#[tokio::test]
async fn malformed_json_is_refused() {
    let app = TestApp::start().await;
    TestResponse::receive(app.member.build_request(Method::POST, "/approvals").body("{"))
        .await
        .assert_invalid_field("body");
}

#[tokio::test]
async fn body_over_256_kilobytes_is_refused() {
    let app = TestApp::start().await;
    app.member
        .post("/approvals", json!({ "summary": "x".repeat(256 * 1024) }))
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn invalid_query_parameter_is_named() {
    let app = TestApp::start().await;
    for (query, field) in [
        ("limit=101", "limit"),
        ("limit=0", "limit"),
        ("cursor=x", "cursor"),
        ("filter=x", "filter"),
    ] {
        app.member.get(&format!("/inbox?{query}")).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn malformed_id_is_not_found() {
    TestApp::start().await.member.get("/approvals/42").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn unknown_path_gets_a_json_error() {
    TestApp::start().await.member.get("/missing").await.assert_error(404, "not_found");
}
