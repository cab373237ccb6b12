-- The approved invoices and settled payments of org $1 up to the date $2, oldest first.
-- `amount` is positive when the entry raises what the org is owed.
WITH entries AS (
    SELECT approved_at AS occurred_at, 1 AS rank, invoices.id, trip_id, 'invoice' AS kind, NULL AS bank_reference,
        CASE WHEN provider_org_id = $1 THEN net_amount ELSE -net_amount END AS amount
    FROM invoices JOIN trips ON trips.id = trip_id
    WHERE $1 IN (shipper_org_id, provider_org_id) AND approved_at IS NOT NULL
    UNION ALL
    SELECT settled_at, 2, id, trip_id, kind::text, provider_ref, CASE WHEN payer_org_id = $1 THEN amount ELSE -amount END
    FROM payments WHERE $1 IN (payer_org_id, payee_org_id) AND status IN ('captured', 'refunded')
)
SELECT
    (occurred_at AT TIME ZONE 'Asia/Kolkata')::date AS "date!", entries.kind AS "kind!", trips.reference, number,
    coalesce(copy.party ->> 'name', orgs.name) AS "name!", coalesce(copy.party ->> 'taxId', orgs.tax_id) AS "tax_id!",
    bank_reference, entries.amount AS "amount!", total AS "total?", gst_treatment AS "gst_treatment?",
    gst_amount AS "gst_amount?", is_inter_state AS "is_inter_state?", tds_amount AS "tds_amount?"
FROM entries
JOIN trips ON trips.id = entries.trip_id
JOIN orgs ON orgs.id = CASE WHEN provider_org_id = $1 THEN shipper_org_id ELSE provider_org_id END
LEFT JOIN invoices ON invoices.trip_id = trips.id AND approved_at IS NOT NULL
CROSS JOIN LATERAL (SELECT CASE WHEN provider_org_id = $1 THEN recipient ELSE issuer END AS party) copy
WHERE (occurred_at AT TIME ZONE 'Asia/Kolkata')::date <= $2
ORDER BY occurred_at, rank, entries.id
