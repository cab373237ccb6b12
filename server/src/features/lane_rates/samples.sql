-- $1 size, $2 type, $3 the earliest time, $4 and $5 the distance bounds, $6 origin, $7 destination,
-- $8 and $9 the cities near each, $10 the cities of the origin's region, $11 the index of a `RateBasis`.
-- The newest bookings of that basis. UNION makes a booking of several containers count once, and a contract's not at all.
WITH comparable AS NOT MATERIALIZED (
    SELECT booking_id, origin_city_id, destination_city_id, distance_km, agreed_price, shipper_org_id, provider_org_id, created_at
    FROM trips
    WHERE container_size = $1 AND container_type = $2 AND created_at >= $3 AND distance_km BETWEEN $4 AND $5
        AND mode = 'road' AND status <> 'cancelled'
)
SELECT origin_city_id AS "origin!", destination_city_id AS "destination!", distance_km AS "distance_km!",
    agreed_price AS "price!", shipper_org_id AS "shipper_org_id!", provider_org_id AS "provider_org_id!",
    created_at AS "booked_at!"
FROM (
    (SELECT * FROM comparable WHERE $11 = 0 AND origin_city_id = $6 AND destination_city_id = $7 ORDER BY created_at DESC LIMIT 200)
    UNION (
        SELECT lane.* FROM unnest($8::integer[]) origin_id, unnest($9::integer[]) destination_id,
        LATERAL (
            SELECT * FROM comparable WHERE origin_city_id = origin_id AND destination_city_id = destination_id ORDER BY created_at DESC LIMIT 200
        ) lane
        WHERE $11 = 1 AND (SELECT true FROM trips WHERE origin_city_id = origin_id LIMIT 1)
        ORDER BY created_at DESC LIMIT 200
    )
    UNION (SELECT * FROM comparable WHERE $11 = 2 AND origin_city_id = ANY($10) ORDER BY created_at DESC LIMIT 200)
    UNION (SELECT * FROM comparable WHERE $11 = 3 ORDER BY created_at DESC LIMIT 200)
) samples
WHERE (SELECT contract_id FROM bookings WHERE id = booking_id) IS NULL
