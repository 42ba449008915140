use reqwest::header::{COOKIE, HeaderMap, LOCATION, SET_COOKIE};
use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder};

use super::build_email;
use crate::support::{DOMAIN, PASSWORD, TestApp, TestClient};

/// A client that posts forms and sends one cookie.
pub struct Browser {
    client: TestClient,
    pub cookie: String,
}

impl Browser {
    pub fn new(app: &TestApp) -> Self {
        Self { client: app.anonymous.clone(), cookie: String::new() }
    }

    pub async fn sign_in_as_admin(app: &TestApp) -> Self {
        Self::sign_in(app, DOMAIN, &build_email("admin")).await
    }

    pub async fn sign_in(app: &TestApp, domain: &str, email: &str) -> Self {
        let browser = Self::new(app);
        let response = browser.submit_password(domain, email, PASSWORD).await;
        response.assert_redirect("/console");
        Self { cookie: response.get_cookie(), ..browser }
    }

    pub async fn submit_password(&self, domain: &str, email: &str, password: &str) -> PageResponse {
        let fields = [("domain", domain), ("email", email), ("password", password)];
        self.post("/console/sign-in", &fields).await
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.build_request(method, path).header(COOKIE, &self.cookie)
    }

    pub async fn get(&self, path: &str) -> PageResponse {
        PageResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, fields: &[(&str, &str)]) -> PageResponse {
        PageResponse::receive(self.build_request(Method::POST, path).form(fields)).await
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> PageResponse {
        PageResponse::receive(self.build_request(Method::POST, path).multipart(form)).await
    }
}

#[derive(Debug)]
pub struct PageResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub html: String,
}

impl PageResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        Self { status, headers, html: response.text().await.unwrap() }
    }

    /// Returns "name=value" of the first cookie that the response sets.
    pub fn get_cookie(&self) -> String {
        self.headers[SET_COOKIE].to_str().unwrap().split(';').next().unwrap().to_owned()
    }

    /// Returns the path that the response redirects to.
    #[track_caller]
    pub fn expect_redirect(&self) -> &str {
        assert_eq!(self.status, 303, "{}", self.html);
        self.headers[LOCATION].to_str().unwrap().split('?').next().unwrap()
    }

    #[track_caller]
    pub fn assert_redirect(&self, path: &str) {
        assert_eq!(self.expect_redirect(), path);
    }

    /// Asserts that the form was accepted, which a redirect to the sign-in page would not show.
    #[track_caller]
    pub fn assert_saved(&self) {
        assert_ne!(self.expect_redirect(), "/console/sign-in");
    }

    #[track_caller]
    pub fn assert_page(&self, status: u16, text: &str) {
        assert!(
            self.status == status && self.html.contains(text),
            "expected {status} with {text:?}, got {}: {}",
            self.status,
            self.html
        );
    }

    pub fn get_hidden_value(&self, name: &str) -> &str {
        let (_, rest) = self.html.split_once(&format!(r#"name="{name}" value=""#)).unwrap();
        rest.split('"').next().unwrap()
    }
}
