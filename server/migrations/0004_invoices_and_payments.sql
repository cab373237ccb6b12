CREATE TYPE invoice_status AS ENUM ('draft', 'submitted', 'approved', 'paid', 'disputed');
CREATE TYPE payment_kind AS ENUM ('advance', 'balance');
CREATE TYPE payment_status AS ENUM ('created', 'captured', 'failed', 'refunded');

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
    created_at timestamptz NOT NULL,
    submitted_at timestamptz,
    approved_at timestamptz,
    paid_at timestamptz
);

CREATE TABLE payments (
    id uuid PRIMARY KEY,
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

-- What the shipper has paid on each trip and what is due now. A negative `due_amount` is a refund due.
CREATE VIEW trip_accounts AS
SELECT
    trips.id AS trip_id,
    totals.paid_amount,
    totals.pending_amount,
    CASE
        WHEN trips.status = 'cancelled' THEN -totals.paid_amount
        WHEN invoices.status IN ('approved', 'paid') THEN invoices.total - totals.paid_amount
        WHEN trips.loading_confirmed_at IS NOT NULL THEN greatest(trips.advance_amount - totals.paid_amount, 0)
        ELSE 0
    END AS due_amount
FROM trips
LEFT JOIN invoices ON invoices.trip_id = trips.id
CROSS JOIN LATERAL (
    SELECT
        coalesce(sum(amount) FILTER (WHERE status = 'captured'), 0)::bigint AS paid_amount,
        coalesce(sum(amount) FILTER (WHERE status = 'created'), 0)::bigint AS pending_amount
    FROM payments WHERE payments.trip_id = trips.id
) totals;

-- Each due from both sides: `amount` is positive for the org that receives it.
CREATE VIEW org_dues AS
SELECT provider_org_id AS org_id, shipper_org_id AS counterparty_org_id, trip_id, due_amount AS amount
FROM trips JOIN trip_accounts ON trip_accounts.trip_id = trips.id WHERE due_amount <> 0
UNION ALL
SELECT shipper_org_id, provider_org_id, trip_id, -due_amount
FROM trips JOIN trip_accounts ON trip_accounts.trip_id = trips.id WHERE due_amount <> 0;
