import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { api } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { describeAlert } from '../lib/alerts';
import { subscribeToEvent } from './realtime';

const getMarkerKey = (userId) => `lastAlertId.${userId}`;

let lastPresentation = Promise.resolve();

/**
 * Raises the unread alerts that are newer than the last one raised. Ids are UUIDv7, so they sort by time.
 * @param {import('../api/generated/client').Notification[]} notifications Newest first.
 */
async function presentNewAlerts(userId, notifications, { isHistory }) {
  const lastId = await AsyncStorage.getItem(getMarkerKey(userId));
  const fresh = notifications.filter(({ id }) => id > (lastId ?? ''));
  await AsyncStorage.setItem(getMarkerKey(userId), fresh[0]?.id ?? lastId ?? '0');
  // What came before this phone's first sign-in belongs in the inbox only.
  if (isHistory && lastId === null) return;
  for (const notification of fresh.filter(({ readAt }) => !readAt).reverse()) {
    const { id, recordType, recordId, params } = notification;
    await getDevice().notifications.presentAlert({
      id,
      title: i18next.t('common.appName'),
      body: describeAlert(notification),
      data: { id, recordType, recordId, params },
    });
  }
}

/** Runs one presentation at a time. One that fails leaves its alerts in the inbox. */
function enqueuePresentation(present) {
  lastPresentation = lastPresentation.then(present).catch(() => {});
  return lastPresentation;
}

export function presentMissedAlerts(userId) {
  return enqueuePresentation(async () =>
    presentNewAlerts(userId, (await api.notifications.listNotifications()).items, { isHistory: true }),
  );
}

/** Raises each new alert on the phone. Returns the function that stops that. */
export function startPhoneAlerts(userId) {
  const { notifications } = getDevice();
  notifications.enableAlerts(i18next.t('notifications.title')).catch(getDevice().reportCrash);
  const unsubscribes = [
    subscribeToEvent('socket.opened', () => presentMissedAlerts(userId)),
    subscribeToEvent('notification.created', (notification) =>
      enqueuePresentation(() => presentNewAlerts(userId, [notification], { isHistory: false })),
    ),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
