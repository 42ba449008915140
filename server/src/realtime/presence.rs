//! A member is online while at least one of their sockets is connected.

use std::collections::BTreeSet;

use axum::extract::State;
use serde::Serialize;
use utoipa::{OpenApi, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{Realtime, Room};
use crate::auth::Actor;
use crate::json::Json;
use crate::state::AppState;

/// The payload of `presence`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PresenceChange {
    user_id: Uuid,
    is_online: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Presence {
    online_user_ids: BTreeSet<Uuid>,
}

#[derive(OpenApi)]
#[openapi(components(schemas(PresenceChange)))]
struct EventSchemas;

pub fn build_presence_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(EventSchemas::openapi()).routes(routes!(get_presence))
}

/// Lists the members of the workspace who are online. `presence` events report later changes.
#[utoipa::path(get, path = "/presence", responses((status = OK, body = Presence)))]
async fn get_presence(State(state): State<AppState>, actor: Actor) -> Json<Presence> {
    let sockets = state.realtime.list_sockets(Room::Workspace(actor.workspace_id));
    let actors = sockets.iter().filter_map(|socket| socket.extensions.get::<Actor>());
    Json(Presence { online_user_ids: actors.map(|actor| actor.user_id).collect() })
}

impl Realtime {
    /// Tells the workspace when the first of `actor`'s sockets has opened, or the last has closed.
    pub(super) fn emit_presence(&self, actor: &Actor) {
        let Actor { workspace_id, user_id, .. } = *actor;
        // Without the lock, the "offline" of a closing socket could follow the "online" of the next.
        let mut online_members =
            self.online_members.lock().expect("online_members is not poisoned");
        let is_online = !self.list_sockets(Room::Member { workspace_id, user_id }).is_empty();
        let member = (workspace_id, user_id);
        let has_changed =
            if is_online { online_members.insert(member) } else { online_members.remove(&member) };
        if !has_changed {
            return;
        }
        let change = PresenceChange { user_id, is_online };
        for socket in self.list_sockets(Room::Workspace(workspace_id)) {
            // Closing a socket whose buffer is full would run this function again under the lock.
            if let Err(error) = socket.emit("presence", &change) {
                tracing::debug!(%error, "cannot emit presence");
            }
        }
    }
}
