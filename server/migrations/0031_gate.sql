ALTER TYPE trip_event_kind ADD VALUE 'gate_in';
ALTER TYPE trip_event_kind ADD VALUE 'gate_out';

CREATE TYPE scan_type AS ENUM ('plate', 'container', 'face');
CREATE TYPE gate_direction AS ENUM ('entry', 'exit');
CREATE TYPE gate_decision AS ENUM ('allow', 'deny');

CREATE TABLE gate_events (
    id uuid PRIMARY KEY,
    appointment_id uuid NOT NULL REFERENCES appointments,
    yard_id uuid NOT NULL REFERENCES yards,
    direction gate_direction NOT NULL,
    decision gate_decision NOT NULL,
    -- Every `GateCheck` as it stood at the decision.
    checks jsonb NOT NULL,
    is_override boolean NOT NULL,
    reason text,
    plates_read text,
    container_read text,
    face_match double precision,
    seal_no text,
    damage_note text,
    photo_urls text[] NOT NULL,
    operator_id uuid REFERENCES users ON DELETE SET NULL,
    occurred_at timestamptz NOT NULL,
    CHECK (NOT is_override OR reason IS NOT NULL)
);
CREATE INDEX ON gate_events (yard_id, id);
CREATE INDEX ON gate_events (yard_id, id) WHERE is_override;
CREATE INDEX ON gate_events (appointment_id);
CREATE UNIQUE INDEX ON gate_events (appointment_id, direction) WHERE decision = 'allow';

CREATE TABLE gate_scans (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    -- Set when the scan is taken for an appointment, or first used for one.
    appointment_id uuid REFERENCES appointments,
    scan_type scan_type NOT NULL,
    upload_id uuid REFERENCES uploads ON DELETE SET NULL,
    candidates text[] NOT NULL,
    face_match double precision,
    -- Whether the scan has let a truck through.
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON gate_scans (upload_id);
CREATE INDEX gate_scans_with_face_photo ON gate_scans (created_at) WHERE scan_type = 'face' AND upload_id IS NOT NULL;

CREATE INDEX appointments_booked ON appointments (slot_start) WHERE status IN ('booked', 'arrived');
CREATE INDEX ON drivers (face_photo_url) WHERE face_photo_url IS NOT NULL;
