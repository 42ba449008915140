//! Authenticates a connecting socket and joins it to its rooms.

use serde::Deserialize;
use socketioxide::extract::{SocketRef, TryData};
use socketioxide::handler::ConnectHandler;
use socketioxide::layer::SocketIoLayer;

use super::Room;
use crate::auth;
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
    state.realtime.io.ns("/", (async || {}).with(authenticate));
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
