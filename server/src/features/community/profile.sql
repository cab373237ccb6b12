-- $1 the org, $2 the viewer's org, $3 now.
SELECT
    created_at,
    (SELECT count(*) FROM trips
     WHERE (shipper_org_id = $1 OR provider_org_id = $1) AND status IN ('delivered', 'closed')) AS "trip_count!",
    (SELECT count(*) FROM vehicles WHERE org_id = $1 AND archived_at IS NULL) AS "vehicle_count!",
    -- An approved invoice that is still unpaid counts with its age so far, once that exceeds a week.
    (SELECT round(percentile_cont(0.5) WITHIN GROUP (
                ORDER BY extract(epoch FROM coalesce(paid_at, $3) - submitted_at) / 86400))::integer
     FROM invoices JOIN trips ON trips.id = trip_id
     WHERE shipper_org_id = $1
         AND (invoices.status = 'paid' OR (invoices.status = 'approved' AND submitted_at < $3 - interval '7 days'))
     HAVING count(*) >= 3) AS usual_days_to_pay,
    (SELECT coalesce(jsonb_agg(jsonb_build_object('originCityId', origin_city_id, 'destinationCityId', destination_city_id)), '[]')
     FROM (
         SELECT origin_city_id, destination_city_id FROM trips
         WHERE (shipper_org_id = $1 OR provider_org_id = $1) AND status IN ('delivered', 'closed')
         GROUP BY 1, 2 ORDER BY count(*) DESC, 1, 2 LIMIT 5
     ) lanes) AS "lanes!: SqlJson<Vec<LaneIds>>",
    (SELECT coalesce(json_agg(summary), '[]') FROM (
         SELECT summarize_org(author) AS summary FROM recommendations JOIN orgs author ON author.id = from_org_id
         WHERE to_org_id = $1 AND NOT author.is_hidden ORDER BY recommendations.created_at DESC LIMIT 10
     ) authors) AS "recommended_by!: SqlJson<Vec<OrgSummary>>",
    have_worked_together($1, $2) AS "can_recommend!",
    EXISTS(SELECT FROM recommendations WHERE to_org_id = $1 AND from_org_id = $2) AS "has_recommended!"
FROM orgs WHERE id = $1
