import { queryClient } from '../query/queryClient';
import { buildTrailQuery, buildTripQuery } from '../query/tripQueries';
import { subscribeToEvent } from './realtime';

/** A longer gap means that a backlog arrived with the event, so the trail is fetched again. */
const MAX_APPEND_GAP_MS = 5 * 60_000;

/** Patches cached data, and leaves its age and staleness as they were. */
function patchQueries(queryKey, patch) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.data) query.setState({ data: patch(query.state.data) });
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
  const patchPage = (page) =>
    page.items.some(({ id }) => id === tripId) ? { ...page, items: page.items.map(patchTrip) } : page;
  patchQueries(buildTripQuery(tripId).queryKey, patchTrip);
  patchQueries(['trips', 'list'], (list) => ({ ...list, pages: list.pages.map(patchPage) }));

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
