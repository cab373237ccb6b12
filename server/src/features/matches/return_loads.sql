-- $1 and $2 the cities near the trip's destination and their distances from it, $3 and $4 the same for its origin,
-- $5 and $6 the pickup dates, $7 and $8 the truck's size and capacity, $9 its org, $10 the number of loads.
SELECT load.id
FROM unnest($1::integer[], $2::integer[]) AS approach(city_id, km)
-- OFFSET 0 keeps this an index probe for each city.
CROSS JOIN LATERAL (
    SELECT id, destination_city_id, pickup_date FROM loads
    WHERE status IN ('open', 'matched') AND mode = 'road' AND origin_city_id = approach.city_id AND pickup_date BETWEEN $5 AND $6
        AND container_size <= $7 AND weight_t <= $8 AND poster_org_id <> $9
    OFFSET 0
) load
JOIN unnest($3::integer[], $4::integer[]) AS homeward(city_id, km) ON homeward.city_id = destination_city_id
ORDER BY approach.km + homeward.km, pickup_date, load.id
LIMIT $10
