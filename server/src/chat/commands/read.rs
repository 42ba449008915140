use uuid::Uuid;

use crate::auth::Actor;
use crate::chat::detail::load_visible_conversation;
use crate::chat::model::ReadMarker;
use crate::chat::queries;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::inbox;
use crate::state::AppState;

/// Advances the actor's read marker to `sequence`, and marks the mentions that it passes as read.
/// The marker never moves back or past the newest message.
pub async fn mark_read(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    sequence: i64,
) -> ApiResult<ReadMarker> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let conversation = load_visible_conversation(&mut transaction, actor, id).await?;
    let sequence = sequence.clamp(conversation.last_read_sequence, conversation.last_sequence);
    let marker =
        ReadMarker { conversation_id: id, user_id: actor.user_id, last_read_sequence: sequence };
    if sequence > conversation.last_read_sequence {
        let unread_count = conversation.unread_count.min(conversation.last_sequence - sequence);
        queries::update_read_marker(&mut transaction, &marker, unread_count).await?;
        for message_id in queries::list_mentioning_message_ids(
            &mut transaction,
            actor,
            id,
            conversation.last_read_sequence + 1..=sequence,
        )
        .await?
        {
            inbox::mark_target_read(&mut transaction, actor.user_id, message_id).await?;
        }
        let member_ids = queries::list_member_ids(&mut transaction, id).await?;
        transaction.emit_event(member_ids, "message:read", &marker);
    }
    transaction.commit_without_audit_entry().await?;
    Ok(marker)
}
