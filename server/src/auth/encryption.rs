//! AES-256-GCM for the secrets that the server must read back: MFA keys and SSO client secrets.

use std::path::Path;

use aes_gcm::aead::{Aead, Payload};
use aes_gcm::{Aes256Gcm, KeyInit};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::keys::load_or_create_key;

const NONCE_LENGTH: usize = 12;

pub struct SecretCipher(Aes256Gcm);

impl SecretCipher {
    pub fn load(data_directory: &Path) -> anyhow::Result<Self> {
        Ok(Self(Aes256Gcm::new(&load_or_create_key(data_directory, "encryption.key")?.into())))
    }

    /// Returns the nonce followed by the ciphertext, which decrypts only with the same `owner_id`.
    pub fn encrypt_secret(&self, secret: &[u8], owner_id: Uuid) -> ApiResult<Vec<u8>> {
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let payload = Payload { msg: secret, aad: owner_id.as_bytes() };
        let ciphertext = self.0.encrypt(&nonce.into(), payload).map_err(ApiError::internal)?;
        Ok([&nonce[..], &ciphertext].concat())
    }

    pub fn decrypt_secret(&self, encrypted_secret: &[u8], owner_id: Uuid) -> ApiResult<Vec<u8>> {
        let build_error = || {
            ApiError::internal(format!("encryption.key cannot decrypt the secret of {owner_id}"))
        };
        let (nonce, ciphertext) =
            encrypted_secret.split_first_chunk::<NONCE_LENGTH>().ok_or_else(build_error)?;
        let payload = Payload { msg: ciphertext, aad: owner_id.as_bytes() };
        self.0.decrypt(&(*nonce).into(), payload).map_err(|_| build_error())
    }
}
