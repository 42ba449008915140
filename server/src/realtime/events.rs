//! Publishes the events of a committed transaction.

use serde_json::value::RawValue;
use uuid::Uuid;

use super::{Room, disconnect_sockets};
use crate::records::{self, RecordReference};
use crate::state::AppState;

pub enum RealtimeEvent {
    Message { workspace_id: Uuid, user_ids: Vec<Uuid>, name: &'static str, payload: Box<RawValue> },
    RecordChanged { workspace_id: Uuid, record: RecordReference, former_viewer_ids: Vec<Uuid> },
    Disconnect(Room),
}

pub fn publish_events(state: AppState, events: Vec<RealtimeEvent>) {
    let mut changed_records = Vec::new();
    for event in events {
        match event {
            RealtimeEvent::Message { workspace_id, user_ids, name, payload } => {
                state.realtime.emit_event_to_users(workspace_id, &user_ids, name, &payload);
            }
            RealtimeEvent::RecordChanged { workspace_id, record, former_viewer_ids } => {
                changed_records.push((workspace_id, record, former_viewer_ids));
            }
            RealtimeEvent::Disconnect(room) => {
                disconnect_sockets(state.realtime.list_sockets(room))
            }
        }
    }
    // Finding a record's viewers is a query, which must not delay the writer.
    tokio::spawn(async move {
        for (workspace_id, record, former_viewer_ids) in changed_records {
            if let Err(error) =
                emit_record_changed(&state, workspace_id, record, former_viewer_ids).await
            {
                tracing::error!(%error, ?record, "cannot emit record:changed");
            }
        }
    });
}

async fn emit_record_changed(
    state: &AppState,
    workspace_id: Uuid,
    record: RecordReference,
    mut user_ids: Vec<Uuid>,
) -> sqlx::Result<()> {
    if state.realtime.list_sockets(Room::Workspace(workspace_id)).is_empty() {
        return Ok(());
    }
    user_ids.extend(
        records::list_viewer_ids(&mut *state.database.acquire_reader().await?, record).await?,
    );
    user_ids.sort();
    user_ids.dedup();
    state.realtime.emit_event_to_users(workspace_id, &user_ids, "record:changed", &record);
    Ok(())
}
