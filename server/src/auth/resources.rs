use std::time::Duration;

use super::encryption::SecretCipher;
use crate::config::Settings;

const PROVIDER_TIMEOUT: Duration = Duration::from_secs(8);

pub struct AuthResources {
    pub cipher: SecretCipher,
    /// For identity providers. It follows no redirect, which could lead to any address.
    pub provider_client: reqwest::Client,
}

impl AuthResources {
    pub fn load(settings: &Settings) -> anyhow::Result<Self> {
        let provider_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(PROVIDER_TIMEOUT)
            .build()?;
        Ok(Self { cipher: SecretCipher::load(&settings.data_directory)?, provider_client })
    }
}
