import { api } from '../api/client';
import { enqueueActions } from '../outbox/outbox';
import { useApiMutation } from '../query/hooks';

/** Queues the start or the hand-over of the trip's current leg. */
export function recordLegStep(trip, step) {
  return enqueueActions(trip, [{ type: 'leg', fields: { seq: trip.currentLegSeq, step } }]);
}

export function useSaveLegReference(tripId, seq) {
  return useApiMutation((input, options) => api.trips.setLegReference(tripId, seq, input, options));
}
