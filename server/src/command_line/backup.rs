//! A consistent copy of a data directory that is in use.

use std::fs::{self, File, Permissions};
use std::io::{self, ErrorKind};
use std::os::unix::fs::PermissionsExt;
use std::path::{self, Path};

use anyhow::{Context, ensure};

use super::open_read_only_database;
use crate::attachments::ATTACHMENT_DIRECTORY_NAME;
use crate::database::DATABASE_FILE_NAME;
use crate::keys::KEY_DIRECTORY_NAME;

/// `output_directory` appears only once the copy is complete and on disk.
pub async fn create_backup(data_directory: &Path, output_directory: &Path) -> anyhow::Result<()> {
    let mut connection = open_read_only_database(data_directory).await?;
    let output_directory = path::absolute(output_directory)?;
    let describe_failure =
        || format!("cannot write output_directory {}", output_directory.display());
    let has_entries =
        fs::read_dir(&output_directory).is_ok_and(|mut entries| entries.next().is_some());
    ensure!(!has_entries, "output_directory {} is not empty", output_directory.display());
    let parent_directory = output_directory.parent().with_context(describe_failure)?;
    fs::create_dir_all(parent_directory).with_context(describe_failure)?;
    let staging_directory = tempfile::Builder::new()
        .prefix(".countersign-backup-")
        .permissions(Permissions::from_mode(0o700))
        .tempdir_in(parent_directory)
        .with_context(describe_failure)?;
    let staging_path = staging_directory.path();

    // Stored files never change. The first pass keeps those that are deleted just after the
    // snapshot, and the second adds those that were stored just before it.
    copy_stored_files(data_directory, staging_path)?;
    let database_path = staging_path.join(DATABASE_FILE_NAME);
    sqlx::query("VACUUM INTO ?")
        .bind(database_path.to_str().with_context(describe_failure)?)
        .execute(&mut connection)
        .await
        .with_context(describe_failure)?;
    File::open(&database_path)?.sync_all()?;
    copy_stored_files(data_directory, staging_path)?;

    File::open(staging_path)?.sync_all()?;
    fs::rename(staging_path, &output_directory).with_context(describe_failure)?;
    File::open(parent_directory)?.sync_all()?;
    println!("Backed up to {}", output_directory.display());
    Ok(())
}

fn copy_stored_files(data_directory: &Path, output_directory: &Path) -> anyhow::Result<()> {
    for name in [KEY_DIRECTORY_NAME, ATTACHMENT_DIRECTORY_NAME] {
        let source = data_directory.join(name);
        copy_missing_files(&source, &output_directory.join(name))
            .with_context(|| format!("cannot copy {}", source.display()))?;
    }
    Ok(())
}

/// Skips a `source` that the server deleted meanwhile.
fn copy_missing_files(source: &Path, target: &Path) -> io::Result<()> {
    if source.is_dir() {
        fs::create_dir_all(target)?;
        for entry in fs::read_dir(source)? {
            let entry = entry?;
            copy_missing_files(&entry.path(), &target.join(entry.file_name()))?;
        }
        return File::open(target)?.sync_all();
    }
    if target.exists() {
        return Ok(());
    }
    match fs::copy(source, target) {
        Ok(_) => File::open(target)?.sync_all(),
        Err(error) if error.kind() == ErrorKind::NotFound && !source.exists() => Ok(()),
        Err(error) => Err(error),
    }
}
