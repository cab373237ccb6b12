import { useCallback } from 'react';
import { api } from '../api/client';
import { useOutboxStore } from '../outbox/outbox';
import { applyWaitingItems } from '../outbox/pendingTrip';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';
import { buildTripQuery } from '../query/tripQueries';

/** @param {{ side?: string, phase?: string, loadId?: string }} filter */
export function useTrips(filter, options) {
  return usePagedQuery(
    ['trips', 'list', filter],
    (page) => api.trips.listTrips({ ...filter, ...page }),
    options,
  );
}

function useTripView(id, toView) {
  const items = useOutboxStore((state) => state.items);
  const select = useCallback((trip) => toView(applyWaitingItems(trip, items)), [items, toView]);
  const { queryKey, queryFn } = buildTripQuery(id);
  return useApiQuery(queryKey, queryFn, { select });
}

const keepTrip = (trip) => trip;
const omitProgress = ({ lastPos, etaAt, remainingKm, nearestTown, trackingStatus, ...records }) => records;

/** A trip, including what this phone has recorded on it and not yet sent. */
export function useTrip(id) {
  return useTripView(id, keepTrip);
}

/** Like `useTrip`, without the fields that a position event changes, so that one does not render the caller. */
export function useTripRecords(id) {
  return useTripView(id, omitProgress).data;
}

export function useAssignLeg(tripId, seq) {
  return useApiMutation((input, options) => api.trips.assignLeg(tripId, seq, input, options));
}

export function useSaveLegReference(tripId, seq) {
  return useApiMutation((input, options) => api.trips.setLegReference(tripId, seq, input, options));
}

export function useCancelTrip(id) {
  return useApiMutation((input, options) => api.trips.cancelTrip(id, input, options));
}

export function useConfirmLoading(id) {
  return useApiMutation((_, options) => api.trips.confirmLoading(id, options));
}

export function useSaveTripDocuments(id) {
  return useApiMutation((input, options) => api.trips.updateTripDocuments(id, input, options));
}
