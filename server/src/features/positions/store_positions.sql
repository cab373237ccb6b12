-- $1 trip, $2 driver, $3 to $5 the points, $6 to $10 the marker and its ETA, $11 the times of known outliers.
WITH stored AS (
    INSERT INTO trip_positions (trip_id, driver_user_id, recorded_at, lat, lng)
    SELECT $1, $2, * FROM unnest($3::timestamptz[], $4::float8[], $5::float8[]) ORDER BY 3
    ON CONFLICT DO NOTHING
)
UPDATE trips SET
    last_position_at = $6,
    last_lat = $7,
    last_lng = $8,
    remaining_km = CASE WHEN status = 'in_transit' THEN $9::integer END,
    eta_at = CASE WHEN status = 'in_transit' THEN $10::timestamptz END
WHERE id = $1 AND (last_position_at IS NULL OR last_position_at < $6 OR last_position_at = ANY($11))
RETURNING status = 'in_transit' AS "is_in_transit!"
