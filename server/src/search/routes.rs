use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{GroupParameters, SearchGroup, SearchParameters, SearchResult, SearchResults};
use super::results::search_group;
use super::search_query::SearchQuery;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::QueryParameters;
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

const RESULTS_PER_GROUP: i64 = 5;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_workspace)).routes(routes!(list_search_results))
}

/// Returns the five newest matches of each group that the caller may read.
#[utoipa::path(get, path = "/search", params(SearchParameters), responses((status = OK, body = SearchResults)))]
async fn search_workspace(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<SearchParameters>,
) -> ApiResult<Json<SearchResults>> {
    let query = prepare_query(&state, &parameters.query).await?;
    let (state, actor, query) = (&state, &actor, &query);
    let search = |group| async move {
        let mut reader = state.database.acquire_reader().await?;
        search_group(&mut reader, actor, query, group, i64::MAX, RESULTS_PER_GROUP).await
    };
    let (tasks, approvals, requests, messages, documents, users, projects) = tokio::try_join!(
        search(SearchGroup::Tasks),
        search(SearchGroup::Approvals),
        search(SearchGroup::Requests),
        search(SearchGroup::Messages),
        search(SearchGroup::Documents),
        search(SearchGroup::Users),
        search(SearchGroup::Projects),
    )?;
    Ok(Json(SearchResults { tasks, approvals, requests, messages, documents, users, projects }))
}

/// Lists every match of one group.
#[utoipa::path(
    get, path = "/search/results", params(SearchParameters, GroupParameters, Pagination),
    responses((status = OK, body = Page<SearchResult>))
)]
async fn list_search_results(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<SearchParameters>,
    QueryParameters(GroupParameters { group }): QueryParameters<GroupParameters>,
    pagination: Pagination,
) -> ApiResult<Json<Page<SearchResult>>> {
    let query = prepare_query(&state, &parameters.query).await?;
    let before_sort_key = pagination.decode_cursor()?.unwrap_or(i64::MAX);
    let mut reader = state.database.acquire_reader().await?;
    let results = search_group(
        &mut reader,
        &actor,
        &query,
        group,
        before_sort_key,
        pagination.get_row_limit(),
    )
    .await?;
    Ok(Json(pagination.build_page(results, |result| result.sort_key)))
}

async fn prepare_query(state: &AppState, text: &str) -> ApiResult<SearchQuery> {
    let mut query = SearchQuery::parse(text)?;
    query.load_completions(&mut *state.database.acquire_reader().await?).await?;
    Ok(query)
}
