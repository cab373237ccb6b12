CREATE TYPE org_type AS ENUM ('transport_company', 'agent_broker', 'fleet_owner', 'shipper', 'yard_operator');
CREATE TYPE verify_status AS ENUM ('unverified', 'pending', 'verified', 'rejected');
CREATE TYPE user_role AS ENUM (
    'org_owner', 'shipper', 'fleet_provider', 'broker', 'yard_operator', 'gate_operator', 'driver', 'admin'
);
CREATE TYPE language AS ENUM ('en', 'hi');
CREATE TYPE alert_channel AS ENUM ('sms', 'email', 'none');

CREATE TABLE orgs (
    id uuid PRIMARY KEY,
    org_type org_type NOT NULL,
    name text NOT NULL,
    tax_id text NOT NULL,
    verify_status verify_status NOT NULL,
    doc_urls text[] NOT NULL,
    rating_avg double precision NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

-- The public face of an org, read into `OrgSummary`.
CREATE FUNCTION summarize_org(org orgs) RETURNS json LANGUAGE sql STABLE AS $$
    SELECT json_build_object(
        'id', org.id, 'name', org.name, 'type', org.org_type, 'verifyStatus', org.verify_status,
        'ratingAvg', org.rating_avg, 'ratingCount', org.rating_count
    )
$$;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    phone text NOT NULL CONSTRAINT users_phone_key UNIQUE,
    name text NOT NULL DEFAULT '',
    -- Set only once the address is confirmed.
    email text,
    language language NOT NULL DEFAULT 'en',
    alert_channel alert_channel NOT NULL DEFAULT 'sms',
    org_id uuid REFERENCES orgs,
    org_roles user_role[] NOT NULL DEFAULT '{}',
    is_admin boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    deletion_requested_at timestamptz,
    CHECK (org_id IS NOT NULL OR org_roles = '{}')
);
CREATE INDEX ON users (org_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text,
    created_at timestamptz NOT NULL,
    refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE one_time_codes (
    -- The purpose and the recipient, such as `sign_in:+919876543210`.
    subject text PRIMARY KEY,
    code_hash bytea NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    actor_id uuid NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    response_status smallint,
    response_body text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (actor_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    run_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    last_error text,
    failed_at timestamptz
);
CREATE INDEX ON jobs (run_at) WHERE failed_at IS NULL;

CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    org_id uuid REFERENCES orgs,
    content_type text NOT NULL,
    content_hash bytea NOT NULL,
    -- The users and orgs that may see a record to which the upload is attached.
    viewer_ids uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    attached_at timestamptz,
    UNIQUE (user_id, content_hash)
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    record_type text NOT NULL,
    record_id text NOT NULL,
    params jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
