import { getCurrentLeg, getNextStep, hasReached } from './trips';

/** @typedef {import('../api/generated/client').Trip} Trip */

export const MODE_ICONS = { road: 'bus-outline', rail: 'train-outline', sea: 'boat-outline' };

/**
 * @param {Trip} trip
 * @returns {'done' | 'moving' | 'waiting'}
 */
export function deriveLegState(trip, leg) {
  if (leg.completedAt || hasReached(trip, 'delivered')) return 'done';
  return leg.startedAt || (leg.seq === 1 && trip.status === 'in_transit') ? 'moving' : 'waiting';
}

/**
 * The next step on the current leg: a trip status, `started` or `completed`. Null once the trip has ended.
 * @param {Trip} trip
 */
export function getNextLegStep(trip) {
  if (trip.status !== 'in_transit') return getNextStep(trip);
  if (deriveLegState(trip, getCurrentLeg(trip)) === 'waiting') return 'started';
  return trip.currentLegSeq < trip.legs.length ? 'completed' : 'delivered';
}

/**
 * The first leg that the user drives and has not handed over.
 * @param {Trip} trip
 */
export function findOwnLeg(trip, userId) {
  return trip.legs.find((leg) => leg.driverUserId === userId && !leg.completedAt);
}

/**
 * Where a driver goes next on their leg. A hand-over point has a city and an empty `stop`.
 * @param {Trip} trip
 */
export function findNextStop(trip, userId) {
  const leg = findOwnLeg(trip, userId) ?? getCurrentLeg(trip);
  const isLoaded = leg.seq === 1 ? hasReached(trip, 'loaded') : Boolean(leg.startedAt);
  if (isLoaded) return { isLoaded, city: leg.to, stop: leg.seq === trip.legs.length ? trip.delivery : {} };
  return { isLoaded, city: leg.from, stop: leg.seq === 1 ? trip.pickup : {} };
}

/**
 * The trip after a leg step that is waiting to be sent. One that the leg has taken changes nothing.
 * @param {Trip} trip
 */
export function applyLegStep(trip, record) {
  const { seq, step, occurredAt } = record;
  const field = step === 'started' ? 'startedAt' : 'completedAt';
  if (trip.status !== 'in_transit' || trip.legs[seq - 1][field]) return trip;
  return {
    ...trip,
    currentLegSeq: step === 'started' ? seq : seq + 1,
    legs: trip.legs.map((leg) => (leg.seq === seq ? { ...leg, [field]: occurredAt } : leg)),
    events: [...trip.events, { ...record, kind: `leg_${step}` }],
  };
}
