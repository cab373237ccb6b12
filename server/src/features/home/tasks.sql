-- $1 shipper org, $2 provider org, $3 the number of tasks.
WITH open_trips AS (
    SELECT trips.*, invoices.status AS invoice_status, invoices.total, due_amount - pending_amount AS payable_amount
    FROM trips
    JOIN trip_accounts ON trip_accounts.trip_id = trips.id
    LEFT JOIN invoices ON invoices.trip_id = trips.id
    WHERE (shipper_org_id = $1 OR provider_org_id = $2) AND trips.status < 'closed'
), tasks (priority, kind, record_type, record_id, reference, origin, destination, amount) AS (
    SELECT 1, 'assign_truck', 'trip', id, reference, origin_city_id, destination_city_id, 0::bigint
    FROM open_trips JOIN trip_legs leg ON (leg.trip_id, leg.seq) = (id, current_leg_seq)
    WHERE provider_org_id = $2 AND status < 'delivered' AND leg.mode = 'road' AND leg.driver_id IS NULL
    UNION ALL
    SELECT 2, 'confirm_payment', 'payment', payments.id, reference, origin_city_id, destination_city_id,
        (SELECT sum(amount)::bigint FROM payments parts WHERE parts.transfer_id = payments.id)
    FROM payments JOIN trips ON trips.id = payments.trip_id
    WHERE payee_org_id IN ($1, $2) AND payments.status = 'created' AND bank_reference IS NOT NULL AND transfer_id = payments.id
    UNION ALL
    SELECT 5, 'correct_invoice', 'invoice', id, reference, origin_city_id, destination_city_id, total
    FROM open_trips WHERE provider_org_id = $2 AND invoice_status = 'disputed'
    UNION ALL
    SELECT 3, 'review_bids', 'load', loads.id, reference, origin_city_id, destination_city_id, min(amount)
    FROM loads JOIN bids ON bids.load_id = loads.id AND bids.status = 'active'
    WHERE poster_org_id = $1 AND loads.status IN ('open', 'matched')
    GROUP BY loads.id
    UNION ALL
    SELECT 3, 'review_contract', 'contract', id, reference, origin_city_id, destination_city_id, rate_per_container
    FROM contracts WHERE (shipper_org_id = $1 OR provider_org_id = $2) AND status = 'proposed' AND proposer_org_id <> coalesce($1, $2)
    UNION ALL
    SELECT 4, 'confirm_loading', 'trip', id, reference, origin_city_id, destination_city_id, 0
    FROM open_trips WHERE shipper_org_id = $1 AND status IN ('loaded', 'in_transit') AND loading_confirmed_at IS NULL
    UNION ALL
    SELECT 5, 'approve_invoice', 'invoice', id, reference, origin_city_id, destination_city_id, total
    FROM open_trips WHERE shipper_org_id = $1 AND invoice_status = 'submitted'
    UNION ALL
    SELECT 6, 'pay_balance', 'invoice', id, reference, origin_city_id, destination_city_id, payable_amount
    FROM open_trips WHERE shipper_org_id = $1 AND invoice_status = 'approved' AND payable_amount > 0
    UNION ALL
    SELECT 7, 'pay_advance', 'trip', id, reference, origin_city_id, destination_city_id, payable_amount
    FROM open_trips WHERE shipper_org_id = $1 AND invoice_status IS DISTINCT FROM 'approved' AND payable_amount > 0
    UNION ALL
    SELECT 8, 'send_invoice', 'invoice', id, reference, origin_city_id, destination_city_id, coalesce(total, agreed_price)
    FROM open_trips WHERE provider_org_id = $2 AND status = 'delivered' AND coalesce(invoice_status = 'draft', true)
)
SELECT
    kind AS "kind!", record_type AS "record_type!", record_id AS "record_id!", reference AS "reference!",
    origin AS "origin!", destination AS "destination!", amount AS "amount!"
FROM tasks ORDER BY priority, record_id LIMIT $3
