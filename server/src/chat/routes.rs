use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::input::{
    MessageRange, NewConversation, NewConversationMembers, NewMessage, ReadMarkerInput,
};
use super::model::{Conversation, ConversationCounts, ConversationDetail, Message, ReadMarker};
use super::{commands, detail, queries};
use crate::auth::Actor;
use crate::database::StoredResponse;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathParameters, QueryParameters, ValidJson};
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::realtime;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_conversations, create_conversation))
        .routes(routes!(count_conversations))
        .routes(routes!(get_conversation))
        .routes(routes!(add_conversation_members))
        .routes(routes!(leave_conversation))
        .routes(routes!(list_messages, send_message))
        .routes(routes!(mark_conversation_read))
        .routes(routes!(get_message))
        .merge(realtime::build_presence_router())
}

/// Lists the caller's conversations, the most recently active first.
#[utoipa::path(get, path = "/conversations", params(Pagination), responses((status = OK, body = Page<Conversation>)))]
async fn list_conversations(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<Conversation>>> {
    let before = pagination.decode_cursor()?.unwrap_or((i64::MAX, Uuid::max()));
    let mut reader = state.database.acquire_reader().await?;
    let conversations =
        queries::list_conversations(&mut reader, &actor, before, pagination.get_row_limit())
            .await?;
    Ok(Json(pagination.build_page(conversations, |conversation| {
        (conversation.last_activity_at.as_milliseconds(), conversation.id)
    })))
}

/// Counts the caller's conversations and what is unread in them.
#[utoipa::path(get, path = "/conversations/counts", responses((status = OK, body = ConversationCounts)))]
async fn count_conversations(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<ConversationCounts>> {
    let mut reader = state.database.acquire_reader().await?;
    Ok(Json(queries::count_conversations(&mut reader, &actor).await?))
}

/// Creates a channel, or returns the one direct conversation of a pair, creating it if needed.
#[utoipa::path(post, path = "/conversations", request_body = NewConversation, responses((status = CREATED, body = ConversationDetail)))]
async fn create_conversation(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<NewConversation>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_conversation(&state, &actor, input).await?))
}

/// Returns a conversation with its members and how far each has read.
#[utoipa::path(get, path = "/conversations/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = ConversationDetail)))]
async fn get_conversation(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<ConversationDetail>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_detail(&mut reader, &actor, id).await.map(Json)
}

/// Adds people to a channel. They can read its whole history.
#[utoipa::path(
    post, path = "/conversations/{id}/members", params(("id" = Uuid, Path)),
    request_body = NewConversationMembers, responses((status = OK, body = ConversationDetail))
)]
async fn add_conversation_members(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<NewConversationMembers>,
) -> ApiResult<Json<ConversationDetail>> {
    commands::add_members(&state, &actor, id, input).await.map(Json)
}

/// Removes the caller from a channel.
#[utoipa::path(delete, path = "/conversations/{id}/membership", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn leave_conversation(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<StatusCode> {
    commands::leave_channel(&state, &actor, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists a conversation's messages: newest first or, with `afterSequence`, oldest first.
#[utoipa::path(
    get, path = "/conversations/{id}/messages", params(("id" = Uuid, Path), MessageRange, Pagination),
    responses((status = OK, body = Page<Message>))
)]
async fn list_messages(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    QueryParameters(range): QueryParameters<MessageRange>,
    pagination: Pagination,
) -> ApiResult<Json<Page<Message>>> {
    let (cursor, row_limit) = (pagination.decode_cursor()?, pagination.get_row_limit());
    let mut reader = state.database.acquire_reader().await?;
    detail::require_visible_conversation(&mut reader, &actor, id).await?;
    let contents = match (range.before_sequence, range.after_sequence) {
        (before_sequence, None) => {
            let sequence = cursor.or(before_sequence).unwrap_or(i64::MAX);
            queries::list_messages_before(&mut reader, id, sequence, row_limit).await?
        }
        (None, Some(after_sequence)) => {
            let sequence = cursor.unwrap_or(after_sequence);
            queries::list_messages_after(&mut reader, id, sequence, row_limit).await?
        }
        (Some(_), Some(_)) => {
            return Err(ApiError::invalid_field(
                "afterSequence",
                "Page in one direction at a time.",
            )
            .with_detail("afterSequence and beforeSequence are mutually exclusive"));
        }
    };
    let messages = detail::complete_messages(&mut reader, &actor, contents).await?;
    Ok(Json(pagination.build_page(messages, |message| message.content.sequence)))
}

/// Sends a message.
#[utoipa::path(
    post, path = "/conversations/{id}/messages", params(("id" = Uuid, Path)),
    request_body = NewMessage, responses((status = CREATED, body = Message))
)]
async fn send_message(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<NewMessage>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::send_message(&state, &actor, id, input).await?))
}

/// Marks the messages up to `sequence` as read by the caller.
#[utoipa::path(
    put, path = "/conversations/{id}/read-marker", params(("id" = Uuid, Path)),
    request_body = ReadMarkerInput, responses((status = OK, body = ReadMarker))
)]
async fn mark_conversation_read(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<ReadMarkerInput>,
) -> ApiResult<Json<ReadMarker>> {
    commands::mark_read(&state, &actor, id, input.sequence).await.map(Json)
}

/// Returns a message. Its `sequence` is where to page from, in either direction.
#[utoipa::path(get, path = "/messages/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Message)))]
async fn get_message(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<Message>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_message(&mut reader, &actor, id).await.map(Json)
}
