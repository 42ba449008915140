//! A full disk, which SQLite reports the same way as reaching `max_page_count`.

use countersign::database::{Origin, WriteTransaction};
use serde_json::json;

use crate::approvals::{build_approval_input, create_approval};
use crate::support::{TestApp, TestResponse};

/// SQLite raises a limit of 1 to the current size.
const NO_FREE_PAGES: &str = "PRAGMA max_page_count = 1";
const UNLIMITED_PAGES: &str = "PRAGMA max_page_count = 4294967294";

async fn set_page_limit(app: &TestApp, statement: &'static str) {
    let mut transaction =
        WriteTransaction::begin(app.get_state(), Origin::maintenance()).await.unwrap();
    sqlx::query(statement).execute(&mut *transaction).await.unwrap();
}

async fn post_large_approval(app: &TestApp) -> TestResponse {
    let input =
        build_approval_input(app, json!({ "clientId": "large", "summary": "倉".repeat(10_000) }));
    app.requester.post("/approvals", input).await
}

#[tokio::test]
async fn full_disk_refuses_the_write_and_keeps_earlier_ones() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    set_page_limit(&app, NO_FREE_PAGES).await;
    post_large_approval(&app).await.assert_error(507, "storage_full");
    assert_eq!(app.requester.list("/approvals/requested").await.len(), 1);
}

#[tokio::test]
async fn refused_write_succeeds_once_space_returns() {
    let app = TestApp::start().await;
    set_page_limit(&app, NO_FREE_PAGES).await;
    post_large_approval(&app).await.assert_error(507, "storage_full");
    set_page_limit(&app, UNLIMITED_PAGES).await;
    assert_eq!(post_large_approval(&app).await.expect_success()["number"], 1);
}
