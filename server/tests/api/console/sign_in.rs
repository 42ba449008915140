use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{Browser, PageResponse, build_email, build_member_path, get_latest_audit_entry};
use crate::support::{DOMAIN, PASSWORD, TestApp, TestResponse};

const ADDRESS_FAILURE_LIMIT: usize = 100;

#[tokio::test]
async fn every_page_needs_a_session_and_renders_with_one() {
    let app = TestApp::start().await;
    let (anonymous, admin) = (Browser::new(&app), Browser::sign_in_as_admin(&app).await);
    let paths = [
        "/console",
        "/console/people",
        "/console/people/import",
        "/console/invitations/new",
        "/console/request-types",
        "/console/request-types/new",
        "/console/workspace",
        "/console/working-hours",
        "/console/single-sign-on",
        &build_member_path(&app.member, ""),
        &build_member_path(&app.member, "/deactivation"),
    ];
    for path in paths {
        anonymous.get(path).await.assert_redirect("/console/sign-in");
        admin.get(path).await.assert_page(200, "Sign out");
    }
}

#[tokio::test]
async fn sign_in_is_audited_as_web() {
    let app = TestApp::start().await;
    Browser::sign_in_as_admin(&app).await;
    let entry = get_latest_audit_entry(&app).await;
    assert_eq!((&entry["action"], &entry["device"]), (&json!("signed_in"), &json!("web")));
}

#[tokio::test]
async fn wrong_password_keeps_the_typed_email() {
    let app = TestApp::start().await;
    let email = build_email("admin");
    Browser::new(&app).submit_password(DOMAIN, &email, "wrong").await.assert_page(401, &email);
}

#[tokio::test]
async fn manager_cannot_sign_in() {
    let app = TestApp::start().await;
    let response =
        Browser::new(&app).submit_password(DOMAIN, &build_email("manager"), PASSWORD).await;
    response.assert_page(403, "The console is for admins");
}

#[tokio::test]
async fn sign_out_ends_the_session_on_the_server() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    browser.post("/console/sign-out", &[]).await;
    browser.get("/console").await.assert_redirect("/console/sign-in");
}

#[tokio::test]
async fn session_expires() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    app.advance_clock(TimeDelta::hours(13)).await;
    browser.get("/console").await.assert_redirect("/console/sign-in");
}

#[tokio::test]
async fn cookie_and_access_token_are_not_interchangeable() {
    let app = TestApp::start().await;
    let mut browser = Browser::sign_in_as_admin(&app).await;
    let (name, token) = browser.cookie.split_once('=').unwrap();
    app.anonymous.with_access_token(token).get("/me").await.assert_error(401, "unauthorized");
    browser.cookie = format!("{name}={}", app.admin.access_token.as_ref().unwrap());
    browser.get("/console").await.assert_redirect("/console/sign-in");
}

#[tokio::test]
async fn cookie_is_secure_behind_an_https_public_url() {
    let app = TestApp::start_with_flags(&["--public-url=https://countersign.example"]).await;
    let response =
        Browser::new(&app).submit_password(DOMAIN, &build_email("admin"), PASSWORD).await;
    let cookie = response.headers["set-cookie"].to_str().unwrap();
    for attribute in ["HttpOnly", "SameSite=Lax", "Secure"] {
        assert!(cookie.contains(attribute), "{cookie}");
    }
}

#[tokio::test]
async fn cross_site_form_changes_nothing() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    for (name, value) in [("sec-fetch-site", "cross-site"), ("origin", "https://other.example")] {
        let request = browser.build_request(Method::POST, "/console/workspace/mobile-access");
        let request = request.header(name, value).form(&[("mobileEnabled", "false")]);
        PageResponse::receive(request).await.assert_page(403, "another site");
    }
    app.member.get("/me").await.expect_success();
}

#[tokio::test]
async fn pages_forbid_scripts_and_framing() {
    let app = TestApp::start().await;
    let response = Browser::new(&app).get("/console/sign-in").await;
    let policy = response.headers["content-security-policy"].to_str().unwrap();
    assert!(policy.contains("script-src 'none'") && policy.contains("frame-ancestors 'none'"));
}

async fn log_in_through_proxy(app: &TestApp, forwarded_for: &str, name: &str) -> TestResponse {
    let body = json!({ "domain": DOMAIN, "email": build_email(name), "password": PASSWORD });
    let request = app.anonymous.build_request(Method::POST, "/auth/login");
    TestResponse::receive(request.header("x-forwarded-for", forwarded_for).json(&body)).await
}

/// Each attempt names another unknown account, and claims another first hop.
async fn exhaust_address_limit(app: &TestApp, client_address: &str) {
    join_all((0..ADDRESS_FAILURE_LIMIT).map(async |index| {
        let forwarded_for = format!("198.51.100.{index}, {client_address}");
        log_in_through_proxy(app, &forwarded_for, &format!("unknown{index}")).await
    }))
    .await;
}

#[tokio::test]
async fn failed_sign_ins_are_limited_by_the_address_that_a_trusted_proxy_names() {
    let app = TestApp::start().await;
    exhaust_address_limit(&app, "203.0.113.7").await;
    log_in_through_proxy(&app, "203.0.113.7", "member").await.assert_error(429, "rate_limited");
    log_in_through_proxy(&app, "203.0.113.8", "member").await.expect_success();
    app.advance_clock(TimeDelta::minutes(15)).await;
    log_in_through_proxy(&app, "203.0.113.7", "member").await.expect_success();
}

#[tokio::test]
async fn forwarded_header_of_an_untrusted_peer_is_ignored() {
    let app = TestApp::start_with_flags(&["--trusted-proxies=192.0.2.0/24"]).await;
    exhaust_address_limit(&app, "203.0.113.7").await;
    log_in_through_proxy(&app, "203.0.113.8", "member").await.assert_error(429, "rate_limited");
}
