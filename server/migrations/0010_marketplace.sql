CREATE TYPE fleet_post_status AS ENUM ('available', 'booked', 'withdrawn');
CREATE TYPE contract_status AS ENUM ('proposed', 'active', 'declined', 'ended');
ALTER TYPE trip_event_kind ADD VALUE 'leg_started';
ALTER TYPE trip_event_kind ADD VALUE 'leg_completed';

-- A hidden org has no public profile.
ALTER TABLE orgs ADD COLUMN is_hidden boolean NOT NULL DEFAULT false;
ALTER TABLE trip_legs ADD COLUMN carrier_reference text, ADD COLUMN departed_at timestamptz, ADD COLUMN handed_over_at timestamptz;

-- Fleet posts and matches

-- `max_container_size` and `capacity_t` are copies of the vehicle's, and `match_rating` of the org's,
-- so that ranking reads one table.
CREATE TABLE fleet_posts (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    vehicle_id uuid NOT NULL REFERENCES vehicles,
    status fleet_post_status NOT NULL DEFAULT 'available',
    city_id integer NOT NULL,
    available_from date NOT NULL,
    lanes jsonb NOT NULL,
    asking_rate_per_km bigint CHECK (asking_rate_per_km > 0),
    max_container_size smallint NOT NULL,
    capacity_t double precision NOT NULL,
    match_rating double precision NOT NULL DEFAULT 3,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX fleet_posts_vehicle_key ON fleet_posts (vehicle_id) WHERE status = 'available';
CREATE INDEX ON fleet_posts (org_id, id);
CREATE INDEX fleet_posts_listed ON fleet_posts (id) WHERE status = 'available';
CREATE INDEX fleet_posts_by_rating ON fleet_posts (city_id, match_rating) WHERE status = 'available';

ALTER TABLE loads ADD COLUMN match_rating double precision NOT NULL DEFAULT 3;
CREATE INDEX loads_listed_by_rating ON loads (origin_city_id, match_rating) WHERE status IN ('open', 'matched');
CREATE INDEX loads_for_reuse ON loads (lower(shipping_line), movement, pickup_date) WHERE shipping_line IS NOT NULL;

-- An org with no reviews counts as 3 stars.
CREATE FUNCTION get_match_rating(org orgs) RETURNS double precision LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN org.rating_count = 0 THEN 3 ELSE org.rating_avg END
$$;

CREATE FUNCTION compute_price_fit(target_price bigint, amount bigint) RETURNS double precision LANGUAGE sql IMMUTABLE AS $$
    SELECT least(target_price::double precision / greatest(amount, 1), 1)
$$;

CREATE FUNCTION compute_proximity(km integer) RETURNS double precision LANGUAGE sql IMMUTABLE AS $$
    SELECT greatest(1 - km::double precision / 500, 0)
$$;

CREATE FUNCTION compute_match_score(price_fit double precision, km integer, rating double precision)
RETURNS double precision LANGUAGE sql IMMUTABLE AS $$
    SELECT 0.5 * price_fit + 0.3 * compute_proximity(km) + 0.2 * (rating / 5)
$$;

-- The rating below which nothing at `km` reaches `min_score`, less a margin for rounding.
CREATE FUNCTION compute_min_rating(min_score double precision, km integer) RETURNS double precision LANGUAGE sql IMMUTABLE AS $$
    SELECT (min_score - compute_match_score(1, km, 0)) / 0.2 * 5 - 1e-6
$$;

CREATE FUNCTION includes_lane(lanes jsonb, origin_city_id integer, destination_city_id integer)
RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT lanes @> jsonb_build_array(jsonb_build_object('originCityId', origin_city_id, 'destinationCityId', destination_city_id))
$$;

CREATE FUNCTION propagate_match_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE loads SET match_rating = get_match_rating(NEW)
    WHERE poster_org_id = NEW.id AND status IN ('open', 'matched');
    UPDATE fleet_posts SET match_rating = get_match_rating(NEW) WHERE org_id = NEW.id AND status = 'available';
    RETURN NULL;
END
$$;
CREATE TRIGGER propagate_match_rating AFTER UPDATE OF rating_avg, rating_count ON orgs
FOR EACH ROW EXECUTE FUNCTION propagate_match_rating();

CREATE FUNCTION copy_poster_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT get_match_rating(orgs) INTO NEW.match_rating FROM orgs WHERE id = NEW.poster_org_id;
    RETURN NEW;
END
$$;
CREATE TRIGGER copy_poster_rating BEFORE INSERT OR UPDATE OF status ON loads
FOR EACH ROW WHEN (NEW.status IN ('open', 'matched')) EXECUTE FUNCTION copy_poster_rating();

CREATE TABLE bid_invitations (
    load_id uuid NOT NULL REFERENCES loads,
    org_id uuid NOT NULL REFERENCES orgs,
    PRIMARY KEY (load_id, org_id)
);

CREATE TABLE saved_lanes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    origin_city_id integer NOT NULL,
    -- Null for any destination.
    destination_city_id integer
);
CREATE UNIQUE INDEX saved_lanes_lane_key ON saved_lanes (user_id, origin_city_id, coalesce(destination_city_id, 0));
CREATE INDEX ON saved_lanes (origin_city_id);

-- Contracts

CREATE SEQUENCE contract_references START 3001;
CREATE TABLE contracts (
    id uuid PRIMARY KEY,
    reference text NOT NULL DEFAULT 'C-' || nextval('contract_references'),
    shipper_org_id uuid NOT NULL REFERENCES orgs,
    provider_org_id uuid NOT NULL REFERENCES orgs,
    proposer_org_id uuid NOT NULL REFERENCES orgs,
    status contract_status NOT NULL DEFAULT 'proposed',
    origin_city_id integer NOT NULL,
    destination_city_id integer NOT NULL,
    container_size smallint NOT NULL CHECK (container_size IN (20, 40, 45)),
    rate_per_container bigint NOT NULL CHECK (rate_per_container > 0),
    valid_from date NOT NULL,
    valid_to date NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (shipper_org_id <> provider_org_id AND valid_from <= valid_to)
);
CREATE INDEX ON contracts (shipper_org_id, id);
CREATE INDEX ON contracts (provider_org_id, id);

ALTER TABLE loads ADD COLUMN contract_id uuid REFERENCES contracts;
ALTER TABLE bookings ADD COLUMN contract_id uuid REFERENCES contracts;
CREATE INDEX ON bookings (contract_id) WHERE contract_id IS NOT NULL;

-- The contracts in force for each load: at most one for each provider.
CREATE VIEW load_contracts AS
SELECT loads.id AS load_id, contracts.id AS contract_id, provider_org_id, rate_per_container
FROM loads JOIN contracts ON contracts.shipper_org_id = loads.poster_org_id
WHERE contracts.status = 'active' AND loads.pickup_date BETWEEN valid_from AND valid_to
    AND (contracts.origin_city_id, contracts.destination_city_id, contracts.container_size)
        = (loads.origin_city_id, loads.destination_city_id, loads.container_size);

-- Lane rates

CREATE INDEX trips_by_lane ON trips (origin_city_id, destination_city_id, created_at);
CREATE INDEX trips_by_equipment ON trips (container_size, container_type, created_at) INCLUDE (origin_city_id, distance_km);

-- Brokers

CREATE TABLE broker_clients (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    name text NOT NULL,
    phone text,
    archived_at timestamptz
);
CREATE UNIQUE INDEX broker_clients_name_key ON broker_clients (org_id, lower(name)) WHERE archived_at IS NULL;
ALTER TABLE vehicles ADD COLUMN client_id uuid REFERENCES broker_clients;
CREATE INDEX ON vehicles (client_id) WHERE client_id IS NOT NULL;

-- A broker's client and commission for a load that it has posted or bid on.
CREATE TABLE brokerages (
    load_id uuid NOT NULL REFERENCES loads,
    org_id uuid NOT NULL REFERENCES orgs,
    client_id uuid NOT NULL REFERENCES broker_clients,
    flat_amount bigint,
    basis_points integer,
    PRIMARY KEY (load_id, org_id),
    CHECK (flat_amount IS NULL OR basis_points IS NULL)
);

CREATE TABLE trip_commissions (
    trip_id uuid NOT NULL REFERENCES trips,
    org_id uuid NOT NULL REFERENCES orgs,
    client_id uuid NOT NULL REFERENCES broker_clients,
    amount bigint NOT NULL CHECK (amount >= 0),
    received_at timestamptz,
    PRIMARY KEY (org_id, trip_id)
);
CREATE INDEX ON trip_commissions (client_id);

-- A commission is earned when its trip closes, and due from the client until `received_at` is set.
CREATE VIEW commission_dues AS
SELECT trip_id, trip_commissions.org_id, client_id, broker_clients.name AS client_name, amount,
    (SELECT max(occurred_at) FROM trip_events WHERE trip_events.trip_id = trips.id AND status = 'closed') AS earned_at,
    received_at
FROM trip_commissions
JOIN trips ON trips.id = trip_id
JOIN broker_clients ON broker_clients.id = client_id
WHERE trips.status = 'closed' AND amount > 0;

-- Community

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips,
    from_org_id uuid NOT NULL REFERENCES orgs,
    to_org_id uuid NOT NULL REFERENCES orgs,
    stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text,
    created_at timestamptz NOT NULL,
    CONSTRAINT reviews_trip_key UNIQUE (trip_id, from_org_id)
);
CREATE INDEX ON reviews (to_org_id, id);

CREATE TABLE recommendations (
    to_org_id uuid NOT NULL REFERENCES orgs,
    from_org_id uuid NOT NULL REFERENCES orgs,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (to_org_id, from_org_id)
);

CREATE TABLE abuse_reports (
    id uuid PRIMARY KEY,
    reporter_user_id uuid NOT NULL REFERENCES users,
    org_id uuid NOT NULL REFERENCES orgs,
    load_id uuid REFERENCES loads,
    reason text NOT NULL,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz
);
CREATE UNIQUE INDEX abuse_reports_open_key ON abuse_reports (reporter_user_id, org_id, coalesce(load_id, org_id))
WHERE resolved_at IS NULL;

CREATE FUNCTION have_worked_together(first_org_id uuid, second_org_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS(
        SELECT FROM trips WHERE status IN ('delivered', 'closed')
            AND (shipper_org_id, provider_org_id) IN ((first_org_id, second_org_id), (second_org_id, first_org_id))
    )
$$;
