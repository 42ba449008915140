use chrono::TimeDelta;
use countersign::delivery::Mail;
use countersign::invitations::{self, LinkChannel};
use serde_json::json;

use super::{Browser, PageResponse, build_email, build_member_path, get_profile};
use crate::support::{DOMAIN, PASSWORD, TestApp, TestResponse};

const EMAIL: &str = "new@example.com";
const OTHER_DOMAIN: &str = "other.example";
const NEW_PASSWORD: &str = "a brand new passphrase";

/// Returns the path of the invitation's console page.
async fn invite_person(browser: &Browser, email: &str) -> String {
    let fields = [("name", "Nia"), ("email", email), ("role", "approver"), ("team", "Yard")];
    browser.post("/console/invitations/new", &fields).await.expect_redirect().to_owned()
}

async fn get_latest_mail(app: &TestApp) -> Mail {
    app.server.run_due_jobs().await;
    app.server.mailer.list_mail().pop().unwrap()
}

fn get_link_path(text: &str) -> String {
    let link = text.split_whitespace().find(|word| word.starts_with("http://")).unwrap();
    let link = reqwest::Url::parse(link).unwrap();
    link.query().map_or_else(|| link.path().to_owned(), |query| format!("{}?{query}", link.path()))
}

async fn get_mailed_path(app: &TestApp) -> String {
    get_link_path(&get_latest_mail(app).await.body)
}

/// Returns the path that the console shows on a server without SMTP, for the only invitation.
async fn get_copied_path(app: &TestApp) -> String {
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let invitation =
        &invitations::list_invitations(&mut reader, app.workspace_id).await.unwrap()[0];
    get_link_path(
        &invitations::build_link(app.get_state(), invitation, LinkChannel::Copied).unwrap(),
    )
}

async fn accept_invitation(app: &TestApp, path: &str, password: &str) -> PageResponse {
    Browser::new(app).post(path, &[("name", "Nia Holt"), ("password", password)]).await
}

async fn log_in(app: &TestApp, domain: &str, email: &str, password: &str) -> TestResponse {
    let credentials = json!({ "domain": domain, "email": email, "password": password });
    app.anonymous.post("/auth/login", credentials).await
}

async fn invite_to_other_workspace(app: &TestApp) -> String {
    invite_person(&Browser::sign_in(app, OTHER_DOMAIN, &build_email("outsider")).await, EMAIL)
        .await;
    get_mailed_path(app).await
}

#[tokio::test]
async fn membership_starts_when_the_invitation_is_accepted() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, " New@Example.com ").await;
    assert_eq!(app.member.list("/directory").await.len(), 7);

    let path = get_mailed_path(&app).await;
    accept_invitation(&app, &path, NEW_PASSWORD).await.assert_page(200, "You’re in");

    let tokens = log_in(&app, DOMAIN, EMAIL, NEW_PASSWORD).await.expect_success();
    let client = app.anonymous.with_access_token(tokens["accessToken"].as_str().unwrap());
    let profile = get_profile(&client).await;
    assert_eq!(
        json!([profile["name"], profile["role"], profile["team"]]),
        json!(["Nia Holt", "approver", "Yard"])
    );
}

#[tokio::test]
async fn link_works_once_even_when_posted_twice_at_once() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    let path = get_mailed_path(&app).await;
    let (first, second) = tokio::join!(
        accept_invitation(&app, &path, NEW_PASSWORD),
        accept_invitation(&app, &path, PASSWORD)
    );
    assert_eq!((first.status.min(second.status), first.status.max(second.status)), (200, 404));
}

#[tokio::test]
async fn link_expires_after_seven_days() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    let path = get_mailed_path(&app).await;
    app.advance_clock(TimeDelta::days(7)).await;
    accept_invitation(&app, &path, NEW_PASSWORD).await.assert_page(404, "has expired");
}

#[tokio::test]
async fn renewal_ends_the_earlier_link() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let page_path = invite_person(&browser, EMAIL).await;
    let earlier_path = get_mailed_path(&app).await;
    browser.post(&format!("{page_path}/renewal"), &[]).await.assert_saved();
    assert_eq!(browser.get(&earlier_path).await.status, 404);
    assert_eq!(browser.get(&get_mailed_path(&app).await).await.status, 200);
}

#[tokio::test]
async fn renewing_expired_invitations_mails_only_those() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    app.advance_clock(TimeDelta::days(7)).await;
    let browser = Browser::sign_in_as_admin(&app).await;
    invite_person(&browser, "later@example.com").await;
    app.advance_clock(TimeDelta::minutes(1)).await;
    browser
        .get("/console/people?status=invited")
        .await
        .assert_page(200, "1 invitation has expired");

    browser.post("/console/invitations/renewal", &[]).await.assert_saved();

    browser.get(&get_mailed_path(&app).await).await.assert_page(200, EMAIL);
    assert_eq!(app.server.mailer.list_mail().len(), 3);
}

#[tokio::test]
async fn mail_that_keeps_failing_needs_attention() {
    let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_flag = format!("--smtp-url=smtp://{}", listener.local_addr().unwrap());
    // A mail server that closes every connection.
    tokio::spawn(async move { while listener.accept().await.is_ok() {} });
    let app = TestApp::start_with_flags(&[&smtp_flag, "--mail-from=alerts@example.com"]).await;
    let browser = Browser::sign_in_as_admin(&app).await;
    invite_person(&browser, EMAIL).await;
    app.server.run_due_jobs().await;
    browser.get("/console").await.assert_page(200, "Mail: 1 waiting since");
}

#[tokio::test]
async fn revocation_ends_the_link() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let page_path = invite_person(&browser, EMAIL).await;
    browser.post(&format!("{page_path}/revocation"), &[]).await.assert_saved();
    assert_eq!(browser.get(&get_mailed_path(&app).await).await.status, 404);
}

#[tokio::test]
async fn weak_password_leaves_the_link_usable() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    let path = get_mailed_path(&app).await;
    accept_invitation(&app, &path, "short").await.assert_page(422, "Nia Holt");
    assert_eq!(accept_invitation(&app, &path, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn console_shows_no_link_while_mail_is_sent() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let page = browser.get(&invite_person(&browser, EMAIL).await).await;
    page.assert_page(200, "goes by mail");
    assert!(!page.html.contains("http://"));
    assert_eq!(browser.post("/console/invitations/links", &[]).await.status, 403);
}

#[tokio::test]
async fn invitation_of_another_workspace_is_not_found() {
    let app = TestApp::start().await;
    let page_path = invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    let outsider = Browser::sign_in(&app, OTHER_DOMAIN, &build_email("outsider")).await;
    assert_eq!(outsider.get(&page_path).await.status, 404);
    assert_eq!(outsider.post(&format!("{page_path}/renewal"), &[]).await.status, 404);
    assert_eq!(outsider.post(&format!("{page_path}/revocation"), &[]).await.status, 404);
}

#[tokio::test]
async fn member_cannot_be_invited_again() {
    let app = TestApp::start().await;
    let fields = [("name", "Nia"), ("email", &build_email("member")), ("role", "admin")];
    let browser = Browser::sign_in_as_admin(&app).await;
    browser.post("/console/invitations/new", &fields).await.assert_page(422, "already a member");
}

#[tokio::test]
async fn copied_link_never_sets_the_password_of_an_existing_account() {
    let app = TestApp::start().await;
    let email = build_email("outsider");
    invite_person(&Browser::sign_in_as_admin(&app).await, &email).await;
    let path = get_copied_path(&app).await;
    accept_invitation(&app, &path, NEW_PASSWORD).await.assert_page(422, "current password");
    log_in(&app, OTHER_DOMAIN, &email, NEW_PASSWORD).await.assert_error(401, "unauthorized");
    log_in(&app, DOMAIN, &email, PASSWORD).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn existing_account_joins_with_its_password_and_keeps_its_name() {
    let app = TestApp::start().await;
    let email = build_email("outsider");
    invite_person(&Browser::sign_in_as_admin(&app).await, &email).await;
    accept_invitation(&app, &get_copied_path(&app).await, PASSWORD).await;
    log_in(&app, DOMAIN, &email, PASSWORD).await.expect_success();
    assert_eq!(get_profile(&app.outsider).await["name"], "outsider");
}

#[tokio::test]
async fn account_from_a_mailed_link_joins_a_second_workspace() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    accept_invitation(&app, &get_mailed_path(&app).await, NEW_PASSWORD).await;
    accept_invitation(&app, &invite_to_other_workspace(&app).await, NEW_PASSWORD).await;
    log_in(&app, OTHER_DOMAIN, EMAIL, NEW_PASSWORD).await.expect_success();
}

#[tokio::test]
async fn account_from_a_copied_link_joins_no_second_workspace() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    accept_invitation(&app, &get_copied_path(&app).await, NEW_PASSWORD).await;
    let path = invite_to_other_workspace(&app).await;
    accept_invitation(&app, &path, NEW_PASSWORD).await.assert_page(403, "Confirm my email");
    log_in(&app, OTHER_DOMAIN, EMAIL, NEW_PASSWORD).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn mailed_password_reset_opens_a_second_workspace_only_to_the_owner_of_the_email() {
    let app = TestApp::start().await;
    invite_person(&Browser::sign_in_as_admin(&app).await, EMAIL).await;
    accept_invitation(&app, &get_copied_path(&app).await, PASSWORD).await;
    let earlier_tokens = log_in(&app, DOMAIN, EMAIL, PASSWORD).await.expect_success();
    let invitation_path = invite_to_other_workspace(&app).await;

    let browser = Browser::new(&app);
    browser.post("/forgot-password", &[("email", EMAIL)]).await;
    browser.post(&get_mailed_path(&app).await, &[("password", NEW_PASSWORD)]).await;
    accept_invitation(&app, &invitation_path, NEW_PASSWORD).await.assert_page(200, "You’re in");

    let earlier_client =
        app.anonymous.with_access_token(earlier_tokens["accessToken"].as_str().unwrap());
    earlier_client.get("/workspaces").await.assert_error(401, "unauthorized");
    log_in(&app, OTHER_DOMAIN, EMAIL, PASSWORD).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn reporting_line_to_an_invitee_starts_when_they_join() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    invite_person(&browser, EMAIL).await;
    let fields = [("role", "member"), ("managerEmail", EMAIL)];
    browser.post(&build_member_path(&app.member, ""), &fields).await.assert_saved();
    accept_invitation(&app, &get_mailed_path(&app).await, NEW_PASSWORD).await;
    let manager = super::find_person(&app, EMAIL).await.unwrap();
    assert_eq!(get_profile(&app.member).await["managerId"], json!(manager.id));
}

#[tokio::test]
async fn name_with_html_and_a_line_break_stays_text_in_pages_and_mail() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let name = "\"><b>Nia</b>\r\nBcc: spy@example.com";
    let details = [("name", name), ("timeZone", "UTC"), ("currency", "USD")];
    browser.post("/console/workspace", &details).await.assert_saved();
    let fields = [("name", name), ("email", EMAIL), ("role", "member"), ("team", name)];
    let response = browser.post("/console/invitations/new", &fields).await;

    let mail = get_latest_mail(&app).await;
    assert_eq!(mail.subject, "Join \"><b>Nia</b> Bcc: spy@example.com on Countersign");
    assert!(mail.body.starts_with("Hello \"><b>Nia</b> Bcc: spy@example.com,\n"));
    let link_path = get_link_path(&mail.body);
    let console_paths =
        ["/console/people?status=invited", "/console/invitations/new", "/console/workspace"];
    for path in console_paths.into_iter().chain([response.expect_redirect(), &link_path]) {
        let page = browser.get(path).await;
        page.assert_page(200, "&#60;b&#62;Nia");
        assert!(!page.html.contains("<b>"), "{path}");
    }
}
