-- $1 an org whose last member is being purged, $2 now. A proprietor's firm often bears their name, so that goes too.
WITH org AS (SELECT name FROM orgs WHERE id = $1),
alerts AS (
    DELETE FROM notifications USING org WHERE org.name IN (params->>'orgName', params->>'payerName', params->>'payeeName')
),
replays AS (
    UPDATE idempotency_keys SET response_body = replace(response_body, to_json(org.name)::text, '"Former member"')
    FROM org WHERE strpos(response_body, $1::text) > 0
),
deliveries AS (DELETE FROM webhook_deliveries WHERE strpos(payload, $1::text) > 0),
removed_webhooks AS (DELETE FROM webhooks WHERE org_id = $1),
removed_keys AS (DELETE FROM api_keys WHERE org_id = $1),
payout AS (DELETE FROM payout_accounts WHERE org_id = $1),
billing AS (UPDATE billing_profiles SET address = NULL WHERE org_id = $1),
bank_details AS (UPDATE payments SET instructions = NULL WHERE payee_org_id = $1 AND status <> 'created'),
load_stops AS (UPDATE loads SET pickup = '{}', delivery = '{}' WHERE poster_org_id = $1),
trip_stops AS (UPDATE trips SET pickup = '{}', delivery = '{}' WHERE shipper_org_id = $1 AND status >= 'delivered'),
clients AS (UPDATE broker_clients SET name = '', phone = NULL, archived_at = $2 WHERE org_id = $1),
-- A driver on a trip under way keeps the record, in order to finish the trip.
former_drivers AS (
    UPDATE drivers SET name = '', phone = '', license_no = '', face_photo_url = NULL, face_consent_at = NULL,
        archived_at = coalesce(archived_at, $2)
    WHERE org_id = $1 AND NOT EXISTS(SELECT FROM active_trip_legs WHERE driver_id = drivers.id)
),
faces AS (
    UPDATE drivers SET face_photo_url = NULL, face_consent_at = NULL
    WHERE org_id = $1 AND EXISTS(SELECT FROM active_trip_legs WHERE driver_id = drivers.id)
),
review_texts AS (UPDATE reviews SET text = NULL WHERE $1 IN (from_org_id, to_org_id)),
removed_recommendations AS (DELETE FROM recommendations WHERE $1 IN (from_org_id, to_org_id)),
reports AS (DELETE FROM abuse_reports WHERE org_id = $1)
UPDATE orgs SET name = 'Former member', tax_id = '', doc_urls = '{}', verify_status = 'unverified', rejection_reason = NULL, is_hidden = true
WHERE id = $1
