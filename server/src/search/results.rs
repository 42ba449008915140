//! Runs a query against one group.

use sqlx::SqliteConnection;

use super::highlight::{cut_excerpt, split_segments};
use super::index::build_scope_token;
use super::model::{SearchGroup, SearchResult};
use super::queries::{self, IndexScan, MatchedRow};
use super::search_query::SearchQuery;
use crate::auth::Actor;
use crate::records::RecordType;

/// Returns up to `row_limit` results that the actor may read, with a sort key below `before_sort_key`.
pub async fn search_group(
    connection: &mut SqliteConnection,
    actor: &Actor,
    query: &SearchQuery,
    group: SearchGroup,
    before_sort_key: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<SearchResult>> {
    if query.is_empty() {
        return Ok(Vec::new());
    }
    let build_scan = |record_type, container_ids: &[_]| {
        let scope_tokens: Vec<String> =
            container_ids.iter().map(|&id| build_scope_token(record_type, id)).collect();
        IndexScan {
            expression: query.build_match_expression(&scope_tokens),
            viewer_id: actor.user_id,
            before_sort_key,
            row_limit,
        }
    };
    let build_workspace_scan = |record_type| build_scan(record_type, &[actor.workspace_id]);
    let rows = match group {
        SearchGroup::Tasks => {
            queries::match_tasks(connection, build_workspace_scan(RecordType::Task)).await?
        }
        SearchGroup::Approvals => {
            queries::match_approvals(connection, build_workspace_scan(RecordType::Approval)).await?
        }
        SearchGroup::Requests => {
            queries::match_requests(connection, build_workspace_scan(RecordType::Request)).await?
        }
        SearchGroup::Documents => {
            queries::match_documents(connection, build_workspace_scan(RecordType::Document)).await?
        }
        SearchGroup::Projects => {
            queries::match_projects(connection, build_workspace_scan(RecordType::Project)).await?
        }
        SearchGroup::Messages => {
            match &queries::list_conversation_ids(connection, actor).await?[..] {
                [] => Vec::new(),
                conversation_ids => {
                    queries::match_messages(
                        connection,
                        build_scan(RecordType::Message, conversation_ids),
                    )
                    .await?
                }
            }
        }
        SearchGroup::Users => {
            let members = queries::list_members(connection, actor.workspace_id).await?.into_iter();
            let is_match = |member: &MatchedRow| {
                let texts =
                    [Some(member.title.as_str()), member.label.as_deref(), member.body.as_deref()];
                query.is_match(&texts.map(Option::unwrap_or_default).join(" "))
            };
            members
                .filter(|member| member.sort_key < before_sort_key)
                .filter(is_match)
                .take(row_limit as usize)
                .collect()
        }
    };
    Ok(rows.into_iter().map(|row| build_result(query, row)).collect())
}

fn build_result(query: &SearchQuery, row: MatchedRow) -> SearchResult {
    SearchResult {
        title_segments: split_segments(query, &row.title),
        excerpt_segments: split_segments(query, &cut_excerpt(query, &row.body.unwrap_or_default())),
        id: row.id,
        title: row.title,
        label: row.label,
        sort_key: row.sort_key,
    }
}
