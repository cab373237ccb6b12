-- $1 fleet post, $2 and $3 city ids and their distances, $4 the least score, $5 now, $6 today.
WITH post AS MATERIALIZED (SELECT * FROM fleet_posts WHERE id = $1),
active_bids AS MATERIALIZED (
    SELECT load_id, amount FROM bids
    WHERE bidder_org_id = (SELECT org_id FROM post) AND status = 'active' AND valid_until > $5
),
candidates AS (
    SELECT load.id, city.km, load.match_rating, load.target_price,
        coalesce(active_bids.amount, post.asking_rate_per_km * load.distance_km, load.target_price) AS amount,
        active_bids.amount IS NOT NULL AS has_bid,
        includes_lane(post.lanes, load.origin_city_id, load.destination_city_id) AS is_preferred_lane
    FROM post
    CROSS JOIN unnest($2::integer[], $3::integer[]) AS city(id, km)
    -- OFFSET 0 keeps this an index probe for each city.
    CROSS JOIN LATERAL (
        SELECT * FROM loads
        WHERE status IN ('open', 'matched') AND origin_city_id = city.id AND match_rating >= compute_min_rating($4, city.km)
            AND container_size <= post.max_container_size AND weight_t <= post.capacity_t
            AND pickup_date >= greatest(post.available_from, $6) AND poster_org_id <> post.org_id
            AND legs->0->>'mode' = 'road'
        OFFSET 0
    ) load
    LEFT JOIN active_bids ON active_bids.load_id = load.id
)
SELECT id AS "id!", score AS "score!", price_fit AS "price_fit!", compute_proximity(km) AS "proximity!",
    match_rating AS "rating!", km AS "distance_km!", amount AS "amount!", has_bid AS "has_bid!",
    is_preferred_lane AS "is_preferred_lane!"
FROM candidates, compute_price_fit(target_price, amount) price_fit, compute_match_score(price_fit, km, match_rating) score
WHERE score >= $4
ORDER BY score DESC, is_preferred_lane DESC, km, id
LIMIT 10
