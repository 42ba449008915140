use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::members::Role;

/// One of the caller's workspaces. `id` is the workspace's.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkspaceMembership {
    pub id: Uuid,
    pub name: String,
    pub domain: String,
    pub role: Role,
    pub mobile_enabled: bool,
    /// The caller signed in through an SSO provider that this workspace does not use.
    pub requires_sign_in: bool,
    /// Zero for a workspace that the caller cannot open.
    pub unread_count: i64,
}

/// Lists the actor's active memberships by workspace name.
pub async fn list_memberships(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<Vec<WorkspaceMembership>> {
    sqlx::query_as!(
        WorkspaceMembership,
        r#"SELECT id AS "id: _", name, domain, role AS "role: _", mobile_enabled AS "mobile_enabled: _",
            NOT is_openable AS "requires_sign_in!: _",
            (
                SELECT count(*) FROM inbox_items
                WHERE is_openable AND mobile_enabled AND workspace_id = membership.id AND user_id = ?1
                    AND resolved_at IS NULL AND read_at IS NULL AND snoozed_until IS NULL
            ) AS "unread_count!: _"
        FROM (
            SELECT id, name, domain, role, mobile_enabled,
                id IN (SELECT workspace_id FROM openable_workspaces WHERE session_id = ?2) AS is_openable
            FROM memberships JOIN workspaces ON workspaces.id = workspace_id
            WHERE user_id = ?1 AND is_active
        ) AS membership
        ORDER BY name COLLATE NOCASE, id"#,
        actor.user_id,
        actor.session_id
    )
    .fetch_all(connection)
    .await
}
