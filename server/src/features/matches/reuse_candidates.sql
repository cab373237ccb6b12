-- $1 a load, $2 the cities near its inland end, $3 kilometres a day.
WITH pairs AS NOT MATERIALIZED (
    SELECT import.id AS import_id, import.origin_city_id AS import_port_id, import.destination_city_id AS import_city_id,
        export.id AS export_id, export.origin_city_id AS export_city_id, export.destination_city_id AS export_port_id
    FROM loads import JOIN loads export ON lower(export.shipping_line) = lower(import.shipping_line)
    WHERE import.movement = 'import' AND import.status IN ('open', 'matched', 'booked') AND import.shipping_line IS NOT NULL
        AND export.movement = 'export' AND export.status IN ('open', 'matched') AND export.shipping_line IS NOT NULL
        AND (export.container_size, export.container_type, export.is_high_cube)
            = (import.container_size, import.container_type, import.is_high_cube)
        AND export.pickup_date BETWEEN import.pickup_date + (import.distance_km + $3 - 1) / $3 AND import.empty_return_date
)
SELECT id AS "id!", origin_city_id AS "origin_city_id!", destination_city_id AS "destination_city_id!"
FROM unnest($2::integer[]) city_id
-- OFFSET 0 keeps this an index probe for each city.
CROSS JOIN LATERAL (
    SELECT export_id, export_city_id, export_port_id FROM pairs WHERE import_id = $1 AND export_city_id = city_id
    UNION ALL
    SELECT import_id, import_port_id, import_city_id FROM pairs WHERE export_id = $1 AND import_city_id = city_id
    OFFSET 0
) candidate (id, origin_city_id, destination_city_id)
