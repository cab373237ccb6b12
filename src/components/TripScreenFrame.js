import { useRoute } from '@react-navigation/native';
import { useTrip } from '../hooks/trips';
import { formatLane } from '../lib/labels';
import { Screen } from './Screen';
import { QueryView } from './states';

/**
 * A `Screen` about the trip in the route's `tripId`. It renders `children(trip)`, and `renderActions(trip)` in
 * its header. Other props go to its `QueryView`.
 */
export function TripScreenFrame({ title, renderActions, ...queryViewProps }) {
  const query = useTrip(useRoute().params?.tripId);
  return (
    <Screen
      title={title}
      subtitle={query.data && formatLane(query.data)}
      actions={query.data && renderActions?.(query.data)}
    >
      <QueryView query={query} {...queryViewProps} />
    </Screen>
  );
}
