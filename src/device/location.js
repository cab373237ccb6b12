import * as Location from 'expo-location';
import { colors } from '../theme';

export const LOCATION_TASK = 'haulyard-trip-location';
const INTERVAL_MS = 60_000;
const FIX_MAX_AGE_MS = 120_000;

/** @returns {import('../api/generated/client').Position} */
export function toPosition({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() };
}

export const location = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async getPermission() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status === 'granted' && !(await Location.hasServicesEnabledAsync()) ? 'denied' : status;
  },

  /** Tracking started in the foreground works without "all the time"; that lets it survive a restart. */
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  },

  /** Fixes arrive at the task `LOCATION_TASK`. `title` and `body` fill Android's foreground-service notice. */
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: INTERVAL_MS,
      deferredUpdatesInterval: INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.brand,
      },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },

  /** A recent fix, or null. It neither prompts nor waits for the GPS. */
  async findRecentPosition() {
    if ((await location.getPermission()) !== 'granted') return null;
    const fix = await Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS });
    return fix && toPosition(fix);
  },
};
