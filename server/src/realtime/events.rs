//! Publishes the events of a committed transaction.

use serde_json::value::RawValue;
use uuid::Uuid;

use super::{Room, disconnect_sockets};
use crate::chat;
use crate::records::{self, RecordReference, RecordType};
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
    let mut reader = state.database.acquire_reader().await?;
    user_ids.extend(records::list_viewer_ids(&mut reader, record).await?);
    user_ids.sort();
    user_ids.dedup();
    state.realtime.emit_event_to_users(workspace_id, &user_ids, "record:changed", &record);

    // A message shows the status of the records created from it, to those who may read both.
    if let Some(message_id) = chat::find_source_message_id(&mut reader, record).await? {
        let mut member_ids = chat::list_message_viewer_ids(&mut reader, message_id).await?;
        member_ids.retain(|member_id| user_ids.binary_search(member_id).is_ok());
        let message = RecordType::Message.with_id(message_id);
        state.realtime.emit_event_to_users(workspace_id, &member_ids, "record:changed", &message);
    }
    Ok(())
}
