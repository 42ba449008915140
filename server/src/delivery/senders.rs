//! The delivery settings, and the senders built from them.

use std::sync::Arc;

use anyhow::{Context, bail};
use tokio::sync::Mutex;

use super::mail::Mailer;
use super::push::PushSender;
use super::relay::RelaySender;
use super::smtp::SmtpMailer;

#[derive(Clone, clap::Args)]
pub struct DeliverySettings {
    /// HTTPS URL that receives pushes as signed POST requests [default: no pushes].
    #[arg(long, global = true, env = "COUNTERSIGN_PUSH_RELAY_URL", hide_env_values = true)]
    push_relay_url: Option<String>,

    /// Key of at least 32 characters that signs the requests to the push relay.
    #[arg(long, global = true, env = "COUNTERSIGN_PUSH_RELAY_SECRET", hide_env_values = true)]
    push_relay_secret: Option<String>,

    /// Mail server, as smtps://user:password@host or smtp://host:587?tls=required [default: no mail].
    #[arg(long, global = true, env = "COUNTERSIGN_SMTP_URL", hide_env_values = true)]
    smtp_url: Option<String>,

    /// Sender of all mail, such as "Countersign <alerts@example.com>".
    #[arg(long, global = true, env = "COUNTERSIGN_MAIL_FROM")]
    mail_from: Option<String>,
}

#[derive(Default)]
pub struct Senders {
    pub push_sender: Option<Arc<dyn PushSender>>,
    pub mailer: Option<Arc<dyn Mailer>>,
    /// Each is held during a run of its outbox, so that two runs never send the same row.
    pub(super) push_lock: Mutex<()>,
    pub(super) mail_lock: Mutex<()>,
}

impl Senders {
    pub fn from_settings(settings: &DeliverySettings) -> anyhow::Result<Self> {
        let mut senders = Self::default();
        match (&settings.push_relay_url, &settings.push_relay_secret) {
            (Some(url), Some(secret)) => {
                senders.push_sender = Some(Arc::new(RelaySender::new(url, secret)?));
            }
            (Some(_), None) => bail!("--push-relay-url requires --push-relay-secret"),
            (None, Some(_)) => bail!("--push-relay-secret requires --push-relay-url"),
            (None, None) => {}
        }
        match (&settings.smtp_url, &settings.mail_from) {
            (Some(url), Some(from)) => {
                let from = from.parse().with_context(|| format!("invalid --mail-from {from:?}"))?;
                senders.mailer = Some(Arc::new(SmtpMailer::new(url, from)?));
            }
            (Some(_), None) => bail!("--smtp-url requires --mail-from"),
            (None, Some(_)) => bail!("--mail-from requires --smtp-url"),
            (None, None) => {}
        }
        Ok(senders)
    }

    pub fn can_send_mail(&self) -> bool {
        self.mailer.is_some()
    }
}

/// Whether `url` names this machine, the only host that may be reached without TLS.
pub(super) fn is_loopback_url(url: &reqwest::Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost" || host.parse().is_ok_and(|address: std::net::IpAddr| address.is_loopback())
}
