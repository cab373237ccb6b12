CREATE TYPE invoice_status AS ENUM ('draft', 'submitted', 'approved', 'paid', 'disputed');
CREATE TYPE payment_kind AS ENUM ('advance', 'balance', 'refund');
CREATE TYPE payment_status AS ENUM ('created', 'captured', 'failed', 'refunded');
CREATE TYPE gst_treatment AS ENUM ('reverse_charge', 'forward_charge', 'none');
CREATE TYPE invoice_event_kind AS ENUM ('submitted', 'disputed', 'decided', 'approved');

CREATE TABLE billing_profiles (
    org_id uuid PRIMARY KEY REFERENCES orgs,
    gst_treatment gst_treatment NOT NULL,
    -- Set for forward charge only.
    gst_percent integer,
    address text,
    city_id integer,
    CHECK ((gst_treatment = 'forward_charge') = (gst_percent IS NOT NULL))
);

CREATE TABLE payout_accounts (
    org_id uuid PRIMARY KEY REFERENCES orgs,
    holder_name text NOT NULL,
    account_number text NOT NULL,
    ifsc text NOT NULL,
    upi_id text
);

CREATE TABLE invoices (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL UNIQUE REFERENCES trips,
    status invoice_status NOT NULL DEFAULT 'draft',
    freight bigint NOT NULL,
    halting_days integer NOT NULL,
    halting_rate bigint NOT NULL,
    loading_fee bigint NOT NULL,
    unloading_fee bigint NOT NULL,
    expenses jsonb NOT NULL,
    total bigint NOT NULL CHECK (total >= 0),
    gst_treatment gst_treatment NOT NULL DEFAULT 'none',
    gst_percent integer NOT NULL DEFAULT 0,
    gst_amount bigint NOT NULL DEFAULT 0,
    is_inter_state boolean NOT NULL DEFAULT true,
    tds_percent integer NOT NULL DEFAULT 0,
    tds_amount bigint NOT NULL DEFAULT 0,
    -- What the shipper owes for the trip in all.
    net_amount bigint NOT NULL GENERATED ALWAYS AS (
        total - tds_amount + CASE WHEN gst_treatment = 'forward_charge' THEN gst_amount ELSE 0 END
    ) STORED,
    number text CHECK (length(number) <= 16),
    -- Copies of the parties' details, final from approval on.
    issuer jsonb,
    recipient jsonb,
    created_at timestamptz NOT NULL,
    submitted_at timestamptz,
    approved_at timestamptz,
    paid_at timestamptz,
    CHECK ((number IS NOT NULL) = (status IN ('approved', 'paid')))
);
CREATE INDEX invoices_disputed ON invoices (id) WHERE status = 'disputed';

-- A row and not a sequence, so that a rolled-back approval leaves no gap.
CREATE TABLE invoice_counters (
    org_id uuid NOT NULL REFERENCES orgs,
    financial_year integer NOT NULL,
    last_serial integer NOT NULL,
    PRIMARY KEY (org_id, financial_year)
);

CREATE TABLE invoice_events (
    id uuid PRIMARY KEY,
    invoice_id uuid NOT NULL REFERENCES invoices,
    kind invoice_event_kind NOT NULL,
    -- Null for an admin.
    org_id uuid REFERENCES orgs,
    note text,
    evidence_urls text[] NOT NULL,
    total bigint NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON invoice_events (invoice_id, id);

CREATE TABLE due_reminders (
    trip_id uuid PRIMARY KEY REFERENCES trips,
    sent_at timestamptz NOT NULL
);

CREATE TABLE payments (
    id uuid PRIMARY KEY,
    -- The id of the first of the payments that one transfer of money covers. They settle together.
    transfer_id uuid NOT NULL,
    trip_id uuid NOT NULL REFERENCES trips,
    invoice_id uuid REFERENCES invoices,
    payer_org_id uuid NOT NULL REFERENCES orgs,
    payee_org_id uuid NOT NULL REFERENCES orgs,
    kind payment_kind NOT NULL,
    amount bigint NOT NULL CHECK (amount > 0),
    status payment_status NOT NULL DEFAULT 'created',
    provider_ref text,
    instructions jsonb,
    bank_reference text,
    failure_code text,
    created_at timestamptz NOT NULL,
    settled_at timestamptz
);
CREATE INDEX ON payments (trip_id);
CREATE INDEX ON payments (payer_org_id, id);
CREATE INDEX ON payments (payee_org_id, id);
CREATE UNIQUE INDEX payments_bank_reference_key ON payments (trip_id, bank_reference) WHERE status <> 'failed';
CREATE INDEX ON payments (transfer_id);
CREATE INDEX payments_open ON payments (id) WHERE status = 'created';

-- What the shipper has paid on each trip, net of refunds, and what is due now. A negative `due_amount` is a refund due.
CREATE VIEW trip_accounts AS
SELECT
    trips.id AS trip_id,
    totals.paid_amount,
    totals.pending_amount,
    totals.pending_refund_amount,
    CASE
        WHEN trips.status = 'cancelled' THEN -totals.paid_amount
        WHEN invoices.status IN ('approved', 'paid') THEN invoices.net_amount - totals.paid_amount
        WHEN trips.loading_confirmed_at IS NOT NULL THEN greatest(trips.advance_amount - totals.paid_amount, 0)
        ELSE 0
    END AS due_amount,
    CASE
        WHEN trips.status = 'cancelled'
            THEN (SELECT max(recorded_at) FROM trip_events WHERE trip_id = trips.id AND status = 'cancelled')
        ELSE coalesce(invoices.approved_at, trips.loading_confirmed_at)
    END AS due_since,
    CASE WHEN invoices.approved_at IS NOT NULL THEN invoices.id END AS approved_invoice_id
FROM trips
LEFT JOIN invoices ON invoices.trip_id = trips.id
CROSS JOIN LATERAL (
    SELECT
        coalesce(sum(CASE WHEN kind = 'refund' THEN -amount ELSE amount END)
            FILTER (WHERE status IN ('captured', 'refunded')), 0)::bigint AS paid_amount,
        coalesce(sum(amount) FILTER (WHERE status = 'created' AND kind <> 'refund'), 0)::bigint AS pending_amount,
        coalesce(sum(amount) FILTER (WHERE status = 'created' AND kind = 'refund'), 0)::bigint AS pending_refund_amount
    FROM payments WHERE payments.trip_id = trips.id
) totals;

CREATE VIEW trip_dues AS
SELECT
    trip_id, shipper_org_id, provider_org_id, due_amount, due_since, approved_invoice_id,
    CASE WHEN due_amount < 0 THEN 'refund' WHEN approved_invoice_id IS NULL THEN 'advance' ELSE 'balance' END::payment_kind AS kind,
    CASE WHEN due_amount < 0 THEN pending_refund_amount ELSE pending_amount END AS pending_amount
FROM trips JOIN trip_accounts ON trip_accounts.trip_id = trips.id WHERE due_amount <> 0;

-- Each due from both sides: `amount` is positive for the org that receives it.
CREATE VIEW org_dues AS
SELECT provider_org_id AS org_id, shipper_org_id AS counterparty_org_id, trip_id, due_amount AS amount,
    kind, pending_amount, due_since, approved_invoice_id
FROM trip_dues
UNION ALL
SELECT shipper_org_id, provider_org_id, trip_id, -due_amount, kind, pending_amount, due_since, approved_invoice_id
FROM trip_dues;
