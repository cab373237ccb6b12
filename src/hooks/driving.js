import { useQueries, useQuery } from '@tanstack/react-query';
import { getDevice } from '../device/currentDevice';
import { findOwnLeg, getNextLegStep } from '../lib/legs';
import { isActive, TRIP_STEPS } from '../lib/trips';
import { enqueueActions, useOutboxStore } from '../outbox/outbox';
import { applyWaitingItems } from '../outbox/pendingTrip';
import { driverTripsQuery, buildTripQuery } from '../query/tripQueries';
import { useUser } from '../session/sessionStore';

/**
 * The driver's active trips in full, so that each opens offline: the furthest along first, then by pickup
 * date. The result has the shape of one query.
 */
export function useDriverTrips() {
  const list = useQuery(driverTripsQuery);
  const details = useQueries({ queries: (list.data?.items ?? []).map(({ id }) => buildTripQuery(id)) });
  const items = useOutboxStore((state) => state.items);

  const user = useUser();
  const refetch = () => Promise.all([list, ...details].map((query) => query.refetch()));
  const loaded = details.filter((detail) => detail.data);
  if (!list.data) return list;
  if (loaded.length === 0 && details.length > 0) return { ...details[0], refetch };
  const trips = loaded
    .map((detail) => applyWaitingItems(detail.data, items))
    .filter((trip) => isActive(trip) && findOwnLeg(trip, user.id));
  const compareTrips = (first, second) =>
    TRIP_STEPS.indexOf(second.status) - TRIP_STEPS.indexOf(first.status) ||
    first.pickupDate.localeCompare(second.pickupDate) ||
    first.id.localeCompare(second.id);
  return { ...list, data: trips.sort(compareTrips), refetch };
}

export function recordStep(trip, status) {
  return enqueueActions(trip, [{ type: 'step', fields: { status } }]);
}

/** Queues the start or the hand-over of the trip's current leg. */
export function recordLegStep(trip, step) {
  return enqueueActions(trip, [{ type: 'leg', fields: { seq: trip.currentLegSeq, step } }]);
}

export function recordReport(trip, kind, note) {
  return enqueueActions(trip, [{ type: 'report', fields: { kind, note } }]);
}

export function recordExpense(trip, { kind, amount, receiptUrl }) {
  return enqueueActions(trip, [
    { type: 'expense', fields: { kind, amount }, fileUris: receiptUrl ? [receiptUrl] : [] },
  ]);
}

/** A driver's POD also marks the trip delivered, and records where it was taken. The office's does neither. */
export async function recordPod(trip, { photoUris, signatureUri, ...fields }) {
  const { isDriver } = trip.viewer;
  const position = isDriver
    ? await getDevice()
        .location.findRecentPosition()
        .catch(() => null)
    : null;
  const pod = {
    type: 'pod',
    fields: { ...fields, lat: position?.lat, lng: position?.lng },
    fileUris: [signatureUri, ...photoUris],
  };
  return enqueueActions(
    trip,
    isDriver && getNextLegStep(trip) === 'delivered'
      ? [pod, { type: 'step', fields: { status: 'delivered' } }]
      : [pod],
  );
}
