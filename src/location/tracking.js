import i18next from 'i18next';
import { create } from 'zustand';
import { getDevice } from '../device/currentDevice';
import { openOutbox } from '../outbox/outbox';
import { usePreferences } from '../session/preferences';
import { restoreSession, selectSignedInUserId, useSessionStore } from '../session/sessionStore';
import { flushPositions, queuePositions, readTrackedTrips, setTrackedTrips } from './positionQueue';

/** `permission` is null until it has been read. */
const usePermissionStore = create(() => ({ permission: null }));

export async function refreshLocationPermission() {
  usePermissionStore.setState({ permission: await getDevice().location.getPermission() });
}

/** Whether the driver has agreed in the app, what the system allows, and the two together. */
export function useLocationAccess() {
  const userId = useSessionStore((state) => state.user?.id);
  const hasConsent = usePreferences((state) => state.locationConsentUserId === userId);
  const permission = usePermissionStore((state) => state.permission);
  return { hasConsent, permission, canTrack: hasConsent && permission === 'granted' };
}

/** Asks the system, then records the driver's consent. */
export async function grantLocationAccess() {
  await getDevice().location.requestPermission();
  await switchLocationOn();
  usePreferences.setState({ locationConsentUserId: useSessionStore.getState().user.id });
}

/** Offers to turn the phone's location switch on, if it is off. */
export async function switchLocationOn() {
  const { location } = getDevice();
  if ((await location.getPermission()) === 'switched_off') await location.switchOn();
  await refreshLocationPermission();
}

/** Sends the stored user's outbox and positions. It needs no screen to be mounted. */
export async function sendWaitingWork() {
  await restoreSession();
  const userId = selectSignedInUserId(useSessionStore.getState());
  // Positions go at once, and again after the outbox, whose first step may be what they wait for.
  if (userId) await Promise.all([flushPositions(), openOutbox(userId).flush().then(flushPositions)]);
}

/** Takes fixes from the device, also when the system has started the app only to deliver them. */
export async function handlePositions(positions) {
  // Timers do not run in the background, so each queued fix also retries the outbox.
  if ((await queuePositions(positions)) > 0) await sendWaitingWork();
  if (!(await readTrackedTrips())) await getDevice().location.stopUpdates();
}

/** Tracks exactly these trips. With none, location updates stop. */
export async function trackTrips(userId, tripIds) {
  const { location } = getDevice();
  await setTrackedTrips(userId, tripIds);
  if (tripIds.length === 0) return location.stopUpdates();
  return location.startUpdates({
    title: i18next.t('location.noticeTitle'),
    body: i18next.t('location.noticeBody'),
  });
}
