use std::cell::{Cell, RefCell};

use countersign::config::Settings;
use countersign_dev::DevelopmentServer;
use futures_util::future::join_all;
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::sync::Notify;

use super::command_line::{get_data_directory, run_command};
use crate::approvals::{build_approval_path, create_approval};
use crate::attachments::{request_download_link, upload_pdf};
use crate::support::{TestApp, get_id};

const WRITER_COUNT: usize = 4;
const RECORD_COUNT_BEFORE_BACKUP: usize = 12;

/// Returns the approvals and attachments that were acknowledged before the backup started.
async fn back_up_under_write_load(app: &TestApp, output_directory: &str) -> Vec<(Value, Value)> {
    let (records, is_finished, has_enough_records) =
        (RefCell::new(Vec::new()), Cell::new(false), Notify::new());
    let writers = join_all((0..WRITER_COUNT).map(async |_| {
        while !is_finished.get() {
            let attachment = upload_pdf(&app.requester).await;
            let approval =
                create_approval(app, json!({ "attachmentIds": [attachment["id"]] })).await;
            records.borrow_mut().push((approval, attachment));
            if records.borrow().len() >= RECORD_COUNT_BEFORE_BACKUP {
                has_enough_records.notify_one();
            }
        }
    }));
    let backup = async {
        has_enough_records.notified().await;
        let acknowledged_records = records.borrow().clone();
        run_command(get_data_directory(app), &["backup", output_directory]).await.expect_success();
        is_finished.set(true);
        acknowledged_records
    };
    tokio::join!(writers, backup).1
}

#[tokio::test]
async fn backup_under_write_load_opens_with_every_acknowledged_record_and_verifies() {
    let mut app = TestApp::start().await;
    let parent_directory = TempDir::new().unwrap();
    let backup_directory = parent_directory.path().join("backup");
    let records = back_up_under_write_load(&app, backup_directory.to_str().unwrap()).await;

    run_command(&backup_directory, &["audit", "verify"]).await.expect_success();
    let settings =
        Settings { data_directory: backup_directory, ..app.get_state().settings.clone() };
    app.server = DevelopmentServer::open(settings, app.server.clock.clone()).await.unwrap();
    app.restart().await;

    // The access token was signed before the backup, so these requests also need the copied key.
    for (approval, attachment) in &records {
        app.requester.get(&build_approval_path(approval, "")).await.expect_success();
        let link = request_download_link(&app.requester, attachment).await.expect_success();
        let content = app.anonymous.get(link["path"].as_str().unwrap()).await.expect_success();
        assert_eq!(
            json!(content.as_str().unwrap().len()),
            attachment["bytes"],
            "{}",
            get_id(attachment)
        );
    }
}

#[tokio::test]
async fn backup_overwrites_nothing() {
    let app = TestApp::start().await;
    let data_directory = get_data_directory(&app);
    let output = run_command(data_directory, &["backup", data_directory.to_str().unwrap()]).await;
    output.assert_failure("is not empty");
}
