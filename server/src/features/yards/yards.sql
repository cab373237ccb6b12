-- $1 org, $2 and $3 the range of yard ids, $4 the limit, $5 the start of today.
SELECT id, name, city_id, opening_hour, closing_hour, slot_capacity,
    coalesce(layout.blocks, '[]') AS "blocks!: SqlJson<Vec<BlockUsage>>",
    json_build_object(
        'teu', stock.teu, 'capacityTeu', coalesce(layout.capacity_teu, 0), 'unplacedCount', stock.unplaced_count,
        'heldCount', stock.held_count, 'pendingExaminationCount', stock.pending_count,
        'gateInTodayCount', stock.arrived_count + departed.arrived_count, 'gateOutTodayCount', departed.total_count
    ) AS "counts!: SqlJson<YardCounts>"
FROM yards,
LATERAL (
    SELECT sum(row_count::integer * bay_count * max_tier * (container_size / 20)) AS capacity_teu,
        json_agg(json_build_object(
            'id', block.id, 'name', block.name, 'containerSize', container_size, 'shippingLine', shipping_line,
            'hasReeferPlugs', has_reefer_plugs, 'slotCount', row_count::integer * bay_count * max_tier,
            'containerCount', (SELECT count(*) FROM containers WHERE block_id = block.id)
        ) ORDER BY block.name) AS blocks
    FROM yard_blocks block WHERE yard_id = yards.id
) layout,
LATERAL (
    SELECT coalesce(sum(teu), 0) AS teu, count(*) FILTER (WHERE block_id IS NULL) AS unplaced_count,
        count(hold_reason) AS held_count, count(*) FILTER (WHERE examination = 'pending') AS pending_count,
        count(*) FILTER (WHERE gate_in_at >= $5) AS arrived_count
    FROM containers WHERE yard_id = yards.id AND gate_out_at IS NULL
) stock,
LATERAL (
    SELECT count(*) AS total_count, count(*) FILTER (WHERE gate_in_at >= $5) AS arrived_count
    FROM containers WHERE yard_id = yards.id AND gate_out_at >= $5
) departed
WHERE org_id = $1 AND id BETWEEN $2 AND $3
ORDER BY id DESC LIMIT $4
