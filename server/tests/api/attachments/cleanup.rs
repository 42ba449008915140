use std::fs::File;
use std::time::SystemTime;

use chrono::TimeDelta;

use super::{
    PDF, build_form, build_part, list_files, post_form, request_download_link, upload_pdf,
};
use crate::support::{TestApp, assert_uses_index_without_sort};

#[tokio::test]
async fn unattached_upload_is_removed_after_a_week() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.member).await;
    app.advance_clock(TimeDelta::weeks(1) - TimeDelta::seconds(1)).await;
    request_download_link(&app.member, &attachment).await.expect_success();
    app.advance_clock(TimeDelta::seconds(1)).await;
    request_download_link(&app.member, &attachment).await.assert_error(404, "not_found");
    assert!(list_files(&app).is_empty());
}

#[tokio::test]
async fn replay_after_removal_uploads_again() {
    let app = TestApp::start().await;
    let upload = async || {
        post_form(&app.member, build_form("late", "file", build_part("a.pdf", PDF)))
            .await
            .expect_success()
    };
    let first = upload().await;
    app.advance_clock(TimeDelta::weeks(1)).await;
    let second = upload().await;
    assert_ne!(first["id"], second["id"]);
    request_download_link(&app.member, &second).await.expect_success();
}

#[tokio::test]
async fn temporary_file_left_by_a_crash_is_removed() {
    let app = TestApp::start().await;
    upload_pdf(&app.member).await;
    let path = app.get_state().settings.data_directory.join("uploads/partial");
    File::create(&path).unwrap().set_modified(SystemTime::UNIX_EPOCH).unwrap();
    app.advance_clock(TimeDelta::zero()).await;
    assert!(!path.exists());
}

#[tokio::test]
async fn expiry_check_uses_an_index() {
    let app = TestApp::start().await;
    assert_uses_index_without_sort(&app, "FROM attachments WHERE expires_at <= ? LIMIT 1").await;
}
