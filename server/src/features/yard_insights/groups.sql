-- $1 yard, $2 now, $3 the start of the period, $4 the number of groups to keep of each dimension.
WITH spellings AS (
    SELECT
        CASE WHEN customer IS NOT NULL THEN 'customer' WHEN shipping_line IS NOT NULL THEN 'shippingLine'
            WHEN cargo_type IS NOT NULL THEN 'cargoType' ELSE 'examination' END AS dimension,
        coalesce(customer, shipping_line, cargo_type, examination::text) AS name,
        count(*) AS visit_count, coalesce(sum(teu) FILTER (WHERE gate_out_at IS NULL), 0) AS teu,
        sum(coalesce(gate_out_at, $2) - gate_in_at) AS dwell
    FROM containers WHERE yard_id = $1 AND (gate_out_at IS NULL OR gate_out_at > $3)
    GROUP BY GROUPING SETS (customer, shipping_line, cargo_type, examination)
), ranked AS (
    SELECT dimension, min(name) AS name, sum(teu)::bigint AS teu,
        date_part('epoch', sum(dwell)) / 86400 / sum(visit_count)::float8 AS dwell_days,
        row_number() OVER (PARTITION BY dimension ORDER BY sum(teu) DESC, lower(name)) AS rank
    FROM spellings GROUP BY dimension, lower(name)
)
SELECT dimension AS "dimension!", name AS "name!", teu AS "teu!", dwell_days AS "dwell_days!"
FROM ranked WHERE rank <= $4 ORDER BY dimension, rank
