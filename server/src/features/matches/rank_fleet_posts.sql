-- $1 load, $2 and $3 city ids and their distances, $4 the least score, $5 now.
WITH load AS MATERIALIZED (SELECT * FROM loads WHERE id = $1),
active_bids AS MATERIALIZED (
    SELECT bidder_org_id, amount FROM bids WHERE load_id = $1 AND status = 'active' AND valid_until > $5
),
candidates AS (
    SELECT post.id, city.km, post.match_rating, load.target_price,
        coalesce(active_bids.amount, post.asking_rate_per_km * load.distance_km, load.target_price) AS amount,
        active_bids.amount IS NOT NULL AS has_bid,
        includes_lane(post.lanes, load.origin_city_id, load.destination_city_id) AS is_preferred_lane
    FROM load
    CROSS JOIN unnest($2::integer[], $3::integer[]) AS city(id, km)
    -- OFFSET 0 keeps this an index probe for each city.
    CROSS JOIN LATERAL (
        SELECT * FROM fleet_posts
        WHERE status = 'available' AND city_id = city.id AND match_rating >= compute_min_rating($4, city.km)
            AND max_container_size >= load.container_size AND capacity_t >= load.weight_t
            AND available_from <= load.pickup_date AND org_id <> load.poster_org_id
        OFFSET 0
    ) post
    LEFT JOIN active_bids ON active_bids.bidder_org_id = post.org_id
)
SELECT id AS "id!", score AS "score!", price_fit AS "price_fit!", compute_proximity(km) AS "proximity!",
    match_rating AS "rating!", km AS "distance_km!", amount AS "amount!", has_bid AS "has_bid!",
    is_preferred_lane AS "is_preferred_lane!"
FROM candidates, compute_price_fit(target_price, amount) price_fit, compute_match_score(price_fit, km, match_rating) score
WHERE score >= $4
ORDER BY score DESC, is_preferred_lane DESC, km, id
LIMIT 10
