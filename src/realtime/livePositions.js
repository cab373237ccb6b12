import { queryClient } from '../query/queryClient';
import { buildTrailQuery, buildTripQuery } from '../query/tripQueries';
import { subscribeToEvent } from './realtime';

/** A longer gap means that a backlog arrived with the event, so the trail is fetched again. */
const MAX_APPEND_GAP_MS = 5 * 60_000;

/** Patches the cached data that `isAffected` selects, and leaves its age and staleness as they were. */
function patchQueries(queryKey, patch, isAffected = () => true) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data } = query.state;
    if (data && isAffected(data)) query.setState({ data: patch(data) });
  }
}

function applyPosition({ tripId, ...progress }) {
  const patchTrip = (trip) => {
    if (trip.id !== tripId) return trip;
    return {
      ...trip,
      ...progress,
      trackingStatus: trip.trackingStatus === 'not_tracking' ? 'not_tracking' : 'live',
    };
  };
  const hasTrip = (page) => page.items.some(({ id }) => id === tripId);
  const patchPage = (page) => ({ ...page, items: page.items.map(patchTrip) });
  patchQueries(buildTripQuery(tripId).queryKey, patchTrip);
  patchQueries(
    ['trips', 'list'],
    (list) => ({ ...list, pages: list.pages.map(patchPage) }),
    (list) => list.pages.some(hasTrip),
  );

  const { queryKey } = buildTrailQuery(tripId);
  const previous = queryClient.getQueryData(queryKey)?.positions.at(-1);
  const gapMs = Date.parse(progress.lastPos.at) - Date.parse(previous?.at);
  if (gapMs > 0 && gapMs <= MAX_APPEND_GAP_MS)
    patchQueries(queryKey, ({ positions }) => ({ positions: [...positions, progress.lastPos] }));
  else queryClient.invalidateQueries({ queryKey });
}

/** Moves trucks in the cache without a request. Returns the function that stops that. */
export function startLivePositions() {
  return subscribeToEvent('trip.position', applyPosition);
}
