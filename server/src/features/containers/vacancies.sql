-- The lowest tier of each block in $1 at which a container can be put. Nothing stands on an open top or a flat rack.
SELECT id, tier AS "tier!", stack_count AS "stack_count!"
FROM yard_blocks, LATERAL (
    SELECT tier::smallint, (supporting_count - occupied_count)::bigint AS stack_count
    FROM generate_series(1, max_tier) WITH ORDINALITY AS tiers (tier, position),
    LATERAL (SELECT count(*) AS occupied_count FROM containers WHERE block_id = yard_blocks.id AND slot_tier = tier) occupied,
    LATERAL (
        SELECT CASE tier WHEN 1 THEN row_count::integer * bay_count ELSE count(*) END AS supporting_count
        FROM containers WHERE block_id = yard_blocks.id AND slot_tier = tier - 1 AND container_type NOT IN ('open_top', 'flat_rack')
    ) supporting
    WHERE supporting_count > occupied_count
    ORDER BY position LIMIT 1
) vacancy
WHERE id = ANY($1)
