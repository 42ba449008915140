use countersign::database::{Origin, WriteTransaction};
use countersign::members::Role;
use countersign::members::commands::{NewMembership, add_member};
use countersign::mfa::{enable_with_secret, is_enabled};
use totp_rs::{Builder, Secret};

use super::command_line::{get_data_directory, run_command};
use super::{Browser, build_email, build_member_path};
use crate::support::{DOMAIN, PASSWORD, TestApp, TestClient};

const SECRET: &str = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP";

async fn enable_mfa(app: &TestApp, member: &TestClient) {
    let origin = Origin::system(app.workspace_id);
    enable_with_secret(app.get_state(), origin, member.user_id, SECRET).await.unwrap();
}

async fn has_mfa(app: &TestApp, member: &TestClient) -> bool {
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    is_enabled(&mut reader, member.user_id).await.unwrap()
}

fn generate_code(app: &TestApp) -> String {
    let totp = Builder::new().with_secret(Secret::try_from_base32(SECRET).unwrap());
    totp.build_noncompliant().generate(app.get_time().as_milliseconds() as u64 / 1000).to_string()
}

async fn start_with_shared_account() -> TestApp {
    let app = TestApp::start().await;
    let origin = Origin::system(app.workspace_id);
    let mut transaction = WriteTransaction::begin(app.get_state(), origin).await.unwrap();
    let user_id = app.outsider.user_id;
    let membership = NewMembership { user_id, role: Role::Member, team: None, manager_id: None };
    add_member(&mut transaction, membership).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
    enable_mfa(&app, &app.outsider).await;
    app
}

#[tokio::test]
async fn sign_in_sets_no_cookie_until_the_code_is_right() {
    let app = TestApp::start().await;
    enable_mfa(&app, &app.admin).await;
    let browser = Browser::new(&app);
    let page = browser.submit_password(DOMAIN, &build_email("admin"), PASSWORD).await;
    let submit_code = async |code: &str| {
        let fields = [("mfaToken", page.get_hidden_value("mfaToken")), ("code", code)];
        browser.post("/console/sign-in/code", &fields).await
    };

    let refusal = submit_code("000000").await;
    refusal.assert_page(401, "Enter your code");
    assert!(
        !page.headers.contains_key("set-cookie") && !refusal.headers.contains_key("set-cookie")
    );
    submit_code(&generate_code(&app)).await.assert_redirect("/console");
}

#[tokio::test]
async fn admin_resets_mfa_of_an_account_in_this_workspace_alone() {
    let app = TestApp::start().await;
    enable_mfa(&app, &app.member).await;
    let browser = Browser::sign_in_as_admin(&app).await;
    browser.post(&build_member_path(&app.member, "/mfa-reset"), &[]).await.assert_saved();
    assert!(!has_mfa(&app, &app.member).await);
}

#[tokio::test]
async fn admin_cannot_reset_mfa_of_an_account_in_another_workspace_too() {
    let app = start_with_shared_account().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let page = browser.post(&build_member_path(&app.outsider, "/mfa-reset"), &[]).await;
    page.assert_page(403, "another workspace");
    assert!(has_mfa(&app, &app.outsider).await);
}

#[tokio::test]
async fn operator_resets_mfa_of_an_account_in_several_workspaces() {
    let app = start_with_shared_account().await;
    let arguments = ["user", "reset-mfa", "--domain", DOMAIN, "--email", &build_email("outsider")];
    run_command(get_data_directory(&app), &arguments).await.expect_success();
    assert!(!has_mfa(&app, &app.outsider).await);
}
