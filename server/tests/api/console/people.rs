use serde_json::json;

use super::{
    Browser, PageResponse, build_email, build_member_path, get_latest_audit_entry, get_profile,
};
use crate::approvals::{build_approval_path, create_approval};
use crate::support::{DOMAIN, TestApp, TestClient};

async fn update_member(
    app: &TestApp,
    member: &TestClient,
    fields: &[(&str, &str)],
) -> PageResponse {
    Browser::sign_in_as_admin(app).await.post(&build_member_path(member, ""), fields).await
}

#[tokio::test]
async fn position_change_applies_to_the_next_request() {
    let app = TestApp::start().await;
    let manager_email = build_email("manager");
    let fields = [("role", "approver"), ("team", " Yard "), ("managerEmail", &manager_email)];
    update_member(&app, &app.member, &fields).await.assert_saved();
    let profile = get_profile(&app.member).await;
    assert_eq!(
        json!([profile["role"], profile["team"], profile["managerId"]]),
        json!(["approver", "Yard", app.manager.user_id])
    );
}

#[tokio::test]
async fn role_change_is_audited_as_web() {
    let app = TestApp::start().await;
    update_member(&app, &app.member, &[("role", "auditor"), ("team", "Finance")]).await;
    let entry = get_latest_audit_entry(&app).await;
    assert_eq!(entry["changes"], json!({ "role": { "before": "member", "after": "auditor" } }));
    assert_eq!(json!([entry["device"], entry["actorId"]]), json!(["web", app.admin.user_id]));
}

#[tokio::test]
async fn granted_permission_adds_to_the_role_until_it_is_removed() {
    let app = TestApp::start().await;
    update_member(&app, &app.member, &[("role", "member"), ("permissions", "read_audit_log")])
        .await;
    app.member.get("/audit").await.expect_success();
    update_member(&app, &app.member, &[("role", "member")]).await;
    app.member.get("/audit").await.assert_error(403, "not_permitted");
}

#[tokio::test]
async fn role_change_closes_the_members_sockets() {
    let app = TestApp::start().await;
    let mut socket = app.manager.connect_socket().await.unwrap();
    update_member(&app, &app.manager, &[("role", "member")]).await;
    socket.assert_disconnected().await;
}

#[tokio::test]
async fn demoted_admin_loses_an_open_console_session() {
    let app = TestApp::start().await;
    update_member(&app, &app.member, &[("role", "admin")]).await;
    let browser = Browser::sign_in(&app, DOMAIN, &build_email("member")).await;
    update_member(&app, &app.member, &[("role", "member")]).await;
    browser.get("/console").await.assert_redirect("/console/sign-in");
}

#[tokio::test]
async fn manager_cycle_is_refused_with_the_reason() {
    let app = TestApp::start().await;
    let fields = [("role", "admin"), ("managerEmail", &build_email("requester"))];
    update_member(&app, &app.admin, &fields).await.assert_page(422, "requester reports to admin");
    assert!(get_profile(&app.admin).await["managerId"].is_null());
}

#[tokio::test]
async fn manager_from_another_workspace_is_refused() {
    let app = TestApp::start().await;
    let fields = [("role", "member"), ("managerEmail", &build_email("outsider"))];
    update_member(&app, &app.member, &fields).await.assert_page(422, "Nobody in this workspace");
}

#[tokio::test]
async fn demoting_the_last_admin_is_refused_with_the_reason() {
    let app = TestApp::start().await;
    update_member(&app, &app.admin, &[("role", "manager")])
        .await
        .assert_page(422, "is the last admin");
}

#[tokio::test]
async fn approvals_of_a_demoted_approver_go_to_their_manager() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let fields = [("role", "member"), ("managerEmail", &build_email("manager"))];
    update_member(&app, &app.approver, &fields).await.assert_saved();
    let approval = app.requester.get(&build_approval_path(&approval, "")).await.expect_success();
    assert_eq!(approval["ownerId"], json!(app.manager.user_id));
}

#[tokio::test]
async fn member_of_another_workspace_is_not_found() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let successor_id = app.admin.user_id.to_string();
    assert_eq!(browser.get(&build_member_path(&app.outsider, "")).await.status, 404);
    for suffix in ["", "/mfa-reset", "/deactivation", "/reactivation"] {
        let fields = [("role", "member"), ("successorId", &successor_id)];
        let response = browser.post(&build_member_path(&app.outsider, suffix), &fields).await;
        assert_eq!(response.status, 404, "{suffix}");
    }
}

#[tokio::test]
async fn search_matches_the_team() {
    let app = TestApp::start().await;
    let page = Browser::sign_in_as_admin(&app).await.get("/console/people?query=finance").await;
    page.assert_page(200, &build_email("second_approver"));
    assert!(!page.html.contains(&build_email("requester")));
}

#[tokio::test]
async fn attention_page_lists_people_without_a_manager() {
    let app = TestApp::start().await;
    let page = Browser::sign_in_as_admin(&app).await.get("/console").await;
    page.assert_page(200, &build_email("member"));
    assert!(!page.html.contains(&build_email("requester")));
}
