use std::path::Path;

use countersign::database::DATABASE_FILE_NAME;
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions};
use tempfile::TempDir;
use tokio::process::Command;

use super::{Browser, get_latest_audit_entry};
use crate::support::{DOMAIN, TestApp};

#[derive(Debug)]
pub struct CommandOutput {
    is_success: bool,
    stdout: String,
    stderr: String,
}

impl CommandOutput {
    #[track_caller]
    pub fn expect_success(self) -> String {
        assert!(self.is_success, "{self:?}");
        self.stdout
    }

    #[track_caller]
    pub fn assert_failure(&self, text: &str) {
        let has_text = self.stdout.contains(text) || self.stderr.contains(text);
        assert!(!self.is_success && has_text, "expected a failure with {text:?}, got {self:?}");
    }
}

/// Runs the production binary.
pub async fn run_command(data_directory: &Path, arguments: &[&str]) -> CommandOutput {
    let mut command = Command::new(env!("CARGO_BIN_EXE_countersign"));
    command.env("COUNTERSIGN_DATA_DIRECTORY", data_directory).args(arguments).kill_on_drop(true);
    let output = command.output().await.unwrap();
    CommandOutput {
        is_success: output.status.success(),
        stdout: String::from_utf8(output.stdout).unwrap(),
        stderr: String::from_utf8(output.stderr).unwrap(),
    }
}

pub fn get_data_directory(app: &TestApp) -> &Path {
    &app.get_state().settings.data_directory
}

async fn create_workspace(directory: &TempDir, domain: &str, admin_email: &str) -> CommandOutput {
    let arguments =
        ["workspace", "create", "--name=Acme", "--domain", domain, "--admin-email", admin_email];
    run_command(directory.path(), &arguments).await
}

/// Edits the first workspace's log as someone with the database file could.
async fn tamper_with_audit_log(app: &TestApp, statement: &str, condition: &str) {
    let options =
        SqliteConnectOptions::new().filename(get_data_directory(app).join(DATABASE_FILE_NAME));
    let statements = format!(
        "DROP TRIGGER audit_entries_reject_update; DROP TRIGGER audit_entries_reject_delete;
         {statement} WHERE workspace_id = x'{}' AND {condition}",
        app.workspace_id.simple()
    );
    let mut connection = options.connect().await.unwrap();
    sqlx::raw_sql(AssertSqlSafe(statements)).execute(&mut connection).await.unwrap();
}

async fn verify_audit_log(app: &TestApp) -> CommandOutput {
    run_command(get_data_directory(app), &["audit", "verify"]).await
}

#[tokio::test]
async fn workspace_create_prints_only_the_invitation_link() {
    let directory = TempDir::new().unwrap();
    let output = create_workspace(&directory, DOMAIN, "ruth@example.com").await.expect_success();
    assert!(output.starts_with("http://127.0.0.1:8080/invitations/"), "{output}");
    assert_eq!(output.lines().count(), 1);
}

#[tokio::test]
async fn workspace_create_names_the_bad_flag_and_creates_nothing() {
    let directory = TempDir::new().unwrap();
    create_workspace(&directory, DOMAIN, "ruth").await.assert_failure("--admin-email");
    create_workspace(&directory, "acme inc", "ruth@example.com").await.assert_failure("--domain");
    create_workspace(&directory, DOMAIN, "ruth@example.com").await.expect_success();
    create_workspace(&directory, DOMAIN, "ruth@example.com")
        .await
        .assert_failure("already has this domain");
}

#[tokio::test]
async fn invite_admin_replaces_the_first_link() {
    let directory = TempDir::new().unwrap();
    let first_link =
        create_workspace(&directory, DOMAIN, "ruth@example.com").await.expect_success();
    let arguments =
        ["workspace", "invite-admin", "--domain", DOMAIN, "--admin-email=ruth@example.com"];
    assert_ne!(run_command(directory.path(), &arguments).await.expect_success(), first_link);
}

#[tokio::test]
async fn bad_settings_stop_start_up_with_their_name() {
    let directory = TempDir::new().unwrap();
    let settings = [
        ("--listen-address", "everywhere"),
        ("--public-url", "https://example.com/countersign"),
        ("--public-url", "ftp://example.com"),
        ("--trusted-proxies", "10.0.0.0/99"),
        ("--mail-from", "alerts@example.com"),
    ];
    for (flag, value) in settings {
        run_command(directory.path(), &["serve", flag, value]).await.assert_failure(flag);
    }
}

#[tokio::test]
async fn audit_verify_prints_the_head_hash() {
    let app = TestApp::start().await;
    Browser::sign_in_as_admin(&app).await;
    let head = get_latest_audit_entry(&app).await;
    let expected_line = format!(
        "{DOMAIN}: {} entries verified, head hash {}",
        head["sequence"],
        head["hash"].as_str().unwrap()
    );
    assert_eq!(verify_audit_log(&app).await.expect_success().lines().next(), Some(&*expected_line));
}

#[tokio::test]
async fn audit_verify_fails_at_the_edited_row() {
    let statements = [
        "UPDATE audit_entries SET object_label = 'Someone else'",
        "UPDATE audit_entries SET hash = 'abc'",
        "UPDATE audit_entries SET object_type = 'unknown'",
        "UPDATE audit_entries SET at = 9223372036854775807",
        "DELETE FROM audit_entries",
    ];
    for statement in statements {
        let app = TestApp::start().await;
        tamper_with_audit_log(&app, statement, "sequence = 4").await;
        verify_audit_log(&app).await.assert_failure(&format!("{DOMAIN}: broken at entry 4:"));
    }
}

#[tokio::test]
async fn known_hash_reveals_removed_newest_entries() {
    let app = TestApp::start().await;
    let head = get_latest_audit_entry(&app).await;
    let arguments = ["audit", "verify", "--known-hash", head["hash"].as_str().unwrap()];
    run_command(get_data_directory(&app), &arguments).await.expect_success();
    tamper_with_audit_log(&app, "DELETE FROM audit_entries", "sequence > 4").await;
    run_command(get_data_directory(&app), &arguments).await.assert_failure("is in no chain");
}

#[tokio::test]
async fn audit_verify_fails_without_a_database() {
    let directory = TempDir::new().unwrap();
    run_command(directory.path(), &["audit", "verify"]).await.assert_failure("--data-directory");
}
