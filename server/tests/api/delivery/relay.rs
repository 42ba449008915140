//! The real relay sender, against a relay on a loopback port.

use axum::Router;
use axum::http::{HeaderMap, StatusCode};
use axum::routing::post;
use chrono::TimeDelta;
use hmac::{Hmac, KeyInit, Mac};
use serde_json::{Value, json};
use sha2::Sha256;
use tokio::net::TcpListener;
use tokio::sync::{mpsc, oneshot};

use super::{list_failures, register_token};
use crate::approvals::create_approval;
use crate::support::TestApp;

const SECRET: &str = "0123456789abcdef0123456789abcdef";

struct RelayRequest {
    headers: HeaderMap,
    body: String,
    response_sender: oneshot::Sender<(StatusCode, String)>,
}

/// An app with one push queued, and the requests that its relay receives.
struct RelayTest {
    app: TestApp,
    requests: mpsc::UnboundedReceiver<RelayRequest>,
}

impl RelayTest {
    async fn start() -> Self {
        let (request_sender, requests) = mpsc::unbounded_channel();
        let handler = async move |headers: HeaderMap, body: String| {
            let (response_sender, response) = oneshot::channel();
            request_sender.send(RelayRequest { headers, body, response_sender }).unwrap();
            response.await.unwrap()
        };
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}/push", listener.local_addr().unwrap());
        tokio::spawn(
            axum::serve(listener, Router::new().route("/push", post(handler))).into_future(),
        );

        let app =
            TestApp::start_with_flags(&["--push-relay-url", &url, "--push-relay-secret", SECRET])
                .await;
        register_token(&app.approver, "phone").await.expect_success();
        // The deadline is late enough that no SLA alert joins the push.
        create_approval(&app, json!({ "deadline": app.get_time() + TimeDelta::days(7) })).await;
        Self { app, requests }
    }

    /// Moves the clock by `seconds`, and answers the request that then arrives, if one does.
    async fn answer_after(
        &mut self,
        seconds: i64,
        status: u16,
        body: &str,
    ) -> Option<(HeaderMap, String)> {
        let mut run = Box::pin(self.app.advance_clock(TimeDelta::seconds(seconds)));
        let request = tokio::select! {
            () = &mut run => return None,
            request = self.requests.recv() => request.unwrap(),
        };
        request.response_sender.send((status.try_into().unwrap(), body.to_owned())).unwrap();
        run.await;
        Some((request.headers, request.body))
    }
}

#[tokio::test]
async fn request_is_signed_over_its_timestamp_and_body() {
    let mut test = RelayTest::start().await;
    let (headers, body) = test.answer_after(0, 204, "").await.unwrap();
    let timestamp = headers["countersign-timestamp"].to_str().unwrap();
    assert_eq!(timestamp, test.app.get_time().to_date_time().timestamp().to_string());
    Hmac::<Sha256>::new_from_slice(SECRET.as_bytes())
        .unwrap()
        .chain_update(format!("{timestamp}.{body}"))
        .verify_slice(&hex::decode(&headers["countersign-signature"]).unwrap())
        .unwrap();
    assert_eq!(serde_json::from_str::<Value>(&body).unwrap()["pushes"][0]["token"], "phone");
}

#[tokio::test]
async fn failed_push_is_retried_with_backoff_across_a_restart() {
    let mut test = RelayTest::start().await;
    let (_, first_body) = test.answer_after(0, 503, "").await.unwrap();
    assert!(test.answer_after(9, 204, "").await.is_none());
    assert!(test.answer_after(1, 503, "").await.is_some());
    test.app.restart().await;
    assert!(test.answer_after(19, 204, "").await.is_none());
    assert_eq!(test.answer_after(1, 204, "").await.unwrap().1, first_body);
    assert!(test.answer_after(3600, 204, "").await.is_none());
}

#[tokio::test]
async fn failure_is_reported_until_a_retry_succeeds() {
    let mut test = RelayTest::start().await;
    test.answer_after(0, 503, "").await;
    assert_eq!(
        list_failures(&test.app).await[0].last_error,
        "relay answered 503 Service Unavailable"
    );
    test.answer_after(10, 204, "").await;
    assert!(list_failures(&test.app).await.is_empty());
}

#[tokio::test]
async fn push_that_fails_for_a_day_is_dropped() {
    let mut test = RelayTest::start().await;
    test.answer_after(24 * 3600, 503, "").await.unwrap();
    assert!(list_failures(&test.app).await.is_empty());
}

#[tokio::test]
async fn token_that_the_relay_reports_as_invalid_gets_no_further_push() {
    let mut test = RelayTest::start().await;
    test.answer_after(0, 200, r#"{ "invalidTokens": ["phone"] }"#).await.unwrap();
    create_approval(&test.app, json!({})).await;
    assert!(test.answer_after(0, 204, "").await.is_none());
}

#[tokio::test]
async fn stalled_relay_blocks_no_write_or_job() {
    let mut test = RelayTest::start().await;
    let state = test.app.get_state().clone();
    let delivery = tokio::spawn(async move { countersign::jobs::deliver_pushes(&state).await });
    let _unanswered_request = test.requests.recv().await.unwrap();
    create_approval(&test.app, json!({})).await;
    countersign::jobs::run_due_jobs(test.app.get_state()).await;
    countersign::jobs::deliver_mail(test.app.get_state()).await;
    assert!(!delivery.is_finished());
}
