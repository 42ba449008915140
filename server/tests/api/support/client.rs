use std::collections::HashMap;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use chrono::TimeDelta;
use countersign::auth::sessions;
use countersign::auth::tokens::ACCESS_AUDIENCE;
use countersign::state::AppState;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

#[derive(Clone)]
pub struct TestClient {
    pub user_id: Uuid,
    pub access_token: Option<String>,
    /// Shared by every client of one app, so that a restart moves them all.
    address: Arc<Mutex<SocketAddr>>,
    http: reqwest::Client,
}

impl TestClient {
    pub fn new(address: SocketAddr) -> Self {
        let builder = reqwest::Client::builder().no_proxy().tls_built_in_root_certs(false);
        let http = builder.redirect(reqwest::redirect::Policy::none()).build().unwrap();
        Self {
            user_id: Uuid::nil(),
            access_token: None,
            address: Arc::new(Mutex::new(address)),
            http,
        }
    }

    /// Returns a signed-in client whose access token outlasts moves of the clock.
    pub async fn start_session(&self, state: &AppState, workspace_id: Uuid, user_id: Uuid) -> Self {
        let now = state.clock.now();
        let tokens = sessions::start_session(state, workspace_id, user_id).await.unwrap();
        let signer = &state.token_signer;
        let session_id: Uuid =
            signer.verify_token(ACCESS_AUDIENCE, &tokens.access_token, now).unwrap().subject;
        let access_token =
            signer.sign_token(ACCESS_AUDIENCE, session_id, now + TimeDelta::days(30)).unwrap();
        Self { user_id, ..self.with_access_token(&access_token) }
    }

    pub fn with_access_token(&self, access_token: &str) -> Self {
        Self { access_token: Some(access_token.to_owned()), ..self.clone() }
    }

    pub fn get_address(&self) -> SocketAddr {
        *self.address.lock().unwrap()
    }

    pub fn set_address(&self, address: SocketAddr) {
        *self.address.lock().unwrap() = address;
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("http://{}{path}", self.get_address()));
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(method, path).json(&body)).await
    }

    /// Returns the items of the first page.
    pub async fn list(&self, path: &str) -> Vec<Value> {
        self.get(path).await.expect_success()["items"].as_array().unwrap().clone()
    }

    /// Returns each row of a CSV download, by column name.
    pub async fn download_csv(&self, path: &str) -> Vec<HashMap<String, String>> {
        let text = self.get(path).await.expect_success();
        csv::Reader::from_reader(text.as_str().unwrap().as_bytes())
            .deserialize()
            .map(Result::unwrap)
            .collect()
    }

    /// Follows `nextCursor` to the end. `path` already has a query string.
    pub async fn list_all_pages(&self, path: &str) -> Vec<Value> {
        let mut page = self.get(path).await.expect_success();
        let mut items = page["items"].as_array().unwrap().clone();
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self.get(&format!("{path}&cursor={cursor}")).await.expect_success();
            items.extend_from_slice(page["items"].as_array().unwrap());
        }
        items
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    /// A body that is not JSON is a string.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let text = response.text().await.unwrap();
        Self { status, body: serde_json::from_str(&text).unwrap_or(Value::String(text)) }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "expected 2xx, got {self:?}");
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!((self.status, self.body["code"].as_str()), (status, Some(code)), "{self:?}");
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(422, "validation_failed");
        assert!(
            self.body["fieldErrors"][field].is_string(),
            "expected an error for {field}, got {self:?}"
        );
    }
}
