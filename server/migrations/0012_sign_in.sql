CREATE TABLE mfa_factors (
    user_id BLOB PRIMARY KEY NOT NULL REFERENCES users (id),
    encrypted_secret BLOB NOT NULL,
    -- NULL until a code from the authenticator confirms the enrollment.
    confirmed_at INTEGER,
    -- The TOTP time step of the last accepted code; only a later one is accepted next.
    last_used_step INTEGER NOT NULL,
    failure_count INTEGER NOT NULL,
    locked_until INTEGER
) STRICT, WITHOUT ROWID;

CREATE TABLE recovery_codes (
    user_id BLOB NOT NULL REFERENCES mfa_factors (user_id) ON DELETE CASCADE,
    code_hash TEXT NOT NULL,
    PRIMARY KEY (user_id, code_hash)
) STRICT, WITHOUT ROWID;

CREATE TABLE sso_providers (
    workspace_id BLOB PRIMARY KEY NOT NULL REFERENCES workspaces (id),
    issuer TEXT NOT NULL,
    client_id TEXT NOT NULL,
    encrypted_client_secret BLOB NOT NULL,
    -- Equal in workspaces that have the same provider configuration.
    configuration TEXT NOT NULL AS (json_array(issuer, client_id)) STORED
) STRICT, WITHOUT ROWID;

CREATE TABLE sso_identities (
    workspace_id BLOB NOT NULL,
    issuer TEXT NOT NULL,
    subject TEXT NOT NULL,
    user_id BLOB NOT NULL,
    PRIMARY KEY (workspace_id, issuer, subject),
    UNIQUE (workspace_id, user_id, issuer),
    FOREIGN KEY (workspace_id, user_id) REFERENCES memberships (workspace_id, user_id)
) STRICT, WITHOUT ROWID;

-- A browser that is at the provider.
CREATE TABLE sso_attempts (
    state_hash TEXT PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES sso_providers (workspace_id) ON DELETE CASCADE,
    device TEXT NOT NULL,
    nonce TEXT NOT NULL,
    -- The server's PKCE verifier towards the provider, and the client's challenge towards the server.
    provider_code_verifier TEXT NOT NULL,
    client_code_challenge TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sso_attempts_by_expiry ON sso_attempts (expires_at);

-- A verified identity that its client has yet to redeem.
CREATE TABLE sso_codes (
    code_hash TEXT PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    device TEXT NOT NULL,
    sso_configuration TEXT NOT NULL,
    client_code_challenge TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sso_codes_by_expiry ON sso_codes (expires_at);

-- Keyed by email, so that a request for an unknown account does the same work as any other.
CREATE TABLE password_resets (
    token_hash TEXT PRIMARY KEY NOT NULL,
    email TEXT NOT NULL,
    -- Only a mailed link proves the email address.
    is_mailed INTEGER NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX password_resets_by_email ON password_resets (email, expires_at);
CREATE INDEX password_resets_by_expiry ON password_resets (expires_at);

-- A password opens all of a user's workspaces; SSO opens those with the same provider configuration.
CREATE VIEW openable_workspaces AS
SELECT sessions.id AS session_id, memberships.workspace_id
FROM sessions
JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.is_active
WHERE sessions.sso_configuration IS NULL OR sessions.sso_configuration = (
    SELECT configuration FROM sso_providers WHERE sso_providers.workspace_id = memberships.workspace_id
);
