-- Includes outliers: whether a point is one depends on the points that arrive after it.
CREATE TABLE trip_positions (
    trip_id uuid NOT NULL REFERENCES trips,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    driver_user_id uuid NOT NULL,
    PRIMARY KEY (trip_id, recorded_at)
);

CREATE TABLE trip_share_links (
    trip_id uuid PRIMARY KEY REFERENCES trips,
    token text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
