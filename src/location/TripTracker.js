import { useEffect } from 'react';
import { api } from '../api/client';
import { useDriverTrips } from '../hooks/driving';
import { isDrivenBy } from '../lib/trips';
import { useOutboxStore } from '../outbox/outbox';
import { subscribeToResume } from '../query/connectivity';
import { useUser } from '../session/sessionStore';
import { flushPositions } from './positionQueue';
import { refreshLocationPermission, trackTrips, useLocationAccess } from './tracking';

/** Keeps location updates running exactly while the driver has a trip in transit. It renders nothing. */
export function TripTracker() {
  const user = useUser();
  const { data: trips, dataUpdatedAt } = useDriverTrips();
  const { permission, canTrack } = useLocationAccess();
  const outboxSize = useOutboxStore((state) => state.items.length);
  const movingTrips = (trips ?? []).filter((trip) => trip.status === 'in_transit' && isDrivenBy(trip, user));
  const isKnown = trips !== undefined && permission !== null;
  // Joined, so that the effects run when the ids change and not with each render's arrays.
  const trackedIds = canTrack ? movingTrips.map(({ id }) => id).join() : '';
  const isMisreported = ({ trackingStatus }) =>
    trackingStatus && (trackingStatus === 'not_tracking') === canTrack;
  const misreportedIds = movingTrips
    .filter(isMisreported)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    refreshLocationPermission();
    return subscribeToResume(() => Promise.all([refreshLocationPermission(), flushPositions()]));
  }, []);

  useEffect(() => {
    if (!isKnown) return undefined;
    // Android refuses to start the service from the background, so it is tried again on each return.
    const applyTracking = () =>
      trackTrips(user.id, trackedIds.split(',').filter(Boolean)).catch(refreshLocationPermission);
    applyTracking();
    return subscribeToResume(applyTracking);
  }, [isKnown, user.id, trackedIds]);

  useEffect(() => {
    flushPositions();
  }, [outboxSize]);

  useEffect(() => {
    if (!isKnown || !misreportedIds) return;
    // A failure is retried when the trips are next fetched.
    for (const id of misreportedIds.split(','))
      api.positions.reportLocationPermission(id, { isRefused: !canTrack }).catch(() => {});
  }, [isKnown, misreportedIds, canTrack, dataUpdatedAt]);

  return null;
}
