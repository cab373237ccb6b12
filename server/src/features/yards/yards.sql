-- $1 org, $2 and $3 the range of yard ids, $4 the limit, $5 the start of today. Each count has an index of its own.
SELECT id, name, city_id, opening_hour, closing_hour, slot_capacity,
    coalesce(layout.blocks, '[]') AS "blocks!: SqlJson<Vec<BlockUsage>>",
    json_build_object(
        'teu', coalesce(layout.teu, 0) + unplaced.teu,
        'capacityTeu', coalesce(layout.capacity_teu, 0),
        'unplacedCount', unplaced.container_count,
        'heldCount', (SELECT count(*) FROM containers WHERE yard_id = yards.id AND gate_out_at IS NULL AND hold_reason IS NOT NULL),
        'pendingExaminationCount', (SELECT count(*) FROM containers WHERE yard_id = yards.id AND gate_out_at IS NULL AND examination = 'pending'),
        'gateInTodayCount', (SELECT count(*) FROM containers WHERE yard_id = yards.id AND gate_in_at >= $5),
        'gateOutTodayCount', (SELECT count(*) FROM containers WHERE yard_id = yards.id AND gate_out_at >= $5)
    ) AS "counts!: SqlJson<YardCounts>"
FROM yards,
LATERAL (
    SELECT sum(container_count * (container_size / 20)) AS teu,
        sum(row_count::integer * bay_count * max_tier * (container_size / 20)) AS capacity_teu,
        json_agg(json_build_object(
            'id', block.id, 'name', block.name, 'containerSize', container_size, 'shippingLine', shipping_line,
            'hasReeferPlugs', has_reefer_plugs, 'slotCount', row_count::integer * bay_count * max_tier, 'containerCount', container_count
        ) ORDER BY block.name) AS blocks
    FROM yard_blocks block, LATERAL (SELECT coalesce(sum(container_count), 0) AS container_count FROM block_tiers WHERE block_id = block.id) stock
    WHERE yard_id = yards.id
) layout,
LATERAL (
    SELECT coalesce(sum(teu), 0) AS teu, count(*) AS container_count
    FROM containers WHERE yard_id = yards.id AND gate_out_at IS NULL AND block_id IS NULL
) unplaced
WHERE org_id = $1 AND id BETWEEN $2 AND $3
ORDER BY id DESC LIMIT $4
