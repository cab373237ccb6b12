CREATE TYPE vehicle_kind AS ENUM ('trailer_20', 'trailer_40', 'multi_axle');
CREATE TYPE invitation_kind AS ENUM ('staff', 'driver');

CREATE TABLE drivers (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    -- Set when the holder of the phone number accepts the invitation.
    user_id uuid REFERENCES users,
    name text NOT NULL,
    phone text NOT NULL,
    license_no text NOT NULL,
    face_photo_url text,
    face_consent_at timestamptz,
    archived_at timestamptz
);
CREATE UNIQUE INDEX drivers_phone_key ON drivers (org_id, phone) WHERE archived_at IS NULL;
CREATE INDEX ON drivers (user_id);

CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    plate text NOT NULL,
    kind vehicle_kind NOT NULL,
    capacity_t double precision NOT NULL CHECK (capacity_t > 0),
    driver_id uuid REFERENCES drivers,
    archived_at timestamptz
);
CREATE UNIQUE INDEX vehicles_plate_key ON vehicles (org_id, plate) WHERE archived_at IS NULL;
CREATE INDEX ON vehicles (driver_id);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    phone text NOT NULL,
    kind invitation_kind NOT NULL,
    roles user_role[] NOT NULL,
    driver_id uuid REFERENCES drivers,
    expires_at timestamptz NOT NULL,
    UNIQUE (phone, org_id, kind),
    CHECK ((kind = 'driver') = (driver_id IS NOT NULL))
);
CREATE INDEX ON invitations (org_id);

-- Org roles, plus the two that come from elsewhere: `driver` from a linked driver record, and `admin`.
CREATE FUNCTION list_user_roles(account users) RETURNS user_role[] LANGUAGE sql STABLE AS $$
    SELECT account.org_roles
        || ARRAY(SELECT 'driver'::user_role FROM drivers WHERE user_id = account.id AND archived_at IS NULL LIMIT 1)
        || ARRAY(SELECT 'admin'::user_role WHERE account.is_admin)
$$;
