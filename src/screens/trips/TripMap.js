import { RouteMap } from '../../components/map/RouteMap';

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function TripMap({ trip, ...props }) {
  return <RouteMap record={trip} {...props} />;
}
