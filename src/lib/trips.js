import i18next from 'i18next';

/** @typedef {import('../api/generated/client').TripSummary} TripSummary */

/** The statuses that a trip passes through on the road, in order. */
export const TRIP_STEPS = ['assigned', 'at_pickup', 'loaded', 'in_transit', 'delivered'];
const STATUS_ORDER = [...TRIP_STEPS, 'closed'];

/** @param {TripSummary} trip */
export function hasReached(trip, status) {
  return STATUS_ORDER.indexOf(trip.status) >= STATUS_ORDER.indexOf(status);
}

/** @param {TripSummary} trip */
export function isActive(trip) {
  return trip.status !== 'cancelled' && !hasReached(trip, 'delivered');
}

/** @param {TripSummary} trip */
export function getNextStep(trip) {
  return isActive(trip) ? TRIP_STEPS[TRIP_STEPS.indexOf(trip.status) + 1] : null;
}

/**
 * The share of the distance covered, from 0 to 1.
 * @param {TripSummary} trip
 */
export function computeProgress(trip) {
  if (hasReached(trip, 'delivered')) return 1;
  return Math.max(0, 1 - (trip.remainingKm ?? trip.distanceKm) / Math.max(trip.distanceKm, 1));
}

export const DOCUMENT_NAMES = ['containerNo', 'sealNo', 'lorryReceiptNo', 'ewayBillNo'];

/** @param {import('../api/generated/client').Trip} trip */
export function describeDocuments(trip) {
  const lines = DOCUMENT_NAMES.filter((name) => trip[name]).map(
    (name) => `${i18next.t(`documents.${name}`)}: ${trip[name]}`,
  );
  return lines.join('\n') || i18next.t('documents.emptyNote');
}

/** @param {import('../api/generated/client').Trip} trip */
export function getCurrentLeg(trip) {
  return trip.legs[trip.currentLegSeq - 1];
}
