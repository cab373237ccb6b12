import { api } from '../api/client';

/** The queries that both the screens and the background services read. */

export const driverTripsQuery = {
  queryKey: ['trips', 'driving'],
  queryFn: () => api.trips.listTrips({ side: 'driver', phase: 'active' }),
};

export function buildTrailQuery(id) {
  return { queryKey: ['trail', id], queryFn: () => api.positions.getTrail(id) };
}

export function buildTripQuery(id) {
  return { queryKey: ['trips', 'detail', id], queryFn: () => api.trips.getTrip(id) };
}
