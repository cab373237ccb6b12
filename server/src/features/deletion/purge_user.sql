-- $1 the user, $2 their number, $3 their name, $4 their email address, $5 now.
WITH own_drivers AS (SELECT id, name FROM drivers WHERE user_id = $1 OR phone = $2),
chat AS (DELETE FROM support_messages WHERE user_id = $1),
positions AS (DELETE FROM trip_positions WHERE driver_user_id = $1),
reports AS (DELETE FROM abuse_reports WHERE reporter_user_id = $1),
subscriptions AS (DELETE FROM track_subscriptions WHERE user_id = $1),
removed_invitations AS (DELETE FROM invitations WHERE phone = $2),
codes AS (DELETE FROM one_time_codes WHERE strpos(subject, $2) > 0 OR strpos(subject, $1::text) > 0),
limits AS (DELETE FROM rate_limits WHERE strpos(key, $2) > 0),
unsent AS (DELETE FROM jobs WHERE strpos(payload::text, $2) > 0 OR strpos(payload::text, to_json($4::text)::text) > 0),
own_replays AS (DELETE FROM idempotency_keys WHERE actor_id = $1),
-- Another user's stored reply is edited and not deleted, so that their retry still applies only once.
names AS (SELECT to_json(coalesce((SELECT min(name) FROM own_drivers), $3))::text AS driver_name, to_json($3::text)::text AS user_name),
other_replays AS (
    UPDATE idempotency_keys SET response_body = replace(replace(replace(response_body, $2, ''), driver_name, '""'), user_name, '""')
    FROM names
    WHERE actor_id <> $1
        AND (strpos(response_body, $2) > 0 OR EXISTS(SELECT FROM own_drivers WHERE strpos(response_body, id::text) > 0))
),
load_contacts AS (
    UPDATE loads SET
        pickup = CASE WHEN pickup->>'contactPhone' = $2 THEN pickup - 'contactPhone' - 'contactName' ELSE pickup END,
        delivery = CASE WHEN delivery->>'contactPhone' = $2 THEN delivery - 'contactPhone' - 'contactName' ELSE delivery END
    WHERE $2 IN (pickup->>'contactPhone', delivery->>'contactPhone')
),
trip_contacts AS (
    UPDATE trips SET
        pickup = CASE WHEN pickup->>'contactPhone' = $2 THEN pickup - 'contactPhone' - 'contactName' ELSE pickup END,
        delivery = CASE WHEN delivery->>'contactPhone' = $2 THEN delivery - 'contactPhone' - 'contactName' ELSE delivery END
    WHERE $2 IN (pickup->>'contactPhone', delivery->>'contactPhone')
),
client_numbers AS (UPDATE broker_clients SET phone = NULL WHERE phone = $2),
usual_vehicles AS (UPDATE vehicles SET driver_id = NULL WHERE driver_id IN (SELECT id FROM own_drivers)),
-- The fleet is then asked to assign another driver.
open_legs AS (
    UPDATE trip_legs SET driver_id = NULL
    WHERE (trip_id, seq) IN (SELECT trip_id, seq FROM active_trip_legs WHERE driver_id IN (SELECT id FROM own_drivers))
),
driver_records AS (
    UPDATE drivers SET user_id = NULL, name = '', phone = '', license_no = '', face_photo_url = NULL, face_consent_at = NULL,
        archived_at = coalesce(archived_at, $5)
    WHERE id IN (SELECT id FROM own_drivers)
)
UPDATE users SET phone = 'purged:' || id, name = '', email = NULL, alert_channel = 'none', org_id = NULL, org_roles = '{}',
    is_admin = false, purged_at = $5
WHERE id = $1
