//! The production binary, killed while it writes.

use std::net::TcpListener;
use std::path::Path;
use std::process::Stdio;
use std::sync::Arc;

use chrono::TimeDelta;
use clap::Parser;
use countersign::auth::sessions::start_session;
use countersign::config::Settings;
use countersign_dev::DevelopmentServer;
use countersign_dev::workspaces::create_workspace;
use futures_util::{StreamExt, stream};
use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use uuid::Uuid;

const KILL_COUNT: usize = 50;
const CONCURRENT_WRITE_COUNT: usize = 16;

fn build_command(data_directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_countersign"));
    command.env("COUNTERSIGN_DATA_DIRECTORY", data_directory).kill_on_drop(true);
    command
}

/// Returns the process and its URL once it logs that it is listening.
async fn start_server(data_directory: &Path) -> (Child, String) {
    let address = TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap().to_string();
    let mut command = build_command(data_directory);
    command
        .args(["serve", "--listen-address", &address])
        .env("COUNTERSIGN_LOG", "countersign::server=info");
    let mut process = command.stderr(Stdio::piped()).spawn().unwrap();
    let first_line = BufReader::new(process.stderr.as_mut().unwrap())
        .lines()
        .next_line()
        .await
        .unwrap()
        .unwrap();
    assert!(first_line.contains("listening"), "{first_line}");
    (process, format!("http://{address}"))
}

#[tokio::test]
async fn acknowledged_writes_survive_sigkill_whole_and_once() {
    let data_directory = tempfile::tempdir().unwrap();
    let settings = Settings::parse_from([
        "countersign",
        "--data-directory",
        data_directory.path().to_str().unwrap(),
    ]);
    let state = DevelopmentServer::open(settings, Arc::default()).await.unwrap().state;
    let members = ["member", "approver"].map(|role| json!({ "email": format!("{role}@acme.example"), "name": role, "password": "password", "role": role }));
    let fixture = serde_json::from_value(
        json!({ "domain": "acme.example", "name": "Acme", "members": members }),
    )
    .unwrap();
    let workspace = create_workspace(&state, fixture).await.unwrap();
    let access_token =
        start_session(&state, workspace.id, workspace.members[0].id).await.unwrap().access_token;
    let client = reqwest::Client::builder().no_proxy().build().unwrap();
    let create_approval = async |url: &str| -> reqwest::Result<Uuid> {
        let (approver_id, deadline) =
            (workspace.members[1].id, state.clock.now() + TimeDelta::days(1));
        let body = json!({ "clientId": Uuid::new_v4(), "subject": "Wrap", "summary": "", "approverIds": [approver_id], "deadline": deadline });
        let request =
            client.post(format!("{url}/approvals")).bearer_auth(&access_token).json(&body);
        let approval: Value = request.send().await?.error_for_status()?.json().await?;
        Ok(approval["id"].as_str().unwrap().parse().unwrap())
    };

    let mut acknowledged_ids = Vec::new();
    for round in 0..KILL_COUNT {
        let (mut process, url) = start_server(data_directory.path()).await;
        let mut responses = stream::repeat(&url)
            .map(|url| create_approval(url))
            .buffer_unordered(CONCURRENT_WRITE_COUNT)
            .boxed_local();
        for _ in 0..=round {
            acknowledged_ids.push(responses.next().await.unwrap().unwrap());
        }
        process.kill().await.unwrap();
    }

    let mut reader = state.database.acquire_reader().await.unwrap();
    let rows: Vec<(Uuid, i64, i64, i64)> = sqlx::query_as(
        "SELECT id, (SELECT count(*) FROM decision_events WHERE approval_id = approvals.id),
            (SELECT count(*) FROM inbox_items WHERE target_id = approvals.id),
            (SELECT count(*) FROM audit_entries WHERE object_id = approvals.id)
         FROM approvals",
    )
    .fetch_all(&mut *reader)
    .await
    .unwrap();
    assert!(
        acknowledged_ids.iter().all(|id| rows.iter().any(|row| row.0 == *id)),
        "an acknowledged approval is missing"
    );
    assert!(
        rows.iter().all(|&(_, events, items, entries)| [events, items, entries] == [1; 3]),
        "an approval is incomplete"
    );
    assert!(
        build_command(data_directory.path())
            .args(["audit", "verify"])
            .output()
            .await
            .unwrap()
            .status
            .success()
    );
}
