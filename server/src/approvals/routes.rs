use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::input::{
    ApprovalCommentInput, BulkApprovalInput, DecisionInput, NewApproval, QueueParameters,
    ScopeParameters, TransferInput, WithdrawalInput,
};
use super::model::{
    Approval, ApprovalCounts, ApprovalDetail, ApprovalQueue, ApprovalScope, BulkApprovalResponse,
};
use super::trail::DecisionEvent;
use super::{commands, detail, queries};
use crate::auth::Actor;
use crate::database::StoredResponse;
use crate::error::ApiResult;
use crate::extract::{PathParameters, QueryParameters, ValidJson};
use crate::json::Json;
use crate::members::Permission;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_approvals, create_approval))
        .routes(routes!(count_approvals))
        .routes(routes!(list_requested_approvals))
        .routes(routes!(get_approval))
        .routes(routes!(list_decision_events))
        .routes(routes!(decide_approval))
        .routes(routes!(approve_in_bulk))
        .routes(routes!(escalate_approval))
        .routes(routes!(reassign_approval))
        .routes(routes!(withdraw_approval))
        .routes(routes!(comment_on_approval))
}

fn require_scope_permission(actor: &Actor, scope: ApprovalScope) -> ApiResult<()> {
    actor.require_permission(match scope {
        ApprovalScope::Mine => Permission::DecideApprovals,
        ApprovalScope::Team => Permission::ReadTeamRecords,
    })
}

/// Lists a queue: open approvals by deadline, decided ones newest first.
#[utoipa::path(get, path = "/approvals", params(QueueParameters, ScopeParameters, Pagination), responses((status = OK, body = Page<Approval>)))]
async fn list_approvals(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<QueueParameters>,
    QueryParameters(ScopeParameters { scope }): QueryParameters<ScopeParameters>,
    pagination: Pagination,
) -> ApiResult<Json<Page<Approval>>> {
    require_scope_permission(&actor, scope)?;
    let queue = parameters.state.unwrap_or(ApprovalQueue::Pending);
    let (cursor, row_limit) = (pagination.decode_cursor()?, pagination.get_row_limit());
    let mut reader = state.database.acquire_reader().await?;
    let approvals = match scope {
        ApprovalScope::Mine => {
            queries::list_queue(&mut reader, &actor, queue, cursor, row_limit).await?
        }
        ApprovalScope::Team => {
            queries::list_team_queue(&mut reader, &actor, queue, cursor, row_limit).await?
        }
    };
    Ok(Json(pagination.build_page(approvals, |approval| (approval.sort_key, approval.id))))
}

/// Counts the approvals in the open queues.
#[utoipa::path(get, path = "/approvals/counts", params(ScopeParameters), responses((status = OK, body = ApprovalCounts)))]
async fn count_approvals(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(ScopeParameters { scope }): QueryParameters<ScopeParameters>,
) -> ApiResult<Json<ApprovalCounts>> {
    require_scope_permission(&actor, scope)?;
    let mut reader = state.database.acquire_reader().await?;
    let now = state.clock.now();
    Ok(Json(match scope {
        ApprovalScope::Mine => queries::count_queues(&mut reader, &actor, now).await?,
        ApprovalScope::Team => queries::count_team_queues(&mut reader, &actor, now).await?,
    }))
}

/// Lists the approvals that the caller asked for, newest first.
#[utoipa::path(get, path = "/approvals/requested", params(Pagination), responses((status = OK, body = Page<Approval>)))]
async fn list_requested_approvals(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<Approval>>> {
    let before_number = pagination.decode_cursor()?.unwrap_or(i64::MAX);
    let mut reader = state.database.acquire_reader().await?;
    let approvals =
        queries::list_requested(&mut reader, &actor, before_number, pagination.get_row_limit())
            .await?;
    Ok(Json(pagination.build_page(approvals, |approval| approval.sort_key)))
}

/// Asks for an approval, or resubmits one.
#[utoipa::path(post, path = "/approvals", request_body = NewApproval, responses((status = CREATED, body = ApprovalDetail)))]
async fn create_approval(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<NewApproval>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_approval(&state, &actor, input).await?))
}

/// Returns an approval, with what the caller may do to it.
#[utoipa::path(get, path = "/approvals/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = ApprovalDetail)))]
async fn get_approval(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<ApprovalDetail>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_detail(&mut reader, &actor, id).await.map(Json)
}

/// Lists an approval's trail, oldest first.
#[utoipa::path(
    get, path = "/approvals/{id}/events", params(("id" = Uuid, Path), Pagination),
    responses((status = OK, body = Page<DecisionEvent>))
)]
async fn list_decision_events(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    pagination: Pagination,
) -> ApiResult<Json<Page<DecisionEvent>>> {
    let after_sequence = pagination.decode_cursor()?.unwrap_or(0);
    let mut reader = state.database.acquire_reader().await?;
    detail::require_visible(&mut reader, &actor, id).await?;
    let events =
        queries::list_events(&mut reader, id, after_sequence, pagination.get_row_limit()).await?;
    Ok(Json(pagination.build_page(events, |event| event.sequence)))
}

/// Approves, rejects or requests changes to the current step.
#[utoipa::path(
    post, path = "/approvals/{id}/decision", params(("id" = Uuid, Path)),
    request_body = DecisionInput, responses((status = OK, body = ApprovalDetail))
)]
async fn decide_approval(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<DecisionInput>,
) -> ApiResult<StoredResponse> {
    commands::decide_approval(&state, &actor, id, input).await
}

/// Approves up to 50 approvals. One that is refused does not stop the others.
#[utoipa::path(
    post, path = "/approvals/bulk-approval",
    request_body = BulkApprovalInput, responses((status = OK, body = BulkApprovalResponse))
)]
async fn approve_in_bulk(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<BulkApprovalInput>,
) -> ApiResult<StoredResponse> {
    actor.require_permission(Permission::DecideApprovals)?;
    commands::approve_in_bulk(&state, &actor, input).await
}

/// Lets another approver decide the current step too.
#[utoipa::path(
    post, path = "/approvals/{id}/escalation", params(("id" = Uuid, Path)),
    request_body = TransferInput, responses((status = OK, body = ApprovalDetail))
)]
async fn escalate_approval(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<TransferInput>,
) -> ApiResult<StoredResponse> {
    commands::escalate_approval(&state, &actor, id, input).await
}

/// Gives the current step to another approver, and ends its escalation.
#[utoipa::path(
    post, path = "/approvals/{id}/reassignment", params(("id" = Uuid, Path)),
    request_body = TransferInput, responses((status = OK, body = ApprovalDetail))
)]
async fn reassign_approval(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<TransferInput>,
) -> ApiResult<StoredResponse> {
    commands::reassign_approval(&state, &actor, id, input).await
}

/// Withdraws the caller's own open approval.
#[utoipa::path(
    post, path = "/approvals/{id}/withdrawal", params(("id" = Uuid, Path)),
    request_body = WithdrawalInput, responses((status = OK, body = ApprovalDetail))
)]
async fn withdraw_approval(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<WithdrawalInput>,
) -> ApiResult<StoredResponse> {
    commands::withdraw_approval(&state, &actor, id, input).await
}

/// Adds a comment to the trail of an open approval.
#[utoipa::path(
    post, path = "/approvals/{id}/comments", params(("id" = Uuid, Path)),
    request_body = ApprovalCommentInput, responses((status = OK, body = ApprovalDetail))
)]
async fn comment_on_approval(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<ApprovalCommentInput>,
) -> ApiResult<StoredResponse> {
    commands::add_comment(&state, &actor, id, input).await
}
