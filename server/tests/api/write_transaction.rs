//! Group commit. `join!` queues its commands in order before the writer runs, so they share a batch.

use countersign::database::{Origin, WriteTransaction};
use countersign::error::ApiResult;

use crate::support::TestApp;

/// Inserts a row into a table that has no foreign key.
async fn begin_insert(app: &TestApp, marker: &str) -> WriteTransaction {
    let mut transaction =
        WriteTransaction::begin(app.get_state(), Origin::system(app.workspace_id)).await.unwrap();
    sqlx::query("INSERT INTO sign_in_failures VALUES (?, 0)")
        .bind(marker)
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

async fn commit_insert(app: &TestApp, marker: &str) -> ApiResult<()> {
    begin_insert(app, marker).await.commit_without_audit_entry().await
}

/// Violates a deferred foreign key, which fails only at COMMIT.
async fn commit_invalid_insert(app: &TestApp) -> ApiResult<()> {
    let mut transaction = begin_insert(app, "invalid").await;
    let statements =
        "PRAGMA defer_foreign_keys = ON; INSERT INTO record_counters VALUES (x'00', 'task', 1)";
    sqlx::raw_sql(statements).execute(&mut *transaction).await.unwrap();
    transaction.commit_without_audit_entry().await
}

async fn list_markers(app: &TestApp) -> Vec<String> {
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    sqlx::query_scalar("SELECT email FROM sign_in_failures ORDER BY email")
        .fetch_all(&mut *reader)
        .await
        .unwrap()
}

#[tokio::test]
async fn dropped_command_rolls_back_only_itself() {
    let app = TestApp::start().await;
    let drop_insert = async { drop(begin_insert(&app, "b").await) };
    let (first, (), last) =
        tokio::join!(commit_insert(&app, "a"), drop_insert, commit_insert(&app, "c"));
    assert!(first.is_ok() && last.is_ok());
    assert_eq!(list_markers(&app).await, ["a", "c"]);
}

#[tokio::test]
async fn batch_commits_when_its_last_command_fails() {
    let app = TestApp::start().await;
    let (first, ()) =
        tokio::join!(commit_insert(&app, "a"), async { drop(begin_insert(&app, "b").await) });
    assert!(first.is_ok());
    assert_eq!(list_markers(&app).await, ["a"]);
}

#[tokio::test]
async fn failed_commit_fails_the_whole_batch() {
    let app = TestApp::start().await;
    let (first, second) = tokio::join!(commit_insert(&app, "a"), commit_invalid_insert(&app));
    assert!(first.is_err() && second.is_err());
    assert!(list_markers(&app).await.is_empty());
}

#[tokio::test]
async fn writer_recovers_after_a_failed_commit() {
    let app = TestApp::start().await;
    commit_invalid_insert(&app).await.unwrap_err();
    commit_insert(&app, "a").await.unwrap();
    assert_eq!(list_markers(&app).await, ["a"]);
}

#[tokio::test]
async fn failed_batch_emits_no_event() {
    let app = TestApp::start().await;
    let mut socket = app.member.connect_socket().await.unwrap();
    let emit_event = async |name| {
        let mut transaction = begin_insert(&app, name).await;
        transaction.emit_event(vec![app.member.user_id], name, &0);
        transaction.commit_without_audit_entry().await
    };
    let (rolled_back, _) = tokio::join!(emit_event("rolled_back"), commit_invalid_insert(&app));
    rolled_back.unwrap_err();
    emit_event("committed").await.unwrap();
    assert_eq!(socket.receive_any_event().await.0, "committed");
}
