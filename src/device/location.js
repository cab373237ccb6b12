import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { colors } from '../theme';

export const LOCATION_TASK = 'haulyard-trip-location';
const INTERVAL_MS = 60_000;
const FIX_MAX_AGE_MS = 120_000;

/** @returns {import('../api/generated/client').Position} */
export function toPosition({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() };
}

export const location = {
  /**
   * Only Settings can change `denied`. `switched_off` is Android's location switch, which `switchOn` can set.
   * @returns {Promise<'granted' | 'denied' | 'undetermined' | 'switched_off'>}
   */
  async getPermission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? 'undetermined' : 'denied';
    if (await Location.hasServicesEnabledAsync()) return 'granted';
    return Platform.OS === 'android' ? 'switched_off' : 'denied';
  },

  /** Tracking started in the foreground works without "all the time"; that lets it survive a restart. */
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  },

  /** Shows Android's "Turn on location" dialog. Declining it rejects, and leaves the state `switched_off`. */
  switchOn: () => Location.enableNetworkProviderAsync().catch(() => {}),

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
