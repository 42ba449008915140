//! The transaction through which every write goes.

use std::ops::{Deref, DerefMut};

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::writer::Lease;
use crate::audit::{self, NewAuditEntry};
use crate::error::ApiResult;
use crate::realtime::{self, RealtimeEvent, Room};
use crate::records::RecordReference;
use crate::state::AppState;
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Device {
    Mobile,
    Web,
    System,
}

/// Who makes a change, in which workspace and from which kind of session.
#[derive(Clone, Copy, Debug)]
pub struct Origin {
    pub workspace_id: Uuid,
    pub user_id: Option<Uuid>,
    pub device: Device,
}

impl Origin {
    pub fn system(workspace_id: Uuid) -> Self {
        Self { workspace_id, user_id: None, device: Device::System }
    }

    /// For housekeeping across workspaces. An audit entry with this origin fails its foreign key.
    pub fn maintenance() -> Self {
        Self::system(Uuid::nil())
    }
}

/// Dereferences to its connection. Dropping it without a commit rolls it back.
///
/// Every other write waits while one exists: hash no password and call no network inside it.
pub struct WriteTransaction {
    /// A job that spans workspaces sets this before each record.
    pub origin: Origin,
    /// The time of every row that this transaction writes.
    pub now: Timestamp,
    state: AppState,
    lease: Lease,
    events: Vec<RealtimeEvent>,
}

impl WriteTransaction {
    pub async fn begin(state: &AppState, origin: Origin) -> ApiResult<Self> {
        let lease = state.database.writer.acquire_lease().await?;
        Ok(Self { origin, now: state.clock.now(), state: state.clone(), lease, events: Vec::new() })
    }

    /// After the commit, sends the event `name` to the members `user_ids` of this workspace.
    pub fn emit_event(
        &mut self,
        user_ids: Vec<Uuid>,
        name: &'static str,
        payload: &impl Serialize,
    ) {
        let workspace_id = self.origin.workspace_id;
        let payload =
            serde_json::value::to_raw_value(payload).expect("event payload serializes to JSON");
        self.events.push(RealtimeEvent::Message { workspace_id, user_ids, name, payload });
    }

    /// After the commit, sends `record:changed` to those who may read `record`, and to
    /// `former_viewer_ids`, who may have lost access through this change.
    pub fn emit_record_changed(&mut self, record: RecordReference, former_viewer_ids: Vec<Uuid>) {
        let workspace_id = self.origin.workspace_id;
        self.events.push(RealtimeEvent::RecordChanged { workspace_id, record, former_viewer_ids });
    }

    /// After the commit, closes the sockets in `room`.
    pub fn disconnect_sockets(&mut self, room: Room) {
        self.events.push(RealtimeEvent::Disconnect(room));
    }

    pub async fn commit(mut self, audit_entry: NewAuditEntry) -> ApiResult<()> {
        audit::append_entry(&mut self, audit_entry).await?;
        self.commit_without_audit_entry().await
    }

    /// For changes that are not audited (read markers, token rotation), and for batches that
    /// called `audit::append_entry` for each record.
    pub async fn commit_without_audit_entry(self) -> ApiResult<()> {
        let Self { state, lease, events, .. } = self;
        lease.commit(move || realtime::publish_events(state, events)).await
    }
}

impl Deref for WriteTransaction {
    type Target = SqliteConnection;

    fn deref(&self) -> &SqliteConnection {
        self.lease.get_connection()
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut SqliteConnection {
        self.lease.get_connection_mut()
    }
}
