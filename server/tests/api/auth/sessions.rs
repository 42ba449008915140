use chrono::TimeDelta;
use countersign::auth::web_sessions::{authenticate_web_token, start_web_session};
use countersign::auth::{SignIn, get_account};
use countersign::database::Device;
use serde_json::json;

use super::{build_client, log_in_as_member, log_out, refresh_tokens};
use crate::support::TestApp;

#[tokio::test]
async fn access_token_expires_after_fifteen_minutes() {
    let app = TestApp::start().await;
    let client = build_client(&app, &log_in_as_member(&app).await);
    app.advance_clock(TimeDelta::minutes(15)).await;
    client.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn access_token_survives_a_restart() {
    let mut app = TestApp::start().await;
    app.restart().await;
    assert_eq!(app.member.get("/me").await.status, 200);
}

#[tokio::test]
async fn refresh_token_expires_after_thirty_days() {
    let app = TestApp::start().await;
    let tokens = log_in_as_member(&app).await;
    app.advance_clock(TimeDelta::days(30)).await;
    refresh_tokens(&app, &tokens).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn refresh_can_be_retried_after_a_lost_response() {
    let app = TestApp::start().await;
    let first = log_in_as_member(&app).await;
    refresh_tokens(&app, &first).await.expect_success();
    let retried = refresh_tokens(&app, &first).await.expect_success();
    assert_eq!(refresh_tokens(&app, &retried).await.status, 200);
}

#[tokio::test]
async fn late_duplicate_refresh_leaves_the_first_answer_valid() {
    let app = TestApp::start().await;
    let first = log_in_as_member(&app).await;
    let received = refresh_tokens(&app, &first).await.expect_success();
    refresh_tokens(&app, &first).await.expect_success();
    assert_eq!(refresh_tokens(&app, &received).await.status, 200);
}

#[tokio::test]
async fn reusing_a_replaced_refresh_token_ends_the_session() {
    let app = TestApp::start().await;
    let first = log_in_as_member(&app).await;
    let second = refresh_tokens(&app, &first).await.expect_success();
    let third = refresh_tokens(&app, &second).await.expect_success();
    refresh_tokens(&app, &first).await.assert_error(401, "unauthorized");
    build_client(&app, &third).get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn logout_invalidates_the_access_token() {
    let app = TestApp::start().await;
    let tokens = log_in_as_member(&app).await;
    log_out(&app, &tokens).await.expect_success();
    build_client(&app, &tokens).get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn refresh_token_is_stored_hashed() {
    let app = TestApp::start().await;
    let tokens = log_in_as_member(&app).await;
    let expected_hash = countersign::keys::hash_sha256(tokens["refreshToken"].as_str().unwrap());
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let hashes: Vec<String> = sqlx::query_scalar("SELECT token_hash FROM refresh_tokens")
        .fetch_all(&mut *reader)
        .await
        .unwrap();
    assert!(hashes.contains(&expected_hash));
}

#[tokio::test]
async fn sign_out_token_ends_the_session() {
    let app = TestApp::start().await;
    let tokens = log_in_as_member(&app).await;
    let body = json!({ "signOutToken": tokens["signOutToken"] });
    app.anonymous.post("/auth/logout", body).await.expect_success();
    refresh_tokens(&app, &tokens).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_token_opens_no_data() {
    let app = TestApp::start().await;
    let token = log_in_as_member(&app).await["signOutToken"].clone();
    let misused_tokens = json!({ "accessToken": token, "refreshToken": token });
    assert_eq!(build_client(&app, &misused_tokens).get("/me").await.status, 401);
    assert_eq!(refresh_tokens(&app, &misused_tokens).await.status, 401);
}

#[tokio::test]
async fn web_and_mobile_tokens_are_not_interchangeable() {
    let app = TestApp::start().await;
    let state = app.get_state();
    let mut reader = state.database.acquire_reader().await.unwrap();
    let account = get_account(&mut reader, app.admin.user_id).await.unwrap();
    let sign_in = SignIn { device: Device::Web, ..SignIn::for_account(app.workspace_id, account) };
    let cookie_value = start_web_session(state, &sign_in).await.unwrap();
    assert!(authenticate_web_token(state, &cookie_value).await.is_ok());
    assert_eq!(app.anonymous.with_access_token(&cookie_value).get("/me").await.status, 401);
    assert!(authenticate_web_token(state, app.admin.access_token.as_ref().unwrap()).await.is_err());
}
