-- $1 trip, $2 the caller, $3 and $4 the earliest and latest time in the batch.
SELECT
    status,
    shipper_org_id,
    provider_org_id,
    origin_city_id AS origin,
    started_at,
    least(
        delivered_at,
        nullif(caller.driven_until, 'infinity'),
        CASE WHEN status = 'cancelled' THEN (
            SELECT max(occurred_at) FROM trip_events WHERE trip_id = $1 AND trip_events.status = 'cancelled'
        ) END
    ) AS ended_at,
    caller.driven_until IS NOT NULL AS "has_driven!",
    list_trip_driver_user_ids($1) AS "driver_user_ids!",
    (
        SELECT json_agg(json_build_object('mode', mode, 'fromCityId', from_city_id, 'toCityId', to_city_id) ORDER BY seq)
        FROM trip_legs WHERE trip_id = $1 AND seq >= current_leg_seq
    ) AS "remaining_legs!: SqlJson<Vec<LegPlan>>",
    (
        SELECT coalesce(json_agg(json_build_object('lat', lat, 'lng', lng, 'at', recorded_at)), '[]')
        FROM (
            (SELECT * FROM trip_positions WHERE trip_id = $1 AND recorded_at < $3 ORDER BY recorded_at DESC LIMIT 5)
            UNION ALL
            (SELECT * FROM trip_positions WHERE trip_id = $1 AND recorded_at BETWEEN $3 AND $4)
            UNION ALL
            (SELECT * FROM trip_positions WHERE trip_id = $1 AND recorded_at > $4 ORDER BY recorded_at LIMIT 5)
        ) nearby
    ) AS "neighbours!: SqlJson<Vec<Position>>"
FROM trips, LATERAL (
    SELECT max(coalesce(released_at, archived_at, 'infinity')) AS driven_until
    FROM trip_assignments JOIN drivers ON drivers.id = driver_id
    WHERE trip_id = $1 AND user_id = $2 AND leg_seq <= current_leg_seq
) caller
WHERE trips.id = $1
