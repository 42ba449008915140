//! The files. An upload streams into `uploads/`, and moves to `attachments/<id>` once accepted.

use std::fs::{self, File};
use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};
use std::time::Duration;

use tempfile::{NamedTempFile, TempPath};
use uuid::Uuid;

pub const ATTACHMENT_DIRECTORY_NAME: &str = "attachments";
const UPLOAD_DIRECTORY_NAME: &str = "uploads";

/// Far longer than an upload may take, so only a crash leaves a temporary file this old.
const ABANDONED_UPLOAD_AGE: Duration = Duration::from_secs(24 * 60 * 60);

pub fn build_content_path(data_directory: &Path, id: Uuid) -> PathBuf {
    data_directory.join(ATTACHMENT_DIRECTORY_NAME).join(id.to_string())
}

/// Dropping the returned path removes the file.
pub fn create_temporary_file(data_directory: &Path) -> io::Result<(File, TempPath)> {
    let directory = data_directory.join(UPLOAD_DIRECTORY_NAME);
    fs::create_dir_all(&directory)?;
    Ok(NamedTempFile::new_in(directory)?.into_parts())
}

/// Makes the content durable under its final name. Dropping the returned path still removes the
/// file, until `keep` is called on it. Blocks.
pub fn store_content(
    data_directory: &Path,
    temporary_path: TempPath,
    id: Uuid,
) -> io::Result<TempPath> {
    let directory = data_directory.join(ATTACHMENT_DIRECTORY_NAME);
    if !directory.exists() {
        fs::create_dir_all(&directory)?;
        File::open(data_directory)?.sync_all()?;
    }
    let content_path = TempPath::try_from_path(build_content_path(data_directory, id))?;
    File::open(&temporary_path)?.sync_all()?;
    temporary_path.persist(&content_path)?;
    File::open(directory)?.sync_all()?;
    Ok(content_path)
}

pub async fn remove_content(data_directory: &Path, id: Uuid) -> io::Result<()> {
    ignore_not_found(tokio::fs::remove_file(build_content_path(data_directory, id)).await)
}

pub async fn remove_abandoned_uploads(data_directory: &Path) -> io::Result<()> {
    let remove_files = async {
        let mut entries = tokio::fs::read_dir(data_directory.join(UPLOAD_DIRECTORY_NAME)).await?;
        while let Some(entry) = entries.next_entry().await? {
            let age = entry.metadata().await?.modified()?.elapsed().unwrap_or_default();
            if age > ABANDONED_UPLOAD_AGE {
                tokio::fs::remove_file(entry.path()).await?;
            }
        }
        Ok(())
    };
    // The directory does not exist before the first upload, and an upload can finish meanwhile.
    ignore_not_found(remove_files.await)
}

fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
