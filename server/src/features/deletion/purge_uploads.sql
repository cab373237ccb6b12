-- $1 the user, $2 their number, $3 their org if it goes with them.
-- Deletes what they uploaded and what shows their face, except the files of PODs and invoices, and those that an
-- org that stays still uses.
WITH own_drivers AS (SELECT id, face_photo_url FROM drivers WHERE user_id = $1 OR phone = $2 OR org_id = $3),
face_urls AS (
    SELECT face_photo_url AS url FROM own_drivers
    UNION
    SELECT '/uploads/' || upload_id FROM gate_scans JOIN appointments ON appointments.id = appointment_id
    WHERE scan_type = 'face' AND driver_id IN (SELECT id FROM own_drivers)
),
candidates AS (
    SELECT id, '/uploads/' || id AS url FROM uploads WHERE user_id = $1 OR org_id = $3
    UNION
    SELECT substr(url, 10)::uuid, url FROM (
        SELECT url FROM face_urls UNION SELECT photo_url FROM support_messages WHERE user_id = $1
    ) personal WHERE url IS NOT NULL
),
kept_urls AS (
    SELECT unnest(extra_photo_urls || ARRAY[photo_url, signature_url]) AS url FROM pods
    UNION ALL SELECT jsonb_array_elements(expenses)->>'receiptUrl' FROM invoices
    UNION ALL SELECT unnest(evidence_urls) FROM invoice_events
    UNION ALL SELECT unnest(doc_urls) FROM orgs WHERE id IS DISTINCT FROM $3
    UNION ALL SELECT face_photo_url FROM drivers WHERE id NOT IN (SELECT id FROM own_drivers)
    UNION ALL SELECT photo_url FROM support_messages WHERE user_id <> $1
    UNION ALL SELECT url FROM gate_events JOIN yards ON yards.id = yard_id, unnest(photo_urls) url
        WHERE yards.org_id IS DISTINCT FROM $3 AND NOT EXISTS(SELECT FROM face_urls WHERE face_urls.url = url.url)
),
removed AS (SELECT id, url FROM candidates WHERE NOT EXISTS(SELECT FROM kept_urls WHERE kept_urls.url = candidates.url)),
receipts AS (UPDATE trip_expenses SET receipt_url = NULL WHERE receipt_url IN (SELECT url FROM removed))
DELETE FROM uploads WHERE id IN (SELECT id FROM removed) RETURNING id
