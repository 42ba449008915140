//! Writes that a client may retry: a repeated `clientId` returns the original response.

use std::ops::{Deref, DerefMut};

use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use super::WriteTransaction;
use crate::audit::{self, NewAuditEntry};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A JSON response body, byte for byte as it was first sent.
pub struct StoredResponse(pub String);

impl IntoResponse for StoredResponse {
    fn into_response(self) -> Response {
        ([(CONTENT_TYPE, "application/json")], self.0).into_response()
    }
}

pub enum IdempotentWrite {
    Replayed(StoredResponse),
    Started(IdempotentTransaction),
}

/// A `WriteTransaction` that stores its response when it commits.
pub struct IdempotentTransaction {
    transaction: WriteTransaction,
    client_id: String,
    operation: String,
}

impl IdempotentWrite {
    /// `operation` names the command and its record; `client_id` is refused for any other.
    pub async fn begin(
        state: &AppState,
        actor: &Actor,
        client_id: &str,
        operation: String,
    ) -> ApiResult<Self> {
        let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
        let stored = sqlx::query!(
            "SELECT operation, body FROM idempotent_responses
             WHERE workspace_id = ? AND user_id = ? AND client_id = ?",
            actor.workspace_id,
            actor.user_id,
            client_id
        )
        .fetch_optional(&mut *transaction)
        .await?;
        match stored {
            None => Ok(Self::Started(IdempotentTransaction {
                transaction,
                client_id: client_id.to_owned(),
                operation,
            })),
            Some(stored) if stored.operation == operation => {
                // The original write may be in this batch, and not yet durable.
                transaction.commit_without_audit_entry().await?;
                Ok(Self::Replayed(StoredResponse(stored.body)))
            }
            Some(stored) => Err(ApiError::invalid_field(
                "clientId",
                "This change couldn’t be saved. Try again.",
            )
            .with_detail(format!("clientId {client_id} was used for {}", stored.operation))),
        }
    }
}

impl IdempotentTransaction {
    pub async fn commit(
        mut self,
        audit_entry: NewAuditEntry,
        response: &(impl Serialize + Sync),
    ) -> ApiResult<StoredResponse> {
        audit::append_entry(&mut self, audit_entry).await?;
        self.commit_without_audit_entry(response).await
    }

    /// See `WriteTransaction::commit_without_audit_entry`.
    pub async fn commit_without_audit_entry(
        mut self,
        response: &(impl Serialize + Sync),
    ) -> ApiResult<StoredResponse> {
        let body = serde_json::to_string(response).map_err(ApiError::internal)?;
        let origin = self.transaction.origin;
        sqlx::query!(
            "INSERT INTO idempotent_responses (workspace_id, user_id, client_id, operation, body)
             VALUES (?, ?, ?, ?, ?)",
            origin.workspace_id,
            origin.user_id,
            self.client_id,
            self.operation,
            body
        )
        .execute(&mut *self.transaction)
        .await?;
        self.transaction.commit_without_audit_entry().await?;
        Ok(StoredResponse(body))
    }
}

impl Deref for IdempotentTransaction {
    type Target = WriteTransaction;

    fn deref(&self) -> &WriteTransaction {
        &self.transaction
    }
}

impl DerefMut for IdempotentTransaction {
    fn deref_mut(&mut self) -> &mut WriteTransaction {
        &mut self.transaction
    }
}
