import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { useApiMutation, useApiQuery } from '../query/hooks';
import { buildTrailQuery } from '../query/tripQueries';

/** @param {import('../api/generated/client').TripSummary} trip */
export function useTrail(trip) {
  const { queryKey, queryFn } = buildTrailQuery(trip.id);
  return useApiQuery(queryKey, queryFn, { enabled: Boolean(trip.lastPos) }).data?.positions ?? [];
}

export function useShareLink(tripId) {
  return useApiQuery(['shareLink', tripId], () => api.shareLinks.getShareLink(tripId), {
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

/** Creates or extends the link, then opens the share sheet with `buildMessage(url)`. */
export function useShareTrip(tripId) {
  return useApiMutation(async (buildMessage, options) => {
    const { link } = await api.shareLinks.createShareLink(tripId, options);
    await getDevice().shareText(buildMessage(link.url));
  });
}

export function useRevokeShareLink(tripId) {
  return useApiMutation((_, options) => api.shareLinks.revokeShareLink(tripId, options));
}

/** Read again on each return to the app, since it is changed in the phone's Settings. */
export function useAlertPermission() {
  return useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => getDevice().notifications.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  }).data;
}
