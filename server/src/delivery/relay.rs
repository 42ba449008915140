//! Sends pushes to the operator's relay. docs/alerts.md has the contract.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use hmac::{Hmac, KeyInit, Mac};
use reqwest::header::CONTENT_TYPE;
use reqwest::redirect::Policy;
use reqwest::{Client, Url};
use serde_json::json;
use sha2::Sha256;

use super::push::{Push, PushReceipt, PushSender};
use super::senders::is_loopback_url;
use crate::timestamp::Timestamp;

const MINIMUM_SECRET_LENGTH: usize = 32;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

pub struct RelaySender {
    url: Url,
    signer: Hmac<Sha256>,
    client: Client,
}

impl RelaySender {
    pub fn new(url: &str, secret: &str) -> anyhow::Result<Self> {
        let url = Url::parse(url).context("invalid --push-relay-url")?;
        let is_loopback = is_loopback_url(&url);
        ensure!(
            url.scheme() == "https" || (url.scheme() == "http" && is_loopback),
            "--push-relay-url must use https, or http with a loopback host"
        );
        ensure!(
            secret.chars().count() >= MINIMUM_SECRET_LENGTH,
            "--push-relay-secret must have at least {MINIMUM_SECRET_LENGTH} characters"
        );
        let builder = Client::builder().timeout(REQUEST_TIMEOUT).redirect(Policy::none());
        let client = if is_loopback { builder.no_proxy() } else { builder }.build()?;
        Ok(Self { url, signer: Hmac::new_from_slice(secret.as_bytes())?, client })
    }
}

#[async_trait]
impl PushSender for RelaySender {
    async fn send_pushes(&self, pushes: &[Push], now: Timestamp) -> anyhow::Result<PushReceipt> {
        let body = json!({ "pushes": pushes }).to_string();
        let timestamp = now.to_date_time().timestamp();
        let signature = self.signer.clone().chain_update(format!("{timestamp}.{body}")).finalize();
        let response = self
            .client
            .post(self.url.clone())
            .header(CONTENT_TYPE, "application/json")
            .header("Countersign-Timestamp", timestamp)
            .header("Countersign-Signature", hex::encode(signature.into_bytes()))
            .body(body)
            .send()
            .await
            // The error is shown in the console, and the URL can hold a credential.
            .map_err(reqwest::Error::without_url)?;
        ensure!(response.status().is_success(), "relay answered {}", response.status());
        // The response body is optional.
        Ok(response.json().await.unwrap_or_default())
    }
}
