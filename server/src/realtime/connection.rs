//! Authenticates a connecting socket and joins it to its rooms.

use serde::Deserialize;
use socketioxide::extract::{Extension, SocketRef, TryData};
use socketioxide::handler::ConnectHandler;
use socketioxide::layer::SocketIoLayer;

use super::Room;
use crate::auth::{self, Actor};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Deserialize)]
struct Handshake {
    token: String,
}

pub fn build_layer(state: &AppState) -> SocketIoLayer {
    let middleware_state = state.clone();
    let authenticate = move |socket: SocketRef, TryData(handshake): TryData<Handshake>| async move {
        let handshake = handshake.map_err(|_| ApiError::unauthorized("auth.token is missing"))?;
        admit_socket(&middleware_state, &socket, &handshake.token).await
    };
    let handler_state = state.clone();
    let handle_connect = move |socket: SocketRef, Extension(actor): Extension<Actor>| async move {
        track_presence(handler_state, &socket, actor);
    };
    state.realtime.io.ns("/", handle_connect.with(authenticate));
    state.realtime.layer.clone()
}

/// Joins the rooms before the client learns that it is connected, so that no event falls between
/// that moment and the fetch with which the client catches up.
async fn admit_socket(state: &AppState, socket: &SocketRef, access_token: &str) -> ApiResult<()> {
    let actor = auth::authenticate_access_token(state, access_token).await?;
    let rooms = [
        Room::Workspace(actor.workspace_id),
        Room::Member { workspace_id: actor.workspace_id, user_id: actor.user_id },
        Room::Session(actor.session_id),
    ];
    socket.join(rooms.map(Room::to_name));
    socket.extensions.insert(actor);
    Ok(())
}

fn track_presence(state: AppState, socket: &SocketRef, actor: Actor) {
    let (disconnect_state, disconnect_actor) = (state.clone(), actor.clone());
    socket.on_disconnect(move || async move {
        disconnect_state.realtime.emit_presence(&disconnect_actor);
    });
    state.realtime.emit_presence(&actor);
}
