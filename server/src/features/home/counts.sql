-- $1 shipper org, $2 provider org, $3 the time before which a signal is lost, $4 the end of today.
SELECT
    trip_counts.active AS "active_trip_count!",
    trip_counts.signal_lost AS "signal_lost_count!",
    load_counts.listed AS "listed_load_count!",
    load_counts.bids AS "received_bid_count!",
    bid_counts.placed AS "placed_bid_count!",
    bid_counts.ending_today AS "placed_bid_ending_today_count!",
    vehicle_counts.total AS "vehicle_count!",
    vehicle_counts.free AS "free_vehicle_count!"
FROM (
    SELECT
        count(*) AS active,
        count(*) FILTER (
            WHERE status = 'in_transit' AND leg.mode = 'road' AND greatest(last_position_at, started_at) <= $3
        ) AS signal_lost
    FROM trips JOIN trip_legs leg ON (leg.trip_id, leg.seq) = (trips.id, trips.current_leg_seq)
    WHERE (shipper_org_id = $1 OR provider_org_id = $2) AND status < 'delivered'
) trip_counts, (
    SELECT count(DISTINCT loads.id) AS listed, count(bids.id) AS bids
    FROM loads LEFT JOIN bids ON bids.load_id = loads.id AND bids.status = 'active'
    WHERE poster_org_id = $1 AND loads.status IN ('open', 'matched')
) load_counts, (
    SELECT count(*) AS placed, count(*) FILTER (WHERE valid_until < $4) AS ending_today
    FROM bids WHERE bidder_org_id = $2 AND status = 'active'
) bid_counts, (
    SELECT
        count(*) AS total,
        count(*) FILTER (WHERE NOT EXISTS(SELECT FROM active_trip_legs WHERE vehicle_id = vehicles.id)) AS free
    FROM vehicles WHERE org_id = $2 AND archived_at IS NULL
) vehicle_counts
