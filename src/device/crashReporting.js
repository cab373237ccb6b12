import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

export function startCrashReporting() {
  const dsn = Constants.expoConfig.extra.sentryDsn;
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false });
}

/** Does nothing when reporting has not been started. */
export function reportCrash(error) {
  Sentry.captureException(error);
}
