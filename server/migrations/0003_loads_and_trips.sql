CREATE TYPE container_type AS ENUM ('dry', 'reefer', 'open_top', 'flat_rack');
CREATE TYPE transport_mode AS ENUM ('road', 'rail', 'sea', 'multimodal');
CREATE TYPE movement AS ENUM ('import', 'export', 'domestic');
CREATE TYPE load_status AS ENUM ('open', 'matched', 'booked', 'cancelled', 'expired');
CREATE TYPE bid_status AS ENUM ('active', 'withdrawn', 'accepted', 'rejected', 'expired');
CREATE TYPE trip_status AS ENUM ('assigned', 'at_pickup', 'loaded', 'in_transit', 'delivered', 'closed', 'cancelled');
CREATE TYPE trip_event_kind AS ENUM ('status', 'loading_confirmed', 'reached_destination', 'delay', 'reassigned');

CREATE SEQUENCE load_references START 10001;
CREATE SEQUENCE trip_references START 20001;

CREATE TABLE loads (
    id uuid PRIMARY KEY,
    reference text NOT NULL DEFAULT 'L-' || nextval('load_references'),
    poster_org_id uuid NOT NULL REFERENCES orgs,
    status load_status NOT NULL DEFAULT 'open',
    version integer NOT NULL DEFAULT 1,
    origin_city_id integer NOT NULL,
    destination_city_id integer NOT NULL,
    distance_km integer NOT NULL,
    mode transport_mode NOT NULL,
    legs jsonb NOT NULL,
    container_size smallint NOT NULL CHECK (container_size IN (20, 40, 45)),
    container_type container_type NOT NULL,
    is_high_cube boolean NOT NULL,
    container_count integer NOT NULL,
    booked_count integer NOT NULL DEFAULT 0,
    cargo_type text NOT NULL,
    weight_t double precision NOT NULL,
    pickup_date date NOT NULL,
    target_price bigint NOT NULL CHECK (target_price > 0),
    advance_percent integer NOT NULL CHECK (advance_percent BETWEEN 0 AND 100),
    halting_rate bigint NOT NULL CHECK (halting_rate >= 0),
    broadcast boolean NOT NULL,
    movement movement NOT NULL,
    shipping_line text,
    shipment_reference text,
    empty_return_depot text,
    empty_return_date date,
    pickup jsonb NOT NULL,
    delivery jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (booked_count BETWEEN 0 AND container_count)
);
CREATE INDEX ON loads (poster_org_id, id);
CREATE INDEX loads_listed ON loads (id) WHERE status IN ('open', 'matched');
CREATE INDEX loads_listed_by_origin ON loads (origin_city_id, id) WHERE status IN ('open', 'matched');
CREATE INDEX loads_listed_by_destination ON loads (destination_city_id, id) WHERE status IN ('open', 'matched');
CREATE INDEX loads_listed_by_lane ON loads (origin_city_id, destination_city_id, id) WHERE status IN ('open', 'matched');
CREATE INDEX loads_listed_by_date ON loads (pickup_date, id) WHERE status IN ('open', 'matched');

CREATE TABLE bids (
    id uuid PRIMARY KEY,
    load_id uuid NOT NULL REFERENCES loads,
    bidder_org_id uuid NOT NULL REFERENCES orgs,
    vehicle_id uuid REFERENCES vehicles,
    amount bigint NOT NULL CHECK (amount > 0),
    container_count integer NOT NULL CHECK (container_count > 0),
    valid_until timestamptz NOT NULL,
    status bid_status NOT NULL DEFAULT 'active',
    is_replaced boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON bids (load_id, bidder_org_id) WHERE status = 'active';
CREATE INDEX ON bids (load_id);
CREATE INDEX ON bids (bidder_org_id, id);
CREATE INDEX ON bids (valid_until) WHERE status = 'active';

CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    load_id uuid NOT NULL REFERENCES loads,
    bid_id uuid UNIQUE REFERENCES bids,
    is_book_now boolean NOT NULL,
    created_at timestamptz NOT NULL
);

-- The columns from `agreed_price` to `delivery` are the terms, copied from the load at booking.
CREATE TABLE trips (
    id uuid PRIMARY KEY,
    reference text NOT NULL DEFAULT 'T-' || nextval('trip_references'),
    booking_id uuid NOT NULL REFERENCES bookings,
    load_id uuid NOT NULL REFERENCES loads,
    shipper_org_id uuid NOT NULL REFERENCES orgs,
    provider_org_id uuid NOT NULL REFERENCES orgs,
    status trip_status NOT NULL DEFAULT 'assigned',
    current_leg_seq integer NOT NULL DEFAULT 1,
    agreed_price bigint NOT NULL,
    advance_amount bigint NOT NULL,
    halting_rate bigint NOT NULL,
    origin_city_id integer NOT NULL,
    destination_city_id integer NOT NULL,
    distance_km integer NOT NULL,
    mode transport_mode NOT NULL,
    container_size smallint NOT NULL,
    container_type container_type NOT NULL,
    is_high_cube boolean NOT NULL,
    cargo_type text NOT NULL,
    weight_t double precision NOT NULL,
    pickup_date date NOT NULL,
    movement movement NOT NULL,
    shipping_line text,
    shipment_reference text,
    empty_return_depot text,
    empty_return_date date,
    pickup jsonb NOT NULL,
    delivery jsonb NOT NULL,
    container_no text,
    seal_no text,
    lorry_receipt_no text,
    eway_bill_no text,
    eway_bill_expires_at timestamptz,
    loading_confirmed_at timestamptz,
    started_at timestamptz,
    delivered_at timestamptz,
    eta_at timestamptz,
    remaining_km integer,
    last_lat double precision,
    last_lng double precision,
    last_position_at timestamptz,
    is_location_refused boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (shipper_org_id <> provider_org_id)
) WITH (fillfactor = 80);
CREATE INDEX ON trips (shipper_org_id, id);
CREATE INDEX ON trips (provider_org_id, id);
CREATE INDEX ON trips (load_id);
CREATE INDEX ON trips (booking_id);
CREATE INDEX ON trips (container_no) WHERE container_no IS NOT NULL;

CREATE TABLE trip_legs (
    trip_id uuid NOT NULL REFERENCES trips,
    seq integer NOT NULL,
    mode transport_mode NOT NULL CHECK (mode <> 'multimodal'),
    from_city_id integer NOT NULL,
    to_city_id integer NOT NULL,
    vehicle_id uuid REFERENCES vehicles,
    driver_id uuid REFERENCES drivers,
    PRIMARY KEY (trip_id, seq),
    CHECK (mode = 'road' OR (vehicle_id IS NULL AND driver_id IS NULL))
);
CREATE INDEX ON trip_legs (vehicle_id);
CREATE INDEX ON trip_legs (driver_id);

-- Every vehicle and driver that a leg has had. The current one has no `released_at`.
CREATE TABLE trip_assignments (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL,
    leg_seq integer NOT NULL,
    vehicle_id uuid REFERENCES vehicles,
    driver_id uuid REFERENCES drivers,
    assigned_at timestamptz NOT NULL,
    released_at timestamptz,
    FOREIGN KEY (trip_id, leg_seq) REFERENCES trip_legs
);
CREATE INDEX ON trip_assignments (trip_id);

CREATE TABLE trip_events (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips,
    kind trip_event_kind NOT NULL,
    status trip_status,
    note text,
    actor_user_id uuid REFERENCES users,
    occurred_at timestamptz NOT NULL,
    recorded_at timestamptz NOT NULL,
    is_time_clamped boolean NOT NULL,
    CHECK ((kind = 'status') = (status IS NOT NULL))
);
CREATE INDEX ON trip_events (trip_id, id);

CREATE TABLE pods (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips,
    photo_url text NOT NULL,
    extra_photo_urls text[] NOT NULL,
    receiver_name text NOT NULL,
    signature_url text NOT NULL,
    remarks text,
    lat double precision,
    lng double precision,
    captured_at timestamptz NOT NULL,
    UNIQUE (trip_id, photo_url, signature_url, receiver_name)
);

CREATE TABLE trip_expenses (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips,
    kind text NOT NULL,
    amount bigint NOT NULL CHECK (amount > 0),
    receipt_url text,
    author_user_id uuid NOT NULL REFERENCES users,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON trip_expenses (trip_id);

-- The legs that occupy a vehicle and a driver: the current and later legs of trips not yet delivered.
CREATE VIEW active_trip_legs AS
SELECT trip_id, seq, vehicle_id, driver_id
FROM trip_legs JOIN trips ON trips.id = trip_legs.trip_id
WHERE trips.status < 'delivered' AND seq >= trips.current_leg_seq;

CREATE FUNCTION list_trip_driver_user_ids(target_trip_id uuid) RETURNS uuid[] LANGUAGE sql STABLE AS $$
    SELECT ARRAY(
        SELECT user_id FROM trip_legs JOIN drivers ON drivers.id = trip_legs.driver_id
        WHERE trip_id = target_trip_id AND user_id IS NOT NULL AND archived_at IS NULL
    )
$$;

-- The number that the other party of a booking calls: the owner's.
CREATE FUNCTION get_org_phone(target_org_id uuid) RETURNS text LANGUAGE sql STABLE AS $$
    SELECT phone FROM users WHERE org_id = target_org_id AND 'org_owner' = ANY(org_roles) ORDER BY id LIMIT 1
$$;
