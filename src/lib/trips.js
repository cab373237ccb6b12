import i18next from 'i18next';
import { formatEquipment } from './labels';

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

/**
 * Whether the viewer is the trip's shipper or provider, as opposed to its driver or an admin.
 * @param {TripSummary} trip
 */
export function isParty({ viewer }) {
  return viewer.isShipper || viewer.isProvider;
}

/**
 * The org on the other side of the trip from its viewer.
 * @param {TripSummary} trip
 */
export function getCounterparty(trip) {
  return trip.viewer.isShipper ? trip.provider : trip.shipper;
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

const SIGNAL_TIMEOUT_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;
/** What one driver covers in a day, with rest stops. */
const DAILY_DISTANCE_KM = 400;

/**
 * The server's tracking status, aged to `now`.
 * @param {TripSummary} trip
 */
export function deriveTrackingStatus({ trackingStatus, lastPos, startedAt }, now) {
  const isOverdue = now - Date.parse(lastPos?.at ?? startedAt) >= SIGNAL_TIMEOUT_MS;
  return ['live', 'waiting'].includes(trackingStatus) && isOverdue ? 'signal_lost' : trackingStatus;
}

/**
 * The arrival with rest stops, or null within one day's drive.
 * @param {TripSummary} trip
 */
export function estimateRestedArrival({ remainingKm, lastPos, startedAt, mode }) {
  if (mode !== 'road' || !(remainingKm > DAILY_DISTANCE_KM)) return null;
  return new Date(Date.parse(lastPos?.at ?? startedAt) + (remainingKm / DAILY_DISTANCE_KM) * DAY_MS);
}

/** @param {import('../api/generated/client').Trip} trip */
export function isEwayBillAtRisk({ etaAt, ewayBillExpiresAt }) {
  return Date.parse(etaAt) > Date.parse(ewayBillExpiresAt);
}

/**
 * Whether the server has a POD, as opposed to one that waits on this phone.
 * @param {import('../api/generated/client').Trip} trip
 */
export function hasSentPod({ pods }) {
  return pods.some((pod) => !pod.isPending);
}

/** `position`, then the points of `route` after the segment that it is closest to. */
export function listRouteAhead(route, position) {
  const measure = (from, to) => Math.hypot(to.lat - from.lat, to.lng - from.lng);
  const detours = route
    .slice(1)
    .map(
      (end, index) => measure(route[index], position) + measure(position, end) - measure(route[index], end),
    );
  return [position, ...route.slice(detours.indexOf(Math.min(...detours)) + 1)];
}

/** Whether `user` drives the trip's current leg. */
export function isDrivenBy(trip, user) {
  const leg = getCurrentLeg(trip);
  return leg.driverUserId === user.id && (leg.seq === 1 || Boolean(leg.startedAt));
}

/**
 * `40 ft dry · 24 t`.
 * @param {TripSummary} trip
 */
export function describeCargo(trip) {
  return `${formatEquipment(trip)} · ${i18next.t('units.tonnes', { weight: trip.weightT })}`;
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
