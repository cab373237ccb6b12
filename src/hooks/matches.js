import { api } from '../api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../query/hooks';

export function useFleetPosts(filter) {
  return usePagedQuery(['fleetPosts', 'marketplace', filter], (page) =>
    api.fleets.listFleetPosts({ ...filter, ...page }),
  );
}

export function useOwnFleetPosts() {
  return usePagedQuery(['fleetPosts', 'own'], (page) => api.fleets.listOwnFleetPosts(page));
}

export function useFleetPost(id) {
  return useApiQuery(['fleetPosts', 'detail', id], () => api.fleets.getFleetPost(id));
}

export function useCreateFleetPost() {
  return useApiMutation(api.fleets.createFleetPost);
}

export function useWithdrawFleetPost(id) {
  return useApiMutation((_, options) => api.fleets.withdrawFleetPost(id, options));
}

export function useMatchingFleets(loadId) {
  return usePagedQuery(['bids', 'matches', loadId], () => api.matches.listMatchingFleets(loadId));
}

export function useMatchingLoads(postId) {
  return usePagedQuery(['loads', 'matches', postId], () => api.matches.listMatchingLoads(postId));
}

/** The loads near the org's own posted trailers. */
export function useOwnMatches(options) {
  return usePagedQuery(['loads', 'ownMatches'], () => api.matches.listOwnMatches(), options);
}

export function useInviteFleet(fleetId) {
  return useApiMutation((loadId, options) => api.matches.inviteFleet(loadId, { fleetId }, options));
}

export function useReturnLoads(tripId) {
  return usePagedQuery(['loads', 'return', tripId], () => api.matches.listReturnLoads(tripId));
}

export function useReuseOptions(loadId, options) {
  return usePagedQuery(['loads', 'reuse', loadId], () => api.matches.listReuseOptions(loadId), options);
}

export function useLaneRate({ origin, destination, containerSize, containerType, mode }) {
  const query = {
    originCityId: origin?.id,
    destinationCityId: destination?.id,
    containerSize,
    containerType,
  };
  return useApiQuery(['laneRates', mode, query], () => api.matches.getLaneRate(query), {
    enabled: Boolean(origin && destination) && mode === 'road',
    meta: { isPersisted: false },
  });
}

export function useSavedLanes() {
  return usePagedQuery(['savedLanes'], () => api.matches.listSavedLanes());
}

export function useSaveLane() {
  return useApiMutation(api.matches.saveLane);
}

export function useRemoveSavedLane() {
  return useApiMutation(api.matches.removeSavedLane);
}
