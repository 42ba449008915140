//! Socket.IO. The app fetches again whenever it connects, so a lost event loses no data.

mod connection;
mod events;
mod presence;

use std::collections::HashSet;
use std::sync::Mutex;

use serde::Serialize;
use socketioxide::SocketIo;
use socketioxide::extract::SocketRef;
use socketioxide::layer::SocketIoLayer;
use uuid::Uuid;

pub use connection::build_layer;
pub use events::{RealtimeEvent, publish_events};
pub use presence::build_presence_router;

use crate::auth::Actor;
use crate::timestamp::Timestamp;

/// Clients send only their handshake.
const MAXIMUM_INCOMING_BYTES: usize = 8 * 1024;

#[derive(Clone, Copy)]
pub enum Room {
    Workspace(Uuid),
    Member { workspace_id: Uuid, user_id: Uuid },
    Session(Uuid),
}

impl Room {
    fn to_name(self) -> String {
        match self {
            Self::Workspace(workspace_id) => format!("workspace:{workspace_id}"),
            Self::Member { workspace_id, user_id } => format!("member:{workspace_id}:{user_id}"),
            Self::Session(session_id) => format!("session:{session_id}"),
        }
    }
}

pub struct Realtime {
    io: SocketIo,
    layer: SocketIoLayer,
    /// Workspace and user ids, as last announced by `presence`.
    online_members: Mutex<HashSet<(Uuid, Uuid)>>,
}

impl Default for Realtime {
    fn default() -> Self {
        let (layer, io) = SocketIo::builder()
            .max_payload(MAXIMUM_INCOMING_BYTES as u64)
            .ws_max_message_size(MAXIMUM_INCOMING_BYTES)
            .build_layer();
        Self { io, layer, online_members: Mutex::default() }
    }
}

impl Realtime {
    /// Sends an event at once. A write uses `WriteTransaction::emit_event`, which waits for the commit.
    pub fn emit_event_to_users(
        &self,
        workspace_id: Uuid,
        user_ids: &[Uuid],
        name: &str,
        payload: &impl Serialize,
    ) {
        for &user_id in user_ids {
            self.emit_event_to_room(Room::Member { workspace_id, user_id }, name, payload);
        }
    }

    pub fn emit_event_to_room(&self, room: Room, name: &str, payload: &impl Serialize) {
        for socket in self.list_sockets(room) {
            // A client that missed an event fetches again when it reconnects.
            if socket.emit(name, payload).is_err() {
                socket.close_connection();
            }
        }
    }

    pub fn list_sockets(&self, room: Room) -> Vec<SocketRef> {
        // The namespace does not exist in command-line processes, which build no router.
        let sockets = self.io.of("/").map(|namespace| namespace.to(room.to_name()).sockets());
        // A socket is in its rooms shortly before it connects and after it disconnects.
        sockets.into_iter().flatten().filter(|socket| socket.connected()).collect()
    }

    pub fn disconnect_expired_sockets(&self, now: Timestamp) {
        let sockets = self.io.of("/").map(|namespace| namespace.sockets()).unwrap_or_default();
        let is_expired = |socket: &SocketRef| {
            socket.extensions.get::<Actor>().is_some_and(|actor| actor.credential_expires_at <= now)
        };
        disconnect_sockets(sockets.into_iter().filter(is_expired));
    }

    pub async fn close(&self) {
        self.io.close().await;
    }
}

fn disconnect_sockets(sockets: impl IntoIterator<Item = SocketRef>) {
    for socket in sockets {
        if socket.clone().disconnect().is_err() {
            socket.close_connection();
        }
    }
}
