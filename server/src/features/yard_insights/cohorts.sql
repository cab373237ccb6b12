-- $1 yard, $2 now.
SELECT customer, examination <> 'none' AS "is_examined!",
    floor(date_part('epoch', $2 - gate_in_at) / 86400) AS "age_days!", pickup.slot_start AS "pickup_at?",
    sum(teu) AS "teu!", count(*) AS "container_count!"
FROM containers LEFT JOIN booked_pickups pickup ON pickup.yard_id = $1 AND container_no = number
WHERE containers.yard_id = $1 AND gate_out_at IS NULL
GROUP BY 1, 2, 3, 4
