-- $1 yard, $2 a JSON array of `StockRow`.
INSERT INTO containers (
    id, yard_id, number, size, container_type, shipping_line, customer, cargo_type, is_laden, bill_of_lading,
    examination, hold_reason, gate_in_at, gate_out_at, block_id, slot_row, slot_bay, slot_tier
)
SELECT source.id, $1, number, "containerSize", "containerType", "shippingLine", customer, "cargoType", "isLaden",
    "billOfLading", examination, "holdReason", "gateInAt", "gateOutAt", slot.*
FROM jsonb_to_recordset($2) AS source (
    id uuid, number text, "containerSize" smallint, "containerType" container_type, "shippingLine" text, customer text,
    "cargoType" text, "isLaden" boolean, "billOfLading" text, examination examination, "holdReason" text,
    "gateInAt" timestamptz, "gateOutAt" timestamptz, block text, "row" smallint, bay smallint, tier smallint
)
LEFT JOIN LATERAL (
    SELECT yard_blocks.id, "row", bay, tier FROM yard_blocks
    WHERE yard_id = $1 AND lower(name) = lower(block) AND "gateOutAt" IS NULL
) slot ON true
