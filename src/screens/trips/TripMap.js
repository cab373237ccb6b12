import { RouteMap } from '../../components/map/RouteMap';
import { useNow } from '../../hooks/time';
import { useTrail } from '../../hooks/tracking';
import { deriveTrackingStatus, listRouteAhead } from '../../lib/trips';
import { colors } from '../../theme';

/**
 * The trail so far, the truck, and the route ahead.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function TripMap({ trip, ...props }) {
  const trail = useTrail(trip);
  const trackingStatus = deriveTrackingStatus(trip, useNow());
  if (!trip.lastPos) return <RouteMap record={trip} {...props} />;

  const lines = [
    { id: 'ahead', points: listRouteAhead(trip.route, trip.lastPos), color: colors.accent, isDashed: true },
    { id: 'trail', points: [trip.origin, ...trail, trip.lastPos], color: colors.ink },
  ];
  const markers = trackingStatus
    ? [{ id: 'truck', kind: 'truck', point: trip.lastPos, isStale: trackingStatus !== 'live' }]
    : [];
  return <RouteMap record={trip} lines={lines} markers={markers} {...props} />;
}
