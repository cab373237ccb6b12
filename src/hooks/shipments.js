import { api } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

const CATALOGUE_STALE_MS = 10 * 60_000;

export function useCarriers() {
  return useApiQuery(['carriers', 'catalogue'], () => api.carriers.listCarriers(), {
    staleTime: CATALOGUE_STALE_MS,
  });
}

/** `reference` is a container or bill of lading number. */
export function useTracking(reference, carrierId) {
  return useApiQuery(
    ['shipments', 'tracking', reference, carrierId],
    () => api.shipments.getTracking(encodeURIComponent(reference), { carrierId }),
    { enabled: Boolean(reference) },
  );
}

export function useWatchList() {
  return usePagedQuery(['shipments', 'watchList'], () => api.shipments.listTrackSubscriptions());
}

export function useSubscribe() {
  return useApiMutation((input) => api.shipments.createTrackSubscription(input));
}

/** Takes the ids of the subscriptions to end. */
export function useUnsubscribe() {
  return useApiMutation((ids) => Promise.all(ids.map((id) => api.shipments.deleteTrackSubscription(id))));
}
