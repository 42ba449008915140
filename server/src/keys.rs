//! Secret keys, generated into the data directory on first use, and random tokens.

use std::fs;
use std::io::Write;
use std::path::Path;

use anyhow::Context;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use sha2::{Digest, Sha256};

pub const KEY_DIRECTORY_NAME: &str = "keys";

/// Reads the 256-bit key `file_name`, after creating it with mode 0600 if it does not exist.
pub fn load_or_create_key(data_directory: &Path, file_name: &str) -> anyhow::Result<[u8; 32]> {
    let key_directory = data_directory.join(KEY_DIRECTORY_NAME);
    let path = key_directory.join(file_name);
    if !path.exists() {
        fs::create_dir_all(&key_directory)?;
        let mut file = tempfile::NamedTempFile::new_in(&key_directory)?;
        file.write_all(&rand::random::<[u8; 32]>())?;
        file.as_file().sync_all()?;
        file.persist_noclobber(&path)?;
    }
    let bytes = fs::read(&path).with_context(|| format!("cannot read key {}", path.display()))?;
    bytes.try_into().ok().with_context(|| format!("key {} is not 32 bytes", path.display()))
}

/// Returns 256 random bits as URL-safe text. Store only its `hash_sha256`.
pub fn generate_secret_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_sha256(content: impl AsRef<[u8]>) -> String {
    hex::encode(Sha256::digest(content))
}
