ALTER TYPE trip_event_kind ADD VALUE 'reinstated';
CREATE INDEX ON trips (reference);
CREATE INDEX ON gate_events (id) WHERE is_override;

-- Verification, suspension and deletion

ALTER TABLE orgs
    -- Rises with each change to the name, tax ID or documents, so that an admin approves only what they saw.
    ADD COLUMN profile_version integer NOT NULL DEFAULT 1,
    ADD COLUMN rejection_reason text,
    ADD COLUMN suspension_reason text;
CREATE INDEX ON orgs (id) WHERE verify_status = 'pending';
CREATE INDEX ON orgs (id) WHERE suspension_reason IS NOT NULL;
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- A purged user keeps a row with no personal data, since trips and invoices refer to it.
ALTER TABLE users ADD COLUMN purged_at timestamptz;

-- Deletes what deleting the user's row would: the rows of every table that refers to it with ON DELETE CASCADE.
CREATE FUNCTION delete_user_dependents(target_user_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    reference record;
BEGIN
    FOR reference IN
        SELECT conrelid::regclass AS table_name, attname AS column_name
        FROM pg_constraint JOIN pg_attribute ON (attrelid, attnum) = (conrelid, conkey[1])
        WHERE confrelid = 'users'::regclass AND confdeltype = 'c'
    LOOP
        EXECUTE format('DELETE FROM %s WHERE %I = $1', reference.table_name, reference.column_name) USING target_user_id;
    END LOOP;
END
$$;

-- A GSTIN holds its owner's PAN.
CREATE FUNCTION extract_pan(tax_id text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE length(tax_id) WHEN 15 THEN substr(tax_id, 3, 10) ELSE tax_id END
$$;
CREATE INDEX ON orgs (extract_pan(tax_id));

-- The org that a user may act for: none while it is suspended or the account awaits deletion.
CREATE FUNCTION get_acting_org_id(account users) RETURNS uuid LANGUAGE sql STABLE AS $$
    SELECT id FROM orgs WHERE id = account.org_id AND suspension_reason IS NULL AND account.deletion_requested_at IS NULL
$$;

CREATE OR REPLACE FUNCTION list_user_roles(account users) RETURNS user_role[] LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN account.deletion_requested_at IS NOT NULL THEN '{}' ELSE
        CASE WHEN get_acting_org_id(account) IS NULL THEN '{}' ELSE account.org_roles END
        || ARRAY(SELECT 'driver'::user_role FROM drivers WHERE user_id = account.id AND archived_at IS NULL LIMIT 1)
        || ARRAY(SELECT 'admin'::user_role WHERE account.is_admin)
    END
$$;

CREATE OR REPLACE FUNCTION get_org_phone(target_org_id uuid) RETURNS text LANGUAGE sql STABLE AS $$
    SELECT phone FROM users WHERE org_id = target_org_id AND 'org_owner' = ANY(org_roles)
    ORDER BY deletion_requested_at IS NOT NULL, id LIMIT 1
$$;

CREATE TABLE admin_actions (
    id uuid PRIMARY KEY,
    actor_user_id uuid NOT NULL REFERENCES users,
    -- The method and the route, such as `POST /trips/{id}/cancel`.
    route text NOT NULL,
    record_id uuid,
    reason text,
    created_at timestamptz NOT NULL
);

-- Support

CREATE TABLE support_messages (
    id uuid PRIMARY KEY,
    -- Whose conversation it is.
    user_id uuid NOT NULL REFERENCES users,
    is_from_support boolean NOT NULL,
    text text,
    photo_url text,
    trip_id uuid REFERENCES trips,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    CHECK (text IS NOT NULL OR photo_url IS NOT NULL)
);
CREATE INDEX ON support_messages (user_id, id);
CREATE INDEX ON support_messages (is_from_support, user_id) WHERE read_at IS NULL;

CREATE TABLE support_conversations (
    user_id uuid PRIMARY KEY REFERENCES users,
    last_message_id uuid NOT NULL UNIQUE REFERENCES support_messages ON DELETE CASCADE
);

-- Partners

-- Each key has a `users` row with no org and no mobile number, so that it can author records.
CREATE TABLE api_keys (
    id uuid PRIMARY KEY REFERENCES users,
    org_id uuid NOT NULL REFERENCES orgs,
    name text NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    token_suffix text NOT NULL,
    scopes text[] NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);
CREATE INDEX ON api_keys (org_id);

CREATE TABLE webhooks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    url text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON webhooks (org_id);

CREATE TABLE webhook_deliveries (
    id uuid PRIMARY KEY,
    webhook_id uuid NOT NULL REFERENCES webhooks ON DELETE CASCADE,
    event_type text NOT NULL,
    payload text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    response_status integer,
    created_at timestamptz NOT NULL,
    delivered_at timestamptz
);
CREATE INDEX ON webhook_deliveries (webhook_id, id);
CREATE INDEX ON webhook_deliveries (created_at);
