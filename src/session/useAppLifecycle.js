import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { trackTrips } from '../location/tracking';
import { startOutbox } from '../outbox/outbox';
import { watchConnectivity } from '../query/connectivity';
import { clearQueryCache, persistQueryCache, restoreQueryCache } from '../query/persistence';
import { startLivePositions } from '../realtime/livePositions';
import { startPhoneAlerts } from '../realtime/phoneAlerts';
import { startRealtime, subscribeToEvent } from '../realtime/realtime';
import { restorePreferences } from './preferences';
import { refreshSession } from './refreshSession';
import { restoreSession, saveUser, selectSignedInUserId, useSessionStore } from './sessionStore';

async function restoreState() {
  await Promise.all([restorePreferences(), restoreSession()]);
  const userId = selectSignedInUserId(useSessionStore.getState());
  if (userId) await restoreQueryCache(userId);
}

/** Starts what runs while a user is signed in, and returns the function that stops it. */
function startUserServices(userId) {
  refreshSession();
  const stopFunctions = [
    focusManager.subscribe((isFocused) => isFocused && refreshSession()),
    persistQueryCache(userId),
    startOutbox(userId),
    startLivePositions(),
    startPhoneAlerts(userId),
    startRealtime(),
    subscribeToEvent('account.changed', refreshSession),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    const session = useSessionStore.getState();
    if (selectSignedInUserId(session) === userId) return;
    clearQueryCache();
    getDevice().notifications.dismissAlerts();
    // After an expired token the trip goes on, and its positions wait for the next sign-in.
    if (!session.hasExpired) trackTrips(userId, []);
  };
}

/** The server sends SMS in the account's language, so that follows the app's. */
function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const accountLanguage = useSessionStore((state) => state.token && state.user.language);
  useEffect(() => {
    if (accountLanguage && accountLanguage !== language)
      api.users.updateCurrentUser({ language }).then(saveUser, () => {});
  }, [accountLanguage, language]);
}

/** Restores stored state, then runs the signed-in user's services. Returns whether the app can render. */
export function useAppLifecycle() {
  const [isRestored, setIsRestored] = useState(false);
  const userId = useSessionStore(selectSignedInUserId);

  useEffect(() => {
    restoreState().finally(() => setIsRestored(true));
    return watchConnectivity();
  }, []);
  useEffect(() => (isRestored && userId ? startUserServices(userId) : undefined), [isRestored, userId]);
  useLanguageSync();

  return isRestored;
}
