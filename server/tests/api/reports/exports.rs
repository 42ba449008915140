use countersign::csv_export::BATCH_SIZE;
use futures_util::{StreamExt, stream};
use serde_json::json;

use crate::approvals::{create_approval, post_action};
use crate::requests::create_request;
use crate::support::TestApp;
use crate::tasks::create_task;

#[tokio::test]
async fn case_22_text_stays_text_and_an_amount_stays_a_number() {
    let app = TestApp::start().await;
    let comment = "He said \"no\",\nthen yes";
    let approval = create_approval(
        &app,
        json!({ "subject": "=1+1", "amount": { "minorUnits": -1250, "currency": "USD" } }),
    )
    .await;
    post_action(
        &app.approver,
        &approval,
        "/decision",
        json!({ "action": "approved", "comment": comment }),
    )
    .await
    .expect_success();
    let row = &app.auditor.download_csv("/reports/approval_speed/export").await[0];
    assert_eq!(
        [&row["Subject"], &row["Last comment"], &row["Amount"]],
        ["'=1+1", comment, "-12.50"]
    );
}

#[tokio::test]
async fn request_export_names_the_people() {
    let app = TestApp::start().await;
    create_request(&app, json!({})).await;
    let row = &app.manager.download_csv("/reports/sla_attainment/export").await[0];
    assert_eq!([&row["Number"], &row["Requester"], &row["Assignee"]], ["REQ-1", "requester", ""]);
}

#[tokio::test]
async fn export_leaves_out_other_teams() {
    let app = TestApp::start().await;
    create_task(&app.member, json!({})).await;
    assert!(app.manager.download_csv("/reports/task_load/export").await.is_empty());
}

#[tokio::test]
async fn export_continues_past_one_batch() {
    let app = TestApp::start().await;
    let task_count = stream::iter(0..=BATCH_SIZE)
        .map(|_| create_task(&app.member, json!({})))
        .buffer_unordered(16)
        .count()
        .await;
    assert_eq!(app.admin.download_csv("/reports/task_load/export").await.len(), task_count);
}
