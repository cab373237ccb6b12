-- $1 yard, $2 now, $3 the start of the period, $4 the start of the previous period.
SELECT
    date_part('epoch', avg(coalesce(gate_out_at, $2) - gate_in_at) FILTER (WHERE coalesce(gate_out_at, $2) > $3)) / 86400
        AS dwell_days,
    date_part('epoch', avg(least(gate_out_at, $3) - gate_in_at) FILTER (WHERE gate_in_at <= $3)) / 86400
        AS previous_dwell_days,
    coalesce(sum(teu) FILTER (WHERE gate_in_at > $3), 0) AS "arrived_teu!",
    min(gate_in_at) AS first_arrival_at,
    (SELECT count(*) FROM container_events WHERE yard_id = $1 AND kind = 'gate_out' AND occurred_at > $3) AS "retrieval_count!",
    (SELECT count(*) FROM container_events WHERE yard_id = $1 AND kind = 'moved' AND occurred_at > $3) AS "rehandle_count!"
FROM containers
WHERE yard_id = $1 AND (gate_out_at IS NULL OR gate_out_at > $4)
