CREATE TYPE user_role AS ENUM ('recorder', 'verifier');
CREATE TYPE user_language AS ENUM ('en', 'fr', 'es', 'pt', 'nl', 'de');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_issuer text NOT NULL,
    auth_subject text NOT NULL,
    -- NULL until Profile setup.
    alias text,
    contact_email text,
    show_alias boolean NOT NULL DEFAULT false,
    home_region_id text,
    language user_language NOT NULL DEFAULT 'en',
    role user_role NOT NULL DEFAULT 'recorder',
    is_suspended boolean NOT NULL DEFAULT false,
    terms_accepted_at timestamptz,
    -- The last position allocated in this user's change feed.
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (auth_issuer, auth_subject)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    predecessor_hash bytea
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

-- Lets another device learn that its account was deleted. A row identifies nobody.
CREATE TABLE deleted_account_tokens (
    token_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
