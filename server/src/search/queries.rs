use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::auth::Actor;

pub struct IndexScan {
    /// An FTS5 expression.
    pub expression: String,
    pub viewer_id: Uuid,
    pub before_sort_key: i64,
    pub row_limit: i64,
}

pub struct MatchedRow {
    pub id: Uuid,
    pub sort_key: i64,
    pub title: String,
    pub label: Option<String>,
    pub body: Option<String>,
}

/// Defines a function that walks the index from the newest match, and keeps the rows of `$table`
/// that the view in `$visibility` shows to the viewer. The limit applies after that.
macro_rules! define_match_query {
    ($name:ident, $table:literal, $visibility:literal, $columns:literal) => {
        pub async fn $name(
            connection: &mut SqliteConnection,
            scan: IndexScan,
        ) -> sqlx::Result<Vec<MatchedRow>> {
            sqlx::query_as!(
                MatchedRow,
                r#"SELECT record.id AS "id!: _", entry.id AS "sort_key!", "#
                    + $columns
                    + "
                FROM search_index
                CROSS JOIN search_entries AS entry ON entry.id = search_index.rowid
                CROSS JOIN "
                    + $table
                    + " AS record ON record.id = entry.record_id
                WHERE search_index MATCH ? AND search_index.rowid < ?
                    AND (SELECT TRUE FROM "
                    + $visibility
                    + " = record.id AND viewer_id = ?)
                ORDER BY search_index.rowid DESC LIMIT ?",
                scan.expression,
                scan.before_sort_key,
                scan.viewer_id,
                scan.row_limit
            )
            .fetch_all(connection)
            .await
        }
    };
}

define_match_query!(
    match_tasks,
    "tasks",
    "visible_tasks WHERE task_id",
    r#"title AS "title!", 'TSK-' || number AS "label?: String", description AS "body?""#
);
define_match_query!(
    match_approvals,
    "approvals",
    "visible_approvals WHERE approval_id",
    r#"subject AS "title!", 'APR-' || number AS "label?: String", summary AS "body?""#
);
define_match_query!(
    match_requests,
    "requests",
    "visible_requests WHERE request_id",
    r#"title AS "title!", 'REQ-' || number AS "label?: String",
    (SELECT group_concat(value, ' · ') FROM json_each(record.fields) WHERE type = 'text') AS "body?: String""#
);
define_match_query!(
    match_messages,
    "messages",
    "visible_messages WHERE message_id",
    r#"(SELECT name FROM users WHERE id = author_id) AS "title!",
    (SELECT '# ' || name FROM conversations WHERE id = conversation_id) AS "label?: String",
    coalesce(body, (SELECT file_name FROM attachments WHERE id = attachment_id)) AS "body?: String""#
);
define_match_query!(
    match_documents,
    "documents",
    "visible_documents WHERE document_id",
    r#"title AS "title!", (SELECT name FROM projects WHERE id = project_id) AS "label?",
    (SELECT file_name FROM attachments WHERE id = attachment_id) AS "body?""#
);
define_match_query!(
    match_projects,
    "projects",
    "visible_projects WHERE project_id",
    r#"name AS "title!", NULL AS "label?: String", description AS "body?""#
);

pub async fn list_conversation_ids(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT conversation_id AS "id!: Uuid" FROM visible_conversations WHERE workspace_id = ? AND viewer_id = ?"#,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_all(connection)
    .await
}

/// People are matched outside the index, because one account belongs to several workspaces.
pub async fn list_members(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<MatchedRow>> {
    sqlx::query_as!(
        MatchedRow,
        r#"SELECT id AS "id!: _", -row_number() OVER (ORDER BY name COLLATE NOCASE, id) AS "sort_key!: i64",
            name AS "title!", team AS "label?", concat_ws(' · ', title, email) AS "body?: String"
        FROM memberships JOIN users ON users.id = user_id WHERE workspace_id = ? AND is_active ORDER BY 2 DESC"#,
        workspace_id
    )
    .fetch_all(connection)
    .await
}

/// Lists the indexed terms that start with `prefix`, seeking from each to the next.
pub async fn list_terms(
    connection: &mut SqliteConnection,
    prefix: &str,
    row_limit: i64,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"WITH RECURSIVE completions (found) AS (
            SELECT (SELECT term FROM search_terms WHERE term >= ?1 LIMIT 1)
            UNION ALL
            SELECT (SELECT term FROM search_terms WHERE term >= found || char(1) LIMIT 1)
            FROM completions WHERE instr(found, ?1) = 1 LIMIT ?2
        )
        SELECT found AS "found!: String" FROM completions WHERE instr(found, ?1) = 1"#,
        prefix,
        row_limit
    )
    .fetch_all(connection)
    .await
}
