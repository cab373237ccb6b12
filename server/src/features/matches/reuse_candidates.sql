-- $1 a load, $2 the cities near its inland end, $3 kilometres a day.
-- A contract load was never public, so it is not offered to others.
WITH pairs AS NOT MATERIALIZED (
    SELECT import.id AS import_id, export.id AS export_id, import.destination_city_id, export.origin_city_id
    FROM loads import JOIN loads export ON lower(export.shipping_line) = lower(import.shipping_line)
    WHERE import.movement = 'import' AND import.status IN ('open', 'matched', 'booked') AND import.shipping_line IS NOT NULL
        AND export.movement = 'export' AND export.status IN ('open', 'matched') AND export.shipping_line IS NOT NULL
        AND (export.container_size, export.container_type, export.is_high_cube)
            = (import.container_size, import.container_type, import.is_high_cube)
        AND export.pickup_date BETWEEN import.pickup_date + (import.distance_km + $3 - 1) / $3 AND import.empty_return_date
)
SELECT loads.id, reference, origin_city_id, destination_city_id, pickup_date,
    summarize_org(orgs) AS "org!: SqlJson<OrgSummary>"
FROM loads JOIN orgs ON orgs.id = poster_org_id
WHERE contract_id IS NULL AND NOT orgs.is_hidden AND loads.id IN (
    SELECT export_id FROM pairs WHERE import_id = $1 AND origin_city_id = ANY($2)
    UNION ALL
    SELECT import_id FROM pairs WHERE export_id = $1 AND destination_city_id = ANY($2)
)
ORDER BY loads.id
