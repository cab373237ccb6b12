CREATE TYPE examination AS ENUM ('none', 'pending', 'done');
CREATE TYPE container_event_kind AS ENUM (
    'gate_in', 'placed', 'moved', 'hold_set', 'hold_released', 'examination_changed', 'gate_out'
);
CREATE TYPE appointment_type AS ENUM ('drop', 'pickup');
CREATE TYPE appointment_status AS ENUM ('booked', 'arrived', 'admitted', 'denied', 'no_show', 'cancelled');

CREATE TABLE yards (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    name text NOT NULL,
    city_id integer NOT NULL,
    -- Hours of the day in India. A yard whose closing hour is the lower one is open past midnight.
    opening_hour smallint NOT NULL CHECK (opening_hour BETWEEN 0 AND 23),
    closing_hour smallint NOT NULL CHECK (closing_hour BETWEEN 1 AND 24),
    slot_capacity integer NOT NULL CHECK (slot_capacity > 0),
    -- What the planner last learned from the yard's visits: a `DwellModel` and a `Replay`.
    dwell_model jsonb,
    replay jsonb,
    learned_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON yards (org_id, id);

CREATE TABLE yard_blocks (
    id uuid PRIMARY KEY,
    yard_id uuid NOT NULL REFERENCES yards,
    name text NOT NULL,
    row_count smallint NOT NULL CHECK (row_count > 0),
    bay_count smallint NOT NULL CHECK (bay_count > 0),
    max_tier smallint NOT NULL CHECK (max_tier BETWEEN 1 AND 5),
    container_size smallint NOT NULL CHECK (container_size IN (20, 40, 45)),
    shipping_line text,
    has_reefer_plugs boolean NOT NULL
);
CREATE UNIQUE INDEX yard_blocks_name_key ON yard_blocks (yard_id, lower(name));

-- One visit of one container to one yard.
CREATE TABLE containers (
    id uuid PRIMARY KEY,
    yard_id uuid NOT NULL REFERENCES yards,
    number text NOT NULL,
    size smallint NOT NULL CHECK (size IN (20, 40, 45)),
    container_type container_type NOT NULL,
    shipping_line text NOT NULL,
    customer text NOT NULL,
    cargo_type text NOT NULL,
    is_laden boolean NOT NULL,
    bill_of_lading text,
    examination examination NOT NULL,
    hold_reason text,
    gate_in_at timestamptz NOT NULL,
    gate_out_at timestamptz CHECK (gate_out_at >= gate_in_at),
    block_id uuid REFERENCES yard_blocks,
    slot_row smallint,
    slot_bay smallint,
    slot_tier smallint CHECK (slot_tier BETWEEN 1 AND 5),
    supporting_tier smallint GENERATED ALWAYS AS (nullif(slot_tier - 1, 0)) STORED,
    teu smallint NOT NULL GENERATED ALWAYS AS (size / 20) STORED,
    CHECK (num_nulls(block_id, slot_row, slot_bay, slot_tier) IN (0, 4)),
    CHECK (gate_out_at IS NULL OR block_id IS NULL),
    UNIQUE (block_id, slot_row, slot_bay, slot_tier),
    -- Nothing stands over an empty slot.
    FOREIGN KEY (block_id, slot_row, slot_bay, supporting_tier)
        REFERENCES containers (block_id, slot_row, slot_bay, slot_tier)
);
CREATE UNIQUE INDEX containers_in_yard_key ON containers (yard_id, number) WHERE gate_out_at IS NULL;
CREATE INDEX containers_in_yard ON containers (yard_id, id) WHERE gate_out_at IS NULL;
CREATE INDEX ON containers (yard_id, gate_out_at);
CREATE INDEX ON containers (number);

CREATE TABLE container_events (
    id uuid PRIMARY KEY,
    container_id uuid NOT NULL REFERENCES containers,
    yard_id uuid NOT NULL REFERENCES yards,
    kind container_event_kind NOT NULL,
    slot jsonb,
    note text,
    actor_user_id uuid REFERENCES users ON DELETE SET NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON container_events (container_id, id);
CREATE INDEX ON container_events (yard_id, kind, occurred_at);

CREATE SEQUENCE appointment_references START 30001;

CREATE TABLE appointments (
    id uuid PRIMARY KEY,
    reference text NOT NULL DEFAULT 'G-' || nextval('appointment_references'),
    yard_id uuid NOT NULL REFERENCES yards,
    -- The fleet, its vehicle and its driver. A walk-in has none of them.
    org_id uuid REFERENCES orgs,
    vehicle_id uuid REFERENCES vehicles,
    driver_id uuid REFERENCES drivers,
    trip_id uuid REFERENCES trips,
    plate text NOT NULL,
    walk_in_driver_name text,
    appointment_type appointment_type NOT NULL,
    status appointment_status NOT NULL,
    container_no text,
    -- For a drop: the `ContainerDetails` that become the yard visit.
    container_details jsonb,
    -- The visit that the gate-in opened or the gate-out closed.
    container_id uuid REFERENCES containers,
    slot_start timestamptz NOT NULL,
    admitted_at timestamptz,
    departed_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (appointment_type = 'pickup' OR (container_no IS NOT NULL AND container_details IS NOT NULL))
);
CREATE INDEX ON appointments (yard_id, slot_start, id);
CREATE INDEX ON appointments (org_id, slot_start, id);
CREATE INDEX ON appointments (driver_id, slot_start);
CREATE INDEX ON appointments (trip_id) WHERE trip_id IS NOT NULL;
CREATE INDEX ON appointments (container_id) WHERE container_id IS NOT NULL;
CREATE INDEX appointments_open ON appointments (yard_id, slot_start)
    WHERE status IN ('booked', 'arrived', 'admitted') AND departed_at IS NULL;

-- The next pickup booked for each container number in a yard.
CREATE VIEW booked_pickups AS
SELECT DISTINCT ON (yard_id, container_no) yard_id, container_no, slot_start, created_at
FROM appointments
WHERE appointment_type = 'pickup' AND status IN ('booked', 'arrived', 'admitted') AND departed_at IS NULL
ORDER BY yard_id, container_no, slot_start;

-- The spreadsheet rows that have become loads, so that a second import adds none of them again.
CREATE TABLE imported_load_rows (
    org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
    row_hash bytea NOT NULL,
    PRIMARY KEY (org_id, row_hash)
);
