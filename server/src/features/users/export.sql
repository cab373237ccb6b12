-- $1 the user, $2 the org that they own, if any.
WITH org_trips AS (SELECT * FROM trips WHERE shipper_org_id = $2 OR provider_org_id = $2)
SELECT json_build_object(
    'user', (SELECT to_json(users) FROM users WHERE id = $1),
    'sessions', ARRAY(SELECT sessions FROM sessions WHERE user_id = $1),
    'notifications', ARRAY(SELECT notifications FROM notifications WHERE user_id = $1),
    'support_messages', ARRAY(SELECT support_messages FROM support_messages WHERE user_id = $1),
    'saved_lanes', ARRAY(SELECT saved_lanes FROM saved_lanes WHERE user_id = $1),
    'upload_urls', ARRAY(SELECT '/uploads/' || id FROM uploads WHERE user_id = $1),
    'drivers', ARRAY(SELECT drivers FROM drivers WHERE user_id = $1 OR org_id = $2),
    'trip_events', ARRAY(SELECT trip_events FROM trip_events WHERE actor_user_id = $1),
    'trip_expenses', ARRAY(SELECT trip_expenses FROM trip_expenses WHERE author_user_id = $1),
    'org', (SELECT to_json(orgs) FROM orgs WHERE id = $2),
    'payout_account', (SELECT to_json(payout_accounts) FROM payout_accounts WHERE org_id = $2),
    'vehicles', ARRAY(SELECT vehicles FROM vehicles WHERE org_id = $2),
    'fleet_posts', ARRAY(SELECT fleet_posts FROM fleet_posts WHERE org_id = $2),
    'loads', ARRAY(SELECT loads FROM loads WHERE poster_org_id = $2),
    'bids', ARRAY(SELECT bids FROM bids WHERE bidder_org_id = $2),
    'contracts', ARRAY(SELECT contracts FROM contracts WHERE shipper_org_id = $2 OR provider_org_id = $2),
    'clients', ARRAY(SELECT broker_clients FROM broker_clients WHERE org_id = $2),
    'commissions', ARRAY(SELECT trip_commissions FROM trip_commissions WHERE org_id = $2),
    'reviews', ARRAY(SELECT reviews FROM reviews WHERE from_org_id = $2 OR to_org_id = $2),
    'trips', ARRAY(SELECT org_trips FROM org_trips),
    'pods', ARRAY(SELECT pods FROM pods WHERE trip_id IN (SELECT id FROM org_trips)),
    'invoices', ARRAY(
        SELECT invoices FROM invoices JOIN org_trips ON org_trips.id = trip_id WHERE invoices.status <> 'draft' OR provider_org_id = $2
    ),
    'payments', ARRAY(SELECT payments FROM payments WHERE payer_org_id = $2 OR payee_org_id = $2)
)::text AS "content!"
