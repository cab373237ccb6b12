-- The lowest tier of each block in $1 at which a container can be put, and the number of stacks ready for it.
SELECT DISTINCT ON (id) id, next_tier::smallint AS "tier!", stack_count AS "stack_count!"
FROM yard_blocks
CROSS JOIN generate_series(1, max_tier) next_tier
LEFT JOIN block_tiers own ON (own.block_id, own.tier) = (id, next_tier)
LEFT JOIN block_tiers below ON (below.block_id, below.tier) = (id, next_tier - 1)
CROSS JOIN LATERAL (
    SELECT CASE next_tier WHEN 1 THEN row_count::integer * bay_count ELSE below.supporting_count END - coalesce(own.container_count, 0) AS stack_count
) vacancy
WHERE id = ANY($1) AND stack_count > 0
ORDER BY id, next_tier
