-- The containers that are due a poll. $1 the time before which one is idle, $2 the time before which a poll is old, $3 today.
WITH watched AS (
    SELECT container_no, coalesce(shipments.carrier_id, track_subscriptions.carrier_id) AS carrier
    FROM track_subscriptions JOIN shipments ON shipments.id = shipment_id
    WHERE ended_at IS NULL AND greatest(created_at, eta) > $1
    UNION
    SELECT container_no, carrier_id FROM shipments
    WHERE ended_at IS NULL AND eta > $1 AND EXISTS(
        SELECT FROM loads
        WHERE shipment_reference IS NOT NULL AND compact_reference(shipment_reference) IN (container_no, bill_of_lading, booking_reference)
          AND pickup_date >= $3 AND status <> 'cancelled'
    )
    UNION
    SELECT container_no, shipping_line
    FROM trips JOIN trip_legs leg ON (leg.trip_id, leg.seq) = (id, current_leg_seq)
    WHERE container_no IS NOT NULL AND status IN ('loaded', 'in_transit') AND leg.mode = 'sea'
)
SELECT container_no AS "container_no!", carrier
FROM watched
LEFT JOIN feed_polls poll ON poll.reference = container_no AND poll.carrier_id = coalesce(carrier, '')
WHERE poll.attempted_at IS NULL OR poll.attempted_at <= $2 OR poll.status = 'unavailable'
ORDER BY poll.attempted_at NULLS FIRST
