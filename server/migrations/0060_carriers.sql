CREATE TYPE link_kind AS ENUM ('dcsa', 'edi');
CREATE TYPE carrier_message_status AS ENUM ('pending', 'done', 'failed');
CREATE TYPE feed_status AS ENUM ('connected', 'not_found', 'unavailable', 'not_connected', 'carrier_unknown');
CREATE TYPE order_action AS ENUM ('release', 'acceptance');

-- A typed container, bill of lading or booking number, as the feeds store it.
CREATE FUNCTION compact_reference(reference text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT upper(regexp_replace(reference, '[^A-Za-z0-9]', '', 'g'))
$$;

CREATE TABLE carrier_links (
    id uuid PRIMARY KEY,
    carrier_id text NOT NULL,
    kind link_kind NOT NULL,
    is_enabled boolean NOT NULL,
    -- A `LinkSettings`.
    settings jsonb NOT NULL,
    -- A `LinkSecrets`, encrypted.
    secrets bytea NOT NULL,
    inbound_secret_hash bytea,
    last_success_at timestamptz,
    last_failure_at timestamptz,
    last_failure text,
    -- Consecutive.
    failure_count integer NOT NULL DEFAULT 0,
    paused_until timestamptz,
    CONSTRAINT carrier_links_carrier_key UNIQUE (carrier_id, kind)
);

CREATE SEQUENCE edi_control_numbers;

-- An inbound file as it arrived, or, when `container_id` is set, an outbound CODECO.
CREATE TABLE carrier_messages (
    id uuid PRIMARY KEY,
    link_id uuid REFERENCES carrier_links,
    yard_id uuid REFERENCES yards,
    container_id uuid REFERENCES containers ON DELETE CASCADE,
    is_gate_in boolean,
    content bytea NOT NULL,
    content_hash bytea,
    status carrier_message_status NOT NULL DEFAULT 'pending',
    event_count integer NOT NULL DEFAULT 0,
    order_count integer NOT NULL DEFAULT 0,
    errors text[] NOT NULL DEFAULT '{}',
    warnings text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    UNIQUE (link_id, content_hash)
);
CREATE INDEX ON carrier_messages (link_id, id);
CREATE INDEX ON carrier_messages (link_id, id) WHERE status = 'failed';
CREATE INDEX ON carrier_messages (created_at) WHERE status = 'pending' AND container_id IS NULL;
CREATE INDEX ON carrier_messages (yard_id, id) WHERE yard_id IS NOT NULL;
CREATE INDEX ON carrier_messages (container_id) WHERE container_id IS NOT NULL;

-- One use of one container. The columns after `events` are derived from them.
CREATE TABLE shipments (
    id uuid PRIMARY KEY,
    container_no text NOT NULL,
    carrier_id text,
    updated_at timestamptz,
    -- The merged `CarrierEvent`s.
    events jsonb NOT NULL DEFAULT '[]',
    bill_of_lading text,
    booking_reference text,
    eta timestamptz,
    -- The first of the free days: the date of discharge, or of the ETA until then.
    landing_date date,
    ended_at timestamptz
);
CREATE UNIQUE INDEX ON shipments (container_no) WHERE ended_at IS NULL;
CREATE INDEX ON shipments (container_no, id);
CREATE INDEX ON shipments (bill_of_lading) WHERE bill_of_lading IS NOT NULL;
CREATE INDEX ON shipments (booking_reference) WHERE booking_reference IS NOT NULL;

CREATE TABLE shipment_etas (
    id uuid PRIMARY KEY,
    shipment_id uuid NOT NULL REFERENCES shipments ON DELETE CASCADE,
    eta timestamptz NOT NULL,
    recorded_at timestamptz NOT NULL
);
CREATE INDEX ON shipment_etas (shipment_id, id);

CREATE TABLE track_subscriptions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    shipment_id uuid NOT NULL REFERENCES shipments,
    carrier_id text,
    free_days integer,
    -- The last free day of which the user has been warned.
    warned_date date,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, shipment_id)
);
CREATE INDEX ON track_subscriptions (shipment_id);

-- The last time that a carrier was asked about a reference. `carrier_id` is empty when the carrier is unknown.
CREATE TABLE feed_polls (
    reference text NOT NULL,
    carrier_id text NOT NULL,
    status feed_status NOT NULL,
    attempted_at timestamptz NOT NULL,
    PRIMARY KEY (reference, carrier_id)
);

CREATE INDEX loads_by_shipment ON loads (compact_reference(shipment_reference), pickup_date) WHERE shipment_reference IS NOT NULL;

-- The arrival dates of which a load's poster has been warned.
CREATE TABLE pickup_warnings (
    load_id uuid NOT NULL REFERENCES loads ON DELETE CASCADE,
    arrival_date date NOT NULL,
    PRIMARY KEY (load_id, arrival_date)
);

-- One line of a COPARN. A cancellation that names no equipment is kept as a cancelled line with an empty key.
CREATE TABLE line_orders (
    id uuid PRIMARY KEY,
    link_id uuid NOT NULL REFERENCES carrier_links,
    yard_id uuid NOT NULL REFERENCES yards,
    action order_action NOT NULL,
    reference text NOT NULL,
    line_key text NOT NULL,
    container_no text,
    size_type text,
    quantity integer NOT NULL,
    is_full boolean,
    due_date date,
    is_cancelled boolean NOT NULL,
    -- Whether its message voids every earlier line of the order.
    is_superseding boolean NOT NULL,
    reported_at timestamptz NOT NULL,
    message_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (link_id, yard_id, action, reference, line_key)
);
CREATE INDEX ON line_orders (yard_id, id) WHERE NOT is_cancelled;
