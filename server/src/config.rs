//! Settings: each is a flag with an environment variable.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::Parser;
use reqwest::Url;

use crate::console::ConsoleSettings;
use crate::delivery::DeliverySettings;

#[derive(Clone, Parser)]
pub struct Settings {
    /// Directory that holds the database, attachments and keys.
    #[arg(long, global = true, env = "COUNTERSIGN_DATA_DIRECTORY", default_value = "data")]
    pub data_directory: PathBuf,

    /// IP address and port to listen on.
    #[arg(
        long,
        global = true,
        env = "COUNTERSIGN_LISTEN_ADDRESS",
        default_value = "127.0.0.1:8080"
    )]
    pub listen_address: SocketAddr,

    /// URL at which users reach this server, for links and redirects [default: the listen address].
    #[arg(long, global = true, env = "COUNTERSIGN_PUBLIC_URL")]
    pub public_url: Option<Url>,

    /// URL that returns the browser to the app after single sign-on.
    #[arg(
        long,
        global = true,
        env = "COUNTERSIGN_SSO_RETURN_URL",
        default_value = "countersign://sso"
    )]
    pub sso_return_url: Url,

    #[command(flatten)]
    pub console: ConsoleSettings,

    #[command(flatten)]
    pub delivery: DeliverySettings,
}

impl Settings {
    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        match &self.public_url {
            Some(url) => format!("{}{path}", url.as_str().trim_end_matches('/')),
            None => format!("http://{}{path}", self.listen_address),
        }
    }
}
