import { api, withIdempotencyKey } from '../api/client';

/** For each item type, the request that delivers it. */
const SENDERS = {
  step: ({ tripId, fields, occurredAt }, options) =>
    api.trips.recordStep(tripId, { ...fields, occurredAt }, options),
  leg: ({ tripId, fields: { seq, step }, occurredAt }, options) =>
    api.trips.recordLegStep(tripId, seq, { step, occurredAt }, options),
  report: ({ tripId, fields, occurredAt }, options) =>
    api.trips.recordReport(tripId, { ...fields, occurredAt }, options),
  expense: ({ tripId, fields, occurredAt, uploadedUrls: [receiptUrl] }, options) =>
    api.trips.recordExpense(tripId, { ...fields, occurredAt, receiptUrl }, options),
  pod: ({ tripId, fields, occurredAt, uploadedUrls: [signatureUrl, photoUrl, ...extraPhotoUrls] }, options) =>
    api.trips.createPod(
      tripId,
      { ...fields, capturedAt: occurredAt, signatureUrl, photoUrl, extraPhotoUrls },
      options,
    ),
};

/** @param {import('./queue').OutboxItem} item */
export function sendOutboxItem(item) {
  return SENDERS[item.type](item, withIdempotencyKey(item.id));
}
