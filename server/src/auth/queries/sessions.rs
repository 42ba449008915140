use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::auth::SignIn;
use crate::database::Device;
use crate::timestamp::Timestamp;

pub struct Session {
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub permissions: String,
    pub mobile_enabled: bool,
}

/// Finds a session on `device` whose member is still active.
pub async fn find_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    device: Device,
) -> sqlx::Result<Option<Session>> {
    sqlx::query_as!(
        Session,
        r#"SELECT workspace_id AS "workspace_id: _", user_id AS "user_id: _", permissions,
            mobile_enabled AS "mobile_enabled: _"
        FROM sessions
        JOIN memberships USING (workspace_id, user_id)
        JOIN workspaces ON workspaces.id = workspace_id
        WHERE sessions.id = ? AND device = ? AND is_active"#,
        session_id,
        device
    )
    .fetch_optional(connection)
    .await
}

/// Inserts the first session of a sign-in, whose id is also the sign-in's.
pub async fn insert_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    sign_in: &SignIn,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (id, sign_in_id, workspace_id, user_id, device, device_name,
            sso_configuration, created_at, last_used_at, expires_at)
         VALUES (?1, ?1, ?2, ?3, ?4, ?5, ?6, ?7, ?7, ?8)",
        session_id,
        sign_in.workspace_id,
        sign_in.user_id,
        sign_in.device,
        sign_in.device_name,
        sign_in.sso_configuration,
        now,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the user id and the sign-in id of a session.
pub async fn get_sign_in_key(
    connection: &mut SqliteConnection,
    session_id: Uuid,
) -> sqlx::Result<(Uuid, Uuid)> {
    sqlx::query!(
        r#"SELECT user_id AS "user_id: Uuid", sign_in_id AS "sign_in_id: Uuid" FROM sessions WHERE id = ?"#,
        session_id
    )
    .map(|row| (row.user_id, row.sign_in_id))
    .fetch_one(connection)
    .await
}

pub struct WorkspaceSession {
    pub id: Uuid,
    pub last_used_token_hash: Option<String>,
}

/// Creates or extends the session in `workspace_id` of the sign-in that `source_session_id` has.
pub async fn upsert_workspace_session(
    connection: &mut SqliteConnection,
    source_session_id: Uuid,
    workspace_id: Uuid,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<Option<WorkspaceSession>> {
    let new_session_id = Uuid::now_v7();
    sqlx::query_as!(
        WorkspaceSession,
        r#"INSERT INTO sessions (id, sign_in_id, workspace_id, user_id, device, device_name,
            sso_configuration, created_at, last_used_at, expires_at)
        SELECT ?1, sign_in_id, ?2, user_id, device, device_name, sso_configuration, created_at, ?3, ?4
        FROM sessions WHERE id = ?5
        ON CONFLICT (sign_in_id, workspace_id) DO UPDATE SET last_used_at = ?3, expires_at = ?4
        RETURNING id AS "id!: Uuid", last_used_token_hash AS "last_used_token_hash?: String""#,
        new_session_id,
        workspace_id,
        now,
        expires_at,
        source_session_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn extend_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    used_token_hash: &str,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET last_used_token_hash = ?, last_used_at = ?, expires_at = ? WHERE id = ?",
        used_token_hash,
        now,
        expires_at,
        session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct EndedSession {
    pub id: Uuid,
    pub workspace_id: Uuid,
}

macro_rules! delete_sessions {
    ($condition:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            EndedSession,
            "DELETE FROM sessions WHERE " + $condition
                + r#" RETURNING id AS "id!: _", workspace_id AS "workspace_id!: _""#,
            $($argument),*
        )
    };
}

pub async fn delete_sign_in_sessions(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    sign_in_id: Uuid,
) -> sqlx::Result<Vec<EndedSession>> {
    delete_sessions!("user_id = ? AND sign_in_id = ?", user_id, sign_in_id)
        .fetch_all(connection)
        .await
}

pub async fn delete_member_sessions(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<EndedSession>> {
    delete_sessions!("user_id = ? AND workspace_id = ?", user_id, workspace_id)
        .fetch_all(connection)
        .await
}

pub async fn delete_other_user_sessions(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<Vec<EndedSession>> {
    delete_sessions!(
        "user_id = ? AND sign_in_id IS NOT (SELECT sign_in_id FROM sessions WHERE id = ?)",
        user_id,
        kept_session_id
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_outdated_sso_sessions(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<EndedSession>> {
    delete_sessions!(
        "workspace_id = ?1 AND sso_configuration IS NOT NULL
            AND sso_configuration IS NOT (SELECT configuration FROM sso_providers WHERE workspace_id = ?1)",
        workspace_id
    )
    .fetch_all(connection)
    .await
}
