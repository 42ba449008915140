use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use reqwest::Url;
use tokio::time::timeout;

use super::mail::{Mail, Mailer};
use super::senders::is_loopback_url;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(url).context("invalid --smtp-url")?;
        let url = Url::parse(url).context("invalid --smtp-url")?;
        let requires_tls = url.scheme() == "smtps"
            || url.query_pairs().any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            requires_tls || is_loopback_url(&url),
            "--smtp-url must use smtps:// or ?tls=required, unless its host is loopback"
        );
        Ok(Self { transport: builder.build(), from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, mail.to.parse().context("invalid recipient address")?))
            .subject(mail.subject.replace(char::is_control, " "))
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body.clone())?;
        timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("mail server timed out")??;
        Ok(())
    }
}
