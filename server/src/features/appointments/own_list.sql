-- $1 fleet, or else $2 the driver's user; $3 whether to list the past, $4 now, $5 cursor, $6 limit.
WITH own AS (
    SELECT id, date_part('epoch', slot_start) * CASE WHEN $3 THEN -1 ELSE 1 END AS sort_key,
        status = 'cancelled' OR departed_at IS NOT NULL
            OR (status <> 'booked' AND greatest(slot_start, admitted_at) < $4::timestamptz - interval '12 hours') AS is_past
    FROM appointments
    WHERE org_id = $1 OR driver_id = ANY(ARRAY(SELECT id FROM drivers WHERE user_id = $2 AND archived_at IS NULL))
)
SELECT id AS "id!" FROM own
WHERE is_past = $3 AND ($5::uuid IS NULL OR (sort_key, id) > (SELECT sort_key, id FROM own WHERE id = $5))
ORDER BY sort_key, id LIMIT $6
