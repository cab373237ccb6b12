-- $1 the id to stay below, $2 the number of entries.
WITH entries AS (
    (SELECT id, route, actor_user_id, record_id, reason, created_at FROM admin_actions WHERE id < $1 ORDER BY id DESC LIMIT $2)
    UNION ALL (
        SELECT id, 'POST /appointments/{id}/gate-events', operator_id, appointment_id, reason, occurred_at
        FROM gate_events WHERE is_override AND id < $1 ORDER BY id DESC LIMIT $2
    )
)
SELECT entries.id AS "id!", route AS "route!", coalesce(users.name, '') AS "actor_name!",
    CASE WHEN users.phone LIKE '+%' THEN users.phone END AS actor_phone, record_id, reason, entries.created_at AS "created_at!",
    coalesce(
        (SELECT name FROM orgs WHERE id IN (record_id, (SELECT org_id FROM abuse_reports WHERE id = record_id))),
        (SELECT reference FROM trips WHERE id IN (
            record_id, (SELECT trip_id FROM invoices WHERE id = record_id), (SELECT trip_id FROM payments WHERE id = record_id)
        )),
        (SELECT carrier_id FROM carrier_links WHERE id IN (record_id, (SELECT link_id FROM carrier_messages WHERE id = record_id))),
        (SELECT plate FROM appointments WHERE id = record_id),
        (SELECT phone FROM users WHERE id = record_id AND phone LIKE '+%')
    ) AS subject
FROM entries LEFT JOIN users ON users.id = actor_user_id
ORDER BY entries.id DESC LIMIT $2
