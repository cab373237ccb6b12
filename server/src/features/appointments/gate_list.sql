-- $1 yard, $2 and $3 the span of slot times, $4 whether to list the trucks inside,
-- $5 the search as an identifier and $6 as text, $7 cursor, $8 limit.
WITH matching AS NOT MATERIALIZED (
    SELECT * FROM appointments
    WHERE yard_id = $1
        AND (
            strpos(concat_ws(' ', plate, container_no, replace(reference, '-', '')), $5) > 0
            OR (SELECT strpos(lower(name), lower($6)) > 0 FROM orgs WHERE id = org_id)
        )
        AND ($7::uuid IS NULL OR (slot_start, id) > (SELECT slot_start, id FROM appointments WHERE id = $7 AND yard_id = $1))
)
SELECT id AS "id!" FROM (
    (
        SELECT id, slot_start FROM matching WHERE status = 'admitted' AND departed_at IS NULL AND $4 IS NOT FALSE
        ORDER BY slot_start, id LIMIT $8
    )
    UNION ALL
    (
        SELECT id, slot_start FROM matching
        WHERE status NOT IN ('admitted', 'cancelled') AND slot_start >= $2 AND slot_start < $3 AND $4 IS NOT TRUE
        ORDER BY slot_start, id LIMIT $8
    )
) listed
ORDER BY slot_start, id LIMIT $8
