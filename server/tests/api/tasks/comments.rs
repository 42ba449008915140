use super::{add_comment, build_task_path, create_delegated_task};
use crate::support::{TestApp, pluck_field};

#[tokio::test]
async fn comments_page_newest_first() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    for comment in ["First", "Second"] {
        add_comment(&app.approver, &task, comment).await.expect_success();
    }
    let comments = app.manager.list_all_pages(&build_task_path(&task, "/comments?limit=1")).await;
    assert_eq!(pluck_field(&comments, "comment"), ["Second", "First"]);
}

#[tokio::test]
async fn comment_keeps_the_version() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    add_comment(&app.approver, &task, "On it").await.expect_success();
    assert_eq!(app.approver.get(&build_task_path(&task, "")).await.body["version"], 1);
}

#[tokio::test]
async fn comment_notifies_the_creator() {
    let app = TestApp::start().await;
    add_comment(&app.approver, &create_delegated_task(&app).await, "On it").await.expect_success();
    assert_eq!(pluck_field(&app.requester.list("/inbox").await, "context"), ["On it"]);
}

#[tokio::test]
async fn empty_comment_is_refused() {
    let app = TestApp::start().await;
    let task = create_delegated_task(&app).await;
    add_comment(&app.approver, &task, " ").await.assert_invalid_field("comment");
}
