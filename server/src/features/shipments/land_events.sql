-- The gate, yard and road events of container $1 after $3 that org $2 may see.
-- A yard sees all of a visit. A fleet sees the gate moves of its own appointments, and a shipper those of its trips.
SELECT 'yard' AS "source!", container_events.kind::text AS "kind!", yards.name AS "place!", yards.city_id AS "city!",
    occurred_at AS "occurred_at!", NULL::uuid AS trip_id
FROM containers
JOIN yards ON yards.id = containers.yard_id
JOIN container_events ON container_id = containers.id
WHERE number = $1 AND occurred_at > $3 AND (
    yards.org_id = $2 OR container_events.kind IN ('gate_in', 'gate_out') AND EXISTS(
        SELECT FROM appointments LEFT JOIN trips ON trips.id = trip_id
        WHERE appointments.container_id = containers.id AND $2 IN (appointments.org_id, shipper_org_id)
    )
)
UNION ALL
SELECT 'trip', trip_events.status::text, reference,
    CASE WHEN trip_events.status = 'delivered' THEN destination_city_id ELSE origin_city_id END, occurred_at, trips.id
FROM trips JOIN trip_events ON trip_id = trips.id
WHERE container_no = $1 AND $4 AND $2 IN (shipper_org_id, provider_org_id) AND occurred_at > $3
  AND trips.status <> 'cancelled' AND trip_events.status <= 'delivered'
ORDER BY 5
