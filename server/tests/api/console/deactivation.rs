use serde_json::{Value, json};

use super::{Browser, PageResponse, build_email, build_member_path, get_profile};
use crate::approvals::{build_approval_input, build_approval_path, create_approval, list_events};
use crate::support::{DOMAIN, PASSWORD, TestApp, TestClient};
use crate::tasks::{build_task_path, create_task};

async fn deactivate_member(
    app: &TestApp,
    member: &TestClient,
    successor: &TestClient,
) -> PageResponse {
    let fields = [("successorId", &*successor.user_id.to_string())];
    let browser = Browser::sign_in_as_admin(app).await;
    browser.post(&build_member_path(member, "/deactivation"), &fields).await
}

async fn get_owner_id(app: &TestApp, approval: &Value) -> Value {
    app.admin.get(&build_approval_path(approval, "")).await.expect_success()["ownerId"].clone()
}

#[tokio::test]
async fn case_10_successor_never_takes_an_approval_that_they_requested() {
    let app = TestApp::start().await;
    let successor = &app.second_approver;
    let other_approval = create_approval(&app, json!({})).await;
    let own_approval =
        successor.post("/approvals", build_approval_input(&app, json!({}))).await.expect_success();

    deactivate_member(&app, &app.approver, successor).await.assert_saved();

    assert_eq!(get_owner_id(&app, &other_approval).await, json!(successor.user_id));
    assert_eq!(get_owner_id(&app, &own_approval).await, json!(app.manager.user_id));
    for approval in [&other_approval, &own_approval] {
        let events = list_events(&app.admin, approval).await;
        assert_eq!(events.iter().filter(|event| event["action"] == "reassigned").count(), 1);
    }
}

#[tokio::test]
async fn preview_lists_open_work_and_direct_reports() {
    let app = TestApp::start().await;
    create_approval(&app, json!({ "approverIds": [app.manager.user_id] })).await;
    create_task(&app.manager, json!({})).await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let page = browser.get(&build_member_path(&app.manager, "/deactivation")).await;
    for text in ["Replace dock leveller", "Count cold store stock", ">requester</strong>"] {
        page.assert_page(200, text);
    }
}

#[tokio::test]
async fn tasks_and_direct_reports_go_to_the_successor() {
    let app = TestApp::start().await;
    let task = create_task(&app.manager, json!({})).await;
    deactivate_member(&app, &app.manager, &app.second_approver).await.assert_saved();
    let task = app.admin.get(&build_task_path(&task, "")).await.expect_success();
    assert_eq!(task["assigneeId"], json!(app.second_approver.user_id));
    assert_eq!(get_profile(&app.requester).await["managerId"], json!(app.second_approver.user_id));
}

#[tokio::test]
async fn successor_from_below_takes_the_members_own_manager() {
    let app = TestApp::start().await;
    deactivate_member(&app, &app.manager, &app.approver).await.assert_saved();
    assert_eq!(get_profile(&app.approver).await["managerId"], json!(app.admin.user_id));
}

#[tokio::test]
async fn sessions_and_sockets_end() {
    let app = TestApp::start().await;
    let mut socket = app.member.connect_socket().await.unwrap();
    deactivate_member(&app, &app.member, &app.manager).await;
    socket.assert_disconnected().await;
    app.member.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn last_admin_is_refused_with_the_reason() {
    let app = TestApp::start().await;
    deactivate_member(&app, &app.admin, &app.manager).await.assert_page(422, "is the last admin");
}

#[tokio::test]
async fn successor_must_be_another_member_of_the_workspace() {
    let app = TestApp::start().await;
    for successor in [&app.member, &app.outsider] {
        deactivate_member(&app, &app.member, successor)
            .await
            .assert_page(422, "Choose who takes over");
    }
}

#[tokio::test]
async fn reactivation_allows_a_new_sign_in_but_restores_no_session() {
    let app = TestApp::start().await;
    deactivate_member(&app, &app.member, &app.manager).await;
    let browser = Browser::sign_in_as_admin(&app).await;
    browser.post(&build_member_path(&app.member, "/reactivation"), &[]).await.assert_saved();
    app.member.get("/me").await.assert_error(401, "unauthorized");
    let credentials =
        json!({ "domain": DOMAIN, "email": build_email("member"), "password": PASSWORD });
    app.anonymous.post("/auth/login", credentials).await.expect_success();
}

#[tokio::test]
async fn approval_that_nobody_may_take_needs_attention() {
    let app = TestApp::start().await;
    let approver_ids = [&app.approver, &app.second_approver, &app.manager, &app.admin]
        .map(|client| client.user_id);
    create_approval(&app, json!({ "approverIds": approver_ids })).await;
    deactivate_member(&app, &app.approver, &app.manager).await.assert_saved();
    let page = Browser::sign_in_as_admin(&app).await.get("/console").await;
    page.assert_page(200, "APR-1 Replace dock leveller");
}
