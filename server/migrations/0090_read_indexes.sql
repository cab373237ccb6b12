-- Indexes that keep a read's time independent of its table's size.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A pattern for LIKE that matches any text containing `part`.
CREATE FUNCTION build_contains_pattern(part text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT '%' || replace(replace(replace(part, '\', '\\'), '%', '\%'), '_', '\_') || '%'
$$;

-- The directory and the admins' queues
CREATE INDEX orgs_by_name ON orgs USING gin (name gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX ON orgs (org_type, id);
CREATE INDEX ON orgs (tax_id);
DROP INDEX orgs_id_idx;
CREATE INDEX orgs_pending ON orgs (id) WHERE verify_status = 'pending' AND NOT is_hidden;
CREATE INDEX abuse_reports_open ON abuse_reports (id) WHERE resolved_at IS NULL;
CREATE INDEX payments_reported ON payments (id) WHERE status = 'created' AND bank_reference IS NOT NULL AND id = transfer_id;
CREATE INDEX jobs_failed ON jobs (id) WHERE failed_at IS NOT NULL;

-- A user's export
CREATE INDEX ON trip_events (actor_user_id);
CREATE INDEX ON trip_expenses (author_user_id);
CREATE INDEX ON reviews (from_org_id);
CREATE INDEX ON vehicles (org_id, id);
CREATE INDEX ON drivers (org_id, id);

-- The marketplace
CREATE INDEX fleet_posts_by_city ON fleet_posts (city_id, id) WHERE status = 'available';
CREATE INDEX fleet_posts_by_size ON fleet_posts (max_container_size) WHERE status = 'available';
CREATE INDEX loads_for_return ON loads (origin_city_id, pickup_date)
    INCLUDE (destination_city_id, container_size, weight_t, poster_org_id, id) WHERE status IN ('open', 'matched') AND mode = 'road';
DROP INDEX trips_by_equipment;
CREATE INDEX trips_for_rates ON trips (container_size, container_type, created_at)
    INCLUDE (origin_city_id, destination_city_id, distance_km, agreed_price, booking_id, shipper_org_id, provider_org_id)
    WHERE mode = 'road' AND status <> 'cancelled';
DROP INDEX loads_for_reuse;
CREATE INDEX imports_for_reuse ON loads (lower(shipping_line), container_size, destination_city_id, empty_return_date)
    INCLUDE (shipping_line, container_type, is_high_cube, status, pickup_date, distance_km, origin_city_id, id)
    WHERE movement = 'import' AND shipping_line IS NOT NULL;
CREATE INDEX exports_for_reuse ON loads (lower(shipping_line), container_size, origin_city_id, pickup_date)
    INCLUDE (shipping_line, container_type, is_high_cube, destination_city_id, id)
    WHERE movement = 'export' AND shipping_line IS NOT NULL AND status IN ('open', 'matched');

-- Yards
DROP INDEX containers_in_yard;
CREATE INDEX containers_in_yard ON containers (yard_id, id) INCLUDE (gate_in_at) WHERE gate_out_at IS NULL;
CREATE INDEX containers_by_number ON containers USING gin (number gin_trgm_ops) WITH (fastupdate = off) WHERE gate_out_at IS NULL;
CREATE INDEX containers_by_customer ON containers (yard_id, lower(customer), id) WHERE gate_out_at IS NULL;
CREATE INDEX containers_unplaced ON containers (yard_id, id) WHERE gate_out_at IS NULL AND block_id IS NULL;
CREATE INDEX containers_held ON containers (yard_id, id) WHERE gate_out_at IS NULL AND hold_reason IS NOT NULL;
CREATE INDEX containers_to_examine ON containers (yard_id, id) WHERE gate_out_at IS NULL AND examination = 'pending';
CREATE INDEX containers_by_bill ON containers (yard_id, compact_reference(bill_of_lading));
CREATE INDEX ON containers (yard_id, gate_in_at);

-- The gate
CREATE INDEX ON appointments (yard_id, container_no);
CREATE INDEX appointments_to_pick_up ON appointments (yard_id, container_no, slot_start)
    WHERE appointment_type = 'pickup' AND status IN ('booked', 'arrived', 'admitted') AND departed_at IS NULL;
CREATE INDEX appointments_inside ON appointments (yard_id, slot_start, id) WHERE status = 'admitted' AND departed_at IS NULL;
CREATE INDEX appointments_awaited ON appointments (yard_id, slot_start, id) WHERE status NOT IN ('admitted', 'cancelled');
CREATE INDEX ON appointments (yard_id, admitted_at) INCLUDE (departed_at);
CREATE INDEX gate_exceptions ON gate_events (yard_id, occurred_at) WHERE is_override OR decision = 'deny';
