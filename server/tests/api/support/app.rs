use std::net::SocketAddr;
use std::sync::Arc;

use chrono::TimeDelta;
use clap::Parser;
use countersign::config::Settings;
use countersign::state::AppState;
use countersign::timestamp::Timestamp;
use countersign_dev::DevelopmentServer;
use countersign_dev::clock::DevelopmentClock;
use countersign_dev::workspaces::{CreatedWorkspace, create_workspace};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::net::TcpListener;
use uuid::Uuid;

use super::TestClient;

pub const DOMAIN: &str = "acme.example";
pub const PASSWORD: &str = "correct horse battery";
/// A Monday.
const START_TIME: &str = "2027-03-01T09:00:00Z";

/// A server with two workspaces. Each person's email is `<field name>@acme.example`.
pub struct TestApp {
    pub server: DevelopmentServer,
    pub workspace_id: Uuid,
    pub anonymous: TestClient,
    /// Role member, team Operations, reports to `manager`.
    pub requester: TestClient,
    /// Role member, team Finance, no manager.
    pub member: TestClient,
    /// Team Operations, reports to `manager`.
    pub approver: TestClient,
    /// Team Finance, no manager.
    pub second_approver: TestClient,
    /// Team Operations, reports to `admin`.
    pub manager: TestClient,
    pub auditor: TestClient,
    pub admin: TestClient,
    /// The admin of the other workspace.
    pub outsider: TestClient,
    _data_directory: TempDir,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_flags(&[]).await
    }

    pub async fn start_with_flags(flags: &[&str]) -> Self {
        let data_directory = TempDir::new().unwrap();
        let directory_flag = format!("--data-directory={}", data_directory.path().display());
        let settings = Settings::parse_from(["countersign", &directory_flag].iter().chain(flags));
        let start_time = serde_json::from_value(json!(START_TIME)).unwrap();
        let (server, anonymous) =
            spawn_server(settings, Arc::new(DevelopmentClock::frozen_at(start_time))).await;

        let members = [
            build_member("requester", "member", Some("Operations"), Some("manager")),
            build_member("member", "member", Some("Finance"), None),
            build_member("approver", "approver", Some("Operations"), Some("manager")),
            build_member("second_approver", "approver", Some("Finance"), None),
            build_member("manager", "manager", Some("Operations"), Some("admin")),
            build_member("auditor", "auditor", None, None),
            build_member("admin", "admin", None, None),
        ];
        let state = &server.state;
        let workspace =
            load_fixture(state, json!({ "domain": DOMAIN, "name": "Acme", "members": members }))
                .await;
        let other_members = [build_member("outsider", "admin", Some("Operations"), None)];
        let other = load_fixture(
            state,
            json!({ "domain": "other.example", "name": "Other", "members": other_members }),
        )
        .await;
        let sign_in = async |index: usize| {
            anonymous.start_session(state, workspace.id, workspace.members[index].id).await
        };
        Self {
            requester: sign_in(0).await,
            member: sign_in(1).await,
            approver: sign_in(2).await,
            second_approver: sign_in(3).await,
            manager: sign_in(4).await,
            auditor: sign_in(5).await,
            admin: sign_in(6).await,
            outsider: anonymous.start_session(state, other.id, other.members[0].id).await,
            workspace_id: workspace.id,
            anonymous,
            server,
            _data_directory: data_directory,
        }
    }

    /// Opens the data directory again with no in-memory state, and points every client at it.
    pub async fn restart(&mut self) {
        let anonymous;
        (self.server, anonymous) =
            spawn_server(self.server.state.settings.clone(), self.server.clock.clone()).await;
        self.anonymous.set_address(anonymous.get_address());
    }

    pub fn get_state(&self) -> &AppState {
        &self.server.state
    }

    pub fn get_time(&self) -> Timestamp {
        self.server.state.clock.now()
    }

    /// Moves the clock, then runs the jobs that became due.
    pub async fn advance_clock(&self, duration: TimeDelta) {
        self.server.clock.advance(duration);
        self.server.run_due_jobs().await;
    }
}

async fn spawn_server(
    mut settings: Settings,
    clock: Arc<DevelopmentClock>,
) -> (DevelopmentServer, TestClient) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    settings.listen_address = listener.local_addr().unwrap();
    let client = TestClient::new(settings.listen_address);
    let server = DevelopmentServer::open(settings, clock).await.unwrap();
    let service = server.build_router().into_make_service_with_connect_info::<SocketAddr>();
    tokio::spawn(axum::serve(listener, service).into_future());
    (server, client)
}

async fn load_fixture(state: &AppState, fixture: Value) -> CreatedWorkspace {
    create_workspace(state, serde_json::from_value(fixture).unwrap()).await.unwrap()
}

fn build_member(name: &str, role: &str, team: Option<&str>, manager: Option<&str>) -> Value {
    json!({
        "email": format!("{name}@{DOMAIN}"),
        "name": name,
        "password": PASSWORD,
        "role": role,
        "team": team,
        "managerEmail": manager.map(|manager| format!("{manager}@{DOMAIN}")),
    })
}
