-- $1 yard, $2 now, $3 the number of days to go back, $4 today. Ages are in days before now.
WITH spans AS (
    SELECT floor(date_part('epoch', $2 - gate_in_at) / 86400) AS arrival_age,
        coalesce(floor(date_part('epoch', $2 - gate_out_at) / 86400), -1) AS departure_age, sum(teu) AS teu
    FROM containers WHERE yard_id = $1 AND (gate_out_at IS NULL OR gate_out_at > $2 - make_interval(days => $3))
    GROUP BY 1, 2
)
SELECT $4::date - age AS "date!", coalesce(sum(teu), 0)::bigint AS "teu!"
FROM generate_series(0, $3) AS age LEFT JOIN spans ON arrival_age >= age AND departure_age < age
GROUP BY age ORDER BY age DESC
