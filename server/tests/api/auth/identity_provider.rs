//! A provider that signs whatever claims a test chooses: its authorization code is their JSON.

use std::collections::HashMap;

use axum::routing::{get, post};
use axum::{Form, Json, Router};
use countersign::database::Origin;
use countersign::sso::{ProviderInput, build_code_challenge, set_provider};
use jsonwebtoken::{EncodingKey, Header};
use reqwest::{Method, Url};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, merge_json};

pub const CLIENT_ID: &str = "countersign";
pub const CLIENT_SECRET: &str = "a client secret of at least 32 bytes";
pub const CODE_VERIFIER: &str = "the-verifier-of-the-app";

pub struct TestProvider {
    pub issuer: String,
}

/// A browser that has reached the provider.
pub struct Authorization {
    state: String,
    claims: Value,
}

impl TestProvider {
    /// Starts a provider, and makes it that of the app's first workspace.
    pub async fn start(app: &TestApp) -> Self {
        let provider = Self::start_unconfigured().await;
        provider.configure_workspace(app, app.workspace_id).await;
        provider
    }

    pub async fn start_unconfigured() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let issuer = format!("http://{}", listener.local_addr().unwrap());
        let metadata = json!({
            "issuer": issuer,
            "authorization_endpoint": format!("{issuer}/authorize"),
            "token_endpoint": format!("{issuer}/token"),
            "jwks_uri": format!("{issuer}/jwks"),
            "response_types_supported": ["code"],
            "subject_types_supported": ["public"],
            "id_token_signing_alg_values_supported": ["HS256"],
        });
        let router = Router::new()
            .route("/.well-known/openid-configuration", get(Json(metadata)))
            .route("/jwks", get(Json(json!({ "keys": [] }))))
            .route("/token", post(issue_id_token));
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { issuer }
    }

    pub async fn configure_workspace(&self, app: &TestApp, workspace_id: Uuid) {
        let input = ProviderInput {
            issuer: self.issuer.clone(),
            client_id: CLIENT_ID.to_owned(),
            client_secret: CLIENT_SECRET.to_owned(),
        };
        set_provider(app.get_state(), Origin::system(workspace_id), input).await.unwrap();
    }

    /// Starts a sign-in to `domain`, with valid claims for `member@acme.example`.
    pub async fn authorize(&self, app: &TestApp, domain: &str) -> Authorization {
        let redirect = start_sso(app, domain).await.expect_success();
        let query = parse_query(redirect["url"].as_str().unwrap());
        let now = app.get_time().as_milliseconds() / 1000;
        let claims = json!({
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "email": "member@acme.example",
            "nonce": query["nonce"],
            "iat": now,
            "exp": now + 3600,
        });
        Authorization { state: query["state"].clone(), claims }
    }

    /// Returns the answer to redeeming the code, which is tokens or an MFA token.
    pub async fn sign_in(&self, app: &TestApp, domain: &str, overrides: Value) -> Value {
        let query = self.authorize(app, domain).await.finish(app, overrides).await;
        redeem_code(app, &query["code"], CODE_VERIFIER).await.expect_success()
    }
}

impl Authorization {
    pub async fn send_callback(&self, app: &TestApp, overrides: Value) -> reqwest::Response {
        let code = merge_json(self.claims.clone(), overrides).to_string();
        let request = app.anonymous.build_request(Method::GET, "/auth/sso/callback");
        request.query(&[("state", &self.state), ("code", &code)]).send().await.unwrap()
    }

    /// Returns the query with which the browser returns to the app.
    pub async fn finish(&self, app: &TestApp, overrides: Value) -> HashMap<String, String> {
        let response = self.send_callback(app, overrides).await;
        let location = response.headers()["location"].to_str().unwrap();
        assert!(location.starts_with("countersign://sso?"), "{location}");
        parse_query(location)
    }
}

pub async fn start_sso(app: &TestApp, domain: &str) -> TestResponse {
    let body = json!({ "domain": domain, "codeChallenge": build_code_challenge(CODE_VERIFIER) });
    app.anonymous.post("/auth/sso", body).await
}

pub async fn redeem_code(app: &TestApp, code: &str, code_verifier: &str) -> TestResponse {
    app.anonymous.post("/auth/sso", json!({ "code": code, "codeVerifier": code_verifier })).await
}

fn parse_query(url: &str) -> HashMap<String, String> {
    Url::parse(url).unwrap().query_pairs().into_owned().collect()
}

/// The claim `signingSecret` replaces the key that signs the token.
async fn issue_id_token(Form(form): Form<HashMap<String, String>>) -> Json<Value> {
    let claims: Value = serde_json::from_str(&form["code"]).unwrap();
    let secret = claims["signingSecret"].as_str().unwrap_or(CLIENT_SECRET);
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    let id_token = jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap();
    Json(json!({ "access_token": "unused", "token_type": "bearer", "id_token": id_token }))
}
